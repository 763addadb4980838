/** Concepts of the vocabulary that cover more than a rule means by them. */
export const NARROWED_CONCEPTS = `
pancreatitis: -chronic pancreatitis
orbital cellulitis: -preseptal/periorbital cellulitis
hypertensive emergency: -hypertensive urgency
guillain-barre syndrome: -GBS ~ swab/positive/negative/pregnant/carrier/urine/labour
circulatory shock: -electric/electrical/emotional/culture/icd/shell/like shock | -shock like/wave/absorbing/of/to/at
cardiac arrest: -sudden cardiac death
carbon monoxide poisoning: -carbon-monoxide alarm/detector/reading/monitor/level/test | -carbon-monoxide down/ppm/0+
malaria: -malaria tablets/prophylaxis/advice/prevention/pills/risk/area/chemoprophylaxis | -vivax/malaria .. radical-cure
sepsis: -septic screen/tank/workup/spot | -sepsis six/bundle not
childbirth: -birth weight/control/plan/history/certificate | -since/at/from birth | -date-of birth | -delivery date/driver/plan/of/device | -delivered by/via/in/to
cancer: -basal-cell carcinoma | -bcc | -cancer screening/pathway/referral | -routine/screening ~~ rule-out/exclude .. cancer
ventriculoperitoneal shunt: -right/left/cardiac/portosystemic shunt
unsteadiness: -balance exercises/training/of/good/normal/intact | -fluid/work-life balance
drowsiness: -daytime sleepiness | -sleepy ~ daytime/afternoons/driving | barely/hardly/not/slow-to .. answering/responding/opening-eyes | sleepy/dopey/groggy/sedated/lethargic ~ barely/hard/still/new/since/unusually/confused/today | keeps/kept .. dropping-off/nodding-off/drifting-off/dozing-off ~~ since/today/new/morning/talking/mid | $cannot keep .. eyes open/awake
surgery: -in/to/at/gp/morning/evening/attended/rang/phoned/for/before/awaiting/discussed/consider/planned surgery | -surgical history/options/referral/opinion/team
pulmonary oedema: -mild/minimal/trace/slight ~ fluid/oedema/congestion
meningitis: -meningitis .. vaccine/vaccination/jab/booster
stroke: -annual/routine .. stroke review/check | -stroke association/survivor/survivors/register | -breast/back/swimming/golf/putting/brush stroke | -stroke of luck
anaphylaxis: -given/known/despite <a medicine> anaphylaxis
`;
