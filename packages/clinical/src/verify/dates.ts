import type { Fact } from '../facts/index.ts';
import {
  findDates,
  overlaps,
  spanOf,
  within,
  type FoundDate,
} from '../text/index.ts';
import { isEmptyWord, phraseAround, sentenceAround } from './stems.ts';
import { quoted, type Read } from './read.ts';

const readings = ({ date, alternative }: FoundDate) =>
  alternative ? [date, alternative] : [date];

/** A statement may be vaguer than its source, but not more exact. */
const covers = (claimed: string[], known: (string | undefined)[]) =>
  claimed.some((date) => known.some((other) => other?.startsWith(date)));

const MONTH = /\b(?:\d\d? )?\p{Lu}\p{Ll}{2,8}\b/gu;

/** The dates that a source gives. A month without a year is the last one before the entry. */
function datesIn({ text, dates, date }: Read): string[] {
  const written = dates.flatMap(readings);
  if (!date) return written;
  const year = parseInt(date);
  const implied = [...text.matchAll(MONTH)]
    .filter((match) => !dates.some((each) => overlaps(each, spanOf(match))))
    .flatMap(
      ([month]) =>
        findDates(`${month} ${year}; ${month} ${year - 1}`).find(
          (found) => found.date.includes('-') && found.date <= date,
        )?.date ?? [],
    );
  return [...written, ...implied];
}

const DATED_ACTIONS = new Set([
  'started',
  'stopped',
  'changed',
  'held',
  'restarted',
]);

function isSameEvent(claimed: Fact, found: Fact): boolean {
  if (claimed.kind === 'result' && found.kind === 'result')
    return claimed.id === found.id && claimed.value === found.value;
  if (claimed.kind === 'problem' && found.kind === 'problem')
    return claimed.id === found.id;
  if (claimed.kind !== 'medicine' || found.kind !== 'medicine') return false;
  return (
    DATED_ACTIONS.has(claimed.action) &&
    claimed.action === found.action &&
    String(claimed.ingredients) === String(found.ingredients)
  );
}

/** The word that a date is attached to: "widowed" in "widowed in 2010". */
const wordBefore = (read: Read, date: FoundDate) =>
  phraseAround(read, date)
    .filter((word) => word.end <= date.start)
    .slice(-2)
    .findLast((word) => !isEmptyWord(word))?.stem;

const MOST_EVENTS_PER_DATE = 8;
const SAYS_WHEN = /\w (?:in|on|since) $/;

const WAS_WRITTEN =
  /\b(?:not(?:ed|e)|record\w*|document\w*|mention\w*|report\w*|list\w*|entry|letter|seen|review\w*|discharg\w*)\b/i;

/** Whether the day on which something was written is given as the day on which it happened, though it was another. */
function mistakesDayOfWriting(
  statement: Read,
  date: FoundDate,
  sources: Read[],
) {
  const phrase = phraseAround(statement, date);
  const isGiven = sources.some((source) =>
    covers(readings(date), datesIn(source)),
  );
  if (isGiven || phrase.some(({ word }) => WAS_WRITTEN.test(word)))
    return false;
  const stems = within(statement.words, sentenceAround(statement, date))
    .filter((word) => !isEmptyWord(word) && !overlaps(word, date))
    .map(({ stem }) => stem);
  const tellings = sources.flatMap((source) =>
    source.sentences.map((sentence) => ({
      shared: within(source.words, sentence).filter(({ stem }) =>
        stems.includes(stem),
      ).length,
      isElsewhen:
        within(source.dates, sentence).length > 0 ||
        (source.looksBack && date.date === source.date),
    })),
  );
  const most = Math.max(...tellings.map(({ shared }) => shared));
  return (
    most > 0 &&
    tellings.every(({ shared, isElsewhen }) => shared < most || isElsewhen)
  );
}

/** Each date is in a source, or is a source's own, and goes there with the same event. */
export function checkDates(statement: Read, sources: Read[]): string[] {
  const distinct = statement.dates.filter(
    ({ date }, i, all) => all.findIndex((other) => other.date === date) === i,
  );
  return distinct.flatMap((date) => {
    const claimed = readings(date);
    const written = quoted(statement, date);
    if (
      !sources.some((source) =>
        covers(claimed, [source.date, ...datesIn(source)]),
      )
    )
      return `The sources do not give the date ${written}.`;

    // A date in brackets or at the head of a line says when it was written, not when it happened.
    const saysWhen = SAYS_WHEN.test(statement.text.slice(0, date.start));
    const subject = wordBefore(statement, date);
    const paired = sources.flatMap((source) =>
      source.dates
        .filter((other) => subject && wordBefore(source, other) === subject)
        .flatMap(readings),
    );
    if (
      paired.length &&
      !covers(claimed, paired) &&
      statement.text[date.start - 1] !== '('
    )
      return `The sources give another date than ${written}.`;
    if (saysWhen && mistakesDayOfWriting(statement, date, sources))
      return `The sources give ${written} as the date of the entry, not of the event.`;

    const isMisplaced = (fact: Fact) => {
      const known = sources.flatMap((source) =>
        source.facts
          .filter((found) => isSameEvent(fact, found))
          .flatMap((found) => {
            const isElsewhen =
              found.statedDate !== undefined ||
              (found.kind === 'result' && found.earlier);
            const inSentence = within(source.dates, found.sentence);
            return [
              ...(isElsewhen ? inSentence : source.dates).flatMap(readings),
              found.statedDate,
              isElsewhen && saysWhen ? undefined : source.date,
            ];
          }),
      );
      return known.length > 0 && !covers(claimed, known);
    };
    const dated = statement.facts.filter(
      ({ statedDate }) => statedDate === date.date,
    );
    const misplaced = dated.slice(0, MOST_EVENTS_PER_DATE).find(isMisplaced);
    return misplaced
      ? `The sources give another date than ${written} for ${quoted(statement, misplaced)}.`
      : [];
  });
}
