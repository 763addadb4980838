/** Sets of drugs that several rules share: name | members. */
export const GROUPS = `
oral anticoagulant | vitamin k antagonist, direct oral anticoagulant
strong cyp3a4 inhibitor | clarithromycin, erythromycin, itraconazole, ketoconazole, voriconazole, posaconazole, ritonavir, nirmatrelvir, cobicistat, nefazodone
enzyme inducer | rifampicin, rifabutin, rifapentine, carbamazepine, phenytoin, phenobarbital, primidone, st john's wort, enzalutamide, apalutamide
rate-limiting calcium blocker | verapamil, diltiazem
irreversible or reversible maoi | monoamine oxidase inhibitor, Emsam, procarbazine, linezolid, methylthioninium chloride
serotonin reuptake blocker | ssri, snri, clomipramine, vortioxetine, vilazodone
strong qt prolonger | amiodarone, dronedarone, sotalol, dofetilide, quinidine, disopyramide, procainamide, methadone, pimozide, thioridazine, arsenic trioxide, vandetanib
qt prolonger | clarithromycin, erythromycin, azithromycin, moxifloxacin, levofloxacin, citalopram, escitalopram, haloperidol, droperidol, domperidone, ondansetron, chlorpromazine, ziprasidone, hydroxyzine, quinine, chloroquine, fluconazole, flecainide
lesser qt prolonger | ciprofloxacin, quetiapine, amisulpride, tricyclic antidepressant, hydroxychloroquine, prochlorperazine, levomepromazine
strong opioid | morphine, diamorphine, oxycodone, hydrocodone, hydromorphone, oxymorphone, fentanyl, methadone, buprenorphine, tapentadol, pethidine
other sedative | z-drug, gabapentinoid, barbiturate, carisoprodol, cyclobenzaprine, methocarbamol, baclofen, tizanidine, sodium oxybate, promethazine, quetiapine
dopamine blocker | metoclopramide, prochlorperazine, haloperidol, droperidol, chlorpromazine, levomepromazine, risperidone, olanzapine, flupentixol, zuclopenthixol, trifluoperazine, fluphenazine, sulpiride, amisulpride, perphenazine, promazine, paliperidone, pimozide
strong anticholinergic | bladder antimuscarinic, tricyclic antidepressant, hyoscine hydrobromide, procyclidine, trihexyphenidyl, benzatropine, dicycloverine
oral contraceptive or implant | combined hormonal contraceptive, progestogen-only pill, desogestrel, etonogestrel, drospirenone, ulipristal
oral oestrogen | combined hormonal contraceptive, conjugated oestrogens, tibolone, Elleste Solo, Elleste Duet, Femoston, Kliovance, Kliofem, Progynova, Zumenon, Qlaira, Zoely
systemic retinoid | isotretinoin, acitretin, alitretinoin
teratogen | valproate, methotrexate, isotretinoin, acitretin, alitretinoin, thalidomide, lenalidomide, pomalidomide, mycophenolate, leflunomide, teriflunomide, vitamin k antagonist, ribavirin, bosentan, ambrisentan, macitentan, fingolimod, cyclophosphamide, finasteride, dutasteride, topiramate, riociguat, vismodegib, danazol, siponimod, cladribine, mavacamten
immune suppression | immunosuppressant, chemotherapy
ergot | ergotamine, dihydroergotamine, ergometrine, methylergometrine
hepatitis b cover | entecavir, tenofovir, lamivudine
stimulant | methylphenidate, dexmethylphenidate, lisdexamfetamine, dexamfetamine, phentermine, pseudoephedrine, ephedrine
`;

/** Days for which a drug still interacts after it is stopped. */
export const WASHOUT_DAYS = {
  'monoamine oxidase inhibitor': 14,
  'mao-b inhibitor': 14,
  fluoxetine: 35,
  'ace inhibitor': 2,
  sacubitril: 2,
};

/** A class that is proposed by name is checked as its most used members. */
export const STAND_INS: Record<string, string[]> = {
  macrolide: ['clarithromycin'],
  fluoroquinolone: ['ciprofloxacin'],
  'azole antifungal': ['fluconazole'],
  sulfonamide: ['sulfamethoxazole'],
  diuretic: ['thiazide', 'loop diuretic'],
  'blood thinner': ['anticoagulant'],
  antiplatelet: ['aspirin'],
  'p2y12 inhibitor': ['clopidogrel'],
  antidepressant: ['ssri'],
  antipsychotic: ['risperidone'],
  triptan: ['sumatriptan'],
  opioid: ['codeine', 'morphine'],
  statin: ['atorvastatin'],
};
