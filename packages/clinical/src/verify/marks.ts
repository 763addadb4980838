import { spanOf, type Span } from '../text/index.ts';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const WITH_RANGE = new RegExp(
  String.raw`\((?<=(?<value>${NUMBER})(?: ?[a-zµ%][^\s(]*)? +\()(?:[a-z]+:? )*(?:(?<low>${NUMBER}) ?[-–] ?|< ?|under )(?<high>${NUMBER})[^\s)]*\)`,
  'gi',
);

const MARKS: [RegExp, meaning: string][] = [
  [/(?<![\w/.(]|\d )L(?= [\p{L}\d])|\bL(?:[UL][QL]|IF)\b/gu, 'left'],
  [/(?<![\w/.]|\d )R(?=\)? [\p{L}\d])|\bR(?:[UML][QL]|IF)\b/gu, 'right'],
  [/\(H\)|↑/g, 'high'],
  [/\(L\)|↓/g, 'low'],
  [/\+ve\b/g, 'positive'],
  [/-ve\b/g, 'negative'],
];

function placeInRange({ value, low, high }: Record<string, string>) {
  if (Number(value) > Number(high)) return 'high';
  return Number(value) < Number(low) ? 'low' : 'normal';
}

/** What a text says without a word: by a letter, an arrow or a reference range. */
export const findMarks = (text: string): (Span & { meaning: string })[] => [
  ...MARKS.flatMap(([mark, meaning]) =>
    Array.from(text.matchAll(mark), (match) => ({ ...spanOf(match), meaning })),
  ),
  ...Array.from(text.matchAll(WITH_RANGE), (match) => ({
    ...spanOf(match),
    meaning: placeInRange(match.groups!),
  })),
];
