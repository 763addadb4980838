import { spanOf, trimSpan, type Span } from '../text/index.ts';
import { isUnpunctuated, splitRunOn } from './clauses.ts';
import { cleanConversation } from './clean.ts';
import { withoutSlips } from './corrections.ts';
import { withoutStrayStops } from './stray-stops.ts';
import { anyOf, inPlaceOf, openers, phrases } from './patterns.ts';

export type Speaker = 'clinician' | 'patient' | 'companion';

export interface Utterance extends Span {
  /** Without the "okay, so" that opens it. */
  text: string;
  speaker: Speaker;
  isQuestion: boolean;
  /** Set when it opens with a yes or a no. */
  reply?: 'yes' | 'no';
}

const CLINICIAN = anyOf('doctor, dr, clinician, gp, physician, nurse');
const COMPANION = anyOf('patient_guest, guest\\w*, carer, relative, parent');
const LABEL = new RegExp(
  `\\[(${CLINICIAN}|${COMPANION}|patient)\\]:?|(?<=^|\\n|[.?!] )(${CLINICIAN}|${COMPANION}|patient):`,
  'gi',
);
const SENTENCE = /(?:[^.?!\n]|\.(?=\S)|(?<=\.|\b(?:mrs?|ms|dr))\.)+[.?!]?/gi;

const OPENING = new RegExp(
  `^(?:[\\s,.]|${anyOf('hey,? \\w+(?=,), hey, hi, hello, okay, ok, alright, all right, right(?=[,.]), so, and, but, well(?![ -]\\w+ed), now, then, yeah, yes, yep, yup, no(?=[,.]|$| (?:no|i|it|not|nothing|never)\\b), nope, great, good(?=[,.]), sure, perfect, like i said, also, again')}(?![\\w']))+`,
  'i',
);
const CLOSING =
  /(?:[\s.?!,]|(?<!\b(?:is|are|was|been|be|doing|feels?|looks?|sounds?|not|running|think|or|'s|'m) |^)\b(?:okay|ok|alright|yeah|so|and|but)\b){1,12}$/i;
