import { describe, expect, it } from 'vitest';
import { extractFacts } from '../index.ts';

const medicinesIn = (text) =>
  extractFacts(text, { date: '2026-05-01' }).filter(
    ({ kind }) => kind === 'medicine',
  );

/** The last word on each medicine, as "name action". */
const actionsIn = (text) =>
  [
    ...new Map(
      medicinesIn(text).map(({ name, action }) => [name, `${name} ${action}`]),
    ).values(),
  ].join(', ');

const CASES = `
Start ramipril 2.5 mg od. | ramipril started
Will start him on lisinopril 10 mg daily. | lisinopril started
I have taken the liberty of commencing bisoprolol. | bisoprolol started
We've put her on sertraline. | sertraline started
Please could you prescribe omeprazole 20 mg daily. | omeprazole started
I would be grateful if you could start atorvastatin 40 mg. | atorvastatin started
Plan: amoxicillin, fluids, rest. | amoxicillin started
Dabigatran was commenced during the admission. | dabigatran started
Counselled re bleeding, start apixaban 5mg bd. | apixaban started
Anticoagulation with rivaroxaban was initiated. | rivaroxaban started
Therapy with methotrexate and folic acid was started. | methotrexate started, folic acid started
Agreed to start metformin. | metformin started
Keen to try citalopram, so 20 mg issued. | citalopram started
Atenolol 50 for HTN. | atenolol taking
DH ramipril, aspirin and simvastatin. | ramipril taking, aspirin taking, simvastatin taking
Her medications include digoxin, furosemide and warfarin. | digoxin taking, furosemide taking, warfarin taking
Her current medication is levothyroxine. | levothyroxine taking
Diabetes is well controlled on metformin. | metformin taking
Do not stop clopidogrel. | clopidogrel taking
No need to stop warfarin. | warfarin taking
No side effects from sertraline. | sertraline taking
No problems with amlodipine. | amlodipine taking
No bleeding on apixaban. | apixaban taking
Not taking her metformin regularly. | metformin taking
Stopped smoking on varenicline. | varenicline taking
The bleeding stopped with tranexamic acid. | tranexamic acid mentioned
Declined to increase ramipril. | ramipril taking
Increase ramipril from 5 mg to 10 mg. | ramipril changed
Gabapentin dose was reduced to 300 mg tds. | gabapentin changed
Furosemide ↑ 80 mg | furosemide changed
Sertraline 50 mg -> 100 mg | sertraline changed
On ramipril 5 mg. Increase to 10 mg. | ramipril changed
Stop aspirin, clopidogrel and omeprazole. | aspirin stopped, clopidogrel stopped, omeprazole stopped
Aspirin and clopidogrel were both discontinued. | aspirin stopped, clopidogrel stopped
Stop ramipril, losartan 50 mg od. | ramipril stopped, losartan taking
Stop ramipril and continue amlodipine. | ramipril stopped, amlodipine taking
Ramipril stopped and losartan started. | ramipril stopped, losartan started
On amlodipine, ramipril stopped. | amlodipine taking, ramipril stopped
Cough since starting ramipril. Advised to stop it. | ramipril stopped
Ankle swelling on amlodipine so this has been stopped. | amlodipine stopped
She stopped taking citalopram in March. | citalopram stopped
He is no longer on warfarin. | warfarin stopped
D/C lisinopril. | lisinopril stopped
Metformin was stopped on admission and should not be restarted. | metformin stopped
Metformin had to be discontinued. | metformin stopped
I have asked her to come off the amitriptyline. | amitriptyline stopped
I took him off the hydrochlorothiazide. | hydrochlorothiazide stopped
Alendronate 70 mg weekly - STOPPED (five years completed) | alendronate stopped
Ibuprofen must be stopped. | ibuprofen stopped
Stopped Salbutamol (ventolin). | salbutamol stopped
We agreed that she would stop hydroxychloroquine. | hydroxychloroquine stopped
Sertraline made her sick, so she gave it up. | sertraline stopped
Dropped doxazosin. | doxazosin stopped
Drop bisoprolol to 2.5 mg. | bisoprolol changed
Ramipril will not be restarted. | ramipril stopped
Dapagliflozin withheld, to be restarted by GP. | dapagliflozin held
Cross-titrate from olanzapine to aripiprazole. | olanzapine stopped, aripiprazole started
Completed 6 cycles of carboplatin. | carboplatin completed
The letter lists warfarin but she does not take this. | warfarin not-taking
Depo-Provera given, next due in 12 weeks. | depo-provera taking
Latanoprost one drop at night. | latanoprost taking
Stop all NSAIDs such as ibuprofen. | nsaid stopped, ibuprofen stopped
Not compliant with metformin. | metformin taking
WARFARIN STOPPED\\nApixaban 5 mg bd | warfarin stopped, apixaban taking
Esomeprazole weakens clopidogrel, changed to pantoprazole. | esomeprazole stopped, clopidogrel mentioned, pantoprazole started
Stopped varenicline. Back on 15 a day. | varenicline stopped
Tingling attributed to zonisamide, taper off. | zonisamide stopped
Hold etanercept one dose, then resume. | etanercept held
Sertraline to 100 mg. | sertraline changed
Never started the statin. | statin not-taking
He has not been taking his tamsulosin. | tamsulosin not-taking
Consider stopping aspirin. | aspirin mentioned
Stop metformin if vomiting. | metformin mentioned
Cough on ramipril. It has now stopped by itself. | ramipril taking
On warfarin. The nosebleed has stopped. | warfarin taking
Withhold metformin for 48 hours. | metformin held
Stop simvastatin while on clarithromycin. | simvastatin held, clarithromycin taking
Methotrexate is on hold. | methotrexate held
Ramipril remains on hold. | ramipril held
Continue to hold furosemide. | furosemide held
Apixaban resumed. | apixaban restarted
Switch warfarin to apixaban. | warfarin stopped, apixaban started
Changed from citalopram to sertraline 50 mg. | citalopram stopped, sertraline started
Simvastatin was replaced with atorvastatin. | simvastatin stopped, atorvastatin started
Switched to edoxaban from warfarin. | edoxaban started, warfarin stopped
Losartan 50 mg instead of ramipril. | losartan started, ramipril stopped
Omeprazole → lansoprazole | omeprazole stopped, lansoprazole started
We substituted candesartan for lisinopril. | candesartan started, lisinopril stopped
Swap the ramipril for candesartan. | ramipril stopped, candesartan started
Could switch warfarin to apixaban. | warfarin mentioned, apixaban considered
Completed a course of doxycycline. | doxycycline completed
Finish the course of doxycycline. | doxycycline taking
Ceftriaxone 1 g IM stat. | ceftriaxone given
Was given morphine in the ambulance. | morphine given
Was on lithium in 2009. | lithium past
Previously tried gabapentin and amitriptyline. | gabapentin past, amitriptyline past
If no better, start amoxicillin. | amoxicillin planned
May need insulin. | insulin considered
Consider adding gliclazide. | gliclazide considered
Statin offered but declined. | statin avoided
Sertraline discussed, not prescribed. | sertraline avoided
Avoid naproxen and all other NSAIDs. | naproxen avoided, nsaid avoided
Codeine and tramadol NOT to be prescribed. | codeine avoided, tramadol avoided
She can't have ibuprofen. | ibuprofen avoided
Do not take aspirin. | aspirin avoided
Her brother stopped his warfarin. | warfarin other-person
He does not need digoxin any longer. | digoxin not-taking
You no longer need to take clopidogrel. | clopidogrel stopped
Gabapentin was not continued on discharge. | gabapentin stopped
She was on bumetanide until last week. | bumetanide stopped
Ran out of sertraline and has not restarted. | sertraline not-taking
Palpitations have stopped on bisoprolol. | bisoprolol taking
Stopping apixaban is not recommended. | apixaban taking
Restart metformin, which was stopped for the scan. | metformin restarted
Stop the NSAIDs that you're taking the naproxen or diclofenac | nsaid stopped, naproxen stopped, diclofenac stopped
Stopped digoxin because of nausea and ramipril because of cough. | digoxin stopped, ramipril stopped
Cough with ramipril. Try losartan instead. | ramipril stopped, losartan started
Takes ramipril. Try lactulose instead. | ramipril taking, lactulose started
Edoxaban was substituted for warfarin. | edoxaban started, warfarin stopped
Warfarin was withdrawn in favour of edoxaban. | warfarin stopped, edoxaban started
Movicol (macrogol, potassium chloride) 1 sachet daily | movicol taking
Digoxin level 3.2 and nauseated. Stopped for good. | digoxin stopped
Lithium level increased to 1.1. | lithium mentioned
Coil removed today. | levonorgestrel not-taking
Aspirin and dipyridamole are replaced by edoxaban. | aspirin stopped, dipyridamole stopped, edoxaban started
On aspirin and clopidogrel was switched to prasugrel. | aspirin taking, clopidogrel stopped, prasugrel started
Warfarin is changed to edoxaban, and atenolol to nebivolol. | warfarin stopped, edoxaban started, atenolol stopped, nebivolol started
Nebivolol has replaced the atenolol. | nebivolol started, atenolol stopped
Ramipril caused a cough; candesartan 4 mg in its place. | ramipril stopped, candesartan started
Naproxen was withdrawn, along with lansoprazole. | naproxen stopped, lansoprazole stopped
Start naproxen 250 mg bd with lansoprazole. | naproxen started, lansoprazole started
Warfarin 5 mg daily with ibuprofen is dangerous. | warfarin taking, ibuprofen mentioned
Started Symbicort (budesonide, formoterol). | symbicort started
Discussed with cardiology: stop digoxin. | digoxin stopped
Fentanyl was used while in hospital and stopped before discharge. | fentanyl stopped
Finished the prednisolone taper. | prednisolone completed
We are withdrawing risperidone. | risperidone stopped
Cough from ramipril, so I swapped it for losartan. | ramipril stopped, losartan started
Ramipril would have to be stopped first, and warfarin replaced by heparin. | ramipril mentioned, warfarin mentioned, heparin considered
The swelling went, so that furosemide could be stopped. | furosemide stopped
Stepped up from Qvar to Symbicort. | qvar stopped, symbicort started
She does not want to continue fluoxetine. | fluoxetine stopped
I suggest stopping the digoxin. | digoxin stopped
I would stop digoxin if she is nauseated. | digoxin mentioned
Digoxin did nothing, so it is stopped too. | digoxin stopped
Stopped edoxaban and has gone back to warfarin. | edoxaban stopped, warfarin restarted
Leaflet on alendronic acid. | alendronic acid mentioned
Discontinued medications\\n- Aspirin 75 mg daily | aspirin stopped
Her husband takes warfarin. | warfarin other-person
Allergic to penicillin, so start doxycycline. | penicillin allergy, doxycycline started
Treat the rash with flucloxacillin. | flucloxacillin started
Medications stopped:\\n- Aspirin 75 mg\\n\\nNew medications:\\n- Apixaban 5 mg bd | aspirin stopped, apixaban started
Medication\\n| Drug | Dose | Status |\\n|---|---|---|\\n| Digoxin | 125 mcg | Stopped |\\n| Ramipril | 5 mg | Continue | | digoxin stopped, ramipril taking`;

