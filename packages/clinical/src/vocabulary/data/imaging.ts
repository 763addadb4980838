export const IMAGING = `
# test < investigation
imaging, scan, scanned, imaged, image morphology, radiological examination, ?pictures, ?images
 X-ray, xray, xr, radiograph, x rayed, plain film, radiography, radiographic, radiographically, roentgen, ?films
  chest X-ray, cxr, chest xray, chest radiograph, chest film, x ray chest, x ray of the chest, x ray thorax, thoracic x ray, thorax x ray, xr chest, chest xr, chest radiography, ?lung x ray < chest imaging > lung, chest, pneumonia
  abdominal X-ray, axr, kub, x ray abdomen, abdominal radiograph, abdominal film < abdominal imaging > abdomen
  dental X-ray, opg, orthopantomogram, panoramic x ray > tooth
  skeletal survey > bone, myeloma
 CT scan, ct, cat scan, computed tomography, computerised tomography, computer tomography, computed tomographic, msct, ncct, cect, ct imaging
  CT head, head ct, ct brain, brain ct, ct of the head, cct, cranial ct, cranial computed tomography, head ct scan, ct skull, cerebral ct, cth, nchct < brain scan > intracranial haemorrhage
  CT chest, chest ct, ct thorax, hrct, ct of the chest, thoracic ct, thorax ct, ct of the thorax, ct lung, lung ct, high resolution ct, computed tomography of the chest, computed tomography of the thorax < chest imaging > lung, chest
  CT abdomen, abdominal ct, ct abdomen and pelvis, ctap, ct a/p, ct abdo, ct of the abdomen, abdomen ct, ct abdomen/pelvis, ct abd, ct abd/pelvis, abdominopelvic ct, computed tomography of the abdomen < abdominal imaging > abdomen
  CT chest abdomen and pelvis, ct cap, ct tap, staging ct, ct chest/abdomen/pelvis, ct thorax/abdomen/pelvis, ct chest/abdomen, ct thorax/abdomen, ct chest and abdomen, ct thorax and abdomen, ct c/a/p, whole body ct, trauma ct, pan scan, thoracoabdominal ct < ct chest, ct abdomen
  CT pulmonary angiogram, ctpa, ct pulmonary angiography, cta chest, chest cta, ct pe, pulmonary angiography, pulmonary ct angiography < angiogram, ct chest, ct angiogram > pulmonary embolism
  CT KUB, ct urogram, ctkub, ct urography, ctu, ct ivu, stone protocol ct, renal ct > kidney, kidney stone
  CT colonography, virtual colonoscopy > colon
  CT neck, neck ct > neck
  CT spine, spine ct, spinal ct, ct cervical spine, ct c spine, ct lumbar spine < spine imaging > spine
  CT sinuses, sinus ct > paranasal sinus
  CT perfusion, perfusion ct > stroke
 MRI, magnetic resonance imaging, mr scan, mri scan, magnetic resonance, mrt, mr imaging, diffusion weighted, dwi, FLAIR
  MRI brain, brain mri, mri head, mri of the brain, cmri, cranial mri, head mri, mr head, mr brain, cerebral mri, mri skull, mri of the skull, cmrt, cranial magnetic resonance imaging < brain scan > multiple sclerosis, brain tumour
   MRI pituitary, pituitary mri > pituitary gland
  MRI spine, spine mri, spinal mri, lumbar mri, mri lumbar spine, mri cervical spine, mri whole spine, mr spine, mri lumbar, mri l spine, mri c spine, mri thoracic spine, mri of the lumbar spine, mri of the cervical spine, cervical mri, lumbar spine mri, cervical spine mri, ?back scan, ?back mri < spine imaging > spine
  MRI prostate, prostate mri, mpmri, multiparametric mri, mp mri > prostate, prostate cancer
  breast MRI, mri breast, mr mammography < breast imaging > breast
  MRCP, mr cholangiopancreatography, magnetic resonance cholangiopancreatography, mr cholangiography < abdominal imaging > bile duct, primary sclerosing cholangitis, bile duct stone
  MR enterography, mre, small bowel mri, mri small bowel, mr sellink, mri enterography > small bowel, crohn's disease
  MRI abdomen, abdominal mri, mr abdomen, mri of the abdomen, mri upper abdomen < abdominal imaging > abdomen
   MRI liver, liver mri, mr liver, mri of the liver > liver
  MRI pelvis, pelvic mri, mr pelvis, mri of the pelvis, rectal mri, mri rectum > pelvis
  MRI knee, knee mri, mri of the knee > knee
  MRI shoulder, shoulder mri, mri of the shoulder > shoulder
  whole-body MRI, wb mri
 brain scan, head scan, brain imaging, neuroimaging, cranial imaging, cerebral imaging, head imaging > brain
 ultrasound, uss, u/s, sonogram, sonography, ultrasonography, us scan, ultrasound scan, sonographic, sonographically, sono, ultrasonographic, pocus, us guided, ceus
  abdominal ultrasound, ultrasound abdomen, uss abdomen, us abdomen, liver ultrasound, ruq ultrasound, liver us, abdominal us, abdo us, abdo uss, us liver, ?liver scan, ?tummy scan, abdominal sonography, sonography of the abdomen, abdomen sonography, abdominal uss, uss abdo, us abdo, liver sonography, liver uss, uss liver, gallbladder ultrasound, ruq us < abdominal imaging > abdomen, liver, gallbladder
  renal ultrasound, kidney ultrasound, kidney scan, renal uss, us kub, renal us, us kidneys, us renal, renal sonography, kidney sonography, renal tract ultrasound, uss kub, uss renal tract, ultrasound kub > kidney
  pelvic ultrasound, transvaginal ultrasound, tvus, tvs, transvaginal scan, pelvic uss, pelvic us, us pelvis, transvaginal sonography, vaginal ultrasound, tv uss, tv scan, uss pelvis, ultrasound pelvis, ?womb scan > pelvis, uterus, ovary
  thyroid ultrasound, neck ultrasound, thyroid us, neck us, us neck, thyroid sonography, neck sonography, uss neck, uss thyroid, ?thyroid scan > thyroid gland, thyroid nodule
  breast ultrasound, breast us, us breast, breast sonography, mammary sonography < breast imaging > breast
  scrotal ultrasound, testicular ultrasound, uss testes, testicular sonography, scrotal us > testis
  Doppler ultrasound, doppler, duplex, duplex sonography, doppler sonography, duplex scan, duplex ultrasound < vascular imaging
   carotid Doppler, carotid duplex, carotid ultrasound, ?neck scan, ?neck artery scan, carotid us, carotid scan, extracranial duplex, neck vessel duplex > carotid artery, carotid stenosis
   venous Doppler, leg doppler, venous duplex, compression ultrasound, ?leg scan, compression sonography, leg ultrasound, lower extremity doppler, lower extremity duplex, dvt scan, venous ultrasound > deep vein thrombosis
  cranial ultrasound, head ultrasound, transcranial doppler < brain scan
  FAST scan, efast
  transrectal ultrasound, trus > prostate
 mammogram, mammography, mammo, tomosynthesis, mammographic, ?breast x ray < breast imaging > breast, breast cancer
 angiogram, angiography, angio, arteriogram, angiographic, angiographically, arteriography < vascular imaging > artery
  MR angiogram, mr angiography, magnetic resonance angiography, MRA < mri
  CT angiogram, ct angiography, ct angio, cta < ct scan
 venogram, venography, phlebography, mrv, ctv < vascular imaging > vein
 nuclear medicine scan, scintigraphy, isotope scan, spect, scintigraphic, scintigram, radionuclide scan, nuclear scan
  PET scan, PET, pet ct, positron emission tomography, psma pet, fdg pet, petct, dotatate, dotatoc, fet pet, amyloid pet
  bone scan, bone scintigraphy, skeletal scintigraphy, bone scintigram > bone, bone metastases
  V/Q scan, v/q, vq scan, ventilation perfusion scan, lung perfusion scan, lung scintigraphy, perfusion scintigraphy < chest imaging > pulmonary embolism
  thyroid uptake scan, thyroid scintigraphy, radioiodine uptake, radioiodine scan > thyroid gland, hyperthyroidism
  sestamibi scan, sestamibi, parathyroid scan, parathyroid scintigraphy, mibi > parathyroid gland, hyperparathyroidism
  renogram, dmsa, mag3, renal scintigraphy, mag 3 > kidney, renal scarring
  HIDA scan, hida > gallbladder
  DaTscan, dat scan > parkinsonism, parkinson's disease
  MUGA scan, muga > ejection fraction
  gastric emptying study, gastric emptying scintigraphy > gastroparesis
  octreotide scan, octreoscan, somatostatin receptor scintigraphy > neuroendocrine tumour
  MIBG scan, mibg > phaeochromocytoma
  amyloid scan, dpd scan, pyp scan, dpd scintigraphy, sap scan > amyloidosis
  lymphoscintigraphy > lymph node
 fluoroscopy, fluoroscopic
  barium swallow, barium meal, contrast swallow, swallow study, oesophagram, upper gi series, gastrografin swallow > oesophagus, dysphagia
  videofluoroscopy, vfss, modified barium swallow < swallow assessment
  barium enema > colon
  cystogram, mcug, vcug > bladder, vesicoureteric reflux
  arthrogram > joint
  myelogram < spine imaging > spine
  small bowel follow-through, enteroclysis > small bowel
 cholangiogram, cholangiography > bile duct
 intravenous urogram, ivu, pyelogram, pyelography, urography > kidney
 defecating proctogram, proctogram, defecography > rectum
 vascular imaging, vessel imaging
 chest imaging, thoracic imaging, lung imaging, ?chest scan, ?lung scan
 abdominal imaging, ?abdominal scan, ?belly scan
 breast imaging
 spine imaging, spinal imaging, ?spine scan
# finding
BI-RADS, birads > mammogram
PI-RADS, pirads > mri prostate, prostate cancer
TI-RADS, tirads > thyroid nodule
breast density, dense breasts > mammogram
contrast enhancement, enhancing, contrast uptake, hypervascular, arterial enhancement
restricted diffusion, diffusion restriction
hypodensity, hypodense, low attenuation, hypoattenuating
hyperintensity, hyperintense, signal alteration, high signal
hypoechoic area, hypoechoic, hypoechogenic
opacity, opacification, shadowing
filling defect
fat stranding
LI-RADS, lirads > liver
Lung-RADS > lung nodule
Bosniak class, bosniak > renal cyst
`;
