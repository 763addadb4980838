import { tidy } from '@clinical-record/clinical/text';
import { conceptOf } from '@clinical-record/clinical/vocabulary';
import type { SentenceMatch } from './match-sentence.ts';
import { isBroad, RELATED, SYNONYM } from './question/need.ts';
import type { Query } from './question/parse-question.ts';

// The embedder and the reranker learnt from the web. They know little shorthand, so the vocabulary helps them.

export const rerankerQuery = ({ text, background }: Query) =>
  [...background.map(({ label }) => label), text].join(' ');

/** "OSA? obstructive sleep apnoea" */
export function embedderQuery(query: Query) {
  const spelt = query.needs.flatMap(({ concepts: [id], label }) =>
    id && id !== label.toLowerCase() ? conceptOf(id)!.name : [],
  );
  return [rerankerQuery(query), ...spelt].join(' ');
}

/** The question's own word goes beside the record's: "TAH (womb) 1991". */
function glossed({ sentence, mentions }: SentenceMatch) {
  const lower = sentence.text.toLowerCase();
  return mentions
    .filter(
      ({ need, own }) =>
        need.role === 'term' &&
        own >= (isBroad(need) ? RELATED : SYNONYM) &&
        !lower.includes(need.label.toLowerCase()),
    )
    .map(({ need, terms }) => ({
      at: terms[0]!.end - sentence.start,
      label: need.label,
    }))
    .sort((a, b) => b.at - a.at)
    .reduce(
      (text, { at, label }) =>
        `${text.slice(0, at)} (${label})${text.slice(at)}`,
      sentence.passage.entry.body.slice(sentence.start, sentence.end),
    );
}

export function rerankerPassage(matches: SentenceMatch[]) {
  const { entry, heading } = matches[0]!.sentence.passage;
  return `${heading ?? entry.title}: ${matches.map((match) => tidy(glossed(match))).join(' ')}`;
}
