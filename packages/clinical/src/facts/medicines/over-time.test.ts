import { describe, expect, it } from 'vitest';
import { reconcileMedicines } from '../index.ts';
import { factsOf } from '../testing.ts';

const TODAY = '2026-05-01';

const medicine = (name: string, entries: Record<string, string>) =>
  reconcileMedicines(factsOf(entries), TODAY).find((each) =>
    each.name.toLowerCase().includes(name),
  );

const statusAfter = (text: string) =>
  medicine('digoxin', {
    '2024-01-08': 'Start digoxin 125 mcg od.',
    '2025-02-03': text,
    '2026-01-05': 'Continue thiamine 100 mg od.',
  }).status;

describe('a later entry', () => {
  it.each([
    'Stop sotalol, digoxin alone will do.',
    'Stopped sotalol, digoxin unchanged.',
    'Too soon to stop digoxin.',
    'Evening dose of digoxin stopped.',
    'Digoxin 125 mcg od. Warned about nausea: stop and phone us.',
    'Increase digoxin to 250 mcg. It must be stopped before any cardioversion.',
    'Well on digoxin. Went to the gym for a bit but stopped.',
    'The nausea on digoxin has stopped.',
    'Hold digoxin until the vomiting settles.',
    'Digoxin and sotalol were paused. Both have been restarted.',
    'TTO: aspirin 75 mg od, ramipril 5 mg od, ezetimibe 10 mg od. Other medicines unchanged.',
    'Discharge medications:\n- Digoxin 250 mcg od (INCREASED)\n- Ramipril 5 mg od\n- Ezetimibe 10 mg od\n- Aspirin 75 mg od',
    'Discharge medications:\n- Digoxin 125 mcg od, hold if pulse under 60\n- Ramipril 5 mg od\n- Ezetimibe 10 mg od\n- Aspirin 75 mg od',
  ])('leaves it current: %j', (text) =>
    expect(statusAfter(text)).toBe('current'),
  );

  it.each([
    'Digoxin withdrawn b/c nausea.',
    'Slow pulse on digoxin, so it and the atenolol are stopped.',
    'Swap digoxin, which upsets her, for bisoprolol.',
    'Slow pulse from digoxin and atenolol. Both were discontinued.',
    'Sick on digoxin. Pulse 48. Chest clear. No oedema. Stop it.',
    'Digoxin discontinued because of a rash that needed a cream.',
  ])('stops it: %j', (text) => expect(statusAfter(text)).toBe('stopped'));

  it('holds it until someone has decided', () =>
    expect(statusAfter('Hold digoxin until cardiology review.')).toBe('held'));
});

it('keeps one that is unseen for years, though prose goes through the others', () => {
  const found = medicine('mirabegron', {
    '2018-03-05': 'Start mirabegron 50 mg.',
    '2026-02-02': 'Continue ramipril, metformin, ezetimibe and sertraline.',
  });
  expect(found).toMatchObject({ status: 'current', lastSeen: '2018-03-05' });
});

it.each([
  ['denosumab', 'current', { '2025-11-03': 'Denosumab 60 mg given.' }],
  ['denosumab', 'completed', { '2021-11-01': 'Denosumab 60 mg given.' }],
  [
    'clobetasol',
    'current',
    { '2025-01-06': 'Clobetasol ointment for flares.' },
  ],
  [
    'losartan',
    'current',
    { '2025-01-06': 'Rx losartan 25 mg daily x 90 days, 2 refills.' },
  ],
  [
    'ergocalciferol',
    'completed',
    { '2025-01-06': 'Ergocalciferol 50,000 units weekly x 8.' },
  ],
  ['naproxen', 'completed', { '2024-01-08': 'Naproxen withheld.' }],
  [
    'timolol',
    'current',
    {
      '2020-01-06': 'Start timolol drops bd.',
      '2024-01-08': 'Start bisoprolol 5 mg.',
    },
  ],
  [
    'evorel conti',
    'stopped',
    { '2020-01-06': 'Start Evorel Conti.', '2024-01-08': 'Evorel stopped.' },
  ],
  [
    'ramipril',
    'stopped',
    {
      '2020-01-06': 'Start ramipril 5 mg.',
      '2020-06-01': 'Stop ramipril.',
      '2024-01-08': 'Background: cough on ramipril.',
    },
  ],
  [
    'edoxaban',
    'stopped',
    {
      '2023-01-09': 'Start edoxaban 60 mg.',
      '2024-06-03': 'On edoxaban.',
      '2024-07-01': 'Admits she stopped edoxaban in February 2024.',
    },
  ],
])('shows %s as %s after %j', (name, status, entries) =>
  expect(medicine(name, entries).status).toBe(status),
);

describe('the dosage', () => {
  const plan = 'Start amiodarone 400 mg bd for 2 weeks, then 200 mg daily.';

  it.each([
    ['2026-04-27', '400 mg', 'twice daily'],
    ['2026-03-02', '200 mg', 'once daily'],
  ])('of a plan set on %s is %s %s', (date, dose, frequency) =>
    expect(medicine('amiodarone', { [date]: plan })).toMatchObject({
      dose,
      frequency,
    }),
  );

  it('is that of the list that closes a letter', () =>
    expect(
      medicine('lenvatinib', {
        '2026-03-02':
          'We started lenvatinib 24 mg.\n\nDischarge medications:\n- Lenvatinib 14 mg daily',
      }).dose,
    ).toBe('14 mg'));

  it('does not take the frequency of the next medicine', () =>
    expect(
      medicine('thiamine', {
        '2026-03-02': 'Takes thiamine, weekly alendronate.',
      }).frequency,
    ).toBeUndefined());
});
