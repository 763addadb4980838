import { scoreVitals } from '@clinical-record/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { audit, readPeople } from '../accounts/index.ts';
import type { Routes } from '../platform/index.ts';
import { pageOf, readCursor } from '../platform/paging.ts';
import { findEntry } from './entries.ts';
import { viewEntry, viewEntryDetail } from './entry-views.ts';
import { findPatient } from './patients.ts';
import type { RecordServices } from './services.ts';
import { entries } from './tables.ts';

const TIMELINE_BODY_CHARS = 8_000;

export const newestFirst = [entries.day, entries.at, entries.filedIn].map(desc);

const before = (id: string) => sql`
  (${entries.day}, ${entries.at}, ${entries.filedIn}) <
  (select day, at, filed_in from entries where id = ${id})`;

export const timelineRoutes: Routes<RecordServices> = {
  listEntries: ({ params, query: { kind, limit, cursor }, inPractice }) =>
    inPractice(async (scope) => {
      const { id: patientId } = await findPatient(scope, params.id);
      const last = readCursor(cursor);
      const rows = await scope.tx
        .select()
        .from(entries)
        .where(
          and(
            eq(entries.patientId, patientId),
            kind && eq(entries.kind, kind),
            last ? before(last) : undefined,
          ),
        )
        .orderBy(...newestFirst)
        .limit(limit + 1);
      const personOf = await readPeople(
        scope,
        rows.map((row) => row.approvedBy),
      );
      await audit(scope, 'timeline.read', { patientId });
      return pageOf(
        rows.map((row) => viewEntry(scope, row, personOf, TIMELINE_BODY_CHARS)),
        limit,
      );
    }),

  getEntry: ({ params, inPractice }) =>
    inPractice(async (scope) => {
      const entry = await findEntry(scope, params.id);
      const { patientId, id: subjectId } = entry;
      await audit(scope, 'entry.read', { patientId, subjectId });
      return viewEntryDetail(scope, entry);
    }),

  listVitals: ({ params, inPractice }, { charts }) =>
    inPractice(async (scope) => {
      const chart = await charts.load(scope, params.id);
      await audit(scope, 'vitals.read', { patientId: params.id });
      const sets = chart.entries.flatMap(({ id, vitals }) =>
        vitals ? { id, ...vitals, ...scoreVitals(vitals) } : [],
      );
      return { items: sets.reverse() };
    }),
};
