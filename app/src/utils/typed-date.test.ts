import { formatDate } from './dates';
import { readDate, TypedDate } from './typed-date';

test.each([
  ['4/3/1980', 'dmy', '1980-03-04'],
  ['4/3/1980', 'mdy', '1980-04-03'],
  ['25/12/1980', 'mdy', '1980-12-25'],
  ['04.03.80', 'dmy', '1980-03-04'],
  ['4-3-12', 'dmy', '2012-03-04'],
  ['1/12/26', 'dmy', '1926-12-01'],
  ['04031980', 'dmy', '1980-03-04'],
  ['040380', 'dmy', '1980-03-04'],
  ['19800304', 'dmy', '1980-03-04'],
  ['1980-03-04', 'mdy', '1980-03-04'],
  ['80/3/4', 'ymd', '1980-03-04'],
  ['4th of March 1980', 'mdy', '1980-03-04'],
  ['MARCH 4, 1980', 'dmy', '1980-03-04'],
  [' 04\u00a0Sept\u00a01980 ', 'dmy', '1980-09-04'],
  ['４/３/１９８０', 'dmy', '1980-03-04'],
  ['29 Feb 2000', 'dmy', '2000-02-29'],
])('%s in %s order is %s', (typed, order, date) => {
  expect(readDate(typed, order)).toBe(date);
});

test.each([
  '',
  '1980',
  '4/3',
  '4/3/198',
  '31/2/1980',
  '31/2/12',
  '29 Feb 1900',
  '4 Foo 1980',
  '13/13/1980',
])('"%s" is no date', (typed) =>
  expect(readDate(typed, 'dmy')).toBeUndefined(),
);

test('a future date is refused by name', () => {
  expect(TypedDate.safeParse('1 Jan 2031').error.issues[0].message).toMatch(
    /future/,
  );
});

test('a date is shown as written, whatever its offset', () => {
  const shown = [
    '1980-03-04T23:30:00-12:00',
    '1980-03-04T00:30:00+14:00',
    '1980-03-04',
    '1980-03',
    '1980',
  ].map((date) => formatDate(date));
  expect(shown).toEqual([
    '4 Mar 1980',
    '4 Mar 1980',
    '4 Mar 1980',
    'Mar 1980',
    '1980',
  ]);
});
