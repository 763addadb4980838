export const CARDIOVASCULAR = `
# condition, long-term
cardiovascular disease, cvd, ascvd
 heart disease, cardiac disease, heart problem, heart condition, heart trouble, ?cardiac history, cardiac problem, cardiac condition, cardiac disorder, heart issue, cardiopathy > heart
  hypertensive heart disease < hypertension
 vascular disease, circulation problem, poor circulation, vasculopathy, angiopathy, circulatory disorder, arteriopathy, arterial disease, macroangiopathy, ?blocked arteries > blood vessel
  fibromuscular dysplasia > artery
  Buerger's disease, thromboangiitis obliterans
  subclavian steal
 hypertension, htn, high blood pressure, high bp, hypertensive, essential hypertension, raised blood pressure, hbp, ?blood pressure problem, arterial hypertonia, arterial hypertonus, hypertensive disease < cardiovascular risk factor > blood pressure = high blood pressure
  resistant hypertension > blood pressure
  white coat hypertension, white coat effect > blood pressure
  secondary hypertension, renovascular hypertension
cardiac amyloidosis, cardiac amyloid, attr cardiomyopathy, attr cm < amyloidosis, heart disease
constrictive pericarditis < pericarditis
dextrocardia, situs inversus < birth defect > heart
atrial myxoma < benign tumour, heart disease > heart
carotid sinus hypersensitivity > syncope
thoracic outlet syndrome
lipodermatosclerosis > venous insufficiency
lipoedema
# condition, long-term < heart disease
ischaemic heart disease, ihd, coronary artery disease, cad, coronary heart disease, chd, coronary disease, triple vessel disease, three vessel disease, two vessel disease, single vessel disease, one vessel disease, 3 vessel disease, 2 vessel disease, 1 vessel disease, multivessel disease, coronary sclerosis, coronary atherosclerosis, chronic coronary syndrome, coronary stenosis, myocardial ischaemia, cardiac ischaemia, ?narrowed heart arteries, ?blocked heart artery, 3vd, 2vd, 1vd, coronary artery sclerosis, coronary vessel disease, coronary artery stenosis, lad stenosis, rca stenosis, lcx stenosis, rcx stenosis, lad disease, lad lesion, rca lesion, left main disease, left main stenosis, coronary macroangiopathy < macrovascular complication > coronary artery = narrowed heart arteries
 angina, angina pectoris, stable angina, anginal, stenocardia = chest pain from the heart
  vasospastic angina, prinzmetal angina, coronary spasm
  microvascular angina, cardiac syndrome x
heart failure, hf, chf, ccf, cardiac failure, congestive heart failure, congestive cardiac failure, lvf, cardiac insufficiency, heart insufficiency, myocardial insufficiency, left heart failure, left ventricular failure, biventricular failure, ?weak heart, ?failing heart > ejection fraction, natriuretic peptide, fluid overload = a heart that pumps less well
 heart failure with reduced ejection fraction, hfref, systolic heart failure, lvsd, left ventricular systolic dysfunction, lv dysfunction, systolic dysfunction, left ventricular dysfunction, lv impairment, impaired lv function > ejection fraction, left ventricle
 heart failure with preserved ejection fraction, hfpef, diastolic heart failure
 heart failure with mildly reduced ejection fraction, hfmref, heart failure with mid range ejection fraction
 right heart failure, cor pulmonale, right ventricular failure, right sided heart failure, rv failure, right ventricular dysfunction, rv dysfunction > right ventricle
cardiomyopathy, heart muscle disease = heart muscle disease
 dilated cardiomyopathy, dcm, dilatative cardiomyopathy, non ischaemic cardiomyopathy, nonischaemic cardiomyopathy, nicm
 hypertrophic cardiomyopathy, hcm, hocm, hypertrophic obstructive cardiomyopathy
 ischaemic cardiomyopathy
 takotsubo cardiomyopathy, takotsubo, tako tsubo, stress cardiomyopathy, broken heart syndrome
 arrhythmogenic cardiomyopathy, arvc
 restrictive cardiomyopathy
 peripartum cardiomyopathy < pregnancy complication
 alcoholic cardiomyopathy > alcohol
 non-compaction cardiomyopathy, lvnc, noncompaction
 tachycardia-induced cardiomyopathy, tachycardiomyopathy, tachymyopathy
arrhythmia, dysrhythmia, irregular heartbeat, abnormal heart rhythm, heart rhythm problem, ?heart rhythm, rhythm disturbance, rhythm disorder, tachyarrhythmia, bradyarrhythmia, ?rhythm problem, ?rhythm > ecg = an abnormal heart rhythm
 atrial fibrillation, af, afib, a fib, paf, paroxysmal atrial fibrillation, paroxysmal af, absolute arrhythmia, arrhythmia absoluta, tachyarrhythmia absoluta = an irregular heartbeat
 atrial flutter
 supraventricular tachycardia, svt, avnrt, avrt, atrial tachycardia
 ventricular tachycardia, vt, nsvt, v tach, torsades
 Wolff-Parkinson-White syndrome, wpw, wolff parkinson white
 prolonged QT, long qt, qt prolongation, prolonged qtc, qtc prolongation > qt interval
  long QT syndrome, lqts
 Brugada syndrome, brugada
 sick sinus syndrome, tachy brady syndrome, sinus node dysfunction, sinus node disease, sinus arrest, sinus pause, tachycardia bradycardia syndrome
 heart block, av block, atrioventricular block, wenckebach, conduction disorder, conduction disease, conduction abnormality, conduction disturbance, sinoatrial block > pacemaker
  second-degree heart block, second degree av block, 2nd degree heart block, 2nd degree av block, mobitz
  complete heart block, third degree heart block, chb, third degree av block, 3rd degree av block, 3rd degree heart block, av block iii, total av block, complete av block
  first-degree heart block, first degree av block, 1st degree heart block
  fascicular block, bifascicular block, trifascicular block, hemiblock
 bundle branch block
  left bundle branch block, lbbb
  right bundle branch block, rbbb
valve disease, valvular heart disease, heart valve disease, valve problem, leaky valve, valvular disease, valvulopathy, valve defect, valvular defect, heart valve problem, heart valve defect, valve lesion, valvular lesion, valve insufficiency, valvular regurgitation, ?leaking valve, vitium, valve vitium > heart valve, echocardiogram
 aortic stenosis, AS, aortic valve stenosis, ?narrow valve, narrowed aortic valve, calcific aortic stenosis < stenosis > aortic valve, valve area, valve gradient = a narrowed heart valve
 aortic regurgitation, aortic insufficiency, aortic valve insufficiency, aortic valve regurgitation, aortic incompetence, mild ar, moderate ar, severe ar > aortic valve = a leaky heart valve
 aortic sclerosis > aortic valve
 bicuspid aortic valve > aortic valve
 mitral regurgitation, mitral insufficiency, mild mr, moderate mr, severe mr, mitral valve insufficiency, mitral valve regurgitation, mitral incompetence, trivial mr, functional mr > mitral valve = a leaky heart valve
 mitral stenosis, mitral valve stenosis < stenosis > mitral valve
 mitral valve prolapse, mvp > mitral valve
 tricuspid regurgitation, tricuspid insufficiency, tricuspid valve insufficiency, tricuspid valve regurgitation, mild tr, moderate tr, severe tr > tricuspid valve
 pulmonary stenosis < stenosis > pulmonary valve
 rheumatic heart disease
 pulmonary regurgitation > pulmonary valve
 tricuspid stenosis < stenosis > tricuspid valve
congenital heart disease, heart defect, cardiac malformation
 atrial septal defect, asd, hole in the heart
 ventricular septal defect, vsd, hole in the heart
 patent foramen ovale, pfo, hole in the heart
 patent ductus arteriosus, pda
 tetralogy of Fallot
 coarctation of the aorta, coarctation > aorta
 transposition of the great arteries
 Ebstein's anomaly
 hypoplastic left heart
 Eisenmenger syndrome, eisenmenger
 atrioventricular septal defect, avsd
left ventricular hypertrophy, lvh, lv hypertrophy, concentric hypertrophy, septal hypertrophy, ?thickened heart < hypertrophy > septal thickness, left ventricle = a thickened heart muscle
# condition, long-term < vascular disease
atherosclerosis, atheroma, arteriosclerosis, atherosclerotic, arteriosclerotic, atheromatous, atheromatosis, vascular calcification, calcified plaque, ?hardening of the arteries, ?furred arteries > artery = furring of the arteries
peripheral arterial disease, PAD, pvd, peripheral vascular disease, peripheral artery disease, paod, pavk, arterial occlusive disease, lower extremity arterial disease, ?leg circulation, ?circulation in the legs < macrovascular complication > claudication, leg = poor blood flow to the legs
 critical limb ischaemia, chronic limb threatening ischaemia, clti > leg
carotid stenosis, carotid artery stenosis, carotid disease, ica stenosis, internal carotid artery stenosis, carotid plaque, carotid occlusion, carotid artery disease, ?narrowed neck artery < stenosis > carotid artery
aneurysm, aneurysmal > artery = a bulge in an artery
 aortic aneurysm > aorta
  abdominal aortic aneurysm, aaa, triple a
  thoracic aortic aneurysm, dilated aortic root, ascending aortic aneurysm, aortic root dilatation, dilated ascending aorta, aortic ectasia
 cerebral aneurysm, brain aneurysm, berry aneurysm, intracranial aneurysm > brain, embolisation
 ventricular aneurysm, lv aneurysm > heart
 popliteal aneurysm
varicose veins, varicosities, varicose vein, varicosis > vein, leg
venous insufficiency, venous stasis, post thrombotic syndrome, chronic venous disease, cvi, venous reflux, saphenous reflux, vein reflux, saphenofemoral reflux, venous hypertension, venous incompetence > vein
Raynaud's phenomenon, raynaud, raynauds
lymphoedema, lymphatic oedema, lymphostasis > lymph node
pulmonary hypertension, pulmonary arterial hypertension, pah, cteph, phtn, pulmonary htn, ?high pressure in the lungs > lung
postural hypotension, orthostatic hypotension, postural drop, orthostatic dysregulation, orthostasis, postural bp drop, orthostatic drop, orthostatic intolerance > blood pressure, postural blood pressure = a drop in blood pressure on standing
postural tachycardia syndrome, POTS, PoTS
# condition, major-event
acute coronary syndrome, acs, coronary event < ischaemic heart disease, cardiac event > troponin
 myocardial infarction, MI, heart attack, ami, myocardial infarct, cardiac infarction, heart infarction, anterior wall infarction, posterior wall infarction, inferior wall infarction, anterior infarct, inferior infarct, coronary thrombosis, anteroseptal infarct, anterolateral infarct, lateral wall infarction < infarction, thrombotic event = a heart attack
  STEMI, st elevation myocardial infarction, st elevation mi, st segment elevation myocardial infarction, st elevation infarction > troponin, st elevation
  NSTEMI, non st elevation myocardial infarction, non st elevation mi, non stemi, non st segment elevation myocardial infarction, non st elevation infarction > troponin
 unstable angina
 spontaneous coronary artery dissection, scad
cardiac arrest, asystole, pulseless electrical activity, ohca, cardiopulmonary arrest, cardiorespiratory arrest, circulatory arrest, cardiovascular arrest, pea arrest, ?heart stopped, ?heart stop < heart disease, cardiac event
 sudden cardiac death, sudden death
ventricular fibrillation, vf arrest, vfib, v fib < arrhythmia
endocarditis, infective endocarditis, IE, heart valve infection, valve infection, ?infected valve, endocarditic < heart disease, infection > heart valve, blood culture
myocarditis, myopericarditis, perimyocarditis, ?inflamed heart, ?heart inflammation < heart disease
pericarditis < heart disease > pericardium
 Dressler syndrome
pericardial effusion, fluid around the heart, pericardial fluid, haemopericardium < heart disease, effusion > pericardium = fluid around the heart
cardiac tamponade, tamponade < heart disease > pericardium
rheumatic fever
aortic dissection, dissecting aneurysm, type a dissection, type b dissection, acute aortic syndrome < vascular disease > aorta
acute limb ischaemia, acutely ischaemic leg, acutely ischaemic limb, ischaemic leg, ischaemic limb, ischaemic foot < vascular disease, cardiovascular event > leg
hypertensive emergency, hypertensive crisis, malignant hypertension, hypertensive urgency, accelerated hypertension, hypertensive encephalopathy, hypertensive derailment > hypertension, blood pressure
pulmonary oedema, fluid on the lungs, ?water on the lung, lung oedema, fluid in the lungs > heart failure, lung = fluid on the lungs
blood clot, thrombosis, thrombus, embolism, embolus, thromboembolism, ?clot, thrombosed, thrombi, emboli, thromboembolic, ?clotting event, thromboses, ?thrombotic, ?embolic < thrombotic event
 venous thromboembolism, vte, venous thrombosis, vein thrombosis > vein = a blood clot in a vein
  deep vein thrombosis, dvt, deep venous thrombosis, clot in the leg, leg clot, leg vein thrombosis, phlebothrombosis, calf vein thrombosis, femoral vein thrombosis, popliteal vein thrombosis, pelvic vein thrombosis, iliofemoral thrombosis, blood clot in the leg, clot in the calf > leg, d-dimer, wells score = a blood clot in a deep vein
  pulmonary embolism, PE, pulmonary embolus, pulmonary emboli, clot on the lung, clot in the lung, lung clot, pulmonary artery embolism, pulmonary arterial embolism, pulmonary thromboembolism, lung embolism, saddle embolus, blood clot in the lung, blood clot on the lung > lung, d-dimer, wells score = a blood clot in the lung
 portal vein thrombosis, portal thrombosis < venous thromboembolism > portal vein
 cerebral venous thrombosis, venous sinus thrombosis, cvst, sinus vein thrombosis, sinus thrombosis, cerebral vein thrombosis < venous thromboembolism > brain
 left ventricular thrombus, lv thrombus < heart disease > left ventricle
 arterial thrombosis, arterial embolism, arterial thromboembolism > artery
 atrial thrombus, laa thrombus, atrial appendage thrombus > heart
 mesenteric vein thrombosis < venous thromboembolism > vein
 splenic vein thrombosis < venous thromboembolism > splenic vein
 renal vein thrombosis < venous thromboembolism > kidney
 hepatic artery thrombosis > hepatic artery
 jugular vein thrombosis < venous thromboembolism > vein
 ovarian vein thrombosis < venous thromboembolism
 graft thrombosis
circulatory shock, ?shock
 cardiogenic shock
 hypovolaemic shock, haemorrhagic shock
 distributive shock, vasoplegia, vasoplegic shock
gangrene, gangrenous
stent thrombosis, stent occlusion < complication, blood clot > coronary stent
restenosis, in stent restenosis, in stent stenosis, restenotic < complication, stenosis > stent
decompensated heart failure, acute heart failure, heart failure exacerbation, chf exacerbation, adhf, cardiac decompensation, decompensated hf, decompensated chf, decompensated ccf, acute on chronic heart failure, hydropic decompensation, cardially decompensated, ?decompensation, ?decompensated < heart failure, cardiac event
ruptured aortic aneurysm, ruptured aaa, leaking aaa, leaking aneurysm, ruptured aneurysm, ruptured abdominal aortic aneurysm, symptomatic aaa < aortic aneurysm
pseudoaneurysm, false aneurysm, aneurysma spurium < complication > artery
endoleak < complication > aneurysm repair
?thrombotic event, ?thromboembolic event, ?thrombotic complication, ?thromboembolic complication, ?thrombotic episode, ?thrombotic history, ?embolic event
?cardiovascular event, ?vascular event, ?ischaemic event, ?cardiovascular complication
 ?cardiac event, ?cardiac complication > arrhythmia, cardiotoxicity
# condition, self-limiting
thrombophlebitis, phlebitis > vein
 superficial vein thrombosis, superficial venous thrombosis, superficial thrombophlebitis < blood clot
# finding
hypotension, low blood pressure, low bp, hypotensive, hypotonic blood pressure, drop in blood pressure, blood pressure drop > blood pressure = low blood pressure
tachycardia, tachycardic, fast heart rate, sinus tachycardia, rapid heart rate, rapid pulse, fast pulse, fast heartbeat, rapid heartbeat > heart rate = a fast heart rate
bradycardia, bradycardic, slow heart rate, sinus bradycardia, slow pulse, slow heartbeat, low heart rate > heart rate = a slow heart rate
sinus rhythm, nsr, normal rhythm, normofrequent, ?rhythm, ?heart rhythm > ecg, arrhythmia
ectopic beats, ectopics, ectopy, pvc, extrasystoles, premature ventricular contractions, premature atrial contractions, premature beats, extra beats, bigeminy, sves, ectopic heartbeats < arrhythmia = extra heartbeats
irregular pulse, irregularly irregular, arrhythmic pulse > arrhythmia, atrial fibrillation
heart murmur, murmur, systolic murmur, diastolic murmur, esm, systolicum, systolic ejection murmur > heart valve, heart, valve disease
heart sounds, gallop, heart tones, hs i+ii, s1 s2, cardiac auscultation > heart
jugular venous pressure, jvp, jvd, jugular venous distension, jugular venous distention, neck vein distension, jugular vein congestion > fluid balance
hepatojugular reflux, hepato jugular reflux, abdominojugular reflux, hjr > jugular venous pressure
bruit > blood vessel
foot pulses, pedal pulses, peripheral pulses, dorsalis pedis, posterior tibial pulse, dp pulse, distal pulses, pulse status > foot, peripheral arterial disease, diabetic foot check
ST elevation, st segment elevation > ecg
ST depression, st segment depression > ecg
T wave inversion, twi, inverted t waves, negative t waves, t wave negativity > ecg
cardiomegaly, enlarged heart > heart = an enlarged heart
diastolic dysfunction, impaired relaxation, relaxation disorder > echocardiogram, ejection fraction, heart
pump function, contractility, lv function > ejection fraction, echocardiogram
wall motion abnormality, hypokinesis, hypokinesia, akinesis, rwma, hypokinetic, akinetic, akinesia, wall motion disorder > echocardiogram, ejection fraction, heart, left ventricle
fluid overload, volume overload, fluid retention, fluid overloaded, volume overloaded, hypervolaemia, hypervolaemic, overhydration, pulmonary congestion, pulmonary venous congestion, ?too much fluid, ?overloaded > oedema, fluid balance
ischaemia, hypoperfusion, reduced perfusion, perfusion defect, ?ischaemic = too little blood supply
rapid ventricular response, rvr, fast ventricular response, rapid ventricular rate > atrial fibrillation
Q waves, q wave > ecg
axis deviation > ecg
left atrial enlargement, dilated left atrium, la dilatation, enlarged left atrium, la enlargement, atrial dilatation > echocardiogram
right heart strain, rv strain > right ventricle
apex beat, pmi > heart
pericardial rub, friction rub
normotensive > blood pressure
euvolaemic, euvolaemia > fluid balance
hypovolaemia, hypovolaemic > fluid balance
valve vegetation, vegetation > endocarditis, heart valve
late gadolinium enhancement, lge, late enhancement > cardiac mri
repolarisation abnormality, repolarisation disorder, st changes, st t changes, t wave changes > ecg
paravalvular leak > prosthetic heart valve
defibrillator shock, icd shock, icd discharge, icd therapy, inappropriate shock > implantable defibrillator
ventricular dilatation, dilated left ventricle, lv dilatation, dilated lv, rv dilatation, dilated right ventricle < dilatation > echocardiogram
# test < investigation
heart test, cardiac test, cardiac investigation, cardiac workup, cardiac work up, cardiac diagnostics, ?heart investigation, ?heart check > heart
 ECG, ekg, electrocardiogram, heart tracing, heart trace, electrocardiography, electrocardiographic, 12 lead, twelve lead, rhythm strip = a heart tracing
  Holter monitor, holter, 24 hour tape, ambulatory ecg, event monitor, heart monitor, zio patch, long term ecg, 24 hour ecg, 24 h ecg, 48 hour tape, 72 hour tape, 7 day ecg, cardiac monitor, telemetry, event recorder, patch monitor, rhythm monitoring, heart monitoring, kardia > arrhythmia, palpitations
 echocardiogram, echo, echocardiography, tte, heart scan, heart ultrasound, echocardiographic, echocardiographically, cardiac ultrasound < ultrasound > ejection fraction = an ultrasound scan of the heart
  transoesophageal echocardiogram, TOE, TEE, transoesophageal echo, transoesophageal echocardiography > endocarditis
  bubble study, bubble echo, bubble contrast echo, agitated saline > patent foramen ovale
 stress test, exercise tolerance test, exercise ecg, treadmill test, stress echo, exercise test, exercise stress test, cardiac stress test, ett, ergometry, stress ecg, stress echocardiography, stress echocardiogram, dobutamine stress, bruce protocol, ischaemia testing, bicycle ergometry, ergometric > ischaemic heart disease
 myocardial perfusion scan, nuclear stress test, myocardial perfusion imaging, nuclear study, nuclear stress, perfusion imaging, myocardial scintigraphy, mps scan, lexiscan, myoview < nuclear medicine scan, stress test
 coronary angiogram, coronary angiography, cardiac catheterisation, cardiac cath, heart cath, left heart catheterisation, ?cath, ?angio, cardiac catheter, coronary catheterisation, heart catheterisation, heart catheter, left heart cath, lhc, cardiac angiogram, heart angiogram < angiogram > coronary artery, ischaemic heart disease
 CT coronary angiogram, ctca, ccta, calcium score, coronary ct, cardiac ct, coronary cta, coronary calcium, agatston, cac score, ct coronary angiography < ct scan > coronary artery, ischaemic heart disease
 cardiac MRI, cmr, heart mri, cardio mri, mri heart, mri of the heart, cardiac magnetic resonance, stress mri < mri > cardiomyopathy, myocarditis
 electrophysiology study, ep study, electrophysiological study, electrophysiological examination > arrhythmia
 tilt test, tilt table test, tilt table > syncope, postural tachycardia syndrome
 right heart catheterisation, swan ganz, rhc > pulmonary hypertension
 cardiopulmonary exercise test, cpet, cpex, spiroergometry, vo2 max, peak vo2 > exercise tolerance
QT interval, qtc, qt > ecg
ankle-brachial index, abpi, abi, ankle brachial pressure index > peripheral arterial disease
cardiovascular risk score, qrisk, qrisk2, qrisk3, framingham, ascvd risk, cardiovascular risk, cvd risk, score2, 10 year risk, ten year risk, pooled cohort, ?heart risk > cardiovascular risk factor
CHA2DS2-VASc, chadsvasc, chads vasc, chads2, stroke risk, cha2ds2, cha2ds2vasc, chads2vasc, chads > atrial fibrillation
HAS-BLED, hasbled, orbit score, ?bleeding risk
Wells score > venous thromboembolism
NYHA class, nyha, new york heart association, ?heart failure class, ?functional class > heart failure, breathlessness
# procedure
heart surgery, cardiac surgery, heart operation, open heart surgery, sternotomy, cardiothoracic surgery, ?heart op < surgery, cardiac procedure > heart
 coronary artery bypass graft, cabg, heart bypass, coronary bypass, coronary artery bypass, triple bypass, ?bypass, aortocoronary bypass, coronary bypass surgery, acb, acvb, quadruple bypass, double bypass, LIMA, cardiac bypass, ?revascularisation, ?coronary revascularisation, myocardial revascularisation, aortocoronary venous bypass, cabgx2, cabgx3, cabgx4, opcab, midcab > ischaemic heart disease, coronary artery = a heart bypass
 valve replacement, valve surgery, valve operation, ?new valve > heart valve, valve disease
  aortic valve replacement, avr, savr > aortic valve, aortic stenosis
  transcatheter aortic valve implantation, tavi, tavr, transcatheter aortic valve replacement < aortic valve replacement > aortic valve
  mitral valve replacement, mvr > mitral valve
  pulmonary valve replacement, ross procedure > pulmonary valve
  tricuspid valve repair, tricuspid annuloplasty, triclip > tricuspid valve
 mitral valve repair, mitraclip, mitral valve reconstruction, mitral annuloplasty, mitral clip, edge to edge repair > mitral valve, mitral regurgitation, valve disease, valve replacement
 septal defect closure, pfo closure, asd closure, vsd repair, pfo occluder, amplatzer > patent foramen ovale, atrial septal defect, ventricular septal defect
 aortic root replacement, bentall > aorta
 septal myectomy, septal ablation > hypertrophic cardiomyopathy
 Fontan procedure, fontan
 pericardial window, pericardiectomy > pericardium
angioplasty, revascularisation, balloon angioplasty, balloon dilatation, recanalisation, atherectomy, rotablation, drug coated balloon, revascularised, recanalised, percutaneous transluminal angioplasty > blood vessel
 percutaneous coronary intervention, pci, ppci, ptca, coronary angioplasty, coronary intervention, coronary stenting, coronary revascularisation < cardiac procedure > coronary stent, ischaemic heart disease, heart, myocardial infarction, coronary artery = opening a heart artery with a stent
cardioversion, dccv, cardioverted, ?shocked, ?shocked back, electrocardioversion, dc shock < cardiac procedure > arrhythmia, heart, atrial fibrillation, atrial flutter = resetting the heart rhythm
ablation, ablated
 cardiac ablation, catheter ablation, flutter ablation, isthmus ablation, cti ablation, av node ablation, slow pathway ablation, vt ablation, ?heart ablation < cardiac procedure > arrhythmia, heart
  pulmonary vein isolation, pvi, cryoballoon, pulmonary vein ablation > atrial fibrillation
thrombolysis, thrombolysed, clot busting, lysis therapy, systemic lysis, fibrinolysis, thrombolytic therapy, ?lysis > blood clot, ischaemic stroke
thrombectomy, embolectomy, clot retrieval, thrombus aspiration, ?clot removal, ?clot removed > blood clot, ischaemic stroke
embolisation, coiling, embolised, coil embolisation, ?coiled
pericardiocentesis, pericardial puncture, pericardial drain, pericardial drainage < cardiac procedure, drainage > pericardial effusion, cardiac tamponade, heart, pericardium
cardiac rehabilitation, cardiac rehab < rehabilitation > heart
vascular surgery < surgery > blood vessel
 carotid endarterectomy, endarterectomy, carotid surgery, thromboendarterectomy, carotid tea < neck surgery > carotid artery, carotid stenosis
 aneurysm repair, evar, aaa repair, tevar, fevar, stent graft, endograft, aortic graft, aortic repair, aortic prosthesis, endovascular repair > aortic aneurysm, aorta
 femoropopliteal bypass, fem pop bypass, leg bypass, femoral bypass, femorodistal bypass, peripheral bypass > peripheral arterial disease
 varicose vein surgery, vein stripping, sclerotherapy, evla, endovenous ablation, endovenous laser, phlebectomy, crossectomy > varicose veins
left atrial appendage closure, watchman, laa closure, laa occlusion, laao, laa occluder, appendage occlusion < cardiac procedure > atrial fibrillation, heart
valvuloplasty, valvotomy < cardiac procedure > heart valve
cardiopulmonary bypass, heart lung machine, extracorporeal circulation > heart surgery
intra-aortic balloon pump, iabp, impella
vagal manoeuvre, valsalva, carotid sinus massage > supraventricular tachycardia
endomyocardial biopsy, myocardial biopsy, heart biopsy, cardiac biopsy < biopsy > heart, myocarditis
renal denervation > hypertension
temporary pacing, temporary pacemaker, pacing wire, transcutaneous pacing > pacemaker, heart
lymphatic drainage, lymph drainage > lymphoedema
# device
stent, stented, stenting, stent implantation < implant
 coronary stent, drug eluting stent, DES, cardiac stent, heart stent, bare metal stent, des implantation > coronary artery, heart
 carotid stent, carotid stenting > carotid stenosis, carotid artery
 iliac stent
 pancreatic stent > pancreas
 colonic stent > colon
 airway stent, bronchial stent, tracheal stent > airway
cardiac device, heart device, cardiac implant, cied, generator change, box change < implant > heart
 pacemaker, permanent pacemaker, pacer, pace maker, dddr, vvi, vvir, micra, PPM
 implantable defibrillator, icd, aicd, defibrillator, implantable cardioverter defibrillator, implanted defibrillator, ?defib
 cardiac resynchronisation therapy, crt d, crt p, biventricular pacemaker, biventricular pacing, resynchronisation, crtd, crtp
 loop recorder, ilr, reveal device, linq, implantable cardiac monitor
 ventricular assist device, lvad, heartmate, vad implantation, rvad, bivad, artificial heart
prosthetic heart valve, artificial valve, prosthetic valve, tissue valve, bioprosthetic valve, bioprosthesis, valve prosthesis, biological valve, porcine valve, bovine valve, replacement valve < implant > valve replacement, heart valve
 mechanical heart valve, mechanical valve, metallic valve, metal valve, mechanical mitral valve, mechanical aortic valve, mechanical prosthesis, mechanical avr, mechanical mvr, st jude valve, on x valve
vena cava filter, ivc filter < implant > vein, blood clot, vena cava
compression stockings, compression hosiery, compression bandaging, ted stockings, compression therapy, compression socks, support stockings, compression garment, compression sleeve, compression bandage, anti embolism stockings, ?stockings > leg
wearable defibrillator, lifevest, life vest
# test
PR interval > ecg, heart block
QRS duration, qrs > ecg, bundle branch block
valve gradient, mean gradient, peak gradient > valve disease
pulmonary artery pressure, pasp, rvsp, spap, mpap, pulmonary pressure > pulmonary hypertension
fractional flow reserve, ffr > coronary angiogram
device check, pacemaker check, device interrogation, icd interrogation, icd check, pacing check > cardiac device
GRACE score, timi score, heart score > acute coronary syndrome
cardiac output
TAPSE > right ventricle
global longitudinal strain, gls > echocardiogram
left ventricular diameter, lvedd, lvidd > echocardiogram, left ventricle
septal thickness, ivsd > echocardiogram
CCS class, canadian cardiovascular society > angina
EHRA class, ehra > atrial fibrillation
Killip class, killip > myocardial infarction
Fontaine stage, fontaine, rutherford > peripheral arterial disease
pulmonary embolism severity index, pesi, spesi > pulmonary embolism
Duke criteria > endocarditis
toe pressure, toe brachial index > peripheral arterial disease
valve area, aortic valve area, valve opening area, AVA # > valve disease
peak velocity, vmax > valve disease
wedge pressure, pcwp > right heart catheterisation
cardiac index > cardiac output
stroke volume > cardiac output
left ventricular end-systolic diameter, lvesd > echocardiogram
# topic
rate control, rate controlled, frequency control, heart rate control > atrial fibrillation
rhythm control > atrial fibrillation
stroke prevention, stroke prophylaxis
secondary prevention
primary prevention
`;
