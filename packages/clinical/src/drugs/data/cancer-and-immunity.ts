export const CANCER_AND_IMMUNITY = `
# anticancer drug, cancer treatment drug, antineoplastic | | cancer
# chemotherapy, chemo, cytotoxic | anticancer drug
cyclophosphamide, Cytoxan, Endoxan | immunosuppressant
ifosfamide, Holoxan
bendamustine, Levact, Treanda
chlorambucil, Leukeran
melphalan, Alkeran
busulfan, Myleran
temozolomide, Temodal, Temodar
dacarbazine, dtic
procarbazine
lomustine, ccnu
carmustine, bcnu
thiotepa
treosulfan
streptozocin
gemcitabine, Gemzar
cytarabine, ara-c
azacitidine, Vidaza
decitabine, Dacogen
fludarabine, Fludara
cladribine, Mavenclad, Leustat
pemetrexed, Alimta
hydroxycarbamide, hydroxyurea, Hydrea, Litalir | | sickle cell disease, polycythaemia
trifluridine, Lonsurf
irinotecan, Campto, Camptosar, Onivyde
topotecan, Hycamtin
etoposide, Vepesid, Etopophos
vincristine, Oncovin
vinblastine, Velbe
vinorelbine, Navelbine
eribulin, Halaven
bleomycin
mitomycin, Mutamycin
dactinomycin, actinomycin d
trabectedin, Yondelis
asparaginase, pegaspargase, Oncaspar
arsenic trioxide, Trisenox
# platinum chemotherapy, platinum agent, platinum-based chemotherapy | chemotherapy
cisplatin
carboplatin, Paraplatin
oxaliplatin, Eloxatin
# taxane | chemotherapy
paclitaxel, nab-paclitaxel, Taxol, Abraxane
docetaxel, Taxotere
cabazitaxel, Jevtana
# anthracycline | chemotherapy
doxorubicin, Adriamycin, Caelyx, Doxil
epirubicin, Pharmorubicin, Ellence
daunorubicin
idarubicin, Zavedos
mitoxantrone
# fluoropyrimidine | chemotherapy
fluorouracil, 5-fu, 5fu, 5-fluorouracil
capecitabine, Xeloda
tegafur, Teysuno
# chemotherapy support
folinic acid, leucovorin, calcium folinate
mesna, Uromitexan | | | once
anagrelide, Xagrid, Agrylin | | essential thrombocythaemia
# targeted cancer therapy, targeted therapy | anticancer drug
trastuzumab, Herceptin
trastuzumab emtansine, Kadcyla
trastuzumab deruxtecan, Enhertu
pertuzumab, Perjeta
bevacizumab, Avastin | anti-vegf injection
ramucirumab, Cyramza
cetuximab, Erbitux
panitumumab, Vectibix
obinutuzumab, Gazyvaro, Gazyva
daratumumab, Darzalex
brentuximab vedotin, brentuximab, Adcetris
polatuzumab vedotin, polatuzumab, Polivy
sacituzumab govitecan, Trodelvy
gemtuzumab ozogamicin, gemtuzumab, Mylotarg
blinatumomab, Blincyto
bortezomib, Velcade | | myeloma
carfilzomib, Kyprolis | | myeloma
ixazomib, Ninlaro | | myeloma
thalidomide | | myeloma
lenalidomide, Revlimid | | myeloma
pomalidomide, Imnovid, Pomalyst | | myeloma
venetoclax, Venclyxto, Venclexta
olaparib, Lynparza
niraparib, Zejula
rucaparib, Rubraca
palbociclib, Ibrance | | breast cancer
ribociclib, Kisqali | | breast cancer
abemaciclib, Verzenios, Verzenio | | breast cancer
# kinase inhibitor, tyrosine kinase inhibitor, tki | targeted cancer therapy
imatinib, Glivec, Gleevec
dasatinib, Sprycel
nilotinib, Tasigna
bosutinib, Bosulif
ponatinib, Iclusig
erlotinib, Tarceva
gefitinib, Iressa
afatinib, Giotrif, Gilotrif
osimertinib, Tagrisso
crizotinib, Xalkori
alectinib, Alecensa
lorlatinib, Lorviqua, Lorbrena
sunitinib, Sutent
sorafenib, Nexavar
pazopanib, Votrient
axitinib, Inlyta
cabozantinib, Cabometyx
lenvatinib, Lenvima
regorafenib, Stivarga
lapatinib, Tyverb, Tykerb
dabrafenib, Tafinlar
trametinib, Mekinist
vemurafenib, Zelboraf
cobimetinib, Cotellic
encorafenib, Braftovi
binimetinib, Mektovi
ibrutinib, Imbruvica
acalabrutinib, Calquence
zanubrutinib, Brukinsa
ruxolitinib, Jakavi, Jakafi
midostaurin, Rydapt
gilteritinib, Xospata
vandetanib
ceritinib
idelalisib
temsirolimus
neratinib
tucatinib
alpelisib
# checkpoint inhibitor, immune checkpoint inhibitor, immunotherapy | anticancer drug
pembrolizumab, pembro, Keytruda
nivolumab, nivo, Opdivo
ipilimumab, Yervoy
atezolizumab, Tecentriq
durvalumab, Imfinzi
avelumab, Bavencio
cemiplimab, Libtayo
dostarlimab, Jemperli
# endocrine cancer therapy, endocrine therapy, antihormonal therapy | anticancer drug
tamoxifen, Nolvadex | | breast cancer
fulvestrant, Faslodex | | breast cancer
# aromatase inhibitor | endocrine cancer therapy | breast cancer
anastrozole, Arimidex
letrozole, Femara
exemestane, Aromasin
# androgen deprivation therapy, androgen deprivation, antiandrogen, anti-androgen | endocrine cancer therapy | prostate cancer
bicalutamide, Casodex
flutamide
enzalutamide, Xtandi
apalutamide, Erleada
darolutamide, Nubeqa
abiraterone, Zytiga
cyproterone, Androcur
degarelix, Firmagon
relugolix, Orgovyx
# gnrh agonist, gnrh analogue, lhrh agonist, lhrh analogue | androgen deprivation therapy | endometriosis
goserelin, Zoladex
leuprorelin, leuprolide, Prostap, Lupron, Eligard
triptorelin, Decapeptyl
# immunosuppressant, immunosuppressive, immunosuppressive therapy
mycophenolate, mycophenolate mofetil, mycophenolic acid, mmf, CellCept, Myfortic | | transplant
sirolimus, rapamycin, Rapamune | | transplant
everolimus, Certican, Afinitor, Zortress | | transplant
belatacept, Nulojix | | transplant
basiliximab, Simulect | | transplant | once
antithymocyte globulin, Thymoglobulin | | transplant | once
# calcineurin inhibitor | immunosuppressant | transplant
tacrolimus, Prograf, Advagraf, Adoport, Envarsus, tac?
ciclosporin, cyclosporine, cyclosporin, Neoral, Sandimmun, Sandimmune, Gengraf
# thiopurine | immunosuppressant | crohn's disease, ulcerative colitis
azathioprine, aza?, Imuran, Imurek
mercaptopurine, 6-mp, 6-mercaptopurine, Purinethol, Xaluprine
tioguanine, thioguanine
# disease-modifying antirheumatic drug, dmard | | rheumatoid arthritis
methotrexate, mtx, Metoject, Maxtrex, Trexall, Otrexup, Rasuvo, Nordimet | immunosuppressant | psoriasis
leflunomide, Arava | immunosuppressant
hydroxychloroquine, hcq, Plaquenil, Quensyl | | lupus
penicillamine, Cuprimine, d-penicillamine
apremilast, Otezla | | psoriasis
# jak inhibitor, janus kinase inhibitor | immunosuppressant | rheumatoid arthritis
tofacitinib, Xeljanz
baricitinib, Olumiant
upadacitinib, Rinvoq
filgotinib, Jyseleca
# biologic, biological therapy, biologic therapy
omalizumab, Xolair | | asthma, urticaria
mepolizumab, Nucala | | asthma
benralizumab, Fasenra | | asthma
tezepelumab, Tezspire | | asthma
dupilumab, Dupixent | | eczema, asthma
normal immunoglobulin, intravenous immunoglobulin, ivig, Privigen, Octagam
# immunosuppressive biologic | biologic, immunosuppressant
rituximab, MabThera, Rituxan, Truxima | | lymphoma, rheumatoid arthritis, vasculitis
tocilizumab, RoActemra, Actemra | | rheumatoid arthritis, giant cell arteritis
sarilumab, Kevzara | | rheumatoid arthritis
abatacept, Orencia | | rheumatoid arthritis
anakinra, Kineret | | rheumatoid arthritis
belimumab, Benlysta | | lupus
ustekinumab, Stelara | | psoriasis, crohn's disease
secukinumab, Cosentyx | | psoriasis, ankylosing spondylitis
ixekizumab, Taltz | | psoriasis
guselkumab, Tremfya | | psoriasis
risankizumab, Skyrizi | | psoriasis, crohn's disease
vedolizumab, Entyvio | | ulcerative colitis, crohn's disease
natalizumab, Tysabri | | multiple sclerosis
ocrelizumab, Ocrevus | | multiple sclerosis
ofatumumab, Kesimpta | | multiple sclerosis
alemtuzumab, Lemtrada, Campath | | multiple sclerosis
eculizumab, Soliris
ravulizumab, Ultomiris
# tnf inhibitor, anti-tnf, tnf blocker | immunosuppressive biologic | rheumatoid arthritis, psoriasis, crohn's disease, ulcerative colitis, ankylosing spondylitis
adalimumab, Humira, Amgevita, Imraldi, Hyrimoz, Yuflyma, Amjevita
infliximab, Remicade, Remsima, Inflectra
etanercept, Enbrel, Benepali
golimumab, Simponi
certolizumab, certolizumab pegol, Cimzia
`;
