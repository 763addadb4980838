export const SKIN = `
# condition, long-term
skin condition, skin disease, skin problem, dermatosis, skin disorder, skin complaint, skin trouble, dermatological condition > skin
 eczema, dermatitis, eczematous
  atopic eczema, atopic dermatitis, neurodermatitis, flexural eczema, infantile eczema < atopy
  seborrhoeic dermatitis, dandruff, seborrhoeic eczema, seb derm
  venous eczema, varicose eczema, stasis dermatitis, gravitational eczema, stasis eczema
  discoid eczema, nummular eczema
  pompholyx, dyshidrotic eczema
 psoriasis, psoriatic, plaque psoriasis, guttate psoriasis
  palmoplantar pustulosis, pustular psoriasis
 acne, acne vulgaris, acneiform, pimples, cystic acne
 rosacea
  rhinophyma
 hidradenitis suppurativa, hidradenitis, acne inversa
 vitiligo < autoimmune disease
 lichen planus
 lichen sclerosus
 lichen simplex
 bullous pemphigoid, pemphigoid < autoimmune disease
 pemphigus < autoimmune disease
 dermatitis herpetiformis > coeliac disease
 pyoderma gangrenosum < extraintestinal manifestation
 discoid lupus, cutaneous lupus
 morphoea
 ichthyosis
 keratosis pilaris
 granuloma annulare
 melasma
 acanthosis nigricans
 prurigo, nodular prurigo
 perioral dermatitis
 epidermolysis bullosa < genetic condition
 necrobiosis lipoidica
 polymorphic light eruption > photosensitivity
 Darier disease
 porokeratosis
hyperhidrosis, excessive sweating < sweating
hair loss, alopecia, baldness, thinning hair, hair thinning, hair shedding, hair falling out, losing hair, effluvium, ?lose her hair, ?lose his hair > hair
 alopecia areata < autoimmune disease
 androgenetic alopecia, male pattern baldness
 telogen effluvium
 frontal fibrosing alopecia, lichen planopilaris, scarring alopecia
chronic urticaria, chronic spontaneous urticaria, dermographism < urticaria
# condition
urticaria, hives, urticarial, nettle rash, wheals, weals, welts < rash, skin reaction = hives
ulcer, ulceration, ulcerated, ulcus, ulcerating, ulcera
 leg ulcer, ulcus cruris, crural ulcer, leg ulceration, lower leg ulcer > leg, skin
  venous ulcer, venous leg ulcer, venous stasis ulcer, stasis ulcer, varicose ulcer, venous ulceration
  arterial ulcer
 foot ulcer, diabetic foot ulcer, dfu, neuropathic ulcer, plantar ulcer, foot ulceration, malum perforans, toe ulcer, heel ulcer < foot problem > foot
 pressure ulcer, pressure sore, bedsore, bed sore, decubitus ulcer, pressure injury, decubital ulcer, sacral ulcer, sacral sore, pressure damage, pressure wound, ?skin breakdown, sacral decubitus, ?decubitus, decubiti, heel decubitus, decubitus grade, ?pressure areas, ?skin integrity, ?pressure care, ?pressure area care > skin
 mouth ulcer, aphthous ulcer, canker sore, oral ulcer, stomatitis, aphthae, mouth sore, oral ulceration, aphthous > mouth
skin lesion, cutaneous lesion, skin growth, ?skin spot < lesion > skin
 mole, naevus, naevi, pigmented lesion, dysplastic naevus, melanocytic lesion
 seborrhoeic keratosis, seborrhoeic keratoses, seb k, seborrhoeic wart, senile wart
 actinic keratosis, actinic keratoses, solar keratosis, solar keratoses, sun damage, actinic damage
 keratoacanthoma
 dermatofibroma
 skin tag
 sebaceous cyst, epidermoid cyst, pilar cyst, epidermal cyst, epidermal inclusion cyst < cyst
 lipoma < benign tumour = a harmless fatty lump
 haemangioma, cherry angioma
 pyogenic granuloma
 birthmark, port wine stain
 lentigo
scar, scarring, cicatrix
 keloid, hypertrophic scar > skin
callus, corns, callosity > foot
ingrown toenail, ingrowing toenail, ingrown nail, igtn, onychocryptosis, unguis incarnatus < foot problem > nail, toe
erythema nodosum < rash, extraintestinal manifestation
intertrigo < rash
contact dermatitis, contact eczema, irritant dermatitis, allergic contact dermatitis < eczema
# condition, major-event
Stevens-Johnson syndrome, sjs, stevens johnson, toxic epidermal necrolysis, lyell syndrome < drug rash
DRESS syndrome, DRESS < drug rash
necrotising fasciitis, nec fasc, necrotising soft tissue infection, gas gangrene, ?flesh eating < skin infection
erythroderma > skin
# condition, self-limiting
drug rash, drug eruption, drug exanthema, drug exanthem, medication rash < rash, adverse drug reaction, skin reaction
 fixed drug eruption
 acute generalised exanthematous pustulosis, agep
erythema multiforme < rash
pityriasis rosea < rash
heat rash, prickly heat < rash
chilblains
skin infection, soft tissue infection, ssti < infection > skin
 cellulitis, erysipelas, cellulitic, erysipelatous < bacterial infection = a skin infection
 impetigo < bacterial infection
 folliculitis
 boil, furuncle, carbuncle, furunculosis
 paronychia, a whitlow, herpetic whitlow > nail
 wound infection, surgical site infection, infected wound, ssi, infected incision < surgical complication > wound
 wart, verruca, plantar wart, verrucae
 molluscum contagiosum, molluscum
 scabies
 head lice, nits, lice, pediculosis
 tinea, ringworm, tinea corporis, tinea capitis, tinea cruris, jock itch, dermatophyte, dermatomycosis, fungal rash, fungal skin infection < fungal infection
  athlete's foot, tinea pedis, foot fungus < foot problem > foot
  fungal nail infection, onychomycosis, fungal nail, toenail fungus, nail fungus, tinea unguium, nail mycosis, fungal toenail > nail
 pityriasis versicolor, tinea versicolor < fungal infection
 eczema herpeticum > eczema
 staphylococcal scalded skin syndrome
 erythrasma
lymphangitis < infection
pubic lice < sexually transmitted infection
bed bugs, bedbug < insect bite
cutaneous larva migrans < parasitic infection
radiation dermatitis < skin reaction > radiotherapy
moisture lesion, moisture associated skin damage > skin
injection site reaction < adverse drug reaction, skin reaction
panniculitis > skin
Sweet syndrome
poison ivy dermatitis, poison oak dermatitis < rash > poison ivy
# test
psoriasis area and severity index, pasi > psoriasis
dermatology life quality index, dlqi > psoriasis, eczema, quality of life
eczema area and severity index, easi, scorad, poem score > eczema
Hurley stage, hurley > hidradenitis suppurativa
wound grade, wagner grade, wagner armstrong, sinbad > foot ulcer
# procedure
cryotherapy, liquid nitrogen, cryosurgery, ?frozen off
curettage, cautery, cauterised
Mohs surgery, mohs < surgery > skin cancer, skin
skin graft, skin flap, skin grafting, split thickness graft, stsg, ftsg < surgery > skin
phototherapy, uvb, puva, light therapy, bili lights, biliblanket > skin, psoriasis, neonatal jaundice
wound care, dressing change, dressings, negative pressure wound therapy, wound vac, wound dressing, wound management, wound treatment, redressed, dressing applied, vac therapy, vacuum therapy, npwt, wound packing, hydrocolloid, foam dressing, ?bandage, ?bandaging > wound, wound healing
debridement, debrided, wound debridement, larval therapy > wound
incision and drainage, i&d, lanced, incised and drained < drainage > abscess
sutures, stitches, sutured, staples, steri strips, suturing, stitched, skin glue, wound closure, suture removal > wound
nail avulsion, nail surgery < minor surgery > nail
photodynamic therapy, pdt
sun protection, sunscreen, sun cream, sunblock, spf, photoprotection
laser treatment, laser therapy
# finding
papule, papular
pustule, pustular
macule
comedones, comedone, blackheads > acne
milia
excoriation, excoriated
lichenification
desquamation, peeling skin
induration, indurated
pus, purulent, exudate, suppurative
granulation tissue, slough, eschar, granulating, epithelialising, epithelialised < wound healing > wound
hyperpigmentation, pigmentation > skin
hypopigmentation, depigmentation
telangiectasia, thread veins, spider veins
livedo reticularis, livedo
mottling, mottled
malar rash, butterfly rash < rash > lupus
cafe-au-lait spots, cafe au lait
nail pitting, onycholysis, nail dystrophy > nail
koilonychia > nail
splinter haemorrhages > nail
skin turgor > dehydration
skin type, fitzpatrick
skin reaction, cutaneous reaction > rash, skin
`;
