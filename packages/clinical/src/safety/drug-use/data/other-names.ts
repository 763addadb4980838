/**
 * Model-written; not reviewed by a clinician. Names that have no place on a medication list, but
 * must be checked: names | what they are or hold.
 */

/** Ward shorthand, which counts only beside a dose or a route. */
export const SHORTHAND = `
amp | ampicillin
amp/sulb | ampicillin
taz, tazo | piperacillin
diclox | dicloxacillin
pivmec | pivmecillinam
cef, ceph | cephalosporin
ctx | ceftriaxone
ceftaz | ceftazidime
erta | ertapenem
gent | gentamicin
tobra | tobramycin
amik | amikacin
erythro | erythromycin
metro | metronidazole
moxi | moxifloxacin
mino | minocycline
oxytet | oxytetracycline
trim, trimeth | trimethoprim
co-trim | sulfamethoxazole, trimethoprim
chloramphen | chloramphenicol
flucon | fluconazole
itra | itraconazole
vori | voriconazole
ibu | ibuprofen
diclo | diclofenac
indo | indometacin
oxy | oxycodone
fq, fqs | fluoroquinolone
morph, morphia | morphine
diamorph | diamorphine
dilt | diltiazem
amio | amiodarone
carbamaz | carbamazepine
vpa | valproate
lido, ligno | lidocaine
bupi | bupivacaine
vec | vecuronium
atrac | atracurium
succs | suxamethonium
ondans | ondansetron
metoclop | metoclopramide
prochlor | prochlorperazine
allo | allopurinol
colch | colchicine
`;

/** Dental materials, dressings, skin preparations, shop remedies and the like. */
export const MATERIALS = `
ledermix | demeclocycline, triamcinolone, topical preparation
odontopaste | clindamycin, triamcinolone, topical preparation
arestin, dentomycin | minocycline, topical preparation
atridox | doxycycline, topical preparation
alvogyl, bipp, iodoform, iodoflex, iodosorb, cadexomer, duraprep, ioban | povidone-iodine
bactigras, biopatch, periogard, periochip, eludril, curasept, hydrex, unisept, tisept, germolene | chlorhexidine
cathejell, optilube active | lidocaine, chlorhexidine
oraqix | lidocaine, prilocaine
lmx4, lat gel, anbesol, xyloproct, uro-jet, magic mouthwash, gi cocktail | lidocaine
hurricaine, cetacaine, lanacane, dequacaine, tyrozets | benzocaine
deep relief | ibuprofen, topical preparation
movelat, bengay, aspercreme, salonpas, oil of wintergreen | salicylate, topical preparation
kaopectate | bismuth subsalicylate
night nurse | paracetamol, promethazine, dextromethorphan
day nurse | paracetamol, pseudoephedrine
dayquil, theraflu | paracetamol, dextromethorphan, phenylephrine
beechams powders | aspirin
beechams | paracetamol, phenylephrine
optrex infected, golden eye antibiotic, brochlor | chloramphenicol, topical preparation
cerumol, earex, siopel | arachis oil, topical preparation
lansinoh | lanolin
gelfoam, floseal, surgiflo, spongostan | gelatin
steri-strips, steristrips, mepore, opsite, mefix, hypafix | adhesive
hepsal, hep-lock | heparin, topical preparation
lipiodol | iodinated contrast
gado | gadolinium contrast
sevo | sevoflurane
nitro paste, nitropaste, nitro drip, nitro gtt, sl nitro | glyceryl trinitrate
poppers, amyl nitrite | nitrate
losalt, lo-salt, nosalt, potassium salt substitutes, potassium salt substitute, salt substitutes, salt substitute | potassium chloride
cystopurin, effercitrate | potassium citrate
sjw | st john's wort
`;
