import {
  contains,
  cueFinder,
  indexAt,
  within,
  words,
  wordSet,
  type Cue,
  type Span,
} from '../../text/index.ts';
import { REACTION_LINKS, REACTION_SIGNS } from '../data/allergy-cues.ts';
import type { Reading } from '../reading.ts';
import type { MedicineFact } from '../types.ts';

type Sign = Cue<keyof typeof REACTION_SIGNS>;
type LinkRole = keyof typeof REACTION_LINKS;

/** The sentences around one that holds a sign or a prohibition. */
type Story = {
  text: string;
  core: Span;
  /** Where the first sign is. */
  onset: number;
  signs: Sign[];
  links: Cue<LinkRole>[];
  drugs: MedicineFact[];
};

const findSigns = cueFinder(REACTION_SIGNS);
const findLinks = cueFinder(REACTION_LINKS);

/** A medicine is blamed when the kinds of sign and its ties to them reach `ENOUGH`. */
const POINTS = {
  named: 3,
  telling: 2,
  rescue: 2,
  skin: 1,
  breathing: 1,
  circulation: 1,
  injury: 1,
  inert: 0,
  forbidden: 3,
  blamed: 2,
  stoppedForIt: 2,
  followed: 1,
  stopped: 1,
};
const ENOUGH = 3;
const SENTENCES_AROUND = 2;
/** In characters. A medicine that is first named further on belongs to another subject. */
const FURTHEST_AFTER = 60;

type Evidence = keyof typeof POINTS;

/** Named beside a reaction, these are its treatment. */
const REMEDIES = [
  'adrenaline',
  'antihistamine',
  'corticosteroid',
  'bronchodilator',
  'intravenous fluid',
  'emollient',
  'procyclidine',
  'benzatropine',
];
const CAUSE_WHEEZE = ['nsaid', 'salicylate'];
const BESIDE_A_NAME = wordSet(`
  the a an her his their my iv im sc oral ct first second third last one two three single some liquid new
  antibiotic antibiotics abx drug drugs dose doses course spoonful injection shot infusion bolus tablet tablets capsule capsules drops cream
  of taking starting having being given receiving using applying swallowing commencing she he took had started
  was is were has been then once also always probably likely thought to be which that induction with`);
const GOT_BETTER =
  /\b(?:better|clear\w+|improv\w+|settl\w+|resolv\w+|eas(?:ed|ing)|gone|fad\w+|persist\w*|despite|no change)\b[^,;]*$/i;
const SET_ON = /^(?: up)? (?:on|with|from) $/i;
const ONLY_A_WARNING =
  /\b(?:warn|counsel|risks?\b|watch|look out|monitor\w* for|observed for|leaflet|explained|discussed|consent|can cause|may cause)/i;
