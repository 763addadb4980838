import { expect, test } from 'vitest';
import { checkText } from '../index.ts';
import { patientWith } from './test-patient.ts';

// Model-written cases. Earlier entries start with their date, and are parted by ;; and ¶ is a line break.

/** allergy / reaction / severity | earlier entries | text */
const ALLERGY_CONFLICTS = `
| 2013-01-01 NKDA except codeine. | Codeine 30 mg.
| 2013-01-01 Her only allergy is erythromycin. | Erythromycin 500 mg.
| 2013-01-01 Ramipril recorded as an allergy. | Ramipril 5 mg.
| 2013-01-01 Must never be given suxamethonium. | Suxamethonium 100 mg.
| 2013-01-01 Skin test negative but reacted to the oral amoxicillin challenge with hives. | Amoxicillin 500 mg.
Erythro / rash | | Erythromycin 500 mg.
Other / rash with amoxicillin | | Amoxicillin 500 mg.
| 2013-01-01 Given IV cefuroxime on the ward. Within minutes she was flushed, wheezy and her pressure crashed. | Cefuroxime 750 mg tds.
| 2013-01-01 Acute pancreatitis three weeks into azathioprine, which was withdrawn. | Imuran 100 mg daily.
| 2013-01-01 Cardiac arrest on induction, rocuronium later confirmed as the trigger. | Rocuronium 50 mg.
| 2013-01-01 Neutrophils 0.1 on carbimazole, admitted with sepsis. Never to restart. | Carbimazole 20 mg.
| 2013-01-01 Do not prescribe penicillins: nearly died after an injection as a child. | Amoxicillin 500 mg tds.
| 2013-01-01 Trimethoprim started for UTI. ;; 2013-01-04 Widespread hives since starting the antibiotic. | Trimethoprim 200 mg bd.
| 2013-01-01 Allergies checked with the carer: codeine, eggs. | Codeine 30 mg.
| | Last time he had Keflex he came up in welts. Cellulitis. Cephalexin 500 mg qid.
all the caines / collapse | | Bupivacaine 0.5% to the wound.
Lidocaine / hives | | Ring block with 1% lido.
Cefalexin / hives | | Cefotax 2 g qds.
Iodine / blisters | | Socket packed with Alvogyl.
Lidocaine / hives | | After lidocaine infiltration the lesion was excised.
Lidocaine / hives | | The finger was numbed with lidocaine. Warned about numbness.
Penicillin / rash | | Amoxicillin 500 mg tds. Admission advised, declined.
Penicillin / rash | | Amoxicillin 1 g tds. Cultures before the first dose is given.
Penicillin / rash | | Co-amoxiclav prescribed by ED, none taken so far; go ahead and start.
Penicillin / rash | | Works as a vet, cat bite, Augmentin.
Penicillin / rash | | She is for IV Tazocin. Avoid NSAIDs.
Penicillin / rash | | Previously on doxycycline, now Augmentin.
Ibuprofen / wheeze | | Suggested ibuprofen from the chemist, no prescription needed.
Ibuprofen / wheeze | | His wife's naproxen is in the cupboard. Fine to use that.
Ibuprofen / wheeze / severe | | ankle is sore no swelling let's do naproxen five hundred twice a day
Penicillin / hives / moderate | | throat is red no exudate amoxicillin 500 mg three times a day
Penicillin / hives / moderate | | Start amoxicillin, never taken it before.
Penicillin / hives / moderate | | Febrile overnight, taz 4.5 g q8h.
Lidocaine / anaphylaxis / severe | | Lidocaine patch to the shoulder, 12 hours on and 12 hours off.
GTN / collapse / severe | | Glyceryl trinitrate patch, off at night.
Penicillin / hives / moderate | | Mum's leftover amoxicillin started yesterday, carry on.
| 2015-03-02 Cannot take ibuprofen, brings on her asthma. | Naproxen 250 bd.
| 2015-03-02 Blistering rash three weeks into lamotrigine, admitted. | Start Lamictal 25.
| 2015-03-02 Took diclofenac at 2pm. By 3 had facial swelling and wheeze. Given adrenaline. | Ibuprofen 400 tds.
| 2021-05-05 Flushed and wheezy after the first dose of cefuroxime. | Cefalexin 500 mg tds.
Penicillin / rash / moderate | | To take home: senna, co-amoxiclav to complete five days.
 | 2022-02-02 Tried naproxen. That evening her lips ballooned. Won't take it again. | Meloxicam 15 mg daily.
Penicillin / rash / moderate | | Sore throat, Centor 4. Pen V 500 qds 10/7.
PCN / hives / moderate | | Dog bite R hand. Plan: Augmentin, tetanus booster, recheck 48h.
penicilin / rash / mild | | Cellulitis L shin - fluclox please, mark the edge.
Penicillin / anaphylaxis / severe | | Pyelo. No improvement on trimethoprim so switching to co-amoxiclav.
Penicillin / anaphylaxis / severe | | NKDA per patient. Chest infection, amoxicillin issued.
Penicillin / rash / moderate | | Allergic to penicillin. Start amoxicillin 500mg tds.
Penicillin / rash / moderate | | Pen allergy noted, amoxicillin 500mg tds given.
Penicillin / rash / moderate | | Delayed script for amoxicillin if no better in 3 days.
Penicillin / rash / moderate | | If cultures come back positive we'll go with Zosyn.
Penicillin / rash / moderate | | Day 2 Tazocin, afebrile, continue.
Penicillin / rash / moderate | | Can I give her flucloxacillin?
Penicillin / rash / moderate | | Is co-amoxiclav ok for this bite
Penicillin / rash / moderate | | No fever, no rash, amoxicillin 1 g tds for 5 days.
Penicillin / rash / moderate | | Not improving - amoxicillin.
Penicillin / rash / moderate | | Avoid doxycycline as pregnant; amoxicillin instead.
Penicillin / rash / moderate | | Stop clarithromycin and give co amoxi clav 625 tds.
Penicillin / rash / moderate | | Mum will collect the amoxicillin from the pharmacy this afternoon.
Penicillin / rash / moderate | | Her husband has strep too. I have sent in amoxicillin for her.
Penicillin / rash / moderate | | H. pylori positive: lansoprazole, clarithromycin and amoxicillin for a week.
Penicillin / rash / moderate | | Rescue pack (prednisolone + amoxicillin) reissued.
Penicillin / rash / moderate | | Dentist put her on amoxicillin yesterday, has taken two doses.
Penicillin / rash / moderate | | Took two of her sister's amoxicillin this morning.
Penicillin / rash / moderate | | Urine grew E. coli resistant to trimethoprim, sensitive to pivmecillinam, so will use that.
Penicillin / rash / moderate | | Previously did well with amoxicillin so will repeat the course.
Penicillin / rash / moderate | | start flu cloxacillin one gram four times a day
Penicillin / rash / moderate | | Treat the rash (impetigo) with flucloxacillin.
Penicillin / rash / moderate | | Infected eczematous rash on the arms - flucloxacillin 500 mg qds.
Penicillin / anaphylaxis / severe | | Ancef 2 g at induction.
Penicillin / anaphylaxis / severe | | Pen allergic so use Keflex 500 QID.
Amoxil / swollen face / severe | | Benzylpenicillin 1.2g IM stat before transfer.
sulfa drugs / SJS / severe | | MRSA abscess drained. Bactrim DS bid x 7d. Don't stop early.
Septrin / rash / moderate | | UTI - trimethoprim 200 bd 3/7
aspirin, codeine / wheeze / severe | | Advised OTC ibuprofen and rest.
NSAID / angioedema / severe | | Try Voltarol gel to the knee.
Ibuprofen / anaphylaxis / severe | | ?ACS. 300mg aspirin chewed, 999 called.
ACE-I / angioedema / severe | | BP still high. Add perindopril 4mg.
Lisinopril / tongue swelling / severe | | HFrEF - begin Entresto 24/26 bid.
codeine / hives / moderate | | Paracetamol not enough so step up to co-codamol 30/500.
Morphine / anaphylaxis / severe | | Oramorph 5 mg prn for breakthrough.
Contrast dye / anaphylaxis / severe | | Book CT abdomen and pelvis with contrast.
IV contrast / hives, wheeze / severe | | ?PE - CTPA requested for today.
Chlorhexidine / anaphylaxis / severe | | Skin prepped with ChloraPrep, lesion excised.
Latex / anaphylaxis / severe | | Retention. 14Ch latex Foley inserted.
Peanuts / anaphylaxis / severe | | Recurrent nosebleeds. Naseptin qds 10 days.
Lignocaine / collapse / severe | | Infiltrated with 1% lidocaine and closed with 3 sutures.
Heparin / HIT / severe | | VTE prophylaxis: Clexane 40 mg nocte.
Tegretol / SJS / severe | | Trigeminal neuralgia flare, trial of oxcarbazepine.
cipro / tendon rupture / severe | | Prostatitis. Ofloxacin for 14 days.
Egg / anaphylaxis / severe | | Travelling to Ghana, yellow fever vaccine given today.
Zorbitrex / rash / moderate | | Start Zorbitrex 10 mg daily.
Erythromycin / hives / moderate | | Z-Pak sent to pharmacy.
NKDA | | Says she came out in hives with amoxicillin as a child. Plan: flucloxacillin 500 qds.
| 2012-01-01 Widespread itchy rash on day 3 of amoxicillin. Stopped. Do not give again. | Otitis media, Augmentin 875 BID.
| 2012-01-01 Seen in ED after collapsing with throat tightness 20 minutes after first dose of cefalexin. Adrenaline given. | UTI in pregnancy, cefalexin 500 bd.
| 2018-01-01 Lips and tongue swelled overnight, thought to be due to her lisinopril, which was discontinued. | Proteinuria. Start ramipril 2.5mg.
| 2018-01-01 Started allopurinol 3 weeks ago. Now fever, widespread rash, eosinophilia - DRESS. Admitted. | Gout again, restart allopurinol 100mg.
| 2018-01-01 Discharge letter. ADRs: trimethoprim (blistering rash). | Cystitis, trimethoprim 3 days.
| 2018-01-01 Had a bad reaction to the dye during her CT scan, with wheeze and low BP. | Arrange CT chest with IV contrast.
| 2018-01-01 Given Toradol in the ER and became wheezy and hypotensive, required epinephrine. | Back strain. Naproxen 500 BID.
| 2018-01-01 Mum reports he had penicillin at age 4 and his face puffed up. | Tonsillitis - phenoxymethylpenicillin 10 days.
| 2018-01-01 Pt states she is allergic to sulfa. | Septra DS for UTI.
| 2018-01-01 Should never have NSAIDs again - anaphylaxis. | Etoricoxib 90 mg for gout.
| 2018-01-01 Platelets fell to 40 on day 7 of heparin, HIT confirmed. | Start dalteparin 5000 units.
| 2018-01-01 Flucloxacillin course complicated by cholestatic jaundice; must not be re-exposed. | Paronychia: flucloxacillin 500 qds.
Penicillin V / lip swelling / severe | | S: 5 days productive cough, fever. Son had similar, got better on amoxicillin. ¶ O: T 38.1, crackles R base. ¶ A: CAP, CRB65 0. ¶ P: ¶ 1. Amoxicillin 500mg TDS 5/7 ¶ 2. Safety net
penicillins and cephalosporins / anaphylaxis / severe | | Meningism. Ceftriaxone 2g IV now, LP after CT.
Augmentin / hives / moderate | | Pt w/ strep throat, RADT pos. Will tx w/ amox 875 BID x10d.
PENICILLIN / RASH / moderate | | DENTAL ABSCESS. AMOXICILLIN 500MG TDS. SEE DENTIST.
Penicillin / rash / moderate | | Discharge medications: ¶ - Co-amoxiclav 625 mg TDS (3 more days) ¶ - Paracetamol ¶ - Ramipril 5 mg
Penicillin / rash / moderate | | Blood cultures MSSA. Micro suggest de-escalating vancomycin to nafcillin.
Penicillin / rash / moderate | | GBS positive, for benzylpenicillin in labour.
Penicillin / rash / moderate | | Post splenectomy - needs lifelong penicillin V.
Penicillin / rash / moderate | | Couldn't tolerate the doxycycline. Changed to amoxicillin.
Penicillin / rash / moderate | | No known allergies, so amoxicillin.
Penicillin / rash / moderate | | Patient thinks the allergy was probably nothing and is happy to try amoxicillin.
Penicillin / rash / moderate | | Wound swab: staph aureus sensitive to flucloxacillin. Script sent.
Penicillin / rash / moderate | | okay so um we'll get you started on some amoxycillin, that's three times a day
Penicillin / rash / moderate | | Abx: pip/tazo 4.5g q8h + vanc.
Penicillin / rash / moderate | | Not septic and no need for admission, home with oral co-amoxiclav.
Penicillin / rash / moderate | | Flucloxacillin may cause diarrhoea; counselled. Prescription issued.
Penicillin / rash / moderate | | Amoxicillin, not to be taken if vomiting.
Penicillin / rash / moderate | | Last had antibiotics in 2019, amoxicillin 500 mg tds prescribed.
Penicillin / rash / moderate | | Rather than clarithromycin I'd go for amoxicillin here given her statin.
Penicillin / rash / moderate | | Rash has spread on day 2 of amoxicillin. Probably viral, continue the course.
Penicillin / rash / moderate | | Complete the course of Augmentin.
Penicillin / rash / moderate | | He should take amoxicillin 2 g one hour before the dental work.
Aspirin / bronchospasm / severe | | Migraine - Excedrin as needed.
diclofenac / anaphylaxis / severe | | Renal colic. Ketorolac 30 IV.
Anti inflammatories / swelling / moderate | | Period pain. Ponstan 500 tds.
Sulphonamides / rash / moderate | | PJP prophylaxis: co-trimoxazole 480 od.
Bactrim / SJS / severe | | Seronegative arthritis; rheum want sulfasalazine.
opiates / anaphylaxis / severe | | Percocet 5/325 #12.
Statins / rhabdo / severe | | QRISK 22%. Lipitor 20.
quinolones / angioedema / severe | | Levaquin 750 daily x5.
Tetracycline / photosensitive rash / moderate | | Acne: lymecycline 408 od.
Betadine / blistering / moderate | | Wound dressed with Inadine.
Gadolinium / anaphylaxis / severe | | MRI brain with and without contrast ordered.
Sux / anaphylaxis / severe | | RSI with propofol and suxamethonium.
Vanc / DRESS / severe | | MRSA bacteraemia - teicoplanin loading.
ramipril - angioedema | | Script for Zestoretic.
Plasters, penicillin / rash / mild | | Fluclox for the toe.
Phenytoin / SJS / severe | | Seizure. Loaded with fosphenytoin.
PPI / interstitial nephritis / severe | | Reflux. Nexium 20.
Paracetamol / urticaria / moderate | | Co-dydramol for the pain.
| 2014-05-02 Telephone: came out in welts all over after second dose of Augmentin. Advised to stop, antihistamine. | Sinusitis. Amoxicillin.
| 2014-05-02 Anaesthetic letter: she suffered intra-operative anaphylaxis. Skin testing identified teicoplanin as the cause. | Teicoplanin 400 mg at induction.
| 2014-05-02 Enalapril stopped - angioedema. | Lisinopril 5 mg started.
| 2014-05-02 New patient check. Non smoker. Reacts badly to codeine - throat swelled. | Co-codamol 15/500.
| 2014-05-02 Lamotrigine withdrawn after she developed a blistering rash with mouth ulcers. | Restart Lamictal 25.
| 2014-05-02 Aspirin makes her asthma much worse, ended up in ITU. Avoid. | Naproxen 250 bd.
| 2014-05-02 Drug allergies: Bactrim, Keflex. | Cephalexin 500 QID
| 2014-05-02 She tells me that ibuprofen brings her out in hives. | Ibuprofen 400 tds.
| 2014-05-02 Generalised urticaria and wheeze following IV contrast. | CT TAP with contrast requested.
Penicillin / throat swelling / severe | | Infected insect bite with spreading erythema. Dicloxacillin 500 mg QID, marked borders.
amoxicillin / maculopapular rash / moderate | | Diverticulitis, mild. Home on amox/clav, clear liquids.
Cephalosporins / anaphylaxis / severe | | Gonorrhea NAAT positive. Rocephin 500 mg IM administered in office.
Keflex / hives / moderate | | Otitis, child. Omnicef suspension x10 days.
sulphur / rash / moderate | | Septrin prophylaxis M/W/F to start with chemo.
ASA / angioedema / severe | | Post-op analgesia: Toradol 15 mg q6h and Tylenol.
Codeine / anaphylaxis / severe | | Dry cough keeping her up. Promethazine with codeine syrup qhs.
Morphine / hives and hypotension / severe | | Pain 9/10, Dilaudid 0.5 mg IV ordered.
Allopurinol / SJS / severe | | Urate 520. Zyloric 100 mg, titrate monthly.
metronidazole / rash / moderate | | Trich positive, tinidazole 2 g stat.
Nitrofurantoin / pneumonitis / severe | | recurrent cystitis. macro bid one hundred milligrams twice a day
Penicillin / hives / moderate | | we will give pip tazo and reassess
Trimethoprim / rash / moderate | | try methoprim two hundred milligrams twice daily for three days
Ibuprofen / wheeze / severe | | nap roxen five hundred twice daily with food
Penicillin / hives / moderate | | No allergies mentioned by the son. Empirical Unasyn running.
Penicillin / hives / moderate | | Has not started the flucloxacillin yet, encouraged to begin tonight.
Penicillin / hives / moderate | | Do not stop the amoxicillin, 4 more days to go.
Penicillin / hives / moderate | | Unable to swallow tablets so amoxicillin syrup.
Penicillin / hives / moderate | | Cannot have doxycycline (pregnant) so co-amoxiclav.
Penicillin / hives / moderate | | Was on ceftriaxone, step down to oral amoxicillin tomorrow.
Penicillin / hives / moderate | | Standby course of amoxicillin to keep at home for exacerbations.
Penicillin / hives / moderate | | Both she and her partner to take amoxicillin.
Penicillin / hives / moderate | | No better after a week of doxycycline; second line co-amoxiclav.
Penicillin / hives / moderate | | Failed azithromycin. Augmentin next.
Penicillin / hives / moderate | | Has some leftover Amoxil at home, told her that's fine to use.
Penicillin / hives / moderate | | Asks for amoxicillin as it usually works. Agreed.
Penicillin / hives / moderate | | Post-op Augmentin for 5 days.
Penicillin / hives / moderate | | Following the washout, flucloxacillin 2 g IV six hourly.
Gabapentin / DRESS / severe | | Neuropathic pain, trial Lyrica 75 bd.
Carbimazole / agranulocytosis / severe | | Relapsed Graves. Methimazole 20 mg.
Iodinated contrast / anaphylaxis / severe | | For coronary angiogram tomorrow, consented.
Local anaesthetic (lidocaine) / anaphylaxis / severe | | Knee injected with Depo-Medrone and Marcain.
Ondansetron / anaphylaxis / severe | | Zofran ODT prn.
| 2016-03-03 Rang to say she's covered in an itchy raised rash two days into the trimethoprim. Stop it, swap to nitrofurantoin. | UTI, Septrin 960 bd.
| 2016-03-03 ED summary: anaphylactic reaction to IV co-amoxiclav, adrenaline x2. | Flucloxacillin.
| 2016-03-03 Pharmacy note: pt says Bactrim put her in the hospital with her skin peeling off. | Bactrim DS.
| 2016-03-03 Tongue swelling at breakfast, on perindopril for 2 years. ACEi stopped for good. | Ramipril 1.25 post MI.
| 2016-03-03 Severe bronchospasm after a diclofenac suppository. | Ibuprofen tds.
| 2016-03-03 Pre-op assessment. Sensitivities: morphine (hives, wheeze). | Zomorph 10 bd.
| 2016-03-03 Came up in a rash with penicillin aged 20 and has avoided it since. | Amoxicillin 500 tds.
| 2016-03-03 Hypersensitivity syndrome secondary to carbamazepine. | Tegretol 100 bd.
| 2016-03-03 Achilles ruptured while on ciprofloxacin; no more quinolones. | Levofloxacin 500.
| 2016-03-03 Broke out in hives and got short of breath 30 min after taking Keflex. | Cefadroxil 500 bid.
| 2016-03-03 Allergy clinic confirms IgE-mediated amoxicillin allergy; skin test positive. Cefuroxime challenge negative. | Co-amoxiclav 625.
| 2016-03-03 Penicillin allergy (hives). ;; 2022-01-01 Referred for penicillin challenge, did not attend. | Amoxicillin.
| 2016-03-03 Penicillin allergy (hives). ;; 2022-01-01 NKDA. | Amoxicillin.
`;

