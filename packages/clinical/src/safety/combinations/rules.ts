import { isDrugId } from '../../drugs/index.ts';
import { conceptOf } from '../../vocabulary/index.ts';
import { listOf } from '../drug-use/index.ts';
import { cellsOf, parseLimit, type Limit } from '../signs/index.ts';
import { GROUPS } from './data/groups.ts';
import { IMPLIED_BY_RESULTS } from './data/implied-conditions.ts';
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

/** With `daily`, only at a daily dose in mg that is known to be past that limit. */
export type DrugTerm = {
  kind: 'drug';
  name: string;
  names: string[];
  daily?: Limit;
};

export type Term =
  | DrugTerm
  | { kind: 'condition'; name: string; ever: boolean }
  | { kind: 'limit'; name: string; limit: Limit };

export type Rule = {
  leads: DrugTerm[];
  /** Every name that `leads` stands for. */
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

function parseDrug(source: string): DrugTerm {
  const [name = '', sign, bound] = source.split(/([<>])/);
  const daily = sign ? parseLimit(`${sign} ${bound}`) : undefined;
  return { kind: 'drug', name, names: membersOf(name), daily };
}

export function parseTerm(source: string): Term {
  const drug = parseDrug(source);
  const { name, daily: limit } = drug;
  const isTest = limit && conceptOf(name)?.kind === 'test';
  if (!isTest && (groups.has(name) || isDrugId(name))) return drug;
  if (limit) return { kind: 'limit', name, limit };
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
    leads: listOf(drugs).map(parseDrug),
    drugs: listOf(drugs).flatMap((drug) => parseDrug(drug).names),
    ways: listOf(ways)
      .flatMap((way) => [way, IMPLIED_BY_RESULTS[way] ?? []].flat())
      .map((way) => way.split(' + ').map(parseTerm)),
    gravity: gravity as Gravity,
    risk: risk!,
    managedBy: listOf(managedBy),
  }));
