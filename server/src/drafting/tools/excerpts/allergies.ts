import {
  reconcileAllergies,
  type ProseAllergy,
} from '@clinical-record/clinical/facts';
import { words } from '@clinical-record/clinical/text';
import type { Chart } from '../../../record/chart.ts';
import { citeFact } from '../../../record/cite.ts';
import { allergyLines, listedLine } from '../../answer/allergy-lines.ts';
import { formatDate } from '../../answer/dates.ts';
import { asItem, quoteFact } from '../../answer/quote-lines.ts';
import { doubtsAbout } from '../../verify.ts';
import type { Line } from '../../written.ts';

const stemsOf = (text: string) => words(text).map(({ stem }) => stem);

const isListed = ({ allergies }: Chart, { substance }: ProseAllergy) =>
  allergies.some((listed) =>
    stemsOf(substance).every((stem) =>
      stemsOf(listed.substance).includes(stem),
    ),
  );

function notedLines(chart: Chart, allergy: ProseAllergy): Line[] {
  const { substance, reaction, status, sources } = allergy;
  if (status === 'disproved') return [quoteFact(chart, sources.at(-1)!)];
  if (isListed(chart, allergy)) return [];
  const first = sources[0]!;
  const details = [reaction, first.date && `noted ${formatDate(first.date)}`]
    .filter(Boolean)
    .join(', ');
  const item = {
    text: `${status === 'allergic' ? 'Allergy' : 'Intolerance'} to ${substance}${details && ` (${details})`}`,
    sources: sources.map((fact) => citeFact(chart, fact)),
  };
  // An entry may tell of a reaction without calling it an allergy.
  return [
    doubtsAbout(item, chart).length === 0 ? item : quoteFact(chart, first),
  ];
}

/** One item for each substance, as a letter lists them. */
export function allergyList(chart: Chart): Line[] {
  const lines = [
    ...chart.allergies.map(listedLine),
    ...reconcileAllergies(chart.facts).flatMap((allergy) =>
      notedLines(chart, allergy),
    ),
  ];
  return lines.length > 0 ? lines.map(asItem) : allergyLines(chart);
}
