import { indexAt, spanOf, type Span } from '../../text/index.ts';
import type { Reading } from '../reading.ts';
import type { MedicineFact } from '../types.ts';

const oneOf = (list: string) => `(?:${list.trim().split(/,\s+/).join('|')})`;

const PART = oneOf('lips?, tongue, throat, face, facial, eyes, eyelids');
const REACTION = new RegExp(
  String.raw`(?<!\bfor )\b${oneOf(String.raw`
    hives, urticari\w+, welts, wheals, anaphyla\w+, angio-?o?edema, bronchospasm, dystoni\w+,
    ${PART} (?:\w+ ){0,2}(?:swell\w*|swollen|puff\w+|balloon\w+|blew up|clos\w+|tight\w*),
    (?:swollen|swelling of (?:the|his|her)) ${PART}, went blue, (?:couldn.t|could not) breathe,
    eyes rolled, (?:widespread|itchy|maculopapular|blistering|drug) rash, rash all over, came out in`)}`,
  'gi',
);
const BLAMED = new RegExp(
  String.raw`\b${oneOf(String.raw`
    (?:never|not|won.t|don.t|mustn.t) (?:\w+ ){0,4}again, stopped, discontinued, withdrawn, avoid in future,
    (?:minutes?|mins?|hours?|days?) (?:later|after|of|into), that (?:evening|night), next (?:day|morning),
    (?:first|second|third) dose`)}\b`,
  'i',
);
const OTHER_CAUSE =
  /\b(?:sting|stung|wasp|bee|nuts?|peanuts?|hay ?fever|food|ate|eating|prawns?|shellfish|hereditary|idiopathic|chronic|viral|scabies|contact|unrelated|not (?:due|thought|an? |drug|allerg)|coinciden\w+)/i;
const FOLLOWS_DRUG = /\b(?:after|into)(?: \w+){0,3} $/i;
const KEPT_ON = /\b(?:continu|unchanged|repeat|refill)/i;
const SENTENCES_AROUND = 2;

/** Marks the medicine blamed for a reaction that is told as a story: "Tried naproxen. That evening her lips swelled." */
export function markReactions(
  { text, sentences, assertionOf }: Reading,
  facts: MedicineFact[],
): MedicineFact[] {
  const inOrder = facts.toSorted((a, b) => a.start - b.start);

  function blamedFor(sign: Span): MedicineFact | undefined {
    const { negated, hypothetical, otherPerson } = assertionOf(sign);
    if (negated || hypothetical || otherPerson) return undefined;
    const at = Math.max(0, indexAt(sentences, sign.start));
    const around = sentences.slice(
      Math.max(0, at - SENTENCES_AROUND),
      at + SENTENCES_AROUND + 1,
    );
    const story = text.slice(around[0]!.start, around.at(-1)!.end);
    if (!BLAMED.test(story) || OTHER_CAUSE.test(story)) return undefined;
    const place = indexAt(inOrder, sign.start);
    const [before, after] = [inOrder[place], inOrder[place + 1]];
    if (
      after &&
      after.start < sentences[at]!.end &&
      FOLLOWS_DRUG.test(text.slice(sign.end, after.start))
    )
      return after;
    if (!before || before.start < around[0]!.start) return undefined;
    const { start, end } = before.sentence;
    return KEPT_ON.test(text.slice(start, end)) ? undefined : before;
  }

  const blamed = new Set(
    Array.from(text.matchAll(REACTION), (match) => blamedFor(spanOf(match))),
  );
  return facts.map((fact) =>
    blamed.has(fact) ? { ...fact, isBlamed: true } : fact,
  );
}
