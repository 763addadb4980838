export const HORMONES = `
# diabetes medicine, antidiabetic, diabetes medication, diabetic medication, diabetes tablet, oral hypoglycaemic, oral hypoglycemic, glucose-lowering drug, diabetes drug, diabetes pill, diabetic tablet, sugar tablet, sugar medication, oral antidiabetic, antidiabetic drug, antihyperglycaemic, hypoglycaemic agent, glucose-lowering medication, glucose-lowering therapy, oad!, diabetes med, diabetic med, diabetic drug, glucose-lowering!, anti-diabetic, oha! | | diabetes
metformin, Glucophage, Glumetza, Fortamet, Sukkarto, Siofor, Riomet, Diabex, Diaformin, Metabet, Stagid, Yaltormin, Metophage, Metex XR, Glucient | | polycystic ovary syndrome, prediabetes, gestational diabetes
pioglitazone, Actos | thiazolidinedione
rosiglitazone, Avandia | thiazolidinedione
acarbose, Glucobay, Precose
repaglinide, Prandin, NovoNorm
nateglinide, Starlix
# thiazolidinedione, glitazone | diabetes medicine
# sulfonylurea, sulphonylurea | diabetes medicine
gliclazide, Diamicron, Zicron, Glyade, Nazdol, Diaglyc, Glizide, Nidem, Diaclide
glimepiride, Amaryl
glipizide, Glucotrol, Minodiab
glibenclamide, glyburide, Daonil, Diabeta, Glynase
tolbutamide
chlorpropamide
tolazamide
# dpp-4 inhibitor, dpp4 inhibitor, dpp4i, gliptin, dpp-4!, dpp4! | diabetes medicine
sitagliptin, Januvia, Xelevia
linagliptin, Trajenta, Tradjenta
saxagliptin, Onglyza
alogliptin, Vipidia, Nesina
vildagliptin, Galvus
# sglt2 inhibitor, sglt-2 inhibitor, sglt2i, sglt2, gliflozin, flozin | diabetes medicine | heart failure, chronic kidney disease
dapagliflozin, dapa, Forxiga, Farxiga
empagliflozin, empa, Jardiance
canagliflozin, Invokana
ertugliflozin, Steglatro
sotagliflozin, Inpefa
# glp-1 agonist, glp-1 receptor agonist, glp-1 analogue, glp1 agonist, glp-1, glp1, weight loss injection, glp-1 ra, glp1 ra, glp1ra, glp1 receptor agonist, weight loss jab, slimming injection | diabetes medicine | obesity
semaglutide, Ozempic, Wegovy, Rybelsus
liraglutide, Victoza, Saxenda
dulaglutide, Trulicity
exenatide, Byetta, Bydureon
lixisenatide, Lyxumia
tirzepatide, Mounjaro, Zepbound
# insulin | diabetes medicine
# basal insulin, long-acting insulin, background insulin, night-time insulin, bedtime insulin | insulin
insulin glargine, glargine, Lantus, Toujeo, Abasaglar, Basaglar, Semglee, Optisulin, Rezvoglar, Basalog
insulin detemir, detemir, Levemir
insulin degludec, degludec, Tresiba
isophane insulin, nph insulin, insulin nph, Insulatard, Humulin I, Humulin N, Novolin N, Protaphane, Insuman Basal, Huminsulin Basal
insulin icodec, Awiqli
# mealtime insulin, rapid-acting insulin, short-acting insulin, bolus insulin, prandial insulin, fast-acting insulin, quick-acting insulin | insulin
insulin aspart, aspart, NovoRapid, NovoLog, Fiasp, Trurapi, Merilog
insulin lispro, lispro, Humalog, Admelog, Lyumjev
insulin glulisine, glulisine, Apidra
soluble insulin, regular insulin, Actrapid, Humulin S, Humulin R, Novolin R, Insuman Rapid, Huminsulin Normal, Berlinsulin
# mixed insulin, premixed insulin | insulin
biphasic insulin, NovoMix, Humalog Mix, Humulin M3, Mixtard, Insuman Comb, Actraphane, Humulin 70/30, Novolin 70/30, NovoLog Mix, PenMix
# hypoglycaemia treatment | | hypoglycaemia | once
glucagon, GlucaGen, Baqsimi, Gvoke, Ogluo | | | long
glucose gel, Glucogel, Dextrogel, Hypostop, Glutose
# weight-loss medicine, weight loss medication, weight loss drug, anti-obesity drug, anti-obesity medication, diet pill, slimming tablet | | obesity
orlistat, Xenical, Orlos
phentermine, Adipex, Duromine, Lomaira, Metermine
# thyroid hormone replacement, thyroid replacement, thyroid tablet, thyroid medication, thyroid pill, thyroid medicine, thyroid hormone substitution | | hypothyroidism
levothyroxine, l-thyroxine, thyroxine?, l-thyroxin, Eltroxin, Synthroid, Levoxyl, Euthyrox, Unithroid, Tirosint, levo?, Oroxine, Eutroxsig, Levothyrox, Eferox, lt4, Levoxine, Levo-T, Ermeza
liothyronine, Cytomel, Tertroxin
desiccated thyroid, Armour Thyroid, NP Thyroid, Nature-Throid
# antithyroid drug, thionamide, antithyroid!, anti-thyroid drug, antithyroid medication | | hyperthyroidism
carbimazole, Neo-Mercazole
thiamazole, methimazole, Tapazole
propylthiouracil, ptu
# corticosteroid, steroid, glucocorticoid, cortisone, corticoid, glucocorticosteroid
# systemic corticosteroid, oral steroid, oral corticosteroid, steroid tablet, systemic steroid, steroid pill, steroid burst, steroid taper, iv steroid | corticosteroid | inflammation
prednisolone, pred?, Deltacortril, Decortin H, Orapred, Pred Forte, Redipred, Predmix, Panafcortelone, Solone, Solu-Decortin, Solupred, Pevanti | | polymyalgia rheumatica, giant cell arteritis, asthma attack, copd exacerbation
prednisone, Deltasone, Decortin, Rayos, Lodotra, Cortancyl, Panafcort | | polymyalgia rheumatica, giant cell arteritis, asthma attack, copd exacerbation
methylprednisolone, methylpred, Medrone, Medrol, Solu-Medrol, Solu-Medrone, Depo-Medrone, Depo-Medrol, Urbason
dexamethasone, dex?, Decadron, Fortecortin, Maxidex, Dexamethason, Neofordex | | croup, raised intracranial pressure
hydrocortisone, Solu-Cortef, Cortef, Efcortesol, Plenadren, Alkindi, Efmody, Hysone, Hydventia, Sigmacort, DermAid | | adrenal insufficiency, eczema, adrenal crisis
deflazacort, Calcort
triamcinolone, Kenalog, Adcortyl, Nasacort, Aristocort, Kenacort, Tricortone
cortisone acetate, Cortate | | adrenal insufficiency
# mineralocorticoid | corticosteroid
fludrocortisone, Florinef | | adrenal insufficiency, postural hypotension
# endocrine medicine
desmopressin, ddavp, Desmomelt, Desmotabs, Minirin, Noqdirna, Nocdurna | | diabetes insipidus, bedwetting, von willebrand disease
somatropin, Genotropin, Norditropin
octreotide, Sandostatin | | acromegaly, neuroendocrine tumour
lanreotide, Somatuline | | acromegaly, neuroendocrine tumour
cinacalcet, Mimpara, Sensipar | | hyperparathyroidism
tolvaptan, Samsca, Jinarc, Jynarque | | hyponatraemia
metyrapone, Metopirone
testosterone?, Testogel, Tostran, Nebido, Sustanon, AndroGel, Testopel, testosterone cypionate, testosterone enanthate, testosterone undecanoate, Testavan, Xyosted, Reandron, trt?, Primoteston, Depo-Testosterone, Testim, Axiron, Androderm, AndroFeme, Jatenzo, Aveed | | hypogonadism
pasireotide, Signifor | | acromegaly, cushing's syndrome
pegvisomant, Somavert | | acromegaly
osilodrostat, Isturisa | | cushing's syndrome
etelcalcetide, Parsabiv | | hyperparathyroidism
diazoxide, Proglycem | | hypoglycaemia
sapropterin, Kuvan | | phenylketonuria
ospemifene, Osphena, Senshio | | vaginal atrophy
prasterone, Intrarosa
teprotumumab, Tepezza | | thyroid eye disease
burosumab, Crysvita
potassium iodide, lugol's iodine, lugol's solution, sski | | hyperthyroidism | short
fezolinetant, Veozah, Veoza | | hot flushes
danazol, Danol | | endometriosis
elagolix, Orilissa | | endometriosis
icatibant, Firazyr | | hereditary angioedema | once
berotralstat, Orladeyo | | hereditary angioedema
# contraceptive, hormonal contraceptive, contraceptive pill, oral contraceptive, birth control pill, ocp, birth control medication | | contraception
ulipristal, ulipristal acetate, ellaOne, Esmya | | | once
# combined hormonal contraceptive, combined pill, combined oral contraceptive, combined contraceptive, combined contraceptive pill, combined oral contraceptive pill, cocp, coc, chc?, contraceptive patch | contraceptive, oestrogen
ethinylestradiol, ethinyl estradiol, ethinyloestradiol
estetrol
# progestogen, progestin
progesterone?, micronised progesterone, Utrogestan, Gepretix, Prometrium, Cyclogest
norethisterone, norethindrone, Primolut, Utovlan, Noriday, Micronor, Aygestin, Jolivette, Incassia | | heavy periods, contraception
medroxyprogesterone, dmpa, Provera, Depo-Provera, Sayana Press | contraceptive
dydrogesterone, Duphaston
dienogest, Visanne | | endometriosis
megestrol, Megace
gestodene
norgestimate
norelgestromin
nomegestrol
levonorgestrel, Mirena, Kyleena, Jaydess, Levosert, Benilexa, Liletta, Skyla, Jadelle, Levonelle, Norgeston, Microlut, Postinor, Plan B One-Step, lng-ius, lng-iud, hormonal coil, hormonal iud | contraceptive | heavy periods
desogestrel, Cerazette, Cerelle, Zelleta, Feanolla, Desomono, Lovima | contraceptive
drospirenone, Slynd, Slinda | contraceptive
etonogestrel, Nexplanon, Implanon | contraceptive
segesterone | contraceptive
# progestogen-only pill, progesterone-only pill, progestin-only pill, mini pill, minipill | contraceptive, progestogen
# oestrogen, estrogen
# hormone replacement therapy, hrt, menopausal hormone therapy, menopause hormone therapy, mht | oestrogen | menopause
estradiol, oestradiol, Evorel, Estradot, Oestrogel, Sandrena, Lenzetto, Elleste Solo, Elleste, Progynova, Estrace, Climara, Vivelle, Estraderm, Zumenon, Estrogel, Gynokadin, Divigel, Bedol, Progynon, Estrofem, Minivelle, Evamist, Fematab, FemSeven
conjugated oestrogens, conjugated estrogens, Premarin
tibolone, Livial
# vaginal oestrogen, vaginal estrogen, topical oestrogen, topical estrogen | topical preparation | vaginal atrophy, menopause
vaginal estradiol, Vagifem, Vagirux, Estring, Yuvafem, Imvexxy, estradiol vaginal cream, estradiol pessary, estradiol vaginal tablet
estriol, oestriol, Ovestin, Blissel, Gynest, Imvaggis
# obstetric medicine | | | once
oxytocin, Syntocinon, Pitocin | | postpartum haemorrhage
ergometrine, ergonovine, Syntometrine
methylergometrine, methylergonovine, Methergine | | postpartum haemorrhage
carboprost, Hemabate | | postpartum haemorrhage
misoprostol, Cytotec
mifepristone, Mifegyne, Mifeprex
dinoprostone, Propess, Prostin
atosiban, Tractocile
anti-d immunoglobulin, anti-d, Rhophylac, RhoGAM
clomifene, clomiphene, Clomid | | infertility | short
carbetocin, Pabal | | postpartum haemorrhage
follitropin, Gonal-F, Puregon, Follistim | | infertility | short
menotrophin, menotropins, Menopur | | infertility | short
cetrorelix, Cetrotide | | infertility | short
ganirelix, Orgalutran | | infertility | short
choriogonadotropin alfa, Ovitrelle, Ovidrel | | infertility
# bladder medicine, bladder medication, bladder tablet, bladder drug, bladder pill, bladder relaxant | | overactive bladder, urinary incontinence, urinary symptoms
mirabegron, Betmiga, Myrbetriq
vibegron, Obgemsa, Gemtesa
# bladder antimuscarinic | bladder medicine
oxybutynin, Ditropan, Lyrinel, Kentera, Oxytrol, Gelnique
tolterodine, Detrusitol, Detrol
solifenacin, Vesicare, Solicare
trospium, Regurin, Sanctura
fesoterodine, Toviaz
darifenacin, Emselex, Enablex
propiverine, Mictonorm
# 5-alpha reductase inhibitor, 5-ari, 5ari | | benign prostatic hyperplasia, urinary symptoms
finasteride, Proscar, Propecia, Ricit | | hair loss
dutasteride, Avodart
# pde5 inhibitor, pde-5 inhibitor, pde5i, phosphodiesterase-5 inhibitor, pde5!, ed medication!, ed tablet! | | erectile dysfunction
sildenafil, Viagra, Revatio, Vedafil, Silvasta | | pulmonary hypertension, raynaud's phenomenon
tadalafil, Cialis, Adcirca | | benign prostatic hyperplasia, pulmonary hypertension
vardenafil, Levitra
avanafil, Spedra, Stendra
# urological medicine
alprostadil, Caverject, Vitaros | | erectile dysfunction
dapoxetine, Priligy
phenazopyridine, Pyridium | | dysuria | short
potassium citrate, Urocit-K | | kidney stone
bethanechol, Myotonine | | urinary retention
pentosan polysulfate, Elmiron | | interstitial cystitis
`;
