/**
 * Groups that cut across the classes, mostly by effect: names | members | the class that holds them all.
 * A name ending in ! is for questions and allergies, so that "hold nephrotoxics" changes no medicine's status.
 */
export const GROUPS = `
anticholinergic!, antimuscarinic!, anticholinergic burden!, anti-cholinergic! | tricyclic antidepressant, bladder antimuscarinic, antimuscarinic inhaler, sedating antihistamine, procyclidine, trihexyphenidyl, benzatropine, biperiden, orphenadrine, hyoscine hydrobromide, hyoscine butylbromide, dicycloverine, hyoscyamine, clidinium, propantheline, atropine, chlorpromazine, levomepromazine, clozapine, olanzapine, paroxetine, cyclobenzaprine
nephrotoxic drug!, nephrotoxic!, nephrotoxin!, kidney-damaging drug! | nsaid, aminoglycoside, calcineurin inhibitor, renin-angiotensin blocker, iodinated contrast, vancomycin, colistin, amphotericin, foscarnet, cidofovir, aciclovir, tenofovir, cisplatin, ifosfamide, methotrexate, lithium
hepatotoxic drug!, hepatotoxic!, hepatotoxin!, liver-damaging drug! | azole antifungal, thiopurine, methotrexate, leflunomide, amiodarone, isoniazid, rifampicin, pyrazinamide, valproate, nitrofurantoin, terbinafine, agomelatine
ototoxic drug!, ototoxic! | aminoglycoside, loop diuretic, cisplatin, carboplatin, vancomycin, quinine
cardiotoxic drug!, cardiotoxic! | anthracycline, fluoropyrimidine, trastuzumab, pertuzumab, carfilzomib, clozapine
teratogenic drug!, teratogenic!, teratogen! | renin-angiotensin blocker, vitamin k antagonist, retinoid, immunomodulatory imide, valproate, topiramate, carbamazepine, phenytoin, methotrexate, mycophenolate, leflunomide, cyclophosphamide, carbimazole, thiamazole, lithium, misoprostol
qt-prolonging drug!, qt-prolonging!, qt drug! | macrolide, fluoroquinolone, antipsychotic, tricyclic antidepressant, 5-ht3 antagonist, azole antifungal, amiodarone, dronedarone, sotalol, dofetilide, flecainide, quinidine, disopyramide, citalopram, escitalopram, methadone, domperidone, droperidol, hydroxychloroquine, chloroquine, quinine, hydroxyzine, ribociclib
serotonergic drug!, serotonergic! | ssri, snri, tricyclic antidepressant, monoamine oxidase inhibitor, mao-b inhibitor, triptan, mirtazapine, trazodone, vortioxetine, vilazodone, st john's wort, tramadol, tapentadol, pethidine, fentanyl, linezolid, dextromethorphan, lithium, buspirone
sedating drug!, sedating!, cns depressant! | sedative, opioid, gabapentinoid, barbiturate, sedating antihistamine, tricyclic antidepressant, antipsychotic, mirtazapine, trazodone, baclofen, tizanidine, cyclobenzaprine, carisoprodol
psychotropic!, psychiatric medication!, psych med!, mental health medication!, psychoactive medication! | antidepressant, antipsychotic, mood stabiliser, sedative, adhd medicine
anxiety medication!, anti-anxiety medication!, antianxiety medication!, nerve tablet! | benzodiazepine, ssri, snri, buspirone, hydroxyzine
sleep aid, sleep medication, sleep medicine, sleeping medication, sleep tablet, sleeper! | sleeping tablet, trazodone, doxylamine, diphenhydramine, promethazine
controlled drug!, controlled substance!, controlled medication!, habit-forming drug!, addictive drug! | opioid, benzodiazepine, z-drug, gabapentinoid, barbiturate, stimulant
stimulant!, psychostimulant! | methylphenidate, dexmethylphenidate, lisdexamfetamine, dexamfetamine, modafinil, armodafinil, phentermine
non-stimulant!, nonstimulant! | atomoxetine, guanfacine, viloxazine
enzyme inducer!, enzyme-inducing drug! | carbamazepine, oxcarbazepine, eslicarbazepine, phenytoin, phenobarbital, primidone, rifampicin, rifabutin, efavirenz, st john's wort
rate-control drug!, rate-limiting drug!, av nodal blocker!, av nodal agent! | beta blocker, cardiac glycoside, verapamil, diltiazem
rhythm-control drug!, heart rhythm medication! | antiarrhythmic
heart medication, heart tablet, heart medicine, heart pill, heart drug, cardiac medication, cardiac drug | cardiovascular medicine, beta blocker, renin-angiotensin blocker, neprilysin inhibitor, calcium channel blocker, loop diuretic, aldosterone antagonist, antianginal, antiarrhythmic, cardiac glycoside, statin, antiplatelet
guideline-directed medical therapy!, gdmt!, four pillars! | beta blocker, renin-angiotensin blocker, neprilysin inhibitor, aldosterone antagonist, sglt2 inhibitor
vasodilator! | nitrate, hydralazine, minoxidil, sodium nitroprusside, nicorandil
catecholamine! | adrenaline, noradrenaline, dobutamine, dopamine, isoprenaline
oral anticoagulant, oral anticoagulation, oac | vitamin k antagonist, direct oral anticoagulant | anticoagulant
strong opioid, strong opiate | morphine, diamorphine, oxycodone, hydromorphone, oxymorphone, fentanyl, alfentanil, buprenorphine, methadone, tapentadol, piritramide, pethidine | opioid
weak opioid, weak opiate | codeine, dihydrocodeine, tramadol, tilidine | opioid
opioid antagonist!, opioid blocker! | naloxone, naltrexone, nalmefene
atypical antipsychotic, second-generation antipsychotic | olanzapine, quetiapine, risperidone, aripiprazole, clozapine, paliperidone, amisulpride, lurasidone, ziprasidone, cariprazine, brexpiprazole, asenapine, iloperidone, lumateperone | antipsychotic
typical antipsychotic, first-generation antipsychotic | haloperidol, chlorpromazine, trifluoperazine, fluphenazine, perphenazine, flupentixol, zuclopenthixol, pimozide, sulpiride | antipsychotic
sedating antihistamine, first-generation antihistamine | chlorphenamine, diphenhydramine, promethazine, hydroxyzine, clemastine, dimetindene, doxylamine, cyproheptadine, brompheniramine, alimemazine, cyclizine, cinnarizine, meclozine, dimenhydrinate | antihistamine
beta agonist, beta-2 agonist, beta2 agonist, betamimetic | short-acting beta agonist, long-acting beta agonist | bronchodilator
maintenance inhaler, controller inhaler | inhaled corticosteroid, long-acting beta agonist, long-acting muscarinic antagonist | inhaler
antifibrotic! | pirfenidone, nintedanib
cftr modulator! | ivacaftor, tezacaftor, elexacaftor, lumacaftor
prokinetic! | metoclopramide, domperidone, prucalopride
osmotic laxative | macrogol, lactulose, magnesium hydroxide | laxative
stimulant laxative | senna, bisacodyl, sodium picosulfate | laxative
bile acid sequestrant!, bile acid binder! | colestyramine, colesevelam, colestipol
herbal remedy!, herbal!, herbal medicine!, herbal product!, natural remedy! | st john's wort, ginkgo, turmeric, valerian, ginseng, echinacea, saw palmetto, black cohosh, milk thistle, ashwagandha, evening primrose oil, red yeast rice, kava
vitamin! | vitamin d supplement, vitamin b12 supplement, folic acid, thiamine, pyridoxine, riboflavin, ascorbic acid, vitamin b compound, vitamin e, multivitamin
biguanide! | metformin
incretin! | glp-1 agonist, dpp-4 inhibitor
somatostatin analogue, somatostatin analog | octreotide, lanreotide, pasireotide
antiresorptive!, anti-resorptive! | bisphosphonate, denosumab, raloxifene
xanthine oxidase inhibitor! | allopurinol, febuxostat
cgrp inhibitor!, cgrp antagonist!, cgrp antibody!, anti-cgrp!, gepant!, cgrp!, cgrp drug!, cgrp blocker!, cgrp mab!, cgrp therapy! | erenumab, fremanezumab, galcanezumab, eptinezumab, rimegepant, ubrogepant, atogepant
glaucoma drops!, glaucoma medication!, pressure-lowering drops! | prostaglandin analogue, carbonic anhydrase inhibitor, timolol, betaxolol, levobunolol, brimonidine, apraclonidine, netarsudil
neuropathic agent!, nerve pain medication!, nerve painkiller!, neuropathic pain medication! | gabapentinoid, amitriptyline, nortriptyline, duloxetine
prostate medication!, prostate tablet!, prostate drug! | 5-alpha reductase inhibitor, tamsulosin, alfuzosin, silodosin
anti-craving drug!, anti-craving!, relapse prevention medication! | acamprosate, naltrexone, nalmefene, disulfiram
opioid substitution therapy!, opioid substitution!, opioid agonist therapy!, opiate substitute!, moud! | methadone, buprenorphine
smoking cessation medication!, stop smoking medication!, stop smoking aid!, smoking cessation aid! | nicotine replacement therapy, varenicline, cytisinicline, bupropion
migraine preventive!, migraine preventer!, migraine preventative!, migraine prophylaxis!, migraine prevention! | propranolol, topiramate, amitriptyline, nortriptyline, candesartan, pizotifen, flunarizine, erenumab, fremanezumab, galcanezumab, eptinezumab, atogepant
prostaglandin analogue!, prostaglandin analog! | latanoprost, bimatoprost, travoprost, tafluprost
anti-infective!, antiinfective! | antibiotic, antifungal, antiviral, antiparasitic, antituberculous drug
aminopenicillin | amoxicillin, ampicillin | penicillin
direct-acting antiviral, daa! | sofosbuvir, ledipasvir, velpatasvir, glecaprevir, pibrentasvir, voxilaprevir, elbasvir, grazoprevir, daclatasvir | antiviral
integrase inhibitor!, insti! | dolutegravir, raltegravir, bictegravir, elvitegravir, cabotegravir
nucleoside reverse transcriptase inhibitor!, nrti! | tenofovir, emtricitabine, lamivudine, abacavir, zidovudine
non-nucleoside reverse transcriptase inhibitor!, nnrti! | efavirenz, nevirapine, rilpivirine, doravirine, etravirine
anti-rejection drug!, anti-rejection!, antirejection!, transplant medication! | calcineurin inhibitor, mtor inhibitor, mycophenolate, azathioprine, belatacept, basiliximab, antithymocyte globulin
mtor inhibitor, mtori | sirolimus, everolimus, temsirolimus
immunomodulator!, immunomodulatory drug!, immune-modulating drug! | thiopurine, disease-modifying antirheumatic drug, immunomodulatory imide, interferon beta, glatiramer
steroid-sparing agent! | thiopurine, methotrexate, mycophenolate, leflunomide, tocilizumab, ciclosporin
disease-modifying therapy!, disease-modifying treatment!, disease-modifying drug!, dmt! | disease-modifying antirheumatic drug, interferon beta, glatiramer, dimethyl fumarate, diroximel fumarate, teriflunomide, fingolimod, siponimod, ozanimod, ponesimod, natalizumab, ocrelizumab, ofatumumab, alemtuzumab, cladribine
monoclonal antibody!, antibody therapy!, antibody treatment! | checkpoint inhibitor, anti-cd20 antibody, anti-cd38 antibody, bispecific antibody, antibody-drug conjugate, pcsk9 inhibitor, trastuzumab, pertuzumab, bevacizumab, ramucirumab, cetuximab, panitumumab, elotuzumab, infliximab, adalimumab, golimumab, tocilizumab, ustekinumab, secukinumab, vedolizumab, natalizumab, alemtuzumab, eculizumab, omalizumab, mepolizumab, dupilumab, denosumab
anti-cd20 antibody!, anti-cd20!, cd20 antibody!, b-cell depleting therapy!, b-cell depletion! | rituximab, obinutuzumab, ofatumumab, ocrelizumab
anti-cd38 antibody!, anti-cd38!, cd38 antibody! | daratumumab, isatuximab
bispecific antibody!, bispecific! | blinatumomab, teclistamab, elranatamab, talquetamab, epcoritamab, glofitamab, mosunetuzumab
antibody-drug conjugate! | trastuzumab emtansine, trastuzumab deruxtecan, brentuximab vedotin, polatuzumab vedotin, enfortumab vedotin, sacituzumab govitecan, gemtuzumab ozogamicin, inotuzumab ozogamicin, belantamab mafodotin
her2 therapy!, anti-her2!, her2-targeted therapy, her2-directed therapy!, her2 blockade! | trastuzumab, pertuzumab, trastuzumab emtansine, trastuzumab deruxtecan, lapatinib, neratinib, tucatinib
egfr inhibitor!, anti-egfr!, egfr antibody! | erlotinib, gefitinib, afatinib, osimertinib, amivantamab, cetuximab, panitumumab
alk inhibitor! | crizotinib, alectinib, ceritinib, brigatinib, lorlatinib
braf inhibitor! | dabrafenib, vemurafenib, encorafenib
mek inhibitor! | trametinib, cobimetinib, binimetinib
btk inhibitor!, btki! | ibrutinib, acalabrutinib, zanubrutinib, pirtobrutinib
flt3 inhibitor! | midostaurin, gilteritinib, quizartinib
parp inhibitor!, parpi! | olaparib, niraparib, rucaparib, talazoparib
cdk4/6 inhibitor!, cdk 4/6 inhibitor!, cdk inhibitor! | palbociclib, ribociclib, abemaciclib
angiogenesis inhibitor!, antiangiogenic!, anti-angiogenic!, vegf inhibitor!, anti-vegf! | anti-vegf injection, ramucirumab, sunitinib, sorafenib, pazopanib, axitinib, cabozantinib, lenvatinib, regorafenib
proteasome inhibitor! | bortezomib, carfilzomib, ixazomib
immunomodulatory imide!, imid! | thalidomide, lenalidomide, pomalidomide
alkylating agent!, alkylator! | cyclophosphamide, ifosfamide, bendamustine, chlorambucil, melphalan, busulfan, treosulfan, thiotepa, temozolomide, dacarbazine, procarbazine, lomustine, carmustine
antimetabolite! | fluoropyrimidine, thiopurine, methotrexate, pemetrexed, gemcitabine, cytarabine, fludarabine, cladribine, mycophenolate
vinca alkaloid! | vincristine, vinblastine, vinorelbine, vindesine
hypomethylating agent! | azacitidine, decitabine
anti-oestrogen!, antioestrogen!, oestrogen blocker!, hormone blocker!, hormone-blocking drug! | aromatase inhibitor, tamoxifen, fulvestrant, toremifene, elacestrant
il-6 inhibitor!, il6 inhibitor!, anti-il-6! | tocilizumab, sarilumab
il-17 inhibitor!, anti-il-17! | secukinumab, ixekizumab, brodalumab, bimekizumab
il-23 inhibitor!, anti-il-23! | ustekinumab, guselkumab, risankizumab, tildrakizumab, mirikizumab
complement inhibitor! | eculizumab, ravulizumab
selective oestrogen receptor modulator!, serm! | tamoxifen, raloxifene, toremifene, ospemifene
androgen receptor inhibitor!, arpi!, novel hormonal agent! | enzalutamide, apalutamide, darolutamide, abiraterone
endothelin antagonist!, endothelin receptor antagonist! | bosentan, ambrisentan, macitentan
integrin inhibitor!, anti-integrin! | vedolizumab, natalizumab
il-5 inhibitor!, anti-il-5! | mepolizumab, benralizumab, reslizumab
s1p modulator!, s1p receptor modulator! | fingolimod, siponimod, ozanimod, ponesimod, etrasimod
`;
