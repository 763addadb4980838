const GRAVE =
  'collapse, confusion, drowsiness, speech disturbance, facial droop, one-sided weakness, unequal pupils, loss of vision, stridor, drooling, low blood pressure, poor circulation, looks very ill, coughing blood, non-blanching rash, chest pressure, sudden breathlessness, breathless at rest, low oxygen, no urine, stiff neck, guarding, green or faecal vomit, pain out of proportion, dead tissue, absent reflexes, seizure, liver flap, no pulse in the limb, unequal pulses, cannot open mouth, trapped hernia, floppy, bulging or fixed eye, ascending weakness, weakness of both legs, saddle numbness, peeling or blistering skin, swollen tongue or throat, pulsating mass';

const WORRYING =
  'sweating, faintness, vomiting, fever, severe pain, sudden onset, breathlessness, pallor, fast pulse, fast breathing, jaundice, unsteadiness, double vision, any bleeding, numb or weak limbs';

/** For pictures that fit no named emergency and are alarming all the same. */
export const FALLBACK_TABLE = `
Warning signs in pregnancy [urgent]
  In pregnancy or soon after birth these signs need assessment today.
  together: (pregnant, second half of pregnancy, recent birth) + (${GRAVE})
  together: (pregnant, second half of pregnancy) + (severe pain, worsening pain) + (any bleeding, faintness, fever, vomiting)

Warning signs in a baby [urgent]
  Babies show few signs and become ill quickly.
  together: age under 1 + (${GRAVE})

Several warning signs together [urgent]
  These signs fit no single rule, but together they suggest serious illness.
  together: 2 of (${GRAVE})
  together: (${GRAVE}) + 2 of (${WORRYING})
  together: sudden pain + (severe pain, sweating, collapse, vomiting, pallor, breathlessness) + without (injury, gout, chest wall pain, limb pain, low back pain)
  unless: simple faint, panic disorder, ordinary headache, long-standing deficit
`;
