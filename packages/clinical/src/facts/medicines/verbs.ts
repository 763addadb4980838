import { isNumber, wordSet } from '../../text/index.ts';
import { wordsBetween } from '../reading.ts';
import { AUXILIARIES, NO_OBJECT } from '../data/medicine-cues.ts';
import {
  substanceOf,
  type MedicineSentence,
  type Mention,
  type Verb,
} from './clause.ts';

const JOINERS = new Set([',', 'and', '&', '+', '/', 'or', 'plus', 'nor']);
const CLAUSE_BREAKS = new Set([
  ',',
  ';',
  '-',
  ':',
  '(',
  'and',
  'but',
  'so',
  'then',
  'which',
  '>',
  '→',
]);
const ENDS_USE = new Set([
  'stop',
  'drop',
  'hold',
  'complete',
  'avoid',
  'switch',
  'change',
  'taper',
  'past',
]);
/** These only ever stand before their medicine. */
const NEVER_LOOKS_BACK = new Set(
  'on new despite after following post previous prior past try give rx advise recommend repeat use take order sent needs used final'.split(
    ' ',
  ),
);
const GOES_ON = new Set(['take', 'start', 'restart', 'change']);
const STANDS_APART =
  /^(?:alone|monotherapy|instead|(?:is )?(?:fine|ok|okay|safe|enough))\b/;
