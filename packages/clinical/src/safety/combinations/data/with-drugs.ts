/**
 * Model-written; not reviewed by a clinician.
 *
 * drugs | with | gravity | what it risks | what shows it to be managed
 *
 * A comma means "or", and + means "and". A name is an ingredient, class, brand or group
 * (groups.ts), a concept of the vocabulary, or a condition of implied-conditions.ts. A limit after a
 * drug is its daily dose in mg. The gravities are explained in ../rules.ts.
 */
export const WITH_DRUGS = `
anticoagulant | nsaid | serious | major bleeding
oral anticoagulant | oral anticoagulant | serious | major bleeding from double anticoagulation
direct oral anticoagulant | heparin product, fondaparinux | serious | major bleeding from double anticoagulation
oral anticoagulant | aspirin, prasugrel, ticagrelor | new | major bleeding
oral anticoagulant | clopidogrel | new | major bleeding | percutaneous coronary intervention
oral anticoagulant | thrombolytic | serious | major bleeding
vitamin k antagonist | miconazole | never | a steep rise in INR, even from the gel
vitamin k antagonist | metronidazole, tinidazole, fluconazole, voriconazole, itraconazole, ketoconazole, sulfamethoxazole, clarithromycin, erythromycin, ciprofloxacin, levofloxacin, moxifloxacin, ofloxacin, amiodarone, fluoropyrimidine | serious | a steep rise in INR, and bleeding | inr
vitamin k antagonist | trimethoprim, doxycycline, azithromycin, fibrate, tamoxifen, leflunomide, disulfiram, cimetidine, glucosamine, dronedarone, propafenone, fluvoxamine, danazol, posaconazole, ritonavir | new | a rise in INR | inr
vitamin k antagonist | dicloxacillin, nafcillin, griseofulvin, barbiturate, bosentan | new | a fall in INR, and clots | inr
vitamin k antagonist | enzyme inducer | serious | a fall in INR, and clots | inr
direct oral anticoagulant, ticagrelor | enzyme inducer | serious | loss of protection against clots
direct oral anticoagulant | itraconazole, ketoconazole, voriconazole, posaconazole, ritonavir, cobicistat | serious | raised anticoagulant levels, and bleeding
dabigatran | verapamil | new | raised dabigatran levels, and bleeding
dabigatran | dronedarone, ciclosporin, tacrolimus | serious | raised dabigatran levels, and bleeding
rivaroxaban | dronedarone | serious | raised rivaroxaban levels, and bleeding
ticagrelor | strong cyp3a4 inhibitor | serious | raised ticagrelor levels, and bleeding
clopidogrel | omeprazole, esomeprazole | new | a weaker antiplatelet effect
p2y12 inhibitor | nsaid | new | gastrointestinal bleeding | proton pump inhibitor
nsaid | nsaid | new | bleeding and kidney injury
nsaid | aspirin, serotonin reuptake blocker, systemic corticosteroid | minor | gastrointestinal bleeding | proton pump inhibitor
nsaid | renin-angiotensin blocker + diuretic | new | acute kidney injury | kidney function
nsaid | calcineurin inhibitor | new | kidney injury
tranexamic acid | combined hormonal contraceptive | new | thrombosis
methotrexate | trimethoprim, sulfamethoxazole | never | bone marrow failure
methotrexate | probenecid, acitretin | serious | methotrexate toxicity
methotrexate | nsaid, aspirin>325 | new | methotrexate toxicity | full blood count, kidney function
methotrexate | phenytoin, dapsone, pyrimethamine | new | bone marrow failure | full blood count
thiopurine | allopurinol, febuxostat | serious | bone marrow failure
lithium | nsaid, thiazide, loop diuretic, renin-angiotensin blocker | serious | lithium toxicity | lithium level
lithium | metronidazole, potassium-sparing diuretic | new | lithium toxicity | lithium level
digoxin | amiodarone, dronedarone, verapamil, quinidine, propafenone, clarithromycin, erythromycin, itraconazole, ciclosporin | new | digoxin toxicity | digoxin level
theophylline, aminophylline | ciprofloxacin, norfloxacin, clarithromycin, erythromycin, fluvoxamine, cimetidine | serious | theophylline toxicity, with seizures and arrhythmia | theophylline level
carbamazepine | strong cyp3a4 inhibitor, fluconazole, rate-limiting calcium blocker, isoniazid | new | carbamazepine toxicity | carbamazepine level
phenytoin | fluconazole, miconazole, voriconazole, amiodarone, trimethoprim, isoniazid, cimetidine, fluoropyrimidine | new | phenytoin toxicity | phenytoin level
valproate | carbapenem | never | a sudden fall in valproate levels, and seizures
lamotrigine | valproate | new | raised lamotrigine levels, and severe rash | lamotrigine<26
lamotrigine | combined hormonal contraceptive | new | lower lamotrigine levels, and seizures
clozapine | ciprofloxacin, fluvoxamine, erythromycin, clarithromycin | serious | clozapine toxicity | clozapine level
clozapine | carbamazepine, sulfamethoxazole, carbimazole, chemotherapy | serious | agranulocytosis
tizanidine, agomelatine, duloxetine | ciprofloxacin, fluvoxamine | serious | dangerously high drug levels
calcineurin inhibitor, sirolimus, everolimus | strong cyp3a4 inhibitor, fluconazole, rate-limiting calcium blocker | serious | toxic immunosuppressant levels | tacrolimus level, ciclosporin level
calcineurin inhibitor, sirolimus, everolimus | enzyme inducer | serious | low immunosuppressant levels, and rejection | tacrolimus level, ciclosporin level
colchicine | strong cyp3a4 inhibitor, ciclosporin | never | colchicine toxicity, which can be fatal
colchicine | rate-limiting calcium blocker | new | colchicine toxicity
simvastatin, lovastatin | strong cyp3a4 inhibitor, gemfibrozil, ciclosporin | never | rhabdomyolysis
atorvastatin | clarithromycin, itraconazole, posaconazole, ritonavir, cobicistat, ciclosporin | new | myopathy and rhabdomyolysis
simvastatin, lovastatin | amiodarone, dronedarone, rate-limiting calcium blocker | new | myopathy and rhabdomyolysis | simvastatin<21, lovastatin<21
simvastatin, lovastatin | fluconazole, miconazole, danazol | new | myopathy and rhabdomyolysis
simvastatin>40 | amlodipine, ranolazine, ticagrelor, amiodarone, rate-limiting calcium blocker | serious | myopathy and rhabdomyolysis
statin | gemfibrozil | serious | rhabdomyolysis
statin | sodium fusidate | serious | rhabdomyolysis, which can be fatal
simvastatin, lovastatin, atorvastatin | glecaprevir | serious | rhabdomyolysis
rosuvastatin | ciclosporin | serious | rhabdomyolysis
quetiapine, lurasidone, pimozide, ivabradine, eplerenone, ranolazine, dronedarone, domperidone, ergot, alfuzosin, triazolam, finerenone, lercanidipine, eletriptan, naloxegol, tolvaptan, silodosin, avanafil, suvorexant, mavacamten, voclosporin | strong cyp3a4 inhibitor | serious | dangerously high drug levels
fentanyl, oxycodone, methadone, midazolam, alprazolam | strong cyp3a4 inhibitor | new | deep sedation and respiratory depression
ibrutinib, venetoclax, vincristine | strong cyp3a4 inhibitor | serious | dangerously high drug levels
amiodarone, flecainide, propafenone, salmeterol, pde5 inhibitor | ritonavir, cobicistat | serious | dangerously high drug levels
fluticasone, budesonide, triamcinolone, nasal fluticasone | ritonavir, cobicistat | new | Cushing's syndrome and adrenal suppression
antiretroviral, kinase inhibitor, methadone, clozapine | enzyme inducer | new | treatment failure
dolutegravir, sofosbuvir, glecaprevir, voriconazole, itraconazole, posaconazole, ritonavir, isavuconazole, praziquantel, ranolazine, dronedarone, venetoclax, quetiapine, lurasidone | enzyme inducer | new | treatment failure
rilpivirine, atazanavir | proton pump inhibitor | serious | failure of HIV treatment
dasatinib, erlotinib, gefitinib, pazopanib, velpatasvir | proton pump inhibitor | new | treatment failure
oral contraceptive or implant | enzyme inducer, topiramate, oxcarbazepine, eslicarbazepine, modafinil, efavirenz, nevirapine, griseofulvin, bosentan | serious | contraceptive failure | intrauterine device, medroxyprogesterone
oestrogen | aromatase inhibitor, tamoxifen, fulvestrant | serious | growth or return of the cancer
tamoxifen | paroxetine, fluoxetine, bupropion | serious | loss of tamoxifen's effect against cancer
nitrate, nicorandil, riociguat, molsidomine | pde5 inhibitor | never | profound hypotension
beta blocker | verapamil | serious | heart block and asystole
beta blocker | diltiazem | new | bradycardia and heart block
amiodarone | sofosbuvir | serious | severe bradycardia and heart block
amiodarone, dronedarone, flecainide, disopyramide | verapamil | new | heart block and heart failure
ivabradine | rate-limiting calcium blocker | serious | severe bradycardia
non-selective beta blocker | salbutamol, terbutaline, salmeterol, formoterol, vilanterol | new | severe bronchospasm
beta blocker | beta blocker | new | bradycardia and heart block
ace inhibitor | sacubitril | never | angioedema
renin-angiotensin blocker | renin-angiotensin blocker | new | hyperkalaemia and kidney injury
potassium-sparing diuretic | potassium chloride, potassium citrate, potassium-sparing diuretic | serious | hyperkalaemia | potassium
potassium-sparing diuretic | trimethoprim | serious | hyperkalaemia | potassium
renin-angiotensin blocker | sulfamethoxazole, potassium chloride, potassium citrate, amiloride, triamterene | new | hyperkalaemia | potassium
renin-angiotensin blocker | trimethoprim + chronic kidney disease, trimethoprim + egfr<60, trimethoprim + age>74 | new | hyperkalaemia | potassium
renin-angiotensin blocker | aldosterone antagonist + egfr<45 | new | hyperkalaemia | potassium
renin-angiotensin blocker | trimethoprim, aldosterone antagonist | minor | hyperkalaemia | potassium
irreversible or reversible maoi | serotonin reuptake blocker, tricyclic antidepressant, mirtazapine, trazodone, bupropion, buspirone, tramadol, tapentadol, pethidine, methadone, dextromethorphan, st john's wort, cyclobenzaprine, dapoxetine, carbamazepine, sumatriptan, rizatriptan, zolmitriptan, irreversible or reversible maoi, mao-b inhibitor | never | serotonin syndrome
irreversible or reversible maoi | stimulant, phenylephrine, atomoxetine, levodopa, tetrabenazine, reboxetine | never | a hypertensive crisis
mao-b inhibitor | pethidine, tramadol, tapentadol, methadone, cyclobenzaprine, bupropion, dextromethorphan, fluoxetine, fluvoxamine, snri, st john's wort | serious | serotonin syndrome
serotonin reuptake blocker | tramadol, pethidine, tapentadol, st john's wort, serotonin reuptake blocker, mao-b inhibitor | new | serotonin syndrome
tramadol | bupropion | new | seizures
tramadol, pethidine | st john's wort | new | serotonin syndrome
fluoxetine, paroxetine | dextromethorphan | new | serotonin syndrome
triptan | ergot | never | severe vasospasm
strong qt prolonger | strong qt prolonger, qt prolonger, ciprofloxacin | serious | QT prolongation and torsades de pointes | ecg
citalopram, escitalopram, domperidone, haloperidol | qt prolonger | new | QT prolongation and torsades de pointes | ecg
sotalol, dofetilide | thiazide, loop diuretic | new | torsades de pointes from low potassium | potassium
strong opioid | benzodiazepine, z-drug, barbiturate, carisoprodol, sodium oxybate | new | respiratory depression | midazolam, palliative care
methadone | gabapentinoid | new | respiratory depression
opioid | benzodiazepine + other sedative | new | respiratory depression
opioid | benzodiazepine, gabapentinoid | minor | sedation and respiratory depression
opioid | naltrexone, nalmefene | never | sudden opioid withdrawal, and loss of pain relief
buprenorphine | methadone | new | sudden opioid withdrawal
paracetamol | paracetamol | new | a paracetamol overdose
sulfonylurea | miconazole, fluconazole, sulfamethoxazole, clarithromycin, levofloxacin | new | severe hypoglycaemia | glucose
repaglinide | gemfibrozil, clopidogrel | serious | severe hypoglycaemia
systemic retinoid | tetracycline antibiotic | never | intracranial hypertension
disulfiram | nitroimidazole | serious | psychosis and confusion
fluoroquinolone | systemic corticosteroid | new | tendon rupture
aminoglycoside | loop diuretic, cisplatin, amphotericin | minor | kidney and hearing damage | kidney function
levodopa, ropinirole, pramipexole, rotigotine | dopamine blocker | serious | severe worsening of parkinsonism
pyridostigmine | fluoroquinolone, aminoglycoside | new | a myasthenic crisis
cholinesterase inhibitor | oxybutynin, tricyclic antidepressant | new | dangerous anticholinergic effects
selegiline, rasagiline | stimulant | new | a hypertensive crisis
desmopressin | thiazide, loop diuretic | new | severe hyponatraemia | sodium
apomorphine | ondansetron | never | profound hypotension
dofetilide | trimethoprim, verapamil, thiazide, cimetidine, ketoconazole, prochlorperazine, dolutegravir | never | torsades de pointes
ganciclovir, valganciclovir | zidovudine | serious | bone marrow failure
adenosine | dipyridamole | serious | prolonged heart block
fluoropyrimidine | brivudine | never | fatal toxicity
ramelteon, pirfenidone | fluvoxamine | serious | dangerously high drug levels
pimozide, thioridazine | ssri | serious | QT prolongation and torsades de pointes
theophylline, aminophylline | enzyme inducer | new | loss of asthma control | theophylline level
thiopurine | ribavirin | serious | bone marrow failure
thiopurine | trimethoprim>399 | new | bone marrow failure | full blood count, pneumocystis prophylaxis, transplant
calcineurin inhibitor | potassium-sparing diuretic | new | hyperkalaemia | potassium
basal insulin | basal insulin | new | severe hypoglycaemia
sulfonylurea | sulfonylurea | new | severe hypoglycaemia
sildenafil>99 | doxazosin, prazosin, terazosin | new | profound hypotension
enzyme inducer | Levonelle<2 | new | contraceptive failure
methotrexate | nitrous oxide | new | methotrexate toxicity
tnf inhibitor, jak inhibitor | tnf inhibitor, jak inhibitor, anakinra, abatacept, tocilizumab | new | serious infection
p2y12 inhibitor | p2y12 inhibitor | new | major bleeding
low molecular weight heparin | low molecular weight heparin, fondaparinux | new | major bleeding from double anticoagulation
verapamil | diltiazem, dantrolene | serious | heart block and cardiovascular collapse
fingolimod | beta blocker, rate-limiting calcium blocker, amiodarone | new | severe bradycardia and heart block
sodium oxybate | benzodiazepine, z-drug, barbiturate, opioid | serious | respiratory depression
ceftriaxone | calcium gluconate + age<0.1 | never | fatal precipitates in the lungs and kidneys
ciclosporin | bosentan, aliskiren, pitavastatin | serious | dangerously high drug levels
ethinylestradiol | glecaprevir | serious | liver injury
aminoglycoside | aminoglycoside, colistin | new | kidney and hearing damage
live vaccine | immune suppression | serious | infection from the vaccine
live vaccine | systemic corticosteroid | new | infection from the vaccine | prednisolone<11, prednisone<11
`;
