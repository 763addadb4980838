/** Harmless things that look like emergencies. */
export const HARMLESS_SIGNS = `
gas left by surgery: gas/air/pneumoperitoneum ~~ expected/normal/physiological ~~ laparoscopy/laparoscopic/laparotomy/post-op/postoperative/surgery
practice contractions: braxton-hicks | painless/irregular/occasional ~ tightenings/contractions ~~ stop/stops/settle/settles/ease/eases/go
stained by food or dye: it/just/only/from/after/ate/urine/wee/due-to/explained-by/turned-out .. $stain | $stain ~~ clear/normal/negative .. today/since/now/again | it/colour/mark/marks/stain/which wiped/wipes/washed/washes/rubbed/rubs off | -thought/thinks/assumed/wonders/blames/hoped/choked/choking ~~ $stain | pink .. once/when/after warm/warmed/warming
numbed by a dentist: dental/nerve/dentist ~ block/anaesthetic/injection/lidocaine ~~ wore/worn/wearing off
slept on a limb: slept/sleeping/lying/lay/leaning/sitting ~ on .. arm/elbow/hand/leg ~~ gone/resolved/settled/recovered | legs-crossed/cross-legged | from sitting/lying/sleeping on it
harmless spell in a child: breath-holding/night-terror/night-terrors/sleep-myoclonus/periodic-breathing/reflex-anoxic/acrocyanosis
swallowed blood: cracked/bleeding nipple/nipples | swallowed/swallowing .. blood ~~ <nosebleed>/maternal/dental/extraction
dying as expected: expected death/dying | comfort care/measures only | last days/hours of life | end-of-life ~ pathway/care-plan/comfortable/peaceful/settled | actively dying
all accounted for: all .. accounted-for | counted .. present/correct | none/nothing missing!
meningococcal disease: -meningococcal contact/contacts/prophylaxis
`;
