export const GUT = `
# acid suppressant, acid suppression, stomach protection, gastroprotection, stomach protector, indigestion tablet, reflux medication, acid blocker, acid reducer, acid-reducing drug, stomach tablet, stomach pill, heartburn medication, heartburn tablet, gastric protection, ulcer prophylaxis!, gastroprotective! | | gastro-oesophageal reflux disease, indigestion, peptic ulcer
sucralfate, Carafate, Antepsin
vonoprazan, Voquezna
# proton pump inhibitor, ppi | acid suppressant | gastritis, oesophagitis, barrett's oesophagus
omeprazole, Losec, Prilosec, Antra?, Mopral, Mepradec, Zegerid, Acimax, Omezol, Romep, Probitor
lansoprazole, Zoton, Prevacid, Agopton, lanso?, Lanzol, Zopral
esomeprazole, Nexium, Nexazole, Emozul, Noxicid
pantoprazole, Protium, Protonix, Pantozol, Somac, Pantoloc, Controloc, panto?, Salpraz, Sozol, Pantoflux
rabeprazole, Pariet, Aciphex
dexlansoprazole, Dexilant
# h2 blocker, h2 antagonist, h2 receptor antagonist, h2ra | acid suppressant
famotidine, Pepcid, Famox, Ausfam
ranitidine, Zantac
cimetidine, Tagamet
nizatidine, Axid
# antacid | | gastro-oesophageal reflux disease, indigestion
alginate, sodium alginate, Gaviscon, Peptac
co-magaldrox, Maalox, Mucogel, Mylanta
bismuth subsalicylate, Pepto-Bismol | salicylate | | short
simeticone, simethicone, Infacol, Gas-X
# laxative, aperient, stool softener, bowel regimen, bowel medication!, constipation medication, constipation medicine | | constipation
macrogol, polyethylene glycol, Movicol, Laxido, CosmoCol, MiraLax, Moviprep, Golytely, Plenvu, Klean-Prep, macrogol 3350, peg 3350, Osmolax, Laxaday, Molaxole, Forlax, Movicol-Half, Lax-Sachets, ClearLax, GlycoLax, Lax-A-Day, RestoraLAX, Macrovic
lactulose, Duphalac, Bifiteral, Enulose, Kristalose, Laevolac, Actilax, Generlac, Constulose | | hepatic encephalopathy
senna, sennosides, Senokot
bisacodyl, Dulcolax
docusate, Colace, Dioctyl, Coloxyl
sodium picosulfate, picosulfate, Picolax, Laxoberal, Citrafleet, Picoprep
ispaghula, ispaghula husk, psyllium, Fybogel, Metamucil, Konsyl, Ispagel
glycerol suppository, glycerin suppository | | | short
phosphate enema, Fleet enema | | | once
arachis oil, arachis oil enema | | | once
magnesium hydroxide, milk of magnesia
linaclotide, Constella, Linzess | | irritable bowel syndrome
prucalopride, Resolor, Motegrity, Resotrans
lubiprostone, Amitiza
naloxegol, Moventig, Movantik
plecanatide, Trulance
tenapanor, Ibsrela | | irritable bowel syndrome
methylnaltrexone, Relistor
naldemedine, Rizmoic, Symproic
methylcellulose, Citrucel
sterculia, Normacol
co-danthramer
sodium citrate enema, Micralax, Microlax | | | once
# antidiarrhoeal, antidiarrheal, anti-diarrhoeal, diarrhoea medication, diarrhoea tablet | | diarrhoea | short
loperamide, Imodium, Gastro-Stop
co-phenotrope, diphenoxylate, Lomotil
racecadotril, Hidrasec
oral rehydration salts, oral rehydration solution, Dioralyte, Pedialyte
eluxadoline, Viberzi | | irritable bowel syndrome | long
opium tincture, tincture of opium, Dropizol | opioid
# antispasmodic, anti-spasmodic | | irritable bowel syndrome
mebeverine, Colofac
hyoscine butylbromide, hyoscine, butylscopolamine, Buscopan
dicycloverine, dicyclomine, Bentyl
hyoscyamine, Levsin
clidinium
alverine, Spasmonal
peppermint oil, Colpermin, Mintec
propantheline, Pro-Banthine
drotaverine
# aminosalicylate, 5-asa | salicylate | ulcerative colitis, crohn's disease
mesalazine, mesalamine, Asacol, Pentasa, Octasa, Salofalk, Mezavant, Lialda, Apriso, Claversal, Delzicol, Canasa, Rowasa, Asacolon, Mesasal, Zintasa
sulfasalazine, sulphasalazine, ssz, Salazopyrin, Azulfidine, Pyralin | disease-modifying antirheumatic drug
balsalazide, Colazide, Colazal
olsalazine, Dipentum
# digestive medicine
pancreatin, pancrelipase, Creon, Kreon, Nutrizym, Zenpep, pancreatic enzyme replacement, pancreatic enzyme supplement, pancreatic enzymes?, enzyme replacement!, pert!, Pangrol, Panzytrat, Pancreaze, Pancrex, Viokace, Pertzye | | pancreatic insufficiency, chronic pancreatitis, cystic fibrosis
ursodeoxycholic acid, ursodiol, udca, Ursofalk, Actigall, urso?, Destolit, Ursosan, Cholurso | | gallstones, primary biliary cholangitis, obstetric cholestasis, primary sclerosing cholangitis
obeticholic acid, Ocaliva | | primary biliary cholangitis
seladelpar, Livdelzi | | primary biliary cholangitis
elafibranor, Iqirvo | | primary biliary cholangitis
cinchocaine, Proctosedyl, Scheriproct, Anusol | topical preparation | haemorrhoids | short
ornithine aspartate, l-ornithine l-aspartate, Hepa-Merz | | hepatic encephalopathy
resmetirom, Rezdiffra | | steatohepatitis
teduglutide, Revestive, Gattex | | short bowel syndrome
trientine | | wilson's disease
# supplement, vitamin supplement, dietary supplement
folic acid, folate?, Folsan, Clonfolic, Lexpec, Megafol | | folate deficiency
thiamine, vitamin b1?, Pabrinex | | alcohol dependence, wernicke's encephalopathy
pyridoxine, vitamin b6?
riboflavin, vitamin b2? | | migraine
ascorbic acid, vitamin c?
vitamin b compound, vitamin b complex, vitamin b co
vitamin e?, tocopherol
multivitamin, Forceval, Centrum?, Pregnacare, prenatal vitamin, Sanatogen, Abidec, Dalivit, Paravit, DEKAs, Renavit, Ketovite, Elevit, prenatal multivitamin, AquADEKs, Nephrocaps, Nephro-Vite, Dialyvite
calcium carbonate, calcium?, calcium supplement, Calcichew, Tums, Adcal, Caltrate, Os-Cal, Cacit | | osteoporosis
calcium gluconate | | hyperkalaemia, hypocalcaemia | once
potassium chloride, potassium?, potassium supplement, kcl, Sando-K, Slow-K, Klor-Con, K-Dur, Kay-Cee-L, Kalinor, Span-K, K-Tab | | hypokalaemia
magnesium?, magnesium supplement, magnesium oxide, magnesium citrate, magnesium glycerophosphate, magnesium aspartate, Magnaspartate | | hypomagnesaemia
magnesium sulfate, magnesium sulphate, mgso4 | | pre-eclampsia, hypomagnesaemia | once
zinc sulfate, zinc sulphate, zinc?
sodium bicarbonate, sodium hydrogen carbonate, bicarbonate tablet, bicarb tablet, oral bicarbonate, Sodibic, sodium bicarb | | acidosis
phosphate supplement, sodium phosphate?, potassium phosphate?, Phosphate-Sandoz, K-Phos, Neutra-Phos | | hypophosphataemia | short
glucosamine | | osteoarthritis
chondroitin | | osteoarthritis
coenzyme q10, coq10
ginkgo, ginkgo biloba
turmeric?, curcumin
oral nutritional supplement, Fortisip, Fresubin, Complan, Ensure Plus, nutritional supplement, sip feed, nutrition drink, supplement drink, Aymes, Fortijuce, Fortimel, Ensure Compact, Scandishake, Calogen, Glucerna, Nepro, Altraplen, Fortini, Pediasure, Paediasure | | malnutrition
enteral feed, Nutrison, Jevity, Osmolite, Peptamen, Modulen, Infatrini | | malnutrition
hypoallergenic formula, Neocate, Nutramigen, Aptamil Pepti, Alfamino
fluid thickener, Nutilis, Carobel, Thick & Easy, SimplyThick | | dysphagia
areds2, PreserVision | | macular degeneration
sodium chloride tablet, Slow Sodium | | hyponatraemia
artificial saliva, Salivix, Biotene, Glandosane, Oralieve | | dry mouth
sodium fluoride, Duraphat, PreviDent
probiotic
calcium citrate, Citracal | | osteoporosis
biotin?
vitamin a?, retinol?
valerian
ginseng
echinacea
saw palmetto
black cohosh
milk thistle, silymarin
ashwagandha
evening primrose oil
red yeast rice
kava
cranberry extract, cranberry tablet, cranberry capsule
d-mannose
cod liver oil
levocarnitine, l-carnitine
magnesium glycinate
feverfew
berberine
creatine supplement, creatine monohydrate
lutein, MacuShield, Ocuvite | | macular degeneration
inositol, myo-inositol
alpha-lipoic acid, thioctic acid
iodine supplement, potassium iodate, NeuroTabs
glutamine?, l-glutamine, Endari | | sickle cell disease
selenium?, sodium selenite
nicotinamide, niacinamide
# iron supplement, iron tablet, iron pill, oral iron, iron?, iron replacement, iron therapy, iron supplementation | supplement | iron deficiency, anaemia
ferrous sulfate, ferrous sulphate, iron sulfate, iron sulphate, feso4, Ferrograd, Feosol, Ferro-Liquid, Ferro-Gradumet, Tardyferon, Ferro Sanol, Slow Fe, Fer-In-Sol, Ironorm, Ferrograd C, FeroSul
ferrous fumarate, Galfer, Fersamal, Ferro-Tab
ferrous gluconate
sodium feredetate, Sytron
ferric maltol, Feraccru
iron polymaltose, Maltofer
ferrous bisglycinate, iron bisglycinate
# intravenous iron, iv iron, iron infusion | iron supplement | | once
ferric carboxymaltose, Ferinject, Injectafer
ferric derisomaltose, iron isomaltoside, Monofer
iron sucrose, Venofer
iron dextran, CosmoFer, INFeD
ferumoxytol, Feraheme
ferric gluconate, Ferrlecit
# vitamin b12 supplement, vitamin b12?, b12?, b12 injection, vitamin b12 injection | supplement | vitamin b12 deficiency, pernicious anaemia
hydroxocobalamin, hydroxycobalamin, Neo-Cytamen, Cobalin-H, Neo-B12
cyanocobalamin, Nascobal, Orobalin, CyanocoMinn
# vitamin d supplement, vitamin d?, vit d? | supplement | vitamin d deficiency, osteoporosis
colecalciferol, cholecalciferol, vitamin d3?, Fultium, InVita D3, Desunin, Dekristol, Vigantol, Vigantoletten, d3?, Ostelin, Stexerol, Plenachol, Thorens, vit d3?, Altavita, OsteVit-D, Strivit, Hux D3, Valupak D3, D-Vi-Sol
ergocalciferol, vitamin d2?, Drisdol
alfacalcidol, One-Alpha | | chronic kidney disease, hypoparathyroidism
calcitriol, Rocaltrol | | chronic kidney disease, hypoparathyroidism
paricalcitol, Zemplar | | chronic kidney disease
doxercalciferol, Hectorol | | chronic kidney disease
calcifediol, Rayaldee
# phosphate binder | | chronic kidney disease
sevelamer, Renagel, Renvela
lanthanum, Fosrenol
calcium acetate, Phosex, PhosLo, Renacet
sucroferric oxyhydroxide, Velphoro
ferric citrate, Auryxia
# potassium binder | | hyperkalaemia
sodium zirconium cyclosilicate, Lokelma
patiromer, Veltassa
polystyrene sulfonate, calcium resonium, Resonium, Kayexalate
# intravenous fluid, iv fluid | | dehydration | once
sodium chloride, normal saline, saline?, nacl?, isotonic saline | | hyponatraemia
compound sodium lactate, hartmann's solution, lactated ringer's, ringer's lactate, Plasma-Lyte, ringer's solution, ringer's acetate, Jonosteril, Sterofundin
dextrose
intralipid, lipid emulsion
gelatin infusion, succinylated gelatin, Gelofusine, Gelaspan, Volplex, Geloplasma, Isoplex
human albumin solution, human albumin, albumin infusion, iv albumin, albumin substitution
mannitol
`;
