import { randomUUID } from 'node:crypto';
import type { Allergy, AllergyInput } from '@clinical-record/contract';
import { inArray } from 'drizzle-orm';
import type { Scope } from '../platform/index.ts';
import { allergies } from './tables.ts';

export async function readAllergies({ tx, open }: Scope, patientIds: string[]) {
  const rows = await tx
    .select()
    .from(allergies)
    .where(inArray(allergies.patientId, patientIds))
    .orderBy(allergies.recordedAt, allergies.position);
  return rows.map(({ id, patientId, details, recordedAt, retiredAt }) => ({
    id,
    patientId,
    ...open(id, details),
    recordedAt: recordedAt.toISOString(),
    retiredAt: retiredAt?.toISOString(),
  }));
}

export const isActive = ({ retiredAt }: Allergy) => !retiredAt;

const same = (a: AllergyInput, b: AllergyInput) =>
  a.substance === b.substance &&
  a.reaction === b.reaction &&
  a.severity === b.severity;

/** An allergy is never overwritten: one that is changed or left out is retired. */
export async function setAllergies(
  scope: Scope,
  patientId: string,
  wanted: AllergyInput[],
) {
  const { tx, seal, now } = scope;
  const active = (await readAllergies(scope, [patientId])).filter(isActive);
  const retired = active.filter((old) => !wanted.some((w) => same(w, old)));
  const added = wanted.filter((w) => !active.some((old) => same(w, old)));

  if (retired.length > 0) {
    const ids = retired.map(({ id }) => id);
    await tx
      .update(allergies)
      .set({ retiredAt: now })
      .where(inArray(allergies.id, ids));
  }
  if (added.length > 0)
    await tx.insert(allergies).values(
      added.map(({ substance, reaction, severity }, position) => {
        const id = randomUUID();
        const details = seal(id, { substance, reaction, severity });
        return { id, patientId, details, position, recordedAt: now };
      }),
    );
}