describe('what a mention says of a medicine', () => {
  const cases = CASES.trim()
    .split('\n')
    .map((line) => {
      const at = line.lastIndexOf(' | ');
      return [line.slice(0, at).replaceAll('\\n', '\n'), line.slice(at + 3)];
    });
  it.each(cases)('%j', (text, expected) =>
    expect(actionsIn(text).replace(/^anticoagulation \w+, /, '')).toBe(
      expected,
    ),
  );
});

describe('particulars', () => {
  it.each([
    [
      'Start amoxicillin 500mg tds 7/7',
      { dose: '500 mg', frequency: 'three times daily', courseDays: 7 },
    ],
    ['Given 1 g of paracetamol IV', { dose: '1 g', route: 'intravenous' }],
    ['Increase ramipril from 5 mg to 10 mg', { dose: '10 mg' }],
    ['Metoprolol 47,5 mg 1-0-1', { dose: '47,5 mg', frequency: 'twice daily' }],
    [
      'Start naproxen 500 mg b.i.d. for gout',
      { frequency: 'twice daily', indication: 'gout' },
    ],
    [
      'Gabapentin 300 mg, one in the morning and one at bedtime',
      { frequency: 'in the morning and at night' },
    ],
    [
      'Gliclazide 80 mg in the morning and 40 mg at night',
      { dose: '80 mg', frequency: 'in the morning and 40 mg at night' },
    ],
    ['Stopped amlodipine due to ankle swelling.', { reason: 'ankle swelling' }],
    [
      'Clopidogrel 75 mg for 12 months then stop.',
      { courseDays: 360, setEnd: true },
    ],
    ['Start ramipril 2.5 mg od, BP check 2/52', { dose: '2.5 mg' }],
    ['Madopar 125 x5/day', { frequency: 'five times daily' }],
    [
      'Madopar 125 at 8am, 12 pm, 4pm and 8pm',
      { frequency: 'four times daily' },
    ],
    ['Azithromycin 500 mg Mon/Wed/Fri', { frequency: 'three times weekly' }],
    ['Denosumab 60 mg q6 months', { frequency: 'every 6 months' }],
    ['Alendronate 70 weekly', { dose: '70', frequency: 'weekly' }],
    ['Warfarin 4 mg, INR every 6 weeks', { frequency: undefined }],
    [
      'Citalopram 10 mg, 3 tablets at night',
      { frequency: '3 tablets at night' },
    ],
    ['Levothyroxine increased by 25 mcg', { dose: undefined }],
    [
      'Start sulfasalazine 1 g bd and a four week course of prednisolone',
      { dose: '1 g' },
    ],
    ['Prasugrel to stop on 11 May 2026.', { action: 'taking', courseDays: 10 }],
    ['She stopped the sertraline in November.', { statedDate: '2025-11' }],
    ['Troublesome cough, so stop ramipril.', { reason: 'Troublesome cough' }],
    ['Stop aspirin, review his asthma in a month.', { reason: undefined }],
    ['Cross-taper to sertraline over 4 weeks', { action: 'started' }],
    ['Amoxicillin and prednisolone, both for 5 days', { courseDays: 5 }],
    ['Given 1 g of paracetamol and 500 mL of fluid', { dose: '1 g' }],
    [
      'Steadier on Madopar and has joined a walking group twice a week',
      { frequency: undefined },
    ],
    ['Metformin was started in March 2019.', { statedDate: '2019-03' }],
  ])('%j', (text, expected) => {
    const [fact] = medicinesIn(text);
    expect(fact).toMatchObject(expected);
    expect(fact.courseDays).toBe(expected.courseDays);
  });
});
