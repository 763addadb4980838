import type { DrugMention } from '../../drugs/index.ts';
import { within, type Span } from '../../text/index.ts';
import { conceptOf, findConcepts } from '../../vocabulary/index.ts';
import { quote, type Reading } from '../reading.ts';
import type { MedicineSentence } from './clause.ts';
import type { Stretch } from './particulars.ts';

const NOT_A_CAUSE = String.raw`(?!\d|(?:now|good|again|years|months|weeks|these|this\b(?! \w+ \w)|the one|stopped|was|were|is|has|him|her(?! \w)|before|needed|planned|per|told|advised|agreed|above|well|the moment|an? (?:week|month|test|trial)|one|two|three|four|five|six)\b)`;
const BECAUSE = new RegExp(
  String.raw`\b(?:due to|because of|because|owing to|secondary to|in view of|on account of|as|given|after|following|for)\s+${NOT_A_CAUSE}((?:[^;.()]|\.\d){3,90})|(?:\(|\s[–—-]|:)\s*(\p{Ll}[^;.()]{2,60})`,
  'u',
);
const PURPOSE =
  /\b(?:for|to treat|to prevent)\s+(?!\d|a (?:week|month|year|few|further)|now\b|life\b|(?:one|two|three|four|five|six|seven|ten|twelve|another|the next|at least)\b)(?:her |his |the |your )?(\p{L}[^;.,()]{1,50})/u;
const TRAILING_CLAUSE =
  /(?:,|\s+(?:and|but|so))\s+(?:start|switch|chang|gone|went|try|will|review|continu|restart|replac|commenc|recheck).*$|(?:[,\s]+(?:and|along|with|to|of|the|by))+\s*$|[,\s]+$/i;

function phraseAfter(
  pattern: RegExp,
  text: string,
  tail: Span,
): string | undefined {
  const match = pattern.exec(quote(text, tail));
  return (match?.[1] ?? match?.[2])?.replace(TRAILING_CLAUSE, '') || undefined;
}

const COMPLAINTS = new Set(['condition', 'symptom', 'finding']);
const CLAUSE_ENDS = new Set([',', ';', ':', '-', 'so', 'therefore', 'hence']);
const OPENING =
  /^(?:because of|due to|owing to|in view of|given|after|following|imp|and|but) /i;
const SUMS_UP = /^(?:\S+ ){0,2}\S+$|\b(?:cause|causing|culprit)\b/;
const LONGEST_REASON = 80;

function clausesOf({ tokens, start, end }: MedicineSentence): Span[] {
  const breaks = tokens.filter(({ word }) => CLAUSE_ENDS.has(word));
  return [...breaks, undefined]
    .map((next, i) => ({
      start: breaks[i - 1]?.end ?? start,
      end: next?.start ?? end,
    }))
    .filter((clause) => within(tokens, clause).length > 0);
}

/** "Ankles swollen, stop amlodipine", "Stopped the spray, nosebleeds": a complaint in the clause beside the decision. */
function complaintBeside(
  { text, concepts, assertionOf }: Reading,
  sentence: MedicineSentence,
  mention: DrugMention,
  decision: Span,
): string | undefined {
  const clauses = clausesOf(sentence);
  const at = clauses.findLastIndex(({ start }) => start <= decision.start);
  const [before, after] = [clauses[at - 1], clauses[at + 1]].map((clause) => {
    const isComplaint =
      clause &&
      clause.end - clause.start <= LONGEST_REASON &&
      !within(sentence.verbs, clause).some(
        ({ role }) => !['take', 'past'].includes(role),
      ) &&
      within(sentence.mentions, clause).every(
        (other) =>
          other.isClass ||
          other.ingredients.some((id) => mention.ingredients.includes(id)),
      ) &&
      within(concepts, clause).some(
        (named) =>
          COMPLAINTS.has(conceptOf(named.id)!.kind) &&
          !assertionOf(named).hypothetical,
      );
    return isComplaint ? quote(text, clause).replace(/\.$/, '') : undefined;
  });
  return (
    before?.replace(OPENING, '') ??
    (after && SUMS_UP.test(after) ? after : undefined)
  );
}

export const reasonIn = (
  reading: Reading,
  sentence: MedicineSentence,
  { tail }: Stretch,
  mention: DrugMention,
  verb: Span = mention,
) =>
  phraseAfter(BECAUSE, reading.text, tail) ??
  complaintBeside(reading, sentence, mention, verb);

const FURTHEST_PURPOSE = 100;
const PROTECTS = /prophyla|prevent|protect/i;
const AFTER_PURPOSE =
  / (?:after|before|while|until|as|because|instead|and (?:never|not|is|to)|below|which|that|on (?:her|his))\b.*$/;

export function indicationIn(text: string, { tail }: Stretch) {
  const end = Math.min(tail.end, tail.start + FURTHEST_PURPOSE);
  if (!PURPOSE.test(quote(text, { ...tail, end }))) return undefined;
  const phrase =
    phraseAfter(PURPOSE, text, tail)?.replace(AFTER_PURPOSE, '') ?? '';
  const isIndication =
    PROTECTS.test(phrase) ||
    findConcepts(phrase).some(({ id }) => conceptOf(id)!.kind !== 'topic');
  return isIndication ? phrase : undefined;
}
