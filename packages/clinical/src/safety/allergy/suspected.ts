import { readContext } from '../../context/index.ts';
import type { Dated, DatedFact, MedicineFact } from '../../facts/index.ts';
import { spanOf } from '../../text/index.ts';
import { isA } from '../../vocabulary/index.ts';
import { dayOf, patternOf, withInitials } from '../drug-use/index.ts';
import { oncePer } from '../once.ts';
import type { Allergen, Reaction } from './allergens.ts';
import { disproves } from './doubts.ts';

const PART = '(?:lips?|tongue|throat|face|eyes|eyelids)';
const SEVERE_REACTION = patternOf(String.raw`
  anaphyla, angio-?o?edema, stevens.johnson, sjs, epidermal necrolysis, dress syndrome,
  hypersensitivity, skin (?:\w+ )?(?:slough|peel|blister|off\b), ${PART} (?:\w+ )?(?:swell|swollen|puffed|clos|balloon|ble?o?wn? up),
  serum sickness, drug eruption, \w+(?:penia|itis) (?:attributed to|induced by|caused by|secondary to), cholestatic, jaundiced? (?:after|from|with|on), tryptase, drug.induced, pf4, medic.?alert, implicat, rhabdo, agranulocytosis, oculogyric, dystonic reaction, (?:achilles|tendon) ruptur,
  (?:required|needed|needing|given) (?:im )?(?:adrenaline|epinephrine), epi ?(?:x ?\d|given|pen used),
  (?:hypotens|collaps)\w+\W+(?:and )?(?:wheez|hives|urticari|bronchospasm), stridor,
  testing (?:identified|confirmed), (?:skin|prick|patch|intradermal|ige) (?:\w+ ){0,2}positive, lifelong avoidance, culprit, re-?expos, re-?challeng,
  (?:makes|made|triggers|triggered|brings on|brought on|sets? off) (?:\w+ ){0,2}(?:asthma|wheez|break out|swell)`);
/** Told as following the drug, one of these is a reaction to it; so are two of the next. */
const TELLING_SIGN = patternOf(String.raw`
  hives, urticari, welts, blistering, (?:broke|came) out, asthma attack, bronchospasm,
  (?:swollen|puffy|swelling of(?: the| her| his)?) ${PART}, (?:facial|lip|tongue|throat) (?:swelling|o?edema),
  (?:struggl\w+|unable) to breathe, (?:could ?n.?t|could not|could (?:hardly|barely)) breathe, (?:fighting|gasping) for (?:breath|air),
  (?<!with |and |[+/] ?)(?:adrenaline|epinephrine|epi.?pen) (?:\w+ ){0,2}(?:given|needed|required|administered|used)`);
const SIGN = patternOf(String.raw`
  wheez, flush, rash, collaps, hypotens, swell, swollen, breathless, tight,
  (?:trouble|difficulty) breathing, short of breath, bp (?:\w+ ){0,2}[4-8]\d\b`);
const FOLLOWS_DRUG =
  /\b(?:after|following|during|(?:minutes|hours?) of|(?:minutes|hours?|days?|weeks?) into) (?:(?:the|her|his|an?|iv|im|oral|ct|first|second|one|single|some|liquid|doses?|course|spoonful|injection|shot|infusion|of|taking|starting|having|being|given|\w+-\w+ed) ){0,5}$/i;
const CUT_SHORT =
  /\b(?:infusion|injection|drip)\b[^.;:]{0,40}\b(?:abandoned|aborted|halted|terminated|stopped)\b|\b(?:abandon|abort|halt)\w*\b[^.;:]{0,40}\b(?:infusion|injection|drip)\b/i;
const FORBIDDEN =
  /\bnever again\b|\b(?:never|not) (?:to )?(?:have|take|be given) (?:it|this|that|them) again\b/i;
const GOT_BETTER = patternOf(
  'better, cleared, improv, settled, resolved, eased',
);
/** These count only when the drug was then stopped. */
const LESSER_REACTION = patternOf(
  'rash, hives, urticari, welts, wheals, blister, came out in, broke out',
);
const WITHDRAWN = ['stopped', 'avoided'];
const NEVER_AGAIN =
  /\b(?:never|not)\b[^.;]{0,30}\b(?:again|re-?expos|re-?challeng)|\bnever (?:give|prescribe)/i;
const OTHER_CAUSE =
  /\b(?:sting|stung|wasp|bee|nuts?|peanuts?|food|hereditary|idiopathic|dental|abscess|infection|cellulitis|(?<!liver |kidney )injur\w+|trauma)\b/i;
const DIAGNOSED = ['active', 'suspected', 'past'];
const DRUG_REACTIONS = [
  'stevens-johnson syndrome',
  'dress syndrome',
  'heparin-induced thrombocytopenia',
  'anaphylaxis',
  'angioedema',
];
/** Named beside a reaction, these are its treatment. */
const REMEDIES = [
  'adrenaline',
  'antihistamine',
  'corticosteroid',
  'bronchodilator',
  'intravenous fluid',
  'emollient',
  'paracetamol',
  'procyclidine',
];
/** A drug that is simply carried on is not what the writer blamed. */
const EXPOSURES = ['given', 'started', 'stopped', 'held', 'mentioned', 'past'];
const AFTER_THE_EVENT = [
  'avoided',
  'not-taking',
  'stopped',
  'held',
  'past',
  'given',
  'mentioned',
  'completed',
  'taking',
];

