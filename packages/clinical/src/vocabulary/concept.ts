export const CONCEPT_KINDS = [
  'condition',
  'symptom',
  'finding',
  'test',
  'procedure',
  'anatomy',
  'organism',
  'substance',
  'device',
  'vaccine',
  'social',
  'topic',
] as const;

export const COURSES = ['long-term', 'major-event', 'self-limiting'] as const;

export type ConceptKind = (typeof CONCEPT_KINDS)[number];

/**
 * How a condition belongs on a problem list: active until said otherwise, over but always worth knowing
 * (a stroke), or expected to pass (a cold).
 */
export type Course = (typeof COURSES)[number];

export type Concept = {
  /** The preferred name in lower case. */
  id: string;
  /** The preferred name as it is shown. */
  name: string;
  kind: ConceptKind;
  /** Every way to name it, the preferred name first. */
  terms: string[];
  /** What to call it when writing for a patient. */
  lay?: string;
  parents: string[];
  /** Things that help to answer a question about it: its organ, its tests, its operations. */
  related: string[];
  system: string;
  course?: Course;
};
