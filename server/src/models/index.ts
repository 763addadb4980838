import { join } from 'node:path';
import envPaths from 'env-paths';
import { openEncoders } from './encoders/encoders.ts';
import type { SpeechModel } from './install/catalogue.ts';
import type { InstallOptions } from './install/install.ts';

export type ModelOptions = Partial<InstallOptions> & {
  speechModel?: SpeechModel;
};
export type Models = Awaited<ReturnType<typeof openModels>>;

/** Fetches and repacks whatever is missing; after that it needs no network. */
export async function openModels({
  modelsDir = join(
    envPaths('clinical-record-assistant', { suffix: '' }).cache,
    'models',
  ),
  source = 'https://huggingface.co',
  onProgress = () => {},
}: ModelOptions = {}) {
  return openEncoders({ modelsDir, source, onProgress });
}
