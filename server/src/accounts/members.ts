import { randomUUID } from 'node:crypto';
import type { Member, Person } from '@clinical-record/contract';
import { eq } from 'drizzle-orm';
import { found, type Scope } from '../platform/index.ts';
import { members } from './tables.ts';

/** Everyone who belongs or belonged to the practice, longest-serving first. */
async function readMembers({ tx, open }: Scope) {
  const rows = await tx.select().from(members).orderBy(members.createdAt);
  return rows.map(({ id, role, state, details }) => ({
    id,
    role,
    state,
    ...open(id, details),
  }));
}

/** Those who are active or invited, longest-serving first. */
export const listMembers = async (scope: Scope) =>
  (await readMembers(scope)).filter(
    (member): member is Member => member.state !== 'removed',
  );

export const getMember = async (scope: Scope, id: string) =>
  found(
    (await listMembers(scope)).find((member) => member.id === id.toLowerCase()),
    'team member',
  );

/** Names whoever an id refers to, also after they have left. */
export async function readPeople(scope: Scope) {
  const people = await readMembers(scope);
  const names = new Map(people.map(({ id, displayName }) => [id, displayName]));
  return (id: string): Person => ({
    id,
    displayName: names.get(id) ?? 'Former member',
  });
}

export async function addMember(scope: Scope, member: Omit<Member, 'id'>) {
  const id = randomUUID();
  const { role, state, displayName, email } = member;
  const details = scope.seal(id, { displayName, email });
  await scope.tx
    .insert(members)
    .values({ id, role, state, details, createdAt: scope.now });
  return { id, ...member };
}

export async function updateMember(
  { tx }: Scope,
  id: string,
  change: Partial<typeof members.$inferInsert>,
) {
  await tx.update(members).set(change).where(eq(members.id, id));
}
