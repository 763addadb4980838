/** What general practice in the UK and the US prescribes most, as ids of the drug table. Model-written. */
export const COMMON_DRUGS = `
  amoxicillin, clavulanic acid, phenoxymethylpenicillin, flucloxacillin, cefalexin, cefdinir, cefuroxime, ceftriaxone, azithromycin, clarithromycin, erythromycin,
  doxycycline, lymecycline, trimethoprim, sulfamethoxazole, nitrofurantoin, ciprofloxacin, levofloxacin, metronidazole, clindamycin, chloramphenicol, mupirocin,
  fusidic acid, aciclovir, valaciclovir, oseltamivir, fluconazole, clotrimazole, ketoconazole, terbinafine, nystatin,
  paracetamol, aspirin, ibuprofen, naproxen, diclofenac, meloxicam, celecoxib, codeine, dihydrocodeine, tramadol, morphine, oxycodone, hydrocodone, buprenorphine,
  fentanyl, lidocaine, gabapentin, pregabalin, baclofen, cyclobenzaprine, methocarbamol, tizanidine, sumatriptan, allopurinol, colchicine, methotrexate,
  hydroxychloroquine, alendronic acid, prednisolone, prednisone, methylprednisolone, dexamethasone, hydrocortisone, betamethasone, clobetasol, clobetasone, triamcinolone,
  ramipril, lisinopril, perindopril, enalapril, losartan, candesartan, valsartan, irbesartan, olmesartan, amlodipine, felodipine, nifedipine, lercanidipine, diltiazem,
  verapamil, atenolol, bisoprolol, metoprolol, carvedilol, propranolol, furosemide, bumetanide, bendroflumethiazide, hydrochlorothiazide, chlortalidone, indapamide,
  spironolactone, doxazosin, hydralazine, clonidine, digoxin, amiodarone, isosorbide mononitrate, glyceryl trinitrate, atorvastatin, simvastatin, rosuvastatin,
  pravastatin, ezetimibe, fenofibrate, clopidogrel, ticagrelor, warfarin, apixaban, rivaroxaban, edoxaban, enoxaparin,
  metformin, gliclazide, glipizide, glimepiride, sitagliptin, linagliptin, pioglitazone, empagliflozin, dapagliflozin, semaglutide, dulaglutide, tirzepatide,
  insulin glargine, levothyroxine, carbimazole, estradiol, ethinylestradiol, progesterone, desogestrel, levonorgestrel, norethisterone, testosterone, folic acid,
  tamsulosin, finasteride, sildenafil, tadalafil, oxybutynin, solifenacin, mirabegron,
  omeprazole, esomeprazole, lansoprazole, pantoprazole, famotidine, ondansetron, metoclopramide, prochlorperazine, cyclizine, loperamide, mebeverine, lactulose, senna,
  salbutamol, salmeterol, formoterol, beclometasone, budesonide, fluticasone, mometasone, tiotropium, ipratropium, montelukast, cetirizine, loratadine,
  fexofenadine, chlorphenamine, hydroxyzine, promethazine, betahistine, latanoprost,
  sertraline, citalopram, escitalopram, fluoxetine, paroxetine, venlafaxine, duloxetine, mirtazapine, trazodone, bupropion, amitriptyline, nortriptyline, buspirone,
  diazepam, lorazepam, alprazolam, clonazepam, zopiclone, zolpidem, melatonin, quetiapine, olanzapine, risperidone, aripiprazole, lithium, methylphenidate,
  lamotrigine, levetiracetam, topiramate, carbamazepine, donepezil, memantine, levodopa, carbidopa,
  telmisartan, torasemide, canagliflozin, fludrocortisone, estriol, rabeprazole, cimetidine, cinnarizine, meclozine, zolmitriptan, desvenlafaxine, eszopiclone,
  zoledronic acid, ibandronic acid, benzylpenicillin, famciclovir
`
  .trim()
  .split(/,\s+/);
