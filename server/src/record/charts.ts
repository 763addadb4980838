import { and, eq, gt } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Scope } from '../platform/index.ts';
import { isActive, readAllergies } from './allergies.ts';
import { buildChart, buildChartEntry } from './build-chart.ts';
import { forgetWhenIdle } from './cache-policy.ts';
import type { Chart, ChartEntry } from './chart.ts';
import { findPatient } from './patients.ts';
import { indexUpdater, type UpdateIndexes } from './stale-indexes.ts';
import { openIndex } from './stored-index.ts';
import { entries, entryIndexes } from './tables.ts';

interface Placed {
  /** Sorts as history runs. */
  place: string;
  entry: ChartEntry;
}

interface Cached {
  practiceId: string;
  chart: Chart;
  history: Placed[];
}

/** A passage takes about 6 kB with its vector, terms and facts. */
const MOST_CACHED_PASSAGES = 80_000;

async function catchUp(
  scope: Scope,
  patientId: string,
  updateIndexes: UpdateIndexes,
  known?: Cached,
) {
  const { id, kind, text, day, at, filedIn, documentId } = entries;
  const changed = await scope.tx
    .select({
      row: { id, kind, text, day, at, filedIn, documentId },
      stored: entryIndexes,
    })
    .from(entries)
    .leftJoin(entryIndexes, eq(entryIndexes.entryId, id))
    .where(
      and(
        eq(entries.patientId, patientId),
        gt(entries.changedIn, known?.chart.version ?? 0),
      ),
    );

  const changedIds = new Set(changed.map(({ row }) => row.id));
  const history = (known?.history ?? []).filter(
    ({ entry }) => !changedIds.has(entry.id),
  );
  // A corrected entry has no index.
  const current = changed.flatMap(({ row, stored }) =>
    stored
      ? {
          row,
          text: scope.open(row.id, row.text),
          indexId: stored.id,
          index: openIndex(scope, stored),
        }
      : [],
  );
  const indexes = updateIndexes(patientId, current);
  for (const [position, { row, text }] of current.entries()) {
    const { title, body, date, occurredAt, vitals } = text;
    const index = indexes[position]!;
    const fields = {
      id: row.id,
      kind: row.kind,
      filedIn: row.filedIn,
      documentId: row.documentId ?? undefined,
      title,
      body,
      date,
      vitals: vitals && { ...vitals, takenAt: occurredAt },
    };
    history.push({
      place: `${date ? row.day : '0000'} ${row.at.toISOString()}`,
      entry: buildChartEntry(fields, index, index.vectors),
    });
  }
  return history.sort(
    (a, b) =>
      Number(a.place > b.place) - Number(a.place < b.place) ||
      a.entry.filedIn - b.entry.filedIn,
  );
}

/** Decrypted records, checked against the database's version on every read. */
export function createCharts(embedder: string) {
  const updateIndexes = indexUpdater(embedder);
  const cache = new LRUCache<string, Cached>({
    ...forgetWhenIdle,
    maxSize: MOST_CACHED_PASSAGES,
    sizeCalculation: ({ chart }) => chart.passages.length + 1,
  });

  return {
    async load(scope: Scope, patientId: string, lock?: 'lock') {
      const row = await findPatient(scope, patientId, lock);
      const { id, recordVersion: version } = row;
      const today = scope.now.toISOString().slice(0, 10);
      const known = cache.get(id);
      if (known?.chart.version === version && known.chart.today === today)
        return known.chart;

      const history = await catchUp(scope, id, updateIndexes, known);
      const chart = buildChart({
        patient: { id, ...scope.open(id, row.details) },
        version,
        today,
        allergies: (await readAllergies(scope, [id])).filter(isActive),
        entries: history.map(({ entry }) => entry),
      });
      // A transaction sees its own writes, and they may yet be rolled back.
      scope.afterCommit(() =>
        cache.set(id, { practiceId: scope.practiceId, chart, history }),
      );
      return chart;
    },

    forgetPatient: (patientId: string) => cache.delete(patientId),

    forgetPractice(practiceId: string) {
      for (const [id, cached] of [...cache.entries()])
        if (cached.practiceId === practiceId) cache.delete(id);
    },
  };
}
