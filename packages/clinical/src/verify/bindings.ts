import {
  clausesOf,
  evidenceIn,
  sameThing,
  type Clause,
  type Thing,
} from './clauses.ts';
import { quoted, type Read } from './read.ts';
import { isPrescribing, type Value } from './values.ts';

const names = ({ things }: Clause, thing: Thing) =>
  things.some((other) => sameThing(other, thing));

const isSameValue = (a: Value, b: Value) =>
  a.sort === b.sort
    ? a.value === b.value
    : a.figure !== undefined && a.figure === b.figure && !(a.sort && b.sort);

const gives = ({ values }: Clause, value: Value) =>
  values.some((other) => isSameValue(other, value));

/** How much of the claim, the value in question aside, a clause repeats. */
const likeness = (clause: Clause, claim: Clause, value: Value) =>
  claim.things.filter((thing) => names(clause, thing)).length +
  claim.values.filter(
    (other) =>
      other.start !== value.start &&
      other.sort !== 'year' &&
      gives(clause, other),
  ).length /
    2;

/** The thing to which the sources give another value: "cough for 3 weeks" where it was the knee that hurt for 3 weeks. */
function misvalued(claim: Clause, value: Value, known: Clause[]) {
  if (isPrescribing(value) && claim.things.some(({ sort }) => sort === 'drug'))
    return undefined;
  const givers = known.filter((clause) => gives(clause, value));
  // In "pain and stiffness improved" one word serves the whole list.
  const sharesJudgement = ({ sentence, values }: Clause) =>
    !value.isFigure &&
    values.every(({ isFigure }) => isFigure) &&
    givers.some((giver) => giver.sentence === sentence);
  const holders = known.filter(
    (clause) => givers.includes(clause) || sharesJudgement(clause),
  );
  if (value.isFigure && !holders.length) return undefined;
  const best = Math.max(
    0,
    ...holders.map((clause) => likeness(clause, claim, value)),
  );
  const rivals = known.filter(
    (clause) =>
      !holders.includes(clause) &&
      clause.values.some(
        (other) => other.sort === value.sort && !gives(claim, other),
      ),
  );
  const isSwapped = (thing: Thing) =>
    (thing.sort === 'relative' || (!value.isFigure && thing.sort !== 'word')) &&
    !holders.some((clause) => names(clause, thing)) &&
    holders.some(({ things }) =>
      things.some(({ sort }) => sort === thing.sort),
    );
  return claim.things.find((thing) =>
    rivals.some(
      (rival) =>
        names(rival, thing) &&
        (likeness(rival, claim, value) >= best + 1 || isSwapped(thing)),
    ),
  );
}

/** What the sources say of no one else is not said of a relative: "her daughter lives alone". */
function misattributed({ things }: Clause, known: Clause[]) {
  const relative = things.find(({ sort }) => sort === 'relative');
  const others = things.filter((thing) => thing !== relative);
  const isOnlyElsewhere = (thing: Thing) => {
    const places = known.filter((clause) => names(clause, thing));
    return (
      thing.sort === 'word' &&
      places.length > 0 &&
      !places.some((clause) => names(clause, relative!))
    );
  };
  return relative && others.length && others.every(isOnlyElsewhere)
    ? [[relative, others[0]!] as const]
    : [];
}

/** Nor is a relative's habit the patient's. */
function isBorrowed(claim: Clause, known: Clause[]): boolean {
  const found = known.flatMap(({ things }) => things);
  return (
    claim.things.length > 0 &&
    claim.things.every((thing) => {
      const same = found.filter((other) => sameThing(other, thing));
      return (
        thing.sort === 'word' &&
        !thing.isOthers &&
        same.length > 0 &&
        same.every(({ isOthers }) => isOthers)
      );
    })
  );
}

/** A statement made of the sources' own words also keeps them paired as the sources do. */
export function checkBindings(statement: Read, sources: Read[]): string[] {
  const known = sources.flatMap(evidenceIn);
  return clausesOf(statement).flatMap((claim) => {
    if (isBorrowed(claim, known))
      return `The source says ${quoted(statement, claim.things[0]!)} of someone else, not the patient.`;
    const pairs = [
      ...claim.values.flatMap((value) => {
        const thing = misvalued(claim, value, known);
        return thing ? [[value, thing] as const] : [];
      }),
      ...misattributed(claim, known),
    ];
    return pairs
      .slice(0, 1)
      .map(
        ([a, b]) =>
          `The sources do not link ${quoted(statement, a)} with ${quoted(statement, b)}.`,
      );
  });
}
