/** Model-written. The name of a red-flag rule, then ways in which that emergency is described. */
export const EMERGENCIES = `
Chest pain that may be cardiac | Tight band around the chest for an hour, sweaty and sick | Ache in the jaw and arms at rest, clammy, looks grey | Central chest heaviness going down the arm, short of breath
Worsening angina | Angina coming on with less and less effort and now at night
Aortic dissection | Sudden ripping pain through the chest to the back, pulse weaker in one arm
Ruptured aortic aneurysm | Older man with sudden back and belly pain, collapsed, throbbing swelling in the abdomen
Pulmonary embolism | Suddenly out of breath with sharp pain on breathing in, racing pulse, after a long flight | Breathless and coughing blood a week after surgery
Deep vein thrombosis | One leg swollen, warm and tender, calf larger than the other, recent operation | Scan shows a clot in the deep veins of the leg
Acute limb ischaemia | Leg suddenly painful, white, cold and numb with pulses missing
Dangerous heart rhythm | Very fast broad complex rhythm on the ECG, dizzy | Pulse very slow with blackouts, heart block on the tracing
Collapse that may be cardiac | Fainted during exercise, loud murmur | Dropped to the floor unconscious out of the blue and injured his face
Acute heart failure | Fighting for breath, has to sit upright, frothy spit, crackles all over the lungs
Anaphylaxis | Minutes after eating, covered in hives, wheezing, lips swelling, vomiting | Throat closing and feeling faint after a sting or injection
Blocked upper airway | Child with harsh noisy breathing at rest, neck sucking in, getting tired | Sitting forward drooling, voice muffled, cannot swallow, high fever
Deep infection of the throat or neck | Tooth infection with hard swelling under the jaw, tongue lifted, cannot swallow saliva | Throat agony on one side, jaw barely opens
Severe asthma attack | Asthma attack, exhausted, chest quiet, too breathless to talk, inhaler failing
Severe breathing difficulty | Gasping for air, lips blue, can only say a word or two
Pneumothorax | Sudden stabbing pain on one side of the chest and breathless, breath sounds missing on that side
Stroke or TIA | Face dropped on one side, arm weak, speech slurred, came on suddenly | For twenty minutes the words came out wrong and the hand was useless, then recovered | Suddenly could not move one side of the body
Stroke at the back of the brain | Sudden spinning, falling to one side, seeing double, clumsy and slurring
Bleeding in or around the brain | Explosive pain in the back of the head like a blow, the worst ever, vomiting, stiff neck
Meningitis | Fever, terrible headache, stiff neck, light hurts the eyes, drowsy
Encephalitis | Feverish, acting strangely, fails to recognise family, had a fit
Raised pressure in the head | Headaches getting worse, waking from sleep with vomiting, swollen optic discs
Prolonged seizure | Still convulsing after ten minutes, one fit after another
Reduced consciousness | Found slumped and barely rousable, groans only to pain
Delirium | Usually sharp, today muddled, sleepy and talking nonsense
Cauda equina syndrome | Back pain, numb around the bottom and genitals, straining to pee or leaking | Sciatica in both legs, cannot feel the bladder filling
Spinal cord compression | Cancer patient with band of spinal pain and legs going weak, stumbling
Guillain-Barré syndrome | Weakness creeping up both legs over days, reflexes gone
Myasthenic crisis | Drooping eyelids, choking on fluids, weak neck and breathing getting harder
Giant cell arteritis | Elderly, new pain at the temple, scalp sore to comb, jaw tires on chewing, vision dimmed
Sudden loss of vision | Sight suddenly went in one eye, painless
Retinal detachment | Burst of new floaters and flickering lights, with a dark shadow spreading over the vision
Acute glaucoma | Agonising red eye, misty vision, rings around lights, vomiting
Red eye that threatens sight | Contact lens wearer with painful red eye and a white patch on the cornea
Orbital cellulitis | Feverish child, eye swollen closed and bulging, hurts to move the eye
Serious eye injury | Caustic liquid or flying metal went into the eye, vision blurred
Shingles near the eye | Band of blisters over the forehead, eyelid and nose with a red eye
Peritonitis | Sudden agonising belly pain, abdomen rigid, lying perfectly still
Appendicitis | Tummy pain moved from the middle to low on the right, off food, hurts to move
Bowel obstruction | Swollen belly, cramps, vomiting, bowels and wind stopped for days
Trapped hernia | Hernia stuck out, hard and very tender, being sick
Bleeding from the stomach | Threw up a large amount of blood, faint | Stools black and sticky like tar, pale and dizzy
Heavy rectal bleeding | Pouring blood and clots from the back passage, light-headed
Acute pancreatitis | Severe upper belly pain boring to the back with constant vomiting
Infection of the gallbladder or bile ducts | Turned yellow with shaking fevers and pain under the right ribs
Liver failure | Cirrhosis, now sleepy all day, rambling, with a flapping tremor
Severe colitis | Colitis flare with a dozen bloody motions a day, fever and fast pulse
Infected, blocked kidney | Loin pain from a stone, now with high fever and rigors
Urinary retention | Desperate but unable to pass any urine, bladder tense and painful
Testicular torsion | Teenager with sudden agony in one testicle, vomiting, testis pulled up
Priapism or trapped foreskin | Painful erection lasting many hours
Ectopic pregnancy | Missed period, sharp pain on one side of the pelvis, bleeding and faint
Pre-eclampsia | Late in pregnancy with a pounding headache, sparkles in the vision and swollen face
Bleeding in later pregnancy | Heavily pregnant, bleeding with constant pain and a hard womb
Reduced fetal movements | Pregnant near term and the baby has hardly kicked today
Preterm labour or broken waters | Thirty weeks pregnant with regular painful tightenings and fluid leaking
Bleeding after birth | Soon after delivery, flooding through pads with big clots, dizzy
Postpartum psychosis | New mother awake for days, elated, with bizarre beliefs about the baby
Seriously ill baby | Baby floppy, pale and mottled, weak cry, too sleepy to feed | Newborn went blue and limp
Child working hard to breathe | Infant grunting, ribs pulling in, too breathless to feed
Dehydrated child | Toddler vomiting for days, listless, sunken eyes, nappies dry
Intussusception | Baby screaming in bouts, knees drawn up, going pale, red jelly in the nappy
Pyloric stenosis | Month-old baby shooting vomit after each feed, ravenous and losing weight
Worrying jaundice in a baby | Baby still jaundiced at a month with chalky stools and dark urine
Limping child with fever | Feverish toddler screaming when the hip is moved, refuses to stand
Possible child abuse | Child with burns or bruises in odd places, brought late, and the parents' accounts conflict | Child says an adult at home hurts or touches them
Sexual assault or exploitation | Schoolgirl under sixteen having sex with a much older man who buys her gifts | Was forced to have sex last night
Risk of suicide | Sees no future, has settled his affairs, said goodbye and got the means to die | Has decided how and when she will kill herself
Risk to others | Intends to attack a named person and has a weapon
Acute psychosis or mania | Convinced people are plotting and poisoning him, barricaded indoors, stopped eating
Eating disorder with physical risk | Starving herself, emaciated, fainting, very slow pulse
Overdose | Swallowed several packets of tablets on purpose a few hours ago
Poisoning | Toddler found with an open bottle of an adult's pills, some missing | Drank a household chemical
Swallowed battery or magnets | Small child may have swallowed a coin battery
Carbon monoxide poisoning | Everyone in the house has headaches and sickness since the heater went on
Domestic abuse | Bruised face and neck, partner did it and threatens to kill her
Adult at risk | Frail elderly person dirty, starved and bruised, relative blocks carers and takes the money
Alcohol withdrawal with danger signs | Stopped drinking days ago, shaking, sweating, confused and seeing things
Sepsis | Infection with rigors, confusion, mottled skin, fast breathing and very little urine
Rash that does not fade | Feverish and ill with purple spots that stay when pressed
Necrotising infection | Skin infection racing up the limb, agonising, going black and crackling, looks toxic
Septic arthritis | One joint hot, swollen and impossible to move, with fever
Diabetic foot emergency | Diabetic foot wound stinking, toe going black, redness spreading
Severe drug rash | New medicine, then painful skin blistering and peeling off, lips and eyes raw
Diabetic ketoacidosis | Very thirsty, losing weight, vomiting, breathing deeply, breath smells sweet
Severe hypoglycaemia | On insulin, found sweaty, confused and then unconscious
Adrenal crisis | Takes steroids long term, vomiting them up, weak, faint with low blood pressure
Salt or calcium disturbance with symptoms | Cancer patient newly thirsty, constipated, drowsy and confused
Complication of an operation | Neck swelling fast with noisy breathing just after thyroid surgery | Days after bowel surgery, belly pain worsening with fever and racing pulse
Head injury with danger signs | Blow to the head, now vomiting again and again and getting drowsy
Possible broken neck or back | Crashed or fell heavily, neck pain with tingling weak arms
Major trauma | Hit by a car, pale, with belly pain and racing pulse
Broken hip | Old lady fell, cannot stand, leg short and rolled outwards
Compartment syndrome | Unbearable rising pain under a plaster cast, limb tight and numb
Serious burn or smoke inhalation | Large blistered scald over a child's chest and face | Rescued from a fire, hoarse and coughing soot
Possible lung cancer | Smoker coughing up blood for weeks and getting thinner
Possible bowel cancer | Older adult with months of looser stools, blood mixed in and weight falling
Possible cancer of the gullet or stomach | Food getting stuck more and more, weight dropping
Possible pancreatic cancer | Older adult gone yellow and itchy, painless, weight falling
Possible breast cancer | Hard fixed lump in the breast with puckered skin and a node in the armpit
Bleeding after the menopause | Vaginal spotting years after the periods ended
Possible ovarian cancer | Woman of sixty bloated daily for months, full quickly, waist growing
Possible bladder or kidney cancer | Older smoker passing painless red urine
Possible testicular cancer | Painless hard growing lump in a testicle
Possible melanoma | Mole growing, darkening and bleeding with a ragged edge
Possible cancer of the head or neck | Smoker hoarse for two months with a hard neck lump | Tongue ulcer that has stayed for weeks
Possible leukaemia | Child pale and exhausted with bruises everywhere, bone pain and a big spleen
Possible lymphoma | Drenching sweats, weight loss and rubbery glands growing in the neck
`;
