/** Words that say how the numbers near them are meant. */
export const RESULT_FRAMING = `
another fluid: urinalysis/dipstick/urine-dip/msu/csf/synovial/aspirate/lumbar-puncture | urine ph/microscopy/shows/showed | pleural/ascitic/joint fluid/tap | LP result/results/shows/showed | eye/tear/conjunctival ~~ ph ~~ fluorescein/irrigation/irrigated/rinsed/VA | semen/dialysate/sweat-test
provoked value: treadmill/stress-test/stress-echo/peak-exercise/holter/dexamethasone-suppression/critical-limits/parameters | vo2/cpet/exercise-test/exercise-ecg/QC/quality-control/control-solution/manikin/mannequin/simulation/test-patient | hr/heart-rate/pulse ~~ during/while .. spin/run/running/workout/sprints/intervals/gym ~~ afterwards/recovers/recovered/settles
another sample: urine/urinary/vaginal/gastric/stool/drain/fetal/FHR/FH/ctg/cord/room-temperature/water/fridge/outside | transferrin/iron/venous/pulmonary-artery/PA sat/sats/saturation | ankle/toe/pulmonary-artery/PA/RV systolic/pressure | salivary/dietary | sweat! sodium | coronary calcium | retic/reticulocyte hb/haemoglobin | immature granulocytes | predicted hr/heart-rate | bath temp/temperature | cats!/dogs!
a limit: target/targets/goal/aim/aiming/threshold/keep!/maintain/hold/withhold/reference/cut-off/limit/limits/exceeds/falls-below/drops-below/goes-above/goes-over | transfusion trigger
measured again: repeat/repeated/recheck/rechecked/retest/redrawn/redraw/now/today/improved/corrected/normalised/after/then/later/discharge/rose/settled/settling/recovered | actually/actual/should-read
spurious sample: artifact/misread/haemolysed/haemolysis/spurious/artefact/artefactual/pseudohyperkalaemia/clumped/clumping/clotted/contaminated/contamination/drip-arm/lab-error/wrong-patient/mislabelled/erroneous/poor-trace/cold-fingers/faulty/unspun/wrong-cuff/small-cuff | typo/transcription-error/nail-varnish/nail-polish/cold-hands | lipaemic/squeezed/edta/underfilled/pseudohyponatraemia/pseudothrombocytopenia/mistyped/in-error/ear-wax/gel-nails/false-nails/delayed-transit/diluted/misfiled | arm/line/above ~ drip/infusion/dextrose/tpn ~ from/drawn/taken/running | heparinised/heparin-locked line | probe .. off/loose/displaced | double-counting/double-counted | typed/keyed/entered ~~ ignore/mistake/wrong/thumbs/fingers | sample/specimen damaged/spoiled/spoilt/unsuitable | mistimed | drawn/taken .. 1-4 h/hr/hrs/hour/hours after .. dose/tablet
repeat was normal: repeat/repeated/recheck/rechecked/redraw/redrawn/retest/citrate/true/fingerprick/fingerstick/oral/manual/venous/gas ~ 0+/normal/fine | -repeat/recheck .. in/within .. 0+ | -0+ hours/days/weeks/h
in an earlier month: in $month
left undone: unactioned/overlooked/missed/filed | not/never/no .. actioned/repeated/repeat/rechecked/treated/seen/action-taken/followed-up
bare number: 0+ | -0+ unit/units/mg/g/ml/litre/litres/tablets/doses/times/minutes/min/mins/hour/hours/hrs/h/day/days/week/weeks/pm/x | -at/on/bed/ward/day/bay/in/x 0+
before a dose: trough/pre-dose/predose
once-daily dosing: once-daily/extended-interval ~~ peak/post-dose | peak/post-dose ~~ intended/expected/target
meant to be high: magnesium ~ infusion/drip ~~ therapeutic/target | ketogenic/keto diet/therapy | mgso4 ~~ therapeutic/target
later value: today/this-morning/this-afternoon/this-evening/this-week/on-discharge/then/after | at 1-12 h/hr/hrs/hours
truer value: now/later/repeat/repeated/recheck/rechecked/redraw/redrawn/retaken/retest/typo/corrected/adjusted/should-read/actual/actually/true/manual/manually/direct/citrate/formal/venous/oral/rectal/hers!/ear-probe/other-arm/other-hand/large-cuff | fresh/new/second/another sample/specimen/tube | proper/correctly-timed
earlier value: yesterday/previous/previously/last/ago/baseline/target/aim/range/if/above/below/under/over/by/due/tomorrow | from 0+
beside a repeat: <later value>/<truer value> | on/at/to/of/and/but/with/as/only/just/still/back/it/read/reading/showed/gave/result/level/value/sample/specimen/lab/gas/ise/trough/arm/hand/probe/cuff/tube/rest/day/morning/afternoon/evening/week/discharge/this/when/once/straight/normal/regular/mmol/meq/umol/ng/mmhg/bpm/c/f/two/three/four/six | said/says/hospital | for | thats/next/ml
limits to act on: notify!/call!/page!/inform!/escalate!/contact! .. for/if/when | footer/thresholds! | critical/panic/alert values!/ranges ~~ routinely/always/policy/defined | prn/naloxone/standing-order ~ for/if | any/knows/means/mean
venous sample: vbg | venous gas/blood-gas/po2 | po2 ~ venous sample
suppression test: dexamethasone ~~ overnight/suppression/suppressed/last-night | ODST/DST/ONDST | after .. dexamethasone | normal/adequate/appropriate/appropriately suppression/suppressed
thyroid stimulated: thyrogen/rhtsh | thyroxine/levothyroxine/hormone withdrawal ~~ radioiodine/ablation/scan/planned
flat troponin: troponin/trop/tnt ~~ flat/static/no-rise/no-delta/no-dynamic/chronically
below the treatment line: below/under .. treatment/phototherapy/nomogram line/threshold
harmless enzyme: macroamylasaemia/macroamylase/macro-ck/duchenne/parotitis/mumps
falling as hoped: improving/settling .. from 100+ | peak!/peaked! ~~ falling/improving/down | downtrending/trending-down ~~ better/improving/well/expected | down/fallen/falling .. from ~~ euvolaemic/good-urine/recovering/much-better/as-expected
low albumin explains it: ionised ~ normal | corrected/adjusted/corrects .. normal
paced rhythm: paced! rhythm/complexes/qrs
fetal scan: fetal/anomaly/dating/growth/viability scan/ultrasound/echo | crown-rump/crl | -scan/ultrasound/echo/crl ~~ maternal
within a day: hypertonic/overcorrection/overcorrected | in/over/within/after 4-24 h/hr/hrs/hours | 4-24 h/hrs/hours ago/later/earlier | yesterday/overnight/last-night
bridged with heparin: bridging/bridged
inr at home: <inr> | coaguchek | warfarin level/test
glucose at home: insulin/glucose/sugar/sugars/gliclazide/glipizide/hypo
oxygen saturation at home: oximeter/oxygen | finger clip/probe/gadget
peak flow at home: <peak flow>
`;
