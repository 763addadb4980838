import { words, type Word } from '@clinical-record/clinical/text';
import {
  allConcepts,
  findConcepts,
  isOrdinaryWord,
} from '@clinical-record/clinical/vocabulary';
import { ANY_MEDICINE, conceptKey } from '../../indexing/terms.ts';
import { keysOfKind } from './need-keys.ts';
import {
  isSubject,
  needAt,
  SAME,
  SAME_STEM,
  SHORTHAND,
  spanning,
  strongest,
  SYNONYM,
  type Need,
} from './need.ts';
import {
  familyOf,
  irregularFormsOf,
  KIND_WORDS,
  MEDICINE_WORDS,
} from './wording.ts';

const INFLECTION = /(?:e|ed|es|ing|s|ly|al|ic|ical)$/;
const ENDINGS = [
  '',
  'e',
  'ure',
  'ion',
  'ation',
  'ment',
  'ance',
  'ence',
  'al',
  'ic',
  'y',
  'ia',
  'ery',
  'ness',
  'th',
];
const SHORTEST_ROOT = 4;

/** The stemmer leaves "seize" apart from "seizure", and "lose" from "loss". */
function formsOf({ word }: Word) {
  const root = word.replace(INFLECTION, '');
  const derived =
    root.length < SHORTEST_ROOT ? [] : ENDINGS.map((ending) => root + ending);
  const forms = [...derived.filter(isOrdinaryWord), ...irregularFormsOf(word)];
  return forms.flatMap((form) => [
    words(form)[0]!.stem,
    ...findConcepts(form).map(({ id }) => conceptKey(id)),
  ]);
}

export function wordNeed(text: string, word: Word): Need {
  const kind = KIND_WORDS.get(word.stem);
  const family = [
    ...familyOf(word.stem),
    ...(MEDICINE_WORDS.has(word.stem) ? [ANY_MEDICINE, ...MEDICINE_WORDS] : []),
    ...(kind ? keysOfKind(kind) : []),
  ];
  const isHint = family.length > 0;
  return needAt(
    text,
    word,
    isHint ? 'hint' : 'word',
    strongest([[word.stem], SAME], [isHint ? family : formsOf(word), SYNONYM]),
  );
}

/** A word that is part of more names than this says little about any of them. */
const MOST_NAMES = 6;

let byWord: Map<string, Set<string>> | undefined;

function conceptsByWord() {
  if (byWord) return byWord;
  byWord = new Map<string, Set<string>>();
  for (const { id, terms } of allConcepts().filter(
    ({ kind }) => kind !== 'test',
  ))
    for (const { stem } of words(terms.join(' ')))
      byWord.set(stem, (byWord.get(stem) ?? new Set<string>()).add(id));
  return byWord;
}

/** "Sprue" and "Conn's" are each half of a name. */
function withLongerNames(need: Need, { stem }: Word): Need {
  const ids = conceptsByWord().get(stem) ?? new Set();
  if (
    need.role === 'hint' ||
    ids.size > MOST_NAMES ||
    SHORTHAND.test(need.label)
  )
    return need;
  const keys = strongest([[...ids].map(conceptKey), SAME_STEM]);
  return { ...need, keys: new Map([...keys, ...need.keys]) };
}

/** Words with no space between them, as in "HLA-B27", are one name. */
export function compoundNeed(text: string, run: Word[]): Need {
  const pieces = run.map((word) => wordNeed(text, word));
  if (pieces.length === 1) return withLongerNames(pieces[0]!, run[0]!);
  const closedUp = words(run.map(({ word }) => word).join(''))[0]!.stem;
  const role = pieces.some(isSubject) ? 'word' : 'hint';
  return {
    ...needAt(text, spanning(run), role, strongest([[closedUp], SAME])),
    pieces,
  };
}