const isSuspect = (fact: DatedFact): fact is Dated<MedicineFact> =>
  fact.kind === 'medicine' &&
  fact.action !== 'other-person' &&
  ![...fact.ingredients, ...fact.classes].some((id) => REMEDIES.includes(id));

function tellsOf(reaction: RegExp, { excerpt, action }: Dated<MedicineFact>) {
  const match = reaction.exec(excerpt);
  if (!match || OTHER_CAUSE.test(excerpt) || !AFTER_THE_EVENT.includes(action))
    return false;
  const { negated, hypothetical, otherPerson } = readContext(excerpt)(
    spanOf(match),
  );
  return (
    !otherPerson && (NEVER_AGAIN.test(excerpt) || (!negated && !hypothetical))
  );
}

function isFollowedBySigns(fact: Dated<MedicineFact>) {
  const before = fact.excerpt.slice(0, fact.start - fact.sentence.start);
  const signs = new Set(
    fact.excerpt.toLowerCase().match(new RegExp(SIGN, 'g')),
  );
  const isForbidden = FORBIDDEN.test(fact.excerpt);
  const isLinked =
    isForbidden ||
    (FOLLOWS_DRUG.test(before) && !GOT_BETTER.test(before)) ||
    (CUT_SHORT.test(fact.excerpt) && !GOT_BETTER.test(fact.excerpt));
  return (
    isLinked &&
    (tellsOf(TELLING_SIGN, fact) ||
      ((signs.size > 1 || isForbidden) && tellsOf(SIGN, fact)))
  );
}

const idsOf = ({ isClass, classes, ingredients }: MedicineFact) =>
  isClass ? classes.slice(0, 1) : ingredients;

/** "Ciprofloxacin; no more quinolones" speaks of one drug. */
function onlyDrug(facts: Dated<MedicineFact>[]) {
  const named = facts.some(({ isClass }) => !isClass)
    ? facts.filter(({ isClass }) => !isClass)
    : facts;
  return new Set(named.map((fact) => idsOf(fact).join())).size === 1
    ? named[0]
    : undefined;
}

const TAKEN_BEFOREHAND = /\b(?:took|first (?:dose|tablet))\b/i;

/** A drug taken, and then adrenaline given for no other reason, is anaphylaxis by another name. */
const neededAdrenaline = (entry: DatedFact[], drugs: Dated<MedicineFact>[]) =>
  drugs.some(
    ({ excerpt }) => TAKEN_BEFOREHAND.test(excerpt) || CUT_SHORT.test(excerpt),
  ) &&
  !entry.some(({ excerpt }) => OTHER_CAUSE.test(excerpt)) &&
  entry.some(
    (fact) =>
      fact.kind === 'medicine' &&
      fact.action === 'given' &&
      fact.ingredients.includes('adrenaline') &&
      fact.start > drugs[0]!.sentence.end,
  );

type Suspect = { fact: Dated<MedicineFact>; reaction: Reaction };

/** The drug that a story blames, the only one in a sentence that tells of a reaction, or the only one in an entry that diagnoses one. */
function suspectIn(entry: DatedFact[]): Suspect | undefined {
  if (entry.some((fact) => fact.kind === 'allergy' && fact.status !== 'denied'))
    return undefined;
  const drugs = entry.filter(isSuspect);
  const isDiagnosed = entry.some(
    (fact) =>
      fact.kind === 'problem' &&
      DIAGNOSED.includes(fact.status) &&
      DRUG_REACTIONS.some((id) => isA(fact.id, id)) &&
      !OTHER_CAUSE.test(fact.excerpt),
  );
  const severe =
    onlyDrug(
      drugs.filter(
        (fact) => tellsOf(SEVERE_REACTION, fact) || isFollowedBySigns(fact),
      ),
    ) ??
    ((isDiagnosed || neededAdrenaline(entry, drugs)) && onlyDrug(drugs)
      ? drugs.find(({ action }) => EXPOSURES.includes(action))
      : undefined);
  if (severe) return { fact: severe, reaction: 'severe' };
  const lesser =
    drugs.find(({ isBlamed }) => isBlamed) ??
    onlyDrug(
      drugs.filter(
        (fact) =>
          WITHDRAWN.includes(fact.action) && tellsOf(LESSER_REACTION, fact),
      ),
    );
  return lesser && { fact: lesser, reaction: 'allergic' };
}

/** Reactions that an entry describes without ever calling them an allergy. */
export const suspectedAllergens = oncePer((facts: DatedFact[]): Allergen[] => {
  const entries = new Map<string, DatedFact[]>();
  for (const fact of facts) {
    if (!entries.has(fact.entryId)) entries.set(fact.entryId, []);
    entries.get(fact.entryId)!.push(fact);
  }
  const disproofs = facts.filter(
    (fact) => fact.kind === 'allergy' && fact.status === 'disproved',
  );
  return [...entries.values()]
    .flatMap((entry) => suspectIn(entry) ?? [])
    .map(({ fact, reaction }) => ({
      ids: idsOf(fact),
      bystanders: [],
      unknown: [],
      label: `what seems to have been a reaction to ${withInitials(fact.name)}${fact.date && `, noted on ${dayOf(fact.date)}`}`,
      reaction,
      allergyIds: [],
      spans: [],
      facts: [fact],
    }))
    .filter(
      (allergen) =>
        !disproofs.some(
          (later) =>
            later.date > allergen.facts[0]!.date && disproves(later, allergen),
        ),
    );
});
