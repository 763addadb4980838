import { CalendarDate, PastDate } from '@clinical-record/contract';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { z } from 'zod';
import { t } from '@/localization';
import { today } from './dates';

type DateOrder = 'dmy' | 'mdy' | 'ymd';

export function localDateOrder(): DateOrder {
  // A browser's own default is safer than its language list, which can hold invalid tags.
  const locale =
    Platform.OS === 'web' ? undefined : getLocales()[0].languageTag;
  const sample = new Date(2033, 10, 22).toLocaleDateString(locale);
  if (sample.startsWith('11')) return 'mdy';
  return sample.startsWith('2033') ? 'ymd' : 'dmy';
}

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const ORDINAL_ENDING = /(\d)(?:st|nd|rd|th)\b|\bof\b/g;
const NUMBER_OR_WORD = /\d+|[a-z]+/g;
const UNSEPARATED = /^(\d{6}|\d{8})$/;
const YEAR_FIRST = /^\d{4}(\D|\d{4})/;
const PLAUSIBLE_YEAR = /^(18|19|20)/;

function split(text: string, order: DateOrder) {
  if (!UNSEPARATED.test(text))
    return text.replace(ORDINAL_ENDING, '$1 ').match(NUMBER_OR_WORD) ?? [];
  const second = order === 'ymd' ? text.length - 4 : 2;
  return [
    text.slice(0, second),
    text.slice(second, second + 2),
    text.slice(second + 2),
  ];
}

function monthNumber(part: string) {
  if (part.length < 3 || Number(part)) return part;
  return String(MONTHS.findIndex((month) => month.startsWith(part)) + 1);
}

function readAs(text: string, order: DateOrder) {
  const parts = split(text, order);
  if (parts.length !== 3) return undefined;
  const [year = '', month = '', day = ''] = [...'ymd'].map(
    (unit) => parts[order.indexOf(unit)],
  );
  const rest = [monthNumber(month), day]
    .map((part) => part.padStart(2, '0'))
    .join('-');
  const century = `20${year}-${rest}` > today() ? '19' : '20';
  const date = `${year.length === 2 ? century : ''}${year}-${rest}`;
  return CalendarDate.safeParse(date).success && PLAUSIBLE_YEAR.test(date)
    ? date
    : undefined;
}

/**
 * A date as people type it: "4/3/80", "04031980", "4th March 1980". The local
 * order wins; another is used only where the local one gives no date at all.
 */
export function readDate(typed: string, local = localDateOrder()) {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  const others: DateOrder[] = YEAR_FIRST.test(text)
    ? ['dmy', 'mdy', 'ymd']
    : ['dmy', 'mdy'];
  return [local, ...others].map((order) => readAs(text, order)).find(Boolean);
}

/** For forms: typed text in, a past date as YYYY-MM-DD out. */
export const TypedDate = z
  .string()
  .transform((typed, context) => {
    const date = readDate(typed);
    if (!date) context.addIssue(t('common.date.unreadable'));
    return date ?? z.NEVER;
  })
  .pipe(PastDate);
