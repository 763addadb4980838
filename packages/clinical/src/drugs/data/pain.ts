export const PAIN = `
# analgesic, painkiller, pain killer, analgesia, pain relief, pain medication, pain medicine, pain med, pain reliever, pain tablet, pain pill, analgetic, pain drug | | pain
paracetamol, acetaminophen, apap?, pcm?, Tylenol, Panadol, Calpol, Perfalgan, Doliprane, Dafalgan, Ben-u-ron, Ofirmev, Panamax, Efferalgan, Dymadon, Panadol Osteo, Osteomol, Paralief, Pamol, Paracare, Tylenol Arthritis | | fever
nefopam, Acupan
metamizole, dipyrone, Novalgin, Novaminsulfon, Nolotil, metamizol, novaminsulfone, novamine sulfone, Analgin, Berlosin
capsaicin, Zacin, Axsain, Qutenza, Zostrix | topical preparation
flupirtine, Katadolon
suzetrigine, Journavx | | | short
# salicylate
choline salicylate, Bonjela | topical preparation | | short
# nsaid, non-steroidal, nonsteroidal, anti-inflammatory, anti-inflammatories, antiinflammatory, non-steroidal anti-inflammatory, nonsteroidal anti-inflammatory, nsar, non-steroidal anti-inflammatory drug, nonsteroidal anti-inflammatory drug, non-steroidal antirheumatic | analgesic | arthritis, gout
ibuprofen, Brufen, Nurofen, Advil, Motrin, Calprofen, Ibugel, Ibuleve, Fenbid, Ibuflam, Caldolor, ibu?, Nuprin, Midol
naproxen, Naprosyn, Aleve, Anaprox, Naprelan, Naprogesic, Proxen, Noflam, Stirlescent
diclofenac, Voltarol, Voltaren, Cataflam, Diclomax, Solaraze, Pennsaid, Flector, Cambia?, Zipsor, Difene, Diclac, Fenac, Motifene
indometacin, indomethacin, Indocid, Indocin
meloxicam, Mobic, Moxicam, Vivlodex
mefenamic acid, Ponstan, Ponstel | | painful periods, heavy periods
ketorolac, Toradol, Acular, Sprix | | | short
ketoprofen, Oruvail, Orudis
dexketoprofen, Keral, Enantyum
piroxicam, Feldene
etodolac, Lodine
nabumetone, Relifex, Relafen
aceclofenac, Preservex
flurbiprofen, Froben, Strefen
sulindac, Clinoril
tenoxicam, Mobiflex
oxaprozin, Daypro
diflunisal
fenoprofen
tolmetin
salsalate | salicylate
tolfenamic acid, Clotam
acemetacin, Rantudil
lornoxicam
nimesulide
dexibuprofen
# cox-2 inhibitor, coxib | nsaid
celecoxib, Celebrex, Celaxib
etoricoxib, Arcoxia
parecoxib, Dynastat | | | once
# opioid, opiate, narcotic | analgesic
codeine
dihydrocodeine, dhc?, DF118
morphine, mst?, Oramorph, Zomorph, Sevredol, MS Contin, MST Continus, Morphgesic, Roxanol, Kadian, Actimorph, Ordine, Capros, Kapanol, MXL, Duramorph, m-Eslon, Sevre-Long, RA-Morph
diamorphine
oxycodone, OxyContin, OxyNorm, Longtec, Shortec, Roxicodone, Oxygesic, Xtampza, Endone, Oxypro, Reltebon, Lynlor, Abtard
hydrocodone, Hysingla, Zohydro
hydromorphone, Dilaudid, Palladone, Palladon
oxymorphone, Opana
buprenorphine, BuTrans, Butec, Transtec, Subutex, Temgesic, Buvidal, Espranor, Belbuca, Sublocade, Norspan, Reletrans, Sevodyne, Bupeaze, Brixadi | | opioid dependence
fentanyl, Durogesic, Duragesic, Matrifen, Abstral, Actiq, Mezolar, Sublimaze, Fencino, Effentora, Instanyl, PecFent, Fentora
alfentanil, Rapifen
remifentanil, Ultiva | | | once
sufentanil | | | once
pethidine, meperidine, Demerol | | | short
methadone, Physeptone, Dolophine, Methadose, levomethadone, Polamidon | | opioid dependence
tramadol, Zydol, Ultram, Tramal, Marol, Zamadol, Tramulief, Maxitram, ConZip, Tramedo
tapentadol, Palexia, Nucynta
tilidine, Valoron
piritramide, Dipidolor | | | short
meptazinol, Meptid
nalbuphine, Nubain | | | short
levorphanol
butorphanol
pentazocine
# triptan | | migraine
sumatriptan, Imigran, Imitrex, Sumagran, Tosimra, Zembrace | | cluster headache
rizatriptan, Maxalt, Rizamelt
zolmitriptan, Zomig
naratriptan, Naramig, Amerge
almotriptan, Almogran, Axert
eletriptan, Relpax
frovatriptan, Migard, Frova
# migraine medicine, migraine medication, migraine drug, migraine tablet, migraine med | | migraine
pizotifen, Sanomigran, Sandomigran
ergotamine, Cafergot
dihydroergotamine, Migranal
rimegepant, Vydura, Nurtec
ubrogepant, Ubrelvy
atogepant, Aquipta, Qulipta
erenumab, Aimovig
fremanezumab, Ajovy
galcanezumab, Emgality
eptinezumab, Vyepti
lasmiditan, Reyvow
flunarizine, Sibelium
zavegepant, Zavzpret
# muscle relaxant, muscle relaxer, antispasticity drug!, anti-spasticity!, antispastic! | | muscle cramps
baclofen, Lioresal, Pacifen, Clofen, Lyflex, Gablofen | | spasticity
tizanidine, Zanaflex, Sirdalud | | spasticity
methocarbamol, Robaxin
cyclobenzaprine, Flexeril, Amrix
carisoprodol, Soma?
metaxalone, Skelaxin
dantrolene, Dantrium
orphenadrine, Norflex
botulinum toxin, onabotulinumtoxina, onabotulinumtoxin, incobotulinumtoxina, incobotulinumtoxin, abobotulinumtoxina, abobotulinumtoxin, Botox, Dysport, Xeomin | | spasticity, dystonia, migraine, overactive bladder
tolperisone, Mydocalm
chlorzoxazone
# gout medicine, gout medication, gout tablet, gout drug, gout pill, gout med | | gout
colchicine, Colcrys, Mitigare, Colgout, Lengout, Lodoco, Gloperba | | pericarditis | short
# urate-lowering therapy, urate-lowering drug, urate-lowering!, ult!, uric acid lowering!, gout preventer | gout medicine
allopurinol, Zyloric, Zyloprim, Progout, Allosig, Purinol
febuxostat, Adenuric, Uloric
probenecid
rasburicase, Fasturtec, Elitek | | tumour lysis syndrome | once
benzbromarone
pegloticase, Krystexxa
# bone protection, bone-sparing agent, bone tablet, bone medication, osteoporosis medication, osteoporosis tablet, bone-strengthening drug, bone-modifying agent, osteoporosis drug, bone drug, bone-protective drug, bone-strengthening! | | osteoporosis
denosumab, Prolia, Xgeva, Jubbonti, Wyost, Stoboclo, Obodence | | bone metastases
teriparatide, Forsteo, Forteo, Movymia, Terrosa
romosozumab, Evenity
raloxifene, Evista
calcitonin?, Miacalcin
abaloparatide, Tymlos, Eladynos
strontium ranelate, Protelos
# bisphosphonate | bone protection
alendronic acid, alendronate, Fosamax, Binosto, Fosavance, Fostolin, Alendro
risedronate, risedronic acid, Actonel, Atelvia
ibandronic acid, ibandronate, Bonviva, Boniva, Bondronat
zoledronic acid, zoledronate, Aclasta, Zometa, Reclast | | bone metastases, hypercalcaemia, myeloma
pamidronate, pamidronic acid, Aredia | | hypercalcaemia | once
clodronate, Bonefos
# local anaesthetic, local anesthetic | | | once
# amide local anaesthetic | local anaesthetic
lidocaine, lignocaine, Xylocaine, Versatis, Lidoderm, ZTlido, Glydo, Ralvo, Nervoderm
bupivacaine, Marcain, Marcaine, Sensorcaine, Exparel
levobupivacaine, Chirocaine
ropivacaine, Naropin
prilocaine, Citanest
mepivacaine, Scandonest, Carbocaine
articaine, Septanest, Septocaine
# ester local anaesthetic | local anaesthetic
procaine, Novocain, Novocaine
tetracaine, amethocaine, Ametop
benzocaine, Orajel
chloroprocaine
oxybuprocaine | eye drops
proxymetacaine, proparacaine | eye drops
# general anaesthetic agent, anaesthetic agent, anaesthetic drug | | | once
propofol, Diprivan
ketamine, Ketalar
etomidate
thiopental, thiopentone | barbiturate
dexmedetomidine, Precedex, Dexdor
nitrous oxide, Entonox
# volatile anaesthetic | general anaesthetic agent
sevoflurane
isoflurane
desflurane
methoxyflurane, Penthrox
# neuromuscular blocker, neuromuscular blocking agent | | | once
suxamethonium, succinylcholine, sux, Anectine
rocuronium, Esmeron, Zemuron, roc?
vecuronium
atracurium, Tracrium
cisatracurium, Nimbex
pancuronium
mivacurium, Mivacron
# antidote, reversal agent | | | once
naloxone, Narcan, Prenoxad, Nyxoid, Kloxxado | | opioid overdose
flumazenil, Anexate
sugammadex, Bridion
neostigmine
atropine
activated charcoal
fomepizole
methylthioninium chloride, methylene blue
digoxin immune fab, DigiFab, Digibind | | digoxin toxicity
physostigmine
pralidoxime
glucarpidase, Voraxaze
# contrast medium, contrast media, contrast agent, contrast dye, iv contrast, intravenous contrast, with contrast, w/ contrast, w/wo contrast, contrast-enhanced, contrast?, iv dye, dye! | | | once
barium sulfate, barium?
fluorescein
# iodinated contrast, iodine contrast, iodinated contrast media, iodinated contrast medium, iodine-based contrast, ct contrast, x-ray dye, radiocontrast, ct with contrast, contrast ct, contrast-enhanced ct | contrast medium
iohexol, Omnipaque
iodixanol, Visipaque
iopamidol, Niopam, Isovue
iopromide, Ultravist
iomeprol, Iomeron, Imeron
ioversol, Optiray
amidotrizoate, diatrizoate, Gastrografin
# gadolinium contrast, gadolinium, mri contrast, mri with contrast, contrast mri, contrast-enhanced mri | contrast medium
gadobutrol, Gadovist, Gadavist
gadoteric acid, gadoterate, Dotarem, Clariscan
gadoteridol, ProHance
gadoxetic acid, gadoxetate, Primovist, Eovist
gadobenate, MultiHance
gadopentetate, Magnevist
`;
