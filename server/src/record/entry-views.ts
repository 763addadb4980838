import type {
  Entry,
  EntryDetail,
  EntryLink,
  Person,
} from '@clinical-record/contract';
import { and, eq, ne } from 'drizzle-orm';
import { readPeople } from '../accounts/index.ts';
import type { Scope } from '../platform/index.ts';
import type { EntryRow } from './entries.ts';
import { entries, entrySources } from './tables.ts';

export function viewEntry(
  { open }: Scope,
  row: EntryRow,
  personOf: (id: string) => Person,
  mostChars = Infinity,
): Entry {
  const { title, body, occurredAt, date, flags, reportFormat } = open(
    row.id,
    row.text,
  );
  return {
    id: row.id,
    patientId: row.patientId,
    kind: row.kind,
    status: row.status,
    title,
    body: body.slice(0, mostChars),
    truncated: body.length > mostChars,
    occurredAt,
    undated: !date,
    flags,
    reportFormat,
    approvedBy: personOf(row.approvedBy),
    approvedAt: row.approvedAt.toISOString(),
    sourceDraftId: row.sourceDraftId ?? undefined,
    documentId: row.documentId ?? undefined,
  };
}

async function linksOf({ tx, open }: Scope, id: string) {
  const { entryId, sourceId } = entrySources;
  const linked = (far: typeof entryId | typeof sourceId) =>
    tx
      .select({ id: entries.id, text: entries.text })
      .from(entrySources)
      .innerJoin(entries, eq(entries.id, far))
      .orderBy(entries.day);
  const link = (row: Pick<EntryRow, 'id' | 'text'>): EntryLink => {
    const { title, occurredAt } = open(row.id, row.text);
    return { id: row.id, title, occurredAt };
  };
  const citing = await linked(entryId).where(
    and(eq(sourceId, id), eq(entries.status, 'current')),
  );
  const corrected = await linked(sourceId).where(
    and(eq(entryId, id), ne(entries.status, 'current')),
  );
  return { citedBy: citing.map(link), correctedSources: corrected.map(link) };
}

export async function viewEntryDetail(
  scope: Scope,
  row: EntryRow,
): Promise<EntryDetail> {
  const personOf = await readPeople(scope);
  const { draft, ...origin } = scope.open(row.id, row.origin);
  const correction = row.correction && scope.open(row.id, row.correction);
  return {
    ...viewEntry(scope, row, personOf),
    ...origin,
    ...(await linksOf(scope, row.id)),
    provenance: draft && { ...draft, author: personOf(draft.authorId) },
    amends: row.amends ?? undefined,
    correction: correction
      ? { ...correction, by: personOf(correction.byId) }
      : undefined,
  };
}
