import type { Sentence, Span } from '../text/index.ts';
import { sentencesOfSpeech } from './clauses.ts';
import { cleanMonologue } from './clean.ts';
import { withoutSlips } from './corrections.ts';
import { SECTION_NAMES } from './data/section-cues.ts';
import { withoutStrayStops } from './stray-stops.ts';
import { UNIT } from './numbers.ts';
import { anyOf, asSentence } from './patterns.ts';
import { punctuate } from './punctuation.ts';
import { SOAP, type Placeable } from './sections.ts';

type Said = Span & { text: string };

const LIST_NUMBER = /^(?:\d{1,2}[.)]|number (?:\d{1,2}|one)[,.:]?) (?=\D)/i;
const COUNTED = new RegExp(
  `^(one|\\d)[,.:]? (?!\\d|(?:${UNIT}|or|to|of|in|at|a|more|times|drops?|sachets?|daily)\\b)`,
  'i',
);
const TO_THE_TYPIST =
  /^(?:(?:thanks?(?: you)?(?: very much)?|that(?:'s| is) (?:all|it)|end (?:of )?(?:the )?(?:dictation|note)|this is (?:doctor|dr\.?) [\p{L} '-]{2,30} dictating)[\s,.]*)+$/iu;
const OF_RELATIVES = /family|^fhx?$/i;
/** "Examination: normal" needs its first word. */
const NAMES_EXAMINATION = /^(?:physical|exam|o\/e)/i;
const HAS_WORDS = /[\p{L}\d]/u;
const PAUSE = '(?:\\s?[:,.]|\\s[-–—](?=\\s)|$)';
const PART_OF_SENTENCE = anyOf(
  'of, is, was, has, had, to, for, by, from, in, on, at, with, and, as, includes?, remains?, unchanged, today, shows, b, fevers?, evidence, weakness, tinnitus, improvement, \\w+ed',
);

/** "Plan" announces a section even with no pause after it. "Findings" and "diagnosis" need one. */
const ANNOUNCEMENTS = SECTION_NAMES.map(
  (names) =>
    new RegExp(
      `^(?:${anyOf(names)}${PAUSE}|(?=subjective|objective|assessment|impression|plan)${anyOf(names)} (?!${PART_OF_SENTENCE}\\b))\\s*`,
      'i',
    ),
);

const announcedBy = (text: string) =>
  ANNOUNCEMENTS.findIndex((announcement) => announcement.test(text));

/** A label such as "Family history" changes the meaning of what is under it, so they stay on one line. */
function keepLabelsWithTheirText(sentences: (Sentence & Said)[]): Said[] {
  const joined: Said[] = [];
  let under: Said | undefined;
  let label = '';
  sentences.forEach(({ start, end, text, kind, opens }, at) => {
    const previous = sentences[at - 1];
    const isFirst = previous?.kind === 'heading';
    const goesOn =
      isFirst || !opens || (kind === 'item' && previous?.kind === 'item');
    if (under && goesOn && kind !== 'heading' && announcedBy(text) < 0) {
      if (!isFirst && OF_RELATIVES.test(label)) {
        joined.push({ start: under.start, end, text: `${label}: ${text}` });
        return;
      }
      under.text = `${under.text.replace(/[.:]$/, '')}${isFirst ? ':' : ';'} ${text}`;
      under.end = end;
      return;
    }
    joined.push({ start, end, text });
    label = text.replace(/[.:]$/, '');
    under =
      kind === 'heading' && announcedBy(text) < 0 ? joined.at(-1) : undefined;
  });
  return joined;
}

/** A plan may count its items, "one rest, two ice", and those numbers must not read as amounts. */
function withoutCounting(items: string[]) {
  const counts = items.flatMap((item) => COUNTED.exec(item)?.[1] ?? []);
  const isCounted =
    counts.length > 1 &&
    counts.every((count, at) => count.replace(/one/i, '1') === `${at + 1}`);
  return isCounted ? items.map((item) => item.replace(COUNTED, '')) : items;
}

/** Every sentence of a dictation. One that follows a section's name stays there, or in a section that goes unnamed. */
export function readMonologue(transcript: string): (Span & Placeable)[] {
  const text = withoutStrayStops(withoutSlips(punctuate(transcript)));
  const sentences = keepLabelsWithTheirText(
    sentencesOfSpeech(text)
      .map((sentence) => ({
        ...sentence,
        text: cleanMonologue(text.slice(sentence.start, sentence.end)).replace(
          LIST_NUMBER,
          '',
        ),
      }))
      .filter((sentence) => !TO_THE_TYPIST.test(sentence.text)),
  );
  const announced = sentences.map((sentence) => announcedBy(sentence.text));
  // Findings are often dictated before the word "examination" comes.
  const named = new Set(
    announced.filter((section) => SOAP[section] !== 'Objective'),
  );
  let current = -1;
  let isOpening = false;
  const rests = sentences.map(({ text }, at) =>
    text
      .replace(ANNOUNCEMENTS[announced[at]!] ?? '', '')
      .replace(LIST_NUMBER, ''),
  );
  const planAt = announced.lastIndexOf(SOAP.indexOf('Plan'));
  if (planAt >= 0) rests.push(...withoutCounting(rests.splice(planAt)));
  return sentences.flatMap(({ start, end, text }, at) => {
    if (announced[at]! >= 0) [current, isOpening] = [announced[at]!, true];
    const rest = rests[at]!;
    if (!HAS_WORDS.test(rest)) return [];
    const own = NAMES_EXAMINATION.test(text) ? text : rest;
    const allowed = SOAP.filter(
      (_, section) =>
        section === current ||
        (!isOpening &&
          section > current &&
          (section === 0 || !named.has(section))),
    );
    isOpening = false;
    return { start, end, text: asSentence(own), allowed };
  });
}
