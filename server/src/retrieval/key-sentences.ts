import { isWordKey } from '../indexing/terms.ts';
import { introducesList, itemsIn } from './answer-kind.ts';
import { mentionOf } from './match-sentence.ts';
import { SYNONYM } from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import type { Judged } from './reader/index.ts';
import type { RecordSentence } from './sentences.ts';

/** The share of the best sentence's chance that another needs to be told beside it. */
const LEAST_ODDS = { rival: 0.4, inList: 0.2, newMember: 0.08 };
const MOST_TOLD = { ofOne: 2, ofSeveral: 6 };
const LEAST_NEW_WORDS = 0.3;

const entryOf = ({ sentence }: Judged) => sentence.passage.entry;

const byDate = (a: Judged, b: Judged) =>
  (entryOf(a).date ?? '').localeCompare(entryOf(b).date ?? '') ||
  a.sentence.start - b.sentence.start;

const wordsOf = ({ sentence }: Judged) =>
  sentence.terms.map(({ key }) => key).filter(isWordKey);

function shareNew(told: Judged[], hit: Judged, of: (hit: Judged) => string[]) {
  const known = new Set(told.flatMap(of));
  const all = of(hit);
  return all.filter((each) => !known.has(each)).length / (all.length || 1);
}

function joins(query: Query, told: Judged[], hit: Judged) {
  const odds = hit.chance / told[0]!.chance;
  const newWords = shareNew(told, hit, wordsOf);
  if (query.order === 'trend') return odds >= LEAST_ODDS.inList && newWords > 0;
  const membersOf = (each: Judged) => itemsIn(query, each);
  if (query.isList && query.category && membersOf(hit).length > 0)
    return odds >= LEAST_ODDS.newMember && shareNew(told, hit, membersOf) > 0;
  return (
    odds >= (query.isList ? LEAST_ODDS.inList : LEAST_ODDS.rival) &&
    newWords > LEAST_NEW_WORDS
  );
}

/** A letter's "Medication at discharge" is complete, and the drugs of other days would only spoil it. */
const isWholeList = (
  { answerKind, subject }: Query,
  section: Judged,
  best: Judged,
) => answerKind === 'medicine' && (section === best || !subject);

/** The likeliest sentence, and those nearly as likely that add to it, in the order to tell them. */
export function keySentences(query: Query, judged: Judged[]): RecordSentence[] {
  const [best, ...rest] = judged;
  if (!best) return [];
  const section = judged.find(
    (hit) => introducesList(query, hit) && entryOf(hit) === entryOf(best),
  );
  if (section && isWholeList(query, section, best)) return [section.sentence];

  const isOfSeveral = query.isList || query.order === 'trend';
  const most = isOfSeveral ? MOST_TOLD.ofSeveral : MOST_TOLD.ofOne;
  const told = [best];
  for (const hit of rest)
    if (told.length < most && joins(query, told, hit)) told.push(hit);
  for (const need of query.alongside) {
    const names = (hit: Judged) => mentionOf(hit, need)!.own >= SYNONYM;
    if (!told.some(names)) told.push(...judged.filter(names).slice(0, 1));
  }
  if (section) told.push(section);
  if (isOfSeveral) told.sort(byDate);
  return [...new Set(told.map(({ sentence }) => sentence))];
}
