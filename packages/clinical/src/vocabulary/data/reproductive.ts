export const REPRODUCTIVE = `
# topic
pregnancy, pregnant, prenatal visit, antenatal visit, antenatal check, antenatal clinic, ob visit, booking visit, dating scan, anomaly scan, edd, positive pregnancy test, pregnancy test positive, gestation, gravid, ?expecting
 multiple pregnancy, twin pregnancy, twins, triplets
 trimester
obstetric history, gravida, parity, nulliparous, multiparous, primigravida, primip, multip > pregnancy, childbirth
antenatal care, prenatal visit, antenatal visit, antenatal check, antenatal clinic, ob visit, antenatal, prenatal, booking appointment, booking visit > pregnancy
due date, edd, estimated date of delivery, estimated due date > pregnancy
postnatal period, postnatal, postpartum, post partum, puerperium > childbirth
breastfeeding, breast feeding, breastfed, lactation, lactating
preconception, pre conception, trying to conceive, planning pregnancy, trying for a baby > pregnancy
menstruation, menstrual, menses, periods, menstrual cycle, ?period
 last menstrual period, lmp, last period
 menarche
menopause, menopausal, postmenopausal, post menopausal, ?change of life
 perimenopause, perimenopausal
contraception, birth control, contraceptive, family planning
 condom, barrier contraception
 emergency contraception, morning after pill
 contraceptive pill, ?the pill, on the pill, ocp, cocp, oral contraceptive, mini pill, combined pill, progestogen only pill, birth control pill
 contraceptive injection, depo injection, depo provera
 contraceptive patch
 vaginal ring
 natural family planning, fertility awareness
ovulation, ovulating
birth plan > childbirth
surrogacy, egg donation, sperm donation < fertility treatment
# device
intrauterine device, iud, ius, iucd, coil, intrauterine system, copper coil, mirena, kyleena, jaydess, paragard < contraception = a coil
contraceptive implant, nexplanon, implanon, subdermal implant < contraception, implant
ring pessary, shelf pessary, ?pessary > pelvic organ prolapse
breast implant, breast augmentation < implant > breast
# condition, long-term
endometriosis, endometrioma > pelvic pain
adenomyosis > uterus
fibroids, fibroid, leiomyoma, leiomyomata, myoma < benign tumour > uterus
polycystic ovary syndrome, pcos, polycystic ovaries, polycystic ovarian syndrome > ovary
premature ovarian insufficiency, premature menopause, early menopause, premature ovarian failure < menopause
pelvic organ prolapse, ?prolapse, uterine prolapse, vaginal prolapse, cystocele, rectocele
vaginal atrophy, atrophic vaginitis, genitourinary syndrome of menopause > menopause
premenstrual syndrome, pms, pmdd, premenstrual dysphoric disorder
vulvodynia, vaginismus
infertility, subfertility, ?fertility, infertile
recurrent miscarriage, recurrent pregnancy loss < miscarriage
Asherman syndrome > uterus
bicornuate uterus, septate uterus < birth defect > uterus
hydrosalpinx, blocked tubes > fallopian tube
azoospermia, oligospermia, low sperm count > infertility
anovulation > infertility
sexual dysfunction, anorgasmia
vulval intraepithelial neoplasia > vulva
# condition
menstrual problem, period problem, abnormal uterine bleeding, aub > menstruation
 heavy periods, menorrhagia, heavy menstrual bleeding, hmb = heavy periods
 painful periods, dysmenorrhoea, period pain
 irregular periods, oligomenorrhoea
 amenorrhoea, missed period
ovarian cyst, dermoid cyst < cyst > ovary
endometrial hyperplasia, thickened endometrium > endometrium
endometrial polyp, uterine polyp < polyp > endometrium
cervical polyp < polyp > cervix
cervical ectropion > cervix
cervical dysplasia, CIN, cin1, cin2, cin3, cervical intraepithelial neoplasia, dyskaryosis, lsil, hsil, ascus, asc us, abnormal smear, abnormal pap > cervical screening = abnormal cells on the cervix
Bartholin's cyst, bartholin's abscess < cyst > vulva
fibroadenoma < benign tumour > breast
breast cyst, fibrocystic change < cyst > breast
ovulation pain, mittelschmerz < pelvic pain
cervicitis > cervix
tubo-ovarian abscess < abscess, pelvic inflammatory disease
duct ectasia > breast
intraductal papilloma < benign tumour > breast
fat necrosis > breast
threatened miscarriage > pregnancy
# condition, self-limiting
bacterial vaginosis, bv < infection > vagina
vaginitis, vulvovaginitis > vagina
mastitis, breast abscess < infection > breast
morning sickness < nausea > pregnancy
pelvic girdle pain, symphysis pubis dysfunction > pregnancy
# condition, major-event
pelvic inflammatory disease, pid, salpingitis < infection
ovarian torsion, adnexal torsion, torted ovary, twisted ovary > ovary
ovarian hyperstimulation syndrome, ohss
pregnancy complication, obstetric complication < complication > pregnancy
 pregnancy loss, lost a baby
  miscarriage, miscarried, spontaneous abortion, missed abortion
  stillbirth, stillborn, intrauterine death, fetal demise
  ectopic pregnancy, tubal pregnancy, ruptured ectopic, ?ectopic
  molar pregnancy, hydatidiform mole
 gestational diabetes, gdm, gestational diabetes mellitus, diabetes in pregnancy > glucose tolerance test, diabetes
 gestational hypertension, pregnancy induced hypertension, pih > blood pressure
 pre-eclampsia, preeclampsia, toxaemia > blood pressure
 eclampsia
 HELLP syndrome, hellp
 hyperemesis gravidarum, hyperemesis
 obstetric cholestasis, intrahepatic cholestasis of pregnancy
 placenta praevia, low lying placenta > placenta
 placental abruption, abruption > placenta
 placenta accreta > placenta
 retained placenta, retained products of conception, rpoc
 antepartum haemorrhage, aph < bleeding
 postpartum haemorrhage, pph, post partum haemorrhage < bleeding
 preterm labour, premature labour, preterm delivery, preterm birth
 prelabour rupture of membranes, pprom
 fetal growth restriction, iugr, fgr, small for gestational age, sga
 macrosomia, large for gestational age
 polyhydramnios
 oligohydramnios
 shoulder dystocia
 perineal tear, third degree tear, second degree tear, obstetric anal sphincter injury
 chorioamnionitis, endometritis < infection
 cervical insufficiency, cervical incompetence, short cervix
 fetal distress
# finding
breech, breech presentation > pregnancy
fetal movements, fetal movement > pregnancy
 reduced fetal movements, rfm, decreased fetal movement
contractions > labour
cephalic presentation > pregnancy
rupture of membranes, srom, waters broke > labour
amniotic fluid, liquor volume > pregnancy
lochia > postnatal period
nipple inversion, inverted nipple, peau d'orange > breast
microcalcification < calcification > mammogram
# test
fundal height, sfh > pregnancy
fetal heart rate, fetal heart, fhr, ctg, cardiotocography, non stress test > pregnancy
pregnancy scan, obstetric ultrasound, dating scan, anomaly scan, anatomy scan, growth scan, nuchal translucency < ultrasound > pregnancy
prenatal screening, nipt, combined test, quadruple test < screening > pregnancy
amniocentesis, chorionic villus sampling > pregnancy
hysterosalpingogram, hsg, hycosy < imaging > fallopian tube
endometrial thickness > endometrium
crown-rump length, crl > pregnancy scan
estimated fetal weight, efw > pregnancy scan
Bishop score > labour
Kleihauer test, kleihauer > rhesus status
antral follicle count > infertility
# procedure
childbirth, gave birth, given birth, ?delivery, ?birth, ?give birth, ?delivered, ?mode of delivery, ?deliver > pregnancy
 vaginal delivery, svd, nvd, nsvd, vaginal birth, normal delivery, vbac
 assisted delivery, forceps delivery, ventouse, vacuum delivery, instrumental delivery
 caesarean section, caesarean, c section, lscs, emcs, elcs, caesarian < surgery
labour, induction of labour > childbirth
episiotomy > childbirth
cervical cerclage, cerclage, cervical stitch > cervix
termination of pregnancy, abortion, ?termination > pregnancy
fertility treatment, assisted conception > infertility
 in vitro fertilisation, ivf, icsi, embryo transfer
 intrauterine insemination, iui
 egg freezing, sperm banking, fertility preservation
 ovulation induction
colposcopy > cervix
hysteroscopy < endoscopy > uterus
pelvic floor exercises, pelvic floor, kegel
sterilisation, sterilised < contraception, surgery
 tubal ligation, tubes tied, tubal occlusion > fallopian tube
 vasectomy, ?the snip
gynaecological surgery < surgery
 hysterectomy, tah, tlh, womb removed, uterus removed > uterus, cervix = removal of the womb
 oophorectomy, bso, salpingo oophorectomy, ovaries removed, ovary removed > ovary = removal of an ovary
 salpingectomy, bso, salpingo oophorectomy > fallopian tube
 ovarian cystectomy > ovary
 myomectomy > fibroids
 endometrial ablation, novasure > endometrium
 dilation and curettage, d&c, erpc > uterus
 loop excision of the cervix, lletz, leep, cone biopsy > cervix
 prolapse repair, colporrhaphy, sacrocolpopexy > pelvic organ prolapse
 mid-urethral sling, tvt, colposuspension > stress incontinence
breast surgery < surgery > breast
 mastectomy, breast removed = removal of a breast
 lumpectomy, breast conserving surgery, wle
 breast reconstruction, diep flap
 breast reduction
gender-affirming surgery, gender reassignment < surgery > gender identity
external cephalic version, ecv > breech
membrane sweep > labour
uterine artery embolisation < embolisation > fibroids
# condition, major-event < pregnancy complication
rhesus disease, haemolytic disease of the newborn, isoimmunisation > rhesus status
uterine rupture > uterus
cord prolapse
vasa praevia
amniotic fluid embolism
twin-to-twin transfusion syndrome > multiple pregnancy
obstructed labour, failure to progress > labour
`;
