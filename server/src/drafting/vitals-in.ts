import { Consciousness, Vitals } from '@clinical-record/contract';
import {
  LABELS,
  MEASURES,
  valuesOf,
  type Measure,
} from './tools/vitals/measures.ts';

const POINTS = /\(\d points?\)$/;
const NUMBER = /\d+(?:[.,]\d+)?/g;

const CHOICES: Partial<Record<Measure, unknown[]>> = {
  consciousness: Consciousness.options,
  onOxygen: [true, false],
};

function valueIn(lines: string[], measure: Measure, entered: Vitals) {
  const start = `- ${LABELS[measure]} `;
  const line = lines.find((each) => each.startsWith(start));
  const said = line?.slice(start.length).replace(POINTS, '').trim() ?? '';
  const choices = CHOICES[measure];
  if (choices)
    return choices.find(
      (choice) => valuesOf({ ...entered, [measure]: choice })[measure] === said,
    );
  const numbers = said.match(NUMBER);
  return numbers?.length === 1
    ? Number(numbers[0].replace(',', '.'))
    : undefined;
}

/**
 * The set that a vitals text states after a clinician's edits. Where a measure is gone or unclear
 * there is none, so the trend never shows a value that the text does not.
 */
export function vitalsIn(body: string, entered: Vitals) {
  const lines = body.split('\n').map((line) => line.trim());
  const values = MEASURES.map((measure) => [
    measure,
    valueIn(lines, measure, entered),
  ]);
  return Vitals.safeParse(Object.fromEntries(values)).data;
}
