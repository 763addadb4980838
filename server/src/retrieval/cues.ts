import { anyOf } from './question/wording.ts';

const SPELT_NUMBER = 'one|two|three|four|five|six|seven|eight|nine|ten|twelve';
const AMOUNT = String.raw`(?:\d\s?|\b(?:${SPELT_NUMBER}|half a|an?|several|few) )`;
const DOSE_UNIT = String.raw`[mµμ]?g|mcg|mi(?:cro|lli)grams?|units?|i\.?u|ml|gy|%|puffs?|drops?|tablets?|capsules?|od|bd|tds|daily`;
const NOT_A_DATE = String.raw`(?!(?:19|20)\d\d\b|\d+\/\d+\/\d|\d\d?(?:, \d{4}|\. ))`;

/** Signs, in a sentence of the record, of the kind of thing that it says. */
export const CUES = {
  dose: new RegExp(`${AMOUNT}(?:${DOSE_UNIT})(?![a-z])`, 'i'),
  number: new RegExp(
    String.raw`(?<![\p{L}\d/.]|\S[+-])${NOT_A_DATE}\d|\b(?:level|grade|stage|class) [iv]+\b|\b(?:${SPELT_NUMBER}|twice|single|half)\b`,
    'iu',
  ),
  measure: /\d\s?(?:%|[a-zµμ]{1,5}\/[a-z]{1,3}\b)/i,
  duration: new RegExp(
    String.raw`${AMOUNT}-?(?:min|hour|hr|day|night|week|wk|month|year|yr)|(?<![\d/])\d\d?/(?:7|52|12)(?![\d/])|\b(?:duration|until|lifelong|for life|indefinitely|long.term)\b`,
    'i',
  ),
  size: /\d\s?(?:[cm]m|ml|cc|fr|french|ch|inch(?:es)?)\b|\bsize \d/i,
  age: /\b(?:aged?|age of|at|when|turned) \d\d?\b(?![./]\d)|\d[ -]?(?:y\/?o|years?[ -]old|[MF])\b|\b(?:teens?|teenager|child(?:hood)?|infan(?:t|cy))\b/,
  /** A title, or a capital in the middle of a sentence. */
  name: /\b(?:Dr|Mrs?|Ms|Miss|Prof)\b|[\p{Ll},] \(?(?!Jan|Feb|Mar[c ]|Apr|May|Ju[nl]|Aug|Sep|Oct|Nov|Dec)\p{Lu}\p{Ll}{2}/u,
  side: anyOf('left | right | bilateral(?:ly)? | both | [LR]t?'),
  verdict: anyOf(`
    normal | abnormal | negative | positive | neg | pos | detected | undetectable | raised | elevated | low | high | clear
    unremarkable | nad | stable | satisfactory | (?:non-?)?reactive | in range | show(?:s|ed|n)? | found | reveal(?:s|ed) | grew | confirm(?:s|ed)`),
  arranged: anyOf(`
    ^(?:clinical )?(?:indication|technique|question) | order(?:ed)? | request(?:ed)? | arranged? | book(?:ed)? | due(?! to) | overdue | await(?:ed|ing) | pending | scheduled? | plan(?:ned)?
    recommend(?:ed)? | advised? | ask(?:ed)? for | please | should | needs? | consider(?:ed)? | offered | declined | send | sent | taken | obtained | will | to be | if
    monitor(?:ing)? | recheck | ^check | repeat .*\\bin | refer(?:red)? | not (?:done|indicated|processed|performed)`),
  openQuestion:
    /(?:^|\s)\?\p{L}|\b(?:2WW|suspect(?:ed)?|query|possible|a concern|urgent(?:ly)?|refer(?:red|ral)?|ref|(?:send|sent)(?! home))\b/iu,
  level: anyOf('levels? | trough | concentration | serum | plasma'),
  plans: anyOf('plan(?:ned)? | next steps | recommendations? | follow-up'),
  reason: anyOf(`
    because | due to | owing to | as | since | secondary to | 2ary | caused? | related | induced | given | so | for | after
    reason | source | likely | attributed | provoked | triggered | responsible | in view of`),
  cause: anyOf(
    'because | due to | d/t | owing to | secondary to | caused | induced | related | attributed | likely | from | in view of | triggered | to prevent',
  ),
  denial: anyOf(
    'no | not | never | nil | without | denie[sd] | neg(?:ative)? | excluded | ruled out',
  ),
  outcome: anyOf(`
    resolved | settled | gone | healed | recovered | normali[sz]ed | no more | no further | better | improved
    completed | finished | cleared | subsided | regress\\w+ | now`),
  /** In a heading: what follows is a list of old news. */
  background: anyOf('diagnos[ei]s | history | problems? | pmh'),
  reaction: anyOf(`
    react\\w* | allerg\\w+ | nkda | \\w*tolera\\w+ | sensitivit\\w+ | side.effects? | adverse | induced | toxic\\w* | anaphyla\\w+ | rash | hives
    (?:no|without(?: any)?) (?:trouble|problems?|ill effects?|incident) | uneventful\\w* | never again | avoid\\w*`),
  conclusion: anyOf(`
    conclusion | impression | imp | interpretation | diagnosis | dx | pathology | histology | summary
    rul(?:ed|ing) out | excluded | confirmed`),
  /** In a question: it asks about medicines that were not taken. */
  notTaking: anyOf(
    'declin\\w+ | refus\\w+ | avoid\\w* | consider\\w* | offer\\w* | recommend\\w* | suggest\\w* | advis\\w+ | plan\\w* | should | allerg\\w+ | contraindicat\\w+ | not',
  ),
};
