export const CIRCULATION = `
# antihypertensive, anti-hypertensive, bp tablet, blood pressure tablet, bp medication, blood pressure medication, blood pressure medicine, blood pressure pill, bp med, blood pressure med, bp pill, bp drug, blood pressure drug, blood pressure lowering drug, blood pressure treatment!, bp treatment!, pressure tablet!, blood pressure lowering!, bp-lowering!, hypertension medication, antihypertensive agent | | hypertension
hydralazine, Apresoline | | heart failure
minoxidil, Loniten, Regaine, Rogaine | | hair loss
methyldopa, Aldomet
clonidine, Catapres, Dixarit, Kapvay | | hot flushes
moxonidine, Physiotens
sodium nitroprusside, nitroprusside, Nipride | | | once
urapidil, Ebrantil
dihydralazine, Nepresol
aprocitentan, Tryvio
# renin-angiotensin blocker, raas inhibitor, raas blocker, ras inhibitor, ras blocker, raas blockade, ras blockade, raasi | antihypertensive
aliskiren, Rasilez, Tekturna
# ace inhibitor, acei, ace-i, ace inh, angiotensin converting enzyme inhibitor, ace blocker | renin-angiotensin blocker | heart failure, chronic kidney disease, myocardial infarction
ramipril, Tritace, Altace, Delix, Triatec, Ramace, Vesdil, Tryzan, Ramilo, Prilace
lisinopril, Zestril, Prinivil, Qbrelis, Acerbon, Fibsol, Zestan
enalapril, Innovace, Vasotec, Renitec, Xanef, Enaladex, Epaned
perindopril, Coversyl, Aceon, Prestarium, Idaprex, Perindo, Pendrex
captopril, Capoten
benazepril, Lotensin
fosinopril, Monopril
quinapril, Accupro, Accupril
trandolapril, Gopten, Mavik
imidapril, Tanatril
moexipril, Univasc
zofenopril
cilazapril, Inhibace, Vascace, Zapril
# angiotensin receptor blocker, arb, sartan, a2rb, angiotensin ii receptor blocker, angiotensin ii receptor antagonist, angiotensin receptor antagonist, at1 antagonist, at1 blocker, at1 receptor antagonist, at1 receptor blocker, angiotensin blocker | renin-angiotensin blocker | heart failure, chronic kidney disease
losartan, Cozaar, Lorzaar, Cozavan, Cozatan
candesartan, Amias, Atacand, Blopress, Kenzen, Candestar, Catasart | | migraine
valsartan, Diovan
irbesartan, Aprovel, Avapro, Karvea, Abisart
telmisartan, Micardis, Mizart, Tolura
olmesartan, Olmetec, Benicar, Votum
eprosartan, Teveten
azilsartan, Edarbi
# neprilysin inhibitor, arni | | heart failure
sacubitril
# beta blocker, betablocker, b-blocker, β-blocker, ß-blocker, beta blockade, beta receptor blocker, beta-adrenoceptor blocker
# cardioselective beta blocker | beta blocker, antihypertensive | angina, atrial fibrillation, myocardial infarction, rate control
bisoprolol, Cardicor, Emcor, Concor, Zebeta, Bicor, Congescor, Monocor, Bisop, Bisocor, Bispro, Bosvate | | heart failure
atenolol, Tenormin, Atecor, Tensig
metoprolol, Lopresor, Lopressor, Toprol, Betaloc, Beloc, Beloc-Zok, Seloken, Metohexal, Minax, Kapspargo, Myloc, Metocor | | heart failure
nebivolol, Nebilet, Bystolic | | heart failure
acebutolol, Sectral
celiprolol, Celectol
esmolol, Brevibloc | | | once
landiolol, Rapibloc | | | once
# non-selective beta blocker | beta blocker
propranolol, Inderal, Bedranol, Dociton, Deralin, Hemangeol, Innopran, Half Beta-Prograne | antihypertensive | anxiety, migraine, tremor, hyperthyroidism, oesophageal varices, portal hypertension
carvedilol, Coreg, Eucardic, Dilatrend, Dicarz, Vedilol | antihypertensive | heart failure, oesophageal varices, portal hypertension
labetalol, Trandate, Normodyne, Presolol, Hybloc | antihypertensive | pre-eclampsia
nadolol, Corgard | antihypertensive
pindolol, Visken | antihypertensive
sotalol, Sotacor, Betapace, Beta-Cardone | antiarrhythmic | atrial fibrillation
timolol, Timoptol, Timoptic, Tiopex | eye drops | glaucoma
levobunolol, Betagan | eye drops | glaucoma
carteolol | eye drops | glaucoma
# calcium channel blocker, ccb, calcium antagonist, calcium blocker, calcium channel antagonist | antihypertensive | angina
verapamil, Securon, Calan, Isoptin, Verelan, Cordilox, Anpec, Veramil | | atrial fibrillation, rate control, cluster headache, supraventricular tachycardia
diltiazem, Tildiem, Adizem, Cardizem, Slozem, Zemtard, Tiazac, Cartia, Angitil, Viazem, Dilzem, Vasocardol, Dilacor, Taztia | | atrial fibrillation, rate control
# dihydropyridine | calcium channel blocker
amlodipine, Istin, Norvasc, Amlor, Amlostin, Katerzia, Amlode, Nordip, Amlist
nifedipine, Adalat, Procardia, Coracten, Adipine | | raynaud's phenomenon
felodipine, Plendil, Felodur, Vascalpha, Cardioplen
lercanidipine, Zanidip, Corifeo, Zircol, Lecalpin
lacidipine, Motens
nicardipine, Cardene
nimodipine, Nimotop | | subarachnoid haemorrhage | short
nitrendipine
isradipine
nisoldipine
clevidipine
# alpha blocker, α-blocker | | benign prostatic hyperplasia, urinary symptoms, urinary retention
doxazosin, Cardura, Doxacar, Doxadura | antihypertensive
prazosin, Hypovase, Minipress | antihypertensive | post-traumatic stress disorder, nightmares
terazosin, Hytrin | antihypertensive
indoramin, Doralese
tamsulosin, Flomax, Flomaxtra, Omnic, Contiflo, Omnexel, Tabphyn, Pamsvax, Cositam
alfuzosin, Xatral, Uroxatral
silodosin, Rapaflo, Urorec
phenoxybenzamine, Dibenzyline | | phaeochromocytoma
# diuretic, water tablet, water pill, fluid tablet, fluid pill, water medication! | | oedema
# loop diuretic | diuretic | heart failure, pulmonary oedema, fluid overload, ascites
furosemide, frusemide, Lasix, Frusol, Furix, Lasilix, Urex, Uremide, Diurin, Furoscix
bumetanide, Burinex, Bumex
torasemide, torsemide, Torem, Demadex, Unat, Soaanz
etacrynic acid, ethacrynic acid, Edecrin
# thiazide, thiazide diuretic, thiazide-like diuretic | diuretic, antihypertensive
bendroflumethiazide, bendrofluazide, bendro, bfz, Aprinox, Centyl, Neo-Naclex
hydrochlorothiazide, hctz, hct?, Microzide, Esidrix, Dithiazide
indapamide, Natrilix, Lozol, Dapa-Tabs
chlortalidone, chlorthalidone, Hygroton
metolazone, Zaroxolyn, Xaqua | | heart failure
chlorothiazide, Diuril
xipamide, Diurexan
# potassium-sparing diuretic | diuretic
amiloride, Midamor
triamterene, Dyrenium
# aldosterone antagonist, mineralocorticoid receptor antagonist, mra!, mineralocorticoid antagonist, aldosterone blocker, aldosterone receptor antagonist | potassium-sparing diuretic | heart failure
spironolactone, spiro?, Aldactone, Spiractin, CaroSpir | antihypertensive | ascites, primary aldosteronism, acne, hirsutism
eplerenone, Inspra
finerenone, Kerendia | | chronic kidney disease
# antianginal, anti-anginal, angina medication, angina tablet | | angina
nicorandil, Ikorel
ranolazine, Ranexa
ivabradine, Procoralan, Corlanor | | heart failure
trimetazidine, Vastarel
molsidomine
perhexiline, Pexsig
# nitrate | antianginal
glyceryl trinitrate, gtn, ntg?, nitroglycerin, nitroglycerine, nitro?, Nitrolingual, Nitrostat, Nitro-Dur, Rectogesic, Anginine, Glytrin, Nitromin
isosorbide mononitrate, ismn, isosorbide, Imdur, Monomil, Elantan, Ismo, Isotard, Monoket, Duride, Monodur, Chemydur
isosorbide dinitrate, isdn, Isordil, Isoket
# antiarrhythmic, anti-arrhythmic, rhythm drug! | | arrhythmia
amiodarone, Cordarone, Pacerone, Cordarex, Aratac, Nexterone | | atrial fibrillation, ventricular tachycardia
dronedarone, Multaq | | atrial fibrillation
flecainide, Tambocor, Flecatab | | atrial fibrillation, supraventricular tachycardia
propafenone, Arythmol, Rythmol | | atrial fibrillation
dofetilide, Tikosyn | | atrial fibrillation
disopyramide, Rythmodan, Norpace
mexiletine
quinidine
procainamide
adenosine, Adenocor, Adenocard | | supraventricular tachycardia | once
vernakalant, Brinavess | | atrial fibrillation | once
ibutilide | | atrial fibrillation | once
ajmaline | | | once
# cardiac glycoside, digitalis | | atrial fibrillation, heart failure, rate control
digoxin, Lanoxin, Digitek, dig?, Sigmaxin
digitoxin, Digimerck
# vasopressor, inotrope, pressor, inotropic agent, vasoactive drug | | circulatory shock, hypotension | once
adrenaline, epinephrine, EpiPen, Epi-Pen, Jext, Emerade, Auvi-Q, adrenalin, Anapen, Adrenaclick, Neffy, Suprarenin, Fastjekt | | anaphylaxis | long
noradrenaline, norepinephrine, norad, Levophed, noradrenalin, Arterenol
dobutamine
dopamine?
metaraminol
ephedrine
vasopressin, argipressin
terlipressin, Glypressin
milrinone, Primacor
levosimendan, Simdax
isoprenaline, isoproterenol
midodrine, Bramox, ProAmatine, Gutron | | postural hypotension | long
# cardiovascular medicine
vericiguat, Verquvo | | heart failure
tafamidis, Vyndaqel, Vyndamax | | amyloidosis
mavacamten, Camzyos | | hypertrophic cardiomyopathy
bosentan, Tracleer | | pulmonary hypertension
ambrisentan, Volibris, Letairis | | pulmonary hypertension
macitentan, Opsumit | | pulmonary hypertension
riociguat, Adempas | | pulmonary hypertension
selexipag, Uptravi | | pulmonary hypertension
iloprost, Ventavis | | pulmonary hypertension
epoprostenol, Flolan | | pulmonary hypertension
naftidrofuryl, Praxilene | | peripheral arterial disease
pentoxifylline, Trental | | peripheral arterial disease
treprostinil, Remodulin, Tyvaso | | pulmonary hypertension
sotatercept, Winrevair | | pulmonary hypertension
patisiran, Onpattro | | amyloidosis
vutrisiran, Amvuttra | | amyloidosis
droxidopa, Northera | | postural hypotension
acoramidis, Attruby, Beyonttra | | amyloidosis
# lipid-lowering drug, lipid-lowering therapy, lipid-lowering medication, cholesterol tablet, cholesterol medication, cholesterol medicine, cholesterol pill, lipid-lowering agent, lipid-lowering treatment, lipid medication, cholesterol drug, cholesterol-lowering drug, cholesterol-lowering medication, cholesterol treatment!, lipid-lowering!, cholesterol-lowering!, lipid drug, lipid tablet, lipid therapy!, cholesterol med | | hyperlipidaemia
ezetimibe, Ezetrol, Zetia
bempedoic acid, Nilemdo, Nexletol
inclisiran, Leqvio
icosapent ethyl, Vazkepa, Vascepa
omega-3 fatty acids, omega-3, fish oil, Omacor, Lovaza
nicotinic acid, niacin, Niaspan
colestyramine, cholestyramine, Questran, Prevalite | | bile acid malabsorption
colesevelam, Cholestagel, Welchol | | bile acid malabsorption
colestipol, Colestid | | bile acid malabsorption
# statin | lipid-lowering drug | ischaemic heart disease
atorvastatin, atorva, Lipitor, Sortis, Tahor, Atorvaliq, Lorstat, Atorvas, Torvacol, Trovas, Zarator
simvastatin, simva, Zocor, Lipex, Simvador, Zimstat
rosuvastatin, Crestor, rosuva, Ezallor, Rosuvas, Cavstat, Crosuva
pravastatin, Lipostat, Pravachol, prava?, Cholstat
fluvastatin, Lescol
lovastatin, Mevacor
pitavastatin, Livalo
# fibrate | lipid-lowering drug
fenofibrate, Lipantil, Tricor, Supralip, fenofibric acid, Lipidil, Trilipix
bezafibrate, Bezalip
gemfibrozil, Lopid
ciprofibrate
# pcsk9 inhibitor, pcsk9!, pcsk9i, cholesterol injection! | lipid-lowering drug
evolocumab, Repatha
alirocumab, Praluent
# blood thinner, antithrombotic, blood-thinning medication, blood-thinning tablet, blood-thinning drug, blood thinning!, anti-clotting drug!, clot-preventing drug!
# anticoagulant, anticoagulation, anticoag, anti-coagulant, anticoagulated | blood thinner | atrial fibrillation, deep vein thrombosis, pulmonary embolism, blood clot
fondaparinux, Arixtra | | thromboprophylaxis | short
argatroban | | | short
bivalirudin, Angiox, Angiomax | | | once
danaparoid, Orgaran | | | short
# vitamin k antagonist, coumarin, vka | anticoagulant | mechanical heart valve, antiphospholipid syndrome
warfarin, Coumadin, Jantoven, Marevan, Warfant
acenocoumarol, Sinthrome, Sintrom
phenprocoumon, Marcumar, Marcoumar, Falithrom
phenindione
# direct oral anticoagulant, doac, noac, factor xa inhibitor, novel oral anticoagulant, new oral anticoagulant | anticoagulant | thromboprophylaxis
apixaban, Eliquis
rivaroxaban, Xarelto
edoxaban, Lixiana, Savaysa
dabigatran, Pradaxa
# heparin product | anticoagulant | thromboprophylaxis | short
heparin, unfractionated heparin, ufh
# low molecular weight heparin, lmwh | heparin product
enoxaparin, Clexane, Lovenox, Inhixa, Arovi
dalteparin, Fragmin
tinzaparin, Innohep
nadroparin, Fraxiparine
certoparin, Mono-Embolex
bemiparin
# antiplatelet, anti-platelet, dapt, dual antiplatelet therapy, platelet inhibitor, platelet aggregation inhibitor, platelet inhibition, antiaggregant, sapt | blood thinner | ischaemic heart disease, stroke, myocardial infarction, transient ischaemic attack, peripheral arterial disease
aspirin, acetylsalicylic acid, asa?, baby asa, Ecotrin, Disprin, Nu-Seals, Kardegic, Astrix, Aspegic, Godamed, Micropirin, Cardiprin, Solprin, Bufferin | salicylate
dipyridamole, Persantin, Persantine
cilostazol, Pletal
tirofiban, Aggrastat | | | once
eptifibatide, Integrilin | | | once
# p2y12 inhibitor | antiplatelet
clopidogrel, Plavix, Iscover, Grepid, Piax, Clovix | thienopyridine
prasugrel, Efient, Effient | thienopyridine
ticlopidine | thienopyridine
ticagrelor, Brilique, Brilinta
cangrelor, Kengreal, Kengrexal | | | once
# thienopyridine
# thrombolytic, fibrinolytic, clot buster | | stroke, pulmonary embolism, myocardial infarction | once
alteplase, rt-pa, tpa?, Actilyse, Activase
tenecteplase, Metalyse, TNKase
streptokinase
urokinase
# haemostatic | | bleeding | short
tranexamic acid, txa, Cyklokapron, Lysteda, Cyclokapron | | heavy periods
phytomenadione, phytonadione, vitamin k?, Konakion | | bleeding disorder | once
protamine | | | once
idarucizumab, Praxbind | | | once
andexanet alfa, Ondexxya, Andexxa | | | once
prothrombin complex concentrate, Beriplex, Octaplex, Kcentra | | | once
emicizumab, Hemlibra | | haemophilia | long
aminocaproic acid, Amicar
fibrinogen concentrate, Haemocomplettan, Riastap, Fibryga | | | once
factor viii concentrate, recombinant factor viii, Advate, Elocta, Eloctate, Kogenate, Haemate, Humate-P, Wilate | | haemophilia | long
factor ix concentrate, recombinant factor ix, BeneFIX, Alprolix | | haemophilia | long
eptacog alfa, NovoSeven | | | once
# erythropoiesis-stimulating agent, esa! | | anaemia
epoetin, epoetin alfa, erythropoietin?, epo?, Eprex, Epogen, Procrit, NeoRecormon, Retacrit, epoetin beta, epoetin zeta, Erypo, Binocrit, Mircera
darbepoetin, darbepoetin alfa, Aranesp
roxadustat, Evrenzo
luspatercept, Reblozyl
daprodustat
vadadustat, Vafseo
# colony-stimulating factor, g-csf, gcsf, white cell growth factor, growth factor?, granulocyte colony-stimulating factor | | neutropenia | short
filgrastim, Neupogen, Zarzio, Accofil, Zarxio, Nivestim, Granix
pegfilgrastim, Neulasta
lenograstim, Granocyte
lipegfilgrastim, Lonquex
# thrombopoietin agonist | | thrombocytopenia
eltrombopag, Revolade, Promacta
romiplostim, Nplate
avatrombopag, Doptelet
lusutrombopag, Mulpleta
# iron chelator, chelation!, iron chelation, chelator! | | haemochromatosis
deferasirox, Exjade, Jadenu
desferrioxamine, deferoxamine, Desferal
deferiprone, Ferriprox
`;
