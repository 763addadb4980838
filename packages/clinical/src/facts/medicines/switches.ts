import {
  drugIdsOf,
  isDrugGroup,
  usesOf,
  type Drug,
} from '../../drugs/index.ts';
import { wordsBetween } from '../reading.ts';
import type { MedicineAction } from '../types.ts';
import { moodOf } from './action.ts';
import {
  substanceOf,
  type MedicineSentence,
  type Mention,
  type Verb,
} from './clause.ts';
import { areListed } from './verbs.ts';

const OLD_FOLLOWS =
  /(?:^| )(?:instead of|(?:in|taken?|takes|took) (?:the )?place of|in exchange for|substituted for|to replace|replaces|replacing|in lieu of|(?:takes?|taken|took) over from)(?: the| her| his)?(?: oral| daily| usual| old)?$/;
const HAS_REPLACED =
  /^(?:(?:has|have|now|which|will) )*(?:replaced?|superseded|supersedes)$/;
const INSTEAD = /^(?:instead(?! of)|in (?:its|their) place)\b/;
const PRESCRIBED = /^(?:issued|prescribed|started|sent|given)$/;
const NEW_FOLLOWS =
  /(?:^| )(?:in favou?r of|onto|(?:makes?|made) way for|(?:gives?|gave) way to)$/;
const LEADS_TO_NEW = new Set(['to', 'with', 'for', 'by', 'onto']);
const PARTS_CLAUSES = new Set([',', ';', '-', 'so', 'but']);
/** "Swap A, which upsets him, for B". */
const AFTER_ASIDE = /^[^,]*, (?:which|as|because) [^,]*, (?:to|for|with)$/;
const ARROW = /^(?:- )*(?:>|→)$/;

export type Switch = { action: MedicineAction; replaces?: true };

const jobsOf = (mention: Drug) => [
  ...mention.classes.filter((id) => !isDrugGroup(id)),
  ...drugIdsOf(mention).flatMap(usesOf),
];

export const doSameJob = (a: Drug, b: Drug) =>
  jobsOf(a).some((job) => jobsOf(b).includes(job));

function endsInInstead(
  { tokens, isFiller }: MedicineSentence,
  { next }: Mention,
) {
  const at = tokens.findIndex(
    ({ word }, i) => i >= next && !isFiller[i] && !PRESCRIBED.test(word),
  );
  return at >= 0 && INSTEAD.test(wordsBetween(tokens, at, at + 3).join(' '));
}

function withSameJob(
  { mentions }: MedicineSentence,
  index: number,
  before: (Verb | undefined)[],
): number | undefined {
  const found = mentions.findLastIndex(
    (other, i) =>
      i < index &&
      before[i]?.role !== 'start' &&
      doSameJob(other, mentions[index]!),
  );
  return found < 0 ? undefined : found;
}

/** "Changed to B" ends the medicine that is its subject, or else the earlier one that does B's job. */
function replacedBy(
  sentence: MedicineSentence,
  index: number,
  verb: Verb,
  before: (Verb | undefined)[],
): number | undefined {
  const previous = sentence.mentions[index - 1];
  const isSubject =
    previous &&
    (sentence.tokens[verb.first + 1]?.word === 'it' ||
      !substanceOf(sentence, previous.next, verb.first).some((word) =>
        PARTS_CLAUSES.has(word),
      ));
  return isSubject ? index - 1 : withSameJob(sentence, index, before);
}

/** The medicines that give way together: "A and B are replaced by C", "switch A and B to C". */
function listEndingAt(
  sentence: MedicineSentence,
  index: number,
  before: (Verb | undefined)[],
): number[] {
  const { mentions, tokens } = sentence;
  const isPlural = ['are', 'were', 'have', 'both', 'all'].includes(
    tokens[mentions[index]!.next]?.word ?? '',
  );
  let first = index;
  while (
    first > 0 &&
    before[first - 1] === before[index] &&
    (isPlural || before[index]?.role === 'switch') &&
    areListed(sentence, mentions[first - 1]!, mentions[first]!, true)
  )
    first--;
  return Array.from({ length: index - first + 1 }, (_, i) => first + i);
}

