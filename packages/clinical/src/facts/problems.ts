import { cueFinder, within, wordSet, type Span } from '../text/index.ts';
import { conceptOf, isA, type Concept } from '../vocabulary/index.ts';
import { isOnlyTestedFor, namesNoDiagnosis } from './non-diagnoses.ts';
import {
  bounds,
  quote,
  rangeOf,
  statedDateOf,
  wordsBetween,
  type Named,
  type Reading,
  type ReadSentence,
} from './reading.ts';
import type { ProblemFact } from './types.ts';

const findCues = cueFinder({
  intended: `
    refer|referred|referral|referring|listed|list|booked|scheduled|candidate|due|consented|waiting|assessment|plan|plans [her|him] for,
    awaiting|awaits|consider|considering|discuss|discussed|offered|declined|declines|refused|want|recommend|recommends|recommended|needs|need|will|wants|planning|planned|may|might|arrange|trying|option|options,
    decided|advised against, refrained from, asked|asks|asking|thinking|talk|talked|talking about, suitable|fit|eligible|keen for`,
  intendedAfter: `planned|booked|scheduled|declined|discussed|offered|recommended|cancelled|postponed|advised|considered|ordered|requested|overdue|due|referral|starts|indicated, not indicated|required|needed|necessary|pursued|done|performed`,
  topic: `specialist|psychiatrist|office|assessment|unit|ward|clinic|nurse|team|service|review|check|screen|screening|test|tests|testing|score|risk|education|protocol|pathway|markers|questionnaire|register|labs|panel|workup|adviser|allowance|warning|warnings|precautions`,
  feared: `could|may|might well be, worry|fear is`,
  fearedAfter: `needs|need excluding|ruling_out, until proven otherwise`,
  died: `died of|from|with`,
  over: `now|since|fully|completely resolved|settled|cleared|healed, spontaneously closed`,
  dismissed: `ruled|rules out, excluded, not, rather than`,
  disowned: `doesnt|does_not have, never had, has never had, never been diagnosed with`,
  retracted: `
    disproved|disproven|refuted, [was] [a] misdiagnosed|misdiagnosis,
    diagnosis [is|was|has_been] removed|withdrawn|revised|retracted|wrong|incorrect, removed from [the] problem|register|record, entered|coded in error`,
});

const SIDES: Record<string, ProblemFact['side']> = {
  left: 'left',
  l: 'left',
  lt: 'left',
  right: 'right',
  r: 'right',
  rt: 'right',
  bilateral: 'bilateral',
  bilat: 'bilateral',
};
const PROBLEM_KINDS = new Set(['condition', 'procedure', 'device']);
const NOT_BLOOD = wordSet(
  'wife husband spouse partner boyfriend girlfriend friend neighbour neighbor colleague coworker contact carer cares friends neighbours neighbors',
);
// Not the operation D&C.
const DISCONTINUE = /^d\/c$/i;
const NEAR = 3;

