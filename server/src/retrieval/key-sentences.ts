import { itemsIn } from './answer-kind.ts';
import { T } from './candidates.ts';
import { mentionOf } from './match-sentence.ts';
import { SYNONYM } from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import type { Hit } from './rank-sentences.ts';
import type { RecordSentence } from './sentences.ts';
import { supportingHits } from './support.ts';

const entryOf = ({ sentence }: Hit) => sentence.passage.entry;

const byDate = (a: Hit, b: Hit) =>
  (entryOf(a).date ?? '').localeCompare(entryOf(b).date ?? '') ||
  a.sentence.start - b.sentence.start;

const peersOf = ([best, ...rest]: Hit[], share: number) =>
  rest.filter(
    (hit) => hit.holdsAnswerKind && hit.coverage >= share * best!.coverage,
  );

/** Each sentence that adds something to the list. */
function listed(query: Query, supporting: Hit[]) {
  const seen = new Set(itemsIn(query, supporting[0]!));
  return peersOf(supporting, query.category ? T.lm : T.lm2).filter((hit) => {
    const before = seen.size;
    itemsIn(query, hit).forEach((item) => seen.add(item));
    return seen.size > before;
  });
}

function overTime(supporting: Hit[]) {
  const dated = [supporting[0]!, ...peersOf(supporting, T.tr)].sort(byDate);
  const told = [
    dated[0],
    dated.at(-1),
    ...supporting.filter((hit) => dated.includes(hit)),
  ];
  return dated.filter((hit) => [...new Set(told)].indexOf(hit) < T.trn);
}

function addsTo({ sentence: told }: Hit, { sentence }: Hit) {
  const known = new Set(told.terms.map(({ key }) => key));
  return (
    sentence.terms.filter(({ key }) => !known.has(key)).length >
    T.adds * sentence.terms.length
  );
}

/** When another passage answers about as well, the reader is shown both. */
function closeRivals(query: Query, [best, ...rest]: Hit[]) {
  const marginFor = (hit: Hit) =>
    query.background.length > 0
      ? T.dm
      : entryOf(hit) === entryOf(best!)
        ? T.near
        : T.margin;
  const rivals = rest.filter(
    (hit) =>
      hit.sentence.passage !== best!.sentence.passage &&
      addsTo(best!, hit) &&
      best!.score - hit.score < marginFor(hit),
  );
  return rivals
    .filter(
      (hit, i) =>
        rivals.findIndex(
          (other) => other.sentence.passage === hit.sentence.passage,
        ) === i,
    )
    .slice(0, T.rivals);
}

/** The sentences that answer a query, in the order to tell them. None when the record does not answer it. */
export function keySentences(query: Query, hits: Hit[]): RecordSentence[] {
  const supporting = supportingHits({ query, hits });
  if (supporting.length === 0) return [];
  const chosen =
    query.order === 'trend' ? overTime(supporting) : supporting.slice(0, 1);
  for (const need of query.alongside) {
    const names = (hit: Hit) => mentionOf(hit, need)!.own >= SYNONYM;
    if (!chosen.some(names)) chosen.push(...hits.filter(names).slice(0, 1));
  }
  if (query.asks.has('list')) chosen.push(...listed(query, supporting));
  else if (query.order !== 'trend' && query.order !== 'latest')
    chosen.push(...closeRivals(query, supporting));
  return [...new Set(chosen.map(({ sentence }) => sentence))];
}
