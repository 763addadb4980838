import {
  drugIdsOf,
  findDrugs,
  isDrugClass,
} from '@clinical-record/clinical/drugs';
import {
  contains,
  overlaps,
  words,
  type Span,
  type Word,
} from '@clinical-record/clinical/text';
import { findConcepts } from '@clinical-record/clinical/vocabulary';
import { ANY_MEDICINE } from '../../indexing/terms.ts';
import { conceptKeys, drugKeys, keysOfKind, periodKeys } from './need-keys.ts';
import { isSubject, SAME, strongest, SYNONYM, type Need } from './need.ts';
import type { Period } from './period.ts';
import {
  familyOf,
  FUNCTION_WORDS,
  KIND_WORDS,
  MEDICINE_WORDS,
} from './wording.ts';

const JOINT = /^[-*(;:]?$/;
const ALTERNATIVE = /^(?:,? or (?:an? |the |other )?|\/)$/i;

const isContent = ({ word }: Word) => !FUNCTION_WORDS.has(word);

const needAt = (
  text: string,
  { start, end }: Span,
  role: Need['role'],
  keys: Need['keys'],
): Need => ({
  start,
  end,
  label: text.slice(start, end),
  role,
  keys,
  concepts: [],
  drugs: [],
  pieces: [],
});

/** Splits ordered spans into runs, in which the text between neighbours matches `link`. */
export function runsOf<T extends Span>(
  text: string,
  spans: T[],
  link: RegExp,
): T[][] {
  const runs: T[][] = [];
  spans.forEach((span, i) => {
    if (i > 0 && link.test(text.slice(spans[i - 1]!.end, span.start)))
      runs.at(-1)!.push(span);
    else runs.push([span]);
  });
  return runs;
}

const spanning = (spans: Span[]) => ({
  start: spans[0]!.start,
  end: spans.at(-1)!.end,
});

function wordNeed(text: string, word: Word): Need {
  const kind = KIND_WORDS.get(word.stem);
  const family = [
    ...familyOf(word.stem),
    ...(MEDICINE_WORDS.has(word.stem) ? [ANY_MEDICINE, ...MEDICINE_WORDS] : []),
    ...(kind ? keysOfKind(kind) : []),
  ];
  return needAt(
    text,
    word,
    family.length > 0 ? 'hint' : 'word',
    strongest([[word.stem], SAME], [family, SYNONYM]),
  );
}

/** Words with no space between them, as in "HLA-B27", are one name. */
function compoundNeed(text: string, run: Word[]): Need {
  const pieces = run.map((word) => wordNeed(text, word));
  if (pieces.length === 1) return pieces[0]!;
  const closedUp = words(run.map(({ word }) => word).join(''))[0]!.stem;
  const role = pieces.some(isSubject) ? 'word' : 'hint';
  return {
    ...needAt(text, spanning(run), role, strongest([[closedUp], SAME])),
    pieces,
  };
}

type Named = Span & Pick<Need, 'concepts' | 'drugs'>;

/** The longest name wins. One that is both a concept and a drug, such as vitamin D, keeps both meanings. */
function findNames(text: string): Named[] {
  const found: Named[] = [
    ...findConcepts(text, { question: true }).map(({ id, ...span }) => ({
      ...span,
      concepts: [id],
      drugs: [],
    })),
    ...findDrugs(text, { fuzzy: true, loose: true }).map((drug) => ({
      ...drug,
      concepts: [],
      drugs: drugIdsOf(drug),
    })),
  ].sort((a, b) => b.end - b.start - (a.end - a.start));

  const names: Named[] = [];
  for (const name of found) {
    const rival = names.find((other) => overlaps(other, name));
    if (!rival) names.push(name);
    else if (contains(name, rival)) {
      rival.concepts.push(...name.concepts);
      rival.drugs.push(...name.drugs);
    }
  }
  return names;
}

function termNeed(
  text: string,
  { concepts, drugs, ...span }: Named,
  isPiece = false,
): Need {
  const content = words(text.slice(span.start, span.end)).filter(isContent);
  const isPhrase = content.length > 1;
  const keys = strongest(
    [isPhrase ? [] : content.map(({ stem }) => stem), SYNONYM],
    ...concepts.flatMap(conceptKeys),
    ...[...drugs, ...concepts.filter(isDrugClass)].flatMap(drugKeys),
  );
  // Shorthand such as "CXR" may be spelt out in the record, and in another order.
  const spelt =
    isPhrase || !concepts[0] ? content : words(concepts[0]).filter(isContent);
  const pieces =
    spelt.length > 1 && !isPiece
      ? spelt.map(({ word }) => pieceNeed(word))
      : [];
  return { ...needAt(text, span, 'term', keys), concepts, drugs, pieces };
}

function pieceNeed(word: string): Need {
  const [name] = findNames(word);
  return name ? termNeed(word, name, true) : wordNeed(word, words(word)[0]!);
}

/** "Period" and "therapy" are in the vocabulary, but beside another subject they have their everyday sense. */
function asEveryday(text: string, need: Need, others: Need[]): Need {
  const [word, ...more] = words(need.label);
  const isEveryday =
    need.role === 'term' &&
    more.length === 0 &&
    familyOf(word!.stem).length > 0;
  const isAlone = !others.some(
    (other) => other !== need && other.role !== 'hint',
  );
  if (!isEveryday || isAlone) return need;
  const hint = wordNeed(text, { ...word!, start: need.start, end: need.end });
  return { ...hint, keys: merged([hint, need]) };
}

const merged = (needs: Need[]) =>
  new Map(needs.flatMap(({ keys }) => [...keys]).sort((a, b) => a[1] - b[1]));

/** Either side of "or" answers the question. */
function eitherOf(text: string, run: Need[]): Need {
  if (run.length === 1) return run[0]!;
  const role =
    (['term', 'word'] as const).find((role) =>
      run.some((need) => need.role === role),
    ) ?? 'hint';
  return {
    ...needAt(text, spanning(run), role, merged(run)),
    concepts: run.flatMap(({ concepts }) => concepts),
    drugs: run.flatMap(({ drugs }) => drugs),
    pieces: run.find(({ pieces }) => pieces.length > 0)?.pieces ?? [],
  };
}

export function findNeeds(text: string, periods: Period[] = []): Need[] {
  const clearOf = (taken: Span[]) => (span: Span) =>
    !taken.some((other) => overlaps(other, span));
  const names = findNames(text).filter(clearOf(periods));
  const plain = words(text)
    .filter(isContent)
    .filter(clearOf([...periods, ...names]));
  const named = [
    ...names.map((name) => termNeed(text, name)),
    ...runsOf(text, plain, JOINT).map((run) => compoundNeed(text, run)),
  ].sort((a, b) => a.start - b.start);
  const needs = runsOf(
    text,
    named.map((need) => asEveryday(text, need, named)),
    ALTERNATIVE,
  ).map((run) => eitherOf(text, run));
  if (periods.length > 0)
    needs.push(
      needAt(
        text,
        spanning(periods),
        'period',
        strongest(...periods.flatMap(periodKeys)),
      ),
    );
  return [
    ...new Map(needs.map((need) => [need.label.toLowerCase(), need])).values(),
  ];
}
