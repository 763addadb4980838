import type { ReadPassage } from '@clinical-record/clinical/safety';
import type { Span } from '@clinical-record/clinical/text';
import { dot } from '../models/dot.ts';

/** These set how much say each kind of feature has. Changing one means training again. */
const SCALE = {
  embedding: 2.5,
  point: 1 / 16,
  share: 0.5,
  words: 1.5,
  sign: 0.2,
};
const MOST_POINTS = 6;

export type Features = {
  dense: Float32Array;
  named: (readonly [name: string, value: number])[];
};

const lengthOf = ({ start, end }: Span) => end - start;

const namesOf = (kind: string, items: string[]) =>
  [...new Set(items)].map((item) => `${kind} ${item}`);

/** A long passage has no more say than a short one. */
const sharing = (scale: number, names: string[]) =>
  names.map((name) => [name, scale / Math.sqrt(names.length)] as const);

/** The embedder hardly sees a denial or a relative, and never the history, so the rules' reading goes beside it. */
export function featuresOf(
  passage: ReadPassage,
  embedding: Float32Array,
): Features {
  const { current, currentStems, otherStems, warning, reassurance } = passage;
  const currentLength = current.reduce((sum, span) => sum + lengthOf(span), 0);
  return {
    dense: Float32Array.of(
      ...embedding.map((value) => value * SCALE.embedding),
      Math.min(warning, MOST_POINTS) * SCALE.point,
      Math.min(reassurance, MOST_POINTS) * SCALE.point,
      (currentLength / lengthOf(passage)) * SCALE.share,
    ),
    named: [
      ...sharing(
        SCALE.words,
        namesOf('word', [...currentStems, ...otherStems]),
      ),
      ...sharing(SCALE.words, [
        ...namesOf('now', currentStems),
        ...namesOf('aside', otherStems),
      ]),
      ...namesOf('sign', passage.signs).map(
        (name) => [name, SCALE.sign] as const,
      ),
    ],
  };
}

export type Weights = {
  bias: number;
  dense: number[];
  named: Map<string, number>;
};

export const logOdds = (weights: Weights, { dense, named }: Features) =>
  named.reduce(
    (sum, [name, value]) => sum + value * (weights.named.get(name) ?? 0),
    weights.bias + dot(weights.dense, dense),
  );
