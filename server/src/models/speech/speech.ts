import { join } from 'node:path';
import { SPEECH_MODELS, type SpeechModel } from '../install/catalogue.ts';
import { install, type InstallOptions } from '../install/install.ts';
import { processPool, takingTurns, type JobOptions } from '../processes.ts';
import type { DecodeWorker } from './decode-worker.ts';
import { whisperPrompt } from './prompt.ts';
import { WHISPER_FILE, whisperRepacker } from './repack-whisper.ts';
import {
  assembleTranscript,
  seemsIncomplete,
  type HeardPiece,
} from './transcript.ts';
import type { WhisperWorker } from './whisper-worker.ts';

interface TranscribeOptions extends JobOptions {
  /** Names of the patient's own medicines, the likeliest first. */
  medicines?: string[];
}

/** A cough or a door may pass for speech, and a prompt would turn it into a drug's name. */
const BRIEF_SOUND_SECONDS = 2;

export async function openSpeech(model: SpeechModel, options: InstallOptions) {
  const folder = await install(SPEECH_MODELS[model], whisperRepacker, options);
  const decoder = processPool<DecodeWorker>(
    new URL('decode-worker.ts', import.meta.url),
    {
      size: 2,
      timeoutMs: 300_000,
      restAfterMs: 3_000,
    },
  );
  const whisper = processPool<WhisperWorker>(
    new URL('whisper-worker.ts', import.meta.url),
    {
      size: 1,
      timeoutMs: 600_000,
      restAfterMs: 60_000,
    },
  );

  return {
    inspectRecording: (bytes: Uint8Array) =>
      decoder.run('inspectRecording', [bytes], { priority: 1 }),

    async transcribe(
      bytes: Uint8Array,
      { medicines = [], onProgress, signal }: TranscribeOptions = {},
    ) {
      const pieces = await decoder.run('decode', [bytes], { signal });
      const heard: HeardPiece[] = [];
      for (const [position, { samples, ...piece }] of pieces.entries()) {
        const hear = async (prompt: string) => {
          const turn = { priority: takingTurns(position), signal };
          const text =
            samples &&
            (await whisper.run(
              'hear',
              [join(folder, WHISPER_FILE), samples, prompt],
              turn,
            ));
          return { ...piece, text };
        };
        const prompted =
          piece.speechSeconds > BRIEF_SOUND_SECONDS &&
          (await hear(whisperPrompt(medicines)));
        // A prompt now and then makes Whisper skip sentences, loop, or read the prompt back.
        heard.push(
          prompted && !seemsIncomplete(prompted) ? prompted : await hear(''),
        );
        await onProgress?.(heard.length / pieces.length);
      }
      return assembleTranscript(heard, medicines);
    },

    async close() {
      await Promise.all([decoder.close(), whisper.close()]);
    },
  };
}
