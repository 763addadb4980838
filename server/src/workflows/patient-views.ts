import type { Patient } from '@clinical-record/contract';
import { and, count, eq, inArray, type SQL } from 'drizzle-orm';
import { isPending } from '../drafting/drafts.ts';
import { drafts } from '../drafting/tables.ts';
import { escalations } from '../escalation/tables.ts';
import type { Scope } from '../platform/index.ts';
import { isActive, readAllergies } from '../record/allergies.ts';
import type { PatientRow } from '../record/patients.ts';

export async function viewPatients(scope: Scope, rows: PatientRow[]) {
  const ids = rows.map(({ id }) => id);
  async function tally(table: typeof drafts | typeof escalations, which?: SQL) {
    const counts = await scope.tx
      .select({ id: table.patientId, count: count() })
      .from(table)
      .where(and(inArray(table.patientId, ids), which))
      .groupBy(table.patientId);
    return new Map(counts.map(({ id, count }) => [id, count]));
  }
  const pending = await tally(drafts, isPending);
  const open = await tally(escalations, eq(escalations.state, 'open'));
  const allergies = await readAllergies(scope, ids);

  return rows.map(({ id, details, ...row }): Patient => {
    const own = allergies.filter(({ patientId }) => patientId === id);
    return {
      id,
      ...scope.open(id, details),
      allergies: own.filter(isActive),
      retiredAllergies: own.filter((allergy) => !isActive(allergy)),
      pendingDrafts: pending.get(id) ?? 0,
      openEscalations: open.get(id) ?? 0,
      createdBy: row.createdBy,
      createdAt: row.createdAt.toISOString(),
      updatedAt: row.updatedAt.toISOString(),
    };
  });
}

export const viewPatient = async (scope: Scope, row: PatientRow) =>
  (await viewPatients(scope, [row]))[0]!;
