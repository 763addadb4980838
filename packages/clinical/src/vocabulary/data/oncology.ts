export const ONCOLOGY = `
# condition, long-term
tumour, neoplasm, neoplasia, neoplastic, tumoural, tumorous, neoplastic lesion, neoformation, primarius
 benign tumour, adenoma, benign neoplasm, benign growth
  meningioma < brain tumour
  neurofibroma
  schwannoma, neurinoma
  hamartoma
  papilloma
  fibroma
  oncocytoma
  osteoma
  myxoma
 brain tumour, cerebral tumour, intracranial tumour, brain mass, intracranial mass, cns tumour, ?brain growth > brain
 cancer, malignancy, malignant, carcinoma, cancerous, malignant tumour, malignant neoplasm, tumour disease, malignoma, oncological disease, ?the big c
 lung tumour, pulmonary tumour, lung neoplasm, bronchial tumour > lung, lung cancer
 breast tumour, breast neoplasm > breast, breast cancer
 bowel tumour, colon tumour, colonic tumour, rectal tumour, sigmoid tumour, caecal tumour, colorectal neoplasm > bowel, colorectal cancer
 stomach tumour, gastric tumour > stomach, stomach cancer
 oesophageal tumour > oesophagus, oesophageal cancer
 liver tumour, hepatic tumour, hepatic neoplasm > liver, liver cancer
 pancreatic tumour, pancreas tumour, pancreatic neoplasm, pancreatic head tumour > pancreas, pancreatic cancer
 kidney tumour, renal tumour, renal neoplasm > kidney, kidney cancer
 bladder tumour, bladder neoplasm, urothelial tumour > bladder, bladder cancer
 prostate tumour > prostate, prostate cancer
 testicular tumour, testis tumour > testis, testicular cancer
 ovarian tumour, ovarian neoplasm > ovary, ovarian cancer
 thyroid tumour, thyroid neoplasm > thyroid gland, thyroid cancer
 adrenal tumour, adrenal mass > adrenal gland
 bone tumour > bone
  chordoma < cancer
 skin tumour > skin
 spinal tumour, spinal cord tumour > spine
 Langerhans cell histiocytosis, histiocytosis
# condition, long-term < cancer
adenocarcinoma, adenoca, adeno ca
 signet ring cell carcinoma, signet ring
 mucinous adenocarcinoma, mucinous carcinoma
squamous cell carcinoma, scc, squamous cell cancer, squamous carcinoma, squamous cell ca, epidermoid carcinoma
carcinoma in situ, in situ carcinoma, pTis
 lobular carcinoma in situ, lcis > breast
metastatic cancer, metastasis, metastases, metastatic, mets, secondaries, metastasised, ?spread, carcinomatosis, metastasising, metastasize, distant spread, filiae, filiarisation, oligometastatic, secondary deposits, secondary cancer, disseminated cancer, carcinosis, filia, metastatically, metastasise, metastasisation, micrometastasis, micrometastases, ?distant disease = cancer that has spread
 bone metastases, bone metastasis, bone mets, bony metastases, bony mets, osseous metastases, osseous metastasis, skeletal metastases, skeletal metastasis, bony metastasis, osseous mets, spinal metastases, spinal metastasis, vertebral metastases, vertebral metastasis, metastatic bone disease, bone secondaries, osteolytic metastases, osteoblastic metastases, ?spread to the bones, osseous filiae, bone filiae > bone, lytic lesion
 liver metastases, liver metastasis, liver mets, hepatic metastases, hepatic metastasis, hepatic mets, liver secondaries, liver filiae, hepatic filiae, ?spread to the liver > liver
 lung metastases, lung metastasis, lung mets, pulmonary metastases, pulmonary metastasis, pulmonary mets, lung secondaries, pulmonary filiae, ?spread to the lungs > lung
 brain metastases, brain metastasis, brain mets, cerebral metastases, cerebral metastasis, intracranial metastases, cerebral mets, cerebellar metastasis, brain secondaries, ?spread to the brain, cerebral filiae > brain
 peritoneal metastases, peritoneal carcinomatosis, peritoneal metastasis, peritoneal carcinosis, omental cake, peritoneal deposits, peritoneal spread, peritoneal seeding, peritoneal mets > peritoneum
 leptomeningeal disease, meningeal carcinomatosis, meningeosis, leptomeningeal metastases, leptomeningeal spread, carcinomatous meningitis > meninges
 lymph node metastases, lymph node metastasis, nodal metastases, nodal metastasis, lymph node mets, nodal mets, lymphogenic metastasis > lymph node
 adrenal metastases, adrenal metastasis > adrenal gland
 skin metastases, skin metastasis, cutaneous metastases > skin
 pleural metastases, pleural carcinomatosis, pleural carcinosis > pleura
 lymphangitic carcinomatosis, lymphangitis carcinomatosa, lymphangiosis carcinomatosa
 soft tissue metastases, soft tissue metastasis
cancer of unknown primary, unknown primary, cup syndrome
breast cancer, breast carcinoma, breast ca, ca breast, carcinoma of the breast, cancer of the breast, mammary carcinoma, mamma carcinoma, mamma ca < breast tumour > breast
 invasive ductal carcinoma, ductal carcinoma, invasive ductal, invasive carcinoma of no special type, invasive carcinoma nst
 invasive lobular carcinoma, lobular carcinoma, invasive lobular, ilc
 ductal carcinoma in situ, dcis < carcinoma in situ
 triple-negative breast cancer, tnbc, triple negative
 inflammatory breast cancer
lung cancer, lung carcinoma, lung ca, bronchial carcinoma, lung adenocarcinoma, adenocarcinoma of the lung, carcinoma of the lung, bronchogenic carcinoma, pulmonary adenocarcinoma, pulmonary carcinoma, bronchial cancer, pancoast tumour < lung tumour > lung
 non-small cell lung cancer, nsclc, non small cell, non small cell lung carcinoma, non small cell carcinoma, nonsmall cell lung cancer
 small cell lung cancer, sclc, small cell carcinoma, small cell lung carcinoma, small cell bronchial carcinoma
mesothelioma > asbestos, pleura
colorectal cancer, bowel cancer, crc, colorectal carcinoma, colorectal adenocarcinoma, mcrc, large bowel cancer, intestinal cancer < bowel tumour > colon = bowel cancer
 colon cancer, colonic cancer, colon carcinoma, colon ca, sigmoid cancer, sigmoid adenocarcinoma, caecal cancer, adenocarcinoma of the colon, colon adenocarcinoma, colonic adenocarcinoma, sigmoid colon cancer, adenocarcinoma of the sigmoid colon, adenocarcinoma of the ascending colon, caecal adenocarcinoma > carcinoembryonic antigen
 rectal cancer, rectal carcinoma, rectal adenocarcinoma, rectum cancer, adenocarcinoma of the rectum > rectum, carcinoembryonic antigen
anal cancer > anus
oesophageal cancer, oesophageal carcinoma, oesophageal adenocarcinoma, oesophagus cancer, gullet cancer, adenocarcinoma of the oesophagus, barrett's carcinoma < oesophageal tumour > oesophagus
 gastro-oesophageal junction cancer, aeg, goj adenocarcinoma, gej adenocarcinoma, cardia carcinoma
stomach cancer, gastric cancer, gastric carcinoma, gastric adenocarcinoma, adenocarcinoma of the stomach, linitis plastica < stomach tumour > stomach
pancreatic cancer, pancreatic adenocarcinoma, pancreatic carcinoma, cancer of the pancreas, pancreas cancer, pdac, pancreatic ductal adenocarcinoma, pancreatic head carcinoma, pancreatic head cancer, adenocarcinoma of the pancreas, adenocarcinoma of the pancreatic head < pancreatic tumour > pancreas
liver cancer, hepatocellular carcinoma, hcc, hepatoma, hepatocellular cancer, liver cell carcinoma < liver tumour > liver
cholangiocarcinoma, bile duct cancer, cholangiocellular carcinoma, klatskin tumour, biliary tract cancer > bile duct
gallbladder cancer > gallbladder
gastrointestinal stromal tumour, GIST
neuroendocrine tumour, carcinoid, neuroendocrine neoplasm, neuroendocrine neoplasia, NET, pnet
 neuroendocrine carcinoma
prostate cancer, prostate carcinoma, prostate ca, ca prostate, prostatic adenocarcinoma, prostate adenocarcinoma, adenocarcinoma of the prostate, cancer of the prostate, prostatic carcinoma, PCa, mhspc < prostate tumour, prostate problem > prostate
 castration-resistant prostate cancer, crpc, mcrpc
bladder cancer, urothelial carcinoma, transitional cell carcinoma, tcc, urothelial cancer, nmibc, mibc, urinary bladder cancer < bladder tumour > bladder
kidney cancer, renal cell carcinoma, rcc, renal cancer, renal cell cancer, ccrcc, hypernephroma < kidney tumour > kidney
testicular cancer, seminoma, germ cell tumour, testis cancer, non seminoma, nonseminomatous, nsgct < testicular tumour > testis
penile cancer > penis
ovarian cancer, ovarian carcinoma, ovarian ca, ovary cancer, high grade serous carcinoma, hgsoc < ovarian tumour > ovary
endometrial cancer, womb cancer, uterine cancer, endometrial carcinoma, endometrial adenocarcinoma, uterus cancer, endometrioid adenocarcinoma, endometrioid carcinoma, corpus carcinoma > uterus
cervical cancer, cervical carcinoma, cancer of the cervix, cervix cancer > cervix
vulval cancer, vulvar cancer > vulva
thyroid cancer, thyroid carcinoma, papillary thyroid carcinoma, medullary thyroid carcinoma < thyroid tumour > thyroid gland
head and neck cancer, hnscc
 laryngeal cancer, throat cancer, larynx cancer, glottic cancer > larynx
 oral cancer, mouth cancer, tongue cancer > mouth
 oropharyngeal cancer, tonsil cancer, nasopharyngeal carcinoma, throat cancer > throat
 salivary gland cancer, adenoid cystic carcinoma > salivary gland
 hypopharyngeal cancer > throat
skin cancer, non melanoma skin cancer, nmsc < skin tumour > skin
 melanoma, malignant melanoma, lentigo maligna, nodular melanoma, ?cancerous mole
  uveal melanoma, ocular melanoma > eye
 basal cell carcinoma, bcc, rodent ulcer, basalioma, basal cell cancer, basal cell ca
 cutaneous squamous cell carcinoma, cscc, bowen's disease, spinalioma, spinocellular carcinoma, morbus bowen < squamous cell carcinoma
 Merkel cell carcinoma
glioma, brain cancer < brain tumour
 glioblastoma, gbm
 astrocytoma
 oligodendroglioma
medulloblastoma < brain tumour
sarcoma
 osteosarcoma < bone tumour, bone cancer > bone
 chondrosarcoma < bone cancer
 Ewing sarcoma, ewing's sarcoma < bone cancer
 Kaposi's sarcoma, kaposi
 angiosarcoma
 synovial sarcoma
 fibrosarcoma, myxofibrosarcoma
 dermatofibrosarcoma, dfsp
 liposarcoma
 leiomyosarcoma
 rhabdomyosarcoma
bone cancer < bone tumour > bone
thymoma > thymus
neuroblastoma
Wilms' tumour, nephroblastoma > kidney
retinoblastoma > retina
blood cancer, haematological malignancy, haematological neoplasm, haematologic malignancy, haematological cancer, ?bone marrow cancer < blood disorder
 leukaemia > bone marrow, blast cells
  acute myeloid leukaemia, aml, acute myelogenous leukaemia, acute promyelocytic leukaemia, acute myeloblastic leukaemia, apml, acute myelomonocytic leukaemia
  acute lymphoblastic leukaemia, ALL, acute lymphocytic leukaemia, acute lymphatic leukaemia, B-ALL, T-ALL, c-ALL, lymphoblastic lymphoma
  chronic lymphocytic leukaemia, cll, chronic lymphatic leukaemia, small lymphocytic lymphoma
  chronic myeloid leukaemia, cml, chronic myelogenous leukaemia
  hairy cell leukaemia
  chronic myelomonocytic leukaemia, cmml
 lymphoma, ?lymph gland cancer, ?lymph node cancer > lymph node
  Hodgkin lymphoma, hodgkin's, hodgkin's lymphoma, hodgkin's disease, nodular sclerosis, morbus hodgkin
  non-Hodgkin lymphoma, nhl, non hodgkin, non hodgkin's lymphoma, b cell lymphoma
   diffuse large B-cell lymphoma, dlbcl
   follicular lymphoma
   mantle cell lymphoma
   marginal zone lymphoma, malt lymphoma
   Burkitt lymphoma
   T-cell lymphoma, mycosis fungoides
   Waldenstrom macroglobulinaemia, waldenstrom
   anaplastic large cell lymphoma, alcl
  CNS lymphoma, pcnsl, cerebral lymphoma
 myeloma, multiple myeloma, plasmacytoma, plasma cell dyscrasia, plasma cell neoplasm, light chain myeloma, kahler's disease, ?marrow cancer > bone marrow, plasma cell infiltration
  smouldering myeloma, smoldering myeloma
 lymphoproliferative disorder
adrenocortical carcinoma, adrenal cancer < adrenal tumour > adrenal gland
ampullary cancer > bile duct
small bowel cancer > small bowel
appendix cancer, pseudomyxoma peritonei > appendix
vaginal cancer > vagina
choriocarcinoma, gestational trophoblastic disease
ependymoma < brain tumour
hepatoblastoma > liver
# condition, major-event
neutropenic sepsis, febrile neutropenia, neutropenic fever, fever in neutropenia, fever in aplasia, neutropenic infection < sepsis, complication > neutropenia
tumour lysis syndrome, tumour lysis < complication
superior vena cava obstruction, svco, svc syndrome < obstruction > vena cava
cytokine release syndrome, cytokine storm < adverse drug reaction
paraneoplastic syndrome, paraneoplastic > paraneoplastic antibodies
# condition, self-limiting
mucositis > mouth, adverse drug reaction
hand-foot syndrome, palmar plantar erythrodysaesthesia, hand foot skin reaction < adverse drug reaction, skin reaction
# finding
cancer stage, staging, tnm, figo, dukes, ann arbor, ?stage, restaging, tumour stage, uicc, ajcc, clinical stage, pathological stage, disease stage, r iss, iss stage, durie salmon, salmon and durie, binet, rai stage, lugano, bclc, ?how advanced
 T category, ?t stage, pT1, pT1a, pT1b, pT1c, pT2, pT2a, pT2b, pT2c, pT3, pT3a, pT3b, pT4, pT4a, pT4b, cT1, cT1c, cT2, cT3, cT4, ypT0, ypT1, ypT2, ypT3, ypT4
tumour grade, ?grade, well differentiated, moderately differentiated, poorly differentiated, histological grade, who grade, nottingham grade, degree of differentiation, undifferentiated, ?differentiation, ?grading > histology
 Gleason score, gleason, grade group, isup > prostate cancer, prostate
Breslow thickness, breslow, tumour thickness, clark level, depth of invasion > melanoma
resection margin, margins, clear margins, surgical margin, R0, R1 resection, positive margins, resection status, negative margins, tumour free margins, safety margin, excision margin, CRM, R2 resection, in sano, completely excised, incompletely excised, ?margin, r0 resection, ?completely removed, ?fully excised, ?complete resection > histology
lymph node involvement, node positive, node negative, nodal involvement, nodal status, lymph node status, positive nodes, positive lymph nodes, nodal disease, extranodal extension, extracapsular spread, pN0, pN1, pN2, pN3, cN0, cN1, cN2, ypN0, ypN1, ?nodes involved, ?nodes affected, ?spread to the lymph nodes, ?spread to the nodes > lymph node, lymph node metastases
receptor status, ?receptors > breast cancer
 oestrogen receptor, er positive, er negative, er/pr, er status, allred < hormone receptor status
 progesterone receptor, pr positive, pr negative, er/pr, pr status, pgr < hormone receptor status
 HER2, her2 positive, her2 negative, her 2, her2/neu, her2neu, erbb2
treatment response, recist, response to treatment, response to therapy, therapy response, tumour response, response assessment, response evaluation, mixed response, metabolic response, tumour regression, regression grade, tumour shrinkage, size regression, ?shrink, ?shrunk > remission
 disease progression, progressive disease, ?progression, tumour progression, tumour progress, progression of disease, progressive tumour, size progression, tumour growth > relapse, tumour
 complete response, pathological complete response > complete remission
 partial response > partial remission
  very good partial response, vgpr, very good partial remission
 stable disease
no evidence of disease, NED, disease free, cancer free, recurrence free, relapse free < remission
dysplasia, dysplastic, atypia, precancerous, premalignant, precancer, intraepithelial neoplasia, atypical hyperplasia, ?pre cancerous > histology
biochemical recurrence, biochemical relapse, psa recurrence, psa relapse, psa progression, biochemical failure < relapse > prostate-specific antigen
B symptoms, b symptomatology, constitutional symptoms < systemic symptoms > lymphoma, night sweats, weight loss
Deauville score, deauville > pet scan
perineural invasion > histology
granuloma, granulomatous, granulomata > histology
hyperplasia
metaplasia
benign
lymphovascular invasion, lvi, vascular invasion, venous invasion, lymphatic invasion, angioinvasion, emvi > histology
tracer uptake, fdg uptake, hypermetabolic, hypermetabolism, metabolically active, increased uptake, pet positive, psma positive, psma avid > pet scan
 standardised uptake value, suvmax, fdg avid, suv > pet scan
locally advanced, local invasion, extracapsular extension, extraprostatic extension, muscle invasive > cancer stage
residual tumour, residual disease, tumour remnant, tumour residue > resection, tumour
pseudoprogression > disease progression
treatment resistance, refractory disease, therapy resistant, treatment refractory, treatment failure, therapy failure, loss of response
bone marrow infiltration, marrow infiltration, bone marrow involvement, marrow involvement > bone marrow
 plasma cell infiltration, plasma cells > bone marrow
# test
performance status
 ECOG status, ecog, who performance status, zubrod, PS #
 Karnofsky index, karnofsky, kps
histology, histopathology, ?pathology, pathology report, histological, histologically, histologic, histopathological, pathology:, histo, histopathologic, histopathologically, histomorphological, histomorphology, pathological examination, pathological findings, pathology findings, pathology result, surgical pathology, path report, tissue diagnosis, tissue examination, microscopic examination, microscopically, pathologist, ?microscopy, ?under the microscope, ?tissue result, ?tissue analysis < investigation > biopsy, tumour grade
 immunohistochemistry, ihc, immunohistochemical, immunohistochemically, immunohistology, immunohistological, immunostaining, immunostain, immunoprofile, immunoreactivity, ?staining, ?stains
  cytokeratin, ae1/ae3, pancytokeratin
   CK7, ck 7
   CK20, ck 20
   CK5/6
  TTF-1, ttf1
  CDX2
  GATA3
  PAX8
  p16
  p40
  p63
  S100, s 100
  SOX10
  Melan-A
  HMB-45, hmb45
  synaptophysin
  GFAP
  vimentin
  desmin
  Congo red > amyloidosis
  C4d > transplant rejection
  CD marker, surface marker < flow cytometry
   CD20
   CD19
   CD3
   CD5
   CD10
   CD30
   CD33
   CD34
   CD38
   CD56
   CD138
  Ki-67, ki67, mib 1, mib1, proliferation index, proliferation rate, proliferative index, proliferation fraction, proliferative activity
 cytology, cytological, cytologically, cytopathology, cell block
 frozen section
tumour genetics, molecular profiling < genetic test, molecular testing > gene mutation
 KRAS, k ras, g12c, g12d < ras status
 RAS status, ras mutation, ras wild type
 NRAS, n ras < ras status
 BRAF, b raf, v600e, v600
 EGFR mutation, egfr mutated, egfr mutant, egfr exon, egfr amplification, egfr status, l858r, t790m, exon 19 deletion
 ALK rearrangement, alk positive, alk fusion, alk translocation, eml4 alk
 PD-L1, pdl1, tumour proportion score, combined positive score, tps #, cps # < immunohistochemistry
 mismatch repair, microsatellite instability, msi, dmmr, mss, microsatellite stable, microsatellite status, pmmr, mmr deficient, mmr proficient, mlh1, msh2, msh6, pms2
 JAK2, jak 2, v617f > polycythaemia vera
 BCR-ABL, philadelphia chromosome, bcr abl1 < cytogenetics > chronic myeloid leukaemia
 Oncotype DX, oncotype, recurrence score, mammaprint, endopredict, gene expression test
minimal residual disease, mrd, measurable residual disease
hormone receptor status, hormone receptor, hr positive, hr negative, ?hormone sensitive < receptor status > breast cancer, oestrogen receptor, progesterone receptor
flow cytometry, immunophenotyping, immunophenotype, facs < investigation
mitotic rate, mitotic count, mitotic index, mitoses > histology
prognostic index, ipi score, flipi, mipi, ipss r, eln risk, imdc > prognosis
toxicity grade, ctcae > adverse drug reaction
# procedure
biopsy, biopsied, bx, tissue sample, bioptic, tissue sampling, histological confirmation < investigation > histology = a tissue sample
 skin biopsy, punch biopsy, shave biopsy, excision biopsy > skin
 core biopsy, needle biopsy, trucut, tru cut, vacuum biopsy, vacuum assisted biopsy, ct guided puncture
 fine needle aspiration, fna, fnac, fine needle biopsy, fine needle puncture, fnab, fnb, tbna
 breast biopsy > breast, breast cancer
 prostate biopsy, trus biopsy, transperineal biopsy, fusion biopsy, prostate punch biopsy, template biopsy > prostate, prostate cancer
 liver biopsy, liver puncture, hepatic biopsy > liver, liver fibrosis
 kidney biopsy, renal biopsy, kidney puncture, renal puncture > kidney, glomerulonephritis
 lung biopsy, transbronchial biopsy, bronchial biopsy, cryobiopsy > lung
 bone marrow biopsy, bone marrow aspirate, trephine, bone marrow aspiration, bone marrow puncture, bone marrow examination, bone marrow cytology, bone marrow histology, marrow biopsy, marrow aspirate, bmbx, bmat, iliac crest biopsy, ?bone marrow test, ?marrow test > bone marrow
 endometrial biopsy, pipelle > endometrium, endometrial hyperplasia
 temporal artery biopsy > giant cell arteritis
 lymph node biopsy, sentinel node biopsy, sentinel lymph node biopsy, slnb, sentinel node, node biopsy, sentinel lymph node, sentinel lymphadenectomy, snb, lymph node extirpation, lymph node excision > lymph node
 stereotactic biopsy, brain biopsy > brain
 muscle biopsy > muscle
 nerve biopsy > nerve
 bone biopsy > bone
 thyroid biopsy > thyroid gland, thyroid nodule
 gastric biopsy, stomach biopsy > stomach
 duodenal biopsy, small bowel biopsy, d2 biopsy > duodenum, coeliac disease
 colonic biopsy, colon biopsy, rectal biopsy > colon
 pleural biopsy > pleura
 cervical biopsy > cervix
 pancreatic biopsy > pancreas
 graft biopsy, transplant biopsy, allograft biopsy, protocol biopsy > transplant, transplant rejection
lymph node dissection, lymphadenectomy, axillary clearance, axillary node clearance, axillary dissection, alnd, nodal dissection, node dissection, lymph node clearance, lymph node removal, rplnd, plnd, ?nodes removed, ?lymph nodes removed < surgery > lymph node
debulking, cytoreductive surgery, cytoreduction, tumour debulking < surgery
cancer treatment, anticancer treatment, cancer therapy, oncological treatment, oncological therapy, tumour therapy, tumour specific therapy, antitumour therapy, antineoplastic therapy, anticancer therapy, ?lines of therapy, ?lines of treatment, ?antineoplastic treatment, sact
 chemotherapy, chemo, polychemotherapy, chemotherapeutic, cytostatic therapy, cytotoxic therapy, cytostatics, cytostatic treatment < systemic therapy
  FOLFOX
  FOLFIRI
  FOLFIRINOX
  CAPOX, xelox
  R-CHOP, rchop, CHOP
  ABVD
  FEC chemotherapy, FEC, FEC-T
  BEP chemotherapy, BEP
  heated intraperitoneal chemotherapy, hipec
  conditioning therapy, conditioning regimen, conditioning chemotherapy, conditioning chemo, ?conditioning, myeloablative, reduced intensity conditioning > stem cell transplant
  high-dose chemotherapy, high dose melphalan, hdct
  intrathecal chemotherapy
  induction chemotherapy
  consolidation chemotherapy, consolidation therapy, consolidation cycle
  salvage chemotherapy
  chemoradiotherapy, chemoradiation, radiochemotherapy, radio chemotherapy, chemo radiotherapy, chemo radiation, stupp protocol < radiotherapy
  chemoimmunotherapy, immunochemotherapy < immunotherapy
 radiotherapy, radiation therapy, ?radiation, irradiation, xrt, ebrt, imrt, radiation treatment, irradiated, radiatio, external beam, vmat, radiotherapeutic, reirradiation, re irradiation
  brachytherapy, seed implantation, afterloading
  stereotactic radiotherapy, sbrt, sabr, radiosurgery, gamma knife, cyberknife, stereotactic irradiation, stereotactic radiation, SRS
  proton therapy, proton beam
  total body irradiation
  whole-brain radiotherapy, wbrt, whole brain irradiation, whole brain radiation, cranial irradiation > brain
 immunotherapy, immune therapy, immuno oncology < systemic therapy
  CAR T-cell therapy, car t, cart cell, chimeric antigen receptor
 targeted therapy, targeted treatment, molecular therapy, ?targeted drug < systemic therapy
 endocrine therapy, ?hormone therapy, ?hormone treatment, antihormonal therapy, anti hormonal therapy, endocrine treatment, hormone ablation < systemic therapy
  androgen deprivation therapy, adt, androgen deprivation, hormone deprivation, androgen blockade, chemical castration > prostate cancer
  ovarian suppression
 adjuvant therapy, adjuvant, adjuvantly, additive chemotherapy
 neoadjuvant therapy, neoadjuvant, neo adjuvant, nact
 chemoembolisation, tace < locoregional therapy > liver
 radiofrequency ablation, rfa < ablation, locoregional therapy
 intravesical therapy, intravesical bcg, bcg instillation, bladder instillation > bladder cancer
 radioligand therapy, lutetium, radium 223, prrt, lu 177, lutathera, pluvicto, xofigo, psma therapy, radionuclide therapy
 tumour treating fields, ttfields, optune
 radioembolisation, sirt, selective internal radiation therapy, y 90 < locoregional therapy > liver
cryoablation < ablation
high-intensity focused ultrasound, hifu < ablation
microwave ablation, mwa < ablation, locoregional therapy
scalp cooling, cold cap > chemotherapy
pelvic exenteration < surgery
omentectomy < abdominal surgery
metastasectomy < surgery > metastatic cancer
# condition
immune-related adverse event, irae, checkpoint inhibitor colitis, checkpoint inhibitor pneumonitis, immune mediated toxicity, immune related toxicity, immunotherapy toxicity, ?immune related side effect, ?immune toxicity, ?immunotherapy side effect, immune mediated side effect < adverse drug reaction > immunotherapy, pneumonitis, hypophysitis, thyroiditis, autoimmune hepatitis
cardiotoxicity, cardiac toxicity < adverse drug reaction, heart disease > heart, ejection fraction
chemotherapy-induced neuropathy, cipn, chemotherapy induced peripheral neuropathy, chemotherapy induced polyneuropathy < peripheral neuropathy, adverse drug reaction > chemotherapy
infusion reaction, infusion related reaction < adverse drug reaction
extravasation, paravasation, tissued < complication
radiation pneumonitis < pneumonitis > radiotherapy
desmoid tumour < benign tumour
teratoma < tumour
radiation necrosis, radionecrosis, osteoradionecrosis < complication, necrosis > radiotherapy
radiation cystitis < complication > radiotherapy, bladder
neurotoxicity, icans, ?neurological toxicity < adverse drug reaction > chemotherapy-induced neuropathy, peripheral neuropathy
nephrotoxicity, renal toxicity, ?kidney toxicity < adverse drug reaction, kidney disease > kidney, acute kidney injury
haematological toxicity, haematotoxicity, myelotoxicity, haematologic toxicity, haematotoxic, myelotoxic < adverse drug reaction > cytopenia, neutropenic sepsis
pulmonary toxicity, lung toxicity < adverse drug reaction, lung disease > lung, pneumonitis
skin toxicity, cutaneous toxicity, dermatological toxicity < adverse drug reaction, skin reaction > skin, hand-foot syndrome, radiation dermatitis, drug rash
gastrointestinal toxicity, gi toxicity, ?gastrointestinal side effects, ?gi side effects < adverse drug reaction > nausea, vomiting, diarrhoea, mucositis, indigestion
hypophysitis > pituitary gland
differentiation syndrome < adverse drug reaction
# topic
cancer screening < screening
cancer surveillance, survivorship, tumour aftercare, oncological follow up, oncological aftercare, tumour follow up
curative intent, curatively, ?curable
maintenance therapy, maintenance treatment, maintenance
palliative intent, non curative, incurable < palliative care
?systemic therapy, ?systemic treatment, ?systemic anticancer therapy
?locoregional therapy, ?locoregional treatment, ?liver directed therapy, ?local ablative therapy
`;
