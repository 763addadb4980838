import { unescape } from 'node:querystring';
import { limits } from '@clinical-record/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { AppError, type Upload } from '../platform/index.ts';

const MEGABYTE = 1024 * 1024;
/** Room for the text fields and boundaries around the file. */
const ENVELOPE_BYTES = 64 * 1024;
const BYTES_IN_FLIGHT = 256 * MEGABYTE;

const fileLimits: Record<string, number> = {
  uploadDocument: limits.documentBytes,
  uploadRecording: limits.recordingBytes,
};

const tooLarge = (maxBytes: number) =>
  new AppError(
    'too_large',
    `This file is larger than ${maxBytes / MEGABYTE} MB, the most that can be uploaded.`,
  );

async function readParts(request: FastifyRequest, maxBytes: number) {
  const fields = new Map<string, unknown>();
  let file: Upload | undefined;
  const parts = request.parts({
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1_000 },
  });
  try {
    for await (const part of parts) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      // React Native percent-encodes the whole name, and browsers its quotes.
      else
        file = {
          name: unescape(part.filename ?? ''),
          bytes: await part.toBuffer(),
        };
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
  return { ...Object.fromEntries(fields), file };
}

/** No upload touches the disk unencrypted, so they share a budget of memory. */
export function uploadReader() {
  let inFlight = 0;

  return (name: string, request: FastifyRequest, reply: FastifyReply) => {
    if (!request.isMultipart())
      throw new AppError(
        'unsupported_type',
        'Send the file as multipart data.',
      );
    const maxBytes = fileLimits[name]!;
    const size = Number(request.headers['content-length'] ?? maxBytes);
    if (size > maxBytes + ENVELOPE_BYTES) throw tooLarge(maxBytes);
    if (inFlight + size > BYTES_IN_FLIGHT)
      throw new AppError(
        'too_many_requests',
        'The server is busy with other uploads. Try again in a moment.',
      );
    // A client that has already left would never give its share back.
    if (!request.raw.socket.destroyed) {
      inFlight += size;
      reply.raw.once('close', () => (inFlight -= size));
    }
    return readParts(request, maxBytes);
  };
}
