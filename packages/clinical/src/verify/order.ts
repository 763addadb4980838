import { sameDose, type MedicineFact } from '../facts/index.ts';
import {
  quoted,
  sameSubject,
  textBefore,
  type Attribute,
  type Read,
} from './read.ts';

const FORMER = /(?:\b(?:from|previously|formerly|prev)|[(,] ?was) $/i;
const REACHED = /\b(?:to|now) $/i;
const OF_THE_PRESENT =
  /\b(?:is|takes|latest|current(?:ly)?|now|most recent)\b/i;
const TIMES_A_DAY = /(?:once|twice|times) daily$/;
const PAIR = /(?<![\d/.])(\d{2,3})\/(\d{2,3})(?![\d/])/g;

const follows = (lead: RegExp, read: Read, figure: Attribute) =>
  lead.test(textBefore(read, figure));

/** Each place where a source gives this figure for the same thing. */
function placesOf(claimed: Attribute, sources: Read[]) {
  return sources.flatMap((source) =>
    source.attributes
      .filter(
        (found) =>
          found.kind === 'number' &&
          claimed.kind === 'number' &&
          found.figure === claimed.figure &&
          !(
            found.owner &&
            claimed.owner &&
            !sameSubject(found.owner, claimed.owner)
          ),
      )
      .map((found) => ({
        date: source.date ?? '',
        isFormer: follows(FORMER, source, found),
        isDated: source.dates.length > 0,
      })),
  );
}

/** A figure that the source has left behind is not the new one, and a change runs forwards in time. */
function checkChanges(statement: Read, sources: Read[]): string[] {
  const figures = statement.attributes.filter(({ kind }) => kind === 'number');
  return figures.flatMap((claimed, i) => {
    const places = placesOf(claimed, sources);
    if (!places.length || follows(FORMER, statement, claimed)) return [];
    const former = [figures[i - 1], figures[i + 1]].find(
      (other) =>
        other &&
        other.owner === claimed.owner &&
        follows(FORMER, statement, other),
    );
    const isNew =
      former !== undefined ||
      follows(REACHED, statement, claimed) ||
      (figures.length === 1 && OF_THE_PRESENT.test(statement.text));
    const before = former ? placesOf(former, sources) : [];
    const isBackwards =
      before.length > 0 &&
      before.every(
        (old) =>
          !old.isFormer &&
          !old.isDated &&
          places.every(({ date }) => date && date < old.date),
      );
    return isBackwards || (isNew && places.every(({ isFormer }) => isFormer))
      ? `The sources give ${quoted(statement, claimed)} as the earlier figure.`
      : [];
  });
}

const LATEST = /\b(?:latest|most recent|current)\b/i;

/** The latest result is not one that a later source has followed. */
function checkLatest(statement: Read, sources: Read[]): string[] {
  const resultsIn = ({ facts }: Read) =>
    facts.filter((fact) => fact.kind === 'result');
  const [claimed, another] = resultsIn(statement);
  if (!claimed || another || !LATEST.test(statement.text)) return [];
  const series = sources
    .map((source) => resultsIn(source).filter(({ id }) => id === claimed.id))
    .filter((results) => results.length > 0);
  const at = series.findLastIndex((results) =>
    results.some(({ value }) => value === claimed.value),
  );
  return at >= 0 && at < series.length - 1
    ? [`The sources give a later result than ${quoted(statement, claimed)}.`]
    : [];
}

const checkPairs = ({ text }: Read, sources: Read[]) =>
  [...text.matchAll(PAIR)].flatMap(([pair, first, second]) => {
    const has = (written: string) =>
      sources.some((source) => source.text.includes(written));
    return !has(pair) && has(`${second}/${first}`)
      ? `The sources give “${second}/${first}”, not “${pair}”.`
      : [];
  });

const dosedIn = ({ facts }: Read) =>
  facts.filter(
    (fact): fact is MedicineFact & { dose: string } =>
      fact.kind === 'medicine' && fact.dose !== undefined && !fact.isClass,
  );

const dosesOf = ({ ingredients }: MedicineFact, sources: Read[]) =>
  sources
    .flatMap(dosedIn)
    .filter((found) => String(found.ingredients) === String(ingredients));

/** A dose that a later entry changed is not the present one, nor the one that it was changed to. */
function checkDoses(statement: Read, sources: Read[]): string[] {
  return dosedIn(statement).flatMap((claimed) => {
    const known = dosesOf(claimed, sources);
    const same = known.filter(({ dose }) => sameDose(dose, claimed.dose));
    const last = known.at(-1);
    if (!same.length || last?.action !== 'changed' || same.includes(last))
      return [];
    const isReplaced =
      claimed.action === 'changed'
        ? same.every(({ action }) => action === 'started')
        : claimed.action === 'taking' &&
          !statement.dates.length &&
          OF_THE_PRESENT.test(statement.text);
    return isReplaced && !statement.text.includes(last.dose)
      ? `The sources show that ${quoted(statement, claimed)} was changed to ${last.dose}.`
      : [];
  });
}

/** A dose goes with its own frequency, not with that of the dose before. */
const checkSchedules = (statement: Read, sources: Read[]) =>
  dosedIn(statement).flatMap((claimed) => {
    const isAsOften = ({ frequency }: MedicineFact) =>
      frequency === claimed.frequency;
    const known = dosesOf(claimed, sources);
    const same = known.filter(({ dose }) => sameDose(dose, claimed.dose));
    const isMixed =
      TIMES_A_DAY.test(claimed.frequency ?? '') &&
      same.length > 0 &&
      same.every(
        (found) => TIMES_A_DAY.test(found.frequency ?? '') && !isAsOften(found),
      ) &&
      known.some(isAsOften);
    return isMixed
      ? `The sources give ${claimed.dose} ${same[0]!.frequency}, not ${claimed.frequency}.`
      : [];
  });

/** Figures stand in the order that the sources give them. */
export const checkOrder = (statement: Read, sources: Read[]) =>
  [checkChanges, checkLatest, checkPairs, checkDoses, checkSchedules].flatMap(
    (check) => check(statement, sources),
  );
