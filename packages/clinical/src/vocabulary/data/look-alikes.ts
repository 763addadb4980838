/** Phrases that hold a clinical term and do not mean it. They match, and name no concept. */
export const LOOK_ALIKES = `
fall asleep, falls asleep, fallen asleep, fall below, falls below, fall within, falls within, last fall, this fall, next fall
broke down, broke out, broke up, fever broke, burns when, burns on passing, burns on urination, burn out, burnt out, wound up, boils down, bite sized
on the other hand, on the one hand, second hand, first hand, hand over, hand out, by hand, face to face, in the face of, head of the bed
at the heart of, keep an eye, keeping an eye, kept an eye, arm of the trial, joint decision, joint clinic, joint visit, rule of thumb
molecular weight, muscle mass, body mass, relative to, relative risk, periods of, periods when, long periods, short periods, prolonged periods
drug holiday, bank holiday, public holiday, hard drive, respiratory drive, hypoxic drive, parent company, adopted a, carrier bag, booster seat, good job, school of
non alcoholic, alcohol gel, alcohol wipe, alcohol swab, coffee ground, smoke alarm, smoke detector
depressed ejection fraction, depressed ef, depressed lv, cns depression, segment depression, pr depression, malignant features
icd 10, icd 9, icd 11, icd code, ms contin, mg dl, dna test, cell free dna, tumour necrosis factor
metformin xr, glucophage xr, venlafaxine xr, effexor xr, quetiapine xr, seroquel xr, adderall xr, keppra xr
old surgery, gp surgery, at the surgery, to the surgery, ring the surgery, morning surgery, evening surgery, branch surgery
piles of, hearing from, hearing about, hearing back, on hearing, in sight, sight of, tired of, stressed the, stressed that, stressed to, admitted that, admitted he, admitted she, discharged pus
bipolar forceps, bipolar diathermy, bipolar cautery, bipolar electrocautery, bipolar coagulation, bipolar lead, field was sterilised, sterilised and draped, sterilised with
crab criteria, coeliac plexus, coeliac node, coeliac lymph node, nasal tamponade, balloon tamponade, interface dermatitis
cauda equina nerve roots, cauda equina roots, conus and cauda equina, normal cauda equina, cauda equina is normal, cauda equina appears normal
`;

/** Shorthand that, typed in lower case, is far more likely to be an everyday word or a unit. */
export const EVERYDAY_WORDS = `
act, ag, aids, all, als, alt, as, audit, ava, bun, ca, cap, child a, chop, cons, cows, des, dna, doe, dress, fees, fit, flair
gist, gold, got, ha, hit, lad, lima, map, marsh, mash, meld, mg, must, ned, net, news, p, pad, peep, peg, pep, pet, pots, prep
pt, quick, respect, rig, salt, sirs, slums, sofa, t, tee, tens, tips, toe, ur
`;
