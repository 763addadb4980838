import { describe, expect, test } from 'vitest';
import { conceptOf } from '../vocabulary/index.ts';
import {
  classesOf,
  drugIdsOf,
  findDrugs,
  isDrugA,
  isDrugClass,
  isDrugId,
  soundsLikeDrug,
  usesOf,
  usualCourseOf,
} from './index.ts';
import { DRUG_NAMES } from './table.ts';

const found = (text, options) =>
  findDrugs(text, options).map((drug) => drugIdsOf(drug).join('+'));

describe('the table', () => {
  const ids = [...new Set(DRUG_NAMES.flatMap((name) => name.ids))];

  test('holds over 1,000 ingredients', () => {
    expect(ids.filter((id) => !isDrugClass(id)).length).toBeGreaterThan(1000);
  });

  test('names only known ingredients, classes and uses', () => {
    expect(
      ids.flatMap((id) => [id, ...classesOf(id)]).filter((id) => !isDrugId(id)),
    ).toEqual([]);
    expect(ids.flatMap(usesOf).filter((use) => !conceptOf(use))).toEqual([]);
  });

  test('gives every name one meaning', () => {
    const misread = DRUG_NAMES.filter(
      ({ name, ids }) => found(name, { loose: true }).join() !== ids.join('+'),
    );
    expect(misread).toEqual([]);
  });

  test('passes classes, uses and course down to ingredients', () => {
    expect(isDrugA('apixaban', 'blood thinner')).toBe(true);
    expect(isDrugA('penicillamine', 'penicillin')).toBe(false);
    expect(usesOf('gliclazide')).toContain('diabetes');
    expect(
      ['ramipril', 'cefalexin', 'propofol', 'lymecycline'].map(usualCourseOf),
    ).toEqual(['long', 'short', 'once', 'long']);
  });
});

describe('a group by effect', () => {
  test('holds its classes and its single members', () => {
    const drugs = ['oxybutynin', 'procyclidine', 'mirabegron'];
    expect(drugs.filter((id) => isDrugA(id, 'anticholinergic'))).toEqual([
      'oxybutynin',
      'procyclidine',
    ]);
  });

  test('can be asked about, but is no medicine in a note', () => {
    const text = 'hold nephrotoxic drugs';
    expect(found(text, { loose: true })).toEqual(['nephrotoxic drug']);
    expect(found(text)).toEqual([]);
  });
});

describe('findDrugs', () => {
  test.each([
    [
      'Frusemide, Tylenol and GTN',
      ['furosemide', 'paracetamol', 'glyceryl trinitrate'],
    ],
    ['TAZOCIN', ['piperacillin+tazobactam']],
    [
      'budesonide/formoterol, aspirin/ramipril',
      ['budesonide+formoterol', 'aspirin', 'ramipril'],
    ],
    ['her water tablets and β-blocker', ['diuretic', 'beta blocker']],
    ['losartan potassium 50 mg', ['losartan']],
    ['salbutamol inhaler, insulin Lantus', ['salbutamol', 'insulin glargine']],
    [
      'on iron; vitamin D 800 units; started Yasmin',
      [
        'iron supplement',
        'vitamin d supplement',
        'ethinylestradiol+drospirenone',
      ],
    ],
    ['pen allergy', ['penicillin']],
    ['gemcitabine/cisplatin', ['gemcitabine', 'cisplatin']],
    ['stop the iron', ['iron supplement']],
    ['two cycles of DHAP', ['dexamethasone+cytarabine+cisplatin']],
  ])('reads %s', (text, drugs) => {
    expect(found(text)).toEqual(drugs);
  });

  test.each([
    'Potassium 5.1 mmol/L, iron 12, vitamin D 40, magnesium 1.9 mg/dL',
    'lithium level 0.6, oestrogen receptor positive, lupus anticoagulant',
    'Yasmin phoned the PCN pharmacist about a new pen 10 units short',
    'FEV1 62% pred; nitrate negative; a non-penicillin choice',
  ])('finds no medicine in %s', (text) => {
    expect(found(text)).toEqual([]);
  });

  test.each([
    ['amoxycilin', 'amoxicillin'],
    ['kefalexin', 'cefalexin'],
    ['warfrin', 'warfarin'],
    ['a moxicillin', 'amoxicillin'],
    ['co amoxi clav', 'amoxicillin+clavulanic acid'],
  ])('corrects %s only when asked to', (typed, drug) => {
    expect(found(typed)).toEqual([]);
    expect(found(typed, { fuzzy: true })).toEqual([drug]);
    expect(findDrugs(typed, { fuzzy: true })[0].exact).toBe(false);
  });

  test('never corrects a word, or one drug into another', () => {
    expect(
      found('warfare, aspiring, prostate, insulting, melanin, station', {
        fuzzy: true,
      }),
    ).toEqual([]);
    expect(
      found('hydralazine hydroxyzine prednisone', { fuzzy: true }),
    ).toEqual(['hydralazine', 'hydroxyzine', 'prednisone']);
  });
});

describe('soundsLikeDrug', () => {
  test.each([
    ['met for men', 'metformin'],
    ['a tour of a statin', 'atorvastatin'],
    ['ram a pril', 'ramipril'],
    ['pick saban', 'apixaban'],
  ])('hears %s as %s', (heard, name) => {
    expect(soundsLikeDrug(heard)?.name).toBe(name);
  });

  test("prefers the patient's own medicine", () => {
    for (const own of ['prednisone', 'prednisolone'])
      expect(soundsLikeDrug('prednislone', [own]).name).toBe(own);
  });

  test('hears nothing in plain speech', () => {
    expect(soundsLikeDrug('follow up')).toBeUndefined();
  });
});

test.each([
  ['Tylenol #3 at night', true],
  ['Tylenol No. 4 at night', true],
  ['Tylenol 3 times a day', false],
])('a product number is told from a count in “%s”', (text, hasCodeine) => {
  expect(findDrugs(text)[0].ingredients.includes('codeine')).toBe(hasCodeine);
});

test.each([
  ['CGRP drug', 'erenumab'],
  ['antimalarial', 'hydroxychloroquine'],
  ['lipid-lowering', 'ezetimibe'],
  ['migraine preventive', 'topiramate'],
])('a question about “%s” reaches %s', (asked, drug) => {
  const [named] = findDrugs(asked, { loose: true }).flatMap(drugIdsOf);
  expect(isDrugA(drug, named)).toBe(true);
});

test.each([
  ['Yasmin reissued', ['ethinylestradiol+drospirenone']],
  ['Yaz prescribed for 6 months', ['ethinylestradiol+drospirenone']],
  ['Yasmin started school', []],
  ['Marisol is here with her aunt', []],
  ['Update on Marisol’s knee', []],
  ['Re: Marisol Ortega. Exercises shown to Marisol.', []],
  ['Can I give my son Bactrm?', ['sulfamethoxazole+trimethoprim']],
  ['Robitussin AC', ['codeine+guaifenesin']],
  ['Mucinex-D', ['guaifenesin+pseudoephedrine']],
  ['Percodan', ['oxycodone+aspirin']],
  ['Methergine', ['methylergometrine']],
])('tells products from people in “%s”', (text, drugs) => {
  expect(found(text, { fuzzy: true })).toEqual(drugs);
});
