import type {
  Draft,
  DraftRequest,
  EntryInput,
  PatientInput,
} from '@clinical-record/contract';
import dayjs from 'dayjs';
import type { clientFor } from './client.ts';
import { until } from './until.ts';

export type Client = ReturnType<typeof clientFor>;

export const NORMAL_VITALS = {
  hr: 72,
  rr: 16,
  sbp: 130,
  spo2: 97,
  tempC: 37,
  consciousness: 'alert',
  onOxygen: false,
};

export const daysAgo = (days: number) =>
  dayjs().subtract(days, 'day').format('YYYY-MM-DD');

export const whenWritten = (client: Client, { id }: Pick<Draft, 'id'>) =>
  until(
    () => client.call('getDraft', { params: { id } }),
    ({ state }) => state !== 'generating',
  );

/** A new patient, and the things a clinician does with their record. */
export async function newRecord(
  client: Client,
  details: Partial<PatientInput> = {},
) {
  const patient = await client.call('createPatient', {
    body: {
      fullName: 'Odile Fictive',
      dob: '1961-05-20',
      sex: 'female',
      ...details,
    },
  });
  const patientId = patient.id;
  const params = { id: patientId };

  async function draft(tool: DraftRequest['tool'], input: object) {
    const body = { tool, patientId, input } as DraftRequest;
    return whenWritten(client, await client.call('createDraft', { body }));
  }

  return {
    patient,
    params,
    draft,
    dictate: (text: string) => draft('scribe', { text }),
    type: (body: string, days = 0, more: Partial<EntryInput> = {}) =>
      client.call('addEntry', {
        params,
        body: {
          kind: 'note',
          title: 'Note',
          body,
          occurredAt: daysAgo(days),
          ...more,
        },
      }),
    ask: (text: string) => client.call('ask', { body: { patientId, text } }),
    search: async (q: string) =>
      (await client.call('search', { query: { patientId, q } })).items,
    timeline: async () => (await client.call('listEntries', { params })).items,
    medicines: async () =>
      (await client.call('listMedications', { params })).items,
    pending: async () =>
      (await client.call('listPendingDrafts', { params })).items,
    async escalations(state: 'open' | 'resolved' = 'open') {
      const query = { box: 'all', patientId, state } as const;
      return (await client.call('listEscalations', { query })).items;
    },
  };
}
