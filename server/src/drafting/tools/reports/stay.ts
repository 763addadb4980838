import { findDates } from '@clinical-record/clinical/text';
import dayjs from 'dayjs';
import { conceptKey } from '../../../indexing/terms.ts';
import type { ChartEntry } from '../../../record/chart.ts';
import {
  contextOf,
  type RecordSentence,
} from '../../../retrieval/sentences.ts';
import { monthsBack } from '../excerpts/lists.ts';
import {
  accountOf,
  chronology,
  encountersIn,
  ownPassages,
  ownSentences,
  unsigned,
} from '../excerpts/quotes.ts';
import { names } from '../excerpts/subject.ts';
import type { Commission } from './course.ts';

const IN_HOSPITAL = [
  'hospital admission',
  'psychiatric admission',
  'intensive care',
].map(conceptKey);
const FROM_THE_WARD =
  /\b(?:discharge (?:summary|letter|report)|admission|inpatient|ward)\b/i;
const STILL_TO_COME = /\b(?:if|will|planned|scheduled)\b/i;
const DISCHARGE = /\bdischarge/i;
/** Not "Previous course" or "Course of the disease", which go back over years. */
const COURSE =
  /^(?:(?:brief|hospital|clinical|inpatient|postoperative|treatment and|therapy and) )*(?:course|progress(?:ion)?)$/i;
const OPENING_SENTENCES = 3;
const RECENT_MONTHS = 12;
const MOST_DAYS_BETWEEN_NOTES = 14;
const MOST_PASSAGES = 6;

function isOfItsTime({ text, passage: { entry } }: RecordSentence) {
  const dates = findDates(text, entry.date);
  return (
    dates.length === 0 ||
    dates.some(({ date }) => dayjs(entry.date).diff(date, 'month') <= 1)
  );
}

/** It leads with an admission, and not one that was avoided, warned of or long ago. */
function tellsOfStay(entry: ChartEntry) {
  return (
    FROM_THE_WARD.test(entry.title) ||
    ownSentences(entry)
      .slice(0, OPENING_SENTENCES)
      .filter(
        (sentence) =>
          isOfItsTime(sentence) && !STILL_TO_COME.test(sentence.text),
      )
      .flatMap(({ terms }) =>
        terms.filter(({ key }) => IN_HOSPITAL.includes(key)),
      )
      .map((term) => contextOf(entry)(term))
      .some(
        ({ negated, hypothetical, otherPerson, historical }) =>
          !(negated || hypothetical || otherPerson || historical),
      )
  );
}

const follows = (later: ChartEntry, earlier: ChartEntry) =>
  dayjs(later.date).diff(earlier.date, 'day') <= MOST_DAYS_BETWEEN_NOTES;

/** The notes of the latest stay in hospital. An old stay counts only when the purpose names its problem. */
function latestStay({ chart, subject }: Commission) {
  const from = monthsBack(chart, RECENT_MONTHS);
  const encounters = encountersIn(chart);
  const stays = encounters.filter(tellsOfStay);
  const last = stays.findLast(
    ({ date, facts }) =>
      date! >= from ||
      facts.some((fact) => fact.kind === 'problem' && names(subject, fact.id)),
  );
  if (!last) return [];
  const first = stays
    .slice(0, stays.indexOf(last))
    .reduceRight((start, each) => (follows(start, each) ? each : start), last);
  const end = DISCHARGE.test(last.title)
    ? last
    : encounters.findLast((each) => follows(each, last))!;
  return encounters.slice(
    encounters.indexOf(first),
    encounters.indexOf(end) + 1,
  );
}

/** A letter's own account of the course is preferred to its gist. */
export const courseOfStay = (commission: Commission) =>
  chronology(
    latestStay(commission).flatMap((entry) => {
      const course = ownPassages(entry)
        .filter(({ heading = '' }) => COURSE.test(heading))
        .slice(0, MOST_PASSAGES)
        .flatMap(unsigned);
      return course.length > 0 ? course : accountOf(commission.chart, entry);
    }),
  );
