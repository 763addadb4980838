/**
 * Model-written; not reviewed by a clinician. The columns are those of with-drugs.ts.
 * `ever` also counts a condition that has healed. A limit applies to the latest result, in SI units.
 */
export const WITH_CONDITIONS = `
teratogen | pregnancy | never | serious harm to the fetus
renin-angiotensin blocker | pregnancy | never | serious harm to the fetus
statin, direct oral anticoagulant, tetracycline antibiotic, fluoroquinolone, sglt2 inhibitor, glp-1 agonist, lithium, carbamazepine, phenytoin, carbimazole, thiamazole, amiodarone, aldosterone antagonist, ergot, chemotherapy, tamoxifen, modafinil, testosterone, tretinoin, live vaccine | pregnancy | serious | harm to the fetus
nsaid, trimethoprim, fluconazole | pregnancy | new | harm to the fetus
teratogen, renin-angiotensin blocker | preconception | serious | serious harm to a fetus
codeine, tetracycline antibiotic, amiodarone, lithium, methotrexate, systemic retinoid, chemotherapy | breastfeeding | new | harm to the infant
valproate, systemic retinoid, topiramate | may conceive | new | serious birth defects in a pregnancy | pregnancy prevention, contraceptive, contraception, sterilisation, hysterectomy
non-selective beta blocker | asthma | serious | severe bronchospasm
beta blocker | asthma | new | bronchospasm | peak flow
nsaid, aspirin | aspirin-sensitive asthma | never | severe bronchospasm
nsaid | ever peptic ulcer, ever bowel perforation, ever gastrointestinal bleeding, oesophageal varices | serious | gastrointestinal bleeding
aspirin | peptic ulcer, ever gastrointestinal bleeding | new | gastrointestinal bleeding | proton pump inhibitor
nsaid | heart failure, cirrhosis, acute kidney injury, kidney transplant | new | fluid retention and kidney injury
nsaid, aspirin | bleeding disorder | new | bleeding
diclofenac, cox-2 inhibitor | ischaemic heart disease, myocardial infarction, stroke | new | myocardial infarction and stroke
anticoagulant, thrombolytic, prasugrel, ticagrelor | ever intracranial haemorrhage, ever haemorrhagic stroke, oesophageal varices, haemophilia | new | major bleeding
prasugrel | stroke, transient ischaemic attack | serious | bleeding in the brain
direct oral anticoagulant | mechanical heart valve, antiphospholipid syndrome | never | thrombosis, since it does not protect as warfarin does
direct oral anticoagulant | mitral stenosis | new | stroke, since it does not protect as warfarin does
heparin product | ever heparin-induced thrombocytopenia | never | thrombocytopenia with thrombosis
tranexamic acid | ever venous thromboembolism | new | thrombosis
combined hormonal contraceptive | ever migraine with aura, ever hemiplegic migraine, stroke, transient ischaemic attack, ischaemic heart disease | never | stroke
oral oestrogen | ever venous thromboembolism, thrombophilia | serious | venous thrombosis
hormone replacement therapy, raloxifene | ever venous thromboembolism, thrombophilia | new | venous thrombosis | transdermal
oestrogen | ever breast cancer, endometrial cancer | serious | growth or return of the cancer
combined hormonal contraceptive | current smoker + age>34, hypertension, blood pressure>159, body mass index>34.9 | new | stroke and thrombosis
testosterone | prostate cancer | serious | growth of the cancer
triptan, ergot | ischaemic heart disease, myocardial infarction, stroke, transient ischaemic attack, peripheral arterial disease, hemiplegic migraine | serious | coronary or cerebral vasospasm
thiazolidinedione, rate-limiting calcium blocker, dronedarone, flecainide, cilostazol | heart failure with reduced ejection fraction, ejection fraction<40 | serious | worsening heart failure
thiazolidinedione, rate-limiting calcium blocker, dronedarone, flecainide, cilostazol | heart failure | new | worsening heart failure
flecainide, propafenone | myocardial infarction, ischaemic heart disease, brugada syndrome | new | fatal arrhythmia
pioglitazone | ever bladder cancer | serious | bladder cancer
beta blocker, rate-limiting calcium blocker, digoxin, ivabradine, amiodarone, cholinesterase inhibitor | complete heart block, second-degree heart block, sick sinus syndrome, heart rate<50 | new | severe bradycardia | pacemaker
rate-limiting calcium blocker, digoxin | wolff-parkinson-white syndrome | serious | ventricular fibrillation
strong qt prolonger, qt prolonger, lesser qt prolonger | prolonged qt, qt interval>499 | serious | torsades de pointes
strong qt prolonger, qt prolonger | qt interval>469 | new | torsades de pointes
ace inhibitor, sacubitril | ever angioedema, hereditary angioedema | serious | angioedema
renin-angiotensin blocker | renal artery stenosis | new | acute kidney injury
fluoroquinolone | aortic aneurysm, marfan syndrome, ever tendon rupture, epilepsy | new | aortic or tendon rupture, or seizures
fluoroquinolone, aminoglycoside, macrolide, magnesium sulfate, quinine, botulinum toxin, benzodiazepine, beta blocker | myasthenia gravis | new | a myasthenic crisis
dopamine blocker | parkinsonism, lewy body dementia | serious | severe worsening of parkinsonism
metoclopramide | bowel obstruction, phaeochromocytoma | serious | perforation or a hypertensive crisis
bupropion, tramadol, mefloquine | epilepsy | new | seizures
bupropion | eating disorder, seizure, alcohol withdrawal | new | seizures
mefloquine | depression, psychosis, bipolar disorder | new | severe psychiatric reactions
thiopurine | tpmt deficiency | serious | bone marrow failure
strong anticholinergic | acute angle-closure glaucoma, narrow angles, urinary retention, post-void residual>200, myasthenia gravis, dementia | new | dangerous anticholinergic effects
opioid | benzodiazepine + sleep apnoea, z-drug + sleep apnoea | new | respiratory depression | palliative care
strong opioid | sleep apnoea | new | respiratory depression | cpap, palliative care
benzodiazepine, strong opioid | respiratory failure, sleep apnoea + copd, obesity hypoventilation syndrome | new | respiratory depression
nitrofurantoin, sulfonamide, dapsone, primaquine, rasburicase, fluoroquinolone, methylthioninium chloride | g6pd deficiency | serious | haemolysis
fluoropyrimidine | dihydropyrimidine dehydrogenase deficiency | never | fatal toxicity
suxamethonium, volatile anaesthetic | ever malignant hyperthermia | never | malignant hyperthermia
suxamethonium | ever suxamethonium apnoea | never | prolonged paralysis
barbiturate, carbamazepine, phenytoin, sulfonamide, nitrofurantoin, rifampicin | porphyria | new | an acute attack
methotrexate, valproate, leflunomide, terbinafine, ketoconazole | cirrhosis, liver failure | serious | liver failure
methotrexate | alcohol dependence, heavy drinking | new | liver injury
glp-1 agonist | ever pancreatitis, multiple endocrine neoplasia | new | pancreatitis or medullary thyroid cancer
sglt2 inhibitor | type 1 diabetes, ever diabetic ketoacidosis | new | ketoacidosis
metformin | lactic acidosis, acute kidney injury | serious | lactic acidosis
alendronic acid, risedronate, ibandronic acid | oesophageal stricture, achalasia, barrett's oesophagus | new | oesophageal ulceration
loperamide | clostridioides difficile | new | toxic megacolon
tnf inhibitor, jak inhibitor | tuberculosis, multiple sclerosis | new | reactivation of the disease
beta blocker, tricyclic antidepressant, stimulant | phaeochromocytoma | new | a hypertensive crisis | alpha blocker
nitrate, pde5 inhibitor | aortic stenosis, hypertrophic cardiomyopathy, right ventricular infarction | new | severe hypotension and collapse
stimulant | ischaemic heart disease, myocardial infarction, cardiomyopathy, blood pressure>179 | new | arrhythmia and myocardial infarction
mirabegron, venlafaxine, triptan | blood pressure>179 | serious | a hypertensive crisis
benzodiazepine, z-drug, strong opioid | ever hepatic encephalopathy | new | coma | palliative care
benzodiazepine, z-drug | cirrhosis | new | hepatic encephalopathy | palliative care, alcohol withdrawal
ssri, snri, tricyclic antidepressant | bipolar disorder | new | mania | lithium, valproate, antipsychotic, lamotrigine
antipsychotic | ever neuroleptic malignant syndrome | new | its return
intravenous iron, ferrous sulfate, ferrous fumarate, ferrous gluconate | haemochromatosis, ferritin>1000 | new | iron overload
anticoagulant, thrombolytic | gastrointestinal bleeding + haemoglobin<100 | new | major bleeding
oestrogen | cirrhosis, liver failure | new | liver injury | transdermal
desmopressin | heart failure | serious | fluid overload and hyponatraemia
amiodarone, bleomycin, nitrofurantoin | pulmonary fibrosis | new | further lung damage
live vaccine | immunodeficiency, transplant, leukaemia, lymphoma, cd4 count<200 | serious | infection from the vaccine
anti-cd20 antibody, tnf inhibitor, jak inhibitor | hepatitis b | new | reactivation of hepatitis B | hepatitis b cover
tnf inhibitor, jak inhibitor | latent tuberculosis | new | reactivation of tuberculosis | isoniazid, rifampicin
tnf inhibitor, itraconazole, disopyramide, saxagliptin, moxonidine | heart failure, ejection fraction<40 | new | worsening heart failure
jak inhibitor, tamoxifen | ever venous thromboembolism | new | venous thrombosis | anticoagulant
romosozumab, strontium ranelate | myocardial infarction, stroke | new | myocardial infarction and stroke
natalizumab | ever progressive multifocal leukoencephalopathy | never | its return
oral anticoagulant, p2y12 inhibitor, thrombolytic, fondaparinux, enoxaparin>60 | neuraxial block | serious | a spinal haematoma
thrombolytic | gastrointestinal bleeding, aortic dissection, brain tumour, brain surgery, blood pressure>185, inr>1.7 | new | major bleeding
ergometrine, methylergometrine | pre-eclampsia, hypertension, gestational hypertension, blood pressure>139 | serious | a hypertensive crisis and stroke
carboprost, adenosine | asthma | new | severe bronchospasm
misoprostol | pregnancy | new | miscarriage | mifepristone, termination of pregnancy, pregnancy loss, labour, postpartum haemorrhage
abacavir | hla-b*57:01 | never | a severe hypersensitivity reaction
carbamazepine, oxcarbazepine, eslicarbazepine, phenytoin | hla-b*15:02 | serious | Stevens-Johnson syndrome
allopurinol | hla-b*58:01 | serious | Stevens-Johnson syndrome
clozapine, theophylline, aminophylline | stopping smoking | serious | toxic drug levels | clozapine level, theophylline level
hormone replacement therapy | stroke, myocardial infarction | new | stroke and thrombosis | transdermal
medroxyprogesterone, desogestrel, etonogestrel, progestogen-only pill | breast cancer | new | growth or return of the cancer
tricyclic antidepressant | brugada syndrome, complete heart block, second-degree heart block | new | fatal arrhythmia | pacemaker
beta blocker | cardiogenic shock, vasospastic angina | new | circulatory collapse or coronary spasm
domperidone, prucalopride, stimulant laxative, loperamide, naloxegol | bowel obstruction | new | perforation
loperamide, co-phenotrope | toxic megacolon, dysentery, severe colitis | new | toxic megacolon
tropicamide, cyclopentolate, topiramate | acute angle-closure glaucoma, narrow angles | new | acute glaucoma
valproate | urea cycle disorder, mitochondrial disease | serious | liver failure and encephalopathy
suxamethonium | muscular dystrophy, motor neurone disease, spinal cord injury, potassium>5.5 | new | hyperkalaemic cardiac arrest
mivacurium | ever suxamethonium apnoea | never | prolonged paralysis
nitrous oxide | vitamin b12 deficiency | new | spinal cord damage | vitamin b12 supplement
disulfiram | ischaemic heart disease, heart failure, psychosis, cirrhosis | new | a severe reaction
paracetamol>3000 | cirrhosis, liver failure, weight<45, alanine aminotransferase>300 | new | liver injury
agomelatine, duloxetine, isoniazid, pyrazinamide, dronedarone, tolvaptan | cirrhosis, liver failure | new | liver failure
statin | decompensated cirrhosis, liver failure | new | liver injury
teriparatide | osteosarcoma, bone metastases | new | bone cancer
dopamine agonist | gambling disorder | new | compulsive behaviour
stimulant | psychosis | new | psychosis
nsaid | gastric bypass | new | a marginal ulcer | proton pump inhibitor
renin-angiotensin blocker, aminoglycoside, potassium-sparing diuretic | acute kidney injury | new | further kidney injury | kidney function
sglt2 inhibitor | ever fournier's gangrene | new | its return
bisphosphonate, denosumab | osteonecrosis of the jaw | new | further bone damage
aminopenicillin | glandular fever | new | a widespread rash
aminoglycoside | mt-rnr1 variant | serious | permanent deafness
codeine, tramadol | ultrarapid metabolism | serious | respiratory depression
combined hormonal contraceptive | childbirth, caesarean section | new | venous thrombosis in the weeks after a birth
amitriptyline>49, dosulepin | suicide attempt, overdose | new | a fatal overdose
phentermine, orlistat | anorexia nervosa, body mass index<18.5 | new | dangerous weight loss
prednisolone>15, prednisone>15 | systemic sclerosis | new | a renal crisis
eluxadoline | cholecystectomy, ever pancreatitis | serious | pancreatitis
`;

