import { randomUUID } from 'node:crypto';
import type { Member, Person } from '@clinical-record/contract';
import { eq, inArray } from 'drizzle-orm';
import { found, type Scope } from '../platform/index.ts';
import { members } from './tables.ts';

/** Those who are active or invited, longest-serving first. */
export async function listMembers({ tx, open }: Scope) {
  const rows = await tx.select().from(members).orderBy(members.createdAt);
  return rows.flatMap(({ id, role, state, details }): Member | [] =>
    state === 'removed' ? [] : { id, role, state, ...open(id, details) },
  );
}

export const getMember = async (scope: Scope, id: string) =>
  found(
    (await listMembers(scope)).find((member) => member.id === id),
    'team member',
  );

/** Names whoever an id refers to, also after they have left. Given `ids`, it reads no others. */
export async function readPeople({ tx, open }: Scope, ids?: string[]) {
  const { id, details } = members;
  const rows =
    ids?.length === 0
      ? []
      : await tx
          .select({ id, details })
          .from(members)
          .where(ids && inArray(id, [...new Set(ids)]));
  const sealed = new Map(rows.map((row) => [row.id, row.details]));
  const names = new Map<string, string>();
  return (id: string): Person => {
    if (!names.has(id) && sealed.has(id))
      names.set(id, open(id, sealed.get(id)!).displayName);
    return { id, displayName: names.get(id) ?? 'Former member' };
  };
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
