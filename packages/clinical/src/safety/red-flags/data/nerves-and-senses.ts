export const NERVE_AND_SENSE_RULES = `
Stroke or TIA [urgent]
  New weakness or speech trouble may be a stroke, even if it has passed; treatment depends on time.
  named: stroke, transient ischaemic attack
  when: FAST positive
  when: passing one-sided weakness + (sudden onset, brief episode, passing speech disturbance, passing facial droop, started recently)
  when: passing facial droop + (passing limb weakness, passing speech disturbance)
  when: passing facial droop + sudden onset + without (facial nerve palsy, numbed by a dentist)
  when: passing speech disturbance + (sudden onset, brief episode, passing limb weakness, passing one-sided numbness, started recently) + without drunk
  when: passing sudden limb weakness + without (injury, slept on a limb)
  when: passing one-sided numbness + sudden onset + without ordinary headache
  when: passing limb weakness + passing speech disturbance
  when: speech disturbance + (vertigo, unsteadiness, double vision) + without drunk
  when: passing facial droop + (brief episode, started recently) + without (facial nerve palsy, numbed by a dentist, found harmless)
  unless: long-standing deficit, as on earlier occasions

New deficit after an earlier stroke [urgent]
  A sudden change from the usual deficit may be another stroke.
  when: long-standing deficit + (sudden limb weakness, sudden speech disturbance)

Stroke at the back of the brain [urgent]
  Vertigo with these signs may come from the brainstem or cerebellum.
  when: vertigo + brainstem sign
  when: (vertigo, vomiting) + unsteadiness + sudden onset + (headache, neck pain, known atrial fibrillation)
  when: unsteadiness + (one-sided numbness, double vision, trouble swallowing) + without (long-standing deficit, drunk)

Torn neck artery [urgent]
  Neck pain with a droopy eyelid or brainstem signs may be a dissection, which can cause a stroke.
  named: cervical artery dissection
  when: neck pain + (droopy eyelid, brainstem sign) + (headache, sudden onset, injury)
  when: neck pain + droopy eyelid + (faintness, vertigo, speech disturbance, unequal pupils)
  when: neck pain + speech disturbance + (faintness, vertigo)

Bleeding in or around the brain [urgent]
  A sudden, severe headache is a bleed until shown otherwise.
  named: subarachnoid haemorrhage, intracranial haemorrhage
  when: thunderclap headache
  when: sudden headache + (dislike of light, severe headache, stiff neck, collapse, drowsiness, on an anticoagulant)
  when: sudden headache + vomiting + without ordinary headache
  when: (severe headache, new headache) + on an anticoagulant + without ordinary headache

Meningitis [urgent, overt]
  Fever with a stiff neck or dislike of light may be meningitis.
  named: meningitis
  when: fever + stiff neck
  when: fever + headache + dislike of light
  when: headache + stiff neck + (dislike of light, drowsiness, confusion) + without ordinary headache

Encephalitis [urgent, overt]
  Fever with changed behaviour or seizures may be an infection of the brain.
  named: encephalitis
  when: fever + (personality change, seizure, speech disturbance) + age 6+ + without febrile convulsion
  when: fever + headache + (confusion, drowsiness)

Raised pressure in the head [urgent]
  These signs may mean a mass, a clot in a vein or fluid inside the skull.
  named: raised intracranial pressure, cerebral venous thrombosis
  when: headache + (signs of organ damage, unequal pupils)
  when: pressure headache + (vomiting, personality change, unsteadiness, double vision, limb weakness) + without ordinary headache
  when: new headache + (personality change, seizure, one-sided weakness, double vision, unsteadiness, known cancer)
  when: headache + drowsiness + vomiting

Blocked brain shunt [urgent]
  Headache, vomiting or drowsiness with a shunt may mean that it has blocked.
  when: brain shunt + (drowsiness, vomiting, new headache, severe headache, fever, seizure)

Third nerve palsy [urgent]
  A droopy eyelid with a large pupil may be an aneurysm about to bleed.
  when: droopy eyelid + unequal pupils

Prolonged seizure [urgent, overt]
  A seizure that lasts five minutes, or repeats without recovery, needs emergency treatment.
  named: status epilepticus
  when: prolonged seizure

First seizure [urgent]
  A first seizure needs urgent assessment and advice on driving.
  when: (first seizure, seizure just now) + without (known epilepsy, febrile convulsion)

Reduced consciousness [urgent, overt]
  The patient cannot be woken normally.
  when: unresponsive
  when: hard to wake
  unless: dying as expected, harmless spell in a child

Delirium [urgent, overt]
  Sudden confusion usually has a physical cause that needs finding today.
  named: delirium
  when: sudden confusion
  when: new confusion + (drowsiness, signs of infection, dehydration, agitation, psychotic symptoms)
  when: confusion + drowsiness + without known dementia
  when: found on the floor + (confusion, drowsiness, low temperature)

Cauda equina syndrome [urgent]
  Back pain with saddle numbness or bladder trouble needs a scan today to prevent lasting damage.
  named: cauda equina syndrome
  when: saddle numbness
  when: back pain + new loss of bladder or bowel control
  when: back pain + loss of bladder or bowel control + (sciatica, leg weakness, numb or weak limbs)
  when: sciatica in both legs + (leg weakness, numb or weak limbs, worsening)

Spinal cord compression [urgent]
  Spinal pain with weak legs, or new spinal pain with cancer, may be pressure on the cord.
  named: spinal cord compression
  when: (back pain, neck pain) + (weakness of both legs, spinal cord sign)
  when: known cancer + (back pain, neck pain) + (leg weakness, unsteadiness, numb or weak limbs, loss of bladder or bowel control, night pain, worsening, tender spine, severe pain)
  when: spinal cord sign + (numb or weak limbs, unsteadiness, known cancer)

Spinal infection or bleed [urgent]
  Back pain with fever, or after a spinal procedure, may be an abscess or clot beside the cord.
  named: spinal infection
  when: back pain + fever + (tender spine, injects drugs or immunosuppressed, leg weakness, recent spinal procedure)
  when: back pain + leg weakness + (recent spinal procedure, on an anticoagulant)
  when: back pain + tender spine + injects drugs or immunosuppressed + (chills, night pain, leg weakness)

Guillain-Barré syndrome [urgent]
  Weakness that climbs from the feet can reach the muscles of breathing.
  named: guillain-barre syndrome
  when: ascending weakness + (limb weakness, absent reflexes)
  when: weakness of both legs + absent reflexes
  when: numb or weak limbs + absent reflexes + worsening + without known diabetes
  when: ascending weakness + (unsteadiness, cannot bear weight)

Myasthenic crisis [urgent, overt]
  Trouble breathing or swallowing in myasthenia can turn into respiratory failure.
  named: myasthenic crisis
  when: known myasthenia + (weak breathing, breathlessness, trouble swallowing)
  when: (droopy eyelid, double vision) + trouble swallowing + (breathlessness, worsening)

Wernicke's encephalopathy [urgent]
  Confusion with unsteadiness or abnormal eye movements needs thiamine by injection now.
  named: wernicke's encephalopathy
  when: (known heavy drinking, repeated vomiting) + 2 of (confusion, unsteadiness, eye movement palsy)
  when: past weight-loss surgery + 2 of (confusion, unsteadiness, eye movement palsy)

Autonomic dysreflexia [urgent]
  Headache with high blood pressure after a spinal cord injury can cause a stroke.
  named: autonomic dysreflexia
  when: spinal cord injury in the past + headache + (raised blood pressure, sweating, flushing)
  when: spinal cord injury in the past + headache + blocked catheter

Giant cell arteritis [urgent]
  Without steroids today this can cause blindness.
  named: giant cell arteritis
  when: jaw pain on chewing + (headache, tender scalp or temple, reduced vision) + age 50+
  when: headache + tender scalp or temple + (new headache, reduced vision, double vision, raised inflammatory markers, polymyalgia rheumatica) + age 50+
  when: temporal headache + raised inflammatory markers + age 50+

Sudden loss of vision [urgent]
  Sudden loss of sight, even if it returns, needs an eye or stroke opinion today.
  named: retinal artery occlusion, optic neuritis
  when: passing sudden loss of vision + without ordinary headache

Retinal detachment [urgent]
  New flashes, floaters or a shadow may be a torn retina.
  named: retinal detachment
  when: curtain over vision
  when: flashes + floaters seen + without (long-standing deficit, found harmless)
  when: shower of floaters + without found harmless

Acute glaucoma [urgent, overt]
  A painful red eye with haloes or a hazy cornea can lose its sight within hours.
  named: acute angle-closure glaucoma
  when: (red eye, eye pain) + haloes
  when: eye pain + red eye + (vomiting, nausea)

Red eye that threatens sight [urgent]
  A red eye with pain and reduced vision, or with contact lenses, needs an eye opinion today.
  named: corneal ulcer, endophthalmitis
  when: (red eye, eye pain) + hard eye or cloudy cornea
  when: eye pain + red eye + (reduced vision, dislike of light, contact lenses, severe eye pain) + without cluster headache
  when: recent eye operation + eye pain + (reduced vision, red eye)

Orbital cellulitis [urgent, overt]
  Infection behind the eye threatens sight and can reach the brain.
  named: orbital cellulitis
  when: swollen eyelids + (bulging or fixed eye, double vision) + (fever, eye pain, signs of infection, reduced vision)

Serious eye injury [urgent]
  A chemical or penetrating injury needs washing out or repair at once.
  when: (chemical in the eye, penetrating eye injury)
  when: injury + (trapped eye muscle, bulging or fixed eye)

Shingles near the eye [urgent]
  Shingles of the eye or the tip of the nose can damage sight.
  when: shingles near the eye

Wet macular degeneration [caution]
  Straight lines that look bent need an eye opinion within days.
  when: distorted vision + (sudden onset, started recently, worsening)

Sudden deafness [urgent]
  Sudden hearing loss with a normal ear needs steroids within days.
  when: sudden deafness + without blocked ear

Mastoiditis [urgent, overt]
  Infection of the bone behind the ear can spread to the brain.
  named: mastoiditis
  when: swelling behind the ear + (ear pushed forward, fever)

Invasive outer ear infection [urgent]
  Severe ear pain with diabetes may be infection of the skull base.
  when: ear pain + (known diabetes, weak immune system) + (granulation in the ear, facial droop, night pain)

Pituitary apoplexy [urgent]
  A sudden headache with a pituitary tumour may be a bleed that threatens sight and cortisol.
  when: known pituitary tumour + (sudden headache, severe headache) + (double vision, reduced vision, vomiting, droopy eyelid)
`;
