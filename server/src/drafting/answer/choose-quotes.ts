import { contains } from '@clinical-record/clinical/text';
import { membersIn } from '../../retrieval/answer-kind.ts';
import { T } from '../../retrieval/candidates.ts';
import type { Inquiry } from '../../retrieval/evidence.ts';
import { mentionOf } from '../../retrieval/match-sentence.ts';
import { SYNONYM } from '../../retrieval/question/need.ts';
import type { Hit } from '../../retrieval/rank-sentences.ts';
import { sentencesOf, type RecordSentence } from '../../retrieval/sentences.ts';
import { supportingHits } from '../../retrieval/support.ts';

const entryOf = ({ sentence }: Hit) => sentence.passage.entry;
const keysAt = (
  sentence: RecordSentence,
  span: { start: number; end: number },
) =>
  sentence.terms
    .filter(
      (term) =>
        contains(span, term) &&
        contains(term, span) &&
        /^(?:concept|drug):/.test(term.key),
    )
    .map(({ key }) => key);

/** What a sentence adds to a list: members of the category, or else the things that it names. */
function itemsOf({ query }: Inquiry, { sentence, mentions }: Hit) {
  if (query.category)
    return membersIn(query, sentence).flatMap((member) =>
      keysAt(sentence, member),
    );
  const asked = mentions
    .filter(({ need }) => need.role === 'term')
    .flatMap(({ terms }) => terms.map(({ key }) => key));
  return sentence.terms
    .map(({ key }) => key)
    .filter((key) => /^(?:concept|drug):/.test(key) && !asked.includes(key));
}

function listed(inquiry: Inquiry, [best, ...rest]: Hit[]) {
  const seen = new Set(itemsOf(inquiry, best!));
  return rest.filter((hit) => {
    const items = itemsOf(inquiry, hit).filter((item) => !seen.has(item));
    if (
      !hit.holdsAnswerKind ||
      hit.coverage < (inquiry.query.category ? T.lm : T.lm2) * best!.coverage ||
      items.length === 0
    )
      return false;
    items.forEach((item) => seen.add(item));
    return true;
  });
}

function bothEnds([best, ...rest]: Hit[]) {
  const dated = [
    best!,
    ...rest.filter(
      (hit) => hit.holdsAnswerKind && hit.coverage >= 0.85 * best!.coverage,
    ),
  ].sort(
    (a, b) =>
      (entryOf(a).date ?? '').localeCompare(entryOf(b).date ?? '') ||
      a.sentence.start - b.sentence.start,
  );
  return dated.length <= 3
    ? dated
    : [dated[0]!, ...dated.filter((hit) => hit === best), dated.at(-1)!];
}

/** The sentences that answer a query, the best first. */
export function keySentences(
  inquiry: Inquiry,
  isAlone: boolean,
): RecordSentence[] {
  const { query, hits } = inquiry;
  const supporting = supportingHits(inquiry);
  const [best] = supporting;
  if (!best) return [];
  const chosen = query.order === 'trend' ? bothEnds(supporting) : [best];
  for (const need of query.alongside) {
    const names = (hit: Hit) => mentionOf(hit, need)!.own >= SYNONYM;
    if (!chosen.some(names)) chosen.push(...hits.filter(names).slice(0, 1));
  }
  if (query.asks.has('list')) chosen.push(...listed(inquiry, supporting));
  else if (!query.order && (isAlone || query.background.length > 0)) {
    const rival = supporting.find(
      (hit) => hit.sentence.passage !== best.sentence.passage,
    );
    if (
      rival &&
      best.score - rival.score <
        (!isAlone ? T.dm : entryOf(rival) === entryOf(best) ? T.near : T.margin)
    )
      chosen.push(rival);
  }
  return [...new Set(chosen.map(({ sentence }) => sentence))];
}
