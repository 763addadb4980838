import { expect, test } from 'vitest';
import { indexText } from '../indexing/index-text.ts';
import { bodyOf } from './body.ts';
import { whatWasKept } from './kept.ts';

const QUOTED = 'Sore throat. Start amoxicillin 500 mg three times daily.';
const ORDER = 'Start amoxicillin 500 mg three times daily.';

function restatedIn(plan, history, written = `${QUOTED} (4 Mar 2019)`) {
  const content = {
    sections: [
      { heading: 'Plan', text: plan },
      { heading: 'History', text: history },
    ],
  };
  const { restatements } = whatWasKept(
    {
      statements: [{ text: written, section: 1, citations: [0], doubts: [] }],
      citations: [{ sourceType: 'entry', sourceId: 'old', entryId: 'old' }],
    },
    content,
  );
  const { body } = bodyOf(content);
  return restatements.map(({ start, end }) => body.slice(start, end));
}

test("a clinician's new order is not taken for the old one that the draft quotes", () => {
  expect(restatedIn(ORDER, QUOTED, QUOTED)).toEqual([QUOTED]);
  expect(restatedIn('', `${QUOTED}\n${ORDER}`, QUOTED)).toEqual([QUOTED]);
  expect(restatedIn(ORDER, '')).toEqual([]);
});

test.each([`${QUOTED} (4 Mar 2019)`, `- 4 Mar 2019: ${QUOTED}`])(
  'the untouched sentences of an edited quote stay restated: %s',
  (written) => {
    const edited = written.replace('Sore', 'Very sore');
    expect(restatedIn('', edited, written).join(' ')).toContain(ORDER);
  },
);

test('quoted lines that are run into one stay restated, unless it says more', () => {
  const statements = [
    '- Metformin 1 g twice daily (last recorded 20 Jun 2026)',
    '- Losartan 50 mg once daily (last recorded 5 Feb 2025)',
  ].map((text) => ({ text, section: 0, citations: [0], doubts: [] }));
  const citations = [{ sourceType: 'entry', sourceId: 'old', entryId: 'old' }];
  const restated = (text) =>
    whatWasKept(
      { statements, citations },
      { sections: [{ heading: '', text }] },
    ).restatements;
  const line = statements.map(({ text }) => text).join(' ');
  expect(restated(line)).toMatchObject([{ start: 0, end: line.length }]);
  expect(restated(line.replace('50 mg', '100 mg'))).toEqual([]);
});

test("a checklist's heading is no diagnosis", () => {
  const { body } = bodyOf({
    sections: [{ heading: 'Infection', text: 'Has gout.', ticked: true }],
  });
  const { facts } = indexText({ title: 'Round', body, date: '2026-01-05' });
  expect(facts).toMatchObject([{ id: 'gout' }]);
});
