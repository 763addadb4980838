import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Float16Array, setFloat16 } from '@petamoriken/float16';
import {
  bytesOf,
  largestMagnitude,
  readJson,
  readTensors,
  type Tensor,
} from '../install/checkpoint.ts';
import type { Repacker } from '../install/install.ts';

export const WHISPER_FILE = 'model.bin';

export const whisperRepacker: Repacker = {
  format: 'ggml1',
  repack: (from, to) =>
    writeFile(join(to, WHISPER_FILE), ggmlFile(from), { flush: true }),
};

const GGML_MAGIC = 0x67676d6c;
const MOSTLY_Q8_0 = 2007;
const TYPES = { f32: 0, f16: 1, q8_0: 8 };
const HYPERPARAMETERS = [
  'vocab_size',
  'max_source_positions',
  'd_model',
  'encoder_attention_heads',
  'encoder_layers',
  'max_target_positions',
  'd_model',
  'decoder_attention_heads',
  'decoder_layers',
  'num_mel_bins',
] as const;

const integers = (...values: number[]) => bytesOf(Int32Array.from(values));

async function* ggmlFile(folder: string) {
  const config = await readJson<
    Record<(typeof HYPERPARAMETERS)[number], number>
  >(folder, 'config.json');
  yield integers(
    GGML_MAGIC,
    ...HYPERPARAMETERS.map((key) => config[key]),
    MOSTLY_Q8_0,
  );

  const { mel_filters: filters } = await readJson<{ mel_filters: number[][] }>(
    folder,
    'preprocessor_config.json',
  );
  yield integers(filters.length, filters[0]!.length);
  yield bytesOf(Float32Array.from(filters.flat()));

  yield vocabulary(await readJson(folder, 'vocab.json'));

  for await (const tensor of readTensors(folder)) {
    if (tensor.name.startsWith('proj_out')) continue;
    const name = Buffer.from(ggmlName(tensor.name));
    const { type, shape, data } = pack(tensor);
    yield integers(shape.length, name.length, type, ...shape.toReversed());
    yield name;
    yield data;
  }
}

/** GPT-2 writes printable bytes as themselves, and the others as the characters from 256 on. */
const UNPRINTABLE_BYTES = [...Array(256).keys()].filter(
  (byte) => byte <= 32 || (byte >= 127 && byte <= 160) || byte === 173,
);

function vocabulary(ids: Record<string, number>) {
  const tokens = Object.entries(ids)
    .sort(([, a], [, b]) => a - b)
    .map(([token]) =>
      Uint8Array.from(token, (character) => {
        const code = character.charCodeAt(0);
        return UNPRINTABLE_BYTES[code - 256] ?? code;
      }),
    );
  return Buffer.concat([
    integers(tokens.length),
    ...tokens.flatMap((token) => [integers(token.length), token]),
  ]);
}

/** Applied in order. */
const RENAMES = [
  ['model.', ''],
  ['layers', 'blocks'],
  ['fc1', 'mlp.0'],
  ['fc2', 'mlp.2'],
  ['final_layer_norm', 'mlp_ln'],
  ['encoder.layer_norm', 'encoder.ln_post'],
  ['decoder.layer_norm', 'decoder.ln'],
  ['_layer_norm', '_ln'],
  ['self_attn', 'attn'],
  ['encoder_attn', 'cross_attn'],
  ['q_proj', 'query'],
  ['k_proj', 'key'],
  ['v_proj', 'value'],
  ['out_proj', 'out'],
  ['embed_tokens', 'token_embedding'],
  ['embed_positions.weight', 'positional_embedding'],
] as const;

const ggmlName = (name: string) =>
  RENAMES.reduce((renamed, [from, to]) => renamed.replace(from, to), name);

function pack({ name, shape, values }: Tensor) {
  if (name.includes('.conv')) {
    return shape.length === 1
      ? { type: TYPES.f32, shape: [...shape, 1], data: bytesOf(values) }
      : { type: TYPES.f16, shape, data: bytesOf(new Float16Array(values)) };
  }
  return shape.length === 1 || name.includes('embed_positions')
    ? { type: TYPES.f32, shape, data: bytesOf(values) }
    : { type: TYPES.q8_0, shape, data: quantise(values) };
}

const BLOCK_VALUES = 32;
const SCALE_BYTES = 2;

function quantise(values: Float32Array) {
  const blocks = values.length / BLOCK_VALUES;
  const packed = new DataView(
    new ArrayBuffer(values.length + blocks * SCALE_BYTES),
  );
  let offset = 0;
  for (let start = 0; start < values.length; start += BLOCK_VALUES) {
    const block = values.subarray(start, start + BLOCK_VALUES);
    const scale = largestMagnitude(block) / 127;
    setFloat16(packed, offset, scale, true);
    offset += SCALE_BYTES;
    for (const value of block)
      packed.setInt8(offset++, Math.round(value / (scale || 1)));
  }
  return bytesOf(packed);
}
