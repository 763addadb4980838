import { expect, test } from 'vitest';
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
