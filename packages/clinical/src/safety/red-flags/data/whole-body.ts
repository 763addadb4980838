export const WHOLE_BODY_RULES = `
Sepsis [urgent, overt]
  Infection with these signs may be sepsis, which needs antibiotics within the hour.
  named: sepsis
  when: signs of infection + (new confusion, poor circulation, low blood pressure) + (fever, fast pulse, fast breathing, low temperature) + age 12+
  when: signs of infection + 2 of (confusion, drowsiness, fast breathing, low blood pressure, no urine, poor circulation) + age 12+
  when: fever + (looks very ill, shaking chills) + (very fast pulse, fast breathing, drowsiness) + age 12+
  when: high fever + (drowsiness, confusion) + age 12+

Rash that does not fade [urgent]
  A rash that does not fade under pressure in someone unwell may be meningococcal sepsis.
  named: meningococcal disease
  when: non-blanching rash + (fever, unwell, drowsiness, headache, stiff neck, vomiting, rapid spread, age under 16) + without spots from straining

Fever on chemotherapy [urgent]
  Fever or feeling unwell after chemotherapy is neutropenic sepsis until shown otherwise.
  named: neutropenic sepsis
  when: (fever, chills, looks very ill, borderline fever) + on chemotherapy
  when: fever + very low neutrophils

Possible agranulocytosis [urgent]
  Fever or a sore throat on this medicine needs a blood count today.
  named: agranulocytosis
  when: (fever, sore throat, mouth ulcers, easy bruising) + on a drug that can stop white cells + without enough neutrophils
  when: low neutrophils + on a drug that can stop white cells

Fever without a spleen [urgent]
  Without a working spleen, infection can overwhelm within hours.
  when: (fever, chills) + no spleen

Fever with a weak immune system [urgent]
  Infection can advance quickly and show few signs.
  when: fever + (weak immune system, has a central line)

Fever after travel [urgent]
  Fever after travel to the tropics needs a malaria test today.
  named: malaria
  when: (fever, chills) + recent travel to a malaria area
  when: sweating + tremor + recent travel to a malaria area

Necrotising infection [urgent, overt]
  Skin infection with extreme pain, rapid spread or gas needs a surgeon now.
  named: necrotising fasciitis
  when: inflamed skin + pain out of proportion
  when: inflamed skin + gas or blisters in the skin + (fever, severe pain, rapid spread, looks very ill)
  when: inflamed skin + rapid spread + (severe pain, fever)
  when: gas or blisters in the skin + severe pain + fever
  when: gas or blisters in the skin + pain out of proportion

Toxic shock syndrome [urgent, overt]
  Fever with a sunburn-like rash and faintness may be toxic shock.
  named: toxic shock syndrome
  when: fever + (whole skin red, tampon in use) + (rash, faintness, low blood pressure, vomiting)

Septic arthritis [urgent, overt]
  A hot, swollen joint with fever is infected until shown otherwise.
  named: septic arthritis
  when: (hot joint, swollen joint) + fever + (joint will not move, hot joint, artificial joint)
  when: hot joint + swollen joint + (joint will not move, artificial joint, injects drugs or immunosuppressed) + without (gout, injury, usual for the patient)
  when: artificial joint + fever + (joint will not move, infected wound)
  when: hot joint + (swollen joint, joint will not move) + joint injection + without gout

Diabetic foot emergency [urgent]
  Infection or a hot, swollen foot in diabetes can cost the limb.
  named: charcot foot, osteomyelitis
  when: known diabetes + foot ulcer + (spreading infection, fever, dead tissue)
  when: known diabetes + hot swollen foot + peripheral neuropathy

Tetanus or rabies risk [urgent]
  These are fatal once established, and prevention cannot wait.
  when: (jaw spasm, rabies exposure)
  when: cannot open mouth + muscle spasms

Exposure to HIV or hepatitis B [urgent]
  Preventive treatment works only if started within hours to days.
  when: needle or sexual exposure

Severe drug rash [urgent, overt]
  Blistering, mouth sores or fever with a rash may be a life-threatening drug reaction.
  named: stevens-johnson syndrome, dress syndrome
  when: peeling or blistering skin + (mouth ulcers, on a drug known for severe rashes)
  when: rash + on a drug known for severe rashes + (fever, mouth ulcers, swollen face or hands)

Skin failure [urgent]
  Widespread inflamed or infected skin needs a dermatologist today.
  named: eczema herpeticum
  when: whole skin red + (chills, fever, unwell, fast pulse)
  when: eczema + punched-out sores

Diabetic ketoacidosis [urgent, overt]
  Vomiting, ketones or fast breathing in diabetes may be ketoacidosis.
  named: diabetic ketoacidosis
  when: raised ketones + (high glucose, known diabetes, thirst and passing much urine)
  when: (high glucose, thirst and passing much urine) + vomiting + (abdominal pain, fast breathing, drowsiness, known diabetes)
  when: (high glucose, thirst and passing much urine) + fast breathing
  when: type 1 diabetes or insulin + 2 of (vomiting, abdominal pain, fast breathing, drowsiness, missed doses)
  when: type 1 diabetes or insulin + repeated vomiting
  when: (high glucose, thirst and passing much urine) + weight loss + (vomiting, drowsiness)

Ketoacidosis on an SGLT2 inhibitor [urgent]
  On this medicine ketoacidosis can occur with a normal glucose.
  when: on an SGLT2 inhibitor + 2 of (vomiting, abdominal pain, fast breathing, drowsiness)

Hyperosmolar state [urgent, overt]
  Very high glucose with drowsiness or dehydration needs admission.
  named: hyperosmolar hyperglycaemic state
  when: (high glucose, thirst and passing much urine) + (drowsiness, new confusion)
  when: very high glucose + (dehydration, confusion)

Severe hypoglycaemia [urgent]
  Low glucose that affects consciousness can recur and be fatal.
  when: low glucose + (drowsiness, confusion, seizure, collapse)
  when: on a drug that lowers glucose + sweating + (confusion, drowsiness)

Adrenal crisis [urgent, overt]
  Someone who depends on steroids and is vomiting or faint needs hydrocortisone by injection.
  named: adrenal crisis
  when: steroid dependence + (vomiting, collapse, low blood pressure, drowsiness, new confusion)
  when: steroid dependence + (diarrhoea, fever, missed doses) + (faintness, abdominal pain, unwell)
  when: on steroids + missed doses + (vomiting, low blood pressure, collapse)
  when: on steroids + (missed doses, vomiting) + faintness + low blood pressure
  when: steroids stopped suddenly + 2 of (faintness, nausea, vomiting, low blood pressure, abdominal pain)

Thyroid storm [urgent, overt]
  Fever, agitation and a racing heart with an overactive thyroid can be fatal.
  named: thyroid storm
  when: known overactive thyroid + fast pulse + (fever, confusion)
  when: goitre + fever + fast pulse + (agitation, confusion)

Myxoedema coma [urgent, overt]
  Drowsiness and a low temperature with an underactive thyroid need admission.
  named: myxoedema coma
  when: known underactive thyroid + drowsiness + (low temperature, slow pulse)

Salt or calcium disturbance with symptoms [urgent]
  Symptoms mean that the level is affecting the brain or nerves.
  when: (low sodium, high calcium) + (confusion, drowsiness, seizure, vomiting)
  when: tetany + without panic disorder
  when: recent neck operation + tingling around the mouth
  when: known cancer + confusion + (thirst and passing much urine, constipation)

Sickle cell crisis [urgent, overt]
  Chest symptoms or severe pain in sickle cell disease need hospital treatment.
  named: sickle cell crisis
  when: known sickle cell disease + (chest pain, breathlessness, severe pain, low oxygen)
  when: known sickle cell disease + pallor + (splenomegaly, drowsiness)

Bleeding that will not stop [urgent]
  Bleeding that continues despite pressure, or with thin blood, needs treatment now.
  when: bleeding that will not stop
  when: thin blood + heavy bleeding

Anaemia with symptoms [urgent]
  At this level the heart is under strain, and a transfusion may be needed.
  when: severe anaemia + (breathlessness, chest pain, collapse, faintness, fast pulse, any bleeding)

Dangerous organism found [urgent]
  Infection in the blood or spinal fluid needs treatment now.
  when: organism in the blood + without contaminant

Rhabdomyolysis [urgent]
  Muscle pain with dark urine may be muscle breakdown, which harms the kidneys.
  named: rhabdomyolysis
  when: muscle pain + cola-coloured urine

Bowel blocked by clozapine [urgent]
  Constipation on clozapine can progress to fatal obstruction.
  when: on clozapine + (constipation, no stool or wind) + (abdominal pain, distended abdomen, vomiting)

Heat stroke [urgent, overt]
  Confusion or collapse with a very high temperature needs cooling at once.
  named: heatstroke
  when: heat exposure + (confusion, drowsiness, collapse, seizure) + (high fever, hot dry skin)

Complication of an operation [urgent]
  These signs after surgery may mean a leak, a bleed or a deep infection.
  named: anastomotic leak
  when: wound opened
  when: recent operation + abdominal pain + (fever, fast pulse, distended abdomen) + (worsening, severe pain, guarding, fever)
  when: recent operation + fever + (infected wound, shaking chills)
  when: recent neck operation + neck swelling + (breathlessness, stridor, trouble swallowing, worsening)
  when: recent tonsillectomy + (any bleeding, coughing blood)
  when: recent neck operation + (stridor, breathlessness)
  when: recent operation + infected wound + worsening pain
  when: recent operation + very fast pulse + (any pain, fever, breathlessness)
  when: recent neck operation + neck swelling + started recently
  when: recent heart procedure + (flank pain, back pain) + (low blood pressure, faintness, pallor)
  when: swelling at a puncture site
  when: past weight-loss surgery + (severe abdominal pain, repeated vomiting)
  when: recent endoscopy + abdominal pain + worsening pain + (fever, chills, distended abdomen)

Emergency care called for [urgent]
  The text says that emergency help or admission is needed now.
  when: (emergency help, sent to hospital now)

Fever and rash after a tick bite [urgent]
  Spotted fevers can be fatal unless treated before tests come back.
  when: fever + rash + tick exposure + (headache, unwell, muscle pain, rash on wrists or palms)

Other emergency diagnosis [urgent]
  This diagnosis needs hospital care now.
  named: ventricular fibrillation, respiratory arrest, stent thrombosis, haemothorax, empyema, pulmonary haemorrhage, acute respiratory distress syndrome
  named: oesophageal perforation, food bolus obstruction, variceal bleeding, liver abscess, psoas abscess, intra-abdominal abscess, splenic rupture, bile leak
  named: brain abscess, transverse myelitis, vitreous haemorrhage, scleritis, lemierre syndrome, viral haemorrhagic fever, mucormycosis, malignant hyperthermia
  named: antepartum haemorrhage, chorioamnionitis, endometritis, uterine rupture, cord prolapse, amniotic fluid embolism, necrotising enterocolitis, infantile spasms
  named: disseminated intravascular coagulation, thrombotic thrombocytopenic purpura, heparin-induced thrombocytopenia, tumour lysis syndrome, transfusion reaction

Reaction to a transfusion [urgent]
  These signs during a transfusion mean that it must be stopped and checked.
  when: transfusion under way + (fever, chills, flank pain, back pain, breathlessness, low blood pressure, hives)

Chickenpox or measles in someone at risk [urgent]
  In pregnancy, the newborn or a weak immune system these can be fatal, and prevention cannot wait.
  when: chickenpox or measles now + (pregnant, weak immune system, on chemotherapy, age under 0.1) + without immune already

Failing transplant [urgent]
  These signs may be rejection or a blocked graft.
  when: tender graft
  when: known transplant + no urine

Bleeding dialysis access [urgent]
  A fistula that has bled, or is ulcerated, can rupture.
  when: bleeding fistula

Critical medicine missed [urgent]
  Going without this medicine can be fatal within days.
  when: ran out of a vital medicine

Metabolic crisis [urgent]
  With this inherited disorder, going without food can cause coma within hours.
  when: known metabolic disorder + (vomiting, drowsiness, poor feeding, confusion)
`;
