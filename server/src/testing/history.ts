import type { TestEntry } from './chart.ts';

const LETTER = `**Dear colleague,**

We report on Mrs. Petra Lindgren, who was an inpatient from 03/02/2024 to
03/14/2024.

**Diagnosis:** Osteomyelitis of the right heel.

Antibiotic treatment consisted of:

-   Teicoplanin 800 mg until 03/09/2024

-   Rifampicin 300 mg until 03/30/2024

**Complications**

Pressure ulcer of the sacrum. Delirium on the second night.

**MRI right foot from 03/04/2024**

Marrow oedema of the calcaneus with a 14 mm abscess. The Achilles tendon
is intact.

**Plan**

An echocardiogram is scheduled for next month. Bisoprolol was started
cautiously.`;

/** A fictional patient's eleven years, with the traps of a real record. */
export const HISTORY: TestEntry[] = [
  [
    '2015-03-04',
    'Registration',
    'Retired ferry pilot. PMH: lap chole 1999, HTN. Never smoked. FH: mother breast ca, brother MI at 50. Start lisinopril 10mg od. JK',
  ],
  [
    '2015-04-01',
    'Bloods 2015',
    'Creatinine 71 umol/L\nTSH 2.2 mU/L\nHbA1c 44 mmol/mol',
  ],
  [
    '2016-02-09',
    'Lip swelling',
    'Swollen lips twice since Christmas. Imp ACEi angioedema, stop lisinopril. Start indapamide 2.5mg od.',
  ],
  [
    '2017-06-20',
    'Breathless',
    'Sudden SOB after a long flight. ?PE. CTPA requested.',
  ],
  [
    '2017-06-21',
    'CTPA',
    'No pulmonary embolism. Small area of consolidation at the left base.',
  ],
  ['2018-05-15', 'Bloods 2018', 'HbA1c 58 mmol/mol\nCreatinine 80 umol/L'],
  [
    '2018-05-22',
    'Diabetes',
    'New dx T2DM. Start metformin 500mg bd and pravastatin 20mg nocte. Flu jab offered but declined.',
  ],
  [
    '2019-10-08',
    'Fall',
    'Tripped on a kerb. XR: fracture of the left fibula. Boot for six weeks.',
  ],
  [
    '2019-10-29',
    'Letter in',
    'Correction to my note of 8 Oct: the fracture was of the right fibula, not the left.',
  ],
  ['2020-07-07', 'Bloods 2020', 'HbA1c 79 mmol/mol HIGH\nCreatinine 84 umol/L'],
  [
    '2020-07-14',
    'Step up',
    'Increase metformin to 1g bd. Stop pravastatin because of cramps. Start rosuvastatin 10mg od.',
  ],
  [
    '2021-11-02',
    'Sore throat',
    'Tonsillitis. Clarithromycin 500mg bd for 5 days.',
  ],
  ['2022-09-13', 'Bloods 2022', 'HbA1c 63 mmol/mol\nCreatinine 90 umol/L'],
  ['2024-03-14', 'Discharge letter', LETTER],
  ['2026-08-11', 'Bloods 2026', 'HbA1c 52 mmol/mol\nCreatinine 97 umol/L'],
  [
    '2026-08-25',
    'Review',
    'Well. BP 128/76. Continue metformin 1g bd, indapamide 2.5mg od and rosuvastatin 10mg od. Colonoscopy requested.',
  ],
];
