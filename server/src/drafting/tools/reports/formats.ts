import { blank, type ReportFormat } from '@clinical-record/contract';
import {
  conditionsInPlainWords,
  glossaryOf,
  medicinesInPlainWords,
} from './lay.ts';
import * as part from './parts.ts';
import {
  decide,
  latestOn,
  orBlank,
  purposeOr,
  salutation,
  wording,
  type Part,
} from './parts.ts';

/** A section that is `optional` is left out when the record has nothing more for it. */
export type Section = [heading: string, part: Part, optional?: 'optional'];

interface Format {
  /** Who reads it, for a language model. */
  reader: string;
  sections: Section[];
}

const social = latestOn('smoking', 'alcohol', 'occupation', 'housing');

const PROBLEMS: Section[] = [
  ['Active problems', part.activeProblems],
  ['Past history', part.pastHistory, 'optional'],
];
const TO_CONFIRM: Section = [
  'Medicines to confirm',
  part.undatedMedicines,
  'optional',
];
const CURRENT_MEDICINES: Section[] = [
  ['Current medicines', part.currentMedicines],
  TO_CONFIRM,
];
const MEDICINES: Section[] = [
  ...CURRENT_MEDICINES,
  ['Medicine history', part.medicineChanges, 'optional'],
  ['Allergies', part.allergies],
];
const RESULTS: Section = ['Latest results', part.results];
const PARTICULARS: Section = ['', part.particularsAndPurpose];
const SIGNATURE: Section = ['', part.signature];
const DECLARATION: Section = ['Signed', decide('role and registration number')];