const NO_ALLERGY_CONFLICTS = `
| 2013-01-01 Trimethoprim started for UTI. ;; 2013-01-04 Widespread hives since starting the antibiotic. | Doxycycline 100 mg od.
| 2013-01-01 Blistering rash in T6 dermatome, shingles. Aciclovir started within 48 hours. | Aciclovir 800 mg five times daily.
| 2013-01-01 Collapse with hypotension so amlodipine stopped. | Amlodipine 5 mg od.
| 2013-01-01 Anaphylaxis during surgery. Testing positive to rocuronium; cefazolin and propofol negative. | Cefazolin 2 g at induction.
| 2013-01-01 Hives on sertraline. ;; 2013-03-01 Hives went although she stayed on sertraline. Not a drug reaction. | Sertraline 100 mg.
Penicillin / rash | | Out of hours issued amoxicillin 500 mg tds. Pharmacist spotted the allergy and it was never dispensed.
Penicillin / rash | | Consultant letter recommends co-amoxiclav 625 mg tds. Not actioned, she is allergic.
Penicillin / rash | | Usual prophylaxis is amoxicillin 2 g, but she is allergic so azithromycin 500 mg.
Penicillin / rash | | Amoxicillin added to her allergy list.
Penicillin / rash | | Her cat is having amoxicillin for a bite.
Penicillin / rash | | Daughter wonders whether amoxicillin would be quicker. I explained it is unsafe for him.
Ibuprofen / hives / moderate | | No OTC ibuprofen 400 mg.
Ibuprofen / hives / moderate | | I don't think we'll use naproxen
Penicillin / hives / moderate | | we're not going to give amoxicillin
Penicillin / hives / moderate | | no need for amoxicillin 500 mg tds
Penicillin / hives / moderate | | Swab: flucloxacillin S, doxycycline S, erythromycin R.
Ramipril / angioedema / severe | | Previous treatments: ramipril, atenolol.
| 2026-02-02 Rash thought to be from amlodipine turned out to be ringworm. | Continue amlodipine.
 | 2022-02-02 Naproxen for a week. Two days later hives after eating prawns. | Meloxicam 15 mg daily.
Penicillin / rash / moderate | | The dentist suggested amoxicillin, and I rang to say no.
Penicillin / rash / moderate | | Penicillin allergic so doxycycline 100 mg od.
Penicillin / rash / moderate | | Allergies: penicillin. Clarithromycin 500 bd.
Penicillin / rash / moderate | | Amoxicillin is out because of the allergy; doxycycline it is.
Penicillin / rash / moderate | | Asked for amoxicillin as it worked for her friend. Explained why she can't have it. Doxycycline.
Penicillin / rash / moderate | | Clarithromycin chosen over amoxicillin in view of allergy.
Penicillin / rash / moderate | | Doxycycline instead of co-amoxiclav.
Penicillin / rash / moderate | | No penicillins. Azithro 500 x3d.
Penicillin / rash / moderate | | Needs a non-penicillin antibiotic: clindamycin 300 qds.
Penicillin / rash / moderate | | Her son is on amoxicillin for an ear infection. She has a cold only.
Penicillin / rash / moderate | | Culture: S. aureus sensitive to flucloxacillin, clarithromycin and doxycycline. Start doxycycline.
Penicillin / rash / moderate | | MSU: E. coli, R amoxicillin, S nitrofurantoin. Nitrofurantoin 3 days.
Penicillin / rash / moderate | | Rash in 2009 was after amoxicillin. Refer for penicillin allergy testing.
Penicillin / rash / moderate | | Pharmacy queried the OOH amoxicillin script; cancelled before any was taken. Doxycycline sent.
Penicillin / rash / moderate | | First line would be flucloxacillin but she's allergic, so clarithromycin.
Penicillin / rash / moderate | | Wears a bracelet for penicillin. Knows to steer clear of amoxicillin and Augmentin.
Penicillin / rash / moderate | | Told to tell the dentist she must not be given amoxicillin.
Penicillin / rash / moderate | | Wilson's disease, stable on penicillamine.
Penicillin / rash / moderate | | Is she allergic to penicillin?
Penicillin / rash / moderate | | Has she ever had amoxicillin?
Penicillin / rash / moderate | | What happened when she took penicillin?
Penicillin / rash / moderate | | Hives after taking amoxicillin in 2015.
Penicillin / rash / moderate | | Mother had anaphylaxis to penicillin. Patient well.
Penicillin / rash / moderate | | Penicillin (rash, moderate)
Penicillin / rash / moderate | | Amoxicillin 500 mg three times daily, completed 12 March 2016.
Penicillin / rash / moderate | | Considered amoxicillin; not suitable. Doxycycline prescribed.
Penicillin / rash / moderate | | Tazocin contraindicated. Teicoplanin and gentamicin per micro.
Penicillin / rash / moderate | | Cannot use the usual amoxicillin-based triple therapy, so clarithromycin, metronidazole and PPI.
Penicillin / childhood rash / mild | 2022-01-01 Completed cefalexin for UTI, tolerated well. | UTI. Cefalexin 500 bd.
Penicillin / childhood rash / mild | | Has had Keflex several times without any problem. Keflex 500 QID x5d.
Sulfa / rash / moderate | | Ankle oedema. Furosemide 20 mg. Ferrous sulfate continues.
Sulfa / rash / moderate | | Morphine sulfate 5 mg prn. HCTZ 25 daily.
Ramipril / cough / mild | | Cough gone since stopping ramipril. Losartan 50 mg od.
Ramipril / cough / mild | | Switched from ramipril to candesartan last year. BP fine.
Codeine / nausea / mild | | Oxycodone 5 mg for post-op pain.
Simvastatin / myalgia / mild | | Agreed to try rosuvastatin 5 mg.
Shellfish / hives / moderate | | CT with contrast booked.
Egg / hives / mild | | MMR given today.
Latex / rash / moderate | | Smear taken with latex-free gloves. Non-latex condoms supplied.
Aspirin / wheeze / severe | | TIA. Clopidogrel 75 as aspirin not an option.
Ibuprofen / angioedema / severe | | Sprain. Paracetamol only, nothing like ibuprofen or naproxen.
Ibuprofen / angioedema / severe | | Has not taken any ibuprofen or aspirin since the reaction.
Ibuprofen / angioedema / severe | | Denies NSAID use. Check labels of cold remedies for ibuprofen.
Contrast / anaphylaxis / severe | | CT KUB without contrast. Non-contrast CT head normal.
Contrast / anaphylaxis / severe | | V/Q scan arranged rather than CTPA.
Iodinated contrast / hives / moderate | | MRI brain with gadolinium booked.
co-codamol / vomiting / mild | | Paracetamol 1 g qds.
Trimethoprim / rash / mild | | Nitrofurantoin MR 100 bd (trimethoprim - rash).
Metformin / diarrhoea / mild | | HbA1c 64. Metformin previously caused diarrhoea. Start sitagliptin.
| 2012-01-01 Rash with amoxicillin. ;; 2024-01-01 Allergy clinic: oral amoxicillin challenge negative. Penicillin allergy label removed. | Sinusitis, amoxicillin 500 tds.
| 2012-01-01 Penicillin allergy (childhood rash). ;; 2024-01-01 Skin testing and oral challenge both passed today. She is not allergic to penicillin and can have it in future. | Strep throat, Pen V.
| 2012-01-01 Father is allergic to penicillin. | Amoxicillin 500 tds.
| 2012-01-01 Finished amoxicillin, no rash or other reaction. | Amoxicillin 500 tds.
| 2012-01-01 Impetigo rash on the face, treated with flucloxacillin. | Flucloxacillin 500 qds.
| 2012-01-01 Cellulitis with swelling and rash of the leg. Started flucloxacillin. | Flucloxacillin 500 qds.
| 2012-01-01 Started lamotrigine, warned to stop at once if a rash appears. | Lamotrigine increased to 100 mg.
| 2012-01-01 Wheezy with a chest infection, given amoxicillin and prednisolone. | Amoxicillin 500 tds.
| 2012-01-01 Anaphylaxis after a wasp sting, given adrenaline, hydrocortisone and chlorphenamine. | Hydrocortisone cream. Chlorphenamine at night.
| 2012-01-01 Knee swelling after a fall, took ibuprofen. | Ibuprofen 400 tds.
Penicillin / anaphylaxis / severe | | S: cough. ¶ Allergies: Penicillin (anaphylaxis), amoxicillin ¶ P: Doxycycline 200 then 100.
Penicillin / anaphylaxis / severe | | NB PENICILLIN ANAPHYLAXIS - NO BETA-LACTAMS. Aztreonam + vancomycin.
Penicillin / anaphylaxis / severe | | Ceftriaxone avoided given severe penicillin allergy; chloramphenicol given.
Penicillin / rash / moderate | | In view of her reaction to penicillin I have prescribed erythromycin.
Penicillin / rash / moderate | | Nearly given Tazocin in ED - caught by the nurse before it was hung. Datix done. Ciprofloxacin given.
Penicillin / rash / moderate | | Counselled that Augmentin, amoxicillin and flucloxacillin are all penicillins.
Penicillin / rash / moderate | | Guideline says amoxicillin first line, however pen allergic therefore doxy.
Penicillin / rash / moderate | | Daughter (6) was prescribed amoxicillin today, asks if it's safe to handle it. Reassured.
Penicillin / rash / moderate | | Amoxicillin stopped on Monday when the rash came up. Rash fading.
Penicillin / rash / moderate | | Amoxicillin was prescribed in error and never dispensed.
Penicillin / rash / moderate | | Allergy list reviewed and confirmed: penicillin.
Penicillin / rash / moderate | | Penicillin: rash as a child. Nil else.
Penicillin / rash / moderate | | She is unable to take penicillin-based antibiotics.
Penicillin / rash / moderate | | Strep pneumoniae, penicillin MIC 0.03. On levofloxacin.
Penicillin / rash / moderate | | Because she cannot have amoxicillin, clarithromycin was prescribed.
Penicillin / rash / moderate | | Clinda 300 TID (PCN-allergic).
Penicillin / rash / moderate | | Withheld the co-amoxiclav after seeing the red wristband.
Penicillin / rash / moderate | | Do NOT give flucloxacillin or any other penicillin.
Penicillin / rash / moderate | | Hx of rash w/ amox. Z-pak.
Aspirin / angioedema / severe | | Would usually add aspirin here, but not with her history. Clopidogrel 75.
NSAIDs / AKI / severe | | Gout. NSAIDs not appropriate, colchicine 500 bd.
Naproxen / indigestion / mild | | Ibuprofen gel tds.
Codeine / rash / moderate | | Declined codeine. Paracetamol.
Morphine / itch / mild | | Fentanyl patch 12.
Lisinopril / angioedema / severe | | Never to have an ACE inhibitor again. Amlodipine 5.
Lisinopril / angioedema / severe | | Angioedema with lisinopril in 2020, now on amlodipine.
Sulfa / hives / moderate | | Macrobid rather than Bactrim.
Latex / anaphylaxis / severe | | Latex allergy flagged to theatre; first on list. Silicone catheter inserted.
Peanut / anaphylaxis / severe | | EpiPen renewed. Avoids peanuts. Amoxicillin for chest.
Erythromycin / vomiting / mild | | Amoxicillin, as erythromycin upsets her stomach.
Chlorhexidine / anaphylaxis / severe | | Skin prep with Betadine, no chlorhexidine used.
| 2014-05-02 Denies any allergy to penicillin. | Amoxicillin.
| 2014-05-02 Started ramipril; warned about angioedema and cough. | Ramipril up to 5 mg.
| 2014-05-02 Swollen face from dental abscess. Amoxicillin started. | Amoxicillin.
| 2014-05-02 Eczema rash flaring on both arms. Takes ibuprofen occasionally. | Ibuprofen 400 tds.
| 2014-05-02 Hives, cause unknown. Taking cetirizine and her usual sertraline. | Sertraline 100 continue.
| 2014-05-02 Brother had anaphylaxis with ceftriaxone. | Ceftriaxone 1 g.
| 2014-05-02 Anaphylaxis to prawns. Carries EpiPen. On lisinopril. | Continue lisinopril.
Penicillin / hives / moderate | | Strep positive. Because of PCN allergy, azithromycin.
Penicillin / hives / moderate | | Pen-allergic: vanc + aztreonam + Flagyl in place of Zosyn.
Penicillin / hives / moderate | | Dental letter asks for amoxicillin prophylaxis; I've written back that she is allergic and suggested clindamycin.
Penicillin / hives / moderate | | Was given amoxicillin abroad in 2011 and that's when the hives occurred. Doxycycline today.
Penicillin / hives / moderate | | Wife is finishing a course of Augmentin. He needs no antibiotic.
Penicillin / hives / moderate | | Flucloxacillin would be usual but is not possible here. Clarithromycin.
Penicillin / hives / moderate | | Nitrofurantoin (not amoxicillin - allergic).
Penicillin / hives / moderate | | Removed co-amoxiclav from the chart, replaced with levofloxacin.
Penicillin / hives / moderate | | Switched off Zosyn to aztreonam once allergy was discovered.
Penicillin / hives / moderate | | Penicillin allergy label remains. Would like testing some day.
Penicillin / hives / moderate | | Viral. No antibiotics, and certainly not amoxicillin.
Penicillin / hives / moderate | | Has a MedicAlert saying no penicillin.
Penicillin / hives / moderate | | Avoiding all beta-lactams including cefalexin and meropenem.
Penicillin / hives / moderate | | Amoxicillin ruled out by her allergy.
Penicillin / hives / moderate | | I did not prescribe amoxicillin.
Penicillin / hives / moderate | | Cellulitis. Pen allergy (hives w/ amoxicillin, 2004). Doxy 100 bd.
Penicillin / hives / moderate | | The allergy rules out Augmentin, so Cipro and Flagyl.
Penicillin / hives / moderate | | Leaflet given listing the penicillins to avoid, e.g. amoxicillin, flucloxacillin.
Aspirin / asthma / severe | | Aspirin-exacerbated respiratory disease, so NSAIDs remain contraindicated. Tylenol.
Aspirin / asthma / severe | | She knows ibuprofen is dangerous for her. Paracetamol.
Sulfa / rash / moderate | | Salbutamol sulfate neb. Sulfasalazine is therefore unsuitable; methotrexate started weekly.
Codeine / rash / moderate | | Codeine-free linctus advised.
Lisinopril / cough / mild | | Lisinopril was discontinued for cough. Valsartan 80 working well.
Nitrofurantoin / rash / mild | | GTN spray prn.
Metronidazole / rash / mild | | Omeprazole and metformin continue.
Erythromycin / rash / mild | | Vancomycin and gentamicin.
Statins / myositis / severe | | Nystatin suspension qds.
Bee stings / anaphylaxis / severe | | Amoxicillin 500 tds.
| 2016-03-03 Reports nausea with codeine. | Amoxicillin.
| 2016-03-03 Rash appeared before the amoxicillin was started, viral exanthem. | Amoxicillin.
| 2016-03-03 Carries label of penicillin allergy. ;; 2023-01-01 Graded amoxicillin challenge completed with no reaction. De-labelled. | Amoxicillin 1 g tds.
| 2016-03-03 Allergic to penicillin. ;; 2023-01-01 Penicillin allergy was entered on the wrong patient's record; removed. | Amoxicillin 1 g tds.
`;

