import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import relativeTime from 'dayjs/plugin/relativeTime';
import utc from 'dayjs/plugin/utc';

dayjs.extend(duration);
dayjs.extend(relativeTime);
dayjs.extend(utc);

export const today = () => dayjs().format('YYYY-MM-DD');

/** Now, with the device's offset, so that the record keeps the local date. */
export const localNow = () => dayjs().format();

const FORMAT_BY_LENGTH: Record<number, string> = { 4: 'YYYY', 7: 'MMM YYYY' };

/** A year, month or day as it was written down: the same in every time zone. */
export function formatDate(date: string, format = 'D MMM YYYY') {
  return dayjs
    .utc(date.slice(0, 10))
    .format(FORMAT_BY_LENGTH[date.length] ?? format);
}

/** A moment, on the device's clock. */
export const formatInstant = (instant: string) =>
  dayjs(instant).format('D MMM YYYY, HH:mm');

export const formatAgo = (instant: string) =>
  dayjs(Math.min(Date.parse(instant), Date.now())).fromNow();

export const formatClock = (seconds: number) =>
  dayjs.duration(seconds, 'seconds').format('mm:ss');

export const formatMinutes = (minutes: number) =>
  dayjs.duration(minutes, 'minutes').humanize();
