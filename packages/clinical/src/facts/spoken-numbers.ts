const SMALL =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const VALUES = new Map([
  ...SMALL.map((word, i) => [word, i] as const),
  ...TENS.map((word, i) => [word, 20 + 10 * i] as const),
]);

const FIGURE = `(?:${[...VALUES.keys()].join('|')})\\b`;

/** A number as it is dictated. "One" alone is too often a pronoun. */
export const SPOKEN_NUMBER = String.raw`(?!one\b(?![ -](?:${FIGURE}|hundred|thousand|point)))${FIGURE}(?:[ -](?:${FIGURE}|(?:hundred|thousand)(?: and(?= ${FIGURE}))?|point(?= ${FIGURE}))){0,7}`;

function wholeNumber(words: string[]): number {
  let thousands = 0;
  let rest = 0;
  for (const word of words) {
    const value = VALUES.get(word) ?? 0;
    if (word === 'thousand') [thousands, rest] = [rest * 1000, 0];
    else if (word === 'hundred') rest *= 100;
    // In "one forty" the hundred goes unsaid.
    else rest = rest < 10 && value >= 10 ? rest * 100 + value : rest + value;
  }
  return thousands + rest;
}

/** "nine point six" becomes "9.6". */
export function inDigits(spoken: string): string {
  const [whole, fraction] = spoken
    .toLowerCase()
    .split(/[ -]point[ -]/)
    .map((part) => part.split(/[ -]/));
  const decimals = fraction?.map((word) => VALUES.get(word)).join('');
  return `${wholeNumber(whole!)}${decimals ? `.${decimals}` : ''}`;
}
