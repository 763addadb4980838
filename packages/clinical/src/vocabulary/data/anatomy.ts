export const ANATOMY = `
# anatomy
heart, cardiac, myocardium, myocardial
 heart valve, ?valve
  aortic valve
  mitral valve, mitral
  tricuspid valve
 left ventricle, lv, left ventricular
 right ventricle, right ventricular
 atrium, atria, left atrium
 pericardium, pericardial
 coronary artery, coronary, LAD, rca, lcx, circumflex, left anterior descending
blood vessel, vascular, circulation
 artery, arterial
  aorta, aortic
  carotid artery, carotid
 vein, venous
lung, pulmonary
 pleura, pleural
 bronchus, bronchi, bronchial
airway
trachea, windpipe
chest, thorax, thoracic
mediastinum, mediastinal
diaphragm
abdomen, abdominal, abdo, tummy, belly
peritoneum, peritoneal
oesophagus, oesophageal, gullet = gullet
stomach, gastric
bowel, intestine, intestinal, gut, gastrointestinal, gi
 small bowel, small intestine, ileum, jejunum, ileal
  duodenum, duodenal
 colon, colonic, large bowel, colorectal, sigmoid, caecum, caecal
 rectum, rectal, back passage
anus, anal, perianal
appendix
liver, hepatic
gallbladder, gall bladder
bile duct, biliary, common bile duct
pancreas, pancreatic
spleen, splenic
kidney, renal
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
spine, spinal, vertebra, vertebrae, vertebral, ?back
 cervical spine, c spine
 thoracic spine
 lumbar spine, lumbar, lower back, lumbosacral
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
 toe, hallux
`;