const NO =
  /^(?:\W|well|yeah|so|okay)*(?:no|nope|not really|not at all|none|never|nothing|i (?:do|have|did)(?:n't| not)\W*$)\b/i;
const YES =
  /^(?:\W|well|so)*(?:yes|yeah|yep|yup|correct|absolutely|that's (?:right|correct)|i (?:do|am|have|did)\W*$)(?!\w)/i;
const ASKS =
  openers(`if i (?:was|were) to ask, (?:do|does|did|have|has|are|is|was|were|can|could|would|should|will)(?:n't)? (?:you|i|it|there|your|they|he|she|(?<!do |have )(?:that|this|any\\w*)),
  any(?:thing)?(?!.*\\b(?:call|ring|come|go|return|seek|let|stop|should|need)\\b), how, what(?! (?:i|we)\\b)(?:'s)?, (?:when|where|why|which|who) (?:did|do|does|is|was|are|were|would), tell me`);
const TAG = /,? (?:okay|ok|alright|all right)\s?\?$/i;

const SAID_BY_CLINICIAN =
  phrases(`your, you (?:have|do have|are|were|can|should|need|had), you're, you've, you mentioned, (?:want|like|see|refer|send|give|start|put) you, let's, let me,
  (?:going to|want to|will|i'll|we'll) (?:order|prescribe|refer|examine|check|arrange), on exam\\w*, i (?:don't|do not) (?:see|appreciate), my (?:assessment|plan|impression)`);
const SAID_BY_PATIENT = phrases(
  `my(?! (?:assessment|plan|impression|nurse|hand|office|exam\\w*|concern|recommendation|assistant|colleague|notes?|advice)), i've (?:been|had|got), i (?:have been|had|was|felt|take|took|get|got|fell|tried|noticed), hurts`,
);
/** Weaker signs, which decide only where there is no label. */
const HINTS_CLINICIAN = phrases(
  `you, yourself, we (?:need|can|should|will|would|may|might|are going|have to), we(?:'ll|'re|'d), sorry to hear, (?:sounds|seems) like, worth, i(?:'d| would)? (?:recommend|suggest|advise|suspect|wonder|can imagine|understand),
  i (?:want|need|have) to (?:ask|make sure), i (?:don't )?think (?:this|that|the), questions?, that's (?:good|great|perfect)`,
);
const HINTS_PATIENT = phrases(
  `i(?:'m| am) (?!going|doctor|dr|sorry|afraid|sure|glad|happy|not sure if you)\\w+, i (?:feel|haven't|can't|didn't|keep|went|did|live|work|smoke|drink|use|guess|don't (?:know|have|feel|take|smoke|drink)), i have (?!to\\b)\\w+, doctor(?! \\w)`,
);
/** Says nothing of who speaks. */
const EITHER_SAYS = phrases(
  `(?:thanks?|appreciate)(?: you)?(?:[\\w ]{0,14} for)?(?: your \\w+)?, (?:hear|meet|telling|told|(?:to|can|can't really) see) you(?! (?:in|back|again)), if you (?:see|know) what, my (?:next |first |last )?question, my mind`,
  'gi',
);
const ASKS_THE_PATIENT = phrases(
  '(?:do|did|have|are|were|can) you, how (?:long|can i help)',
  'gi',
);
const FEWEST_QUESTIONS = 2;
const SWAP_MARGIN = 2;
const OTHER = {
  clinician: 'patient',
  patient: 'clinician',
  companion: 'companion',
} as const;

function turnsOf(text: string): (Span & { label?: Speaker })[] {
  const labels = [...text.matchAll(LABEL)];
  return [
    { start: 0, end: labels[0]?.index ?? text.length },
    ...labels.map((match, at) => {
      const name = (match[1] ?? match[2])!;
      const other = /^patient$/i.test(name) ? 'patient' : 'companion';
      const label: Speaker = new RegExp(`^${CLINICIAN}$`, 'i').test(name)
        ? 'clinician'
        : other;
      return {
        start: spanOf(match).end,
        end: labels[at + 1]?.index ?? text.length,
        label,
      };
    }),
  ];
}

/** A transcriber can give each speaker the other's label throughout. */
function labelledTurnsOf(text: string) {
  const turns = turnsOf(text);
  const soundLikeClinician = (speaker: Speaker) =>
    turns.filter(
      ({ start, end, label }) =>
        label === speaker && SAID_BY_CLINICIAN.test(text.slice(start, end)),
    ).length;
  const areSwapped =
    soundLikeClinician('patient') >
    soundLikeClinician('clinician') + SWAP_MARGIN;
  return areSwapped
    ? turns.map((turn) => ({ ...turn, label: turn.label && OTHER[turn.label] }))
    : turns;
}

/** Labels can be wrong, and a recogniser gives none, so the words come first. */
function speakerOf(
  said: string,
  label: Speaker | undefined,
  isQuestion: boolean,
  previous?: Utterance,
): Speaker {
  const text = said.replace(EITHER_SAYS, '');
  const [asClinician, asPatient] = [
    SAID_BY_CLINICIAN.test(text),
    SAID_BY_PATIENT.test(text) && !/\byou\b/i.test(text),
  ];
  if (label === 'companion') return label;
  if (asClinician !== asPatient) return asClinician ? 'clinician' : 'patient';
  if (label) return label;
  if (isQuestion) return /^\w+ i\b/i.test(text) ? 'patient' : 'clinician';
  if (previous?.isQuestion && previous.speaker === 'patient')
    return 'clinician';
  if (HINTS_CLINICIAN.test(text) !== HINTS_PATIENT.test(text))
    return HINTS_PATIENT.test(text) ? 'patient' : 'clinician';
  if (previous?.isQuestion) return 'patient';
  return previous?.speaker ?? 'clinician';
}

export function utterancesOf(heard: string): Utterance[] {
  const transcript = withoutStrayStops(withoutSlips(heard));
  const runsOn = isUnpunctuated(transcript);
  const utterances: Utterance[] = [];
  for (const { start, end, label } of labelledTurnsOf(transcript)) {
    const sentences = [...transcript.slice(start, end).matchAll(SENTENCE)].map(
      (match) => trimSpan(transcript, spanOf(match, start)),
    );
    for (const span of runsOn
      ? sentences.flatMap((each) => splitRunOn(transcript, each))
      : sentences) {
      const said = cleanConversation(
        transcript.slice(span.start, span.end),
      ).replace(TAG, '');
      const text = said.replace(OPENING, '').replace(CLOSING, '');
      const isQuestion = text !== '' && (said.endsWith('?') || ASKS.test(text));
      const reply = isQuestion
        ? undefined
        : NO.test(said)
          ? 'no'
          : YES.test(said)
            ? 'yes'
            : undefined;
      if (text || reply)
        utterances.push({
          ...span,
          text,
          isQuestion,
          reply,
          speaker: speakerOf(text, label, isQuestion, utterances.at(-1)),
        });
    }
  }
  return utterances;
}

/** Two people talking, and not one dictating. A dictation taken for a consultation would lose sentences, so doubt says no. */
export function isConsultation(transcript: string) {
  const labels = turnsOf(transcript).flatMap(({ label }) => label ?? []);
  // "Patient:" and "Doctor:" may only head a typed note.
  const isExchange = labels.length > 2 || /\?\s*\[?patient\b/i.test(transcript);
  if (isExchange && labels.includes('clinician') && new Set(labels).size > 1)
    return true;
  const questions = transcript.match(ASKS_THE_PATIENT)?.length ?? 0;
  const count = (pattern: RegExp) => transcript.match(pattern)?.length ?? 0;
  return (
    questions >= FEWEST_QUESTIONS &&
    count(/\b(?:you|your)\b/gi) > count(/\b(?:he|she|his|her|patient)\b/gi)
  );
}

/** Keeps the length, so that offsets still hold. */
export const withoutLabels = (transcript: string) =>
  transcript.replace(LABEL, (label) =>
    label.startsWith('[') ? inPlaceOf(label, ' ') : label,
  );
