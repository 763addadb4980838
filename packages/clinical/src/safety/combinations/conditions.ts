import { disproves, type Dated, type ProblemFact } from '../../facts/index.ts';
import { oncePer } from '../../text/index.ts';
import { conceptOf } from '../../vocabulary/index.ts';
import { daysSince } from '../drug-use/index.ts';
import type { Signs } from '../signs/index.ts';
import type { SafetyContext } from '../types.ts';
import { impliedIn, impliedInRecord } from './implied.ts';
import { lapses, stillCounts, type Party } from './party.ts';
import { ENDS_PREGNANCY, gestationOnRecord } from '../gestation.ts';
import { isPastTerm, mayConceive, pregnancyMentions } from './pregnancy.ts';
import { factsAbout } from '../record-index.ts';

const SUSPICION_DAYS = 60;

const DISOWNED =
  /^(?: \w+){0,2} (?:screen\w*|test\w*|gene\w*|serology|level|activity|assay|work.?up)(?: was| is|:)? (?:negative|normal|clear)\b|^\W+(?:outgrown|grew out)/i;

function inNote(signs: Signs, id: string, ever: boolean) {
  const mentions = (
    id === 'pregnancy'
      ? pregnancyMentions(signs)
      : [
          ...(conceptOf(id) ? signs.find(id) : []),
          ...impliedIn(signs.text, id).map(signs.matchAt),
        ]
  )
    .map((match) => ({
      span: signs.spanOf(match),
      ...signs.assertionOf(match),
    }))
    .filter(({ hypothetical, otherPerson }) => !hypothetical && !otherPerson)
    .filter(({ span }) => !DISOWNED.test(signs.text.slice(span.end)));
  const isOver = ({ resolved, historical }: (typeof mentions)[number]) =>
    !ever && (resolved || (lapses(id) && historical));
  return {
    spans: mentions
      .filter((each) => !each.negated && !isOver(each))
      .map(({ span }) => span),
    isEnded: mentions.some(
      (each) => isOver(each) || (lapses(id) && each.negated),
    ),
  };
}

const isDisowned = oncePer(({ excerpt, end, sentence }: Dated<ProblemFact>) =>
  DISOWNED.test(excerpt.slice(end - sentence.start)),
);

const problemsAbout = (context: SafetyContext, ids: string[]) =>
  factsAbout(context.facts, ids).filter(
    (fact): fact is Dated<ProblemFact> =>
      fact.kind === 'problem' && fact.status !== 'family' && !isDisowned(fact),
  );

function inRecord(signs: Signs, id: string, ever: boolean) {
  const mentions = [
    ...impliedInRecord(signs.context, id),
    ...problemsAbout(signs.context, [id]),
  ].sort((a, b) => a.date.localeCompare(b.date));
  const at = mentions.findLastIndex(
    ({ status, date }) =>
      status !== 'ruled-out' &&
      !(
        status === 'suspected' &&
        daysSince(date, signs.context.today) > SUSPICION_DAYS
      ) &&
      (ever || status !== 'resolved'),
  );
  const had = mentions[at];
  if (!had || !stillCounts(id, had, signs.context.today)) return undefined;
  if (
    lapses(id) &&
    had.status === 'past' &&
    conceptOf(id)?.kind !== 'procedure'
  )
    return undefined;
  const isUndone = mentions
    .slice(at + 1)
    .filter((later) => later.id === had.id)
    .some((later) =>
      later.status === 'ruled-out'
        ? disproves(later, had.date) || had.status === 'suspected' || lapses(id)
        : later.status === 'resolved',
    );
  return isUndone ? undefined : had;
}

function hasPregnancyEnded(signs: Signs, since: string) {
  const isToldHere = [...ENDS_PREGNANCY, 'after giving birth'].some((id) =>
    signs
      .find(id)
      .some((match) => !Object.values(signs.assertionOf(match)).includes(true)),
  );
  return (
    isToldHere ||
    problemsAbout(signs.context, ENDS_PREGNANCY).some(
      ({ date, status }) =>
        date > since && status !== 'ruled-out' && status !== 'suspected',
    )
  );
}

function readCondition(
  signs: Signs,
  id: string,
  ever: boolean,
): Party | undefined {
  if (id === 'may conceive') return mayConceive(signs);
  if (id === 'pregnancy' && signs.evidenceOf('just delivered'))
    return undefined;
  const { spans, isEnded } = inNote(signs, id, ever);
  const recorded = isEnded
    ? undefined
    : (inRecord(signs, id, ever) ??
      (id === 'pregnancy' ? gestationOnRecord(signs.context) : undefined));
  const fact =
    recorded &&
    id === 'pregnancy' &&
    (hasPregnancyEnded(signs, recorded.date) ||
      isPastTerm(recorded, signs.context.today))
      ? undefined
      : recorded;
  if (spans.length === 0 && !fact) return undefined;
  return {
    id,
    label: `${ever ? 'a history of ' : ''}${conceptOf(id)?.name ?? id}`,
    news: fact ? undefined : 'learnt',
    spans,
    facts: fact ? [fact] : [],
  };
}

/** Many rules ask about the same condition. */
const alreadyRead = oncePer<Signs, Map<string, Party | undefined>>(
  () => new Map(),
);

/** A condition that the patient has, by the text or the record. With `ever`, one that has healed counts too. */
export function findCondition(signs: Signs, id: string, ever: boolean) {
  const [read, key] = [alreadyRead(signs), `${id} ${ever}`];
  if (!read.has(key)) read.set(key, readCondition(signs, id, ever));
  return read.get(key);
}
