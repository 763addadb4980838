import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const HEADER_BYTES = 44;
const BYTES_A_SECOND = 32_000;

/** A WAV file of flite reading `text`, cut off after `seconds`. */
export function speak(text: string, seconds = Infinity) {
  const folder = mkdtempSync(join(tmpdir(), 'speech-'));
  const file = join(folder, 'speech.wav');
  execFileSync('flite', ['-voice', 'rms', '-t', text, '-o', file]);
  const bytes = readFileSync(file).subarray(
    0,
    HEADER_BYTES + seconds * BYTES_A_SECOND,
  );
  rmSync(folder, { recursive: true });
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.writeUInt32LE(bytes.length - HEADER_BYTES, HEADER_BYTES - 4);
  return bytes;
}
