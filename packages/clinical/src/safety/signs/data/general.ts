export const GENERAL_SIGNS = `
fever: fever/febrile/feverish/pyrexia/pyrexial/rigors/rigor/shaking-chills/burning-up/running-temperature | high/raised/spiking .. temperature/temp/temps | hot and shivery | -hay/glandular/rheumatic/yellow fever | -low-grade fever
shaking chills: rigor/rigors/rigoring/shaking-chills/uncontrollable-shivering/shivering-uncontrollably/teeth-chattering/shaking-uncontrollably
chills: chills/shivery/shivering/shivers/hot-and-cold | <shaking chills>
looks very ill: looks/looking/appears/appearing/seems .. toxic/septic/ill/moribund/unwell/awful/terrible/dreadful | toxic/ill appearing/looking | systemically/critically/acutely/seriously/extremely unwell/ill | in-extremis/peri-arrest
unwell: unwell/malaise/flu-like/poorly! | <looks very ill>
poor circulation: mottled/mottling/ashen/clammy/shut-down/thready/cold-peripheries/cool-peripheries/cold-extremities/cool-extremities/cold-hands-and-feet/poorly-perfused | hands-and-feet .. cold | crt/capillary-refill/cap-refill .. 3-10/prolonged/delayed/slow | prolonged/delayed crt/capillary-refill/cap-refill
pallor: pale/pallor/grey/gray/ashen/white-as-sheet | -pale stool/stools/conjunctiva | -grey/gray matter/discharge/hair
sweating: sweating/sweaty/sweat/diaphoresis/diaphoretic/clammy/perspiring | -night sweats
night sweats: night sweats/sweating | sweats/sweating .. night | drenching sweats
fast pulse: tachycardia/tachycardic/tachy | racing/pounding/fast/rapid ~ heart/pulse/heartbeat
low blood pressure: hypotension/hypotensive/shocked | low/unrecordable bp/blood-pressure | -postural/orthostatic hypotension
fast breathing: tachypnoea/tachypnoeic/kussmaul/panting | fast/rapid/rapidly/quickly/deep/deeply/sighing ~ breathing/respirations | -deep breathing exercises | -on/with deep breathing
low oxygen: hypoxia/hypoxic/hypoxaemia/hypoxaemic/desaturating
faintness: dizzy/dizziness/lightheaded/lightheadedness/light-headed/faint/presyncope/presyncopal/pre-syncope/near-syncope/woozy/nearly-fainted/postural-drop | -faint rash/line/murmur/wheeze/crackles
collapse: syncope/syncopal/collapse/collapsed/fainted/blackout/blacked-out/blacking-out/passed-out/passing-out/loss-of-consciousness/lost-consciousness/LOC/TLOC/knocked-out/keeled-over | -lobe/lung/vertebral/arch/lobar collapse | -near/pre syncope
simple faint: vasovagal/simple-faint/prolonged-standing/hot-room/sight-of-blood/venepuncture/blood-draw
drowsiness: drowsy/drowsiness/lethargic/obtunded/somnolent/stuporous/listless/unusually-sleepy/increasingly-sleepy/more-sleepy/sleepier/too-sleepy | $trouble .. wake/waking/rouse/rousing/arouse/stay-awake/keep-awake | reduced/decreased/altered/depressed/fluctuating .. consciousness/gcs/responsiveness | less responsive/alert | -non drowsy | -cause/causes/make drowsiness/drowsy
unresponsive: unresponsive/unconscious/unrousable/unarousable/comatose/barely-responsive/barely-rousable/barely-conscious | $not wake-up/waking-up/rousable/responsive | responds/responding/responsive/rousable/rouses .. to pain/voice | only responds/responding/rousable/rouses | $cannot .. woken/roused | -unresponsive to | -not responsive to
confusion: confused/confusion/disoriented/disorientated/disorientation/delirious/delirium/muddled/incoherent/altered-mental-status/altered-mental-state/AMS/encephalopathic/not-making-sense/talking-nonsense/acting-strangely | $not recognise/recognising | -confused/confusion about/over/regarding/by/as-to
new confusion: <confusion> ~ $new/$worse/more
vomiting: $vomit
repeated vomiting: $vomit ~ persistent/persistently/repeated/repeatedly/constant/constantly/intractable/continuous/profuse/everything/twice/all-day/all-night/non-stop | $vomit .. 2+ times/episodes | $vomit x2/x3/x4/x5/x6 | 2+ vomits! | 2+ episodes .. $vomit | $not keep/keeping/kept/hold/holding .. down | $not tolerate/tolerating .. fluids/liquids/oral
nausea: nausea/nauseous/nauseated/feels-sick/feeling-sick/felt-sick/queasy
diarrhoea: diarrhoea/loose-stools/watery-stools/d-v/d-and-v/gastroenteritis
no urine: anuria/anuric/oliguria/oliguric | $not .. $urinate ~ hours/hrs/h/since/day/today/days/overnight | no/little/minimal/reduced/decreased/poor urine-output | no urine .. hours/since/day | -$not .. difficulty/pain/problems/trouble/burning/blood/stinging .. $urinate
dehydration: dehydrated/dehydration/sunken-eyes/sunken-fontanelle/dry-mucous-membranes/dry-mucosae/dry-tongue/no-tears/without-tears/reduced-skin-turgor/poor-skin-turgor/skin-tenting | eyes/fontanelle .. sunken | mucous-membranes dry | -mild/mildly/slightly dehydrated/dehydration
severe dehydration: $severe dehydrated/dehydration
weight loss: weight-loss/losing-weight/lost-weight/wt-loss/cachexia/cachectic/clothes-loose/clothes-looser | lost/losing/dropped/down .. kg/kilos/kilograms/lb/lbs/pounds/stone | 1+ kg/lb/lbs/pounds/stone loss | weight .. dropped/fallen/falling/down | -advised/advice/encourage/encouraged/recommend/recommended/discussed/counselled/continue/aim/goal .. weight-loss | -weight-loss advice/programme/program/surgery/goal/plan/clinic/medication/injection
unexplained weight loss: <weight loss> ~ unexplained/unintentional/unintentionally/unintended/involuntary/without-trying/without-dieting/not-trying/not-dieting
dieting: intentional/intentionally/deliberate/deliberately/on-purpose/dieting/slimming/diet-and-exercise/with-diet/through-diet/semaglutide/tirzepatide/ozempic/wegovy/mounjaro/bariatric/congratulated/lifestyle-changes
poor appetite: anorexia/early-satiety/off-food/full-quickly | poor/reduced/loss-of/lost/decreased appetite
tiredness: fatigue/tired/tiredness/exhausted/exhaustion/lethargy/tatt
severe pain: $severe ~ $pain
pain out of proportion: $pain ~ out-of-proportion/disproportionate/disproportionately/far-worse-than/much-worse-than/far-beyond/far-exceeds | $pain ~ despite .. morphine/opioids/opiates/oxycodone
night pain: $pain ~ wakes/waking/woken/keeps-awake/unremitting/unrelenting | night/nocturnal/night-time pain | $pain .. at-night
injury: injury/injured/trauma/fell/fall/fallen/twisted/sprain/sprained/accident/crash/collision/tackle/tackled/assault/assaulted/kicked/RTC/RTA/MVA/MVC | -kidney injury | -fell/fall asleep
sudden onset: $sudden
worsening: $worse
signs of infection: <fever>/<infection>/infected/pneumonia/cellulitis/uti/urosepsis/pyelonephritis/abscess/purulent/pus/dysuria/productive-cough/green-sputum
sore throat: sore throat | throat .. $pain | pharyngitis/tonsillitis/odynophagia
mouth ulcers: ulcer/ulcers/ulceration/erosions/sores!/blisters/blistering/crusting @ $mouth | mucositis/stomatitis | mucosal involvement/erosions/ulceration/lesions
rash: rash/spots/hives/urticaria/eruption/blotches
non-blanching rash: non-blanching/nonblanching/non-blanchable/petechiae/petechial/purpura/purpuric | rash/spots/marks/dots ~ not/fail/fails .. blanch/fade/disappear | purple/purplish .. rash/spots/blotches | glass/tumbler test .. positive | rash/spots ~ stays/remain .. glass/pressed | -senile/actinic/solar purpura | -palatal petechiae
easy bruising: easy/easily/unexplained/spontaneous/widespread/extensive/multiple ~ bruising/bruises | bleeding gums | gums .. bleed
swollen glands: lymphadenopathy | enlarged/swollen/palpable .. node/nodes/glands
thirst and passing much urine: polyuria/polydipsia/thirsty/thirst/drinking-lots/drinking-constantly/osmotic-symptoms | new/started .. bedwetting/wetting-bed
raised ketones: ketotic/ketonuria/ketonaemia/pear-drops/fruity-breath/acetone | breath .. fruity | ketones ~ large/moderate/high/raised/strongly | ketones/ketone 2-9 | 2-4 ketones
high glucose: hyperglycaemia/hyperglycaemic | glucose/sugar/sugars/meter/bm/cbg .. high/hi
low glucose: hypoglycaemia/hypoglycaemic/hypo/hypos | low blood-sugar/glucose
missed doses: missed/missing/omitted/skipped/run-out/ran-out/stopped-taking/not-taken/not-taking/stopped-abruptly/abruptly-stopped
agitation: agitated/agitation/restless/restlessness/combative
tremor: tremor/tremulous/shaking/shaky/shakes
jaundice: jaundice/jaundiced/icteric/icterus | yellow/yellowing/yellowish ~ skin/eyes/sclera/sclerae/whites | turned/gone/looks/looking yellow
recent travel to a malaria area: returned/back-from/travel/travelled/trip/visit/visited/holiday/vacation/arrived ~ africa/nigeria/ghana/kenya/uganda/tanzania/malawi/zambia/cameroon/sierra-leone/gambia/congo/sudan/ethiopia/mozambique/senegal/zimbabwe/liberia/somalia/angola/ivory-coast/india/pakistan/bangladesh/papua/amazon/cambodia/myanmar/indonesia/haiti/malarial/malaria/endemic/tropics
emergency help: called/calling/rang/phoned/dialled/requested/summoned/arranged/activated/awaiting .. 999/911/ambulance/EMS/paramedics/crash-team/rapid-response | 999/911/ambulance/EMS .. called/requested/en-route/on-way/arranged/activated/dispatched/now | blue-light/blue-lighted/emergency-ambulance/999-ambulance/code-blue/code-stroke
sent to hospital now: send/sent/sending/refer/referred/referring/transfer/transferring/go/attend/direct/directed/straight/needs .. $emergency-department ~ now/immediately/today/straight/directly/urgently/stat/right-away/emergently/tonight | emergency/immediate/urgent/same-day/emergent admission/transfer/hospital-admission/laparotomy | admit/admitting .. immediately/urgently/now/today/as-emergency | needs/requires/arrange/arranging .. admission ~ today/now
urgent cancer referral: 2ww/two-week-wait/2-week-wait/2-wk-wait/urgent-suspected-cancer/suspected-cancer-pathway/fast-track-referral/USC
started recently: today/this-morning/this-afternoon/this-evening/tonight/last-night/yesterday/new/new-onset/overnight/on-waking | minutes/mins/hour/hours ago | since .. breakfast/lunch/lunchtime/morning/waking
hard to wake: $trouble .. wake/rouse/rousing/arouse | -$trouble .. wake/waking .. morning/mornings/school/work/alarm/night
sudden confusion: <confusion> ~ $sudden/new/newly/new-onset/today/this-morning/since-yesterday/overnight/last-night
hot dry skin: hot .. dry skin | skin .. hot .. dry | $not sweating
heavy bleeding: $heavy ~ bleeding/haemorrhage/<nosebleed> | <nosebleed> ~ 20+ minutes/min/mins | <nosebleed> ~ hour/hours | -$heavy menstrual/periods
stiffness: stiff/stiffness/rigid
organism in the blood: blood-culture/blood-cultures/csf ~ positive/growing/grew/grown/flagged/cocci/rods/bacilli/diplococci/yeast | bacteraemia/fungaemia/candidaemia | malaria/parasites ~ film/smear/rdt ~ positive/seen
contaminant: contaminant/contamination
raised D-dimer: d-dimer ~ $raised
clot ruled out: ctpa/doppler/ultrasound/duplex/scan/cta ~ negative/normal/clear | no pe/dvt/pulmonary-embolism/embolus/thrombus/clot | age-adjusted
`;
