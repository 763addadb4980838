import { splitPassages, tidy } from '@clinical-record/clinical/text';
import type { Citation } from '@clinical-record/contract';
import { countTokens } from '../../models/language-model.ts';
import { citeFinding, citeText } from '../../record/cite.ts';
import { factLines } from '../answer/fact-lines.ts';
import type { Reading } from '../assignment.ts';
import { whatWasRead } from '../what-was-read.ts';

/** A piece of evidence as the model sees it, under the id by which it is cited. */
export interface Exhibit {
  id: string;
  line: string;
  sources: Citation[];
}

/** Quoted as JSON, so that no record text can pass for a line of the prompt. */
const numbered = (prefix: string, items: Pick<Exhibit, 'line' | 'sources'>[]) =>
  items.map(({ line, sources }, at): Exhibit => {
    const id = `${prefix}${at + 1}`;
    return { id, line: `${id} ${JSON.stringify(line)}`, sources };
  });

const plain = (source: Citation) => ({
  line: tidy(source.excerpt),
  sources: [source],
});

const dated = (source: Citation) => ({
  line: `${source.date ?? 'Undated'}, ${source.title}: ${tidy(source.excerpt)}`,
  sources: [source],
});

/** In the order in which they are kept when not all fit. */
export function exhibitsOf({ chart, evidence, findings }: Reading) {
  const read = whatWasRead(chart, evidence);
  const summarised = evidence.inquiries
    .flatMap(({ fromFacts }) => (fromFacts ? factLines(chart, fromFacts) : []))
    .filter(({ framing }) => !framing)
    .map(({ text, sources }) => ({ line: text, sources }));
  const isInPassage = (fact: Citation) =>
    read.passages.some(
      ({ entryId, start, end }) =>
        entryId === fact.entryId && start <= fact.start && fact.end <= end,
    );
  const facts = read.facts.filter((fact) => !isInPassage(fact)).reverse();
  return [
    ...numbered('A', read.allergies.map(plain)),
    ...numbered('S', findings.map(citeFinding).map(plain)),
    ...numbered('F', summarised),
    ...numbered('P', read.passages.map(dated)),
    ...numbered('H', facts.map(dated)),
    ...numbered('R', read.recentEntries.map(dated)),
  ];
}

export const tokensOf = (exhibits: Exhibit[]) =>
  exhibits.reduce((sum, { line }) => sum + countTokens(line) + 1, 0);

/** The longest run from the start that fits. */
export function fitting(exhibits: Exhibit[], tokens: number) {
  const over = exhibits.findIndex((each) => (tokens -= tokensOf([each])) < 0);
  return over < 0 ? exhibits : exhibits.slice(0, over);
}

/** No part of a dictation is left out: a long one is written up in several parts. */
export function inputParts(input: Citation | undefined, tokens: number) {
  if (!input) return [[]];
  const { excerpt } = input;
  const left = numbered(
    'T',
    splitPassages(excerpt).map((span) => plain(citeText(input, excerpt, span))),
  );
  const parts: Exhibit[][] = [];
  while (left.length > 0)
    parts.push(left.splice(0, fitting(left, tokens).length || 1));
  return parts;
}
