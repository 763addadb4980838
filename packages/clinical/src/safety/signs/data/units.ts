/**
 * Test | unit | other units, each with the factor that turns it into the first.
 * A range in brackets is what a number written without a unit can be in that unit.
 */
export const UNITS = `
potassium | mmol/L [1-12] | mEq/L 1
sodium | mmol/L [90-200] | mEq/L 1
bicarbonate | mmol/L [2-60] | mEq/L 1
calcium | mmol/L [0.9-5] | mg/dL 0.2495 [3.6-22] | mEq/L 0.5
haematocrit | % [8-70] | L/L 100 [0.05-0.7]
ionised calcium | mmol/L [0.3-2.4] | mg/dL 0.2495 [2.5-9]
magnesium | mmol/L [0.1-1.25] | mg/dL 0.4114 [1.26-12] | mEq/L 0.5
phosphate | mmol/L [0.05-1.9] | mg/dL 0.3229 [2-20]
glucose | mmol/L [0.3-53] | mg/dL 0.0555 [30-2500]
ketones | mmol/L [0-12] | mg/dL 0.096
lactate | mmol/L [0.2-30] | mg/dL 0.111
creatinine | µmol/L [25-3000] | mg/dL 88.4 [0.1-24]
urea | mmol/L | mg/dL 0.357 [100-400]
osmolality | mOsm/kg [200-450] | mmol/kg 1 | mOsm/L 1
anion gap | mmol/L [0-60] | mEq/L 1
anti-xa level | IU/mL [0-5]
blood alcohol | mg/dL [10-900] | mmol/L 4.6 | g/dL 1000 | % 1000
lead level | µg/dL [10-400] | µmol/L 20.7 | µg/L 0.1
ciclosporin level | ng/mL [0-3000] | µg/L 1
egfr | mL/min [1-200] | mL/min/1.73m2 1
haemoglobin | g/L [25-260] | g/dL 10 [1.5-24] | mmol/L 16.1
white cell count | ×10⁹/L [0-499] | /µL 0.001 [500-900000]
neutrophils | ×10⁹/L [0-40] | /µL 0.001 [100-90000]
platelets | ×10⁹/L [0-1999] | /µL 0.001 [2000-3000000]
inr | [0.5-25]
activated partial thromboplastin time | s [15-300]
fibrinogen | g/L [0.1-12] | mg/dL 0.01 [20-1200]
troponin | ng/L [2-900000] | pg/mL 1 | ng/mL 1000 [0.001-4.99] | µg/L 1000
d-dimer | ng/mL [50-90000] | µg/L 1 | mg/L 1000 [0.05-40] | µg/mL 1000
c-reactive protein | mg/L [0-900] | mg/dL 10
erythrocyte sedimentation rate | mm/h [0-200]
ph | [6.5-7.9]
carbon dioxide partial pressure | kPa [1-17] | mmHg 0.1333 [18-160]
oxygen partial pressure | kPa [3-29] | mmHg 0.1333 [30-600]
carboxyhaemoglobin | % [0-80]
bilirubin | µmol/L [40-900] | mg/dL 17.1
alanine aminotransferase | U/L [0-30000]
aspartate aminotransferase | U/L [0-30000]
ammonia | µmol/L [0-2000] | µg/dL 0.587
amylase | U/L [0-30000]
lipase | U/L [0-90000]
creatine kinase | U/L [0-900000]
triglycerides | mmol/L | mg/dL 0.0113 [100-20000]
cortisol | nmol/L | µg/dL 27.6
free t4 | pmol/L [9-200] | ng/dL 12.87
lithium level | mmol/L [0-9] | mEq/L 1
digoxin level | ng/mL [0-20] | µg/L 1 | nmol/L 0.781
phenytoin level | mg/L | µg/mL 1 [0-39] | µmol/L 0.252
carbamazepine level | mg/L | µg/mL 1 | µmol/L 0.236
valproate level | mg/L | µg/mL 1 | µmol/L 0.144
theophylline level | mg/L [0-54] | µg/mL 1 | µmol/L 0.18
vancomycin level | mg/L [0-150] | µg/mL 1
clozapine level | µg/L [50-5000] | ng/mL 1 | mg/L 1000 [0-5]
tacrolimus level | ng/mL [0-90] | µg/L 1
paracetamol level | mg/L [0-999] | µg/mL 1 | µmol/L 0.151
salicylate level | mg/L [150-1500] | µg/mL 1 | mg/dL 10 | mmol/L 138
ca-125 | U/mL [0-90000] | kU/L 1 | U/L 1
prostate-specific antigen | ng/mL [0-9000] | µg/L 1
gentamicin level | mg/L [0-40] | µg/mL 1
tobramycin level | mg/L [0-40] | µg/mL 1
amikacin level | mg/L [0-120] | µg/mL 1
phenobarbital level | mg/L | µg/mL 1 | µmol/L 0.232
methaemoglobin | % [0-80]
bile acids | µmol/L [0-600]
thyroid-stimulating hormone | mU/L [0-2000] | mIU/L 1 | µIU/mL 1 | µU/mL 1
peak flow | L/min [40-900]
qt interval | ms [300-800]
blood pressure | mmHg [40-320]
diastolic blood pressure | mmHg [20-200]
heart rate | /min [15-320]
respiratory rate | /min [3-120]
oxygen saturation | % [40-100]
temperature | °C [25-45] | °F [77-113]
glasgow coma scale | [3-15] | /15 1
early warning score | [0-20]
body mass index | kg/m2 [8-90]
prothrombin time | s [8-49]
base excess | mmol/L [-40-40] | mEq/L 1
urate | µmol/L [60-2500] | mg/dL 59.5 [2-40] | mmol/L 1000 [0.05-1.9]
ferritin | µg/L [0-900000] | ng/mL 1
serum iron | µmol/L [1-200] | µg/dL 0.179 [10-2000]
natriuretic peptide | ng/L [0-90000] | pg/mL 1
cd4 count | /µL [1-3000] | ×10⁹/L 1000 [0-0.99]
mean arterial pressure | mmHg [20-200]
methotrexate level | µmol/L [0-2000]
ejection fraction | % [5-90]
fvc | L [0.2-8] | mL 0.001 [200-8000]
`;
