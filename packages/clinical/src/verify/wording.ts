import { contains, within } from '../text/index.ts';
import {
  ancestorsOf,
  conceptOf,
  findConcepts,
  isOrdinaryWord,
} from '../vocabulary/index.ts';
import { keysOf } from './lexicon.ts';
import {
  entails,
  quoted,
  textBefore,
  type Read,
  type Subject,
} from './read.ts';
import {
  inOneSentence,
  isNamed,
  sentenceTerms,
  traced,
  written,
  type Claim,
} from './terms.ts';

const AFTER_TITLE = /\b(?:Mr|Mrs|Ms|Miss|Mx)\.? (?:\p{Lu}\p{Ll}+ )?$/u;
const MOST_NAMED = 3;
/** A paraphrase brings a few everyday words of its own. */
const MOST_NEW_WORDS = 2;
const MOST_NEW_SHARE = 0.3;

/** The words of the other names for what the sources mention, of what it is a kind of, and of its organ or field. */
function keysImplied(sources: Read[]): Set<string> {
  const names = sources
    .flatMap(({ subjects }) => subjects.flatMap(({ ids }) => ids))
    .flatMap((id) => conceptOf(id) ?? [])
    .flatMap(({ id, terms, lay = '' }) => {
      const kinds = [id, ...ancestorsOf(id)];
      const settings = kinds
        .flatMap((kind) => conceptOf(kind)!.related)
        .map((other) => conceptOf(other)!)
        .filter(({ kind }) => kind === 'anatomy' || kind === 'topic');
      return [
        ...terms,
        lay,
        ...kinds,
        ...settings.flatMap(({ terms }) => terms),
      ];
    });
  return new Set(keysOf(names.join(' ')));
}

/** A name that no source has whole may be there in pieces, as "liver metastases" is in "liver or lung metastases". */
function isPiecedTogether(
  subject: Subject,
  parts: Claim[],
  implied: Set<string>,
): boolean {
  const present = traced(parts);
  const places = present.flatMap(({ found }) => found);
  const isOfAnotherName = places.some(
    (term) =>
      term.subject &&
      (term.subject.kind === subject.kind || present.length === 1) &&
      !entails(subject, term.subject),
  );
  // "Coeliac" in "coeliac serology" is not coeliac disease.
  const isFragment =
    subject.kind === 'condition' &&
    present.length === 1 &&
    !contains(present[0]!, subject);
  const areTogether =
    !isFragment &&
    places.some((place) =>
      present.every(({ found }) =>
        found.some((term) => inOneSentence(term, place)),
      ),
    );
  const isShortForTest =
    subject.kind === 'test' && places.every((term) => !term.subject);
  const isSpare = (part: Claim) =>
    implied.has(part.key!) ||
    isShortForTest ||
    (present.length * 2 > parts.length && !isWeighty(part));
  return (
    places.length > 0 &&
    (areTogether || !isOfAnotherName) &&
    parts.every((part) => present.includes(part) || isSpare(part))
  );
}

function isLayName(parts: Claim[], sources: Read[]): boolean {
  return sources
    .flatMap(({ subjects }) => subjects.flatMap(({ ids }) => ids))
    .map((id) => keysOf(conceptOf(id)?.lay ?? ''))
    .some((lay) => parts.every(({ key }) => lay.includes(key!)));
}

/** A word that is a claim by itself: a clinical term, a name, a number or a judgement. */
function isWeighty(claim: Claim): boolean {
  const word = written(claim);
  return (
    claim.choices.some(({ isStated }) => isStated) ||
    !word.split(/\W+/).every(isOrdinaryWord) ||
    findConcepts(word).some(({ id }) => conceptOf(id)!.kind !== 'topic')
  );
}

/** In "fell from 54 to 47" the figures themselves show whether the verb is right. */
function isShownByFigures(claim: Claim): boolean | undefined {
  const { says } = claim;
  const figures = sentenceTerms(claim).flatMap((term) =>
    term.attribute?.kind === 'number'
      ? { ...term.attribute, lead: textBefore(term.read, term) }
      : [],
  );
  const to = figures.find(
    ({ start, lead }) => start > claim.start && lead.endsWith(' to '),
  );
  const from =
    figures.find(
      ({ start, lead }) => start > claim.start && lead.endsWith(' from '),
    ) ??
    figures.findLast(
      ({ start, owner }) => start < claim.start && owner && owner === to?.owner,
    );
  if (!to || !from || !(says.has('rose') || says.has('fell'))) return undefined;
  return says.has(to.figure > from.figure ? 'rose' : 'fell');
}

function checkNames(content: Claim[], sources: Read[], implied: Set<string>) {
  return content
    .filter((claim) => isNamed(claim) && !claim.isEntailed)
    .flatMap(({ read, subject }) => {
      const parts = within(content, subject!).filter(({ key }) => key);
      return isPiecedTogether(subject!, parts, implied) ||
        isLayName(parts, sources)
        ? []
        : `The sources do not mention ${quoted(read, subject!)}.`;
    });
}

function checkOtherWords(content: Claim[], implied: Set<string>) {
  const unknown = content.filter(
    (claim) =>
      claim.key !== undefined &&
      !isNamed(claim) &&
      !(
        isShownByFigures(claim) ??
        (claim.found.length > 0 ||
          (implied.has(claim.key) &&
            claim.choices.every(({ isAlone }) => isAlone)))
      ) &&
      // The patient's name is on the chart, not in the excerpt.
      !AFTER_TITLE.test(textBefore(claim.read, claim)),
  );
  const isInvented =
    unknown.some(isWeighty) ||
    unknown.length > Math.min(MOST_NEW_WORDS, MOST_NEW_SHARE * content.length);
  const named = unknown
    .slice(0, MOST_NAMED)
    .map((claim) => quoted(claim.read, claim));
  return isInvented ? [`The sources do not say ${named.join(', ')}.`] : [];
}

/** What was done with a medicine is checked by its meaning, whatever verb says it. */
const isPrescribing = ({ read, says }: Claim) =>
  read.facts.some(
    (fact) => fact.kind === 'medicine' && says.has(keysOf(fact.action).at(-1)!),
  );

/** The statement names nothing, and says little, that the sources do not. */
export function checkWording(claims: Claim[], sources: Read[]): string[] {
  const content = claims.filter(
    (claim) => !claim.isEmpty && !isPrescribing(claim),
  );
  const implied = keysImplied(sources);
  return [
    ...checkNames(content, sources, implied),
    ...checkOtherWords(content, implied),
  ];
}
