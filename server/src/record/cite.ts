import type { DatedFact } from '@clinical-record/clinical/facts';
import type {
  Allergy,
  Citation,
  Finding,
  Span,
} from '@clinical-record/contract';
import type { Chart, ChartEntry } from './chart.ts';

export const citeEntry = (
  entry: ChartEntry,
  { start, end }: Span,
): Citation => ({
  sourceType: 'entry',
  sourceId: entry.id,
  entryId: entry.id,
  start,
  end,
  excerpt: entry.body.slice(start, end),
  title: entry.title,
  date: entry.date,
  page: entry.passages.find((passage) => passage.end > start)?.page,
});

export const citeFact = (chart: Chart, fact: DatedFact) =>
  citeEntry(chart.entryById.get(fact.entryId)!, fact.sentence);

type Unfiled = Pick<Citation, 'sourceType' | 'sourceId' | 'title' | 'date'>;

/** Cites text that is no entry: all of it, or one span. */
export const citeText = (
  source: Unfiled,
  text: string,
  { start, end }: Span = { start: 0, end: text.length },
): Citation => ({ ...source, start, end, excerpt: text.slice(start, end) });

export const describeAllergy = ({ substance, reaction, severity }: Allergy) =>
  `${substance} (${[reaction, severity].filter(Boolean).join(', ')})`;

export const citeAllergy = (allergy: Allergy) =>
  citeText(
    { sourceType: 'allergy', sourceId: allergy.id, title: 'Recorded allergy' },
    `Allergy: ${describeAllergy(allergy)}`,
  );

export const citationKey = ({ sourceId, start, end }: Citation) =>
  `${sourceId}:${start}:${end}`;

export const distinctCitations = (citations: Citation[]) => [
  ...new Map(citations.map((each) => [citationKey(each), each])).values(),
];

export const wholeOf = ({ body }: ChartEntry): Span => ({
  start: 0,
  end: body.length,
});

export const citeFinding = ({ key, flag, reason }: Finding) =>
  citeText({ sourceType: 'finding', sourceId: key, title: flag }, reason);
