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

/** An entry in memory, as it is once indexed. */
export async function entryOf(
  fields: Omit<ChartEntry, 'passages' | 'facts' | 'filedIn'>,
  models?: Options['models'],
) {
  const index = indexText(fields);
  const vectors = await models?.embedPassages(
    index.passages.map((passage) => embeddingInput(fields, passage)),
  );
  return buildChartEntry({ ...fields, filedIn: 1 }, index, vectors ?? []);
}

/** A chart in memory, read in January 2027. An entry's id is its title. */
export async function chartOf(
  written: TestEntry[],
  { allergies = [], models }: Options = {},
): Promise<Chart> {
  const entries: ChartEntry[] = [];
  for (const [date, title, body, restates] of written) {
    const entry = await entryOf(
      { id: title, kind: 'note', title, body, date },
      models,
    );
    if (restates)
      for (const passage of entry.passages)
        Object.assign(passage, { restated: true, restates: [restates] });
    entries.push(entry);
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
