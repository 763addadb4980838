export const ABDOMEN_AND_PELVIS_SIGNS = `
abdominal pain: $pain/colic/colicky @ $abdomen | stomachache/bellyache/tummyache
severe abdominal pain: <abdominal pain> ~ $severe
sudden abdominal pain: <abdominal pain> ~ sudden/suddenly/abrupt/abruptly
lower abdominal pain: $pain @ $lower-abdomen | cramping/cramps
one-sided pelvic pain: $pain ~ iliac-fossa/rif/lif/rlq/llq/adnexal/adnexa/lower-quadrant | <lower abdominal pain> ~ left/right/one-sided/unilateral/one-side | $pain ~ low/lower ~ one-side/left-side/right-side | $pain ~ low/lower/down ~ on left/right | left/right sided pain ~~ lmp/pregnant/period/coil
right lower abdominal pain: $pain/guarding ~ $lower-right
pain moving to the right lower abdomen: moved/migrated/migrating/shifted/localised/localising/settled/now/then ~ $lower-right | rovsing/rovsings/psoas-sign | mcburney/mcburneys ~ tender/tenderness/positive | $pain ~~ moved/migrated/shifted/settled/now ~ low/lower/down/bottom ~ right
upper abdominal pain: $pain ~ $upper-right/epigastric/epigastrium/upper-abdomen/upper-abdominal/upper-belly/under-right-ribs/under-ribs/below-ribs | $pain ~ luq/left-upper-quadrant
Murphy's sign: murphy/murphys ~ positive
rigid abdomen: peritonism/peritonitic/peritoneal-signs/board-like/rebound-tenderness/involuntary-guarding/percussion-tenderness | rigid/rigidity/rock-hard/hard-as-board @ $abdomen | guarding ~ rebound | free air/gas ~ diaphragm/abdomen/intraperitoneal | pneumoperitoneum | air/gas under diaphragm | -<gas left by surgery> | $abdomen .. like/as board/wood/plank
guarding: guarding/guarded!/rebound | -prognosis .. guarded! | -guarded prognosis
distended abdomen: distended/distension/distention/swollen/tympanitic/tympanic @ $abdomen | tinkling | blown-up/bloated/drum/tight/huge @ $abdomen | distended | -distended bladder/neck/veins/jugular | -bladder/veins .. distended
no stool or wind: obstipation/absolute-constipation | $not .. flatus/wind/gas | $not .. opened/open/opening bowels | bowels not open/opened | absent/no bowel-sounds | stoma .. $not .. working/output | not-even/nor/or wind/gas/flatus ~~ $not/nothing | nothing .. passed/passing ~ below/rectum/days | no bowel-movement/stool/BM ~ days | bowels not moved/moving/worked | BNO
green or faecal vomit: $vomit ~ bilious/green/bile-stained/faeculent/feculent/faecal | $vomit .. brown/foul/foul-smelling | $vomit ~ bright-green/dark-green | $vomit ~ spinach/grass/pea-soup
trapped hernia: hernia/groin-lump/bulge/lump-in-groin ~ irreducible/incarcerated/strangulated/non-reducible/not-reducible/cannot-reduce/not-go-back/wont-go-back/cannot-push/no-longer-reduce/no-longer-reducible/no-longer-goes/stuck | tender/hard/painful/tense .. lump/swelling/hernia ~ groin/femoral/inguinal/umbilical/umbilicus ~~ $vomit | hernia ~~ purple/discoloured/dusky/red/hard/tense ~~ $vomit
any pain: $pain
vomiting blood: haematemesis/coffee-ground/coffee-grounds | $vomit .. $blood | $blood ~ in .. vomit/vomitus/emesis | bloody $vomit | brought-up/bringing-up/threw-up/thrown-up/vomited/vomiting ~ blood | $vomit ~ like .. soil/gravy/granules/coffee/tar
black stool: melaena | tarry/tar-like/like-tar ~ $stool | black ~ $stool ~ sticky/offensive/foul/smelly
dark stool: black ~ $stool
rectal bleeding: haematochezia/brbpr/pr-bleeding/pr-bleed/pr-blood | $blood ~ rectal/rectum/back-passage/$stool/per-rectum/PR/anus/toilet-bowl | $blood .. mixed | $blood ~ on-wiping/toilet-paper/in-pan
heavy rectal bleeding: <rectal bleeding> ~ $heavy/clots/maroon/filling
piles or fissure: haemorrhoid/haemorrhoids/piles/fissure
bloody diarrhoea: $blood ~ diarrhoea/loose-stools | bloody stools | bowels/stools/motions ~ times ~ $blood
frequent stools: 6+ .. times/stools/motions/episodes ~ day/daily/24 | 6+ .. stools/motions | x6/x7/x8/x9/x10/x12 ~ day/daily | diarrhoea/stools/motions/bowels ~ x6/x7/x8/x9/x10/x12/x15
changed bowel habit: change/changed/altered/changes ~ bowel-habit/bowel-habits/bowels | looser/loose/narrow/pencil .. $stool ~ $lasting | tenesmus | looser/more-frequent/narrower/thinner ~ $stool/bowels | diarrhoea/constipation ~ 6+ weeks/52 | diarrhoea ~ months | bowels looser | -no/nil/without/denies change/changes .. bowel-habit/bowel-habits/bowels
iron deficiency anaemia: iron-deficiency-anaemia/iron-deficient-anaemia/microcytic-anaemia/IDA
newly found anaemia: <iron deficiency anaemia> ~ new/newly/unexplained/shows/show/showed/found
positive stool blood test: FIT/qfit/fobt/cologuard/faecal-occult/faecal-immunochemical ~ positive/raised/elevated | FIT/qfit 10+
abdominal mass: $lump @ $abdomen/rectal/rectum/ovarian/pancreatic/pancreas/liver/renal/kidney | hard/firm swelling @ $abdomen
lasting bloating: bloating/bloated/distension/abdominal-girth ~ $lasting/$worse | bloating/bloated ~ every-day/daily/constant/constantly/all-time
painless jaundice: painless ~ <jaundice>
liver flap: asterixis/liver-flap/flapping-tremor | flap ~~ cirrhosis/cirrhotic/liver/jaundice/jaundiced | hands flapping | flapping hands
ascites: ascites/ascitic/shifting-dullness
flank pain: $pain/colic @ $flank | renal-colic/ureteric-colic | loin-to-groin
kidney stone: kidney/renal/ureteric/ureteral/obstructing stone/stones/calculus/colic | hydronephrosis/loin-to-groin/nephrolithiasis
cannot pass urine: $cannot $urinate | acute retention/urinary-retention | in retention/urinary-retention | clot retention | -barely/hardly $urinate
full bladder: bladder ~ palpable/distended/tense | bladder-scan/residual ~ 600+ ml
visible blood in urine: visible/frank/gross/macroscopic/painless .. haematuria | $blood .. in .. $urine | passing/passed/peeing/urinating blood/clots ~ $urine | peeing/urinating blood | red/bloody urine | -non-visible/microscopic/dipstick/trace .. haematuria/blood | $urine ~ red/bloody/pink/rose/claret/port-wine | frank/visible/frankly blood ~ $urine | -red cells/blood-cells/flags | -$urine ~ rifampicin
urine infection: uti/cystitis/dysuria/urinary-tract-infection/urine-infection/nitrites/nitrite
cola-coloured urine: cola/coke/tea/brown/dark ~ $urine | myoglobinuria
muscle pain: myalgia | $pain/weakness/swollen @ muscle/muscles/thighs
testicular pain: $pain @ $testicle
sudden testicular pain: <testicular pain> ~ $sudden/$severe/woke/woken/hour/hours
twisted testicle sign: high-riding/riding-high/horizontal-lie/transverse-lie/lying-horizontally/bell-clapper | absent/no/lost .. cremasteric | cremasteric .. absent
testicular infection: epididymitis/epididymo-orchitis/orchitis
testicular lump: $lump/hard/firm @ testicle/testis/testicular
harmless scrotal swelling: epididymal-cyst/hydrocele/varicocele/spermatocele/transilluminates/separate-from | normal epididymis
long erection: priapism | erection ~ 3+ hours/hrs/h | erection ~~ $pain ~~ since/hours/cannot-go-down/not-go-down/persistent/prolonged
trapped foreskin: paraphimosis | foreskin ~ stuck/trapped
hard prostate: hard/craggy/nodular/irregular/nodule/malignant @ prostate
vaginal bleeding: pv-bleed/pv-bleeding/pvb/spotting!/pv-loss/pv-spotting | $blood ~ vaginal/vagina/vaginally/PV/pad/pads/down-below | brown .. discharge | pink/brown/brownish/red .. staining/stain ~ underwear/pants/knickers/liner
any bleeding: bleeding/bleed/bled | <vaginal bleeding> | -gums/nose .. bleeding | -bleeding gums | pool/gush/trickle/loss/losing/passing/passed .. blood/clots | blood! ~ sheet/sheets/bed/bedding/mattress/underwear/knickers/pyjamas/nightie/down-legs/down-leg | -blood pressure/test/tests/sugar/sugars/glucose/results
heavy vaginal bleeding: soaking/soaked/soaks/saturating/changing/through/filling .. pad/pads/tampon/tampons/towel ~ hour/hourly/minutes/hours | $heavy/large-clots ~ <vaginal bleeding>/lochia | clots ~ golf/fist/egg/large/plum | soaking/soaked/soaks/filling/flooding .. pad/pads/towel ~ every
bleeding after the menopause: pmb | postmenopausal/post-menopausal ~ bleeding/bleed/spotting! | bleeding/spotting!/bleed ~ after/since .. menopause | bleed/bleeding/spotting/period ~~ first .. 2-40 years | bleed/bleeding/spotting ~~ 2-40 years .. since/after .. period/periods/lmp
years since the menopause: postmenopausal/post-menopausal | menopause/last-period/lmp/periods-stopped/periods-ended/no-periods ~ years/aged/age | menopause/last-period/lmp/periods-stopped/periods-ended/periods-finished .. at/aged/age 40-60 | menopause/last-period/lmp .. 1990-2100 | lmp/last-period/periods-finished .. 2-40 yrs/years ago
bleeding after sex: postcoital/post-coital ~ bleeding/bleed | bleeding/bleeds after sex/intercourse
abnormal cervix: cervix/cervical ~ friable/ulcerated/craggy/suspicious/fungating/irregular-mass
late period: amenorrhoea | missed/late/overdue ~ period/periods/menses | lmp/last-period/last-menstrual-period .. 5-12 weeks/wks/52 | 5-12 weeks/wks since/from .. lmp/period
pregnancy not confirmed: pregnancy-test/hcg/upt/bhcg ~ negative/neg | not pregnant
pregnancy in the womb: intrauterine-pregnancy/iup/viable-intrauterine/intrauterine-gestation
shoulder-tip pain: shoulder-tip/tip-of-shoulder | shoulder pain ~ lying/lies | <abdominal pain>/luq/ruq ~~ left/right shoulder pain
second half of pregnancy: 20-42 weeks/wks/week/w .. pregnant/gestation/pregnancy/gestational | 20-42 40 | pregnant/gestation/primip/primigravida/multip/antenatal/g1p0/g2p1/g3p2/g1/g2/g3 ~ 20-42 weeks/wks | 5-9 months pregnant | third-trimester | 20-41 0-6 weeks/wks/40 | 20-42 weeks/wks ~~ fetal/baby/midwife/antenatal/sfh/fm/fundal/bump/placenta/contractions/tightenings/waters | -vision/acuity/va/od/os/born/ex ~ 20-42 40 | -born/ex/prem/premature .. 20-42 weeks | -20-42 weeks old/ago | 20-42 weeks/wks ~~ kicks/kick/movements | ^20-42 weeks/wks | -20-42 weeks/wks of/history/after/post/since | ^20-41 0-6 | -^20-41 0-6 day/days/month/months/year/years/yo/mg/hours/week/7/12/52 | 20-42 w0d/w1d/w2d/w3d/w4d/w5d/w6d | 20-42 weeks gone/along | 20-42 weeks with first/second/third/twins
before 37 weeks: 20-36 weeks/wks/week/w .. pregnant/gestation/pregnancy/gestational | 20-36 40 | pregnant/gestation/primip/primigravida/multip/antenatal/g1p0/g2p1/g3p2/g1/g2/g3 ~ 20-36 weeks/wks | 5-8 months pregnant | preterm | 20-36 0-6 weeks/wks/40 | 20-36 weeks/wks ~~ fetal/baby/midwife/antenatal/sfh/fm/contractions/tightenings/waters | ^20-36 weeks/wks | -20-36 weeks/wks old/ago/of/history/after/post/since | ^20-36 0-6 | -^20-36 0-6 day/days/month/months/year/years/yo/mg/hours/week/7/12/52 | 20-36 w0d/w1d/w2d/w3d/w4d/w5d/w6d | 20-36 weeks gone/along
protein in urine: proteinuria | protein ~ urine/dipstick/dip/urinalysis | 1-4 protein | protein 1-4
swollen face or hands: $swollen @ face/facial/hands/fingers | puffy @ face/hands/fingers
fewer baby movements: rfm | reduced/decreased/fewer/less/absent/no .. fetal-movement/fetal-movements/baby-movements/kicks/fm | baby/fetus .. $not .. moving/moved/move/kicking/kicked | $not .. baby/fetus move/moving/kick/kicking | baby/fetus .. moving/moved/kicking/active .. less | baby .. less-active/quieter | fetal-movements/fetal-movement/baby-movements/kicks .. reduced/decreased/less/absent/stopped/slowed | no fetal-heart/fetal-heartbeat | -no .. concerns/change/reduction/reduced/decreased .. fetal-movements/movements | only/just/hardly/barely/few/fewer .. kicks/kick/kicked | rfms/dfm | movements ~ reduced/less/slowed/stopped/quieter/fewer ~~ weeks/wks/40/pregnant/baby | $not .. find/hear/heard/detect/locate .. fetal-heart/fh/heartbeat | no movements/kicks .. since/for/today | $not felt/feel .. baby/movements/kicks | nothing from baby | baby quiet ~~ weeks/wks/since/gush | -miscarriage ~~ heartbeat/fetal-heart | baby ~~ felt nothing since | -never/not/cannot stop/stops/stopped moving/kicking
contractions: contractions/tightenings/contracting/in-labour | -braxton-hicks contractions/tightenings | -ventricular/atrial/muscle contractions | period-type/period-like/regular/rhythmic pains/cramps ~~ every/q5/q10/q3/min/minutes
waters broken: pprom/srom/ruptured-membranes/rupture-of-membranes | waters/water .. broke/broken/gone/went | gush/leaking/leak/trickle .. fluid/liquor/water | watery loss
cord visible: cord ~ prolapse/prolapsed/protruding/hanging/vagina/introitus | loop/rope/string/cord ~ pulsing/pulsating/hanging ~~ vagina/between-legs/waters
hard tender womb: uterus/uterine/womb/bump ~ woody/hard/tense/rigid/tender/tenderness | uterus/womb/bump ~ tight/board/rock
foul discharge: offensive/foul/smelly/malodorous/foul-smelling/purulent ~ lochia/discharge
itching palms and soles: itch/itching/itchy/pruritus ~ palms/soles | itch/itching/itchy ~ hands-and-feet
breast lump: $lump @ breast
suspicious breast lump: <breast lump> ~ $suspicious
breast skin or nipple change: peau-d-orange/orange-peel | dimpling/tethering/puckering/dimpled/puckered ~ skin/breast | nipple ~ retraction/retracted/inversion/bloody/bloodstained/blood-stained/pulled-in/newly-inverted
harmless lump: fibroadenoma/cyst/lipoma/abscess/mastitis/benign/reactive/fibrocystic/ganglion/hernia/galactocele/fibroid/fibroids/stool/faecal | xiphisternum/xiphoid/normal-anatomy/normal-variant/exostosis/torus/osteoma/dermatofibroma/osgood/heberdens/occipital-protuberance/costal-cartilage/cervical-rib/scar-tissue/dupuytrens/lipohypertrophy/callus
suspicious lump: $lump/node/nodes/lymphadenopathy/gland ~ $suspicious | firm/hard/bony swelling ~~ getting-bigger/growing/enlarging
neck lump: $lump @ $neck | supraclavicular/virchow/virchows ~ node/nodes/lymphadenopathy | $lump/node/nodes ~ collarbone/clavicle/cervical
lasting neck lump: <neck lump> ~ $lasting/$suspicious/supraclavicular
suspicious finding: suspicious/concerning/worrying/worrisome/suggestive/suspected/likely/probable/possible/consistent-with .. malignancy/cancer/carcinoma/metastases/metastasis/metastatic/neoplasm/lymphoma/leukaemia/myeloma/melanoma/sarcoma/malignant | spiculated/bi-rads-5/birads-5/bi-rads-4/pi-rads-5/pi-rads-4/lytic-lesions/blast-cells/blasts! | new/hilar/lung/pulmonary/lobe/pancreatic/brain/mediastinal mass | space-occupying lesion | opacity/shadow/lesion/nodule ~ upper-zone/lower-zone/hilum/hilar/lobe/lung ~~ new/enlarging/grown | liver/bone/spine/lung/brain deposits/mets | -worried/scared/anxious/fears/afraid .. melanoma/cancer/lymphoma/leukaemia | -nothing suspicious/concerning/worrying/worrisome/suggestive
mole: mole/naevus/pigmented/freckle | dark/black/brown .. lesion/spot/patch/streak
changing mole: <mole> ~~ changing/changed/growing/grown/enlarging/enlarged/darker/darkened/darkening/bigger/doubled/evolving/larger | <mole> ~~ gone/turned/turning/going .. black/darker | <mole> ~~ new/ugly-duckling ~ black/unlike
irregular mole: <mole> ~~ irregular/asymmetric/asymmetrical/asymmetry/ragged/notched/uneven/variegated | <mole> ~~ 7-30 mm | notched/ragged/irregular/scalloped/blurred edge/edges/border/borders/outline
mole of several colours: <mole> ~~ colours!/shades/variegated/multicoloured/variation | black/brown ~ blue-grey/blue-white/blue-black
bleeding mole: <mole> ~~ bleeding/bleeds/bled/ulcerated/oozing/crusting
mouth ulcer that does not heal: <mouth ulcers> ~ 3+ weeks/week/52 | <mouth ulcers> ~ non-healing/not-healing/not-healed/indurated/month/months | erythroplakia/erythroleukoplakia | patch/crater/sore!/ulcer @ tongue ~~ hard/indurated/rolled/raised .. rim/edge
pain spreading to the groin: $pain ~~ to/into/towards groin/testicle
cannot keep still: writhing/squirming/rolling-around/pacing | $cannot .. comfortable/still | -pacing wire/wires/lead/leads/box/check
an ectopic: ectopic! | -ectopic! beat/beats/atrial/ventricular/kidney/ureter/acth/tissue | -ventricular/atrial/occasional/supraventricular ectopic! | -ecg/sinus/holter/palpitations/pulse ~~ ectopic!
skin lesion that does not heal: non-healing/not-healing/not-healed/indurated/rolled-edge/everted ~~ lesion/nodule/scab ~~ growing/doubled/enlarging/bigger/bleeds/bleeding
biliary colic: biliary colic
`;
