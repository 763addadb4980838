import { limits } from '@clinical-record/contract';
import type { FastifyRequest } from 'fastify';
import { AppError, type Upload } from '../platform/index.ts';

const MEGABYTE = 1024 * 1024;

export const fileLimits: Record<string, number> = {
  uploadDocument: limits.documentBytes,
  uploadRecording: limits.recordingBytes,
};

const tooLarge = (maxBytes: number) =>
  new AppError(
    'too_large',
    `This file is larger than ${maxBytes / MEGABYTE} MB, the most that can be uploaded.`,
  );

/** Held in memory: no upload touches the disk before it is encrypted. */
export async function readUpload(request: FastifyRequest, maxBytes: number) {
  if (!request.isMultipart())
    throw new AppError('unsupported_type', 'Send the file as multipart data.');

  const fields = new Map<string, unknown>();
  let file: Upload | undefined;
  const parts = request.parts({
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1_000 },
  });
  try {
    for await (const part of parts) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else file = { name: part.filename ?? '', bytes: await part.toBuffer() };
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'FST_REQ_FILE_TOO_LARGE')
      throw tooLarge(maxBytes);
    throw new AppError(
      'invalid',
      'The upload was cut off or malformed. Send one file, and try again.',
    );
  }
  if (!file?.bytes.length) {
    const message = file ? 'This file is empty.' : 'Attach a file.';
    throw new AppError('invalid', message, { file: message });
  }
  return { fields: Object.fromEntries(fields), file };
}
