export const RENAL = `
# condition, long-term
kidney disease, renal disease, kidney problem, nephropathy, kidney damage > kidney
 renal impairment, kidney impairment, renal insufficiency, renal dysfunction, kidney failure, renal failure, impaired renal function > kidney function
  chronic kidney disease, ckd, chronic renal failure, chronic renal disease, ckd3, ckd3a, ckd3b, ckd4 > egfr = long-term reduced kidney function
   end-stage kidney disease, esrd, eskd, esrf, end stage renal disease, end stage renal failure, ckd5 > dialysis
 diabetic nephropathy, diabetic kidney disease < diabetic complication
 polycystic kidney disease, adpkd, pkd, polycystic kidneys < genetic condition
 glomerulonephritis, nephritis, nephritic syndrome
  IgA nephropathy
  membranous nephropathy
  focal segmental glomerulosclerosis, fsgs
  minimal change disease
  lupus nephritis > lupus
  Goodpasture syndrome, anti gbm disease
 nephrotic syndrome
 renal artery stenosis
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
vesicoureteric reflux, vesicoureteral reflux, vur, reflux nephropathy
benign prostatic hyperplasia, bph, enlarged prostate, benign prostatic hypertrophy, prostatic enlargement, prostatism > prostate = an enlarged prostate
overactive bladder, oab, detrusor overactivity > bladder
neurogenic bladder > bladder
interstitial cystitis, bladder pain syndrome > bladder
erectile dysfunction, impotence, erection problem, ?erections
Peyronie's disease > penis
urethral stricture > urethra
duplex kidney, duplex collecting system < birth defect > kidney
renal bone disease, renal osteodystrophy, ckd mbd > chronic kidney disease
cardiorenal syndrome > heart failure, renal impairment
cystinuria > kidney stone
angiomyolipoma < benign tumour > kidney
pelviureteric junction obstruction, puj obstruction, upj obstruction > kidney
bladder outlet obstruction, bladder outflow obstruction > bladder
recurrent urinary tract infection, recurrent uti, recurrent cystitis < urinary tract infection
chronic pelvic pain syndrome, chronic prostatitis < chronic pain
# condition, major-event
acute kidney injury, aki, acute renal failure, acute tubular necrosis, atn < renal impairment > creatinine = a sudden drop in kidney function
 contrast nephropathy, contrast induced nephropathy > contrast medium
interstitial nephritis < kidney disease
rhabdomyolysis, rhabdo > creatine kinase
haemolytic uraemic syndrome, hus
testicular torsion, torsion of the testis, torted testis, twisted testicle > testis
kidney stone, renal stone, renal calculus, renal calculi, nephrolithiasis, urolithiasis, ureteric stone, ureteral stone, ureteric calculus, renal colic, ureteric colic > kidney
calciphylaxis
Fournier's gangrene < necrotising fasciitis
# condition, self-limiting
urinary tract infection, uti, urine infection, water infection, urinary infection, waterworks infection < infection > urine culture = a urine infection
 cystitis, bladder infection > bladder
 pyelonephritis, kidney infection, pyelo > kidney = a kidney infection
 urosepsis < sepsis
 catheter-associated urinary tract infection, cauti < complication > urinary catheter
prostatitis > prostate
epididymo-orchitis, epididymitis, orchitis < infection > testis
urethritis > urethra
balanitis > penis
# condition
urinary retention, retention of urine, acute retention > bladder = being unable to pass urine
hydronephrosis, obstructive uropathy > kidney
renal cyst, kidney cyst < cyst > kidney
bladder stone > bladder
hydrocele > testis
varicocele > testis
epididymal cyst, spermatocele < cyst > testis
phimosis, paraphimosis > penis
priapism > penis
premature ejaculation
electrolyte disturbance, electrolyte imbalance, electrolyte abnormality
 hyperkalaemia, high potassium, raised potassium, high k, raised k, elevated potassium, hyperkalaemic > potassium = high potassium
 hypokalaemia, low potassium, low k, hypokalaemic, potassium deficiency > potassium = low potassium
 hyponatraemia, low sodium, low na, hyponatraemic, low salt level, sodium deficiency > sodium = low sodium
 hypernatraemia, high sodium, high na, raised sodium, elevated sodium, hypernatraemic > sodium = high sodium
 hypercalcaemia, high calcium, raised calcium, elevated calcium, raised ca, hypercalcaemic > calcium = high calcium
 hypocalcaemia, low calcium, low ca, hypocalcaemic > calcium = low calcium
 hypomagnesaemia, low magnesium, magnesium deficiency > magnesium
 hypophosphataemia, low phosphate, low phosphorus > phosphate
 hyperphosphataemia, high phosphate, raised phosphate, high phosphorus > phosphate
acidosis, metabolic acidosis, respiratory acidosis
 lactic acidosis > lactate
alkalosis
uraemia, uraemic > urea
# finding
proteinuria, albuminuria, microalbuminuria, protein in the urine, protein in urine > urine albumin-creatinine ratio = protein in the urine
glycosuria
pyuria
bacteriuria
renal angle tenderness, cva tenderness, costovertebral angle tenderness > kidney
urinary casts, red cell casts, granular casts > urinalysis
raised PSA, elevated psa, high psa > prostate-specific antigen
# test
post-void residual, bladder scan, pvr, residual volume > bladder
urodynamics, uroflowmetry > bladder
prostate symptom score, ipss > prostate
dialysis adequacy, kt/v > dialysis
bladder diary, frequency volume chart > bladder
# procedure
dialysis, renal replacement therapy, rrt, dialysed, ?kidney machine < organ support > kidney
 haemodialysis, haemofiltration, cvvh, crrt, HD
 peritoneal dialysis, capd
cystoscopy, ?bladder camera < endoscopy > bladder = a camera test of the bladder
ureteroscopy < endoscopy > ureter
lithotripsy, eswl, pcnl, nephrolithotomy > kidney stone
nephrostomy > kidney
pyeloplasty < surgery > kidney
urethroplasty, urethral dilatation, urethrotomy < surgery > urethra
bladder training, bladder retraining > bladder
vasectomy reversal < surgery > vasectomy
# procedure < surgery
nephrectomy, kidney removed, nephroureterectomy > kidney = removal of a kidney
prostatectomy, prostate removed, ralp, rarp > prostate = removal of the prostate
transurethral resection of the prostate, turp, holep, urolift > prostate
transurethral resection of bladder tumour, turbt > bladder
cystectomy > bladder
orchidectomy, orchiectomy > testis
orchidopexy, orchiopexy > testis
circumcision, circumcised > penis
# device
catheter, catheterised, catheterisation
 urinary catheter, foley, indwelling catheter, idc, suprapubic catheter, self catheterisation, twoc > bladder
ureteric stent, jj stent, ureteral stent, double j stent < stent
arteriovenous fistula, av fistula, avf, dialysis access > haemodialysis
continence pads, incontinence pads > incontinence
penile prosthesis < implant > erectile dysfunction
artificial urinary sphincter < implant > urinary incontinence
# symptom
haematospermia, blood in semen
frothy urine, foamy urine > proteinuria
cloudy urine, smelly urine, offensive urine
incomplete emptying < urinary symptoms
`;
