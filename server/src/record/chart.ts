import type { DatedFact, Medicine } from '@clinical-record/clinical/facts';
import type {
  Allergy,
  EntryKind,
  Patient,
  Vitals,
} from '@clinical-record/contract';
import type { IndexedPassage } from '../indexing/index-text.ts';

export interface ChartEntry {
  id: string;
  kind: EntryKind;
  title: string;
  body: string;
  /** YYYY-MM-DD. Absent on an upload whose date nobody has confirmed. */
  date?: string;
  /** The record's version when it was filed or, for an upload, dated. */
  filedIn: number;
  documentId?: string;
  vitals?: Vitals & { takenAt: string };
  passages: Passage[];
  facts: DatedFact[];
}

export interface Passage extends IndexedPassage {
  id: string;
  entry: ChartEntry;
  text: string;
  /** Absent until the running embedder has read it; it is then found by its words. */
  vector?: Float32Array;
}

/** One patient's record, decrypted. Corrected entries are not in it. Lists run oldest first. */
export interface Chart {
  patient: Pick<Patient, 'id' | 'fullName' | 'dob' | 'sex' | 'identifier'>;
  /** Rises with every change to the record. */
  version: number;
  today: string;
  allergies: Allergy[];
  entries: ChartEntry[];
  entryById: ReadonlyMap<string, ChartEntry>;
  passages: Passage[];
  facts: DatedFact[];
  medicines: Medicine[];
}
