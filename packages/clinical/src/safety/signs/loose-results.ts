import type { ResultFact } from '../../facts/index.ts';
import { overlaps, spanOf, within, type Span } from '../../text/index.ts';
import { HOME_TESTS, UNNAMED_RESULTS } from './data/unnamed-results.ts';
import type { Note } from './note.ts';
import { hasUnits, inStandardUnit } from './units.ts';

const CONCENTRATION =
  /(?<![\d.,/–-])(?<value>\d+(?:\.\d+)?) ?(?<unit>[\p{L}]{1,8}\/[dm]?l)\b/iu;
const VERDICT =
  /(?:\b(?:and|it|now) ?(?:is|are|was|['’]s)|\bback (?:at|as)) (?<value>\d+(?:\.\d+)?)(?=[,;]|\.?$)/i;
const CARRIES_ON = /^\s*It(?:['’]s| is| was) \d\S*/;

const resultAt = (
  note: Note,
  span: Span,
  id: string,
  value: number,
  unit?: string,
): ResultFact => ({
  ...span,
  kind: 'result',
  id,
  name: id,
  sentence: note.sentenceAt(span.start),
  value,
  unit,
  display: [value, unit].join(' ').trim(),
  earlier: false,
});

/** The metal, and not the verb or the wire. */
const LEAD =
  /\b(?:(?:venous|capillary|serum) lead|lead(?= (?:screen|test|result|concentration|was|is|of|came)|:? \d)|BLL|Pb)\b/gi;

/** Each test that the text names, and each drug whose level has limits. */
const namedTests = ({ text, concepts, facts }: Note) =>
  [
    ...concepts,
    ...[...text.matchAll(LEAD)].map((found) => ({
      ...spanOf(found),
      id: 'lead level',
    })),
    ...facts.flatMap((fact) =>
      fact.kind === 'medicine'
        ? { ...fact, id: `${fact.ingredients.join() || fact.name} level` }
        : [],
    ),
  ].filter(({ id }) => hasUnits(id));

const CARBON_DIOXIDE = /\bCO2:? (?<value>\d+)\b(?!\.\d| ?kPa| ?mmHg)/;

/** Beside a chloride, "CO2" is the bicarbonate and not a gas. */
function bicarbonateAsCO2(note: Note): ResultFact[] {
  const found = CARBON_DIOXIDE.exec(note.text);
  if (!found || note.find('chemistry panel').length === 0) return [];
  const value = Number(found.groups!.value);
  return [resultAt(note, spanOf(found), 'bicarbonate', value)];
}

/**
 * "Troponin on the sample from this morning's clinic 480 ng/L". The facts leave a value this far
 * from its test alone, which suits a trend; a safety check takes it if its unit fits the test.
 */
function farResults(note: Note): ResultFact[] {
  const isRead = (span: Span) =>
    note.results.some((fact) => overlaps(fact, span));
  const tests = namedTests(note);
  return tests
    .filter((test) => !isRead(test))
    .flatMap(({ id, start, end }) => {
      const sentence = note.sentenceAt(start);
      const after =
        note.text.slice(end, sentence.end) +
        (CARRIES_ON.exec(note.text.slice(sentence.end))?.[0] ?? '');
      const found = CONCENTRATION.exec(after) ?? VERDICT.exec(after);
      if (!found) return [];
      const rest = { start: end, end: end + found.index + found[0].length };
      const [value, unit] = [Number(found.groups!.value), found.groups!.unit];
      const isItsOwn =
        !isRead(rest) &&
        !tests.some((other) => other.id !== id && overlaps(other, rest)) &&
        inStandardUnit(id, value, unit).length > 0;
      return isItsOwn
        ? resultAt(note, { start, end: rest.end }, id, value, unit)
        : [];
    });
}

const COUNT = String.raw`(\d\d?|(?:[a-z]+ty[ -])?[a-z]+)`;
const BREATHS_COUNTED = new RegExp(
  String.raw`\b(?:(?:breathing|breathes|resps|respirations)(?: (?:is|are|at|only|just|about|around|barely|now|down|slowed|up|to))* ${COUNT}(?: times)?|${COUNT} (?:breaths|respirations))(?: (?:a|per|each|every) |/)min(?:ute)?\b`,
  'gid',
);
const PACED = /\b(?:exercis|techniq|paced|practi[cs]|taught|coach|ventilat)/i;

/** "Breathing six a minute." */
const breathsInWords = (note: Note): ResultFact[] =>
  [...note.text.matchAll(BREATHS_COUNTED)].flatMap((found) => {
    const [start, end] = (found.indices![1] ?? found.indices![2])!;
    const count = within(note.terms, { start, end }).reduce(
      (sum, { value = NaN }) => sum + value,
      0,
    );
    const sentence = note.sentenceAt(start);
    const isMeasured =
      count > 0 &&
      !PACED.test(note.text.slice(sentence.start, sentence.end)) &&
      !note.results.some((fact) => overlaps(fact, { start, end }));
    return isMeasured
      ? resultAt(note, spanOf(found), 'respiratory rate', count, '/min')
      : [];
  });

const unnamedResults = (note: Note) =>
  UNNAMED_RESULTS.flatMap(([test, wording]) =>
    [...note.text.matchAll(wording)].map((found) => {
      const { value, lower } = found.groups!;
      const result = resultAt(note, spanOf(found), test, Number(value));
      return lower
        ? { ...result, diastolic: Number(lower), display: `${value}/${lower}` }
        : result;
    }),
  );

const ON_A_METER =
  /\b(?:machine|meter|monitor|gadget|it) (?:just |now |still |only |is |keeps |has been )?(?:says|said|saying|shows|showed|showing|reads|read|reading) (?:(?:greater|more) than |over |only )?(?<value>\d+(?:\.\d+)?)(?![\d/]|\.\d| over| ?(?:mg|tablets?|times|days|weeks))/gi;

/** "I test my own warfarin level. The machine says 8": a meter reads the one test that the text speaks of. */
function meterReadings(note: Note): ResultFact[] {
  const [test, other] = HOME_TESTS.filter(
    (id) => note.find(`${id} at home`).length > 0,
  );
  if (!test || other) return [];
  return [...note.text.matchAll(ON_A_METER)].map((found) =>
    resultAt(note, spanOf(found), test, Number(found.groups!.value)),
  );
}

const COMA_SCALE_PARTS = /\bE([1-4])[ ,]*V([1-5])[ ,]*M([1-6])\b/g;

const comaScaleInParts = (note: Note) =>
  [...note.text.matchAll(COMA_SCALE_PARTS)].map((found) => {
    const total = found.slice(1).reduce((sum, part) => sum + Number(part), 0);
    return resultAt(note, spanOf(found), 'glasgow coma scale', total);
  });

/** Results that are too loosely written to be facts. */
export const looseResults = (note: Note) => [
  ...farResults(note),
  ...bicarbonateAsCO2(note),
  ...breathsInWords(note),
  ...[...unnamedResults(note), ...meterReadings(note)].filter(
    (span) => !note.results.some((fact) => overlaps(fact, span)),
  ),
  ...comaScaleInParts(note),
];
