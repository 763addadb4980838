import { expect, test } from 'vitest';
import { proposeDate } from './dates.ts';

test.each([
  [
    'DOB: 23/04/1948\nAdmitted: 17/03/2021\nDischarged: 22/03/2021',
    '2021-03-22',
  ],
  [
    'Admission date: 17 March 2021\nDate of discharge: 22 March 2021',
    '2021-03-22',
  ],
  [
    'The Surgery\n14 June 2019\nDear Doctor, her scan of 2 May 2019 was clear. Review on 14 June 2020.',
    '2019-06-14',
  ],
  ['Printed: 20/11/2024\nCollected: 15/01/2018 09:10', '2018-01-15'],
  ['Next appointment date: 14 June 2020\nDate: 14 June 2019', '2019-06-14'],
  ['She had a scan on 2 May 2019 and surgery on 9 May 2019.', '2019-05-09'],
  [
    'Ada Reid 23 April 1948. Diabetic since 2011. Review on 1 March 2031.',
    undefined,
  ],
  ['Date: 01/12/2025', '2025-01-12'],
])('dates %j as %s', (text, proposedDate) => {
  expect(proposeDate(text, '1948-04-23', '2025-06-01')).toEqual({
    proposedDate,
  });
});

test('gives both readings when the order of day and month is open', () => {
  expect(proposeDate('Date: 03/04/2020', '1948-04-23', '2025-06-01')).toEqual({
    proposedDate: '2020-04-03',
    alternativeDate: '2020-03-04',
  });
});
