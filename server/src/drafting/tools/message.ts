import { findDrugs } from '@clinical-record/clinical/drugs';
import { splitSentences } from '@clinical-record/clinical/text';

const anyOf = (...patterns: string[]) => new RegExp(patterns.join('|'), 'i');

/** Stands for any medicine or class in the patterns below. */
const DRUG = '¤';
const A_DRUG = `(?:(?:an?|some|her|him|them|on|\\d\\S*|mg|of) ){0,4}${DRUG}`;
const GIVE =
  '(?:(?:re)?start|give|prescribe|use|add|try|trial|put|switch|swap|change|increase|continue|offer|commence|resume)';
const GIVING =
  '(?:(?:re)?starting|giving|prescribing|using|adding|trying|switching|increasing|a trial of)';
const BE_GIVEN = `(?:${GIVE}|take|have|get|go (?:back )?on|be (?:on|given|prescribed|used|added|(?:re)?started))`;
const SAFE =
  '(?:safe|ok|okay|fine|alright|suitable|appropriate|reasonable|contra-?indicated|an option|a good idea)';

const PROPOSES = anyOf(
  `\\b(?:can|could|may|should|shall|if) (?:i|we) (?:\\w+ )?${GIVE}\\b`,
  `\\b(?:can|could|may|should) (?!you |i |we )(?:\\S+ ){1,3}${BE_GIVEN}\\b(?! (?:caused|been))`,
  `\\b(?:${SAFE}|reason not|want|plan|planning|like|going|about) (?:for \\w+ )?to ${BE_GIVEN}\\b`,
  `${DRUG}(?: [\\d.]+ ?\\w*)? (?:(?:is|be|still) )*${SAFE}\\b`,
  `\\bwould \\w+ be ${SAFE} (?:on|with)\\b`,
  `\\b(?:thinking (?:of|about)|considering|(?:what|how) about|(?:problem|issue|concern|risk)s? (?:with|in|of)) ${GIVING}\\b`,
  `(?:^\\W*|\\b(?:i['’]ll|i will|let['’]s|and) )(?:${GIVE}|${GIVING}|considering|thinking of|how about) ${A_DRUG}`,
  `\\bany (?:contra-?indications?|interactions?)\\b|${DRUG} interact\\b`,
);
const LOOKS_BACK = anyOf(
  '^\\W*(?:did|was|were|when|why|who|has|have|had|which .* not)\\b',
  `^\\W*start(?:ing)? (?:${DRUG} (?:dose|date)|(?:dose|date) of)\\b(?! \\d)`,
);

const AN_ALLERGY = anyOf(
  `(?:allerg\\w+|anaphylaxis|reaction) to ${DRUG}`,
  `${DRUG}[ -]allerg`,
);
const GIVEN_UP = anyOf(
  `(?:instead of|in place of|rather than|from|stop|stopping|stopped|off) (?:her |his |the )?${DRUG}`,
  `(?:switch|swap|change) (?:her |his |the )?${DRUG} (?:to|for)\\b`,
);

const OPENS_REQUEST = anyOf(
  '^\\W*(?:wh(?:at|en|ere|y|o|ich)|how|is|are|was|were|has(?! (?:had|got|an?) )|have|had(?! an? )|do|does|did|can|could|should|any)\\b',
  '^\\W*(?:please )?(?:list|show|summari[sz]e|tell|find|search|look|give me|remind)\\b',
  '^\\W*(?:history|hx|episodes?|mentions?|records?|evidence|details|timeline) of\\b',
);
const BEFORE_REQUEST = anyOf(
  '\\s*(?:[,;:]|\\s[-–—])\\s+(?=(?:wh(?:at|en|ere|y|ich)|how|is|has|does|did|can|should|any|s?he|patient|pt)\\b)',
  '\\s+(?=(?:what (?:do|should|shall)|should|can) (?:i|we)\\b)',
);
const REPORTS = /^\W*(?:s?he|(?:the )?patient|pt)(?:['’]s| is| has| says)\b/i;
const IS_NEWS =
  /\b(?:now|today|tonight|this (?:morning|afternoon|evening)|c\/o)\b|(?:^\W*\w+| is| of) \d/i;
const LONGEST_SEARCH_PHRASE = 5;

const sentencesOf = (text: string) =>
  splitSentences(text).map(({ start, end }) =>
    text.slice(start, end).replace(/\s+/g, ' '),
  );

/** A sentence's medicines, each with the words on either side of it. */
function readDrugs(sentence: string) {
  const drugs = findDrugs(sentence, { fuzzy: true });
  const between = [...drugs, undefined].map((drug, at) =>
    sentence.slice(drugs[at - 1]?.end ?? 0, drug?.start),
  );
  const masked = between.join(DRUG);
  return {
    proposes: PROPOSES.test(masked) && !LOOKS_BACK.test(masked),
    drugs: drugs.map(({ name }, at) => ({
      name,
      around: between[at] + DRUG + between[at + 1],
    })),
  };
}

/** Asking whether there was ever chest pain reports none. */
function statedIn(sentences: string[]) {
  const clauses = sentences.flatMap((each) => each.split(BEFORE_REQUEST));
  return clauses.filter((clause) => {
    if (OPENS_REQUEST.test(clause)) return false;
    if (REPORTS.test(clause)) return true;
    if (clause.endsWith('?')) return false;
    const isSearchPhrase =
      clauses.length === 1 && clause.split(' ').length <= LONGEST_SEARCH_PHRASE;
    return !isSearchPhrase || IS_NEWS.test(clause);
  });
}

/** The medicines that a message proposes, and all that it states or proposes as text for the safety checks. */
export function readMessage(message: string) {
  const sentences = sentencesOf(message);
  const read = sentences.map(readDrugs);
  const proposing = read.filter(({ proposes }) => proposes);
  // "Naproxen for her knee. Can I give it?" names its medicine in another sentence.
  const named = (
    proposing.length === 0 || proposing.some(({ drugs }) => drugs.length > 0)
      ? proposing
      : read
  ).flatMap(({ drugs }) => drugs);

  const allergies = named.filter(({ around }) => AN_ALLERGY.test(around));
  const proposed = named
    .filter((drug) => !allergies.includes(drug) && !GIVEN_UP.test(drug.around))
    .map(({ name }) => name);
  return {
    proposed: [...new Set(proposed)],
    toCheck: [
      ...statedIn(sentences).map((clause) => clause.replace(/\?$/, '.')),
      ...allergies.map(({ name }) => `Allergic to ${name}.`),
      ...proposed.map((name) => `Start ${name}.`),
    ].join('\n'),
  };
}
