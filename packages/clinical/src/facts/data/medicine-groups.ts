/** Exceptions to the groups below. */
export const TAKEN_FOR_YEARS = [
  'gabapentinoid',
  'hydroxycarbamide',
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
  'folinic acid',
  'nicotine replacement therapy',
  'topical preparation',
  'nasal steroid',
];

/** Usually a short course, but unlike an antibiotic they go on for as long as the symptom does. */
export const FOR_SYMPTOMS = ['antiemetic', 'antidiarrhoeal', 'tranexamic acid'];

/** On a list with no length of course, these are being taken to prevent an infection. */
export const PROPHYLACTICS = [
  'aciclovir',
  'valaciclovir',
  'sulfamethoxazole',
  'atovaquone',
  'posaconazole',
];

/** Given for months and not for life, so they lapse after a year's silence unless the record says long term. */
export const TAKEN_FOR_MONTHS = [
  'iron supplement',
  'isotretinoin',
  'antituberculous drug',
  'anti-vegf injection',
  'checkpoint inhibitor',
  'romosozumab',
  'botulinum toxin',
];

/** Injected every few months, so one dose shows treatment that goes on until the next is well overdue. */
export const GIVEN_AT_INTERVALS = [
  'denosumab',
  'zoledronic acid',
  'botulinum toxin',
  'gnrh agonist',
  'degarelix',
  'medroxyprogesterone',
  'hydroxocobalamin',
  'inclisiran',
  'ocrelizumab',
  'natalizumab',
  'paliperidone',
  'lanreotide',
  'anti-vegf injection',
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
  ['integrase inhibitor'],
  ['non-nucleoside reverse transcriptase inhibitor'],
  ['calcineurin inhibitor'],
  ['xanthine oxidase inhibitor'],
  ['prostaglandin analogue'],
  ['somatostatin analogue'],
  ['z-drug'],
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
