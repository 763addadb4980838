import { overlaps, words, type Span } from '@clinical-record/clinical/text';
import { keysOfKind, periodKeys } from './need-keys.ts';
import {
  isTechnical,
  needAt,
  runsOf,
  spanning,
  strongest,
  SYNONYM,
  type Need,
} from './need.ts';
import type { Period } from './period.ts';
import { findNames, termNeed } from './term-needs.ts';
import { compoundNeed, wordNeed } from './word-needs.ts';
import { familyOf, isContent } from './wording.ts';

const JOINT = /^[-*(;:]?$/;
const ALTERNATIVE = /^(?:,? or (?:an? |the |other )?|\/)$/i;

const RATHER_THAN =
  /(?:^why\b.*\b(?:rather than|instead of|and not)|\b(?:besides|apart from|other than|except|on top of)) (?:an? |the )?$/i;

const mergedKeys = (needs: Need[]) =>
  new Map(needs.flatMap(({ keys }) => [...keys]).sort((a, b) => a[1] - b[1]));

/** "Period" and "therapy" are in the vocabulary, but in a fuller question they have their everyday sense. */
function asEveryday(text: string, need: Need, all: Need[]): Need {
  const [word, ...more] = words(need.label);
  const isEveryday =
    need.role === 'term' &&
    more.length === 0 &&
    familyOf(word!.stem).length > 0;
  const others = all.filter((other) => other !== need);
  const isThePoint =
    others.length < 2 && others.every(({ role }) => role === 'hint');
  if (!isEveryday || isThePoint) return need;
  const hint = wordNeed(text, { ...word!, start: need.start, end: need.end });
  return { ...hint, keys: mergedKeys([hint, need]) };
}

/** A note says "mouth ulcers since everolimus", and seldom calls them a side effect. */
function asAnySymptom(need: Need, all: Need[]): Need {
  if (
    !need.concepts.includes('adverse drug reaction') ||
    !all.some((other) => other !== need && isTechnical(other))
  )
    return need;
  const keys = strongest([
    [...keysOfKind('symptom'), ...keysOfKind('condition')],
    SYNONYM,
  ]);
  return {
    ...need,
    role: 'hint',
    concepts: [],
    keys: mergedKeys([need, { ...need, keys }]),
  };
}

/** In "Why denosumab rather than alendronate?", the record need not name the road not taken. */
const asRejected = (text: string, need: Need): Need =>
  RATHER_THAN.test(text.slice(0, need.start))
    ? { ...need, role: 'hint' }
    : need;

/** Either side of "or" answers the question. */
function eitherOf(text: string, run: Need[]): Need {
  if (run.length === 1) return run[0]!;
  const role =
    (['term', 'word'] as const).find((role) =>
      run.some((need) => need.role === role),
    ) ?? 'hint';
  return {
    ...needAt(text, spanning(run), role, mergedKeys(run)),
    concepts: run.flatMap(({ concepts }) => concepts),
    drugs: run.flatMap(({ drugs }) => drugs),
    pieces: run.find(({ pieces }) => pieces.length > 0)?.pieces ?? [],
    rewordings: run.flatMap(({ rewordings }) => rewordings),
  };
}

const clearOf = (taken: Span[]) => (span: Span) =>
  !taken.some((other) => overlaps(other, span));

/** In the order of the text, with any period last. */
export function findNeeds(text: string, periods: Period[]): Need[] {
  const names = findNames(text).filter(clearOf(periods));
  const plain = words(text)
    .filter(isContent)
    .filter(clearOf([...periods, ...names]));
  const named = [
    ...names.map((name) => termNeed(text, name)),
    ...runsOf(text, plain, JOINT).map((run) => compoundNeed(text, run)),
  ]
    .sort((a, b) => a.start - b.start)
    .map((need, _, all) => asAnySymptom(asEveryday(text, need, all), all))
    .map((need) => asRejected(text, need));
  const needs = runsOf(text, named, ALTERNATIVE).map((run) =>
    eitherOf(text, run),
  );
  if (periods.length > 0)
    needs.push(
      needAt(
        text,
        spanning(periods),
        'period',
        strongest(...periods.flatMap(periodKeys)),
      ),
    );
  return needs.filter(
    ({ label }, i) =>
      needs.findIndex(
        (need) => need.label.toLowerCase() === label.toLowerCase(),
      ) === i,
  );
}
