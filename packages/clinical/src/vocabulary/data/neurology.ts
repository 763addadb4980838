export const NEUROLOGY = `
# condition, major-event
cerebrovascular disease < cardiovascular disease > brain
 stroke, cva, cerebrovascular accident > brain
  ischaemic stroke, cerebral infarct, cerebral infarction, lacunar infarct, lacunar stroke, mca infarct, cerebellar infarct, embolic stroke = a stroke caused by a clot
  haemorrhagic stroke, intracerebral haemorrhage, ich < intracranial haemorrhage = a stroke caused by a bleed
 transient ischaemic attack, TIA, mini stroke, ministroke = a mini-stroke
 amaurosis fugax
 carotid dissection, vertebral artery dissection
intracranial haemorrhage, brain bleed, bleed on the brain, brain haemorrhage, intracranial bleed < bleeding > brain = a bleed in the head
 subarachnoid haemorrhage, sah
 subdural haematoma, sdh, subdural, subdural haemorrhage
 extradural haematoma, epidural haematoma
meningitis < infection > lumbar puncture
 bacterial meningitis
 viral meningitis, aseptic meningitis
encephalitis > brain
 autoimmune encephalitis, limbic encephalitis
brain abscess, cerebral abscess < abscess > brain
Guillain-Barre syndrome, guillain barre, gbs
transverse myelitis > spinal cord
optic neuritis > optic nerve
cauda equina syndrome, cauda equina, CES > spine
spinal cord compression, cord compression, mscc > spinal cord
seizure, convulsion, fitting episode, ?fits, ?a fit, ?last fit, ?first fit, ?recent fit, had a fit, postictal, post ictal > epilepsy = a fit
 tonic-clonic seizure, tonic clonic, grand mal, gtcs
 focal seizure, partial seizure
 absence seizure, petit mal
 status epilepticus
 febrile convulsion, febrile seizure
encephalopathy > brain
 Wernicke's encephalopathy, wernicke > thiamine deficiency
 hypoxic brain injury, anoxic brain injury, hypoxic ischaemic encephalopathy
 posterior reversible encephalopathy syndrome
transient global amnesia
coma, comatose
progressive multifocal leukoencephalopathy, pml > jc virus
autonomic dysreflexia > spinal cord injury
myasthenic crisis > myasthenia gravis
osmotic demyelination, central pontine myelinolysis
cervical artery dissection, carotid dissection, carotid artery dissection, vertebral artery dissection, vertebral dissection = a tear in a neck artery
# condition, long-term
epilepsy, epileptic, seizure disorder > seizure
 temporal lobe epilepsy
 juvenile myoclonic epilepsy, jme
 Dravet syndrome, dravet
 Lennox-Gastaut syndrome, lennox gastaut
functional neurological disorder, fnd, conversion disorder
 non-epileptic attacks, nead, pnes, dissociative seizures, non epileptic seizures
migraine, migrainous < headache
 migraine with aura, migraine and aura, migraine aura, migraine with visual aura, migraines with aura, migraines with visual aura, migraine with typical aura, migraine with sensory aura, classical migraine, focal migraine
 migraine without aura
 hemiplegic migraine
 vestibular migraine
 chronic migraine
 menstrual migraine
cluster headache < headache
medication-overuse headache < headache
trigeminal neuralgia < nerve pain
postherpetic neuralgia, post herpetic neuralgia < nerve pain > shingles
idiopathic intracranial hypertension, iih, benign intracranial hypertension, pseudotumor cerebri
cognitive impairment, cognitive decline, cognitive problem > cognitive test = problems with memory and thinking
 mild cognitive impairment, mci
 dementia, major neurocognitive disorder
  Alzheimer's disease, alzheimer, alzheimer's dementia
  vascular dementia
  Lewy body dementia, dementia with lewy bodies, dlb
  frontotemporal dementia, ftd
  mixed dementia
  primary progressive aphasia
  Creutzfeldt-Jakob disease, cjd
 Korsakoff syndrome, korsakoff
small vessel disease, white matter changes, microvascular ischaemic changes > brain
movement disorder
 parkinsonism, parkinsonian
  Parkinson's disease, parkinson's
  progressive supranuclear palsy, psp
  multiple system atrophy
  corticobasal degeneration
 essential tremor < tremor
 dystonia, torticollis
 dyskinesia, tardive dyskinesia
 akathisia
 Huntington's disease, huntington's, chorea < genetic condition
 Tourette syndrome, tourette, tic disorder, tics
 restless legs syndrome, restless legs, rls
 hemifacial spasm, blepharospasm
multiple sclerosis, MS, rrms, spms, ppms, demyelination
neuromyelitis optica, nmosd
motor neurone disease, mnd, ALS, amyotrophic lateral sclerosis, motor neuron disease
myasthenia gravis, myasthenia < autoimmune disease
myopathy > muscle
 muscular dystrophy, duchenne, myotonic dystrophy < genetic condition
spinal muscular atrophy < genetic condition
neuropathy, nerve damage > nerve = nerve damage
 peripheral neuropathy, polyneuropathy
  diabetic neuropathy, diabetic peripheral neuropathy < diabetic complication
  Charcot-Marie-Tooth disease, charcot marie tooth < genetic condition
  chronic inflammatory demyelinating polyneuropathy, cidp
  small fibre neuropathy
 autonomic neuropathy, dysautonomia
 mononeuritis multiplex
complex regional pain syndrome, crps < chronic pain
spinal cord injury, paraplegia, tetraplegia, quadriplegia, paraplegic > spinal cord
myelopathy, cervical myelopathy > spinal cord
syringomyelia, syrinx > spinal cord
Chiari malformation, chiari
hydrocephalus, normal pressure hydrocephalus, nph > brain
arteriovenous malformation, avm, cavernoma
narcolepsy, cataplexy
REM sleep behaviour disorder, parasomnia, sleepwalking
cervicogenic headache < headache
occipital neuralgia < nerve pain
hemicrania continua, paroxysmal hemicrania < headache
cerebral amyloid angiopathy < cerebrovascular disease
CADASIL < cerebrovascular disease, genetic condition
moyamoya disease, moyamoya < cerebrovascular disease
spinocerebellar ataxia < genetic condition
hereditary spastic paraplegia < genetic condition
Lambert-Eaton syndrome, lambert eaton
post-polio syndrome > polio
phantom limb pain < nerve pain > amputation
idiopathic hypersomnia, hypersomnia
arachnoid cyst < cyst > brain
# condition
trapped nerve, pinched nerve, nerve entrapment, nerve compression > nerve
 carpal tunnel syndrome, carpal tunnel, CTS > wrist
 cubital tunnel syndrome, ulnar neuropathy > elbow
 meralgia paraesthetica
 radiculopathy, nerve root compression, radicular pain > spine
  sciatica, lumbar radiculopathy > low back pain
  cervical radiculopathy > neck pain
 tarsal tunnel syndrome > ankle
Horner's syndrome
raised intracranial pressure, raised icp, cerebral oedema > brain
cranial nerve palsy, third nerve palsy, sixth nerve palsy, fourth nerve palsy > nerve
brachial plexus injury, brachial neuritis, erb's palsy > nerve
peroneal nerve palsy > foot drop
radial nerve palsy, wrist drop > nerve
piriformis syndrome > sciatica
cerebrospinal fluid leak, csf leak, post dural puncture headache, intracranial hypotension
# condition, self-limiting
tension headache, tension type headache < headache
Bell's palsy, facial palsy, facial nerve palsy
delirium, delirious, acute confusion, acute confusional state < confusion = sudden confusion
# test < investigation
EEG, electroencephalogram > epilepsy = a brain wave test
nerve conduction study, ncs, emg, electromyography, nerve conduction > nerve
evoked potentials
lumbar puncture, LP, spinal tap > cerebrospinal fluid
cognitive test, memory test, cognitive assessment, cognitive screen, cognitive testing, cognition, neuropsychological testing, ?cognitive, ?cognitive screening, ?memory score, ?memory screen
 MMSE, mini mental state examination, mini mental
 MoCA, montreal cognitive assessment
 Addenbrooke's cognitive examination, ace iii
 abbreviated mental test, amts, amt #
 6CIT
 GPCOG
 Mini-Cog, clock drawing
 4AT > delirium
# test
NIH stroke scale, nihss > stroke
modified Rankin scale, rankin, mRS > stroke
ABCD2 score, abcd2 > transient ischaemic attack
expanded disability status scale, edss > multiple sclerosis
oligoclonal bands > multiple sclerosis
Parkinson's rating scale, updrs, hoehn and yahr > parkinson's disease
migraine disability score, midas, hit 6 > migraine
headache diary > headache
multiple sleep latency test, mslt > narcolepsy
nerve conduction studies, ?nerve test
# procedure
brain surgery < surgery > brain
 craniotomy, craniectomy, burr hole
 aneurysm clipping > cerebral aneurysm
carpal tunnel release, carpal tunnel decompression, carpal tunnel surgery < surgery > carpal tunnel syndrome
external ventricular drain, evd > hydrocephalus
# device < implant
ventriculoperitoneal shunt, vp shunt, ?shunt > hydrocephalus
neurostimulator
 deep brain stimulator, deep brain stimulation, dbs
 vagus nerve stimulator, vns
 spinal cord stimulator
# symptom
allodynia, hyperalgesia
apraxia
clumsiness, incoordination, poor coordination
drooling, sialorrhoea
personality change, behaviour change
wandering > dementia
sundowning > dementia
freezing of gait, shuffling gait, festination > parkinsonism
phonophobia
sleep paralysis
tongue biting, tongue bite, bitten tongue, bit her tongue, bit his tongue > seizure
# finding
cranial nerves > neurological examination
focal neurology, focal deficit, focal neurological deficit, neurological deficit
pronator drift
Romberg's sign, romberg
Kernig's sign, kernig, brudzinski > meningitis
Tinel's sign, tinel, phalen > carpal tunnel syndrome
Lhermitte's sign, lhermitte
dysmetria, dysdiadochokinesia, past pointing > cerebellum
proprioception, vibration sense
hemineglect, visual neglect > stroke
cerebral atrophy, brain atrophy, hippocampal atrophy > brain
midline shift, mass effect > brain
seizure free, seizure freedom > epilepsy
`;
