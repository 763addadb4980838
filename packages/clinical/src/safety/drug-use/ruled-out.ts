import { within, type Span } from '../../text/index.ts';
import { anyOf, patternOf } from './wording.ts';

/** The words around a drug's name, with the names of other drugs replaced by `DRUG`. */
export type Surroundings = {
  before: string;
  after: string;
  /** The sentence that follows. */
  next: string;
  /** That and the line or two after it. */
  later: string;
};

export const DRUG = '§';

const REACH = 160;

/** `drugs` are the places of all the text's drug names, in order. */
export function surroundingsOf(
  text: string,
  drug: Span,
  sentence: Span,
  drugs: Span[],
): Surroundings {
  function masked(start: number, end: number) {
    let [result, at] = ['', start];
    for (const other of within(drugs, { start, end })) {
      if (other.start < at) continue;
      result += text.slice(at, other.start) + DRUG;
      at = other.end;
    }
    return result + text.slice(at, end);
  }
  const later = masked(sentence.end, sentence.end + REACH).trimStart();
  return {
    before: masked(Math.max(sentence.start, drug.start - REACH), drug.start),
    after: masked(drug.end, Math.min(sentence.end, drug.end + REACH)),
    next: later.split(/(?<=\.)\s/)[0]!,
    later,
  };
}

const CANNOT =
  anyOf(`can.?t, cannot, can not, must not, mustn.?t, should not, shouldn.?t, won.?t,
  will not, unable to, not able to, not to, never, do not, don.?t, did not, didn.?t, under no circumstances, on no account`);
const RECEIVE = `(?:to )?(?:be |ever )?${anyOf(`have, take, use, give, prescribe, receive, go near,
  touch, taken, used, given, prescribed, issued, dispensed, administered`)}`;
const LIST_WORD =
  anyOf(String.raw`and, or, nor, all, any, other, the, including, such as, like,
  e\.?g\.?, etc, related, similar, drugs, products, class, containing, based, oral, iv, otc, usual, both,
  patch, ring, gel, tablets, spray, nasal, drops, cream, either, grapefruit, juice, alcohol, cranberry`);
/** The rest of a list that the drug is in. */
export const LIST = String.raw`(?:[${DRUG}\s,/&()-]|\b${LIST_WORD}\b){0,60}`;

const BARRED_BEFORE = new RegExp(
  String.raw`\b${anyOf(String.raw`
    ${CANNOT} ${RECEIVE}, avoid\w*, (?:steer|stay|keep|kept)(?:s|ed|ing)? (?:well )?(?:clear of|away from|off),
    (?:omit|skip|hold) (?:\w+ ){0,3}doses? of, skip, (?:leave|miss) (?:off|out)`)}:?${LIST}(?<!, )$`,
  'i',
);
const ONLY_AT_TIMES =
  /^ (?:with (?!(?:her |his |the )?§|her |his )|(?:if|unless|more|within|before|on an empty)\b)/i;
const SET_ASIDE_BEFORE = new RegExp(
  String.raw`\b${anyOf(String.raw`
    ${CANNOT} ${RECEIVE}, avoid\w*, nothing (?:like|with|containing), (?:chosen|preferred) (?:over|to), instead of, in place of,
    no, not, (?:labels?|packets?|remedies|bracelet) (?:\w+ ){0,4}for, precludes?, rules? out,
    unlike(?: with)?(?: an?)?, as (?:\w+ would (?:\w+ ){0,2})?with(?: an?)?,
    alternative to, in lieu of, in preference to, (?:safer|better) than, (?:picked|selected|favou?red) over, neither, too \w+ for, (?:prior|previous|past) (?:[\w-]+ ){1,4}(?:with|on|to|after)`)}:?${LIST}$`,
  'i',
);
const BARRED_AFTER = new RegExp(
  String.raw`^${LIST}(?:(?:is|are|was|were|being|remains?|would be) )?(?:all |both |\w+ly )?${anyOf(`
    out, off.limits, off the table, ruled out, a no-?go, unsafe, ukmec [34], (?:considered (?:and|but) )?rejected, not an option, not safe,
    not possible, best avoided, inappropriate, inadvisable, unreliable, too risky, barred, banned, prohibited, precluded, contra-?indicated, ${CANNOT} ${RECEIVE},
    not (?:given|used|prescribed|started|chosen)`)}\b(?! (?:with|if|unless|more|until|within|before)\b)`,
  'i',
);
const CULTURE =
  /\b(?:[Ss]ensitiv\w+|[Ss]usceptib\w+|[Rr]esistan\w+)\b[^.;]*$|\b[RS](?::| to)? [§, ]*$/;
