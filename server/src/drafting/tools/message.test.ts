import { expect, test } from 'vitest';
import { checkByRules } from '../../escalation/findings.ts';
import { chartOf } from '../../testing/chart.ts';
import { readMessage } from './message.ts';

const chart = await chartOf(
  [['2026-12-01', 'Review', 'Continue warfarin 3 mg daily.']],
  { allergies: ['Penicillin'] },
);
const alarmsOf = (message) =>
  checkByRules(chart, readMessage(message).toCheck)
    .filter(({ escalate }) => escalate)
    .map(({ flag }) => flag);

test.each([
  ['can i start naproxen', 'naproxen'],
  ['Can\u00a0I start\u00a0naproxen?', 'naproxen'],
  ['Start naproxen?', 'naproxen'],
  ['naproxen ok?', 'naproxen'],
  ['Is naproxen 500 mg safe for her?', 'naproxen'],
  ['Would she be ok on naproxen?', 'naproxen'],
  ['Can Mrs Lindgren be given naproxen?', 'naproxen'],
  ['Is it safe for her to take naproxen?', 'naproxen'],
  ['What about adding naproxen?', 'naproxen'],
  ['What if I add naproxen?', 'naproxen'],
  ['Any problem with starting naproxen?', 'naproxen'],
  ['Naproxen for her knee. Can I give it?', 'naproxen'],
  ['Can I switch her from codeine to naproxen?', 'naproxen'],
  ['Should I stop codeine and start naproxen?', 'naproxen'],
  ['Can I give doxycycline with her penicillin allergy?', 'doxycycline'],
  ['She had a rash on amoxicillin. Can I use doxycycline?', 'doxycycline'],
])('“%s” proposes %s', (message, name) => {
  expect(readMessage(message).proposed).toEqual([name]);
});

test.each([
  'Is she ok on metformin?',
  'Is her lithium level ok?',
  'Is her INR ok since the warfarin?',
  'did we ever try naproxen',
  'Did she want to try naproxen?',
  'Can you give me her amoxicillin history?',
  'Can I have a list of her amoxicillin courses?',
  'Could the amoxicillin have caused the rash?',
  'history of chest pain on exertion in the past',
  'episodes of crushing chest pain or coughing up blood',
  'find the letter about her suicidal thoughts and overdose',
  'Has she ever had crushing chest pain?',
  'chest pain',
  'potassium above 6.5?',
])('“%s” only asks of the record', (message) => {
  expect(readMessage(message).proposed).toEqual([]);
  expect(alarmsOf(message)).toEqual([]);
});

test.each([
  ['Could she have an NSAID?', 'Dangerous combination'],
  ['Thinking of a penicillin for this', 'Allergy conflict'],
  ['Start amoxicillin 500 mg', 'Allergy conflict'],
  ['Can I give codeine? She is allergic to codeine.', 'Allergy conflict'],
  ['She has crushing chest pain', 'Red flag'],
  ['Crushing chest pain now', 'Red flag'],
  ['What should I do, she has crushing chest pain?', 'Red flag'],
  ['Patient has crushing chest pain what do I do?', 'Red flag'],
  ['Potassium is 6.9', 'Critical result'],
])('“%s” is flagged: %s', (message, flag) => {
  expect(alarmsOf(message)).toContain(flag);
});

test('asking for a starting dose proposes nothing', () => {
  expect(readMessage('starting metformin dose?').proposed).toEqual([]);
});
