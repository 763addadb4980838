import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { extractIndex, type EntryIndex } from '../indexing/entry-index.ts';
import {
  listPracticeIds,
  type Platform,
  type Scope,
} from '../platform/index.ts';
import { openIndex } from './stored-index.ts';
import { entries, entryIndexes, patients } from './tables.ts';

interface Disagreement {
  entryId: string;
  fault: string;
}

const asStored = ({ passages, facts, inputs }: EntryIndex): unknown =>
  JSON.parse(JSON.stringify({ passages, facts, inputs }));

function faultOf(
  scope: Scope,
  entry: typeof entries.$inferSelect,
  row: typeof entryIndexes.$inferSelect | null,
  embedder: string,
) {
  if (entry.status !== 'current')
    return row ? 'corrected, but still indexed' : undefined;
  if (!row) return 'not indexed';
  const stored = openIndex(scope, row);
  const rebuilt = extractIndex(scope.open(entry.id, entry.text), embedder);
  if (stored.extractor !== rebuilt.extractor || stored.embedder !== embedder)
    return 'waiting to be rebuilt';
  if (!isDeepStrictEqual(asStored(stored), asStored(rebuilt)))
    return 'its passages or facts differ from its text';
  if (!row.embedded) return 'waiting to be embedded';
}

/** Reads every entry again and compares the result with its stored index. */
export async function verifyIndex(platform: Platform, embedder: string) {
  const disagreements: Disagreement[] = [];
  let checked = 0;

  async function verifyPatient(scope: Scope, patientId: string) {
    const rows = await scope.tx
      .select({ entry: entries, row: entryIndexes })
      .from(entries)
      .leftJoin(entryIndexes, eq(entryIndexes.entryId, entries.id))
      .where(eq(entries.patientId, patientId));
    for (const { entry, row } of rows) {
      const fault = faultOf(scope, entry, row, embedder);
      if (fault) disagreements.push({ entryId: entry.id, fault });
    }
    checked += rows.length;
  }

  for (const practiceId of await listPracticeIds(platform)) {
    const all = await platform.inPractice(practiceId, async ({ tx }) =>
      tx.select({ id: patients.id }).from(patients),
    );
    for (const { id } of all)
      await platform.inPractice(practiceId, (scope) =>
        verifyPatient(scope, id),
      );
  }
  return { checked, disagreements };
}
