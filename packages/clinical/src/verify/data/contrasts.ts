// The choices of a line, parted by `|`, exclude each other. The words of one choice agree. `_` joins those of a phrase.

/** A statement may make one of these choices only if a source does. */
export const STATED_CONTRASTS = `
left lt | right rt | bilateral bilaterally bilat bibasal both_sides
mother mum mom maternal | father dad paternal | sister | brother | aunt | uncle | cousin | son | daughter | wife husband spouse partner | grandmother | grandfather | friend
improve improvement better brighter easing settling resolving relief relieved recover respond | worse worsen deteriorate deterioration progress progression | stable steady unchanged constant same
increase inc raise rise rose risen high higher elevate elevation doubled doubling climbed uptitrate up_to | decrease reduce reduction lowered low fall fell fallen drop halve cut down_to | normal normalised unremarkable nad wnl nl satisfactory reassuring in_range within_range within_reference_range | abnormal deranged
good well_controlled adequate | poor poorly inadequate labile suboptimal
benign | malignant
regular reg | irregular irreg irregularly
mild mildly slight slightly minor minimal trace trivial | moderate moderately | severe severely marked markedly
positive pos grew yielded | negative neg
succeeded successful successfully | failed unsuccessful
missed skipped omitted forgot forgets left_out dna | on_time
approved granted | rejected
admitted hospitalised
died
resolved cured
recurred relapsed
referred
removed
quit
non`;

/** A statement may infer one of these choices, but not against a source. */
export const INFERABLE_CONTRASTS = `
stop discontinue cease withhold withheld hold held | continue cont start commence begin restart resume
completed finished | broken_off abandoned interrupted
resolved settled healed gone subsided cleared | persists persistent ongoing continues
current active | former ex resolved inactive remission
accepted consented | declined refused
gain gained | lost lose
passed | failed
moderately | poorly
stable | unstable
sensitive susceptible | resistant
controlled | uncontrolled flaring
intact preserved | impaired lost
patent | occluded blocked
complete completely full fully | partial partly partially incomplete
acute | chronic
paroxysmal | permanent
transient temporary temporarily | permanent permanently lifelong
provoked provocation | unprovoked
complicated | uncomplicated
displaced | undisplaced nondisplaced
small tiny | large big
upper | middle | lower
above | below beneath
anterior | posterior | superior | inferior | medial | lateral
proximal | distal
internal | external
ascending | descending
cervical | thoracic | lumbar
frontal | parietal | temporal | occipital
mitral | aortic | tricuspid
arterial artery | venous vein
systolic holosystolic pansystolic | diastolic
inspiratory inspiration | expiratory expiration
obstructive obstruction | restrictive restriction
dry | productive
sensorineural | conductive
sensory | motor
axonal | demyelinating
ischaemic | haemorrhagic
focal | generalised diffuse
viral | bacterial | fungal
clear serous | bloody | purulent
open laparotomy thoracotomy | laparoscopic laparoscopically thoracoscopic keyhole
general | spinal | local topical
elective | emergency
nasogastric | nasojejunal
sutured stitched | glued glue | stapled
cemented | uncemented
mechanical | bioprosthetic
type_1 type_i | type_2 type_ii | type_3 type_iii | type_4 type_iv
ii | iii | vi | vii | viii
male | female`;