const SENSITIVITY = /^[ :(=-]+[SRI]\)?(?:[,;.]|$)/;
const REFUSED_NEXT = patternOf(
  `${CANNOT} ${RECEIVE} (?:it|this|that|them), (?:said|say|told(?: her| him| them)?) no\\b, (?:must|should) not take, returned it, before it was (?:dispensed|given|taken), advised against, not with\\b,
  explained why, explained (?:\\w+ ){0,4}(?:danger|unsafe|interact|cannot|can.t), contra-?indicated, (?:not|\\w+n.t) (?:be )?(?:suitable|safe|possible|appropriate|advisable), unsafe, unsuitable`,
);
/** What follows turns to another drug. */
const PASSED_OVER = patternOf(`
  (?:changed|switched|swapped) (?:it |her |him )?to ${DRUG}, \\w+\\W+${DRUG} instead,
  given (?:her|his|the) (?:history|allergy|reaction)\\W+${DRUG}`);
const BEING_TESTED =
  /^ (?:challenge|(?:allergy |skin )?test|de-?label|(?:specific )?ige)/i;
/** "Not X, which has Y in it." */
const INSIDE_ANOTHER = new RegExp(
  String.raw`\b(?:not|no|avoid\w*|instead of|rather than) ${DRUG}\W+(?:which|(?:as |since |because )?(?:it|that)) (?:has|contains|includes|is)(?: an?)? ${LIST}$`,
  'i',
);
const GIVES_A_REASON = new RegExp(
  String.raw`\b(?:since|because|as|whereas)(?: an?)? ${LIST}$`,
  'i',
);
const WOULD_HARM = new RegExp(
  String.raw`^${LIST}(?:would|could|might) (?:\w+ )?${anyOf(`block, inhibit, induce, interfere, clash, weaken, blunt,
    cancel, counteract, undo, mask, prolong, aggravate, provoke, precipitate, trigger, harm, damage, knock, upset`)}`,
  'i',
);
/** "Not X, Y." */
const THE_OTHER_ONE = new RegExp(String.raw`\bnot ${DRUG}, @\W*$`, 'i');
const SOMEONE_ELSES = new RegExp(
  String.raw`\b(?:mother|father|mum|dad|wife|husband|partner|son|daughter|sister|brother)['’]s (?:tablets|pills|medic\w+|meds)\b[^.;]*:${LIST}$`,
  'i',
);
const CONTAINS = new RegExp(`^ (?:contains|has|is an?) ${DRUG}`);

