import dayjs from 'dayjs';

const FORMATS: Record<number, string> = { 4: 'YYYY', 7: 'MMM YYYY' };

/** "4 Mar 2019", or as much of that as is known. */
export const formatDate = (date?: string) =>
  date ? dayjs(date).format(FORMATS[date.length] ?? 'D MMM YYYY') : 'undated';
