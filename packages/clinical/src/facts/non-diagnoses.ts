import { within, wordSet, type Span } from '../text/index.ts';
import { conceptOf, isA, type Concept } from '../vocabulary/index.ts';
import {
  rangeOf,
  wordsBetween,
  type Reading,
  type ReadSentence,
} from './reading.ts';

const ANOTHERS =
  /\b(?:from|avoid|with|his|her) pregnant\b|\bpregnant (?:women|people|wife|partner|(?:stranger|friend|colleague|relative|sister|daughter|contact)s?)\b/;
const NOT_THIS_ONE =
  /\b(?:any|next|another) pregnancy\b|\bpregnancy (?:tissue|loss)\b/;
const VACCINATION = /^(?:vaccin|vacc$|vax|immuni[sz]|jabs?$|boosters?$)/;
const FELL_ILL = wordSet(
  'despite had has after since with because positive diagnosed unvaccinated no not , ;',
);
const SIGNING = wordSet('filed signed dr by per initials');
const NORMAL_AMOUNT =
  /\b(?:trace|trivial|physiological|minimal)(?: of| \w+ and)?$/;
const AFTER_TITLE = /\b(?:Dr|Mrs?|Ms|Prof)\.? (?:[A-Z]\.? )?$/;
const TOLD_OF_RISKS =
  /\b(?:was informed\b.* about|risks (?:of|including|include|such as))\b(?!.*\b(?:her|his|the diagnosis|she|he|given)\b)/;
const AROUND = 3;
const LONGEST_LEAD = 25;

/** Pregnancy is far more often a topic than a finding, so it needs "is pregnant" or a number of weeks. */
function isUnderWay(around: string[]): boolean {
  const phrase = around.join(' ');
  if (ANOTHERS.test(phrase) || NOT_THIS_ONE.test(phrase)) return false;
  if (
    /\b(?:get|getting|become|becomes|becoming|fall|falls|be|future|planning|previous|last|first|preterm|premature|born|infant)\b/.test(
      phrase,
    )
  )
    return false;
  return /\bpregnant\b|\d (?:weeks?|wks?|w|\/ 40)\b|\b(?:ongoing|confirmed|resolved|ruled|positive|visit|antenatal|prenatal|booking|scan|edd)\b/.test(
    phrase,
  );
}

/** "Filed RA:" and a last "AF" on its own are someone's initials. */
function isSignature(
  { text, sentences }: Reading,
  sentence: ReadSentence,
  mention: Span,
): boolean {
  if (!/^[A-Z]{2,3}$/.test(text.slice(mention.start, mention.end)))
    return false;
  const { tokens } = sentence;
  const { first, next } = rangeOf(tokens, mention);
  const isSignedOff =
    tokens.length === 1 &&
    mention.end === sentence.end &&
    !sentence.opens &&
    sentence === sentences.at(-1);
  return (
    isSignedOff ||
    (SIGNING.has(tokens[first - 1]?.word ?? '') &&
      [':', undefined].includes(tokens[next]?.word))
  );
}

/** In "flu and Covid boosters" and "Imvanex for mpox" the infection is what is being prevented. */
function isVaccinatedAgainst(
  { concepts }: Reading,
  sentence: ReadSentence,
  { id }: Concept,
): boolean {
  const words = sentence.tokens.map(({ word }) => word);
  return (
    isA(id, 'infection') &&
    !words.some((word) => FELL_ILL.has(word)) &&
    (words.some((word) => VACCINATION.test(word)) ||
      within(concepts, sentence).some(
        (named) => conceptOf(named.id)!.kind === 'vaccine',
      ))
  );
}

const TESTED =
  /^(?:antibod(?:y|ies)|ab|ag|antigen|serolog(?:y|ies)|tit(?:re|er))\b/;
const FOUND = /\b(?:pos|positive|detected|reactive)\b/;
const NOT_FOUND =
  /^(?:[\w/]+ ){0,5}(?:neg|negative|non ?reactive|normal|not detected)(?:$| [,;])/;

const JOINS_NAMES = /^(?:,? (?:and |& )?| ?\/ ?)$/;

/** "HIV, hepatitis B and syphilis negative" and "rubella IgG positive" diagnose nothing. */
export function isOnlyTestedFor(
  { text, concepts }: Reading,
  sentence: ReadSentence,
  mention: Span,
  { id }: Concept,
): boolean {
  let last = mention;
  if (isA(id, 'infection'))
    for (const other of within(concepts, sentence))
      if (
        other.start > last.end &&
        isA(other.id, 'infection') &&
        JOINS_NAMES.test(text.slice(last.end, other.start))
      )
        last = other;
  // "Known HIV, hepatitis B negative" is no list.
  if (!/ and | & |\/|,.*,/.test(text.slice(mention.end, last.start)))
    last = mention;
  const { next } = rangeOf(sentence.tokens, last);
  const following = wordsBetween(sentence.tokens, next, next + 2 * AROUND + 1);
  const rest = following.join(' ');
  return (
    following[0] === 'igg' ||
    (TESTED.test(rest) && !FOUND.test(rest)) ||
    (NOT_FOUND.test(rest) &&
      (isA(id, 'infection') || id.endsWith('deficiency')))
  );
}

/** Whether a condition's name is used without saying that anyone has it. */
export function namesNoDiagnosis(
  reading: Reading,
  sentence: ReadSentence,
  mention: Span,
  concept: Concept,
): boolean {
  const { first, next } = rangeOf(sentence.tokens, mention);
  const around = wordsBetween(
    sentence.tokens,
    first - 2 * AROUND,
    next + AROUND,
  );
  const lead = wordsBetween(sentence.tokens, first - LONGEST_LEAD, first);
  return (
    isSignature(reading, sentence, mention) ||
    (concept.id.endsWith('regurgitation') &&
      NORMAL_AMOUNT.test(lead.join(' '))) ||
    AFTER_TITLE.test(reading.text.slice(sentence.start, mention.start)) ||
    TOLD_OF_RISKS.test(lead.join(' ')) ||
    isVaccinatedAgainst(reading, sentence, concept) ||
    (concept.id === 'pregnancy' && !isUnderWay(around))
  );
}
