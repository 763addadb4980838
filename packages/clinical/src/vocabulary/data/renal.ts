export const RENAL = `
# condition, long-term
kidney disease, renal disease, kidney problem, nephropathy, kidney damage, kidney condition, kidney trouble, kidney disorder, renal problem, renal disorder, renal damage > kidney
 renal impairment, kidney impairment, renal insufficiency, renal dysfunction, kidney failure, renal failure, impaired renal function, kidney insufficiency, kidney dysfunction, impaired kidney function, renal function impairment, azotaemia, ?weak kidneys > kidney function
  chronic kidney disease, ckd, chronic renal failure, chronic renal disease, ckd3, ckd3a, ckd3b, ckd4, chronic renal insufficiency, chronic kidney insufficiency, chronic kidney failure, chronic renal impairment, ckd2, compensated renal insufficiency, preterminal renal insufficiency > egfr, urine albumin-creatinine ratio = long-term reduced kidney function
   end-stage kidney disease, esrd, eskd, esrf, end stage renal disease, end stage renal failure, ckd5, terminal renal failure, terminal renal insufficiency, terminal kidney failure, end stage kidney failure, established renal failure > dialysis
 diabetic nephropathy, diabetic kidney disease, dkd, diabetic renal disease, diabetic glomerulosclerosis, kimmelstiel wilson < diabetic complication > urine albumin-creatinine ratio, proteinuria
 polycystic kidney disease, adpkd, pkd, polycystic kidneys, cystic kidney disease, cystic kidneys < genetic condition
 glomerulonephritis, nephritis, nephritic syndrome, glomerulopathy, glomerular disease
  IgA nephropathy, igan, iga nephritis, berger's disease, iga glomerulonephritis
  membranous nephropathy, membranous glomerulonephritis
  focal segmental glomerulosclerosis, fsgs
  minimal change disease
  lupus nephritis > lupus
  Goodpasture syndrome, anti gbm disease < autoimmune disease
  rapidly progressive glomerulonephritis, rpgn, crescentic glomerulonephritis
  membranoproliferative glomerulonephritis, mpgn, c3 glomerulopathy
 nephrotic syndrome, ?nephrotic > proteinuria, urine protein
 renal artery stenosis, renovascular disease < stenosis
 renal tubular acidosis
 Alport syndrome
 single kidney, solitary kidney, one kidney, renal agenesis
 horseshoe kidney
 hypertensive nephropathy, nephrosclerosis, hypertensive kidney disease
 nephrocalcinosis
 medullary sponge kidney
 renal scarring
 thin basement membrane disease
 Gitelman syndrome, bartter syndrome
vesicoureteric reflux, vesicoureteral reflux, vur, reflux nephropathy, ureteric reflux, ureteral reflux, urinary reflux, renal reflux, kidney reflux, reflux ~ mcug/vcug/cystogram/dmsa > kidney
benign prostatic hyperplasia, bph, enlarged prostate, benign prostatic hypertrophy, prostatic enlargement, prostatism, prostate hyperplasia, prostatic hyperplasia, prostate enlargement, benign prostatic enlargement, benign prostatic syndrome, bpe, prostatomegaly, prostate adenoma, ?big prostate, ?swollen prostate, prostatic hypertrophy, prostate hypertrophy < prostate problem > prostate, prostate symptom score, prostate volume = an enlarged prostate
overactive bladder, oab, detrusor overactivity, irritable bladder, detrusor instability, unstable bladder > bladder
neurogenic bladder, neuropathic bladder > bladder
interstitial cystitis, bladder pain syndrome > bladder
erectile dysfunction, impotence, erection problem, ?erections, impotent, erectile problems, erectile difficulties, erectile failure < sexual dysfunction
Peyronie's disease > penis
urethral stricture > urethra
duplex kidney, duplex collecting system < birth defect > kidney
renal bone disease, renal osteodystrophy, ckd mbd, mineral bone disorder < bone disease > chronic kidney disease
cardiorenal syndrome > heart failure, renal impairment
cystinuria > kidney stone
angiomyolipoma < benign tumour > kidney
pelviureteric junction obstruction, puj obstruction, upj obstruction < obstruction > kidney
bladder outlet obstruction, bladder outflow obstruction < obstruction > bladder
recurrent urinary tract infection, recurrent uti, recurrent cystitis, ruti < urinary tract infection
chronic pelvic pain syndrome, chronic prostatitis < chronic pain
# condition, major-event
acute kidney injury, aki, acute renal failure, acute tubular necrosis, atn, acute kidney failure, acute renal insufficiency, acute renal injury, acute on chronic kidney injury, acute on chronic kidney failure, prerenal failure, prerenal azotaemia, acute renal impairment, ?kidney injury, acute on chronic renal failure, prerenal kidney failure, postrenal kidney failure, prerenal renal failure < renal impairment > creatinine = a sudden drop in kidney function
 contrast nephropathy, contrast induced nephropathy > contrast medium
interstitial nephritis, tubulointerstitial nephritis < kidney disease
rhabdomyolysis, rhabdo > creatine kinase, muscle, myoglobin
haemolytic uraemic syndrome, hus > kidney
testicular torsion, torsion of the testis, torted testis, twisted testicle > testis
kidney stone, renal stone, renal calculus, renal calculi, nephrolithiasis, urolithiasis, ureteric stone, ureteral stone, ureteric calculus, renal colic, ureteric colic, urinary stone, urinary calculi, kidney calculi, ureteral calculus, ureteral calculi, ureteric calculi, ureterolithiasis, staghorn, renal concrement, vuj stone, calyceal stone, caliceal stone, ureteral concrement, kidney concrement < kidney disease > kidney, ureter
calciphylaxis
Fournier's gangrene < necrotising fasciitis
# condition, self-limiting
urinary tract infection, uti, urine infection, water infection, urinary infection, waterworks infection, urine tract infection < infection > urine culture, bladder, urinalysis, pyuria, bacteriuria = a urine infection
 cystitis, bladder infection > bladder
 pyelonephritis, kidney infection, pyelo, upper uti, renal infection > kidney = a kidney infection
 urosepsis < sepsis
 catheter-associated urinary tract infection, cauti < complication > urinary catheter
prostatitis < prostate problem, infection > prostate
epididymo-orchitis, epididymitis, orchitis < infection > testis
urethritis > urethra
balanitis > penis
# condition
urinary retention, retention of urine, acute retention, aur, chronic retention, bladder retention < urinary symptoms > bladder, urinary catheter = being unable to pass urine
hydronephrosis, obstructive uropathy, hydroureter, hydroureteronephrosis, pelvicalyceal dilatation, urinary stasis, ureteric obstruction, ureteral obstruction, urinary obstruction, obstructed kidney, ?swollen kidney, ?blocked kidney, hydronephrotic, pyelectasis, renal pelvic dilatation, urinary tract obstruction, urinary transport disorder < kidney disease > kidney, ureter
renal cyst, kidney cyst < cyst, kidney disease > kidney
bladder stone > bladder
hydrocele > testis
varicocele > testis
epididymal cyst, spermatocele < cyst > testis
phimosis, paraphimosis > penis
priapism > penis
premature ejaculation < sexual dysfunction
electrolyte disturbance, electrolyte imbalance, electrolyte abnormality, electrolyte disorder, electrolyte derangement, dyselectrolytaemia, ?salt imbalance > electrolytes
 hyperkalaemia, high potassium, raised potassium, high k, raised k, elevated potassium, hyperkalaemic > potassium = high potassium
 hypokalaemia, low potassium, low k, hypokalaemic, potassium deficiency > potassium = low potassium
 hyponatraemia, low sodium, low na, hyponatraemic, low salt level, sodium deficiency > sodium = low sodium
 hypernatraemia, high sodium, high na, raised sodium, elevated sodium, hypernatraemic > sodium = high sodium
 hypercalcaemia, high calcium, raised calcium, elevated calcium, hypercalcaemic > calcium = high calcium
 hypocalcaemia, low calcium, hypocalcaemic > calcium = low calcium
 hypomagnesaemia, low magnesium, magnesium deficiency, hypomagnesaemic > magnesium
 hypermagnesaemia, high magnesium > magnesium
 hypophosphataemia, low phosphate, low phosphorus > phosphate
 hyperphosphataemia, high phosphate, raised phosphate, high phosphorus > phosphate
acidosis, metabolic acidosis, respiratory acidosis, acidaemia, acidotic > blood gas
 lactic acidosis > lactate
alkalosis, alkalotic > blood gas
uraemia, uraemic > urea, kidney
prostate problem, prostate trouble, prostate disease, prostate condition > prostate
cast nephropathy < kidney disease > myeloma
renal infarct, renal infarction, kidney infarction < infarction, kidney disease > kidney
renal atrophy, atrophic kidney, shrunken kidney < kidney disease, atrophy
ureteric stricture, ureteral stricture, ureteral stenosis < stenosis > ureter
# finding
proteinuria, albuminuria, microalbuminuria, protein in the urine, protein in urine, macroalbuminuria, protein leak, proteinuric, ?leaking protein > urine albumin-creatinine ratio, kidney = protein in the urine
glycosuria, glucosuria, sugar in the urine > urinalysis
pyuria, leukocyturia > urinalysis
bacteriuria > urine culture
renal angle tenderness, cva tenderness, costovertebral angle tenderness, renal bed tenderness, kidney percussion pain, flank tenderness > kidney
urinary casts, red cell casts, granular casts > urinalysis
raised PSA, elevated psa, high psa > prostate-specific antigen, prostate
renal lesion, kidney lesion < lesion > kidney
tubular atrophy, ifta < atrophy > kidney biopsy
# test
post-void residual, bladder scan, pvr, residual volume, residual urine, postvoid residual, post micturition residual > bladder, urinary retention
urodynamics, uroflowmetry, urodynamic, flow rate study, uroflow, qmax, cystometry > bladder, urinary incontinence, overactive bladder
prostate symptom score, ipss > prostate
dialysis adequacy, kt/v > dialysis
bladder diary, frequency volume chart > bladder, overactive bladder
KDIGO stage, kdigo, akin stage > renal impairment
resistive index, resistance index > renal ultrasound
prostate volume, prostate size > prostate
PSA density, psa doubling time > prostate-specific antigen
# procedure
dialysis, renal replacement therapy, rrt, dialysed, ?kidney machine, kidney replacement therapy, renal replacement, dialyse, dialysing < organ support > kidney
 haemodialysis, HD, haemodiafiltration, hdf, intermittent dialysis
  continuous renal replacement therapy, haemofiltration, cvvh, crrt, cvvhd, cvvhdf, continuous dialysis
 peritoneal dialysis, capd, ccpd
cystoscopy, ?bladder camera, urethrocystoscopy, cystoscopic, cysto, cystourethroscopy < endoscopy > bladder, bladder cancer = a camera test of the bladder
ureteroscopy, ureterorenoscopy, urs < endoscopy > ureter, kidney stone
lithotripsy, stone removal, stone extraction, stone fragmentation, litholapaxy, ?stone treatment > kidney stone, kidney
 shock wave lithotripsy, eswl, swl
 percutaneous nephrolithotomy, pcnl, nephrolithotomy, nephrolitholapaxy
nephrostomy < drainage > kidney, hydronephrosis
pyeloplasty < surgery, kidney surgery > kidney
urethroplasty, urethral dilatation, urethrotomy < surgery, urological surgery > urethra
bladder training, bladder retraining > bladder
vasectomy reversal < surgery > vasectomy
prostate surgery, prostate operation < surgery, urological surgery > prostate
 prostatectomy, prostate removed, ralp, rarp, prostate removal, prostatovesiculectomy, ?prostate taken out, ?prostate out < resection > prostate = removal of the prostate
 transurethral resection of the prostate, turp, holep, urolift, tur p, transurethral prostate resection, prostate enucleation, greenlight laser, rezum, aquablation < resection > prostate, benign prostatic hyperplasia
neobladder, urinary diversion < surgery, bladder surgery > bladder
# procedure < surgery
nephrectomy, kidney removed, nephroureterectomy, kidney removal, kidney resection, ?kidney taken out, ?kidney out < resection, kidney surgery > kidney = removal of a kidney
transurethral resection of bladder tumour, turbt, tur b, turb, transurethral resection of the bladder, transurethral bladder resection < resection, bladder surgery > bladder, bladder tumour, bladder cancer
cystectomy, cystoprostatectomy, bladder removal, ?bladder removed < bladder surgery > bladder
orchidectomy, orchiectomy, ablatio testis, semicastration, ?testicle removed < urological surgery > testis
orchidopexy, orchiopexy < urological surgery > testis, undescended testis, testicular torsion
circumcision, circumcised < urological surgery > penis
?urological surgery, ?urological operation, ?urological procedure > cystoscopy, ureteroscopy, lithotripsy
 ?kidney surgery, ?kidney operation, ?renal surgery > lithotripsy
 ?bladder surgery, ?bladder operation
# device
catheter, catheterised, catheterisation
 urinary catheter, foley, indwelling catheter, idc, suprapubic catheter, self catheterisation, twoc, bladder catheter, urethral catheter, transurethral catheter, long term catheter, intermittent catheterisation, self cath, cisc, spc, voiding trial, trial of void, trial without catheter, leg bag, permanent catheter, cystostomy, cystofix, ISC > bladder
ureteric stent, jj stent, ureteral stent, double j stent, dj stent, dj catheter, double j catheter, ureteral splint < stent > ureter, kidney stone, hydronephrosis
arteriovenous fistula, av fistula, avf, dialysis fistula, cimino, dialysis shunt, av graft, arteriovenous graft, brachiocephalic fistula, radiocephalic fistula < dialysis access > haemodialysis
continence pads, incontinence pads, adult diapers, ?pads, incontinence material, continence products, continence aids, wears pads > incontinence
penile prosthesis < implant > erectile dysfunction
artificial urinary sphincter < implant > urinary incontinence
dialysis catheter, dialysis line, permcath, permacath, vascath, shaldon, demers catheter, tenckhoff, pd catheter, shaldon catheter, sheldon catheter, tesio line, tunnelled dialysis catheter < catheter, dialysis access > dialysis
# symptom
haematospermia, blood in semen
frothy urine, foamy urine > proteinuria
cloudy urine, smelly urine, offensive urine < urinary symptoms
incomplete emptying < urinary symptoms
`;
