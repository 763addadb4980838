import { findDrugs } from '../drugs/index.ts';
import { spanOf, type Span } from '../text/index.ts';
import type { Doubt } from './drug-names.ts';
import { NUMBER, UNIT } from './numbers.ts';
import { anyOf, inPlaceOf, phrases } from './patterns.ts';

const TAKES_BACK = `[,.]? (?:(?:no|oh|uh|um|erm?|actually),? ){0,2}${anyOf('sorry, i mean, make that, or rather, correction, no,? wait')}(?! to\\b)[,.:]?`;
const TAKES_BACK_A_DRUG = new RegExp(`^${TAKES_BACK}`, 'i');
const REACH = 40;

const PAIR = `${NUMBER}(?: over |/)${NUMBER}`;
const LONE = `(?<!over |[/.,-])${NUMBER}`;
const NOTHING_MORE =
  '(?=[,.;](?!\\d)|$| (?:once|twice|daily|a day|at night)\\b)';

/** A value and then another of its kind, which says plainly what it replaces. */
const REPLACEMENTS = [
  `${PAIR}${TAKES_BACK} (?<value>${PAIR})`,
  `${LONE}(?<unit> ?${UNIT})${TAKES_BACK} (?<value>${NUMBER})(?:\\k<unit>|${NOTHING_MORE})`,
  `${LONE}${TAKES_BACK} (?<value>${NUMBER})(?:(?= ${UNIT}\\b)|${NOTHING_MORE})`,
  `(?:left|right)(?<part>(?: \\w+){0,2})${TAKES_BACK} (?:the )?(?<value>left|right)(?=\\k<part>)(?!, so)`,
].map((said) => new RegExp(`\\b${said}(?!\\w|[^.]{0,20}\\?)`, 'gi'));

const SECOND_THOUGHT = phrases(
  `(?:scratch|strike|delete|ignore) that, correction(?=[,:]), (?:${NUMBER}|${UNIT}|daily|a day|left|(?<=the )right|(?:left|right) \\w+)${TAKES_BACK}`,
  'gi',
);

const REPLACED =
  'This was corrected, so the note should hold the later version.';
const UNCLEAR =
  'Something seems to be corrected here, and the note may hold both versions.';

function mendSlips(transcript: string) {
  const mended: Span[] = [];
  const text = REPLACEMENTS.reduce(
    (result, pattern) =>
      result.replace(pattern, (said: string, ...rest: unknown[]) => {
        const [start, , { value, unit = '' }] = rest.slice(-3) as [
          number,
          string,
          { value: string; unit?: string },
        ];
        mended.push({ start, end: start + said.length });
        return inPlaceOf(said, value + unit);
      }),
    transcript,
  );
  return { text, mended };
}

/** "Left, sorry, right knee" becomes "right knee". The length stays the same. */
export const withoutSlips = (transcript: string) => mendSlips(transcript).text;

/** Where a speaker takes something back, for the clinician to check. */
export function findSecondThoughts(transcript: string): Doubt[] {
  const { text, mended } = mendSlips(transcript);
  const unclear = [
    ...[...text.matchAll(SECOND_THOUGHT)].map((match) => spanOf(match)),
    ...findDrugs(text).flatMap(({ start, end }) => {
      const cue = TAKES_BACK_A_DRUG.exec(text.slice(end, end + REACH));
      return cue ? { start, end: end + cue[0].length } : [];
    }),
  ];
  return [
    ...mended.map((span) => ({ ...span, reason: REPLACED })),
    ...unclear.map((span) => ({ ...span, reason: UNCLEAR })),
  ];
}
