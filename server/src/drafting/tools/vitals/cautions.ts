import type { Vitals } from '@clinical-record/contract';

/** Something in the history that changes how a set of vital signs should be read. */
interface Caution {
  /** Classes of current medicines, any of which brings it into play. */
  drugs?: string[];
  /** Likewise, conditions and procedures. */
  problems?: string[];
  /** An event that is over still counts. */
  evenIfPast?: true;
  applies(set: Vitals, score: number): boolean;
  /** Follows the name of the medicine or problem. */
  says: string;
}

const RATE_SLOWERS = [
  'beta blocker',
  'diltiazem',
  'verapamil',
  'digoxin',
  'ivabradine',
];
const PRESSURE_LOWERERS = [
  'ace inhibitor',
  'angiotensin receptor blocker',
  'calcium channel blocker',
  'diuretic',
  'beta blocker',
  'alpha blocker',
];

export const CAUTIONS: Caution[] = [
  {
    drugs: RATE_SLOWERS,
    applies: ({ hr }, score) => hr > 50 && score > 0,
    says: 'can mask a fast pulse, so the score may understate how unwell the patient is',
  },
  {
    drugs: RATE_SLOWERS,
    applies: ({ hr }) => hr <= 50,
    says: 'can slow the pulse',
  },
  {
    drugs: PRESSURE_LOWERERS,
    applies: ({ sbp }) => sbp <= 100,
    says: 'can lower blood pressure',
  },
  {
    problems: ['hypertension'],
    applies: ({ sbp }) => sbp <= 110,
    says: 'is on the record, so this pressure may be far below the usual one',
  },
  {
    problems: ['copd', 'obesity hypoventilation syndrome'],
    applies: ({ spo2, onOxygen }) => spo2 <= 95 || onOxygen,
    says: 'is on the record: check whether a lower oxygen target (often 88–92%) was agreed, which this score does not allow for',
  },
  {
    drugs: ['immunosuppressant', 'chemotherapy', 'systemic corticosteroid'],
    problems: ['neutropenia', 'transplant', 'splenectomy'],
    evenIfPast: true,
    applies: (_, score) => score > 0,
    says: 'can weaken the defences against infection, which may then be serious at a low score',
  },
  {
    drugs: ['opioid', 'benzodiazepine'],
    applies: ({ rr, consciousness }) => rr <= 11 || consciousness !== 'alert',
    says: 'can slow breathing and lower alertness',
  },
  {
    drugs: ['insulin', 'sulfonylurea'],
    applies: ({ consciousness }) => consciousness !== 'alert',
    says: 'can lower blood glucose: check it now',
  },
  {
    drugs: ['anticoagulant'],
    applies: ({ hr, sbp, consciousness }) =>
      hr > 110 || sbp <= 100 || consciousness !== 'alert',
    says: 'raises the risk of bleeding, which could cause these signs',
  },
  {
    problems: ['atrial fibrillation'],
    applies: ({ hr }) => hr > 110,
    says: 'is on the record: check the rhythm',
  },
  {
    problems: ['pregnancy'],
    applies: () => true,
    says: 'is on the record, and this scale is not meant for it: use an obstetric chart',
  },
];
