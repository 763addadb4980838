import { dot } from '../../models/dot.ts';
import type { Features } from './features.ts';

/** One hidden layer. Each list has a weight for every hidden unit. */
export interface Network {
  inputs: Record<string, number[]>;
  bias: number[];
  /** To the log odds that this sentence is evidence, if any is. */
  evidence: number[];
  /** To the log odds that the record answers the question at all, as this sentence makes it seem. */
  answerable: number[];
}

export const chanceOf = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

export function softmax(logOdds: number[]) {
  const highest = Math.max(...logOdds);
  const odds = logOdds.map((each) => Math.exp(each - highest));
  const total = odds.reduce((a, b) => a + b, 0);
  return odds.map((each) => each / total);
}

function hiddenLayer({ inputs, bias }: Network, features: Features) {
  const sums = Float32Array.from(bias);
  for (const name in features) {
    const [value, weights] = [Number(features[name]), inputs[name]];
    if (value && weights)
      for (let unit = 0; unit < sums.length; unit++)
        sums[unit]! += value * weights[unit]!;
  }
  return sums.map((sum) => Math.max(0, sum));
}

/** The likelier a sentence is to be the evidence, the more say it has in whether there is an answer. */
export function judge(network: Network, sentences: Features[]) {
  const hidden = sentences.map((features) => hiddenLayer(network, features));
  const evidence = hidden.map((units) => dot(units, network.evidence));
  const verdicts = hidden.map((units) => dot(units, network.answerable));
  return {
    chances: evidence.map(chanceOf),
    answerable: chanceOf(dot(softmax(evidence), verdicts)),
  };
}
