export const GENERAL_SIGNS = `
fever: fever/febrile/feverish/pyrexia/pyrexial/rigors/rigor/shaking-chills/burning-up/running-temperature | high/raised/spiking .. temperature/temp/temps | hot and shivery | -hay/glandular/rheumatic/yellow fever | -low-grade fever | feels/feeling/felt hot | boiling/roasting-hot | temperature/temp ~ through-roof | 38-42 .. axillary/rectal/rectally/tympanic/orally/celsius/c | 101-106 .. f/fahrenheit/rectal/rectally/orally/axillary | burning hot | hot-to-touch ~ baby/child/all-over | like furnace/radiator
shaking chills: rigor/rigors/rigoring/shaking-chills/uncontrollable-shivering/shivering-uncontrollably/teeth-chattering/shaking-uncontrollably
chills: chills/shivery/shivering/shivers/hot-and-cold | <shaking chills>
looks very ill: looks/looking/appears/appearing/seems .. toxic/septic/ill/moribund/unwell/awful/terrible/dreadful | toxic/ill appearing/looking | systemically/critically/acutely/seriously/extremely unwell/ill | in-extremis/peri-arrest | toxic! | -toxic! level/range/dose/effects/goitre/nodule/relationship/workplace/substance/adenoma | -non toxic | looks/looking/looked .. sick/shocking/ghastly/deathly/rotten/grey/poorly!
unwell: unwell/malaise/flu-like/poorly! | <looks very ill>
poor circulation: mottled/mottling/ashen/clammy/shut-down/thready/cold-peripheries/cool-peripheries/cold-extremities/cool-extremities/cold-hands-and-feet/poorly-perfused | hands-and-feet .. cold | crt/capillary-refill/cap-refill .. 3-10/prolonged/delayed/slow | prolonged/delayed crt/capillary-refill/cap-refill | cool/cold hands/feet ~~ baby/old/child/<fever>
pallor: pale/pallor/grey/gray/ashen/white-as-sheet | -pale stool/stools/conjunctiva | -grey/gray matter/discharge/hair
sweating: sweating/sweaty/sweat/diaphoresis/diaphoretic/clammy/perspiring | -night sweats | drenched/dripping/cold-sweat/sweatiness | sweat pouring | wringing/soaking wet | soaked/drenched in sweat
night sweats: night sweats/sweating | sweats/sweating .. night | drenching sweats | soaking/soaks/drenching/drenched/changing/change .. sheets/pyjamas/bedclothes/nightclothes
fast pulse: tachycardia/tachycardic/tachy | racing/pounding/fast/rapid ~ heart/pulse/heartbeat
low blood pressure: hypotension/hypotensive/shocked | low/unrecordable bp/blood-pressure | -postural/orthostatic hypotension | bp/blood-pressure .. dropping/falling/crashing | pressure/bp/systolic .. drifting/sagging/trending down
fast breathing: tachypnoea/tachypnoeic/kussmaul/panting | fast/rapid/rapidly/quickly/deep/deeply/sighing ~ breathing/respirations | -deep breathing exercises | -on/with deep breathing | deep/sighing/heavy .. breaths/respirations ~ sighing/rapid/fast/deep | air-hunger | breathing .. heavily/hard
low oxygen: hypoxia/hypoxic/hypoxaemia/hypoxaemic/desaturating
faintness: dizzy/dizziness/lightheaded/lightheadedness/light-headed/faint!/presyncope/presyncopal/pre-syncope/near-syncope/woozy/nearly-fainted/postural-drop | -faint rash/line/murmur/wheeze/crackles
collapse: syncope/syncopal/collapse/collapsed/fainted!/blackout/blacked-out/blacking-out/passed-out/passing-out/loss-of-consciousness/lost-consciousness/LOC/TLOC/knocked-out/keeled-over | -lobe/lung/vertebral/arch/lobar collapse | -near/pre syncope | faints!/fainting/faint! ~ two/three/first/another/episode | dropped/slumped .. floor/ground ~~ unconscious/unresponsive/came-round
simple faint: vasovagal/simple-faint/prolonged-standing/hot-room/sight-of-blood/venepuncture/blood-draw | blood-taken/blood-test/for-bloods!/during-bloods!/vaccination/stood-up-quickly
drowsiness: drowsy/drowsiness/obtunded/somnolent/stuporous/listless/unusually-sleepy/increasingly-sleepy/more-sleepy/sleepier/too-sleepy | $trouble .. wake/waking/rouse/rousing/arouse/stay-awake/keep-awake | reduced/decreased/altered/depressed/fluctuating .. consciousness/gcs/responsiveness | less responsive/alert | -non drowsy | -cause/causes/make drowsiness/drowsy | sleeping .. all-day/all-time/most-of-day/constantly | falls/falling/drifts/drifting asleep/off .. mid-sentence/conversation/talking | -sleeping .. well | lethargic ~ baby/child/floppy/increasingly/more/pale/feeds/feeding/feed/mottled/confused/unusually
unresponsive: unresponsive/unconscious/unrousable/unarousable/comatose/barely-responsive/barely-rousable/barely-conscious | $not wake-up/waking-up/rousable/responsive | responds/responding/responsive/rousable/rouses .. to pain/voice | only responds/responding/rousable/rouses | $cannot .. woken/roused | -unresponsive to | -not responsive to | avpu/acvpu P/U
confusion: confused/confusion/disoriented/disorientated/disorientation/delirious/delirium/muddled/incoherent/altered-mental-status/altered-mental-state/AMS/encephalopathic/not-making-sense/talking-nonsense/acting-strangely | $not recognise/recognising .. family/wife/husband/daughter/son/anyone/people/me/mum | $cannot/not ~ where-she/where-he/own-name/what-day | -confused/confusion about/over/regarding/by/as-to | not know/knowing .. wife/husband/family/daughter/son/where/who/name | talking rubbish/gibberish | rambling/vague-and/not-with-it/mixed-up/away-with | confabulating/confabulation/making-things-up | thinks/believes/thinking .. he/she at/in/back ~ work/depot/school/home/hotel/1900-1999 | calling/calls .. wrong name/names | picking at .. air/sheets/bedclothes/blanket | plucking at
new confusion: <confusion> ~ $new/$worse/more
vomiting: $vomit | nothing .. stays/stayed/staying down
repeated vomiting: $vomit ~ persistent/persistently/repeated/repeatedly/constant/constantly/intractable/continuous/profuse/everything/twice/all-day/all-night/non-stop | $vomit .. 2+ times/episodes | $vomit x2/x3/x4/x5/x6 | 2+ vomits! | 2+ episodes .. $vomit | $not keep/keeping/kept/hold/holding .. down | $not tolerate/tolerating .. fluids/liquids/oral | $not .. kept/keep .. down | $vomit .. twice | nothing .. stays/stayed/staying down | nothing kept down
nausea: nausea/nauseous/nauseated/feels-sick/feeling-sick/felt-sick/queasy
diarrhoea: diarrhoea/loose-stools/watery-stools/d-v/d-and-v/gastroenteritis
no urine: anuria/anuric/oliguria/oliguric | $not .. $urinate ~ hours/hrs/h/since/day/today/days/overnight | no/little/minimal/reduced/decreased/poor urine-output | no urine .. hours/since/day | -$not .. difficulty/pain/problems/trouble/burning/blood/stinging .. $urinate | urine/uo/output .. 0-20 ml ~ hr/hour/h | urine-output/uo ~ tailing/dropping/falling/dropped/poor/minimal/nil | pad/pads/catheter/bag .. dry/empty ~ since/hours/overnight | barely/hardly $urinate | passing much-less/little | one/1/single/only .. wee/pee/void ~ 24/day/yesterday | $not passed/pass/passing .. drop/any-urine ~ hours/since/day
dehydration: dehydrated/dehydration/sunken-eyes/sunken-fontanelle/dry-mucous-membranes/dry-mucosae/dry-tongue/no-tears/without-tears/reduced-skin-turgor/poor-skin-turgor/skin-tenting | eyes/fontanelle .. sunken | mucous-membranes dry | -mild/mildly/slightly dehydrated/dehydration
severe dehydration: $severe dehydrated/dehydration
weight loss: weight-loss/losing!-weight/lost-weight/wt-loss/cachexia/cachectic/clothes-loose/clothes-looser | lost/losing/dropped/down .. kg/kilos/kilograms/lb/lbs/pounds/stone | 1+ kg/lb/lbs/pounds/stone loss | weight .. dropped/fallen/falling/down | -advised/advice/encourage/encouraged/recommend/recommended/discussed/counselled/continue/aim/goal .. weight-loss | -weight-loss advice/programme/program/surgery/goal/plan/clinic/medication/injection | clothes/trousers/skirts/belt/jeans/pants .. hanging/loose/looser/baggy/falling | 3+ kg/lb/lbs/pounds lighter/down/lost | 0+ stone lighter/down/lost | dropped .. dress-size/dress-sizes | getting/looks/looking thinner | lost half-stone/stone | -to lose/drop | 3+ kg/lb/lbs/pounds off | belt ~ notches/notch/holes | 0+ stone gone/off
unexplained weight loss: <weight loss> ~ unexplained/unintentional/unintentionally/unintended/involuntary/without-trying/without-dieting/not-trying/not-dieting
dieting: intentional/intentionally/deliberate/deliberately/on-purpose/dieting!/slimming/diet-and-exercise/with-diet/through-diet/semaglutide/tirzepatide/ozempic/wegovy/mounjaro/bariatric/congratulated/lifestyle-changes
poor appetite: anorexia/early-satiety/off-food/full-quickly | poor/reduced/loss-of/lost/decreased appetite | full .. after .. mouthfuls/bites/small/little | early fullness
tiredness: fatigue/tired/tiredness/exhausted/exhaustion/lethargy/tatt
severe pain: $severe ~ $pain
pain out of proportion: $pain ~ out-of-proportion/disproportionate/disproportionately/far-worse-than/much-worse-than/far-beyond/far-exceeds | $pain ~ despite .. morphine/opioids/opiates/oxycodone | $pain ~ beyond/more-than/worse-than/exceeds ~ expect/expected/looks/appearance/signs/findings | morphine/oxycodone/opioids/oramorph/fentanyl not/cannot touching/touch
night pain: $pain ~ wakes/waking/woken/keeps-awake/unremitting/unrelenting | night/nocturnal/night-time pain | $pain .. at-night
injury: injury/injured/trauma/fell/fall/fallen/twisted/sprain/sprained/accident/crash/collision/tackle/tackled/assault/assaulted/kicked/RTC/RTA/MVA/MVC | -kidney injury | -fell/fall asleep | came-off/slipped/tripped/crashed | found on floor/ground | elbowed/kneed/punched
sudden onset: $sudden
worsening: $worse
signs of infection: <fever>/<infection>/infected/pneumonia/cellulitis/uti/urosepsis/pyelonephritis/abscess/purulent/pus/dysuria/productive-cough/green-sputum
sore throat: sore throat | throat .. $pain | pharyngitis/tonsillitis/odynophagia
mouth ulcers: ulcer/ulcers/ulceration/erosions/sores!/blisters/blistering/crusting @ $mouth | mucositis/stomatitis | mucosal involvement/erosions/ulceration/lesions | crusted/raw/eroded/bleeding/blistered @ lips/mouth | mouth full of ulcers/sores
rash: rash/spots!/hives/urticaria/eruption/blotches
non-blanching rash: non-blanching/nonblanching/non-blanchable/petechiae/petechial/purpura/purpuric | rash/spots/marks/dots ~ not/fail/fails .. blanch/fade/disappear | purple/purplish .. rash/spots/blotches | glass/tumbler test .. positive | rash/spots ~ stays/remain .. glass/pressed | -senile/actinic/solar purpura | -palatal petechiae | marks/dots/pinpricks/pinprick ~ stay/stays/remain .. glass/pressed/pressure | purple/purplish .. marks/dots/pinpricks ~~ <fever>/unwell | rash/spots/marks/dots ~~ see/visible/show .. through/under glass/tumbler
easy bruising: easy/easily/unexplained/spontaneous/widespread/extensive/multiple ~ bruising/bruises | bleeding gums | gums .. bleed | bruises/bruising ~ all-over/everywhere/back/trunk/without-injury/no-injury/no-reason
swollen glands: lymphadenopathy | enlarged/swollen/palpable .. node/nodes/glands
thirst and passing much urine: polyuria/polydipsia/thirsty/thirst/drinking-lots/drinking-constantly/osmotic-symptoms | new/started .. bedwetting/wetting-bed | drinking .. loads/lots/constantly/all-time/litres/gallons/excessively/more-than-usual | wetting bed | weeing/peeing/urinating .. lots/loads/constantly/all-time/more/all-night
raised ketones: ketotic/ketonuria/ketonaemia/pear-drops/fruity-breath/acetone | breath .. fruity | ketones ~ large/moderate/high/raised/strongly | ketones/ketone 2-9 | 2-4 ketones
high glucose: hyperglycaemia/hyperglycaemic | glucose/sugar/sugars/meter/bm/cbg .. high/hi
low glucose: hypoglycaemia/hypoglycaemic/hypo/hypos | low blood-sugar/glucose
missed doses: missed/missing/omitted/skipped/run-out/ran-out/stopped-taking/not-taken/not-taking/stopped-abruptly/abruptly-stopped | $not keep/kept/keeping .. down
agitation: agitated/agitation/restless/restlessness/combative
tremor: tremor/tremulous/shaking/shaky/shakes
jaundice: jaundice/jaundiced/icteric/icterus | yellow/yellowing/yellowish @ skin/eyes/sclera/sclerae/whites | -yellow .. discharge/drainage/crust/crusting/pus/sputum/slough | turned/gone/looks/looking yellow | still/more/deeply/increasingly/bit/turning/going yellow
recent travel to a malaria area: returned/back-from/travel/travelled/trip/visit/visited/holiday/vacation/arrived ~ africa/nigeria/ghana/kenya/uganda/tanzania/malawi/zambia/cameroon/sierra-leone/gambia/congo/drc/sudan/ethiopia/mozambique/senegal/zimbabwe/liberia/somalia/angola/ivory-coast/india/pakistan/bangladesh/papua/amazon/cambodia/myanmar/indonesia/haiti/malarial/malaria/endemic/tropics | returned/back-from/home-from/trip/visit/visited/arrived ~ lagos/accra/nairobi/kampala/kinshasa/freetown/abuja/delhi/mumbai/karachi/safari/rwanda/guinea/mali/senegal/madagascar/eritrea | -return needs/should/must | -going/planning/travelling to
started recently: today/this-morning/this-afternoon/this-evening/tonight/last-night/yesterday/new/new-onset/overnight/on-waking | minutes/mins/hour/hours ago | since .. breakfast/lunch/lunchtime/morning/waking | for/past/last 1+ minutes/min/mins/hour/hours/hrs | for several/few hours | min/hr/hrs ago
hard to wake: $trouble .. wake/rouse/rousing/arouse | -$trouble .. wake/waking .. morning/mornings/school/work/alarm/night
sudden confusion: <confusion> ~ $sudden/new/newly/new-onset/today/this-morning/since-yesterday/overnight/last-night | <confusion> ~ hours/hour | <confusion> ~~ normally/usually .. sharp/independent/oriented/lucid/alert/can | not .. usual-self ~~ <confusion>
hot dry skin: hot .. dry skin | skin .. hot .. dry | $not sweating | skin hot
heavy bleeding: $heavy ~ bleeding/haemorrhage/<nosebleed> | <nosebleed> ~ 20+ minutes/min/mins | <nosebleed> ~ hour/hours | -$heavy menstrual/periods
stiffness: stiff/stiffness/rigid
organism in the blood: blood-culture/blood-cultures/csf ~ positive/growing/grew/grown/flagged/cocci/rods/bacilli/diplococci/yeast | bacteraemia/fungaemia/candidaemia | malaria/parasites ~ film/smear/rdt ~ positive/seen | staph/staphylococcus/strep/streptococcus/mrsa/mssa/coli/klebsiella/pseudomonas/enterococcus/candida/pneumococcus/meningococcus/listeria/gram/gnr/gpc/growth ~ blood-culture/blood-cultures/bottles/bcx/csf | bc/bcs/bottle/bottles ~ growing/grew/flagged ~ gnr/gnrs/gpc/gram/yeast/aureus/coli | yeast/cocci/bacilli/rods .. in/from .. bottle/bottles
contaminant: contaminant/contamination | no growth
raised D-dimer: d-dimer ~ $raised
clot ruled out: ctpa/doppler/ultrasound/duplex/scan/cta ~ negative/normal/clear | no pe/dvt/pulmonary-embolism/embolus/thrombus/clot | age-adjusted
tick exposure: tick/ticks/camping/hiking/woods
rash on wrists or palms: <rash> ~ wrists/ankles/palms/soles
worsening pain: $pain ~ $worse
back to normal: back-to-normal/normal-since/now-normal/normal-again/normal-now | kicking/moving .. lots/well/normally ~ since/now/again | ctg .. normal/reassuring
unrecordable blood pressure: bp/blood-pressure ~ unrecordable/unobtainable/undetectable
sudden pain: $pain ~ sudden/suddenly/abrupt/abruptly/out-of-blue/out-of-nowhere
large weight loss: <weight loss> ~ 5+ kg/kilos/kilograms | <weight loss> ~ 12+ lb/lbs/pounds | <weight loss> ~ stone
found on the floor: found/lying/lay/stuck .. floor/ground | long-lie | found ~ on .. floor/ground
steroids stopped suddenly: stopped/discontinued/came-off/ran-out .. $steroid ~~ suddenly/abruptly/cold-turkey/years/months
on a drip: bolus/boluses/fluid-challenge/iv-fluids/ivf/catheter/catheterised
transfusion under way: transfusion/unit-of-blood/red-cells/prbc ~ started/running/into/during/commenced
as on earlier occasions: usual/typical/habitual migraine/migraines/aura/attack/attacks/seizure/seizures | same .. for/as .. years/always/usual/previous
lifting strain: lifting/bending/twisting/gardening ~~ $back
starving: 100-800 kcal/calories .. day/daily | starving/starves herself/himself | emaciated/purging
chickenpox or measles now: chickenpox/varicella/measles ~ exposed/exposure/contact/spots/rash/vesicles/developed/broken-out | -chickenpox/varicella/measles ~ vaccine/vaccination/as-child
immune already: immune!/igg-positive/vzv-positive | chickenpox ~ as-child/childhood
tender graft: graft/transplant/transplanted-kidney .. tender/painful | tender/pain over graft/transplant | -skin/bone/vein/bypass graft
bleeding fistula: fistula ~ bled/bleeding/bleed/spurting/ulcerated/eroded | -anal/perianal/rectal/dental/crohns ~~ fistula
ran out of a vital medicine: ran-out/run-out/without/no .. insulin/hydrocortisone/tacrolimus/desmopressin ~ days/since/yesterday ~~ type-1/t1dm/addisons/transplant/insipidus | ran-out/run-out/stopped-taking/not-taken/not-collected/cannot-afford ~ ticagrelor/prasugrel/clopidogrel ~~ stent/stents/pci | ran-out/run-out/not-taken/cannot-afford .. tacrolimus/ciclosporin/anti-rejection/desmopressin | never/not collected/filled/picked-up/started .. ticagrelor/prasugrel
bony swelling: firm/hard/bony swelling/lump/mass ~ bone/knee/thigh/shin/femur/tibia/humerus
newly found diabetes: new/newly/new-onset .. diabetes/t2dm/diabetic
lasting genital ulcer or lump: ulcer/ulcerated/$lump ~ vulva/vulval/penis/penile/glans/anal/anus ~~ non-healing/not-healing/not-healed/indurated/months/enlarging
blocked catheter: catheter ~ blocked/not-draining/kinked
spots from straining: petechiae ~~ after/following .. vomiting/coughing/retching ~~ eyes/face/periorbital | -petechiae ~~ fever/febrile/legs/trunk/spreading
crops of blisters: vesicles/vesicular | clusters/cluster/crop/crops .. blisters
slow fetal heart: fetal-heart/fhr/fht .. 50-99 | fetal bradycardia | late/prolonged/deep/recurrent .. decelerations/decels | pathological/sinusoidal/category-iii/category-3 ~ ctg/trace/tracing | absent variability | ctg/fhr/fetal-heart ~~ fell/dropped/down/falls to 50-99
food stuck now: steak/meat/chicken/food/bolus stuck/lodged/impacted
`;
