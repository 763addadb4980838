import { UNITS } from './data/units.ts';
import { cellsOf } from './table.ts';

type Unit = { key: string; factor: number; least: number; most: number };

const UNIT =
  /^(?<name>[^\s[]*) ?(?<factor>[\d.]+)? ?(?:\[(?<least>-?[\d.]+)-(?<most>[\d.]+)\])?$/;

/** The many ways to write one unit, applied in order to its lower-case form without spaces. */
const SPELLINGS: [RegExp, string][] = [
  [/^(?:mc|micro|μ|u)(?=g|mol)/, 'μ'],
  [/\/(?:mcl|ul|mm3|cumm|cmm)$/, '/μl'],
  [
    /^[x×*]?10[e*^]?(?:9(?:\/l)?|3\/μl)$|^(?:k|thou\w*)(?:\/μl)?$|^\/nl$/,
    'billion/l',
  ],
  [/^(?:cells|iu|units)(?=\/)/, ''],
  [/^u(?=\/)/, ''],
  [/^(?:°|deg(?:rees)?)?(?:(c)(?:elsius)?|(f)(?:ahrenheit)?)$/, '$1$2'],
  [/^(?:°|deg(?:rees)?)$/, ''],
  [/^(?:bpm|(?:beats|breaths)?(?:\/|per)min(?:ute)?)$/, '/min'],
  [/^ml\/min.*/, 'ml/min'],
  [/^mm\/h.*/, 'mm/h'],
  [/^percent$/, '%'],
  [/^sec(?:ond)?s?$/, 's'],
  [/^msec$/, 'ms'],
  [/feu$/, ''],
];

const keyOf = (unit: string) =>
  SPELLINGS.reduce(
    (key, [written, plain]) => key.replace(written, plain),
    unit.normalize('NFKC').toLowerCase().replaceAll(/\s/g, ''),
  );

function parseUnit(source: string): Unit {
  const { name, factor = 1, least, most } = UNIT.exec(source)!.groups!;
  return {
    key: keyOf(name!),
    factor: Number(factor),
    least: Number(least),
    most: Number(most),
  };
}

const unitsByTest = new Map(
  cellsOf(UNITS).map(([test, ...units]) => [test!, units.map(parseUnit)]),
);

export const hasUnits = (test: string) => unitsByTest.has(test);

/**
 * What a result can be in its test's standard unit. A number without a unit gives one value
 * for each unit that it could be in; an unknown unit gives none.
 */
export function inStandardUnit(
  test: string,
  value: number,
  unit = '',
): number[] {
  const key = keyOf(unit);
  return (unitsByTest.get(test) ?? [])
    .filter((each) =>
      key ? each.key === key : value >= each.least && value <= each.most,
    )
    .map((each) =>
      each.key === 'f' ? ((value - 32) * 5) / 9 : value * each.factor,
    )
    .map((standard) => Number(standard.toPrecision(3)));
}
