import { cueFinder, within, type Span } from '../text/index.ts';
import { conceptOf, isA, type Concept } from '../vocabulary/index.ts';
import {
  bounds,
  daysBetween,
  quote,
  rangeOf,
  statedDateOf,
  wordsBetween,
  type Reading,
  type ReadSentence,
} from './reading.ts';
import type {
  Dated,
  DatedFact,
  Problem,
  ProblemFact,
  ProblemStatus,
} from './types.ts';

const findCues = cueFinder({
  intended: `
    refer|referred|referral|referring|listed|list|booked|scheduled|candidate|due|consented|waiting|assessment|plan|plans [her|him] for,
    awaiting|awaits|consider|considering|discuss|discussed|offered|declined|declines|refused|recommend|recommended|needs|need|will|wants|planning|planned|may|might|arrange|trying|option|options`,
  intendedAfter: `planned|booked|scheduled|declined|discussed|offered|recommended|cancelled|postponed|advised|considered`,
  topic: `clinic|nurse|team|service|review|check|screen|screening|test|tests|testing|score|risk|education|protocol|pathway|markers|questionnaire|register`,
  dismissed: `
    ruled|rules out, excluded, disproved|disproven|refuted, misdiagnosed|misdiagnosis, not, doesnt|does_not|did_not have, never had, rather than`,
  retracted: `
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
  both: 'bilateral',
};
const PROBLEM_KINDS = new Set(['condition', 'procedure', 'device']);
const NEAR = 3;

function readStatus(
  reading: Reading,
  sentence: ReadSentence,
  mention: Span,
  concept: Concept,
): Pick<ProblemFact, 'status' | 'firm'> | undefined {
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
    cues.some((cue) => cue.roles[0] === role && test(cue));
  const isEvent = concept.kind !== 'condition' || isA(concept.id, 'pregnancy');

  if (assertion.hypothetical) return undefined;
  if (assertion.otherPerson)
    return assertion.negated ? undefined : { status: 'family' };
  if (has('retracted', (cue) => isClose(next, cue.first)))
    return { status: 'ruled-out', firm: true };
  if (assertion.negated) {
    if (concept.kind !== 'condition') return undefined;
    return {
      status: 'ruled-out',
      firm:
        has(
          'dismissed',
          (cue) =>
            cue.next === first ||
            (cue.first >= next && tokens[cue.first]!.word !== 'not'),
        ) || undefined,
    };
  }
  if (
    isEvent &&
    (has('intended', (cue) => isClose(cue.next, first)) ||
      has('intendedAfter', (cue) => isClose(next, cue.first)))
  )
    return undefined;
  if (assertion.resolved) return { status: 'resolved' };
  if (assertion.uncertain)
    return concept.kind === 'condition' ? { status: 'suspected' } : undefined;
  if (
    has(
      'topic',
      (cue) =>
        cue.first === next && !['review', 'check'].includes(tokens[next]!.word),
    )
  )
    return undefined;
  if (concept.kind === 'procedure')
    return /\bplan\b/.test(sentence.label) && !assertion.historical
      ? undefined
      : { status: 'past' };
  return {
    status:
      assertion.historical &&
      concept.course !== 'long-term' &&
      concept.kind === 'condition'
        ? 'past'
        : 'active',
  };
}

function sideOf({ tokens }: ReadSentence, mention: Span): ProblemFact['side'] {
  const { first, next } = rangeOf(tokens, mention);
  const before = wordsBetween(tokens, first - 2, next);
  const after = wordsBetween(tokens, next, next + NEAR);
  const own = [
    ...before.slice(before.lastIndexOf(',') + 1),
    ...(after.includes(',') || after.includes('and') ? [] : after),
  ];
  return own
    .map((word) => (Object.hasOwn(SIDES, word) ? SIDES[word] : undefined))
    .find(Boolean);
}

export function extractProblems(
  reading: Reading,
  concepts: (Span & { id: string })[],
): ProblemFact[] {
  const problems = concepts.filter(
    ({ id }) => PROBLEM_KINDS.has(conceptOf(id)!.kind) && !isA(id, 'allergy'),
  );
  return reading.sentences.flatMap((sentence) =>
    within(problems, sentence).flatMap((mention): ProblemFact | [] => {
      const status = readStatus(
        reading,
        sentence,
        mention,
        conceptOf(mention.id)!,
      );
      if (!status) return [];
      return {
        kind: 'problem',
        ...mention,
        sentence: bounds(sentence),
        statedDate: statedDateOf(sentence, mention),
        name: quote(reading.text, mention),
        side: sideOf(sentence, mention),
        ...status,
      };
    }),
  );
}

const DAYS_ACTIVE = {
  'long-term': Infinity,
  'major-event': 90,
  'self-limiting': 42,
  unknown: 365,
};
const DAYS_PREGNANT = 280;
const DAYS_SUSPECTED = 365;
const STATUS_ORDER: ProblemStatus[] = [
  'active',
  'suspected',
  'past',
  'resolved',
  'family',
  'ruled-out',
];

/** Whether a fact overrules what was known. Doubt does not undo a diagnosis, and neither does "no angina" at a review. */
function overrules(fact: ProblemFact, known: ProblemStatus): boolean {
  if (fact.status === 'ruled-out')
    return known === 'suspected' || fact.firm === true;
  if (fact.status === 'suspected') return known === 'ruled-out';
  if (fact.status === 'past')
    return known === 'suspected' || known === 'ruled-out';
  return fact.status !== known;
}

function afterLapse(problem: Problem, today: string): Problem | [] {
  const concept = conceptOf(problem.id);
  const age = daysBetween(problem.lastSeen, today);
  if (problem.status === 'suspected' && age > DAYS_SUSPECTED) return [];
  const limit = isA(problem.id, 'pregnancy')
    ? DAYS_PREGNANT
    : DAYS_ACTIVE[concept?.course ?? 'unknown'];
  return problem.status === 'active' && age > limit
    ? { ...problem, status: 'past' }
    : problem;
}

/** Each problem's state, active ones first. An illness that passes by itself lapses to `past`. */
export function reconcileProblems(
  facts: DatedFact[],
  today = facts.at(-1)?.date ?? '',
): Problem[] {
  const problems = new Map<string, Problem>();
  for (const fact of facts.filter(
    (each): each is Dated<ProblemFact> =>
      each.kind === 'problem' && each.date !== '' && !each.restated,
  )) {
    const { id, status, side, date } = fact;
    const key = status === 'family' ? `family ${id}` : id;
    const known = problems.get(key);
    const since =
      fact.statedDate && fact.statedDate < date ? fact.statedDate : date;
    const isRecounted =
      known?.status === 'resolved' &&
      status === 'active' &&
      (since < known.since || known.sources[0]!.entryId === fact.entryId);
    if (!known || (overrules(fact, known.status) && !isRecounted)) {
      if (known || status !== 'ruled-out' || fact.firm) {
        problems.set(key, {
          id,
          name: conceptOf(id)?.name ?? fact.name,
          status,
          side: side ?? known?.side,
          since,
          lastSeen: date,
          sources: [fact],
        });
      }
    } else if (status === known.status) {
      Object.assign(known, {
        lastSeen: date,
        since: since < known.since ? since : known.since,
        side: known.side ?? side,
      });
      if (known.sources[0]!.entryId !== fact.entryId) known.sources[1] = fact;
    }
  }
  const all = [...problems.values()].flatMap((problem) =>
    afterLapse(problem, today),
  );
  // "Diabetes" adds nothing beside "type 2 diabetes".
  const isImplied = (problem: Problem) =>
    all.some(
      (other) =>
        other.id !== problem.id &&
        isA(other.id, problem.id) &&
        (other.status === problem.status ||
          (other.status === 'active' && problem.status !== 'family')),
    );
  return all
    .filter((problem) => !isImplied(problem))
    .sort(
      (a, b) =>
        STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
        b.lastSeen.localeCompare(a.lastSeen),
    );
}
