export const INJURY_RULES = `
Head injury with thin blood [urgent]
  Even a mild head injury can bleed inside the skull when the blood is thinned.
  when: head injury + thin blood
  when: injury + thin blood + headache + (vomiting, drowsiness, confusion)

Head injury with danger signs [urgent]
  These signs after a head injury need a scan now.
  when: head injury + (repeated vomiting, drowsiness, confusion, seizure, unequal pupils, skull fracture sign, one-sided weakness, severe headache, speech disturbance)
  when: head injury + (collapse, memory gap) + (vomiting, new headache, high-energy injury, age 65+)
  when: injury + skull fracture sign
  when: high-energy injury + (memory gap, repeated vomiting, drowsiness)

Slow bleed after a head injury [urgent]
  Growing confusion or headache in the weeks after a fall may be a subdural bleed.
  when: (new confusion, drowsiness, personality change) + recent head injury
  when: (new confusion, drowsiness) + injury + on an anticoagulant
  when: new confusion + on an anticoagulant + (limb weakness, unsteadiness, headache)
  when: injury + thin blood + (one-sided weakness, leg weakness, personality change) + worsening

Possible broken neck or back [urgent]
  Spinal tenderness or numb limbs after an injury need the spine kept still and scanned.
  when: (injury, high-energy injury) + tender neck bones
  when: high-energy injury + (neck pain, back pain) + (numb or weak limbs, tender spine)
  when: injury + neck pain + numb or weak limbs + started recently
  when: injury + (neck pain, back pain) + rigid spine

Major trauma [urgent]
  An injury of this force can cause hidden bleeding.
  when: high-energy injury + (abdominal pain, chest pain, breathlessness, collapse, low blood pressure, fast pulse, confusion, cannot bear weight)
  when: injury + abdominal pain + (shoulder-tip pain, low blood pressure, poor circulation)
  when: injury + upper abdominal pain + shoulder-tip pain
  when: large spleen + (injury, abdominal pain, shoulder-tip pain) + (faintness, collapse, fast pulse)

Penetrating injury or amputation [urgent]
  The damage may be much deeper than the wound.
  when: (penetrating wound, severed part, injection under pressure)

Open or displaced fracture [urgent, overt]
  Bone through the skin, or a limb without pulse or feeling, needs surgery now.
  when: bone through the skin
  when: injury + deformed limb + (no pulse in the limb, cold pale limb, numb or weak limbs)

Broken hip [urgent]
  An older person who cannot stand after a fall may have broken the hip.
  when: shortened rotated leg
  when: injury + hip pain + cannot bear weight + age 60+
  when: injury + hip pain + deformed limb

Compartment syndrome [urgent, overt]
  Rising pain in a tense limb means that the muscle is losing its blood supply.
  named: compartment syndrome
  when: pain on stretching + (fracture or cast, tense limb, pain out of proportion)
  when: fracture or cast + pain out of proportion
  when: fracture or cast + tense limb + (severe pain, numb or weak limbs)

Serious burn or smoke inhalation [urgent]
  A deep or large burn, or one that involves the airway, needs a burns unit.
  when: (serious burn, smoke inhaled)

Electric shock or drowning [urgent]
  The heart or lungs can fail hours later.
  when: electric shock or drowning

Venomous bite [urgent]
  Venom can act over hours and may need antivenom.
  when: venomous bite

Deep infection of the hand [urgent]
  Infection of a tendon sheath or knuckle needs washing out today.
  when: infected finger tendon

Decompression illness [urgent]
  Symptoms soon after a dive need oxygen and a diving doctor now.
  when: recent dive + (numb or weak limbs, unsteadiness, breathlessness, confusion, joint pain)

Septal haematoma [urgent]
  Blood in the septum destroys the cartilage unless it is drained today.
  when: swollen nasal septum
`;
