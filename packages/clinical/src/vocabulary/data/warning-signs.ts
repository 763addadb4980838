export const WARNING_SIGNS = `
# condition, major-event
deep neck infection, ludwig's angina, ludwig angina, retropharyngeal abscess, parapharyngeal abscess, deep neck space infection < infection = a deep infection of the neck
severe asthma attack, acute severe asthma, life threatening asthma, near fatal asthma, severe asthma exacerbation, status asthmaticus < asthma attack
cervical artery dissection, carotid dissection, carotid artery dissection, vertebral artery dissection, vertebral dissection = a tear in a neck artery
spinal infection, epidural abscess, spinal abscess, spinal epidural abscess, vertebral osteomyelitis < infection
discitis < spinal infection
corneal ulcer, microbial keratitis, bacterial keratitis, dendritic ulcer < keratitis
delirium tremens, DTs, withdrawal seizure < alcohol withdrawal
agranulocytosis < neutropenia
Charcot foot, charcot arthropathy, acute charcot, charcot joint < diabetic foot
myxoedema coma, myxoedema crisis
# condition
ruptured aortic aneurysm, leaking aaa, leaking aneurysm, ruptured aneurysm, ruptured abdominal aortic aneurysm, symptomatic aaa
aortic dissection, dissecting aneurysm, type a dissection, type b dissection, acute aortic syndrome
acute limb ischaemia, acutely ischaemic leg, acutely ischaemic limb, ischaemic leg, ischaemic limb, ischaemic foot
airway obstruction, airway compromise, compromised airway, threatened airway
hypertensive emergency, accelerated hypertension, hypertensive encephalopathy
bowel perforation, perforated ulcer, perforated peptic ulcer, perforated duodenal ulcer, perforated diverticulitis, perforated appendix
strangulated hernia, strangulated inguinal hernia, strangulated femoral hernia, obstructed hernia
mesenteric ischaemia, bowel ischaemia, ischaemic gut, mesenteric infarction
testicular torsion, torted testis, twisted testicle
ovarian torsion, adnexal torsion, torted ovary, twisted ovary
necrotising fasciitis, nec fasc, necrotising soft tissue infection, gas gangrene
meningococcal disease, meningococcaemia, meningococcal sepsis, meningococcal septicaemia
septic arthritis, septic joint, septic knee, septic hip
child abuse, NAI, abusive head trauma, shaken baby, inflicted injury
neuroleptic malignant syndrome, NMS
serotonin syndrome, serotonin toxicity
thyroid storm, thyrotoxic crisis
cauda equina syndrome, CES
upper gastrointestinal bleeding, ugib, upper gi bleed
duodenal ulcer, bleeding du, perforated du
# test
glucose, sugar of #, sugar was #, sugar reading #, sugar level #, fsbg, fsg #, accu chek, accucheck, poc glucose, meter read #, meter reads #
magnesium, mag #, mg2 #
calcium, ca2 #
troponin, trop t, trop i
lithium level, Li #, lithium 12 hr level, lithium 12 hour level, lithium trough, li level, lithium concentration, lithium came back, lithium has come back
digoxin level, dig level, dig #, digoxin #, digoxin concentration, digoxin came back, digoxin has come back
vancomycin level, vanc trough, vanc level, vancomycin trough
paracetamol level, apap level
heart rate, tachy at #, tachy to #, tachycardic at #, tachycardic to #, brady to #, bradycardic at #, bradycardic to #
respiratory rate, breathing at #, tachypnoeic at #, tachypnoeic to #
oxygen saturation, satting #, saturating #, saturating at #, desaturated to #, desaturating to #, desat to #, desats to #
temperature, fever of #, fever to #, fever up to #, febrile at #, febrile to #, pyrexial at #, spiked to #, spiking to #
fever, fever of #, fever to #, fever up to #, febrile at #, febrile to #, pyrexial at #
`;
