import {
  logOdds,
  type Features,
  type Weights,
} from '../../server/src/escalation/meaning-features.ts';
import { dot } from '../../server/src/models/dot.ts';

export type Example = { features: Features; label: number };

const PASSES = 60;
const FIRST_RATE = 0.3;
const DECAY = 0.7;
const TYPICAL_RARITY = 5;
/** Smaller weights are not worth storing. */
const SMALLEST_WEIGHT = 0.2;
const GOLDEN_RATIO = 1.618_033_988_75;

const rounded = (value: number) => Number(value.toFixed(3));

/** Evenly mixed, and in the same order on every run. */
const mixed = (examples: Example[]) =>
  examples
    .map((example, i) => ({ example, place: (i * GOLDEN_RATIO) % 1 }))
    .sort((a, b) => a.place - b.place)
    .map(({ example }) => example);

function learnFrom(weights: Weights, example: Example, rate: number) {
  const { features, label } = example;
  const step = rate * (label - 1 / (1 + Math.exp(-logOdds(weights, features))));
  weights.bias += step;
  features.dense.forEach((value, i) => (weights.dense[i]! += step * value));
  for (const [name, value] of features.named)
    weights.named.set(name, (weights.named.get(name) ?? 0) + step * value);
}

function shrink(weights: Weights, factor: number) {
  weights.dense = weights.dense.map((weight) => weight * factor);
  for (const [name, weight] of weights.named)
    weights.named.set(name, weight * factor);
}

/** Rare words learn faster than common ones, which mostly tell who is writing. */
function rarityIn(examples: Example[]) {
  const counts = new Map<string, number>();
  for (const [name] of examples.flatMap(({ features }) => features.named))
    counts.set(name, (counts.get(name) ?? 0) + 1);
  return (name: string) =>
    Math.log(examples.length / counts.get(name)!) / TYPICAL_RARITY;
}

/** Logistic regression by stochastic gradient descent, with dense features measured from their mean. */
export function fit(examples: Example[]) {
  const mean = examples[0]!.features.dense.map(
    (_, i) =>
      examples.reduce((sum, { features }) => sum + features.dense[i]!, 0) /
      examples.length,
  );
  const rarityOf = rarityIn(examples);
  const byRarity = (named: Features['named']) =>
    named.map(([name, value]) => [name, value * rarityOf(name)] as const);
  const centred = mixed(examples).map(({ features, label }) => {
    const dense = features.dense.map((value, i) => value - mean[i]!);
    return { features: { dense, named: byRarity(features.named) }, label };
  });
  const weights: Weights = {
    bias: 0,
    dense: Array.from(mean, () => 0),
    named: new Map(),
  };
  for (let pass = 0; pass < PASSES; pass++) {
    const rate = FIRST_RATE * (1 - pass / PASSES) ** 2;
    shrink(weights, 1 - rate * DECAY);
    for (const example of centred) learnFrom(weights, example, rate);
  }
  return {
    bias: rounded(weights.bias - dot(weights.dense, mean)),
    dense: weights.dense.map(rounded),
    named: Object.fromEntries(
      byRarity([...weights.named])
        .filter(([, weight]) => Math.abs(weight) >= SMALLEST_WEIGHT)
        .sort(([a], [b]) => a.localeCompare(b))
        .map(([name, weight]) => [name, rounded(weight)]),
    ),
  };
}
