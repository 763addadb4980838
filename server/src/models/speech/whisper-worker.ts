import { availableParallelism } from 'node:os';
import {
  OutputTruncated,
  setLogHandler,
  TranscribeModel,
  type Session,
} from 'transcribe-cpp';
import workerpool from 'workerpool';
import { FULL_SCALE, SAMPLE_RATE } from './pieces.ts';

/** Its threads spin while they wait for each other, so a core is left free where there is one to spare. */
const cores = availableParallelism();
const THREADS = cores <= 2 ? cores : Math.min(cores - 1, 8);

// The library's own log can quote what it heard.
setLogHandler(() => {});

let session: Session | undefined;

/** Whisper tends to drop a first sentence that starts on the very first sample. */
function withLeadIn(samples: Int16Array) {
  const leadIn = 0.3 * SAMPLE_RATE;
  const padded = new Float32Array(leadIn + samples.length);
  padded.set(samples, leadIn);
  return padded.map((sample) => sample / FULL_SCALE);
}

async function hear(modelFile: string, samples: Int16Array, prompt: string) {
  session ??= (await TranscribeModel.load(modelFile)).createSession({
    nThreads: THREADS,
  });
  try {
    const { text } = await session.run(withLeadIn(samples), {
      language: 'en',
      timestamps: 'segment',
      family: { kind: 'whisper', temperatureInc: 0, initialPrompt: prompt },
    });
    return text;
  } catch (error) {
    if (!(error instanceof OutputTruncated)) throw error;
    return error.partialResult?.text ?? '';
  }
}

const methods = { hear };
export type WhisperWorker = typeof methods;
workerpool.worker(methods);
