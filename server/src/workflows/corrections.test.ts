import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { LONG_TEXT } from '../indexing/long-text.ts';
import { queueReindexing } from '../record/reindex.ts';
import { entryIndexes } from '../record/tables.ts';
import { verifyIndex } from '../record/verify-index.ts';
import { serverForTests } from '../testing/index.ts';
import { newRecord, NORMAL_VITALS } from '../testing/record.ts';

const server = await serverForTests();
const { services } = server;
const me = await server.practice();

const amend = ({ id }, body) =>
  me.call('amendEntry', { params: { id }, body: { body, reason: 'Mistyped' } });
const retract = ({ id }) =>
  me.call('retractEntry', {
    params: { id },
    body: { reason: 'Wrong patient' },
  });
const metrics = () =>
  fetch(`${server.url}/metrics`, {
    headers: { authorization: `Bearer ${server.operator.token}` },
  }).then((response) => response.text());
const disagreements = async () =>
  (await verifyIndex(services, services.models.embedderVersion)).disagreements;

test('an amendment takes the place of the old text, which stays visible', async () => {
  const record = await newRecord(me);
  const old = await record.type('Start amlodipine 10 mg once daily.', 20);
  const amended = await amend(old, 'Start amlodipine 5 mg once daily.');

  expect(await record.timeline()).toMatchObject([
    { id: amended.id, status: 'current', occurredAt: old.occurredAt },
    { id: old.id, status: 'amended', body: old.body },
  ]);
  expect(await record.search('amlodipine')).toMatchObject([
    { entryId: amended.id },
  ]);
  expect(await record.medicines()).toMatchObject([{ dose: '5 mg once daily' }]);
  await expect(amend(old, 'Again.')).rejects.toMatchObject({
    code: 'conflict',
  });
  expect(await record.timeline()).toHaveLength(2);
});

test('drafts and entries that relied on a withdrawn entry say so', async () => {
  const record = await newRecord(me);
  const source = await record.type('Start amlodipine 10 mg once daily.', 20);
  const asked = { text: 'Current medications?' };
  const pending = await record.draft('assistant', asked);
  const { entryId } = await me.call('approveDraft', {
    params: await record.draft('assistant', asked),
  });
  await retract(source);

  expect(await record.medicines()).toEqual([]);
  expect(await record.pending()).toMatchObject([
    { id: pending.id, flags: ['Source corrected'] },
  ]);
  const relying = await me.call('getEntry', { params: { id: entryId } });
  expect(relying.correctedSources).toMatchObject([{ id: source.id }]);
  expect(await record.search('amlodipine')).toEqual([]);
  const read = await me.call('getDraftEvidence', {
    params: await record.dictate('Sore throat.'),
  });
  expect(JSON.stringify(read.recentEntries)).not.toMatch(/amlodipine/i);
});

test('an index from another version is rebuilt, and search works meanwhile', async () => {
  const record = await newRecord(me);
  const entry = await record.type(
    'Gout in the left big toe. Start allopurinol 100 mg daily.',
  );
  // Too long for the request thread, whether filed together or read again.
  const long = `Knee pain.${' '.repeat(LONG_TEXT)}Better with rest.`;
  await Promise.all([record.type(long, 9), record.type(long, 8)]);
  expect(await record.timeline()).toHaveLength(3);
  await services.db
    .update(entryIndexes)
    .set({ extractor: 'older', embedder: 'other' });
  services.charts.forgetPractice(me.practiceId);
  const vectorsHeld = () =>
    me.inPractice(async (scope) => {
      const { passages } = await services.charts.load(scope, record.patient.id);
      return passages.map(({ vector }) => vector !== undefined);
    });

  expect(await disagreements()).toContainEqual({
    entryId: entry.id,
    fault: 'waiting to be rebuilt',
  });
  expect(await metrics()).not.toContain('indexed_entries{state="waiting"} 0');
  expect(new Set(await vectorsHeld())).toEqual(new Set([false]));
  expect((await record.search('allopurinol'))[0].entryId).toBe(entry.id);

  await queueReindexing(services);
  await vi.waitFor(
    async () => expect(await disagreements()).toEqual([]),
    60_000,
  );
  expect(new Set(await vectorsHeld())).toEqual(new Set([true]));
  expect(await metrics()).toContain('indexed_entries{state="waiting"} 0');
});

