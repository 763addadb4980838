/** Exceptions to the groups below. */
export const TAKEN_FOR_YEARS = [
  'methadone',
  'buprenorphine',
  'fentanyl',
  'baclofen',
  'tizanidine',
  'clonazepam',
  'hydrocortisone',
  'eye drops',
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

/** Given for months and not for life, so they lapse after a year's silence unless the record says long term. */
export const TAKEN_FOR_MONTHS = [
  'iron supplement',
  'isotretinoin',
  'antituberculous drug',
  'anti-vegf injection',
  'checkpoint inhibitor',
  'romosozumab',
];

/** Dangerous to leave off a list, so a mention that merely says nothing of their use never ends them. */
export const NEVER_ENDS_QUIETLY = [
  'anticoagulant',
  'insulin',
  'antiepileptic',
  'mood stabiliser',
  'antiretroviral',
  'calcineurin inhibitor',
  'systemic corticosteroid',
  'thyroid hormone replacement',
  'vasopressor',
];

/** Two from one of these groups are not normally taken together, so a new one takes the place of the old. */
export const ONE_AT_A_TIME = [
  ['statin'],
  ['ace inhibitor', 'angiotensin receptor blocker'],
  ['vitamin k antagonist', 'direct oral anticoagulant'],
  ['p2y12 inhibitor'],
  ['proton pump inhibitor'],
  ['ssri', 'snri'],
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
  ['long-acting beta agonist'],
  ['tnf inhibitor', 'jak inhibitor'],
  ['aldosterone antagonist'],
  ['mealtime insulin'],
  ['aromatase inhibitor'],
  ['gnrh agonist'],
  ['thiopurine'],
  ['antithyroid drug'],
  ['bladder antimuscarinic'],
  ['5-alpha reductase inhibitor'],
  ['gabapentinoid'],
  ['cholinesterase inhibitor'],
  ['mao-b inhibitor'],
  ['pcsk9 inhibitor'],
  ['nasal steroid'],
  ['triptan'],
  ['contraceptive', 'combined hormonal contraceptive', 'progestogen-only pill'],
];

/** Classes that say enough to be listed when the record never names the ingredient. */
export const LISTED_BY_CLASS = [
  ...ONE_AT_A_TIME.flat(),
  'insulin',
  'anticoagulant',
  'hormone replacement therapy',
  'vaginal oestrogen',
  'iron supplement',
  'vitamin d supplement',
  'vitamin b12 supplement',
  'chemotherapy',
];
