import { isDrugA } from '@clinical-record/clinical/drugs';
import { isA } from '@clinical-record/clinical/vocabulary';
import {
  scoreVitals,
  type Citation,
  type Vitals,
} from '@clinical-record/contract';
import type { Chart } from '../../../record/chart.ts';
import {
  citeEntry,
  citeFact,
  citeText,
  wholeOf,
} from '../../../record/cite.ts';
import { formatDate } from '../../answer/dates.ts';
import { asItem, capitalise, framing } from '../../answer/quote-lines.ts';
import type { Line } from '../../written.ts';
import { problemsThatAre } from '../excerpts/lists.ts';
import { CAUTIONS } from './cautions.ts';
import { inPoints, LABELS, MEASURES, valuesOf } from './measures.ts';

const RESPONSES = {
  low: 'A low band does not rule out serious illness: act on any clinical concern.',
  medium:
    'A medium band calls for urgent review by a clinician, and closer observation.',
  high: 'A high band calls for emergency assessment, and continuous observation.',
};
const FOR_A_CHILD =
  'This scale is for adults. Judge these signs against a chart for the child’s age.';

const list = new Intl.ListFormat('en-GB');

/** A line that the scoring rules give. They are its first source, so it adds no facts to the record. */
const byRule = (text: string, ...sources: Citation[]): Line => ({
  text,
  sources: [
    citeText(
      { sourceType: 'finding', sourceId: text, title: 'Vitals triage rules' },
      text,
    ),
    ...sources,
  ],
});

const midSentence = (name: string) =>
  name.replace(/^(?!SpO)./, (first) => first.toLowerCase());

const nameOf = (measure: keyof Vitals) =>
  measure === 'onOxygen'
    ? 'oxygen use'
    : midSentence(LABELS[measure].replace(':', ''));

export function changeLines(set: Vitals, { entries }: Chart): Line[] {
  const entry = entries.findLast(({ vitals }) => vitals);
  if (!entry?.vitals) return [framing('No earlier set is recorded.')];
  const source = citeEntry(entry, wholeOf(entry));
  const [then, now] = [scoreVitals(entry.vitals), scoreVitals(set)];
  const [before, after] = [valuesOf(entry.vitals), valuesOf(set)];
  const moved = now.score > then.score ? 'risen' : 'fallen';
  const trend =
    now.score === then.score
      ? `is unchanged at ${now.score}`
      : `has ${moved} from ${then.score} to ${now.score}`;
  return [
    byRule(
      `The score ${trend} since the set of ${formatDate(entry.date)}.`,
      source,
    ),
    ...MEASURES.filter((measure) => before[measure] !== after[measure]).map(
      (measure) =>
        asItem(
          byRule(
            `${LABELS[measure]} ${after[measure]}, previously ${before[measure]}.`,
            source,
          ),
        ),
    ),
  ];
}

function cautionLines(set: Vitals, score: number, chart: Chart) {
  return CAUTIONS.filter(({ applies }) => applies(set, score)).flatMap(
    ({ drugs = [], problems = [], evenIfPast, says }) => {
      const causes = [
        ...chart.medicines.filter(
          ({ status, ingredients, classes }) =>
            status === 'current' &&
            !classes.includes('topical preparation') &&
            ingredients.some((id) => drugs.some((drug) => isDrugA(id, drug))),
        ),
        ...problemsThatAre(
          chart,
          'active',
          ...(evenIfPast ? (['past'] as const) : []),
        ).filter(({ id }) => problems.some((problem) => isA(id, problem))),
      ];
      const named = drugs.length > 0 ? causes : causes.slice(0, 1);
      if (named.length === 0) return [];
      return byRule(
        `${capitalise(list.format(named.map((cause) => ('id' in cause ? cause.name : midSentence(cause.name)))))} ${says}.`,
        ...named.map(({ sources }) => citeFact(chart, sources[0]!)),
      );
    },
  );
}

export function commentLines(
  set: Vitals,
  isChild: boolean,
  chart: Chart,
): Line[] {
  const { points, score, band } = scoreVitals(set);
  const drivers = MEASURES.filter((measure) => points[measure] > 0)
    .sort((a, b) => points[b] - points[a])
    .map((measure) => `${nameOf(measure)} (${inPoints(points[measure])})`);
  const isRaised = band === 'medium' && score < 5;
  return [
    ...[
      isChild && FOR_A_CHILD,
      score > 0
        ? `The score comes from ${list.format(drivers)}.`
        : !isChild && 'No measure scores a point.',
      isRaised && 'One measure with 3 points raises the band by itself.',
      !(isChild && band === 'low') && RESPONSES[band],
    ].flatMap((text) => (text ? byRule(text) : [])),
    ...cautionLines(set, score, chart),
  ];
}
