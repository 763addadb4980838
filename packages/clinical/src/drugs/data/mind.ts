export const MIND = `
# antidepressant, anti-depressant, depression medication, depression tablet, mood tablet!, mood medication! | | depression
mirtazapine, Zispin, Remeron, Remergil, Avanza, mirtaz, Mirap, Axit
trazodone, Molipaxin, Desyrel | | insomnia
bupropion, Wellbutrin, Zyban, Aplenzin, Forfivo, Budeprion | | smoking, smoking cessation
vortioxetine, Brintellix, Trintellix
vilazodone, Viibryd
agomelatine, Valdoxan
reboxetine, Edronax
mianserin
nefazodone
esketamine, Spravato
st john's wort, st johns wort, saint john's wort, hypericum | supplement
tianeptine
maprotiline, Ludiomil
zuranolone, Zurzuvae | | postnatal depression | short
# ssri, selective serotonin reuptake inhibitor | antidepressant | anxiety, obsessive-compulsive disorder, post-traumatic stress disorder
sertraline, Lustral, Zoloft, Setrona, Xydep
citalopram, Cipramil, Celexa, Ciprager, Celapram
escitalopram, Cipralex, Lexapro, Seroplex, Loxalate, Esipram, Esciprex
fluoxetine, Prozac, Sarafem, Lovan, Fluctin, Fluox, Zactin, Prozamel
paroxetine, Seroxat, Paxil, Aropax, Loxamine, Brisdelle, Pexeva
fluvoxamine, Faverin, Luvox, Movox
# snri, serotonin-noradrenaline reuptake inhibitor, serotonin-norepinephrine reuptake inhibitor | antidepressant | anxiety
venlafaxine, Efexor, Effexor, Vensir, Trevilor, Enlafax, Venlalic, Vencarm, Ireven, Venex | | hot flushes
desvenlafaxine, Pristiq, Desfax, Khedezla
duloxetine, Cymbalta, Yentreve, Ariclaim, Drizalma, Tixol, Andepra | | nerve pain, fibromyalgia
milnacipran, Savella
levomilnacipran, Fetzima
# tricyclic antidepressant, tricyclic, tca? | antidepressant
amitriptyline, Elavil, Tryptizol, Saroten, Endep, amitrip, Laroxyl | | nerve pain, migraine
nortriptyline, Allegron, Pamelor, Norpress | | nerve pain, migraine
imipramine, Tofranil
clomipramine, Anafranil | | obsessive-compulsive disorder
dosulepin, dothiepin, Prothiaden, Dothep, Dopress
doxepin, Sinequan, Silenor, Deptran
lofepramine
trimipramine, Surmontil
desipramine, Norpramin
protriptyline
amoxapine
opipramol, Insidon
# monoamine oxidase inhibitor, maoi, mao inhibitor | antidepressant
phenelzine, Nardil
tranylcypromine, Parnate
isocarboxazid, Marplan
moclobemide, Manerix, Aurorix
# antipsychotic, anti-psychotic, neuroleptic | | psychosis, schizophrenia
olanzapine, Zyprexa, Zalasta, Zypadhera, Zypine | | bipolar disorder
quetiapine, Seroquel, Biquelle, Sondate, Zaluron, Quetapel, Tevaquel, Atrolak | | bipolar disorder
risperidone, Risperdal, Rispone, Perseris, Uzedy, Okedi
aripiprazole, Abilify, Aristada, Maintena | | bipolar disorder
clozapine, Clozaril, Denzapine, Zaponex, Leponex, Clopine, Versacloz, FazaClo
paliperidone, Invega, Xeplion, paliperidone palmitate, Trevicta, Sustenna, Trinza, Byannli, Hafyera
amisulpride, Solian
sulpiride, Dolmatil
lurasidone, Latuda
ziprasidone, Geodon
cariprazine, Reagila, Vraylar
brexpiprazole, Rexulti
asenapine, Sycrest, Saphris
iloperidone
lumateperone, Caplyta
loxapine
thiothixene
haloperidol, Haldol, Serenace | | delirium, agitation
pimozide, Orap
flupentixol, flupenthixol, Depixol, Fluanxol
zuclopenthixol, Clopixol
melperone
pipamperone, Dipiperon
chlorpromazine, Largactil, Thorazine | phenothiazine
trifluoperazine, Stelazine | phenothiazine
pericyazine, periciazine | phenothiazine
fluphenazine, Modecate | phenothiazine
perphenazine | phenothiazine
promazine | phenothiazine
thioridazine | phenothiazine
pimavanserin, Nuplazid
prothipendyl, Dominal
chlorprothixene, Truxal
benperidol
tiapride
xanomeline, Cobenfy
# phenothiazine
# mood stabiliser, mood stabilizer | | bipolar disorder
lithium, lithium carbonate, lithium citrate, Priadel, Camcolit, Liskonum, Lithobid, Li-Liquid, Quilonum, Lithicarb, Eskalith
# sedative, tranquilliser, tranquilizer, anxiolytic
buspirone, Buspar | | anxiety
clomethiazole, Heminevrin
# benzodiazepine, benzo, bzd | sedative
diazepam, Valium, Diazemuls, Stesolid, Diastat, Valtoco, Antenex, Anxicalm, Valpam | | anxiety, muscle cramps, seizure
lorazepam, Ativan, Tavor, Temesta | | anxiety, agitation, seizure
alprazolam, Xanax, Gerax | | anxiety
clonazepam, Rivotril, Klonopin | | anxiety, epilepsy
chlordiazepoxide, Librium | | alcohol withdrawal | short
oxazepam, Serax, Serepax, Alepam | | anxiety
bromazepam, Lexotan | | anxiety
midazolam, Hypnovel, Buccolam, Epistatus, Dormicum, Versed?, Nayzilam | | seizure | once
clobazam, Frisium, Onfi | antiepileptic
temazepam, Restoril, Normison, Temaze, Nortem | sleeping tablet
nitrazepam, Mogadon | sleeping tablet
lormetazepam | sleeping tablet
loprazolam | sleeping tablet
triazolam, Halcion | sleeping tablet
flurazepam | sleeping tablet
clorazepate | | anxiety
flunitrazepam, Rohypnol | sleeping tablet
# sleeping tablet, sleeping pill, hypnotic, night sedation, sleeping drug | sedative | insomnia
melatonin, Circadin, Slenyto, Adaflex
daridorexant, Quviviq
suvorexant, Belsomra
ramelteon, Rozerem
lemborexant, Dayvigo
chloral hydrate
# z-drug | sleeping tablet
zopiclone, Zimovane, Imovane, Zileze, Imrest, Zopitan
zolpidem, Stilnoct, Ambien, Stilnox, Zolnod, Edluar
eszopiclone, Lunesta
zaleplon
# barbiturate
butalbital
# antiepileptic, aed?, asm?, anti-epileptic, anticonvulsant, antiseizure medication, anti-seizure medication, seizure medication, epilepsy medication, epilepsy tablet, epilepsy drug, seizure drug, seizure tablet, anticonvulsive, antiseizure drug, seizure prophylaxis!, fit medication!, seizure med, seizure medicine, epilepsy med, antiseizure!, anti-seizure! | | epilepsy, seizure
valproate, sodium valproate, valproic acid, divalproex, semisodium valproate, Epilim, Depakote, Depakene, Depakine, Episenta, Orfiril, Depacon, Ergenyl, Convulex, Dyzantil, Valpro, Epival | mood stabiliser | bipolar disorder, migraine
lamotrigine, Lamictal, Logem, Lamidus, Subvenite | mood stabiliser
levetiracetam, Keppra, Desitrend, Spritam, Everet, Kevtam, Levecetam, Roweepra, Matever
brivaracetam, Briviact
carbamazepine, Tegretol, Carbatrol, Timonil, Tegretal, Equetro, cbz? | | trigeminal neuralgia
oxcarbazepine, Trileptal, Oxtellar
eslicarbazepine, Zebinix, Aptiom
phenytoin, Epanutin, Dilantin
fosphenytoin, Cerebyx
phenobarbital, phenobarbitone | barbiturate
primidone, Mysoline | barbiturate | tremor
topiramate, Topamax, Trokendi, Qudexy, Epiramax, Topamac | | migraine
zonisamide, Zonegran
lacosamide, Vimpat
ethosuximide, Zarontin
perampanel, Fycompa
vigabatrin, Sabril
felbamate
tiagabine, Gabitril
rufinamide, Inovelon, Banzel
cenobamate, Ontozry, Xcopri
cannabidiol, Epidyolex, Epidiolex
stiripentol, Diacomit
sultiame, Ospolot
fenfluramine, Fintepla
ganaxolone, Ztalmy
# gabapentinoid | antiepileptic, analgesic | nerve pain
gabapentin, Neurontin, Gralise, Horizant, Nupentin, Gabatine
pregabalin, Lyrica, Alzain, Axalid, Lecaent | | anxiety, fibromyalgia
# antiparkinsonian drug, parkinson's medication, parkinsons medication, antiparkinsonian!, anti-parkinson drug, parkinson's drug, parkinson's tablet, parkinson's med, pd med, dopaminergic! | | parkinson's disease
levodopa, l-dopa, Inbrija
carbidopa
benserazide
entacapone, Comtess, Comtan
opicapone, Ongentys
amantadine, Symmetrel, Gocovri | | dyskinesia
procyclidine, Kemadrin
trihexyphenidyl, benzhexol, Artane
benzatropine, benztropine, Cogentin
biperiden, Akineton
tolcapone, Tasmar
istradefylline, Nourianz
foslevodopa, Produodopa, Vyalev
# mao-b inhibitor | antiparkinsonian drug
selegiline, Eldepryl, Zelapar, Emsam
rasagiline, Azilect
safinamide, Xadago
# dopamine agonist
ropinirole, Requip | antiparkinsonian drug | restless legs syndrome
pramipexole, Mirapexin, Mirapex, Sifrol | antiparkinsonian drug | restless legs syndrome
rotigotine, Neupro | antiparkinsonian drug
apomorphine, APO-go | antiparkinsonian drug
cabergoline, Dostinex | | hyperprolactinaemia
bromocriptine, Parlodel | | hyperprolactinaemia
piribedil, Clarium | antiparkinsonian drug
quinagolide, Norprolac | | hyperprolactinaemia
# dementia medicine, dementia medication, memory tablet, dementia drug, dementia tablet, memory medication, memory pill, memory drug, cognitive enhancer!, anti-dementia drug | | dementia
memantine, Ebixa, Namenda, Axura, Nemdatine, Memanxa
lecanemab, Leqembi
donanemab, Kisunla
# cholinesterase inhibitor, acetylcholinesterase inhibitor | dementia medicine
donepezil, Aricept, Adlarity, Donecept
rivastigmine, Exelon, Alzest, Nimvastid
galantamine, Reminyl, Razadyne, Gatalin, Galsya
# adhd medicine, adhd medication, adhd drug, adhd med, adhd tablet | | attention deficit hyperactivity disorder
methylphenidate, Ritalin, Concerta, Medikinet, Equasym, Xaggitin, Delmosart, Matoride, Daytrana, Metadate, Quillivant, Jornay, Rubifen, Xenidate, Affenid, Tranquilyn, Aptensio, Cotempla, Relexxii, Artige
dexmethylphenidate, Focalin, Azstarys
lisdexamfetamine, Elvanse, Vyvanse
dexamfetamine, dextroamphetamine, dexamphetamine, Amfexa, Dexedrine, Adderall, amphetamine salts, mixed amphetamine salts, Attentin, Mydayis, Zenzedi, Evekeo, Adzenys, Dyanavel
atomoxetine, Strattera
guanfacine, Intuniv
viloxazine, Qelbree
# addiction medicine
nicotine replacement therapy, nicotine replacement, nrt, nicotine patch, nicotine gum, nicotine lozenge, Nicorette, NiQuitin, Nicotinell, Nicoderm, Habitrol, Nicabate, nicotine inhalator, nicotine spray | | smoking, smoking cessation | short
varenicline, Champix, Chantix | | smoking, smoking cessation | short
cytisinicline, cytisine | | smoking, smoking cessation | short
acamprosate, Campral | | alcohol dependence
disulfiram, Antabuse | | alcohol dependence
naltrexone, Vivitrol, Revia, Nalorex | | alcohol dependence, opioid dependence
nalmefene, Selincro | | alcohol dependence
lofexidine, Lucemyra | | opioid dependence | short
# neurological medicine
pyridostigmine, Mestinon | | myasthenia gravis
riluzole, Rilutek | | motor neurone disease
tetrabenazine, Xenazine | | huntington's disease
modafinil, Provigil, Modavigil | | narcolepsy, fatigue
betahistine, Serc | | vertigo, meniere's disease
dimethyl fumarate, Tecfidera, Skilarence | | multiple sclerosis
fingolimod, Gilenya | immunosuppressant | multiple sclerosis
siponimod, Mayzent | immunosuppressant | multiple sclerosis
teriflunomide, Aubagio | immunosuppressant | multiple sclerosis
glatiramer, Copaxone | | multiple sclerosis
interferon beta, Avonex, Rebif, Betaferon, Betaseron, Plegridy | | multiple sclerosis
fampridine, dalfampridine, Fampyra, Ampyra | | multiple sclerosis
armodafinil, Nuvigil | | narcolepsy
sodium oxybate, Xyrem | | narcolepsy
pitolisant, Wakix | | narcolepsy
valbenazine, Ingrezza | | dyskinesia
deutetrabenazine, Austedo | | dyskinesia
diroximel fumarate, Vumerity | | multiple sclerosis
ozanimod, Zeposia | immunosuppressant | multiple sclerosis
ponesimod, Ponvory | immunosuppressant | multiple sclerosis
nabiximols, Sativex | | spasticity
edaravone, Radicava | | motor neurone disease
nusinersen, Spinraza | | spinal muscular atrophy
risdiplam, Evrysdi | | spinal muscular atrophy
piracetam, Nootropil
omaveloxolone, Skyclarys
tofersen, Qalsody | | motor neurone disease
amifampridine, Firdapse
solriamfetol, Sunosi | | narcolepsy
# antiemetic, anti-emetic, antisickness, anti-sickness, anti-nausea medication, nausea medication, nausea medicine, sickness tablet, antinauseant | | nausea, vomiting | short
metoclopramide, Maxolon, Reglan, Paspertin, Primperan, mcp drops, Pramin, Gimoti | | gastroparesis
domperidone, Motilium | | gastroparesis
prochlorperazine, Stemetil, Compazine, Buccastem | phenothiazine | vertigo
levomepromazine, Nozinan | phenothiazine
droperidol
cyclizine, Valoid, Nausicalm | antihistamine
cinnarizine, Stugeron | antihistamine | vertigo
meclozine, meclizine, Antivert | antihistamine | vertigo
dimenhydrinate, Dramamine, Vomex | antihistamine
hyoscine hydrobromide, scopolamine, Kwells, Scopoderm, hyoscine patch, Transderm Scop, Joy-Rides | | drooling, motion sickness
aprepitant, Emend?
fosaprepitant, Ivemend
nabilone
dronabinol, Marinol
netupitant
# 5-ht3 antagonist | antiemetic
ondansetron, Zofran, Setofilm, Zuplenz
granisetron, Kytril, Sancuso
palonosetron, Aloxi
`;