const CLAUSE_BREAK =
  /[;,:(]|\s[-–—]\s|\b(?:so|therefore|hence|but|however|as|because|since)\b/i;
const ONLY_A_PRESCRIPTION = new RegExp(
  String.raw`^${LIST}(?:(?:consider|then|now|plan|for|first|second|line|try|some|a|\d+\.?) )*@${LIST}(?:$|[.)\d]|(?:for|instead|next|please|it is|today|course|stat|x)\b)`,
  'i',
);
const APPROVES = patternOf(String.raw`
  will, we.ll, i.ll, (?:has to be|(?:plan|choice|treatment|${DRUG}) is) @, needs, requires, sen[dt], go with, agreed, collect, running, fine to, ok to,
  reasonable, sensible, (?:best|safest|only) (?:option|choice|bet), (?:is|are|would be) (?:fine|ok|appropriate|indicated|better|best|safer?), would (?:help|cover|suit|do)`);
const WARNS = patternOf(String.raw`
  allerg, anaphyla, react, hives, rash (?:w/|with|on|after|from), avoid, contra-?indicat, danger,
  unsafe, unsuitable, interact, warn, remind, (?:understands|knows|aware|advice|leaflet) (?:about|of|on|re)\b, caution, counselled that, explained that, (?<!given (?:a|the|her|his) )risks?\b,
  upsets?, (?:makes|made|gives|gave) (?:her|him|them|me),
  (?:would|can|could|may) (?:\w+ )?(?:raise|increase|cause|worsen|send|push|put),
  thr[eo]wn? (?:away|out), (?:not|n.t) want, raises?\b, causes\b, caused\b`);
const DEMURS = patternOf(
  String.raw`(?:but|however|although|though)\b[^.;]{0,20}(?:${CANNOT}|\bnot\b), were it not, if not for, but for\b`,
);
/** Any word of disfavour close to the name, which is marked by @. */
const FROWNS = new RegExp(
  anyOf(String.raw`
    @(?: (?!(?:for|if|unless|until|to|with|and)\b)[\w'’-]+){0,4} ${anyOf(String.raw`no (?:good|use|go|longer), (?:do-)?not, never, \w+n['’]t, would(?! be (?:my|our)), un(?:wise|wanted|acceptable|necessary),
      off (?:the|her|his) (?:table|menu|cards), out of the question, bad, poor, wrong, risky, problem\w*, clash\w*, excluded, forbidden, cancell?ed, rejected`)}\b,
    \b${anyOf(String.raw`skip\w*, forgo\w*, forego\w*, bypass\w*, spar(?:e|ing), ditch\w*, exclud\w+, except, minus, against, wary of, reluctant to,
      hesitant to, (?:afraid|scared|frightened) of, than, versus, vs`)}(?: (?:a|an|the|any|oral|iv|using|use|give|giving))* @`),
  'i',
);
const NO_OBJECTION =
  /\b(?:no|not|\w+n['’]t) (?:\w+ )?(?:better|help\w*|work\w*|enough|touch\w*|control\w*|problems?|issues?|side|changes?|reaction|complications?)\b/gi;
const START_OF_LIST = new RegExp(`${DRUG}${LIST}$`);
export const REST_OF_LIST = new RegExp(`^${LIST}${DRUG}(?! ?\\d)`);
const ALL_CLEAR =
  /\b(?:no|not|nil|denies|without)(?: \w+){0,2} (?:allerg|interact|contra-?indicat|react)\w*/gi;

/** "X and Y are not to be prescribed", but not "X, not to be taken with alcohol". */
export const isBarred = ({ before, after }: Surroundings) =>
  BARRED_AFTER.test(after) ||
  (BARRED_BEFORE.test(before) &&
    !ONLY_AT_TIMES.test(after) &&
    !(/^ until\b/i.test(after) && /\b(?:take|use) (?:the )?$/i.test(before)));

const FIRST_THOUGHT = new RegExp(
  String.raw`\b${anyOf(String.raw`
    (?:was|were) (?:about|going) to, would (?:normally|usually|ordinarily), wanted, asked for, requested,
    suggest\w+, recommend\w+, first.(?:line|choice), unable to, ideally, thought (?:of|about)`)}(?: [\w-]+){0,3} $`,
  'i',
);
const THEN_ANOTHER = new RegExp(
  String.raw`\b(?:but|however|therefore|not|alert|allerg\w+)\b[^]*${DRUG}|${DRUG}[\w ]{0,15}(?:instead|in its place)`,
  'i',
);

/** "Would normally use X, but allergic, so Y." */
export const isFirstThought = ({ before, after, next }: Surroundings) =>
  FIRST_THOUGHT.test(before) && THEN_ANOTHER.test(`${after} ${next}`);

/** The clause that holds the drug, or the list that it is in, with @ in its place. */
export const clauseOf = ({
  before,
  after,
}: Pick<Surroundings, 'before' | 'after'>) =>
  `${before.replace(START_OF_LIST, '').split(CLAUSE_BREAK).at(-1)}@${after.replace(REST_OF_LIST, '').split(CLAUSE_BREAK)[0]}`;

/** Whether a drug that is named with no verb and no dose is spoken of as one not to give. */
export function isRuledOut({ before, after, next }: Surroundings) {
  if (/^\s*(?:instead(?! of)|it is)\b/i.test(after)) return false;
  if (THE_OTHER_ONE.test(`${before}@${after}`)) return false;
  if (
    SET_ASIDE_BEFORE.test(before) ||
    INSIDE_ANOTHER.test(before) ||
    (GIVES_A_REASON.test(before) && WOULD_HARM.test(after)) ||
    CULTURE.test(before) ||
    SENSITIVITY.test(after) ||
    BEING_TESTED.test(after)
  )
    return true;
  if (
    SOMEONE_ELSES.test(before) &&
    !/\bt(?:ook|ak)|swallow|overdos|given/i.test(before)
  )
    return true;
  const [untilNextDrug] = `${after} ${next}`.replace(CONTAINS, '').split(DRUG);
  if (REFUSED_NEXT.test(untilNextDrug!) || PASSED_OVER.test(`${after} ${next}`))
    return true;
  const clause = clauseOf({ before, after });
  if (DEMURS.test(after.split(DRUG)[0]!)) return true;
  if (ONLY_A_PRESCRIPTION.test(clause) || APPROVES.test(clause)) return false;
  return (
    FROWNS.test(clause.replace(NO_OBJECTION, '')) ||
    WARNS.test(`${before} ${after}`.replaceAll(ALL_CLEAR, ''))
  );
}
