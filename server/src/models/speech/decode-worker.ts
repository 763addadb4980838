// The AAC decoder is under the GPL, and parses untrusted bytes. Only this process loads it.
import workerpool from 'workerpool';
import { inspectRecording } from './container.ts';
import { decodeAudio } from './decode.ts';
import { cutIntoPieces } from './pieces.ts';

const methods = {
  inspectRecording,
  decode: async (bytes: Uint8Array) => cutIntoPieces(await decodeAudio(bytes)),
};
export type DecodeWorker = typeof methods;
workerpool.worker(methods);
