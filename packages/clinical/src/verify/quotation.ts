import { findDates, splitSentences, tidy } from '../text/index.ts';
import type { Source } from './source.ts';

export const LIST_MARK = /^\s*(?:[-*•]|\d{1,2}[.)])\s+/;
const CHANGES_MEANING = /family|^fhx?$|\bif\b|precautions|differential/i;
const WRITTEN_ON = '(?:(?:also|noted|recorded|entry|dated|of|on) )*';
const OPENS_LINE = new RegExp(`^${WRITTEN_ON}$`, 'i');
const OPENS_BRACKET = new RegExp(String.raw`\(${WRITTEN_ON}$`, 'i');
const JOINT = /^(?:[.!?:]["”'’)]* |$)/;

const comparable = (text: string) =>
  tidy(text)
    .toLowerCase()
    .replace(LIST_MARK, '')
    .replace(/^["“'‘]|[\s.,;:"”'’…]+$/g, '');

const standsAlone = ({ heading = '' }: Pick<Source, 'heading'>) =>
  !CHANGES_MEANING.test(heading);

/** Parts a line from the date in front of it, or in brackets behind, that says when it was written. */
function datelineOf(line: string) {
  const dates = findDates(line);
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return undefined;
  if (OPENS_LINE.test(line.slice(0, first.start)) && line[first.end] === ':')
    return { rest: line.slice(first.end + 1), date: first.date };
  const bracket = line.slice(0, last.start).search(OPENS_BRACKET);
  return bracket > 0 && /^\)\.?$/.test(line.slice(last.end))
    ? { rest: line.slice(0, bracket), date: last.date }
    : undefined;
}

/** Only whole sentences count: "chest pain" is a piece of "no chest pain". */
function isMadeOf(text: string, sources: Source[]): boolean {
  const sentences = sources.flatMap(({ text }) =>
    splitSentences(text)
      .filter(standsAlone)
      .map(({ start, end }) => comparable(text.slice(start, end))),
  );
  const pieces = [...sources.map(({ text }) => comparable(text)), ...sentences];
  let choices = pieces;
  let rest = comparable(text);
  while (rest) {
    const piece = choices.find(
      (each) =>
        each && rest.startsWith(each) && JOINT.test(rest.slice(each.length)),
    );
    if (!piece) return false;
    rest = rest.slice(piece.length);
    // After a colon comes what the source itself introduces there.
    choices = rest.startsWith(':')
      ? sentences.filter((_, i) => sentences[i - 1] === piece)
      : pieces;
    rest = rest.replace(JOINT, '');
  }
  return true;
}

/** Whether a line is the sources' own sentences, with at most the date of their entry. */
export function isQuotation(line: string, sources: Source[]): boolean {
  const quotable = sources.filter(standsAlone);
  const dateline = datelineOf(line);
  return (
    isMadeOf(line, quotable) ||
    (dateline !== undefined &&
      isMadeOf(
        dateline.rest,
        quotable.filter(({ date }) => date?.startsWith(dateline.date)),
      ))
  );
}
