import { conceptOf } from '@clinical-record/clinical/vocabulary';
import type { Mention, SentenceMatch } from './match-sentence.ts';
import { SYNONYM, type Need } from './question/needs.ts';
import { isSubject, type Query } from './question/parse-question.ts';

const DOSE =
  /\d\s?(?:[mµμ]?g|mcg|micrograms?|milligrams?|units?|i\.?u|ml|gy|%|puffs?|drops?|tablets?|capsules?)(?![a-z])|\b(?:one|two|three|four|half a) (?:puffs?|drops?|tablets?|capsules?)/i;
const NUMBER =
  /(?<![\p{L}\d/.-])(?!(?:19|20)\d\d\b|\d+\/\d+\/\d)\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|twice|single)\b/iu;
const VERDICT =
  /\b(?:normal|negative|positive|neg|pos|detected|undetectable|raised|elevated|low|high|clear|unremarkable|nad|stable|satisfactory|(?:non-?)?reactive|in range)\b/i;
const REASON =
  /\b(?:because|due to|owing to|as|since|secondary to|2ary|caused?|related|induced|given|so|for|after|reason|source|likely|attributed|provoked|triggered)\b/i;
const ONLY_ARRANGED =
  /\b(?:order(?:ed)?|request(?:ed)?|arranged?|book(?:ed)?|due|overdue|await(?:ed|ing)|pending|scheduled|planned|recommend(?:ed)?|consider(?:ed)?|offered|declined|send|sent|will|to be|not indicated|monitor(?:ing)?|check|recheck)\b/i;
/** A value stands within this many characters of its name. */
const VALUE_REACH = 45;

export const isKind = (need: Need, ...kinds: string[]) =>
  need.concepts.some((id) => kinds.includes(conceptOf(id)!.kind));

/** What a query is about. A clause such as "and why?" is about what came before it. */
export function subjectsOf({ needs, background }: Query) {
  const own = needs.filter(isSubject);
  return own.length > 0 ? own : background;
}

/** The thing asked about comes first in a question, and what narrows it down comes after. */
export const headOf = (query: Query): Need | undefined =>
  subjectsOf(query).find(({ role }) => role === 'term') ?? subjectsOf(query)[0];

export type AnswerKind = 'dose' | 'quantity' | 'result' | 'reason';

export function answerKindOf(query: Query): AnswerKind | undefined {
  const head = headOf(query);
  if (query.asks.has('reason')) return 'reason';
  if (query.asks.has('dose')) return 'dose';
  if (query.asks.has('quantity')) return 'quantity';
  const isAboutTest =
    head &&
    isKind(head, 'test') &&
    !query.asks.has('yesOrNo') &&
    !query.asks.has('date');
  return isAboutTest ? 'result' : undefined;
}

function textAround({ sentence }: SentenceMatch, { terms }: Mention) {
  const { body } = sentence.passage.entry;
  return terms
    .map(({ start, end }) =>
      [
        body.slice(Math.max(sentence.start, start - VALUE_REACH), start),
        body
          .slice(end, sentence.end)
          .replace(/\s+/g, ' ')
          .slice(0, VALUE_REACH),
      ].join(' '),
    )
    .join(' ');
}

/** Whether a sentence holds the kind of answer that is asked for, and does not only name the subject. */
export function holdsAnswerKind(query: Query, match: SentenceMatch): boolean {
  const head = match.mentions.find(({ need }) => need === headOf(query));
  const { text } = match.sentence;
  const near = head && head.own >= SYNONYM ? textAround(match, head) : text;
  switch (answerKindOf(query)) {
    case 'dose':
      return DOSE.test(near);
    case 'quantity':
      return NUMBER.test(near) || VERDICT.test(near);
    case 'result':
      return VERDICT.test(near) || !ONLY_ARRANGED.test(near);
    case 'reason':
      return REASON.test(text);
    default:
      return true;
  }
}
