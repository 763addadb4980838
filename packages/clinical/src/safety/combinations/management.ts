import { spanOf } from '../../text/index.ts';
import { ancestorsOf, conceptOf } from '../../vocabulary/index.ts';
import { isAny, patternOf } from '../drug-use/index.ts';
import type { Signs } from '../signs/index.ts';
import type { Party } from './party.ts';
import { parseTerm, type Rule, type Term } from './rules.ts';

const FEW = String.raw`(?:[1-9]|1[0-4]|a few|two|three|four|five|seven|ten)`;
const SOON = patternOf(String.raw`
  (?:in|within|after|at) (?:\d+ ?(?:-|–|to) ?)?${FEW} ?(?:days|d\b|/7),
  (?:in|within|after|at) (?:1 ?(?:-|–|to|and) ?)?(?:a|1|2|one|two) ?(?:weeks?|wks?|/52),
  (?:24|48|72) ?h, day ${FEW}\b, tomorrow, (?:next|this) week, weekly, every ${FEW} days,
  (?:mon|tues|wednes|thurs|fri)day, close(?:ly)? monitor, monitor\w* (?:\w+ )?closely`);
const ANY_BLOOD_TEST = /\b(?:bloods|levels?|labs)\b/i;
const ACKNOWLEDGED = patternOf(String.raw`
  (?:aware|mindful|because|given|in view|due) (?:of |to )?(?:the )?(?:\w+ ){0,2}interaction,
  interaction (?:[\w-]+ ){0,4}(?:noted|discussed|checked|considered|explained|accepted|acknowledged),
  (?:agreed|discussed|checked|d/w) (?:\w+ )?with (?:\w+ ){0,2}(?:\w+olog\w+|\w+iatr\w+|specialist|pharmac\w+|renal|anticoag\w+),
  (?:on|following|per) (?:the )?(?:\w+ ){0,2}advice, as (?:advised|recommended|planned|directed) by,
  (?:as )?per (?:\w+olog\w+|\w+iatr\w+|specialist), specialist (?:supervis|initiat|advice|plan),
  (?:intentional|deliberate), (?:renal(?:ly)?|kidney)[ -](?:dos|adjust), dose[ -]adjusted, reduced (?:dose|schedule) (?:for|because|given|in view),
  cross[ -]?taper, bridg(?:e|ing)\b, benefits? outweigh, (?:chosen|picked|selected) with (?:\w+ ){1,3}in mind`);
const REDUCED = /\b(?:reduc|halv|lower|decreas|quarter|cut|taper|wean)/i;
const SWITCHED =
  /\b(?:switch|chang(?:e|ed|ing) (?:\w+ )?to|swap|instead|replac|in place of|step up|not enough|or\b)/i;
const TRANSDERMAL =
  /patch|\bgel\b|spray|transdermal|evorel|estradot|oestrogel|sandrena|lenzetto/i;
const PREGNANCY_PREVENTED = /pregnancy prevention|\bPPP\b|ipledge/i;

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
  return signs.sentences.some(({ start, end }) => {
    const sentence = signs.text.slice(start, end);
    const namesTest =
      ANY_BLOOD_TEST.test(sentence) ||
      named.some((span) => span.start >= start && span.end <= end);
    return namesTest && SOON.test(sentence);
  });
}

/** A specialist's say-so counts only if the text names each drug, and so knows of them all. */
function isAcknowledged(signs: Signs, parties: Party[]) {
  const match = ACKNOWLEDGED.exec(signs.text);
  if (!match || signs.assertionOf(signs.matchAt(spanOf(match))).negated)
    return false;
  return (
    /interaction/i.test(match[0]) ||
    parties.every(({ use, spans }) => !use || spans.length > 0)
  );
}

export const isDuplication = ({ drugs }: Rule, parties: Party[]) =>
  parties.every(({ use }) => use && isAny(use, drugs));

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
    isAcknowledged(signs, parties) ||
    parties.some(
      ({ use, facts }) =>
        use?.intent === 'new' &&
        (facts.length > 0 || use.isHabit) &&
        REDUCED.test(use.sentence),
    ) ||
    (isDuplication(rule, parties) &&
      sentences.some((sentence) => SWITCHED.test(sentence))) ||
    rule.managedBy.some(isMet)
  );
}
