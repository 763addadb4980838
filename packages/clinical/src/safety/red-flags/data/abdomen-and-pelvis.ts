export const ABDOMEN_AND_PELVIS_RULES = `
Peritonitis [urgent, overt]
  A rigid or guarded abdomen may mean a perforation and needs a surgeon now.
  named: peritonitis, bowel perforation
  when: rigid abdomen
  when: abdominal pain + guarding + (fever, severe abdominal pain, fast pulse, vomiting)

Severe abdominal pain [urgent, overt]
  Severe abdominal pain with these features needs assessment in hospital.
  when: severe abdominal pain + (sudden abdominal pain, fever, repeated vomiting, collapse, low blood pressure, sweating, very fast pulse)

Appendicitis [urgent, overt]
  Pain that settles in the right lower abdomen may be appendicitis.
  named: appendicitis
  when: abdominal pain + pain moving to the right lower abdomen
  when: right lower abdominal pain + (guarding, fever, vomiting) + without (kidney stone, flank pain)

Bowel obstruction [urgent, overt]
  Vomiting with a swollen abdomen and no stool or wind may be a blocked bowel.
  named: bowel obstruction
  when: no stool or wind + vomiting + (distended abdomen, abdominal pain)
  when: distended abdomen + green or faecal vomit
  when: distended abdomen + repeated vomiting + (severe abdominal pain, constipation)

Trapped hernia [urgent]
  A painful hernia that will not go back may have lost its blood supply.
  named: strangulated hernia
  when: trapped hernia + (any pain, vomiting)

Bowel ischaemia [urgent, overt]
  Pain far worse than the examination suggests may be bowel without a blood supply.
  named: mesenteric ischaemia
  when: abdominal pain + pain out of proportion
  when: (severe abdominal pain, sudden abdominal pain) + known atrial fibrillation

Bleeding from the stomach [urgent]
  Vomited blood or black, tarry stool means bleeding in the upper gut.
  named: upper gastrointestinal bleeding
  when: black stool
  when: dark stool + (faintness, collapse, pallor, fast pulse, low blood pressure, on a drug that upsets the stomach, known liver disease) + without takes iron
  when: vomiting blood + without (swallowed blood, stained by food or dye)

Heavy rectal bleeding [urgent]
  This much bleeding from the bowel needs assessment today.
  when: heavy rectal bleeding
  when: rectal bleeding + (faintness, collapse, low blood pressure, fast pulse)
  when: rectal bleeding + on an anticoagulant + without piles or fissure

Acute pancreatitis [urgent, overt]
  Severe upper abdominal pain that goes through to the back may be pancreatitis.
  named: pancreatitis
  when: upper abdominal pain + pain through to the back + severe pain
  when: upper abdominal pain + pain through to the back + vomiting + without biliary colic

Infection of the gallbladder or bile ducts [urgent, overt]
  Fever with jaundice or pain under the right ribs can turn into sepsis quickly.
  named: cholangitis, cholecystitis
  when: fever + jaundice
  when: upper abdominal pain + fever + (Murphy's sign, shaking chills, gallstones)

Liver failure [urgent, overt]
  Confusion, fever or bleeding in liver disease means that the liver is failing or infected.
  named: liver failure, hepatic encephalopathy
  when: (jaundice, known liver disease) + (new confusion, drowsiness, liver flap)
  when: jaundice + confusion
  when: ascites + (fever, abdominal pain)

Severe colitis [urgent, overt]
  Frequent bloody stools with fever or a fast pulse need admission.
  named: toxic megacolon
  when: bloody diarrhoea + (frequent stools, known colitis) + (fever, fast pulse, distended abdomen)
  when: diarrhoea + on immunotherapy + (frequent stools, bloody diarrhoea, abdominal pain)
  when: frequent stools + fever + (distended abdomen, very fast pulse)

Ruptured oesophagus [urgent, overt]
  Severe chest pain after vomiting may be a torn gullet.
  when: (severe chest pain, sudden chest pain) + vomiting + gas or blisters in the skin
  when: air under the skin

Severe dehydration [urgent, overt]
  The patient cannot keep up with fluid losses, and the kidneys are at risk.
  when: severe dehydration
  when: (vomiting, diarrhoea) + no urine
  when: (repeated vomiting, diarrhoea) + dehydration + (drowsiness, confusion, low blood pressure, collapse)
  when: no urine + (drowsiness, confusion, low blood pressure, recent operation, not eating or drinking)

Acute kidney injury [urgent]
  The kidneys have suddenly stopped working as they should.
  named: acute kidney injury
  when: no urine + on a drip
  when: no urine + one kidney

Infected, blocked kidney [urgent, overt]
  Fever with a stone or severe kidney infection can turn into sepsis quickly.
  when: flank pain + fever + (kidney stone, pregnant, repeated vomiting, low blood pressure, very fast pulse)
  when: flank pain + no urine
  when: flank pain + pregnant + (vomiting, chills, urine infection)

Urinary retention [urgent, overt]
  A bladder that cannot empty needs a catheter now.
  when: cannot pass urine
  when: no urine + (full bladder, lower abdominal pain)

Testicular torsion [urgent]
  A twisted testicle dies within about six hours.
  named: testicular torsion
  when: testicular pain + twisted testicle sign
  when: sudden testicular pain + without testicular infection
  when: testicular pain + (vomiting, nausea) + without testicular infection

Priapism or trapped foreskin [urgent]
  Without treatment within hours the damage is lasting.
  when: (long erection, trapped foreskin)

Ovarian torsion [urgent, overt]
  Sudden, severe pain on one side of the pelvis may be a twisted ovary.
  named: ovarian torsion
  when: one-sided pelvic pain + sudden onset + (severe pain, ovarian cyst) + (vomiting, nausea)

Heavy vaginal bleeding [urgent]
  Bleeding at this rate can cause shock.
  when: heavy vaginal bleeding + (faintness, collapse, fast pulse, low blood pressure, pallor, pregnant)

Problem on dialysis [urgent]
  Missed dialysis or cloudy fluid can mean high potassium, overload or peritonitis.
  when: missed dialysis + (breathlessness, palpitations, limb weakness, confusion, nausea, tiredness)
  when: cloudy dialysis fluid
  when: on dialysis + fever
  when: on dialysis + missed doses + (breathlessness, palpitations, limb weakness, slow pulse, tingling around the mouth)

Severe renal colic [urgent, overt]
  Pain like this needs strong relief and a scan today; in older people it may be the aorta.
  when: (flank pain, pain spreading to the groin) + severe pain + (vomiting, nausea, cannot keep still)

Food stuck in the gullet [urgent]
  A blockage that stops even saliva needs an endoscopy within hours.
  when: food stuck now + drooling
`;
