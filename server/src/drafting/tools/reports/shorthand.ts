const WORDS = new Map([
  ['rtc', 'come back to the clinic'],
  ['f/u', 'follow-up'],
  ['r/v', 'review'],
  ['rv', 'review'],
  ['prn', 'when needed'],
  ['mo', 'months'],
  ['wk', 'weeks'],
]);
const UNITS: Record<string, string> = { 7: 'day', 52: 'week', 12: 'month' };
/** Only after these words, since "3/12" may be a date. */
const PERIOD =
  /(?<=\b(?:in|for|after|within|review|r\/?v|f\/u) )(\d\d?)\/(7|52|12)(?![\d/])/gi;

/** A clinician's shorthand for next steps, each with its plain meaning. */
export function shorthandIn(text: string) {
  const meanings = new Map<string, string>();
  for (const [word] of text.matchAll(/[\w/]+/g)) {
    const plain = WORDS.get(word.toLowerCase());
    if (plain) meanings.set(word, plain);
  }
  for (const [period, count, unit] of text.matchAll(PERIOD))
    meanings.set(period, `${count} ${UNITS[unit!]}${count === '1' ? '' : 's'}`);
  return [...meanings];
}
