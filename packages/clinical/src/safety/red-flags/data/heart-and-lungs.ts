export const HEART_AND_LUNG_RULES = `
Acute coronary syndrome [urgent]
  This may be a heart attack or unstable angina.
  named: acute coronary syndrome, myocardial infarction, unstable angina
  when: (heart attack on ECG, raised troponin)

Chest pain that may be cardiac [urgent]
  Chest pain with these features may be a heart attack.
  when: crushing chest pain
  when: chest pain + (sweating, spread to arm or jaw, no relief from nitrate, collapse)
  when: chest pressure + (chest pain at rest, long-lasting chest pain, sudden chest pain, nausea, vomiting) + age 30+
  when: (severe chest pain, sudden chest pain, chest pain at rest) + (breathlessness, nausea, vomiting, pallor, faintness, heart risk) + age 30+
  when: arm and jaw ache + (sweating, nausea, breathlessness, pallor) + age 40+
  when: spread to arm or jaw + breathlessness + (nausea, sweating) + age 40+
  unless: harmless cause of chest pain

Crushing chest pain with sweating [urgent]
  Pressure in the chest with sweating and spread needs an ECG now, whatever else might explain it.
  when: chest pressure + sweating + spread to arm or jaw

Worsening angina [urgent]
  Angina that is new, more frequent or comes at rest may be unstable.
  when: worsening angina
  when: chest pain on effort + chest pain at rest
  when: known angina + angina at less effort + nitrate or effort
  unless: chest wall pain

Heart attack without chest pain [urgent]
  Older people and those with diabetes may have a heart attack without chest pain.
  when: sweating + (upper abdominal discomfort, spread to arm or jaw) + (breathlessness, nausea, vomiting, pallor) + age 45+
  when: sweating + breathlessness + (nausea, vomiting, pallor) + heart risk + without fever

Cardiac arrest [urgent, overt]
  The heart or breathing has stopped.
  named: cardiac arrest
  when: no pulse or breathing
  unless: dying as expected

Aortic dissection [urgent]
  Sudden tearing pain, or unequal pulses with chest or back pain, may be a tear of the aorta.
  named: aortic dissection
  when: tearing pain + (chest pain, back pain, pain through to the back, abdominal pain)
  when: (chest pain, back pain) + unequal pulses
  when: sudden chest pain + (pain through to the back, known aneurysm)
  when: tearing pain + sudden onset + without injury

Ruptured aortic aneurysm [urgent]
  Abdominal or back pain with an aneurysm or with collapse may be a leak from the aorta.
  named: ruptured aortic aneurysm
  when: pulsating mass + (abdominal pain, back pain, flank pain, collapse, low blood pressure)
  when: known aneurysm + (abdominal pain, back pain, flank pain) + (sudden onset, severe pain, collapse, faintness)
  when: (abdominal pain, back pain, flank pain) + (sudden onset, severe pain) + (collapse, low blood pressure, poor circulation) + age 55+
  when: known aneurysm + (abdominal pain, flank pain) + (sweating, started recently) + without harmless explanation

Pulmonary embolism [urgent]
  These findings may mean a blood clot in the lung.
  named: pulmonary embolism
  when: (pleuritic pain, sudden breathlessness, coughing blood) + (swollen calf, painful calf)
  when: (pleuritic pain, sudden breathlessness) + (clot risk, recent operation, recent birth, pregnant, known cancer)
  when: breathlessness + (fast pulse, low oxygen, chest pain) + (long journey or immobility, recent operation, recent birth)
  when: raised D-dimer + (pleuritic pain, breathlessness, chest pain, swollen calf, painful calf) + without clot ruled out
  when: breathlessness + swollen calf + painful calf
  when: pleuritic pain + (coughing blood, sudden breathlessness, collapse, low oxygen)
  when: pleuritic pain + breathlessness + fast pulse
  when: pleuritic pain + fast pulse + long journey or immobility

Deep vein thrombosis [urgent]
  One swollen, painful calf may be a clot, which needs testing or treatment today.
  named: deep vein thrombosis, clot on a scan
  when: swollen calf + painful calf + without (both legs swollen, other cause of a swollen leg, injury)
  when: swollen calf + (clot risk, recent operation, recent birth, pregnant, known cancer) + without (both legs swollen, other cause of a swollen leg)

Acute limb ischaemia [urgent, overt]
  A cold, painful or pulseless limb can be lost within hours.
  named: acute limb ischaemia
  when: cold pale limb + no pulse in the limb
  when: cold pale limb + limb pain + sudden onset + (numb or weak limbs, known atrial fibrillation)
  when: cold pale limb + (limb pain, severe pain, any pain) + started recently + (known atrial fibrillation, numb or weak limbs, sudden onset)

Threatened limb [urgent]
  Pain at rest or dead tissue in a foot means that its blood supply is failing.
  named: critical limb ischaemia
  when: (foot pain at rest, dead tissue) + (no pulse in the limb, foot ulcer, cold pale limb, known diabetes)

Dangerous heart rhythm [urgent]
  This rhythm can cause collapse or cardiac arrest.
  when: dangerous rhythm + without has a pacemaker
  when: (palpitations, fast irregular rhythm) + (collapse, low blood pressure)
  when: (palpitations, fast irregular rhythm) + very fast pulse + (chest pain, breathlessness, faintness)
  when: slow pulse + (collapse, faintness, low blood pressure, new confusion)
  when: fast irregular rhythm + (faintness, chest pain, breathlessness)

Collapse that may be cardiac [urgent]
  Collapse on exertion, without warning or with heart disease carries a risk of sudden death.
  when: collapse on exertion
  when: collapse + (collapse without warning, sudden death in the family, heart murmur, known heart disease, chest pain) + without simple faint
  when: collapse + slow pulse

Defibrillator shock [urgent]
  An implanted defibrillator has fired and needs checking today.
  when: defibrillator shock

Acute heart failure [urgent, overt]
  Fluid on the lungs with breathlessness at rest needs treatment in hospital.
  named: pulmonary oedema
  when: breathlessness + frothy sputum
  when: (breathless at rest, sudden breathlessness) + (breathless lying flat, wet lungs)
  when: breathless lying flat + wet lungs + (low oxygen, very fast breathing, sweating)
  when: breathless lying flat + wet lungs + (struggling to breathe, sudden onset)
  when: breathless at rest + (known heart disease, breathless lying flat) + (swollen legs, weight gain)
  when: breathlessness + wet lungs + raised neck veins + (breathless lying flat, sudden onset)

Cardiac tamponade [urgent, overt]
  Fluid around the heart may be stopping it from filling.
  named: cardiac tamponade
  when: muffled heart sounds + (raised neck veins, low blood pressure)

Myocarditis [urgent]
  Inflammation of the heart muscle can cause dangerous rhythms.
  named: myocarditis
  when: on clozapine + (chest pain, breathlessness) + (fast pulse, fever, palpitations)

Endocarditis [urgent]
  Fever with a new murmur, an artificial valve or injecting may be an infected heart valve.
  named: endocarditis
  when: fever + (signs of endocarditis, heart valve or injecting)

Hypertensive emergency [urgent]
  Very high blood pressure with these symptoms may be damaging the brain, heart or eyes.
  named: hypertensive emergency
  when: very high blood pressure + (signs of organ damage, chest pain, confusion, reduced vision, severe headache, seizure, breathlessness)

Superior vena cava obstruction [urgent]
  A swollen face with distended veins may mean that the main vein of the chest is blocked.
  named: superior vena cava obstruction
  when: swollen face or hands + raised neck veins + (known cancer, breathlessness, smoker)

Shock [urgent, overt]
  The circulation may be failing.
  named: circulatory shock
  when: low blood pressure + poor circulation
  when: low blood pressure + fast pulse + (faintness, collapse, confusion, drowsiness, pallor, any bleeding) + age 12+
  when: unrecordable blood pressure

Anaphylaxis [urgent, overt]
  An allergic reaction that affects breathing or circulation needs adrenaline now.
  named: anaphylaxis
  when: adrenaline used
  when: (hives, allergen exposure) + swollen airway + (wheeze, stridor, breathlessness, faintness, trouble swallowing, vomiting)
  when: hives + (stridor, low blood pressure, collapse, swollen tongue or throat)
  when: allergen exposure + (hives, rash, swollen face or hands) + (wheeze, breathlessness, faintness)
  when: allergen exposure + (stridor, swollen tongue or throat, low blood pressure, collapse)
  when: hives + (wheeze, breathlessness) + (vomiting, faintness, swollen face or hands, sudden onset)
  when: hives + wheeze + (allergen exposure, started recently)

Swelling of the airway [urgent, overt]
  Swelling of the tongue or throat can close the airway quickly.
  when: swollen airway + (stridor, drooling, struggling to breathe, on an ACE inhibitor)
  when: swollen tongue or throat + (breathlessness, trouble swallowing, muffled voice, sudden onset)

Blocked upper airway [urgent, overt]
  Stridor or drooling may mean that the airway is about to close.
  named: epiglottitis, airway obstruction
  when: stridor at rest
  when: stridor + (drooling, hard work breathing, struggling to breathe, drowsiness, muffled voice, choking)
  when: stridor + age 12+ + without croup
  when: drooling + (sore throat, muffled voice) + (fever, muffled voice, looks very ill)

Inhaled object [urgent]
  Cough or wheeze after choking may mean that something is lodged in the airway.
  when: choking + (wheeze, absent breath sounds, breathlessness, cough)

Deep infection of the throat or neck [urgent, overt]
  An abscess here can block the airway and needs draining.
  named: quinsy, deep neck infection
  when: sore throat + (cannot open mouth, pushed-over uvula)
  when: swelling under the tongue + (fever, drooling, trouble swallowing, cannot open mouth)
  when: cannot open mouth + fever + (neck swelling, swollen face or hands)

Severe breathing difficulty [urgent, overt]
  The patient is struggling to breathe or is short of oxygen.
  named: respiratory failure
  when: struggling to breathe
  when: breathless at rest + (very fast breathing, drowsiness, new confusion, sudden breathlessness)
  when: blue lips or skin + without (stained by food or dye, harmless spell in a child, dying as expected)
  when: needs much oxygen

Severe asthma attack [urgent, overt]
  An attack that does not respond to the reliever can be fatal.
  named: severe asthma attack
  when: (asthma symptoms, known asthma) + very low peak flow
  when: (asthma symptoms, known asthma) + reliever not working + (breathlessness, wheeze, chest pressure)
  when: wheeze + known asthma + (very fast breathing, low oxygen, drowsiness) + age 12+
  when: asthma symptoms + hardly any air entry

Severe flare of lung disease [urgent, overt]
  Drowsiness or fast breathing in lung disease may mean that carbon dioxide is building up.
  when: known lung disease + (breathlessness, wheeze, cough, liver flap) + (drowsiness, new confusion, very fast breathing)
  when: known lung disease + breathless at rest + (worsening, reliever not working)
  when: known lung disease + drowsiness + (headache, liver flap)

Pneumothorax [urgent]
  Sudden chest pain with quiet breath sounds on one side may be a collapsed lung.
  named: pneumothorax
  when: absent breath sounds + (sudden chest pain, sudden breathlessness, pleuritic pain, shifted windpipe)
  when: shifted windpipe + breathlessness
  when: sudden chest pain + breathlessness + without harmless cause of chest pain

Severe pneumonia [urgent, overt]
  A chest infection with these signs needs assessment in hospital.
  when: (pneumonia, cough) + (fever, pneumonia) + (new confusion, low blood pressure) + age 12+
  when: (pneumonia, cough) + (fever, pneumonia) + low oxygen + fast breathing + without known lung disease

Coughing up much blood [urgent]
  Heavy bleeding into the airway can block it.
  when: coughing much blood
  when: coughing blood + on an anticoagulant

Lung inflammation from a medicine [urgent]
  New breathlessness and cough on this medicine may be pneumonitis.
  when: (on immunotherapy, on methotrexate or amiodarone) + breathlessness + cough + (worsening, low oxygen, fever)

Trouble with a life-supporting device [urgent]
  An infected, displaced or alarming device needs its specialist team now.
  when: failing device
`;
