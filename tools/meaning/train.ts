// Learns to tell serious.txt from ordinary.txt, which are model-written, and stores the weights for the server.
// Run it after changing them, the embedder or the weighted signs: npx tsx tools/meaning/train.ts
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readPassages } from '@clinical-record/clinical/safety';
import { featuresOf } from '../../server/src/escalation/meaning-features.ts';
import { dot } from '../../server/src/models/dot.ts';
import { openModels } from '../../server/src/models/index.ts';

type Example = { features: Float32Array; label: number };

const STEPS = 400;
const RATE = 10;
const DECAY = 0.7;
const PATIENT = {
  age: 50,
  sex: 'unknown',
  today: '2027-01-01',
  allergies: [],
  facts: [],
  medicines: [],
};

const models = await openModels({ speechModel: 'tiny' });

async function examplesIn(file: string, label: number): Promise<Example[]> {
  const content = await readFile(join(import.meta.dirname, file), 'utf8');
  const texts = content.trim().split('\n');
  const embeddings = await models.embedPassages(texts);
  return texts.map((text, i) => ({
    features: featuresOf(readPassages(text, PATIENT)[0]!, embeddings[i]!),
    label,
  }));
}

/** Logistic regression by gradient descent, on features measured from their mean. */
function fit(examples: Example[]) {
  const count = examples.length;
  const mean = examples[0]!.features.map(
    (_, i) =>
      examples.reduce((sum, { features }) => sum + features[i]!, 0) / count,
  );
  const centred = examples.map(({ features, label }) => ({
    features: features.map((value, i) => value - mean[i]!),
    label,
  }));
  let weights = new Float64Array(mean.length);
  let bias = 0;
  for (let step = 0; step < STEPS; step++) {
    const slope = weights.map((weight) => weight * DECAY);
    let biasSlope = 0;
    for (const { features, label } of centred) {
      const error = 1 / (1 + Math.exp(-dot(weights, features) - bias)) - label;
      for (let i = 0; i < slope.length; i++) slope[i]! += error * features[i]!;
      biasSlope += error;
    }
    weights = weights.map((weight, i) => weight - (RATE * slope[i]!) / count);
    bias -= biasSlope / count;
  }
  const rounded = (value: number) => Number(value.toFixed(4));
  return {
    bias: rounded(bias - dot(weights, mean)),
    weights: Array.from(weights, rounded),
  };
}

const examples = [
  ...(await examplesIn('serious.txt', 1)),
  ...(await examplesIn('ordinary.txt', 0)),
];
await writeFile(
  join(
    import.meta.dirname,
    '../../server/src/escalation/data/meaning-weights.json',
  ),
  JSON.stringify({ embedder: models.embedderVersion, ...fit(examples) }),
);
await models.close();
