export const CANCER_AND_IMMUNITY = `
# anticancer drug, cancer treatment drug, antineoplastic, cancer drug, cancer medication, anti-cancer drug, systemic anticancer therapy, sact | | cancer
# chemotherapy, chemo, cytotoxic, cytostatic, chemotherapeutic, polychemotherapy, chemo drug | anticancer drug
cyclophosphamide, Cytoxan, Endoxan | immunosuppressant | vasculitis, lymphoma
ifosfamide, Holoxan
bendamustine, Levact, Treanda
chlorambucil, Leukeran
melphalan, Alkeran | | myeloma
busulfan, Myleran
temozolomide, Temodal, Temodar, tmz | | glioma
dacarbazine, dtic
procarbazine
lomustine, ccnu
carmustine, bcnu
thiotepa
treosulfan
streptozocin
gemcitabine, Gemzar
cytarabine, ara-c, cytosine arabinoside, hidac, Alexan | | leukaemia
azacitidine, Vidaza, azacytidine, 5-azacytidine, Onureg | | myelodysplastic syndrome, acute myeloid leukaemia
decitabine, Dacogen
fludarabine, Fludara
cladribine, Mavenclad, Leustat | | multiple sclerosis
pemetrexed, Alimta
hydroxycarbamide, hydroxyurea, Hydrea, Litalir, Siklos, Droxia, hu! | | sickle cell disease, polycythaemia, essential thrombocythaemia
trifluridine, Lonsurf
irinotecan, Campto, Camptosar, Onivyde
topotecan, Hycamtin
etoposide, Vepesid, Etopophos, vp-16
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
vindesine
vinflunine
lurbinectedin, Zepzelca
nelarabine
clofarabine
pentostatin
amsacrine
raltitrexed, Tomudex
mitotane, Lysodren
trofosfamide
# platinum chemotherapy, platinum agent, platinum-based chemotherapy | chemotherapy
cisplatin, cis-platin, cddp, Platinol
carboplatin, Paraplatin, carbo?
oxaliplatin, Eloxatin | | colorectal cancer
# taxane | chemotherapy
paclitaxel, nab-paclitaxel, Taxol, Abraxane
docetaxel, Taxotere
cabazitaxel, Jevtana
# anthracycline | chemotherapy
doxorubicin, Adriamycin, Caelyx, Doxil, Myocet, doxo?
epirubicin, Pharmorubicin, Ellence
daunorubicin, dauno?, Vyxeos
idarubicin, Zavedos
mitoxantrone
# fluoropyrimidine | chemotherapy
fluorouracil, 5-fu, 5fu, 5-fluorouracil
capecitabine, Xeloda | | colorectal cancer, breast cancer
tegafur, Teysuno
# chemotherapy support
folinic acid, leucovorin, calcium folinate, levoleucovorin, sodium folinate
mesna, Uromitexan | | | once
anagrelide, Xagrid, Agrylin | | essential thrombocythaemia
voxelotor, Oxbryta | | sickle cell disease
plerixafor, Mozobil | | | once
dexrazoxane | | | once
defibrotide, Defitelio | | | short
# targeted cancer therapy, targeted therapy | anticancer drug
trastuzumab, Herceptin, Herzuma, Kanjinti, Ontruzant, Trazimera, Ogivri | | breast cancer
trastuzumab emtansine, Kadcyla, t-dm1, ado-trastuzumab emtansine | | breast cancer
trastuzumab deruxtecan, Enhertu, t-dxd | | breast cancer
pertuzumab, Perjeta | | breast cancer
bevacizumab, Avastin | anti-vegf injection
ramucirumab, Cyramza
cetuximab, Erbitux
panitumumab, Vectibix
obinutuzumab, Gazyvaro, Gazyva
daratumumab, Darzalex | | myeloma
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
venetoclax, Venclyxto, Venclexta | | leukaemia
olaparib, Lynparza | | ovarian cancer, breast cancer
niraparib, Zejula | | ovarian cancer
rucaparib, Rubraca | | ovarian cancer
palbociclib, Ibrance | | breast cancer
ribociclib, Kisqali | | breast cancer
abemaciclib, Verzenios, Verzenio | | breast cancer
isatuximab, Sarclisa | | myeloma
elotuzumab, Empliciti | | myeloma
teclistamab, Tecvayli | | myeloma
elranatamab, Elrexfio | | myeloma
talquetamab, Talvey | | myeloma
belantamab mafodotin, belantamab, Blenrep | | myeloma
selinexor, Xpovio, Nexpovio | | myeloma
panobinostat, Farydak | | myeloma
epcoritamab, Epkinly, Tepkinly | | lymphoma
glofitamab, Columvi | | lymphoma
mosunetuzumab, Lunsumio | | lymphoma
tafasitamab, Minjuvi, Monjuvi | | lymphoma
inotuzumab ozogamicin, inotuzumab, Besponsa | | leukaemia
enfortumab vedotin, enfortumab, Padcev | | bladder cancer
tarlatamab, Imdelltra | | lung cancer
zolbetuximab, Vyloy
tisotumab vedotin, tisotumab, Tivdak
mirvetuximab soravtansine, mirvetuximab, Elahere | | ovarian cancer
amivantamab, Rybrevant | | lung cancer
talazoparib, Talzenna
sotorasib, Lumakras, Lumykras
adagrasib, Krazati
ivosidenib, Tibsovo
enasidenib, Idhifa
vorasidenib, Voranigo | | glioma
vismodegib, Erivedge | | basal cell carcinoma
sonidegib, Odomzo | | basal cell carcinoma
belzutifan, Welireg
all-trans retinoic acid, atra, Vesanoid | | acute myeloid leukaemia
axicabtagene ciloleucel, axi-cel, Yescarta | | lymphoma | once
tisagenlecleucel, tisa-cel, Kymriah | | lymphoma, leukaemia | once
idecabtagene vicleucel, ide-cel, Abecma | | myeloma | once
ciltacabtagene autoleucel, cilta-cel, Carvykti | | myeloma | once
# kinase inhibitor, tyrosine kinase inhibitor, tki | targeted cancer therapy
imatinib, Glivec, Gleevec | | chronic myeloid leukaemia, gastrointestinal stromal tumour
dasatinib, Sprycel | | chronic myeloid leukaemia
nilotinib, Tasigna | | chronic myeloid leukaemia
bosutinib, Bosulif | | chronic myeloid leukaemia
ponatinib, Iclusig | | chronic myeloid leukaemia
erlotinib, Tarceva | | lung cancer
gefitinib, Iressa | | lung cancer
afatinib, Giotrif, Gilotrif | | lung cancer
osimertinib, Tagrisso | | lung cancer
crizotinib, Xalkori | | lung cancer
alectinib, Alecensa | | lung cancer
lorlatinib, Lorviqua, Lorbrena | | lung cancer
sunitinib, Sutent | | kidney cancer, gastrointestinal stromal tumour
sorafenib, Nexavar | | liver cancer
pazopanib, Votrient | | kidney cancer, sarcoma
axitinib, Inlyta | | kidney cancer
cabozantinib, Cabometyx | | kidney cancer
lenvatinib, Lenvima | | liver cancer, thyroid cancer
regorafenib, Stivarga | | gastrointestinal stromal tumour, colorectal cancer
lapatinib, Tyverb, Tykerb
dabrafenib, Tafinlar | | melanoma
trametinib, Mekinist | | melanoma
vemurafenib, Zelboraf | | melanoma
cobimetinib, Cotellic
encorafenib, Braftovi | | melanoma
binimetinib, Mektovi | | melanoma
ibrutinib, Imbruvica | | chronic lymphocytic leukaemia, lymphoma
acalabrutinib, Calquence | | chronic lymphocytic leukaemia
zanubrutinib, Brukinsa
ruxolitinib, Jakavi, Jakafi | | myelofibrosis, graft-versus-host disease, polycythaemia
midostaurin, Rydapt
gilteritinib, Xospata
vandetanib
ceritinib
idelalisib
temsirolimus
neratinib
tucatinib
alpelisib
asciminib, Scemblix | | chronic myeloid leukaemia
brigatinib, Alunbrig | | lung cancer
entrectinib, Rozlytrek
larotrectinib, Vitrakvi
selpercatinib, Retevmo, Retsevmo
capmatinib, Tabrecta
tepotinib, Tepmetko
pemigatinib, Pemazyre
erdafitinib, Balversa
tivozanib, Fotivda
fruquintinib, Fruzaqla
ripretinib, Qinlock
avapritinib, Ayvakit
pirtobrutinib, Jaypirca
quizartinib, Vanflyta
fedratinib, Inrebic | | myelofibrosis
pacritinib, Vonjo | | myelofibrosis
momelotinib, Ojjaara, Omjjara | | myelofibrosis
capivasertib, Truqap
# checkpoint inhibitor, immune checkpoint inhibitor, immunotherapy, pd-1 inhibitor, pd1 inhibitor, pd-l1 inhibitor, anti-pd-1, anti-pd1, anti-pd-l1, checkpoint blockade, checkpoint inhibition, ici! | anticancer drug
pembrolizumab, pembro, Keytruda
nivolumab, nivo, Opdivo
ipilimumab, Yervoy
atezolizumab, Tecentriq
durvalumab, Imfinzi
avelumab, Bavencio
cemiplimab, Libtayo
dostarlimab, Jemperli
tremelimumab, Imjudo
relatlimab
tislelizumab, Tevimbra
# endocrine cancer therapy, endocrine therapy, antihormonal therapy, anti-hormonal therapy, antihormone therapy, anti-hormone therapy | anticancer drug
tamoxifen, Nolvadex, Genox, Soltamox, Tamox | | breast cancer
fulvestrant, Faslodex | | breast cancer
toremifene, Fareston | | breast cancer
elacestrant, Orserdu | | breast cancer
# aromatase inhibitor | endocrine cancer therapy | breast cancer
anastrozole, Arimidex
letrozole, Femara, Letrole
exemestane, Aromasin
# androgen deprivation therapy, androgen deprivation, antiandrogen, anti-androgen, adt!, androgen blockade, testosterone blocker! | endocrine cancer therapy | prostate cancer
bicalutamide, Casodex, Cosudex, Binarex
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
leuprorelin, leuprolide, Prostap, Lupron, Eligard, Enantone, Trenantone, Lucrin, Staladex
triptorelin, Decapeptyl, Diphereline, Trelstar, Gonapeptyl
buserelin, Suprecur, Profact
# immunosuppressant, immunosuppressive, immunosuppressive therapy, immunosuppressive medication, immunosuppressive drug, immune suppressant, immune-suppressing drug!
mycophenolate, mycophenolate mofetil, mycophenolic acid, mmf, CellCept, Myfortic, mycophenolate sodium, Myfenax, Ceptava | | transplant, lupus, interstitial lung disease, systemic sclerosis
sirolimus, rapamycin, Rapamune | | transplant
everolimus, Certican, Afinitor, Zortress | | transplant
belatacept, Nulojix | | transplant
basiliximab, Simulect | | transplant | once
antithymocyte globulin, Thymoglobulin, anti-thymocyte globulin, atg, Grafalon | | transplant | once
avacopan, Tavneos | | vasculitis
fostamatinib, Tavalisse, Tavlesse | | thrombocytopenia
belumosudil, Rezurock | | graft-versus-host disease
etrasimod, Velsipity | | ulcerative colitis
deucravacitinib, Sotyktu | | psoriasis
# calcineurin inhibitor, cni | immunosuppressant | transplant
tacrolimus, Prograf, Advagraf, Adoport, Envarsus, tac?, fk506, Modigraf, Astagraf, Dailiport, tacro?
ciclosporin, cyclosporine, cyclosporin, Neoral, Sandimmun, Sandimmune, Gengraf, ciclosporin a, cyclosporine a, cyclosporin a, Capimune, Deximune, Vanquoral | | psoriasis, eczema
voclosporin, Lupkynis | | lupus nephritis
# thiopurine | immunosuppressant | crohn's disease, ulcerative colitis
azathioprine, aza?, Imuran, Imurek, Azasan, Azapress, Azamun, Imuprine | | autoimmune hepatitis, transplant, myasthenia gravis, lupus, vasculitis
mercaptopurine, 6-mp, 6-mercaptopurine, Purinethol, Xaluprine
tioguanine, thioguanine
# disease-modifying antirheumatic drug, dmard, csdmard, antirheumatic drug | | rheumatoid arthritis
methotrexate, mtx, Metoject, Maxtrex, Trexall, Otrexup, Rasuvo, Nordimet, Lantarel, Metex, Methofill, Zlatal, Methoblastin, Trexate, Trexject, Jylamvo, Xatmep | immunosuppressant | psoriasis, psoriatic arthritis, juvenile idiopathic arthritis
leflunomide, Arava, Arabloc | immunosuppressant | psoriatic arthritis
hydroxychloroquine, hcq, Plaquenil, Quensyl, Quinoric, Hequinel | antimalarial | lupus, sjogren's syndrome | long
penicillamine, Cuprimine, d-penicillamine | | wilson's disease
apremilast, Otezla | | psoriasis, psoriatic arthritis
# jak inhibitor, janus kinase inhibitor, jaki, jak! | immunosuppressant | rheumatoid arthritis
tofacitinib, Xeljanz | | ulcerative colitis
baricitinib, Olumiant | | eczema, alopecia areata
upadacitinib, Rinvoq | | ulcerative colitis, crohn's disease, eczema
filgotinib, Jyseleca
abrocitinib, Cibinqo | | eczema
ritlecitinib, Litfulo | | alopecia areata
# biologic, biological therapy, biologic therapy, biologic agent, biological agent, biologic drug, biosimilar!, bdmard
omalizumab, Xolair | | asthma, urticaria
mepolizumab, Nucala | | asthma
benralizumab, Fasenra | | asthma
tezepelumab, Tezspire | | asthma
dupilumab, Dupixent | | eczema, asthma, nasal polyps, eosinophilic oesophagitis
normal immunoglobulin, intravenous immunoglobulin, ivig, Privigen, Octagam, immunoglobulin replacement, immunoglobulin substitution, subcutaneous immunoglobulin, scig, Kiovig, Gamunex, Hizentra, Intratect, Cuvitru | | immunodeficiency
tralokinumab, Adtralza, Adbry | | eczema
lebrikizumab, Ebglyss | | eczema
nemolizumab, Nemluvio | | eczema
reslizumab, Cinqair | | asthma
palivizumab, Synagis | | respiratory syncytial virus | short
nirsevimab, Beyfortus | | respiratory syncytial virus | once
caplacizumab, Cablivi | | thrombotic thrombocytopenic purpura | short
crizanlizumab, Adakveo | | sickle cell disease
lanadelumab, Takhzyro | | hereditary angioedema
efgartigimod, Vyvgart | | myasthenia gravis
rozanolixizumab, Rystiggo | | myasthenia gravis
peginterferon alfa, peginterferon, pegylated interferon, interferon alfa, interferon alpha, Pegasys, Besremi
# immunosuppressive biologic | biologic, immunosuppressant
rituximab, MabThera, Rituxan, Truxima, Rixathon, Ruxience, ritux, Riximyo, Riabni | | lymphoma, rheumatoid arthritis, vasculitis
tocilizumab, RoActemra, Actemra, Tyenne | | rheumatoid arthritis, giant cell arteritis
sarilumab, Kevzara | | rheumatoid arthritis
abatacept, Orencia | | rheumatoid arthritis
anakinra, Kineret | | rheumatoid arthritis
belimumab, Benlysta | | lupus
ustekinumab, Stelara, Wezlana, Pyzchiva, Wezenla, Yesintek, Steqeyma, Uzpruvo, Selarsdi, Otulfi | | psoriasis, crohn's disease, ulcerative colitis, psoriatic arthritis
secukinumab, Cosentyx | | psoriasis, ankylosing spondylitis, psoriatic arthritis
ixekizumab, Taltz | | psoriasis, psoriatic arthritis, ankylosing spondylitis
guselkumab, Tremfya | | psoriasis, psoriatic arthritis
risankizumab, Skyrizi | | psoriasis, crohn's disease
vedolizumab, Entyvio | | ulcerative colitis, crohn's disease
natalizumab, Tysabri, Tyruko | | multiple sclerosis
ocrelizumab, Ocrevus | | multiple sclerosis
ofatumumab, Kesimpta | | multiple sclerosis
ublituximab, Briumvi | | multiple sclerosis
alemtuzumab, Lemtrada, Campath | | multiple sclerosis
eculizumab, Soliris | | paroxysmal nocturnal haemoglobinuria
ravulizumab, Ultomiris | | paroxysmal nocturnal haemoglobinuria
brodalumab, Kyntheum, Siliq | | psoriasis
bimekizumab, Bimzelx | | psoriasis
tildrakizumab, Ilumetri, Ilumya | | psoriasis
mirikizumab, Omvoh | | ulcerative colitis
canakinumab, Ilaris
anifrolumab, Saphnelo | | lupus
inebilizumab, Uplizna
satralizumab, Enspryng
# tnf inhibitor, anti-tnf, tnf blocker, tnf-alpha inhibitor, tnf-alpha blocker, tnf antagonist, tnfi, tnf drug | immunosuppressive biologic | rheumatoid arthritis, psoriasis, crohn's disease, ulcerative colitis, ankylosing spondylitis
adalimumab, Humira, Amgevita, Imraldi, Hyrimoz, Yuflyma, Amjevita, Idacio, Hulio, Hadlima, Cyltezo, Abrilada, Yusimry, Simlandi, Hukyndra | | psoriatic arthritis, hidradenitis suppurativa, uveitis
infliximab, Remicade, Remsima, Inflectra, Flixabi, Zessly, Renflexis, Avsola, ifx, Zymfentra
etanercept, Enbrel, Benepali, Erelzi, Brenzys, Nepexto | | psoriatic arthritis, juvenile idiopathic arthritis
golimumab, Simponi
certolizumab, certolizumab pegol, Cimzia
`;
