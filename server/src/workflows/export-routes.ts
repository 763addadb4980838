import { and, eq } from 'drizzle-orm';
import { audit, readPeople } from '../accounts/index.ts';
import { found, type Routes } from '../platform/index.ts';
import { practices } from '../platform/tables.ts';
import { viewEntry } from '../record/entry-views.ts';
import { findPatient } from '../record/patients.ts';
import type { RecordServices } from '../record/services.ts';
import { entries } from '../record/tables.ts';
import { newestFirst } from '../record/timeline-routes.ts';
import { viewPatient } from './patient-views.ts';

export const exportRoutes: Routes<RecordServices> = {
  exportRecord: ({ params, query: { entryId }, inPractice }) =>
    inPractice(async (scope) => {
      const { tx, open } = scope;
      const patient = await findPatient(scope, params.id);
      const rows = await tx
        .select()
        .from(entries)
        .where(
          and(
            eq(entries.patientId, patient.id),
            entryId ? eq(entries.id, entryId) : undefined,
          ),
        )
        .orderBy(...newestFirst);
      if (entryId) found(rows[0], 'entry');
      const [practice] = await tx.select().from(practices);
      const personOf = await readPeople(scope);
      await audit(scope, entryId ? 'entry.exported' : 'record.exported', {
        patientId: patient.id,
        subjectId: entryId,
      });
      return {
        practiceName: open(practice!.id, practice!.name),
        patient: await viewPatient(scope, patient),
        entries: rows.map((row) => ({
          ...viewEntry(scope, row, personOf),
          content: open(row.id, row.origin).content,
        })),
      };
    }),
};
