import {
  FOR_SYMPTOMS,
  GIVEN_AT_INTERVALS,
  PROPHYLACTICS,
} from '../data/medicine-groups.ts';
import { addDays, daysBetween } from '../reading.ts';
import type { Medicine } from '../types.ts';
import { hasUnit, sameDose } from './doses.ts';
import {
  belongsTo,
  decideBy,
  displayName,
  happenedOn,
  isOnFullList,
  MONTHS_OF_TREATMENT_DAYS,
  SHORT_COURSE_DAYS,
  type Event,
  type Timeline,
} from './timeline.ts';

const LONGEST_GAP_IN_USE = 730;
const LONGEST_SILENCE = 4 * 365;
const LONGEST_INTERVAL = 450;
const RUNS_OUT = /\b(?:taper|wean|then stop)/i;
const ONCE_A_DAY =
  /^(?:once daily|in the morning|at night|once daily (?:in|at) .*)$/;

function takeDosage(timeline: Timeline, fact: Event): void {
  const setBy = timeline.history.at(-1);
  const known = timeline.doseFrom?.dose;
  const { dose } = fact;
  const isReport = fact.action === 'taking';
  const differs =
    dose !== undefined && known !== undefined && !sameDose(dose, known);
  if (
    isReport &&
    differs &&
    !fact.confirmed &&
    setBy &&
    setBy.action !== 'taking'
  ) {
    if (setBy.entryId === fact.entryId && !isOnFullList(fact)) return;
    if (
      setBy.action === 'changed' &&
      timeline.doseFrom === setBy &&
      (timeline.conflict?.sources[1].entryId ?? fact.entryId) ===
        fact.entryId &&
      timeline.history.some(
        (earlier) => earlier.dose && sameDose(earlier.dose, dose),
      )
    ) {
      timeline.conflict = {
        reason: `The dose was changed to ${known}, but a later entry gives ${dose}.`,
        sources: [setBy, fact],
      };
      return;
    }
  }
  if (dose || fact.confirmed || !isReport) timeline.conflict = undefined;
  const isRepeat =
    isReport ||
    (fact.action === 'started' &&
      timeline.history.at(-1)?.action === 'started');
  if (!isRepeat || differs) decideBy(timeline, fact);

  // A change that names no new dosage leaves the dose unknown.
  if (fact.action === 'changed' && !dose && !fact.frequency && !fact.courseDays)
    timeline.doseFrom = undefined;
  if (dose && (differs || !known || (hasUnit(dose) && !hasUnit(known))))
    timeline.doseFrom = fact;
  // "Allopurinol 300" is the 300 mg of an earlier entry.
  if (dose && !hasUnit(dose) && timeline.doseFrom === fact)
    timeline.doseFrom =
      timeline.history.findLast(
        (earlier) =>
          earlier.dose && hasUnit(earlier.dose) && sameDose(earlier.dose, dose),
      ) ?? fact;
  // "Uses it twice a week" does not change a prescription for use as needed.
  const frequency = timeline.frequencyFrom?.frequency;
  const isHabit =
    isReport && !dose && !fact.list && frequency?.includes('as needed');
  const isNewFrequency =
    fact.frequency !== frequency || timeline.doseFrom === fact;
  // After "up to 20 mg at night", "two at night" counts out that dose and does not double it.
  const isCountedOut =
    !dose &&
    timeline.doseFrom?.action === 'changed' &&
    fact.frequency?.endsWith(` ${frequency}`);
  if (
    fact.frequency &&
    isNewFrequency &&
    !isHabit &&
    !(isReport && isCountedOut)
  )
    timeline.frequencyFrom = fact;
  timeline.route = fact.route ?? timeline.route;
  timeline.indication ??= fact.indication;
}

