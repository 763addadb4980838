import { describe, expect, it } from 'vitest';
import { readContext } from './index.ts';

/** The flags of the mention in braces. */
function flagsOf(marked) {
  const span = { start: marked.indexOf('{'), end: marked.indexOf('}') - 1 };
  const assertion = readContext(marked.replace(/[{}]/g, ''), {
    date: '2026-05-01',
  })(span);
  return Object.keys(assertion).filter((flag) => assertion[flag]);
}

const CASES = {
  negated: [
    'No {fever}.',
    'Nil {haemoptysis}',
    'Denies headache, visual change, {weakness} and numbness.',
    'No cough, {wheeze} or chest pain.',
    'no n/v/{diarrhoea}',
    'Has not had any {palpitations}.',
    'She doesn’t have {diabetes}.',
    '{DVT} has been ruled out.',
    '{DVT} and PE were excluded.',
    'Scan ruled out {ectopic pregnancy}.',
    '{Covid} swab -ve',
    '{Neck stiffness}: no, rash: yes',
    '{Self-harm} or suicidal thoughts: none',
    '{Chest pain}, palpitations or syncope: none reported.',
    '{Syphilis} antigen/antibody nonreactive',
    'There is nothing to support {gout}.',
    'No {change in bowel habit}.',
    '{Pain} free today.',
    '°{fever} °cough',
    'No red flags (weakness, {incontinence}, fever).',
    'Asked about {haemoptysis}, which he denies.',
    'Any {chest pain}? No.',
    'Denies:\n- fever\n- {night sweats}',
    'The scan that was done on the ward on the second day showed no sign of\n{pneumothorax} on either side.',
  ],
  hypothetical: [
    'Return if fever, {vomiting} or drowsiness.',
    'Warned about {bleeding}.',
    'Warned about rash, {mouth ulcers}, fever.',
    'Counselled on side effects, {nausea}, headache.',
    'Advised on the pill, {calf swelling} or chest pain.',
    'Advised to call 999 for {chest pain}.',
    'To come back should {bleeding} recur.',
    '{Cauda equina} red flags discussed.',
    'Apixaban to prevent {stroke}.',
    'Should he develop {chest pain} he will ring 999.',
    'Go to A&E if:\n- {chest pain}\n- collapse',
  ],
  otherPerson: [
    'Mother had {breast cancer}.',
    'Her aunt, who lives abroad, had a {stroke}.',
    'Lives with his brother, who has {epilepsy}.',
    'Her mother does have {diabetes}.',
    'Husband Tom has {dementia}.',
    'Dad asthma + {eczema}.',
    'FH: father MI at 50, {diabetes}',
    '{Bowel cancer} in her father.',
    'Took his wife’s {codeine}.',
    'Family history\n- {Glaucoma}',
    'Lives with her husband who has {dementia}.',
  ],
  historical: [
    '{MI} in 2009.',
    'PMH: asthma, {PE}',
    '{Overdose} 12 years ago.',
    'Previous {DVT}.',
    'Had {seizures} as a child.',
  ],
  uncertain: [
    '?{appendicitis}',
    'Admit to r/o {sepsis}.',
    '{PE} cannot be excluded.',
    'Possible {gout}.',
    'Cannot rule out {fracture}.',
  ],
  resolved: ['{Asthma} resolved.', 'The {rash} has now cleared.'],
};

describe('readContext', () => {
  for (const [flag, texts] of Object.entries(CASES)) {
    it.each(texts)(`reads as ${flag}: %j`, (text) =>
      expect(flagsOf(text)).toEqual([flag]),
    );
  }

  it.each([
    'Asking for advice re {chest pain} and sweating',
    'Counselled on alcohol, {vomiting blood}',
    'Advice re {chest pain} since this morning.',
    'Phone call for {chest pain}.',
    'Care home informed that he is {vomiting blood}.',
    'Safety netted yesterday, {vomiting blood}.',
    'Relief of {chest pain} with GTN: none.',
    '{Headache}, vomiting: none.',
    '{Chest pain}: no radiation.',
    'Told her friends about her {epilepsy}.',
    'Came with his wife, who is alarmed by the {chest pain}.',
    'No change in {chest pain}.',
    'Lives with her son, who has asthma, and has {chest pain}.',
    'No fever but has {chest pain}.',
    'No rash, {drowsy} and floppy.',
    'No trauma, {headache} since this morning.',
    'No cough, she has {haemoptysis}.',
    'No improvement in {chest pain}.',
    'Not eating, {vomiting}.',
    'Chest pain not relieved by {GTN}.',
    'No fever\n{Vomiting}',
    'Gram negative {sepsis}.',
    '{Breast cancer}, ER negative.',
    '{Chest pain} - negative troponin.',
    'Urine dip negative, {loin pain}.',
    'Mum says he has {a stiff neck}.',
    'Wife has noticed {slurred speech}.',
    'Seen with daughter, {confused} today.',
    'Husband found her {unresponsive}.',
    'Father had an MI; he has {chest pain} himself.',
    'FH: mother stroke. Has {headache}.',
    '3 day history of {chest pain}.',
    '2/7 hx of {melaena}.',
    'MI in 2009, now {chest pain}.',
    '{Angina} since 2015.',
    '45 year old {diabetic}.',
    '{Chest pain}, return if worse.',
    '{Chest pain} likely muscular.',
    'The {pain} has not resolved.',
    'Any {chest pain}? Yes, since Monday.',
    'Mum: {floppy}, not feeding.',
    'Son has come home to find him {unresponsive}.',
    'No PMH, {chest pain} radiating to jaw.',
    'No fever, no cough, {haemoptysis}.',
    'Cannot walk without {chest pain}.',
    'Never had a {headache} like this.',
    'Was told to return if worse and now has {neck stiffness}.',
    'If he walks 50 yards he gets {chest pain}.',
    'Gives a history of {headache} 2 hours ago.',
    'Previously well, {fever} and rash.',
    '6 wk old {vomiting} green.',
  ])('reads as a plain statement: %j', (text) =>
    expect(flagsOf(text)).toEqual([]),
  );
});
