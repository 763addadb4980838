import { wordsBetween } from '../reading.ts';
import type { MedicineAction, MedicineFact } from '../types.ts';
import { IN_USE } from './action.ts';
import { substanceOf, type MedicineSentence } from './clause.ts';
import { doSameJob } from './switches.ts';

const LIKEWISE =
  /(?:^| )(?:(?:along|together) with|as well as|as (?:was|is|has|were)|so (?:was|is|too)|likewise|ditto|with (?:it|them))(?: the| her| his)?$/;
const ACCOMPANIES =
  /^(?:\) ?)?(?:, )?(?:and|plus|\+|accompanied by|combined with|with)?$/;
const ENDS_NAME =
  /^(?:,|;|and|with|while|whilst|as|before|after|cover|meals|mealtimes|in|on|due|because)?$/;

/** In "A was stopped, along with B" and "A 5 mg daily with B", what is said of A goes for B. */
export function carriedOver(
  sentence: MedicineSentence,
  index: number,
  action: MedicineAction | undefined,
): MedicineAction | undefined {
  const { mentions, tokens } = sentence;
  const [previous, mention] = [mentions[index - 1], mentions[index]!];
  if (!previous || !action) return undefined;
  const gap = wordsBetween(tokens, previous.next, mention.first).join(' ');
  const shared = action === 'changed' ? 'taking' : action;
  const [following = ''] = substanceOf(sentence, mention.next, tokens.length);
  if (!ENDS_NAME.test(following)) return undefined;
  if (LIKEWISE.test(gap)) return shared;
  const isAlongside =
    IN_USE.has(action) &&
    !mention.isClass &&
    /\b(?:and|plus|with|by)$|\+$/.test(gap) &&
    ACCOMPANIES.test(
      substanceOf(sentence, previous.next, mention.first).join(' '),
    );
  return isAlongside ? shared : undefined;
}

const FORMERLY =
  /\b(?:previously|formerly|used to|rather than|(?:his|her) last)\b/;

/** "03-06/2022: dabrafenib", "from 2019 to 2021". */
const hasClosedPeriod = (
  text: string,
  { dates }: MedicineSentence,
  { statedDate }: MedicineFact,
) =>
  dates.some(
    ({ date, start }) =>
      date === statedDate &&
      /\d(?: ?[-–] ?| to | until )$/.test(
        text.slice(Math.max(0, start - 8), start),
      ),
  );

/** "On B, previously on A", "B rather than A" and a period that has closed end A, if it was being taken. */
export function markFormer(
  text: string,
  sentence: MedicineSentence,
  facts: MedicineFact[],
) {
  const { mentions, tokens } = sentence;
  return facts.map((fact, i) => {
    const lead = wordsBetween(
      tokens,
      mentions[i - 1]?.next ?? 0,
      mentions[i]!.first,
    );
    const isFormer =
      ['past', 'avoided'].includes(fact.action) &&
      FORMERLY.test(lead.join(' ')) &&
      facts.some(
        (other, at) =>
          IN_USE.has(other.action) &&
          !other.ingredients.some((id) => fact.ingredients.includes(id)) &&
          doSameJob(mentions[at]!, mentions[i]!),
      );
    const isOver =
      fact.action === 'past' && hasClosedPeriod(text, sentence, fact);
    return (isFormer || isOver) && !fact.isClass
      ? { ...fact, isFormer: true }
      : fact;
  });
}

const RUN_A_COURSE = new Set(['antibiotic', 'antituberculous drug']);
const FOR_ALL = /\b(?:both|all|each) (?:for|x)/;
const ALL_FOR_GOOD =
  /\b(?:both|all|all three) (?:to continue |are )?(?:long term|lifelong|for life|indefinitely|on repeat)\b/;

/** In "A and B, both for five days" and "isoniazid with pyridoxine for six months" the length is that of each. */
export function shareCourses(
  sentence: MedicineSentence,
  facts: MedicineFact[],
) {
  const { mentions, tokens } = sentence;
  const words = wordsBetween(tokens, 0, tokens.length).join(' ');
  const isForAll = FOR_ALL.test(words);
  const isEachForGood = ALL_FOR_GOOD.test(words);
  const shared = facts.map((fact) =>
    isEachForGood && IN_USE.has(fact.action)
      ? { ...fact, longTerm: true }
      : fact,
  );
  for (let i = facts.length - 2; i >= 0; i--) {
    const [fact, { courseDays, action }] = [facts[i]!, shared[i + 1]!];
    const gap = substanceOf(
      sentence,
      mentions[i]!.next,
      mentions[i + 1]!.first,
    );
    const isShared =
      (IN_USE.has(fact.action) || fact.action === 'mentioned') &&
      IN_USE.has(action) &&
      courseDays !== undefined &&
      fact.courseDays === undefined &&
      !fact.longTerm &&
      (isForAll || fact.classes.some((id) => RUN_A_COURSE.has(id))) &&
      ACCOMPANIES.test(gap.join(' '));
    if (isShared)
      shared[i] = {
        ...fact,
        action: fact.action === 'mentioned' ? action : fact.action,
        courseDays,
      };
  }
  return shared;
}
