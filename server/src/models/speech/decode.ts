import samplerate from '@alexanderolsen/libsamplerate-js';
import { decoder as aacDecoder } from '@audio/decode-aac';
import { createOpusDecoder } from '@audio/decode-opus/core';
import {
  AudioSampleSink,
  EncodedPacketSink,
  type InputAudioTrack,
} from 'mediabunny';
import { UnreadableFile } from '../unreadable-file.ts';
import { damagedRecording, openTrack, refuseOverCap } from './container.ts';
import { FULL_SCALE, SAMPLE_RATE } from './pieces.ts';

type Chunk = { channelData: Float32Array[]; sampleRate: number };

/** Mono samples at 16 kHz. A file that was cut off gives everything before the cut. */
export async function decodeAudio(bytes: Uint8Array) {
  const track = await openTrack(bytes);
  const parts: Int16Array[] = [];
  let length = 0;
  try {
    for await (const part of resampled(chunksOf(track))) {
      parts.push(part);
      length += part.length;
      refuseOverCap(length / SAMPLE_RATE);
    }
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
  }
  if (length === 0) throw damagedRecording();

  const samples = new Int16Array(length);
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

async function* chunksOf(track: InputAudioTrack): AsyncGenerator<Chunk> {
  const codec = await track.getCodec();
  if (codec !== 'aac' && codec !== 'opus')
    return yield* uncompressedChunks(track);
  const config = (await track.getDecoderConfig())!;
  const decode = await (codec === 'aac' ? openAac(config) : openOpus(config));
  for await (const packet of new EncodedPacketSink(track).packets()) {
    yield decode(packet.data);
  }
}

async function openAac({ description }: AudioDecoderConfig) {
  const decoder = await aacDecoder({
    asc: description as Uint8Array | undefined,
  });
  return (packet: Uint8Array) => decoder.decode(packet);
}

async function openOpus({ numberOfChannels }: AudioDecoderConfig) {
  const decoder = await createOpusDecoder();
  decoder.configure({ channels: numberOfChannels, sampleRate: SAMPLE_RATE });
  return (packet: Uint8Array) => decoder.decodeFrames([packet]);
}

async function* uncompressedChunks(track: InputAudioTrack) {
  for await (const sample of new AudioSampleSink(track).samples()) {
    const channelData = Array.from(
      { length: sample.numberOfChannels },
      (_, planeIndex) => {
        const channel = new Float32Array(sample.numberOfFrames);
        sample.copyTo(channel, { planeIndex, format: 'f32-planar' });
        return channel;
      },
    );
    yield { channelData, sampleRate: sample.sampleRate };
    sample.close();
  }
}

async function* resampled(chunks: AsyncIterable<Chunk>) {
  let resampler: Awaited<ReturnType<typeof samplerate.create>> | undefined;
  for await (const { channelData, sampleRate } of chunks) {
    if (channelData.length === 0) continue;
    resampler ??= await samplerate.create(1, sampleRate, SAMPLE_RATE);
    yield toIntegers(resampler.full(mixDown(channelData)));
  }
}

const mixDown = (channels: Float32Array[]) =>
  channels
    .reduce((sum, channel) =>
      sum.map((value, index) => value + channel[index]!),
    )
    .map((value) => value / channels.length);

const toIntegers = (values: Float32Array) =>
  new Int16Array(
    values.map((value) =>
      Math.round(Math.max(-1, Math.min(1, value)) * FULL_SCALE),
    ),
  );
