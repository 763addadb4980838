import { findDrugs } from '../drugs/index.ts';
import { conceptOf, findConcepts } from '../vocabulary/index.ts';
import { DOSE_UNIT, NUMBER } from './numbers.ts';
import { anyOf, inPlaceOf } from './patterns.ts';

const DIRECTION =
  anyOf(`${NUMBER} ?(?:${DOSE_UNIT}|puffs?|tablets?|capsules?)(?! of\\b),
  (?:once|twice|${NUMBER} times) (?:a day|daily|a week|weekly), every ${NUMBER} hours, (?:at night|in the morning|daily|as needed|for ${NUMBER} (?:days|weeks))(?=\\.|$)`);
const ONLY_DIRECTIONS = new RegExp(`^(?:,? ${DIRECTION}){0,4}$`, 'i');
const OPENS_WITH_DIRECTION = new RegExp(`^${DIRECTION}\\b`, 'i');
const OTHER_TOPIC = /\b(?:he|she|they|i|is|was|has|gets)\b/i;
const REACH = 120;

const READING = new RegExp(
  `^(?!\\d$)${NUMBER}(?:(?: over |/)${NUMBER})?(?:%| percent)?$`,
  'i',
);
const STOP = /\. (?=((?:[^.]|\.\d){1,100}))./g;

function directsDrug(before: string, next: string) {
  const drug = OPENS_WITH_DIRECTION.test(next) && findDrugs(before).at(-1);
  return (
    drug &&
    ONLY_DIRECTIONS.test(before.slice(drug.end).replace(/\.(?= )/g, '')) &&
    findDrugs(next).length === 0 &&
    !OTHER_TOPIC.test(next.split(/,| if | when | until /)[0]!)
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
  text.replace(STOP, (stop, next: string, at: number) => {
    const before = text.slice(Math.max(0, at - REACH), at);
    return directsDrug(before, next) || readsTest(before, next)
      ? inPlaceOf(stop, stop.slice(1).toLowerCase())
      : stop;
  });
