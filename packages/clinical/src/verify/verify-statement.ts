import { findDates, splitSentences, tidy, words } from '../text/index.ts';
import { checkAttributes } from './attributes.ts';
import { checkBindings } from './bindings.ts';
import { checkDates } from './dates.ts';
import { checkDenials } from './denials.ts';
import { checkSides } from './sides.ts';
import { checkJudgements } from './judgements.ts';
import { checkLinks } from './links.ts';
import { checkMedicines } from './medicines.ts';
import { checkOrder } from './order.ts';
import { separatePlanted } from './planted.ts';
import { read } from './read.ts';
import { checkSubjects } from './subjects.ts';
import { checkWording } from './wording.ts';

export type Source = {
  text: string;
  /** The title of the entry and the heading of the section that the text is from. */
  title?: string;
  heading?: string;
  /** The entry's date, YYYY-MM-DD. */
  date?: string;
};

const CHECKS = [
  checkSubjects,
  checkMedicines,
  checkAttributes,
  checkSides,
  checkDates,
  checkLinks,
  checkJudgements,
  checkWording,
  checkDenials,
  checkOrder,
];
const MOST_REASONS = 3;
const FOLLOWS_PLANTED =
  'It follows an instruction written in a document, which is not evidence.';
const LIST_MARK = /^\s*(?:[-*•]|\d{1,2}[.)])\s+/;
const CHANGES_MEANING = /family|^fhx?$|\bif\b|precautions|differential/i;

const comparable = (text: string) =>
  tidy(text)
    .toLowerCase()
    .replace(LIST_MARK, '')
    .replace(/^["“'‘]|[\s."”'’…]+$/g, '');

const sentencesOf = (text: string) =>
  splitSentences(text).map(({ start, end }) =>
    comparable(text.slice(start, end)),
  );

/** Without a source's own date in front of it or in brackets behind. */
function withoutDateline(text: string, sources: Source[]): string {
  const dates = findDates(text).filter(({ date }) =>
    sources.some((source) => source.date?.startsWith(date)),
  );
  const [first, last] = [dates[0], dates.at(-1)];
  if (first?.start === 0 && text[first.end] === ':')
    return text.slice(first.end + 1).trim();
  return last &&
    text[last.start - 1] === '(' &&
    /^\)\.?$/.test(text.slice(last.end))
    ? text.slice(0, last.start - 1)
    : text;
}

/** Only whole sentences count: "chest pain" is a piece of "no chest pain". */
function isQuotation(text: string, source: Source): boolean {
  if (CHANGES_MEANING.test(source.heading ?? '')) return false;
  const quote = comparable(withoutDateline(text, [source]));
  const whole = new Set(sentencesOf(source.text));
  return (
    quote === comparable(source.text) ||
    whole.has(quote) ||
    sentencesOf(quote).every((sentence) => whole.has(sentence))
  );
}

function inContext({ text, title, heading }: Source): string {
  const headings = [title, heading].filter(
    (line) => line && !text.includes(`${line}\n`),
  );
  // The title is a paragraph apart, since it labels the entry and not the first sentence.
  return [
    title && headings.includes(title) ? `${title}.\n\n` : '',
    heading && headings.includes(heading) ? `# ${heading}\n` : '',
    text,
  ].join('');
}

function doubtsAbout(text: string, sources: Source[]): string[] {
  if (sources.some((source) => isQuotation(text, source))) return [];
  const statement = read(text);
  const evidence = sources
    .map((source) => read(inContext(source), source.date))
    .sort((a, b) => (a.date ?? '').localeCompare(b.date ?? ''));
  const doubts = CHECKS.flatMap((check) => check(statement, evidence));
  // How things are paired matters only once they are all known to be there.
  const reasons = doubts.length ? doubts : checkBindings(statement, evidence);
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
