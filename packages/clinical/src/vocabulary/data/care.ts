export const CARE = `
# topic
hospital admission, admission, admitted, hospitalised, hospitalisation, inpatient, hospital stay, readmission, readmitted, in hospital, ?hospital, inpatient admission, kept in overnight, overnight stay, length of stay, rehospitalisation, hospital course > hospital discharge
 intensive care, icu, itu, critical care, hdu, high dependency, ccu, micu, picu, intensive therapy unit, intensive medical care, intermediate care unit, coronary care unit, sicu, cicu, step down unit, intensivist, critically ill, critical illness, IMC, imc ward, intermediate care ward, intensive care ward
 neonatal intensive care, nicu, scbu, special care baby unit, neonatal unit, neonatal intensive care unit, special care nursery
 psychiatric admission, psychiatric hospital, psychiatric ward, psychiatric unit, psychiatric inpatient, inpatient psychiatry, mental health unit > mental health
hospital discharge, discharged, discharge summary, discharge letter, sent home, went home, discharge date, discharge destination, discharge report, date of discharge, ?leave hospital, ?left hospital
 self-discharge, self discharged, against medical advice, left ama, discharged herself, discharged himself
emergency department, a&e, ED, the ER, ER visit, to ER, in ER, ?er, emergency room, accident and emergency, casualty, urgent care, walk in centre, emergency dept, emergency unit, emergency ward, emergency attendance, ed attendance, minor injuries unit, urgent treatment centre, resuscitation room, shock room
ambulance, paramedic, ems, emergency services, emergency medical services, rescue service, blue lighted, biba, called 999, called 911, rang 999, emergency physician
out of hours, ooh, after hours, nhs 111
referral, referred, refer
 urgent cancer referral, two week wait, 2ww, 2 week wait, suspected cancer pathway, fast track referral
waiting list, waitlist, wait list, waitlisted
follow-up, followup, f/u, next appointment, recall, aftercare, after care, control examination, re presentation, return visit, ?next visit
missed appointment, did not attend, DNA, no show, was not brought, failed to attend, dna'd, non attendance, no showed, missed her appointment, missed his appointment, did not turn up, did not show, wnb, ?miss appointments, ?miss any appointments, ?fail to attend
home visit, house call, visited at home, seen at home, domiciliary visit
telephone consultation, phone consultation, telehealth, video consultation, telephone call, phone call, telephone review, tel consult, telemedicine, video visit, virtual visit, remote consultation, e consult, portal message
annual review, health check, annual physical, wellness visit, check up, checkup, annual exam, annual wellness, yearly review, annual check, chronic disease review, preventive visit, well woman, routine physical
medication review, medicines review, medication reconciliation, polypharmacy, med review, meds review, med rec, deprescribing, deprescribe, pill burden
adherence, compliance, non adherence, non compliance, nonadherence, adherent, compliant, missed doses, concordance, non adherent, nonadherent, non compliant, noncompliant, noncompliance, incompliance, missing doses, misses doses, skipped doses, skips doses, skipping doses, forgets her tablets, forgets his tablets, forgets to take, forgetting to take, forgot to take, not taking regularly, taking as prescribed, takes as prescribed, irregular intake, ?miss doses, ?miss any doses, ?forget to take
medication aid, dosette, blister pack, pill organiser, pill box, dossette, nomad tray, monitored dosage system, compliance aid, pillbox, pill dispenser
multidisciplinary meeting, mdt, tumour board, multidisciplinary team, tumour conference, interdisciplinary conference, case conference, cancer conference, cancer board, multidisciplinary conference, heart team, transplant conference, mdm, ?team meeting, ?cancer meeting, tumourboard, interdisciplinary tumour board, interdisciplinary board
second opinion
clinical trial, research study, clinical study, study protocol, trial protocol, study participation, study medication, study drug, randomised to, compassionate use, expanded access
care plan, action plan, self management plan, management plan, self management, rescue plan, support plan
safety netting, safety net, safety netted, return precautions, worsening advice, red flag advice, er precautions, ed precautions, warning signs
sick day rules, sick day guidance, sick day advice, sick day plan
shared care
prognosis, life expectancy, prognostic, ?outlook
watchful waiting, active surveillance, watch and wait, conservative management, wait and see, expectant management, managed conservatively, treated conservatively, conservative treatment, conservative therapy, conservative approach, non operative, nonoperative, non surgical management, active monitoring
palliative care, palliative, hospice, end of life care, comfort care, best supportive care, terminal care, anticipatory medicines, palliation, end of life, eol, comfort measures, symptom control, macmillan, marie curie, gold standards framework, just in case medicines, anticipatory medication, anticipatory prescribing, terminally ill, terminal illness, last days of life, sapv, anticipatory meds, anticipatory drugs, anticipatories, eolc
complementary therapy, alternative medicine, acupuncture, homeopathy, chiropractor, osteopath, naturopath, naturopathy, naturopathic, reflexology, aromatherapy, chiropractic, osteopathy, traditional chinese medicine, ayurvedic, mistletoe therapy, alternative therapy, complementary medicine
screening, screened, preventive care, health maintenance, early detection
 cervical screening, smear, smear test, cervical smear, pap, pap smear, pap test, cervical cytology, hpv test, cervical cancer screening, cervical screen, hpv screening, hpv testing, cotest, co testing, papanicolaou, liquid based cytology < cancer screening > cervix, human papillomavirus
 breast screening, breast cancer screening, screening mammogram, screening mammography < cancer screening > mammogram, breast
 bowel screening, bowel cancer screening, colorectal cancer screening, colon cancer screening, colorectal screening, colon screening, screening colonoscopy, bcsp, ?bowel kit < cancer screening > faecal immunochemical test, colonoscopy
 aneurysm screening, aaa screening > abdominal aortic aneurysm
 lung cancer screening, low dose ct, ldct, lung health check < cancer screening
 diabetic eye screening, retinal screening, retinopathy screening, diabetic eye check, diabetic eye exam, diabetic eye test, diabetic retinal screening, eye screening, retinal photography, desp > diabetic retinopathy, eye
 diabetic foot check, foot check, foot exam, foot examination, monofilament, foot screening, foot risk, foot assessment, diabetic foot exam, ?feet checked > foot, diabetic foot, diabetic neuropathy
 newborn screening, heel prick, blood spot, guthrie test, newborn screen, newborn hearing screen, neonatal screening
 sexual health screen, sti screen, std screen, sti test, std test > sexually transmitted infection
specialist, consultant, secondary care, subspecialist, hospital doctor
 cardiology, cardiologist, heart specialist, heart doctor, heart failure nurse, cardiological, cardiac clinic, heart clinic, racpc, electrophysiologist, cardio clinic
 respiratory medicine, pulmonology, pulmonologist, chest clinic, chest physician, respiratory clinic, lung specialist, pneumology, pneumologist, pulmonary clinic, pulmonary medicine, respiratory team, respiratory physician, respiratory nurse, lung doctor, chest doctor
 gastroenterology, gastroenterologist, gastro, gastroenterological, gi clinic, gi specialist, gi doctor, bowel specialist, stomach specialist, gut specialist
 hepatology, hepatologist, liver specialist, liver clinic, liver doctor, liver team, liver unit, liver outpatient clinic
 nephrology, nephrologist, renal clinic, renal team, kidney specialist, kidney doctor, kidney clinic, renal unit, renal physician, kidney team, low clearance clinic, renal consultant
 urology, urologist, bladder specialist, prostate specialist, urogynaecology
 endocrinology, endocrinologist, diabetologist, diabetes clinic, endocrinological, endocrine clinic, diabetology, dsn, hormone specialist, thyroid specialist
 neurology, neurologist, neuro clinic, nerve specialist, brain specialist, first fit clinic, movement disorder clinic
 neurosurgery, neurosurgeon, neurosurgical, brain surgeon < surgeon
 psychiatry, psychiatrist, cmht, community mental health team, camhs, crisis team, mental health team, mental health services, mental health nurse, cpn, community psychiatric nurse, home treatment team, early intervention team, behavioral health, psychosomatic medicine, psych consult > mental health
 rheumatology, rheumatologist, rheumatological, rheum, arthritis specialist, joint specialist
 orthopaedics, orthopaedic, orthopaedist, ortho, fracture clinic, orthopod, t&o, bone specialist, bone doctor, sports medicine
 dermatology, dermatologist, derm, skin specialist, skin doctor, skin clinic, teledermatology
 ophthalmology, ophthalmologist, eye clinic, eye specialist, eye doctor, ophthalmological, eye hospital, eye casualty, eye unit, retina specialist, orthoptist > eye
 ENT, otolaryngology, otolaryngologist, ear nose and throat, otorhinolaryngology, ear specialist, throat specialist
 gynaecology, gynaecologist, gynae, gyn, ob/gyn, obgyn, gynaecological, women's health
 obstetrics, obstetrician, obstetric, maternity unit, maternal fetal medicine, mfm, labour ward, labor and delivery
 paediatrics, paediatrician, paediatric, paeds, children's hospital, children's doctor, neonatologist, neonatology
 geriatrics, geriatrician, care of the elderly, geriatric, elderly care, frailty team
 haematology, haematologist, haematological, blood specialist, haem onc, haemato oncology, haemostaseology
 oncology, oncologist, cancer specialist, oncological, cancer centre, cancer doctor, cancer team
 immunology, immunologist, allergist, allergy clinic, allergy specialist, allergology
 radiology, radiologist, radiological, radiologically, neuroradiology
  interventional radiology, interventional radiologist
 anaesthetist, anaesthesiologist, anaesthesiology
 surgeon, surgical team, surgical opinion, surgical review, general surgery, visceral surgery, surgical consult
 maxillofacial surgery, maxillofacial, maxfax
 clinical genetics, geneticist, genetic counselling, genetic counseling, human genetics, genetic counsellor, genetic counselor, genetics clinic, family history clinic
 pain clinic, pain team, pain specialist, pain service, pain management clinic, pain management programme, pain doctor > pain
 memory clinic, memory service, memory assessment service
 falls clinic, falls team, falls service, strength and balance > fall
 sleep clinic, sleep medicine, sleep specialist, sleep laboratory, sleep lab
 anticoagulation clinic, anticoagulant clinic
 sexual health clinic, gum clinic, genitourinary medicine
 breast clinic, breast centre, breast care nurse, breast unit, triple assessment
 vascular surgeon, vascular team, vascular clinic, angiology, angiologist < surgeon
 cardiothoracic surgeon, cardiac surgeon, thoracic surgeon, cardiothoracic, heart surgeon < surgeon
 colorectal surgeon, colorectal team, colorectal clinic, proctology, proctologist < surgeon
 plastic surgeon, plastics < surgeon
 fertility clinic, reproductive medicine, fertility specialist
 lipid clinic
 internal medicine, internist, hospitalist, general medicine, acute medicine
 musculoskeletal service, msk service, msk clinic, first contact practitioner
 tissue viability nurse, tissue viability, tvn
 continence service, continence nurse, continence clinic, bladder and bowel service
 stroke service, hasu, ?stroke unit, ?stroke team, ?stroke specialist > stroke
 specialist nurse, nurse specialist
general practitioner, gp, pcp, family doctor, primary care, family physician, primary doctor, general practice
district nurse, community nurse, visiting nurse, district nursing, community nursing, home health nurse, home nursing, nursing service, community matron, DN > care package
midwife, midwifery, midwives
health visitor
pharmacist, pharmacy
dentist, orthodontist, dental surgeon, dental hygienist, dental check > tooth
psychologist, psychology, psycho oncology, psycho oncological, psychooncological, neuropsychologist > mental health
social worker, social work, social prescriber, social prescribing, case manager, care coordinator, key worker, support worker, link worker, social care
addiction service, drug and alcohol service, alcoholics anonymous, alcohol service, alcohol team, alcohol liaison, drug service, substance misuse service, narcotics anonymous, aa meetings, addiction counselling, recovery service, twelve step > addiction
weight management, weight loss programme, weight loss program, slimming world, weight watchers, weight loss clinic > weight
diabetes education, DESMOND, dafne, diabetes training, diabetes educator, structured education, diabetes prevention programme
outpatient care, outpatient, outpatients, opd, ambulatory care, day clinic, day hospital, day unit
hospital transfer, repatriated, repatriation
virtual ward, hospital at home
stoma nurse, stoma therapist, ostomy nurse, stoma care > stoma
practice nurse, nurse practitioner, healthcare assistant
school nurse
lactation consultant > breastfeeding
chaperone, chaperoned
lifestyle advice, lifestyle modification, lifestyle changes, lifestyle measures, lifestyle counselling, lifestyle intervention, diet and exercise > diet, exercise
patient information, information leaflet, written information, handout, patient education
self-monitoring, home monitoring, self monitor, self testing, remote monitoring, telemonitoring
repeat prescription, refill, repeat script, repeat medication
over-the-counter use, over the counter, otc, self medicating, self medication, non prescription, without prescription, ?buys herself, ?buys himself
prior authorisation, prior auth, funding request, cost coverage, cost approval > health insurance
off-label use, off label
private care, privately, private clinic, private hospital, self pay
medication error, drug error, prescribing error, dispensing error, wrong dose, double dose, dosing error, ?mix up
drug interaction, interacts with, interaction with
controlled drug agreement, opioid agreement, pain contract, opioid contract, controlled substance agreement, pdmp
formal complaint, significant event, incident report, datix, duty of candour
autopsy, post mortem, postmortem, coroner, death certificate > death
quality of life, qol
allied health professional, allied health
 dietitian, dietician, dietetics, nutritionist, dietetic, nutritional counselling, nutritional counseling, nutrition counseling, nutrition consult, nutrition team, nutritional therapy, ?diet specialist > diet
 podiatry, podiatrist, chiropodist, chiropody, foot clinic, foot specialist, foot doctor, foot protection team > foot
 optometrist, optician, optometry > eye test, eye
 audiology, audiologist > hearing test, hearing
# procedure
rehabilitation, rehab, rehabilitative, reablement, neurorehabilitation, convalescence, intermediate care, prehabilitation, follow up rehabilitation, early rehabilitation, rehabilitated, AHB
 physiotherapy, physio, physiotherapist, physical therapy, physical therapist, hydrotherapy, physiotherapeutic, home exercise programme, exercise therapy, manual therapy, gait training, strengthening exercises, PT/OT < allied health professional
 occupational therapy, occupational therapist, OT, ergotherapy, PT/OT < allied health professional
 speech therapy, speech and language therapy, speech therapist, SALT, slt, slp, speech language pathology, speech pathologist, logopaedics, logopaedic, speech and language therapist < allied health professional
physical examination, Objective:, examination, physical exam, o/e, PE:, physical findings, clinical findings, exam findings
 rectal examination, dre, pr exam, digital rectal examination, rectal exam, pr examination, prostate exam, prostate examination > rectum, prostate
 pelvic examination, pelvic exam, speculum, bimanual, vaginal examination, internal examination, gynaecological examination > pelvis
 breast examination, breast exam > breast
 neurological examination, neuro exam, neurological exam, neurological status, neurologic exam, neurologic examination, neurological findings, neuro obs
 skin check, mole check, dermoscopy, dermatoscopy, mole mapping, skin exam, skin examination, skin cancer screening, dermoscopic
 auscultation, auscultatory, ?listening to the chest
# test
frailty score, clinical frailty scale, rockwood, frailty index, efi, CFS # > frailty
falls risk, fall risk, falls assessment, timed up and go, risk of falls, risk of falling, tendency to fall, morse fall scale, tinetti, berg balance > fall
Barthel index, barthel > activities of daily living
Waterlow score, waterlow, braden, pressure risk, norton score > pressure ulcer
malnutrition score, must score, nutritional risk screening, mini nutritional assessment, MUST # > malnutrition
# device
implant, implanted, prosthesis, prosthetic, metalwork, ?metal, ?device, hardware, ?foreign material
equipment, ?home equipment, ?equipment at home, ?aids and adaptations, ?aids or equipment, ?aids and equipment, ?equipment or aids, ?home aids, ?daily living aids, medical aids, durable medical equipment
walking aid, mobility aid, assistive device, gait aid, ?aid to walk < equipment
 walking stick, cane, ?stick, quad stick, with a stick, uses a stick, two sticks, one stick, tripod stick, with stick, uses stick, her stick, his stick
 walking frame, zimmer, walker, wheeled frame, with a frame, uses a frame, walking trolley, gutter frame, wzf, with frame, her frame, his frame
  rollator, wheeled walker, rolling walker, 4ww
 crutches, crutch
 wheelchair, mobility scooter, wheel chair, powerchair
home adaptation, home modification, ?adaptations < equipment > housing
 stairlift, stair lift
 grab rail, grab bar, hand rail, handrail, stair rail
 commode, toilet chair
 hoist, hoyer lift, patient lifter
 transfer aid, transfer board, slide sheet, standing aid, rota stand, sara stedy
 raised toilet seat, toilet frame, toilet riser
 shower chair, shower seat, shower stool, bath board, bath seat, bath lift
 wet room, level access shower, walk in shower
 perching stool
 riser recliner, riser chair
 hospital bed, profiling bed, nursing bed
 bed rail, bed lever, cot sides
 access ramp, wheelchair ramp
 key safe, keysafe
personal alarm, pendant alarm, falls alarm, care alarm, careline, lifeline, telecare, life alert, emergency call system < equipment > fall
medical alert bracelet, medicalert, medic alert, steroid card, alert card, emergency card, allergy passport, alert bracelet, medical id
syringe driver, syringe pump, csci, continuous subcutaneous infusion > palliative care
pressure-relieving mattress, pressure mattress, air mattress, pressure cushion, anti decubitus mattress, alternating pressure mattress < equipment > pressure ulcer
offloading footwear, offloading, total contact cast, therapeutic footwear, diabetic shoes, orthopaedic shoes > foot
`;
