export const DAY_MS = 24 * 60 * 60 * 1000;

/** NaN for an undated document, which is then neither recent nor old. */
export const daysSince = (date: string, today: string) =>
  (Date.parse(today) - Date.parse(date)) / DAY_MS;

const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeZone: 'UTC',
});

/** "5 Oct 2026" */
export const dayOf = (date: string) =>
  date && DAY_FORMAT.format(new Date(date));
