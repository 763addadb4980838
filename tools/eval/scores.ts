import { percentile } from '../sandbox-server.ts';

/** Collects observations by measure. A name that ends in "Ms" is a time. */
export function createScores() {
  const observed: Record<string, number[]> = {};
  return {
    add(observations: Record<string, number | boolean>) {
      for (const [name, value] of Object.entries(observations))
        (observed[name] ??= []).push(Number(value));
    },
    table: () =>
      Object.fromEntries(
        Object.entries(observed).map(([name, values]) => {
          const mean =
            values.reduce((sum, value) => sum + value) / values.length;
          const times = name.endsWith('Ms') && {
            median: Math.round(percentile(values, 0.5)),
            p95: Math.round(percentile(values, 0.95)),
          };
          return [
            name,
            { of: values.length, mean: Number(mean.toFixed(3)), ...times },
          ];
        }),
      ),
  };
}

export type Scores = ReturnType<typeof createScores>;
