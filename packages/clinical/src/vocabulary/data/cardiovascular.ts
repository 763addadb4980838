export const CARDIOVASCULAR = `
# condition, long-term
cardiovascular disease, cvd, ascvd
 heart disease, cardiac disease, heart problem, heart condition, heart trouble, ?cardiac history > heart
 vascular disease, circulation problem, poor circulation
  fibromuscular dysplasia
  Buerger's disease, thromboangiitis obliterans
  subclavian steal
 hypertension, htn, high blood pressure, high bp, hypertensive, essential hypertension, raised blood pressure > blood pressure = high blood pressure
  resistant hypertension
  white coat hypertension, white coat effect
  secondary hypertension, renovascular hypertension
cardiac amyloidosis, cardiac amyloid < amyloidosis, heart disease
constrictive pericarditis < pericarditis
dextrocardia, situs inversus < birth defect
atrial myxoma < benign tumour > heart
carotid sinus hypersensitivity > syncope
thoracic outlet syndrome
lipodermatosclerosis > venous insufficiency
lipoedema
# condition, long-term < heart disease
ischaemic heart disease, ihd, coronary artery disease, cad, coronary heart disease, chd, coronary disease, triple vessel disease > coronary artery = narrowed heart arteries
 angina, angina pectoris, stable angina, anginal = chest pain from the heart
  vasospastic angina, prinzmetal angina, coronary spasm
  microvascular angina, cardiac syndrome x
heart failure, hf, chf, ccf, cardiac failure, congestive heart failure, congestive cardiac failure, lvf > ejection fraction = a heart that pumps less well
 heart failure with reduced ejection fraction, hfref, systolic heart failure, lvsd, left ventricular systolic dysfunction, lv dysfunction
 heart failure with preserved ejection fraction, hfpef, diastolic heart failure, hfmref
 right heart failure, cor pulmonale
cardiomyopathy = heart muscle disease
 dilated cardiomyopathy, dcm
 hypertrophic cardiomyopathy, hcm, hocm
 ischaemic cardiomyopathy
 takotsubo cardiomyopathy, takotsubo
 arrhythmogenic cardiomyopathy, arvc
 restrictive cardiomyopathy
 peripartum cardiomyopathy < pregnancy complication
 alcoholic cardiomyopathy > alcohol
arrhythmia, dysrhythmia, irregular heartbeat, abnormal heart rhythm, heart rhythm problem, ?heart rhythm > ecg = an abnormal heart rhythm
 atrial fibrillation, af, afib, a fib, paf, paroxysmal atrial fibrillation, paroxysmal af = an irregular heartbeat
 atrial flutter
 supraventricular tachycardia, svt, avnrt, avrt, atrial tachycardia
 ventricular tachycardia, vt, nsvt, v tach, torsades
 Wolff-Parkinson-White syndrome, wpw, wolff parkinson white
 long QT syndrome, long qt, prolonged qt, qt prolongation, prolonged qtc
 Brugada syndrome, brugada
 sick sinus syndrome, tachy brady syndrome, sinus node dysfunction
 heart block, av block, atrioventricular block, wenckebach
  second-degree heart block, second degree av block, 2nd degree heart block, 2nd degree av block, mobitz
  complete heart block, third degree heart block, chb
  first-degree heart block, first degree av block, 1st degree heart block
  fascicular block, bifascicular block, trifascicular block, hemiblock
 bundle branch block, lbbb, rbbb
valve disease, valvular heart disease, heart valve disease, valve problem, leaky valve > heart valve, echocardiogram
 aortic stenosis, AS, aortic valve stenosis, ?narrow valve > aortic valve = a narrowed heart valve
 aortic regurgitation, aortic insufficiency > aortic valve = a leaky heart valve
 aortic sclerosis > aortic valve
 bicuspid aortic valve > aortic valve
 mitral regurgitation, mitral insufficiency, mild mr, moderate mr, severe mr > mitral valve = a leaky heart valve
 mitral stenosis > mitral valve
 mitral valve prolapse, mvp > mitral valve
 tricuspid regurgitation
 pulmonary stenosis
 rheumatic heart disease
 pulmonary regurgitation
congenital heart disease, heart defect
 atrial septal defect, asd, hole in the heart
 ventricular septal defect, vsd, hole in the heart
 patent foramen ovale, pfo, hole in the heart
 patent ductus arteriosus, pda
 tetralogy of Fallot
 coarctation of the aorta, coarctation
 transposition of the great arteries
 Ebstein's anomaly
 hypoplastic left heart
 Eisenmenger syndrome, eisenmenger
left ventricular hypertrophy, lvh = a thickened heart muscle
# condition, long-term < vascular disease
atherosclerosis, atheroma, arteriosclerosis = furring of the arteries
peripheral arterial disease, PAD, pvd, peripheral vascular disease, peripheral artery disease > claudication = poor blood flow to the legs
 critical limb ischaemia, chronic limb threatening ischaemia
carotid stenosis, carotid artery stenosis, carotid disease > carotid artery
aneurysm, aneurysmal = a bulge in an artery
 aortic aneurysm > aorta
  abdominal aortic aneurysm, aaa, triple a
  thoracic aortic aneurysm, dilated aortic root
 cerebral aneurysm, brain aneurysm, berry aneurysm, intracranial aneurysm > brain
 ventricular aneurysm, lv aneurysm > heart
 popliteal aneurysm
varicose veins, varicosities, varicose vein > vein
venous insufficiency, venous stasis, post thrombotic syndrome > vein
Raynaud's phenomenon, raynaud, raynauds
lymphoedema
pulmonary hypertension, pulmonary arterial hypertension, pah, cteph
postural hypotension, orthostatic hypotension, postural drop > blood pressure = a drop in blood pressure on standing
postural tachycardia syndrome, POTS, PoTS
# condition, major-event
acute coronary syndrome, acs < ischaemic heart disease > troponin
 myocardial infarction, MI, heart attack, ami, myocardial infarct = a heart attack
  STEMI, st elevation myocardial infarction, st elevation mi
  NSTEMI, non st elevation myocardial infarction, non st elevation mi, non stemi
 unstable angina
 spontaneous coronary artery dissection, scad
cardiac arrest, asystole, pulseless electrical activity, ohca < heart disease
 sudden cardiac death, sudden death
ventricular fibrillation, vf arrest, vfib < arrhythmia
endocarditis, infective endocarditis, IE < heart disease, infection > heart valve
myocarditis < heart disease
pericarditis < heart disease > pericardium
 Dressler syndrome
pericardial effusion < heart disease > pericardium = fluid around the heart
cardiac tamponade, tamponade < heart disease
rheumatic fever
aortic dissection, dissecting aneurysm, type a dissection, type b dissection, acute aortic syndrome < vascular disease > aorta
acute limb ischaemia, acutely ischaemic leg, acutely ischaemic limb, ischaemic leg, ischaemic limb, ischaemic foot < vascular disease
hypertensive emergency, hypertensive crisis, malignant hypertension, hypertensive urgency, accelerated hypertension, hypertensive encephalopathy > hypertension
pulmonary oedema, fluid on the lungs, ?water on the lung > heart failure = fluid on the lungs
blood clot, thrombosis, thrombus, embolism, embolus, thromboembolism, ?clot
 venous thromboembolism, vte = a blood clot in a vein
  deep vein thrombosis, dvt, deep venous thrombosis, clot in the leg, leg clot > leg = a blood clot in a deep vein
  pulmonary embolism, PE, pulmonary embolus, pulmonary emboli, clot on the lung, clot in the lung, lung clot > lung = a blood clot in the lung
 portal vein thrombosis
 cerebral venous thrombosis, venous sinus thrombosis, cvst
 left ventricular thrombus, lv thrombus
circulatory shock, ?shock
 cardiogenic shock
 hypovolaemic shock, haemorrhagic shock
gangrene, gangrenous
stent thrombosis, in stent restenosis > coronary stent
decompensated heart failure, acute heart failure, heart failure exacerbation, chf exacerbation, adhf < heart failure
ruptured aortic aneurysm, ruptured aaa, leaking aaa, leaking aneurysm, ruptured aneurysm, ruptured abdominal aortic aneurysm, symptomatic aaa < aortic aneurysm
pseudoaneurysm, false aneurysm > artery
endoleak > aneurysm repair
# condition, self-limiting
thrombophlebitis, phlebitis, superficial vein thrombosis > vein
# finding
hypotension, low blood pressure, low bp, hypotensive > blood pressure = low blood pressure
tachycardia, tachycardic, fast heart rate, sinus tachycardia > heart rate = a fast heart rate
bradycardia, bradycardic, slow heart rate, sinus bradycardia > heart rate = a slow heart rate
sinus rhythm, nsr > ecg
ectopic beats, ectopics, ectopy, pvc, extrasystoles, premature ventricular contractions < arrhythmia = extra heartbeats
irregular pulse, irregularly irregular > arrhythmia
heart murmur, murmur > heart valve
heart sounds, gallop > heart
jugular venous pressure, jvp, jvd
bruit
foot pulses, pedal pulses, peripheral pulses, dorsalis pedis
ST elevation > ecg
ST depression > ecg
T wave inversion, twi > ecg
cardiomegaly, enlarged heart > heart = an enlarged heart
diastolic dysfunction > echocardiogram
wall motion abnormality, hypokinesis, hypokinesia, akinesis, rwma > echocardiogram
fluid overload, volume overload, fluid retention
ischaemia = too little blood supply
rapid ventricular response, rvr > atrial fibrillation
Q waves, q wave > ecg
axis deviation > ecg
left atrial enlargement, dilated left atrium, la dilatation > echocardiogram
right heart strain, rv strain > right ventricle
apex beat, pmi > heart
pericardial rub, friction rub
normotensive > blood pressure
euvolaemic, euvolaemia > fluid balance
hypovolaemia, hypovolaemic > fluid balance
# test < investigation
heart test, cardiac test, cardiac investigation > heart
 ECG, ekg, electrocardiogram, heart tracing, heart trace = a heart tracing
  Holter monitor, holter, 24 hour tape, ambulatory ecg, event monitor, heart monitor, zio patch
 echocardiogram, echo, echocardiography, tte, heart scan, heart ultrasound < ultrasound > ejection fraction = an ultrasound scan of the heart
  transoesophageal echocardiogram, TOE, TEE
 stress test, exercise tolerance test, exercise ecg, treadmill test, stress echo, exercise test, exercise stress test, cardiac stress test, ett
 myocardial perfusion scan, nuclear stress test, myocardial perfusion imaging, nuclear study, nuclear stress, perfusion imaging < nuclear medicine scan, stress test
 coronary angiogram, coronary angiography, cardiac catheterisation, cardiac cath, heart cath, left heart catheterisation, ?cath, ?angio < angiogram > coronary artery
 CT coronary angiogram, ctca, ccta, calcium score < ct scan > coronary artery
 cardiac MRI, cmr < mri
 electrophysiology study, ep study
 tilt test, tilt table test
 right heart catheterisation, swan ganz, rhc > pulmonary hypertension
 cardiopulmonary exercise test, cpet, cpex
QT interval, qtc, qt > ecg
ankle-brachial index, abpi, abi, ankle brachial pressure index > peripheral arterial disease
cardiovascular risk score, qrisk, qrisk2, qrisk3, framingham, ascvd risk, cardiovascular risk, cvd risk
CHA2DS2-VASc, chadsvasc, chads vasc, chads2, stroke risk > atrial fibrillation
HAS-BLED, hasbled, orbit score, ?bleeding risk
Wells score > venous thromboembolism
NYHA class, nyha > heart failure
# procedure
heart surgery, cardiac surgery, heart operation, open heart surgery, sternotomy < surgery > heart
 coronary artery bypass graft, cabg, heart bypass, coronary bypass, coronary artery bypass, triple bypass, ?bypass > ischaemic heart disease = a heart bypass
 valve replacement, valve surgery > heart valve
  aortic valve replacement, avr, savr > aortic valve
  transcatheter aortic valve implantation, tavi, tavr > aortic valve
  mitral valve replacement, mvr > mitral valve
 mitral valve repair, mitraclip > mitral valve
 septal defect closure, pfo closure, asd closure, vsd repair
 aortic root replacement, bentall > aorta
 septal myectomy, septal ablation > hypertrophic cardiomyopathy
 Fontan procedure, fontan
angioplasty, revascularisation, balloon angioplasty
 percutaneous coronary intervention, pci, ppci, ptca, coronary angioplasty > coronary stent, ischaemic heart disease = opening a heart artery with a stent
cardioversion, dccv, cardioverted, ?shocked, ?shocked back > arrhythmia = resetting the heart rhythm
ablation
 cardiac ablation, catheter ablation, pulmonary vein isolation, pvi > arrhythmia
thrombolysis, thrombolysed, clot busting
thrombectomy, embolectomy, clot retrieval
embolisation, coiling
pericardiocentesis
cardiac rehabilitation, cardiac rehab < rehabilitation
vascular surgery < surgery
 carotid endarterectomy, endarterectomy < neck surgery > carotid artery
 aneurysm repair, evar, aaa repair > aortic aneurysm
 femoropopliteal bypass, fem pop bypass > peripheral arterial disease
 varicose vein surgery, vein stripping, sclerotherapy, evla > varicose veins
left atrial appendage closure, watchman > atrial fibrillation
valvuloplasty, valvotomy > heart valve
cardiopulmonary bypass > heart surgery
intra-aortic balloon pump, iabp, impella
vagal manoeuvre, valsalva, carotid sinus massage > supraventricular tachycardia
# device
stent, stented, stenting < implant
 coronary stent, drug eluting stent, DES, cardiac stent, heart stent > coronary artery
cardiac device, heart device < implant > heart
 pacemaker, ppm, permanent pacemaker
 implantable defibrillator, icd, aicd, defibrillator, implantable cardioverter defibrillator
 cardiac resynchronisation therapy, crt d, crt p, biventricular pacemaker
 loop recorder, ilr
 ventricular assist device, lvad
prosthetic heart valve, artificial valve, prosthetic valve, tissue valve, bioprosthetic valve, bioprosthesis < implant > valve replacement
 mechanical heart valve, mechanical valve, metallic valve, metal valve, mechanical mitral valve, mechanical aortic valve
vena cava filter, ivc filter < implant
compression stockings, compression hosiery, compression bandaging, ted stockings
# test
PR interval > ecg
QRS duration, qrs > ecg
valve gradient, mean gradient, peak gradient, valve area > valve disease
pulmonary artery pressure, pasp, rvsp > pulmonary hypertension
fractional flow reserve, ffr > coronary angiogram
device check, pacemaker check, device interrogation > cardiac device
GRACE score, timi score, heart score > acute coronary syndrome
cardiac output, cardiac index, stroke volume
# topic
rate control, rate controlled > atrial fibrillation
rhythm control > atrial fibrillation
stroke prevention, stroke prophylaxis
secondary prevention
primary prevention
`;
