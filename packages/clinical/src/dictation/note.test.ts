import { describe, expect, test } from 'vitest';
import { extractFacts } from '../facts/index.ts';
import { verifyStatement } from '../verify/index.ts';
import { findSecondThoughts } from './corrections.ts';
import { readingsOf, writeNote } from './note.ts';

const linesOf = (said, sex = 'female') =>
  writeNote(said, sex).lines.map(({ text }) => text);
const noteOf = (said) =>
  writeNote(said, 'female').lines.map(
    ({ section, text }) => `${section[0]}: ${text}`,
  );
const factsOf = (said) =>
  extractFacts(linesOf(said).join('\n'), {}).map((fact) =>
    `${fact.name} ${fact.action ?? fact.status}`.toLowerCase(),
  );

describe('a dictation', () => {
  test('is put in sections without being told', () => {
    expect(
      noteOf(
        'Four days of earache, no fever. Temperature 36.9. Left drum is red and bulging. Likely otitis media. Start amoxicillin 500 mg three times daily. Return if no better.',
      ).map((line) => line[0]),
    ).toEqual([...'SOOAPP']);
  });

  test('follows spoken section names and punctuation', () => {
    expect(
      noteOf(
        'subjective colon tired comma no weight loss full stop new paragraph assessment anaemia full stop plan she feels a holiday would help full stop',
      ),
    ).toEqual([
      'S: Tired, no weight loss.',
      'A: Anaemia.',
      'P: She feels a holiday would help.',
    ]);
  });

  test('is cut into sentences when it has no punctuation at all', () => {
    expect(
      noteOf(
        'sore throat for a week on examination tonsils are red with no pus impression viral tonsillitis plan paracetamol as needed',
      ),
    ).toEqual([
      'S: Sore throat for a week.',
      'O: On examination tonsils are red with no pus.',
      'A: Viral tonsillitis.',
      'P: Paracetamol as needed.',
    ]);
  });

  test.each([
    'Her last period was heavy, and the period before it too.',
    'Polyp in the sigmoid colon.',
    'The van came to a full stop.',
    'Offered a new line of treatment.',
    'History of asthma.',
    'Plan is to wait.',
    'Take two five hundred milligram tablets.',
    'Take two fifty milligram tablets.',
    'Strength thirty five hundred.',
    'Right, red drum.',
    'Well, no rash.',
    'Codeine two thirty at night.',
    'Heavy period in May, normal period in June.',
    'At one point she fell.',
    'Lost 70 over 12 months.',
    'Sent to the ER.',
    'Subjective fever overnight.',
    'History: stroke.',
    'Examination: normal.',
  ])('leaves alone: %s', (said) => expect(linesOf(said)).toEqual([said]));

  test.each([
    ['BP one fifty two over ninety four', 'BP 152/94.'],
    ['bisoprolol two point five milligrams', 'Bisoprolol 2.5 mg.'],
    ['colchicine point five milligrams', 'Colchicine 0.5 mg.'],
    [
      'levothyroxine a hundred and twenty five micrograms',
      'Levothyroxine 125 micrograms.',
    ],
    ['sodium one two nine', 'Sodium 129.'],
    ['cefalexin two fifty milligrams', 'Cefalexin 250 mg.'],
    ['co-codamol fifteen five hundred', 'Co-codamol 15/500.'],
    ['stent in twenty nineteen', 'Stent in 2019.'],
    ['sats ninety six percent', 'Sats 96%.'],
    ['Um, two and a half weeks', '2.5 weeks.'],
  ])('writes numbers: %s', (said, written) =>
    expect(linesOf(said)).toEqual([written]),
  );

  test.each([
    [
      'Start cefalexin. 250 milligrams. Twice a day.',
      ['Start cefalexin 250 mg twice a day.'],
    ],
    ['On two . five of ramipril .', ['On 2.5 of ramipril.']],
    ['Warfarin 3 mg. 4 mg for 2 days.', ['Warfarin 3 mg. 4 mg for 2 days.']],
    ['Blood pressure. 128 over 76.', ['Blood pressure 128/76.']],
    [
      'Stop codeine. 400 mg ibuprofen instead.',
      ['Stop codeine.', '400 mg ibuprofen instead.'],
    ],
    [
      'Takes thiamine. 40 units a week.',
      ['Takes thiamine.', '40 units a week.'],
    ],
  ])('mends only stray full stops: %s', (said, lines) =>
    expect(linesOf(said)).toEqual(lines),
  );

  test.each([
    ['Sore left ear, sorry, right ear.', 'Sore right ear.'],
    ['Atenolol 25. Sorry. 50 milligrams.', 'Atenolol 50 mg.'],
    ['Ramipril five mg, make that ten.', 'Ramipril 10 mg.'],
    ['BP 130 over 80, I mean 150 over 80.', 'BP 150/80.'],
    ['Left ear, sorry, right eye.', 'Left ear, sorry, right eye.'],
    [
      'Aspirin 75, sorry, two times a day.',
      'Aspirin 75, sorry, 2 times a day.',
    ],
    ['Give codeine, sorry, tramadol.', 'Give codeine, sorry, tramadol.'],
  ])('marks a slip, and mends it if it is plain: %s', (said, written) => {
    expect(linesOf(said)).toEqual([written]);
    expect(findSecondThoughts(said)).toHaveLength(1);
  });

  test('drops what is said to the typist, and the counting of a plan', () => {
    expect(
      linesOf(
        'Okay, so, er, one fall this year. Two sprains. Plan. One strapping. Two paracetamol. End of dictation.',
      ),
    ).toEqual([
      'One fall this year.',
      '2 sprains.',
      'Strapping.',
      'Paracetamol.',
    ]);
  });

  test('hears "period" after a word that could describe one', () =>
    expect(linesOf('worse at rest period recheck in a week period')).toEqual([
      'Worse at rest.',
      'Recheck in a week.',
    ]));

  test('keeps a list with its label', () => {
    expect(factsOf('Family history:\n- Asthma\n- Stroke\n\nHas gout.')).toEqual(
      ['asthma family', 'stroke family', 'gout active'],
    );
  });

  test('loses no sentence, however long it is', () => {
    const days = Array.from(
      { length: 600 },
      (_, day) => `Nice weather on day ${day}.`,
    );
    expect(linesOf(days.join(' '))).toEqual(days);
  });

  test('is not taken for a consultation by its header', () => {
    const lines = [
      'Patient: Odile Fictive.',
      'Doctor: Quill.',
      'Doing nicely.',
    ];
    expect(linesOf(lines.join('\n'))).toEqual(lines);
  });

  test('has no lines when it has no words', () =>
    expect(linesOf(' ... ')).toEqual([]));
});

