/**
 * Amounts that are beyond any usual adult use, in mg: drug | in one dose | in a day.
 * They catch slips of unit and frequency, and are no guide to dosing.
 */
export const CEILINGS = `
paracetamol | 1500 | 4000
ibuprofen | 1200 | 3200
naproxen | 1500 | 1650
diclofenac | 150 | 225
aspirin | 1500 | 6000
tramadol | 400 | 400
codeine | 120 | 360
colchicine | 2 | 3
levothyroxine | 0.6 | 0.6
digoxin | 1.5 | 1.5
warfarin | 25 | 25
apixaban | 10 | 20
rivaroxaban | 20 | 30
edoxaban | 60 | 60
dabigatran | 220 | 300
citalopram | 60 | 60
escitalopram | 40 | 40
sertraline | 400 | 400
amitriptyline | 300 | 300
lithium | 2400 | 2400
pregabalin | 600 | 600
gabapentin | 1800 | 4800
amlodipine | 20 | 20
ramipril | 20 | 20
bisoprolol | 20 | 20
simvastatin | 80 | 80
atorvastatin | 80 | 80
metformin | 2550 | 3000
gliclazide | 320 | 320
glimepiride | 8 | 8
zopiclone | 15 | 15
allopurinol | 900 | 900
celecoxib | 400 | 800
meloxicam | 30 | 30
etoricoxib | 120 | 120
lisinopril | 80 | 80
losartan | 150 | 150
atenolol | 200 | 200
spironolactone | 400 | 400
indapamide | 5 | 5
bendroflumethiazide | 10 | 10
rosuvastatin | 40 | 40
glipizide | 40 | 40
fluoxetine | 90 | 80
venlafaxine | 375 | 375
mirtazapine | 90 | 90
quetiapine | 800 | 1200
olanzapine | 405 | 40
risperidone | 250 | 16
lorazepam | 8 | 16
alprazolam | 6 | 10
zolpidem | 20 | 20
lamotrigine | 700 | 700
baclofen | 60 | 120
`;

/** Taken once a week at this dose in mg, or more: drug | dose. */
export const WEEKLY = `
methotrexate | 0
alendronic acid | 35
risedronate | 35
dulaglutide | 0
tirzepatide | 0
`;