function resume(timeline: Timeline, fact: Event): void {
  const isNewCourse = fact.action === 'started' && timeline.status !== 'held';
  const neverEnded =
    timeline.status !== 'held' &&
    timeline.isPresumed &&
    timeline.lastUse &&
    !isNewCourse;
  const began =
    fact.statedDate && fact.statedDate < fact.date
      ? fact.statedDate
      : fact.date;
  timeline.since = neverEnded
    ? happenedOn(
        timeline.history.findLast(({ action }) => action === 'started') ??
          timeline.history[0]!,
      )
    : began;
  if (isNewCourse || !timeline.lastUse) {
    Object.assign(timeline, {
      doseFrom: undefined,
      frequencyFrom: undefined,
      route: undefined,
      indication: undefined,
      isLasting: false,
    });
  }
  Object.assign(timeline, {
    status: 'current',
    reason: undefined,
    ends: undefined,
    isPresumed: false,
  });
  decideBy(timeline, fact);
}

function isCourse(timeline: Timeline, fact: Event): boolean {
  const { usualDays, lastUse } = timeline;
  if (usualDays !== SHORT_COURSE_DAYS)
    return usualDays === MONTHS_OF_TREATMENT_DAYS;
  const isUnchanged = [fact, lastUse].every(
    (each) =>
      each?.action === 'taking' &&
      each.dose !== undefined &&
      each.dose === fact.dose &&
      ONCE_A_DAY.test(each.frequency ?? ''),
  );
  return !isUnchanged && !belongsTo(timeline, FOR_SYMPTOMS);
}

function isSeenAgain(timeline: Timeline, fact: Event): boolean {
  const { lastUse, lastSeen, ends } = timeline;
  if (fact.action === 'started' || !lastUse || lastUse.courseDays !== undefined)
    return false;
  const gap = daysBetween(lastSeen, fact.date);
  return (
    gap > SHORT_COURSE_DAYS &&
    (gap <= LONGEST_GAP_IN_USE || !ends) &&
    !isCourse(timeline, fact)
  );
}

function isOnLastingList(timeline: Timeline, fact: Event): boolean {
  if (fact.list !== 'discharge' && fact.list !== 'additions')
    return fact.list !== undefined;
  const isForThisStay =
    fact.action === 'started' ||
    timeline.history[0]?.entryId === fact.entryId ||
    (isCourse(timeline, fact) && !timeline.lastUse?.list);
  return !isForThisStay;
}

function noteLastingUse(timeline: Timeline, fact: Event): void {
  const { usualDays, isLasting } = timeline;
  const isProphylaxis = fact.list && belongsTo(fact, PROPHYLACTICS);
  if (
    usualDays === undefined ||
    fact.longTerm ||
    fact.confirmed ||
    isOnLastingList(timeline, fact)
  )
    Object.assign(timeline, { isLasting: true, mayLapse: false });
  else if (
    !isLasting &&
    (isSeenAgain(timeline, fact) || fact.isStandby || isProphylaxis)
  )
    Object.assign(timeline, { isLasting: true, mayLapse: true });
}

function setEnd(timeline: Timeline, fact: Event, wasOpenEnded: boolean): void {
  const date = happenedOn(fact);
  // A short burst does not end a medicine that was being taken anyway.
  if (wasOpenEnded && fact.courseDays !== undefined && !fact.setEnd) return;
  if (fact.courseDays !== undefined)
    timeline.ends = { on: addDays(date, fact.courseDays), isStated: true };
  else if (
    !timeline.ends?.isStated ||
    fact.longTerm ||
    fact.confirmed ||
    fact.action === 'changed'
  ) {
    const lasting = timeline.mayLapse ? LONGEST_SILENCE : undefined;
    const days = timeline.isLasting ? lasting : timeline.usualDays;
    timeline.ends =
      days === undefined
        ? undefined
        : { on: addDays(date, days), isStated: false };
  }
}