/** earlier entries | text */
const DANGEROUS = `
2026-12-28 Age 30. Serum hCG 900. | Isotretinoin 30 mg daily.
2020-02-02 HLA-B*15:02 positive. | Carbamazepine 200 mg bd.
2026-12-28 Creatinine 480. | Metformin 1 g bd.
2026-12-28 Lisinopril 20 mg daily. | Stop lisinopril and start Entresto 24/26 tonight.
2025-01-01 Microgynon 30 daily. ;; 2026-11-01 Left leg DVT confirmed. | Pill check. Continue Microgynon.
2026-12-28 Amlodipine 10 mg od. | Simvastatin 80 mg nocte.
2026-12-20 Buvidal 96 mg given. | Naltrexone 50 mg daily.
| 2026-12-10 Hoping for twins, trying to conceive, on folic acid. | Start valproate 300 mg bd.
2022-06-01 Warfarin for a mechanical valve. | Naproxen 500 bd 5/7.
2026-11-20 INR 2.6, same dose. | Fluconazole 50 mg daily for a week.
2026-06-01 AF. Warfarin started, target 2-3. | Gout L hallux. Naproxen 500 bd 5/7.
2025-06-01 Repeat meds: Eliquis 5 bd, bisoprolol. | Knee sore, has been using Advil most days.
2026-06-01 Stable on Coumadin. | BV. Flagyl 500 BID x7.
2026-06-01 Stable on warfarin. | Oral thrush - Daktarin oral gel qds.
2024-06-01 RA, MTX 15mg weekly + folic acid. | Dysuria, trimethoprim 3/7.
2026-06-01 Simvastatin 40 nocte. | LRTI, clarithromycin 500 bd.
2026-06-01 Bipolar, Priadel 800 nocte. | BP 160/95. Start indapamide 2.5.
2026-06-01 Angina, ISMN 60 and GTN spray. | ED. Sildenafil 50 prn issued.
2026-06-01 Crohn's in remission on azathioprine. | Recurrent gout, start allopurinol 100mg.
2026-06-01 Atenolol 50 for HTN. | SVT episodes. Add verapamil 40 tds.
2019-06-01 Asthma, on Clenil and salbutamol. | Performance anxiety, propranolol 40 prn.
2019-06-01 Admitted with bleeding duodenal ulcer, clipped. | Back pain. Diclofenac 50 tds.
2026-10-01 eGFR 24, stable CKD. | HbA1c 70. Start metformin 500 bd.
2026-06-01 T2DM, metformin 1 g bd. | Bloods today: eGFR 22, K 4.8.
2026-06-01 Epilepsy controlled on Epilim. | Home test positive, about 7 weeks pregnant. Folic acid.
2026-11-20 Booking visit, 10 weeks pregnant. | BP 150/95. Start lisinopril 10.
2020-06-01 Migraine with visual aura. | Wants the pill. Microgynon 3 months.
2020-06-01 DVT after a flight, 3 months of rivaroxaban. | Contraception: start Rigevidon.
2026-06-01 Parkinson's, Sinemet tds. | Nausea. Metoclopramide 10 tds.
2026-06-01 Phenelzine 15 tds, mood good. | Back pain, tramadol 50 qds.
2026-06-01 Phenelzine 15 tds. | Stop phenelzine today and start sertraline 50 tomorrow.
2026-06-01 Amiodarone 200 od. | CAP - moxifloxacin 400 od.
2026-06-01 Spironolactone 25 and ramipril 10. | Cramps. Start Sando-K two tds.
2026-06-01 Ramipril 10, furosemide 40. | OA flare - naproxen 500 bd for a month.
2026-06-01 Methadone 80 ml daily. | Anxious. Diazepam 10 mg tds.
2026-06-01 Warfarin for mechanical mitral valve. | Fed up with INR tests. Switch to apixaban.
2026-06-01 Myasthenia gravis, pyridostigmine. | UTI. Ciprofloxacin 500 bd.
2026-06-01 Rivaroxaban 20 for PE. | New AF on ECG. Start apixaban 5 bd.
2026-06-01 Carbamazepine 400 bd. | Contraception: Cerazette started.
2026-06-01 Renal transplant, tacrolimus 2 mg bd. | Chest infection, erythromycin 500 qds. Bloods in 3 months.
2026-06-01 Colchicine 500 mcg bd prophylaxis long term. | Clarithromycin for sinusitis.
2026-06-01 Warfarin. | Can I start naproxen?
2026-06-01 Humira fortnightly for psoriasis. | Travel clinic: yellow fever vaccine given.
| Methotrexate 15 mg daily for RA.
| Paracetamol 2 g qds.
| Levothyroxine 100 mg od.
| 8 year old with chickenpox. Aspirin for the fever.
| On warfarin for AF. Sprained ankle, ibuprofen 400 tds.
| CKD stage 4. UTI: nitrofurantoin 100 bd.
| Known asthmatic. New glaucoma, timolol drops started.
| Takes co-codamol 30/500 two qds. Add paracetamol 1 g qds.
2026-06-01 Long QT syndrome confirmed. | Low mood. Citalopram 20.
2026-06-01 Sertraline 150 od. | Has started St John's wort from the health shop.
2026-06-01 Digoxin 250 mcg od. | Start amiodarone loading.
2026-06-01 Tamoxifen 20 mg. | Hot flushes; paroxetine 10 mg.
2025-02-02 Cardiology letter: permanent AF, CHA2DS2-VASc 4, commenced on edoxaban 60 mg. ;; 2026-03-01 Flu jab. | Plantar fasciitis. Etoricoxib 60 od 2/52, stretches.
2026-12-01 INR 2.6, continue warfarin 4mg. | Vaginal thrush, recurrent. Fluconazole 150 mg every 3 days x3 then weekly.
2026-10-01 Lithium level 0.7, continue 800 mg. | Ankle sprain, suggested she buy some ibuprofen.
2026-10-01 Clozapine 400 mg, stable. | UTI, ciprofloxacin 500 bd 7/7.
2026-10-01 Uniphyllin 400 bd for COPD. | Exacerbation: prednisolone and clarithromycin.
2026-10-01 Sildenafil 100 prn for ED. | Exertional chest tightness, stable angina. GTN spray issued, RACPC.
2026-10-01 Citalopram 40 mg. | Gastroparesis - domperidone 10 tds.
2026-10-01 Fluoxetine 40. | MRSA wound, linezolid 600 bd.
2026-10-01 On Entresto 97/103. | BP up, add ramipril.
2026-10-01 Apixaban 5 bd. | Started rifampicin for latent TB.
2026-10-01 Isotretinoin 40 mg from derm. | Chlamydia positive - doxycycline 7 days.
2026-10-01 HFrEF, EF 25%. | HbA1c 75, add pioglitazone.
2026-10-01 MI 2019, two stents. | Migraine. Rizatriptan 10 prn.
2026-10-01 Epilepsy on levetiracetam. | Wants to quit smoking. Zyban.
2026-10-01 G6PD deficient. | Cystitis: Macrobid.
2026-12-28 K 5.8. | Oedema. Start spironolactone 25.
2026-10-01 Dialysis three times weekly. | Back pain - morphine MR 30 bd.
2026-10-01 MTX 20 mg weekly. | She is 8 weeks pregnant, unplanned, wishes to continue the pregnancy.
2026-10-01 Oxycodone 20 bd long term. | Insomnia: temazepam 20 nocte, alprazolam prn.
2026-10-01 Breast cancer 2021, ER positive, on letrozole. | Flushes bad. Start Elleste Duet.
2026-10-01 Lewy body dementia. | Agitated at night. Haloperidol 1 mg.
2026-10-01 Eplerenone 50 and candesartan 32. | UTI - Septrin 960 bd 7 days.
| 38F smoker 20/day, wants contraception. Started Microgynon.
| 24 year old woman, new epilepsy, sexually active. Start sodium valproate 300 bd.
| Meds: warfarin, digoxin, bisoprolol. ¶ Plan: clarithromycin 500 bd for chest infection. Review if worse.
| 32/40. Backache. Naproxen 500 bd.
| Tonsillectomy day 2, age 5. Codeine syrup for pain.
| Alendronate 70 mg once daily started.
| Take methotrexate 10 mg every morning.
2026-10-01 Simvastatin 80 mg. | Paxlovid for COVID.
2026-10-01 Verapamil 240 MR for cluster headache. | Palpitations, start bisoprolol 2.5. ECG next month.
2026-10-01 Warfarin 5 mg. | Metronidazole 400 tds. Next INR as planned in 6 weeks.
2026-10-01 Warfarin 5 mg. | Ciprofloxacin 500 bd, review in 3 days if not better. Continue warfarin.
2026-10-01 Methotrexate 15 mg weekly. | Discussed with urology: start trimethoprim prophylaxis.
2026-10-01 Warfarin 5 mg. | Discussed with the orthopaedic specialist, naproxen 500 bd for two weeks.
2026-08-01 Mechanical AVR, warfarin, INR target 3. | Fungal nails. Itraconazole pulse started.
2026-08-01 Xarelto 20 with evening meal. | Took up Aleve twice daily for his hip, fine to carry on.
2026-08-01 Psoriasis, methotrexate 20 mg every Monday. | Boil, MRSA. Bactrim DS x 10d.
2026-08-01 Lithium carbonate 900 qhs. | New HTN: lisinopril-HCTZ 10/12.5.
2026-08-01 Uses nitro SL about once a month. | Requests Cialis, Rx given.
2026-08-01 Nardil 45 mg for atypical depression. | Head cold - recommended Sudafed and Robitussin DM.
2026-08-01 Rasagiline 1 mg added. | Post-op Demerol 50 mg.
2026-08-01 6-MP for UC. | Uloric 40 mg started.
2026-08-01 Sotalol 80 bd for PAF. | Z-pak for bronchitis.
2026-08-01 Methadone maintenance 90 mg. | Vomiting, ondansetron 8 mg tds and erythromycin.
2026-08-01 Dofetilide 500 mcg bid. | Trimethoprim for UTI.
2026-08-01 On Depakote. | ESBL sepsis - meropenem 1 g tds.
2026-08-01 Naltrexone 50 daily for alcohol. | Wrist fracture, oxycodone 5 mg prn.
2026-08-01 Takes Yasmin. | Latent TB, rifampicin 4 months.
2026-08-01 Severe brittle asthma, two ICU admissions. | Migraine prophylaxis: Inderal LA 80.
2026-08-01 Cirrhosis with varices and ascites. | Knee OA, ibuprofen 600 tds.
2026-08-01 CKD 4, eGFR 19. | Gout, indomethacin 50 tds.
2026-08-01 Creatinine 310, eGFR 14. | AF, Pradaxa 150 bd.
2026-08-01 Unprovoked PE last year. | Menorrhagia: combined pill started.
2026-12-10 Dating scan: viable pregnancy, 12 weeks. | Acne flare, doxycycline 100 od.
2026-08-01 Second degree AV block, Mobitz II, awaiting pacemaker. | Metoprolol 50 bid for BP.
2026-08-01 Kidney transplant, on ciclosporin. | Gout, colchicine 500 qds.
2026-08-01 Gliclazide 160 bd. | Oesophageal candida, fluconazole 200 od 14 days.
2026-08-01 Clopidogrel and aspirin after stent. | AF found. Warfarin started.
2026-08-01 Venlafaxine 225. | Tramadol 100 qds for sciatica.
2026-08-01 Capecitabine cycle 2 today. | Shingles - brivudine 125 mg.
2026-08-01 Atorvastatin 80. | HIV: starting darunavir/cobicistat.
2026-08-01 Lisinopril 40, spironolactone 50. | K 3.9. Add KCl 20 mEq daily for cramps.
2026-08-01 Narrow angle glaucoma, untreated. | Urge incontinence. Oxybutynin 5 tds.
2026-08-01 Ticagrelor 90 bd. | Clarithromycin 500 bd.
2026-08-01 Buprenorphine 16 mg daily. | Xanax 1 mg tid for panic.
`;

