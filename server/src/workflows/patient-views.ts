import type { Patient } from '@clinical-record/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { isPending } from '../drafting/drafts.ts';
import { drafts } from '../drafting/tables.ts';
import { escalations } from '../escalation/tables.ts';
import type { Scope } from '../platform/index.ts';
import { isActive, readAllergies } from '../record/allergies.ts';
import type { PatientRow } from '../record/patients.ts';
import { patients } from '../record/tables.ts';

export async function viewPatients(scope: Scope, rows: PatientRow[]) {
  const ids = rows.map(({ id }) => id);
  const counts = await scope.tx
    .select({
      id: patients.id,
      pendingDrafts: scope.tx.$count(
        drafts,
        and(eq(drafts.patientId, patients.id), isPending),
      ),
      openEscalations: scope.tx.$count(
        escalations,
        and(
          eq(escalations.patientId, patients.id),
          eq(escalations.state, 'open'),
        ),
      ),
    })
    .from(patients)
    .where(inArray(patients.id, ids));
  const allergies = await readAllergies(scope, ids);

  return rows.map(({ id, details, ...row }): Patient => {
    const own = allergies.filter(({ patientId }) => patientId === id);
    return {
      ...counts.find((each) => each.id === id)!,
      ...scope.open(id, details),
      allergies: own.filter(isActive),
      retiredAllergies: own.filter((allergy) => !isActive(allergy)),
      createdBy: row.createdBy,
      createdAt: row.createdAt.toISOString(),
      updatedAt: row.updatedAt.toISOString(),
    };
  });
}

export const viewPatient = async (scope: Scope, row: PatientRow) =>
  (await viewPatients(scope, [row]))[0]!;
