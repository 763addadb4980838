import { describe, expect, it } from 'vitest';
import { findConcepts } from './index.ts';

const inNote = (text) => findConcepts(text).map(({ id }) => id);
const inQuestion = (text) =>
  findConcepts(text, { question: true }).map(({ id }) => id);

describe('findConcepts', () => {
  it('gives the span of each mention in the original text', () => {
    const text = 'Known **T2DM**;\r\nnow a “heart\u00a0attack”.';
    expect(
      findConcepts(text).map(({ id, start, end }) => [
        id,
        text.slice(start, end),
      ]),
    ).toEqual([
      ['type 2 diabetes', 'T2DM'],
      ['myocardial infarction', 'heart\u00a0attack'],
    ]);
  });

  it.each([
    ['water infection', 'urinary tract infection'],
    ['UTIs', 'urinary tract infection'],
    ['anemia', 'anaemia'],
    ['diarrhea', 'diarrhoea'],
    ['esophageal cancer', 'oesophageal cancer'],
    ['brain tumors', 'brain tumour'],
    ['Ménière’s', "meniere's disease"],
    ['Bell palsy', "bell's palsy"],
    ['Crohns disease', "crohn's disease"],
    ['hydrocoele', 'hydrocele'],
    ['biopsies', 'biopsy'],
    ['two falls in the last year', 'fall'],
    ['H. pylori', 'helicobacter pylori'],
    ['non-ST-elevation MI', 'nstemi'],
    ['atrial\r\nfibrillation', 'atrial fibrillation'],
    ['ATRIAL FIBRILLATION', 'atrial fibrillation'],
    ['pain in her left knee', 'knee pain'],
    ['carcinoma of the prostate', 'prostate cancer'],
    ['malignancy of the bile duct', 'cholangiocarcinoma'],
    ['Lp(a)', 'lipoprotein a'],
    ['pre-dose amikacin', 'amikacin level'],
  ])('reads %j as %s', (text, id) => {
    expect(inNote(text)).toEqual([id]);
  });

  it.each([
    ['hay fever', 'allergic rhinitis'],
    ['shingles vaccine', 'shingles vaccine'],
    ['pulmonary hypertension', 'pulmonary hypertension'],
    ['ST depression', 'st depression'],
    ['diabetes insipidus', 'diabetes insipidus'],
    ['CVA tenderness', 'renal angle tenderness'],
  ])('takes the longest term in %j', (text, id) => {
    expect(inNote(text)).toEqual([id]);
  });

  it.each(['chest. Pain', 'chest, pain', 'chest\n\npain', 'chest\n- pain'])(
    'does not join words across %j',
    (text) => {
      expect(inNote(text)).toEqual(['chest', 'pain']);
    },
  );

  it('gives every meaning of a term that has several', () => {
    expect(inNote('ASD')).toEqual(['atrial septal defect', 'autism']);
  });

  it.each([
    'FIB-4, ELF',
    'factor VIII, factor IX, vWF',
    'ANCA, PR3-ANCA, MPO',
    'HBsAg, anti-HBs, anti-HBc',
    'total IgE, specific IgE',
    'serum ACE, sIL-2R',
    'haemoglobin, fetal haemoglobin',
    'PSA, free PSA',
    'calcium, urinary calcium',
    'glucose, CSF glucose, CSF protein',
    'G6PD deficiency, G6PD level',
    'chorioamnionitis, endometritis',
    'reflux, hepatojugular reflux, ureteric reflux',
  ])('gives a concept of its own to each of %s', (list) => {
    expect(new Set(inNote(list)).size).toBe(list.split(', ').length);
  });

  it.each([
    ['FibroScan 7.1 kPa. CAP 305', 'controlled attenuation parameter'],
    ['FibroScan put off, as admitted with CAP', 'pneumonia'],
    ['CAP 2019', 'pneumonia'],
    ['MCUG shows bilateral reflux', 'vesicoureteric reflux'],
    ['G6PD 9.4 U/g', 'g6pd level'],
  ])('tells a meaning by the words near it in %j', (text, id) => {
    expect(inNote(text).at(-1)).toBe(id);
  });

  it('keeps apart words that share a stem', () => {
    expect(inNote('hepatic')).toEqual(['liver']);
    expect(inNote('stroking')).toEqual([]);
  });

  it('reads shorthand that is also a word or unit by its case and place', () => {
    expect(inNote('Severe AS. ALL at 6. MS.')).toEqual([
      'aortic stenosis',
      'acute lymphoblastic leukaemia',
      'multiple sclerosis',
    ]);
    expect(inNote('Na 138 K 4.1 Mg: 0.8')).toEqual([
      'sodium',
      'potassium',
      'magnesium',
    ]);
    expect(inNote('one 5 mg cap, vitamin K, 440 ms, 3 mi')).toEqual([]);
    expect(inNote('STOP ALL TABLETS')).toEqual([]);
    expect(inNote('SpO2 97% RA')).toEqual(['oxygen saturation']);
    expect(inNote('Sats 94 RA')).toEqual(['oxygen saturation']);
    expect(inNote('PE: unremarkable. Had a PE.')).toEqual([
      'physical examination',
      'pulmonary embolism',
    ]);
  });

  it('does not take a name for an eponym', () => {
    expect(inNote('Seen by Dr Graves, Mrs. Walker and Addison')).toEqual([]);
  });

  it('does not take the initials that end a note for shorthand', () => {
    expect(inNote('All settled. MI')).toEqual([]);
    expect(inNote('Previous MI')).toEqual(['myocardial infarction']);
  });

  it('takes loose words and uncapitalised shorthand in a question only', () => {
    expect(inQuestion('how is his sugar')).toEqual(['blood sugar test']);
    expect(inQuestion('ever had a pe or mi')).toEqual([
      'pulmonary embolism',
      'myocardial infarction',
    ]);
    expect(inNote('takes sugar')).toEqual([]);
    expect(inQuestion('is she fit and well as of all the news')).toEqual([]);
    expect(inQuestion('has he got to act, and must it be quick')).toEqual([]);
  });

  it.each([
    'We are all glad, as it gave us and me a chance to sit and add up what it means.',
    'On the other hand, the costs fall within the plan, and he broke down for long periods.',
    'She is fit and well, and will come back after the cold weather to see if the lid fits.',
    'Ms Lane hit on a plan: a map, a pad, some tips and a cap for the lad. The gist is good news.',
    'Keep an eye on it face to face at the next stage; the test of it is in the delivery.',
    'He was tired of the noise, so he cut the tape, set the net and let the pot stand.',
  ])('finds nothing in %j', (text) => {
    expect(inNote(text)).toEqual([]);
  });
});
