import { SECTION_NAMES } from './data/section-cues.ts';
import { anyOf, inPlaceOf } from './patterns.ts';

const NOT_AFTER = (list: string) => `(?<!\\b${anyOf(list)} )`;
const ARTICLES = 'a, an, the, her, his, my, your, this, that';
const KINDS_OF_PERIOD = `${ARTICLES}, last, next, first, missed, late, menstrual, heavy, light, painful, irregular, no, per, each, every, same, \\w+operative, \\w+natal, postpartum,
  ${anyOf(ARTICLES)} (?:\\w+[ -])?(?:normal|regular|time|short|long|brief|extended|prolonged|trial|recovery|rest),
  ${anyOf(ARTICLES)} [\\w-]+[ -](?:day|week|month|year|hour)`;
const LABELS = `${SECTION_NAMES.join(', ')}, history, medications?, allergies, results, follows, vitals, signs, systems, labs`;

/** Each word is also an ordinary one somewhere: a last period, the sigmoid colon, a new line of treatment. */
const COMMANDS = Object.entries({
  '\n\n': `${NOT_AFTER(ARTICLES)}(?:new|next) paragraph`,
  '\n': `${NOT_AFTER(ARTICLES)}(?:new|next) line(?! (?:of|in|is|was|inserted|placed|sited|treatment|therapy)\\b)`,
  '.': `${NOT_AFTER(ARTICLES)}full[ -]?stop|${NOT_AFTER(KINDS_OF_PERIOD)}period(?! (?:of|is|was|has|had|pains?|cramps|started|due|came|late|lasts?)\\b)`,
  ',': 'comma',
  ';': 'semi[ -]?colon',
  ':': `(?<=\\b${anyOf(LABELS)}[,.]? )colon(?! (?:cancer|polyps?|carcinoma|surgery|resection)\\b)`,
  '?': `${NOT_AFTER(ARTICLES)}question mark(?! over\\b)`,
  ' (': 'open (?:brackets?|parenthes[ie]s)',
  ')': 'close (?:brackets?|parenthes[ie]s)',
}).map(([mark, said]) => {
  // A recogniser adds marks of its own around the word.
  const lead = mark.startsWith('\n') ? ',? ?' : '[,.]? ?';
  return {
    mark,
    pattern: new RegExp(
      `${lead}\\b(?:${said})\\b[,.:]?${mark === ' (' ? ' ?' : ''}`,
      'gi',
    ),
  };
});

/** "Period" is a command only to someone who dictates their punctuation. */
const dictatesPunctuation = (text: string) =>
  /\b(?:comma|(?:new|next) (?:paragraph|line))\b/i.test(text) ||
  (text.match(/(?<!normal |regular )\bperiod\b/gi)?.length ?? 0) > 1;

/** Turns spoken punctuation into marks. The length stays the same, so offsets still hold. */
export function punctuate(text: string) {
  const meansPeriod = dictatesPunctuation(text);
  return COMMANDS.reduce(
    (result, { mark, pattern }) =>
      result.replace(pattern, (said) =>
        /period/i.test(said) && !meansPeriod ? said : inPlaceOf(said, mark),
      ),
    text,
  );
}
