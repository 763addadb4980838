import type { Chart } from '../record/chart.ts';
import type { ScoredPassage } from './evidence.ts';
import { BEST_PASSAGES, gather } from './gather.ts';
import type { SearchModels } from './rank-sentences.ts';

/** The best passages of the whole history, as drafting gets them. */
export async function search(
  chart: Chart,
  query: string,
  models: SearchModels,
): Promise<ScoredPassage[]> {
  return (await gather(chart, { topics: [query] }, models)).passages.slice(
    0,
    BEST_PASSAGES,
  );
}
