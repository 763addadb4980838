/** The names in a cell of a table. */
export const listOf = (cell = '') =>
  cell
    .split(',')
    .map((name) => name.trim().toLowerCase())
    .filter(Boolean);

export const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);
