import { anyOf } from './patterns.ts';

/** Takes up room without being seen; `tidy` removes it. */
export const PADDING = '\u200B';

const NOT_AFTER = (list: string) => `(?<!\\b${anyOf(list)} )`;
const ARTICLES = 'a, an, the, her, his, my, your, this, that';
const KINDS_OF_PERIOD = `${ARTICLES}, last, next, first, missed, late, heavy, light, painful, normal, regular, irregular, menstrual, no, per, each, every,
  day, week, month, year, hour, time, short, long, brief, extended, prolonged, same, trial, recovery, rest, \\w+operative, \\w+natal, postpartum`;
const LABELS =
  'subjective, objective, assessment, plan, impression, diagnosis, history, examination, medications?, allergies, results, follows';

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
  (text.match(/\bperiod\b/gi)?.length ?? 0) > 1;

/** Turns spoken punctuation into marks. The length stays the same, so offsets still hold. */
export function punctuate(text: string) {
  const meansPeriod = dictatesPunctuation(text);
  return COMMANDS.reduce(
    (result, { mark, pattern }) =>
      result.replace(pattern, (said) =>
        /period/i.test(said) && !meansPeriod
          ? said
          : mark.padStart(said.length, PADDING),
      ),
    text,
  );
}
