import { overlaps, within, type Span } from '../../text/index.ts';
import { cellsOf, type Evidence, type Signs } from '../signs/index.ts';
import { WEIGHTS } from './data/weights.ts';

export type Weighed = Evidence & { name: string; points: number };

export const WEIGHTED_SIGNS = cellsOf(WEIGHTS).flatMap(([points, names]) =>
  names!.split(', ').map((name) => ({ name, points: Number(points) })),
);

/** The warning signs in part of a text, the risks in the history, and what the whole text says in reassurance. */
export function weigh(signs: Signs, part: Span): Weighed[] {
  const weighed: Weighed[] = [];
  const isUncounted = (span: Span) =>
    !weighed.some(({ spans }) => spans.some((other) => overlaps(span, other)));
  for (const { name, points } of WEIGHTED_SIGNS) {
    const evidence = signs.evidenceOf(name);
    if (!evidence) continue;
    const { facts } = evidence;
    const spans =
      points < 0
        ? evidence.spans
        : within(
            evidence.spans.toSorted((a, b) => a.start - b.start),
            part,
          ).filter(isUncounted);
    if (spans.length + facts.length > 0)
      weighed.push({ name, points, spans, facts });
  }
  return weighed;
}

export const totalOf = (weighed: Weighed[]) =>
  weighed.reduce((sum, { points }) => sum + points, 0);
