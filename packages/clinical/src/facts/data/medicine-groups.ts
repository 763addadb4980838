/** Exceptions to the groups below. */
export const TAKEN_FOR_YEARS = [
  'methadone',
  'buprenorphine',
  'fentanyl',
  'baclofen',
  'tizanidine',
  'clonazepam',
  'hydrocortisone',
];

/** Given for one illness and rarely stopped in writing, so they lapse unless the record shows lasting use. */
export const TAKEN_FOR_A_WHILE = [
  'analgesic',
  'laxative',
  'antihistamine',
  'antiemetic',
  'antacid',
  'antispasmodic',
  'muscle relaxant',
  'benzodiazepine',
  'sleeping tablet',
  'systemic corticosteroid',
  'chemotherapy',
  'nicotine replacement therapy',
  'topical preparation',
  'nasal steroid',
];

/** Two from one of these groups are not normally taken together, so a new one takes the place of the old. */
export const ONE_AT_A_TIME = [
  ['statin'],
  ['ace inhibitor', 'angiotensin receptor blocker'],
  ['vitamin k antagonist', 'direct oral anticoagulant'],
  ['p2y12 inhibitor'],
  ['proton pump inhibitor'],
  ['ssri'],
  ['beta blocker'],
  ['dihydropyridine'],
  ['loop diuretic'],
  ['thiazide'],
  ['sulfonylurea'],
  ['dpp-4 inhibitor'],
  ['sglt2 inhibitor'],
  ['glp-1 agonist'],
  ['basal insulin'],
  ['bisphosphonate'],
  ['inhaled corticosteroid'],
  ['long-acting muscarinic antagonist'],
  ['tnf inhibitor'],
  ['triptan'],
  ['combined hormonal contraceptive', 'progestogen-only pill'],
];

/** Classes that say enough to be listed when the record never names the ingredient. */
export const LISTED_BY_CLASS = [
  ...ONE_AT_A_TIME.flat(),
  'insulin',
  'anticoagulant',
  'contraceptive',
  'hormone replacement therapy',
  'vaginal oestrogen',
  'iron supplement',
  'vitamin d supplement',
  'vitamin b12 supplement',
  'chemotherapy',
];
