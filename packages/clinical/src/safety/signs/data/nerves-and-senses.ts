export const NERVE_AND_SENSE_SIGNS = `
headache: headache/headaches/cephalgia/HA | $pain/pounding/splitting @ $head
thunderclap headache: thunderclap | worst .. <headache> | <headache> ~ worst ~ ever/life | <headache> ~ explosive/instantly/instantaneous/within-seconds/in-seconds/exploded/like-being-hit/like-hit/like-blow/like-kick/kicked/hammer/baseball-bat | <headache> ~~ peak/peaked/peaking/maximal/maximum .. seconds/minute/instantly/immediately/onset | -<headache> .. worst in/at/on/when/during | like/as-if/as-though ~ hit/smacked/struck/kicked/whacked/shot/explosion/exploded/bat/hammer/axe/cracked ~ $head | <headache> ~ $severe ~ $sudden | -worst <headache> of week/day/month
sudden headache: <headache> ~ sudden/suddenly/abrupt/abruptly/orgasm/intercourse
severe headache: <headache> ~ $severe/splitting
new headache: <headache> ~ new/new-onset/$worse/different
pressure headache: <headache> ~~ worse/worst .. lying/coughing/straining/bending/waking/morning/mornings/valsalva | <headache> ~ wakes/waking/woken/early-morning
ordinary headache: migraine/migraines/tension-type/tension-headache/sinusitis/cluster-headache/hangover
stiff neck: meningism/meningismus/kernig/kernigs/brudzinski/nuchal-rigidity | stiff/stiffness/rigid/rigidity @ $neck | $cannot .. chin .. chest | $cannot bend/flex neck | neck .. $pain .. bend/flex/bending/flexion | $pain .. neck-flexion | $cannot/refusing/refuses .. turn/move .. neck/head ~~ <fever>/temp
dislike of light: photophobia/photophobic | light/lights .. hurts/hurt/hurting/bothers | sensitive/sensitivity/dislike/dislikes/intolerance/cannot-stand/cannot-bear/cannot-tolerate .. light/lights | light sensitivity | light bothers | lights/curtains off/drawn/closed ~~ <headache> | shielding/covering eyes
facial droop: droop/drooping/droopy/drooped/dropped/lopsided/asymmetry/weakness/weak/palsy/twisted/fallen/sagging/crooked/uneven @ $face | lopsided/wonky/dropped/drooped ~ face/mouth/smile | mouth/face/smile ~ pulled/twisted/dragged/down ~ side/left/right | smile/mouth/face wonky/lopsided
facial nerve palsy: bells-palsy/bell-palsy/lower-motor-neurone/lmn/ramsay-hunt | forehead .. involved | including/involving/involves forehead | incl/inc forehead
one-sided weakness: hemiparesis/hemiplegia/hemiparetic/pronator-drift/arm-drift | $weak ~ one-side/one-sided/unilateral/left-side/right-side/left-sided/right-sided | $weak @ arm-and-leg/face-and-arm/arm-and-face/leg-and-arm | $cannot use/move/lift/raise .. right/left arm/leg/hand/side | leaning/slumped/slumping .. to right/left/one-side | left/right arm-and-leg/face-and-arm/arm-and-face/side ~ $weak | -facial/face droop/weakness ~~ <facial nerve palsy> | left/right arm/leg/side .. hanging/limp/lifeless/useless/dead
limb weakness: $weak @ $limb
sudden limb weakness: <limb weakness> ~ sudden/suddenly/abrupt/abruptly/woke-with/woke-up-with/this-morning/minutes-ago/hour-ago/hours-ago/acute-onset | <limb weakness> ~ went-dead/went-weak/went-limp/went-floppy | $limb went dead/weak/limp/floppy | <limb weakness> ~~ for/lasted/lasting .. 0+ minutes/min/mins | dropped/dropping .. cup/mug/kettle/fork ~~ $weak
one-sided numbness: hemisensory | $numb ~ one-side/one-sided/left-side/right-side/left-sided/right-sided/face-and-arm/arm-and-leg | left/right face/cheek/arm-and-leg ~ $numb
speech disturbance: dysarthria/dysarthric/dysphasia/dysphasic/aphasia/aphasic/slurring/word-finding | slurred/garbled/jumbled/muddled/nonsensical/gibberish ~ speech/words/speaking | $trouble .. speaking/speak/finding-words/find-words/get-words/getting-words | words .. wrong/not-come-out | -$cannot speak .. sentences/sentence/english | speech/words ~ thick/funny/strange/slurry/incomprehensible/unintelligible/gone/scrambled/mixed-up | $trouble find/finding .. words | talking gibberish | lost speech | slurred | not/stopped speaking/talking ~~ <limb weakness>/<one-sided weakness>/<facial droop>
FAST positive: FAST positive/pos/ve
long-standing deficit: residual/longstanding/long-standing/baseline/unchanged/since-stroke/chronic/post-stroke/improving ~ $weak/hemiparesis/hemiplegia/speech/dysarthria/dysphasia/aphasia/deficit/dysphagia/floaters | $weak/floaters/dysarthria/dysphasia .. for .. years/months | cerebral-palsy | left him/patient with ~ $weak | dysarthria/ataxia/hemiparesis ~~ over/for 2+ years
drunk: intoxicated/drunk/inebriated | 5-20 pints/beers/shots
brief episode: transient/resolved/lasted!/lasting!/episode/recovered/back-to-normal
unsteadiness: ataxia/ataxic/unsteady/unsteadiness/incoordination/dysmetria/past-pointing/staggering/veering/loss-of-balance/off-balance | $cannot stand/walk | falls/falling/veers/listing/leaning to left/right/one-side | $cannot sit .. unsupported/up | walking like drunk | broad-based/wide-based gait | wobbly/tottering/stumbling
vertigo: vertigo/spinning
brainstem sign: dysmetria/past-pointing/skew-deviation/vertical-nystagmus/direction-changing/truncal-ataxia/horner/horners | <double vision> | <speech disturbance>
double vision: diplopia/double-vision/seeing-double/sees-double | seeing/sees two
unequal pupils: anisocoria | pupil ~ blown/unequal/fixed/unreactive/non-reactive/larger-than/bigger-than | right/left/one pupil .. dilated | dilated right/left pupil | big/large/dilated/wide/enlarged pupil! | pupil! .. big/larger/bigger/dilated | down-and-out | eye ~ turned/deviated .. out/outwards ~~ ptosis
droopy eyelid: ptosis | droop/drooping/droopy @ $eyelid | droopy/heavy/drooping lids/eyelids
neck pain: $pain @ $neck
seizure: seizure/seizures/seizing/convulsion/convulsions/convulsing/fitting!/tonic-clonic/grand-mal/postictal/post-ictal | first/epileptic/witnessed/another/further/generalised fit! | fit! .. lasting/lasted! | jerking ~ limbs/arms-and-legs/all-four/rhythmic | -seizure free/control/frequency/diary/threshold/medication/disorder/precautions/prophylaxis | -coil/iud/ius/lens/implant/aid/ill/loose/tight/well/pessary fitting! | -fitting! with/of/for/appointment | -last seizure | jerking/shaking .. episode/attack ~~ unresponsive/tongue/incontinent/febrile/fever | bit/bitten tongue ~~ jerking/shaking/stiff/collapsed/wet
first seizure: <seizure> ~ first/first-ever/new-onset/never-before
prolonged seizure: <seizure> ~ 5+ minutes/min/mins | <seizure> ~ ongoing/continuous/prolonged/back-to-back/not-stopping/without-recovery/without-regaining | fitting! ~ 5+ minutes/min/mins | still/currently/actively seizing/fitting!/convulsing | fits!/seizures/convulsions ~~ not .. come-round/came-round/recovered/woken/regained ~~ between | -<seizure> ~ aged/as-child/as-baby
seizure just now: <seizure> ~ today/this-morning/last-night/tonight/witnessed/hour-ago/minutes-ago/hours-ago/yesterday/just-had
personality change: personality/behaviour/behavioural ~ change/changed/changes/odd/bizarre/strange | behaving/acting .. oddly/strangely/bizarrely/weird/out-of-character
back pain: $pain @ $back | backache/lbp/sciatica/lumbago
saddle numbness: $numb ~ $saddle | $numb ~ labia/vulva/penis/scrotum/vagina
sciatica in both legs: bilateral sciatica/radicular/radiculopathy/leg-pain | sciatica/radiating/shooting/down ~ both-legs
loss of bladder or bowel control: incontinence/incontinent/wet-himself/wet-herself/wet-myself/soiled/soiling/retention | loss-of/lost/losing/cannot .. bladder/bowel/bowels/sphincter control | $cannot control/feel .. bladder/bowel/bowels/urine | $trouble .. $urinate | $trouble starting/initiating .. urine/micturition/stream/urination | reduced/lax/poor/absent/decreased anal/rectal tone | -stress/urge incontinence | -fluid/water retention | strain/straining/push/pushing .. $urinate | $not .. feel/felt/sense/sensation/aware .. bladder | leaking/dribbling/dribbled .. urine | wetting himself/herself/myself
leg weakness: $weak/buckling/heavy @ leg/legs/lower-limb/lower-limbs/lower-extremities | paraparesis/paraplegia/foot-drop/off-legs
weakness of both legs: paraparesis/paraplegia | <leg weakness> ~ both/bilateral/legs! | $cannot .. rise/stand/get-up/climb .. chair/stairs/squat ~~ tingling/pins-and-needles/numb/reflexes
spinal cord sign: sensory-level/upgoing-plantars/upgoing-plantar/extensor-plantars/band-like | plantars upgoing | babinski positive | positive babinski | hoffmann/hoffmanns/hoffman/myelopathy/myelopathic/lhermitte | like belt/band ~~ thoracic/spine/back
tender spine: midline/spinous/vertebral/bony/percussion ~ tender/tenderness
ascending weakness: weakness/paralysis/numbness/tingling ~ ascending/spreading-up/moving-up/climbing/creeping-up/spread-up/moved-up/progressing-up | weakness/numbness/tingling ~ rising/travelling-up/working-up | weakness/numbness/tingling ~ from feet/toes .. to waist/thighs/hips/knees/chest | $numb ~ feet/toes ~~ now/then .. hands/knees/thighs/legs
absent reflexes: areflexia/areflexic | absent/lost/no .. reflexes | reflexes .. absent | reflexes/jerks ~ cannot/not .. elicited/elicit/obtained/present | reflexes/jerks .. gone/lost/absent | absent/no/lost .. ankle/knee jerks!
trouble swallowing: dysphagia | $trouble .. swallow/swallowing | food/solids/bread/meat .. sticking/sticks/stuck/catching | swallowing .. difficult/difficulty/harder | choking/chokes/coughing/coughs on .. drinks/fluids/liquids/food/saliva | food/solids/bread/meat ~ hanging-up/hangs-up/holds-up/hold-up/lodges/lodging
muscle rigidity: rigidity/lead-pipe/rigid-muscles/rigid-limbs/muscle-stiffness | stiff/rigid all-over | -abdominal/neck/nuchal rigidity
clonus: clonus/hyperreflexia/hyper-reflexia/hyperreflexic/myoclonus/brisk-reflexes/twitching/jerks!
eye movement palsy: ophthalmoplegia/nystagmus | restricted/limited/reduced .. eye-movements/eye-movement/gaze | eyes flicking/jerking/darting
loss of vision: amaurosis/hemianopia/gone-blind/went-blind/field-defect/field-loss/hand-movements/counting-fingers/count-fingers | loss/lost/losing ~ vision/sight/visual/eyesight | $cannot see ~ eye | vision/sight/eye .. went/gone/goes .. black/dark/blank/blind | <curtain over vision> | vision/sight .. greyed/blacked/dimmed/blanked
sudden loss of vision: amaurosis | <loss of vision> ~ $sudden/painless/since-yesterday/this-morning/hours/hour/minutes/yesterday/transient | RAPD/afferent-pupillary-defect/cherry-red-spot/altitudinal | half/part/top/bottom/side .. missing/gone/blank/black ~~ vision/sight/eye/field
reduced vision: <loss of vision> | blurred/blurry/blurring/reduced/decreased/hazy/cloudy/misty/dim/worse/drop/down ~ vision/acuity/sight/VA | visual disturbance/disturbances/changes/symptoms/blurring | seeing spots/stars | flashing lights | scotoma/scotomata | zigzags/zig-zags/sparkles/sparkly/flickering/spots-before ~ vision/eyes | seeing sparkles/flashes/zigzags/lights
curtain over vision: curtain/shadow/veil/shade/shutter ~ vision/eye/visual/sight/field | grey/dark/black .. patch/area/blind-spot ~ vision/field/sight ~~ creeping/spreading/growing/bottom/side/corner/edge/top | curtain/veil/shutter ~~ vision/eye/sight
flashes: flashes/flashing/photopsia/photopsiae | -hot flashes | flickers/flickering/sparks/sparkles/lightning/streaks ~ light/lights/vision/eye
floaters seen: floaters/floater/cobwebs/cobweb | black/dark specks/dots/spots ~ vision/eye
shower of floaters: <floaters seen> ~ shower/sudden/suddenly/new/dozens/increase/many | <floaters seen> ~ swarm/lots/loads/hundreds/burst/cloud/more
distorted vision: metamorphopsia | lines .. wavy/bent/distorted/crooked
eye pain: $pain @ $eye
severe eye pain: <eye pain> ~ $severe
red eye: $red @ $eye | ciliary flush/injection
haloes: halos/haloes/halo/rainbow ~ lights/light/vision/seeing/sees
hard eye or cloudy cornea: hazy/cloudy/steamy/opacity/ulcer/infiltrate/white-spot ~ cornea/corneal | mid-dilated/hypopyon/hyphaema/dendritic/dendrite | hard/rock-hard/stony @ $eye | iop/intraocular-pressure ~ 35-90
contact lenses: contact-lens/contact-lenses/contacts!/lens-wearer
swollen eyelids: $swollen/$red @ $eyelid | $swollen @ $eye
bulging or fixed eye: proptosis/proptotic/ophthalmoplegia | bulging/protruding/pushed-forward @ $eye | $pain/restricted/limited ~ eye-movement/eye-movements/moving-eye/moves-eye/extraocular | $pain ~ look/looking/looks .. sideways/around/up/side | $cannot move eye | eye $cannot move/look
chemical in the eye: bleach/alkali/acid/chemical/cement/lime/ammonia/cleaner/caustic/lye/plaster ~ $eye ~ splash/splashed/sprayed/got/went/burn/injury/into/exposure
penetrating eye injury: penetrating/perforating/ruptured/pierced/punctured ~ $eye | teardrop/peaked pupil | seidel positive | positive seidel | hammering/grinding/chiselling/drilling/nail-gun/strimming ~~ struck/hit/flew/entered/shot .. $eye | pupil ~ oval/distorted/misshapen/irregular ~~ hit/injury/metal | grinder/hammering/grinding/chiselling/strimmer ~~ hit/struck/flew .. eye
shingles near the eye: shingles/zoster/vesicles/vesicular ~ $eye/$eyelid/ophthalmic/ophthalmicus/tip-of-nose/nose-tip/v1 | hutchinson/hutchinsons sign | blistering/blisters/vesicles/vesicular/shingles/zoster ~~ forehead/scalp ~~ nose/$eye/$eyelid
white pupil: leukocoria/leucocoria/white-pupil/white-reflex | absent/no/white red-reflex | red-reflex absent | pupil ~ white/glows/glow | no red-reflex
jaw pain on chewing: jaw-claudication/tongue-claudication | jaw ~ $pain/tires/tired/fatigue ~ chewing/chew/eating/eats/meals | tongue/jaw ~ $pain ~ talking/speaking
tender scalp or temple: tender/tenderness/sore/hurts/painful @ scalp/temple/temples | temporal-artery/temporal-arteries ~ tender/thickened/pulseless/beaded/nodular/prominent | $pain ~ combing/brushing .. hair | scalp/temple ~ so/too sore/tender
sudden deafness: hearing-loss/deaf/deafness/lost-hearing/loss-of-hearing/hearing-gone/sensorineural ~ sudden/suddenly/abrupt/woke/overnight | $cannot hear ~~ woke/sudden/suddenly/overnight | hearing .. went/disappeared/vanished/dropped ~~ woke/sudden/suddenly/overnight/yesterday | hearing ~ went/gone/vanished .. completely/totally/suddenly | no hearing ~~ woke/sudden/suddenly/overnight/yesterday | -no hearing loss/problems/change/changes/aid/aids/concerns/difficulty/symptoms
blocked ear: wax/cerumen/effusion/glue-ear/conductive/otitis/eustachian
swelling behind the ear: $swollen/$red/boggy/tender/tenderness ~ mastoid/behind-ear/postauricular/post-auricular/retroauricular/behind-left-ear/behind-right-ear
ear pushed forward: pinna/ear/auricle ~ protruding/pushed-forward/sticking-out/displaced/proptosed/protrusion
ear pain: otalgia/earache/otitis | $pain @ ear
granulation in the ear: granulation ~ canal/ear
nosebleed: epistaxis/nosebleed/nose-bleed | $blood @ nose/nostril
bleeding that will not stop: $blood/<nosebleed> ~ $not .. stop/stopping/stopped/controlled/settle/settling | $blood/<nosebleed> ~ despite .. pressure/packing/pinching | uncontrolled/uncontrollable/spurting/arterial/torrential/catastrophic/pulsatile bleeding/haemorrhage/blood/bleed/epistaxis | pumping/spurting/gushing blood | $blood/soaking .. through .. dressing/dressings/bandage/towels
sudden speech disturbance: <speech disturbance> ~ $sudden/new/today/this-morning
sciatica: sciatica/radicular/radiculopathy | down .. leg/legs
new loss of bladder or bowel control: <loss of bladder or bowel control> ~ $new
worsening swallowing: <trouble swallowing> ~ $worse/solids/$lasting | food/solids/bread/meat .. sticking/sticks | <trouble swallowing> ~~ soup/soups/liquids/puree
tingling around the mouth: $numb ~ perioral/circumoral/lips/around-mouth/fingertips
temporal headache: <headache> ~ temporal/temple/temples
`;
