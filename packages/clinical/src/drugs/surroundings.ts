import type { Span } from '../text/index.ts';
import type { DrugName } from './table.ts';

export const anyOf = (list: string) =>
  `(?:${list.trim().split(/,\s*/).join('|')})`;

const TAKING = anyOf(`
  on, takes?, taking, took, (?:re)?start(?:ed|ing)?, commenc(?:e|ed|ing), continu(?:e|es|ed|ing),
  stop(?:ped|ping)?, discontinued?, hold, held, give, given, gave, prescribed?, rx, (?:re-?)?issued?,
  add(?:ed)?, oral, iv, po, im, low[- ]dose, high[- ]dose, course of, switch(?:ed)? to,
  cont, resumed?, renew(?:ed)?, refill(?:ed)?, quit, ceased?, off, finished, ditched, gave up, no more, otc,
  treat(?:ed)? with, with (?:and|&) without`);
const FORM_OR_TIMING = anyOf(`
  tab(?:let)?s?, caps?(?:ules?)?, pills?, supplement(?:s|ation)?, replacement, injections?,
  infusion, spray, gel, patch(?:es)?, pessar(?:y|ies), inhaler, nebs?, daily, weekly, od, bd, bid,
  tds, tid, qds, qid, prn, po, iv, sl, nocte, nightly, qd, qhs, shots?, jabs?, drops,
  (?:is |was )?(?:stopped|ceased|discontinued|restarted)`);
/** "Yasmin prescribed a cream" is a person, so the verb must have no object. */
const SUPPLIED = String.raw`(?:is |was )?${anyOf(`
  (?:re-?)?(?:issued|prescribed), reauthori[sz]ed, renewed, refilled, supplied, dispensed,
  started, commenced, continued`)}(?= ?(?:$|[.,;(\d-]|x ?\d|(?:for|today|as|until|again)\b))`;
const AMOUNT = String.raw`\d[\d.,]*\s?`;
const DOSE = String.raw`${AMOUNT}(?:mg|mcg|micrograms?|[µμ]g|g|iu|units)\b(?!\s?/\s?[dm]?l)`;
const REPEATED_SALT_DOSE = String.raw`${AMOUNT}(?:meq|mmol) ${FORM_OR_TIMING}\b`;
const NOT_A_MEDICINE = anyOf(`
  levels?, exacerbated, mic, trough, concentrations?, assay, screen, resistan(?:t|ce), sensitive, susceptible,
  receptors?, deficien(?:t|cy), stud(?:y|ies), stores, saturation, antibod(?:y|ies), positive,
  negative, pos, neg, like, naive, dependence, use disorder, deaminase, battery, diet, sparing, free(?! of)`);
const SALT = anyOf(`
  hydrochloride, hcl, hydrobromide, sodium, potassium, calcium, magnesium, sulph?ate, sulfate,
  phosphate, acetate, citrate, tartrate, succinate, fumarate, maleate, bes[iy]late, mes[iy]late,
  bromide, hyclate, monohydrate, decanoate, dipropionate, valerate, axetil, etexilate, cilexetil,
  medoxomil, erbumine, arginine`);

const USE_BEFORE = new RegExp(
  String.raw`\b${TAKING}:? (?:(?:the|her|his) )?$`,
  'i',
);
const USE_AFTER = new RegExp(
  `^ ?(?:${FORM_OR_TIMING}\\b|${SUPPLIED}|${DOSE}|${REPEATED_SALT_DOSE})`,
  'i',
);
const ALLERGY_BEFORE =
  /\b(?:allerg(?:y|ic|ies)|reaction|anaphylaxis)(?: to| to the|:| -)? $/i;
const ALLERGY_AFTER = /^[ -](?:allerg|anaphyla)/i;
const OTHER_MEANING_BEFORE =
  /\b(?:serum|plasma|lupus|silver|urinary|urine|corrected|adjusted|ioni[sz]ed|dietary|hair|food) $|\bnon[ -]?$/i;
const OTHER_MEANING_AFTER = new RegExp(`^[ -]${NOT_A_MEDICINE}\\b`, 'i');
const SALT_AFTER = new RegExp(
  `^ ${SALT}\\b(?![ :]*\\d+\\.\\d(?!\\d* ?m?g))`,
  'i',
);

const REACH = 30;
const oneSpaced = (text: string) => text.replace(/[\s*]+/g, ' ');

/** Whether a name means the medicine here: "iron tablets" does, "iron studies" does not. */
export function meansMedicine(
  text: string,
  span: Span,
  { needs }: DrugName,
  loose: boolean,
) {
  const before = oneSpaced(
    text.slice(Math.max(0, span.start - REACH), span.start),
  );
  const after = oneSpaced(
    text.slice(span.end, span.end + REACH).split('\n')[0]!,
  );
  if (OTHER_MEANING_BEFORE.test(before) || OTHER_MEANING_AFTER.test(after))
    return false;
  if (
    !needs ||
    loose ||
    ALLERGY_BEFORE.test(before) ||
    ALLERGY_AFTER.test(after)
  )
    return true;
  return needs === 'use' && (USE_BEFORE.test(before) || USE_AFTER.test(after));
}

/** Where a name ends once its salt is counted in: "losartan potassium" is one drug. */
export const endWithSalt = (text: string, end: number) =>
  end + (SALT_AFTER.exec(text.slice(end, end + REACH))?.[0].length ?? 0);
