import type {
  Dated,
  DatedFact,
  ResultFact,
} from '@clinical-record/clinical/facts';

export type Reading = Dated<ResultFact>;

export const dateOfReading = (reading: Reading) =>
  reading.statedDate ?? reading.date;

/** Each test's values in order. A note that repeats the last value adds no reading. */
export function seriesIn(facts: DatedFact[]): Reading[][] {
  const byTest = new Map<string, Reading[]>();
  const readings = facts
    .filter(
      (fact): fact is Reading =>
        fact.kind === 'result' && (!fact.earlier || !!fact.statedDate),
    )
    .sort((a, b) => dateOfReading(a).localeCompare(dateOfReading(b)));
  for (const reading of readings) {
    const series =
      byTest.get(reading.id) ?? byTest.set(reading.id, []).get(reading.id)!;
    const last = series.at(-1);
    const isRepeat =
      last?.value === reading.value &&
      last.diastolic === reading.diastolic &&
      (dateOfReading(last) === dateOfReading(reading) ||
        (last.unit && !reading.unit));
    if (!isRepeat) series.push(reading);
  }
  return [...byTest.values()];
}

/** Values in other units than the latest cannot be ranked against it. */
export function landmarksOf(series: Reading[]) {
  const unit = series.findLast((reading) => reading.unit)?.unit?.toLowerCase();
  const ranked = series
    .filter((reading) => !reading.unit || reading.unit.toLowerCase() === unit)
    .sort((a, b) => a.value - b.value);
  return {
    first: series[0]!,
    latest: series.at(-1)!,
    lowest: ranked[0]!,
    highest: ranked.find(({ value }) => value === ranked.at(-1)!.value)!,
  };
}
