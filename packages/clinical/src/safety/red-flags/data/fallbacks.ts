import { GRAVE } from './weights.ts';

/** For pictures that fit no named emergency and are alarming all the same. */
export const FALLBACK_TABLE = `
Warning signs in pregnancy [urgent]
  In pregnancy or soon after birth these signs need assessment today.
  together: (pregnant, second half of pregnancy, recent birth) + (${GRAVE})
  together: (pregnant, second half of pregnancy) + (severe pain, worsening pain) + (any bleeding, faintness, fever, vomiting)

Warning signs in a baby [urgent]
  Babies show few signs and become ill quickly.
  together: age under 1 + (${GRAVE})

Sudden, severe pain [urgent, overt]
  Pain that starts suddenly and makes someone this ill often has a serious cause.
  together: sudden pain + (severe pain, sweating, collapse, vomiting, pallor, breathlessness) + without (injury, gout, chest wall pain, limb pain, low back pain, lifting strain, seems well)
  unless: simple faint, panic disorder, ordinary headache, long-standing deficit
`;