const DENIAL =
  /\b(?:no|not|nor|none|nil|never|without|deni\w+|negative|free|absen\w+|excluded|ruled)\b|n['’]t\b|°/i;
const KEPT_ON = /\b(?:continu|unchanged|repeat|refill|usual)/i;
/** Medicines are often stopped for these with no thought of an allergy. */
const COMMON_EFFECTS = ['breathing', 'circulation'];
const TAKEN = ['given', 'started', 'restarted', 'past', 'mentioned'];
const RECALLED = ['past', 'avoided', 'not-taking'];
const EXPOSURES = [...RECALLED, 'given', 'started', 'mentioned', 'completed'];

export const treatsReactions = ({
  ingredients,
  classes,
}: Pick<MedicineFact, 'ingredients' | 'classes'>) =>
  [...ingredients, ...classes].some((id) => REMEDIES.includes(id));

const pointsOf = (evidence: Evidence[]) =>
  [...new Set(evidence)].reduce((sum, each) => sum + POINTS[each], 0);

/** Ties in the medicine's own phrase: "after X", "X gave her". */
function ownTies(
  { text, core, links, signs }: Story,
  drug: MedicineFact,
): Evidence[] {
  const touch = (a: Span, b: Span) =>
    a.end <= b.start &&
    !/[.;]/.test(text.slice(a.end, b.start)) &&
    words(text.slice(a.end, b.start).replace(/\w+-\w+ed\b/, '')).every(
      ({ word }) => BESIDE_A_NAME.has(word),
    );
  const leads = (role: LinkRole) =>
    links.some(
      (link) =>
        link.roles.includes(role) &&
        touch(link, drug) &&
        !GOT_BETTER.test(text.slice(drug.sentence.start, link.start)),
    );
  const acts = links.some(
    (link) => link.roles.includes('caused') && touch(drug, link),
  );
  if (drug.start < core.start) return [];
  if (acts || leads('blames')) return ['blamed'];
  const isSetOn = signs.some(
    ({ end }) => end < drug.start && SET_ON.test(text.slice(end, drug.start)),
  );
  return drug.start < core.end && (isSetOn || leads('follows'))
    ? ['followed']
    : [];
}

/** Ties by the order of events: it was taken, the signs came, it was stopped. */
function looseTies(story: Story, drug: MedicineFact): Evidence[] {
  const { text, core, onset, signs, links, drugs } = story;
  if (KEPT_ON.test(text.slice(drug.sentence.start, drug.sentence.end)))
    return [];
  const others = drugs.filter(({ start }) => start > drug.start);
  const until = others.find(({ isClass }) => !isClass)?.start ?? Infinity;
  const nextSubject = others.find(
    ({ start, classes }) =>
      start > drug.sentence.end && !drug.classes.includes(classes[0]!),
  );
  const has = (role: LinkRole, start: number, end: number) =>
    within(links, { start, end }).some(({ roles }) => roles.includes(role));
  const isInCore = contains(core, drug);
  const isEnded =
    drug.action === 'stopped'
      ? drug.sentence.end > core.start || !drug.reason
      : drug.action === 'avoided' && drug.start < onset && isInCore;
  const isStopped =
    (isEnded || has('withdrawn', Math.max(drug.end, core.start), until)) &&
    signs.some(({ roles }) => !COMMON_EFFECTS.includes(roles[0]!));
  const cameFirst =
    drug.start < onset &&
    until > onset &&
    (isInCore ||
      TAKEN.includes(drug.action) ||
      has('later', drug.sentence.start, drug.start)) &&
    (has('later', drug.sentence.start, core.end) ||
      has('follows', drug.sentence.start, drug.start) ||
      (isInCore && ['given', 'past'].includes(drug.action)));
  const ties: (Evidence | false)[] = [
    cameFirst && 'followed',
    isStopped && (isInCore ? 'stoppedForIt' : 'stopped'),
    has(
      'forbidden',
      drug.end,
      Math.min(until, nextSubject?.sentence.start ?? Infinity),
    ) && 'forbidden',
  ];
  return ties.filter((tie) => tie !== false);
}

function blamedIn(story: Story): MedicineFact[] {
  const { core, onset, drugs, signs } = story;
  const inCore = within(drugs, core);
  const near = drugs.filter(
    ({ start, classes }) =>
      start < core.end ||
      (inCore.length > 0
        ? inCore.some((named) => named.classes.includes(classes[0]!))
        : start < core.end + FURTHEST_AFTER),
  );
  const suspects = near.map((drug) => {
    const own = ownTies(story, drug);
    return { drug, own, ties: [...own, ...looseTies(story, drug)] };
  });
  const named = suspects.filter(({ own }) => own.length > 0);
  const isExplained = within(drugs, core).some(
    ({ action }) => action === 'allergy',
  );
  const most = Math.max(...suspects.map(({ ties }) => pointsOf(ties)));
  const isOnlyExposure = ({ action, start, name }: MedicineFact) =>
    (start < onset ? EXPOSURES : RECALLED).includes(action) &&
    drugs.every((other) => other.name === name);
  const likeliest = suspects.filter(({ drug, ties }) =>
    most > 0 ? pointsOf(ties) === most : isOnlyExposure(drug),
  );
  // Wheeze alone is how aspirin and its kin most often show themselves.
  const kindsFor = ({ classes }: MedicineFact) =>
    signs.map(({ roles: [kind] }) =>
      kind === 'breathing' &&
      named.length > 0 &&
      classes.some((id) => CAUSE_WHEEZE.includes(id))
        ? 'telling'
        : kind!,
    );
  const blamed = (named.length > 0 || isExplained ? named : likeliest)
    .filter(
      ({ drug, ties }) => pointsOf([...kindsFor(drug), ...ties]) >= ENOUGH,
    )
    .map(({ drug }) => drug);
  const areJoined = (a: Span, b: Span) =>
    /^ ?(?:and|\+) ?$/i.test(story.text.slice(a.end, b.start));
  return drugs.filter((drug) =>
    blamed.some(
      (other) =>
        other === drug ||
        areJoined(drug, other) ||
        (areJoined(other, drug) && drug.action === other.action),
    ),
  );
}

/**
 * Marks the medicine blamed for a reaction that is told as a story: "Tried naproxen. That evening her lips swelled."
 * Its sentence then takes in the signs, so that they are quoted with it.
 */
export function markReactions(
  { text, sentences, assertionOf }: Reading,
  facts: MedicineFact[],
): MedicineFact[] {
  const suspects = facts
    .filter((fact) => fact.action !== 'other-person' && !treatsReactions(fact))
    .sort((a, b) => a.start - b.start)
    // In "sulfa antibiotics" the second word is no suspect of its own.
    .filter(
      ({ isClass, start }, at, all) =>
        !isClass || all[at - 1]?.end !== start - 1,
    );
  if (suspects.length === 0) return facts;

  const cues = sentences.map(({ tokens, start, end }) => ({
    links: findLinks(tokens),
    signs: findSigns(tokens).filter((sign) => {
      const { negated, hypothetical, otherPerson } = assertionOf(sign);
      // In "can't have X, throat closed" the denial ends at the name.
      const name = suspects[indexAt(suspects, sign.start)];
      const lastNameEnd =
        name && /[,;:(–—]| - /.test(text.slice(name.end, sign.start))
          ? name.end
          : 0;
      return (
        sign.roles[0] !== 'inert' &&
        !(hypothetical || otherPerson) &&
        !(
          negated && DENIAL.test(text.slice(Math.max(start, lastNameEnd), end))
        ) &&
        !ONLY_A_WARNING.test(text.slice(start, sign.start))
      );
    }),
  }));
  const cores = new Map<MedicineFact, Span>();
  for (const [at, core] of sentences.entries()) {
    const onset =
      cues[at]!.signs[0] ??
      cues[at]!.links.find(({ roles }) => roles.includes('forbidden'));
    if (!onset) continue;
    const around = <T>(all: T[]) =>
      all.slice(Math.max(0, at - SENTENCES_AROUND), at + SENTENCES_AROUND + 1);
    const links = around(cues).flatMap((each) => each.links);
    const hasOtherCause = links.some(
      (link) =>
        link.roles.includes('otherCause') &&
        link.start >= (sentences[at - 1]?.start ?? 0) &&
        (/^not?\b/i.test(text.slice(link.start, link.end)) ||
          !assertionOf(link).negated),
    );
    if (hasOtherCause) continue;
    const drugs = within(suspects, {
      start: around(sentences)[0]!.start,
      end: around(sentences).at(-1)!.end,
    });
    const signs = around(cues).flatMap((each) => each.signs);
    const story = { text, core, onset: onset.start, signs, links, drugs };
    for (const drug of blamedIn(story))
      if (!cores.has(drug)) cores.set(drug, core);
  }
  return facts.map((fact) => {
    const core = cores.get(fact);
    if (!core) return fact;
    const sentence = {
      start: Math.min(core.start, fact.sentence.start),
      end: Math.max(core.end, fact.sentence.end),
    };
    return { ...fact, sentence, isBlamed: true };
  });
}
