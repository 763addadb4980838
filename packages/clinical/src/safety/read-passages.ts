import { overlaps, overlapsAny, within, type Span } from '../text/index.ts';
import { currentPhrases, readSigns } from './signs/index.ts';
import type { SafetyContext } from './types.ts';
import { checkSigns } from './check-text.ts';
import { SIGNS_IN_RULES } from './red-flags/rules.ts';
import { totalOf, weigh } from './red-flags/weigh.ts';

/** A few sentences, with what the rules make of them. */
export type ReadPassage = Span & {
  /** The phrases that are about this patient now. */
  current: Span[];
  /** The words inside those phrases, and outside them. */
  currentStems: string[];
  otherStems: string[];
  /** The signs that it shows, and those of the history. */
  signs: string[];
  /** Points for warning signs and for reassurance, both positive. */
  warning: number;
  reassurance: number;
  hasResults: boolean;
  /** A rule already asks for escalation here. */
  isFlagged: boolean;
};

const PASSAGE_LENGTH = 400;
/** A signature or a last few words mean nothing alone. */
const SHORTEST_ENDING = 80;

function joinSentences(sentences: Span[]): Span[] {
  const passages: Span[] = [];
  for (const { start, end } of sentences) {
    const open = passages.at(-1);
    const isScrap = sentences.at(-1)!.end - start < SHORTEST_ENDING;
    if (open && (isScrap || end - open.start <= PASSAGE_LENGTH)) open.end = end;
    else passages.push({ start, end });
  }
  return passages;
}

export function readPassages(
  text: string,
  context: SafetyContext,
): ReadPassage[] {
  const signs = readSigns(text, context);
  const phrases = currentPhrases(signs);
  const flagged = checkSigns(signs).flatMap(({ escalate, spans }) =>
    escalate ? spans : [],
  );
  return joinSentences(signs.sentences).map((passage) => {
    const current = within(phrases, passage);
    const weighed = weigh(signs, passage).filter(
      ({ points, spans, facts }) =>
        points < 0 ||
        facts.length > 0 ||
        spans.some((span) => current.some((each) => overlaps(each, span))),
    );
    const terms = within(signs.terms, passage).filter(
      ({ value }) => value === undefined,
    );
    const stems = (areCurrent: boolean) =>
      terms
        .filter((term) => overlapsAny(current, term) === areCurrent)
        .map(({ stem }) => stem);
    return {
      ...passage,
      current,
      currentStems: stems(true),
      otherStems: stems(false),
      signs: SIGNS_IN_RULES.filter((name) => {
        const { spans = [], facts = [] } = signs.evidenceOf(name) ?? {};
        return (
          facts.length > 0 || spans.some((span) => overlaps(span, passage))
        );
      }),
      warning: totalOf(weighed.filter(({ points }) => points > 0)),
      reassurance: -totalOf(weighed.filter(({ points }) => points < 0)),
      hasResults: within(signs.results, passage).length > 0,
      isFlagged: flagged.some((span) => overlaps(span, passage)),
    };
  });
}
