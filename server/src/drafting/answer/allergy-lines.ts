import { reconcileAllergies } from '@clinical-record/clinical/facts';
import type { Chart } from '../../record/chart.ts';
import { citeAllergy, describeAllergy } from '../../record/cite.ts';
import type { Line } from '../written.ts';
import { asItem, capitalise, framing, quoteLine } from './quote-lines.ts';

const NONE_RECORDED =
  'No allergies are recorded. That is not the same as no known allergies: ask the patient.';

/** The allergy list, then what the entries say. A note never cancels a listed allergy; it is shown beside it. */
export function allergyLines(chart: Chart): Line[] {
  const quote = ({ entryId, sentence }: Chart['facts'][number]) =>
    quoteLine(chart.entryById.get(entryId)!, [sentence]);
  const listed = chart.allergies.map((allergy) => ({
    text: capitalise(describeAllergy(allergy)),
    sources: [citeAllergy(allergy)],
  }));
  const written = reconcileAllergies(chart.facts)
    .flatMap(({ status, sources }) =>
      status === 'disproved' ? [sources[0]!, sources.at(-1)!] : [sources[0]!],
    )
    .map(quote);
  const lines = [
    ...new Map(
      [...listed, ...written].map((line) => [line.text, line]),
    ).values(),
  ];
  if (lines.length > 0) return lines.map(asItem);

  const denial = chart.facts.findLast(
    (fact) => fact.kind === 'allergy' && fact.status === 'denied',
  );
  return [denial ? quote(denial) : framing(NONE_RECORDED)];
}
