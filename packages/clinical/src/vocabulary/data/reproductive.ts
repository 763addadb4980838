export const REPRODUCTIVE = `
# topic
pregnancy, pregnant, prenatal visit, antenatal visit, antenatal check, antenatal clinic, ob visit, booking visit, dating scan, anomaly scan, edd, positive pregnancy test, pregnancy test positive, gestation, gravid, ?expecting, ?weeks along
 multiple pregnancy, twin pregnancy, twins, triplets, dcda, mcda, dichorionic, monochorionic
 trimester
obstetric history, gravida, parity, nulliparous, multiparous, primigravida, primip, multip, ob history, previous pregnancies, nullip, primiparous, multigravida, primipara, nullipara, multipara, ?pregnancy history, ?pregnancy outcomes > pregnancy, childbirth, pregnancy loss, termination of pregnancy, pregnancy complication
antenatal care, prenatal visit, antenatal visit, antenatal check, antenatal clinic, ob visit, antenatal, prenatal, booking appointment, booking visit, maternity care > pregnancy
due date, edd, estimated date of delivery, estimated due date, expected date of delivery, edc, ?baby due > pregnancy
postnatal period, postnatal, postpartum, post partum, puerperium, post natal, puerperal, after the birth > childbirth
breastfeeding, breast feeding, breastfed, lactation, lactating, breastfeed, breast fed, breast milk, breastmilk, expressing milk, ebm, ebf, latching
preconception, pre conception, trying to conceive, planning pregnancy, trying for a baby, preconceptual, ttc, planning a pregnancy, wish to conceive, desire to have children, wish for children, ?conceive, ?get pregnant > pregnancy
fertility, fertile > preconception, anti-mullerian hormone
menstruation, menstrual, menses, periods, menstrual cycle, ?period, menstruating, monthly bleed, cycle length, ?monthlies
 last menstrual period, lmp, last period, last menses, lnmp
 menarche
menopause, menopausal, postmenopausal, post menopausal, ?change of life, climacteric, postmenopause
 perimenopause, perimenopausal
contraception, birth control, contraceptive, family planning, contracepting, larc, ?pregnancy prevention, ?not getting pregnant
 condom, barrier contraception
 emergency contraception, morning after pill, ehc, emergency pill
 contraceptive pill, ?the pill, on the pill, ocp, oral contraceptive, birth control pill, oral contraception
  combined pill, cocp, combined oral contraceptive, COC
  progestogen-only pill, mini pill, minipill, progesterone only pill, progestin only pill
 contraceptive injection, depo injection, depo provera, depo shot, contraceptive jab, dmpa, sayana press, ?depo
 contraceptive patch
 vaginal ring
 natural family planning, fertility awareness
ovulation, ovulating
birth plan > childbirth
?delivery complication, ?birth complication, ?complications of delivery, ?complications in labour, ?intrapartum complication
surrogacy, egg donation, sperm donation < fertility treatment
?fetal wellbeing, ?fetal well being, ?fetal monitoring > pregnancy scan, amniotic fluid
fetal growth, ?fetal size, ?baby's growth > pregnancy scan
?sexual health > sexually transmitted infection, sexual health screen, sexual history, sexual function
# device
intrauterine device, iud, ius, iucd, coil, intrauterine system, copper coil, mirena, kyleena, jaydess, paragard, levosert, liletta, skyla, intrauterine contraception < contraception > uterus = a coil
contraceptive implant, nexplanon, implanon, subdermal implant, arm implant, birth control implant, etonogestrel implant < contraception, implant
ring pessary, shelf pessary, ?pessary > pelvic organ prolapse
breast implant, breast augmentation < implant > breast
# condition, long-term
endometriosis, endometrioma, endometriotic < gynaecological condition > pelvic pain
adenomyosis < gynaecological condition > uterus
fibroids, fibroid, leiomyoma, leiomyomata, myoma, uterus myomatosus, myomata < benign tumour, gynaecological condition > uterus
polycystic ovary syndrome, pcos, polycystic ovaries, polycystic ovarian syndrome, pco syndrome, polycystic ovarian disease < gynaecological condition > ovary
premature ovarian insufficiency, premature menopause, early menopause, premature ovarian failure, primary ovarian insufficiency < menopause > ovary, follicle-stimulating hormone, anti-mullerian hormone
pelvic organ prolapse, ?prolapse, uterine prolapse, vaginal prolapse, cystocele, rectocele, genital prolapse, procidentia, vault prolapse, bladder prolapse, womb prolapse, descensus < gynaecological condition > pelvis
vaginal atrophy, atrophic vaginitis, genitourinary syndrome of menopause, vulvovaginal atrophy, urogenital atrophy, gsm < atrophy > menopause, vagina
premenstrual syndrome, pms, pmdd, premenstrual dysphoric disorder
vulvodynia > vulva
vaginismus > vagina
infertility, subfertility, infertile, fertility problem, difficulty conceiving, trouble conceiving, subfertile, involuntary childlessness, sterility < fertility
recurrent miscarriage, recurrent pregnancy loss < miscarriage
Asherman syndrome > uterus
bicornuate uterus, septate uterus < birth defect > uterus
hydrosalpinx, blocked tubes > fallopian tube
azoospermia > infertility
oligospermia, low sperm count, oligozoospermia > infertility, semen analysis
anovulation > infertility
sexual dysfunction, anorgasmia, sexual problem, sexual difficulties, ?sexual side effects < sexual function
vulval intraepithelial neoplasia > vulva
# condition
ovarian cyst, dermoid cyst, adnexal cyst, follicular cyst, corpus luteum cyst < cyst, gynaecological condition > ovary
endometrial hyperplasia, thickened endometrium > endometrium
endometrial polyp, uterine polyp < polyp > endometrium, uterus
cervical polyp < polyp > cervix
cervical ectropion > cervix
Bartholin's cyst, bartholin's abscess < cyst > vulva
fibroadenoma < benign tumour > breast
breast cyst, fibrocystic change < cyst > breast
ovulation pain, mittelschmerz < pelvic pain
cervicitis > cervix
tubo-ovarian abscess < abscess, pelvic inflammatory disease
duct ectasia > breast
intraductal papilloma < benign tumour > breast
fat necrosis < necrosis > breast
threatened miscarriage > pregnancy
gynaecological condition, gynaecological problem, gynaecological history, gynae problem
 menstrual problem, period problem, abnormal uterine bleeding, aub, menstrual disorder, menstrual disturbance, dysfunctional uterine bleeding, period trouble > menstruation
  heavy periods, menorrhagia, heavy menstrual bleeding, hmb, hypermenorrhoea, heavy menses, menometrorrhagia = heavy periods
  painful periods, dysmenorrhoea, period pain, menstrual cramps, menstrual pain, period cramps
  irregular periods, oligomenorrhoea, irregular menses, irregular cycles, menstrual irregularity, irregular menstruation
  amenorrhoea, missed period, amenorrhoeic, absent periods, periods stopped
 cervical dysplasia, CIN, cin1, cin2, cin3, cervical intraepithelial neoplasia, dyskaryosis, lsil, hsil, ascus, asc us, abnormal smear, abnormal pap, cin i, cin ii, cin iii, abnormal cervical cytology, cgin > cervical screening, cervix = abnormal cells on the cervix
subchorionic haematoma, subchorionic haemorrhage < bleeding > pregnancy
placental insufficiency < pregnancy complication > placenta
lactation problem, low milk supply, cracked nipples, sore nipples > breastfeeding
# condition, self-limiting
bacterial vaginosis, bv < infection > vagina
vaginitis, vulvovaginitis > vagina
mastitis, breast abscess < infection > breast
morning sickness, nvp < nausea > pregnancy
pelvic girdle pain, symphysis pubis dysfunction > pregnancy
# condition, major-event
pelvic inflammatory disease, pid, salpingitis < infection > pelvis
endometritis, endomyometritis < infection > uterus
ovarian torsion, adnexal torsion, torted ovary, twisted ovary > ovary
ovarian hyperstimulation syndrome, ohss > ovary
pregnancy complication, obstetric complication < complication > pregnancy
 pregnancy loss, lost a baby
  miscarriage, miscarried, spontaneous abortion, missed abortion, early pregnancy loss, blighted ovum, incomplete abortion, anembryonic pregnancy, ?miscarry
  stillbirth, stillborn, intrauterine death, fetal demise, iufd, intrauterine fetal death
  ectopic pregnancy, tubal pregnancy, ruptured ectopic, ?ectopic, extrauterine pregnancy > fallopian tube
  molar pregnancy, hydatidiform mole
 gestational diabetes, gdm, gestational diabetes mellitus, diabetes in pregnancy > glucose tolerance test, diabetes
 gestational hypertension, pregnancy induced hypertension, pih > blood pressure
 pre-eclampsia, preeclampsia, toxaemia, pre eclamptic, preeclamptic, gestosis > blood pressure, proteinuria
 eclampsia
 HELLP syndrome, hellp
 hyperemesis gravidarum, hyperemesis
 obstetric cholestasis, intrahepatic cholestasis of pregnancy
 placenta praevia, low lying placenta > placenta
 placental abruption, abruption > placenta
 placenta accreta > placenta
 retained placenta, retained products of conception, rpoc < delivery complication > placenta
 antepartum haemorrhage, aph < bleeding
 postpartum haemorrhage, pph, post partum haemorrhage, postpartum bleeding, uterine atony, atonic bleeding, ?bleeding after delivery, ?bleeding after the birth < bleeding, delivery complication > childbirth
 preterm labour, premature labour, preterm delivery, preterm birth, premature delivery
 prelabour rupture of membranes, pprom, premature rupture of membranes
 fetal growth restriction, iugr, fgr, small for gestational age, sga, intrauterine growth restriction, growth restricted, intrauterine growth retardation, small for dates, ?small baby < fetal growth
 macrosomia, large for gestational age, lga, large for dates, macrosomic, ?big baby < fetal growth
 polyhydramnios
 oligohydramnios
 shoulder dystocia < delivery complication > childbirth
 perineal tear, third degree tear, second degree tear, obstetric anal sphincter injury, perineal laceration, perineal trauma, first degree tear, fourth degree tear, 2nd degree tear, 3rd degree tear, oasi, second degree laceration, third degree laceration < delivery complication > childbirth, perineum
 chorioamnionitis < infection
 cervical insufficiency, cervical incompetence, short cervix > cervix
 fetal distress, non reassuring fetal status, fetal compromise < delivery complication, fetal wellbeing
# finding
breech, breech presentation > pregnancy
fetal movements, fetal movement, baby's movements < fetal wellbeing > pregnancy
 reduced fetal movements, rfm, decreased fetal movement
contractions > labour
cephalic presentation > pregnancy
rupture of membranes, srom, waters broke, waters broken, water broke, amniotomy > labour
amniotic fluid, liquor volume > pregnancy
meconium, meconium stained > meconium aspiration, birth history
lochia > postnatal period
nipple inversion, inverted nipple, peau d'orange > breast
microcalcification < calcification > mammogram
# test
fundal height, sfh < fetal growth > pregnancy
fetal heart rate, fetal heart, fhr, ctg, cardiotocography, non stress test, fht, fetal heart tones, fetal heartbeat, ?baby's heartbeat < fetal wellbeing > pregnancy
pregnancy scan, obstetric ultrasound, dating scan, anomaly scan, anatomy scan, growth scan, nuchal translucency, viability scan, morphology scan, fetal ultrasound, prenatal ultrasound, antenatal scan, 20 week scan, 12 week scan, nt scan, biophysical profile, ?baby scan < ultrasound > pregnancy
 umbilical artery Doppler, umbilical doppler, uterine artery doppler
prenatal screening, nipt, combined test, quadruple test, first trimester screening, quad screen, cell free dna screening, cfdna, aneuploidy screening, down syndrome screening, papp a < screening > pregnancy, chromosomal disorder
amniocentesis, chorionic villus sampling, amnio > pregnancy, chromosomal disorder
hysterosalpingogram, hsg, hycosy < imaging > fallopian tube, infertility
endometrial thickness > endometrium, endometrial hyperplasia
crown-rump length, crl > pregnancy scan
estimated fetal weight, efw < fetal growth > pregnancy scan
Bishop score > labour
Kleihauer test, kleihauer > rhesus status
antral follicle count > infertility
cervical length > cervical insufficiency
sFlt-1/PlGF ratio, sflt 1, plgf > pre-eclampsia
fetal fibronectin > preterm labour
cord blood gas, cord ph, umbilical artery ph, cord gases > birth history
# procedure
childbirth, gave birth, given birth, ?delivery, ?birth, ?give birth, ?delivered, ?mode of delivery, ?deliver, delivered a baby, parturition, ?had the baby, ?had her baby, ?modes of delivery, ?mode of birth, ?type of delivery, ?method of delivery > pregnancy
 vaginal delivery, svd, nvd, nsvd, vaginal birth, normal delivery, vbac, spontaneous delivery, spontaneous birth, natural birth, water birth, delivered vaginally, spontaneous partus, born vaginally, spontaneous vertex delivery
 assisted delivery, instrumental delivery, operative vaginal delivery, assisted birth, instrumental birth, assisted vaginal delivery
  forceps delivery, forceps birth, delivered by forceps, born by forceps, forceps assisted, forceps extraction, neville barnes, kielland, outlet forceps, rotational forceps, ?forceps
  ventouse delivery, ventouse, vacuum delivery, vacuum extraction, vacuum assisted delivery, kiwi cup
 caesarean section, caesarean, c section, lscs, caesarian, sectio, ltcs, csection, sectio caesarea, caesarean delivery < surgery
  emergency caesarean section, emergency caesarean, emergency c section, emergency lscs, emcs, emlscs, emergency sectio
  elective caesarean section, elective caesarean, elective c section, elective lscs, elcs, ellscs, primary sectio
labour > childbirth
 induction of labour, labour induction, induced labour, labour was induced
episiotomy > childbirth, perineum
cervical cerclage, cerclage, cervical stitch > cervix
termination of pregnancy, abortion, ?termination, surgical abortion, mtop, pregnancy termination > pregnancy
fertility treatment, assisted conception, assisted reproduction, assisted reproductive technology > infertility
 in vitro fertilisation, ivf, icsi, embryo transfer, egg retrieval, egg collection, oocyte retrieval, frozen embryo
 intrauterine insemination, iui
 egg freezing, sperm banking, fertility preservation, oocyte cryopreservation, sperm cryopreservation, sperm freezing, sperm storage, ovarian tissue cryopreservation, embryo freezing, cryopreservation of sperm, cryopreservation of oocytes
 ovulation induction
colposcopy, colposcopic > cervix, cervical screening, cervical dysplasia
hysteroscopy < endoscopy > uterus
pelvic floor exercises, pelvic floor, kegel, pfmt, pelvic floor physio
sterilisation, sterilised < contraception, surgery
 tubal ligation, tubes tied, tubal occlusion, tubal sterilisation, btl > fallopian tube
 vasectomy, ?the snip < urological surgery
gynaecological surgery, gynae surgery, gynaecological operation < surgery
 hysterectomy, tah, tlh, womb removed, uterus removed, womb removal, uterus removal, lavh, wertheim, ?womb taken out, ?womb out, hysterectomised, vag hyst > uterus, cervix = removal of the womb
 oophorectomy, bso, salpingo oophorectomy, ovaries removed, ovary removed, adnexectomy, ovariectomy, ovarectomy, rso, lso, ?ovaries taken out > ovary = removal of an ovary
 salpingectomy, bso, salpingo oophorectomy > fallopian tube
 ovarian cystectomy > ovary
 myomectomy, myoma enucleation, fibroid removal > fibroids, uterus
 vulvectomy > vulva
 trachelectomy > cervix
 endometrial ablation, novasure > endometrium
 dilation and curettage, erpc, dilatation and curettage, uterine curettage, suction curettage, uterine evacuation, D&C, abrasio uteri, fractional curettage > uterus
 loop excision of the cervix, lletz, leep, cone biopsy, conisation, cervical cone > cervix, cervical dysplasia
 prolapse repair, colporrhaphy, sacrocolpopexy > pelvic organ prolapse
 mid-urethral sling, tvt, colposuspension, tension free vaginal tape, transobturator tape, bladder sling > stress incontinence
breast surgery, breast operation < surgery > breast
 mastectomy, breast removed, ablatio mammae, breast removal, breast ablation, mastectomised = removal of a breast
 lumpectomy, breast conserving surgery, wle, breast conserving therapy, breast conservation, breast preserving surgery, segmental mastectomy, partial mastectomy, quadrantectomy
 breast reconstruction, diep flap, tissue expander, tram flap, diep
 breast reduction
gender-affirming surgery, gender reassignment < surgery > gender identity
external cephalic version, ecv > breech
membrane sweep > labour
uterine artery embolisation < embolisation > fibroids, uterus
# condition, major-event < pregnancy complication
rhesus disease, haemolytic disease of the newborn, isoimmunisation > rhesus status
uterine rupture < rupture, delivery complication > uterus
cord prolapse < delivery complication
vasa praevia
amniotic fluid embolism
twin-to-twin transfusion syndrome > multiple pregnancy
obstructed labour, failure to progress < delivery complication > labour
`;
