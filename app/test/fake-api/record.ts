import {
  flaggedBy,
  matchesSearch,
  searchKey,
  type AllergyInput,
  type ChatMessage,
  type Patient,
} from '@clinical-record/contract';
import { randomUUID } from 'node:crypto';
import { pendingDraftsOf } from './drafts';
import { addEntry, addPatient } from './samples';
import {
  find,
  me,
  now,
  pageOf,
  Refusal,
  server,
  type Handlers,
} from './server';

const recorded = (allergies: AllergyInput[]) =>
  allergies.map((allergy) => ({
    id: randomUUID(),
    recordedAt: now(),
    ...allergy,
  }));

const withCounts = (patient: Patient) => ({
  ...patient,
  pendingDrafts: pendingDraftsOf(patient.id).length,
  openEscalations: server.escalations.filter(
    (one) => one.patientId === patient.id && one.state === 'open',
  ).length,
});

const entriesOf = (patientId: string) =>
  server.entries
    .filter((entry) => entry.patientId === patientId)
    .sort((a, b) => b.occurredAt.localeCompare(a.occurredAt));

export const recordHandlers: Handlers = {
  listPatients: ({ query }) =>
    pageOf(
      server.patients
        .filter((one) => matchesSearch(query.q)(searchKey(one)))
        .map(withCounts),
      query,
    ),
  createPatient: ({ body }) =>
    addPatient({ ...body, allergies: recorded(body.allergies) }),
  getPatient: ({ params }) => withCounts(find(server.patients, params.id)),
  editPatient({ params, body }) {
    const patient = find(server.patients, params.id);
    if (body.updatedAt !== patient.updatedAt)
      throw new Refusal('conflict', 'A colleague changed this patient.');
    return Object.assign(patient, body, {
      allergies: recorded(body.allergies),
      updatedAt: now(),
    });
  },
  deletePatient({ params }) {
    server.patients = server.patients.filter(({ id }) => id !== params.id);
    return {};
  },

  listEntries: ({ params, query }) =>
    pageOf(
      entriesOf(params.id).filter(({ kind }) => kind === (query.kind ?? kind)),
      query,
    ),
  addEntry: ({ params, body }) => addEntry(params.id, body),
  getEntry: ({ params }) => find(server.entries, params.id),
  amendEntry({ params, body: { reason, ...changes } }) {
    const earlier = find(server.entries, params.id);
    const entry = addEntry(earlier.patientId, {
      ...earlier,
      ...changes,
      id: randomUUID(),
      amends: earlier.id,
    });
    Object.assign(earlier, {
      status: 'amended',
      correction: { reason, by: me, at: now(), amendedBy: entry.id },
    });
    return entry;
  },
  retractEntry: ({ params, body }) =>
    Object.assign(find(server.entries, params.id), {
      status: 'entered_in_error' as const,
      correction: { ...body, by: me, at: now() },
    }),
  exportRecord: ({ params, query }) => ({
    practiceName: server.profile.practiceName,
    patient: find(server.patients, params.id),
    entries: entriesOf(params.id).filter(
      ({ id }) => id === (query.entryId ?? id),
    ),
  }),
  listVitals: () => ({ items: server.vitals }),
  listMedications: () => ({ items: server.medications }),
  listProblems: () => ({ items: server.problems }),
  listWrittenAllergies: () => ({ items: [] }),

  ask({ body: { patientId, text } }) {
    const message = (part: Partial<ChatMessage>) => ({
      id: randomUUID(),
      patientId,
      role: 'ai' as const,
      text,
      refused: false,
      statements: [],
      citations: [],
      labels: [],
      createdAt: now(),
      ...flaggedBy(part.findings ?? []),
      ...part,
    });
    const empty = entriesOf(patientId).length === 0;
    const answer = message(
      empty
        ? { refused: true, text: 'The record is empty.' }
        : server.nextAnswer,
    );
    server.messages.unshift(answer, message({ role: 'user' }));
    return answer;
  },
  listMessages: ({ params, query }) =>
    pageOf(
      server.messages.filter(({ patientId }) => patientId === params.id),
      query,
    ),
};
