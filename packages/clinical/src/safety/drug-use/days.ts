const DAY_MS = 24 * 60 * 60 * 1000;

/** NaN for an undated document, which is then neither recent nor old. */
export const daysSince = (date: string, today: string) =>
  (Date.parse(today) - Date.parse(date)) / DAY_MS;
