export const INJURIES = `
# condition, major-event < injury
fracture, fractured, fx, broken bone, broke, ?broken, ?break, ?break a bone, ?broken a bone, ?broken any bones, refracture > bone = a broken bone
 hip fracture, fractured neck of femur, neck of femur fracture, nof, fractured hip, broken hip, femoral neck fracture, intertrochanteric fracture, proximal femur fracture, proximal femoral fracture, pertrochanteric fracture, subtrochanteric fracture, subcapital fracture, intracapsular fracture, extracapsular fracture, fractured nof, nof fracture, broke her hip, broke his hip, ?break her hip, ?break his hip > hip = a broken hip
 wrist fracture, colles, distal radius fracture, distal radial fracture, broken wrist, fractured wrist, scaphoid fracture, radius fracture, smith's fracture, broke her wrist, broke his wrist, ?break her wrist, ?break his wrist < wrist injury > wrist = a broken wrist
 ankle fracture, broken ankle, fractured ankle, malleolar fracture, malleolus fracture, bimalleolar fracture, trimalleolar fracture, weber a, weber b, weber c, pilon fracture, broke her ankle, broke his ankle < ankle injury > ankle = a broken ankle
 vertebral fracture, compression fracture, wedge fracture, crush fracture, spinal fracture, broken back, vertebral body fracture, vertebral collapse, vertebral compression, collapsed vertebra, sintering fracture, burst fracture, endplate fracture, spine fracture, odontoid fracture, dens fracture, lumbar fracture > spine = a broken bone in the spine
 rib fracture, broken rib, fractured rib, flail chest, cracked rib, rib series fracture < chest injury > rib
 clavicle fracture, broken collarbone, fractured clavicle, clavicular fracture > clavicle
 arm fracture, broken arm, broke her arm, broke his arm > arm
  humeral fracture, humerus fracture, fractured humerus, supracondylar fracture, humeral head fracture, shoulder fracture > humerus
  forearm fracture, radial fracture, ulnar fracture
  elbow fracture, radial head fracture, olecranon fracture > elbow
 leg fracture, broken leg, broke her leg, broke his leg, lower leg fracture, tib fib fracture > leg
  femoral fracture, femur fracture, femoral shaft fracture, fractured femur > femur
  tibial fracture, tibia fracture, tibial plateau fracture, fractured tibia > tibia
  fibular fracture, fibula fracture > fibula
  patellar fracture, patella fracture < knee injury > patella
 hand fracture, metacarpal fracture, boxer's fracture, finger fracture, broken finger < hand injury > hand
 foot fracture, metatarsal fracture, calcaneal fracture, toe fracture, broken toe, broken foot < foot injury > foot
 pelvic fracture, pubic ramus fracture, pubic rami fracture, acetabular fracture, pelvic ring fracture > pelvis
 skull fracture, fractured skull < head injury > skull
 facial fracture, nasal fracture, broken nose, orbital fracture, mandibular fracture, broken jaw > face
 fragility fracture, osteoporotic fracture, insufficiency fracture, low trauma fracture, low impact fracture, minimal trauma fracture > osteoporosis
 stress fracture
 pathological fracture
 open fracture, compound fracture
 greenstick fracture, buckle fracture
 sternal fracture, sternum fracture
 scapular fracture
 sacral fracture
head injury, head trauma, head strike, hit her head, hit his head, banged her head, banged his head, knocked out, bump to the head, bang to the head, blow to the head, knock to the head, bumped her head, bumped his head, struck her head, struck his head, cranial trauma, ?hit the head, ?bang her head, ?bang his head > head
 concussion, concussed, post concussion syndrome, commotio cerebri, mild tbi, mtbi, postconcussive > brain
 traumatic brain injury, tbi, brain injury, craniocerebral trauma, cerebral contusion, brain contusion, diffuse axonal injury > brain
dislocation, dislocated, subluxation, luxation > joint
 shoulder dislocation, dislocated shoulder < shoulder injury > shoulder
 patellar dislocation < knee injury > patella
 hip dislocation, dislocated hip > hip
 elbow dislocation > elbow
 finger dislocation > finger
ligament injury, ligament tear, torn ligament > ligament
 cruciate ligament tear, acl, acl tear, acl rupture, anterior cruciate ligament, pcl tear, cruciate ligament rupture, acl injury < knee injury > knee
 collateral ligament injury, mcl tear, mcl sprain < knee injury > knee
meniscal tear, torn meniscus, meniscus tear, torn cartilage, meniscus lesion, meniscal lesion, meniscal injury, meniscus injury, bucket handle tear < knee injury > knee, meniscus
tendon rupture, tendon tear, torn tendon < rupture > tendon
 Achilles rupture, achilles tendon rupture, ruptured achilles > achilles tendon, ankle
 rotator cuff tear, supraspinatus tear, torn rotator cuff, rotator cuff rupture, cuff tear, supraspinatus rupture < shoulder injury > shoulder, rotator cuff
labral tear
major trauma, polytrauma, crush injury, multiple injuries, multiple trauma
splenic rupture, splenic laceration, ruptured spleen < rupture > spleen
stab wound, stabbed
gunshot wound, gsw, shrapnel
drowning, near drowning
electrical injury, electric shock, electrocution
smoke inhalation
poisoning, toxicity, poisoned, toxic ingestion, accidental ingestion
 overdose, overdosed, overdosage, self poisoning, ?too many tablets, ?too many pills
  paracetamol overdose, acetaminophen overdose
  opioid overdose, opiate overdose, heroin overdose
 carbon monoxide poisoning, carbon monoxide
 lead poisoning
 lithium toxicity, lithium intoxication < adverse drug reaction > lithium level
 digoxin toxicity, digitalis intoxication, digitalis toxicity < adverse drug reaction > digoxin level
# condition, self-limiting < injury
sprain, sprained, twisted ankle, distortion injury, supination trauma, inversion injury, rolled ankle
 ankle sprain, sprained ankle < ankle injury > ankle
muscle strain, pulled muscle, muscle tear, ?strain, strained muscle, muscular strain, torn muscle, hamstring strain, groin strain, calf strain > muscle
whiplash, neck strain, cervical strain, neck sprain > neck, cervical spine
sports injury
wound, surgical wound, incision site
 laceration, ?cut, gash, skin tear
 abrasion, graze
 puncture wound
haematoma, haematomata = a collection of blood
burn, scald, scalded, burnt, burn injury, thermal injury
 sunburn > skin
frostbite
bite, bitten
 dog bite > dog
 cat bite > cat
 insect bite, mosquito bite, spider bite
 tick bite
 snake bite
insect sting, sting, stung, bee sting, wasp sting > insect venom
needlestick injury, needlestick, needle stick, sharps injury
foreign body, metal fragment, swallowed object, ingested object
soft tissue injury
knee injury > knee
shoulder injury > shoulder
ankle injury > ankle
wrist injury > wrist
hand injury, finger injury > hand
foot injury, toe injury > foot
back injury > spine
chest injury, chest trauma, thoracic trauma > chest
abdominal injury, abdominal trauma > abdomen
# topic
accident > injury
 road traffic collision, rta, rtc, mva, mvc, car accident, car crash, road traffic accident, motor vehicle accident, motor vehicle collision, motorcycle accident, road accident, traffic accident, auto accident, motorbike accident, bicycle accident, bike accident, cycling accident, hit by a car, rear ended, ?crash, ?collision
 accident at work, work injury, workplace injury, workers compensation, occupational accident, work accident, industrial injury, work related injury > occupation
assault, assaulted, punched, mugged, beaten up > injury
`;
