import {
  contains,
  splitPassages,
  splitSentences,
  tidy,
} from '@clinical-record/clinical/text';
import type { Citation } from '@clinical-record/contract';
import { countTokens } from '../../models/language-model.ts';
import {
  citationKey,
  citeFinding,
  citeText,
  distinctCitations,
} from '../../record/cite.ts';
import { formatDate } from '../answer/dates.ts';
import type { Reading } from '../assignment.ts';
import { whatWasRead } from '../what-was-read.ts';
import type { Line } from '../written.ts';

export type SectionLine = Line & { section?: string };

/** A line of evidence. */
export interface Exhibit extends Pick<Line, 'text' | 'sources'> {
  /** What a draft says when the model repeats it. Raw passages have none. */
  lines?: SectionLine[];
}
export type Numbered = Exhibit & { id: string };

/** Its id, the quotation marks and the end of the line. */
const TOKENS_A_LINE = 4;

export const tokensOf = (exhibits: Exhibit[]) =>
  exhibits.reduce(
    (sum, { text }) => sum + countTokens(text) + TOKENS_A_LINE,
    0,
  );

/** Each kind is numbered by itself, so that the ids of one do not shift with the length of another. */
const numbered = (prefix: string, exhibits: Exhibit[]): Numbered[] =>
  exhibits.map((each, at) => ({ ...each, id: `${prefix}${at + 1}` }));

const plain = (source: Citation): Exhibit => ({
  text: tidy(source.excerpt),
  sources: [source],
});

const dated = (source: Citation): Exhibit => ({
  text: `${formatDate(source.date)}, ${source.title}: ${tidy(source.excerpt)}`,
  sources: [source],
});

const isInside = (inner: Citation, outer: Citation) =>
  inner.sourceId === outer.sourceId && contains(outer, inner);

const bare = (text: string) =>
  tidy(text)
    .toLowerCase()
    .replace(/[.,;:]$/, '');

/** Whether the model reads every sentence of a source in these exhibits. */
function isShown(source: Citation, exhibits: Exhibit[]) {
  const shown = exhibits
    .filter(({ sources }) =>
      sources.some(({ sourceId }) => sourceId === source.sourceId),
    )
    .map(({ text }) => bare(text))
    .join('\n');
  return splitSentences(source.excerpt).every(({ start, end }) =>
    shown.includes(bare(source.excerpt.slice(start, end))),
  );
}

const oldestFirst = ({ sources: [a] }: Exhibit, { sources: [b] }: Exhibit) =>
  (a!.date ?? '').localeCompare(b!.date ?? '') ||
  a!.sourceId.localeCompare(b!.sourceId) ||
  a!.start - b!.start;

/**
 * What the model reads within `tokens`. Room goes to the allergies, the findings, the `digest` of facts and key
 * sentences, the passages, the other facts and the newest entries, in that order, and to nothing twice.
 */
export function chooseExhibits(
  { chart, evidence, findings }: Reading,
  digest: Exhibit[],
  tokens: number,
) {
  const read = whatWasRead(chart, evidence);
  const allergies = read.allergies.map(plain);
  const warnings = findings.map(citeFinding).map(plain);
  const recent = read.recentEntries.map(dated);
  const digested = new Set(
    digest.flatMap(({ sources }) => sources.map(citationKey)),
  );
  const facts = read.facts.filter((fact) => !digested.has(citationKey(fact)));
  const history = [...read.passages, ...facts.toReversed()];

  const chosen = new Set<Exhibit>();
  const take = (exhibit: Exhibit) =>
    chosen.has(exhibit) ||
    ((tokens -= tokensOf([exhibit])) >= 0 && chosen.add(exhibit));
  const entryHolding = (source: Citation) =>
    recent.find(({ sources }) => isInside(source, sources[0]!));
  const foremost = [...allergies, ...warnings, ...digest];
  const hasRoomLeft =
    foremost.every(take) &&
    history.every(
      (source) =>
        isShown(source, [...chosen]) ||
        take(entryHolding(source) ?? dated(source)),
    );
  if (hasRoomLeft) recent.every(take);

  const isChosen = (exhibit: Exhibit) => chosen.has(exhibit);
  const older = [...chosen].filter(
    (each) => !foremost.includes(each) && !recent.includes(each),
  );
  // What every request about this patient shares comes first, where a server can keep it cached.
  const exhibits = [
    ...numbered('A', allergies),
    ...numbered('R', recent.filter(isChosen)),
    ...numbered('H', older.sort(oldestFirst)),
    ...numbered('S', warnings),
    ...numbered('', digest.filter(isChosen)),
  ];
  const leftOut = distinctCitations([
    ...foremost.flatMap((each) => (isChosen(each) ? [] : each.sources)),
    ...history,
    ...read.recentEntries,
  ]).filter((source) => !isShown(source, exhibits));
  return {
    exhibits,
    leftOut,
    hasEssentials: [...allergies, ...warnings, ...digest.slice(0, 1)].every(
      isChosen,
    ),
    hasWholeDigest: digest.every(isChosen),
  };
}

/** No part of a dictation is left out: a long one is written up in several parts. */
export function inputParts(input: Citation | undefined, tokens: number) {
  const parts: Exhibit[][] = [[]];
  if (!input) return [[]];
  for (const span of splitPassages(input.excerpt)) {
    const exhibit = plain(citeText(input, input.excerpt, span));
    const part = parts.at(-1)!;
    if (part.length > 0 && tokensOf([...part, exhibit]) > tokens)
      parts.push([exhibit]);
    else part.push(exhibit);
  }
  return parts.map((part) => numbered('T', part));
}
