import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '../platform/index.ts';
import { serverForTests } from '../testing/index.ts';
import { newRecord } from '../testing/record.ts';

const server = await serverForTests();

const escalate = (from, draft, to, urgency = 'today') =>
  from.call('escalateDraft', {
    params: draft,
    body: { assignedTo: to.userId, note: 'Your view?', urgency },
  });
const inbox = async (member) => (await member.call('listEscalations')).items;

async function team() {
  const admin = await server.practice();
  const [bea, cal] = [
    await admin.colleague('Bea'),
    await admin.colleague('Cal'),
  ];
  const record = await newRecord(bea);
  return {
    admin,
    bea,
    cal,
    record,
    draft: await record.dictate('A new mole on the back.'),
  };
}

test('the colleague sees it, and is recorded as the approver', async () => {
  const { bea, cal, record, draft } = await team();
  expect(await escalate(bea, draft, cal)).toMatchObject({ state: 'escalated' });
  expect((await inbox(cal))[0].seenAt).toBeUndefined();
  await cal.call('getDraft', { params: draft });
  expect((await inbox(cal))[0].seenAt).toBeDefined();

  await cal.call('approveDraft', { params: draft });
  expect(await record.timeline()).toMatchObject([
    { approvedBy: { displayName: 'Cal' } },
  ]);
  expect(await inbox(cal)).toEqual([]);
  expect(await record.escalations('resolved')).toMatchObject([
    { resolution: 'Approved the draft.' },
  ]);
});

test('the inbox runs by urgency, and overdue ones also reach the admins', async () => {
  const { admin, bea, cal, record, draft } = await team();
  await escalate(bea, draft, cal, 'routine');
  await escalate(bea, await record.dictate('Itchy scalp.'), cal, 'now');
  expect(await inbox(cal)).toMatchObject([
    { urgency: 'now', overdue: false },
    { urgency: 'routine' },
  ]);
  expect(await inbox(admin)).toEqual([]);

  server.clock.advance(16 * MINUTE);
  expect(await inbox(admin)).toMatchObject([{ urgency: 'now', overdue: true }]);
  expect(await cal.call('countEscalations')).toEqual({ open: 2, overdue: 1 });
});

test('resolving leaves the draft pending, and a second resolver is told who', async () => {
  const { bea, cal, record, draft } = await team();
  const { escalationId: id } = await escalate(bea, draft, cal);
  const resolve = (as) =>
    as.call('resolveEscalation', {
      params: { id },
      body: { comment: 'Refer.' },
    });
  await resolve(cal);
  await expect(resolve(bea)).rejects.toThrow('Cal has already resolved');
  expect(await record.pending()).toHaveLength(1);
  expect(await escalate(bea, draft, bea)).toHaveProperty('escalationId');
});

const actions = [
  'escalate',
  'escalate',
  'reassign',
  'approve',
  'reject',
  'resolve',
  'remove',
];
const step = fc.record({
  action: fc.constantFrom(...actions),
  by: fc.nat(3),
  to: fc.nat(3),
  on: fc.nat(3),
});

test('whatever people do, at once or in turn, no escalation is lost and no refusal approved', async () => {
  const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), {
    minLength: 8,
    maxLength: 12,
  });
  const holds = fc.asyncProperty(rounds, async (sequence) => {
    const admin = await server.practice();
    const people = [
      admin,
      await admin.colleague(),
      await admin.colleague(),
      await admin.colleague(),
    ];
    const record = await newRecord(admin);
    const refused = await record.draft('assistant', { text: 'Blood group?' });
    const drafts = [refused];
    while (drafts.length < 4) drafts.push(await record.dictate('Dry skin.'));
    let raised = 0;

    async function take({ action, by, to, on }, open) {
      const [actor, target, draft] = [people[by], people[to], drafts[on]];
      const params = open[on % open.length] ?? draft;
      const assignedTo = target.userId;
      const acts = {
        escalate: () => escalate(actor, draft, target).then(() => raised++),
        reassign: () =>
          actor.call('reassignEscalation', { params, body: { assignedTo } }),
        approve: () => actor.call('approveDraft', { params: draft }),
        reject: () =>
          actor.call('rejectDraft', { params: draft, body: { reason: 'No' } }),
        resolve: () =>
          actor.call('resolveEscalation', {
            params,
            body: { comment: 'Done' },
          }),
        remove: () =>
          admin.call('removeMember', { params: { id: assignedTo } }),
      };
      await acts[action]().catch((refusal) =>
        expect(refusal.status).toBeLessThan(500),
      );
    }

    let open = [];
    for (const round of sequence) {
      await Promise.all(round.map((each) => take(each, open)));
      open = await record.escalations();
      const active = (await admin.call('listTeam')).items.map(({ id }) => id);
      for (const { assignedTo } of open)
        expect(active).toContain(assignedTo.id);
    }
    expect(open.length + (await record.escalations('resolved')).length).toBe(
      raised,
    );
    expect(await admin.call('getDraft', { params: refused })).toMatchObject({
      state: 'refused',
    });
  });
  await fc.assert(holds, { seed: 5, numRuns: 15, endOnFailure: true });
});
