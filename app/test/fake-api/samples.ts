import {
  flaggedBy,
  type Citation,
  type Draft,
  type DraftState,
  type EntryDetail,
  type Finding,
  type Patient,
} from '@clinical-record/contract';
import { randomUUID } from 'node:crypto';
import { me, now, server } from './server';

function added<Row>(rows: Row[], row: Row) {
  rows.push(row);
  return row;
}

export const addPatient = (patient: Partial<Patient> = {}) =>
  added<Patient>(server.patients, {
    id: randomUUID(),
    fullName: 'Marta Quillfeather',
    dob: '1958-03-04',
    sex: 'female',
    allergies: [],
    retiredAllergies: [],
    pendingDrafts: 0,
    openEscalations: 0,
    createdBy: me.id,
    createdAt: now(),
    updatedAt: now(),
    ...patient,
  });

export const addEntry = (patientId: string, entry: Partial<EntryDetail> = {}) =>
  added<EntryDetail>(server.entries, {
    id: randomUUID(),
    patientId,
    kind: 'note',
    title: 'Diabetes review',
    body: 'Feels well. Started metformin 500 mg twice daily.',
    occurredAt: '2019-06-02',
    truncated: false,
    undated: false,
    status: 'current',
    flags: [],
    findings: [],
    statements: [],
    citations: [],
    citedBy: [],
    correctedSources: [],
    approvedBy: me,
    approvedAt: now(),
    ...entry,
  });

export function cite(entry: EntryDetail, excerpt: string): Citation {
  const start = entry.body.indexOf(excerpt);
  const { id, title, occurredAt: date } = entry;
  return {
    sourceType: 'entry',
    sourceId: id,
    entryId: id,
    title,
    date,
    excerpt,
    start,
    end: start + excerpt.length,
  };
}

export const allergyConflict: Finding = {
  key: 'allergy:penicillin',
  flag: 'Allergy conflict',
  level: 'urgent',
  escalate: true,
  reason: 'Amoxicillin is a penicillin, and a penicillin allergy is recorded.',
  spans: [],
  citations: [],
};

const soapNote = {
  sections: [
    { heading: 'Subjective', text: 'Sore throat for three days.' },
    { heading: 'Objective', text: 'Tonsils red.' },
    { heading: 'Assessment', text: 'Viral pharyngitis.' },
    { heading: 'Plan', text: 'Fluids and rest.' },
  ],
};

/** A canned draft for each state. */
export const cannedDrafts: Record<DraftState, Partial<Draft>> = {
  generating: { stage: 'drafting' },
  ready: { content: soapNote },
  escalated: { content: soapNote },
  approved: { content: soapNote, decidedBy: me, entryId: randomUUID() },
  rejected: { content: soapNote, decidedBy: me, rejectReason: 'inaccurate' },
  refused: { refusalReason: 'No speech was heard in the recording.' },
  failed: { failureReason: 'Drafting took longer than 60 seconds.' },
};

export const addDraft = (
  patientId: string,
  state: DraftState,
  draft: Partial<Draft> = {},
) =>
  added<Draft>(server.drafts, {
    id: randomUUID(),
    patientId,
    tool: 'scribe',
    title: 'Consultation note',
    state,
    version: 1,
    content: { sections: [] },
    statements: [],
    citations: [],
    newInRecord: [],
    dismissed: false,
    createdBy: me,
    createdAt: now(),
    ...flaggedBy(draft.findings ?? []),
    ...cannedDrafts[state],
    ...draft,
  });
