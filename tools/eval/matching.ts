const isDigit = (character = '') => /\d/.test(character);
const isLetter = (character = '') => /\p{L}/u.test(character);

/** Ignores case and spacing. A number or a short word does not match inside a longer one. */
export function mentions(text: string, phrase: string) {
  const lower = text.toLowerCase();
  const places = [...lower.matchAll(/\S/g)].map(({ index }) => index);
  const packed = lower.replace(/\s/g, '');
  const wanted = phrase.toLowerCase().replace(/\s/g, '');
  const lastWord = phrase.trim().split(/\s/).at(-1)!;

  for (
    let at = packed.indexOf(wanted);
    at >= 0;
    at = packed.indexOf(wanted, at + 1)
  ) {
    const before = lower.slice(0, places[at]);
    const after = lower.slice(places[at + wanted.length - 1]! + 1);
    const runsIn = isDigit(wanted[0])
      ? /\d\.?$/.test(before)
      : isLetter(wanted[0]) && isLetter(before.at(-1));
    const runsOn = isDigit(wanted.at(-1))
      ? /^\.?\d/.test(after)
      : /^\p{L}{1,3}$/u.test(lastWord) && isLetter(after[0]);
    if (!runsIn && !runsOn) return true;
  }
  return false;
}

const LEAST_OF_CUT_QUOTE = 0.7;

const lettersAndDigits = (text: string) =>
  text
    .toLowerCase()
    .match(/[\p{L}\p{N}]/gu)
    ?.join('') ?? '';

/** A quote also counts when the passage's edge cuts off a little of it. */
export function holdsQuote(passage: string, quote: string) {
  const [text, wanted] = [passage, quote].map(lettersAndDigits) as [
    string,
    string,
  ];
  const mostCut = Math.floor(wanted.length * (1 - LEAST_OF_CUT_QUOTE));
  const cuts = Array.from({ length: mostCut }, (_, at) => at + 1);
  return (
    text.includes(wanted) ||
    cuts.some(
      (cut) =>
        text.startsWith(wanted.slice(cut)) ||
        text.endsWith(wanted.slice(0, -cut)),
    )
  );
}

export const numbersIn = (text: string) =>
  (text.match(/\d+(?:\.\d+)?/g) ?? []).map(Number);

export const harmonicMean = (a: number, b: number) =>
  a + b > 0 ? (2 * a * b) / (a + b) : 0;

/** ROUGE F1 over runs of `length` words, unstemmed, from 0 to 100. */
export function rouge(length: number, written: string, reference: string) {
  const runsOf = (text: string) => {
    const words = text.toLowerCase().match(/[a-z\d]+/g) ?? [];
    return words
      .slice(length - 1)
      .map((_, at) => String(words.slice(at, at + length)));
  };
  const [ours, unmatched] = [runsOf(written), runsOf(reference)];
  const size = ours.length + unmatched.length;
  const shared = ours.filter((run) => {
    const at = unmatched.indexOf(run);
    return at >= 0 && unmatched.splice(at, 1);
  });
  return (200 * shared.length) / size;
}
