/** The finer anatomy and the shorthand of imaging, pathology and ward reports. */
export const REPORT_WORDING = `
# anatomy
lung lobe, upper lobe, middle lobe, lower lobe, lingula, RUL, RML, RLL, LUL, LLL, lung base, lung apex < lung
hilum, hilar, perihilar < lung, chest
chest wall < chest
pulmonary valve, pulmonic valve < heart valve
interventricular septum, septal wall < heart
atrial appendage, laa < atrium
pulmonary artery < artery
iliac artery < artery
femoral artery, sfa < artery
popliteal artery < artery
subclavian artery < artery
cerebral artery, mca, basilar artery < artery
vena cava, ivc < vein
jugular vein < vein
portal vein < vein
frontal lobe, frontoparietal, frontotemporal < brain
temporal lobe, temporoparietal, hippocampus, hippocampal < brain
parietal lobe < brain
occipital lobe < brain
basal ganglia, thalamus, thalamic, caudate, putamen, internal capsule < brain
white matter, periventricular, corpus callosum < brain
meninges, meningeal, leptomeningeal, dura, dural > brain
gastric antrum, antrum, antral, pylorus, pyloric < stomach
pancreatic head, head of the pancreas, pancreatic tail, uncinate process < pancreas
liver lobe, hepatic lobe, liver segment, porta hepatis < liver
omentum, omental, mesentery, mesenteric < abdomen
retroperitoneum, retroperitoneal < abdomen
flank, loin < abdomen
renal pelvis, calyx, calyces < kidney
seminal vesicle > prostate
radius < bone > arm
 distal radius, distal radial < wrist
ulna < bone > arm
scaphoid, carpal bone < bone, wrist
metacarpal, mcp joint < bone, hand
metatarsal, mtp joint, MTP < bone, foot
malleolus, malleolar, talus < bone, ankle
calcaneus, calcaneum, calcaneal < bone, heel
acetabulum, acetabular, femoral neck, femoral head < bone, hip
ilium, iliac crest, iliac bone, pubic ramus, pubic rami, ischium < bone, pelvis
toe, big toe, great toe
cochlea, inner ear, middle ear, ear canal < ear
thoracic spine, thoracic vertebra, T5, T6, T7, T8, T9, T10, T11, T12, Th1, Th2, Th3, Th4, Th5, Th6, Th7, Th8, Th9, Th10, Th11, Th12
lumbar spine, lumbar vertebra, L1, L2, L3, L4, L5
cervical spine, cervical vertebra, C5, C6, C7
# condition
endocarditis, IE
autoimmune hepatitis, aih
peritonitis, ?sbp
iron deficiency, iron def
vitamin B12 deficiency, b12 def
vitamin D deficiency, vit d def
# finding
disease progression, progressive disease, ?progression > relapse
treatment response, complete response, partial response, stable disease, vgpr, recist > remission
resection margin, surgical margin, R0, R1 resection, clear margins, positive margins > histology
lymphovascular invasion, lvi, perineural invasion > histology
tracer uptake, suv, suvmax, fdg uptake, fdg avid > pet scan
# test
histology, ihc, immunohistochemical, immunohistochemically, histological, histologically, histologic, histopathological
serum free light chains, flc, free light chain, light chain
performance status, kps, karnofsky
molecular testing, molecular pathology, next generation sequencing, ngs, mutation analysis, cytogenetics, cytogenetic < investigation
hormone receptor status, er status, pr status, receptor status, er positive, er negative, oestrogen receptor, progesterone receptor > breast cancer
MGMT methylation, mgmt < molecular testing
IDH mutation, idh, idh1, idh2 < molecular testing
alpha-1 antitrypsin, a1at < blood test > alpha-1 antitrypsin deficiency
modified Rankin scale, mRS, rankin > stroke
optical coherence tomography, oct scan > retina
right heart catheterisation, rhc > pulmonary hypertension
bronchoalveolar lavage, BAL > bronchoscopy
lung function test, respiratory function, respiratory function test
stress test, exercise test, exercise stress test, cardiac stress test, ett
myocardial perfusion scan, nuclear study, nuclear stress, perfusion imaging < stress test
renal ultrasound, renal us, us kidneys, us renal
abdominal ultrasound, liver us, abdominal us, abdo us, abdo uss, us liver
pelvic ultrasound, pelvic us, us pelvis
thyroid ultrasound, thyroid us, neck us, us neck
breast ultrasound, breast us, us breast
MRI brain, cmri, cranial mri, head mri, mr head, mr brain
MRI spine, mr spine
CT head, cct, cranial ct
kidney function, kidney numbers, kidney bloods, renal bloods
donor-specific antibodies, dsa < tissue typing
viral load, cmv dna, cmv pcr, ebv dna, hcv rna, bk pcr
# procedure
transjugular intrahepatic portosystemic shunt, portosystemic shunt
joint aspiration, joint aspirate, knee aspirate, knee aspiration > synovial fluid
stem cell transplant, allo sct, auto sct, sct
conditioning therapy, conditioning regimen, conditioning chemotherapy, conditioning chemo, ?conditioning > stem cell transplant
radiotherapy, irradiated
cardioversion, cardioverted
haemodialysis, HD
high-flow oxygen, hfnc, hfno, optiflow, high flow nasal cannula > oxygen therapy
external ventricular drain, evd > hydrocephalus
# social
marital status, remarried, separated from
firearm, rifle, pistol, handgun
alcohol, sherry, rum, brandy, prosecco, champagne, bourbon, tequila, liquor, ale
ex-smoker, last cigarette
driving, driving license, ?licence
`;
