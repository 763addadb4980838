import { classesOf } from '../../drugs/index.ts';
import type { Span } from '../../text/index.ts';
import { ancestorsOf, isA } from '../../vocabulary/index.ts';
import type { Signs } from '../signs/index.ts';
import type { Use } from './use.ts';

const NEEDS_IODINATED_CONTRAST = [
  'ct pulmonary angiogram',
  'ct coronary angiogram',
  'coronary angiogram',
  'ct angiogram',
  'angiogram',
  'intravenous urogram',
];
const WORN_OR_APPLIED = ['latex', 'adhesive', 'lanolin'];
const LIVE_BRANDS = /zostavax|fluenz|flumist|laiv/;
const BRAND_REACH = 12;

const ORDERED =
  /\b(?:giv(?:e|en|ing)|gave|administer(?:ed)?|book(?:ed)?|arrang(?:e|ed|ing)|request(?:ed)?|order(?:ed)?|schedul(?:e|ed)|plan(?:ned)?|will|today|tomorrow|consented|listed|proceed|us(?:e|ed|ing)|insert(?:ed)?|fit(?:ted)?|appl(?:y|ied)|supplied|placed|sited|passed|dressed|secured|covered|closed|worn|can|safe|start(?:ed)?|prescribed?|continue|tak(?:e|es|ing)|mg|daily)\b/i;
const BOOKED =
  /\b(?:book|arrang|request|order|schedul|plan|will|need|refer|listed|consented|proceed|await|today|tomorrow|next)/i;
const NOT_GOING_AHEAD =
  /\b(?:avoid(?:ed)?|contra-?indicated|declined?|defer(?:red)?|cancel(?:led)?|withh[eo]ld|cannot|can't|unsuitable|exemption|not (?:used|given|suitable|needed|for)|rather than|instead of|show(?:s|ed))\b/i;
const ABOUT_THE_ALLERGY =
  /^[\s-]*(?:free|allerg|anaphyla|sensitiv|precaution|safe)|\bnon[\s-]?$/i;
const ALLERGY_WORDS = /allerg|anaphyla|react|sensitiv/i;

function keysOf(id: string, written: string): string[] | undefined {
  if (NEEDS_IODINATED_CONTRAST.includes(id) || written.startsWith('ct urogra'))
    return ['iodinated contrast', ...classesOf('iodinated contrast')];
  if (WORN_OR_APPLIED.includes(id)) return [id];
  if (!isA(id, 'vaccine')) return undefined;
  return [
    id,
    ...ancestorsOf(id),
    ...(LIVE_BRANDS.test(written) ? ['live vaccine'] : []),
  ];
}

/** A use for something that the drug table does not hold, read from the words of its sentence. */
export function productAt(signs: Signs, span: Span, keys: string[]): Use[] {
  const { text } = signs;
  const around = signs.sentenceAt(span.start);
  const [before, after] = [
    text.slice(around.start, span.start),
    text.slice(span.end, around.end),
  ];
  const clause = before.split(/[;,]| so /).at(-1)!;
  if (
    ABOUT_THE_ALLERGY.test(after) ||
    ABOUT_THE_ALLERGY.test(` x ${before}`) ||
    ALLERGY_WORDS.test(clause)
  )
    return [];
  const sentence = text.slice(around.start, around.end);
  const { negated, historical, otherPerson } = signs.assertionOf(
    signs.matchAt(span),
  );
  const isOrdered =
    (keys[0] === 'iodinated contrast' ? BOOKED : ORDERED).test(sentence) &&
    !NOT_GOING_AHEAD.test(clause + after);
  const label = text.slice(span.start, span.end).toLowerCase();
  return [
    {
      id: keys[0]!,
      label,
      ingredients: [],
      keys: new Set([label, ...keys]),
      intent:
        isOrdered && !negated && !historical && !otherPerson ? 'new' : 'none',
      isLocal: false,
      sentence,
      spans: [{ start: span.start, end: span.end }],
      facts: [],
    },
  ];
}

/** Vaccines, scans that need contrast, and materials such as latex. */
export const productsInNote = (signs: Signs) =>
  signs.concepts.flatMap((mention) => {
    // "Shingles vaccine (Zostavax)" is one product, and the brand says that it is live.
    const written = signs.text
      .slice(mention.start, mention.end + BRAND_REACH)
      .toLowerCase();
    const keys = keysOf(mention.id, written);
    return keys ? productAt(signs, mention, keys) : [];
  });
