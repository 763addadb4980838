import type { Dated, ProblemFact } from '../../facts/index.ts';
import { isA } from '../../vocabulary/index.ts';
import type { Signs } from '../signs/index.ts';
import { lapses, stillCounts, type Party } from './party.ts';

/** The bare word "pregnancy" is mostly advice, so only these signs and words count. */
const STRICTER_SIGNS: Record<string, string> = { pregnancy: 'in pregnancy' };
const SAYS_PREGNANT =
  /pregnant|gestation|trimester|antenatal|booking|\b\d\d?(?:\+\d)?\/40\b|test (?:is |was )?positive|positive .{0,12}test|\bEDD\b/i;
const ENDS_PREGNANCY = [
  'childbirth',
  'pregnancy loss',
  'termination of pregnancy',
];

const SAYS_FEMALE = /\b(?:she|her|woman|female|girl|lady|\d\d ?F)\b/i;
const FERTILE_AGES = { from: 12, to: 50 };

function inNote(signs: Signs, id: string, ever: boolean) {
  const mentions = signs
    .find(STRICTER_SIGNS[id] ?? id)
    .map((match) => ({
      span: signs.spanOf(match),
      ...signs.assertionOf(match),
    }))
    .filter(({ hypothetical, otherPerson }) => !hypothetical && !otherPerson);
  const isOver = (mention: (typeof mentions)[number]) =>
    !ever && (mention.resolved || (lapses(id) && mention.historical));
  return {
    spans: mentions
      .filter((mention) => !mention.negated && !isOver(mention))
      .map(({ span }) => span),
    isEnded: mentions.some(
      (mention) => isOver(mention) || (lapses(id) && mention.negated),
    ),
  };
}

function inRecord(
  { context: { facts, today } }: Signs,
  id: string,
  ever: boolean,
) {
  const problems = facts.filter(
    (fact): fact is Dated<ProblemFact> =>
      fact.kind === 'problem' && fact.status !== 'family' && !fact.restated,
  );
  const mentions = problems.filter(
    (fact) =>
      isA(fact.id, id) &&
      (id !== 'pregnancy' ||
        fact.status !== 'active' ||
        SAYS_PREGNANT.test(fact.excerpt)),
  );
  const had = mentions.findLast(
    ({ status }) => status !== 'ruled-out' && (ever || status !== 'resolved'),
  );
  if (
    !had ||
    !stillCounts(id, had, today) ||
    (lapses(id) && had.status === 'past')
  )
    return undefined;
  const isUndoneBy = (later: Dated<ProblemFact>) =>
    id === 'pregnancy' &&
    later.date > had.date &&
    ENDS_PREGNANCY.some((end) => isA(later.id, end))
      ? later.status !== 'ruled-out' && later.status !== 'suspected'
      : later.id === had.id &&
        (later.status === 'resolved'
          ? !ever
          : later.status === 'ruled-out' &&
            (had.status === 'suspected' || lapses(id)));
  return problems.slice(problems.indexOf(had) + 1).some(isUndoneBy)
    ? undefined
    : had;
}

function mayConceive({ age, text, context }: Signs): Party | undefined {
  const isFemale =
    context.sex === 'female' ||
    (context.sex !== 'male' && SAYS_FEMALE.test(text));
  if (
    !isFemale ||
    age === undefined ||
    age < FERTILE_AGES.from ||
    age > FERTILE_AGES.to
  )
    return undefined;
  return {
    id: 'may conceive',
    label: 'childbearing potential and no contraception on record',
    spans: [],
    facts: [],
  };
}

/** A condition that the patient has, by the text or the record. With `ever`, one that has healed counts too. */
export function findCondition(
  signs: Signs,
  id: string,
  ever: boolean,
): Party | undefined {
  if (id === 'may conceive') return mayConceive(signs);
  const { spans, isEnded } = inNote(signs, id, ever);
  const hasDelivered =
    id === 'pregnancy' &&
    inNote(signs, 'after giving birth', false).spans.length > 0;
  const fact = isEnded || hasDelivered ? undefined : inRecord(signs, id, ever);
  if (spans.length === 0 && !fact) return undefined;
  return {
    id,
    label: ever ? `a history of ${id}` : id,
    news: fact ? undefined : 'learnt',
    spans,
    facts: fact ? [fact] : [],
  };
}
