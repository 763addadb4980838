import { limits } from '@clinical-record/contract';
import {
  ADTS,
  BufferSource,
  Input,
  MATROSKA,
  MP4,
  QTFF,
  WAVE,
  WEBM,
} from 'mediabunny';
import { UnreadableFile } from '../unreadable-file.ts';

const FORMATS = [ADTS, MP4, QTFF, WEBM, MATROSKA, WAVE];
const DECODABLE_CODEC = /^(aac$|opus$|pcm-|ulaw$|alaw$)/;

/** A recorder that stops at the cap overshoots it a little. */
const GRACE_SECONDS = 60;

export function refuseOverCap(seconds: number) {
  if (seconds <= limits.recordingSeconds + GRACE_SECONDS) return;
  throw new UnreadableFile(
    'too_large',
    `This recording is longer than ${limits.recordingSeconds / 60} minutes. Dictate it in parts.`,
  );
}

export const damagedRecording = () =>
  new UnreadableFile(
    'damaged',
    'This recording is damaged, and no sound could be read from it.',
  );

export async function openTrack(bytes: Uint8Array) {
  const input = new Input({
    source: new BufferSource(bytes),
    formats: FORMATS,
  });
  const track = await input.getPrimaryAudioTrack().catch(() => null);
  if (!track || !DECODABLE_CODEC.test((await track.getCodec()) ?? '')) {
    throw new UnreadableFile(
      'unsupported_type',
      'No sound could be found in this file. Recordings must be AAC, m4a, WebM or WAV, and an m4a must be complete.',
    );
  }
  return track;
}

/** Reads only the container, so it is quick enough to answer an upload. */
export async function inspectRecording(bytes: Uint8Array) {
  const track = await openTrack(bytes);
  const seconds = await track.computeDuration().catch(() => 0);
  refuseOverCap(seconds);
  return { seconds };
}
