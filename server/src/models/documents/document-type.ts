import { fileTypeFromBuffer } from 'file-type';
import { UnreadableFile } from '../unreadable-file.ts';

export type DocumentType =
  'application/pdf' | 'image/jpeg' | 'image/png' | 'image/heic';

const ACCEPTED: Record<string, DocumentType> = {
  'application/pdf': 'application/pdf',
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/heic': 'image/heic',
  'image/heif': 'image/heic',
};

/** Some scanners and mail gateways put bytes before a PDF's header, and PDF readers allow for that. */
const PDF_HEADER_WITHIN = 1024;

/** Judged by the bytes: a file's name and declared type are often wrong. */
export async function documentTypeOf(bytes: Uint8Array): Promise<DocumentType> {
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const type = found && ACCEPTED[found.mime];
  if (type) return type;
  if (
    !found &&
    Buffer.from(bytes.subarray(0, PDF_HEADER_WITHIN)).includes('%PDF-')
  ) {
    return 'application/pdf';
  }
  throw new UnreadableFile(
    'unsupported_type',
    'Only PDF, JPEG, PNG and HEIC files can be uploaded.',
  );
}
