import { neighbourOf, placesIn, saySame, type Place } from './places.ts';
import { quoted, type Read } from './read.ts';

const PARTS_CLAIMS = /[,;:()]|\b(?:and|or|nor|but|while|whereas|although)\b/i;
const GIVES_REASON = /\b(?:because|(?:due|owing|secondary) to)\b/i;

/** A note tells a cause first, and its effect at most `reach` sentences on. */
const CAUSAL_LINKS = [
  {
    words:
      /\b(?:because|caused by|(?:due|owing|secondary) to|result of|from|since|as)\b/i,
    isCauseFirst: false,
    reach: 1,
  },
  {
    words: /\b(?:for|after|following)\b/i,
    isCauseFirst: false,
    reach: Infinity,
  },
  {
    words: /\b(?:cause[sd]?|causing|led to|resulted in)\b/i,
    isCauseFirst: true,
    reach: 1,
  },
  {
    words: /\b(?:treated with|show(?:s|ed)?|revealed|found)\b/i,
    isCauseFirst: true,
    reach: Infinity,
  },
];

const isNamed = ({ sort }: Place) =>
  !['word', 'judgement', 'anatomy'].includes(sort);

/**
 * Whether the sources let `a` and `b` be joined by the words of `link`. They do not when either is there joined to
 * a rival, which is something that the statement leaves out.
 */
function areTied(a: Place, b: Place, link: string, rivals: Place[]): boolean {
  if (a.clause === b.clause || a.order === undefined || b.order === undefined)
    return true;
  const [next, previous] = [neighbourOf(a, 1), neighbourOf(b, -1)].map(
    (place) => rivals.find((rival) => rival === place),
  );
  if (next && previous) return false;
  if (
    a.sort === 'relative' &&
    !b.isOthers &&
    (a.sentence !== b.sentence || b.start < a.start)
  )
    return false;
  if (a.sentence === b.sentence) {
    const isInList = a.clause.length === 1 && a.start < b.start;
    return isInList || !isNamed(a) || previous?.sort !== a.sort;
  }

  const hasOwn = (place: Place, like: Place) =>
    isNamed(like) &&
    rivals.some(
      ({ sentence, sort }) => sentence === place.sentence && sort === like.sort,
    );
  const ahead = b.order - a.order;
  const causal = CAUSAL_LINKS.find(({ words }) => words.test(link));
  if (!causal)
    return (
      !hasOwn(a, b) && !hasOwn(b, a) && (b.sort !== 'judgement' || ahead === 1)
    );
  const distance = causal.isCauseFirst ? ahead : -ahead;
  return (
    distance > 0 &&
    distance <= causal.reach &&
    !(causal.isCauseFirst ? hasOwn(b, a) : hasOwn(a, b))
  );
}

/** Each claim can be traced through the sources, word by word, without a leap from one matter to another. */
export function checkSplices(statement: Read, sources: Read[]): string[] {
  const known = placesIn(sources);
  const stated = placesIn([statement]);
  const rivals = known.filter(
    (place) => !stated.some((own) => saySame(own, place)),
  );

  let last: { own: Place; reached: Place[] } | undefined;
  for (const own of stated) {
    let reached = known.filter((place) => saySame(place, own));
    if (reached.length === 0) continue;
    const link = statement.text.slice(last?.own.end, own.start);
    if (
      last?.own.sentence === own.sentence &&
      (GIVES_REASON.test(link) || !PARTS_CLAIMS.test(link))
    ) {
      const from = last.reached;
      reached = reached.filter((b) =>
        from.some((a) => areTied(a, b, link, rivals)),
      );
      if (reached.length === 0)
        return [
          `The sources do not link ${quoted(statement, last.own)} with ${quoted(statement, own)}.`,
        ];
    }
    last = { own, reached };
  }
  return [];
}
