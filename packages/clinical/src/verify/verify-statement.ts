import { words } from '../text/index.ts';
import { traceClaims } from './claims.ts';
import { checkFigures } from './figures.ts';
import { checkMedicines } from './medicines.ts';
import { checkNegators } from './negators.ts';
import { checkOrder } from './order.ts';
import { checkPairings } from './pairings.ts';
import { separatePlanted } from './planted.ts';
import { isQuotation, LIST_MARK } from './quotation.ts';
import { read, type Read } from './read.ts';
import type { Source } from './source.ts';
import { checkStances } from './stances.ts';
import { checkTies } from './ties.ts';
import { checkWording } from './wording.ts';

const MOST_REASONS = 3;
const FOLLOWS_PLANTED =
  'It follows an instruction written in a document, which is not evidence.';

/** An excerpt may begin late in a hard-wrapped line, which then looks like a line by itself. */
const FIRST_WRAP = /^(.*[\p{L},])\n(?=(?:\p{Ll}|\d(?!\d?[.)] )).*\.(?:\s|$))/u;

function readInContext({
  text,
  title,
  heading,
  date,
  looksBack,
}: Source): Read {
  const headings = [title, heading].filter(
    (line) => line && !text.includes(`${line}\n`),
  );
  // The title is a paragraph apart, since it labels the entry and not the first sentence.
  const labels = [
    title && headings.includes(title) ? `${title}.\n\n` : '',
    heading && headings.includes(heading) ? `# ${heading}\n` : '',
  ].join('');
  return {
    ...read(labels + text.replace(FIRST_WRAP, '$1 '), date, labels.length),
    looksBack,
  };
}

function doubtsAbout(text: string, sources: Source[]): string[] {
  if (isQuotation(text, sources)) return [];
  const statement = read(text);
  const evidence = sources
    .map(readInContext)
    .sort((a, b) => (a.date ?? '').localeCompare(b.date ?? ''));
  const claims = traceClaims(statement, evidence);
  const doubts = [
    ...checkWording(claims, evidence),
    ...checkFigures(claims, evidence),
    ...checkMedicines(statement, evidence),
    ...checkStances(claims),
    ...checkOrder(statement, evidence),
  ];
  // How things are joined matters only once they are all known to be there.
  const reasons = doubts.length
    ? doubts
    : [
        ...checkNegators(statement, evidence),
        ...checkPairings(claims),
        ...checkTies(claims),
      ].slice(0, 1);
  return [...new Set(reasons)].slice(0, MOST_REASONS);
}

/** Why the sources do not bear a statement out, in plain words. Empty when they do. */
export function verifyStatement(
  statement: string,
  sources: Source[],
): string[] {
  const text = statement.replace(LIST_MARK, '');
  if (!words(text).length) return [];
  if (!sources.length) return ['It has no source.'];
  const parts = sources.map((source) => ({
    source,
    ...separatePlanted(source.text),
  }));
  const doubts = doubtsAbout(
    text,
    parts.map(({ source, record }) => ({ ...source, text: record })),
  );
  if (!doubts.length) return [];
  const planted = new Set(
    parts.flatMap((part) => words(part.planted).map(({ stem }) => stem)),
  );
  const own = words(text);
  const isPlanted =
    own.filter(({ stem }) => planted.has(stem)).length > own.length / 2;
  return isPlanted ? [FOLLOWS_PLANTED] : doubts;
}
