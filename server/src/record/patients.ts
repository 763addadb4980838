import { randomUUID } from 'node:crypto';
import type { PatientInput } from '@clinical-record/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { found, type Scope } from '../platform/index.ts';
import { setAllergies } from './allergies.ts';
import { directories, patients, type PatientDetails } from './tables.ts';

export type PatientRow = typeof patients.$inferSelect;

/** With `lock`, changes to this patient's record take turns until the transaction ends. */
export async function findPatient({ tx }: Scope, id: string, lock?: 'lock') {
  const query = tx
    .select()
    .from(patients)
    .where(and(eq(patients.id, id), isNull(patients.deletedAt)));
  const [row] = await (lock ? query.for('no key update') : query);
  return found(row, 'patient');
}

/** Every change to a record takes the next version, which is how all processes' caches learn of it. */
export async function nextRecordVersion({ tx }: Scope, patientId: string) {
  const [row] = await tx
    .update(patients)
    .set({ recordVersion: sql`${patients.recordVersion} + 1` })
    .where(eq(patients.id, patientId))
    .returning({ version: patients.recordVersion });
  return found(row, 'patient').version;
}

async function nextDirectoryVersion({ tx, practiceId }: Scope) {
  const [row] = await tx
    .insert(directories)
    .values({ id: practiceId, version: 1 })
    .onConflictDoUpdate({
      target: directories.id,
      set: { version: sql`${directories.version} + 1` },
    })
    .returning();
  return row!.version;
}

export const sealDetails = (
  scope: Scope,
  id: string,
  { fullName, dob, sex, identifier }: PatientDetails,
) =>
  scope.seal<PatientDetails>(id, {
    fullName,
    dob,
    sex,
    identifier: identifier || undefined,
  });

export async function insertPatient(
  scope: Scope,
  input: PatientInput,
  createdBy: string,
) {
  const id = randomUUID();
  const [row] = await scope.tx
    .insert(patients)
    .values({
      id,
      details: sealDetails(scope, id, input),
      listedIn: await nextDirectoryVersion(scope),
      createdBy,
      createdAt: scope.now,
      updatedAt: scope.now,
    })
    .returning();
  await setAllergies(scope, id, input.allergies);
  return row!;
}

export async function updatePatient(
  scope: Scope,
  id: string,
  change: Partial<Pick<PatientRow, 'details' | 'deletedAt'>>,
) {
  const [row] = await scope.tx
    .update(patients)
    .set({
      ...change,
      recordVersion: await nextRecordVersion(scope, id),
      listedIn: await nextDirectoryVersion(scope),
      updatedAt: scope.now,
    })
    .where(eq(patients.id, id))
    .returning();
  return row!;
}
