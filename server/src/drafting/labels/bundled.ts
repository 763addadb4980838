import type { DrugLabel } from '@clinical-record/contract';
import { SUMMARIES } from './data/summaries.ts';
import { drugKey, ingredientsNamed } from './drug-key.ts';

function parseSummary(row: string): DrugLabel {
  const [product = '', route = '', setId = '', uses = '', ...cells] = row
    .split('|')
    .map((cell) => cell.trim().replace(/^./, (first) => first.toUpperCase()));
  const [contraindications, boxedWarning, interactions] = cells.map(
    (cell) => cell || undefined,
  );
  return {
    setId: setId.toLowerCase(),
    product,
    route: route.toLowerCase(),
    uses,
    contraindications,
    boxedWarning,
    interactions,
    summary: true,
  };
}

export const bundledLabels = new Map(
  SUMMARIES.trim()
    .split('\n')
    .map(parseSummary)
    .map((label) => [drugKey(ingredientsNamed(label.product)), label]),
);
