import { findDrugs, type DrugMention } from '../../drugs/index.ts';
import { overlapsAny, spanOf, within, type Span } from '../../text/index.ts';
import { conceptOf, isA } from '../../vocabulary/index.ts';
import type { Named, Reading } from '../reading.ts';

/** A medicine named as something measured in the blood. `id` is the test. */
export type Level = Named & { drug: DrugMention };

const ANY_LEVEL = 'drug level';
const SAMPLE = String.raw`(?:trough|peak|serum|plasma|pre-?\s?dose|post-?\s?dose|random)`;
const WORDED = new RegExp(
  String.raw`\b(?:${SAMPLE} ){0,2}(?<before>\p{L}+)(?: ${SAMPLE}){0,2} (?:levels?|trough|concentration)\b|\b${SAMPLE} (?<after>\p{L}+)`,
  'giu',
);
/** "Phenytoin 31 mg/L" and "lithium 0.8" are levels; "lithium 800" and "morphine 10 mg/mL" are not. */
const MEASURED =
  /^[ :]+(?:[\d.]+ ?(?:[mµμun](?:g|mol)\/d?l|(?:mc|[µμun])g\/ml|meq\/l)\b|\d\.\d+(?![\d.]| ?%| ?(?:m?g|mcg|micro\w+|ml|daily|nocte|mane|od|bd|bid)\b))/i;
const LONGEST_VALUE = 20;

const testFor = ({ ingredients }: DrugMention) =>
  conceptOf(`${ingredients[0]} level`)?.id;

export function findLevels(
  { text, concepts }: Reading,
  drugs: DrugMention[],
): Level[] {
  // "Calcium level" is a test in its own right.
  const isOtherTest = (span: Span) =>
    within(concepts, span).some(
      (named) =>
        conceptOf(named.id)!.kind === 'test' && !isA(named.id, ANY_LEVEL),
    );
  const worded = Array.from(text.matchAll(WORDED)).flatMap((match) => {
    const { before, after } = match.groups!;
    const [drug] = findDrugs(before ?? after!, { loose: true });
    const span = spanOf(match);
    if (!drug || drug.isClass || isOtherTest(span)) return [];
    return { ...span, id: testFor(drug) ?? ANY_LEVEL, drug };
  });
  const bare = drugs.flatMap((drug) => {
    const { start, end } = drug;
    const id = testFor(drug);
    const isLevel =
      id &&
      isA(id, ANY_LEVEL) &&
      MEASURED.test(text.slice(end, end + LONGEST_VALUE)) &&
      !overlapsAny(worded, drug);
    return isLevel ? { start, end, id, drug } : [];
  });
  return [...worded, ...bare].sort((a, b) => a.start - b.start);
}
