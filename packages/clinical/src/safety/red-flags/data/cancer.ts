export const CANCER_RULES = `
Suspected cancer [caution]
  A finding that may be cancer needs a decision on urgent referral.
  when: (suspected cancer, suspicious finding, urgent cancer referral)

Possible lung cancer [caution]
  Coughing blood, or a lasting cough with these features, needs an urgent chest X-ray or referral.
  when: coughing blood + age 40+ + without nosebleed
  when: lasting cough + (weight loss, finger clubbing) + without dieting
  unless: found harmless

Possible tuberculosis [caution]
  A lasting cough with night sweats needs testing, and others may be at risk.
  when: (lasting cough, coughing blood) + night sweats

Possible bowel cancer [caution]
  These bowel symptoms meet the criteria for urgent investigation.
  when: positive stool blood test
  when: rectal bleeding + (changed bowel habit, weight loss, iron deficiency anaemia) + age 40+
  when: rectal bleeding + age 50+ + without (piles or fissure, diarrhoea)
  when: changed bowel habit + (weight loss, iron deficiency anaemia) + age 40+
  when: newly found anaemia + age 60+
  when: changed bowel habit + anaemia + age 50+
  when: low iron + anaemia on a count + age 60+ + without takes iron
  unless: dieting, found harmless

Possible cancer of the gullet or stomach [caution]
  Worsening trouble swallowing, or indigestion with weight loss, needs an urgent endoscopy.
  when: trouble swallowing + (weight loss, worsening swallowing) + without (sore throat, long-standing deficit)
  when: (upper abdominal discomfort, upper abdominal pain) + weight loss + age 55+
  unless: dieting, found harmless

Possible pancreatic cancer [caution]
  Jaundice without pain or with weight loss needs urgent imaging.
  when: painless jaundice
  when: jaundice + (weight loss, pale stools) + age 40+
  when: weight loss + newly found diabetes + age 60+ + without dieting

Abdominal mass [caution]
  An unexplained mass needs urgent imaging.
  when: abdominal mass + without harmless lump

Possible breast cancer [caution]
  This lump or skin change needs the urgent breast clinic.
  when: (suspicious breast lump, breast skin or nipple change)
  when: breast lump + age 30+ + without (harmless lump, recent operation)
  unless: found harmless

Bleeding after the menopause [caution]
  This is cancer of the womb until shown otherwise.
  when: bleeding after the menopause
  when: past the menopause + vaginal bleeding
  unless: found harmless

Possible ovarian cancer [caution]
  Lasting bloating with these features needs CA-125 and a scan.
  when: lasting bloating + (poor appetite, weight loss, ascites, raised CA-125) + age 45+
  when: raised CA-125 + (ascites, abdominal mass)

Possible cervical cancer [caution]
  A cervix that looks abnormal needs urgent colposcopy.
  when: abnormal cervix + (bleeding after sex, any bleeding)

Possible bladder or kidney cancer [caution]
  Visible blood in the urine without infection needs urgent investigation.
  when: visible blood in urine + age 45+ + without (urine infection, kidney stone)
  unless: found harmless, stained by food or dye

Possible prostate cancer [caution]
  A hard, irregular prostate or a very high PSA needs urgent referral.
  when: (hard prostate, high PSA) + without known cancer
  unless: found harmless

Possible testicular cancer [caution]
  A lump in the testicle itself needs an urgent scan.
  when: testicular lump + without (harmless scrotal swelling, testicular infection)
  unless: found harmless

Possible melanoma [caution]
  A mole that changes in size, shape or colour needs urgent removal.
  when: 2 of (changing mole, irregular mole, mole of several colours, bleeding mole)
  unless: seborrhoeic keratosis, found harmless

Possible cancer of the head or neck [caution]
  Hoarseness, an ulcer or a neck lump that lasts three weeks needs urgent referral.
  when: lasting hoarseness + (smoker, weight loss, neck lump) + age 45+
  when: mouth ulcer that does not heal
  when: lasting neck lump + without harmless lump
  unless: found harmless

Possible leukaemia [urgent]
  Bruising with pallor, fever or bone pain needs a blood count today.
  when: (easy bruising, non-blanching rash) + 2 of (pallor, tiredness, fever, swollen glands, limb pain, splenomegaly)
  when: age under 18 + pallor + tiredness + (bruise or injury, limb pain, swollen glands, splenomegaly)

Possible lymphoma [caution]
  Night sweats with swollen glands or weight loss need urgent investigation.
  when: night sweats + (swollen glands, neck lump, weight loss) + without (dieting, sore throat)
  unless: found harmless

Suspicious lump [caution]
  A hard, fixed or growing lump needs urgent imaging.
  when: suspicious lump + without harmless lump
  when: skin lesion that does not heal

Unexplained weight loss [caution]
  Weight loss without a cause needs prompt investigation.
  when: unexplained weight loss + (poor appetite, tiredness, night pain, abdominal pain, back pain, swollen glands) + age 40+
  when: unexplained weight loss + large weight loss
  unless: found harmless

Bone pain at night [caution]
  Pain that wakes the patient, with weight loss, may come from a tumour.
  when: night pain + weight loss + without dieting
  when: night pain + (suspicious lump, known cancer)

White pupil in a child [urgent]
  A white pupil may be a tumour of the eye.
  when: white pupil + age under 12
  when: white pupil + a young child

Possible myeloma [caution]
  A paraprotein, or bone pain with high calcium, needs urgent investigation.
  when: paraprotein found + (back pain, high calcium, anaemia on a count)
  when: back pain + high calcium + age 50+

Possible bone tumour [caution]
  Lasting bone pain with a swelling, or at night in a child, needs an X-ray within days.
  when: night pain + bony swelling

Possible cancer of the vulva, penis or anus [caution]
  An ulcer or lump here that does not heal needs urgent referral.
  when: lasting genital ulcer or lump + without (harmless lump, piles or fissure)
  unless: found harmless
`;
