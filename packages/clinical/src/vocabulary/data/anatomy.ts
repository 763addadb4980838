export const ANATOMY = `
# anatomy
heart, cardiac, myocardium, myocardial
 heart valve, ?valve
  aortic valve
  mitral valve, mitral
  tricuspid valve
  pulmonary valve, pulmonic valve
 left ventricle, lv, left ventricular
 right ventricle, right ventricular
 atrium, atria, left atrium
  atrial appendage, laa
 pericardium, pericardial
 coronary artery, coronary, LAD, rca, lcx, circumflex, left anterior descending
 interventricular septum, septal wall
blood vessel, vascular, circulation
 artery, arterial
  aorta, aortic
  carotid artery, carotid
  pulmonary artery
  iliac artery
  femoral artery, sfa
  popliteal artery
  subclavian artery
  cerebral artery, mca, basilar artery
 vein, venous
  vena cava, ivc
  jugular vein
  portal vein
lung, pulmonary
 pleura, pleural
 bronchus, bronchi, bronchial
 lung lobe, upper lobe, middle lobe, lower lobe, lingula, RUL, RML, RLL, LUL, LLL, lung base, lung apex
 hilum, hilar, perihilar < chest
airway
trachea, windpipe
chest, thorax, thoracic
 chest wall
mediastinum, mediastinal
diaphragm
abdomen, abdominal, abdo, tummy, belly
 omentum, omental, mesentery, mesenteric
 retroperitoneum, retroperitoneal
 flank, loin
peritoneum, peritoneal
oesophagus, oesophageal, gullet = gullet
stomach, gastric
 gastric antrum, antrum, antral, pylorus, pyloric
bowel, intestine, intestinal, gut, gastrointestinal, gi
 small bowel, small intestine, ileum, jejunum, ileal
  duodenum, duodenal
 colon, colonic, large bowel, colorectal, sigmoid, caecum, caecal
 rectum, rectal, back passage
anus, anal, perianal
appendix
liver, hepatic
 liver lobe, hepatic lobe, liver segment, porta hepatis
gallbladder, gall bladder
bile duct, biliary, common bile duct
pancreas, pancreatic
 pancreatic head, head of the pancreas, pancreatic tail, uncinate process
spleen, splenic
kidney, renal
 renal pelvis, calyx, calyces
ureter, ureteric, ureteral
bladder
urethra, urethral
prostate, prostatic
testis, testes, testicle, testicular, scrotum, scrotal
penis, penile, foreskin
uterus, womb, uterine = womb
 endometrium, endometrial = womb lining
cervix = neck of the womb
ovary, ovarian, adnexa, adnexal
fallopian tube, tubal
vagina, vaginal
vulva, vulval, vulvar
perineum, perineal
placenta, placental
breast, nipple
thyroid gland, thyroid
parathyroid gland, parathyroid
adrenal gland, adrenal
pituitary gland, pituitary
thymus
lymph node, nodal, lymph gland
bone marrow, marrow
brain, cerebral, intracranial
 cerebellum, cerebellar
 brainstem
 frontal lobe, frontoparietal, frontotemporal
 temporal lobe, temporoparietal, hippocampus, hippocampal
 parietal lobe
 occipital lobe
 basal ganglia, thalamus, thalamic, caudate, putamen, internal capsule
 white matter, periventricular, corpus callosum
spinal cord
nerve
head, scalp
face, facial, cheek, forehead
eye, ocular, ophthalmic
 retina, retinal, macula, macular
 cornea, corneal
 optic nerve, optic disc
 eyelid
 pupil
vision, eyesight, sight
ear
 eardrum, tympanic membrane
 cochlea, inner ear, middle ear, ear canal
hearing
nose, nasal
paranasal sinus, sinuses
mouth, lip, palate
 tongue
 tooth, teeth, dental
 gums, gingiva
salivary gland, parotid, submandibular gland
throat, pharynx
 tonsil, tonsillar
 adenoids
larynx, voice box, vocal cord, laryngeal
neck
skin, cutaneous
hair
nail, toenail, fingernail
muscle, muscular
tendon
 Achilles tendon, achilles
 rotator cuff, supraspinatus
ligament
cartilage
bone, bony, skeletal
 skull
 jaw, mandible
 rib
 sternum, breastbone
 clavicle, collarbone
 scapula, shoulder blade
 humerus
 femur, femoral, thigh bone
 tibia, tibial
 fibula
 patella, kneecap
 radius > arm
  distal radius, distal radial < wrist
 ulna > arm
 scaphoid, carpal bone < wrist
 metacarpal, mcp joint < hand
 metatarsal, mtp joint, MTP < foot
 malleolus, malleolar, talus < ankle
 calcaneus, calcaneum, calcaneal < heel
 acetabulum, acetabular, femoral neck, femoral head < hip
 ilium, iliac crest, iliac bone, pubic ramus, pubic rami, ischium < pelvis
spine, spinal, vertebra, vertebrae, vertebral, ?back
 cervical spine, c spine, cervical vertebra, C5, C6, C7
 thoracic spine, thoracic vertebra, T5, T6, T7, T8, T9, T10, T11, T12, Th1, Th2, Th3, Th4, Th5, Th6, Th7, Th8, Th9, Th10, Th11, Th12
 lumbar spine, lumbar, lower back, lumbosacral, lumbar vertebra, L1, L2, L3, L4, L5
 sacrum, sacral, coccyx, sacroiliac
 intervertebral disc
pelvis, pelvic
groin, inguinal
buttock
axilla, armpit, axillary
joint
 shoulder
 elbow
 wrist
 hip
 knee
  meniscus, meniscal
 ankle
arm, upper limb, upper extremity, forearm
hand
 finger
 thumb
leg, lower limb, lower extremity
 thigh
 calf, calves
 shin
foot, feet
 heel
 toe, hallux, big toe, great toe
meninges, meningeal, leptomeningeal, dura, dural > brain
seminal vesicle > prostate
`;
