export const SYMPTOMS = `
# symptom
pain, painful, ache, aching, sore, soreness, discomfort, ?hurt
 chest pain, chest discomfort, chest tightness, tight chest, chest pressure, chest heaviness, pain in the chest, CP > chest
  pleuritic pain, pleuritic chest pain, pleurisy
 abdominal pain, abdo pain, abd pain, tummy pain, tummy ache, stomach ache, stomach pain, belly pain, abdominal cramps, abdominal discomfort > abdomen = tummy pain
  epigastric pain
  right upper quadrant pain, ruq pain
  right iliac fossa pain, rif pain, rlq pain, right lower quadrant pain
  left iliac fossa pain, lif pain, llq pain, left lower quadrant pain
  suprapubic pain
 loin pain, flank pain
 pelvic pain > pelvis
 groin pain > groin
 back pain, backache, bad back, back problem, back trouble > spine
  low back pain, lower back pain, lbp, lumbago, lumbar pain
 neck pain, cervicalgia > neck
 joint pain, arthralgia, polyarthralgia, aching joints, painful joints > joint = joint pain
  knee pain > knee
  hip pain > hip
  shoulder pain > shoulder
  elbow pain > elbow
  wrist pain > wrist
  ankle pain > ankle
 hand pain > hand
 arm pain > arm
 foot pain, metatarsalgia > foot
 heel pain > heel
 leg pain > leg
  calf pain, calf tenderness > calf
  claudication, intermittent claudication = leg pain on walking
 muscle pain, myalgia, muscle ache, aching muscles, body aches > muscle = aching muscles
 bone pain > bone
 nerve pain, neuropathic pain, neuralgia
 headache, cephalgia, head pain > head
  thunderclap headache
 facial pain > face
 jaw pain, jaw claudication > jaw
 earache, otalgia, ear pain > ear
 eye pain, painful eye > eye
 sore throat, throat pain > throat
 toothache, dental pain, tooth pain > tooth
 breast pain, mastalgia > breast
 testicular pain, scrotal pain > testis
 anal pain, rectal pain, proctalgia > anus
fever, pyrexia, febrile, pyrexial, feverish, high temperature, fever of #, fever to #, fever up to #, febrile at #, febrile to #, pyrexial at # > temperature
rigors, rigor, chills, shivering
sweating, sweats, sweaty, diaphoresis, diaphoretic, clammy
 night sweats
fatigue, tiredness, tired, lethargy, lethargic, tatt, exhaustion, exhausted, low energy, fatigued = tiredness
malaise, generally unwell
weight loss, lost weight, losing weight, cachexia > weight
weight gain, gained weight, put on weight > weight
loss of appetite, poor appetite, reduced appetite, decreased appetite, anorexia, off food, ?appetite
thirst, polydipsia, thirsty
cold intolerance
heat intolerance
flushing
 hot flushes, hot flashes, hot flush, vasomotor symptoms > menopause
swelling, swollen
 oedema, oedematous = swelling from fluid
  ankle swelling, swollen ankles, leg swelling, swollen legs, swollen leg, peripheral oedema, ankle oedema, pedal oedema, leg oedema, pitting oedema, lower extremity oedema
 calf swelling, swollen calf > calf
 joint swelling, swollen joint, joint effusion, synovitis > joint
 facial swelling, lip swelling, swollen lips, tongue swelling, swollen tongue
lump, mass, ?growth
 breast lump, breast mass > breast
 neck lump, neck mass > neck
 testicular lump, scrotal swelling, testicular mass > testis
 abdominal mass > abdomen
 lymphadenopathy, swollen glands, enlarged lymph nodes, adenopathy > lymph node = swollen glands
bleeding, bleed, bled, haemorrhage, blood loss
 nosebleed, epistaxis, nose bleed > nose
 haemoptysis, coughing up blood, coughing blood, blood in sputum = coughing up blood
 haematemesis, vomiting blood, coffee ground vomit, coffee ground emesis < gastrointestinal bleeding = vomiting blood
 melaena, black stools, tarry stools, black stool < gastrointestinal bleeding = black stools from bleeding
 rectal bleeding, pr bleeding, pr bleed, blood in stool, blood in the stool, haematochezia, brbpr, bloody stools < gastrointestinal bleeding
 haematuria, blood in urine, blood in the urine = blood in the urine
  visible haematuria, frank haematuria, gross haematuria, macroscopic haematuria
  microscopic haematuria, non visible haematuria
 vaginal bleeding, pv bleeding, pv bleed, spotting
  postmenopausal bleeding, pmb, post menopausal bleeding
  intermenstrual bleeding, imb, breakthrough bleeding
  postcoital bleeding, pcb, post coital bleeding
 bleeding gums
bruising, bruise, ecchymosis, contusion
breathlessness, shortness of breath, short of breath, sob, dyspnoea, breathless, difficulty breathing, trouble breathing, breathing difficulty, breathing problem, dib = breathlessness
 exertional breathlessness, soboe, sobe, DOE, dyspnoea on exertion, exertional dyspnoea
 orthopnoea = breathlessness when lying flat
 paroxysmal nocturnal dyspnoea, pnd = waking up breathless
cough, coughing
 productive cough
 dry cough
sputum, phlegm
wheeze, wheezing, wheezy, bronchospasm
stridor
snoring, snore
hiccups
choking
palpitations, palpitation, racing heart, heart racing = a racing or thumping heartbeat
loss of consciousness, LOC, unconscious, unresponsive, blackout, blacked out, passed out
 syncope, fainted, fainting, ?faint, syncopal, vasovagal = fainting
collapse, collapsed
dizziness, dizzy, giddy, giddiness
 light-headedness, lightheaded, light headed, lightheadedness, presyncope
 vertigo, room spinning = a spinning feeling
fall, fell over, fell in, fallen over, fallen down, fallen off, ?fallen, fell down, fell off, fell from, fell at, fell on, tripped, ?fell
unsteadiness, unsteady, poor balance, ataxia, imbalance, off balance, ?balance
weakness
 limb weakness, arm weakness, leg weakness
 hemiparesis, hemiplegia, one sided weakness, left sided weakness, right sided weakness = weakness of one side
 facial droop, facial weakness
 foot drop
 paralysis, paralysed
numbness, numb, sensory loss, loss of sensation, reduced sensation
 saddle anaesthesia, saddle numbness
tingling, paraesthesia, pins and needles = pins and needles
tremor, shaking, shaky, tremulous
muscle cramps, muscle cramp, muscle spasm, cramp, cramping, spasm
twitching, fasciculation, myoclonus
stiffness
 morning stiffness
 neck stiffness, stiff neck, meningism, nuchal rigidity
limp, limping
speech difficulty, speech problem, ?speech
 slurred speech, dysarthria
 aphasia, dysphasia, word finding difficulty
confusion, confused, disorientated, disoriented, disorientation, altered mental status
drowsiness, drowsy, somnolence, sleepiness, sleepy
memory loss, memory problem, forgetful, forgetfulness, poor memory, amnesia, ?memory > cognitive test, cognitive impairment
poor concentration, brain fog
aura
nausea, nauseated, nauseous, feeling sick, n&v, n/v = feeling sick
vomiting, vomit, vomited, emesis, being sick, throwing up, n&v, n/v, d&v = being sick
diarrhoea, loose stools, loose motions, watery stools, d&v
constipation, constipated, faecal impaction, faecal loading
change in bowel habit, altered bowel habit, bowel habit, cibh > bowel
bloating, bloated, abdominal distension, distension
flatulence, belching, burping
indigestion, dyspepsia
heartburn, waterbrash > gastro-oesophageal reflux disease
dysphagia, difficulty swallowing, trouble swallowing, swallowing difficulty, swallowing problem, ?swallowing = difficulty swallowing
odynophagia, painful swallowing
early satiety
tenesmus
steatorrhoea, pale stools
jaundice, jaundiced, icterus, icteric, yellow skin > liver = yellowing of the skin
incontinence, incontinent, ?continence
 urinary incontinence, leaking urine, urine leakage < urinary symptoms
  stress incontinence, stress urinary incontinence
  urge incontinence
 faecal incontinence, bowel incontinence, soiling, encopresis
urinary symptoms, luts, lower urinary tract symptoms, waterworks > bladder
 dysuria, painful urination, burning on urination, pain passing urine = pain on passing urine
 urinary frequency
 urinary urgency
 nocturia = passing urine at night
 hesitancy, poor stream, weak stream, terminal dribbling
 polyuria
oliguria, anuria, reduced urine output
dark urine
vaginal discharge, pv discharge
urethral discharge, penile discharge
nipple discharge, galactorrhoea > breast
dyspareunia, painful sex
vaginal dryness
low libido, loss of libido, libido, sex drive
rash, skin eruption, exanthem > skin
 maculopapular rash, morbilliform rash
 non-blanching rash, petechiae, purpura, petechial rash, purpuric rash
itch, itching, itchy, pruritus, pruritic = itching
blister, blistering, vesicle, bullae, vesicular
redness, erythema, erythematous
dry skin, xerosis
photosensitivity
visual disturbance, vision problem, visual symptoms, vision changes > vision
 blurred vision, blurry vision
 double vision, diplopia
 loss of vision, vision loss, visual loss, sight loss
 floaters, flashes and floaters, photopsia
 visual field defect, hemianopia, scotoma
photophobia, light sensitivity
red eye > eye
watery eye, epiphora > eye
tinnitus, ringing in the ears > ear = ringing in the ears
ear discharge, otorrhoea > ear
runny nose, rhinorrhoea, coryza, coryzal, postnasal drip, post nasal drip > nose
blocked nose, nasal congestion, nasal obstruction, stuffy nose > nose
sneezing
loss of smell, anosmia
loss of taste, ageusia, dysgeusia, metallic taste
hoarseness, hoarse, dysphonia, voice change > larynx
dry mouth, xerostomia
bad breath, halitosis
globus
low mood, depressed mood, feeling down, tearful, ?mood > depression
anhedonia, loss of interest
hopelessness, hopeless
irritability, irritable
agitation, agitated, restlessness
aggression, aggressive behaviour, aggressive behavior, violent
mood swings, emotional lability
hallucinations, hallucination, hearing voices
delusions, delusion, paranoia, paranoid, delusional
nightmares, flashbacks
stress, stressed, burnout
poor sleep, sleep problem, sleep disturbance, trouble sleeping, ?sleep, ?sleeping > insomnia
# finding
pallor
cyanosis, cyanosed, cyanotic, blue lips
clubbing
tenderness, tender
guarding, rebound tenderness, peritonism
crackles, crepitations, creps, rales, rhonchi > lung
breath sounds, air entry > lung
tachypnoea, tachypnoeic > respiratory rate = fast breathing
hypoxia, hypoxaemia, hypoxic, desaturation, low oxygen > oxygen saturation = low oxygen
hypercapnia, co2 retention, co2 retainer
hepatomegaly, enlarged liver, hepatosplenomegaly > liver
splenomegaly, enlarged spleen, hepatosplenomegaly > spleen
bowel sounds
Murphy's sign
reflexes, hyperreflexia, areflexia, babinski, clonus
spasticity, hypertonia
hypotonia, floppy
rigidity, cogwheeling
bradykinesia
muscle wasting, muscle atrophy
gait
nystagmus
asterixis
straight leg raise, slr
range of movement, range of motion
crepitus
afebrile, apyrexial > temperature
`;
