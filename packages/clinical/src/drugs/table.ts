import { AIRWAYS } from './data/airways.ts';
import { CANCER_AND_IMMUNITY } from './data/cancer-and-immunity.ts';
import { CIRCULATION } from './data/circulation.ts';
import { COMBINATIONS } from './data/combinations.ts';
import { GROUPS } from './data/groups.ts';
import { GUT } from './data/gut.ts';
import { HORMONES } from './data/hormones.ts';
import { INFECTION } from './data/infection.ts';
import { MIND } from './data/mind.ts';
import { PAIN } from './data/pain.ts';
import { REGIMENS } from './data/regimens.ts';
import { SURFACE } from './data/surface.ts';

/*
 * The model-written tables in data/ have one row per ingredient or class:
 *
 *   names | further classes | uses | course
 *
 * A row that starts with # is a class, and the rows below it are its members. The first name is
 * the id, and brands have capitals. A name that ends in ? is also an ordinary word or a test, so it
 * counts only beside a dose or a verb of taking; one that ends in ! counts only in a question
 * or as an allergy.
 * Uses add to those of the classes above; a course replaces theirs.
 */
const TABLES = [
  AIRWAYS,
  CANCER_AND_IMMUNITY,
  CIRCULATION,
  GUT,
  HORMONES,
  INFECTION,
  MIND,
  PAIN,
  SURFACE,
];

/** How a drug is usually given: until stopped, for days or weeks, or on one occasion. */
export type Course = 'long' | 'short' | 'once';

export type DrugName = {
  /** As the table spells it. */
  name: string;
  /** Ingredients, or one class. */
  ids: string[];
  isBrand: boolean;
  /** What must stand beside the name for it to mean the drug. */
  needs?: 'use' | 'allergy';
};

type Row = {
  isClass: boolean;
  parents: string[];
  uses: string[];
  course?: Course;
};

const rows = new Map<string, Row>();
export const DRUG_NAMES: DrugName[] = [];

const lines = (table: string) => table.trim().split('\n');

const cells = (line: string) =>
  line.split('|').map((cell) =>
    cell
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

const NEEDS: Record<string, DrugName['needs']> = { '?': 'use', '!': 'allergy' };

const plain = (written: string) => written.replace(/[?!]$/, '');

function addNames(written: string[], ids: string[]) {
  for (const name of written)
    DRUG_NAMES.push({
      name: plain(name),
      ids,
      isBrand: name !== name.toLowerCase(),
      needs: NEEDS[name.at(-1)!],
    });
}

let heading = '';
for (const line of TABLES.flatMap(lines)) {
  const isClass = line.startsWith('#');
  const [names = [], parents = [], uses = [], [course] = []] = cells(
    line.replace('#', ''),
  );
  const id = plain(names[0]!);
  if (isClass) heading = id;
  else parents.unshift(heading);
  rows.set(id, {
    isClass,
    parents,
    uses,
    course: course as Course | undefined,
  });
  addNames(names, [id]);
}
const listed = (...tables: string[]) => tables.flatMap(lines).map(cells);

for (const [names = [], ids = []] of listed(COMBINATIONS, REGIMENS))
  addNames(names, ids);

/** The ingredients of each combination product. */
export const PRODUCTS = listed(COMBINATIONS).map(([, ids = []]) => ids);

const groups = new Map<string, string[]>();
for (const [names = [], members = [], parents = []] of listed(GROUPS)) {
  const id = plain(names[0]!);
  rows.set(id, { isClass: true, parents, uses: [] });
  groups.set(id, members);
  addNames(names, [id]);
}
for (const [id, members] of groups)
  for (const member of members) rows.get(member)!.parents.push(id);

function ancestors(id: string): string[] {
  const parents = rows.get(id)?.parents ?? [];
  return [...parents, ...parents.flatMap(ancestors)];
}

const classes = new Map(
  [...rows.keys()].map((id) => [id, new Set(ancestors(id))]),
);
const NO_CLASSES = new Set<string>();

const brands = new Map(
  DRUG_NAMES.flatMap(({ name, isBrand }) =>
    isBrand ? [[name.toLowerCase(), name]] : [],
  ),
);

/** A lower-case brand as its maker writes it. */
export const brandSpellingOf = (name: string) => brands.get(name);

export const isDrugId = (id: string) => rows.has(id);

export const isDrugClass = (id: string) => rows.get(id)?.isClass === true;

/** A class such as the nephrotoxic drugs, whose members need not do the same job. */
export const isDrugGroup = (id: string) => groups.has(id);

/** Every class that an ingredient or class belongs to, the nearest first. */
export const classesOf = (id: string): ReadonlySet<string> =>
  classes.get(id) ?? NO_CLASSES;

/** Whether a drug is the given one, or belongs to it. */
export const isDrugA = (id: string, drugOrClass: string) =>
  id === drugOrClass || classesOf(id).has(drugOrClass);

const lineage = (id: string) =>
  [id, ...classesOf(id)].flatMap((each) => rows.get(each) ?? []);

/** What an ingredient or class is mainly given for, as vocabulary concepts. */
export const usesOf = (id: string) => [
  ...new Set(lineage(id).flatMap((row) => row.uses)),
];

export const usualCourseOf = (id: string): Course =>
  lineage(id).find((row) => row.course)?.course ?? 'long';
