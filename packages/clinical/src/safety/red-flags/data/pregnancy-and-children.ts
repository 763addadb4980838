export const PREGNANCY_AND_CHILD_RULES = `
Ectopic pregnancy [urgent]
  Pain or faintness in early pregnancy is an ectopic until a scan shows otherwise.
  named: ectopic pregnancy, an ectopic
  when: (pregnant, late period) + (one-sided pelvic pain, shoulder-tip pain, severe abdominal pain) + without second half of pregnancy
  when: (pregnant, late period) + (abdominal pain, lower abdominal pain) + (any bleeding, faintness, collapse) + without second half of pregnancy
  unless: pregnancy not confirmed, pregnancy in the womb

Pre-eclampsia [urgent]
  Raised blood pressure or these symptoms around pregnancy can lead to seizures and stroke.
  named: pre-eclampsia, eclampsia, hellp syndrome
  when: (pregnant, recent birth, second half of pregnancy) + severely raised blood pressure
  when: (pregnant, recent birth, second half of pregnancy) + raised blood pressure + (headache, reduced vision, protein in urine, upper abdominal pain, swollen face or hands, clonus)
  when: (pregnant, recent birth, second half of pregnancy) + 2 of (headache, reduced vision, upper abdominal pain, swollen face or hands)
  when: (recent birth, second half of pregnancy) + severe headache
  when: (pregnant, recent birth) + seizure

Bleeding in later pregnancy [urgent]
  Bleeding or a hard, painful womb may mean that the placenta is separating.
  named: placental abruption
  when: second half of pregnancy + (any bleeding, severe abdominal pain)
  when: (pregnant, second half of pregnancy) + hard tender womb
  when: second half of pregnancy + injury + abdominal pain

Reduced fetal movements [urgent]
  A baby who moves less needs checking today.
  when: fewer baby movements + without back to normal

Preterm labour or broken waters [urgent]
  Labour or leaking fluid before 37 weeks needs the maternity unit now.
  named: preterm labour
  when: before 37 weeks + waters broken
  when: before 37 weeks + contractions + without practice contractions

Cord prolapse [urgent]
  A cord that comes before the baby cuts off its oxygen.
  when: cord visible + (pregnant, waters broken, second half of pregnancy)

Infection in pregnancy or after birth [urgent]
  Sepsis can develop very quickly around childbirth.
  when: recent birth + fever + (foul discharge, abdominal pain, hard tender womb, fast pulse, shaking chills, looks very ill)
  when: pregnant + fever + (foul discharge, abdominal pain, waters broken, shaking chills, very fast pulse)
  when: recent pregnancy loss + fever + (foul discharge, any pain, any bleeding)

Bleeding after birth [urgent, overt]
  Heavy bleeding after childbirth can cause shock.
  named: postpartum haemorrhage
  when: recent birth + heavy vaginal bleeding
  when: recent birth + any bleeding + (faintness, collapse, low blood pressure)

Heart failure around childbirth [urgent]
  Breathlessness when lying flat in late pregnancy or after birth may be cardiomyopathy.
  when: (recent birth, second half of pregnancy) + (breathless lying flat, breathless at rest)

Severe sickness in pregnancy [urgent]
  Vomiting with ketones or dehydration needs fluids by vein.
  when: pregnant + repeated vomiting + (raised ketones, dehydration, no urine, weight loss)

Cholestasis of pregnancy [caution]
  Itching of the palms and soles in pregnancy needs bile acids measured promptly.
  when: (pregnant, second half of pregnancy) + itching palms and soles

Ovarian hyperstimulation [urgent]
  Swelling and breathlessness after fertility treatment may be severe hyperstimulation.
  when: recent fertility treatment + 2 of (distended abdomen, breathlessness, vomiting, no urine)

Fever in a young baby [urgent]
  Under three months, any fever may be a serious infection.
  when: fever + age under 0.25
  when: high fever + age under 0.5

Seriously ill baby [urgent, overt]
  A baby who is floppy, hard to wake or off feeds may be seriously ill.
  when: age under 2 + (floppy, bulging fontanelle, pauses in breathing)
  when: age under 2 + 2 of (drowsiness, poor feeding, abnormal cry, dry nappies, poor circulation, low temperature)
  when: age under 1 + seizure
  when: age under 0.25 + poor feeding + (worried clinician, fast breathing, pallor)
  when: age under 2 + infantile spasm

Seriously ill child [urgent, overt]
  These signs put a child at high risk of serious illness.
  when: age under 16 + fever + (drowsiness, floppy, poor circulation, looks very ill, confusion, bulging fontanelle)
  when: age under 16 + drowsiness + (pallor, floppy, poor circulation, repeated vomiting)

Child working hard to breathe [urgent, overt]
  Grunting or drawing in of the chest means that a child may tire.
  when: age under 16 + hard work breathing

Dehydrated child [urgent, overt]
  A child with dry nappies or sunken eyes may need fluids in hospital.
  when: age under 16 + (vomiting, diarrhoea, poor feeding) + 2 of (dry nappies, dehydration, drowsiness, no urine)
  when: age under 2 + (vomiting, diarrhoea, poor feeding) + dry nappies

Green vomit in a child [urgent]
  Green vomit is a twisted bowel until shown otherwise.
  when: age under 12 + green or faecal vomit

Intussusception [urgent]
  Bouts of screaming with pallor or jelly-like stool may be a telescoped bowel.
  named: intussusception
  when: age under 6 + redcurrant stool
  when: age under 4 + drawing up legs + (pallor, drowsiness, rectal bleeding)

Pyloric stenosis [urgent]
  Forceful vomiting in the first months leads to dehydration and needs surgery.
  named: pyloric stenosis
  when: age under 0.5 + projectile vomiting

Worrying jaundice in a baby [urgent]
  Jaundice on the first day, with pale stools or in a sleepy baby needs testing now.
  when: age under 0.5 + jaundice + (pale stools, first day of life, drowsiness, poor feeding)

Kawasaki disease [urgent]
  Five days of fever with these signs can damage the heart's arteries.
  named: kawasaki disease
  when: age under 12 + fever for five days + 2 of (rash, red eyes, strawberry tongue or cracked lips, swollen or peeling hands, swollen glands)

Limping child with fever [urgent]
  A child with fever who will not bear weight may have an infected bone or joint.
  when: age under 16 + limp + fever

Slipped hip [urgent]
  A slipped growth plate worsens with walking.
  named: slipped upper femoral epiphysis
  when: age under 18 + limp + shortened rotated leg

New diabetes in a child [urgent]
  Thirst and weight loss in a child need a glucose test and referral today.
  when: age under 18 + thirst and passing much urine + (weight loss, high glucose, tiredness)

Haemolytic uraemic syndrome [urgent]
  Pallor, bruising or little urine after bloody diarrhoea may be kidney failure.
  named: haemolytic uraemic syndrome
  when: passing bloody diarrhoea + (no urine, easy bruising, non-blanching rash)
  when: age under 16 + passing bloody diarrhoea + (pallor, abdominal pain)
  when: (passing diarrhoea, dangerous germ) + low platelets + raised creatinine

Possible child abuse [urgent]
  An injury that the story or the child's age does not explain needs a safeguarding decision today.
  named: child abuse
  when: bruise or injury + (not yet mobile, age under 0.5) + without (birth injury, stained by food or dye)
  when: age under 18 + (patterned injury, bruise in a sheltered place, neglect or exploitation)
  when: age under 18 + (bruise or injury, injury) + story does not fit
  when: risk of genital cutting

Herpes in a newborn [urgent]
  Blisters in the first weeks may be herpes, which spreads to the brain.
  when: age under 0.12 + crops of blisters

Baby who stopped breathing [urgent]
  Going blue, limp or unresponsive needs observation in hospital, even after recovery.
  when: age under 1 + (passing blue lips or skin, passing pauses in breathing, passing unresponsive)
  unless: harmless spell in a child, stained by food or dye

Slow fetal heart [urgent]
  The baby may be short of oxygen.
  when: slow fetal heart
`;
