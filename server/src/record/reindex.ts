import { and, count, eq, ne, or, sql } from 'drizzle-orm';
import { embedIndex, upToDate } from '../indexing/entry-index.ts';
import { extractorVersion } from '../indexing/extractor-version.ts';
import type { Scope, Worker } from '../platform/index.ts';
import { updateEntry } from './entries.ts';
import type { RecordServices } from './services.ts';
import { openIndex, reindexJob, storeIndex } from './stored-index.ts';
import { entries, entryIndexes, patients } from './tables.ts';

const ENTRIES_AT_A_TIME = 25;

const isStale = (embedder: string) =>
  or(
    ne(entryIndexes.extractor, extractorVersion),
    ne(entryIndexes.embedder, embedder),
    eq(entryIndexes.embedded, false),
  );

const indexedEntries = ({ tx }: Scope) =>
  tx
    .select({ entry: entries, stored: entryIndexes })
    .from(entries)
    .innerJoin(entryIndexes, eq(entryIndexes.entryId, entries.id));

/** Over every practice: how many entries are indexed, and how many of them await rebuilding. */
async function indexProgress({ db, models }: RecordServices) {
  const stale = sql`case when ${isStale(models.embedderVersion)} then 1 end`;
  const [progress] = await db
    .select({ entries: count(), waiting: count(stale) })
    .from(entryIndexes);
  return progress!;
}

/** Queues every record whose index another version made. */
export async function queueReindexing(services: RecordServices) {
  const { db, models, inPractice, log } = services;
  const stale = await db
    .selectDistinct({ patientId: entries.patientId, of: entries.practiceId })
    .from(entries)
    .innerJoin(entryIndexes, eq(entryIndexes.entryId, entries.id))
    .where(isStale(models.embedderVersion));
  for (const { patientId, of } of stale)
    await inPractice(of, async ({ enqueue }) =>
      enqueue(reindexJob, { patientId }),
    );
  if (stale.length > 0)
    log.info(await indexProgress(services), 'rebuilding the index');
}

export const reindexWorker: Worker<RecordServices, { patientId: string }> = {
  job: reindexJob,
  async run({ data: { patientId }, inPractice, signal }, { models }) {
    const embedder = models.embedderVersion;
    const nextStale = async (scope: Scope) => {
      const rows = await indexedEntries(scope)
        .where(and(eq(entries.patientId, patientId), isStale(embedder)))
        .limit(ENTRIES_AT_A_TIME);
      return rows.map(({ entry, stored }) => ({
        entry,
        text: scope.open(entry.id, entry.text),
        stored: openIndex(scope, stored),
      }));
    };

    for (let stale; (stale = await inPractice(nextStale)).length > 0;)
      for (const { entry, text, stored } of stale) {
        signal.throwIfAborted();
        const extracted = upToDate(text, embedder, stored);
        const index = await embedIndex(text, extracted, models);
        await inPractice(async (scope) => {
          const { tx } = scope;
          await tx
            .select({ id: patients.id })
            .from(patients)
            .where(eq(patients.id, patientId))
            .for('no key update');
          const unchanged = await tx.$count(
            entries,
            and(
              eq(entries.id, entry.id),
              eq(entries.changedIn, entry.changedIn),
            ),
          );
          if (!unchanged) return;
          await storeIndex(scope, entry, index);
          await updateEntry(scope, entry);
        });
      }
  },
};
