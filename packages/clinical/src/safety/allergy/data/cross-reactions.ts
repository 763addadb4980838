/**
 * Model-written; not reviewed by a clinician. Classes whose members stand in for one another as
 * allergens. Wider classes, such as antibiotics, are left out on purpose.
 */
export const FAMILIES = `
penicillin, cephalosporin, carbapenem, sulfonamide, fluoroquinolone, macrolide, tetracycline antibiotic,
aminoglycoside, glycopeptide, lincosamide, oxazolidinone, nitroimidazole, rifamycin, azole antifungal,
echinocandin, nsaid, salicylate, triptan, ace inhibitor, angiotensin receptor blocker, beta blocker,
dihydropyridine, alpha blocker, thiazide, loop diuretic, nitrate, statin, fibrate, heparin product,
vitamin k antagonist, thienopyridine, sulfonylurea, dpp-4 inhibitor, sglt2 inhibitor, glp-1 agonist,
antithyroid drug, proton pump inhibitor, h2 blocker, 5-ht3 antagonist, phenothiazine, benzodiazepine,
barbiturate, gabapentinoid, ssri, tricyclic antidepressant, bisphosphonate, pde5 inhibitor, thiopurine,
amide local anaesthetic, ester local anaesthetic, neuromuscular blocker, volatile anaesthetic,
iodinated contrast, gadolinium contrast, intravenous iron, platinum chemotherapy, taxane,
fluoropyrimidine, anthracycline, carbonic anhydrase inhibitor, retinoid, vitamin b12 supplement,
thiazolidinedione, calcineurin inhibitor, mtor inhibitor, 5-alpha reductase inhibitor, prostaglandin analogue,
gnrh agonist, colony-stimulating factor, erythropoiesis-stimulating agent, vinca alkaloid`;

/** In these families even a side effect of one member is to be expected from the rest. */
export const SHARED_SIDE_EFFECTS = `
penicillin, cephalosporin, sulfonamide, fluoroquinolone, nsaid, ace inhibitor, heparin product,
phenothiazine, sglt2 inhibitor`;

/**
 * allergy to | and the patient is given | escalates | why
 *
 * `always`; `allergic`: unless the reaction was only a side effect; `severe`: only after a severe
 * reaction; `never`: shown for information. The first row that fits decides.
 */
