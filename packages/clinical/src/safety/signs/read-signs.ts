import { BACKGROUNDS, findBackground, type Evidence } from './backgrounds.ts';
import { MEASURED_SIGNS } from './data/measured-signs.ts';
import { laterPregnancyOnRecord } from '../gestation.ts';
import type { SafetyContext } from '../types.ts';
import { readNote, type Note } from './note.ts';
import {
  currentReadings,
  isPast,
  spanOfReading,
  type Reading,
} from './readings.ts';
import { isDiagnosed, isPresent, isRecent, isSuspected } from './standing.ts';
import { cellsOf, parseLimit } from './table.ts';

/** `diagnosed` asks for a diagnosis being made or suspected now, `suspected` for one in doubt; `passing` also takes a sign that has gone. */
export type Tense = 'present' | 'diagnosed' | 'suspected' | 'passing';

export type Signs = Note & {
  readings: Reading[];
  /** Results whose unit is missing or unknown, so that no limit can be applied. */
  unjudged: Reading[];
  /** What shows a sign, a concept or a background, or nothing when it is not there. */
  evidenceOf: (name: string, tense?: Tense) => Evidence | undefined;
};

export const MEASURED = cellsOf(MEASURED_SIGNS).map(
  ([name, test, limit, fromAge = 0]) => ({
    name: name!,
    test: test!,
    limit: parseLimit(limit!),
    fromAge: Number(fromAge),
  }),
);

const STANDS = {
  present: isPresent,
  passing: isRecent,
  suspected: isSuspected,
  diagnosed: isDiagnosed,
};

export function readSigns(text: string, context: SafetyContext): Signs {
  const note = readNote(text, context);
  const current = currentReadings(note);
  const readings = current.filter(({ values }) => values.length > 0);
  const unjudged = current.filter(({ values }) => values.length === 0);
  const known = new Map<string, Evidence>();

  function gather(name: string, tense: Tense): Evidence {
    const background = BACKGROUNDS.get(name);
    if (background) return findBackground(note, background);
    const worded = note
      .find(name)
      .filter((match) => STANDS[tense](note, match, name));
    const measured = MEASURED.filter(
      (sign) => sign.name === name && (note.age ?? Infinity) >= sign.fromAge,
    ).flatMap(({ test, limit }) =>
      readings.filter(
        (each) => each.test === test && !each.isUsual && isPast(each, limit),
      ),
    );
    const recorded =
      name === 'second half of pregnancy' && laterPregnancyOnRecord(note);
    return {
      spans: [...worded.map(note.spanOf), ...measured.map(spanOfReading)],
      facts: recorded ? [recorded] : [],
    };
  }

  function evidenceOf(name: string, tense: Tense = 'present') {
    const key = `${tense} ${name}`;
    if (!known.has(key)) known.set(key, gather(name, tense));
    const evidence = known.get(key)!;
    return evidence.spans.length + evidence.facts.length > 0
      ? evidence
      : undefined;
  }

  return { ...note, readings, unjudged, evidenceOf };
}
