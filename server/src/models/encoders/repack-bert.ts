import { copyFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  largestMagnitude,
  readJson,
  readTensors,
  type Tensor,
} from '../install/checkpoint.ts';
import type { Repacker } from '../install/install.ts';
import { OnnxGraph } from './onnx-graph.ts';

type Config = {
  num_hidden_layers: number;
  num_attention_heads: number;
  layer_norm_eps: number;
};

export const bertRepacker: Repacker = {
  format: 'onnx2',
  async repack(from, to) {
    const tensors = new Map<string, Tensor>();
    for await (const tensor of readTensors(from)) {
      tensors.set(tensor.name.replace(/^bert\./, ''), tensor);
    }
    const model = buildBert(await readJson(from, 'config.json'), tensors);
    await writeFile(join(to, 'model.onnx'), model, { flush: true });
    await copyFile(join(from, 'tokenizer.json'), join(to, 'tokenizer.json'));
  },
};

/** A model with a classifier gives its logit; one without gives the normalised mean of its tokens. */
function buildBert(config: Config, tensors: Map<string, Tensor>) {
  const graph = new OnnxGraph();
  const epsilon = config.layer_norm_eps;
  const classifies = tensors.has('classifier.weight');

  const weight = (name: string) => {
    const { values, shape } = tensors.get(name)!;
    return graph.constant(values, shape);
  };
  const parameters = (name: string) => [
    weight(`${name}.weight`),
    weight(`${name}.bias`),
  ];
  const linear = (name: string, input: string) => {
    const { levels, scales, shape } = quantise(tensors.get(`${name}.weight`)!);
    return graph.add('DynamicQuantizeMatMul', [
      input,
      graph.constant(levels, shape),
      graph.constant(scales),
      '',
      weight(`${name}.bias`),
    ]);
  };
  const residual = (name: string, input: string, skip: string) =>
    graph.add(
      'LayerNormalization',
      [
        graph.add('Add', [linear(`${name}.dense`, input), skip]),
        ...parameters(`${name}.LayerNorm`),
      ],
      { epsilon },
    );
  const firstToken = (input: string) =>
    graph.add('Gather', [input, graph.constant(BigInt64Array.of(0n))], {
      axis: 1,
    });

  let hidden = graph.add(
    'EmbedLayerNormalization',
    [
      graph.tokenInput('ids'),
      graph.tokenInput('types'),
      ...['word', 'position', 'token_type'].map((kind) =>
        weight(`embeddings.${kind}_embeddings.weight`),
      ),
      ...parameters('embeddings.LayerNorm'),
    ],
    { epsilon },
    2,
  );

  for (let index = 0; index < config.num_hidden_layers; index++) {
    const layer = `encoder.layer.${index}`;
    // The classifier reads only the first token, so its last layer computes no other.
    const isLast = index === config.num_hidden_layers - 1;
    const queries = classifies && isLast ? firstToken(hidden) : hidden;
    const attention = graph.add(
      'MultiHeadAttention',
      [
        linear(`${layer}.attention.self.query`, queries),
        linear(`${layer}.attention.self.key`, hidden),
        linear(`${layer}.attention.self.value`, hidden),
      ],
      { num_heads: config.num_attention_heads },
    );
    const attended = residual(`${layer}.attention.output`, attention, queries);
    const widened = graph.add('Gelu', [
      linear(`${layer}.intermediate.dense`, attended),
    ]);
    hidden = residual(`${layer}.output`, widened, attended);
  }

  if (classifies) {
    const pooled = graph.add('Tanh', [linear('pooler.dense', hidden)]);
    return graph.encode(linear('classifier', pooled));
  }
  const tokenAxis = graph.constant(BigInt64Array.of(1n));
  const sum = graph.add('ReduceSum', [hidden, tokenAxis]);
  return graph.encode(graph.add('LpNormalization', [sum]));
}

/** Seven bits, because full int8 weights overflow the 16-bit sums of processors without VNNI. */
const LARGEST_LEVEL = 63;

/** Transposes a linear layer's weights, with one scale for each output. */
function quantise({ values, shape: [outputs = 0, inputs = 0] }: Tensor) {
  const levels = new Int8Array(values.length);
  const scales = new Float32Array(outputs);
  for (let output = 0; output < outputs; output++) {
    const row = values.subarray(output * inputs, (output + 1) * inputs);
    const scale = largestMagnitude(row) / LARGEST_LEVEL || 1;
    scales[output] = scale;
    row.forEach((value, input) => {
      levels[input * outputs + output] = Math.round(value / scale);
    });
  }
  return { levels, scales, shape: [inputs, outputs] };
}
