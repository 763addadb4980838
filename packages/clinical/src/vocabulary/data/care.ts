export const CARE = `
# topic
hospital admission, admission, admitted, hospitalised, hospitalisation, inpatient, hospital stay, readmission, readmitted, in hospital, ?hospital > hospital discharge
 intensive care, icu, itu, critical care, hdu, high dependency, ccu, micu, picu
 neonatal intensive care, nicu, scbu, special care baby unit, neonatal unit
hospital discharge, discharged, discharge summary, discharge letter
emergency department, a&e, ED, the ER, ER visit, to ER, in ER, ?er, emergency room, accident and emergency, casualty, urgent care, walk in centre
ambulance, paramedic, ems
out of hours, ooh
referral, referred, refer
 urgent cancer referral, two week wait, 2ww, 2 week wait, suspected cancer pathway
waiting list, waitlist
follow-up, followup, f/u, next appointment, recall
missed appointment, did not attend, DNA, no show, was not brought, failed to attend
home visit, house call
telephone consultation, phone consultation, telehealth, video consultation
annual review, health check, annual physical, wellness visit, check up, checkup
medication review, medicines review, medication reconciliation, polypharmacy
adherence, compliance, non adherence, non compliance, nonadherence, adherent, compliant, missed doses, concordance
medication aid, dosette, blister pack, pill organiser, pill box
multidisciplinary meeting, mdt, tumour board, multidisciplinary team
second opinion
clinical trial, research study
care plan, action plan, self management plan
safety netting, safety net, safety netted, return precautions
sick day rules
shared care
prognosis, life expectancy
watchful waiting, active surveillance, watch and wait, conservative management
palliative care, palliative, hospice, end of life care, comfort care, best supportive care, terminal care, anticipatory medicines
complementary therapy, alternative medicine, acupuncture, homeopathy, chiropractor, osteopath
screening, screened
 cervical screening, smear, smear test, cervical smear, pap, pap smear, pap test, cervical cytology, hpv test, cervical cancer screening > cervix
 breast screening, breast cancer screening > mammogram
 bowel screening, bowel cancer screening, colorectal cancer screening, colon cancer screening, colorectal screening, colon screening > faecal immunochemical test, colonoscopy
 aneurysm screening, aaa screening > abdominal aortic aneurysm
 lung cancer screening, low dose ct, ldct, lung health check
 diabetic eye screening, retinal screening, retinopathy screening, diabetic eye check, diabetic eye exam > diabetic retinopathy
 diabetic foot check, foot check, foot exam, foot examination, monofilament > foot
 newborn screening, heel prick, blood spot, guthrie test
 sexual health screen, sti screen, std screen, sti test, std test > sexually transmitted infection
specialist, consultant, secondary care
 cardiology, cardiologist, heart specialist, heart doctor, heart failure nurse
 respiratory medicine, pulmonology, pulmonologist, chest clinic, chest physician, respiratory clinic, lung specialist
 gastroenterology, gastroenterologist, gastro
 hepatology, hepatologist, liver specialist, liver clinic
 nephrology, nephrologist, renal clinic, renal team, kidney specialist, kidney doctor
 urology, urologist
 endocrinology, endocrinologist, diabetologist, diabetes clinic
 neurology, neurologist
 neurosurgery, neurosurgeon
 psychiatry, psychiatrist, cmht, community mental health team, camhs, crisis team
 rheumatology, rheumatologist
 orthopaedics, orthopaedic, orthopaedist, ortho, fracture clinic
 dermatology, dermatologist, derm, skin specialist
 ophthalmology, ophthalmologist, eye clinic, eye specialist, eye doctor
 ENT, otolaryngology, otolaryngologist, ear nose and throat
 gynaecology, gynaecologist, gynae, gyn, ob/gyn, obgyn
 obstetrics, obstetrician
 paediatrics, paediatrician
 geriatrics, geriatrician, care of the elderly
 haematology, haematologist
 oncology, oncologist, cancer specialist
 immunology, immunologist, allergist, allergy clinic
 radiology, radiologist
 anaesthetist, anaesthesiologist, anaesthesiology
 surgeon
 maxillofacial surgery, maxillofacial, maxfax
 clinical genetics, geneticist, genetic counselling, genetic counseling
 pain clinic, pain team, pain specialist
 memory clinic
 falls clinic
 sleep clinic
 anticoagulation clinic, anticoagulant clinic
 sexual health clinic, gum clinic, genitourinary medicine
 breast clinic
general practitioner, gp, pcp, family doctor, primary care
district nurse, community nurse, visiting nurse
midwife, midwifery, midwives
health visitor
pharmacist, pharmacy
dietitian, dietician, dietetics, nutritionist
podiatry, podiatrist, chiropodist, chiropody > foot
optometrist, optician, optometry > eye test
audiology, audiologist > hearing test
dentist, orthodontist > tooth
psychologist, psychology
social worker, social work, social prescriber, social prescribing
addiction service, drug and alcohol service, alcoholics anonymous
weight management, weight loss programme, weight loss program
diabetes education, DESMOND, dafne
# procedure
rehabilitation, rehab
 physiotherapy, physio, physiotherapist, physical therapy, physical therapist, hydrotherapy
 occupational therapy, occupational therapist, OT
 speech therapy, speech and language therapy, speech therapist, SALT, slt, slp, swallow assessment
physical examination, examination, physical exam, o/e, PE:
 rectal examination, dre, pr exam, digital rectal examination, rectal exam
 pelvic examination, pelvic exam, speculum, bimanual, vaginal examination
 breast examination, breast exam
 neurological examination, neuro exam, neurological exam
 skin check, mole check, dermoscopy, dermatoscopy, mole mapping
 auscultation
# test
frailty score, clinical frailty scale, rockwood > frailty
falls risk, fall risk, falls assessment, timed up and go > fall
Barthel index, barthel
Waterlow score, waterlow, braden > pressure ulcer
malnutrition score, must score > malnutrition
# device
implant, implanted, prosthesis, prosthetic, metalwork, ?metal, ?device
walking aid, mobility aid
 walking stick, cane, ?stick
 walking frame, zimmer, rollator, walker
 crutches, crutch
 wheelchair, mobility scooter
home adaptation, stairlift, stair lift, grab rail, commode, hoist
personal alarm, pendant alarm, falls alarm
medical alert bracelet, medicalert, medic alert, steroid card
syringe driver, syringe pump
`;
