/** What people call things when they ask about them. Each row adds to a concept of another table. */
export const QUESTION_WORDING = `
# test
troponin, ?cardiac markers, ?cardiac enzymes
liver function, liver numbers
thyroid function, thyroid numbers
HbA1c, ?average sugar, ?average blood sugar, ?long term sugar
faecal calprotectin, ?stool marker, ?stool inflammatory marker, ?faecal inflammatory marker
ejection fraction, ?pump function, ?heart function, ?cardiac function, ?lv function
lung function test, ?lung capacity
PHQ-9, ?mood score
nerve conduction studies, ?nerve test
carotid Doppler, ?neck scan, ?neck artery scan
venous Doppler, ?leg scan
abdominal ultrasound, ?liver scan, ?tummy scan
prostate-specific antigen, ?prostate cancer screening, ?prostate blood test
histology, pathology:
cognitive test, ?cognitive, ?cognitive screening, ?memory score, ?memory screen
rhesus status, ?rh, ?rh status
coronary angiogram, ?cath, ?angio
# procedure
colonoscopy, lower gi endoscopy
cystoscopy, ?bladder camera
laparotomy, relaparotomy
surgery, ?theatre, ?operating room
neck surgery, neck operation < surgery > neck
thyroidectomy < neck surgery
parathyroidectomy < neck surgery
carotid endarterectomy < neck surgery
dialysis, ?kidney machine
variceal banding, evl, variceal ligation
liver transplant, olt, ldlt
cardioversion, ?shocked, ?shocked back
joint aspiration, ?joint tap, ?knee tap
intubation, ?ventilated
# topic
cervical screening, cervical cancer screening
bowel screening, colon screening
childbirth, ?mode of delivery, ?deliver
resuscitation status, ?resus
# condition
clostridioides difficile, cdi
aortic stenosis, ?narrow valve
pulmonary oedema, ?water on the lung
diabetes, ?sugar problems, ?sugar trouble
alcohol dependence, drink problem, drinking problem, alcohol problem
fungal nail infection, toenail fungus, nail fungus
menopause, ?change of life
ectopic pregnancy, ?ectopic
# social
activities of daily living, daily life, everyday life, daily activities
occupation, ?line of work, ?for a living
housing, home circumstances
recreational drug use, drugs of abuse
`;