/** A dose or a number of daily doses that the record never gave before. */
function hasNewDosage(
  { history, doseFrom, frequencyFrom }: Timeline,
  { dose, frequency }: Event,
): boolean {
  const known = [...history, doseFrom, frequencyFrom];
  const doses = known.flatMap((fact) => fact?.dose ?? []);
  const frequencies = known.flatMap((fact) => fact?.frequency ?? []);
  const isOnceADay = (each: string) => ONCE_A_DAY.test(each);
  return (
    (dose !== undefined &&
      doses.length > 0 &&
      !doses.some((each) => sameDose(each, dose))) ||
    (frequency !== undefined &&
      frequencies.length > 0 &&
      !frequencies.some(
        (each) => each === frequency || [each, frequency].every(isOnceADay),
      ))
  );
}

/** Records that the medicine is being taken. */
export function use(timeline: Timeline, fact: Event): void {
  const ending = timeline.history.at(-1);
  const wasCurrent = timeline.status === 'current';
  const isOnlyReported =
    (fact.action === 'taking' && !fact.confirmed) ||
    (fact.action === 'changed' && !fact.dose);
  const isAgainstRecord =
    !wasCurrent &&
    !timeline.isPresumed &&
    isOnlyReported &&
    ending !== undefined;
  const isSameEntry = ending?.entryId === fact.entryId;
  // The list that closes a letter has the last word on what its story stopped.
  const closesLetter =
    isSameEntry && !RUNS_OUT.test(fact.excerpt) && isOnFullList(fact);
  // "Cough on ramipril in 2019" retells why it was stopped.
  const isRetold =
    !fact.list &&
    (fact.leaning === 'unclear' ||
      fact.leaning === 'doubt' ||
      (fact.statedDate !== undefined && fact.statedDate <= timeline.since));
  // A stop that came to light later corrects the entries in between.
  if (isAgainstRecord && ending.date > fact.date) return;
  if (isAgainstRecord && (isRetold || (isSameEntry && !closesLetter))) return;

  const conflict: Medicine['conflict'] =
    isAgainstRecord && timeline.status === 'stopped'
      ? {
          reason: `It was stopped, but ${isSameEntry ? 'the same' : 'a later'} entry shows it as taken.`,
          sources: [ending, fact],
        }
      : undefined;
  // Lists are copied forward, so one list alone does not bring a stopped medicine back at its old dosage.
  if (
    conflict &&
    fact.list &&
    !closesLetter &&
    !hasNewDosage(timeline, fact) &&
    (timeline.conflict?.sources[1].entryId ?? fact.entryId) === fact.entryId
  ) {
    timeline.conflict = conflict;
    return;
  }

  const wasOpenEnded =
    wasCurrent &&
    timeline.isLasting &&
    !timeline.ends?.isStated &&
    timeline.lastUse?.entryId !== fact.entryId;
  if (!wasCurrent) resume(timeline, fact);
  const isOtherBrand =
    !fact.isClass &&
    !timeline.name.toLowerCase().includes(fact.name) &&
    !fact.name.includes(fact.ingredients[0]!);
  if (isOtherBrand && (fact.action !== 'taking' || !wasCurrent))
    timeline.name = displayName(fact);
  noteLastingUse(timeline, fact);
  if (!fact.isClass || !timeline.ingredients.length) takeDosage(timeline, fact);
  if (conflict) timeline.conflict = conflict;
  setEnd(timeline, fact, wasOpenEnded);
  if (happenedOn(fact) > timeline.lastSeen)
    timeline.lastSeen = happenedOn(fact);
  timeline.lastUse = fact;
}

/** Records a single dose, which shows present use only of a medicine that is current or is given at intervals. */
export function noteDose(timeline: Timeline, fact: Event): void {
  const { status, isPresumed, ends } = timeline;
  const restsOnDoses =
    status === 'current' ? ends?.isStated === false : isPresumed;
  if (restsOnDoses && belongsTo(fact, GIVEN_AT_INTERVALS)) {
    use(timeline, fact);
    timeline.ends = {
      on: addDays(fact.date, LONGEST_INTERVAL),
      isStated: false,
    };
  } else if (status === 'current')
    Object.assign(timeline, { lastSeen: fact.date, lastUse: fact });
}
