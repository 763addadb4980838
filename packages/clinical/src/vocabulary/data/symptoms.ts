export const SYMPTOMS = `
# symptom
pain, painful, ache, aching, sore, soreness, discomfort, ?hurt, hurts, painfulness, ?agony
 chest pain, chest discomfort, chest tightness, tight chest, chest pressure, chest heaviness, pain in the chest, CP, thoracic pain, retrosternal pain, substernal pain, precordial pain, chest ache, thoracic pressure, retrosternal pressure, pectanginal, tightness in the chest, pressure in the chest < cardiac symptoms > chest
  pleuritic pain, pleuritic chest pain, pleurisy
 abdominal pain, abdo pain, abd pain, tummy pain, tummy ache, stomach ache, stomach pain, belly pain, abdominal cramps, abdominal discomfort, abdominal complaints, abdominal ache, bellyache, stomach cramps, tummy cramps, abdominal cramping, pain in the abdomen, sore tummy, colicky pain, abdominal colic < gastrointestinal symptoms > abdomen = tummy pain
  epigastric pain, epigastric discomfort, epigastric burning, pain in the epigastrium
  right upper quadrant pain, ruq pain
  right iliac fossa pain, rif pain, rlq pain, right lower quadrant pain
  left iliac fossa pain, lif pain, llq pain, left lower quadrant pain
  suprapubic pain
  left upper quadrant pain, luq pain
  periumbilical pain
 loin pain, flank pain, kidney pain, renal angle pain, loin to groin pain > kidney
 pelvic pain > pelvis
 groin pain > groin
 back pain, backache, bad back, back problem, back trouble, dorsalgia, sore back, back ache, spinal pain < musculoskeletal symptoms > spine
  low back pain, lower back pain, lbp, lumbago, lumbar pain, lumbalgia, mechanical back pain, lumbar spine syndrome, lumbar strain, lumbosacral pain > lumbar spine
  thoracic back pain, upper back pain, mid back pain
 neck pain, cervicalgia, sore neck, cervical pain, cervical spine syndrome, neck ache < musculoskeletal symptoms > neck
 joint pain, arthralgia, polyarthralgia, aching joints, painful joints, joint ache, sore joints, joint complaints, joint symptoms < musculoskeletal symptoms > joint = joint pain
  knee pain, gonalgia, sore knee, painful knee, bad knee, knee trouble, knee problem > knee
  hip pain, coxalgia, sore hip, painful hip, bad hip, hip trouble, hip problem > hip
  shoulder pain, omalgia, sore shoulder, painful shoulder, shoulder trouble, shoulder problem > shoulder
  elbow pain > elbow
  wrist pain > wrist
  ankle pain > ankle
 hand pain > hand
  finger pain, thumb pain
 arm pain > arm
 foot pain, metatarsalgia > foot
  toe pain > toe
 heel pain > heel
 leg pain > leg
  calf pain, calf tenderness > calf
  claudication, intermittent claudication, claudicant, claudicating, ?leg pain on walking, ?leg pain when walking, window shopping disease > peripheral arterial disease, leg = leg pain on walking
  thigh pain > thigh
 muscle pain, myalgia, muscle ache, aching muscles, body aches, muscle soreness, sore muscles, muscular pain, muscle symptoms, muscular aches, muscle aching, aching limbs < musculoskeletal symptoms > muscle = aching muscles
 bone pain < musculoskeletal symptoms > bone
 nerve pain, neuropathic pain, neuralgia, dysaesthesia > nerve
 headache, cephalgia, head pain, cephalalgia, cephalea, head ache, sore head, HA > head
  thunderclap headache
 facial pain > face
  sinus pain, sinus pressure
 jaw pain > jaw
  jaw claudication, masticatory claudication > giant cell arteritis
 earache, otalgia, ear pain, ear ache, sore ear < ent symptoms > ear
 eye pain, painful eye < eye symptoms > eye
 sore throat, throat pain, painful throat, scratchy throat, pharyngalgia < ent symptoms > throat
 toothache, dental pain, tooth pain > tooth
 breast pain, mastalgia, mastodynia, breast tenderness, tender breasts, sore breasts > breast
 testicular pain, scrotal pain > testis
 anal pain, rectal pain, proctalgia > anus
 breakthrough pain
 rest pain, pain at rest
 night pain, nocturnal pain, pain at night
 buttock pain, gluteal pain > buttock
 rib pain, chest wall pain > chest wall
 mouth pain, sore mouth, sore tongue > mouth
fever, pyrexia, febrile, pyrexial, feverish, high temperature, fever of #, fever to #, fever up to #, febrile at #, febrile to #, pyrexial at #, raised temperature, elevated temperature, subfebrile, running a temperature, temperature spike < systemic symptoms > temperature, afebrile
rigors, rigor, chills, shivering, shaking chills, shivers, shivery < systemic symptoms > temperature
sweating, sweats, sweaty, diaphoresis, diaphoretic, clammy, perspiration, cold sweat
 night sweats, nocturnal sweating, sweating at night, drenching sweats < systemic symptoms
fatigue, tiredness, tired, lethargy, lethargic, tatt, exhaustion, exhausted, low energy, fatigued, asthenia, worn out, lack of energy, lassitude, listless, listlessness, adynamia, fatigability, weariness, ?energy level = tiredness
malaise, generally unwell, feeling unwell, feels unwell, under the weather, off colour, flu like symptoms, flu like illness < systemic symptoms
weight loss, lost weight, losing weight, cachexia, loss of weight, cachectic, emaciated, weight dropped, weight has dropped, ?lose weight, ?lost any weight, ?getting thinner, weight down < systemic symptoms > weight
weight gain, gained weight, put on weight, putting on weight, gaining weight, weight increase, increase in weight, ?gain weight, ?put weight on > weight
loss of appetite, poor appetite, reduced appetite, decreased appetite, anorexia, off food, inappetence, appetite loss, lack of appetite, appetite reduced, appetite poor, off her food, off his food, poor intake, eating less, diminished appetite, inappetent < appetite
thirst, polydipsia, thirsty
cold intolerance, feels the cold, feeling the cold, sensitivity to cold
heat intolerance
flushing
 hot flushes, hot flashes, hot flush, vasomotor symptoms < menopausal symptoms > menopause
swelling, swollen, puffy, puffiness
 oedema, oedematous, anasarca, ?water retention, ?fluid in the legs = swelling from fluid
  ankle swelling, swollen ankles, leg swelling, swollen legs, swollen leg, peripheral oedema, ankle oedema, pedal oedema, leg oedema, pitting oedema, lower extremity oedema, lower leg oedema, lower limb oedema, le oedema, swollen feet, puffy ankles, dependent oedema, pretibial oedema, bipedal oedema, ankles swollen, soa > leg, ankle
 calf swelling, swollen calf > calf
 joint swelling, swollen joint, joint effusion, knee effusion, swollen knee, knee swelling, fluid on the knee, water on the knee < musculoskeletal symptoms > joint
  synovitis, synovitic, synovialitis > inflammatory arthritis
 facial swelling, lip swelling, swollen lips, tongue swelling, swollen tongue, swollen face, periorbital oedema, facial oedema, throat swelling
 arm swelling, swollen arm > arm
lump, mass, ?growth, tumorous mass, mass lesion, space occupying lesion, space occupying process
 breast lump, breast mass > breast
 neck lump, neck mass > neck
 testicular lump, scrotal swelling, testicular mass > testis
 abdominal mass > abdomen
 lymphadenopathy, swollen glands, enlarged lymph nodes, adenopathy, lymph node enlargement, lymph node swelling, swollen lymph nodes, enlarged nodes, enlarged glands, lymphadenomegaly, palpable nodes, pathologically enlarged lymph nodes, lymph node conglomerate, bulky nodes > lymph node = swollen glands
 groin lump, groin swelling, inguinal swelling > groin
 axillary lump, axillary mass, armpit lump > axilla
 pelvic mass, adnexal mass, ovarian mass > pelvis
 lung mass, pulmonary mass > lung
 liver mass, hepatic mass > liver
 renal mass, kidney mass > kidney
 pancreatic mass > pancreas
bleeding, bleed, bled, haemorrhage, blood loss, haemorrhaging, haemorrhaged, ?haemorrhagic event, ?bleeding event, ?bleeding complication, ?haemorrhagic complication, rebleed, rebleeding, rebled > haematoma, heavy periods
 nosebleed, epistaxis, nose bleed, bleeding nose, bloody nose, nasal bleeding > nose
 haemoptysis, coughing up blood, coughing blood, blood in sputum, coughed up blood, blood stained sputum, bloody sputum, blood streaked sputum, blood tinged sputum, ?cough up blood < respiratory symptoms > lung = coughing up blood
 haematemesis, vomiting blood, coffee ground vomit, coffee ground emesis, vomited blood, blood in vomit, ?vomit blood, coffee ground vomiting, coffee ground vomitus < gastrointestinal bleeding > upper gastrointestinal bleeding = vomiting blood
 melaena, black stools, tarry stools, black stool, melaenic, ?black poo < gastrointestinal bleeding > upper gastrointestinal bleeding = black stools from bleeding
 rectal bleeding, pr bleeding, pr bleed, blood in stool, blood in the stool, haematochezia, brbpr, bloody stools, bleeding per rectum, blood pr, blood per rectum, peranal bleeding, anal bleeding, blood on wiping, blood on the paper, blood in poo, bleeding from the back passage, blood in faeces < gastrointestinal bleeding, gastrointestinal symptoms, bowel symptoms > rectum
 haematuria, blood in urine, blood in the urine, bloody urine, erythrocyturia, ?blood in his water, ?blood in the wee < urinary symptoms > urinalysis = blood in the urine
  visible haematuria, frank haematuria, gross haematuria, macroscopic haematuria, macrohaematuria
  microscopic haematuria, non visible haematuria, microhaematuria, nvh, dipstick haematuria
 vaginal bleeding, pv bleeding, pv bleed, spotting, bleeding pv, uterine bleeding, metrorrhagia > vagina
  postmenopausal bleeding, pmb, post menopausal bleeding
  intermenstrual bleeding, imb, breakthrough bleeding
  postcoital bleeding, pcb, post coital bleeding
 bleeding gums > gums
 haemoperitoneum, haemascos, intra abdominal bleeding, intraabdominal haemorrhage > abdomen
bruising, bruise, ecchymosis, contusion, bruised, ecchymoses
snoring, snore > sleep apnoea
hiccups
choking, choked, choke
loss of consciousness, LOC, unconscious, unresponsive, blackout, blacked out, passed out, lost consciousness, unconsciousness, tloc, passing out, blacking out, ?pass out, ?black out < consciousness
 syncope, fainted, fainting, ?faint, syncopal, vasovagal < cardiac symptoms > collapse, loss of consciousness = fainting
collapse, collapsed
dizziness, dizzy, giddy, giddiness, woozy, wooziness, ?funny turn
 light-headedness, lightheaded, light headed, lightheadedness, presyncope, near syncope, pre syncope, presyncopal, feeling faint, felt faint, orthostatic dizziness, postural dizziness
 vertigo, room spinning, vertiginous, spinning sensation < neurological symptoms = a spinning feeling
fall, fell over, fell in, fallen over, fallen down, fallen off, ?fallen, fell down, fell off, fell from, fell at, fell on, tripped, ?fell, falling over, slipped on, slipped and fell, found on the floor, long lie, fell twice, fell again, fell while, fell whilst, fell onto, fell backwards, fell forwards, fell out of bed, found on floor
weakness, loss of strength, reduced strength, reduced power, paresis, motor deficit, paretic > muscle power
 limb weakness, arm weakness, leg weakness, weak legs, weak arm, monoparesis < neurological symptoms, motor symptoms
  paraparesis
  tetraparesis, quadriparesis
 hemiparesis, hemiplegia, one sided weakness, left sided weakness, right sided weakness, hemiparetic, hemiplegic, unilateral weakness, hemisyndrome, hemiparalysis, weakness of one side < neurological symptoms, motor symptoms = weakness of one side
 facial droop, facial weakness, facial asymmetry, facial paresis, drooping mouth, drooping of the mouth < neurological symptoms
 foot drop, dropped foot, drop foot, foot dorsiflexion weakness, foot lifter weakness < neurological symptoms > foot
 paralysis, paralysed < neurological symptoms
muscle cramps, muscle cramp, muscle spasm, cramp, cramping, spasm, charley horse > muscle
twitching, fasciculation, myoclonus
stiffness
 morning stiffness < musculoskeletal symptoms > joint, inflammatory arthritis
 neck stiffness, stiff neck, meningism, nuchal rigidity, meningismus, meningeal signs, meningeal irritation > meningitis
limp, limping
confusion, confused, disorientated, disoriented, disorientation, altered mental status, muddled, AMS, altered mentation, confusional state, mental status change
drowsiness, drowsy, somnolence, sleepiness, sleepy, somnolent, oversedation, over sedated, groggy, grogginess, obtunded, stupor, stuporous, soporous, reduced vigilance, hard to rouse, sopor, vigilance reduction, decreased vigilance < consciousness
memory loss, memory problem, forgetful, forgetfulness, poor memory, amnesia, memory impairment, memory difficulty, memory decline, memory lapses, memory deficit, memory disturbance, memory concerns, memory issues, amnestic, short term memory, ?forgetting things, amnesic, mnestic deficit, mnestic disorder, memory complaints < memory > cognitive test, cognitive impairment
poor concentration, brain fog, difficulty concentrating, trouble concentrating, concentration difficulties, concentration problems, impaired concentration, concentration disorder
odynophagia, painful swallowing, pain on swallowing < swallowing
jaundice, jaundiced, icterus, icteric, yellow skin, yellow eyes, subicterus, subicteric > liver = yellowing of the skin
incontinence, incontinent, doubly incontinent < continence
 urinary incontinence, leaking urine, urine leakage, incontinent of urine, incontinence of urine, bladder leakage, urinary leakage, leaks urine, bladder weakness, weak bladder, ?wetting, ?bladder control, wets herself, wets himself, wet herself, wet himself, involuntary loss of urine, daytime wetting < urinary symptoms > bladder
  stress incontinence, stress urinary incontinence, sui
  urge incontinence
  mixed incontinence, mixed urinary incontinence
  overflow incontinence
 faecal incontinence, bowel incontinence, soiling, encopresis, stool incontinence, incontinent of faeces, incontinent of stool, anal incontinence, ?bowel control < bowel symptoms > bowel
urinary symptoms, luts, lower urinary tract symptoms, waterworks, voiding symptoms, storage symptoms, voiding dysfunction, voiding difficulty, micturition problems, micturition disorder, micturition complaints, urinary complaints, urinary problems, bladder symptoms, bladder problem, bladder trouble, difficulty passing urine, difficulty urinating, trouble urinating, ?passing urine, ?passing water, ?peeing, ?weeing, ?urinating, ?urination, ?water works > bladder
 dysuria, painful urination, burning on urination, pain passing urine, alguria, stinging on passing urine, burning micturition, burning with urination, pain on urination, pain on passing urine, painful micturition, burning when passing urine, strangury, dysuric = pain on passing urine
 urinary frequency, pollakiuria, pollakisuria, frequent urination, frequency of micturition, frequency and urgency
 urinary urgency, frequency and urgency, urge to urinate
 nocturia, nycturia, up at night to pass urine, nighttime urination, ?getting up at night, nocturic = passing urine at night
 hesitancy, poor stream, weak stream, terminal dribbling, poor flow, slow stream, weak flow, weak urinary stream, post void dribbling, straining to void
 polyuria, polyuric
oliguria, anuria, reduced urine output, oliguric, anuric, low urine output, poor urine output, decreased urine output > urine output
dark urine
vaginal discharge, pv discharge, fluor vaginalis, leukorrhoea > vagina
urethral discharge, penile discharge
nipple discharge, galactorrhoea > breast
dyspareunia, painful sex, painful intercourse, pain during sex, pain with intercourse < sexual function
low libido, loss of libido, libido, sex drive < sexual function
rash, skin eruption, exanthem, exanthema, efflorescence, exanthematous > skin
 maculopapular rash, morbilliform rash, maculopapular, maculopapular exanthema, morbilliform
 non-blanching rash, petechiae, purpura, petechial rash, purpuric rash
itch, itching, itchy, pruritus, pruritic, itchiness > skin = itching
blister, blistering, vesicle, bullae, vesicular
redness, erythema, erythematous, reddening, reddened, inflamed skin
dry skin, xerosis > skin
photosensitivity
sneezing > nose
loss of smell, anosmia, hyposmia, olfactory dysfunction, ?sense of smell
loss of taste, ageusia, dysgeusia, metallic taste, taste disturbance, altered taste, taste changes, taste disorder, ?sense of taste
dry mouth, xerostomia > mouth
bad breath, halitosis
globus > throat
agitation, agitated, restlessness, psychomotor unrest, inner unrest
aggression, aggressive behaviour, aggressive behavior, violent, combative, physically aggressive, verbally aggressive, anger outbursts, ?anger, ?violence < behaviour
nightmares, vivid dreams, bad dreams
flashbacks, intrusive memories > post-traumatic stress disorder
stress, stressed, burnout, stressful, stressor, overwhelmed, psychological distress, emotional distress
poor sleep, sleep problem, sleep disturbance, trouble sleeping, sleeping badly, sleeping poorly, sleeps poorly, disturbed sleep, broken sleep, difficulty sleeping, sleep difficulties, sleeping problems, difficulty falling asleep, trouble falling asleep, night waking, sleeps badly, slept badly, slept poorly, unable to sleep, unrefreshing sleep, difficulty staying asleep, sleep maintenance disorder, frequent waking, sleepless < sleep > insomnia
bowel movements, bowel motions, bowels open, bowels opening, opening bowels, stool frequency, stools per day, stools a day, defecation, bowel function, stooling, ?stools, ?poo, ?motions, bowel habit, bowels opened, bowels regular, bowel action, bowel frequency, stool habit, stool consistency, stool behaviour, ?bowels > bowel, bowel symptoms, bristol stool scale
scalp tenderness, temporal tenderness, tender scalp < tenderness > giant cell arteritis
exercise tolerance, exercise capacity, effort tolerance, exercise intolerance, physical capacity, physical resilience, ?stamina > exercise
increased appetite, hyperphagia, polyphagia < appetite
regurgitation of food, possetting, spitting up
giving way, gives way, gave way, joint instability > joint
joint locking, locked knee, knee locking > joint
cold extremities, cold feet, cold hands, cool peripheries
aspiration of food, aspirating, silent aspiration, aspiration risk, aspiration event, aspiration of fluids, risk of aspiration, microaspiration > dysphagia
nervousness, on edge, jumpy, anxious, feeling tense > anxiety
gastrointestinal symptoms, gi symptoms, digestive symptoms, gastrointestinal complaints, abdominal symptoms, ?tummy trouble, ?gut symptoms, ?stomach symptoms
 nausea, nauseated, nauseous, feeling sick, n&v, n/v, queasy, felt sick, feels sick = feeling sick
 vomiting, vomit, vomited, emesis, being sick, throwing up, n&v, n/v, d&v, threw up, retching, vomitus, ?throw up, vomits = being sick
 diarrhoea, loose stools, loose motions, watery stools, d&v, diarrhoeal, loose bowels, loose bowel movements, liquid stools, runny stools, runny poo, loose poo < bowel symptoms > bowel
 constipation, constipated, faecal impaction, faecal loading, obstipation, hard stools, coprostasis, straining at stool, bunged up, bno, bowels not open, bowels not opened, obstipated < bowel symptoms > bowel
 change in bowel habit, altered bowel habit, cibh, stool irregularities, irregular bowel movements, altered bowels, change of bowel habit, bowel habit change, changed bowel habit, changes in bowel habit < bowel symptoms > bowel
 bloating, bloated, abdominal distension, distension, meteorism, distended abdomen, abdominal fullness, abdominal swelling, increased abdominal girth, ?swollen tummy > abdomen
 flatulence, belching, burping, flatus, trapped wind, gassy, eructation
 indigestion, dyspepsia, dyspeptic, upset stomach, stomach upset, gi upset, gastrointestinal upset, gi intolerance, tummy upset > stomach
 heartburn, waterbrash, pyrosis, acid regurgitation, retrosternal burning, acid brash, reflux symptoms, reflux complaints > gastro-oesophageal reflux disease
 dysphagia, difficulty swallowing, trouble swallowing, swallowing difficulty, swallowing problem, swallowing disorder, impaired swallow, unsafe swallow, food sticking, difficulty in swallowing, problems swallowing, dysphagic, swallowing impairment, swallowing dysfunction, unable to swallow, food getting stuck, food gets stuck < swallowing > throat = difficulty swallowing
 early satiety
 tenesmus < bowel symptoms
 steatorrhoea, pale stools
 mucus in stool, mucous stools, mucus pr < bowel symptoms
 faecal urgency, bowel urgency, stool urgency < bowel symptoms
 bowel symptoms > bowel
respiratory symptoms, chest symptoms, breathing symptoms, pulmonary symptoms, respiratory complaints
 breathlessness, shortness of breath, short of breath, sob, dyspnoea, breathless, difficulty breathing, trouble breathing, breathing difficulty, breathing problem, dib, dyspnoeic, out of breath, puffed out, winded, air hunger, laboured breathing, difficulty in breathing, resting dyspnoea < breathing = breathlessness
  exertional breathlessness, soboe, sobe, DOE, dyspnoea on exertion, exertional dyspnoea, breathless on exertion, breathlessness on exertion, shortness of breath on exertion, short of breath on exertion, sob on exertion, exercise induced dyspnoea, stress dyspnoea, exertional sob < cardiac symptoms
  orthopnoea, ?breathless lying flat, ?breathless lying down, ?lie flat, orthopnoeic < cardiac symptoms = breathlessness when lying flat
  paroxysmal nocturnal dyspnoea, pnd < cardiac symptoms = waking up breathless
 cough, coughing, coughed, tussis
  productive cough, chesty cough, wet cough
  dry cough, tickly cough, non productive cough, nonproductive cough, irritable cough
  chronic cough, persistent cough
  nocturnal cough, night cough, night time cough
  barking cough
 sputum, phlegm, expectoration, catarrh
 wheeze, wheezing, wheezy, bronchospasm, sibilant, wheezed < breathing
 stridor, stridulous < breathing > airway
cardiac symptoms, heart symptoms, cardiac complaints, cardiovascular symptoms
 palpitations, palpitation, racing heart, heart racing, heart flutter, fluttering, skipped beats, missed beats, pounding heart, heart pounding, heart stumbling, palps > heart = a racing or thumping heartbeat
neurological symptoms, neurologic symptoms, neuro symptoms, neurological complaints, ?nerve symptoms, ?stroke symptoms > focal neurology
 unsteadiness, unsteady, poor balance, ataxia, imbalance, off balance, balance problem, balance disorder, loss of balance, ataxic, wobbly, off legs, disequilibrium, postural instability, gait instability, gait insecurity, unstable gait < balance > mobility, gait
 numbness, numb, sensory loss, loss of sensation, reduced sensation, hypoaesthesia, hypesthesia, sensory deficit, sensory disturbance, loss of feeling, decreased sensation, diminished sensation, altered sensation, hypaesthesia, hypaesthetic, hemihypaesthesia, sensitivity disorder, sensory disorder, insensate < sensation > neuropathy
  saddle anaesthesia, saddle numbness
 tingling, paraesthesia, pins and needles, paraesthesiae, tingly, prickling, formication < sensation > neuropathy = pins and needles
 tremor, shaking, shaky, tremulous, trembling, the shakes, jittery, tremulousness, shakiness < motor symptoms
 speech difficulty, speech problem, speech disorder, speech disturbance, speech impairment, difficulty speaking < speech
  slurred speech, dysarthria, slurring, dysarthric, slurred words, speech slurred, speech was slurred, speech is slurred
  aphasia, dysphasia, word finding difficulty, aphasic, dysphasic, word finding problems, word finding disorder, anomia, word finding, paraphasia, difficulty finding words
 aura
psychological symptoms, psychiatric symptoms, mental health symptoms, mood symptoms > mental health
 low mood, depressed mood, feeling down, tearful, feeling low, feels low, mood low, low in mood, sadness, depressive symptoms, depressive mood, dysphoria, dysphoric, tearfulness, crying spells, weepy < mood > depression
 anhedonia, loss of interest, loss of pleasure, lack of interest, loss of enjoyment, anhedonic, joylessness > depression
 hopelessness, hopeless
 irritability, irritable
 mood swings, emotional lability, labile mood, affective lability < mood
 hallucinations, hallucination, hearing voices, hallucinating, seeing things, hears voices, hallucinated, hallucinatory, hallucinate, ?hear voices, heard voices < psychotic symptoms
  auditory hallucinations
  visual hallucinations
 delusions, delusion, paranoia, paranoid, delusional, persecutory, ideas of reference < psychotic symptoms
?psychotic symptoms, ?psychotic features > psychosis
?menopausal symptoms, ?menopause symptoms > menopause
 vaginal dryness > vagina
ENT symptoms
 tinnitus, ringing in the ears, ringing ears, buzzing in the ears, ear noise > ear = ringing in the ears
 ear discharge, otorrhoea > ear
 runny nose, rhinorrhoea, coryza, coryzal, postnasal drip, post nasal drip > nose
 blocked nose, nasal congestion, nasal obstruction, stuffy nose > nose
 hoarseness, hoarse, dysphonia, voice change, husky voice, croaky, lost her voice, lost his voice, aphonia, dysphonic < voice > larynx, throat
 blocked ear, ear fullness, aural fullness > ear
eye symptoms, ocular symptoms > eye
 visual disturbance, vision problem, visual symptoms, vision changes, visual problem, visual change, vision disturbance, vision disorder, visual complaints, eyesight problem, ?trouble seeing > vision
  blurred vision, blurry vision, blurring, blurriness, hazy vision, cloudy vision, vision blurred, vision is blurred, vision blurry, blurring of vision
  double vision, diplopia, seeing double, double images < neurological symptoms
  loss of vision, vision loss, visual loss, sight loss, reduced vision, decreased vision, visual deterioration, deterioration of vision, worsening vision, amaurosis
  floaters, flashes and floaters, photopsia, flashing lights
  visual field defect, hemianopia, scotoma, visual field loss, visual field deficit, hemianopsia, quadrantanopia, tunnel vision < neurological symptoms
 photophobia, light sensitivity
 red eye > eye
 watery eye, epiphora > eye
 gritty eyes, foreign body sensation > eye
?systemic symptoms, ?systemic features, ?constitutional symptoms
?musculoskeletal symptoms, ?musculoskeletal complaints, ?msk symptoms
motor symptoms, motor features, motor signs
non-motor symptoms, nonmotor symptoms, non motor features > rem sleep behaviour disorder, loss of smell, constipation, postural hypotension, hallucinations
bulbar symptoms, bulbar dysfunction, bulbar signs, bulbar involvement, ?bulbar function > slurred speech, dysphagia, drooling
autonomic symptoms, autonomic dysfunction, autonomic features > autonomic neuropathy, postural hypotension, gastroparesis
# finding
pallor, pale skin, looks pale, pale conjunctivae
cyanosis, cyanosed, cyanotic, blue lips
clubbing
tenderness, tender, pressure pain, pain on palpation, pain on pressure, pressure sensitivity, pressure dolence, percussion pain, tapping pain
guarding, rebound tenderness, peritonism, defensive tension, rigid abdomen, peritonitic, muscular defence, muscular defense > abdomen
crackles, crepitations, creps, rales, rhonchi, crepitation, crackly > lung
breath sounds, air entry, lung sounds, vesicular breathing, vesicular breath sounds, chest clear, clear to auscultation, ctab, bronchial breathing > lung
tachypnoea, tachypnoeic, rapid breathing, fast breathing < breathing > respiratory rate = fast breathing
eupnoea, eupnoeic, breathing comfortably, unlaboured breathing < breathing
hypoxia, hypoxaemia, hypoxic, desaturation, low oxygen, hypoxaemic, desaturated, desaturating, low sats, low saturations, oxygen desaturation > oxygen saturation = low oxygen
hypercapnia, co2 retention, co2 retainer, hypercapnic, hypercarbia, co2 narcosis, hypercarbic > blood gas, respiratory failure
hepatomegaly, enlarged liver, hepatosplenomegaly, liver enlargement, palpable liver, liver edge > liver
splenomegaly, enlarged spleen, hepatosplenomegaly, splenic enlargement, palpable spleen > spleen
bowel sounds, peristalsis > bowel
Murphy's sign > gallbladder
reflexes, hyperreflexia, areflexia, babinski, clonus, dtrs, ankle jerks, knee jerks, plantar response, hyporeflexia, reflex status
spasticity, hypertonia, spastic, increased tone
hypotonia, floppy
rigidity, cogwheeling < motor symptoms
bradykinesia, bradykinetic < motor symptoms > parkinsonism, parkinson's disease
muscle wasting, muscle atrophy, amyotrophy, muscular atrophy > muscle
gait > mobility
nystagmus
asterixis > hepatic encephalopathy
straight leg raise, slr > sciatica
range of movement, range of motion, ROM, restricted movement, limited movement > joint
crepitus
afebrile, apyrexial, normothermic, defervescence, defervesced > temperature
orientation, orientated, fully oriented, oriented to person, alert and oriented, a&o, alert and orientated, oriented to time, oriented to place, oriented in all qualities, ?oriented > confusion
muscle power, muscle strength, motor strength, mrc grade, strength grade, motor power, full power, normal power, gross strength, ?strength in the legs, ?strength in the arms > muscle

# topic
swallowing, ?swallow, swallow function, deglutition, safe swallow, swallow safe, swallow intact, normal swallow > speech therapy, modified texture diet, choking, aspiration of food
continence, continent, ?bladder and bowel control > continence pads, urinary catheter, continence service, toilet training
sleep, sleeping, slept, sleep pattern, sleep quality > nightmares, snoring, sleep study, epworth score, sleep hygiene
?breathing, ?respiration, ?respiratory status > respiratory rate, breath sounds, oxygen saturation, breathing support
speech > speech therapy
?voice > vocal cord palsy, vocal cord nodule
memory, mnestic > cognitive test, cognitive impairment, memory clinic
mood, in good spirits > mood disorder, phq-9, anhedonia, mental state examination
?balance > romberg's sign, falls risk, gait, vertigo
sensory impairment > hearing loss, visual impairment, numbness
?sensation, ?sensory function, sensation intact, intact sensation, normal sensation, sensibility, light touch, pinprick > neuropathy
?coordination, finger nose test, finger to nose, heel shin > unsteadiness
?consciousness > level of consciousness, glasgow coma scale
appetite, eating well, eats well > early satiety
micturition, voiding, ?bladder function, ?urinary function > urinary symptoms, urinary catheter, post-void residual, urine output, urodynamics
?sexual function
?behaviour, ?behavior > agitation, wandering, impulsivity
`;
