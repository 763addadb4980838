import type {
  AccessEvent,
  ChatMessage,
  Document,
  Draft,
  EndpointName,
  EntryDetail,
  ErrorCode,
  Escalation,
  Medication,
  Member,
  ParsedRequestOf,
  Patient,
  Problem,
  Profile,
  VitalsSet,
} from '@clinical-record/contract';
import { randomUUID } from 'node:crypto';
import type { Reply } from '@/services/api';

export const me = { id: randomUUID(), displayName: 'Dr Imogen Vale' };
export const colleague = { id: randomUUID(), displayName: 'Dr Tomas Reyes' };

export const now = () => new Date().toISOString();

const fresh = () => ({
  token: 'token-1',
  profile: {
    ...me,
    email: 'imogen@example.test',
    role: 'admin',
    practiceId: randomUUID(),
    practiceName: 'Fernbank Surgery',
    sandbox: false,
    subscriptionActive: true,
    subscriptionCheckedAt: now(),
  } as Profile,
  team: [
    { ...me, email: 'imogen@example.test', role: 'admin', state: 'active' },
    {
      ...colleague,
      email: 'tomas@example.test',
      role: 'clinician',
      state: 'active',
    },
  ] as Member[],
  patients: [] as Patient[],
  entries: [] as EntryDetail[],
  medications: [] as Medication[],
  problems: [] as Problem[],
  drafts: [] as Draft[],
  messages: [] as (ChatMessage & { patientId: string })[],
  escalations: [] as Escalation[],
  documents: [] as Document[],
  /** The bytes of each uploaded file, as text. */
  uploads: [] as string[],
  vitals: [] as VitalsSet[],
  access: [] as AccessEvent[],
  recordings: new Map<string, { id: string; audio: string }>(),
  /** What the next draft turns into once it has been generated. */
  nextDraft: {} as Partial<Draft>,
  nextAnswer: {} as Partial<ChatMessage>,
  /** Endpoints that fail instead of answering. */
  failing: {} as Partial<
    Record<EndpointName, ErrorCode | 'timeout' | 'unreachable'>
  >,
  reachable: true,
  delayMs: 0,
  calls: [] as { name: EndpointName; request: unknown }[],
});

/** The in-memory server's whole state. Tests arrange it and look at it. */
export const server = fresh();

export const resetServer = () => Object.assign(server, fresh());

export const callsTo = (name: EndpointName) =>
  server.calls.filter((one) => one.name === name).map(({ request }) => request);

export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function find<Row extends { id: string }>(rows: Row[], id: string) {
  const row = rows.find((one) => one.id === id);
  if (!row) throw new Refusal('not_found', 'It was not found.');
  return row;
}

export function pageOf<Item>(
  items: Item[],
  { cursor = '0', limit }: { cursor?: string; limit: number },
) {
  const end = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), end),
    nextCursor: end < items.length ? String(end) : undefined,
  };
}

export type Handlers = {
  [Name in EndpointName]?: (
    request: ParsedRequestOf<Name> & { file: { uri: string; name: string } },
  ) => Reply<Name>;
};
