/** Signs that a number shows. Sign | test | limit, in the unit of ./units.ts | the age from which it holds */
export const MEASURED_SIGNS = `
fever | temperature | >= 38
high fever | temperature | >= 39
low temperature | temperature | < 36
fast pulse | heart rate | > 100 | 12
very fast pulse | heart rate | >= 120 | 12
slow pulse | heart rate | < 50
low blood pressure | blood pressure | < 100 | 12
raised blood pressure | blood pressure | >= 140
raised blood pressure | diastolic blood pressure | >= 90
severely raised blood pressure | blood pressure | >= 160
severely raised blood pressure | diastolic blood pressure | >= 110
very high blood pressure | blood pressure | >= 180
very high blood pressure | diastolic blood pressure | >= 120
fast breathing | respiratory rate | >= 22 | 12
very fast breathing | respiratory rate | >= 25 | 12
slow breathing | respiratory rate | <= 10
low oxygen | oxygen saturation | <= 93
drowsiness | glasgow coma scale | <= 14
high glucose | glucose | >= 14
very high glucose | glucose | >= 25
low glucose | glucose | < 4
raised ketones | ketones | >= 1.5
low sodium | sodium | < 128
high calcium | calcium | >= 2.9
severe anaemia | haemoglobin | < 80
anaemia on a count | haemoglobin | < 110
enough neutrophils | neutrophils | >= 2
low neutrophils | neutrophils | < 1.5
very low neutrophils | neutrophils | < 1
raised D-dimer | d-dimer | >= 750
raised CA-125 | ca-125 | >= 35
high PSA | prostate-specific antigen | >= 20
raised inflammatory markers | erythrocyte sedimentation rate | >= 50
very low peak flow | peak flow | <= 150 | 16
borderline fever | temperature | >= 37.6
very low weight | body mass index | < 14 | 12
normal pH | ph | >= 7.35
low platelets | platelets | < 100
low fibrinogen | fibrinogen | < 1.5
high white count | white cell count | >= 15
raised creatinine | creatinine | >= 170
raised ALT | alanine aminotransferase | >= 200
raised bilirubin | bilirubin | >= 50
very high urate | urate | >= 600
high phosphate | phosphate | >= 2
low INR | inr | < 1.6
very weak heart | ejection fraction | <= 15
low vital capacity | fvc | <= 1.3
`;
