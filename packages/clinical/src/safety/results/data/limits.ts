/**
 * Test | low limit | high limit | why it matters | what can make it expected.
 * Limits are in the first unit of ../../signs/data/units.ts. "usual" means that the text calls the value stable;
 * "steady", that the text or the record shows it to be.
 */
export const LABORATORY_LIMITS = `
potassium | <= 2.9 | >= 6 | It can cause a fatal heart rhythm. |
sodium | <= 124 | >= 156 | It can cause seizures and coma. |
bicarbonate | <= 14 | >= 45 | The blood's acid balance is badly disturbed. | usual
calcium | <= 1.8 | >= 3.1 | It can cause seizures, confusion or a dangerous heart rhythm. | low albumin explains it
ionised calcium | <= 0.8 | >= 1.6 | It can cause seizures, confusion or a dangerous heart rhythm. |
magnesium | <= 0.42 | >= 1.9 | It can cause a dangerous heart rhythm. | meant to be high
phosphate | <= 0.33 | >= 3.2 | It can cause heart and breathing failure. | on dialysis
glucose | < 3 | >= 25 | It can lead to coma. |
ketones | | >= 3 | This may be ketoacidosis. | meant to be high
lactate | | >= 3.5 | The tissues may be short of oxygen. |
creatinine | | >= 354 | The kidneys are failing. | steady, on dialysis, falling as hoped
urea | | >= 35 | The kidneys are failing. | steady, on dialysis
egfr | < 15 | | The kidneys are failing. | steady, on dialysis
haemoglobin | <= 72 | | A transfusion may be needed. | usual
haematocrit | <= 20 | >= 62 | A transfusion or venesection may be needed. | usual
white cell count | <= 1.2 | >= 35 | This may be marrow failure, leukaemia or overwhelming infection. | steady, on a white cell booster
neutrophils | <= 0.5 | | Any infection could be fatal. |
platelets | <= 30 | >= 1000 | There is a risk of serious bleeding or clots. | steady
inr | | >= 5 | There is a risk of serious bleeding. |
activated partial thromboplastin time | | >= 120 | There is a risk of serious bleeding. |
fibrinogen | < 1 | | There is a risk of serious bleeding. |
troponin | | >= 50 | The heart muscle is being damaged. | usual, steady, flat troponin
c-reactive protein | | >= 200 | This suggests a severe infection. | usual, falling as hoped
ph | <= 7.25 | >= 7.6 | The blood's acid balance is badly disturbed. |
carbon dioxide partial pressure | | >= 8 | Breathing is failing. | usual, normal pH
oxygen partial pressure | <= 7 | | Breathing is failing. | usual, venous sample
carboxyhaemoglobin | | >= 15 | This is carbon monoxide poisoning. |
bilirubin | | >= 300 | It can mean liver failure, and in a baby it can damage the brain. | usual, below the treatment line
alanine aminotransferase | | >= 750 | The liver is being damaged. | falling as hoped
aspartate aminotransferase | | >= 750 | The liver is being damaged. | falling as hoped
ammonia | | >= 100 | It can cause coma. | usual
amylase | | >= 500 | This suggests acute pancreatitis. | harmless enzyme
lipase | | >= 600 | This suggests acute pancreatitis. |
creatine kinase | | >= 5000 | Muscle breakdown can damage the kidneys. | usual, harmless enzyme, falling as hoped
triglycerides | | >= 20 | It can cause acute pancreatitis. |
cortisol | < 80 | | This may be adrenal failure. | on steroids, suppression test
free t4 | | >= 70 | There is a risk of thyroid storm. |
thyroid-stimulating hormone | | >= 100 | There is a risk of myxoedema coma. | thyroid stimulated
osmolality | <= 240 | >= 330 | It can cause seizures and coma. |
anion gap | | >= 25 | This suggests ketoacidosis, lactic acidosis or poisoning. |
anti-xa level | | >= 2 | There is a risk of serious bleeding. |
blood alcohol | | >= 400 | It can stop the breathing. |
lead level | | >= 45 | This is lead poisoning, which needs treatment. |
gentamicin level | | >= 12 | This is in the toxic range. | once-daily dosing
phenobarbital level | | >= 60 | This is in the toxic range. |
methaemoglobin | | >= 20 | The blood cannot carry enough oxygen. |
bile acids | | >= 100 | In pregnancy this carries a risk of stillbirth. |
lithium level | | >= 1.5 | This is in the toxic range. |
digoxin level | | >= 2.4 | This is in the toxic range. |
phenytoin level | | >= 25 | This is in the toxic range. |
carbamazepine level | | >= 15 | This is in the toxic range. |
valproate level | | >= 150 | This is in the toxic range. |
theophylline level | | >= 22 | This is in the toxic range. |
vancomycin level | | >= 30 | This is in the toxic range. |
clozapine level | | >= 1000 | This is in the toxic range. |
tacrolimus level | | >= 20 | This is in the toxic range. |
paracetamol level | | >= 50 | It must be read against the time of the dose now. | below the treatment line
salicylate level | | >= 300 | This is in the toxic range. |
prothrombin time | | >= 50 | There is a risk of serious bleeding. |
base excess | <= -12 | | The blood's acid balance is badly disturbed. |
urate | | >= 850 | It can block the kidneys, and may mean tumour lysis. | usual
ferritin | | >= 10000 | This may be haemophagocytosis or liver failure. | usual
serum iron | | >= 80 | This is iron poisoning. |
natriuretic peptide | | >= 5000 | This suggests severe heart failure. | steady, on dialysis, falling as hoped
cd4 count | < 50 | | Any infection could be fatal. | steady
mean arterial pressure | < 55 | | The organs are at risk. |
methotrexate level | | >= 10 | It must be read against the time of the dose now. | below the treatment line
qt interval | | >= 500 | It can cause a fatal heart rhythm. | paced rhythm
`;

