export const CIRCULATION = `
# antihypertensive, anti-hypertensive, bp tablet, blood pressure tablet, bp medication, blood pressure medication, blood pressure medicine, blood pressure pill, bp med, blood pressure med | | hypertension
hydralazine, Apresoline | | heart failure
minoxidil, Loniten, Regaine, Rogaine | | hair loss
methyldopa, Aldomet
clonidine, Catapres, Dixarit
moxonidine, Physiotens
sodium nitroprusside, nitroprusside, Nipride | | | once
# renin-angiotensin blocker, raas inhibitor, raas blocker | antihypertensive
aliskiren, Rasilez, Tekturna
# ace inhibitor, acei, ace-i, ace inh, angiotensin converting enzyme inhibitor | renin-angiotensin blocker | heart failure, chronic kidney disease, myocardial infarction
ramipril, Tritace, Altace, Delix, Triatec
lisinopril, Zestril, Prinivil, Qbrelis
enalapril, Innovace, Vasotec, Renitec, Xanef
perindopril, Coversyl, Aceon
captopril, Capoten
benazepril, Lotensin
fosinopril, Monopril
quinapril, Accupro, Accupril
trandolapril, Gopten, Mavik
imidapril, Tanatril
moexipril, Univasc
# angiotensin receptor blocker, arb, sartan, a2rb, angiotensin ii receptor blocker, angiotensin ii receptor antagonist, angiotensin receptor antagonist | renin-angiotensin blocker | heart failure, chronic kidney disease
losartan, Cozaar, Lorzaar
candesartan, Amias, Atacand, Blopress
valsartan, Diovan
irbesartan, Aprovel, Avapro
telmisartan, Micardis
olmesartan, Olmetec, Benicar, Votum
eprosartan, Teveten
azilsartan, Edarbi
# neprilysin inhibitor, arni | | heart failure
sacubitril
# beta blocker, betablocker, b-blocker, β-blocker, ß-blocker, beta blockade
# cardioselective beta blocker | beta blocker, antihypertensive | angina, atrial fibrillation, myocardial infarction, rate control
bisoprolol, Cardicor, Emcor, Concor, Zebeta | | heart failure
atenolol, Tenormin
metoprolol, Lopresor, Lopressor, Toprol, Betaloc, Beloc, Beloc-Zok, Seloken | | heart failure
nebivolol, Nebilet, Bystolic | | heart failure
acebutolol, Sectral
celiprolol, Celectol
esmolol, Brevibloc | | | once
# non-selective beta blocker | beta blocker
propranolol, Inderal, Bedranol, Dociton | antihypertensive | anxiety, migraine, tremor, hyperthyroidism
carvedilol, Coreg, Eucardic, Dilatrend | antihypertensive | heart failure
labetalol, Trandate, Normodyne | antihypertensive
nadolol, Corgard | antihypertensive
pindolol, Visken | antihypertensive
sotalol, Sotacor, Betapace, Beta-Cardone | antiarrhythmic | atrial fibrillation
timolol, Timoptol, Timoptic, Tiopex | eye drops | glaucoma
levobunolol, Betagan | eye drops | glaucoma
carteolol | eye drops | glaucoma
# calcium channel blocker, ccb, calcium antagonist, calcium blocker | antihypertensive | angina
verapamil, Securon, Calan, Isoptin, Verelan | | atrial fibrillation, rate control
diltiazem, Tildiem, Adizem, Cardizem, Slozem, Zemtard, Tiazac, Cartia, Angitil, Viazem | | atrial fibrillation, rate control
# dihydropyridine | calcium channel blocker
amlodipine, Istin, Norvasc
nifedipine, Adalat, Procardia, Coracten, Adipine | | raynaud's phenomenon
felodipine, Plendil
lercanidipine, Zanidip
lacidipine, Motens
nicardipine, Cardene
nimodipine, Nimotop | | subarachnoid haemorrhage | short
nitrendipine
isradipine
nisoldipine
clevidipine
# alpha blocker, α-blocker | | benign prostatic hyperplasia, urinary symptoms
doxazosin, Cardura | antihypertensive
prazosin, Hypovase, Minipress | antihypertensive
terazosin, Hytrin | antihypertensive
indoramin, Doralese
tamsulosin, Flomax, Flomaxtra, Omnic, Contiflo
alfuzosin, Xatral, Uroxatral
silodosin, Rapaflo, Urorec
# diuretic, water tablet, water pill, fluid tablet | | oedema
# loop diuretic | diuretic | heart failure
furosemide, frusemide, Lasix
bumetanide, Burinex, Bumex
torasemide, torsemide, Torem, Demadex
etacrynic acid, ethacrynic acid, Edecrin
# thiazide, thiazide diuretic, thiazide-like diuretic | diuretic, antihypertensive
bendroflumethiazide, bendrofluazide, bendro, bfz, Aprinox
hydrochlorothiazide, hctz, hct?, Microzide, Esidrix
indapamide, Natrilix, Lozol
chlortalidone, chlorthalidone, Hygroton
metolazone, Zaroxolyn, Xaqua | | heart failure
chlorothiazide, Diuril
xipamide, Diurexan
# potassium-sparing diuretic | diuretic
amiloride, Midamor
triamterene, Dyrenium
# aldosterone antagonist, mineralocorticoid receptor antagonist | potassium-sparing diuretic | heart failure
spironolactone, spiro?, Aldactone | antihypertensive | ascites
eplerenone, Inspra
finerenone, Kerendia | | chronic kidney disease
# antianginal | | angina
nicorandil, Ikorel
ranolazine, Ranexa
ivabradine, Procoralan, Corlanor | | heart failure
trimetazidine, Vastarel
molsidomine
# nitrate | antianginal
glyceryl trinitrate, gtn, ntg?, nitroglycerin, nitroglycerine, nitro?, Nitrolingual, Nitrostat, Nitro-Dur, Rectogesic
isosorbide mononitrate, ismn, isosorbide, Imdur, Monomil, Elantan, Ismo, Isotard, Monoket
isosorbide dinitrate, isdn, Isordil, Isoket
# antiarrhythmic, anti-arrhythmic | | arrhythmia
amiodarone, Cordarone, Pacerone, Cordarex | | atrial fibrillation
dronedarone, Multaq | | atrial fibrillation
flecainide, Tambocor | | atrial fibrillation
propafenone, Arythmol, Rythmol | | atrial fibrillation
dofetilide, Tikosyn | | atrial fibrillation
disopyramide, Rythmodan, Norpace
mexiletine
quinidine
procainamide
adenosine, Adenocor, Adenocard | | supraventricular tachycardia | once
# cardiac glycoside, digitalis | | atrial fibrillation, heart failure, rate control
digoxin, Lanoxin, Digitek, dig?
digitoxin, Digimerck
# vasopressor, inotrope, pressor | | | once
adrenaline, epinephrine, EpiPen, Epi-Pen, Jext, Emerade, Auvi-Q | | anaphylaxis | long
noradrenaline, norepinephrine, norad, Levophed
dobutamine
dopamine?
metaraminol
ephedrine
vasopressin, argipressin
terlipressin, Glypressin
milrinone, Primacor
levosimendan, Simdax
isoprenaline, isoproterenol
midodrine, Bramox | | postural hypotension | long
# cardiovascular medicine, heart tablet, heart medication, cardiac medication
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
# lipid-lowering drug, lipid-lowering therapy, lipid-lowering medication, cholesterol tablet, cholesterol medication, cholesterol medicine, cholesterol pill | | hyperlipidaemia
ezetimibe, Ezetrol, Zetia
bempedoic acid, Nilemdo, Nexletol
inclisiran, Leqvio
icosapent ethyl, Vazkepa, Vascepa
omega-3 fatty acids, omega-3, fish oil, Omacor, Lovaza
nicotinic acid, niacin, Niaspan
colestyramine, cholestyramine, Questran
colesevelam, Cholestagel, Welchol
colestipol, Colestid
# statin | lipid-lowering drug | ischaemic heart disease
atorvastatin, atorva, Lipitor, Sortis, Tahor
simvastatin, simva, Zocor
rosuvastatin, Crestor
pravastatin, Lipostat, Pravachol
fluvastatin, Lescol
lovastatin, Mevacor
pitavastatin, Livalo
# fibrate | lipid-lowering drug
fenofibrate, Lipantil, Tricor, Supralip
bezafibrate, Bezalip
gemfibrozil, Lopid
ciprofibrate
# pcsk9 inhibitor | lipid-lowering drug
evolocumab, Repatha
alirocumab, Praluent
# blood thinner, antithrombotic, blood-thinning medication, blood-thinning tablet
# anticoagulant, anticoagulation, anticoag, anti-coagulant, anticoagulated | blood thinner | atrial fibrillation, deep vein thrombosis, pulmonary embolism
fondaparinux, Arixtra | | thromboprophylaxis | short
argatroban | | | short
bivalirudin, Angiox, Angiomax | | | once
danaparoid, Orgaran | | | short
# vitamin k antagonist, coumarin, vka | anticoagulant
warfarin, Coumadin, Jantoven, Marevan
acenocoumarol, Sinthrome, Sintrom
phenprocoumon, Marcumar, Marcoumar, Falithrom
phenindione
# direct oral anticoagulant, doac, noac, factor xa inhibitor | anticoagulant | thromboprophylaxis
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
# antiplatelet, anti-platelet, dapt, dual antiplatelet therapy | blood thinner | ischaemic heart disease, stroke, myocardial infarction, transient ischaemic attack, peripheral arterial disease
aspirin, acetylsalicylic acid, asa?, baby asa, Ecotrin, Disprin, Nu-Seals, Kardegic | salicylate
dipyridamole, Persantin, Persantine
cilostazol, Pletal
tirofiban, Aggrastat | | | once
eptifibatide, Integrilin | | | once
# p2y12 inhibitor | antiplatelet
clopidogrel, Plavix, Iscover | thienopyridine
prasugrel, Efient, Effient | thienopyridine
ticlopidine | thienopyridine
ticagrelor, Brilique, Brilinta
# thienopyridine
# thrombolytic, fibrinolytic, clot buster | | | once
alteplase, rt-pa, tpa?, Actilyse, Activase
tenecteplase, Metalyse, TNKase
streptokinase
urokinase
# haemostatic | | bleeding | short
tranexamic acid, txa, Cyklokapron, Lysteda | | heavy periods
phytomenadione, phytonadione, vitamin k?, Konakion | | | once
protamine | | | once
idarucizumab, Praxbind | | | once
andexanet alfa, Ondexxya, Andexxa | | | once
prothrombin complex concentrate, Beriplex, Octaplex, Kcentra | | | once
emicizumab, Hemlibra | | haemophilia | long
# erythropoiesis-stimulating agent | | anaemia
epoetin, epoetin alfa, erythropoietin?, epo?, Eprex, Epogen, Procrit, NeoRecormon, Retacrit
darbepoetin, darbepoetin alfa, Aranesp
roxadustat, Evrenzo
# colony-stimulating factor, g-csf, gcsf, white cell growth factor, growth factor? | | neutropenia | short
filgrastim, Neupogen, Zarzio, Accofil, Zarxio
pegfilgrastim, Neulasta
lenograstim, Granocyte
# thrombopoietin agonist | | thrombocytopenia
eltrombopag, Revolade, Promacta
romiplostim, Nplate
# iron chelator | | haemochromatosis
deferasirox, Exjade, Jadenu
desferrioxamine, deferoxamine, Desferal
deferiprone, Ferriprox
`;
