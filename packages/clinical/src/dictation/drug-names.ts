import {
  findDrugs,
  isOrdinaryWord,
  soundsLikeDrug,
  type SoundMatch,
} from '../drugs/index.ts';
import { overlaps, spanOf, type Span } from '../text/index.ts';
import { findConcepts } from '../vocabulary/index.ts';
import {
  cuesAround,
  LINKING_WORD,
  PROTECTED_WORD,
  RUN_ON_ACTION,
} from './drug-names-cues.ts';
import { findLookAlikes, isExpected } from './look-alikes.ts';

/** Words that the clinician should check, and why. */
export type Doubt = Span & { reason: string };

/** One to four words that may be a drug's name, misheard. */
type Suspect = Span &
  ReturnType<typeof cuesAround> & {
    wordCount: number;
    hasStrangeWord: boolean;
  };

type Finding = Span & { rank: number; name?: string; reason?: string };

const WORD = /[\p{L}\d]+(?:['’]\p{L}+)?/gu;
const RUN_ON_NUMBER = /(\p{Ll}{6})(?=\d{2})/gu;
const MOST_WORDS = 4;
const SHORTEST_STRANGE_WORD = 5;
const LONG_NAME = 9;
const BEYOND_DOUBT = 0.9;
const BRAND_CAUTION = 0.08;
const CLINICAL_PREFIX =
  /^(?:non|sub|retro|normo|neuro|antero|postero|supero|infero)(?=\p{L}{6})/iu;
const CALENDAR_WORD =
  /^(?:\p{L}{3,6}days?|january|february|april|august|(?:septem|octo|novem|decem)ber)$/iu;

/**
 * Puts misheard drug names right, and marks each that is not beyond doubt. Where it is unsure that a
 * drug was meant at all, it marks the words and leaves them as heard.
 */
export function correctDrugNames(
  transcript: string,
  medicines: string[],
): { text: string; doubtful: Doubt[] } {
  const heard = transcript.replace(RUN_ON_NUMBER, '$1 ');
  const own = medicines
    .flatMap((name) => findDrugs(name, { loose: true }))
    .flatMap(({ ingredients }) => ingredients);
  const candidates = suspectsIn(heard).flatMap(
    (suspect) => judge(heard, suspect, own) ?? [],
  );
  const findings: Finding[] = [];
  for (const candidate of candidates.sort((a, b) => b.rank - a.rank)) {
    if (!findings.some((finding) => overlaps(finding, candidate)))
      findings.push(candidate);
  }

  let text = '';
  let copied = 0;
  const doubtful: Doubt[] = [];
  for (const { start, end, name, reason } of findings.sort(
    (a, b) => a.start - b.start,
  )) {
    text += heard.slice(copied, start);
    if (/\p{L}$/u.test(text)) text += ' ';
    const written = name ? fitted(name, text) : heard.slice(start, end);
    if (reason)
      doubtful.push({
        start: text.length,
        end: text.length + written.length,
        reason,
      });
    text += written;
    copied = end;
  }
  text += heard.slice(copied);
  // A name that was put right may itself be the wrong drug.
  const lookAlikes = findLookAlikes(text, own).filter(
    (span) => !doubtful.some((doubt) => overlaps(doubt, span)),
  );
  return {
    text,
    doubtful: [...doubtful, ...lookAlikes].sort((a, b) => a.start - b.start),
  };
}

const fitted = (name: string, before: string) =>
  /(?:^|[.!?]\s+)$/.test(before.slice(-4))
    ? name[0]!.toUpperCase() + name.slice(1)
    : name;

function suspectsIn(text: string) {
  const drugs = findDrugs(text, { loose: true });
  const understood = [
    ...drugs,
    ...findConcepts(text).filter(({ start, end }) => end - start > 5),
  ];
  const words = Array.from(text.matchAll(WORD), (match) => ({
    ...spanOf(match),
    word: match[0],
  })).filter(
    (word) =>
      !/\d/.test(word.word) &&
      !PROTECTED_WORD.test(word.word) &&
      !understood.some((span) => overlaps(span, word)),
  );
  const suspects: Suspect[] = [];
  words.forEach((first, index) => {
    if (LINKING_WORD.test(first.word)) return;
    const runOn = isStrange(first.word) && RUN_ON_ACTION.exec(first.word);
    const start = first.start + (runOn ? runOn[0].length : 0);
    let hasStrangeWord = false;
    let end = first.start - 1;
    for (const [before, word] of words
      .slice(index, index + MOST_WORDS)
      .entries()) {
      if (word.start !== end + 1) break;
      end = word.end;
      if (LINKING_WORD.test(word.word)) continue;
      hasStrangeWord ||= isStrange(word.word);
      suspects.push({
        start,
        end,
        wordCount: before + 1,
        hasStrangeWord,
        ...cuesAround(text, { start, end }, drugs),
      });
    }
  });
  return suspects.filter(({ person }) => !person);
}

const unhyphenated = (name: string) => name.replaceAll('-', '').toLowerCase();

const isStrange = (word: string) =>
  word.length >= SHORTEST_STRANGE_WORD &&
  !/['’]/.test(word) &&
  !isOrdinaryWord(word) &&
  !isOrdinaryWord(word.replace(CLINICAL_PREFIX, '')) &&
  !CALENDAR_WORD.test(word);

/** How alike it must sound to be marked, and to be replaced. The less else points to a drug, the more. */
function likenessNeeded({
  start,
  end,
  hasStrangeWord,
  dosed,
  suggested,
  wordCount,
}: Suspect) {
  const isLong = end - start >= LONG_NAME;
  if (dosed) return { mark: 0.7, replace: hasStrangeWord ? 0.7 : 0.78 };
  if (hasStrangeWord && suggested)
    return { mark: 0.7, replace: isLong ? 0.7 : 0.8 };
  if (hasStrangeWord)
    return isLong
      ? { mark: 0.72, replace: 0.8 }
      : { mark: 0.85, replace: 0.95 };
  if (wordCount === 1 || !isLong) return undefined;
  return suggested ? { mark: 0.8, replace: 0.93 } : undefined;
}

function judge(
  text: string,
  suspect: Suspect,
  own: string[],
): Finding | undefined {
  const { start, end, hasStrangeWord, dosed, suggested, wordCount } = suspect;
  const needed = likenessNeeded(suspect);
  if (!needed) return undefined;
  const heard = text.slice(start, end);
  const match = soundsLikeDrug(heard, own);
  const isRespelt = match && unhyphenated(match.name) === unhyphenated(heard);
  if (isRespelt && wordCount > 1) return undefined;
  if (match) {
    // Brands are made to sound like words and people's names.
    const isBrand = match.name !== match.name.toLowerCase();
    const likeness = match.confidence - (isBrand && !dosed ? BRAND_CAUTION : 0);
    if (likeness >= needed.replace) {
      const isSure = hasStrangeWord && isBeyondDoubt(heard, match, own);
      return {
        start,
        end,
        rank: 1 + likeness,
        name: match.name,
        reason: isSure ? undefined : whyChanged(heard, match),
      };
    }
    const isPlausible =
      dosed || suggested || isExpected(match.ingredients, own);
    if (likeness >= needed.mark && isPlausible)
      return {
        start,
        end,
        rank: likeness,
        reason: `This may be ${match.name}.`,
      };
  }
  return unrecognised(suspect);
}

/** No drug sounds like it, yet it stands where one would, or is a long word that does not exist. */
function unrecognised(suspect: Suspect): Finding | undefined {
  const { start, end, hasStrangeWord, dosed, suggested, afterDrug, wordCount } =
    suspect;
  const isStrangeWord = hasStrangeWord && wordCount === 1;
  const reason = 'This may be a medicine, but its name was not recognised.';
  if (isStrangeWord && (dosed || suggested))
    return { start, end, rank: 0.2, reason };
  if (dosed && !afterDrug && wordCount === 2)
    return { start, end, rank: 0.1, reason };
  if (isStrangeWord && end - start > LONG_NAME)
    return { start, end, rank: 0, reason: 'This word was not recognised.' };
  return undefined;
}

/** Said exactly alike; or very nearly, and either spelt nearly alike too or a drug that the patient takes. */
function isBeyondDoubt(
  heard: string,
  { name, ingredients, confidence, rival }: SoundMatch,
  own: string[],
) {
  if (rival || confidence < BEYOND_DOUBT) return false;
  const isMisspelt = findDrugs(heard, { fuzzy: true }).some(
    (drug) => drug.name === name,
  );
  return (
    confidence === 1 || isMisspelt || ingredients.some((id) => own.includes(id))
  );
}

const whyChanged = (heard: string, { rival }: SoundMatch) =>
  `Heard as “${heard}”.${rival ? ` It may also be ${rival}.` : ''}`;
