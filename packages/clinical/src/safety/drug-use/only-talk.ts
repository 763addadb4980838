import { clauseOf, DRUG, type Surroundings } from './ruled-out.ts';
import { patternOf } from './wording.ts';

/** An order is mostly a fragment, as in "X for the toe". These words make a statement of it. */
const STATEMENT = patternOf(String.raw`
  (?:i|we|he|she|they|is|are|was|were|be|been|has|have|had|should|would|must|can|cannot|could|may|might|remains?|that|whether|about|who|why)\b,
  mention, explain, sa(?:id|ys), told`);
/** These leave the matter open, so that the answer may come in a later sentence. */
const PROPOSAL = patternOf(
  'ask, want, wonder, offer, request, enquir, discuss, quer, hop(?:e|ing), read\\b, heard, saw',
);
/** "The plan is X", "was numbed with X". */
const IS_THE_ANSWER =
  /\b(?:(?:is|are|was|be|had|has|have)(?: for| on)?|\w+ed (?:with|under))(?: (?:an?|some|the|iv|im|oral|topical))* $/i;
const OF_USE = patternOf(String.raw`
  give, giving, gave, tak(?:e|es|ing)\b, us(?:e|es|ed|ing)\b, start, try\b, trial, add, buy, bought, get\b, go(?:ing)? (?:with|ahead|for), to go, put (?:him|her),
  prescri, script, issu, sen[dt], order, book, chart(?:ed|ing), written up, drawn up, running, hung\b, infus, inject, appl, prep, clean, dress, pack, load,
  continu, carry, resum, refill, renew, collect, dosette, today, tonight, tomorrow, most days, every, when needed, dose,
  will\b, .ll\b, needs?\b, due\b(?! to), chose, agree, happy, think, prefer, reasonable, sensible, best, fine, ok\b, indicated, help, work(?:s|ing), eas(?:es|ing), touch, relie`);
const RESERVATION = patternOf(String.raw`
  allerg, intoleran, react, sensitiv, anaphyla, flag(?:ged)?\b(?<!red flag), alert, avoid, warn, danger, interact, clash, contra-?indic, unsafe, unsuitable,
  instead, rather, alternative, against, declin, refus, (?:put|took|handed|gave|sent) (?:it|them) back, stay(?:s|ing)? (?:on|with), stick(?:s|ing)? (?:to|with),
  (?:not|n.t|no|never) (?:\w+ ){0,2}(?:safe|suitable|appropriate|advis|recommend|possible|option|good idea|for (?:her|him)|have|take|use|prescri|issu|give)`);
const NOTHING_AGAINST =
  /\b(?:no|not|nil|denies|without|any|if)(?: \w+){0,2} (?:allerg|interact|contra-?indic|react|intoleran)\w*/gi;
const GOES_AHEAD =
  /(?<!\b(?:not|none|neither|nothing|never) )\b(?:issued|prescribed|sent|agreed(?! not)|go ahead|overrid\w+)\b/i;
const NEGATIVE = /(?:\b(?:no|not|never|neither|nor)|n['’]t)\b/i;
const ABOUT_ANOTHER_DRUG = new RegExp(`[^.;,]*${DRUG}[^]*`);
const WORDS_OF_ITS_OWN = 6;

/**
 * Whether a drug with no dose and no verb of its own is only talked about. All three must hold: it stands
 * in a statement, that statement has no word of use, and something nearby speaks against it.
 */
export function isOnlyTalk(around: Surroundings) {
  const [lead = '', tail = ''] = clauseOf(around).split('@');
  const own = [
    ...lead.split(' and ').at(-1)!.split(' ').slice(-WORDS_OF_ITS_OWN),
    ...tail.split(' and ')[0]!.split(' ').slice(0, WORDS_OF_ITS_OWN),
  ].join(' ');
  const isProposal = PROPOSAL.test(own);
  if (!isProposal && !STATEMENT.test(own)) return false;
  if (OF_USE.test(own) || IS_THE_ANSWER.test(lead)) return false;
  const sequel = around.later.replace(ABOUT_ANOTHER_DRUG, '');
  if (GOES_AHEAD.test(`${around.after.split(DRUG)[0]} ${sequel}`)) return false;
  const nearby = isProposal
    ? `${around.after.replace(ABOUT_ANOTHER_DRUG, '')} ${sequel}`
    : own;
  return (
    NEGATIVE.test(own) || RESERVATION.test(nearby.replace(NOTHING_AGAINST, ''))
  );
}
