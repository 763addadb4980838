import { setImmediate } from 'node:timers/promises';
import { and, count, eq, ne, or, sql } from 'drizzle-orm';
import {
  embedIndex,
  extractIndexAside,
  isUpToDate,
} from '../indexing/entry-index.ts';
import { extractorVersion } from '../indexing/extractor-version.ts';
import type { Scope, Worker } from '../platform/index.ts';
import { updateEntry } from './entries.ts';
import type { RecordServices } from './services.ts';
import { openIndex, reindexJob, storeIndex } from './stored-index.ts';
import { entries, entryIndexes, patients } from './tables.ts';

const ENTRIES_AT_A_TIME = 25;
/** Queueing a job takes longer the more are waiting. */
const RECORDS_AT_A_TIME = 1_000;

/** The embedded database answers without a turn of the event loop. */
const letRequestsIn = () => setImmediate();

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
export async function indexProgress({ db, models }: RecordServices) {
  const stale = sql`case when ${isStale(models.embedderVersion)} then 1 end`;
  const [progress] = await db
    .select({ entries: count(), waiting: count(stale) })
    .from(entryIndexes);
  return progress!;
}

/** Queues records whose index another version made, once those queued earlier are done. */
export async function queueReindexing(services: RecordServices) {
  const { db, models, inPractice, jobs } = services;
  const isBusy = (await jobs.count()).some(
    ({ name, state }) => name === reindexJob.name && state === 'created',
  );
  if (isBusy) return;
  const stale = await db
    .selectDistinct({ patientId: entries.patientId, of: entries.practiceId })
    .from(entries)
    .innerJoin(entryIndexes, eq(entryIndexes.entryId, entries.id))
    .where(isStale(models.embedderVersion))
    .limit(RECORDS_AT_A_TIME);
  for (const { patientId, of } of stale) {
    await inPractice(of, async ({ enqueue }) =>
      enqueue(reindexJob, { patientId }),
    );
    await letRequestsIn();
  }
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
        await letRequestsIn();
        signal.throwIfAborted();
        const extracted = isUpToDate(stored, embedder)
          ? stored
          : await extractIndexAside(text, embedder, stored);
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
