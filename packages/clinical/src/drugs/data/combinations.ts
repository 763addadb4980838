/** Products with several ingredients: names | ingredients. */
export const COMBINATIONS = `
co-amoxiclav, coamoxiclav, co-amox, coamox, amoxiclav, amox-clav, amoxicillin-clavulanate, amoxicillin-clavulanic acid, Augmentin, Amoclav, Clavulin, Curam, Clamoxyl Duo, Germentin, Pinaclav | amoxicillin, clavulanic acid
piperacillin-tazobactam, pip-taz, pip-tazo, piptaz, piptazo, Tazocin, Zosyn, Tazobac | piperacillin, tazobactam
ampicillin-sulbactam, sultamicillin, Unasyn, Unacid | ampicillin, sulbactam
co-fluampicil, Magnapen | flucloxacillin, ampicillin
Timentin | ticarcillin, clavulanic acid
Zavicefta, Avycaz | ceftazidime, avibactam
Zerbaxa | ceftolozane, tazobactam
co-trimoxazole, cotrimoxazole, cotrim, trimethoprim-sulfamethoxazole, sulfamethoxazole-trimethoprim, tmp-smx, smx-tmp, tmp-smz, Septrin, Septra, Bactrim, Resprim, Sulfatrim, Eusaprim, Kepinol, Deprim | sulfamethoxazole, trimethoprim
Prevpac | amoxicillin, clarithromycin, lansoprazole
Omeclamox | amoxicillin, clarithromycin, omeprazole
Voquezna Triple Pak | amoxicillin, clarithromycin, vonoprazan
Voquezna Dual Pak | amoxicillin, vonoprazan
Talicia | amoxicillin, rifabutin, omeprazole
Benzamycin | erythromycin, benzoyl peroxide
Otovel | ciprofloxacin, fluocinolone
Rifinah | rifampicin, isoniazid
Rifater | rifampicin, isoniazid, pyrazinamide
Voractiv | rifampicin, isoniazid, pyrazinamide, ethambutol
Malarone, Maloff | atovaquone, proguanil
Riamet, Coartem | artemether, lumefantrine
Paxlovid | nirmatrelvir, ritonavir
Kaletra | lopinavir, ritonavir
Truvada, Descovy | emtricitabine, tenofovir
Biktarvy | bictegravir, emtricitabine, tenofovir
Atripla | efavirenz, emtricitabine, tenofovir
Genvoya, Stribild | elvitegravir, cobicistat, emtricitabine, tenofovir
Triumeq | dolutegravir, abacavir, lamivudine
Dovato | dolutegravir, lamivudine
Kivexa, Epzicom | abacavir, lamivudine
Symtuza | darunavir, cobicistat, emtricitabine, tenofovir
Harvoni | ledipasvir, sofosbuvir
Epclusa | sofosbuvir, velpatasvir
Maviret, Mavyret | glecaprevir, pibrentasvir
Naseptin | chlorhexidine, neomycin
Neosporin | neomycin, polymyxin b, bacitracin
Polysporin | polymyxin b, bacitracin
Instillagel | lidocaine, chlorhexidine
Emla | lidocaine, prilocaine
Otomize | dexamethasone, neomycin
Maxitrol | dexamethasone, neomycin, polymyxin b
Sofradex | dexamethasone, framycetin
Gentisone | gentamicin, hydrocortisone
Ciprodex, Cilodex | ciprofloxacin, dexamethasone
Tobradex | tobramycin, dexamethasone
Fucibet | fusidic acid, betamethasone
Daktacort | miconazole, hydrocortisone
Trimovate | clobetasone, oxytetracycline, nystatin
Timodine | hydrocortisone, nystatin
Lotriderm, Lotrisone | clotrimazole, betamethasone
Dovobet, Enstilar, Taclonex, Daivobet, Wynzora, Dalonev | calcipotriol, betamethasone
Duac, Benzaclin | benzoyl peroxide, clindamycin
Epiduo | adapalene, benzoyl peroxide
Treclin | clindamycin, tretinoin
Zineryt | erythromycin, zinc sulfate
co-codamol, cocodamol, Solpadol, Zapain, Kapake, Panadeine, Codipar, Solpadeine, Migraleve, Tylenol with codeine, Tylenol no 3, Tylenol no 4, Tylenol n3, Tylenol n4, Panadeine Forte, Tylex, Prodeine, Codalgin | codeine, paracetamol
co-dydramol, codydramol, Paramol, Remedeine | dihydrocodeine, paracetamol
Nurofen Plus | ibuprofen, codeine
Percodan, Endodan | oxycodone, aspirin
Percocet, Endocet | oxycodone, paracetamol
Vicodin, Norco, Lortab, Apadaz | hydrocodone, paracetamol
Tramacet, Ultracet, Zaldiar | tramadol, paracetamol
Targinact, Targin | oxycodone, naloxone
Suboxone, Zubsolv | buprenorphine, naloxone
Excedrin, Anadin Extra, Goody's powder | aspirin, paracetamol
Anadin, Alka-Seltzer, BC powder, Beechams Powders | aspirin
Fioricet | butalbital, paracetamol
Fioricet with codeine | butalbital, paracetamol, codeine
Fiorinal | butalbital, aspirin
Vicoprofen | hydrocodone, ibuprofen
Tussionex | hydrocodone, chlorphenamine
Hycodan, Hydromet | hydrocodone
Tuzistra | codeine, chlorphenamine
Cheratussin, Robitussin AC, Virtussin, Guaiatussin | codeine, guaifenesin
Mucinex D | guaifenesin, pseudoephedrine
Mucinex DM, Robitussin DM | dextromethorphan, guaifenesin
Claritin-D | loratadine, pseudoephedrine
Zyrtec-D | cetirizine, pseudoephedrine
Allegra-D | fexofenadine, pseudoephedrine
Phenergan with codeine | promethazine, codeine
Embeda | morphine, naltrexone
Seglentis | celecoxib, tramadol
Feminax | ibuprofen
Yosprala | aspirin, omeprazole
Lemsip | paracetamol, phenylephrine
NyQuil | paracetamol, dextromethorphan
Arthrotec | diclofenac, misoprostol
Vimovo | naproxen, esomeprazole
Treximet | sumatriptan, naproxen
Aggrenox, Asasantin | aspirin, dipyridamole
sacubitril-valsartan, Entresto | sacubitril, valsartan
co-amilofruse, Frumil | amiloride, furosemide
co-amilozide, Moduretic | amiloride, hydrochlorothiazide
co-tenidone, Tenoret, Tenoretic | atenolol, chlortalidone
co-triamterzide, Dyazide, Maxzide | triamterene, hydrochlorothiazide
Zestoretic, Prinzide | lisinopril, hydrochlorothiazide
Hyzaar, Cozaar Comp | losartan, hydrochlorothiazide
Co-Diovan, Diovan HCT | valsartan, hydrochlorothiazide
CoAprovel, Avalide, Karvezide, Avapro HCT | irbesartan, hydrochlorothiazide
Vaseretic, Innozide | enalapril, hydrochlorothiazide
Accuretic | quinapril, hydrochlorothiazide
Tarka | trandolapril, verapamil
Ziac | bisoprolol, hydrochlorothiazide
Exforge | amlodipine, valsartan
Sevikar, Azor | amlodipine, olmesartan
Lotrel | amlodipine, benazepril
Coveram, Prestalia, Acerycal, Reaptan | amlodipine, perindopril
Caduet | amlodipine, atorvastatin
BiDil | hydralazine, isosorbide dinitrate
Inegy, Vytorin | ezetimibe, simvastatin
Atozet | ezetimibe, atorvastatin
Nustendi, Nexlizet | bempedoic acid, ezetimibe
Janumet, Velmetia | sitagliptin, metformin
Jentadueto, Trajentamet | linagliptin, metformin
Eucreas, Galvumet | vildagliptin, metformin
Synjardy, Jardiamet | empagliflozin, metformin
Xigduo | dapagliflozin, metformin
Glyxambi | empagliflozin, linagliptin
Competact | pioglitazone, metformin
Xultophy | insulin degludec, liraglutide
Suliqua, Soliqua | insulin glargine, lixisenatide
Mysimba, Contrave | naltrexone, bupropion
Seretide, Advair, Sirdupla, AirFluSal, Wixela, Viani, Combisal, Sereflo, Pavtide, Fusacomb, Aloflute, AirDuo | fluticasone, salmeterol
Symbicort, DuoResp, Fobumix, Breyna, WockAIR, Vannair, Bufomix, BiResp, Rilast | budesonide, formoterol
Fostair, Luforbec, Inuvair, Bibecfo | beclometasone, formoterol
Flutiform | fluticasone, formoterol
Relvar, Breo | fluticasone, vilanterol
Dulera | mometasone, formoterol
Trelegy | fluticasone, umeclidinium, vilanterol
Trimbow | beclometasone, formoterol, glycopyrronium
Trixeo, Breztri | budesonide, formoterol, glycopyrronium
Anoro | umeclidinium, vilanterol
Spiolto, Stiolto | tiotropium, olodaterol
Ultibro | indacaterol, glycopyrronium
Duaklir, Brimica | aclidinium, formoterol
Combivent, DuoNeb | ipratropium, salbutamol
Berodual | ipratropium, fenoterol
Dymista | azelastine, nasal fluticasone
Kaftrio, Trikafta | elexacaftor, tezacaftor, ivacaftor
co-careldopa, carbidopa-levodopa, levodopa-carbidopa, Sinemet, Nacom, Isicom, Kinson, Rytary, Duodopa, Caramet, Crexont, Duopa | levodopa, carbidopa
co-beneldopa, Madopar | levodopa, benserazide
Stalevo, Sastravi | levodopa, carbidopa, entacapone
Xonvea, Diclegis | doxylamine, pyridoxine
Microgynon, Rigevidon, Ovranette, Levest, Logynon, Maexeni, Alesse, Aviane, Levlen, Seasonique, Ovreena, Femme-Tab, Monofeme, Lutera, Vienva, Levora, Evelyn ED | ethinylestradiol, levonorgestrel
Yasmin?, Yaz?, Lucette?, Yacella, Eloine, Dretine, Ocella | ethinylestradiol, drospirenone
Marvelon, Mercilon, Gedarel, Apri | ethinylestradiol, desogestrel
Femodene, Femodette, Millinette | ethinylestradiol, gestodene
Cilest, Cilique, Lizinna, Sprintec, Tri-Sprintec, Ortho Tri-Cyclen, Estarylla, Tri-Lo-Sprintec | ethinylestradiol, norgestimate
Loestrin, Brevinor, Norimin, Junel, Microgestin, Lo Loestrin, Blisovi, Nortrel, Necon | ethinylestradiol, norethisterone
co-cyprindiol, Dianette | ethinylestradiol, cyproterone
Evra, Xulane | ethinylestradiol, norelgestromin
Annovera | ethinylestradiol, segesterone
NuvaRing, EluRyng, SyreniRing | ethinylestradiol, etonogestrel
Drovelis, Nextstellis | estetrol, drospirenone
Qlaira, Natazia | estradiol, dienogest
Zoely | estradiol, nomegestrol
Evorel Conti, Evorel Sequi, Kliovance, Kliofem, Elleste Duet, Activella, CombiPatch, Estalis, Kliogest, Novofem, Trisequens, Activelle | estradiol, norethisterone
Femoston | estradiol, dydrogesterone
Bijuve, Bijuva | estradiol, progesterone
Prempro, Premique | conjugated oestrogens, medroxyprogesterone
Combodart, Duodart, Jalyn | dutasteride, tamsulosin
Vesomni | solifenacin, tamsulosin
calcium and vitamin d?, calcium with vitamin d, calcium plus vitamin d, calcium/vitamin d?, calcium and vit d?, calcium/vit d?, calcium with d, calcium and colecalciferol, Calci-D, Natecal D3, Ideos, Kalcipos-D, Caltrate Plus, Adcal-D3, Calcichew-D3, Accrete D3, Evacal, Calceos, theiCal-D3, theiCal | calcium carbonate, colecalciferol
Pregaday | ferrous fumarate, folic acid
Cosopt, Dortimopt, Eylamdo | dorzolamide, timolol
Rocklatan, Roclanda | latanoprost, netarsudil
Xalacom, Fixapost | latanoprost, timolol
Ganfort | bimatoprost, timolol
DuoTrav | travoprost, timolol
Combigan | brimonidine, timolol
Azarga | brinzolamide, timolol
Simbrinza | brinzolamide, brimonidine
Opdualag | nivolumab, relatlimab
Akynzeo | netupitant, palonosetron
Recarbrio | imipenem, relebactam
Vabomere, Vaborem | meropenem, vaborbactam
Polytrim | trimethoprim, polymyxin b
Odefsey, Eviplera, Complera | emtricitabine, rilpivirine, tenofovir
Delstrigo | doravirine, lamivudine, tenofovir
Juluca | dolutegravir, rilpivirine
Cabenuva | cabotegravir, rilpivirine
Combivir | lamivudine, zidovudine
Rezolsta, Prezcobix | darunavir, cobicistat
Vosevi | sofosbuvir, velpatasvir, voxilaprevir
Zepatier | elbasvir, grazoprevir
Pylera, Helidac | metronidazole, tetracycline
Orkambi | lumacaftor, ivacaftor
Symkevi, Symdeko | tezacaftor, ivacaftor
Bevespi | glycopyrronium, formoterol
Enerzair | indacaterol, glycopyrronium, mometasone
Airsupra | salbutamol, budesonide
Ryaltris | olopatadine, mometasone
Coversyl Plus, Preterax | perindopril, indapamide
Triplixam, Viacorind | perindopril, indapamide, amlodipine
Atacand Plus, Atacand HCT, Blopress Plus | candesartan, hydrochlorothiazide
Micardis Plus, Micardis HCT | telmisartan, hydrochlorothiazide
Benicar HCT, Olmetec Plus | olmesartan, hydrochlorothiazide
Delix Plus | ramipril, hydrochlorothiazide
Twynsta | telmisartan, amlodipine
Tribenzor, Sevikar HCT | olmesartan, amlodipine, hydrochlorothiazide
Exforge HCT | amlodipine, valsartan, hydrochlorothiazide
Aldactazide | spironolactone, hydrochlorothiazide
Rosuzet, Roszet | rosuvastatin, ezetimibe
DuoPlavin, CoPlavix | clopidogrel, aspirin
Invokamet, Vokanamet | canagliflozin, metformin
Komboglyze, Kombiglyze | saxagliptin, metformin
Glucovance | glibenclamide, metformin
Ryzodeg | insulin degludec, insulin aspart
Qsymia | phentermine, topiramate
Namzaric | memantine, donepezil
Symbyax | olanzapine, fluoxetine
Nuedexta | dextromethorphan, quinidine
Auvelity | dextromethorphan, bupropion
Librax | chlordiazepoxide, clidinium
Arlevert | cinnarizine, dimenhydrinate
Tylenol PM | paracetamol, diphenhydramine
Advil PM | ibuprofen, diphenhydramine
Nuromol, Maxigesic | ibuprofen, paracetamol
Duexis | ibuprofen, famotidine
Senokot-S, Senna-S, Peri-Colace, Laxsol, Coloxyl with senna, Coloxyl and senna, Senna Plus | senna, docusate
Canesten HC | clotrimazole, hydrocortisone
Fucidin H | fusidic acid, hydrocortisone
Cortisporin, Otosporin | neomycin, polymyxin b, hydrocortisone
Phesgo | pertuzumab, trastuzumab
Evotaz | atazanavir, cobicistat
Mersyndol | paracetamol, codeine, doxylamine
Atectura | indacaterol, mometasone
Trijardy | empagliflozin, linagliptin, metformin
Qtern | saxagliptin, dapagliflozin
Vipdomet, Kazano | alogliptin, metformin
Zan-Extra, Lercaril | lercanidipine, enalapril
Inhibace Plus | cilazapril, hydrochlorothiazide
Angeliq | estradiol, drospirenone
Indivina, Tridestra | estradiol, medroxyprogesterone
Ryeqo, Myfembree | relugolix, estradiol, norethisterone
`;