const VISIT = [
  ['Doctor', 'Morning, how was your weekend?'],
  ['Patient', "Lovely, thanks. I've had a cough for three weeks."],
  ['Doctor', 'Do you have any chest pain or fever?'],
  ['Patient', 'No.'],
  ['Doctor', 'Have you coughed up any blood?'],
  ['Patient', 'No, never.'],
  [
    'Doctor',
    'Let me have a listen. Your lungs are clear. I think you have an irritable airway from the ramipril.',
  ],
  [
    'Doctor',
    "I want you to stop the ramipril. I'm going to give you losartan fifty milligrams once a day. Any chest pain, call 999.",
  ],
  ['Patient', 'Thank you, doctor.'],
];

describe.each([
  ['labelled', VISIT.map(([who, words]) => `${who}: ${words}`).join('\n')],
  [
    'bracketed',
    VISIT.map(([who, words]) => `[${who.toLowerCase()}] ${words}`).join('\n'),
  ],
  ['unlabelled', VISIT.map(([, words]) => words).join(' ')],
])('a %s consultation', (_, said) => {
  test('becomes a note without its small talk', () => {
    expect(noteOf(said)).toEqual([
      'S: She has had a cough for 3 weeks.',
      'S: Denies chest pain or fever.',
      'S: She has not coughed up any blood.',
      'O: Lungs are clear.',
      'A: I think she has an irritable airway from the ramipril.',
      'P: Advised to stop the ramipril.',
      'P: Prescribe losartan 50 mg once a day.',
      'P: Any chest pain, call 999.',
    ]);
    expect(factsOf(said)).toEqual(
      expect.arrayContaining(['ramipril stopped', 'losartan started']),
    );
  });

  test('bears out each line, and not its opposite', () => {
    const { lines } = writeNote(said, 'female');
    const doubts = ({ text, start, end }) =>
      verifyStatement(
        text,
        readingsOf(said.slice(start, end), 'female').map((text) => ({ text })),
      );
    expect(lines.flatMap(doubts)).toEqual([]);
    expect(
      doubts({ ...lines.at(-2), text: 'Prescribe losartan 15 mg once a day.' }),
    ).not.toEqual([]);
    expect(doubts({ ...lines[1], text: 'Has chest pain.' })).not.toEqual([]);
  });
});

test.each([
  ['Any headache?', 'No, but I fainted.', ['Denies headache.', 'He fainted.']],
  [
    'Any wheeze? Any palpitations?',
    'Yes.',
    ['Asked about wheeze and palpitations: yes.'],
  ],
  [
    'Are you still taking the aspirin?',
    'Yes, but I ran out.',
    ['Asked about aspirin: yes, he ran out.'],
  ],
  [
    "You're not allergic to penicillin, are you?",
    'No.',
    ['He is not allergic to penicillin.'],
  ],
  ['Does your mother have diabetes?', 'Yes.', ['His mother has diabetes.']],
  ['Any vomiting?', "I'm not sure.", ['Asked about vomiting: he is not sure.']],
])('%s %s', (question, answer, lines) => {
  expect(linesOf(`Doctor: ${question}\nPatient: ${answer}`, 'male')).toEqual(
    lines,
  );
});

const consultationOf = (...turns) =>
  linesOf(turns.map(([who, words]) => `${who}: ${words}`).join('\n'), 'male');

test('advice keeps its condition', () =>
  expect(
    consultationOf(
      ['Doctor', 'Any rash?'],
      ['Patient', 'No.'],
      ['Doctor', 'If the fever lasts. Ring 111.'],
    ),
  ).toEqual(['Denies rash.', 'If the fever lasts, ring 111.']));

test('what is said back is noted once, unless it was about someone else', () =>
  expect(
    consultationOf(
      ['Patient', 'My father has gout.'],
      ['Patient', 'I have gout. I had a sore toe on Friday.'],
      ['Doctor', 'A sore toe.'],
    ),
  ).toEqual([
    'His father has gout.',
    'He has gout.',
    'He had a sore toe on Friday.',
  ]));

test('swapped labels are put right', () =>
  expect(
    consultationOf(
      ['Patient', 'How is your knee?'],
      ['Doctor', 'I never take naproxen.'],
      ['Patient', 'Let me see.'],
      ['Doctor', 'Okay.'],
      ['Patient', 'Your knee is swollen.'],
    ),
  ).toEqual(['He never takes naproxen.', 'Knee is swollen.']));
