import { indexAt, words, type Span } from '../text/index.ts';
import { conceptOf } from '../vocabulary/index.ts';
import { RELATIVES } from './data/wording.ts';
import { quoted, type Read, type Subject } from './read.ts';
import { phraseAround, synonymsOf } from './stems.ts';
import { sameSubject } from './subjects.ts';

const RELATIVE = new RegExp(
  `\\b(?:${RELATIVES.replaceAll(' ', '|')})\\b`,
  'gi',
);

function relativeBefore(
  { text, sentences }: Read,
  { start }: Span,
): string | undefined {
  const before = text.slice(sentences[indexAt(sentences, start)]?.start, start);
  return words(before.match(RELATIVE)?.at(-1) ?? '')[0]?.stem;
}

/** A condition belongs to the same relative as in the source. */
function checkRelatives(statement: Read, sources: Read[]): string[] {
  return statement.subjects.flatMap((subject) => {
    const claimed =
      subject.kind === 'condition' &&
      statement.assertionOf(subject).otherPerson &&
      relativeBefore(statement, subject);
    if (!claimed) return [];
    const known = sources.flatMap((source) =>
      source.subjects
        .filter((found) => sameSubject(found, subject))
        .map((found) => relativeBefore(source, found)),
    );
    const agrees = known.some(
      (relative) =>
        relative === undefined || synonymsOf(claimed).includes(relative),
    );
    return agrees || !known.length
      ? []
      : `The source says ${quoted(statement, subject)} of another relative.`;
  });
}

const DONE =
  /\b(?:had|underwent|undergone|received|treated with|after|following)(?: \w+){0,3} $/i;
const WAS_DONE =
  /^ (?:was|has been) (?:done|performed|carried out|given|successful)/i;

/** An operation that was offered, planned or declined was not done. */
function checkProcedures(statement: Read, sources: Read[]): string[] {
  const isDone = (read: Read, { start }: Span) =>
    read.facts.some((fact) => fact.kind === 'problem' && fact.start === start);
  return statement.subjects.flatMap((subject) => {
    const saysItWasDone =
      DONE.test(statement.text.slice(0, subject.start)) ||
      WAS_DONE.test(statement.text.slice(subject.end));
    if (
      conceptOf(subject.ids[0]!)?.kind !== 'procedure' ||
      !saysItWasDone ||
      !isDone(statement, subject)
    )
      return [];
    const known = sources.flatMap((source) =>
      source.subjects
        .filter((found) => sameSubject(found, subject))
        .map((found) => isDone(source, found)),
    );
    return known.length && !known.includes(true)
      ? `The sources do not say that ${quoted(statement, subject)} was done.`
      : [];
  });
}

const AWAITED =
  /^(?:request|order$|ordered|book|arrang|await|pending|planned|schedul|declined|refused|cancel)/;
const UNDERWENT = /\b(?:had|underwent|undergone) (?:an? )?$/i;
const HAS_RESULT = /^ (?:show|reveal|confirm|found|demonstrat)/i;

/** A test that was only asked for has not been done, and has shown nothing. */
function checkTests(statement: Read, sources: Read[]): string[] {
  const isAwaited = (read: Read, subject: Subject) =>
    phraseAround(read, subject).some(({ word }) => AWAITED.test(word));
  return statement.subjects.flatMap((subject) => {
    const after = statement.text.slice(subject.end);
    const saysItWasDone =
      UNDERWENT.test(statement.text.slice(0, subject.start)) ||
      WAS_DONE.test(after) ||
      HAS_RESULT.test(after);
    if (
      !['test', 'procedure'].includes(subject.kind) ||
      !saysItWasDone ||
      isAwaited(statement, subject)
    )
      return [];
    const known = sources.flatMap((source) =>
      source.subjects
        .filter((found) => sameSubject(found, subject))
        .map((found) => isAwaited(source, found)),
    );
    return known.length && known.every(Boolean)
      ? `The sources do not say that ${quoted(statement, subject)} was done.`
      : [];
  });
}

/** Things that are each in the sources are also tied together there. */
export const checkLinks = (statement: Read, sources: Read[]) =>
  [checkRelatives, checkProcedures, checkTests].flatMap((check) =>
    check(statement, sources),
  );
