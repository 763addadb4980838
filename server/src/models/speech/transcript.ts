import { setImmediate } from 'node:timers/promises';
import {
  correctDrugNames,
  cutLoops,
  type Doubt,
} from '@clinical-record/clinical/dictation';
import type { Piece } from './pieces.ts';
import { readsPromptBack } from './prompt.ts';

/** `text` is absent where the piece held no speech, so that Whisper never heard it. */
export type HeardPiece = Omit<Piece, 'samples'> & { text?: string };

export interface Transcript {
  /** Empty when nobody spoke. */
  text: string;
  doubtful: Doubt[];
  /** What may be missing, and where in the recording, in words for the clinician. */
  notices: string[];
}

/** Whisper learnt from subtitles, and writes their sound effects and sign-offs over noise. */
const SOUND_EFFECT = /\[[^[\]]*\]|\*[^*]*\*|[♪♫]+|^\s*\([^()]*\)\W*$/g;
const SIGN_OFF =
  /\b(?:(?:thanks|thank you)(?: so much| very much)? for watching|(?:please|like and) subscribe|subtitles by|transcri(?:bed|ption) by)\b[^.!?]*[.!?]*/gi;
const NOISE_AS_WORDS =
  /^(?:\W|\b(?:thanks|thank|very|much|you|bye|okay|so|the|oh|uh|um|hm+|mm+)\b)*$/i;

/** People speak about three words in a second of sound. */
const FEWEST_WORDS_A_SECOND = 1.5;
const SHORTEST_GAP_NAMED = 10;
const LAST_WORDS = /(?:\S+ ){0,3}\S+$/;

function spokenWords({ text = '' }: HeardPiece) {
  const said = text
    .replace(SOUND_EFFECT, ' ')
    .replace(SIGN_OFF, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  return cutLoops(NOISE_AS_WORDS.test(said) ? '' : said);
}

const isSparse = (text: string, { speechSeconds }: HeardPiece) =>
  text.split(' ').length < speechSeconds * FEWEST_WORDS_A_SECOND;

export function seemsIncomplete(piece: HeardPiece) {
  if (piece.text === undefined) return false;
  const { text, looped } = spokenWords(piece);
  return looped || isSparse(text, piece) || readsPromptBack(text);
}

export async function assembleTranscript(
  pieces: HeardPiece[],
  medicines: string[],
): Promise<Transcript> {
  const said: string[] = [];
  const notices: string[] = [];
  const gaps: { start: number; end: number }[] = [];

  for (const piece of pieces) {
    const { text, looped } = spokenWords(piece);
    if (!text) {
      const gap = gaps.at(-1);
      if (gap?.end === piece.start) gap.end = piece.end;
      else gaps.push({ start: piece.start, end: piece.end });
      continue;
    }
    said.push(text);
    if (looped)
      notices.push(
        `Repeated words were cut ${between(piece)}, and some speech may be missing.`,
      );
    else if (isSparse(text, piece))
      notices.push(`Some speech may be missing ${between(piece)}.`);
  }
  if (said.length === 0) return { text: '', doubtful: [], notices: [] };

  for (const gap of gaps) {
    if (gap.end - gap.start >= SHORTEST_GAP_NAMED)
      notices.push(`No speech was heard ${between(gap)}.`);
  }

  const { text, doubtful } = await joinCorrected(said, medicines);
  const last = pieces.at(-1)!;
  if (last.cutOff && spokenWords(last).text) {
    // Whisper finishes a broken sentence with words of its own.
    const reason =
      'The recording stops in mid-speech, so its last words may be wrong.';
    const start = Math.max(text.search(LAST_WORDS), doubtful.at(-1)?.end ?? 0);
    if (start < text.length) doubtful.push({ start, end: text.length, reason });
    notices.push(reason);
  }
  return { text, doubtful, notices };
}

/** Piece by piece, so that half an hour of speech does not hold up other requests. */
async function joinCorrected(said: string[], medicines: string[]) {
  let text = '';
  const doubtful: Doubt[] = [];
  for (const heard of said) {
    await setImmediate();
    const piece = correctDrugNames(heard, medicines);
    if (text) text += ' ';
    for (const { start, end, reason } of piece.doubtful) {
      doubtful.push({
        start: text.length + start,
        end: text.length + end,
        reason,
      });
    }
    text += piece.text;
  }
  return { text, doubtful };
}

const clock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

const between = ({ start, end }: { start: number; end: number }) =>
  `between ${clock(start)} and ${clock(end)}`;
