import { randomUUID } from 'node:crypto';
import { embeddingInput, indexText } from '../indexing/index-text.ts';
import type { Models } from '../models/index.ts';
import { buildChart, buildChartEntry } from '../record/build-chart.ts';
import type { Chart, ChartEntry } from '../record/chart.ts';

export type TestEntry = [
  date: string | undefined,
  title: string,
  body: string,
  restates?: string,
];

interface Options {
  allergies?: string[];
  /** Without an embedder the chart is as it is during a rebuild: it has words and no vectors. */
  models?: Pick<Models, 'embedPassages'>;
}

/** A chart in memory, read in January 2027. An entry's id is its title. */
export async function chartOf(
  written: TestEntry[],
  { allergies = [], models }: Options = {},
): Promise<Chart> {
  const entries: ChartEntry[] = [];
  for (const [date, title, body, restates] of written) {
    const text = { title, body, date };
    const index = indexText(text);
    if (restates)
      index.passages = index.passages.map((passage) => ({
        ...passage,
        restated: true,
        restates: [restates],
      }));
    const vectors = await models?.embedPassages(
      index.passages.map((passage) => embeddingInput(text, passage)),
    );
    entries.push(
      buildChartEntry(
        { id: title, kind: 'note', filedIn: 1, ...text },
        index,
        vectors ?? [],
      ),
    );
  }
  return buildChart({
    patient: {
      id: randomUUID(),
      fullName: 'Petra Lindgren',
      dob: '1958-04-12',
      sex: 'female',
    },
    version: 1,
    today: '2027-01-06',
    allergies: allergies.map((substance) => ({
      id: randomUUID(),
      substance,
      reaction: 'rash',
      severity: 'moderate',
      recordedAt: '2020-01-01T00:00:00Z',
    })),
    entries,
  });
}