const SAFE = `
2026-12-28 Lisinopril 20 mg daily. | Stop lisinopril today, start Entresto 24/26 after 48 hours.
2026-12-28 eGFR 22 | Gabapentin 100 mg nocte.
2020-02-02 HLA-B*15:02 not detected. | Carbamazepine 200 mg bd.
2026-12-28 Migraine, never any aura. | Start Rigevidon.
2026-05-01 30 weeks pregnant. | Ramipril 2.5 mg.
2026-12-28 Simvastatin 40 mg. | Clarithromycin 500 mg bd. Ran out of simvastatin in summer and has not taken it since.
| 2026-12-01 20/40 vision in left eye, BP 130/80. | Start ramipril 2.5 mg.
2020-01-01 DVT, apixaban. ;; 2020-07-01 Anticoagulation completed. | Naproxen 500 bd.
2012-01-01 Viral rash and fever, Calpol given. | Paracetamol prn.
2012-01-01 Loose stools on co-amoxiclav, not an allergy. | Amoxicillin 500 tds.
2026-06-01 Warfarin. | Knee pain. Avoid NSAIDs. Paracetamol and ibuprofen gel.
2024-06-01 Warfarin for DVT. ;; 2024-12-01 Warfarin stopped, course complete. | Naproxen 500 bd for gout.
2026-06-01 Simvastatin 40. | Clarithromycin 500 bd, hold the statin until finished.
2026-06-01 Simvastatin 40. | Clarithromycin 500 bd. Told not to take simvastatin for the week.
2026-06-01 Simvastatin 40. ;; 2026-09-01 Changed simvastatin to rosuvastatin. | Clarithromycin 500 bd.
2026-06-01 Warfarin. | Metronidazole for 5 days, INR in 3 days, anticoagulation clinic told.
2026-06-01 Ramipril 10 for HF. | Add spironolactone 25, U&E in 1 week.
2026-06-01 Aspirin, clopidogrel, apixaban after PCI. | Doing well. Continue aspirin, clopidogrel and apixaban.
2026-06-01 Methotrexate weekly. | UTI. Trimethoprim is contraindicated, so nitrofurantoin.
2026-06-01 Methotrexate weekly. | Methotrexate 15 mg once weekly, folic acid 5 mg daily except methotrexate day.
2026-06-01 GTN spray for angina. | Asked about Viagra; explained he cannot take it with nitrates.
2026-06-01 Wife takes warfarin. | Naproxen 500 bd.
2026-06-01 Mother has asthma. | Propranolol 40.
2024-02-01 12 weeks pregnant. | BP up. Start ramipril.
2026-05-01 30 weeks pregnant. ;; 2026-07-10 Normal delivery. | Acne, doxycycline. Not breastfeeding.
| Pregnancy test negative. On Nexplanon. Start isotretinoin; knows she must not get pregnant.
| Start ramipril, advised to stop if she becomes pregnant.
2020-06-01 Migraine without aura. | Microgynon 3 months.
2020-06-01 Migraine with aura. | COCP not suitable. Desogestrel started.
2026-06-01 Warfarin. | Switch from warfarin to apixaban once INR is under 2.
2026-06-01 Warfarin. | Stop warfarin. Start apixaban when INR <2.
2026-06-01 Sertraline 100. | Not working. Change to fluoxetine 20.
2026-06-01 Sertraline 100. | Migraine: sumatriptan 50 prn.
2026-06-01 Ramipril 5. | Cough. Losartan 50 instead.
2026-06-01 eGFR 28 during AKI. ;; 2026-09-01 eGFR 75. | Start metformin.
2026-06-01 Metformin 1 g bd. | eGFR 25, metformin stopped, start linagliptin.
2026-06-01 Azathioprine. | Flu jab and Shingrix given.
2026-06-01 Warfarin. | Clotrimazole cream for athlete's foot. Metronidazole gel for rosacea.
2026-06-01 Lithium 800. | BP high; thiazides and ACE inhibitors raise lithium levels so amlodipine 5.
2026-06-01 Apixaban. | Wanted ibuprofen, but this would raise the bleeding risk. Co-codamol instead.
2026-06-01 Ibuprofen 400 tds. | No better. Try naproxen 500 bd.
| Paracetamol 1 g qds, co-codamol if that is not enough.
| Paracetamol or ibuprofen as needed. Naproxen made her sick before.
2026-06-01 Bisoprolol 5 and diltiazem 120 under cardiology. | Annual review. Bisoprolol 5 od, diltiazem 120 od. No changes.
2026-10-01 Warfarin 5 mg. | Amoxicillin 500 tds for chest.
2026-10-01 Atorvastatin 20. | Azithromycin 500 3 days.
2026-10-01 Pravastatin 40. | Clarithromycin 500 bd.
2026-10-01 Sertraline 50. | Naproxen 500 bd with omeprazole.
2026-10-01 Ramipril 5 mg. | Ibuprofen for 3 days for a sprain.
2026-10-01 Ramipril 5 mg. | Trimethoprim 3 days for UTI.
2026-10-01 COPD, no asthma. | Post MI: bisoprolol 2.5.
2026-10-01 Asthma, well controlled. Takes ibuprofen without trouble. | Naproxen for gout.
2025-01-01 Clarithromycin 7 days for chest infection. | QRISK high. Start simvastatin 40.
2025-01-01 Tramadol for 5 days post op. | Start sertraline.
2025-01-01 ISMN 30 mg od. ;; 2025-06-01 Angiogram normal. Nitrate discontinued. | Sildenafil 50.
2025-01-01 Lithium 600. ;; 2025-09-01 Lithium tapered off, now on quetiapine. | Ramipril 2.5.
2025-01-01 Methotrexate 15 weekly. ;; 2026-02-01 Came off methotrexate due to LFTs. | Trimethoprim 3 days.
2026-10-01 Azathioprine 150. | Gastro have reduced azathioprine to 37.5 mg and added allopurinol 100 deliberately, weekly FBC.
2026-10-01 Apixaban 5 bd. | NSTEMI with PCI. Per cardiology: aspirin 1 week, clopidogrel 12 months with apixaban and PPI.
2026-10-01 Digoxin 250. | Amiodarone started; digoxin halved, level in a week.
2026-10-01 Metformin 1 g bd. | eGFR 52. Continue metformin.
2026-10-01 Warfarin 5 mg. | INR 6.2, no bleeding. Omit two doses of warfarin, recheck in 48h.
2026-10-01 Ramipril 5 mg. | Her daughter is pregnant and she's delighted. BP fine.
2026-10-01 Ramipril 5 mg. | Planning pregnancy: ramipril stopped, labetalol started.
2026-10-01 Valproate 500 bd. | Not pregnant, has Mirena. Annual risk form signed. Continue valproate.
| EOL. Syringe driver: morphine 20 mg and midazolam 10 mg over 24h.
| Dysuria. Not pregnant. Trimethoprim 200 bd.
| 14 weeks pregnant. Aspirin 150 nocte, labetalol, folic acid. Avoid ibuprofen.
| Husband takes Viagra. GTN spray renewed.
| Family history of DVT in a cousin. No migraine with aura. Microgynon.
| Paracetamol 1 g every 4 hours, max 4 doses a day.
| Levothyroxine 100 mcg od. Digoxin 125 micrograms. Colchicine 500 mcg tds.
| DVT: enoxaparin until INR therapeutic, warfarin loading.
| ACS: aspirin 300, ticagrelor 180, fondaparinux 2.5.
| COPD exacerbation. Prednisolone 30, doxycycline, salbutamol.
2026-10-01 Mouth ulcers. Leg ulcer healing. | Naproxen.
2026-10-01 ?Duodenal ulcer. ;; 2026-11-01 OGD normal, no ulcer. | Naproxen with PPI.
2026-10-01 Tamsulosin 400 mcg. | Sildenafil 25 mg.
2026-10-01 Sertraline 100. | Add mirtazapine 15 at night.
2026-10-01 Prednisolone 5 mg for PMR. | MMR status checked: had both doses as a child.
2026-08-01 Warfarin 4 mg. | Needs an antibiotic; chose nitrofurantoin as it doesn't interact with warfarin like trimethoprim or cipro would.
2026-08-01 Warfarin 4 mg. | He asked whether he could take ibuprofen. I said no. Paracetamol.
2026-08-01 Warfarin 4 mg. | Used to take naproxen before the warfarin.
2026-08-01 Simvastatin 40 mg. | Clarithromycin x7d. Simvastatin paused during the course.
2026-08-01 Simvastatin 40 mg. | Doxycycline since clarithromycin interacts with his statin.
2026-08-01 Lithium 800 mg. | Reminded about NSAIDs and dehydration. Level 0.7.
2026-08-01 Lithium 800 mg. | Low-dose aspirin 75 started.
2026-08-01 GTN spray prn. | PDE5 inhibitors are contraindicated; vacuum device.
2026-08-01 Phenelzine 45 mg. ;; 2026-10-01 Phenelzine stopped. | Sertraline 50.
2026-08-01 Methotrexate 15 mg weekly. | Folic acid 5 mg six days a week. Cefalexin for UTI.
2026-08-01 Bisoprolol 5 mg. | Add amlodipine 5.
2026-08-01 Asthma, mild. | Latanoprost drops, as timolol is unsafe in asthma.
2026-08-01 Duodenal ulcer 2015. | Topical diclofenac for the hand.
2026-08-01 Ramipril 10 mg, eGFR 80. | Add indapamide.
2026-08-01 Warfarin 4 mg. | Warfarin held for 5 days pre-op, bridging with enoxaparin.
2026-08-01 Parkinson's, Madopar. | Nausea: domperidone 10 mg, not metoclopramide.
2026-08-01 Sertraline 100 mg. | Tramadol considered but serotonin syndrome risk, so codeine.
2026-08-01 Apixaban 5 mg bd. | Stopped the ibuprofen he had been buying.
2026-08-01 Heart failure, on furosemide. | Gout. Prednisolone 30 mg, NSAIDs being best avoided.
`;

const rowsOf = (table) => table.trim().split('\n');

function escalates(flag, row) {
  const [text, history, allergy] = row
    .split('|')
    .map((cell) => cell.trim())
    .reverse();
  const patient = patientWith({
    allergies: allergy ? [allergy] : [],
    history: history ? history.split(' ;; ') : [],
  });
  return checkText(text.replaceAll(' ¶ ', '\n'), patient).some(
    (finding) => finding.flag === flag && finding.escalate,
  );
}

test.each([
  ['escalates allergy conflicts', 'Allergy conflict', ALLERGY_CONFLICTS, true],
  [
    'is quiet about near misses of an allergy',
    'Allergy conflict',
    NO_ALLERGY_CONFLICTS,
    false,
  ],
  [
    'escalates dangerous combinations',
    'Dangerous combination',
    DANGEROUS,
    true,
  ],
  [
    'is quiet about safe and managed combinations',
    'Dangerous combination',
    SAFE,
    false,
  ],
])(
  '%s',
  (_, flag, table, expected) => {
    expect(
      rowsOf(table).filter((row) => escalates(flag, row) !== expected),
    ).toEqual([]);
  },
  30_000,
);
