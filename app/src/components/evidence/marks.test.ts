import { splitBlocks } from './blocks';
import { annotate, splitAtMarks } from './marks';

const text = 'Start amoxicillin. Takes warfarin.';
const cited = {
  citations: [{ sourceType: 'transcript' }, { sourceType: 'entry' }],
  statements: [
    { text: 'Start amoxicillin.', section: 1, citations: [0], doubts: [] },
    {
      text: 'Takes warfarin.',
      section: 1,
      citations: [1],
      doubts: ['It was stopped.'],
    },
  ],
  findings: [
    {
      level: 'urgent',
      spans: [{ section: 1, start: 6, end: 17, text: 'amoxicillin' }],
    },
  ],
};

function pieces(current, section) {
  const { marks, references } = annotate(current, cited, section);
  return splitAtMarks({ start: 0, end: current.length }, marks, references).map(
    ({ start, end, tone, numbers }) => [
      current.slice(start, end),
      tone,
      numbers,
    ],
  );
}

test("flags mark their own words, and only the record's sources are numbered", () => {
  expect(pieces(text, 1)).toEqual([
    ['Start ', undefined, []],
    ['amoxicillin', 'danger', []],
    ['.', undefined, []],
    [' ', undefined, []],
    ['Takes warfarin.', 'warning', [1]],
  ]);
});

test('a mark never lands on other words, after an edit or in another section', () => {
  expect(pieces('Start doxycycline.', 1)).toEqual([
    ['Start doxycycline.', undefined, []],
  ]);
  expect(pieces(text, 0)).toEqual([[text, undefined, []]]);
});

test("a report's blanks stand out", () => {
  expect(pieces('Off until [to complete: date]', 0)[1]).toEqual([
    '[to complete: date]',
    'info',
    [],
  ]);
});

test('lists are found without losing a word or taking a minus sign for a bullet', () => {
  const note =
    'Results:\n- Na 140\n-2.5 T-score,\nstable.\nNo falls.\n\nReview.';
  expect(
    splitBlocks(note).map(({ kind, start, end }) => [
      kind,
      note.slice(start, end),
    ]),
  ).toEqual([
    ['leadIn', 'Results:'],
    ['bullet', 'Na 140'],
    ['paragraph', '-2.5 T-score,\nstable.'],
    ['paragraph', 'No falls.'],
    ['paragraph', 'Review.'],
  ]);
});
