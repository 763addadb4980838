import { join } from 'node:path';
import envPaths from 'env-paths';
import { openDocuments } from './documents/documents.ts';
import { openEncoders } from './encoders/encoders.ts';
import type { SpeechModel } from './install/catalogue.ts';
import type { InstallOptions } from './install/install.ts';
import { openSpeech } from './speech/speech.ts';

export type { ReadDocument } from './documents/documents.ts';
export type { Transcript } from './speech/transcript.ts';
export { UnreadableFile } from './unreadable-file.ts';

export type ModelOptions = Partial<InstallOptions> & {
  speechModel?: SpeechModel;
};
export type Models = Awaited<ReturnType<typeof openModels>>;

/** Fetches and repacks whatever is missing; after that it needs no network. Speech and OCR load on first use. */
export async function openModels({
  modelsDir = join(
    envPaths('clinical-record-assistant', { suffix: '' }).cache,
    'models',
  ),
  source = 'https://huggingface.co',
  speechModel = 'small',
  onProgress = () => {},
}: ModelOptions = {}) {
  const options = { modelsDir, source, onProgress };
  const speech = await openSpeech(speechModel, options);
  const encoders = await openEncoders(options);
  const documents = openDocuments();
  return {
    ...encoders,
    ...speech,
    ...documents,
    async close() {
      await Promise.all([encoders.close(), speech.close(), documents.close()]);
    },
  };
}