export const WITH_RESULTS = `
metformin | egfr<30 | never | lactic acidosis
nitrofurantoin | egfr<45 | new | toxicity, and failure to treat the infection
nsaid | egfr<30 | serious | kidney failure
nsaid | egfr<45 | new | kidney injury | kidney function
nsaid | chronic kidney disease, egfr<60 | minor | kidney injury
dabigatran, methotrexate, lithium, glibenclamide, aldosterone antagonist, amiloride, bisphosphonate, fibrate, baclofen | egfr<30 | serious | build-up and toxicity
rivaroxaban, edoxaban | egfr<15 | serious | build-up and bleeding
morphine, codeine, dihydrocodeine, pethidine, digoxin, colchicine, aminoglycoside, sulfamethoxazole, trimethoprim, gabapentinoid, valaciclovir, duloxetine, sotalol, potassium chloride, phosphate enema, gadolinium contrast, iodinated contrast | egfr<30 | new | toxicity in kidney failure | gabapentin<301, pregabalin<76, digoxin<0.07, valaciclovir<1001, colchicine<0.61
dofetilide, fondaparinux, amantadine, acetazolamide, potassium citrate, magnesium hydroxide, cisplatin, capecitabine, exenatide, tenofovir>200, enoxaparin>119, aciclovir>2400, allopurinol>299, tramadol>200 | egfr<30 | new | toxicity in kidney failure
metformin>1999 | egfr<45 | new | lactic acidosis
digoxin | digoxin level>2 | serious | digoxin toxicity
lithium | lithium level>1.2 | serious | lithium toxicity
phenytoin | phenytoin level>22 | serious | phenytoin toxicity
carbamazepine | carbamazepine level>13 | serious | carbamazepine toxicity
theophylline, aminophylline | theophylline level>20 | serious | theophylline toxicity
clozapine | clozapine level>1000 | serious | clozapine toxicity
vancomycin | vancomycin level>25 | serious | kidney injury
tacrolimus | tacrolimus level>20 | serious | tacrolimus toxicity
testosterone | haematocrit>54 | serious | thrombosis
erythropoiesis-stimulating agent | haemoglobin>130 | serious | thrombosis
systemic retinoid | triglycerides>9 | serious | pancreatitis
nitrate, pde5 inhibitor | blood pressure<90 | new | profound hypotension
potassium-sparing diuretic, potassium chloride, potassium citrate | potassium>5.5 | serious | dangerous hyperkalaemia
renin-angiotensin blocker, trimethoprim | potassium>5.9 | serious | dangerous hyperkalaemia
potassium-sparing diuretic, potassium chloride, renin-angiotensin blocker, trimethoprim | potassium>5.4 | new | dangerous hyperkalaemia
potassium-sparing diuretic | potassium>5 | new | hyperkalaemia | potassium
digoxin, strong qt prolonger, thiazide | potassium<3 | serious | arrhythmia | potassium chloride
qt prolonger | potassium<3 | new | torsades de pointes | potassium chloride, ecg
chemotherapy | neutrophils<1, platelets<50 | new | bone marrow failure
loop diuretic, thiazide | digoxin + potassium<3.3 | new | digoxin toxicity | potassium chloride
thiazide, desmopressin, ssri, carbamazepine | sodium<130 | new | severe hyponatraemia
thiazide, desmopressin | sodium<126 | serious | severe hyponatraemia
denosumab, zoledronic acid | calcium<2.1 | serious | severe hypocalcaemia
thiazide, alfacalcidol, calcitriol, teriparatide, calcium carbonate, colecalciferol | calcium>2.75 | serious | severe hypercalcaemia
statin | creatine kinase>2000 | serious | rhabdomyolysis
vitamin k antagonist | inr>5 | serious | bleeding
anticoagulant, antiplatelet, nsaid | platelets<50 | serious | bleeding
clozapine, carbimazole, thiamazole, propylthiouracil | neutrophils<1.5 | never | agranulocytosis
methotrexate, thiopurine, sulfasalazine, leflunomide, mycophenolate | neutrophils<1, platelets<75 | serious | bone marrow failure
methotrexate, leflunomide, isoniazid, statin, terbinafine, valproate | alanine aminotransferase>150 | serious | liver injury
`;