function readStatus(
  reading: Reading,
  sentence: ReadSentence,
  mention: Span,
  concept: Concept,
): Pick<ProblemFact, 'status' | 'denial'> | undefined {
  const assertion = reading.assertionOf(mention);
  const { tokens } = sentence;
  const { first, next } = rangeOf(tokens, mention);
  const cues = findCues(tokens);
  const isClose = (from: number, to: number) =>
    from <= to &&
    to - from <= NEAR &&
    !wordsBetween(tokens, from, to).some(
      (word) => word === ',' || word === ';',
    );
  const has = (role: string, test: (cue: (typeof cues)[number]) => boolean) =>
    cues.some((cue) => cue.roles.some((each) => each === role) && test(cue));
  const isEvent = concept.kind !== 'condition' || isA(concept.id, 'pregnancy');

  if (
    assertion.hypothetical ||
    mention.end > sentence.end ||
    namesNoDiagnosis(reading, sentence, mention, concept)
  )
    return undefined;
  if (assertion.otherPerson) {
    const isUnrelated = wordsBetween(tokens, 0, first).some((word) =>
      NOT_BLOOD.has(word),
    );
    return assertion.negated || isUnrelated || concept.kind !== 'condition'
      ? undefined
      : { status: 'family' };
  }
  // The record is of someone living, so this is a person known only by name.
  if (has('died', (cue) => isClose(cue.next, first))) return undefined;
  if (has('retracted', (cue) => isClose(next, cue.first)))
    return { status: 'ruled-out', denial: 'retraction' };
  if (assertion.negated) {
    const isDisowned = has('disowned', (cue) => cue.next === first);
    const isExcluded = has(
      'dismissed',
      (cue) =>
        cue.next === first ||
        (cue.first >= next && tokens[cue.first]!.word !== 'not'),
    );
    if (isDisowned && (isExcluded || concept.course === 'long-term'))
      return { status: 'ruled-out', denial: 'retraction' };
    // "No dialysis" does not undo an earlier one.
    if (concept.kind !== 'condition') return undefined;
    return {
      status: 'ruled-out',
      denial: isDisowned || isExcluded ? 'exclusion' : undefined,
    };
  }
  if (
    isEvent &&
    (has('intended', (cue) => isClose(cue.next, first)) ||
      has('intendedAfter', (cue) => isClose(next, cue.first)))
  )
    return undefined;
  const isOver = has(
    'over',
    (cue) =>
      cue.first === next + 1 && [',', '(', '-'].includes(tokens[next]!.word),
  );
  if (assertion.resolved || isOver) return { status: 'resolved' };
  if (
    assertion.uncertain ||
    has('feared', (cue) => isClose(cue.next, first)) ||
    has('fearedAfter', (cue) => isClose(next, cue.first))
  )
    return concept.kind === 'condition' ? { status: 'suspected' } : undefined;
  if (
    has(
      'topic',
      (cue) =>
        cue.first === next && !['review', 'check'].includes(tokens[next]!.word),
    )
  )
    return undefined;
  if (isOnlyTestedFor(reading, sentence, mention, concept)) return undefined;
  if (concept.kind === 'procedure' && tokens[first - 1]?.word !== 'ongoing')
    return /\bplan\b/.test(sentence.label) && !assertion.historical
      ? undefined
      : { status: 'past' };
  const canEnd =
    concept.kind === 'condition' &&
    (concept.course !== 'long-term' || isA(concept.id, 'benign tumour'));
  return { status: assertion.historical && canEnd ? 'past' : 'active' };
}

function sideOf({ tokens }: ReadSentence, mention: Span): ProblemFact['side'] {
  const { first, next } = rangeOf(tokens, mention);
  const before = wordsBetween(tokens, first - 2, next);
  const after = wordsBetween(tokens, next, next + NEAR);
  const own = [
    ...before.slice(before.lastIndexOf(',') + 1),
    ...(after.some((word) => [',', 'and', 'to'].includes(word)) ? [] : after),
  ];
  const side = own.find((word) => Object.hasOwn(SIDES, word));
  if (side) return SIDES[side];
  // "In both eyes" gives a side, and "both metastases" a number.
  return own.includes('both') && !before.includes('both')
    ? 'bilateral'
    : undefined;
}

const PASSING_BEFORE =
  /\b(?:transient|temporary|induced|(?:single|one) episode of)$/;
const PASSING_AFTER = /^(?:[\w ]* )?, (?:which )?(?:converted|reverted)\b/;

function isPassing({ tokens }: ReadSentence, mention: Span): boolean {
  const { first, next } = rangeOf(tokens, mention);
  return (
    PASSING_BEFORE.test(wordsBetween(tokens, first - NEAR, first).join(' ')) ||
    PASSING_AFTER.test(wordsBetween(tokens, next, next + 3 * NEAR).join(' '))
  );
}

export function extractProblems(
  reading: Reading,
  concepts: Named[],
): ProblemFact[] {
  const named = concepts.filter(
    ({ id }) =>
      (PROBLEM_KINDS.has(conceptOf(id)!.kind) || id === 'pregnancy') &&
      (!isA(id, 'allergy') || id === 'anaphylaxis'),
  );
  // Shorthand with two meanings, such as ASD, is left to the passages.
  const problems = named.filter(
    (one, i) =>
      ![named[i - 1], named[i + 1]].some(
        (other) =>
          other?.start === one.start &&
          !isA(one.id, other.id) &&
          !isA(other.id, one.id),
      ),
  );
  return reading.sentences.flatMap((sentence) =>
    within(problems, sentence).flatMap((mention): ProblemFact | [] => {
      const status = readStatus(
        reading,
        sentence,
        mention,
        conceptOf(mention.id)!,
      );
      if (!status || DISCONTINUE.test(quote(reading.text, mention))) return [];
      return {
        kind: 'problem',
        ...mention,
        sentence: bounds(sentence),
        statedDate: statedDateOf(sentence, mention),
        name: quote(reading.text, mention),
        side: /left|right/.test(mention.id)
          ? undefined
          : sideOf(sentence, mention),
        isPassing: isPassing(sentence, mention) || undefined,
        ...status,
      };
    }),
  );
}
