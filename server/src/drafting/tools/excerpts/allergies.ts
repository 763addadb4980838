import { drugIdsOf, findDrugs, isDrugA } from '@clinical-record/clinical/drugs';
import {
  reconcileAllergies,
  type ProseAllergy,
} from '@clinical-record/clinical/facts';
import { words } from '@clinical-record/clinical/text';
import type { Chart } from '../../../record/chart.ts';
import {
  citeAllergy,
  citeFact,
  describeAllergy,
} from '../../../record/cite.ts';
import { allergyLines } from '../../answer/allergy-lines.ts';
import { formatDate } from '../../answer/dates.ts';
import {
  asItem,
  capitalise,
  framing,
  quoteFact,
} from '../../answer/quote-lines.ts';
import { verifiedOr } from '../../verify.ts';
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
  return [verifiedOr(item, quoteFact(chart, first), chart)];
}

/** A medicine that an entry blames for a reaction, without anyone ever having called it an allergy. */
function unlistedReactions(chart: Chart): Line[] {
  const named = [...chart.allergies, ...reconcileAllergies(chart.facts)]
    .flatMap(({ substance }) => findDrugs(substance))
    .flatMap(drugIdsOf);
  const isNamed = (id: string) =>
    named.some((other) => isDrugA(id, other) || isDrugA(other, id));
  const blamed = chart.facts
    .filter((fact) => fact.kind === 'medicine')
    .filter((fact) => fact.isBlamed && !drugIdsOf(fact).some(isNamed));
  const firstOfEach = new Map(
    blamed.toReversed().map((fact) => [String(fact.classes), fact]),
  );
  return [...firstOfEach.values()].map((fact) =>
    asItem(quoteFact(chart, fact)),
  );
}

/** One item for each substance, as a letter lists them under its heading. */
export function allergyList(chart: Chart): Line[] {
  const lines = [
    ...chart.allergies.map((allergy) => ({
      text: capitalise(describeAllergy(allergy)),
      sources: [citeAllergy(allergy)],
    })),
    ...reconcileAllergies(chart.facts).flatMap((allergy) =>
      notedLines(chart, allergy),
    ),
  ];
  const reactions = unlistedReactions(chart);
  return [
    ...(lines.length > 0 ? lines.map(asItem) : allergyLines(chart)),
    ...(reactions.length > 0
      ? [framing('Possible reactions:'), ...reactions]
      : []),
  ];
}
