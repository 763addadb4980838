import { seenIn } from '@clinical-record/contract';
import { expect, test } from 'vitest';
import { serverForTests } from '../testing/index.ts';
import { newRecord } from '../testing/record.ts';

const server = await serverForTests();
const me = await server.practice();
const colleague = await me.colleague('Dr Bea Second');

const approve = ({ id }, body = {}, as = me) =>
  as.call('approveDraft', { params: { id }, body });
const edit = ({ id, version }, text, as = me) =>
  as.call('editDraft', {
    params: { id },
    body: { content: noteOf(text), version },
  });
const noteOf = (text) => ({ sections: [{ heading: 'Plan', text }] });
const textsOf = (hits) => hits.map(({ text }) => text).join('\n');

test('nothing but an approved draft becomes evidence', async () => {
  const record = await newRecord(me);
  await record.type('Seen with hay fever.', 3);
  const rejected = await record.dictate('Sore wrist after curling in Perth.');
  await me.call('rejectDraft', {
    params: rejected,
    body: { reason: 'inaccurate' },
  });
  const pending = await record.dictate('Sore ankle after surfing in Biarritz.');

  expect(await record.timeline()).toHaveLength(1);
  expect(textsOf(await record.search('Perth Biarritz'))).not.toMatch(
    /Perth|Biarritz/,
  );
  expect(await record.pending()).toMatchObject([{ id: pending.id }]);
  await expect(approve(rejected)).rejects.toMatchObject({
    code: 'already_decided',
  });

  await approve(pending);
  expect(textsOf(await record.search('Biarritz'))).toContain('Biarritz');
  expect(await record.pending()).toEqual([]);
});

test('the edited text is what is filed, checked and indexed', async () => {
  const record = await newRecord(me, {
    allergies: [{ substance: 'Penicillin', severity: 'severe' }],
  });
  const draft = await record.dictate(
    'Cough for a week. Plan: start doxycycline 100 mg daily.',
  );
  expect(draft.flags).toEqual([]);

  const { entryId, flags } = await approve(draft, {
    content: noteOf('Start amoxicillin 500 mg three times daily.'),
  });
  const entry = await me.call('getEntry', { params: { id: entryId } });
  expect(flags).toContain('Allergy conflict');
  expect(entry).toMatchObject({
    body: 'Plan:\nStart amoxicillin 500 mg three times daily.',
    flags: ['Allergy conflict'],
    provenance: {
      tool: 'scribe',
      added: ['Start amoxicillin 500 mg three times daily.'],
    },
  });
  expect(entry.provenance.removed.join()).toContain('doxycycline');
  expect(await record.medicines()).toMatchObject([{ name: 'Amoxicillin' }]);
});

test('editing out the drug clears its flag', async () => {
  const record = await newRecord(me, {
    allergies: [{ substance: 'Penicillin', severity: 'severe' }],
  });
  const draft = await record.dictate('Plan: start amoxicillin 500 mg.');
  expect(draft).toMatchObject({ flags: ['Allergy conflict'], escalate: true });
  expect(await edit(draft, 'Start doxycycline 100 mg.')).toMatchObject({
    flags: [],
    escalate: false,
  });
});

test('double taps and races make one entry, and the loser is told who won', async () => {
  const record = await newRecord(me);
  const draft = await record.dictate('Mild eczema on both wrists.');
  const tries = await Promise.allSettled(
    [me, me, colleague, colleague].map((as) => approve(draft, {}, as)),
  );

  const [entry, ...more] = await record.timeline();
  expect(more).toEqual([]);
  const lost = tries.filter(({ status }) => status === 'rejected');
  expect(lost).toHaveLength(2);
  for (const { reason } of lost)
    expect(reason.message).toContain(entry.approvedBy.displayName);
});

test("a colleague's edit is shown before approval", async () => {
  const record = await newRecord(me);
  const draft = await record.dictate('Mild eczema on both wrists.');
  const edited = await edit(draft, 'Emollient twice daily.', colleague);

  const stale = {
    code: 'draft_changed',
    message: expect.stringContaining('Dr Bea Second'),
  };
  await expect(
    approve(draft, { version: draft.version }),
  ).rejects.toMatchObject(stale);
  await expect(edit(draft, 'Mine.')).rejects.toMatchObject(stale);
  await approve(draft, { version: edited.version });
  expect(await record.timeline()).toMatchObject([
    { body: 'Plan:\nEmollient twice daily.' },
  ]);
});

test('what the record gained is shown before approval', async () => {
  const record = await newRecord(me);
  const draft = await record.dictate(
    'Plan: start naproxen 500 mg twice daily.',
  );
  const news = await record.type(
    'Started warfarin 3 mg daily for atrial fibrillation.',
  );

  await expect(approve(draft, { seen: seenIn(draft) })).rejects.toMatchObject({
    code: 'record_changed',
  });
  const fresh = await me.call('getDraft', { params: draft });
  expect(fresh.newInRecord).toMatchObject([{ entryId: news.id }]);
  expect(fresh.flags).toContain('Dangerous combination');
  expect(await approve(draft, { seen: seenIn(fresh) })).toMatchObject({
    state: 'approved',
  });
});

test('a refused draft can be escalated or dismissed, never approved', async () => {
  const record = await newRecord(me);
  const draft = await record.draft('assistant', {
    text: 'Current medications?',
  });
  expect(draft.state).toBe('refused');
  const body = { assignedTo: colleague.userId, note: 'Do you know her?' };
  expect(await me.call('escalateDraft', { params: draft, body })).toMatchObject(
    { state: 'refused' },
  );
  await expect(
    approve(draft, { content: noteOf('Anything.') }),
  ).rejects.toMatchObject({ status: 409 });
  await me.call('dismissDraft', { params: draft });
  expect(await record.pending()).toEqual([]);
  expect(await record.escalations()).toHaveLength(1);
});

test('an empty draft cannot be approved', async () => {
  const draft = await (await newRecord(me)).dictate('Mild eczema.');
  await expect(approve(draft, { content: noteOf(' ') })).rejects.toMatchObject({
    code: 'invalid',
  });
});

test('a saved answer keeps its citations, and revives nothing', async () => {
  const record = await newRecord(me);
  const started = await record.type('Start ramipril 5 mg once daily.', 400);
  const answer = await record.ask('Current medications?');
  const stopped = await record.type('Stop ramipril because of cough.', 1);

  const draft = await record.draft('assistant', { messageId: answer.id });
  expect(draft.citations).toEqual(answer.citations);
  expect(draft.newInRecord).toHaveLength(1);
  const savedAgain = await record.draft('assistant', { messageId: answer.id });
  expect(savedAgain.id).toBe(draft.id);
  const { entryId } = await approve(draft);

  expect(await record.medicines()).toMatchObject([
    { name: 'Ramipril', status: 'stopped' },
  ]);
  const best = (await record.search('ramipril')).slice(0, 2);
  expect(best.map((hit) => hit.entryId).sort()).toEqual(
    [started.id, stopped.id].sort(),
  );
  const source = await me.call('getEntry', { params: started });
  expect(source.citedBy).toMatchObject([{ id: entryId }]);
});

test("the clinician's own words in a saved answer do count", async () => {
  const record = await newRecord(me);
  await record.type('Start ramipril 5 mg once daily.', 400);
  const draft = await record.draft('assistant', {
    text: 'Current medications?',
  });
  const [{ text }] = draft.content.sections;
  await approve(draft, {
    content: noteOf(`${text}\nStop ramipril 5 mg once daily.`),
  });
  expect(await record.medicines()).toMatchObject([{ status: 'stopped' }]);
});
