import { cellsOf, parseLimit, type Limit } from '../signs/index.ts';
import {
  CHILD_LIMITS,
  LABORATORY_LIMITS,
  TROUGH_LIMITS,
  VITAL_SIGN_LIMITS,
} from './data/limits.ts';

type Limits = {
  belowAge: number;
  test: string;
  limits: Limit[];
  why: string;
  expectedWith: string[];
};

const parseRow = ([age, test, low, high, why, expected]: string[]): Limits => ({
  belowAge: Number(age),
  test: test!,
  limits: [low, high].flatMap((limit) => (limit ? parseLimit(limit) : [])),
  why: why!,
  expectedWith: expected ? expected.split(', ') : [],
});

const atAnyAge = (table: string) =>
  cellsOf(table).map((row) => parseRow(['Infinity', ...row]));

export const LIMITS = [
  ...cellsOf(CHILD_LIMITS).map(parseRow),
  ...atAnyAge(LABORATORY_LIMITS),
  ...cellsOf(VITAL_SIGN_LIMITS).map(parseRow),
];

export const TROUGHS = atAnyAge(TROUGH_LIMITS);

export const limitsFor = (test: string, age = Number.MAX_VALUE) =>
  LIMITS.find((row) => row.test === test && age < row.belowAge);
