export const MEASUREMENTS = `
# test
vital signs, vitals, observations, obs
 blood pressure, bp, b/p, nibp
  systolic blood pressure, systolic, sbp, systolic bp
  diastolic blood pressure, diastolic, dbp, diastolic bp
  home blood pressure, home bp, hbpm, home readings
  ambulatory blood pressure, abpm, ambulatory bp, 24 hour bp, 24 hour blood pressure, 24h bp
  postural blood pressure, lying and standing bp, lying and standing blood pressure, orthostatic vitals, orthostatics
 mean arterial pressure, MAP #
 heart rate, pulse, pulse rate, HR, hr #, P #, ventricular rate, tachy at #, tachy to #, tachycardic at #, tachycardic to #, brady to #, bradycardic at #, bradycardic to #
 respiratory rate, rr, resp rate, resps, respirations, breathing rate, breathing at #, tachypnoeic at #, tachypnoeic to # = breathing rate
 temperature, temp, T #, tmax, fever of #, fever to #, fever up to #, febrile at #, febrile to #, pyrexial at #, spiked to #, spiking to # > fever
 oxygen saturation, spo2, sao2, sats, sat #, o2 sat, o2 sats, o2 saturation, oxygen sats, saturations, pulse oximetry, pulse ox, oximetry, oxygen level, satting #, saturating #, saturating at #, desaturated to #, desaturating to #, desat to #, desats to # = oxygen level
 early warning score, news2, NEWS, mews, pews
body measurement, anthropometry
 weight, wt, body weight, weighs, weighed, ?weigh, ?how heavy
  birth weight, birthweight
  dry weight, target weight
 height, ht, ?how tall
 body mass index, bmi > weight
 waist circumference, waist
 head circumference, ofc
 body surface area, bsa
 growth centile, centile, percentile, growth chart
glasgow coma scale, gcs, glasgow coma score > level of consciousness
level of consciousness, avpu, acvpu, conscious level
capillary refill, crt #, cap refill, capillary refill time
urine output, uop
pain score, pain scale
peak flow, pefr, pef, peak expiratory flow, peak expiratory flow rate < lung function test > asthma
investigation, ?test, ?result, workup, work up
 blood test, bloods, blood work, bloodwork, labs, lab results, laboratory results, laboratory tests, lab tests, blood results
  alpha-1 antitrypsin, a1at > alpha-1 antitrypsin deficiency
 urine test, urine sample, urine studies
 stool test, stool sample, stool studies, ?poo test
donor-specific antibodies, dsa < tissue typing
# test < blood test
full blood count, fbc, cbc, complete blood count, blood count, fbe, haemogram
 haemoglobin, hb, hgb, h/h #, h&h # > anaemia
 haematocrit, hct, pcv #, packed cell volume
 red cell count, rbc, red blood cell count, red blood cells, erythrocytes
 mean cell volume, mcv, mean corpuscular volume
 mean cell haemoglobin, mch, mchc, mean corpuscular haemoglobin
 red cell distribution width, rdw
 white cell count, wcc, wbc, white blood cell count, white blood cells, white count, white cells, leukocyte count, leukocytes, total leukocyte count
 neutrophils, neutrophil count, neutrophil, neuts, neut, anc #, absolute neutrophil count
 lymphocytes, lymphocyte count, lymphs
 eosinophils, eosinophil count, eos
 monocytes, monocyte count
 basophils
 platelets, platelet count, platelet, plt, plts, thrombocytes
reticulocytes, reticulocyte count, retics
blood film, peripheral smear, blood smear, peripheral blood smear
kidney function, renal function, u&e, u&es, urea and electrolytes, renal profile, renal panel, kidney test, kidney function test, renal function test, rft, euc, uec, kidney numbers, kidney bloods, renal bloods > kidney
 creatinine, creat, Cr, cr #, scr, serum creatinine > egfr
 eGFR, gfr, glomerular filtration rate, estimated glomerular filtration rate, estimated gfr > creatinine, chronic kidney disease = kidney filtering rate
 creatinine clearance, crcl
 urea, BUN, bun #, blood urea nitrogen, Ur #
 cystatin c
metabolic panel, bmp, cmp, basic metabolic panel, comprehensive metabolic panel, chem 7, biochemistry > electrolytes, kidney function
electrolytes, lytes, electrolyte, ?salts, u&e, u&es, urea and electrolytes
 sodium, Na, na #, serum sodium
 potassium, K #, k #, serum potassium
 chloride, Cl #
 bicarbonate, bicarb, hco3
 magnesium, Mg #, serum magnesium, mag #, mg2 #
 anion gap
osmolality, osmolarity, serum osmolality
bone profile, bone panel
 calcium, Ca #, corrected calcium, adjusted calcium, serum calcium, corr ca, adj ca, cca #, ca2 #
 ionised calcium
 phosphate, phosphorus, po4, phos
parathyroid hormone, pth > parathyroid gland
liver function, lft, lfts, liver function test, liver test, liver enzymes, liver panel, hepatic panel, hepatic function, liver profile, liver bloods, liver numbers > liver
 transaminases, aminotransferases
  alanine aminotransferase, ALT, alt #, sgpt, alanine transaminase
  aspartate aminotransferase, ast, sgot, aspartate transaminase
 alkaline phosphatase, alp, alk phos < bone profile
 gamma-glutamyl transferase, ggt, gamma gt, ggtp
 bilirubin, bili, total bilirubin, tbili, sbr > jaundice
 direct bilirubin, conjugated bilirubin
 albumin, alb, serum albumin
total protein
globulin
ammonia > liver
liver fibrosis score, fib 4, fib4, elf test, elf score, nafld fibrosis score > liver
amylase > pancreas
lipase > pancreas
blood sugar test, ?sugar, ?sugars, sugar level, glycaemic control, diabetes control, diabetic control, glucose control, sugar control > diabetes
 glucose, blood glucose, blood sugar, plasma glucose, serum glucose, random glucose, cbg, bgl, bsl, BM #, bg #, glu #, capillary glucose, fingerstick glucose, fingerstick #, finger prick #, sugar of #, sugar was #, sugar reading #, sugar level #, fsbg, fsg #, accu chek, accucheck, poc glucose, meter read #, meter reads # = blood sugar
  fasting glucose, fasting blood glucose, fasting blood sugar, fasting plasma glucose, fpg, fbg, fbs
 HbA1c, a1c, haemoglobin a1c, hb a1c, hgba1c, glycated haemoglobin, glycosylated haemoglobin, ?average sugar, ?average blood sugar, ?long term sugar > diabetes = average blood sugar
 glucose tolerance test, ogtt, gtt, oral glucose tolerance test
 fructosamine
 time in range
ketones, blood ketones, ketone, beta hydroxybutyrate
c-peptide
lipids, lipid profile, lipid panel, lipid, ?blood fats > hyperlipidaemia
 cholesterol, total cholesterol, chol, TC #, serum cholesterol > ldl cholesterol, hdl cholesterol, hyperlipidaemia
 LDL cholesterol, ldl, ldl c, low density lipoprotein, bad cholesterol
 HDL cholesterol, hdl, hdl c, high density lipoprotein, good cholesterol
 non-HDL cholesterol, non hdl
 cholesterol ratio, chol/hdl, tc/hdl, cholesterol/hdl ratio
 triglycerides, triglyceride, trigs, tg #
 lipoprotein a, lp a
 apolipoprotein b, apob
thyroid function, tft, tfts, thyroid function test, thyroid test, thyroid level, thyroid panel, thyroid bloods, thyroid numbers > thyroid gland
 thyroid-stimulating hormone, tsh, thyrotropin
 free T4, ft4, free thyroxine, t4 #
 free T3, ft3, triiodothyronine
inflammatory markers, inflammation markers, infection markers, acute phase reactants
 C-reactive protein, crp, hscrp
 erythrocyte sedimentation rate, esr, sed rate, sedimentation rate
 plasma viscosity
 procalcitonin
haematinics > anaemia
 iron studies, iron level, iron stores, iron panel, iron profile, iron status > iron deficiency
  ferritin, serum ferritin
  serum iron
  transferrin
  transferrin saturation, tsat, iron saturation
  total iron binding capacity, tibc
 vitamin B12, b12, vit b12, cobalamin, b12 level
 folate, serum folate, folate level
methylmalonic acid, mma
homocysteine
vitamin D, vit d, 25 oh vitamin d, 25 hydroxyvitamin d, vitamin d level
zinc level, serum zinc
copper level, serum copper, caeruloplasmin
clotting screen, coagulation screen, coagulation, clotting, coags, coag, coagulation profile, coagulation studies, clotting test
 INR, international normalised ratio = blood clotting level
 prothrombin time, PT #
 activated partial thromboplastin time, aptt, ptt, partial thromboplastin time
 fibrinogen
 anti-Xa level, anti xa
time in therapeutic range, ttr > inr
d-dimer, ddimer > venous thromboembolism
thrombophilia screen > thrombophilia
cardiac markers, cardiac enzymes, cardiac biomarkers > heart
 troponin, trop, hs troponin t, hs troponin i, hs tnt, hs tni, hs ctnt, hs ctni, tni, tnt, troponin i, troponin t, hs troponin, ctni, ctnt, hstnt, trop t, trop i, ?cardiac markers, ?cardiac enzymes > myocardial infarction
 natriuretic peptide, bnp, nt probnp, ntprobnp, probnp, nt pro bnp, brain natriuretic peptide, b type natriuretic peptide > heart failure
 CK-MB
creatine kinase, ck, cpk, creatine phosphokinase, muscle enzymes
lactate dehydrogenase, ldh
haptoglobin
urate, uric acid, serum urate > gout
blood gas, abg, vbg, arterial blood gas, venous blood gas
 pH
 oxygen partial pressure, pao2, po2
 carbon dioxide partial pressure, paco2, pco2
 base excess, base deficit
 lactate, lactic acid
 carboxyhaemoglobin
hormone test, hormone level, hormone profile, ?hormones
 cortisol, morning cortisol, 9am cortisol > adrenal gland
 synacthen test, short synacthen test, acth stimulation test, cosyntropin stimulation test > adrenal insufficiency
 dexamethasone suppression test > cushing's syndrome
 adrenocorticotropic hormone, acth
 aldosterone, aldosterone renin ratio
 renin
 metanephrines, catecholamines, normetanephrine > phaeochromocytoma
 prolactin > pituitary gland
 insulin-like growth factor, igf 1, igf1
 follicle-stimulating hormone, fsh
 luteinising hormone, lh
 oestradiol level, serum oestradiol
 progesterone level, day 21 progesterone
 testosterone level, serum testosterone, total testosterone, testosterone #
 sex hormone binding globulin, shbg
 anti-Mullerian hormone, amh, ovarian reserve
 human chorionic gonadotropin, hcg, beta hcg, bhcg > pregnancy
tumour marker, cancer marker
 prostate-specific antigen, psa, ?prostate test, ?prostate blood test, ?prostate cancer screening > prostate, prostate cancer
 CA-125, ca125 > ovarian cancer
 CA 19-9, ca19 9, ca199 > pancreatic cancer
 CA 15-3, ca15 3 > breast cancer
 carcinoembryonic antigen, cea > colorectal cancer
 alpha-fetoprotein, afp
 thyroglobulin > thyroid cancer
 calcitonin level, serum calcitonin
 chromogranin, chromogranin a > neuroendocrine tumour
protein electrophoresis, spep, serum electrophoresis, myeloma screen, immunofixation > myeloma
 paraprotein, m protein, m spike, monoclonal protein
 serum free light chains, free light chains, sflc, kappa lambda ratio, flc, free light chain, light chain
immunoglobulins, igg, igm, iga
immunoglobulin E, ige, total ige, specific ige, rast < allergy test
tryptase, mast cell tryptase > anaphylaxis
complement level, complement c3, complement c4
autoantibodies, autoantibody, autoimmune screen
 antinuclear antibody, ANA, ana positive, ana negative > lupus
 anti-dsDNA, dsdna, double stranded dna > lupus
 extractable nuclear antigens, ENA, anti ro, anti la, anti smith, anti scl 70, anti jo 1, anticentromere
 rheumatoid factor, RF, rhf > rheumatoid arthritis
 anti-CCP, ccp, acpa, cyclic citrullinated peptide > rheumatoid arthritis
 ANCA, p anca, c anca, pr3, mpo > vasculitis
 antiphospholipid antibodies, lupus anticoagulant, anticardiolipin > antiphospholipid syndrome
 coeliac serology, ttg, tissue transglutaminase, coeliac screen, endomysial antibodies > coeliac disease
 thyroid antibodies > thyroid gland
  thyroid peroxidase antibodies, tpo, anti tpo, tpo antibodies, thyroid peroxidase
  TSH receptor antibodies, trab
 intrinsic factor antibodies, intrinsic factor, parietal cell antibodies > pernicious anaemia
 islet antibodies, gad antibodies, anti gad, gad65 > type 1 diabetes
 antimitochondrial antibody > primary biliary cholangitis
 smooth muscle antibody > autoimmune hepatitis
 acetylcholine receptor antibody, achr > myasthenia gravis
 anti-GBM
direct antiglobulin test, coombs test, coombs
haemoglobin electrophoresis, haemoglobinopathy screen > haemoglobinopathy
blood group, blood type, abo, group and save, group and screen, type and screen, crossmatch, o positive, o negative, o pos, o neg, AB positive, AB negative, group a positive, group a negative, group b positive, group b negative
 rhesus status, rhesus, rhd, rh negative, rh positive, rhesus negative, rhesus positive, ?rh, ?rh status
drug level, trough level, trough, therapeutic drug monitoring
 lithium level, serum lithium, lithium #, Li #, lithium 12 hr level, lithium 12 hour level, lithium trough, li level, lithium concentration, lithium came back, lithium has come back
 digoxin level, serum digoxin, dig level, dig #, digoxin #, digoxin concentration, digoxin came back, digoxin has come back
 tacrolimus level, tacrolimus trough
 ciclosporin level
 phenytoin level
 valproate level
 carbamazepine level
 clozapine level
 theophylline level
 vancomycin level, vanc trough, vanc level, vancomycin trough
 gentamicin level, gent level
 paracetamol level, acetaminophen level, apap level
 salicylate level
blood alcohol, ethanol level, alcohol level
lead level, blood lead
thiopurine methyltransferase, tpmt
serology, antibody test, titre
 hepatitis B serology, hbsag, anti hbs, anti hbc, hbeag, hepatitis b surface antigen > hepatitis b
 hepatitis C antibody, anti hcv, hcv antibody, hcv rna > hepatitis c
 HIV test, hiv serology, hiv antibody, hiv screen > hiv
 syphilis serology, rpr, vdrl, tpha, tppa > syphilis
 monospot, paul bunnell, heterophile antibody > glandular fever
 antistreptolysin, asot, aso titre
viral load, hiv rna, hbv dna, cmv dna, cmv pcr, ebv dna, hcv rna, bk pcr
CD4 count, cd4 > hiv
interferon gamma release assay, igra, quantiferon, t spot > tuberculosis
# test < urine test
urinalysis, urine dip, urine dipstick, dipstick, UA, urine analysis, nitrites, leukocyte esterase
urine albumin-creatinine ratio, acr, uacr, albumin creatinine ratio, urine acr, microalbumin, urine albumin > kidney, proteinuria
urine protein, upcr, protein creatinine ratio, urine pcr > proteinuria
urine culture, msu, mssu, csu, midstream urine, urine mc&s < culture > urinary tract infection
urine cytology
24-hour urine, 24 hour urine collection
urine osmolality
urine sodium
Bence Jones protein, bence jones > myeloma
pregnancy test, positive pregnancy test, pregnancy test positive, upt, urine hcg > pregnancy
drug screen, toxicology, tox screen, urine drug screen, uds, drug test > recreational drug use
# test < stool test
faecal immunochemical test, FIT, fit test, qfit, fob, fobt, faecal occult blood, occult blood, cologuard > bowel screening
faecal calprotectin, calprotectin, fcp, ?stool marker, ?stool inflammatory marker, ?faecal inflammatory marker > inflammatory bowel disease
faecal elastase > pancreas
stool culture, ova and parasites < culture
# test < investigation
culture, microbiology, mc&s, culture and sensitivity, gram stain
 blood culture
 sputum culture
 swab
  throat swab, throat culture, rapid strep test
  wound swab, wound culture
  vaginal swab, hvs, high vaginal swab, endocervical swab
  nasal swab, nasopharyngeal swab
polymerase chain reaction, pcr, naat
lateral flow test, rapid antigen test
helicobacter test, urea breath test, clo test, stool antigen > helicobacter pylori
tuberculin test, mantoux, ppd, tuberculin skin test > tuberculosis
acid-fast bacilli, afb > tuberculosis
cerebrospinal fluid, csf, spinal fluid > lumbar puncture
allergy test, allergy testing > allergy
 skin prick test, skin prick testing
 patch test, patch testing
 challenge test, oral challenge, drug challenge, food challenge
sweat test, sweat chloride > cystic fibrosis
semen analysis, sperm count > infertility
ejection fraction, ef, lvef, left ventricular ejection fraction, ?pump function, ?heart function, ?cardiac function, ?lv function > echocardiogram, heart failure = heart pumping strength
`;