const FOR_EXAMPLE = /^(?:\(|(?:[,(] )?(?:such as|like|including|e g|eg))$/;
const BEING_TAKEN =
  /^(?:(?:that|which) )?(?:youre|shes|hes|(?:you|s?he) (?:are|is)) (?:taking|using|on)(?: ,)?(?: the)?$/;
const IT_AND = /(?:,|so|both) (?:it|this) and(?: the| her| his)?$/;
const GIVES_REASON = new Set(['because', 'due', 'owing']);
const PLAIN_STOP = wordSet(
  'stopped ceased discontinued withdrawn deprescribed dcd withheld paused suspended',
);
const BE = wordSet('is was are were been now also therefore');
const OPENS_OBJECT = /^(?:the|her|his|my|all|most|\w+(?:ing|s))$/;
/** "Replaced last summer by". */
const LONGEST_WHEN = 2;
const LONGEST_ASIDE = 6;

const isSingleWord = (
  sentence: MedicineSentence,
  verb: Verb,
  set: ReadonlySet<string>,
) => verb.next - verb.first === 1 && set.has(sentence.tokens[verb.first]!.word);

function withoutBrackets(words: string[]): string[] {
  let depth = 0;
  return words.filter((word) =>
    word === '('
      ? ++depth < 0
      : word === ')'
        ? (depth = Math.max(0, depth - 1)) < 0
        : depth === 0,
  );
}

function takesAsObject(
  sentence: MedicineSentence,
  verb: Verb,
  mention: Mention,
): boolean {
  const gap = substanceOf(sentence, verb.next, mention.first);
  const opensClause =
    verb.first === 0 ||
    CLAUSE_BREAKS.has(sentence.tokens[verb.first - 1]!.word);
  if (gap[0] === ':' || (gap[0] === '-' && opensClause)) gap.shift();
  // "Remove it and the folic acid."
  if (gap.length === 2 && gap[0] === 'it' && gap[1] === 'and') return true;
  // A seizure is stopped with lorazepam.
  const isMeans =
    verb.role === 'stop' && sentence.tokens[verb.next]?.word === 'with';
  if (verb.role === 'step' || isMeans) return false;
  const announcesList =
    gap.at(-1) === ':' &&
    wordsBetween(sentence.tokens, 0, mention.first).includes('following') &&
    wordsBetween(sentence.tokens, 0, verb.first).at(-1) === 'were';
  if (announcesList) return true;
  if (
    gap.length === 0 ||
    (verb.role === 'switch' &&
      gap.length <= LONGEST_WHEN + 1 &&
      !gap.some((word) => CLAUSE_BREAKS.has(word)) &&
      ['by', 'onto'].includes(gap.at(-1)!))
  )
    return true;
  if (ENDS_USE.has(verb.role) || isSingleWord(sentence, verb, NEVER_LOOKS_BACK))
    return false;
  return (
    gap.length <= 2 && !gap.some((word) => NO_OBJECT.has(word) || word === 'no')
  );
}

/** Whether two medicines are neighbours in one list. Under "stop", only a tight list counts. */
export function areListed(
  sentence: MedicineSentence,
  a: Mention,
  b: Mention,
  isStrict: boolean,
): boolean {
  const between = substanceOf(sentence, a.next, b.first);
  if (a.isClass && FOR_EXAMPLE.test(between.join(' '))) return true;
  const gap = withoutBrackets(between);
  if (!isStrict && gap.slice(-2).join(' ') === 'and then') gap.pop();
  const hasReasonEach =
    GIVES_REASON.has(gap[0] ?? '') &&
    gap.at(-1) === 'and' &&
    GIVES_REASON.has(sentence.tokens[b.next]?.word ?? '');
  if (hasReasonEach) return true;
  if (!JOINERS.has(gap.at(-1) ?? '') || gap.includes(';')) return false;
  return isStrict
    ? gap.every((word) => JOINERS.has(word)) &&
        !STANDS_APART.test(
          wordsBetween(sentence.tokens, b.next, b.next + 2).join(' '),
        )
    : gap.length <= LONGEST_ASIDE;
}

const hasDose = ({ details }: MedicineSentence, from: number, to: number) =>
  details.doses.some(({ start }) => start >= from && start < to);

/** "Stop A, B 50 mg" and "stop A, B unchanged" stop one medicine and not the other. */
function isPrescribedInstead(
  sentence: MedicineSentence,
  index: number,
): boolean {
  const [previous, mention, following] = [-1, 0, 1].map(
    (step) => sentence.mentions[index + step],
  );
  const at = sentence.isFiller.indexOf(false, mention!.next);
  const hasOwnVerb = sentence.verbs.some(
    (verb) =>
      verb.first === at &&
      GOES_ON.has(verb.role) &&
      !isSingleWord(sentence, verb, NEVER_LOOKS_BACK),
  );
  return (
    hasOwnVerb ||
    (sentence.tokens[mention!.first - 1]?.word === ',' &&
      hasDose(sentence, mention!.end, following?.start ?? sentence.end) &&
      !hasDose(sentence, previous!.end, mention!.start))
  );
}

/** For each medicine, the verb before it that governs it, directly or through a list. */
export function verbsBefore(sentence: MedicineSentence): (Verb | undefined)[] {
  const found: (Verb | undefined)[] = [];
  sentence.mentions.forEach((mention, i) => {
    const previous = sentence.mentions[i - 1];
    const near = sentence.verbs.filter(
      (verb) =>
        verb.next <= mention.first && verb.first >= (previous?.next ?? 0),
    );
    let own = near.at(-1);
    // "Stop the anti-inflammatories that you're taking, the ibuprofen" names one of them.
    if (
      previous?.isClass &&
      found[i - 1] &&
      BEING_TAKEN.test(
        wordsBetween(sentence.tokens, previous.next, mention.first).join(' '),
      )
    ) {
      found.push(found[i - 1]);
      return;
    }
    if (own && takesAsObject(sentence, own, mention)) {
      // In "stopped taking" and "continue to hold" one verb only helps the other.
      const outer = near.at(-2);
      if (
        outer &&
        !(outer.role === 'stop' && sentence.tokens[own.first]!.word === 'on') &&
        (own.role === 'take' ||
          (own.role === 'past' && outer.role === 'complete')) &&
        substanceOf(sentence, outer.next, own.first).length === 0
      )
        own = outer;
      found.push(own);
      return;
    }
    const shared = found[i - 1];
    const isStrict = shared !== undefined && ENDS_USE.has(shared.role);
    const inherits =
      shared &&
      areListed(sentence, previous!, mention, isStrict) &&
      !(isStrict && isPrescribedInstead(sentence, i));
    found.push(inherits ? shared : undefined);
  });
  return found;
}

/** Whether a verb has no subject or object but a medicine named earlier: "…, so stopped it", "was increased to 10 mg". */
export function looksBack(
  sentence: MedicineSentence,
  verb: Verb,
  from: number,
): boolean {
  const { tokens, isFiller } = sentence;

  const after = tokens[verb.next];
  const isPronoun =
    after?.word === 'it' ||
    after?.word === 'them' ||
    (after?.word === 'this' && verb.next === tokens.length - 1) ||
    tokens[verb.first + 1]?.word === 'it';
  if (isSingleWord(sentence, verb, NEVER_LOOKS_BACK) && !isPronoun)
    return false;
  if (verb.role === 'step') {
    const followsDose = hasDose(sentence, tokens[from]!.start, verb.start);
    const isArrow = verb.next - verb.first === 1;
    if (!isNumber(after) || followsDose !== isArrow) return false;
  }
  const rest = substanceOf(sentence, verb.next, tokens.length)[0];
  const hasObject =
    after &&
    !NO_OBJECT.has(after.word) &&
    !after.word.endsWith('ly') &&
    !isNumber(after) &&
    !(isFiller[verb.next] && (!rest || NO_OBJECT.has(rest)));
  const before = substanceOf(sentence, from, verb.first);
  // "Ramipril stopped d/t cough" is passive whatever follows, but not "codeine stopped the cough".
  const isPassive =
    from > 0 &&
    PLAIN_STOP.has(tokens[verb.first]!.word) &&
    before.every((word) => BE.has(word)) &&
    !sentence.mentions.some(({ first }) => first === verb.next) &&
    (before.length > 0 || !OPENS_OBJECT.test(after?.word ?? ''));
  if (hasObject && !isPassive) return false;
  const subject = before.slice(
    before.findLastIndex((word) => CLAUSE_BREAKS.has(word)) + 1,
  );
  // "Gave midazolam and it ceased" and "the nausea on metformin has stopped" tell of the complaint.
  const named = sentence.mentions.find(({ next }) => next === from);
  const isComplaint =
    subject.at(-1) === 'it' ||
    (/^ha(?:s|ve)(?: now)?$/.test(before.join(' ')) &&
      /^(?:on|with|from)$/.test(tokens[(named?.first ?? 0) - 1]?.word ?? ''));
  if (isComplaint && PLAIN_STOP.has(tokens[verb.first]!.word)) return false;
  // In a table the verb has a cell to itself.
  return (
    (isPronoun && tokens[verb.first]!.word !== 'on') ||
    sentence.kind === 'row' ||
    subject.every((word) => AUXILIARIES.has(word) || word.endsWith('ly'))
  );
}

/** For each medicine, the verbs after it that look back to it, directly or through a list. */
export function verbsAfter(
  sentence: MedicineSentence,
  before: (Verb | undefined)[],
): Verb[][] {
  const { mentions, verbs, tokens } = sentence;
  const found: Verb[][] = [];
  let isClosedList = false;
  for (let i = mentions.length - 1; i >= 0; i--) {
    const [mention, following] = [mentions[i]!, mentions[i + 1]];
    const limit = following?.first ?? tokens.length;
    found[i] = verbs.filter(
      (verb) =>
        verb.first >= mention.next &&
        verb.next <= limit &&
        verb !== before[i + 1] &&
        looksBack(sentence, verb, mention.next),
    );
    const isListed =
      following &&
      !found[i]!.length &&
      !before[i] &&
      !before[i + 1] &&
      areListed(sentence, mention, following, true);
    isClosedList =
      Boolean(isListed) &&
      (isClosedList ||
        tokens[following!.first - 1]?.word !== ',' ||
        tokens[following!.next]?.word === ')');
    // "Sick on A, so it and B are stopped."
    const isJoinedByPronoun =
      following &&
      IT_AND.test(wordsBetween(tokens, mention.next, limit).join(' '));
    if (isClosedList || isJoinedByPronoun) found[i] = found[i + 1]!;
  }
  return found;
}
