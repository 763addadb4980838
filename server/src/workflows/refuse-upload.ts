import { UnreadableFile } from '../models/index.ts';
import { AppError } from '../platform/index.ts';

/** Turns a fault in an uploaded file into the reply that names it. */
export function refuseUpload(error: unknown): never {
  if (!(error instanceof UnreadableFile)) throw error;
  throw new AppError(
    error.fault === 'damaged' ? 'invalid' : error.fault,
    error.message,
  );
}
