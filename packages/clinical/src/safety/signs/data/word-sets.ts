/** Interchangeable words, used in sign wordings as `$name`. */
export const WORD_SETS = `
not: not/no/never/without/nil/stopped/barely/hardly/refuses/refusing/refused/cannot
cannot: cannot/can-not/could-not/will-not/unable/inability/unable-to/not-being-able-to/inability-to/not-able-to/no-longer/struggling-to/struggles-to/barely/hardly/too-breathless-to/too-weak-to
trouble: difficulty/difficult/trouble/hard/struggling/struggle/problems/effort | $cannot
pain: pain/painful/ache/aching/hurts/hurting/sore/soreness/discomfort/tender/tenderness/agony/cramp/cramping/throbbing
pressure: tight/tightness/heavy/heaviness/pressure/crushing/squeezing/gripping/vice/vise/constricting/tightening/belt/clamp/band-like/weight-on/elephant | -blood/pulse/venous/airway pressure | -pressure ulcer/sore/area | -heavy lifting/smoker/drinker/meal
severe: severe!/severely!/excruciating/unbearable/agonising/agony/intense/terrible/extreme/extremely/worst/exquisite/exquisitely/violent/marked!/markedly/horrible/awful/horrendous/screaming/writhing/doubled-over | 8-10 10 | 8-10 out-of 10/ten
sudden: sudden/suddenly/abrupt/abruptly/acute/acutely/instant/instantly/instantaneous/explosive/within-seconds/in-seconds/all-at-once/out-of-nowhere/out-of-blue/woke-with/woke-up-with/woken-by
new: new/newly/today/this-morning/tonight/overnight/last-night/yesterday/now/since/developed/started/began/onset | $sudden | -now clear/better/fine/well/resolved/settled/normal/back/gone/recovered
worse: worse/worsening/worsened/increasing/increasingly/progressive/progressively/progressing/escalating/deteriorating/spreading/ascending/climbing | -increase! .. to/dose
lasting: persistent/persistently/persisting/ongoing/unexplained/recurrent/months/most-days/non-resolving/not-settling/not-going-away/several!-weeks/for-weeks/for-month/past-month/last-month | 3+ weeks/week/wks/wk/52 | 1+ month/mths | 0+ 12 | since .. summer/spring/autumn/easter | few/couple-of/several/many months | over weeks
swollen: swollen/swelling/swelled/oedema/oedematous/puffy/puffed/enlarged/bigger/larger/distended/effusion/ballooned | fuller/blown-up/twice-size/double-size
red: red/redness/erythema/erythematous/inflamed/injected!/injection!/bloodshot/angry
hot: hot/warm/warmth/heat/warmer
weak: weak/weakness/weaker/paralysis/paralysed/paresis/droop/drooping/droopy/drift/limp/clumsy/clumsiness/dragging/would-not-work/cannot-work/not-working/gave-way/giving-way/floppy/useless/went-dead/loss-of-power/reduced-power/lost-power/lost-use | $cannot .. move/lift/raise/use/grip | stopped-working/gone-dead/dead-weight/like-jelly/cannot-move
numb: numb/numbness/anaesthesia/paraesthesia/paraesthesiae/tingling/pins-and-needles/hypoaesthesia | reduced/altered/decreased/diminished/loss-of/lost/no .. sensation/feeling | sensory loss/change/deficit | $cannot feel
blood: blood/bloody/bloodstained/bleeding/bleed/bled/haemorrhage/clots | -blood pressure/test/tests/sugar/sugars/glucose/count/work/results/culture/cultures/thinner/group/gas/flow/vessel/draw | -bloods!
heavy: heavy/heavily/profuse/profusely/large/massive/torrential/copious/brisk/significant/soaking/soaked/flooding/gushing/pouring/spurting/lot-of/lots-of/cupful/uncontrolled
lump: lump/mass/nodule/tumour/growth/thickening | -body mass | -mass index/effect
suspicious: hard/craggy/irregular/fixed/tethered/immobile/enlarging/growing/suspicious/spiculated/matted/stony/getting-bigger/rock-hard
reduced: reduced/decreased/less/fewer/diminished/poor/poorly/little/minimal/absent/half/dropped/low | $not
colour: blue/bluish/grey/gray/ashen/dusky/purple/mottled/cyanosed/cyanotic
vomit: vomit/vomiting/vomited/vomitus/emesis/throwing-up/threw-up/thrown-up/throws-up/being-sick/puking/puked/retching/bringing-up/brought-up/d-v/d-and-v/n-v | sick twice/once/again | sick .. 2+ times | sick x2/x3/x4 | spewing/spewed/barfing/barfed
urinate: pass-urine/passed-urine/passing-urine/pass-water/passed-water/pass-any-urine/passed-any-urine/urinate/urinated/urinating/void/voided/pee/peed/wee/weed/pu/micturate/empty-bladder
urine: urine/pee/wee/urination
stool: stool/stools/faeces/poo/poop/motions/bowel-motion/bowel-movement/diarrhoea
hit: hit/struck/banged/bang/bump/bumped/knock/knocked/blow/injury/injured/trauma/strike/striking/cracked/kicked/punched/laceration/cut/bruise/haematoma/landed-on/fell-on/fell-onto | clonked/bashed/thumped/smacked/whacked/headbutted
swallow: swallowed/swallow/ingested/ingestion/ate/eaten/drank/drunk/chewed/chewing/took/taken/gulped/got-into
tablets: tablets/pills/capsules/tabs/caplets/paracetamol/acetaminophen/tylenol/aspirin/ibuprofen/amitriptyline/propranolol/zopiclone/zolpidem/diazepam/codeine/co-codamol/tramadol/morphine/oxycodone/quetiapine/antidepressants/sleepers/medication/medicines/meds/painkillers
raised: raised/elevated/high/rising/positive/increased/markedly/rise
end-life: end-life/ending-life/end-it-all/ending-it/end-things/ending-things/take-own-life/taking-own-life/take-life/commit-suicide | kill/killing/hang/hanging/shoot/shooting himself/herself/myself/themselves/self
operation: surgery/operation/replacement/arthroplasty/repair/resection/laparotomy/laparoscopy/laparoscopic/colectomy/hemicolectomy/cholecystectomy/hysterectomy/appendicectomy/appendectomy/gastrectomy/bypass/cabg/tkr/thr/tka/tha/orif/colonoscopy/ercp | lap-chole/lap-appy/lap-appendix/anastomosis/hartmanns/anterior-resection/prostatectomy/nephrectomy | fixation/nailing/fusion/splenectomy/oesophagectomy/whipple/sleeve/myomectomy/cystectomy/lobectomy
seek-help: knows/aware/advised/told/instructed/reminded/understands/agrees/parents/family/will/should/must .. to/will/would .. call/ring/phone/dial/go/attend/return/come-back/seek/contact/present/report | will/should/must call/ring/phone/return/seek/attend
abuser: partner/husband/boyfriend/wife/girlfriend/ex/stepfather/stepdad/stepmother/father/dad/mother/mum/mom/carer/caregiver/son/uncle/spouse
emergency-department: ED/ER/a&e/accident-and-emergency/emergency-department/emergency-room/casualty/resus/hospital

chest: chest/retrosternal/retrosternally/substernal/precordial/breastbone/sternum | -chest wall/x-ray/xray/clinic/infection/clear/ct/drain
head: head/forehead/skull/scalp/occiput/occipital/temple | -head of/and-neck | -radial/femoral/humeral/metatarsal/fibular head
face: face/facial/mouth/smile/cheek
eye: eye/eyes/ocular/eyeball/globe/cornea/corneal
eyelid: eyelid/eyelids/lid/periorbital/orbital/orbit/around-eye
mouth: mouth/tongue/lip/oral/gum/palate/buccal/tonsil
airway: tongue/throat/lips/lip/uvula/airway/larynx/laryngeal/pharynx/floor-of-mouth
neck: neck/cervical-spine/c-spine/nuchal/supraclavicular/thyroid | -neck of
back: back/lumbar/spine/spinal/thoracic/lumbosacral/vertebral/interscapular | -back of/to/home/passage | -come/came/comes/go/went/call/get/report/see back
abdomen: abdomen/abdominal/abdo/abd/belly/tummy/stomach/epigastric/epigastrium/periumbilical/umbilical/umbilicus/navel | $lower-abdomen | $upper-right
lower-abdomen: lower-abdomen/lower-abdominal/lower-abdo/lower-belly/lower-tummy/lower-stomach/pelvic/pelvis/suprapubic/iliac-fossa/lif/llq/lower-quadrant/adnexal/adnexa/lower-left | $lower-right
lower-right: rif/rlq/right-iliac-fossa/right-lower-quadrant/right-lower-abdomen/right-lower-abdominal/lower-right/mcburney/right-lower-belly/right-lower-side
upper-right: ruq/right-upper-quadrant/right-hypochondrium/upper-right-abdomen/right-upper-abdomen/right-upper-abdominal
flank: flank/loin/renal-angle/costovertebral/cva-tenderness
testicle: testicle/testicles/testis/testes!/testicular/scrotum/scrotal/hemiscrotum/balls!/ball!-pain/bollock
saddle: saddle/bottom/bum/groin-area/undercarriage/down-below/down-there/anus/s2/s3/s4/perineal/perineum/perianal/buttocks/genitals/genital/between-legs/around-anus/back-passage/around-bottom/inner-thighs/private-parts/wiping/wipes/toilet-paper | privates/backside/crotch/nether-regions
calf: calf/calves/lower-leg/leg/thigh
leg: leg/legs/foot/feet/toe/toes/calf/thigh/shin/lower-limb/lower-extremity/heel/forefoot/hallux
arm: arm/arms/hand/forearm/upper-limb/upper-extremity/grip/fingers
limb: $leg | $arm | limb/extremity
joint: joint/knee/hip/ankle/elbow/wrist/shoulder
breast: breast/nipple/axilla/axillary/armpit
site: $chest | $head | $face | $eye | $mouth | $airway | $neck | $back | $abdomen | $flank | $testicle | $limb | $joint | $breast | ear/jaw/groin/skin/wound/nose/sinus/tooth/rib/ribs/finger/thumb/muscle
acute-unit: $emergency-department | SDEC/AMU/SAU/EPU/EPAU/CAU/PAU/MAU/ICU/ITU/HDU/PICU/intensive-care/cath-lab/labour-ward/delivery-suite/maternity-triage/l-and-d/l&d/eye-casualty/acute-oncology/acute-medicine/assessment-unit/stroke-unit/hasu
duty-team: on-call/oncall/reg!/registrar/medics/surgeons!/paeds/outreach/anaesthetist/intensivist/neurosurgery/neurosurgeons/max-fax/maxfax/crisis-team/AMHP/toxbase/poison-control/poisons | medical/surgical/stroke/trauma/vascular/obstetric/gynae team
at-once: now/immediately/immediate/straight-away/right-away/at-once/stat/emergently!/emergent!/urgently/without-delay/same-day/asap/within-hour/tonight
some-time-ago: last week/month/$weekday | weeks/week/months/month/fortnight ago | in/last $month/spring/summer/autumn/winter/fall | at/over/before christmas/easter/thanksgiving | aged/age 0+
definitive-test: ct/mri/mra/lp/ctpa/cta/ctca/angiogram/angio/colonoscopy/sigmoidoscopy/gastroscopy/ogd/egd/endoscopy/cystoscopy/hysteroscopy/bronchoscopy/nasendoscopy/biopsy/histology/pathology/pipelle/mammogram/triple-assessment/urogram/troponins!/work-up/workup/investigations/dermoscopy
steroid: prednisolone/prednisone/steroids/hydrocortisone/dexamethasone
explained: discussed!/explained!/covered!/taught!/shown!/warned!/counselled!/educated!/reminded!/recapped!/revised!/reviewed!/reiterated!/reinforced!/outlined!/rehearsed!/highlighted!/emphasised!/went-over/gone-over/went-through/gone-through/ran-through/talked!/chatted!/advised!/told!/knows!/understands!/aware!/able-to-list/can-list/can-name/recites!/recognises!/given!/provided!/handed!
warnings: red-flag/warning/warnings/alarm-symptoms/danger-signs/rule/rules/precautions/side-effects/risks!/dangers!/watch-for/look-out-for/look-for/to-spot/what-to-expect
weekday: monday/tuesday/wednesday/thursday/friday/saturday/sunday/weekend
month: january/february/march/april/june/july/august/september/october/november/december/jan/feb/aug/sept/oct/nov/dec
stain: slushie/slush/slushy/lolly/popsicle/food-dye/food-colouring/felt-tip/icing/blueberries/beetroot/beets
`;
