import type { DatedFact, Medicine } from '../facts/index.ts';
import type { Span } from '../text/index.ts';

export type RecordedAllergy = {
  id: string;
  substance: string;
  reaction: string;
  severity: string;
};

export type RecordedEntry = { id: string; body: string; date?: string };

/** What the record knows about the patient when a text is checked. */
export type SafetyContext = {
  /** In years; fractions tell an infant from a toddler. */
  age?: number;
  sex: string;
  today: string;
  allergies: RecordedAllergy[];
  /** Oldest first. */
  facts: DatedFact[];
  medicines: Medicine[];
  /** Oldest first. Without them, history counts only where a fact names it. */
  entries?: RecordedEntry[];
};

export type SafetyFlag =
  | 'Allergy conflict'
  | 'Allergy not checked'
  | 'Check incomplete'
  | 'Red flag'
  | 'Critical result'
  | 'Dangerous combination';

export type SafetyLevel = 'urgent' | 'caution' | 'info';

export type SafetyFinding = {
  flag: SafetyFlag;
  level: SafetyLevel;
  escalate: boolean;
  /** A stable key that holds no patient text beyond concept names. */
  rule: string;
  reason: string;
  /** The words of the checked text that caused the finding. */
  spans: Span[];
  allergyIds: string[];
  /** The parts of the record that caused the finding. */
  facts: DatedFact[];
};
