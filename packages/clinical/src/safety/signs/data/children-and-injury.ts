export const CHILD_AND_INJURY_SIGNS = `
floppy: floppy/hypotonic/lifeless | went/gone/goes limp | -floppy eyelid/valve/iris
poor feeding: $reduced .. feed/feeds/feeding/drinking/fluids/bottles/oral-intake/nursing | off feeds | feeding/feeds/intake .. poorly/poor/less/reduced/half/down | -no .. feeding problems/concerns/difficulties/issues | -no/not .. problems/concerns/difficulty/trouble .. feeding | $cannot/not .. finish/take/latch .. bottle/feed/breast | not interested .. feeds/bottle/milk
dry nappies: dry nappy/nappies/diaper/diapers ~ hours/since/day/overnight | no/fewer/one/1/reduced/less/not .. wet-nappy/wet-nappies/wet-diaper/wet-diapers | nappies/diapers .. dry ~ hours/since/day | one/only/single/no .. damp/wet nappy/diaper
abnormal cry: high-pitched/weak/moaning/continuous/shrill ~ cry/crying | inconsolable/inconsolably
bulging fontanelle: bulging/tense/full/swollen ~ fontanelle/fontanel/soft-spot
hard work breathing: grunting/head-bobbing/nasal-flaring/tracheal-tug/indrawing/see-saw | $severe/moderate/significant/sternal/intercostal/subcostal/suprasternal .. recession/recessions/retractions | ribs/chest/skin .. sucking-in/pulling-in/sucked-in | increased work-of-breathing | -mild/minimal/slight .. recession/retractions/work-of-breathing | sucking-in/pulling-in/drawing-in/tugging ~ neck/ribs/chest/throat | recession/retractions ~ tiring/grunting/marked | working hard ~ breathe/breathing | grunty
pauses in breathing: apnoea/apnoeas/apnoeic/stopped-breathing/stops-breathing | pauses .. breathing | -sleep apnoea
redcurrant stool: redcurrant/red-currant/currant-jelly/jelly-like/sausage-shaped | blood .. mucus ~ nappy/diaper/stool | red/bloody/bloodstained jelly/jam ~~ nappy/diaper/$stool
drawing up legs: drawing/draws/pulling/pulls/drew .. legs/knees ~ up | knees/legs up ~ crying/screaming/screams/cries | knees/legs drawn/pulled up
projectile vomiting: projectile | olive mass/shaped/sized | forceful/forcefully/across-room/shoots/shooting ~ $vomit | milk/feed/feeds ~ shoots/shot/flies/across-room/hits-wall
pale stools: pale/chalky/white/clay/acholic/putty ~ $stool
first day of life: first-day-of-life/first-24-hours | 1-23 hours .. old/of-age/of-life
fever for five days: <fever> ~ 5-21 days/day/7 | <fever> ~ day 5-21 | <fever> ~ week | 5-21 th day ~ <fever> | fifth/sixth/seventh day ~ <fever>
strawberry tongue or cracked lips: strawberry-tongue | cracked/fissured/red ~ lips
red eyes: conjunctivitis/conjunctival-injection/conjunctivae | <red eye>
swollen or peeling hands: $swollen/peeling/$red @ hands/feet/palms/soles/fingers/fingertips
cannot bear weight: $not .. weight-bear/weight-bearing/bear-weight/weightbear/put-weight/walk/stand | non-weight-bearing | $cannot get-up | $not use/using .. leg | refuses/refusing .. walk/stand/weight | $cannot .. weight-bear/bear-weight/weightbear/put-weight
limp: limp/limping | <cannot bear weight>
hot joint: $hot @ $joint
swollen joint: $swollen @ $joint | huge/ballooned @ $joint
joint will not move: $cannot .. move/bend/flex/straighten | $pain ~ any-movement/slightest-movement/passive-movement/minimal-movement/all-movement | <cannot bear weight>
gout: gout/pseudogout/podagra
inflamed skin: cellulitis/erythema/redness/wound/abscess/boil/red-area/erysipelas | $swollen/$pain @ perineum/perineal/scrotum
rapid spread: rapidly/quickly/fast/hours/hourly ~ spreading/spread/advancing/expanding/extending/progressing | spreading/spread .. past/beyond .. mark/line/marked/margin ~ hour/hours
gas or blisters in the skin: crepitus/bullae/crackling!/dusky/violaceous/dishwater/subcutaneous-gas/skin-necrosis | purple/haemorrhagic/black/blood-filled .. blisters/discolouration/patches | -knee/joint/patellofemoral/patellar/shoulder ~ crepitus | crackly/bubble-wrap | black .. patch/area ~~ $pain/$swollen
peeling or blistering skin: nikolsky/nikolskys/epidermal-detachment/skin-detachment/target-lesions/targetoid | skin ~ peeling/sloughing/blistering/coming-off/shedding | blistering/blisters/bullous ~ rash/widespread/trunk | skin ~ coming-away/slips/sliding/lifting/detaching/in-sheets
whole skin red: erythroderma/erythrodermic | sunburn-like/diffuse-macular rash/erythema | red/rash ~ like sunburn | red head to toe
tampon in use: tampon/tampons/menstrual-cup/nasal-packing
punched-out sores: punched-out ~ erosions/lesions/sores/vesicles/ulcers
eczema: eczema/atopic-dermatitis
foot ulcer: ulcer/wound/sore!/ulceration @ foot/toe/heel/forefoot/hallux/metatarsal/plantar/sole
spreading infection: spreading/tracking/ascending ~ $red/cellulitis/infection | pus/purulent/foul/malodorous/lymphangitis/red-streaks | probes/probing/probe .. bone | exposed/visible bone
hot swollen foot: $hot @ foot/midfoot ~~ $swollen
head injury: $hit @ $head | head-injury/head-strike/headstrike/concussion | hit/struck/banged/bumped/knocked .. head | $hit .. back/side/top/front of head | hit/struck/banged/bumped/knocked/cracked/smacked/whacked .. head/forehead | -like/as-if/as-though ~ hit/struck/smacked/kicked/whacked | no-helmet/without-helmet/helmet-cracked/cracked-helmet
memory gap: amnesia/amnesic | $not remember/recall/memory/recollection
skull fracture sign: battle-sign/battles-sign/panda-eyes/raccoon-eyes/haemotympanum/csf-leak/csf-rhinorrhoea/csf-otorrhoea/depressed-skull/boggy-swelling | clear .. fluid ~ ear/nose | bruising behind .. ear | fluid ~ dripping/leaking/running/draining ~ nose/ear
high-energy injury: high-speed/rollover/ejected/run-over/thrown-from/crushed-by/trapped-under/pinned! | hit/struck/knocked .. by .. car/van/bus/truck/lorry/vehicle | fell/fall/fallen .. roof/scaffolding/scaffold/balcony/ladder/horse/window/flight-of-stairs | fell/fall/fallen .. 2-50 metres/meters | fell/fall/fallen .. 8-99 feet/ft | dived/diving .. shallow | came-off/thrown-off/knocked-off .. motorbike/motorcycle/bike/horse/scooter/quad | head-on!/t-boned/airbags/airbag/car-crash/car-accident | fell/fall/fallen down .. stairs/steps | knocked off .. bike/bicycle
tender neck bones: midline/spinous/bony ~ $neck ~ tender/tenderness/pain | midline/spinous tender/tenderness .. c1/c2/c3/c4/c5/c6/c7
numb or weak limbs: $numb/$weak @ $limb
penetrating wound: stabbed!/stab-wound/stab-wounds/gunshot/impaled/knife-wound/gsw | shot/penetrating .. $chest/$abdomen/$neck/$head
bone through the skin: open/compound .. fracture | bone .. protruding/sticking-out/through-skin/poking
shortened rotated leg: shortened/shortening/shorter/short ~ externally-rotated/external-rotation/turned-out/rotated | leg ~ short/shortened/shorter ~ outwards/outward/rotated/out | foot/leg turns/rolls/turned/rolled out ~~ limp/limping/hip | hip/leg/thigh ~ rolls/rotates/turns/falls/swings outward/outwards/out/externally ~ flexion/flexed/flexing | obligate/obligatory external rotation | loss/lost/no/limited/reduced .. internal-rotation ~~ limp/limping ~~ overweight/obese/heavy
hip pain: $pain @ hip/groin
deformed limb: deformity/deformed/angulated/dislocated/dislocation
pain on stretching: $pain ~ passive-stretch/passive-stretching/passive-extension/passive-dorsiflexion/passively/passive-toe/passive-finger | $pain/screams/screaming ~ when/on .. straighten/straightened/stretch/stretched/extend/extended/moved .. fingers/toes/them | $pain/screams/screaming ~ passively extended/stretched/moved/dorsiflexed
tense limb: tense/woody/rock-hard/tight @ calf/forearm/compartment/compartments/leg/shin
fracture or cast: fracture/fractured/cast/plaster/crush/crushed/broken/broke | -waters/water/fever/skin/voice/condom/sleep .. broke/broken | -broke/broken out/up/down | -wants/sticking/needs plaster
severed part: amputated/severed!/degloving/degloved/cut-off ~ finger/thumb/hand/toe/arm/fingertip/saw | traumatic amputation
burn: burn!/burns!/burned!/burnt/scald/scalded
serious burn: <burn> ~ full-thickness/circumferential/third-degree/electrical/chemical/leathery/charred/extensive/genitals/perineum | 10-99 .. tbsa/body-surface | <burn> ~ whole/entire/most-of/all-over/face/both-hands/both-legs/airway | hydrofluoric
smoke inhaled: smoke-inhalation/inhaled-smoke/singed!/carbonaceous | soot ~ mouth/nose/nostrils/sputum/throat
electric shock or drowning: electrocuted/electrocution/high-voltage/struck-by-lightning/lightning-strike/near-drowning/nearly-drowned/non-fatal-drowning/submersion | pulled/found .. pool/lake/river/bath ~ face-down/underwater/unconscious/coughing/blue
venomous bite: snakebite/envenomation | snake/adder/rattlesnake/viper/copperhead/scorpion/black-widow ~ bite/bitten/bit/sting/stung
rabies exposure: bitten/bite/scratched/scratch/bit ~ bat/raccoon/skunk/monkey/stray/rabid/fox | bitten/bite/bit/scratched ~ dog/cat ~ abroad/india/bali/thailand/indonesia/vietnam/philippines/nepal/pakistan/morocco/turkey/egypt/africa/china/mexico | bat/bats ~~ pillow/bedroom/bed/tent/cot/crib/bare-hands/bare-handed/puncture/punctures | -cricket/baseball/softball/rounders bat/bats
injection under pressure: high-pressure ~ injection/paint/grease/hydraulic/gun | paint/grease gun ~ injury/puncture | paint/grease/spray/hydraulic/diesel gun/hose/line/injector ~~ went-off/burst/fired/discharged/injected/pinhole ~~ finger/fingertip/thumb/palm/hand
infected finger tendon: kanavel/kanavels/fight-bite | flexor ~ sheath ~ tender/tenderness/infection | knuckle/knuckles/mcp ~~ tooth/teeth ~~ $swollen/pus/$red | finger ~~ sausage/fusiform ~~ held .. bent/flexed/flexion | digit/finger ~~ like sausage ~~ straighten/extension
needle or sexual exposure: needlestick/needle-stick/sharps-injury/condom-broke/condomless/unprotected ~~ hiv-positive/known-hiv/with-hiv/hepatitis-b-positive | needlestick/needle-stick/sharps-injury ~~ source ~ hiv/hbsag/viraemic
heat exposure: heatwave/heat-wave/marathon/hot-car/in-sun/in-heat/hot-day/hot-weather | loaded/route march
jaw spasm: lockjaw/opisthotonus/risus-sardonicus | <cannot open mouth> ~~ spasm/spasms | spasm/spasms ~ jaw
wound opened: dehiscence/dehisced/evisceration/eviscerated | wound/incision .. burst/opened-up/split-open/gaping/come-apart/came-apart | bowel .. visible/protruding
infected wound: pus/purulent/spreading/foul ~ wound/incision/scar/site | wound/incision ~ leaking/discharging/draining/oozing ~ red/hot/pus | bile/bile-stained/faeculent/faecal ~ wound/port/drain | drain ~ murky/turbid/faeces/enteric
neck swelling: $swollen/haematoma @ $neck | tight/tense/expanding @ $neck | bulging @ $neck
tetany: tetany/carpopedal/chvostek/chvosteks/trousseau/trousseaus/laryngospasm
cloudy dialysis fluid: cloudy/turbid ~ dialysate/effluent/bag/bags/pd-fluid
missed dialysis: missed/skipped/not-attended .. dialysis/haemodialysis | dialysis/haemodialysis/hd ~ missed/skipped
recent dive: scuba/diver/dive! ~~ surfaced/ascent/surfacing/hour/hours/today/yesterday
muscle spasms: spasm/spasms ~ muscle/muscles/painful/back/body/generalised
joint injection: steroid/cortisone/joint/intra-articular injection
a young child: baby/babys!/infant/toddler/newborn/child/childs!
`;
