export const ONCOLOGY = `
# condition, long-term
tumour, neoplasm, neoplasia, neoplastic
 benign tumour, adenoma
  meningioma < brain tumour
  neurofibroma, schwannoma
 brain tumour > brain
 cancer, malignancy, malignant, carcinoma, cancerous
# condition, long-term < cancer
adenocarcinoma
squamous cell carcinoma, scc, squamous cell cancer
carcinoma in situ
 lobular carcinoma in situ, lcis > breast
metastatic cancer, metastasis, metastases, metastatic, mets, secondaries, metastasised, ?spread, carcinomatosis = cancer that has spread
 bone metastases, bone metastasis, bone mets, bony metastases, bony mets > bone
 liver metastases, liver metastasis, liver mets, hepatic metastases > liver
 lung metastases, lung metastasis, lung mets, pulmonary metastases > lung
 brain metastases, brain metastasis, brain mets, cerebral metastases > brain
 peritoneal metastases, peritoneal carcinomatosis > peritoneum
 leptomeningeal disease
cancer of unknown primary, unknown primary
breast cancer, breast carcinoma, breast ca, ca breast, carcinoma of the breast, cancer of the breast > breast
 invasive ductal carcinoma, ductal carcinoma
 invasive lobular carcinoma, lobular carcinoma
 ductal carcinoma in situ, dcis < carcinoma in situ
 triple-negative breast cancer, tnbc, triple negative
 inflammatory breast cancer
lung cancer, lung carcinoma, lung ca, bronchial carcinoma, lung adenocarcinoma, adenocarcinoma of the lung, carcinoma of the lung > lung
 non-small cell lung cancer, nsclc, non small cell
 small cell lung cancer, sclc, small cell carcinoma
mesothelioma > asbestos, pleura
colorectal cancer, bowel cancer, crc, colorectal carcinoma, colorectal adenocarcinoma > colon = bowel cancer
 colon cancer, colonic cancer, colon carcinoma, colon ca, sigmoid cancer, sigmoid adenocarcinoma, caecal cancer, adenocarcinoma of the colon, colon adenocarcinoma
 rectal cancer, rectal carcinoma, rectal adenocarcinoma > rectum
anal cancer > anus
oesophageal cancer, oesophageal carcinoma, oesophageal adenocarcinoma > oesophagus
stomach cancer, gastric cancer, gastric carcinoma, gastric adenocarcinoma > stomach
pancreatic cancer, pancreatic adenocarcinoma, pancreatic carcinoma, cancer of the pancreas > pancreas
liver cancer, hepatocellular carcinoma, hcc, hepatoma > liver
cholangiocarcinoma, bile duct cancer > bile duct
gallbladder cancer > gallbladder
gastrointestinal stromal tumour, GIST
neuroendocrine tumour, carcinoid
prostate cancer, prostate carcinoma, prostate ca, ca prostate, prostatic adenocarcinoma, prostate adenocarcinoma, adenocarcinoma of the prostate, cancer of the prostate > prostate
 castration-resistant prostate cancer, crpc, mcrpc
bladder cancer, urothelial carcinoma, transitional cell carcinoma, tcc > bladder
kidney cancer, renal cell carcinoma, rcc, renal cancer > kidney
testicular cancer, seminoma, germ cell tumour > testis
penile cancer > penis
ovarian cancer, ovarian carcinoma, ovarian ca > ovary
endometrial cancer, womb cancer, uterine cancer, endometrial carcinoma, endometrial adenocarcinoma > uterus
cervical cancer, cervical carcinoma, cancer of the cervix > cervix
vulval cancer, vulvar cancer > vulva
thyroid cancer, thyroid carcinoma, papillary thyroid carcinoma, medullary thyroid carcinoma > thyroid gland
head and neck cancer
 laryngeal cancer, throat cancer > larynx
 oral cancer, mouth cancer, tongue cancer > mouth
 oropharyngeal cancer, tonsil cancer, nasopharyngeal carcinoma, throat cancer > throat
 salivary gland cancer, adenoid cystic carcinoma > salivary gland
skin cancer > skin
 melanoma, malignant melanoma, lentigo maligna
  uveal melanoma, ocular melanoma > eye
 basal cell carcinoma, bcc, rodent ulcer
 cutaneous squamous cell carcinoma, cscc, bowen's disease < squamous cell carcinoma
 Merkel cell carcinoma
glioma, astrocytoma, oligodendroglioma, brain cancer < brain tumour
 glioblastoma, gbm
medulloblastoma < brain tumour
sarcoma, liposarcoma, leiomyosarcoma, rhabdomyosarcoma
 osteosarcoma, ewing sarcoma, chondrosarcoma, bone cancer > bone
 Kaposi's sarcoma, kaposi
thymoma > thymus
neuroblastoma
Wilms' tumour, nephroblastoma > kidney
retinoblastoma > retina
blood cancer, haematological malignancy
 leukaemia
  acute myeloid leukaemia, aml, acute myelogenous leukaemia, acute promyelocytic leukaemia
  acute lymphoblastic leukaemia, ALL, acute lymphocytic leukaemia
  chronic lymphocytic leukaemia, cll
  chronic myeloid leukaemia, cml, chronic myelogenous leukaemia
  hairy cell leukaemia
  chronic myelomonocytic leukaemia, cmml
 lymphoma > lymph node
  Hodgkin lymphoma, hodgkin's, hodgkin's lymphoma, hodgkin's disease
  non-Hodgkin lymphoma, nhl, non hodgkin, non hodgkin's lymphoma
   diffuse large B-cell lymphoma, dlbcl
   follicular lymphoma
   mantle cell lymphoma
   marginal zone lymphoma, malt lymphoma
   Burkitt lymphoma
   T-cell lymphoma, mycosis fungoides
   Waldenstrom macroglobulinaemia, waldenstrom
 myeloma, multiple myeloma, plasmacytoma
  smouldering myeloma, smoldering myeloma
adrenocortical carcinoma, adrenal cancer > adrenal gland
ampullary cancer > bile duct
small bowel cancer > small bowel
appendix cancer, pseudomyxoma peritonei > appendix
vaginal cancer > vagina
choriocarcinoma, gestational trophoblastic disease
ependymoma < brain tumour
hepatoblastoma > liver
# condition, major-event
neutropenic sepsis, febrile neutropenia, neutropenic fever < sepsis, complication > neutropenia
tumour lysis syndrome, tumour lysis < complication
superior vena cava obstruction, svco, svc syndrome
cytokine release syndrome
paraneoplastic syndrome, paraneoplastic
# condition, self-limiting
mucositis
hand-foot syndrome, palmar plantar erythrodysaesthesia
# finding
cancer stage, staging, tnm, figo, dukes, ann arbor, ?stage, restaging
tumour grade, ?grade, well differentiated, moderately differentiated, poorly differentiated
 Gleason score, gleason, grade group > prostate cancer
Breslow thickness, breslow > melanoma
resection margin, margins, clear margins, surgical margin, R0, R1 resection, positive margins > histology
lymph node involvement, node positive, node negative, lymphovascular invasion > lymph node
receptor status, hormone receptor > breast cancer
 oestrogen receptor, er positive, er negative, er/pr
 progesterone receptor, pr positive, pr negative, er/pr
 HER2, her2 positive, her2 negative
treatment response, complete response, partial response, stable disease, progressive disease, disease progression, recist, vgpr > remission
no evidence of disease, NED, disease free, cancer free < remission
dysplasia, dysplastic, atypia, precancerous
biochemical recurrence, biochemical relapse < relapse > prostate-specific antigen
B symptoms > lymphoma
Deauville score, deauville > pet scan
standardised uptake value, suvmax, fdg avid > pet scan
perineural invasion > histology
granuloma, granulomatous > histology
hyperplasia
metaplasia
benign
disease progression, progressive disease, ?progression > relapse
lymphovascular invasion, lvi, perineural invasion > histology
tracer uptake, suv, suvmax, fdg uptake, fdg avid > pet scan
# test
performance status, ecog, karnofsky, kps
histology, histopathology, ?pathology, pathology report, histological, histologically, histologic, histopathological, pathology: < investigation > biopsy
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
 cytology, cytological, cytologically, cytopathology, cell block, brush cytology
 frozen section
tumour genetics, molecular profiling < genetic test, molecular testing
 KRAS, nras, k ras, ras mutation, ras status, g12c, g12d
 BRAF, b raf, v600e, v600
 EGFR mutation, egfr mutated, egfr mutant, egfr exon, egfr amplification, egfr status, l858r, t790m, exon 19 deletion
 ALK rearrangement, alk positive, alk fusion, alk translocation, eml4 alk
 PD-L1, pdl1, tumour proportion score, combined positive score, tps #, cps # < immunohistochemistry
 mismatch repair, microsatellite instability, msi, dmmr, mss, msi h, microsatellite stable, microsatellite status, pmmr, mmr deficient, mmr proficient, mlh1, msh2, msh6, pms2
 JAK2, jak 2, v617f
 BCR-ABL, philadelphia chromosome, bcr abl1 < cytogenetics
 Oncotype DX, oncotype, recurrence score, mammaprint, endopredict, gene expression test
Ki-67, ki67
minimal residual disease, mrd
hormone receptor status, er status, pr status, receptor status, er positive, er negative, oestrogen receptor, progesterone receptor > breast cancer
flow cytometry, immunophenotyping, immunophenotype, facs < investigation
# procedure
biopsy, biopsied, bx, tissue sample < investigation > histology = a tissue sample
 skin biopsy, punch biopsy, shave biopsy, excision biopsy > skin
 core biopsy, needle biopsy
 fine needle aspiration, fna, fnac
 breast biopsy > breast
 prostate biopsy, trus biopsy, transperineal biopsy > prostate
 liver biopsy > liver
 kidney biopsy, renal biopsy > kidney
 lung biopsy > lung
 bone marrow biopsy, bone marrow aspirate, trephine > bone marrow
 endometrial biopsy, pipelle > endometrium
 temporal artery biopsy > giant cell arteritis
 lymph node biopsy, sentinel node biopsy, sentinel lymph node biopsy, slnb, sentinel node > lymph node
lymph node dissection, lymphadenectomy, axillary clearance, axillary node clearance, axillary dissection < surgery > lymph node
debulking, cytoreductive surgery < surgery
cancer treatment, anticancer treatment, cancer therapy
 chemotherapy, chemo, chemoradiotherapy, chemoradiation
  FOLFOX
  FOLFIRI
  FOLFIRINOX
  CAPOX, xelox
  R-CHOP, rchop, CHOP
  ABVD
  FEC chemotherapy, FEC, FEC-T
  BEP chemotherapy, BEP
  heated intraperitoneal chemotherapy, hipec
 radiotherapy, radiation therapy, ?radiation, irradiation, xrt, ebrt, imrt, radiation treatment, chemoradiotherapy, chemoradiation, irradiated
  brachytherapy
  stereotactic radiotherapy, sbrt, sabr, radiosurgery, gamma knife
  proton therapy, proton beam
  total body irradiation
 immunotherapy
  CAR T-cell therapy, car t
 targeted therapy
 endocrine therapy, ?hormone therapy, ?hormone treatment
  androgen deprivation therapy, adt, androgen deprivation > prostate cancer
 adjuvant therapy, adjuvant
 neoadjuvant therapy, neoadjuvant
 chemoembolisation, tace
 radiofrequency ablation, rfa < ablation
 intravesical therapy, intravesical bcg > bladder cancer
 radioligand therapy, lutetium, radium 223
cryoablation, microwave ablation, hifu < ablation
scalp cooling, cold cap > chemotherapy
pelvic exenteration < surgery
omentectomy < abdominal surgery
metastasectomy < surgery > metastatic cancer
conditioning therapy, conditioning regimen, conditioning chemotherapy, conditioning chemo, ?conditioning > stem cell transplant
# condition
immune-related adverse event, irae, checkpoint inhibitor colitis, checkpoint inhibitor pneumonitis < adverse drug reaction > immunotherapy
cardiotoxicity < adverse drug reaction > heart
chemotherapy-induced neuropathy, cipn < peripheral neuropathy > chemotherapy
infusion reaction < adverse drug reaction
extravasation < complication
radiation pneumonitis < pneumonitis > radiotherapy
desmoid tumour < benign tumour
teratoma < tumour
# topic
cancer screening < screening
cancer surveillance, survivorship
curative intent
`;