/** The same columns, for a level taken just before a dose. */
export const TROUGH_LIMITS = `
gentamicin level | | > 2 | The drug is building up, which harms the kidneys and ears. |
tobramycin level | | > 2 | The drug is building up, which harms the kidneys and ears. |
amikacin level | | > 8 | The drug is building up, which harms the kidneys and ears. |
vancomycin level | | >= 25 | The drug is building up, which harms the kidneys. |
ciclosporin level | | >= 450 | The drug is building up, which harms the kidneys. |
`;

/** The same columns, after the age in years below which the row applies. The first row that fits is used. */
export const VITAL_SIGN_LIMITS = `
1 | heart rate | < 80 | > 180 | This is dangerous in a baby. |
2 | heart rate | < 70 | > 170 | This is dangerous at this age. |
5 | heart rate | < 60 | > 160 | This is dangerous at this age. |
12 | heart rate | < 50 | > 145 | This is dangerous at this age. |
Infinity | heart rate | < 40 | > 130 | The heart may not be pumping enough blood. | usual, fetal scan
1 | respiratory rate | < 20 | > 60 | This is dangerous in a baby. |
2 | respiratory rate | < 16 | >= 50 | This is dangerous at this age. |
5 | respiratory rate | < 14 | > 40 | This is dangerous at this age. |
12 | respiratory rate | < 12 | > 32 | This is dangerous at this age. |
Infinity | respiratory rate | <= 8 | >= 25 | This is a sign of critical illness. |
1 | blood pressure | < 60 | >= 130 | This is dangerous in a baby. |
12 | blood pressure | < 75 | >= 150 | This is dangerous at this age. |
Infinity | blood pressure | < 90 | >= 200 | The organs are at risk. | usual
Infinity | diastolic blood pressure | | >= 120 | The organs are at risk. |
Infinity | oxygen saturation | <= 91 | | The patient is short of oxygen. | usual, low oxygen expected
12 | temperature | <= 35 | >= 41 | This is a sign of critical illness. |
Infinity | temperature | <= 35 | >= 40 | This is a sign of critical illness. |
Infinity | glasgow coma scale | <= 13 | | Consciousness is reduced. | usual
Infinity | early warning score | | >= 5 | This score calls for urgent review. |
`;

/** The same columns. These laboratory limits replace those for adults. */
export const CHILD_LIMITS = `
0.003 | bilirubin | | >= 150 | Jaundice on the first day can damage the brain. |
0.006 | bilirubin | | >= 250 | At this age it can damage the brain. | below the treatment line
0.04 | glucose | < 2.5 | >= 15 | It can damage a newborn's brain. |
0.04 | haematocrit | <= 28 | >= 70 | A transfusion or exchange may be needed. |
0.25 | thyroid-stimulating hormone | | >= 40 | An underactive thyroid damages a baby's brain unless treated at once. |
12 | creatinine | | >= 130 | The kidneys are failing. | steady, on dialysis
`;

/** Test | how many times the last recorded value it must be | the level it must also reach | why it matters | a sign that must be there */
export const DANGEROUS_CHANGES = `
creatinine | >= 1.5 | >= 130 | This is acute kidney injury.
egfr | <= 0.6 | < 45 | This may be acute kidney injury.
haemoglobin | <= 0.75 | < 100 | The patient may be bleeding.
platelets | <= 0.4 | < 100 | A fall this fast can mean a drug reaction or severe illness.
troponin | >= 2 | >= 30 | The heart muscle is being damaged.
sodium | <= 0.925 | < 128 | A fall this large can cause seizures.
sodium | >= 1.1 | <= 140 | Correction this fast can damage the brain. | within a day
creatinine | >= 1.3 | >= 130 | This may be rejection. | known transplant
`;
