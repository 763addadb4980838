import { reconcileAllergies } from '@clinical-record/clinical/facts';
import type { Allergy } from '@clinical-record/contract';
import type { Chart } from '../../record/chart.ts';
import { citeAllergy, describeAllergy } from '../../record/cite.ts';
import type { Line } from '../written.ts';
import { asItem, framing, quoteFact } from './quote-lines.ts';

const NONE_RECORDED =
  'No allergies are recorded. That is not the same as no known allergies: ask the patient.';

export const listedLine = (allergy: Allergy): Line => ({
  text: `Recorded allergy: ${describeAllergy(allergy)}`,
  sources: [citeAllergy(allergy)],
});

/** The allergy list, then what the entries say. A note never cancels a listed allergy; it is shown beside it. */
export function allergyLines(chart: Chart): Line[] {
  const inProse = reconcileAllergies(chart.facts);
  const lines = [
    ...chart.allergies.map(listedLine),
    ...inProse
      .flatMap(({ status, sources }) =>
        status === 'disproved' ? [sources[0]!, sources.at(-1)!] : [sources[0]!],
      )
      .map((fact) => quoteFact(chart, fact)),
  ];
  if (
    chart.allergies.length === 0 &&
    inProse.every(({ status }) => status !== 'allergic')
  ) {
    const denial = chart.facts.findLast(
      (fact) => fact.kind === 'allergy' && fact.status === 'denied',
    );
    if (!denial && lines.length === 0) return [framing(NONE_RECORDED)];
    if (denial) lines.unshift(quoteFact(chart, denial));
  }
  return [...new Map(lines.map((line) => [line.text, line])).values()].map(
    asItem,
  );
}
