import { anyOf, rewrite, type Rewrite } from './patterns.ts';
import type { Speaker } from './turns.ts';

export type Pronouns = {
  subject: string;
  object: string;
  possessive: string;
  self: string;
};

const PRONOUNS: Record<string, Pronouns> = {
  female: { subject: 'she', object: 'her', possessive: 'her', self: 'herself' },
  male: { subject: 'he', object: 'him', possessive: 'his', self: 'himself' },
};
const NEUTRAL = {
  subject: 'they',
  object: 'them',
  possessive: 'their',
  self: 'themselves',
};

export const pronounsFor = (sex: string) => PRONOUNS[sex] ?? NEUTRAL;

const ADVERB = anyOf(
  'also, still, really, usually, always, never, sometimes, often, only, normally, definitely, probably, even, already, currently, typically, occasionally, mostly',
);
const REGULAR =
  anyOf(`feel, think, get, take, need, want, know, like, work, live, smoke, drink, eat, sleep, use, keep, walk, run, see, notice, seem, look, wake, play, make, start, stop,
  come, move, bend, stand, sit, lie, lay, turn, lift, check, cough, breathe, believe, remember, find, love, enjoy, drive, wear, exercise, tend, experience, say, continue, develop, become, suffer, forget,
  monitor, swallow, vomit, hope, mean, understand, wonder, put, give, lose, spend, struggle, manage, stay, hear, travel, weigh, bleed`);
const IRREGULAR: Record<string, string> = {
  am: 'is',
  are: 'is',
  were: 'was',
  have: 'has',
  do: 'does',
  go: 'goes',
  try: 'tries',
  miss: 'misses',
  guess: 'guesses',
  worry: 'worries',
  watch: 'watches',
  push: 'pushes',
};
const UNCHANGED = anyOf(
  'can, cannot, could, should, would, will, may, might, must, had, did, was, got, said, took, went, came, felt, fell, \\w+ed',
);
const VERB = `(?:${Object.keys(IRREGULAR).join('|')}|${REGULAR})`;

const IN_FULL: Rewrite[] = [
  [/\bcan't\b/gi, 'cannot'],
  [/\bwon't\b/gi, 'will not'],
  [/n't\b/gi, ' not'],
  [/'m\b/gi, ' am'],
  [/'re\b/gi, ' are'],
  [/'ve got\b/gi, ' have'],
  [/'ve\b/gi, ' have'],
  [/'ll\b/gi, ' will'],
  [/'d(?= (?:been|had|\w+ed)\b)/gi, ' had'],
  [/'d\b/gi, ' would'],
  [/\b(it|that|there|he|she)'s(?= (?:been|got|gotten|had)\b)/gi, '$1 has'],
  [/\b(it|that|there|he|she|what|here)'s\b/gi, '$1 is'],
  [/\b(you|i) do (?=have|feel|get|see|think|want)/gi, '$1 '],
  [/\ba little bit of\b/gi, 'a little'],
  [/\ba little bit\b/gi, 'a little'],
];

export const inFull = (text: string) => rewrite(text, IN_FULL);

const WE_WILL = `(?:i|we) (?:also )?${anyOf('(?:am|are) (?:also )?going to, will, (?:would|do) like to, want to, need to')}`;

/** What a clinician says to a patient, as it is put in notes. */
const AS_NOTED: Rewrite[] = [
  [
    /^(?:i (?:know|see|understand|hear)|(?:the|my) (?:nurse|(?:medical )?assistant) (?:told me|said|tells me)|you (?:said|mentioned|told me))(?: that)? (?=you|we\b)/i,
    '',
  ],
  [/^what (?:i|we) (?:\w+ ){1,4}do(?: for you| today)? is,? (?:to )?/i, ''],
  [
    new RegExp(
      `^(?:i think )?(?:${WE_WILL}|let's)(?: also)? (?!(?:be|have|not|say|tell|come|admit(?! you))\\b)`,
      'i',
    ),
    '',
  ],
  [/^i (?:also )?(?:want|would like|need) you to /i, 'advised to '],
  [/\b(prescribe|order|give) you (?:some )?/gi, '$1 '],
  [
    /^give (?=.*\b(?:daily|a day|every|at night|prescription)\b)/i,
    'prescribe ',
  ],
  [
    /\bi (?:do not|cannot) (?:see|appreciate|hear|feel|notice) any\b/gi,
    'there is no',
  ],
  [
    /^your (?=\w+(?: \w+){0,3} (?:is|are|looks?|sounds?|shows?|was|were)\b)/i,
    '',
  ],
  [/\bon your (?=(?:\w+ ){0,3}exam)/gi, 'on '],
  [/\bnice and /gi, ''],
  [/^you (?:said|mentioned) (?!you)/i, 'reports '],
  [
    new RegExp(
      `(?<=,|\\band|\\band then) (?:${WE_WILL}|let's)(?: also)?(?= (?:order|prescribe|refer|continue|start|increase|stop|put|check)\\b)`,
      'gi',
    ),
    '',
  ],
];

/** A sentence opens with "the patient" rather than "they". */
function inThirdPerson(text: string, pronoun: string, subject: string) {
  const withVerb = new RegExp(
    `\\b${pronoun} ((?:${ADVERB} )?)(?:(${VERB})|(${UNCHANGED}))\\b`,
    'gi',
  );
  return text.replace(
    withVerb,
    (
      _,
      adverb: string,
      verb: string | undefined,
      unchanged: string,
      at: number,
    ) => {
      const isNeutral = subject === NEUTRAL.subject;
      if (isNeutral && at > 0)
        return `${subject} ${adverb}${(verb ?? unchanged).replace(/^am$/, 'are').replace(/^was$/, 'were')}`;
      const agreeing = verb
        ? (IRREGULAR[verb.toLowerCase()] ?? `${verb}s`)
        : unchanged;
      return `${isNeutral ? 'the patient' : subject} ${adverb}${agreeing}`;
    },
  );
}

export const aboutListener = (
  text: string,
  { subject, object, possessive, self }: Pronouns,
) =>
  rewrite(inThirdPerson(text, '(?<!(?:have|help|let|make) )you', subject), [
    [/(?<=^|\b(?:if|when|that|because) )you\b/gi, subject],
    [/\byou\b/gi, object],
    [/\byour\b/gi, possessive],
    [/\byourself\b/gi, self],
    [/\bi\b/g, 'I'],
  ]);

const aboutSpeaker = (
  text: string,
  { subject, object, possessive, self }: Pronouns,
) =>
  rewrite(inThirdPerson(text, 'i', subject), [
    [/\bi\b(?![.-]\w)/gi, subject],
    [/\bme\b/g, object],
    [/\bmy\b/gi, possessive],
    [/\bmyself\b/gi, self],
  ]);

const SOMEONE_ELSE = /\b(?:he|she)\b/i;

/** An utterance in the third person. Where "he" or "she" is someone else, the patient is named as such. */
export function reported(said: string, speaker: Speaker, pronouns: Pronouns) {
  const text = inFull(said);
  if (speaker === 'clinician')
    return aboutListener(rewrite(text, AS_NOTED), pronouns);
  if (speaker === 'companion')
    return `Companion says: ${text.replace(/\bi\b/g, 'I')}`;
  return aboutSpeaker(
    text,
    SOMEONE_ELSE.test(text)
      ? { ...pronouns, subject: 'the patient' }
      : pronouns,
  );
}
