import { describe, expect, it } from 'vitest';
import { reconcileMedicines } from '../index.ts';
import { factsOf } from '../testing.ts';

const TODAY = '2026-05-01';

const medicinesAfter = (entries) => reconcileMedicines(factsOf(entries), TODAY);

const statuses = (entries) =>
  Object.fromEntries(
    medicinesAfter(entries).map(({ name, status }) => [name, status]),
  );

const STARTED = { '2019-03-04': 'Start ramipril 5 mg od.' };
const STOPPED = {
  ...STARTED,
  '2021-06-01': 'Stopped ramipril because of cough.',
};

describe('reconcileMedicines', () => {
  it('keeps a long-unmentioned medicine, with the date it was last seen', () => {
    expect(medicinesAfter(STARTED)).toMatchObject([
      { status: 'current', dose: '5 mg', lastSeen: '2019-03-04' },
    ]);
  });

  it('stops both parts of HRT under that name', () => {
    expect(
      statuses({
        '2022-03-01': 'Start Oestrogel daily and progesterone 100 mg nocte.',
        '2025-03-03': 'HRT stopped.',
      }),
    ).toEqual({ 'Estradiol (Oestrogel)': 'stopped', Progesterone: 'stopped' });
  });

  it('follows a change of dose and cites it', () => {
    const [ramipril] = medicinesAfter({
      ...STARTED,
      '2020-01-01': 'Increase Tritace to 10 mg.',
    });
    expect(ramipril).toMatchObject({
      dose: '10 mg',
      frequency: 'once daily',
      since: '2019-03-04',
    });
    expect(ramipril.sources[0].entryId).toBe('2020-01-01');
  });

  it('tells current, held, stopped and completed apart', () => {
    expect(
      statuses({
        '2024-01-01':
          'Start metformin 500 mg bd, ramipril 5 mg od and aspirin 75 mg od. Amoxicillin 500 mg tds for 5 days.',
        '2026-04-20': 'Hold metformin. Stop aspirin.',
      }),
    ).toEqual({
      Ramipril: 'current',
      Metformin: 'held',
      Aspirin: 'stopped',
      Amoxicillin: 'completed',
    });
  });

  it('keeps a course current until it ends, and resumes after a pause of fixed length', () => {
    expect(
      statuses({ '2026-04-29': 'Doxycycline 100 mg od for 7 days.' }),
    ).toEqual({ Doxycycline: 'current' });
    expect(
      statuses({ ...STARTED, '2026-04-01': 'Hold ramipril for 3 days.' }),
    ).toEqual({ Ramipril: 'current' });
  });

  it('lets a painkiller lapse unless the record shows lasting use', () => {
    const sprain = { '2020-01-01': 'Sprain. Start naproxen 500 mg bd.' };
    expect(statuses(sprain)).toEqual({ Naproxen: 'completed' });
    const continued = { ...sprain, '2020-09-01': 'Continue naproxen.' };
    expect(statuses(continued)).toEqual({ Naproxen: 'completed' });
    expect(
      statuses({ ...continued, '2023-09-01': 'Continue naproxen.' }),
    ).toEqual({ Naproxen: 'current' });
  });

  it('does not end long-term steroids with a short burst', () => {
    expect(
      statuses({
        '2020-01-01': 'Prednisolone 5 mg od long term.',
        '2022-01-01': 'Prednisolone 30 mg od for 5 days.',
      }),
    ).toEqual({ Prednisolone: 'current' });
  });

  it('applies a class name to the member being taken', () => {
    expect(
      statuses({
        '2020-01-01': 'Start atorvastatin 20 mg.',
        '2021-01-01': 'Stop the statin.',
      }),
    ).toEqual({ Atorvastatin: 'stopped' });
    expect(
      statuses({
        '2020-01-01': 'Start Fostair 2 puffs bd.',
        '2021-01-01': 'Finished the steroids.',
      }),
    ).toEqual({ Fostair: 'current' });
  });

  it('ends a medicine that is never to be given again, but not one that is merely advised against', () => {
    expect(
      statuses({ ...STARTED, '2020-01-01': 'No ACE inhibitors ever again.' }),
    ).toEqual({ Ramipril: 'stopped' });
    expect(
      statuses({
        ...STARTED,
        '2020-01-01': 'Avoid ramipril on the day of the scan.',
      }),
    ).toEqual({ Ramipril: 'current' });
  });

  it.each([
    'Now on doxazosin, previously on ramipril.',
    'We will use doxazosin rather than ramipril.',
  ])('ends the medicine that another has taken over from: %j', (text) => {
    expect(statuses({ ...STARTED, '2020-01-01': text })).toEqual({
      Doxazosin: 'current',
      Ramipril: 'stopped',
    });
  });

  it.each([
    [
      ['Madopar 125 qds and Madopar CR 125 at night.'],
      ['125 four times daily', '125 at night'],
    ],
    [
      [
        'Start Zomorph 20 mg bd.',
        'Oramorph 5 mg prn.',
        'Increase Zomorph to 30 mg bd.',
      ],
      ['30 mg twice daily', '5 mg as needed'],
    ],
    [
      [
        'Hydrocortisone 10 mg bd.',
        'Start hydrocortisone cream.',
        'Stop the hydrocortisone cream.',
      ],
      ['10 mg twice daily'],
    ],
    [
      ['Metformin 500 mg bd.', 'Start metformin MR 1 g od.'],
      ['1 g once daily'],
    ],
    [['Start latanoprost at night.', 'Stop latanoprost eye drops.'], []],
    [['Zomorph 20 mg bd and Oramorph 5 mg prn.', 'Stop morphine.'], []],
  ])('keeps apart the forms that are taken together: %j', (texts, dosages) => {
    const entries = Object.fromEntries(
      texts.map((text, i) => [`2026-04-1${i}`, text]),
    );
    expect(
      medicinesAfter(entries)
        .filter(({ status }) => status === 'current')
        .map(({ dose, frequency }) => `${dose} ${frequency}`),
    ).toEqual(dosages);
  });

  it('believes a list that gives a stopped medicine at a new dose', () => {
    expect(
      statuses({
        ...STOPPED,
        '2025-01-01': 'Medications: ramipril 1.25 mg od',
      }),
    ).toEqual({ Ramipril: 'current' });
  });

  it('believes the discharge list over a stop earlier in the same letter, and says so', () => {
    const [ramipril] = medicinesAfter({
      ...STARTED,
      '2020-01-01':
        'Ramipril was stopped on arrival.\n\nDischarge medication:\n- Ramipril 5 mg od',
    });
    expect(ramipril.status).toBe('current');
    expect(ramipril.conflict.sources).toHaveLength(2);
  });

  it.each([
    'Treatment so far:\n- 03/2019 to 06/2021: ramipril',
    'Assessment:\nStable.\n\nMedication    Dosage\nAspirin    75 mg\nDigoxin    125 mcg\nBisoprolol    5 mg\nMetformin    1 g\nSertraline    50 mg',
  ])('ends a medicine that a letter shows to be over: %j', (text) => {
    expect(statuses({ ...STARTED, '2023-01-01': text }).Ramipril).toBe(
      'stopped',
    );
  });

  it('ends nothing for a discharge list of short courses', () => {
    const text =
      'TTO: co-amoxiclav 625 mg tds, paracetamol 1 g qds, codeine 30 mg prn';
    expect(statuses({ ...STARTED, '2023-01-01': text }).Ramipril).toBe(
      'current',
    );
  });

  it.each([
    ['Stop both diuretics.', ['Aspirin']],
    ['Stop the diuretic.', ['Aspirin', 'Furosemide', 'Spironolactone']],
    ['Stop all NSAIDs.', ['Aspirin', 'Furosemide', 'Spironolactone']],
  ])('applies %j to the members that it means', (text, current) => {
    const after = statuses({
      '2020-01-01': 'Start aspirin, furosemide and spironolactone.',
      '2021-01-01': text,
    });
    expect(
      Object.keys(after).filter((name) => after[name] === 'current'),
    ).toEqual(current);
  });

  it.each([
    ['Naloxone kit issued.', { Naloxone: 'current' }],
    ['Naloxone given by the paramedics.', { Naloxone: 'completed' }],
    [
      'Start azithromycin 250 mg three times weekly.',
      { Azithromycin: 'current' },
    ],
    ['Hydrocortisone 1% bd.', { Hydrocortisone: 'completed' }],
    [
      'Digoxin 250 mcg daily for two weeks, then bisoprolol 5 mg daily.',
      { Digoxin: 'completed', Bisoprolol: 'current' },
    ],
  ])('knows what lasts after %j', (text, expected) => {
    expect(statuses({ '2020-01-01': text })).toEqual(expected);
  });

  it('is not revived by a letter that recounts the old prescription', () => {
    expect(
      medicinesAfter({
        ...STOPPED,
        '2025-01-01': 'Ramipril 5 mg was started on 4 Mar 2019.',
      }),
    ).toMatchObject([
      { status: 'stopped', reason: 'cough', conflict: undefined },
    ]);
  });

  it('shows a stopped medicine on a later list as a conflict, with both sources', () => {
    const [ramipril] = medicinesAfter({
      ...STOPPED,
      '2025-01-01': 'Medications: ramipril 5 mg od',
    });
    expect(ramipril.status).toBe('stopped');
    expect(ramipril.conflict.sources.map(({ entryId }) => entryId)).toEqual([
      '2021-06-01',
      '2025-01-01',
    ]);
  });

  it('shows a superseded dose in a later entry as a conflict', () => {
    const [ramipril] = medicinesAfter({
      ...STARTED,
      '2020-01-01': 'Increase ramipril to 10 mg.',
      '2021-01-01': 'On ramipril 5 mg.',
    });
    expect(ramipril).toMatchObject({
      dose: '10 mg',
      conflict: { reason: expect.stringContaining('5 mg') },
    });
  });

  it('presumes that a second statin replaced the first, and says that it is a presumption', () => {
    const [, old] = medicinesAfter({
      '2020-01-01': 'Start simvastatin 40 mg.',
      '2021-01-01': 'Start atorvastatin 20 mg.',
    });
    expect(old).toMatchObject({
      name: 'Simvastatin',
      status: 'stopped',
      conflict: { reason: expect.any(String) },
    });
  });

  it('ends a tablet that a discharge list leaves out, but not eye drops', () => {
    expect(
      statuses({
        '2020-01-01':
          'Start amlodipine 5 mg od. Start latanoprost eye drops nocte.',
        '2024-01-01':
          'Discharge medications:\n- Aspirin 75 mg od\n- Bisoprolol 5 mg od\n- Ramipril 5 mg od',
      }),
    ).toMatchObject({
      Amlodipine: 'stopped',
      Latanoprost: 'current',
      Aspirin: 'current',
    });
  });

  it('takes a correction at its word', () => {
    expect(
      medicinesAfter({
        ...STOPPED,
        '2025-01-01': 'Currently taking ramipril 2.5 mg once daily.',
      }),
    ).toMatchObject([
      { status: 'current', dose: '2.5 mg', conflict: undefined },
    ]);
    expect(
      statuses({
        '2020-01-01': 'Doxycycline 100 mg od for 7 days.',
        '2025-01-01': 'Currently taking Doxycycline.',
      }),
    ).toEqual({ Doxycycline: 'current' });
    expect(
      statuses({
        '2020-01-01': 'On insulin.',
        '2025-01-01': 'No longer taking Insulin.',
      }),
    ).toEqual({ Insulin: 'stopped' });
  });

  it('lets no undated document change a status', () => {
    expect(statuses({ ...STARTED, '': 'Stop ramipril.' })).toEqual({
      Ramipril: 'current',
    });
  });
});
