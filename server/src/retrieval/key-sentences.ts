import { introducesList, itemsIn } from './answer-kind.ts';
import { mentionOf } from './match-sentence.ts';
import { SYNONYM } from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import type { Hit } from './rank-sentences.ts';
import type { RecordSentence } from './sentences.ts';
import { lackOf, NAMED, supportingHits } from './support.ts';

/** The share of the best sentence's coverage that another needs to join it. */
const PEER = { member: 0.75, otherItem: 0.82, inTrend: 0.8 };
const MOST_IN_A_TREND = 4;
/** In points of score. A second entry is one more for the reader to open, so it must come closer. */
const CLOSE = { sameEntry: 3, otherEntry: 1.5, complement: 4 };
const LEAST_NEW_TERMS = 0.3;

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
  const peers = peersOf(
    supporting,
    query.category ? PEER.member : PEER.otherItem,
  );
  // A block that gives some of a list gives the rest of it too.
  const blocks = new Set(
    [supporting[0]!, ...peers].map(({ sentence }) => sentence.passage),
  );
  const inBlocks = supporting.filter(
    (hit) =>
      query.category && hit.holdsAnswerKind && blocks.has(hit.sentence.passage),
  );
  return [...peers, ...inBlocks].filter((hit) => {
    const before = seen.size;
    itemsIn(query, hit).forEach((item) => seen.add(item));
    return seen.size > before;
  });
}

function overTime(supporting: Hit[]) {
  const dated = [supporting[0]!, ...peersOf(supporting, PEER.inTrend)].sort(
    byDate,
  );
  const told = [
    dated[0],
    dated.at(-1),
    ...supporting.filter((hit) => dated.includes(hit)),
  ];
  return dated.filter(
    (hit) => [...new Set(told)].indexOf(hit) < MOST_IN_A_TREND,
  );
}

function addsTo({ sentence: told }: Hit, { sentence }: Hit) {
  const known = new Set(told.terms.map(({ key }) => key));
  return (
    sentence.terms.filter(({ key }) => !known.has(key)).length >
    LEAST_NEW_TERMS * sentence.terms.length
  );
}

/** When another passage answers about as well, the reader is shown both. */
function closeRival([best, ...rest]: Hit[]) {
  const rival = rest.find(
    (hit) =>
      hit.sentence.passage !== best!.sentence.passage &&
      (hit.holdsAnswerKind || !best!.holdsAnswerKind) &&
      addsTo(best!, hit),
  );
  const margin =
    rival && entryOf(rival) === entryOf(best!)
      ? CLOSE.sameEntry
      : CLOSE.otherEntry;
  return rival && best!.score - rival.score < margin ? [rival] : [];
}

/** "When was the port put in and removed?" needs a sentence for what the best one leaves out. */
function complement({ needs }: Query, [best, ...rest]: Hit[]) {
  const lacking = needs.filter(
    (need) => need.role !== 'period' && lackOf(mentionOf(best!, need)!) > NAMED,
  );
  return rest
    .filter(
      (hit) =>
        hit.holdsAnswerKind &&
        best!.score - hit.score < CLOSE.complement &&
        lacking.some((need) => mentionOf(hit, need)!.own >= SYNONYM),
    )
    .slice(0, 1);
}

/** A letter's "Medication at discharge" is complete, and the drugs of other days would only spoil it. */
const isWholeList = ({ answerKind, subject }: Query, section: Hit, best: Hit) =>
  answerKind === 'medicine' && (section === best || !subject);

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
  if (query.isList) {
    const section = hits.find(
      (hit) =>
        introducesList(query, hit) && entryOf(hit) === entryOf(supporting[0]!),
    );
    if (section && isWholeList(query, section, supporting[0]!))
      return [section.sentence];
    chosen.push(...listed(query, supporting), ...[section ?? []].flat());
  } else if (query.order !== 'trend' && query.order !== 'latest')
    chosen.push(
      ...[...complement(query, supporting), ...closeRival(supporting)].slice(
        0,
        1,
      ),
    );
  return [...new Set(chosen.map(({ sentence }) => sentence))];
}
