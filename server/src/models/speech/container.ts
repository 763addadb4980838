import { limits } from '@clinical-record/contract';
import {
  ADTS,
  BufferSource,
  EncodedPacketSink,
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
const MOST_SECONDS = limits.recordingSeconds + 60;

export function refuseOverCap(seconds: number) {
  if (seconds <= MOST_SECONDS) return;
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

/** Reads only the container, and no further than the cap, so it is quick enough to answer an upload. */
export async function inspectRecording(bytes: Uint8Array) {
  const track = await openTrack(bytes);
  const last = await new EncodedPacketSink(track)
    .getPacket(MOST_SECONDS + 1, { metadataOnly: true })
    .catch(() => null);
  const seconds = last ? last.timestamp + last.duration : 0;
  refuseOverCap(seconds);
  return { seconds };
}