export const CROSS_REACTIONS = `
penicillin | cephalosporin | allergic | penicillins and cephalosporins can cross-react
cephalosporin | penicillin | allergic | cephalosporins and penicillins can cross-react
penicillin, cephalosporin | carbapenem | severe | beta-lactams occasionally cross-react
carbapenem | penicillin, cephalosporin | allergic | beta-lactams can cross-react
ceftazidime, aztreonam | ceftazidime, aztreonam, cefiderocol | allergic | they share a side chain
sulfonamide, sulfasalazine | sulfonamide, sulfasalazine, dapsone | allergic | they are related sulfa drugs
sulfonamide | celecoxib, parecoxib, acetazolamide, zonisamide, darunavir | severe | it holds a sulfonamide group
sulfonamide | thiazide, loop diuretic, sulfonylurea | never | it holds a sulfonamide group, though cross-reaction is unlikely
aspirin | nsaid | always | aspirin and NSAIDs cross-react
nsaid | aspirin | allergic | NSAIDs and aspirin cross-react
nsaid, aspirin, metamizole | nsaid, aspirin, metamizole | severe | metamizole and NSAIDs can cross-react
codeine, dihydrocodeine, morphine, diamorphine, oxycodone, hydrocodone, hydromorphone, oxymorphone | codeine, dihydrocodeine, morphine, diamorphine, oxycodone, hydrocodone, hydromorphone, oxymorphone | allergic | they are closely related opioids
fentanyl, alfentanil, remifentanil, sufentanil, pethidine | fentanyl, alfentanil, remifentanil, sufentanil, pethidine | allergic | they are closely related opioids
tramadol, tapentadol | tramadol, tapentadol | allergic | they are closely related opioids
opioid | fentanyl, alfentanil, remifentanil, methadone | never | both are opioids, though of unrelated structure
opioid | opioid | severe | both are opioids
ace inhibitor | sacubitril | severe | both cause angioedema
ace inhibitor | angiotensin receptor blocker, aliskiren | severe | angioedema can recur with it
angiotensin receptor blocker | ace inhibitor | severe | angioedema can recur with it
carbamazepine, oxcarbazepine, eslicarbazepine, phenytoin, fosphenytoin, phenobarbital, primidone | carbamazepine, oxcarbazepine, eslicarbazepine, phenytoin, fosphenytoin, phenobarbital, primidone | allergic | aromatic antiepileptics cross-react
carbamazepine, oxcarbazepine, phenytoin, lamotrigine | carbamazepine, oxcarbazepine, phenytoin, lamotrigine | severe | a severe rash can recur with it
carbamazepine | tricyclic antidepressant | severe | they are related in structure
aciclovir, valaciclovir, famciclovir, ganciclovir, valganciclovir | aciclovir, valaciclovir, famciclovir, ganciclovir, valganciclovir | allergic | they are closely related antivirals
cetirizine, levocetirizine, hydroxyzine | cetirizine, levocetirizine, hydroxyzine | allergic | they are closely related antihistamines
loratadine, desloratadine | loratadine, desloratadine | allergic | one becomes the other in the body
quinine, quinidine, chloroquine, hydroxychloroquine, mefloquine | quinine, quinidine, chloroquine, hydroxychloroquine, mefloquine | allergic | they are closely related
theophylline, aminophylline | theophylline, aminophylline | always | aminophylline is a salt of theophylline
prednisolone, prednisone, methylprednisolone, hydrocortisone | prednisolone, prednisone, methylprednisolone, hydrocortisone | allergic | they are closely related steroids
zopiclone, eszopiclone | zopiclone, eszopiclone | always | they are forms of one drug
modafinil, armodafinil | modafinil, armodafinil | always | they are forms of one drug
methylphenidate, dexmethylphenidate | methylphenidate, dexmethylphenidate | always | they are forms of one drug
dexamfetamine, lisdexamfetamine | dexamfetamine, lisdexamfetamine | always | one becomes the other in the body
salbutamol, levalbuterol | salbutamol, levalbuterol | allergic | they are forms of one drug
diphenhydramine, dimenhydrinate | diphenhydramine, dimenhydrinate | always | dimenhydrinate is a salt of diphenhydramine
aprepitant, fosaprepitant | aprepitant, fosaprepitant | always | one becomes the other in the body
ergotamine, dihydroergotamine, ergometrine, methylergometrine, bromocriptine, cabergoline | ergotamine, dihydroergotamine, ergometrine, methylergometrine, bromocriptine, cabergoline | allergic | both are made from ergot
atropine, hyoscine hydrobromide, hyoscine butylbromide, hyoscyamine | atropine, hyoscine hydrobromide, hyoscine butylbromide, hyoscyamine | allergic | they are closely related
dexamethasone, betamethasone | dexamethasone, betamethasone | severe | they are closely related steroids
venlafaxine, desvenlafaxine | venlafaxine, desvenlafaxine | always | one becomes the other in the body
risperidone, paliperidone | risperidone, paliperidone | always | one becomes the other in the body
levetiracetam, brivaracetam | levetiracetam, brivaracetam | allergic | they are closely related
leflunomide, teriflunomide | leflunomide, teriflunomide | always | one becomes the other in the body
metoclopramide, prochlorperazine, haloperidol, droperidol | metoclopramide, prochlorperazine, haloperidol, droperidol | severe | both can cause dystonia
fluticasone, beclometasone, budesonide | nasal fluticasone, nasal beclometasone, nasal budesonide | severe | they are the same or related steroids
povidone-iodine, iodinated contrast | povidone-iodine, iodinated contrast, amiodarone | severe | it contains iodine
lanolin | E45, Sudocrem, Aquaphor, Lacri-Lube, Oilatum | allergic | it may contain lanolin
peanut, nuts | arachis oil, Naseptin, Sustanon, Abidec, Prometrium | always | it may contain peanut oil
peanut, soya | isotretinoin, alitretinoin, Utrogestan, intralipid | allergic | it contains soya oil, which its makers bar in peanut or soya allergy
soya | arachis oil, Naseptin | allergic | it may contain peanut oil, which its makers bar in soya allergy
egg | yellow fever vaccine, intralipid | allergic | it contains egg protein
egg | influenza vaccine | severe | most are grown in eggs
egg, soya, peanut | propofol | never | it contains egg and soya lipids, though reactions are rare
gelatin, alpha-gal | gelatin, gelatin infusion, mmr vaccine, chickenpox vaccine, Zostavax, Fluenz, yellow fever vaccine | allergic | it may contain gelatin
alpha-gal | cetuximab | always | it carries alpha-gal
macrogol, polyethylene glycol allergen | macrogol, covid-19 vaccine, Depo-Provera, Depo-Medrone, Depo-Medrol | allergic | it may contain polyethylene glycol
neomycin | mmr vaccine, chickenpox vaccine | severe | it contains a trace of neomycin
milk | Relvar, Trelegy, Anoro, Incruse, Breo | severe | the powder holds lactose with traces of milk protein
yeast | hepatitis b vaccine, hpv vaccine | severe | it is made in yeast
protamine | isophane insulin, biphasic insulin | allergic | it contains protamine
alpha-gal | heparin product, pancreatin | severe | it is made from pigs
shellfish | glucosamine | allergic | it is often made from shellfish
fish | protamine, omega-3 fatty acids, icosapent ethyl | severe | it is made from fish
`;

/** How patients name a family by the ending that its members share: ending | classes. */
export const ENDINGS = `
cillin | penicillin
sporin | cephalosporin
mycin | macrolide, aminoglycoside, lincosamide, glycopeptide
cycline | tetracycline antibiotic
floxacin | fluoroquinolone
caine | local anaesthetic
pril | ace inhibitor
prazole | proton pump inhibitor
codone | opioid
`;
