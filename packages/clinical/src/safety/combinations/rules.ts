import { isDrugId } from '../../drugs/index.ts';
import { listOf } from '../drug-use/index.ts';
import { cellsOf, parseLimit, type Limit } from '../signs/index.ts';
import { GROUPS } from './data/groups.ts';
import { WITH_DRUGS } from './data/with-drugs.ts';
import {
  WITH_AGE,
  WITH_CONDITIONS,
  WITH_RESULTS,
} from './data/with-patient.ts';

/**
 * `never`: always escalates. `serious`: unless it is established in the record or expressly managed.
 * `new`: only when one part is being started, and it is not managed. `minor`: shown, never escalated.
 */
export type Gravity = 'never' | 'serious' | 'new' | 'minor';

export type Term =
  | { kind: 'drug'; name: string; names: string[] }
  | { kind: 'condition'; name: string; ever: boolean }
  | { kind: 'limit'; name: string; limit: Limit };

export type Rule = {
  drugs: string[];
  /** Any one of these, each with all of its terms. */
  ways: Term[][];
  gravity: Gravity;
  risk: string;
  /** Tests that, if planned soon, or drugs and conditions that, if present, show it to be managed. */
  managedBy: string[];
};

const groups = new Map(
  cellsOf(GROUPS).map(([name, members]) => [name!, listOf(members)]),
);
const membersOf = (name: string) => groups.get(name) ?? [name];

export function parseTerm(source: string): Term {
  const [name = '', sign, bound] = source.split(/([<>])/);
  if (sign)
    return { kind: 'limit', name, limit: parseLimit(`${sign} ${bound}`) };
  if (groups.has(name) || isDrugId(name))
    return { kind: 'drug', name, names: membersOf(name) };
  return {
    kind: 'condition',
    name: name.replace(/^ever /, ''),
    ever: name.startsWith('ever '),
  };
}

export const RULES: Rule[] = [
  WITH_DRUGS,
  WITH_CONDITIONS,
  WITH_RESULTS,
  WITH_AGE,
]
  .flatMap(cellsOf)
  .map(([drugs, ways, gravity, risk, managedBy]) => ({
    drugs: listOf(drugs).flatMap(membersOf),
    ways: listOf(ways).map((way) => way.split(' + ').map(parseTerm)),
    gravity: gravity as Gravity,
    risk: risk!,
    managedBy: listOf(managedBy),
  }));
