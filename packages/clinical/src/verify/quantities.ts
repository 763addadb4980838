import { spanOf, type Span } from '../text/index.ts';
import { NUMBER_WORDS, TENS, UNITS } from './data/quantities.ts';

/** `amount` is in the base unit, so 1 g equals 1000 mg; `figure` is the number as written. */
export type Quantity = Span & { figure: number; amount: number; unit?: string };

const SMALL = NUMBER_WORDS.split(' ');
const ROUND = TENS.split(' ');

const BASE_UNITS = new Map(
  UNITS.trim()
    .split('\n')
    .flatMap((line) => {
      const names = line.split(' ');
      return names.map((written) => {
        const [name, factor = '1'] = written.split('*');
        return [name!, { base: names[0]!, factor: Number(factor) }] as const;
      });
    }),
);

const QUANTITY = new RegExp(
  String.raw`(?:(?<![\d.^]|[a-wyz]\d*)(?<digits>\d{1,3}(?:,\d{3})+(?!\d)|\d+(?:\.\d+|,\d\d?(?![\d,]))?)|\b(?<tens>${ROUND.join('|')})(?:[ -](?<ones>${SMALL.slice(1, 10).join('|')}))?\b|\b(?<small>${SMALL.join('|')})\b)` +
    String.raw`(?:\s{0,2}[°º]?(?<unit>[a-zµμ]+|%)(?:(?:/| per )(?<per>[dmµμu]?l|m?mol|kg|min|m2|m²)(?:ute)?\b)?)?`,
  'gi',
);
const PART_OF_A_UNIT = /[x×]\s?10\W{0,2}\d+\W?\/\w+|\/\s?1\.73\s?m[2²]?/gi;

function figureOf({
  digits,
  tens,
  ones,
  small,
}: Record<string, string | undefined>): number {
  if (digits)
    return Number(digits.replace(/,(?=\d{3})/g, '').replace(',', '.'));
  const lookUp = (word = 'zero') => SMALL.indexOf(word.toLowerCase());
  return tens
    ? (ROUND.indexOf(tens.toLowerCase()) + 2) * 10 + lookUp(ones)
    : lookUp(small);
}

export function findQuantities(text: string): Quantity[] {
  const plain = text.replace(PART_OF_A_UNIT, (part) => ' '.repeat(part.length));
  const quantities: Quantity[] = [];
  QUANTITY.lastIndex = 0;
  for (let match = QUANTITY.exec(plain); match; match = QUANTITY.exec(plain)) {
    const {
      digits,
      tens,
      ones,
      small,
      unit: written = '',
      per,
    } = match.groups!;
    const known = BASE_UNITS.get(written.normalize('NFKC').toLowerCase());
    const figure = figureOf(match.groups!);
    const span = spanOf(match);
    if (!known)
      QUANTITY.lastIndex = span.end =
        span.start +
        (digits ?? small ?? (ones ? `${tens} ${ones}` : tens!)).length;
    const unit =
      known &&
      (per
        ? `${known.base}/${per.toLowerCase().replace(/[µμ]/, 'u').replace('²', '2')}`
        : known.base);
    quantities.push({
      ...span,
      figure,
      amount: Number((figure * (known?.factor ?? 1)).toPrecision(10)),
      unit,
    });
  }
  return quantities;
}
