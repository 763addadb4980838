export const INFECTION = `
# antibiotic, abx, antibacterial, antimicrobial, antibiosis, anti-biotic, antibiotic agent | | infection | short
nitrofurantoin, Macrobid, Macrodantin, Furadantin, nitrofur | | urinary tract infection
trimethoprim, Monotrim, tmp?, Alprim, Triprim | | urinary tract infection
fosfomycin, Monuril, Monurol | | urinary tract infection
methenamine, Hiprex, Uramet | | urinary tract infection | long
chloramphenicol, Chloromycetin, Chlorsig | | conjunctivitis
fusidic acid, sodium fusidate, Fucidin, Fucithalmic | | impetigo
mupirocin, Bactroban | topical preparation | impetigo
bacitracin | topical preparation
daptomycin, Cubicin
colistin, colistimethate, Colomycin, Promixin, Colobreathe | | cystic fibrosis, bronchiectasis
polymyxin b, polymyxin
fidaxomicin, Dificlir, Dificid | | clostridioides difficile
dapsone | | | long
nitroxoline | | urinary tract infection
pristinamycin
# beta-lactam, β-lactam, betalactam, beta-lactam antibiotic | antibiotic
aztreonam, Azactam, Cayston
# beta-lactamase inhibitor | | | short
clavulanic acid, clavulanate
tazobactam
sulbactam
avibactam
relebactam
vaborbactam
# penicillin, pcn?, penicillin antibiotic, pen!, pnc! | beta-lactam
amoxicillin, amoxycillin, amox, Amoxil, Trimox, Moxatag, Clamoxyl, Alphamox, Amoxypen | | chest infection, otitis media, sinusitis, helicobacter pylori, pneumonia
ampicillin, Penbritin, Principen
phenoxymethylpenicillin, penicillin v, penicillin vk, pen v, pen vk, pcn vk, penv, pen-vee, phenoxymethyl penicillin, Isocillin, Cilicaine | | tonsillitis, throat infection
benzylpenicillin, penicillin g, pen g, benpen, ben pen, benzyl penicillin, Crystapen
benzathine benzylpenicillin, benzathine penicillin, Bicillin | | syphilis
flucloxacillin, fluclox, floxacillin, Floxapen, Staphylex, Flopen | | cellulitis, skin infection
dicloxacillin, Dynapen | | cellulitis
cloxacillin
oxacillin
nafcillin
piperacillin
ticarcillin
carbenicillin
azlocillin
mezlocillin
temocillin, Negaban
pivmecillinam, mecillinam, Selexid, Pivya, amdinocillin | | urinary tract infection
# cephalosporin, ceph!, cef! | beta-lactam
cefalexin, cephalexin, Keflex, Ceporex, cefalex, cephalex, Ibilex | | urinary tract infection, skin infection
cefadroxil, Duricef
cefradine, cephradine
cefazolin, cephazolin, Ancef, Kefzol
cefaclor, Distaclor, Ceclor
cefuroxime, Zinnat, Zinacef, Ceftin, Elobact, cefurox
cefprozil, Cefzil
cefoxitin, Mefoxin
cefotetan, Cefotan
ceftriaxone, Rocephin, ceftriaxon | | meningitis, pneumonia, sepsis
cefotaxime, Claforan
ceftazidime, Fortum, Fortaz
cefixime, Suprax
cefpodoxime, Vantin, Orelox
cefdinir, Omnicef
cefepime, Maxipime
cefditoren
cefoperazone
ceftibuten, Cedax
ceftizoxime
ceftobiprole
cefotiam
ceftaroline, Zinforo, Teflaro
ceftolozane
cefiderocol, Fetcroja, Fetroja
# carbapenem | beta-lactam
meropenem, Meronem, Merrem, mero? | | sepsis
ertapenem, Invanz
imipenem, Primaxin, Zienam
doripenem
# macrolide | antibiotic
clarithromycin, clari, clarith, clarithro, Klaricid, Biaxin, Klacid | | chest infection, helicobacter pylori
erythromycin, Erythrocin, Erythroped, Ery-Tab, Erymax, EryPed, ees?
azithromycin, azithro, Zithromax, Z-Pak, Z-pack, Zpack, Zpak, AzaSite, Zmax | | chest infection, chlamydia, bronchiectasis
roxithromycin, Rulid
spiramycin
# fluoroquinolone, quinolone | antibiotic
ciprofloxacin, Cipro, Ciproxin, Ciloxan, Ciprobay, Cetraxal, ciproflox | | urinary tract infection
levofloxacin, Levaquin, Tavanic, levoflox, levoflo | | chest infection
moxifloxacin, Avelox, Vigamox, Avalox, moxi?, Moxeza
ofloxacin, Tarivid, Floxin, Exocin, Ocuflox
norfloxacin, Noroxin
delafloxacin, Baxdela
gemifloxacin
gatifloxacin
besifloxacin, Besivance | eye drops
# tetracycline antibiotic, tetracyclines | antibiotic
doxycycline, doxy, Vibramycin, Doryx, Efracea, Oracea, Doxylin, Monodox, doxycyclin, Doxine, Doxsig, Periostat | | chest infection, chlamydia, acne, lyme disease, rosacea, cellulitis
tetracycline, Sumycin
lymecycline, Tetralysal | | acne | long
minocycline, Minocin, Solodyn | | acne
oxytetracycline | | acne
demeclocycline
tigecycline, Tygacil
eravacycline, Xerava
omadacycline, Nuzyra
sarecycline, Seysara | | acne | long
# aminoglycoside | antibiotic
gentamicin, gentamycin, gent?, Garamycin, Cidomycin
tobramycin, Tobrex, Nebcin, Tobi Podhaler, Bramitob, Bethkis | | cystic fibrosis
amikacin, Amikin
neomycin
streptomycin
kanamycin
netilmicin
framycetin
paromomycin, Humatin
# glycopeptide | antibiotic
vancomycin, vanc, vanco, Vancocin, Firvanq | | clostridioides difficile, mrsa
teicoplanin, teic, Targocid
dalbavancin, Xydalba, Dalvance
oritavancin, Orbactiv
telavancin
# lincosamide | antibiotic
clindamycin, clinda, Dalacin, Cleocin, Sobelin | | skin infection
lincomycin
# oxazolidinone | antibiotic
linezolid, Zyvox
tedizolid, Sivextro
# nitroimidazole | antibiotic
metronidazole, Flagyl, Metrogel, Rozex, metro?, Clont | | bacterial vaginosis, helicobacter pylori, diverticulitis, trichomoniasis, rosacea
tinidazole, Fasigyn, Tindamax
# sulfonamide, sulphonamide, sulfa, sulpha, sulfa drug, sulpha drug, sulfur drug, sulphur drug, sulfa antibiotic, sulfur!, sulphur! | antibiotic
sulfamethoxazole, sulphamethoxazole | | urinary tract infection, pneumocystis pneumonia
sulfadiazine, sulphadiazine
silver sulfadiazine, Flamazine, Silvadene, ssd cream | topical preparation
sulfacetamide, Bleph-10, Klaron | eye drops
# rifamycin | antibiotic
rifampicin, rifampin, Rifadin, Rimactane, Eremfat | antituberculous drug
rifabutin, Mycobutin | antituberculous drug
rifaximin, Xifaxan, Targaxan | | hepatic encephalopathy | long
# antituberculous drug, tb treatment, tb medication, tuberculostatic, tb drug, tb tablet, anti-tb drug, antitubercular | | tuberculosis | long
isoniazid, Isozid, inh therapy, inh prophylaxis
pyrazinamide, Zinamide
ethambutol, Myambutol
bedaquiline, Sirturo
clofazimine
cycloserine
rifapentine, Priftin | rifamycin
pretomanid
# antifungal, anti-fungal, antimycotic | | fungal infection | short
terbinafine, Lamisil | | tinea
nystatin, Nystan, Mycostatin | topical preparation | candidiasis
amphotericin, amphotericin b, AmBisome, Fungizone, Ampho-Moronal, liposomal amphotericin b, Abelcet
griseofulvin
flucytosine, Ancotil
amorolfine, Loceryl | topical preparation
ciclopirox, Penlac | topical preparation
efinaconazole, Jublia | topical preparation
# azole antifungal, azole | antifungal
fluconazole, Diflucan | | candidiasis
itraconazole, Sporanox
voriconazole, Vfend | | aspergillosis
posaconazole, Noxafil | | aspergillosis
isavuconazole, Cresemba
ketoconazole, Nizoral, Sebizole | | seborrhoeic dermatitis
miconazole, Daktarin, Monistat | | candidiasis
clotrimazole, Canesten, Lotrimin | topical preparation | candidiasis
econazole | topical preparation
tioconazole | topical preparation
terconazole | topical preparation
# echinocandin | antifungal | candidiasis
caspofungin, Cancidas
micafungin, Mycamine
anidulafungin, Ecalta, Eraxis
# antiviral, anti-viral, virostatic, virustatic | | viral infection | short
aciclovir, acyclovir, Zovirax | | shingles, herpes simplex, chickenpox
valaciclovir, valacyclovir, Valtrex, Vaclovir, Zelitrex | | shingles, herpes simplex
famciclovir, Famvir | | shingles
ganciclovir, Cymevene | | cytomegalovirus
valganciclovir, Valcyte | | cytomegalovirus
letermovir, Prevymis | | cytomegalovirus
foscarnet, Foscavir
brivudine, Zostex | | shingles
oseltamivir, Tamiflu | | influenza
zanamivir, Relenza | | influenza
baloxavir, Xofluza | | influenza
nirmatrelvir | | covid-19
molnupiravir, Lagevrio | | covid-19
remdesivir, Veklury | | covid-19
entecavir, Baraclude | | hepatitis b | long
sofosbuvir, Sovaldi | | hepatitis c
ledipasvir | | hepatitis c
velpatasvir | | hepatitis c
glecaprevir | | hepatitis c
pibrentasvir | | hepatitis c
ribavirin, Copegus, Rebetol | | hepatitis c
cidofovir, Vistide
maribavir, Livtencity | | cytomegalovirus
tecovirimat, Tpoxx | | mpox
sotrovimab, Xevudy | | covid-19 | once
voxilaprevir | | hepatitis c
elbasvir | | hepatitis c
grazoprevir | | hepatitis c
daclatasvir, Daklinza | | hepatitis c
bulevirtide, Hepcludex | | hepatitis d | long
adefovir, Hepsera | | hepatitis b | long
# antiretroviral, haart, arv, hiv medication, art!, hiv treatment!, hiv drug, hiv tablet, anti-retroviral, hiv med, hiv medicine, hiv therapy!, hiv regimen!, antiretroviral therapy | antiviral | hiv | long
tenofovir, tenofovir disoproxil, tenofovir alafenamide, Viread, Vemlidy, tdf, taf? | | hepatitis b
emtricitabine, Emtriva
lamivudine, Epivir, Zeffix
abacavir, Ziagen
zidovudine, Retrovir
efavirenz, Sustiva
nevirapine, Viramune
rilpivirine, Edurant
doravirine, Pifeltro
dolutegravir, Tivicay
raltegravir, Isentress
bictegravir
elvitegravir
cabotegravir, Vocabria, Apretude
cobicistat, Tybost
etravirine, Intelence
maraviroc, Celsentri, Selzentry
lenacapavir, Sunlenca
fostemsavir, Rukobia
stavudine
didanosine
# protease inhibitor | antiretroviral
ritonavir, Norvir
darunavir, Prezista
atazanavir, Reyataz
lopinavir
# antimalarial, anti-malarial, malaria tablet, malaria pill, malaria prophylaxis!, malaria medication | | | short
quinine, Qualaquin | | muscle cramps, malaria | long
chloroquine, Avloclor | | malaria
mefloquine, Lariam | | malaria
primaquine | | malaria
tafenoquine | | malaria
atovaquone, Wellvone, Mepron | | pneumocystis pneumonia, malaria
proguanil, Paludrine | | malaria
artemether | | malaria
lumefantrine | | malaria
artesunate | | malaria
pyrimethamine, Daraprim
# antiparasitic, anthelmintic | | | short
mebendazole, Vermox, Ovex | | threadworm
albendazole, Albenza
ivermectin, Stromectol, Soolantra | | scabies, rosacea
praziquantel, Biltricide
permethrin, Lyclear, Elimite | topical preparation | scabies
malathion, Derbac | topical preparation | scabies
pentamidine, Pentacarinat | | pneumocystis pneumonia
nitazoxanide, Alinia
pyrantel, Combantrin | | threadworm
# antiseptic | topical preparation | | once
chlorhexidine, chg?, Hibiscrub, Hibiclens, Corsodyl, ChloraPrep, Peridex, Savlon
povidone-iodine, povidone, iodine!, Betadine, Videne, Inadine
octenidine, Octenisan
hydrogen peroxide, Crystacide
`;
