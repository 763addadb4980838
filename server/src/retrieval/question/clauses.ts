import { findDrugs } from '@clinical-record/clinical/drugs';
import {
  correctSlip,
  isOrdinaryWord,
} from '@clinical-record/clinical/vocabulary';
import { withoutIdioms } from './idioms.ts';

/** The models read no more than this, and nobody asks more at once. */
export const LONGEST_QUERY = 300;
const MOST_CLAUSES = 4;

const QUESTION_WORD = '(?:what|which|when|where|why|who|how)\\b';
const VERB = '(?:is|are|was|were|has|have|had|does|do|did|any)\\b';
const PREPOSITION = '(?:(?:at|in|on|for|by|with|since) )?';
const CLAUSE_BREAK = new RegExp(
  `,? (?:and|but)(?: if (?:so|not),?)? (?=${PREPOSITION}${QUESTION_WORD}|${VERB})|(?:,|(?<=\\b(?:at|in|on|for) .+)(?<!before|during)) and (?=(?:at|in|on|for|after|before|during) (?:the|his|her|discharge|admission|\\d))|[,;](?: if so,?)? (?=(?:what|when|where|why|how)\\b)`,
  'i',
);
const SENTENCE_BREAK =
  /(?<=[\p{L}\d]{2}(?<!\b(?:Dr|vs|St))[.!]) (?=\p{Lu})|(?<=\?) /u;
/** "Leg ulcer: has it healed?" names its topic and then asks. */
const AFTER_TOPIC = new RegExp(
  `(?::| [-–—]) (?=${QUESTION_WORD}|${VERB})|, (?=any\\b)`,
  'i',
);
const ASKS_SOMETHING = new RegExp(
  `^(?:${VERB}|list|summari)|\\b${QUESTION_WORD}`,
  'i',
);

const TITLE = /\b(?:Mrs?|Ms|Mx|Miss)\b\.? ?/g;
const CAPITALISED = /(\p{Lu}\p{Ll}+)('s?)?/gu;
const GREEK: Record<string, string> = {
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  κ: 'kappa',
  λ: 'lambda',
};

/** The patient's name is there out of courtesy, and says nothing about what is wanted. */
function withoutName(text: string, fullName: string) {
  const names = new Set(fullName.split(/[\s-]+/));
  return text
    .replace(TITLE, '')
    .replace(CAPITALISED, (word, name: string, owns = '') =>
      names.has(name) ? `the patient${owns}` : word,
    )
    .replace(/(?:the patient )+(?=the patient)/g, '');
}

/** Misspelt drugs are left to the drug table, which knows them better. */
const withoutSlips = (text: string) =>
  text.replace(/\p{L}+/gu, (word) =>
    isOrdinaryWord(word) || findDrugs(word, { fuzzy: true }).length > 0
      ? word
      : (correctSlip(word) ?? word),
  );

/** Of a long text the end is kept, since that is where the question comes. */
function plainly(question: string, fullName: string) {
  const typed = question
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replaceAll('’', "'")
    .replace(/[αβγκλ]/g, (letter) => `${GREEK[letter]} `)
    .trim()
    .slice(-LONGEST_QUERY);
  return withoutIdioms(withoutSlips(withoutName(typed, fullName)));
}

function clausesOf(sentence: string) {
  const [opening = '', ...rest] = sentence.split(CLAUSE_BREAK);
  // "After the operation, what was…" opens with a setting and not with a question.
  const isSetting =
    rest.length > 0 &&
    !ASKS_SOMETHING.test(opening) &&
    sentence.startsWith(`${opening}, ${rest[0]}`);
  return isSetting
    ? [`${opening}, ${rest[0]}`, ...rest.slice(1)]
    : [opening, ...rest];
}

/** "Ordering a CT. Any trouble with contrast, and when?" has one premise and two clauses. */
export function splitQuestion(question: string, fullName: string) {
  const plain = plainly(question, fullName);
  const sentences = plain
    .split(SENTENCE_BREAK)
    .flatMap((sentence) =>
      ASKS_SOMETHING.test(sentence.split(AFTER_TOPIC)[0]!)
        ? sentence
        : sentence.split(AFTER_TOPIC),
    );
  const asked = sentences.filter(
    (text) => text.endsWith('?') || ASKS_SOMETHING.test(text),
  );
  if (asked.length === 0) return { premises: [], clauses: [plain] };
  return {
    premises: sentences.filter((text) => !asked.includes(text)),
    clauses: asked.flatMap(clausesOf).slice(-MOST_CLAUSES),
  };
}
