export const HEART_AND_LUNG_SIGNS = `
chest pain: $pain/$pressure/burning @ $chest | CP/angina-pain | $pressure ~ round/around/across chest
chest pressure: $pressure @ $chest | <chest pain> ~ crushing/squeezing/heavy/vice-like/pressure-like/gripping | band .. across/around/round chest | sitting/standing/sat on chest
crushing chest pain: <chest pain> ~ crushing/vice-like/vise-like/elephant | sitting/standing/sat on chest
severe chest pain: <chest pain> ~ $severe
sudden chest pain: <chest pain> ~ sudden/suddenly/abrupt/abruptly
chest pain at rest: <chest pain>/angina ~ at-rest/resting/while-sitting/watching-tv/woke/woken/waking/minimal-exertion/less-exertion/less-effort | rest pain/angina ~~ chest/angina | -settles/settled/eases/relieved/goes/resolves/stops/better .. rest/resting | <chest pain> ~ in-bed | <chest pain> ~ minimal/slight/little activity/effort
long-lasting chest pain: <chest pain> ~ 15+ minutes/min/mins | <chest pain> ~ hour/ongoing/still-present
chest pain on effort: <chest pain> ~ exertion/exertional/walking/stairs/uphill/hills/climbing/effort/exercise | indigestion/heartburn/burning ~ walking/stairs/uphill/exertion/exertional/hill
worsening angina: angina/<chest pain on effort> ~ $worse/crescendo/more-frequent/more-often/new-onset/unstable | angina ~ at-night/at-rest/now-coming/now-on/now-with/minimal/less | <chest pain on effort> ~~ new/easier/shorter/less-distance/more-easily/sitting/at-night | <chest pain on effort> ~~ today/now .. came-on/comes-on/sitting/at-rest/resting | 4-20 ntg/gtn/nitro/nitroglycerin ~~ yesterday/today/overnight
no relief from nitrate: $not/despite/unrelieved/unresponsive .. gtn/nitroglycerin/nitro/nitrate/glyceryl ~~ $pain/$pressure/relief/relieved/helped | gtn/nitroglycerin/nitro ~ $not help/helped/helping/work/working/relieve/relief/effect/ease
spread to arm or jaw: radiating/radiates/radiation/spreading/going/goes/travelling/moving/shooting/into/down .. arm/arms/jaw/shoulders/left-shoulder/neck | $pain/heavy/heaviness @ jaw | $pain/heavy/heaviness ~ left-arm | $pain/heavy/heaviness ~ both-arms | ache/aching/heavy/heaviness/tight ~ throat ~~ shoulders/arm/arms/jaw | $pain/heavy/heaviness/lead ~ both-forearms/teeth
upper abdominal discomfort: epigastric/indigestion/heartburn
chest wall pain: costochondritis/musculoskeletal/msk/muscular/reproducible/reproduced/pulled-muscle/muscle-strain/chest-wall-pain/chest-wall-tenderness/chest-wall-strain/non-cardiac/noncardiac/tietze | tender/tenderness over/on .. pec/pectoral/rib/ribs/sternum/costochondral/palpation
harmless cause of chest pain: <chest wall pain> | panic-attack/panic-attacks/panic-disorder/stable-angina/gord/gerd/reflux | hyperventilation/hyperventilating | chest-cold
tearing pain: tearing/ripping ~ $pain/$chest/$back/sensation | -tearing ~ eye/eyes | ripped/torn/tear!/rip ~ like/feels/felt/as-if/describes/apart/inside | $pain ~~ between shoulder-blades ~~ worst/moved/sudden/suddenly
pain through to the back: radiating/radiates/going/goes/through/spreading/boring .. $back | between shoulder-blades/scapulae | interscapular | to-back | $pain ~ shoulder-blades
unequal pulses: unequal/asymmetric/difference/differential/discrepancy/differs ~ pulses/arms/bp/blood-pressure | radio-radial/radio-femoral/radioradial delay | pulse deficit | widened/wide mediastinum | arm/arms ~ bp/blood-pressure/pressure ~ lower/higher/different/differ
pulsating mass: pulsatile/pulsating/expansile/pulsing ~ $lump/swelling/$abdomen/aorta
heart attack on ECG: st/st-segment elevation/depression | st .. elevated | new lbbb/left-bundle-branch-block | hyperacute t | dynamic .. ecg/st/t-wave changes | wellens/tombstoning | new .. t-wave-inversion/twi | new ~ t-wave .. inversion
raised troponin: troponin/trop/tnt/tni/hs-tnt ~ $raised | -chronically/persistently/always/flat ~ troponin/trop
dangerous rhythm: complete-heart-block/third-degree/3rd-degree/mobitz-ii/mobitz-2/mobitz-type-ii/mobitz-type-2/torsades/ventricular-tachycardia/ventricular-fibrillation/broad-complex-tachycardia/wide-complex-tachycardia/VT/VF/av-dissociation/peaked-t/tented-t/sine-wave | -third-degree/3rd-degree tear/burn/burns/perineal/sprain/haemorrhoids | pause/pauses .. 3+ seconds/s | broad-complex/wide-complex/chb/v-tach/vtach | pause/pauses ~ 3-30 seconds/s/sec | asystole/ventricular-standstill
fast irregular rhythm: fast/rapid/uncontrolled af/atrial-fibrillation/afib | af/atrial-fibrillation/afib/flutter .. rvr/rapid-ventricular/fast-ventricular | af/atrial-fibrillation/afib/flutter/svt ~~ rate/at/hr 130-260
palpitations: palpitations/fluttering | heart .. racing/pounding/thumping | racing/pounding heart
on exertion: during/while/whilst/on/mid .. exercise/exertion/running/sprinting/swimming/training/football/soccer/basketball/match/game/race/cycling/stairs/rowing/treadmill/gym | exertional | climbing/walking/running .. stairs/hill/uphill
collapse on exertion: <collapse> ~ <on exertion>
collapse without warning: <collapse> ~~ without-warning/no-warning/no-prodrome/without-prodrome/without-any-warning/while-lying/while-seated/while-sitting/while-driving/supine/at-wheel
heart murmur: murmur | -innocent/flow/benign murmur
sudden death in the family: sudden/suddenly ~ death/died/dead
defibrillator shock: icd/defibrillator ~ fired/shock/shocks/shocked/discharged/went-off
no pulse or breathing: cpr/chest-compressions ~ started/commenced/in-progress/ongoing | stopped-breathing/not-breathing/pulseless-and/agonal | -not-breathing well/through/properly/fast | -stops/stopped breathing ~ sleep/asleep/snoring/night | -would stop breathing
breathlessness: breathless/breathlessness/dyspnoea/dyspnoeic/sob/soboe/short-of-breath/shortness-of-breath/out-of-breath/winded/gasping | $trouble .. breathe/breathing/catch-breath/get-breath/get-air | breathing .. difficult/difficulty/laboured/hard | breath short | puffed/puffy-breathing/puffing | -puffed up | $cannot get .. breath/air | fighting/gasping for air/breath
sudden breathlessness: <breathlessness> ~ sudden/suddenly/abrupt/abruptly/acute/acutely
breathless at rest: <breathlessness> ~ at-rest/resting/sitting-still/talking/speaking/$severe | <breathlessness> ~ when/while/even .. sitting/still/seated
breathless lying flat: orthopnoea/pnd/paroxysmal-nocturnal-dyspnoea | $cannot lie .. flat/down | sleeping/sleeps .. upright/chair | <breathlessness> ~ lying/lies | slept .. chair/upright/sitting-up | propped-up/extra-pillows | 3-6 pillows | woke/wakes/waking ~~ <breathlessness> ~~ window/sit-up/sitting-up/edge-of-bed/stand
frothy sputum: frothy/foamy/froth ~ sputum/phlegm/pink
wet lungs: crackles/crepitations/creps/rales ~ bilateral/bibasal/bibasilar/both/throughout/widespread/mid-zones | crackles/crepitations/creps/rales ~ mid-zone | crackles/crepitations/creps/rales ~ mid zones/zone | bubbly chest
struggling to breathe: respiratory-distress/gasping/tripod/tripoding/fighting-for-breath/struggling-to-breathe/air-hunger/laboured-breathing | accessory muscle/muscles | $cannot .. sentences/sentence | speaking/talking/speaks/talks .. single-words/words-only/short-phrases/one-word/few-words/broken-sentences | too-breathless-to speak/talk/feed/eat | silent chest | chest silent | poor respiratory-effort | $cannot breathe | -$cannot breathe through | only/just .. few-words/single-words/couple-of-words/word-or-two/two-words/2-3-words/3-4-words | words at time | $trouble .. finish/complete .. sentence/sentences | too breathless to | chest .. quiet ~~ asthma/asthmatic/wheeze/exhausted | <breathlessness>/<wheeze> ~~ exhausted/tiring ~~ asthma/asthmatic | without fighting/gasping/struggling .. breath/air/breathe | words per/between/each breath/breaths | -air-hunger ~~ ticagrelor/brilinta/anxiety/chest-clear/clear-lungs | -panic ~~ $cannot breathe | single-words/odd-words only | chest .. quiet ~~ tiring/single-words
blue lips or skin: cyanosis/cyanosed/cyanotic | $colour @ lips/tongue/face/mouth | turned/turning/went/going/goes/gone blue/grey/dusky | -peripheral cyanosis | -purple striae/spots/rash/patch/bruise | -breath-holding ~~ went/goes/turned blue
wheeze: wheeze/wheezing/wheezy/bronchospasm
asthma symptoms: asthma/asthmatic/<wheeze>
reliever not working: inhaler/inhalers/salbutamol/albuterol/ventolin/reliever/nebuliser/nebs/puffs ~ $not .. help/helping/helped/work/working/relief/relieving/improvement/improve/lasting/response/better/effect/responding/responsive | despite/unresponsive-to .. salbutamol/albuterol/ventolin/reliever/nebuliser/nebs/puffs | inhaler/inhalers/salbutamol/albuterol/ventolin/reliever/puffs ~~ little/no/minimal/without .. benefit/relief/effect/improvement | inhaler/salbutamol/albuterol/ventolin/reliever ~ hourly/every-hour | third/3rd/fourth/4th/back-to-back .. neb/nebs/nebuliser | rd/th neb/nebuliser
very low peak flow: pef/pefr/peak-flow ~ 10-49 .. predicted/best | pef/pefr/peak-flow ~ less-than-half/under-half/third-of | pef/pefr/peak-flow 50-200 .. best/usual 400+ | pef/pefr/peak-flow 50-250 .. best/usual 500+
stridor: stridor/stridulous | high-pitched/harsh/noisy .. breathing-in/inspiration/inspiratory | noise/noisy/squeak/squeaking/crowing/rasping ~ breathing-in/inspiration/breath-in | noisy breathing ~~ neck/throat/voice/drooling/swelling
stridor at rest: <stridor> ~ at-rest/resting/biphasic/calm/constant/$severe | <stridor> ~ quietly/sitting/asleep/settled/loud
drooling: drooling/drool/dribbling-saliva/pooling-saliva | $cannot swallow .. saliva/secretions/spit/anything/fluids/liquids/water | dribbling ~~ swallow/throat/forward/stridor/saliva | sitting/leaning/sat forward ~~ dribbling | spitting .. saliva | $cannot swallow .. own saliva/spit/secretions | dribbling ~~ <fever>/temp/neck
muffled voice: muffled/hot-potato ~ voice/speech
cannot open mouth: trismus | $trouble .. open/opening mouth/jaw | open/opens/opening .. mouth/jaw ~ one-finger/1-finger/two-fingers/2-fingers/limited/barely | mouth/jaw opening .. limited/reduced/restricted
pushed-over uvula: uvula/uvular ~ deviated/deviation/displaced/pushed | peritonsillar swelling/bulge/bulging
swelling under the tongue: $swollen/raised/woody/elevated ~ floor-of-mouth/under-tongue/sublingual | woody/brawny/bilateral ~ submandibular | tongue ~ pushed-up/raised/elevated/lifted/displaced | hard/firm/woody/tense .. swelling ~ under-jaw/under-chin/submandibular/submental
coughing blood: haemoptysis | cough/coughing/coughed/spitting/spat .. $blood | $blood ~ sputum/phlegm | coughed/coughing up ~ $blood
coughing much blood: <coughing blood> ~ $heavy/frank/cup/clots/mouthfuls | -fleck/flecks/streak/streaks/speck/specks/tinged ~ blood | <coughing blood> ~ mug/cupful/mugful/bowl/pint/tablespoons
pleuritic pain: pleuritic/pleurisy | $pain/sharp/stabbing ~ inspiration/breathing-in/breathe-in/breathes-in/deep-breath/deep-breaths/deep-breathing/when-breathing/breathes/inhaling | catches/catching/catch ~ breathes-in/breathe-in/breathing-in/inspiration
absent breath sounds: absent/no/reduced/decreased/diminished .. breath-sounds/air-entry ~ right/left/side/unilateral | hyperresonant/hyper-resonant/hyperresonance | breath-sounds/air-entry absent
shifted windpipe: trachea/tracheal ~ deviated/deviation/shifted/shift
muffled heart sounds: muffled/distant/quiet heart-sounds | heart-sounds muffled | pulsus paradoxus
raised neck veins: jvd | jvp/neck-veins/jugular ~ raised/elevated/distended/engorged/distension | dilated/distended/prominent .. veins ~ chest/neck | veins ~ standing-out/bulging/all-over ~ chest/neck | jvp ~ ear/earlobe/jaw | veins across/over chest
swollen calf: $swollen @ calf/calves | $swollen @ $calf ~ left/right/unilateral/one/unilaterally | $swollen @ leg ~ to-knee/to-thigh/to-groin/whole/cm | 2-9 cm larger/bigger/greater/wider/difference | calf ~ thicker/fatter
painful calf: $pain/$hot @ calf/calves | $pain ~ deep-veins/deep-venous | $pain @ $calf ~~ $swollen | <swollen calf> ~~ $pain/$hot
both legs swollen: bilateral/bilaterally/both/symmetrical ~ $swollen | legs!/calves! $swollen | $swollen legs!/calves!
other cause of a swollen leg: cellulitis/sprain/strain/gout/fracture/bite/contusion/bruise/lymphoedema/bakers-cyst/baker-cyst/osteoarthritis/muscle-tear/gastrocnemius | doppler/ultrasound/duplex/d-dimer .. negative/normal | negative/normal .. doppler/duplex/d-dimer
long journey or immobility: long-haul/immobile/immobility/immobilised/bedbound/bed-bound/bedridden/bed-rest/plaster-cast/in-cast/leg-cast | long/hour/hours/transatlantic/overnight .. flight/drive/journey/coach/car-ride/trip/plane | flew/flown/flight .. from/back/home | off/after flight
cold pale limb: cold/pale/white/mottled/blue/dusky/cool/pallor/marble @ $limb | -cold hands-and-feet | -hands-and-feet .. cold | cold/cool/white/marble/pale ~ to-knee/to-ankle/to-mid/to-elbow/to-touch ~~ $limb/knee/pulses | $limb ~~ cold/cool ~ white/pale/mottled/blue | $limb ~ cold ~ white/pale/blue/mottled | purple/black/dusky/white @ finger/fingertip/thumb/toe/toes ~~ $numb/$pain | -cold-weather/winter/freezer/raynaud/raynauds/stubbed ~~ purple/black/dusky/white
no pulse in the limb: pulseless | absent/no/impalpable/cannot/not .. pulse/pulses | pulse/pulses .. absent/impalpable/not-palpable/not-felt | no doppler signal | -no .. pulse deficit
limb pain: $pain @ $limb
foot pain at rest: rest-pain | $pain ~~ hangs/hanging/dangling/dangles .. bed | $pain ~ night ~~ leg/foot down/dependent | abpi/abi ~ critical
dead tissue: gangrene/gangrenous/necrotic/necrosis/blackened/eschar | black @ toe/toes/foot/heel/skin/wound/finger | -avascular/fat/tumour/tubular necrosis | -black nail/toenail/nails
signs of endocarditis: splinter-haemorrhages/janeway/osler/roth-spots/vegetation | new/changing .. murmur
signs of organ damage: papilloedema/retinal-haemorrhages/flame-haemorrhages/encephalopathy | swollen/blurred optic-disc/optic-discs/disc-margins | optic-disc/optic-discs .. swelling/swollen | discs/disc ~ swollen/swelling/blurred ~~ <headache>/fundi/fundoscopy/vision
cough: cough/coughing
lasting cough: cough ~ $lasting
lasting hoarseness: hoarse/hoarseness/dysphonia/voice-change/husky ~ $lasting
finger clubbing: clubbing!/clubbed!
choking: choking/choked ~ food/toy/peanut/nut/grape/meat/sweet/bead/coin | inhaled/aspirated .. foreign-body/peanut/nut/object/bead/toy | cough/coughing/spluttering ~ while/whilst/when .. eating/playing ~~ sudden/suddenly
swollen airway: $swollen/closing/tight/tightness/tightening/constriction @ $airway | angioedema | -$red ~ throat/pharynx/tonsils
swollen tongue or throat: $swollen @ tongue/larynx/laryngeal/airway | throat .. closing/closed/swelling-up/swelling-shut | throat .. narrowing/constricting
hives: hives/urticaria/urticarial/wheals/weals/welts/nettle-rash | widespread/generalised/all-over ~ flushing/itching/itchy/flushed | welts
allergen exposure: sting/stung/peanut/peanuts/nuts/cashew/shellfish/prawns/shrimp/sesame/wasp/bee/allergic-reaction | minutes/shortly/soon after/of .. eating/dose/injection/infusion/taking/vaccine/vaccination/contrast | ate/eating/eaten ~~ <hives> | within/after minutes/seconds of/after | minutes/min/mins after/of/into | satay/walnut/almond/hazelnut/pesto/lobster/crab/latex
adrenaline used: epipen/auto-injector/autoinjector/im-adrenaline/im-epinephrine ~ used/given/administered
arm and jaw ache: $pain/heavy/heaviness ~ arm/arms ~ jaw
clot on a scan: thrombus/thrombosis/clot/non-compressible/filling-defect ~ femoral/popliteal/iliac/deep-vein/pulmonary-artery/pulmonary-arteries/segmental/lobar/saddle
swollen legs: $swollen @ legs/ankles/feet
air under the skin: surgical-emphysema/subcutaneous-emphysema/pneumomediastinum | crackly/crackling!/crepitus/bubble-wrap ~ neck/chest-wall | $swollen ~ chest-wall ~ neck
hardly any air entry: barely/hardly/minimal/poor/little .. air-entry/air-movement | barely/hardly moving air
failing device: lvad/vad ~ alarm/alarming/alarms/stopped | pacemaker/icd/generator ~ pocket/site ~ red/pus/eroding/eroded/discharging | tracheostomy/trach/trachy ~ blocked/dislodged/displaced/fell-out | baclofen pump ~~ empty/failed/failure/missed/stopped
`;
