export const SKIN = `
# condition, long-term
skin condition, skin disease, skin problem, dermatosis > skin
 eczema, dermatitis, eczematous
  atopic eczema, atopic dermatitis
  seborrhoeic dermatitis, dandruff
  venous eczema, varicose eczema, stasis dermatitis
  discoid eczema, nummular eczema
  pompholyx, dyshidrotic eczema
 psoriasis, psoriatic, plaque psoriasis, guttate psoriasis
  palmoplantar pustulosis, pustular psoriasis
 acne, acne vulgaris
 rosacea
  rhinophyma
 hidradenitis suppurativa, hidradenitis
 vitiligo
 lichen planus
 lichen sclerosus
 lichen simplex
 bullous pemphigoid, pemphigoid
 pemphigus
 dermatitis herpetiformis > coeliac disease
 pyoderma gangrenosum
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
hyperhidrosis < sweating
hair loss, alopecia, baldness, thinning hair > hair
 alopecia areata
 androgenetic alopecia, male pattern baldness
 telogen effluvium
 frontal fibrosing alopecia, lichen planopilaris, scarring alopecia
chronic urticaria, chronic spontaneous urticaria, dermographism < urticaria
# condition
urticaria, hives, urticarial, nettle rash, wheals, weals < rash = hives
ulcer, ulceration, ulcerated
 leg ulcer > leg
  venous ulcer, venous leg ulcer
  arterial ulcer
 foot ulcer, diabetic foot ulcer > foot
 pressure ulcer, pressure sore, bedsore, bed sore, decubitus ulcer, pressure injury
 mouth ulcer, aphthous ulcer, canker sore, oral ulcer, stomatitis > mouth
skin lesion < lesion > skin
 mole, naevus, naevi, pigmented lesion, dysplastic naevus
 seborrhoeic keratosis, seborrhoeic keratoses, seb k
 actinic keratosis, actinic keratoses, solar keratosis, solar keratoses, sun damage
 keratoacanthoma
 dermatofibroma
 skin tag
 sebaceous cyst, epidermoid cyst, pilar cyst < cyst
 lipoma < benign tumour = a harmless fatty lump
 haemangioma, cherry angioma
 pyogenic granuloma
 birthmark, port wine stain
 lentigo
scar, scarring
 keloid, hypertrophic scar
callus, corns
ingrown toenail, ingrowing toenail, ingrown nail > nail
erythema nodosum < rash
intertrigo < rash
contact dermatitis < eczema
# condition, major-event
Stevens-Johnson syndrome, sjs, stevens johnson, toxic epidermal necrolysis < drug rash
DRESS syndrome, DRESS < drug rash
necrotising fasciitis, nec fasc, necrotising soft tissue infection, gas gangrene < skin infection
erythroderma
# condition, self-limiting
drug rash, drug eruption < rash, adverse drug reaction
 fixed drug eruption
 acute generalised exanthematous pustulosis, agep
erythema multiforme < rash
pityriasis rosea < rash
heat rash, prickly heat < rash
chilblains
skin infection, soft tissue infection < infection > skin
 cellulitis, erysipelas = a skin infection
 impetigo
 folliculitis
 boil, furuncle, carbuncle
 paronychia, whitlow > nail
 wound infection, surgical site infection, infected wound < surgical complication
 wart, verruca, plantar wart
 molluscum contagiosum, molluscum
 scabies
 head lice, nits, lice
 tinea, ringworm, tinea corporis, tinea capitis, tinea cruris, jock itch < fungal infection
  athlete's foot, tinea pedis > foot
  fungal nail infection, onychomycosis, fungal nail, toenail fungus, nail fungus > nail
 pityriasis versicolor, tinea versicolor < fungal infection
 eczema herpeticum > eczema
 staphylococcal scalded skin syndrome
 erythrasma
lymphangitis < infection
pubic lice < sexually transmitted infection
bed bugs, bedbug < insect bite
cutaneous larva migrans < parasitic infection
radiation dermatitis > radiotherapy
moisture lesion, moisture associated skin damage
injection site reaction < adverse drug reaction
panniculitis
Sweet syndrome
# test
psoriasis area and severity index, pasi > psoriasis
dermatology life quality index, dlqi
# procedure
cryotherapy, liquid nitrogen
curettage, cautery, cauterised
Mohs surgery, mohs < surgery > skin cancer
skin graft, skin flap < surgery
phototherapy, uvb, puva, light therapy
wound care, dressing change, dressings, negative pressure wound therapy, wound vac
debridement, debrided
incision and drainage, i&d
sutures, stitches, sutured, staples, steri strips
nail avulsion, nail surgery < minor surgery > nail
photodynamic therapy, pdt
sun protection, sunscreen, sun cream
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
pus, purulent, exudate
granulation tissue, slough, eschar > wound
hyperpigmentation, pigmentation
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
`;
