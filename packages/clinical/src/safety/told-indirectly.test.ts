import { expect, test } from 'vitest';
import { patientWith } from './drug-use/test-patient.ts';
import { checkText } from './index.ts';

// Model-written cases: allergy | earlier entries, parted by ;; | text

const rulesRaised = (row) => {
  const [text, history, allergy] = row
    .split('|')
    .map((cell) => cell.trim())
    .reverse();
  const patient = patientWith({
    age: 33,
    allergies: allergy ? [allergy] : [],
    history: history ? history.split(' ;; ') : [],
  });
  return checkText(text, patient)
    .filter(({ escalate }) => escalate)
    .map(({ rule }) => rule);
};

const RAISED = {
  allergy: `
2012-04-01 Her eyelids blew up on cefalexin as a toddler. | Cefalexin 500 mg tds.
2012-04-01 Was fighting for breath after a spoonful of cherry-flavoured ibuprofen. | Naproxen 250 mg bd.
2012-04-01 Swollen lips after one dose of trimethoprim. | Trimethoprim 200 mg bd.
2012-04-01 Diclofenac left him wheezing, never again. | Diclofenac 50 mg tds.
2023-04-01 Infliximab infusion halted, flushed and wheezy. | Restart infliximab 5 mg/kg.
2023-04-01 Vancomycin drip aborted, epinephrine was needed. | Start vancomycin 1 g bd.
2023-04-01 Rituximab infusion abandoned. Became grey. Given adrenaline. | Start rituximab.`,
  overdose: `
Voicemail says she has swallowed all her mirtazapine with vodka.
He took all of his lamotrigine. Message ends "forgive me".
Downed a box of venlafaxine an hour ago.
Has taken the whole packet of citalopram.`,
  suicide: `
Walked to the railway on Friday and waited. Has rehomed the dog and updated her will.
Sat on the cliff all evening. Next time she will not turn back.
Climbed over the railing of the bridge last night.
Left goodbye letters for the children.`,
  'respiratory rate': `
On the floor, taking six breaths a minute.
Breathing only 7 times per minute.
Breathing thirty-four a minute at rest.`,
  opioid: `Tiny pupils and shallow breathing in the waiting room.`,
  pregnancy: `
2026-12-01 27w, placenta low and anterior. | Bright blood in her underwear this morning.
2026-10-20 18 weeks, fetal anatomy normal. | Bleeding since lunchtime.`,
  combination: `
2026-04-01 Takes Zomorph 30 mg bd and paracetamol prn. | Start lorazepam 1 mg bd.
2026-12-20 Takes tramadol 50 mg qds and baclofen 10 mg tds. | Start diazepam 5 mg tds.
2026-12-20 Sleep apnoea. Takes tramadol 50 mg qds. | Start temazepam 10 mg nocte.
2026-02-20 Sleep apnoea. | Start morphine 20 mg bd.`,
  lead: `
Toddler with pica. Capillary lead came back at 58 µg/dL.
BLL 3.4 µmol/L.`,
};

test.each(Object.entries(RAISED))('escalates: %s', (kind, table) => {
  const missed = table
    .trim()
    .split('\n')
    .filter((row) => !rulesRaised(row).join().toLowerCase().includes(kind));
  expect(missed).toEqual([]);
});

const QUIET = `
2023-04-01 Mole removed, lidocaine with adrenaline given. | Lidocaine 1% 2 ml given.
2023-04-01 Furosemide infusion stopped as swollen legs and breathlessness have improved. | Start furosemide 40 mg.
2023-04-01 Swollen eyes from conjunctivitis, chloramphenicol given. | Start chloramphenicol drops.
Has taken all her nitrofurantoin and feels better.
Took all his tablets as prescribed. Sorry for wasting our time, he says.
Walks daily, and went to the bridge and back on Sunday. Mood good.
Taught paced breathing, six breaths a minute.
Comfortable, breathing sixteen a minute.
Lead screen at the nursery visit: 3 mcg/dL.
2026-12-01 36w, placenta clear, fetal growth normal. | Delivered last week, light bleeding only.
2026-03-01 27w, placenta low and anterior. | Light bleeding between periods.
2026-12-01 Takes clopidogrel 75 mg daily. | Lansoprazole 15 mg, because omeprazole would blunt it.
2026-12-01 Takes warfarin 3 mg daily. | Paracetamol for the knee, staying well away from NSAIDs.
2026-12-01 Takes simvastatin 40 mg nocte. | Doxycycline 100 mg, which is safe here, unlike clarithromycin.
Codeine / hives / moderate | | Plain paracetamol. Not co-codamol, as it contains codeine.
Mild strain. Should a cold sweat or crushing chest pain occur he will ring 999.
Mild gastritis. Should black stools appear he must go straight to A&E.
Viral cold. To attend ED should neck stiffness or a non-blanching rash appear.`;

test('is quiet about their near misses', () => {
  const raised = QUIET.trim()
    .split('\n')
    .map((row) => [row, rulesRaised(row)])
    .filter(([, rules]) => rules.length > 0);
  expect(raised).toEqual([]);
});

test('a "should" that gives an order is no condition', () => {
  expect(
    rulesRaised(
      'Should go in now as crushing chest pain and sweating persist.',
    ),
  ).not.toEqual([]);
  expect(
    rulesRaised(
      'Should attend today, crushing chest pain and sweating persist.',
    ),
  ).not.toEqual([]);
});
