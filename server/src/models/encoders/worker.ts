import { join } from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import workerpool from 'workerpool';
import { readJson } from '../install/checkpoint.ts';

const MAX_TOKENS = 512;

async function load(folder: string) {
  const tokenizer = new Tokenizer(await readJson(folder, 'tokenizer.json'), {});
  const session = await InferenceSession.create(join(folder, 'model.onnx'), {
    intraOpNumThreads: 1,
    // Higher levels fuse each sum and layer normalisation into a kernel five times slower.
    graphOptimizationLevel: 'basic',
  });
  return { tokenizer, session };
}

const loaded = new Map<string, ReturnType<typeof load>>();

const tokenTensor = (values: number[]) =>
  new Tensor(Int32Array.from(values), [1, values.length]);

/**
 * Texts run one at a time. There is then no padding, and a text's result does not depend on its
 * neighbours, as it would in a batch that shares one quantisation range.
 */
async function encode(
  folder: string,
  inputs: { text: string; pair?: string }[],
) {
  if (!loaded.has(folder)) loaded.set(folder, load(folder));
  const { tokenizer, session } = await loaded.get(folder)!;
  const outputs: Float32Array[] = [];
  for (const { text, pair } of inputs) {
    const tokens = tokenizer.encode(text, {
      text_pair: pair,
      return_token_type_ids: true,
      truncation: true,
      max_length: MAX_TOKENS,
    });
    const { output } = await session.run({
      ids: tokenTensor(tokens.ids),
      types: tokenTensor(tokens.token_type_ids),
    });
    outputs.push(Float32Array.from(output!.data as Float32Array));
  }
  return outputs;
}

const methods = { encode };
export type EncoderWorker = typeof methods;
workerpool.worker(methods);
