import type { Span } from '../text/index.ts';

type Found = Span & {
  /** The sentence, list item or table row that holds the mention: what to quote. */
  sentence: Span;
  /** The date that the text itself gives the fact (YYYY, YYYY-MM or YYYY-MM-DD), if any. */
  statedDate?: string;
};

/** What one mention says about a medicine. */
export type MedicineAction =
  | 'started'
  | 'taking'
  | 'changed'
  | 'restarted'
  /** A single dose: an injection in clinic, an anaesthetic. */
  | 'given'
  | 'held'
  | 'stopped'
  | 'completed'
  /** Taken at some earlier time; says nothing of today. */
  | 'past'
  /** Intended, but not yet taken: "will start next month", "start X if no better". */
  | 'planned'
  | 'considered'
  /** Declined, contraindicated or advised against. */
  | 'avoided'
  /** Said not to be taken, which ends it if it was. */
  | 'not-taking'
  | 'allergy'
  | 'other-person'
  /** Named, with nothing to show whether it is taken. */
  | 'mentioned';

export type Dosage = {
  /** As written, with a space before the unit: "2.5 mg". */
  dose?: string;
  /** In plain words: "twice daily", "at night", "as needed". */
  frequency?: string;
  /** In plain words: "oral", "intravenous". */
  route?: string;
};

export type MedicineFact = Found &
  Dosage & {
    kind: 'medicine';
    /** The name that was used, generic or brand, in lower case. */
    name: string;
    ingredients: string[];
    classes: string[];
    isClass: boolean;
    action: MedicineAction;
    /** Why it was stopped, held, changed or avoided, in the text's words. */
    reason?: string;
    /** What it is for, in the text's words. */
    indication?: string;
    /** Set when it is a course that ends by itself. */
    courseDays?: number;
    /** The dosage that follows a loading dose or a set titration. */
    maintenance?: Dosage & { afterDays: number };
    /** It is kept for something that comes back: "for flares", "on heavy days". */
    isStandby?: boolean;
    /** The text says to stop at the end of the course, so even long-term use ends then. */
    setEnd?: boolean;
    /** Set when it is an item of a medication list; a `discharge` or `complete` one names everything taken. */
    list?: 'discharge' | 'complete' | 'partial' | 'additions';
    /** The text says that it is to be taken, or avoided, for the long term. */
    longTerm?: boolean;
    /** The text says outright that it is taken now, which settles a conflict. */
    confirmed?: boolean;
    /** It was switched to, from a medicine that the sentence does not name. */
    replaces?: boolean;
    /** The sentence sets it against the medicine now in use, or closes its period, so it has ended if it was being taken. */
    isFormer?: boolean;
    /** Which way its words point when its verb settles nothing. `company` is a place in a list and no more. */
    leaning?: 'use' | 'company' | 'unclear' | 'doubt' | 'end';
    isSlowRelease?: boolean;
    /** The text tells of what seems an allergic reaction to it. */
    isBlamed?: boolean;
  };

export type ProblemStatus =
  | 'active'
  | 'suspected'
  | 'resolved'
  | 'ruled-out'
  /** An earlier event, or a procedure that was done. */
  | 'past'
  | 'family';

export type ProblemFact = Found & {
  kind: 'problem';
  /** A concept of the vocabulary: a condition, a procedure or a device. */
  id: string;
  /** As written. */
  name: string;
  status: ProblemStatus;
  /** More than a passing "no": an `exclusion` settles the present question, a `retraction` the whole record. */
  denial?: 'exclusion' | 'retraction';
  /** The text calls it transient or provoked, so it lapses even if it is usually long-term. */
  isPassing?: boolean;
  side?: 'left' | 'right' | 'bilateral';
};

export type ResultFact = Found & {
  kind: 'result';
  /** The test's concept in the vocabulary. */
  id: string;
  /** As written. */
  name: string;
  /** For blood pressure, the systolic. */
  value: number;
  diastolic?: number;
  comparator?: '<' | '>' | '≤' | '≥';
  /** As written; absent when the text gives none. */
  unit?: string;
  /** Comparator, value and unit, for display: "152/88", ">90 mL/min". */
  display: string;
  /** An earlier value quoted for comparison, and so not of the entry's date. */
  earlier: boolean;
};

export type AllergyFact = Found & {
  kind: 'allergy';
  /** As written, in lower case. Empty for "no known allergies". */
  substance: string;
  ingredients: string[];
  classes: string[];
  isClass: boolean;
  status: 'allergic' | 'intolerant' | 'denied' | 'disproved';
  reaction?: string;
};

export type Fact = MedicineFact | ProblemFact | ResultFact | AllergyFact;

/** A fact with the entry that it came from. Lists of these are always oldest first. */
export type Dated<F extends Fact> = F & {
  entryId: string;
  /** The entry's date, YYYY-MM-DD. Empty for an undated document, which never changes a status. */
  date: string;
  excerpt: string;
};

export type DatedFact = Dated<Fact>;

export type Medicine = Dosage & {
  name: string;
  ingredients: string[];
  classes: string[];
  status: 'current' | 'held' | 'stopped' | 'completed';
  /** When the present status began; for a current medicine, when it was started or first seen. */
  since: string;
  /** The last entry that shows it being taken, or that says it has ended. */
  lastSeen: string;
  reason?: string;
  indication?: string;
  /** What the status and dose rest on, the deciding fact first. */
  sources: Dated<MedicineFact>[];
  /** Every start, change, hold and stop, oldest first. */
  history: Dated<MedicineFact>[];
  /** Two entries that cannot both be right, the earlier first. */
  conflict?: {
    reason: string;
    sources: [Dated<MedicineFact>, Dated<MedicineFact>];
  };
};

export type Problem = {
  id: string;
  name: string;
  status: ProblemStatus;
  side?: ProblemFact['side'];
  since: string;
  /** The text itself gives `since`; otherwise it is only the day of the first entry that records it. */
  isDated: boolean;
  lastSeen: string;
  /** The fact that set the status, then the latest mention and those that give its start and side. */
  sources: Dated<ProblemFact>[];
};

export type ProseAllergy = Pick<
  AllergyFact,
  'substance' | 'ingredients' | 'classes' | 'isClass' | 'reaction'
> & {
  status: 'allergic' | 'intolerant' | 'disproved';
  since: string;
  /** Oldest first, with any fact that disproves it. */
  sources: Dated<AllergyFact>[];
};
