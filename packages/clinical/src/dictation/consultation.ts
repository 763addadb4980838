import { findDrugs } from '../drugs/index.ts';
import type { Span } from '../text/index.ts';
import { conceptOf, findConcepts } from '../vocabulary/index.ts';
import { settle } from './answers.ts';
import { INSTRUCTIONS } from './data/section-cues.ts';
import { asSentence, openers, phrases } from './patterns.ts';
import type { Placeable } from './sections.ts';
import { utterancesOf, type Utterance } from './turns.ts';
import { reported, type Pronouns } from './voice.ts';

export type Remark = Span & Placeable & { isWorthNoting: boolean };

const TIME_OR_AMOUNT =
  phrases(`\\d+(?:-| )?(?:mg|years?|months?|weeks?|days?|hours?|times|out of|pounds|kg|cm), \\d+/\\d+, ago, yesterday, last (?:night|week|month|year),
  (?:a|few|couple(?: of)?|several) (?:days?|weeks?|months?|years?)`);
const COURSE = phrases(
  '(?:left|right) side, worse, worsening, constant, comes and goes, sharp, dull, throbbing, stabbing, burning, radiat\\w+, spread\\w*, swollen, hurts?, relief, helps?, helped, twisted, fell',
);
const ADVICE = phrases(
  'follow up, follow-up, come back, refer\\w*, recommend\\w*, advised, prescri\\w+, (?:call|ring) (?:me|us|999|911|111), normal, intact',
);
const OPENS_INSTRUCTION = openers(INSTRUCTIONS);
/** Running the consultation, and not its content. */
const STAGE_DIRECTION =
  phrases(`show me, let me(?! know), look at, we talked, (?:take|have) a (?:quick )?(?:look|listen), (?:talk|tell you) (?:a little )?(?:bit )?about, do a (?:quick )?(?:physical )?exam\\w*,
  (?:any|other) questions, (?:good|nice) to (?:see|meet), thank you, thanks, sorry to hear, (?:going to|want to) (?:press|push|listen|feel|examine|look), review of (?:systems|symptoms)`);
/** A question with no question mark, and with other words before it. */
const ASKS_IN_PASSING = phrases(
  '(?<!(?:if|when|what|that) )(?:do|did|are|were) you, has anyone, what (?:is|kind of) (?:your|going on)',
);
const STATES = phrases('no, is, are, has');
const FEWEST_WORDS = 3;

const AFTERTHOUGHT =
  /(?<! or),? (?=(?:so|because|meaning|which (?:is|means|should|will)|and (?:that|hopefully)|but let me|(?:and )?I (?:think|do not think))\b)/g;
const MATTERS = phrases('\\d\\w*, no, not, never, if, unless, until, stop\\w*');
const FEWEST_KEPT_CHARS = 25;

/** Drops an afterthought that holds nothing clinical: "…, so that is good". */
function withoutIdleEnding(text: string) {
  const cut = [...text.matchAll(AFTERTHOUGHT)].find(({ index }) => {
    const rest = text.slice(index);
    return (
      index >= FEWEST_KEPT_CHARS &&
      !MATTERS.test(rest) &&
      findDrugs(rest).length === 0 &&
      findConcepts(rest).every(({ id }) => conceptOf(id)!.kind === 'topic')
    );
  });
  return text.slice(0, cut?.index);
}

function isWorthNoting(text: string, { speaker, text: said }: Utterance) {
  const kinds = new Set(
    findConcepts(text).map(({ id }) => conceptOf(id)!.kind),
  );
  if (findDrugs(text).length > 0) return true;
  const namesIllness =
    kinds.has('symptom') || kinds.has('condition') || kinds.has('finding');
  if (
    speaker === 'clinician' &&
    ASKS_IN_PASSING.test(said) &&
    !/\d/.test(said) &&
    !ADVICE.test(said)
  )
    return false;
  if (
    STAGE_DIRECTION.test(said) &&
    !(namesIllness && (speaker !== 'clinician' || STATES.test(text)))
  )
    return false;
  if (namesIllness) return true;
  if (text.split(' ').length < FEWEST_WORDS) return false;
  kinds.delete('topic');
  if (kinds.size > 0 || TIME_OR_AMOUNT.test(text)) return true;
  return speaker === 'clinician'
    ? ADVICE.test(text) || OPENS_INSTRUCTION.test(text)
    : COURSE.test(text);
}

const RECAP = phrases('recap, you (?:said|mentioned|told me), to summari[sz]e');
const THINKING = phrases('i (?:think|wonder\\w*|want|will), going to, if');

/** The clinician says back what has been noted already. */
function isRecap({ speaker, text }: Utterance, noted: Set<string>) {
  if (
    speaker !== 'clinician' ||
    !RECAP.test(text) ||
    findDrugs(text).length > 0 ||
    THINKING.test(text)
  )
    return false;
  return findConcepts(text).every(({ id }) => noted.has(id));
}

/** Names what comes next: "On neck exam.", "For your asthma.", "If it spreads." */
const LEADS_ON =
  /^(?:(?:on|for|regarding|in terms of|with regards? to)(?: (?!(?:no|not|is|are|was|but)\b)[\w-]+){1,6}|(?:\w+ ){0,3}if (?:(?!\b(?:then|call|come|let|go|take|stop|can|should|will|would|need|want|please|see|ring)\b).)+)$/i;

/** A lead-in alone says nothing, and advice without its "if" says too much. */
function withLeadInsJoined(utterances: Utterance[]) {
  const joined: Utterance[] = [];
  for (const next of utterances) {
    const last = joined.at(-1);
    const goesOn =
      last &&
      [last, next].every(
        ({ speaker, isQuestion, text }) =>
          speaker === 'clinician' && !isQuestion && text,
      ) &&
      LEADS_ON.test(last.text);
    if (goesOn) {
      last.text += `, ${next.text.replace(/^\p{Lu}(?=\p{Ll})/u, (first) => first.toLowerCase())}`;
      last.end = next.end;
    } else joined.push({ ...next });
  }
  return joined;
}

/** All that was stated, in the third person. A question states nothing until it is answered. */
export function readConsultation(
  transcript: string,
  pronouns: Pronouns,
): Remark[] {
  const remarks: Remark[] = [];
  const noted = new Set<string>();
  let questions: Utterance[] = [];
  for (const utterance of withLeadInsJoined(utterancesOf(transcript))) {
    const { start, end, speaker, isQuestion, reply } = utterance;
    if (isQuestion) {
      questions =
        questions[0]?.speaker === speaker
          ? [...questions, utterance]
          : [utterance];
      continue;
    }
    const isAccount = speaker !== 'clinician';
    const isAnswer =
      questions.length > 0 &&
      (questions[0]!.speaker !== speaker || reply === 'no');
    const { statements = [], isWhole = false } = isAnswer
      ? settle(questions, utterance, pronouns)
      : {};
    const text = reported(utterance.text, speaker, pronouns);
    for (const statement of statements)
      remarks.push({
        start: questions[0]!.start,
        end,
        text: asSentence(statement),
        isAccount: isAccount || /^denies/i.test(statement),
        isWorthNoting: true,
      });
    if (utterance.text && !isWhole)
      remarks.push({
        start,
        end,
        text: asSentence(withoutIdleEnding(text)),
        isAccount,
        isWorthNoting:
          isWorthNoting(text, utterance) && !isRecap(utterance, noted),
      });
    for (const { id } of findConcepts([...statements, text].join('\n')))
      noted.add(id);
    questions = [];
  }
  return remarks;
}
