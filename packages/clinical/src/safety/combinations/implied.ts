import { readContext } from '../../context/index.ts';
import type { Dated, ProblemFact } from '../../facts/index.ts';
import { indexAt, oncePer, spanOf, splitSentences } from '../../text/index.ts';
import { patternOf } from '../drug-use/index.ts';
import type { RecordedEntry, SafetyContext } from '../types.ts';
import { IMPLIED_BY_WORDS } from './data/implied-conditions.ts';

const WORDINGS = new Map(
  Object.entries(IMPLIED_BY_WORDS).map(([id, wordings]) => [
    id,
    new RegExp(patternOf(wordings), 'gi'),
  ]),
);

export const impliedIn = (text: string, id: string) =>
  WORDINGS.has(id)
    ? Array.from(text.matchAll(WORDINGS.get(id)!), (match) => spanOf(match))
    : [];

function impliedBy(
  { id: entryId, body, date = '' }: RecordedEntry,
  id: string,
): Dated<ProblemFact> | undefined {
  const spans = impliedIn(body, id);
  if (spans.length === 0) return undefined;
  const assertionOf = readContext(body);
  const span = spans.findLast((each) => {
    const { negated, hypothetical, otherPerson, resolved } = assertionOf(each);
    return !(negated || hypothetical || otherPerson || resolved);
  });
  if (!span) return undefined;
  const sentences = splitSentences(body);
  const { start, end } =
    sentences[Math.max(0, indexAt(sentences, span.start))]!;
  return {
    ...span,
    kind: 'problem',
    id,
    name: body.slice(span.start, span.end),
    status: assertionOf(span).historical ? 'past' : 'active',
    sentence: { start, end },
    excerpt: body.slice(start, end),
    entryId,
    date,
  };
}

const readers = new Map(
  [...WORDINGS.keys()].map((id) => [
    id,
    oncePer((entry: RecordedEntry) => impliedBy(entry, id)),
  ]),
);

/** The latest entry, if any, that shows a condition without naming it, as the fact that it would be. */
export function impliedInRecord({ entries = [] }: SafetyContext, id: string) {
  const read = readers.get(id);
  const latest = read && entries.findLast(read);
  return latest ? [read(latest)!] : [];
}
