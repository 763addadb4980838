import { describe, expect, test } from 'vitest';
import { DAY } from '../platform/index.ts';
import { serverForTests } from '../testing/index.ts';
import { readPeople } from './members.ts';

const server = await serverForTests();
const of = ({ userId }) => ({ params: { id: userId } });
const statusOf = async (client, ...request) =>
  (await client.send(...request)).status;
const setRole = (by, member, role) =>
  statusOf(by, 'changeRole', { ...of(member), body: { role } });

describe('the team', () => {
  test('lists invited and active members, each address once', async () => {
    const admin = await server.practice();
    const body = { displayName: 'Dr New', email: 'New@Example.org' };
    await admin.call('inviteMember', { body });
    await expect(admin.call('inviteMember', { body })).rejects.toMatchObject({
      fields: { email: expect.any(String) },
    });
    expect((await admin.call('listTeam')).items).toMatchObject([
      { role: 'admin', state: 'active' },
      { email: 'new@example.org', role: 'clinician', state: 'invited' },
    ]);
  });

  test('a new role and a removal count at once, and the name stays', async () => {
    const admin = await server.practice();
    const colleague = await admin.colleague('Dr Leaver');
    await setRole(admin, colleague, 'admin');
    expect(await statusOf(colleague, 'resetPassword', of(colleague))).toBe(200);
    await admin.call('removeMember', of(colleague));
    expect(await statusOf(colleague, 'getProfile')).toBe(401);
    expect((await admin.call('listTeam')).items).toHaveLength(1);
    const personOf = await admin.inPractice(readPeople);
    expect(personOf(colleague.userId).displayName).toBe('Dr Leaver');
  });

  test('removing an invited member ends their invitation', async () => {
    const admin = await server.practice();
    const { member, inviteUrl } = await admin.call('inviteMember', {
      body: { displayName: 'Dr New', email: 'new@example.org' },
    });
    await admin.call('removeMember', { params: member });
    expect((await fetch(inviteUrl)).status).toBe(404);
  });

  test('the last admin can neither leave nor step down', async () => {
    const admin = await server.practice();
    await admin.colleague();
    await admin.call('inviteMember', {
      body: { displayName: 'Dr New', email: 'new@example.org', role: 'admin' },
    });
    expect(await statusOf(admin, 'removeMember', of(admin))).toBe(409);
    expect(await setRole(admin, admin, 'clinician')).toBe(409);
    expect(
      await statusOf(admin, 'requestDeletion', { body: { scope: 'account' } }),
    ).toBe(409);
  });

  test('two admins cannot demote each other at the same moment', async () => {
    const first = await server.practice();
    const second = await first.colleague('Dr Second', 'admin');
    await Promise.all([
      setRole(first, second, 'clinician'),
      setRole(second, first, 'clinician'),
    ]);
    const { items } = await first.call('listTeam');
    expect(items.filter(({ role }) => role === 'admin')).toHaveLength(1);
  });

  test('an admin who has asked to leave does not count as one', async () => {
    const first = await server.practice();
    const second = await first.colleague('Dr Second', 'admin');
    await second.call('requestDeletion', { body: { scope: 'account' } });
    expect(await setRole(first, first, 'clinician')).toBe(409);
  });
});

test('an ended subscription is read-only for 30 days, until it is renewed', async () => {
  const admin = await server.practice();
  const subscribe = (active) =>
    server.operator.call('setSubscription', {
      params: { id: admin.practiceId },
      body: { active },
    });
  const write = () => statusOf(admin, 'resetPassword', of(admin));
  const read = () => statusOf(admin, 'listTeam');

  const { readOnlyUntil } = await subscribe(false);
  server.clock.advance(29 * DAY);
  await subscribe(false);
  expect([await read(), await write()]).toEqual([200, 402]);
  server.clock.advance(DAY);
  expect([await read(), await write()]).toEqual([402, 402]);
  expect(await admin.call('getProfile')).toMatchObject({
    subscriptionActive: false,
    readOnlyUntil,
  });
  await subscribe(true);
  expect([await read(), await write()]).toEqual([200, 200]);
});
