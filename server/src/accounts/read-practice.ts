import type { Scope } from '../platform/index.ts';
import { practices } from '../platform/tables.ts';

export async function readPractice({ tx, open }: Scope) {
  const [row] = await tx.select().from(practices);
  const { id, name, sandbox, inactiveSince, createdAt } = row!;
  return { id, name: open(id, name), sandbox, inactiveSince, createdAt };
}

/** Until the transaction ends, no other one can change who runs the practice. */
export async function lockTeam({ tx }: Scope) {
  await tx.select({ id: practices.id }).from(practices).for('no key update');
}
