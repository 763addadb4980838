import type { ReadPassage } from '@clinical-record/clinical/safety';
import type { Span } from '@clinical-record/clinical/text';

/** These bring the three kinds of feature to a like spread. Changing one means training again. */
const EMBEDDING_SCALE = 2.5;
const POINT_SCALE = 1 / 16;
const SHARE_SCALE = 0.5;
const MOST_POINTS = 6;

const lengthOf = ({ start, end }: Span) => end - start;

/** The embedder hardly sees a denial or a relative, so the rules' reading goes beside it. */
export function featuresOf(passage: ReadPassage, embedding: Float32Array) {
  const { current, warning, reassurance } = passage;
  const currentLength = current.reduce((sum, span) => sum + lengthOf(span), 0);
  return Float32Array.of(
    ...embedding.map((value) => value * EMBEDDING_SCALE),
    Math.min(warning, MOST_POINTS) * POINT_SCALE,
    Math.min(reassurance, MOST_POINTS) * POINT_SCALE,
    (currentLength / lengthOf(passage)) * SHARE_SCALE,
  );
}
