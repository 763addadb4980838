import { overlaps, within } from '../text/index.ts';
import { conceptOf, findConcepts } from '../vocabulary/index.ts';
import { bearsOut } from './dates.ts';
import { isSameFigure } from './figures.ts';
import { keysOf } from './lexicon.ts';
import { entails, type Read, type Subject } from './read.ts';
import { termsOf, written, type Claim, type Term } from './terms.ts';

/** "Recovered" and "recovery" have different stems, but begin alike, and so do "abdo" and "abdominal". */
const SHARED_BEGINNING = 7;
const SHORTEST_ABBREVIATION = 4;

function beginAlike({ key: a = '' }: Term, { key: b = '' }: Term) {
  const [short, long] = a.length < b.length ? [a, b] : [b, a];
  return (
    short.length >= SHORTEST_ABBREVIATION &&
    !long.includes(' ') &&
    long.startsWith(
      short.slice(0, Math.max(SHARED_BEGINNING, short.length - 2)),
    )
  );
}

function saysSame(found: Term, claim: Term): boolean {
  const { key, date, subject } = claim;
  if (date) return found.date !== undefined && bearsOut(found.date, date);
  if (key === undefined) return isSameFigure(found, claim);
  if (subject?.kind === 'drug') return found.key === key;
  return (
    found.says.has(key) ||
    (!found.isEmpty && !claim.choices.length && beginAlike(found, claim))
  );
}

/** Shorthand that is too loose to be read unprompted, such as "K", bears out a statement that spells it out. */
const looseSubjects = ({ text }: Read): Subject[] =>
  findConcepts(text, { question: true })
    .filter(
      ({ start, end, id }) =>
        conceptOf(id)!.kind === 'test' ||
        /^\p{Lu}\w{0,3}$/u.test(text.slice(start, end)),
    )
    .map(({ start, end, id }) => ({ start, end, ids: [id], kind: 'topic' }));

/** The clauses that hold every word of one of a concept's names: "sodium 129 (low)" is hyponatraemia. */
function speltOut({ ids }: Subject, known: Term[]): Term[][] {
  const names = ids
    .flatMap((id) => conceptOf(id)?.terms ?? [])
    .map(keysOf)
    .filter((keys) => keys.length > 1);
  return [...new Set(known.map(({ clause }) => clause))].flatMap(({ terms }) =>
    names
      .map((keys) => keys.map((key) => terms.find(({ says }) => says.has(key))))
      .filter((parts) => parts.every((part) => part !== undefined)),
  );
}

/** "SAU" bears out "surgical assessment unit". */
function traceInitials(claims: Claim[], known: Term[]) {
  const spelt = claims.filter(
    ({ key }) => key && !['of', 'and', 'to'].includes(key),
  );
  const initials = spelt
    .map(({ read, start }) => read.text[start]!.toUpperCase()[0])
    .join('');
  for (const term of known) {
    const letters = written(term);
    const at = /^[A-Z]{2,}$/.test(letters) ? initials.indexOf(letters) : -1;
    const run = at < 0 ? [] : spelt.slice(at, at + letters.length);
    const isOneName = run.every(
      ({ subject }) => subject && subject === run[0]!.subject,
    );
    if (run.length > 2 || isOneName)
      for (const claim of run) claim.found.push(term);
  }
}

export const preferring = <T>(all: T[], isBetter: (each: T) => boolean) =>
  all.some(isBetter) ? all.filter(isBetter) : all;

/** A name that is found only word by word is found where its words stand together. */
function gatherPieces(parts: Claim[]) {
  const isWhole = ({ clause }: Term) =>
    parts.every(
      ({ found, isEmpty }) =>
        isEmpty || found.some((term) => term.clause === clause),
    );
  for (const part of parts) part.found = preferring(part.found, isWhole);
}

export function traceClaims(statement: Read, sources: Read[]): Claim[] {
  const known = sources.flatMap(termsOf);
  const names = sources.flatMap((source) =>
    [...source.subjects, ...looseSubjects(source)].map((subject) => ({
      subject,
      terms: known.filter(
        (term) => term.read === source && overlaps(subject, term),
      ),
    })),
  );
  const namings = new Map<Subject | undefined, Term[][]>(
    statement.subjects.map((claimed) => {
      const whole = names
        .filter(({ subject }) => entails(subject, claimed))
        .map(({ terms }) => terms);
      return [claimed, whole.length ? whole : speltOut(claimed, known)];
    }),
  );
  const claims = termsOf(statement)
    .filter(({ date }) => date?.isSure !== false)
    .map((term) => {
      const entailing = namings.get(term.subject) ?? [];
      const named = preferring(entailing, (terms) =>
        terms.some(({ key }) => key === term.key),
      ).flat();
      const isEntailed = named.length > 0;
      const found = isEntailed
        ? named
        : known.filter((each) => saysSame(each, term));
      return Object.assign(term, { found, isEntailed });
    });
  traceInitials(claims, known);
  for (const subject of statement.subjects)
    gatherPieces(within(claims, subject));
  return claims;
}