const sentences = fc.constantFrom(
  'Start ramipril 5 mg once daily.',
  'Increase ramipril to 10 mg.',
  'Stop ramipril because of cough.',
  'HbA1c 58 mmol/mol.',
  'Diagnosed with asthma.',
  'Allergic to trimethoprim.',
);
const actions = [
  'type',
  'approve',
  'reject',
  'letter',
  'amend',
  'retract',
  'delete',
];
const steps = fc.record({
  action: fc.constantFrom(...actions),
  text: sentences,
  pick: fc.nat(400),
});

async function take(record, { action, text, pick }) {
  const current = (await record.timeline()).filter(
    (e) => e.status === 'current',
  );
  const entry = current[pick % current.length];
  const decide = async (name, draft, body) =>
    draft.state === 'ready' && me.call(name, { params: draft, body });
  await {
    type: () => record.type(text, pick),
    approve: async () => decide('approveDraft', await record.dictate(text)),
    reject: async () =>
      decide('rejectDraft', await record.dictate(text), { reason: 'No' }),
    letter: async () =>
      decide(
        'approveDraft',
        await record.draft('report', { format: 'referral_letter' }),
      ),
    amend: () => entry && amend(entry, text),
    retract: () => entry && retract(entry),
  }[action]();
}

test('after any sequence of changes, the index equals one rebuilt from the entries', async () => {
  const chartOf = async ({ patient }) => {
    const { passages, facts } = await me.inPractice((scope) =>
      services.charts.load(scope, patient.id),
    );
    return {
      facts,
      passages: passages.map(({ entry, ...passage }) => passage),
    };
  };
  const holds = fc.asyncProperty(
    fc.array(steps, { minLength: 6, maxLength: 12 }),
    async (sequence) => {
      let record = await newRecord(me);
      for (const step of sequence) {
        if (step.action !== 'delete') await take(record, step);
        else {
          const { params, patient } = record;
          await me.call('deletePatient', {
            params,
            body: { confirmName: patient.fullName },
          });
          await expect(record.search('ramipril')).rejects.toMatchObject({
            status: 404,
          });
          record = await newRecord(me);
        }
      }
      const cached = await chartOf(record);
      services.charts.forgetPatient(record.patient.id);
      expect(cached).toEqual(await chartOf(record));
      expect(await disagreements()).toEqual([]);
    },
  );
  await fc.assert(holds, { seed: 20270106, numRuns: 12, endOnFailure: true });
});

test('the trend follows what a vitals text says after an edit or an amendment', async () => {
  const record = await newRecord(me);
  const draft = await record.draft('vitals', { ...NORMAL_VITALS, hr: 120 });
  const sections = draft.content.sections.map((section) => ({
    ...section,
    text: section.text.replace('Heart rate 120', 'Heart rate 102'),
  }));
  await me.call('approveDraft', {
    params: draft,
    body: { content: { sections } },
  });
  const sets = async () => (await me.call('listVitals', record)).items;
  async function reword(from, to) {
    const [entry] = await record.timeline();
    await amend(entry, entry.body.replace(from, to));
    return sets();
  }

  expect(await sets()).toMatchObject([{ hr: 102, score: 1 }]);
  expect(await reword(/$/, '\nAnxious on arrival.')).toMatchObject([
    { hr: 102 },
  ]);
  expect(await reword('37.0', '38,4')).toMatchObject([
    { tempC: 38.4, score: 2 },
  ]);
  expect(await reword('on room air', 'on oxygen')).toMatchObject([
    { score: 4 },
  ]);
  expect(await reword('102 bpm', '102 or 120 bpm')).toEqual([]);
});
