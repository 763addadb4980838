export type Limit = { isLow: boolean; holds: (value: number) => boolean };

/** Reads a limit as the tables write it: `< 3`, `<= 2.9`, `> 100` or `>= 6`. */
export function parseLimit(source: string): Limit {
  const [sign, number] = source.split(' ') as [string, string];
  const bound = Number(number);
  const isLow = sign.startsWith('<');
  return {
    isLow,
    holds: (value) =>
      value === bound ? sign.endsWith('=') : value < bound === isLow,
  };
}

/** The rows of a table as trimmed cells. */
export const cellsOf = (table: string) =>
  table
    .trim()
    .split('\n')
    .map((row) => row.split('|').map((cell) => cell.trim()));
