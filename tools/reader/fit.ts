import { dot } from '../../server/src/models/dot.ts';
import { mean } from '../../server/src/retrieval/reader/features.ts';
import {
  chanceOf,
  softmax,
  type Network,
} from '../../server/src/retrieval/reader/network.ts';

/** The sentences found for one clause, and which are its evidence. With none, the record does not answer it. */
export interface Example {
  features: string[];
  /** For each sentence, the value of each feature. */
  rows: Float32Array[];
  isEvidence: boolean[];
}

const UNITS = 48;
const EPOCHS = 8;
const BATCH = 16;
const RATE = 0.004;
const DECAY = 0.1;
const DROPOUT = 0.3;
/** How much the verdict on a question counts beside the judging of its sentences. */
const VERDICT_WEIGHT = 3;
/** Keeps a rare flag from being scaled up until it outweighs everything else. */
const LEAST_SPREAD = 0.25;

/** Park and Miller's generator, so that the same examples give the same network. */
function seeded(state: number) {
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Gives every row the same features, each scaled about its mean, and a last one that is always 1. */
function standardised(examples: Example[]) {
  const names = [...new Set(examples.flatMap(({ features }) => features))];
  const scaled = examples.map(({ features, rows, isEvidence }) => {
    const places = features.map((name) => names.indexOf(name));
    const widened = rows.map((row) => {
      const wide = new Float32Array(names.length + 1).fill(1, -1);
      places.forEach((place, at) => (wide[place] = row[at]!));
      return wide;
    });
    return { rows: widened, isEvidence };
  });
  const all = scaled.flatMap(({ rows }) => rows);
  const scales = names.map((name, at) => {
    const centre = mean(all, (row) => row[at]!);
    const variance = mean(all, (row) => (row[at]! - centre) ** 2);
    const spread = Math.max(Math.sqrt(variance), LEAST_SPREAD);
    for (const row of all) row[at] = (row[at]! - centre) / spread;
    return { name, centre, spread };
  });
  return { scaled, scales };
}

/** A list of weights that AdamW moves against the slope gathered in `slope`. */
function parameter(length: number, random: () => number) {
  const zeros = () => new Float32Array(length);
  const values = zeros().map(() => (2 * random() - 1) / Math.sqrt(length));
  const [slope, momentum, energy] = [zeros(), zeros(), zeros()];
  return {
    values,
    add(input: Float32Array, times: number) {
      for (let i = 0; i < length; i++) slope[i]! += times * input[i]!;
    },
    step(rate: number, count: number) {
      for (let i = 0; i < length; i++) {
        momentum[i] = 0.9 * momentum[i]! + 0.1 * slope[i]!;
        energy[i] = 0.999 * energy[i]! + 0.001 * slope[i]! ** 2;
        const size = Math.sqrt(energy[i]! / (1 - 0.999 ** count)) + 1e-8;
        values[i]! -= rate * (momentum[i]! / size + DECAY * values[i]!);
      }
      slope.fill(0);
    },
  };
}

/** The slope of two losses: each sentence is judged rightly, and some evidence comes first. */
function evidenceErrors(logOdds: number[], isEvidence: boolean[]) {
  const labels = isEvidence.map(Number);
  const count = dot(labels, labels);
  if (count === 0) return labels;
  const shares = softmax(logOdds);
  const found = dot(shares, labels);
  return labels.map(
    (label, at) =>
      (chanceOf(logOdds[at]!) - label) / Math.sqrt(1 + count) +
      shares[at]! * (1 - label / found),
  );
}

export function fit(examples: Example[]): Network {
  const random = seeded(1);
  const { scaled, scales } = standardised(examples);
  const units = Array.from({ length: UNITS }, () =>
    parameter(scales.length + 1, random),
  );
  const evidence = parameter(UNITS, random);
  const answerable = parameter(UNITS, random);

  function gatherSlope({ rows, isEvidence }: (typeof scaled)[number]) {
    const kept = Float32Array.from(units, () =>
      random() < DROPOUT ? 0 : 1 / (1 - DROPOUT),
    );
    const hidden = rows.map((row) =>
      kept.map(
        (gain, at) => gain && gain * Math.max(0, dot(units[at]!.values, row)),
      ),
    );
    const logOdds = hidden.map((layer) => dot(layer, evidence.values));
    const shares = softmax(logOdds);
    const verdict = dot(
      shares,
      hidden.map((layer) => dot(layer, answerable.values)),
    );
    const verdictError =
      VERDICT_WEIGHT * (chanceOf(verdict) - Number(isEvidence.includes(true)));
    evidenceErrors(logOdds, isEvidence).forEach((error, row) => {
      const ofVerdict = verdictError * shares[row]!;
      evidence.add(hidden[row]!, error);
      answerable.add(hidden[row]!, ofVerdict);
      hidden[row]!.forEach((output, at) => {
        if (output > 0)
          units[at]!.add(
            rows[row]!,
            kept[at]! *
              (error * evidence.values[at]! +
                ofVerdict * answerable.values[at]!),
          );
      });
    });
  }

  const steps = Math.round((EPOCHS * scaled.length) / BATCH);
  for (let step = 1; step <= steps; step++) {
    for (let i = 0; i < BATCH; i++)
      gatherSlope(scaled[Math.floor(random() * scaled.length)]!);
    for (const each of [...units, evidence, answerable])
      each.step(RATE * (1 - step / steps), step);
  }

  // The scaling is folded into the weights, so the server reads features as they are.
  const rounded = (value: number) => Number(value.toFixed(3));
  const offsets = scales.map(({ centre, spread }) => centre / spread);
  return {
    inputs: Object.fromEntries(
      scales.map(({ name, spread }, at) => [
        name,
        units.map(({ values }) => rounded(values[at]! / spread)),
      ]),
    ),
    bias: units.map(({ values }) =>
      rounded(values.at(-1)! - dot(offsets, values)),
    ),
    evidence: Array.from(evidence.values, rounded),
    answerable: Array.from(answerable.values, rounded),
  };
}
