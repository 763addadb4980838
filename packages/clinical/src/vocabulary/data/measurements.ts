export const MEASUREMENTS = `
# test
vital signs, vitals, observations, obs, vital parameters
 blood pressure, bp, b/p, nibp, arterial pressure
  systolic blood pressure, systolic, sbp, systolic bp
  diastolic blood pressure, diastolic, dbp, diastolic bp
  home blood pressure, home bp, hbpm, home readings, home bps, bp diary, bp log, blood pressure diary, blood pressure log, home cuff, bp at home, blood pressure at home
  ambulatory blood pressure, abpm, ambulatory bp, 24 hour bp, 24 hour blood pressure, 24h bp, 24 hr bp, 24 h blood pressure, long term blood pressure measurement, ambulatory monitor
  postural blood pressure, lying and standing bp, lying and standing blood pressure, orthostatic vitals, orthostatics, l/s bp, lsbp, lying/standing bp, standing bp, standing blood pressure, lying bp, orthostatic blood pressure, orthostatic bp, postural bp, schellong test
 mean arterial pressure, MAP #
 heart rate, pulse, pulse rate, HR, hr #, P #, ventricular rate, tachy at #, tachy to #, tachycardic at #, tachycardic to #, brady to #, bradycardic at #, bradycardic to #, heart frequency, resting rate, apical rate, ?beats per minute
 respiratory rate, rr, resp rate, resps, respirations, breathing rate, breathing at #, tachypnoeic at #, tachypnoeic to #, respiration rate, breaths per minute = breathing rate
 temperature, temp, T #, tmax, fever of #, fever to #, fever up to #, febrile at #, febrile to #, pyrexial at #, spiked to #, spiking to # > fever
 oxygen saturation, spo2, sao2, sats, sat #, o2 sat, o2 sats, o2 saturation, oxygen sats, saturations, pulse oximetry, pulse ox, oximetry, oxygen level, satting #, saturating #, saturating at #, desaturated to #, desaturating to #, desat to #, desats to #, o2sat, spo 2, blood oxygen, peripheral saturation, o2 level, oxygen reading, oxygen is reading, oximeter, pulse oximeter, ?saturation = oxygen level
 early warning score, news2, NEWS, mews, pews
body measurement, anthropometry
 weight, wt, body weight, weighs, weighed, ?weigh, ?how heavy, bodyweight, ?kilos
  birth weight, birthweight
  dry weight, target weight
 height, ht, ?how tall, body length, ?tall
 body mass index, bmi > weight
 waist circumference, waist
 head circumference, ofc
 body surface area, bsa
 growth centile, centile, percentile, growth chart, growth curve, growth velocity, growth parameters
glasgow coma scale, gcs, glasgow coma score, coma scale, coma score > level of consciousness
level of consciousness, avpu, acvpu, conscious level, alertness, vigilance, mentation, sensorium, ?conscious
capillary refill, crt #, cap refill, capillary refill time
urine output, uop, urinary output, urine production, urine volume, urinary excretion
pain score, pain scale, visual analogue scale, VAS #, NRS #, numeric rating scale, pain rating, pain level, pain intensity > pain
peak flow, pefr, pef, peak expiratory flow, peak expiratory flow rate < lung function test > asthma
investigation, ?test, ?result, workup, work up, diagnostics, diagnostic tests
 blood test, bloods, blood work, bloodwork, labs, lab results, laboratory results, laboratory tests, lab tests, blood results, laboratory values, lab values, laboratory findings, laboratory parameters, laboratory chemistry, lab work, labwork, blood sample, blood values, blood panel, blood chemistry
  alpha-1 antitrypsin, a1at > alpha-1 antitrypsin deficiency
 urine test, urine sample, urine studies, urine specimen, urine status, urine diagnostics, ?water sample, ?wee sample, ?pee test
  urinary antigen test, urinary antigen, legionella antigen, pneumococcal antigen < microbiology > pneumonia
 stool test, stool sample, stool studies, ?poo test, stool specimen, faecal sample, stool examination, stool microscopy, ?poo sample
 COVID-19 test, covid test, covid swab, covid pcr, sars cov 2 pcr > covid-19, swab
donor-specific antibodies, dsa, donor specific antibody, hla antibodies, panel reactive antibodies < tissue typing
stone analysis > kidney stone
pleural fluid, light's criteria > pleural effusion
ascitic fluid, ascites fluid, saag > ascites
opening pressure > lumbar puncture
exhaled carbon monoxide, carbon monoxide reading, co reading, carbon monoxide level, co level > smoking
Charlson comorbidity index, charlson
# test < blood test
full blood count, fbc, cbc, complete blood count, blood count, fbe, haemogram, differential count, blood picture, cell counts
 haemoglobin, hb, hgb, h/h #, h&h #, ?red blood count > anaemia
 haematocrit, hct, pcv #, packed cell volume
 red cell count, rbc, red blood cell count, red blood cells, erythrocytes
 mean cell volume, mcv, mean corpuscular volume, ?red cell size
 mean cell haemoglobin, mch, mean corpuscular haemoglobin
 red cell distribution width, rdw
 white cell count, wcc, wbc, white blood cell count, white blood cells, white count, white cells, leukocyte count, leukocytes, total leukocyte count, leucos, white blood count
 neutrophils, neutrophil count, neutrophil, neuts, neut, anc #, absolute neutrophil count, granulocytes, neutrophil granulocytes, neutros, segs, polymorphs, pmn
 lymphocytes, lymphocyte count, lymphs
 eosinophils, eosinophil count, eos
 monocytes, monocyte count
 basophils
 platelets, platelet count, platelet, plt, plts, thrombocytes, thrombocyte count
 mean cell haemoglobin concentration, mchc, mean corpuscular haemoglobin concentration
reticulocytes, reticulocyte count, retics
blood film, peripheral smear, blood smear, peripheral blood smear, peripheral film, film comment
kidney function, renal function, u&e, u&es, urea and electrolytes, renal profile, renal panel, kidney test, kidney function test, renal function test, rft, euc, uec, kidney numbers, kidney bloods, renal bloods, retention parameters, retention values, renal values, kidney values, renal parameters, kidney parameters, renal indices, graft function, kidney performance, ?kidneys working, ?kidney results, ?kidney levels > kidney
 creatinine, creat, Cr, cr #, scr, serum creatinine, crea > egfr
 eGFR, gfr, glomerular filtration rate, estimated glomerular filtration rate, estimated gfr, ckd epi, mdrd, filtration rate, ?kidney filtering > creatinine, chronic kidney disease = kidney filtering rate
 creatinine clearance, crcl, cockcroft
 urea, BUN, bun #, blood urea nitrogen, Ur #
 cystatin c
metabolic panel, bmp, cmp, basic metabolic panel, comprehensive metabolic panel, chem 7, biochemistry, chem panel, chemistry panel, clinical chemistry, chemistries > electrolytes, kidney function
electrolytes, lytes, electrolyte, ?salts, u&e, u&es, urea and electrolytes, blood salts
 sodium, Na, na #, serum sodium, ?salt level
 potassium, K #, k #, serum potassium, pottasium, potasium, pottassium
 chloride, Cl #
 bicarbonate, bicarb, hco3, total co2, serum co2
 magnesium, Mg #, serum magnesium, mag #, mg2 #, mag level, mg level
 anion gap, AG #
osmolality, osmolarity, serum osmolality
bone profile, bone panel > bone
 calcium, Ca #, corrected calcium, adjusted calcium, serum calcium, corr ca, adj ca, cca #, ca2 #, cor ca
 ionised calcium, iCa #, ionised ca, ionised #, free calcium, ca ionised
 phosphate, phosphorus, po4, phos
parathyroid hormone, pth, parathormone, ipth > parathyroid gland
liver function, lft, lfts, liver function test, liver test, liver enzymes, liver panel, hepatic panel, hepatic function, liver profile, liver bloods, liver numbers, liver values, liver parameters, hepatic enzymes, liver chemistries, cholestasis parameters, liver synthesis, synthetic function, ?liver results, ?liver levels > liver
 transaminases, aminotransferases
  alanine aminotransferase, ALT, alt #, sgpt, alanine transaminase, gpt, alat
  aspartate aminotransferase, ast, sgot, aspartate transaminase, GOT #, asat
 alkaline phosphatase, alp, alk phos, AP #, alkp, alk p < bone profile
 gamma-glutamyl transferase, ggt, gamma gt, ggtp, gamma glutamyltransferase, g gt, y gt, γ gt
 bilirubin, bili, total bilirubin, tbili, sbr, tcb > jaundice
 direct bilirubin, conjugated bilirubin
 albumin, alb, serum albumin
 cholinesterase, pseudocholinesterase
total protein
globulin
ammonia, nh3, nh4 > liver
liver fibrosis score > liver
 FIB-4, fib4, fib 4 score, fib 4 index > liver
 ELF score, elf test, enhanced liver fibrosis, ELF > liver
 NAFLD fibrosis score > liver
amylase > pancreas
lipase > pancreas
blood sugar test, ?sugar, ?sugars, sugar level, glycaemic control, diabetes control, diabetic control, glucose control, sugar control, glycaemia, blood sugar control, blood glucose control, metabolic control, sugar test, ?diabetes test, ?diabetes blood test, ?diabetes numbers > diabetes
 glucose, blood glucose, blood sugar, plasma glucose, serum glucose, random glucose, cbg, bgl, bsl, BM #, bg #, glu #, gluc #, fsbs, sugar is #, capillary glucose, fingerstick glucose, fingerstick #, finger prick #, sugar of #, sugar was #, sugar reading #, sugar level #, fsbg, fsg #, accu chek, accucheck, poc glucose, meter read #, meter reads #, meter says #, meter shows #, sensor glucose, cgm reading, glucometer #, BMs, smbg = blood sugar
  fasting glucose, fasting blood glucose, fasting blood sugar, fasting plasma glucose, fpg, fbg, fbs, fasting sugar, fasting bg
 HbA1c, a1c, haemoglobin a1c, hb a1c, hgba1c, glycated haemoglobin, glycosylated haemoglobin, ?average sugar, ?average blood sugar, ?long term sugar, glycohaemoglobin, hb a 1 c, ?three month sugar, ?3 month sugar > diabetes = average blood sugar
 glucose tolerance test, ogtt, gtt, oral glucose tolerance test, glucose challenge, glucola, glucose load
 fructosamine
 time in range, TIR, glucose management indicator, gmi
ketones, blood ketones, ketone, beta hydroxybutyrate, bhb, bohb
c-peptide > diabetes
lipids, lipid profile, lipid panel, lipid, ?blood fats, cholesterol panel, ?cholesterol test > hyperlipidaemia
 cholesterol, total cholesterol, chol, TC #, serum cholesterol > ldl cholesterol, hdl cholesterol, hyperlipidaemia, non-hdl cholesterol
 LDL cholesterol, ldl, ldl c, low density lipoprotein, bad cholesterol, ldlc, ldl chol
 HDL cholesterol, hdl, hdl c, high density lipoprotein, good cholesterol
 non-HDL cholesterol, non hdl
 cholesterol ratio, chol/hdl, tc/hdl, cholesterol/hdl ratio
 triglycerides, triglyceride, trigs, tg #, trig #, tgs
 lipoprotein a, lp a
 apolipoprotein b, apob
thyroid function, tft, tfts, thyroid function test, thyroid test, thyroid level, thyroid panel, thyroid bloods, thyroid numbers, thyroid values, thyroid parameters, thyroid hormones, thyroid profile, thyroid studies, ?thyroid results, ?thyroid blood test > thyroid gland
 thyroid-stimulating hormone, tsh, thyrotropin
 free T4, ft4, free thyroxine, t4 #
 free T3, ft3, triiodothyronine
inflammatory markers, inflammation markers, infection markers, acute phase reactants, inflammatory parameters, inflammation parameters, infection parameters, inflammation values, inflammatory values, infection values, infectious parameters, markers of inflammation, inflammatory indices, ?inflammation level, ?inflammation test > inflammation
 C-reactive protein, crp, hscrp
 erythrocyte sedimentation rate, esr, sed rate, sedimentation rate, blood sedimentation
 plasma viscosity
 procalcitonin, PCT #
 interleukin-6, il 6, il6
haematinics > anaemia
 iron studies, iron level, iron stores, iron panel, iron profile, iron status, iron parameters, iron indices, iron metabolism, ?iron test, ?iron result > iron deficiency
  ferritin, serum ferritin
  serum iron
  transferrin
   soluble transferrin receptor, stfr
  transferrin saturation, tsat, iron saturation
  total iron binding capacity, tibc
 vitamin B12, b12, vit b12, cobalamin, b12 level, holotranscobalamin < vitamin level
 folate, serum folate, folate level, folic acid level < vitamin level
methylmalonic acid, mma > vitamin b12 deficiency
homocysteine
zinc level, serum zinc
copper level, serum copper
clotting screen, coagulation screen, coagulation, clotting, coags, coag, coagulation profile, coagulation studies, clotting test
 INR, international normalised ratio, ?warfarin level, ?warfarin test, ?warfarin blood test = blood clotting level
 prothrombin time, PT #, quick value, Quick #, protime
 activated partial thromboplastin time, aptt, ptt, partial thromboplastin time
 fibrinogen
 anti-Xa level, anti xa
 clotting factor level
  factor VIII, fviii > haemophilia, von willebrand disease
  factor IX > haemophilia
  factor XIII
  von Willebrand factor, vwf > von willebrand disease
 antithrombin, at iii
 thrombin time
time in therapeutic range, ttr > inr
d-dimer, ddimer > venous thromboembolism
thrombophilia screen > thrombophilia
cardiac markers, cardiac enzymes, cardiac biomarkers, heart enzymes, ?heart blood test, ?heart marker > heart
 troponin, trop, hs troponin t, hs troponin i, hs tnt, hs tni, hs ctnt, hs ctni, tni, tnt, troponin i, troponin t, hs troponin, ctni, ctnt, hstnt, trop t, trop i, hstni > myocardial infarction
 natriuretic peptide, bnp, nt probnp, ntprobnp, probnp, nt pro bnp, brain natriuretic peptide, b type natriuretic peptide, ?heart failure blood test, ?heart failure marker > heart failure
 CK-MB
creatine kinase, ck, cpk, creatine phosphokinase, muscle enzymes, creatinine kinase, creatinkinase > muscle
lactate dehydrogenase, ldh
haptoglobin > haemolysis
urate, uric acid, serum urate > gout
blood gas, abg, vbg, arterial blood gas, venous blood gas, bga, acid base status, acid base balance, ?gases
 pH
 oxygen partial pressure, pao2, po2
 carbon dioxide partial pressure, paco2, pco2
 base excess, base deficit
 lactate, lactic acid, lact #, lac #
 carboxyhaemoglobin, cohb, co hb, hbco, carboxy hb > carbon monoxide poisoning
 methaemoglobin, methb, met hb
hormone test, hormone level, hormone profile, ?hormones
 cortisol, morning cortisol, 9am cortisol > adrenal gland
  urinary free cortisol
  salivary cortisol
 synacthen test, short synacthen test, acth stimulation test, cosyntropin stimulation test > adrenal insufficiency
 dexamethasone suppression test > cushing's syndrome
 adrenocorticotropic hormone, acth
 aldosterone > adrenal gland
 renin
 metanephrines, catecholamines, normetanephrine > phaeochromocytoma, adrenal gland
 prolactin > pituitary gland
 insulin-like growth factor, igf 1, igf1 > acromegaly
 follicle-stimulating hormone, fsh > menopause
 luteinising hormone, lh
 oestradiol level, serum oestradiol
 progesterone level, day 21 progesterone
 testosterone level, serum testosterone, total testosterone, testosterone #
 sex hormone binding globulin, shbg
 anti-Mullerian hormone, amh, ovarian reserve > ovary
 human chorionic gonadotropin, hcg, beta hcg, bhcg, pregnancy hormone < tumour marker > pregnancy
 growth hormone level, gh level
 DHEA sulphate, dheas, dhea s
 androstenedione
 17-hydroxyprogesterone, 17 ohp
 copeptin
 insulin level, fasting insulin, homa ir
 aldosterone-renin ratio > primary aldosteronism
tumour marker, cancer marker, ?cancer blood test
 prostate-specific antigen, psa, ?prostate test, ?prostate blood test, ?prostate cancer screening, ipsa, ?prostate marker, ?prostate level > prostate, prostate cancer
 free PSA > prostate-specific antigen
 free-to-total PSA ratio, free to total psa, free/total psa, free/total psa ratio, percent free psa, free psa ratio > prostate-specific antigen
 CA-125, ca125 > ovarian cancer
 CA 19-9, ca19 9, ca199 > pancreatic cancer
 CA 15-3, ca15 3 > breast cancer
 carcinoembryonic antigen, cea > colorectal cancer
 alpha-fetoprotein, afp > liver cancer
 thyroglobulin > thyroid cancer
 calcitonin level, serum calcitonin
 chromogranin, chromogranin a > neuroendocrine tumour
 neuron-specific enolase, nse
 CYFRA 21-1, cyfra
 CA 72-4
 CA 27-29
 HE4
 5-HIAA > neuroendocrine tumour
 beta-2 microglobulin, b2m, b2 microglobulin, ß2 microglobulin, β2 microglobulin > myeloma
protein electrophoresis, spep, serum electrophoresis, myeloma screen, immunofixation, electrophoresis, upep > myeloma
 paraprotein, m protein, m spike, monoclonal protein, m gradient, m component, m band, monoclonal band, monoclonal spike, paraproteinaemia, ?myeloma protein, ?myeloma marker > myeloma
 serum free light chains, free light chains, sflc, kappa lambda ratio, flc, free light chain, light chain, kappa/lambda, k/l ratio > myeloma
  kappa light chain, kappa free light chain, free light chain kappa, free kappa, kappa flc, free kappa light chain
  lambda light chain, lambda free light chain, free light chain lambda, free lambda, lambda flc, free lambda light chain
immunoglobulins, immunoglobulin level, ?antibody level
 IgG, immunoglobulin g
 IgM, immunoglobulin m
 IgA, immunoglobulin a
immunoglobulin E, ige, total ige < allergy test
specific IgE, allergen specific ige, sige, rast, immunocap < allergy test > immunoglobulin e
tryptase, mast cell tryptase > anaphylaxis
complement level, complement factors, ch50
 complement C3, C3 #
 complement C4, C4 #
autoantibodies, autoantibody, autoimmune screen, autoimmune serology, autoimmune panel, autoimmune diagnostics, autoimmune workup, autoimmune markers, rheumatological serology
 antinuclear antibody, ANA, ana positive, ana negative, antinuclear, ana titre > lupus
 anti-dsDNA, dsdna, double stranded dna > lupus
 extractable nuclear antigens, ENA, anti ro, anti la, anti smith, anti scl 70, anti jo 1, anticentromere, ss a, ss b, anti rnp, scl 70, jo 1
 rheumatoid factor, RF, rhf > rheumatoid arthritis
 anti-CCP, ccp, acpa, cyclic citrullinated peptide > rheumatoid arthritis
 ANCA, p anca, c anca, antineutrophil cytoplasmic antibody, anti neutrophil cytoplasmic antibody > vasculitis
  PR3 antibody, pr3, anti pr3, pr3 anca, anca pr3, proteinase 3 > vasculitis
  MPO antibody, mpo, anti mpo, mpo anca, anca mpo, myeloperoxidase > vasculitis
 antiphospholipid antibodies, lupus anticoagulant, anticardiolipin, cardiolipin, beta 2 glycoprotein, b2gp1 > antiphospholipid syndrome
 coeliac serology, ttg, tissue transglutaminase, coeliac screen, endomysial antibodies, ttg iga, transglutaminase, coeliac antibodies, coeliac test, coeliac panel, gliadin antibodies > coeliac disease
 thyroid antibodies > thyroid gland
  thyroid peroxidase antibodies, tpo, anti tpo, tpo antibodies, thyroid peroxidase
  TSH receptor antibodies, trab
 intrinsic factor antibodies, intrinsic factor, parietal cell antibodies > pernicious anaemia
 islet antibodies, gad antibodies, anti gad, gad65, ia 2, ia2, znt8, islet cell antibodies, gad 65, gad antibody, diabetes antibodies > type 1 diabetes
 antimitochondrial antibody > primary biliary cholangitis
 smooth muscle antibody > autoimmune hepatitis
 acetylcholine receptor antibody, achr > myasthenia gravis
 anti-GBM > goodpasture syndrome
 anti-PLA2R, pla2r > membranous nephropathy
 aquaporin-4 antibody, aquaporin 4, aqp4 > neuromyelitis optica
 MOG antibody, anti mog, mog igg
 NMDA receptor antibody, anti nmda
 MuSK antibody, anti musk
 anti-LKM, lkm
 myositis antibodies, myositis panel > myositis
 paraneoplastic antibodies, onconeural antibodies, anti hu, anti yo
 thyroglobulin antibodies, anti thyroglobulin
direct antiglobulin test, coombs test, coombs > haemolytic anaemia
haemoglobin electrophoresis, haemoglobinopathy screen > haemoglobinopathy
blood group, blood type, abo, group and save, group and screen, type and screen, crossmatch, o positive, o negative, o pos, o neg, AB positive, AB negative, group a positive, group a negative, group b positive, group b negative, blood grouping, rh d, type and cross, cross match, crossmatched
 rhesus status, rhesus, rhd, rh negative, rh positive, rhesus negative, rhesus positive, ?rh, ?rh status
drug level, trough level, trough, therapeutic drug monitoring
 lithium level, serum lithium, lithium #, Li #, lithium 12 hr level, lithium 12 hour level, lithium trough, li level, lithium concentration, lithium came back, lithium has come back
 digoxin level, serum digoxin, dig level, dig #, digoxin #, digoxin concentration, digoxin came back, digoxin has come back
 tacrolimus level, tacrolimus trough, tac level, tac trough, fk506 level, fk level
 ciclosporin level, cyclosporine level, csa level
 phenytoin level
 valproate level, valproic acid level, vpa level, VPA #
 carbamazepine level
 clozapine level
 theophylline level
 vancomycin level, vanc trough, vanc level, vanc random, vanco trough, vanco level, vancomycin trough
 gentamicin level, gent level
 paracetamol level, acetaminophen level, apap level > paracetamol overdose
 salicylate level
 lamotrigine level
 levetiracetam level
 phenobarbital level
 sirolimus level
 everolimus level
 mycophenolate level
 methotrexate level, mtx level
 amikacin level
 tobramycin level
 teicoplanin level
 voriconazole level
 infliximab level
 adalimumab level
 thioguanine nucleotides, tgn, thiopurine metabolites
blood alcohol, ethanol level, etoh level, serum ethanol, blood ethanol, alcohol level, bac #, breathalyser > alcohol
 phosphatidylethanol, peth
 carbohydrate-deficient transferrin, cdt #
 ethyl glucuronide, etg
lead level, blood lead > lead poisoning
thiopurine methyltransferase, tpmt
serology, antibody test, titre, serological, serologically, serostatus, antibody status
 hepatitis B serology, hep b serology, hbv serology < hepatitis screen > hepatitis b
  HBsAg, hepatitis b surface antigen, hbs antigen, hbs ag > hepatitis b
  anti-HBs, hbsab, hepatitis b surface antibody > hepatitis b
  anti-HBc, hbcab, hepatitis b core antibody > hepatitis b
  HBeAg, hepatitis b e antigen > hepatitis b
  anti-HBe, hbeab > hepatitis b
 hepatitis C antibody, anti hcv, hcv antibody, hep c antibody, hcv serology, hepatitis c serology, hcv ab, hep c test < hepatitis screen > hepatitis c
 HIV test, hiv serology, hiv antibody, hiv screen, hiv ag/ab, hiv testing, hiv status, hiv screening < virology > hiv
 syphilis serology, rpr, vdrl, tpha, tppa > syphilis
 monospot, paul bunnell, heterophile antibody > glandular fever
 antistreptolysin, asot, aso titre
 hepatitis screen, hepatitis serology, hepatitis panel, viral hepatitis screen < virology > viral hepatitis, hepatitis
 CMV serology, cmv igg, cmv igm, cmv status, cmv serostatus < virology > cytomegalovirus
 EBV serology, ebv igg, ebv igm, ebv status < virology > epstein-barr virus
 Lyme serology, borrelia serology > lyme disease
viral load, hiv rna, hiv 1 rna, virus load, vl #, hiv vl, hiv pcr < virology
 CMV viral load, cmv dna, cmv pcr < polymerase chain reaction > cytomegalovirus
 EBV viral load, ebv dna, ebv pcr < polymerase chain reaction > epstein-barr virus
 BK viral load, bk pcr > bk virus
 HBV viral load, hbv dna, hbv pcr > hepatitis b
 HCV viral load, hcv rna, hcv pcr > hepatitis c
CD4 count, cd4, helper cells, t cell count > hiv
interferon gamma release assay, igra, quantiferon, t spot, ?tb test, ?tb screening, ?tb screen, ?tb blood test > tuberculosis
myoglobin
prealbumin
ACE level, serum ace > sarcoidosis
soluble IL-2 receptor, sil2r, sil 2r, soluble interleukin 2 receptor > sarcoidosis
fetal haemoglobin, foetal haemoglobin, hbf, hb f, haemoglobin f, fetal hb > sickle cell disease
G6PD level, g6pd activity, g6pd assay, g6pd # ~ u/iu/units > g6pd deficiency
erythropoietin level, epo level, serum erythropoietin
ADAMTS13, adamts 13 > thrombotic thrombocytopenic purpura
bile acids > obstetric cholestasis
gastrin
IgG4 level, serum igg4
cryoglobulins
vitamin A level, retinol level
selenium level, serum selenium
galactomannan, aspergillus antigen, beta d glucan < microbiology > fungal infection
cryptococcal antigen, crag > cryptococcosis
malaria film, thick film, thick and thin films, thick smear, malaria test, malaria screen, parasitaemia > malaria
anti-drug antibodies, antidrug antibodies
chimerism, donor chimerism > stem cell transplant, transplant donor
liver screen, non invasive liver screen > liver
lymphocyte subsets, immune status, cd8, nk cells
vitamin level, ?vitamins level, ?vitamin status
 vitamin D, vit d, 25 oh vitamin d, 25 hydroxyvitamin d, vitamin d level, 25 oh d, 25 oh d3, calcidiol
caeruloplasmin > wilson's disease
# test < urine test
urinalysis, urine dip, urine dipstick, dipstick, UA, urine analysis, nitrites, leukocyte esterase, urine microscopy, urine sediment, urinary sediment, urine strip, urine stix, multistix, urine dipped, dip test
urine albumin-creatinine ratio, acr, uacr, albumin creatinine ratio, urine acr, microalbumin, urine albumin, albumin to creatinine ratio, albumin/creatinine, urinary albumin > kidney, proteinuria
urine protein, upcr, protein creatinine ratio, urine pcr, protein to creatinine ratio, urinary protein, protein excretion, 24 hour protein > proteinuria
urine culture, msu, mssu, csu, midstream urine, urine mc&s, urine cx, ucx, urine c&s, urine mcs, mid stream urine, clean catch < culture > urinary tract infection
urine cytology
24-hour urine, 24 hour urine collection
urine osmolality
urine sodium
urine calcium, urinary calcium, 24 hour urine calcium, calcium excretion
Bence Jones protein, bence jones > myeloma
pregnancy test, positive pregnancy test, pregnancy test positive, upt, urine hcg, preg test > pregnancy
drug screen, toxicology, tox screen, urine drug screen, uds, drug test, utox, drug screening, toxicological > recreational drug use
# test < stool test
faecal immunochemical test, FIT, fit test, qfit, fob, fobt, faecal occult blood, occult blood, cologuard, haemoccult, guaiac, ifobt, fit kit, fit result, ?stool blood test > bowel screening, bowel
faecal calprotectin, calprotectin, fcp, ?stool marker, ?stool inflammatory marker, ?faecal inflammatory marker > inflammatory bowel disease, bowel
faecal elastase > pancreas
stool culture, ova and parasites, stool mc&s, stool pcr, stool pathogens, gi panel < culture
# test < investigation
lateral flow test, rapid antigen test, lateral flow, antigen test, rapid test
helicobacter test, urea breath test, clo test, stool antigen, h pylori test, urease test, h pylori breath test, h pylori stool antigen > helicobacter pylori
tuberculin test, mantoux, ppd, tuberculin skin test > tuberculosis
cerebrospinal fluid, csf, spinal fluid > lumbar puncture
 CSF protein, cerebrospinal fluid protein, csf total protein > lumbar puncture
 CSF glucose, cerebrospinal fluid glucose > lumbar puncture
allergy test, allergy testing, allergological testing, skin testing, allergy workup > allergy
 skin prick test, skin prick testing, prick test, intradermal test, spt
 patch test, patch testing, epicutaneous test
 challenge test, oral challenge, drug challenge, food challenge, provocation test, graded challenge, delabelling, de labelling, delabeled, delabelled
sweat test, sweat chloride > cystic fibrosis
semen analysis, sperm count, spermiogram, sperm test, sperm analysis > infertility
ejection fraction, ef, lvef, left ventricular ejection fraction, ?pump function, ?heart function, ?cardiac function, ?lv function, systolic function, left ventricular function, pumping function, simpson's biplane, ?heart pump > echocardiogram, heart failure, heart = heart pumping strength
microbiology, microbiological, microbiologically, pathogen detection, pathogen diagnostics, ?micro, ?infection screen, ?septic screen > micro-organism
 culture, mc&s, culture and sensitivity, gram stain, cultured, mcs > micro-organism
  blood culture, blood cx, bcx
  sputum culture, sputum sample, sputum mc&s, tracheal secretion, tracheal aspirate, bronchial secretion, respiratory culture
  swab, swabbed
   throat swab, throat culture, rapid strep test, rapid strep, strep test
   wound swab, wound culture
   vaginal swab, hvs, high vaginal swab, endocervical swab
   nasal swab, nasopharyngeal swab
   rectal swab
   skin swab
   ear swab
   eye swab
   MRSA screen, mrsa swab, mrsa screening > mrsa
  antibiotic sensitivities, susceptibilities, susceptibility testing, antibiogram, resistogram, resistance testing, resistance profile, pansensitive, pan sensitive
  catheter tip culture, tip culture
  tissue culture
  fungal culture, mycology, nail clippings, skin scrapings, koh prep
  mycobacterial culture, tb culture
  CSF culture > cerebrospinal fluid
 polymerase chain reaction, pcr, naat, respiratory panel, viral panel, viral swab
 acid-fast bacilli, afb, ziehl neelsen, acid fast, genexpert > tuberculosis
virology, virological, viral serology, ?virus test
`;
