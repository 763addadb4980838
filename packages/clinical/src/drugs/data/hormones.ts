export const HORMONES = `
# diabetes medicine, antidiabetic, diabetes medication, diabetic medication, diabetes tablet, oral hypoglycaemic, oral hypoglycemic, glucose-lowering drug, diabetes drug, diabetes pill, diabetic tablet, sugar tablet, sugar medication, oral antidiabetic, antidiabetic drug, antihyperglycaemic, hypoglycaemic agent, glucose-lowering medication, glucose-lowering therapy, oad! | | diabetes
metformin, Glucophage, Glumetza, Fortamet, Sukkarto, Siofor, Riomet, Diabex, Diaformin, Metabet, Stagid, Yaltormin | | polycystic ovary syndrome, prediabetes, gestational diabetes
pioglitazone, Actos | thiazolidinedione
rosiglitazone, Avandia | thiazolidinedione
acarbose, Glucobay, Precose
repaglinide, Prandin, NovoNorm
nateglinide, Starlix
# thiazolidinedione, glitazone | diabetes medicine
# sulfonylurea, sulphonylurea | diabetes medicine
gliclazide, Diamicron, Zicron, Glyade, Nazdol
glimepiride, Amaryl
glipizide, Glucotrol, Minodiab
glibenclamide, glyburide, Daonil, Diabeta, Glynase
tolbutamide
chlorpropamide
tolazamide
# dpp-4 inhibitor, dpp4 inhibitor, dpp4i, gliptin | diabetes medicine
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
insulin glargine, glargine, Lantus, Toujeo, Abasaglar, Basaglar, Semglee, Optisulin, Rezvoglar
insulin detemir, detemir, Levemir
insulin degludec, degludec, Tresiba
isophane insulin, nph insulin, insulin nph, Insulatard, Humulin I, Humulin N, Novolin N, Protaphane, Insuman Basal, Huminsulin Basal
insulin icodec, Awiqli
# mealtime insulin, rapid-acting insulin, short-acting insulin, bolus insulin, prandial insulin, fast-acting insulin, quick-acting insulin | insulin
insulin aspart, aspart, NovoRapid, NovoLog, Fiasp, Trurapi
insulin lispro, lispro, Humalog, Admelog, Lyumjev
insulin glulisine, glulisine, Apidra
soluble insulin, regular insulin, Actrapid, Humulin S, Humulin R, Novolin R, Insuman Rapid, Huminsulin Normal, Berlinsulin
# mixed insulin, premixed insulin | insulin
biphasic insulin, NovoMix, Humalog Mix, Humulin M3, Mixtard, Insuman Comb, Actraphane
# hypoglycaemia treatment | | hypoglycaemia | once
glucagon, GlucaGen, Baqsimi, Gvoke, Ogluo | | | long
glucose gel, Glucogel
# weight-loss medicine, weight loss medication | | obesity
orlistat, Xenical
phentermine, Adipex
# thyroid hormone replacement, thyroid replacement, thyroid tablet, thyroid medication, thyroid pill, thyroid medicine, thyroid hormone substitution | | hypothyroidism
levothyroxine, l-thyroxine, thyroxine?, l-thyroxin, Eltroxin, Synthroid, Levoxyl, Euthyrox, Unithroid, Tirosint, levo?, Oroxine, Eutroxsig, Levothyrox, Eferox, lt4
liothyronine, Cytomel
desiccated thyroid, Armour Thyroid
# antithyroid drug, thionamide | | hyperthyroidism
carbimazole, Neo-Mercazole
thiamazole, methimazole, Tapazole
propylthiouracil, ptu
# corticosteroid, steroid, glucocorticoid, cortisone, corticoid, glucocorticosteroid
# systemic corticosteroid, oral steroid, oral corticosteroid, steroid tablet, systemic steroid, steroid pill, steroid burst, steroid taper, iv steroid | corticosteroid | inflammation
prednisolone, pred?, Deltacortril, Decortin H, Orapred, Pred Forte, Redipred, Predmix, Panafcortelone, Solone, Solu-Decortin, Solupred, Pevanti | | polymyalgia rheumatica, giant cell arteritis, asthma attack, copd exacerbation
prednisone, Deltasone, Decortin, Rayos, Lodotra, Cortancyl | | polymyalgia rheumatica, giant cell arteritis, asthma attack, copd exacerbation
methylprednisolone, methylpred, Medrone, Medrol, Solu-Medrol, Solu-Medrone, Depo-Medrone, Depo-Medrol, Urbason
dexamethasone, dex?, Decadron, Fortecortin, Maxidex, Dexamethason, Neofordex | | croup, raised intracranial pressure
hydrocortisone, Solu-Cortef, Cortef, Efcortesol, Plenadren, Alkindi, Efmody | | adrenal insufficiency, eczema, adrenal crisis
deflazacort, Calcort
triamcinolone, Kenalog, Adcortyl, Nasacort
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
testosterone?, Testogel, Tostran, Nebido, Sustanon, AndroGel, Testopel, testosterone cypionate, testosterone enanthate, testosterone undecanoate, Testavan, Xyosted, Reandron, trt? | | hypogonadism
pasireotide, Signifor | | acromegaly, cushing's syndrome
pegvisomant, Somavert | | acromegaly
osilodrostat, Isturisa | | cushing's syndrome
etelcalcetide, Parsabiv | | hyperparathyroidism
diazoxide, Proglycem | | hypoglycaemia
fezolinetant, Veozah, Veoza | | hot flushes
danazol, Danol | | endometriosis
elagolix, Orilissa | | endometriosis
icatibant, Firazyr | | hereditary angioedema | once
# contraceptive, hormonal contraceptive, contraceptive pill, oral contraceptive, birth control pill, ocp | | contraception
ulipristal, ulipristal acetate, ellaOne, Esmya | | | once
# combined hormonal contraceptive, combined pill, combined oral contraceptive, combined contraceptive, combined contraceptive pill, combined oral contraceptive pill, cocp, coc, chc?, contraceptive patch | contraceptive, oestrogen
ethinylestradiol, ethinyl estradiol, ethinyloestradiol
estetrol
# progestogen, progestin
progesterone?, micronised progesterone, Utrogestan, Gepretix, Prometrium, Cyclogest
norethisterone, norethindrone, Primolut, Utovlan, Noriday, Micronor, Aygestin | | heavy periods, contraception
medroxyprogesterone, dmpa, Provera, Depo-Provera, Sayana Press | contraceptive
dydrogesterone, Duphaston
dienogest, Visanne | | endometriosis
megestrol, Megace
gestodene
norgestimate
norelgestromin
nomegestrol
levonorgestrel, Mirena, Kyleena, Jaydess, Levosert, Benilexa, Liletta, Skyla, Jadelle, Levonelle, Norgeston | contraceptive | heavy periods
desogestrel, Cerazette, Cerelle, Zelleta, Feanolla | contraceptive
drospirenone, Slynd | contraceptive
etonogestrel, Nexplanon, Implanon | contraceptive
# progestogen-only pill, progesterone-only pill, progestin-only pill, mini pill, minipill | contraceptive, progestogen
# oestrogen, estrogen
# hormone replacement therapy, hrt, menopausal hormone therapy, menopause hormone therapy, mht | oestrogen | menopause
estradiol, oestradiol, Evorel, Estradot, Oestrogel, Sandrena, Lenzetto, Elleste Solo, Elleste, Progynova, Estrace, Climara, Vivelle, Estraderm, Zumenon, Estrogel, Gynokadin, Divigel, Bedol, Progynon
conjugated oestrogens, conjugated estrogens, Premarin
tibolone, Livial
# vaginal oestrogen, vaginal estrogen, topical oestrogen, topical estrogen | topical preparation | vaginal atrophy, menopause
vaginal estradiol, Vagifem, Vagirux, Estring
estriol, oestriol, Ovestin, Blissel, Gynest, Imvaggis
# obstetric medicine | | | once
oxytocin, Syntocinon, Pitocin | | postpartum haemorrhage
ergometrine, ergonovine, Syntometrine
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
# bladder medicine, bladder medication, bladder tablet | | overactive bladder, urinary incontinence, urinary symptoms
mirabegron, Betmiga, Myrbetriq
vibegron, Obgemsa, Gemtesa
# bladder antimuscarinic | bladder medicine
oxybutynin, Ditropan, Lyrinel, Kentera
tolterodine, Detrusitol, Detrol
solifenacin, Vesicare
trospium, Regurin, Sanctura
fesoterodine, Toviaz
darifenacin, Emselex, Enablex
propiverine, Mictonorm
# 5-alpha reductase inhibitor | | benign prostatic hyperplasia, urinary symptoms
finasteride, Proscar, Propecia
dutasteride, Avodart
# pde5 inhibitor, pde-5 inhibitor, pde5i, phosphodiesterase-5 inhibitor | | erectile dysfunction
sildenafil, Viagra, Revatio | | pulmonary hypertension
tadalafil, Cialis, Adcirca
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
