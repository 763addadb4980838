export const GRAVE =
  'collapse, confusion, drowsiness, speech disturbance, facial droop, one-sided weakness, unequal pupils, loss of vision, stridor, drooling, low blood pressure, poor circulation, looks very ill, coughing blood, non-blanching rash, chest pressure, sudden breathlessness, breathless at rest, low oxygen, no urine, stiff neck, guarding, green or faecal vomit, pain out of proportion, dead tissue, absent reflexes, seizure, liver flap, no pulse in the limb, unequal pulses, cannot open mouth, trapped hernia, floppy, bulging or fixed eye, ascending weakness, weakness of both legs, saddle numbness, peeling or blistering skin, swollen tongue or throat, pulsating mass';

/** Points | signs. Signs written close together add up, and the same words count only once. */
export const WEIGHTS = `
4 | ${GRAVE}
3 | jaundice, very fast pulse, very fast breathing, repeated vomiting, cold pale limb, spinal cord sign, found on the floor, gas or blisters in the skin, shaking chills, heavy bleeding, distended abdomen
2 | sweating, faintness, vomiting, fever, severe pain, sudden onset, breathlessness, pallor, fast pulse, fast breathing, unsteadiness, double vision, any bleeding, numb or weak limbs, worried clinician, trouble swallowing, reduced vision, loss of bladder or bowel control, cannot bear weight, dehydration
1 | chest pain, abdominal pain, worsening, weight loss, poor feeding, night pain, agitation, on chemotherapy, weak immune system, thin blood, known cancer, recent operation, recent birth
-3 | harmless explanation, seems well, found harmless
-6 | simple faint, panic disorder, ordinary headache, long-standing deficit
`;

/** The total at which signs that fit no rule are flagged all the same. */
export const ALARMING = 8;
