export const SURFACE = `
# topical preparation
# topical corticosteroid, topical steroid, steroid cream, steroid ointment | corticosteroid, topical preparation | eczema, psoriasis
betamethasone, betamethasone valerate, betamethasone dipropionate, Betnovate, Diprosone, Betnesol, Betacap, Diprosalic, Diprolene, Celestone, Celestan, Betnelan, Antroquoril, Celestone M, Eleuphrat, Bettamousse, Luxiq
clobetasol, clobetasol propionate, Dermovate, Temovate, Clobex
clobetasone, clobetasone butyrate, Eumovate
fluocinolone, Synalar
fluocinonide, Metosyn, Lidex
desonide
alclometasone
desoximetasone
diflucortolone
fludroxycortide, Haelan, Cordran
methylprednisolone aceponate, Advantan
prednicarbate, Dermatop
halobetasol, Ultravate
hydrocortisone butyrate, Locoid
# emollient, moisturiser, moisturizer | topical preparation | eczema, dry skin
emollient cream, Diprobase, Cetraben, Doublebase, Epaderm, Zerobase, Hydromol, Aveeno, E45, Dermol, Oilatum, Epimax, aqueous cream, Dermeze, CeraVe, Cetaphil, Aquaphor, Zeroderm, Adex, QV cream, sorbolene, cetomacrogol, QV, Zerodouble, Zerocream, ZeroAQS, Isomol, Exocream, Ultrabase, Unguentum M, emulsifying ointment, white soft paraffin, Vanicream, fatty cream, Silcock's base, Aproderm
ammonium lactate, AmLactin
barrier cream, Cavilon, Conotrane
urea cream, Eucerin, Flexitol, Balneum
zinc oxide, Sudocrem
calamine
# skin preparation | topical preparation
calcipotriol, calcipotriene, Dovonex, Daivonex, Sorilux | | psoriasis
coal tar, Exorex, Capasal, Cocois, Sebco | | psoriasis
dithranol, anthralin | | psoriasis
pimecrolimus, Elidel | | eczema
tacrolimus ointment, Protopic | | eczema
benzoyl peroxide, Acnecide, PanOxyl | | acne
azelaic acid, Finacea, Skinoren | | acne, rosacea
imiquimod, Aldara, Zyclara | | actinic keratosis, wart | short
fluorouracil cream, Efudix, Efudex | | actinic keratosis | short
salicylic acid, Bazuka, Salactol | salicylate | wart | short
podophyllotoxin, podofilox, Warticon | | wart | short
crotamiton, Eurax | | itch | short
benzydamine, Difflam | | sore throat | short
selenium sulfide, Selsun, selenium sulphide | | seborrhoeic dermatitis
ruxolitinib cream, Opzelura | | eczema, vitiligo
roflumilast cream, Zoryve | | psoriasis
tapinarof, Vtama | | psoriasis
clascoterone, Winlevi | | acne
aluminium chloride, Driclor, Drysol
eflornithine, Vaniqa
crisaborole, Eucrisa | | eczema
tirbanibulin, Klisyri | | actinic keratosis | short
polidocanol
dexpanthenol, Bepanthen
# retinoid
isotretinoin, Roaccutane, Accutane, Claravis, Absorica, Oratane, Amnesteem, Myorisan, Zenatane, Isotane | | acne
acitretin, Neotigason, Soriatane, Novatretin | | psoriasis
alitretinoin, Toctino | | eczema
tretinoin, Retin-A, Altreno | topical preparation | acne
adapalene, Differin | topical preparation | acne
tazarotene, Tazorac, Zorac | topical preparation | acne
trifarotene, Aklief | topical preparation | acne
bexarotene, Targretin | | t-cell lymphoma
# eye drops, eye drop, eyedrops | topical preparation
latanoprost, Xalatan, Monopost, Hysite, Iyuzeh, Xelpros | | glaucoma
bimatoprost, Lumigan | | glaucoma
travoprost, Travatan | | glaucoma
tafluprost, Saflutan, Zioptan | | glaucoma
brimonidine, Alphagan, Mirvaso | | glaucoma
apraclonidine, Iopidine | | glaucoma
betaxolol, Betoptic | beta blocker | glaucoma
pilocarpine, Salagen | | glaucoma
dorzolamide, Trusopt | carbonic anhydrase inhibitor
brinzolamide, Azopt | carbonic anhydrase inhibitor
tropicamide, Mydriacyl | | | once
cyclopentolate, Mydrilate | | | once
hypromellose, artificial tears, lubricating eye drops, lubricant eye drops, Systane, Refresh Tears, Isopto Plain, Poly-Tears, Tears Naturale, Genteal, Artelac, ocular lubricant | | dry eye
carmellose, carboxymethylcellulose, Celluvisc, Optive, Carmize | | dry eye
carbomer, Viscotears, GelTears, Vidisic, Poly Gel | | dry eye
sodium hyaluronate, Hylo-Forte, Hylo-Tear, Thealoz Duo, Hycosan, Evolve HA, Clinitas, Hyabak, hyaluronate, hyaluronic acid eye drops, Hylo-Fresh, Blink Intensive, VisuXL | | dry eye
paraffin eye ointment, Lacri-Lube, Xailin Night, VitA-POS, Hylo Night, Poly Visc | | dry eye
sodium cromoglicate, cromoglycate, cromolyn, Opticrom | | allergic conjunctivitis
fluorometholone | corticosteroid | | short
loteprednol, Lotemax | corticosteroid | | short
nepafenac, Nevanac | nsaid | | short
bromfenac | nsaid | | short
latanoprostene bunod, Vyzulta | | glaucoma
netarsudil, Rhopressa | | glaucoma
lifitegrast, Xiidra | | dry eye
polyvinyl alcohol, Liquifilm, Sno Tears | | dry eye
perfluorohexyloctane, Miebo, EvoTears | | dry eye
ciclosporin eye drops, cyclosporine eye drops, Ikervis, Restasis | | dry eye
# carbonic anhydrase inhibitor | | glaucoma
acetazolamide, Diamox | | idiopathic intracranial hypertension
# anti-vegf injection, intravitreal anti-vegf | | macular degeneration
ranibizumab, Lucentis, Ongavia | | diabetic macular oedema
aflibercept, Eylea | | diabetic macular oedema
faricimab, Vabysmo
brolucizumab, Beovu
`;
