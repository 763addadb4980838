import { readContext } from '../../context/index.ts';
import type { Dated, ProblemFact } from '../../facts/index.ts';
import { oncePer, splitSentences } from '../../text/index.ts';
import type { RecordedEntry } from '../types.ts';
import { createFinder } from './find-wordings.ts';
import { termsOf } from './terms.ts';

/** Bounds the wait on a long record, whose older part still counts through its facts. */
const MOST_CHARACTERS = 30_000;

function readEntry(entry: RecordedEntry, signs: string[]) {
  const { id: entryId, body, date = '' } = entry;
  const sentences = splitSentences(body);
  const terms = termsOf(body, sentences);
  const find = createFinder(terms, []);
  const found = signs.flatMap((id) => find(id).map((match) => ({ id, match })));
  if (found.length === 0) return [];
  const assertionAt = readContext(body, { date: entry.date });
  return found.flatMap(({ id, match }): Dated<ProblemFact> | [] => {
    const first = terms[match.start]!;
    const span = { start: first.start, end: terms[match.end - 1]!.end };
    const { negated, hypothetical, otherPerson, uncertain, historical } =
      assertionAt(span);
    if (negated || hypothetical || otherPerson || uncertain || historical)
      return [];
    const { start, end } = sentences[first.sentence]!;
    return {
      ...span,
      kind: 'problem',
      id,
      name: body.slice(span.start, span.end),
      status: 'active',
      sentence: { start, end },
      excerpt: body.slice(start, end),
      entryId,
      date,
    };
  });
}

/** Finds what the latest entries tell of without naming it, such as "drinks a bottle of gin a day". Oldest first. */
export function signFinder(signs: string[]) {
  const signsIn = oncePer((entry: RecordedEntry) => readEntry(entry, signs));
  return oncePer((entries: RecordedEntry[]) => {
    let room = MOST_CHARACTERS;
    const found: Dated<ProblemFact>[] = [];
    for (const entry of entries.toReversed()) {
      if (entry.body.length > room) continue;
      room -= entry.body.length;
      found.unshift(...signsIn(entry));
    }
    return found;
  });
}
