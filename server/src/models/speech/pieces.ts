export const SAMPLE_RATE = 16_000;
export const FULL_SCALE = 32_767;

/** A stretch of a recording, short enough for Whisper to hear at once. Times are in seconds. */
export interface Piece {
  start: number;
  end: number;
  speechSeconds: number;
  /** The recording stops while someone is speaking. */
  cutOff: boolean;
  /** From just before the speech to just after it. Absent where there is none. */
  samples?: Int16Array;
}

const FRAME_SECONDS = 0.03;
const FRAME_SAMPLES = SAMPLE_RATE * FRAME_SECONDS;
const frames = (seconds: number) => Math.round(seconds / FRAME_SECONDS);

const SHORTEST_PIECE = frames(18);
const LONGEST_PIECE = frames(29);
/** A scrap of speech is misheard more often, and then heard twice. */
const SHORTEST_LAST_PIECE = frames(10);
const PAUSE = frames(0.3);
const SHORTEST_SOUND = frames(0.12);
const LEAST_SPEECH = frames(0.3);
const MARGIN = frames(1);
const LAST_MOMENT = frames(0.1);

const HIGH_PASS_HERTZ = 300;
/** 6 dB. */
const ABOVE_BACKGROUND = 4;
/** 30 dB. Where no moment is that quiet, the quietest serves as the pause. */
const BELOW_SPEECH = 1000;
/** Keeps the rounding noise of a silent file from counting as sound. */
const QUIETEST_BACKGROUND = 4;

/** Cuts in pauses, and keeps from Whisper what holds no speech, for it would invent some. */
export function cutIntoPieces(samples: Int16Array): Piece[] {
  const energy = frameEnergy(samples);
  const pieces: Piece[] = [];
  for (let start = 0; start < energy.length;) {
    const end = endOfPiece(energy, start);
    const voiced = voicedFrames(energy.subarray(start, end)).map(
      (frame) => start + frame,
    );
    const piece: Piece = {
      start: start * FRAME_SECONDS,
      end: end * FRAME_SECONDS,
      speechSeconds: voiced.length * FRAME_SECONDS,
      cutOff: false,
    };
    if (voiced.length >= LEAST_SPEECH) {
      const from = Math.max(start, voiced[0]! - MARGIN);
      const to = Math.min(end, voiced.at(-1)! + MARGIN);
      piece.samples = samples.subarray(
        from * FRAME_SAMPLES,
        to * FRAME_SAMPLES,
      );
      piece.cutOff = voiced.at(-1)! >= energy.length - LAST_MOMENT;
    }
    pieces.push(piece);
    start = end;
  }
  return pieces;
}

/** Mean power of each frame, after a high-pass filter that takes out hum and the rumble of fans. */
function frameEnergy(samples: Int16Array) {
  const keep = 1 / (1 + (2 * Math.PI * HIGH_PASS_HERTZ) / SAMPLE_RATE);
  let [previous, once, twice] = [samples[0] ?? 0, 0, 0];
  return new Float32Array(Math.floor(samples.length / FRAME_SAMPLES)).map(
    (_, frame) => {
      let sum = 0;
      for (
        let index = frame * FRAME_SAMPLES;
        index < (frame + 1) * FRAME_SAMPLES;
        index++
      ) {
        const filtered = keep * (once + samples[index]! - previous);
        twice = keep * (twice + filtered - once);
        once = filtered;
        previous = samples[index]!;
        sum += twice * twice;
      }
      return sum / FRAME_SAMPLES;
    },
  );
}

/** The last pause that fits, since Whisper takes as long to hear a short piece as a full one. */
function endOfPiece(energy: Float32Array, start: number) {
  if (energy.length - start <= LONGEST_PIECE) return energy.length;
  const from = start + SHORTEST_PIECE;
  const to = Math.min(
    start + LONGEST_PIECE,
    energy.length - SHORTEST_LAST_PIECE,
  );
  const powers = Array.from(
    { length: to - from },
    (_, at) =>
      energy
        .subarray(from + at, from + at + PAUSE)
        .reduce((sum, value) => sum + value) / PAUSE,
  );
  const quiet = Math.max(
    Math.min(...powers),
    Math.max(...powers) / BELOW_SPEECH,
  );
  return from + powers.findLastIndex((power) => power <= quiet) + PAUSE / 2;
}

/** Frames in runs that stand clear of the piece's own background. A click is too short to count. */
function voicedFrames(energy: Float32Array) {
  const background = energy.toSorted()[Math.floor(energy.length / 10)]!;
  const threshold =
    Math.max(background, QUIETEST_BACKGROUND) * ABOVE_BACKGROUND;
  const voiced: number[] = [];
  let run: number[] = [];
  [...energy, 0].forEach((power, frame) => {
    if (power > threshold) return void run.push(frame);
    if (run.length >= SHORTEST_SOUND) voiced.push(...run);
    run = [];
  });
  return voiced;
}
