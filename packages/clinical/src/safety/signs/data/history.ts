export const HISTORY_SIGNS = `
chemotherapy cycle: cycle 1-20 ~ chemo/chemotherapy/day/days | chemo | neutropenic
immunosuppressed: immunosuppressed/immunocompromised/immunosuppression
anticoagulated: anticoagulated/warfarinised | on/takes/taking .. blood-thinner/blood-thinners
long-term steroids: long-term/maintenance/replacement/chronic/years/dependent ~ steroids/steroid/prednisolone/prednisone/hydrocortisone/corticosteroids | -long-term/maintenance .. inhaled/topical/nasal
in pregnancy: pregnant/primigravida/primip/multip/gravid | 4-42 weeks/wks/week/w .. gestation/gestational | positive .. pregnancy-test/hcg/upt | pregnancy-test/hcg/upt/bhcg .. positive | first-trimester/second-trimester/third-trimester | -born/delivered .. weeks .. gestation | -get/getting/become/becoming pregnant | 5-41 0-6 weeks/wks/40 | 5-42 40 | 4-42 weeks/wks by .. dates/lmp/scan | home/urine test .. positive | -born/ex/prem/premature .. 5-42 40/weeks | -vision/acuity/va/od/os/bp/pressure ~ 5-42 40 | ^positive test | 4-42 w0d/w1d/w2d/w3d/w4d/w5d/w6d | 4-42 weeks gone/along
after giving birth: postpartum/post-partum/postnatal/post-natal/puerperal/lochia/gave-birth/given-birth/giving-birth | days/day/weeks/week/hours after/post/since/following .. delivery/birth/caesarean/c-section/lscs/svd/childbirth | delivered/baby/caesarean/c-section .. days/weeks/week ago | -3-24 months postpartum/post-partum/postnatal | new-mum/new-mother/new-mom | baby/son/daughter born .. days/weeks ago | mother/mum/mom of .. 1-6 week/day old | days/weeks/wks post .. c-section/lscs/caesarean | ^delivered! yesterday/last-night/last-week | she/baby/twins delivered! yesterday/last-night/last-week | -parcel/medication/meds/tablets/prescription/equipment/bed/oxygen/box delivered! | i/she/and/0+ ~ son/daughter/twins/little-one 1-30 days/weeks ago | days/weeks after/post/since .. forceps/ventouse/section
after an operation: post-op/postop/postoperative/post-operative/postoperatively/POD | days/day/weeks/week .. after/post/since/following/s-p .. $operation | $operation .. days/weeks/week ago | $operation last-week/yesterday | recent .. $operation | hours/hour/day .. after/post/since/following .. thyroidectomy/tonsillectomy/$operation | day 1-42 after/post/following | pod1/pod2/pod3/pod4/pod5/pod6/pod7 | days/day after/post/since .. tonsils/gallbladder/appendix out/removed | tonsils/gallbladder/appendix/thyroid out/removed ~ last-week/days-ago/yesterday
injects drugs: ivdu/pwid/ivda/injecting-drug/iv-drug/intravenous-drug | injects/injecting .. heroin/drugs/fentanyl/methamphetamine
drinks heavily: alcoholic/alcoholism/heavy-drinker/heavy-drinking/drinks-heavily/heavy-alcohol/alcohol-dependent/alcohol-excess/alcohol-withdrawal | bottle/litre/pint/fifth .. vodka/whisky/whiskey/spirits/gin
smokes or smoked: smoker/smokes!/ex-smoker/pack-year/pack-years/asbestos | -non/never smoker
low oxygen target: 88 92 | 88 to 92 | home-oxygen/ltot/long-term-oxygen
has a pacemaker: pacemaker/paced!/PPM
takes iron: ferrous/iron-tablets/iron-supplement/iron-supplements/oral-iron/bismuth/pepto-bismol | on/taking/started/starting iron
birth injury: forceps/ventouse/vacuum/birthmark/birth-mark/mongolian/blue-spot/melanocytosis/stork/birth-trauma/birth-injury/vaccination/injection-site/heel-prick
prosthesis by name: prosthetic/artificial hip/knee/shoulder
paralysed: paraplegic/tetraplegic/quadriplegic
myasthenic: myasthenic
just delivered: delivered!/born! by/at/vaginally | apgars/apgar | -previously/last/first/previous ~ delivered!/born!
diabetic: diabetic! | -non/pre diabetic!
dialysis in short: on PD/HD/CAPD/APD | pre-dialysis/predialysis | -pre-dialysis/predialysis clinic/education
metal valve: mechanical/metal/metallic/prosthetic .. valve/avr/mvr
growth factor given: g-csf/gcsf
wide aorta: aorta ~ 4-9 cm
cancer being treated: mdt/oncology/oncologist/chemotherapy/radiotherapy/adjuvant/surveillance/remission/mastectomy/lumpectomy | known/as-expected ~ cancer/carcinoma/adenocarcinoma | margins clear/negative/free | clear/negative margins | completely/fully excised
narrow aortic valve: aortic valve ~~ calcified/stenotic/gradient/narrowed
single kidney: solitary/single/one/only .. functioning/working kidney | solitary/single kidney
cataract done: cataract/cataracts done/removed/op/operation
artery punctured: femoral/radial angiogram/angioplasty/puncture/access
`;