export const FORMATS: Record<ReportFormat, Format> = {
  referral_letter: {
    reader: 'a specialist who has not met the patient',
    sections: [
      ['', salutation((patient) => `Thank you for seeing ${patient}.`)],
      ['Reason for referral', purposeOr('reason for referral and urgency')],
      ['History', part.history],
      ...PROBLEMS,
      ...MEDICINES,
      ['Trend', part.trend, 'optional'],
      RESULTS,
      ['Social history', social, 'optional'],
      SIGNATURE,
    ],
  },
  discharge_summary: {
    reader: 'the clinician who takes over after discharge',
    sections: [
      PARTICULARS,
      [
        'Admission',
        decide('dates of admission and discharge', 'main diagnosis'),
      ],
      ['Course', orBlank('course in hospital', part.hospitalCourse)],
      ...PROBLEMS,
      RESULTS,
      ...MEDICINES,
      ['Follow-up', orBlank('follow-up arrangements', part.tasks)],
      ['Condition at discharge', decide('condition and destination')],
    ],
  },
  consultation_summary: {
    reader:
      'a colleague who wants to know what happened at the latest consultation',
    sections: [
      PARTICULARS,
      [
        'Consultation',
        orBlank('what was found and agreed', part.lastEncounter),
      ],
      ['Active problems', part.activeProblems],
      ...CURRENT_MEDICINES,
      ['Allergies', part.allergies],
    ],
  },
  sick_note: {
    reader:
      'an employer, who is told only of the condition that keeps the patient from work',
    sections: [
      PARTICULARS,
      ['Assessed on', decide('date of assessment')],
      [
        'Condition',
        orBlank(
          'condition, as the patient agrees to disclose it',
          part.namedProblems,
        ),
      ],
      ['Advice', decide('not fit for work, or may be fit with adjustments')],
      [
        'Period',
        decide('dates off work', 'whether a further assessment is needed'),
      ],
      DECLARATION,
    ],
  },
  medical_certificate: {
    reader: 'a third party, who is told only of the matter certified',
    sections: [
      ['', part.particulars],
      ['Issued for', purposeOr('what the certificate is for')],
      ['Condition', orBlank('condition certified', part.namedProblems)],
      ['Treatment', part.namedTreatment, 'optional'],
      ['Certification', decide('what you certify', 'period of validity')],
      DECLARATION,
    ],
  },
  specialist_reply: {
    reader: 'the clinician who referred the patient',
    sections: [
      ['', salutation((patient) => `Thank you for referring ${patient}.`)],
      ['Reason for referral', purposeOr('the question that was asked')],
      ['Findings and plan', orBlank('findings and plan', part.lastEncounter)],
      ['Diagnoses', part.activeProblems],
      RESULTS,
      ...MEDICINES,
      ['Opinion', decide('your opinion, and what you ask the referrer to do')],
      SIGNATURE,
    ],
  },
  handover_summary: {
    reader: 'the colleague who takes over the next shift',
    sections: [
      PARTICULARS,
      ['Situation', part.history],
      ['Background', part.activeProblems],
      ...CURRENT_MEDICINES,
      ['Allergies', part.allergies],
      RESULTS,
      [
        'Resuscitation status',
        orBlank('resuscitation status', latestOn('resuscitation status')),
      ],
      ['To do', orBlank('tasks, and when to escalate', part.tasks)],
    ],
  },
  chronic_care_review: {
    reader: 'the team that manages the long-term conditions',
    sections: [
      PARTICULARS,
      ['Conditions', part.activeProblems],
      ['Monitoring', part.results],
      ...MEDICINES,
      ['Lifestyle', latestOn('smoking', 'alcohol', 'weight')],
      ['Prevention', latestOn('vaccine', 'screening')],
      ['Already planned', part.tasks, 'optional'],
      [
        'Goals and next review',
        decide('goals agreed with the patient', 'date of the next review'),
      ],
    ],
  },
  medication_list: {
    reader: 'a pharmacist or prescriber',
    sections: [
      PARTICULARS,
      ...CURRENT_MEDICINES,
      ['Allergies', part.allergies],
    ],
  },
  problem_list: {
    reader: 'a clinician who is new to the patient',
    sections: [
      PARTICULARS,
      ['Active problems', part.activeProblems],
      ['Past problems and procedures', part.allPastProblems],
      ['Allergies', part.allergies],
    ],
  },
  insurance_report: {
    reader: 'an insurer, who is told only of the condition claimed for',
    sections: [
      ['', part.particulars],
      ['Claim', purposeOr('the condition claimed for')],
      [
        'Reference and consent',
        decide(
          'policy or claim number',
          "date of the patient's consent to disclosure",
        ),
      ],
      ['Diagnosis', orBlank('diagnosis and date of onset', part.namedProblems)],
      ['History', orBlank('history of the condition', part.namedHistory)],
      ['Investigations', part.namedResults, 'optional'],
      ['Current treatment', orBlank('treatment', part.namedTreatment)],
      ['Prognosis', decide('prognosis')],
      DECLARATION,
    ],
  },
  fitness_to_work: {
    reader:
      'an occupational health adviser, who is told only what bears on work',
    sections: [
      PARTICULARS,
      ['Occupation', orBlank('job and duties', latestOn('occupation'))],
      [
        'Condition',
        orBlank('conditions that bear on work', part.namedProblems),
      ],
      ['History', part.namedHistory, 'optional'],
      ['Current treatment', part.namedTreatment, 'optional'],
      [
        'Opinion',
        decide(
          'fit, fit with adjustments, or not fit',
          'restrictions and adjustments',
          'review date',
        ),
      ],
      DECLARATION,
    ],
  },
  transfer_letter: {
    reader: 'the team that takes over all care',
    sections: [
      [
        '',
        salutation(
          (patient) => `Thank you for taking over the care of ${patient}.`,
        ),
      ],
      ['Reason for transfer', purposeOr('reason for transfer')],
      ['Recent events', part.recentEvents],
      ...PROBLEMS,
      ...MEDICINES,
      RESULTS,
      ['Social history', social, 'optional'],
      ['Resuscitation status', latestOn('resuscitation status'), 'optional'],
      ['Still to do', part.tasks],
      SIGNATURE,
    ],
  },
  patient_summary: {
    reader: 'the patient, in everyday words and without abbreviations',
    sections: [
      [
        '',
        wording(({ chart, recipient }) => [
          `Dear ${recipient || chart.patient.fullName},`,
          'This is a summary of what your record says.',
        ]),
      ],
      ['Your conditions', conditionsInPlainWords],
      ['Your medicines', medicinesInPlainWords],
      TO_CONFIRM,
      ['Your allergies', part.allergies],
      ['What happens next', orBlank('next steps', part.tasks)],
      [
        'What the medical words mean',
        glossaryOf(
          conditionsInPlainWords,
          medicinesInPlainWords,
          part.allergies,
          part.tasks,
        ),
        'optional',
      ],
      [
        'When to get help',
        wording(() => [
          blank('what to watch for, and whom to call'),
          'Please tell us if anything here looks wrong.',
        ]),
      ],
    ],
  },
};
