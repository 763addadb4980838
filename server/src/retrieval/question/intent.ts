import { anyOf } from './wording.ts';

/** Which of several dated mentions are wanted. */
export type Order = 'latest' | 'first' | 'highest' | 'lowest' | 'trend';
export type Ask = keyof typeof ASKS;

const ORDERS = {
  latest: anyOf(`
    latest | (?<!^how long .*)last | last(?= \\w) | most recent(?:ly)? | recent | newest | current(?:ly)? | now | still | today | at present | and present | presently
    finally | these days | at the moment | up to date | next | due(?! to)`),
  first: anyOf(`
    first(?! line| degree|-line|-degree) | earliest | initial(?:ly)? | original(?:ly)? | baseline | at (?:diagnosis|presentation|the start)`),
  highest: anyOf(
    'highest | peak(?:ed)?(?! flow) | maximum | max | heaviest | how high (?:did|has|have)',
  ),
  lowest: anyOf(
    'lowest | nadir | minimum | lightest | how (?:low|far) (?:did|has|have|was|were)',
  ),
  trend: anyOf(`
    trend(?:s|ing|ed)? | then and now | course since | trajectory | over (?:time|the years) | compared? | comparison | versus | vs | at (?:its |their |the )?worst | ^worst | worst(?= and|,) | serial
    how (?:has|have|did|is|are) .*\\b(?:(?:chang|evolv|progress|mov|respond|develop|track|grow)\\w*|go(?:ne|ing)?|do(?:ne|ing)?|var(?:y|ied))
    (?:better|worse|improving|worsening|rising|falling|declining|stable|going up|going down)(?=\\W*$| or ) | (?:gone|come) (?:up|down) | (?:has|have) .* (?:improved|risen|fallen|dropped|worsened)
    what (?:has|have) .* done (?:since|over) | before\\b.*and (?:the day )?(?:after|since) | from .* to the (?:latest|last) | course of (?:therapy|treatment|the illness) | how .* (?:changed?|evolved?) | (?<!(?:latest|last|recent|current) .*)levels(?= *\\?)
    (?:at|before|pre|first|initial)\\b.*\\band (?:at )?(?:the )?(?:now|today|latest|last|most recent)`),
};

const ASKS = {
  reason: anyOf(
    'why | reasons? | caused? | explain(?:s|ed) | source of | what for | indication | how come | what (?:is|was) .* for(?=\\W*$) | what (?:is|was|lay) behind | what drove | blamed',
  ),
  date: anyOf(
    '^when | how long has .* been (?:on|taking) | and when | (?:what|which) (?:date|year|month|day)s? | how long ago | since when | due(?=\\W*$)',
  ),
  duration: anyOf('how long(?! ago| has .* been (?:on|taking)) | duration'),
  dose: anyOf(
    '(?<!(?:after|follow\\w*) (?:his|her|the) \\w+ )dos(?:e|es|age|ing)(?! (?:reduc|increas|chang|adjust|escalat|interrupt)) | how often (?:does|is|did) \\w+ (?:tak|inject)\\w*',
  ),
  quantity: anyOf(`
    (?<!which (?:\\w+ )?)levels? | values? | scores? | readings? | counts? | index | percent(?:age)? | size | titres? | titers? | nadir | peak
    concentration | gradient | fraction | ratio | rate(?! or) | volume | number | settings? | (?:target|goal) range
    how (?:many|much|large|big|high|low|old|heavy|tall)`),
  result: anyOf(
    'show(?:s|ed|n)? | results? | f[io]u?nd(?:ings?)? | reveal(?:ed)? | outcome | gr[eo]w',
  ),
  family: anyOf(`
    family | familial | fhx? | relatives? | hereditary | mother | father | mum | mom | dad | parents? | sisters? | brothers? | siblings?
    sons? | daughters? | children | wife | husband | partner | aunt | uncle | cousin | grand(?:mother|father|parents?)`),
  list: anyOf(`
    list | all | both | each of | (?:which|^(?:\\w+ )?what) (?!(?:is|was|has|does|his|its|status|diagnosis)\\b)(?:[\\w-]+ ){0,3}?(?!(?:is|was|has|does|his|as)\\b)[\\w-]+[^\\Wsiu]s
    ^(?:\\w+ )?(?:treatments|drugs|effects|complications|manifestations) | what (?:are|were|has been) | (?:what|which) .* (?:has|have) (?:he|she|they|we|been|the patient)`),
  present:
    /^(?!.*\b(?:ever|was|were|did)\b).*?(?:(?:\b(?:is|are|does|do)|'s) (?:he|she|they|his|her|the patient)|\b(?:current(?:ly)?|now|still))\b/i,
  yesOrNo: anyOf(
    `^(?:is|are|was|were|has|have|had|does|do|did|can|could|any|ever)`,
  ),
};

const BESIDE = anyOf('and | vs | versus');
const ON_THE_LATEST = anyOf(
  '(?:on|at|in) (?:the|his|her) (?:latest|last|most recent)(?<! and .*)',
);

const found = <K extends string>(patterns: Record<K, RegExp>, text: string) =>
  (Object.keys(patterns) as K[]).filter((key) => patterns[key].test(text));

export const asksOf = (text: string) => new Set(found(ASKS, text));

/** "At diagnosis and now" asks for both ends, which is a trend. "How is it on the latest bloods?" is not one. */
export function orderOf(text: string): Order | undefined {
  const orders = found(ORDERS, text);
  if (!orders.includes('latest')) return orders.at(-1);
  if (ON_THE_LATEST.test(text)) return 'latest';
  const hasBothEnds =
    orders.includes('first') || (orders.length > 1 && BESIDE.test(text));
  return hasBothEnds ? 'trend' : orders.at(-1);
}
