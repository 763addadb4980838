export const REPORT_RULES = `
Critical finding in a report [urgent]
  A finding like this needs a decision today, wherever the patient is.
  when: (bleed or shift in the head, fresh infarct, cord under pressure, unstable spinal fracture, torn or large aorta)
  when: blocked or dying bowel + without gas left by surgery
  when: (organ without blood flow, pregnancy outside the womb, fluid pressing on the heart, misplaced tube)
  when: (air around the lung, pus or gas on a scan, clot or growth in the heart, critically narrow artery, torn organ, serious fracture, lodged object)
  when: (leukaemia on a film, infected spinal fluid, infectious tuberculosis, infected sterile fluid, dangerous germ, incompatible blood, very weak heart)
  when: (very high eye pressure, high compartment pressure, overfull bladder, high pressure in the head)
  when: large blood loss + without routine visit

Cancer in a report [caution]
  A newly reported cancer needs someone to tell the patient and refer.
  when: cancer under the microscope + without (routine visit, cancer being treated)

Results that are dangerous together [urgent]
  Each value is short of its critical limit, but together they suggest serious illness.
  when: low platelets + anaemia on a count + raised creatinine + without (on dialysis, usual for the patient)
  when: low platelets + (low fibrinogen, heparin antibody)
  when: low platelets + anaemia on a count + very low neutrophils + without (on chemotherapy, usual for the patient)
  when: very high urate + high phosphate + without on dialysis
  when: raised ALT + raised bilirubin + without (known liver disease, seems well)
  when: C. difficile found + (high white count, raised creatinine)

Result that is dangerous for this patient [urgent]
  The history makes this value dangerous, although it is short of the usual critical limit.
  when: low INR + mechanical valve + without bridged with heparin
  when: (second half of pregnancy, recent birth) + (low platelets, raised ALT) + without usual for the patient
  when: raised ALT + on a drug that can harm the liver
  when: low vital capacity + weak breathing muscles
`;
