export const ANATOMY = `
# anatomy
heart, cardiac, myocardium, myocardial, cardiovascular system, ?ticker
 heart valve, ?valve, valvular
  aortic valve
  mitral valve, mitral
  tricuspid valve
  pulmonary valve, pulmonic valve
 left ventricle, lv, left ventricular, left heart
 right ventricle, right ventricular, right heart
 atrium, atria, left atrium, atrial
  atrial appendage, laa
  right atrium
 pericardium, pericardial
 coronary artery, coronary, LAD, rca, lcx, circumflex, left anterior descending, rcx, RIVA, obtuse marginal, diagonal branch, heart arteries
  left main stem
  right coronary artery
 interventricular septum, septal wall
blood vessel, vascular, circulation, vessel, vasculature
 artery, arterial
  aorta, aortic, infrarenal
  carotid artery, carotid, ica, neck artery
  pulmonary artery
  iliac artery
  femoral artery, sfa
  popliteal artery
  subclavian artery
  cerebral artery, mca, basilar artery, circle of willis
  renal artery > kidney
  hepatic artery > liver
  mesenteric artery, coeliac trunk, coeliac axis, coeliac artery > bowel
  vertebral artery
  radial artery
  tibial artery > leg
  temporal artery
 vein, venous
  vena cava, ivc, svc, caval, ?cava
  jugular vein
  portal vein
  pulmonary vein
  saphenous vein > leg
  femoral vein > leg
  popliteal vein > leg
  subclavian vein
  hepatic vein > liver
  splenic vein
  renal vein
lung, pulmonary, respiratory system, intrapulmonary, bipulmonary, pulmo
 pleura, pleural, subpleural
 bronchus, bronchi, bronchial, endobronchial, peribronchial
 lung lobe, upper lobe, middle lobe, lower lobe, lingula, RUL, RML, RLL, LUL, LLL, lung base, lung apex
 hilum, hilar, perihilar < chest
airway
trachea, windpipe, tracheal
chest, thorax, thoracic, intrathoracic, thoracal, hemithorax, intercostal
 chest wall
mediastinum, mediastinal, subcarinal, paratracheal
diaphragm, diaphragmatic, hemidiaphragm, subphrenic
abdomen, abdominal, abdo, tummy, belly, intraabdominal, epigastrium, epigastric, hypochondrium, iliac fossa, umbilicus, umbilical, periumbilical, navel
 omentum, omental, mesentery, mesenteric
 retroperitoneum, retroperitoneal, para aortic, paraaortic, aortocaval, interaortocaval, retrocaval
 flank, loin
peritoneum, peritoneal, intraperitoneal
oesophagus, oesophageal, gullet, food pipe, gastro oesophageal junction, gastroesophageal junction, goj = gullet
stomach, gastric, cardia
 gastric antrum, antrum, antral, pylorus, pyloric
bowel, intestine, intestinal, gut, gastrointestinal, gi, digestive tract, digestive system, enteric, ?digestion
 small bowel, small intestine, ileum, jejunum, ileal, jejunal, ileocaecal
  duodenum, duodenal
 colon, colonic, large bowel, colorectal, sigmoid, caecum, caecal, large intestine, rectosigmoid, splenic flexure, hepatic flexure, pericolic, paracolic, colon sigmoideum
  sigmoid colon
  ascending colon
  transverse colon
  descending colon
 rectum, rectal, back passage, anorectal, mesorectum, mesorectal, perirectal, pararectal
anus, anal, perianal
appendix, appendiceal
liver, hepatic, intrahepatic, hepatobiliary, hepatocellular, perihepatic, periportal, hepar
 liver lobe, hepatic lobe, liver segment, porta hepatis, lobe of liver
gallbladder, gall bladder, cystic duct, pericholecystic
bile duct, biliary, common bile duct, hepatic duct, choledochal, ampulla of vater, papilla of vater, ductus choledochus, bile tract, DHC
pancreas, pancreatic, peripancreatic
 pancreatic head, head of the pancreas, pancreatic tail, uncinate process, tail of the pancreas, pancreatic body
spleen, splenic, lienal
kidney, renal, perinephric, nephrological, pararenal, perirenal
 renal pelvis, calyx, calyces
prostate, prostatic, periprostatic
uterus, womb, uterine, myometrium, myometrial, intrauterine = womb
 endometrium, endometrial = womb lining
cervix, neck of the womb, endocervical, endocervix = neck of the womb
ovary, ovarian, adnexa, adnexal, adnexae
fallopian tube, tubal
vagina, vaginal
perineum, perineal
placenta, placental
breast, nipple, mammary, mamma, areola
thyroid gland, thyroid, thyroidal
parathyroid gland, parathyroid
adrenal gland, adrenal, suprarenal, adrenocortical
pituitary gland, pituitary, hypophysis, sella, sellar, suprasellar, hypophyseal
thymus, thymic
lymph node, nodal, lymph gland, lymphatic, LN, lymphonodal, ?nodes, ?glands
bone marrow, marrow
brain, cerebral, intracranial, intracerebral, cerebrum, central nervous system, cns, supratentorial, infratentorial, subcortical
 cerebellum, cerebellar
 brainstem, brain stem, pons, pontine, midbrain, medulla oblongata
 frontal lobe, frontoparietal, frontotemporal
 temporal lobe, temporoparietal, hippocampus, hippocampal
 parietal lobe
 occipital lobe
 basal ganglia, thalamus, thalamic, caudate, putamen, internal capsule
 white matter, periventricular, corpus callosum
 cerebral ventricle, lateral ventricle, third ventricle, fourth ventricle, ventricular system
spinal cord, myelon, conus medullaris, intramedullary, thoracic cord, cervical cord
nerve, neural, ?nervous system
 median nerve
 ulnar nerve
 sciatic nerve
 facial nerve
 trigeminal nerve
 recurrent laryngeal nerve, recurrent nerve
 brachial plexus
head, scalp
face, facial, cheek, forehead, chin, temple
eye, ocular, ophthalmic, eyeball, orbit, orbital, periorbital, conjunctiva, conjunctival, sclera, sclerae, intraocular
 retina, retinal, macula, macular, fovea, back of the eye
 cornea, corneal
 optic nerve, optic disc
 eyelid, eye lid
 pupil, pupillary
vision, eyesight, sight
ear, aural, pinna, mastoid, auditory canal
 eardrum, tympanic membrane, ear drum
 cochlea, inner ear, middle ear, ear canal
hearing
nose, nasal, nostril, nares, turbinate
paranasal sinus, sinuses, maxillary sinus, frontal sinus, ethmoid, sphenoid sinus
mouth, lip, palate, oral cavity, oral mucosa, buccal mucosa
 tongue
 tooth, teeth, dental, incisor, dentition
 gums, gingiva, gingival
salivary gland, parotid, submandibular gland
throat, pharynx, pharyngeal, oropharynx, oropharyngeal, nasopharynx, nasopharyngeal, hypopharynx
 tonsil, tonsillar
 adenoids
larynx, voice box, vocal cord, laryngeal, vocal fold, glottis, glottic, epiglottis
neck, supraclavicular, nuchal
skin, cutaneous, dermal, integument, epidermis, dermis, dermatological
hair
nail, toenail, fingernail, subungual
muscle, muscular, musculature
 psoas
 quadriceps
 hamstring
 deltoid
 biceps
 triceps
 gastrocnemius
tendon
 Achilles tendon, achilles
 rotator cuff, supraspinatus, infraspinatus, subscapularis > shoulder
ligament, ligamentous
cartilage, chondral
bone, bony, skeletal, osseous, skeleton
 skull, cranium, calvarium, calvarial
 jaw, mandible, mandibular, maxilla
 rib, costal, ribcage
 sternum, breastbone, sternal
 clavicle, collarbone, clavicular, collar bone
 scapula, shoulder blade, scapular
 humerus, humeral
 femur, femoral, thigh bone
 tibia, tibial, shinbone, shin bone
 fibula, fibular
 patella, kneecap, patellar, knee cap > knee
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
spine, spinal, vertebra, vertebrae, vertebral, ?back, backbone, paravertebral, paraspinal, thoracolumbar
 cervical spine, c spine, cervical vertebra, C5, C6, C7
 thoracic spine, thoracic vertebra, T5, T6, T7, T8, T9, T10, T11, T12, Th1, Th2, Th3, Th4, Th5, Th6, Th7, Th8, Th9, Th10, Th11, Th12, t spine
 lumbar spine, lumbar, lower back, lumbosacral, lumbar vertebra, L1, L2, L3, L4, L5, l spine, low back
 sacrum, sacral, coccyx, sacroiliac, tailbone, presacral
 intervertebral disc
pelvis, pelvic, pouch of douglas
groin, inguinal
buttock, gluteal
axilla, armpit, axillary
joint, articular, intra articular, intraarticular, periarticular
 shoulder, glenohumeral, acromioclavicular, acromion, subacromial
 elbow, olecranon, antecubital fossa
 wrist
 hip, trochanter, trochanteric
 knee, popliteal fossa, patellofemoral
  meniscus, meniscal
 ankle
hand, palm, palmar, knuckle
 finger, fingertip
 thumb
foot, feet, forefoot, midfoot, hindfoot, plantar
 heel
 toe, hallux, big toe, great toe
meninges, meningeal, leptomeningeal, dura, dural, leptomeninges > brain
seminal vesicle > prostate
urinary tract, urinary system, urogenital, genitourinary, urological > kidney, bladder
 ureter, ureteric, ureteral, vuj, vesicoureteric junction
 bladder, vesical, intravesical, detrusor
 urethra, urethral
genitals, genital, genitalia, ?private parts
 testis, testes, testicle, testicular, scrotum, scrotal, epididymis, epididymal
 penis, penile, foreskin
 vulva, vulval, vulvar
limb, extremity
 arm, upper limb, upper extremity, forearm
 leg, lower limb, lower extremity
  thigh
  calf, calves
  shin, pretibial
soft tissue, subcutaneous tissue
`;
