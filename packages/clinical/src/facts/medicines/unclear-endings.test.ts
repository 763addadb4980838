import { describe, expect, it } from 'vitest';
import { reconcileMedicines } from '../index.ts';
import { factsOf } from '../testing.ts';

const OTHERS = {
  '2025-09-01': 'Continue metformin, sertraline and tamsulosin.',
};
const find = (name, entries) =>
  reconcileMedicines(factsOf(entries), '2026-05-01').find((medicine) =>
    medicine.name.toLowerCase().includes(name),
  );
const amlodipineAfter = (text, later = OTHERS) =>
  find('amlodipine', {
    '2019-03-04': 'Start amlodipine 5 mg od.',
    '2020-02-03': text,
    ...later,
  });

describe('a last mention that no verb settles', () => {
  it.each([
    'He let the amlodipine lapse.',
    'Ankles are bad on amlodipine. Not worth it, off rpt.',
    'Amlodipine is the culprit.',
    'Goodbye to amlodipine.',
  ])(
    'ends the medicine, with a conflict, as the record goes on: %s',
    (text) => {
      expect(amlodipineAfter(text)).toMatchObject({
        status: 'stopped',
        conflict: expect.anything(),
      });
    },
  );

  it.each([
    'Amlodipine suits him.',
    'Stop amlodipine if the ankles swell.',
    'Do not stop the amlodipine.',
    'On amlodipine. Bleeding stopped.',
    'No headache on amlodipine since March.',
  ])('leaves it current: %s', (text) => {
    expect(amlodipineAfter(text).status).toBe('current');
  });

  it('only raises a conflict while the record shows nothing later', () => {
    expect(amlodipineAfter('He let the amlodipine lapse.', {})).toMatchObject({
      status: 'current',
      conflict: expect.anything(),
    });
  });

  it('is overruled by later use', () => {
    const later = { '2021-01-05': 'Amlodipine supplied.', ...OTHERS };
    expect(amlodipineAfter('Amlodipine is the culprit.', later)).toMatchObject({
      status: 'current',
      conflict: undefined,
    });
  });

  it('does not end an anticoagulant that is merely named', () => {
    const entries = {
      '2019-03-04': 'Start apixaban 5 mg bd.',
      '2020-02-03': 'Dentist aware of apixaban.',
      ...OTHERS,
    };
    expect(find('apixaban', entries).status).toBe('current');
  });

  it('lists one that was proposed and is later supplied', () => {
    const supplied = { '2021-01-05': 'Mirabegron supplied.' };
    const proposed = { '2020-02-03': 'Consider mirabegron.', ...supplied };
    expect(find('mirabegron', proposed).status).toBe('current');
  });

  it('does not undo a stated stop', () => {
    const entries = {
      '2019-03-04': 'Start amlodipine 5 mg od.',
      '2020-02-03': 'Stop amlodipine.',
      '2021-01-05': 'Amlodipine helpful at the time.',
    };
    expect(find('amlodipine', entries).status).toBe('stopped');
  });
});

describe('a product that the table lacks', () => {
  const STARTED = { '2024-03-04': 'Start Zorbalex 20 mg daily.' };

  it('is listed once prescribed, and can be stopped', () => {
    expect(find('zorbalex', STARTED)).toMatchObject({
      status: 'current',
      dose: '20 mg',
    });
    expect(
      find('zorbalex', { ...STARTED, '2025-01-06': 'Stop Zorbalex.' }).status,
    ).toBe('stopped');
  });

  it('is not made of a name or a day beside a verb', () => {
    const facts = factsOf({
      '2024-03-04': 'Started Slimwell classes. Warfarin stopped Tuesday.',
    }).filter(({ kind }) => kind === 'medicine');
    expect(facts).toMatchObject([{ name: 'warfarin', action: 'stopped' }]);
  });
});
