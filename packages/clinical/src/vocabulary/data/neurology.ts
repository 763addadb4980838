export const NEUROLOGY = `
# condition, major-event
cerebrovascular disease, cerebrovascular event, cerebral ischaemia < cardiovascular disease, neurological disease > brain
 stroke, cva, cerebrovascular accident, apoplexy, apoplectic insult, cerebral insult, brain attack < cardiovascular event, macrovascular complication > brain
  ischaemic stroke, cerebral infarct, cerebral infarction, lacunar infarct, lacunar stroke, mca infarct, cerebellar infarct, embolic stroke, brain infarct, brain infarction, mca infarction, mca stroke, middle cerebral artery infarction, middle cerebral artery infarct, media infarction, posterior circulation stroke, posterior circulation infarct, pontine infarct, brainstem infarct, brainstem infarction, thalamic infarct, cerebellar infarction, cerebellar stroke, lacunar infarction, cardioembolic stroke, cryptogenic stroke, ischaemic insult, ischaemic cva, esus, laci, paci, taci, poci, territorial infarction, territorial infarct, media infarct, watershed infarct, pca infarct, aca infarct, thalamic infarction, pontine infarction, ischaemic apoplexy, wallenberg syndrome, lateral medullary syndrome < thrombotic event = a stroke caused by a clot
  haemorrhagic stroke, intracerebral haemorrhage, ich, intracerebral bleeding, intracerebral bleed, intraparenchymal haemorrhage, cerebral haemorrhage, intracerebral haematoma, basal ganglia haemorrhage < intracranial haemorrhage = a stroke caused by a bleed
 transient ischaemic attack, TIA, mini stroke, ministroke, transitory ischaemic attack, ?warning stroke < cardiovascular event, macrovascular complication > brain = a mini-stroke
 amaurosis fugax
 carotid dissection, vertebral artery dissection < cervical artery dissection
 large vessel occlusion, lvo, m1 occlusion, mca occlusion, basilar occlusion, basilar artery occlusion, basilar thrombosis < occlusion
intracranial haemorrhage, brain bleed, bleed on the brain, brain haemorrhage, intracranial bleed, intracranial bleeding, cerebral bleeding, bleed in the brain, bleeding in the brain, ?head bleed < bleeding > brain = a bleed in the head
 subarachnoid haemorrhage, sah, subarachnoid bleed, subarachnoid bleeding
 subdural haematoma, sdh, subdural, subdural haemorrhage, subdural bleed, csdh
 extradural haematoma, epidural haematoma
 haemorrhagic transformation > ischaemic stroke
meningitis, meningoencephalitis, meningitic < infection > lumbar puncture, brain, cerebrospinal fluid, meninges
 bacterial meningitis < bacterial infection
 viral meningitis, aseptic meningitis < viral infection
encephalitis, encephalitic > brain, cerebrospinal fluid
 autoimmune encephalitis, limbic encephalitis < autoimmune disease > nmda receptor antibody
brain abscess, cerebral abscess < abscess > brain
Guillain-Barre syndrome, guillain barre, gbs, aidp, miller fisher < autoimmune disease > nerve
transverse myelitis > spinal cord
optic neuritis, retrobulbar neuritis > optic nerve
cauda equina syndrome, cauda equina, CES > spine
spinal cord compression, cord compression, mscc, myelon compression, cord impingement > spinal cord, spine
seizure, convulsion, fitting episode, ?fits, ?a fit, ?last fit, ?first fit, ?recent fit, had a fit, postictal, post ictal, epileptic fit, epileptic attack, seizing, ictal, sz, convulsing, convulsed, cerebral seizure > epilepsy, eeg, seizure free = a fit
 tonic-clonic seizure, tonic clonic, grand mal, gtcs, generalised seizure
 focal seizure, partial seizure, focal aware seizure, focal impaired awareness, jacksonian
 absence seizure, petit mal, staring spell, staring episode, vacant episode
 status epilepticus
 febrile convulsion, febrile seizure, febrile fit, fever fit
encephalopathy, encephalopathic > brain
 Wernicke's encephalopathy, wernicke > thiamine deficiency
 hypoxic brain injury, anoxic brain injury, hypoxic ischaemic encephalopathy
 posterior reversible encephalopathy syndrome
transient global amnesia
coma, comatose < consciousness
progressive multifocal leukoencephalopathy, pml < opportunistic infection > jc virus, brain
autonomic dysreflexia > spinal cord injury
myasthenic crisis > myasthenia gravis
osmotic demyelination, central pontine myelinolysis
cervical artery dissection, carotid artery dissection, vertebral dissection > artery = a tear in a neck artery
cerebral vasospasm, delayed cerebral ischaemia > subarachnoid haemorrhage
brain herniation, uncal herniation, tonsillar herniation > brain
# condition, long-term
functional neurological disorder, fnd, conversion disorder
 non-epileptic attacks, nead, pnes, dissociative seizures, non epileptic seizures, functional seizures, psychogenic seizures, pseudoseizures
migraine, migrainous, migraine headache, migraineur < headache, neurological disease
 migraine with aura, migraine and aura, migraine aura, migraine with visual aura, migraines with aura, migraines with visual aura, migraine with typical aura, migraine with sensory aura, classical migraine, focal migraine
 migraine without aura
 hemiplegic migraine
 vestibular migraine
 chronic migraine
 menstrual migraine
cluster headache, cluster attack < headache
medication-overuse headache, rebound headache, analgesic overuse headache, analgesic headache < headache
trigeminal neuralgia < nerve pain
postherpetic neuralgia, post herpetic neuralgia < nerve pain > shingles
idiopathic intracranial hypertension, iih, benign intracranial hypertension, pseudotumor cerebri > brain, opening pressure, papilloedema
cognitive impairment, cognitive decline, cognitive problem, cognitive deficit, cognitive dysfunction, cognitive disorder, cognitive deterioration, neurocognitive disorder, cognitively impaired, cognitive difficulties > cognitive test = problems with memory and thinking
 mild cognitive impairment, mci
 dementia, major neurocognitive disorder, demented < neurological disease > brain, cognitive test
  Alzheimer's disease, alzheimer, alzheimer's dementia, alzheimer's type dementia
  vascular dementia, multi infarct dementia
  Lewy body dementia, dementia with lewy bodies, dlb
  frontotemporal dementia, ftd
  mixed dementia
  primary progressive aphasia
  Creutzfeldt-Jakob disease, cjd
 Korsakoff syndrome, korsakoff
small vessel disease, white matter changes, microvascular ischaemic changes, cerebral microangiopathy, leukoaraiosis, leukoencephalopathy, white matter disease, white matter lesions, white matter hyperintensities, small vessel ischaemic changes, fazekas, subcortical arteriosclerotic encephalopathy, microangiopathic changes, vascular encephalopathy > brain
neuromyelitis optica, nmosd < autoimmune disease
myasthenia gravis, myasthenia, myasthenic < autoimmune disease, neurological disease > musk antibody
myopathy, muscle disease, muscle disorder, myopathic > muscle, creatine kinase
 muscular dystrophy, duchenne, myotonic dystrophy < genetic condition
 steroid myopathy < steroid side effect
 statin myopathy
spinal muscular atrophy < genetic condition
complex regional pain syndrome, crps < chronic pain
spinal cord injury, paraplegia, tetraplegia, quadriplegia, paraplegic, cord injury, tetraplegic, quadriplegic > spinal cord, spine
myelopathy, cervical myelopathy, myelopathic > spinal cord, spine
syringomyelia, syrinx > spinal cord
Chiari malformation, chiari > brain
hydrocephalus, normal pressure hydrocephalus, nph, ventriculomegaly, ?water on the brain > brain
arteriovenous malformation, avm, cavernoma, vascular malformation, cavernous malformation, dural av fistula
narcolepsy, cataplexy < sleep disorder
REM sleep behaviour disorder, parasomnia, sleepwalking < sleep disorder
cervicogenic headache < headache
occipital neuralgia < nerve pain
hemicrania continua, paroxysmal hemicrania < headache
cerebral amyloid angiopathy < cerebrovascular disease
CADASIL < cerebrovascular disease, genetic condition
moyamoya disease, moyamoya < cerebrovascular disease
spinocerebellar ataxia < genetic condition
hereditary spastic paraplegia < genetic condition
Lambert-Eaton syndrome, lambert eaton < autoimmune disease
post-polio syndrome > polio
phantom limb pain < nerve pain > amputation
idiopathic hypersomnia, hypersomnia < sleep disorder
arachnoid cyst < cyst > brain
neurological disease, neurological condition, neurological disorder, neurological problem, neurologic disease, neurologic condition
 epilepsy, epileptic, seizure disorder > seizure, brain
  temporal lobe epilepsy
  juvenile myoclonic epilepsy, jme
  Dravet syndrome, dravet
  Lennox-Gastaut syndrome, lennox gastaut
  focal epilepsy
  generalised epilepsy
 movement disorder
  parkinsonism, parkinsonian, extrapyramidal symptoms, epse
   Parkinson's disease, parkinson's, morbus parkinson, parkinson syndrome
   progressive supranuclear palsy, psp
   multiple system atrophy
   corticobasal degeneration
  essential tremor, familial tremor, benign tremor < tremor
  dystonia, torticollis
  dyskinesia, tardive dyskinesia < extrapyramidal side effect, motor symptoms
  akathisia < extrapyramidal side effect
  Huntington's disease, huntington's, chorea < genetic condition
  Tourette syndrome, tourette, tic disorder, tics < neurodevelopmental disorder
  restless legs syndrome, restless legs, rls, restless leg, periodic limb movements > leg
  hemifacial spasm, blepharospasm
 multiple sclerosis, MS, rrms, spms, ppms, demyelination, encephalomyelitis disseminata, demyelinating disease, demyelinating lesions, clinically isolated syndrome, demyelinating plaques < autoimmune disease > brain
 motor neurone disease, mnd, ALS, amyotrophic lateral sclerosis, motor neuron disease, lou gehrig's disease
 neuropathy, nerve damage > nerve = nerve damage
  peripheral neuropathy, polyneuropathy, pnp, sensorimotor neuropathy, sensory neuropathy, axonal neuropathy, ?nerve damage in the feet, polyneuropathic > proprioception
   diabetic neuropathy, diabetic peripheral neuropathy, diabetic polyneuropathy, dpn < diabetic complication
   Charcot-Marie-Tooth disease, charcot marie tooth < genetic condition
   chronic inflammatory demyelinating polyneuropathy, cidp < autoimmune disease
   small fibre neuropathy
  autonomic neuropathy, dysautonomia
  mononeuritis multiplex
# condition
trapped nerve, pinched nerve, nerve entrapment, nerve compression > nerve
 carpal tunnel syndrome, carpal tunnel, CTS, median nerve compression, median neuropathy > wrist, median nerve, hand
 cubital tunnel syndrome, ulnar neuropathy, ulnar nerve entrapment, sulcus ulnaris syndrome > elbow, ulnar nerve
 meralgia paraesthetica
 radiculopathy, nerve root compression, radicular pain, radicular syndrome, root compression, nerve root impingement, nerve root irritation, radiculitis > spine
  sciatica, lumbar radiculopathy, sciatic pain, lumboischialgia, ischialgia < back condition > low back pain, lumbar spine
  cervical radiculopathy, cervicobrachialgia, brachialgia > neck pain, cervical spine
 tarsal tunnel syndrome > ankle
Horner's syndrome
raised intracranial pressure, raised icp, cerebral oedema, increased intracranial pressure, elevated intracranial pressure, brain oedema, brain swelling, perifocal oedema, vasogenic oedema > brain
cranial nerve palsy, third nerve palsy, sixth nerve palsy, fourth nerve palsy > nerve
brachial plexus injury, brachial neuritis, erb's palsy > nerve
peroneal nerve palsy > foot drop, nerve
radial nerve palsy, wrist drop > nerve
piriformis syndrome > sciatica
cerebrospinal fluid leak, csf leak, post dural puncture headache, intracranial hypotension
# condition, self-limiting
tension headache, tension type headache < headache
Bell's palsy, facial palsy, facial nerve palsy, facial nerve paresis, facial paralysis > nerve, facial nerve
delirium, delirious, acute confusion, acute confusional state, acutely confused, transitional syndrome, delirant < confusion > confusion = sudden confusion
# test < investigation
cognitive test, memory test, cognitive assessment, cognitive screen, cognitive testing, cognition, neuropsychological testing, ?cognitive, ?cognitive screening, ?memory score, ?memory screen, neuropsychological assessment, neuropsychological examination, neuropsychology, ?dementia test, memory testing, memory assessment, cognitive function, cognitive score, ?cognitively, ?cognitive status, ?cognitive state > orientation
 MMSE, mini mental state examination, mini mental
 MoCA, montreal cognitive assessment
 Addenbrooke's cognitive examination, ace iii, addenbrooke's, ace r, ace 3, mini ace
 abbreviated mental test, amts, amt #
 6CIT
 GPCOG
 Mini-Cog, clock drawing
 4AT > delirium
 SLUMS
 DemTect
 RUDAS
 trail making test
neurological test, neurological investigation, neurological workup, neurological diagnostics
 EEG, electroencephalogram, electroencephalography, ?brain wave test, ?brain waves > epilepsy, brain = a brain wave test
 nerve conduction study, ncs, emg, electromyography, nerve conduction, electroneurography, neurography, electromyogram, ncv, neurophysiology, ?nerve study, ?muscle test, electroneurographic, neurographic > nerve, peripheral neuropathy, carpal tunnel syndrome
  nerve conduction studies, ?nerve test
 evoked potentials, vep, ssep, visual evoked > multiple sclerosis
 lumbar puncture, LP, spinal tap, csf puncture, spinal puncture, liquor puncture, liquor diagnostics, csf diagnostics > cerebrospinal fluid
# test
NIH stroke scale, nihss, ?stroke severity, ?stroke score, ?stroke scale > stroke
modified Rankin scale, rankin, mRS > stroke
ABCD2 score, abcd2 > transient ischaemic attack
expanded disability status scale, edss, ?disability score > multiple sclerosis
oligoclonal bands, ocb > multiple sclerosis
Parkinson's rating scale, updrs, hoehn and yahr > parkinson's disease
migraine disability score, midas, hit 6 > migraine
headache diary > headache
multiple sleep latency test, mslt > narcolepsy
Hunt and Hess grade, hunt and hess, hunt hess, wfns, fisher grade > subarachnoid haemorrhage
TICI grade, tici, mtici > thrombectomy
ASPECTS score > stroke
neurofilament, nfl level
tau protein, phospho tau, p tau, total tau, amyloid beta, beta amyloid > alzheimer's disease
# procedure
brain surgery, brain operation, neurosurgical operation, ?head operation < surgery > brain, ventriculoperitoneal shunt, external ventricular drain, deep brain stimulator
 craniotomy, craniectomy, burr hole, trepanation, hemicraniectomy, cranioplasty, trephination, osteoplastic trepanation
 aneurysm clipping, surgical clipping > cerebral aneurysm
carpal tunnel release, carpal tunnel decompression, carpal tunnel surgery < surgery, hand surgery > carpal tunnel syndrome, wrist
external ventricular drain, evd, ventricular drain, ventricular drainage, ventriculostomy < drainage > hydrocephalus, brain
# device < implant
ventriculoperitoneal shunt, vp shunt, ?shunt, csf shunt, ventriculo peritoneal shunt, ventricular shunt > hydrocephalus, brain
neurostimulator
 deep brain stimulator, deep brain stimulation, dbs > brain, parkinson's disease
 vagus nerve stimulator, vns, vagal nerve stimulator, vagus nerve stimulation > epilepsy
 spinal cord stimulator > spine
# symptom
allodynia, hyperalgesia, hyperaesthesia < sensation
apraxia < neurological symptoms
clumsiness, incoordination, poor coordination, clumsy, coordination problems, fine motor impairment < coordination
drooling, sialorrhoea
personality change, behaviour change, behavioural change, change in personality, change in behaviour, disinhibition, disinhibited, bpsd < behaviour
wandering, wanders, getting lost > dementia
sundowning > dementia
freezing of gait, shuffling gait, festination < motor symptoms > parkinsonism
phonophobia
sleep paralysis
tongue biting, tongue bite, bitten tongue, bit her tongue, bit his tongue > seizure
motor fluctuations, off periods, on off fluctuations < motor symptoms > parkinson's disease
# finding
cranial nerves > neurological examination
focal neurology, focal deficit, focal neurological deficit, neurological deficit, neurologic deficit, focal signs, focal neurological signs, lateralising signs > hemiparesis, limb weakness, facial droop, speech difficulty, visual field defect, numbness, hemineglect
pronator drift
Romberg's sign, romberg
Kernig's sign, kernig, brudzinski > meningitis
Tinel's sign, tinel, phalen > carpal tunnel syndrome
Lhermitte's sign, lhermitte
dysmetria, dysdiadochokinesia, past pointing < coordination > cerebellum
proprioception, vibration sense, pallaesthesia, pallhypaesthesia, joint position sense, vibration perception, vibration sensation, vibratory sense < sensation
hemineglect, visual neglect, hemispatial neglect, visuospatial neglect < neurological symptoms > stroke
cerebral atrophy, brain atrophy, hippocampal atrophy, cortical atrophy, cerebral volume loss, involutional changes, ?brain shrinkage < atrophy > brain
midline shift, mass effect > brain
seizure free, seizure freedom > epilepsy
brain lesion, cerebral lesion, intracranial lesion < lesion > brain
epileptiform activity, epileptiform, spike and wave, spike wave, sharp waves, epilepsy typical potentials, interictal discharges > eeg, epilepsy
gliosis, encephalomalacia, gliotic > brain
pleocytosis > cerebrospinal fluid
microbleeds, microhaemorrhages > brain
# device
intrathecal pump < implant
Ommaya reservoir, ommaya, rickham < implant

# topic
?neurological complication, ?neurological sequelae > stroke, seizure, neuropathy, encephalopathy, delirium, neurotoxicity, focal neurology
?extrapyramidal side effect, ?extrapyramidal effect > parkinsonism, dystonia, rigidity, tremor
`;
