import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isDrugId } from '@clinical-record/clinical/drugs';
import { DrugLabel } from '@clinical-record/contract';
import { zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import { openPlatform, readSettings } from '../../platform/index.ts';
import { createStorage } from '../../testing/storage.ts';
import { bundledLabels } from './bundled.ts';
import { importLabels, labelsFor } from './index.ts';

const storage = await createStorage();
const { platform, close } = await openPlatform(readSettings(storage.env));
const { db } = platform;
afterAll(() => close().then(storage.remove));

const productsFor = async (question) =>
  (await labelsFor(db, question)).map(({ product }) => product);

const label = (
  name,
  { route = 'ORAL', type = 'HUMAN PRESCRIPTION DRUG', ...fields } = {},
) => ({
  set_id: `${name}-${route}`,
  effective_time: '20240101',
  indications_and_usage: [`What ${name} is for.`],
  openfda: {
    application_number: ['NDA000000'],
    generic_name: [name],
    substance_name: name.split(' AND '),
    route: [route],
    product_type: [type],
  },
  ...fields,
});

const download = (results) =>
  JSON.stringify({ meta: { results: { total: 1 } }, results });

async function save(name, contents) {
  const path = join(storage.folder, name);
  await writeFile(path, contents);
  return path;
}

describe('bundled summaries', () => {
  test('cover 150 known drugs, each with its own set id and no dose', () => {
    const labels = [...bundledLabels.values()];
    expect(
      new Set(labels.map(({ setId }) => setId)).size,
    ).toBeGreaterThanOrEqual(150);
    expect([...bundledLabels.keys()].filter((key) => !isDrugId(key))).toEqual(
      [],
    );
    for (const each of labels) {
      expect(DrugLabel.parse(each).setId).toMatch(/^[\da-f-]{36}$/);
      expect(JSON.stringify(each)).not.toMatch(/\d ?(mg|mcg|units)\b/);
    }
  });

  test.each([
    ['Can I start Naprosyn?', ['Naproxen']],
    ['frusemide with warfrin?', ['Furosemide', 'Warfarin']],
    [
      'Is she on co-codamol?',
      ['Codeine sulfate', 'Acetaminophen (paracetamol), over the counter'],
    ],
    ['What was the last digoxin level?', []],
    ['Any operations?', []],
  ])('%s', async (question, products) => {
    expect(await productsFor(question)).toEqual(products);
  });
});

describe('importing the openFDA download', () => {
  test('puts full labels in the place of summaries, by route', async () => {
    const json = download([
      label('CELECOXIB', { boxed_warning: ['First part.', 'Second part.'] }),
      label('CIPROFLOXACIN', { route: 'OPHTHALMIC' }),
      label('CIPROFLOXACIN HYDROCHLORIDE'),
      label('AMOXICILLIN AND CLAVULANATE POTASSIUM'),
      label('VOXELOTOR'),
      { set_id: 'unlisted', openfda: {} },
    ]);
    const path = await save(
      'part.json.zip',
      zipSync({ 'part.json': Buffer.from(json) }),
    );

    expect(await importLabels(db, [path])).toBe(5);
    expect(await labelsFor(db, 'Celebrex?')).toMatchObject([
      { summary: false, boxedWarning: 'First part.\nSecond part.' },
    ]);
    expect(await labelsFor(db, 'cipro for her UTI?')).toMatchObject([
      { route: 'oral' },
    ]);
    expect(await labelsFor(db, 'cipro eye drops?')).toMatchObject([
      { route: 'ophthalmic' },
    ]);
    expect(await productsFor('Augmentin or voxelotor?')).toHaveLength(2);
    expect(await labelsFor(db, 'warfarin?')).toMatchObject([{ summary: true }]);
  });

  test('keeps the newest prescription label, whatever the order of the files', async () => {
    const otc = { type: 'HUMAN OTC DRUG', effective_time: '20260101' };
    for (const each of [
      { set_id: 'best' },
      otc,
      { effective_time: '20100101' },
    ])
      await importLabels(db, [
        await save('one.json', download([label('IBUPROFEN', each)])),
      ]);
    expect(await labelsFor(db, 'ibuprofen')).toMatchObject([{ setId: 'best' }]);
  });

  test.each([
    [
      'cut.json',
      download([label('DIGOXIN')]).slice(0, -5),
      'could not be read',
    ],
    ['other.json', '{"rows":[]}', 'holds no openFDA drug labels'],
    ['broken.zip', 'not a zip', 'could not be read'],
  ])('refuses %s and imports nothing', async (name, contents, cause) => {
    const good = await save('good.json', download([label('DIGOXIN')]));
    await expect(
      importLabels(db, [good, await save(name, contents)]),
    ).rejects.toThrow(cause);
    expect(await labelsFor(db, 'digoxin')).toMatchObject([{ summary: true }]);
  });
});