/** For each medicine, its part in a change from one to another: "switch A to B", "B instead of A", "A → B". */
export function readSwitches(
  sentence: MedicineSentence,
  before: (Verb | undefined)[],
): (Switch | undefined)[] {
  const { mentions, tokens } = sentence;
  const parts: (Switch | undefined)[] = [];
  mentions.forEach((mention, i) => {
    const previous = mentions[i - 1];
    const gap = wordsBetween(tokens, previous?.next ?? 0, mention.first);
    const verb = before[i];
    const isSame =
      previous &&
      String(previous.ingredients) === String(mention.ingredients) &&
      !mention.isClass;

    function settle(
      from: number | undefined,
      to: number,
      governing: Verb | undefined,
    ) {
      const isDone = ['plain', 'later'].includes(
        moodOf(
          sentence,
          governing ? { first: governing.first, next: mention.next } : mention,
        ),
      );
      if (from !== undefined && !isSame)
        for (const old of listEndingAt(sentence, from, before))
          if (old === from || !parts[old])
            parts[old] = { action: isDone ? 'stopped' : 'mentioned' };
      if (!isDone) parts[to] = { action: 'considered' };
      else if (isSame) parts[to] = { action: 'changed' };
      else
        parts[to] =
          from === undefined
            ? { action: 'started', replaces: true }
            : { action: 'started' };
    }

    const link = gap.findLast((word) => LEADS_TO_NEW.has(word));
    const rest = substanceOf(sentence, previous?.next ?? 0, mention.first);
    const switching = sentence.verbs.find(
      ({ role, next }) => role === 'switch' && next <= (previous?.first ?? 0),
    );
    const isFromTo =
      previous &&
      (switching || doSameJob(previous, mention)) &&
      tokens[previous.first - 1]?.word === 'from' &&
      gap.at(-1) === 'to' &&
      !rest.length;
    // "A is replaced with B, and C with D" leaves its second verb unsaid.
    const isSecondPair =
      parts[i - 2]?.action === 'started' &&
      parts[i - 3]?.action === 'stopped' &&
      tokens[previous!.first - 1]?.word === 'and' &&
      rest.length === 0 &&
      link !== undefined &&
      !sentence.verbs.some(({ first }) => first >= previous!.next);
    if (isSecondPair) settle(i - 1, i, undefined);
    else if (
      previous &&
      (OLD_FOLLOWS.test(gap.join(' ')) ||
        (HAS_REPLACED.test(rest.join(' ')) &&
          !link &&
          !LEADS_TO_NEW.has(tokens[mention.next]?.word ?? '')))
    )
      settle(i, i - 1, before[i - 1]);
    else if (
      previous &&
      (ARROW.test(rest.join(' ')) ||
        (gap.join(' ') === 'to' &&
          !before[i - 1] &&
          doSameJob(previous, mention)) ||
        (NEW_FOLLOWS.test(gap.join(' ')) && !verb && !rest.includes(',')))
    )
      settle(i - 1, i, before[i - 1]);
    else if (isFromTo) settle(i - 1, i, switching);
    else if (
      previous &&
      before[i - 1]?.role === 'switch' &&
      link &&
      ((rest.length <= 3 && !rest.includes(',')) ||
        AFTER_ASIDE.test(gap.join(' '))) &&
      !parts[i - 1]
    ) {
      const isReversed =
        link === 'for' &&
        tokens[before[i - 1]!.first]!.word.startsWith('substitut');
      settle(isReversed ? i : i - 1, isReversed ? i - 1 : i, before[i - 1]);
    } else if (verb?.role === 'switch' && verb.first >= (previous?.next ?? 0)) {
      if (
        LEADS_TO_NEW.has(
          wordsBetween(tokens, verb.next, mention.first).find(
            (word) => !['him', 'her', 'you', 'back'].includes(word),
          ) ?? '',
        )
      ) {
        settle(replacedBy(sentence, i, verb, before), i, verb);
      } else if (
        tokens[verb.next - 1]?.word === 'from' &&
        previous &&
        parts[i - 1]?.replaces
      )
        settle(i, i - 1, verb);
    } else if (previous && parts[i - 1]?.replaces && gap.at(-1) === 'from')
      settle(i, i - 1, undefined);
    else if (
      previous &&
      parts[i - 1]?.action === 'started' &&
      verb?.role === 'switch'
    )
      parts[i] = { action: 'started' };
    else if (
      (!verb || ['start', 'take'].includes(verb.role)) &&
      endsInInstead(sentence, mention)
    )
      settle(withSameJob(sentence, i, before), i, verb);
  });
  return parts;
}
