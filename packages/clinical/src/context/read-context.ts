import { cueFinder, indexAt, type Span, type Token } from '../text/index.ts';
import { isHypothetical, isUncertain } from './certainty.ts';
import { CONTEXT_CUES } from './data/cues.ts';
import { NO_WORDS, QUESTION_OPENERS, YES_WORDS } from './data/words.ts';
import { isNegated, isResolved } from './negation.ts';
import { isOtherPerson } from './person.ts';
import type { ContextCue, Place } from './scope.ts';
import { readSentences, type ReadSentence } from './sections.ts';
import { isHistorical } from './time.ts';

export type Assertion = {
  negated: boolean;
  /** A condition, a risk, safety-net advice or an unanswered question. */
  hypothetical: boolean;
  otherPerson: boolean;
  /** Long past, or part of the background history. */
  historical: boolean;
  uncertain: boolean;
  /** It was there and has gone. */
  resolved: boolean;
};

const findCues = cueFinder(CONTEXT_CUES);

const FAMILY_SECTION = /^(?:family(?: medical)? (?:history|hx)|fhx?|f\/h)$/;
const PAST_SECTION =
  /^(?:(?:past|previous|prior) .*(?:history|hx|surger\w+|operations)|surgical history|p[ms]hx?|background)$/;
const ADVICE_SECTION =
  /safety.?net|precautions|when to|\bif\b|(?:watch|look) (?:out )?for|warning signs|^risks/;
const DENIAL_SECTION =
  /(?:denies|negative for|negatives|ruled out|no evidence of)(?: the following)?$/;
const DOUBT_SECTION = /^(?:differential|ddx)/;
const SPEAKER_AND_FILLERS = new Set([
  ...'():,',
  'doctor',
  'patient',
  'um',
  'uh',
  'oh',
  'well',
  'so',
  'and',
  'okay',
  'ok',
]);

const firstSpoken = (tokens: Token[]) =>
  tokens.find(({ word }) => !SPEAKER_AND_FILLERS.has(word))?.word ?? '';

type Options = {
  /** The day the text was written. */
  date?: string;
  /** For a caller that has already read them. */
  sentences?: ReadSentence[];
};

/** Reads a text once, then says how each mention in it is meant. */
export function readContext(
  text: string,
  { date, sentences = readSentences(text, date) }: Options = {},
): (span: Span) => Assertion {
  const cuesOf: ContextCue[][] = [];
  const tokensOf = (index: number) => sentences[index]?.tokens ?? [];

  /** In a dialogue, "Any chest pain?" means whatever the reply says. */
  function replyTo(index: number): 'yes' | 'no' | 'open' | undefined {
    const tokens = tokensOf(index);
    if (tokens.at(-1)?.word !== '?') return undefined;
    const reply = firstSpoken(tokensOf(index + 1));
    if (YES_WORDS.has(reply)) return 'yes';
    if (!QUESTION_OPENERS.has(firstSpoken(tokens))) return undefined;
    return NO_WORDS.has(reply) ? 'no' : 'open';
  }

  function assess(span: Span): Assertion {
    const index = Math.max(0, indexAt(sentences, span.start));
    const sentence = sentences[index];
    const section =
      sentence?.kind === 'heading' ? '' : (sentence?.section ?? '');
    const tokens = tokensOf(index);
    const cues = (cuesOf[index] ??= findCues(tokens));
    const first = indexAt(tokens, span.start - 1) + 1;
    const place: Place = {
      text,
      tokens,
      cues,
      first,
      next: Math.max(first, indexAt(tokens, span.end - 1) + 1),
    };
    const reply = replyTo(index);
    return {
      negated:
        reply === 'no' || DENIAL_SECTION.test(section) || isNegated(place),
      hypothetical:
        reply === 'open' ||
        ADVICE_SECTION.test(section) ||
        isHypothetical(place),
      otherPerson: FAMILY_SECTION.test(section) || isOtherPerson(place),
      historical:
        PAST_SECTION.test(section) ||
        isHistorical(place, sentence?.dates ?? [], date),
      uncertain: DOUBT_SECTION.test(section) || isUncertain(place),
      resolved: isResolved(place),
    };
  }

  const assessed = new Map<number, Assertion>();
  return (span) => {
    const key = span.start * (text.length + 1) + span.end;
    if (!assessed.has(key)) assessed.set(key, assess(span));
    return assessed.get(key)!;
  };
}