export const WITH_AGE = `
aspirin, bismuth subsalicylate, choline salicylate | age<16 | serious | Reye's syndrome | kawasaki disease
codeine, tramadol | age<12 | serious | fatal respiratory depression in children
tetracycline antibiotic | age<8 | new | damage to growing teeth
citalopram>20, escitalopram>10 | age>65 | new | QT prolongation | ecg
promethazine, loperamide, benzocaine | age<2 | serious | serious harm in infants
sulfonamide, nitrofurantoin | age<0.1 | serious | kernicterus and haemolysis in the newborn
`;

/** States that pass: the days for which a mention or a result still counts. Others do not lapse. */
export const LASTS_DAYS: Record<string, number> = {
  pregnancy: 270,
  preconception: 365,
  breastfeeding: 365,
  'acute kidney injury': 14,
  dialysis: 1095,
  'lactic acidosis': 30,
  'bowel obstruction': 14,
  'urinary retention': 365,
  'stopping smoking': 30,
  'respiratory failure': 365,
  'clostridioides difficile': 60,
  'heart rate': 30,
  'blood pressure': 180,
  potassium: 90,
  sodium: 90,
  calcium: 90,
  haemoglobin: 30,
  'creatine kinase': 30,
  inr: 7,
  seizure: 730,
  'alcohol withdrawal': 30,
  ferritin: 180,
  'glandular fever': 21,
  childbirth: 21,
  'caesarean section': 21,
  'brain surgery': 90,
  'suicide attempt': 180,
  overdose: 180,
  'severe colitis': 21,
  'right ventricular infarction': 7,
  creatinine: 365,
  'human chorionic gonadotropin': 60,
  'neuraxial block': 1,
  'cardiogenic shock': 14,
  'toxic megacolon': 60,
  dysentery: 14,
  haematocrit: 90,
  triglycerides: 90,
  'digoxin level': 14,
  'lithium level': 14,
  'phenytoin level': 14,
  'carbamazepine level': 14,
  'theophylline level': 14,
  'clozapine level': 14,
  'vancomycin level': 3,
  'tacrolimus level': 14,
  platelets: 90,
  neutrophils: 30,
  'alanine aminotransferase': 90,
};
