import { splitSentences } from '../../text/index.ts';
import { ancestorsOf, conceptOf } from '../../vocabulary/index.ts';
import type { Signs } from '../signs/index.ts';
import type { Party } from './party.ts';
import { parseTerm, type Rule, type Term } from './rules.ts';

const anyOf = (list: string) =>
  new RegExp(String.raw`\b(?:${list.trim().split(/,\s+/).join('|')})`, 'i');

const FEW = String.raw`(?:[1-9]|1[0-4]|a few|two|three|four|five|seven|ten)`;
const SOON = anyOf(String.raw`
  (?:in|within|after|at) (?:\d+ ?(?:-|–|to) ?)?${FEW} ?(?:days|d\b|/7),
  (?:in|within|after|at) (?:1 ?(?:-|–|to|and) ?)?(?:a|1|2|one|two) ?(?:weeks?|wks?|/52),
  (?:24|48|72) ?h, day ${FEW}\b, tomorrow, (?:next|this) week, weekly, every ${FEW} days,
  (?:mon|tues|wednes|thurs|fri)day, close(?:ly)? monitor, monitor\w* (?:\w+ )?closely`);
const ANY_BLOOD_TEST = /\b(?:bloods|levels?|labs)\b/i;
const ACKNOWLEDGED = anyOf(String.raw`
  (?:aware|mindful|because|given|in view|due) (?:of |to )?(?:the )?(?:\w+ ){0,2}interaction,
  interaction (?:[\w-]+ ){0,4}(?:noted|discussed|checked|considered|explained|accepted|acknowledged),
  (?:agreed|discussed|checked|d/w) (?:\w+ )?with (?:\w+ ){0,2}(?:\w+olog\w+|\w+iatr\w+|specialist|pharmac\w+|renal|anticoag\w+),
  (?:on|following|per) (?:the )?(?:\w+ ){0,2}advice, as (?:advised|recommended|planned|directed) by,
  (?:as )?per (?:\w+olog\w+|\w+iatr\w+|specialist), specialist (?:supervis|initiat|advice|plan),
  (?:intentional|deliberate), (?:renal(?:ly)?|kidney)[ -](?:dos|adjust), dose[ -]adjusted,
  cross[ -]?taper, bridg(?:e|ing)\b, benefits? outweigh`);
const REDUCED = /\b(?:reduc|halv|lower|decreas|quarter|cut|taper|wean)/i;
const SWITCHED =
  /\b(?:switch|chang(?:e|ed|ing) (?:\w+ )?to|swap|instead|replac|in place of)/i;
const TRANSDERMAL =
  /patch|\bgel\b|spray|transdermal|evorel|estradot|oestrogel|sandrena|lenzetto/i;
const PREGNANCY_PREVENTED = /pregnancy prevention|\bPPP\b|ipledge/i;

const isAffirmedAt = (signs: Signs, start: number, end: number) =>
  !signs.assertionOf(signs.matchAt({ start, end })).negated;

function isMonitored(signs: Signs, test: string) {
  const panels = [test, ...ancestorsOf(test)].filter(
    (id) => !['blood test', 'investigation', 'drug level'].includes(id),
  );
  const named = [
    ...panels,
    ...(test === 'potassium' ? ['kidney function'] : []),
  ]
    .flatMap(signs.find)
    .filter((match) => !signs.assertionOf(match).negated)
    .map(signs.spanOf);
  // An ECG is done before the drug is given; a blood test must follow soon after.
  if (test === 'ecg')
    return named.length > 0 || signs.find('qt interval').length > 0;
  return splitSentences(signs.text).some(({ start, end }) => {
    const sentence = signs.text.slice(start, end);
    const namesTest =
      ANY_BLOOD_TEST.test(sentence) ||
      named.some((span) => span.start >= start && span.end <= end);
    return namesTest && SOON.test(sentence);
  });
}

function isAcknowledged(signs: Signs) {
  const match = ACKNOWLEDGED.exec(signs.text);
  return (
    match !== null &&
    isAffirmedAt(signs, match.index, match.index + match[0].length)
  );
}

/** Whether the text shows that its writer knows of the danger, and has dealt with it. */
export function isManaged(
  signs: Signs,
  rule: Rule,
  parties: Party[],
  holds: (term: Term) => boolean,
) {
  const sentences = parties.flatMap(({ use, spans }) =>
    use && spans.length > 0 ? use.sentence : [],
  );
  const isDuplicate = parties.every(
    ({ use }) => use && rule.drugs.some((name) => use.keys.has(name)),
  );
  const isMet = (name: string) => {
    if (name === 'transdermal')
      return sentences.some((sentence) => TRANSDERMAL.test(sentence));
    if (name === 'pregnancy prevention')
      return PREGNANCY_PREVENTED.test(signs.text);
    return conceptOf(name)?.kind === 'test'
      ? isMonitored(signs, name)
      : holds(parseTerm(name));
  };
  return (
    isAcknowledged(signs) ||
    parties.some(
      ({ use, facts }) =>
        use?.intent === 'new' && facts.length > 0 && REDUCED.test(use.sentence),
    ) ||
    (isDuplicate && sentences.some((sentence) => SWITCHED.test(sentence))) ||
    rule.managedBy.some(isMet)
  );
}
