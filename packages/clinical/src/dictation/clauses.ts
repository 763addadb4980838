import {
  splitSentences,
  trimSpan,
  type Sentence,
  type Span,
} from '../text/index.ts';
import { anyOf, phrases } from './patterns.ts';

const SUBJECT = anyOf(
  "i, i'm, i'll, i'd, i've, we, we'll, we're, you, you're, your, he, she, there, there's, it, it's, that's, let's, let me",
);
const NEW_CLAUSE = phrases(
  `(?:okay|alright|all right|yeah)(?= (?:so|and|now|well|okay|alright|yeah|${SUBJECT})\\b), (?:so|now|and|but|and then|and so) (?:${SUBJECT}|what|how|on|for your|if|any),
  (?:(?:and|so|now) )?(?:do|did|have|are|were) your?, does (?:it|that|this), any (?:other|questions), there (?:is|are) (?:a|an|some|also), i (?:do n't|don't) think, i think (?:you|that|this|we), how (?:long|about|many|often), on (?:your|the) (?:\\w+ ){1,3}exam, on examination, subjective, objective, assessment(?! and), impression, plan(?! (?:updated|given|reviewed|agreed|in place)), temperature, blood pressure, start, stop, continue, increase, reduce, review(?= (?:in|if|after|with|next|tomorrow)), refer, there (?:is|are) no,
  i (?:do n't|don't|do not|do) (?:see|appreciate|hear|feel|notice), i'm (?:also )?(?:gon na|gonna|going to), i (?:want|would like) you, let's, let me, you (?:can|should|also|do have|have a|have some), your \\w+(?: \\w+)? (?:is|are|looks?|sounds?)`,
  'gi',
);
/** One who dictates leaves out "he is" and "there is", so a clause opens with what it is about. */
const NEW_ITEM = phrases(
  `${NEW_CLAUSE.source}, (?:he|she) (?:is|has|was|had|says|feels|denies), denies, never smoked, (?:ex|non)[ -]smoker, temp, bp, pulse, sats, weight(?= (?:is|\\d|\\w+ (?:point|kilos))), (?:heart|resp\\w*) rate, peak flow, cap(?:illary)? refill,
  (?:chest|lungs|abdo\\w*|throat|calf|calves) (?:is |are )?(?:clear|soft|red), (?:most )?likely, probabl[ey], query, (?:poorly|well) controlled, concerned about, consistent with,
  switch, prescribed?, advised?, (?:delayed )?(?:script|prescription) for, urgent, discussed, safety net\\w*, follow up in, return if`,
  'gi',
);
/** After these the thought is not finished. */
const GOES_ON =
  /\b(?:and|so|but|now|then|that|think|if|when|because|what|how|where|which|why|long|much|many|often|like|means|sure|is|are|was|feel|looks?|or|whether|until|unless|said|know|to|see|but|can|could|may|might|should|will|would|not|never|no|the|a|an|his|her|my|your|you|i|we|he|she|they|also|of|for|high|low|raised|treatment|care|action|most|more|less|with|on|examination|at|in|\w+['’]\w+)\s$/i;
const CONDITION = /\b(?:if|unless|in case)\b/i;
const RUN_ON_CHARS = 200;
const SHORTEST_RUN_ON = 40;
const SHORTEST_CLAUSE = 12;
const LONGEST_CONDITION = 200;

/** Cuts speech that came with no punctuation. A condition stays with what follows it. */
export function splitRunOn(
  text: string,
  span: Span,
  opening = NEW_CLAUSE,
): Span[] {
  const said = text.slice(span.start, span.end);
  if (said.length < SHORTEST_RUN_ON) return [span];
  const starts = [0];
  for (const { index } of said.matchAll(opening)) {
    const clause = said.slice(starts.at(-1), index);
    const awaitsOutcome =
      CONDITION.test(clause) && clause.length < LONGEST_CONDITION;
    if (
      clause.length >= SHORTEST_CLAUSE &&
      !GOES_ON.test(clause) &&
      !awaitsOutcome
    )
      starts.push(index);
  }
  return starts.map((start, at) =>
    trimSpan(text, {
      start: span.start + start,
      end: span.start + (starts[at + 1] ?? said.length),
    }),
  );
}

export const isUnpunctuated = (text: string) =>
  (text.match(/[.?!,](?:\s|$)/g)?.length ?? 0) < text.length / RUN_ON_CHARS / 2;

export function sentencesOfSpeech(text: string): Sentence[] {
  const sentences = splitSentences(text);
  return isUnpunctuated(text)
    ? sentences.flatMap((sentence) =>
        splitRunOn(text, sentence, NEW_ITEM).map((span, at) => ({
          ...sentence,
          ...span,
          opens: at ? undefined : sentence.opens,
        })),
      )
    : sentences;
}
