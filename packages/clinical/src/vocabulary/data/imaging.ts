export const IMAGING = `
# test < investigation
imaging, scan, scanned
 X-ray, xray, xr, radiograph, x rayed, plain film
  chest X-ray, cxr, chest xray, chest radiograph, chest film > lung
  abdominal X-ray, axr, kub > abdomen
  dental X-ray, opg > tooth
  skeletal survey > bone
 CT scan, ct, cat scan, computed tomography
  CT head, head ct, ct brain, brain ct, ct of the head, cct, cranial ct < brain scan
  CT chest, chest ct, ct thorax, hrct, ct of the chest > lung
  CT abdomen, abdominal ct, ct abdomen and pelvis, ctap, ct a/p, ct abdo, ct of the abdomen > abdomen
  CT chest abdomen and pelvis, ct cap, ct tap, staging ct
  CT pulmonary angiogram, ctpa, ct pulmonary angiography < angiogram > pulmonary embolism
  CT KUB, ct urogram > kidney
  CT colonography, virtual colonoscopy > colon
 MRI, magnetic resonance imaging, mr scan, mri scan, magnetic resonance
  MRI brain, brain mri, mri head, mri of the brain, cmri, cranial mri, head mri, mr head, mr brain < brain scan
  MRI spine, spine mri, spinal mri, lumbar mri, mri lumbar spine, mri cervical spine, mri whole spine, mr spine > spine
  MRI prostate, prostate mri, mpmri, multiparametric mri > prostate
  breast MRI > breast
  MRCP > bile duct
  MR enterography, mre > small bowel
 brain scan, head scan, brain imaging, neuroimaging > brain
 ultrasound, uss, u/s, sonogram, sonography, ultrasonography, us scan, ultrasound scan
  abdominal ultrasound, ultrasound abdomen, uss abdomen, us abdomen, liver ultrasound, ruq ultrasound, liver us, abdominal us, abdo us, abdo uss, us liver, ?liver scan, ?tummy scan > abdomen
  renal ultrasound, kidney ultrasound, kidney scan, renal uss, us kub, renal us, us kidneys, us renal > kidney
  pelvic ultrasound, transvaginal ultrasound, tvus, tvs, transvaginal scan, pelvic uss, pelvic us, us pelvis > pelvis
  thyroid ultrasound, neck ultrasound, thyroid us, neck us, us neck > thyroid gland
  breast ultrasound, breast us, us breast > breast
  scrotal ultrasound, testicular ultrasound > testis
  Doppler ultrasound, doppler, duplex
   carotid Doppler, carotid duplex, carotid ultrasound, ?neck scan, ?neck artery scan > carotid artery
   venous Doppler, leg doppler, venous duplex, compression ultrasound, ?leg scan > deep vein thrombosis
 mammogram, mammography, mammo, tomosynthesis > breast
 angiogram, angiography, angio, arteriogram, cta, mr angiogram > artery
 venogram, venography > vein
 nuclear medicine scan, scintigraphy, isotope scan, spect
  PET scan, PET, pet ct, positron emission tomography, psma pet
  bone scan, bone scintigraphy > bone
  V/Q scan, v/q, vq scan, ventilation perfusion scan > pulmonary embolism
  thyroid uptake scan > thyroid gland
  sestamibi scan, sestamibi
  renogram, dmsa, mag3 > kidney
  HIDA scan, hida > gallbladder
  DaTscan, dat scan > parkinsonism
  MUGA scan, muga > ejection fraction
  gastric emptying study > gastroparesis
 fluoroscopy
  barium swallow, barium meal, videofluoroscopy > oesophagus
  barium enema > colon
  cystogram, mcug, vcug > bladder
  arthrogram > joint
  myelogram > spine
# finding
BI-RADS, birads > mammogram
PI-RADS, pirads > mri prostate
TI-RADS, tirads > thyroid nodule
breast density, dense breasts > mammogram
`;
