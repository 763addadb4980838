export const INJURIES = `
# condition, major-event < injury
fracture, fractured, fx, broken bone, broke, ?broken, ?break, ?break a bone, ?broken a bone, ?broken any bones > bone = a broken bone
 hip fracture, fractured neck of femur, neck of femur fracture, nof, fractured hip, broken hip, femoral neck fracture, intertrochanteric fracture > hip = a broken hip
 wrist fracture, colles, distal radius fracture, distal radial fracture, broken wrist, fractured wrist, scaphoid fracture > wrist = a broken wrist
 ankle fracture, broken ankle, fractured ankle, malleolar fracture, malleolus fracture, bimalleolar fracture, trimalleolar fracture > ankle = a broken ankle
 vertebral fracture, compression fracture, wedge fracture, crush fracture, spinal fracture, broken back > spine = a broken bone in the spine
 rib fracture, broken rib, fractured rib, flail chest > rib
 clavicle fracture, broken collarbone, fractured clavicle, clavicular fracture > clavicle
 arm fracture, broken arm > arm
  humeral fracture, humerus fracture, fractured humerus, supracondylar fracture > humerus
  forearm fracture, radial fracture, ulnar fracture
  elbow fracture, radial head fracture, olecranon fracture > elbow
 leg fracture, broken leg > leg
  femoral fracture, femur fracture, femoral shaft fracture, fractured femur > femur
  tibial fracture, tibia fracture, tibial plateau fracture, fractured tibia > tibia
  fibular fracture, fibula fracture > fibula
  patellar fracture, patella fracture > patella
 hand fracture, metacarpal fracture, boxer's fracture, finger fracture, broken finger > hand
 foot fracture, metatarsal fracture, calcaneal fracture, toe fracture, broken toe, broken foot > foot
 pelvic fracture, pubic ramus fracture, pubic rami fracture, acetabular fracture > pelvis
 skull fracture, fractured skull < head injury > skull
 facial fracture, nasal fracture, broken nose, orbital fracture, mandibular fracture, broken jaw > face
 fragility fracture, osteoporotic fracture > osteoporosis
 stress fracture
 pathological fracture
 open fracture, compound fracture
 greenstick fracture, buckle fracture
head injury, head trauma, head strike, hit her head, hit his head, banged her head, banged his head, knocked out > head
 concussion, concussed, post concussion syndrome
 traumatic brain injury, tbi, brain injury > brain
dislocation, dislocated, subluxation > joint
 shoulder dislocation, dislocated shoulder > shoulder
 patellar dislocation > patella
ligament injury, ligament tear, torn ligament > ligament
 cruciate ligament tear, acl, acl tear, acl rupture, anterior cruciate ligament, pcl tear > knee
 collateral ligament injury, mcl tear, mcl sprain > knee
meniscal tear, torn meniscus, meniscus tear, torn cartilage > knee
tendon rupture, tendon tear, torn tendon > tendon
 Achilles rupture, achilles tendon rupture, ruptured achilles > achilles tendon
 rotator cuff tear, supraspinatus tear > shoulder
labral tear
major trauma, polytrauma, crush injury
splenic rupture, splenic laceration, ruptured spleen > spleen
stab wound, stabbed
gunshot wound, gsw, shrapnel
drowning, near drowning
electrical injury, electric shock, electrocution
smoke inhalation
poisoning, toxicity
 overdose, overdosed
  paracetamol overdose, acetaminophen overdose
  opioid overdose, opiate overdose, heroin overdose
 carbon monoxide poisoning, carbon monoxide
 lead poisoning
 lithium toxicity > lithium level
 digoxin toxicity > digoxin level
# condition, self-limiting < injury
sprain, sprained, twisted ankle
 ankle sprain, sprained ankle > ankle
muscle strain, pulled muscle, muscle tear, ?strain > muscle
whiplash > neck
sports injury
wound
 laceration, ?cut, gash, skin tear
 abrasion, graze
 puncture wound
haematoma = a collection of blood
burn, scald, scalded, burnt
 sunburn
frostbite
bite, bitten
 dog bite > dog
 cat bite > cat
 insect bite, mosquito bite, spider bite
 tick bite
 snake bite
insect sting, sting, stung, bee sting, wasp sting > insect venom
needlestick injury, needlestick, needle stick, sharps injury
foreign body, metal fragment
# topic
accident > injury
 road traffic collision, rta, rtc, mva, mvc, car accident, car crash, road traffic accident, motor vehicle accident, motor vehicle collision, motorcycle accident, road accident
 accident at work, work injury, workplace injury, workers compensation
assault, assaulted > injury
`;
