import { findDrugs } from '../drugs/index.ts';
import { inDigits } from '../facts/index.ts';
import { conceptOf, findConcepts } from '../vocabulary/index.ts';
import { DIGIT, DOSE_UNIT, NUMBER } from './numbers.ts';
import { anyOf, inPlaceOf } from './patterns.ts';

const DIRECTION =
  anyOf(`${NUMBER} ?(?:${DOSE_UNIT}|puffs?|tablets?|capsules?)(?! of\\b),
  (?:once|twice|${NUMBER} times) (?:a day|daily|a week|weekly), every ${NUMBER} hours, (?:at night|in the morning|daily|as needed|for ${NUMBER} (?:days|weeks))`);
const ONLY_DIRECTIONS = new RegExp(`^(?:,? ${DIRECTION}){0,4}$`, 'i');
const OPENS_WITH_DIRECTIONS = new RegExp(
  `^${DIRECTION}(?:,? ${DIRECTION}){0,3}(?:$|,| (?:with|after|before|for|until|if|when|then|via|by|up to|orally)\\b)`,
  'i',
);
const STRENGTH = new RegExp(`${NUMBER} ?${DOSE_UNIT}\\b`, 'i');
const REACH = 120;

const READING = new RegExp(
  `^(?!\\d$)${NUMBER}(?:(?: over |/)${NUMBER})?(?:%| percent)?$`,
  'i',
);
const STOP = /\. (?=((?:[^.]|\.\d){1,100}))./g;

/** Some transcribers write the word "point" as a stop: "two . five milligrams". */
const SPLIT_DECIMAL = new RegExp(
  `\\b(${DIGIT}) \\. (${DIGIT})(?= (.{1,40}))`,
  'gi',
);
const OPENS_WITH_UNIT = new RegExp(`^${DOSE_UNIT}\\b`, 'i');

const withDecimals = (text: string) =>
  text.replace(
    SPLIT_DECIMAL,
    (said, whole: string, tenths: string, next: string) =>
      OPENS_WITH_UNIT.test(next) ||
      findDrugs(next.replace(/^of /, ''))[0]?.start === 0
        ? inPlaceOf(said, inDigits(`${whole} point ${tenths}`))
        : said,
  );

function directsDrug(before: string, next: string) {
  const drug = OPENS_WITH_DIRECTIONS.test(next) && findDrugs(before).at(-1);
  if (!drug) return false;
  const directed = before.slice(drug.end).replace(/\.(?= )/g, '');
  const isSecondStrength = STRENGTH.test(directed) && STRENGTH.test(next);
  return (
    ONLY_DIRECTIONS.test(directed) &&
    !isSecondStrength &&
    findDrugs(next).length === 0
  );
}

const readsTest = (before: string, next: string) =>
  READING.test(next) &&
  findConcepts(before).some(
    ({ id, end }) => end === before.length && conceptOf(id)!.kind === 'test',
  );

/**
 * A recogniser writes a full stop at any pause, which can part a drug from its dose or a test from
 * its value: "Start naproxen. 500 mg. Twice a day." The length stays the same.
 */
export const withoutStrayStops = (text: string) =>
  withDecimals(text).replace(STOP, (stop, next: string, at: number) => {
    const before = text.slice(Math.max(0, at - REACH), at);
    return directsDrug(before, next) || readsTest(before, next)
      ? inPlaceOf(stop, stop.slice(1).toLowerCase())
      : stop;
  });
