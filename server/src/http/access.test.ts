import { endpoints } from '@clinical-record/contract';
import { describe, expect, test } from 'vitest';
import { DAY } from '../platform/index.ts';
import { busyPractice, PRIVATE_WORDS } from '../testing/busy-practice.ts';
import { serverForTests } from '../testing/index.ts';
import { listOperations } from '../testing/operations.ts';

const server = await serverForTests();
const { admin, colleague, ids } = await busyPractice(server);
const deletion = await colleague.call('requestDeletion', {
  body: { scope: 'account' },
});
const listed = await listOperations(server.url, {
  ...ids,
  'deletion-requests': deletion.id,
});

const guarded = listed.filter(
  ({ method, access }) => method && access !== 'public',
);
const forOperator = guarded.filter(({ access }) => access === 'operator');
const forMembers = guarded.filter(({ access }) => access !== 'operator');
const namesOf = (operations) => operations.map(({ name }) => name).sort();

/** The names of the operations that answer `client` with `status`. */
async function answering(status, client, operations) {
  const matching = [];
  for (const operation of operations) {
    const response = await client.send(operation.name, operation.request);
    await response.arrayBuffer();
    if (response.status === status) matching.push(operation);
  }
  return namesOf(matching);
}

test('the OpenAPI document lists the contract, and only one call is public', () => {
  expect(namesOf(listed)).toEqual(
    [...Object.keys(endpoints), '/health', '/metrics'].sort(),
  );
  expect(namesOf(listed.filter(({ access }) => access === 'public'))).toEqual([
    'exchangeCode',
  ]);
});

test('signed out, every call is refused', async () => {
  expect(await answering(401, server.stranger, guarded)).toEqual(
    namesOf(guarded),
  );
  expect((await fetch(`${server.url}/metrics`)).status).toBe(401);
});

test("the operator and a practice's admin cannot make each other's calls", async () => {
  expect(await answering(401, server.operator, forMembers)).toEqual(
    namesOf(forMembers),
  );
  expect(await answering(401, admin, forOperator)).toEqual(
    namesOf(forOperator),
  );
});

test('a removed member is refused every call', async () => {
  const removed = await admin.colleague('Dr Gone', 'admin');
  await admin.call('removeMember', { params: { id: removed.userId } });
  expect(await answering(401, removed, guarded)).toEqual(namesOf(guarded));
});

test("a clinician is refused the admins' calls", async () => {
  const forAdmins = forMembers.filter(({ access }) => access === 'admin');
  expect(await answering(403, colleague, forAdmins)).toEqual([
    'changeRole',
    'exportPractice',
    'inviteMember',
    'listAccess',
    'removeMember',
    'resetPassword',
  ]);
  const wholePractice = { body: { scope: 'practice' } };
  expect((await colleague.send('requestDeletion', wholePractice)).status).toBe(
    403,
  );
});

describe("another practice's admin", () => {
  test.each(forMembers)('$name', async ({ name, request }) => {
    const outsider = await server.practice();
    const response = await outsider.send(name, request);
    const theirs = [...Object.values(ids), deletion.id];
    const aboutTheirs = theirs.some((id) =>
      JSON.stringify(request).includes(id),
    );
    if (aboutTheirs) expect(response.status).toBe(404);
    const reply = await response.text();
    for (const secret of [...theirs, ...PRIVATE_WORDS])
      expect(reply).not.toContain(secret);
  });
});

test('an inactive subscription allows reading for 30 days, then only leaving', async () => {
  const always = ['cancelDeletion', 'getProfile', 'requestDeletion', 'signOut'];
  const gated = forMembers.filter(({ name }) => !always.includes(name));
  const reads = gated.filter(({ method }) => method === 'GET');
  const writes = gated.filter(({ method }) => method !== 'GET');
  await admin.colleague('Dr Staying', 'admin');
  await server.operator.call('setSubscription', {
    params: { id: admin.practiceId },
    body: { active: false },
  });

  // A chat is its author's own.
  const shared = reads.filter(({ name }) => name !== 'getAnswerEvidence');
  expect(await answering(200, admin, shared)).toEqual(namesOf(shared));
  expect(await answering(402, admin, gated)).toEqual(namesOf(writes));
  server.clock.advance(30 * DAY);
  expect(await answering(402, admin, gated)).toEqual(namesOf(gated));
  const leaving = always.map((name) =>
    listed.find((each) => each.name === name),
  );
  expect(await answering(200, colleague, leaving)).toEqual(always);
});
