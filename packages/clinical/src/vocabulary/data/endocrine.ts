export const ENDOCRINE = `
# condition, long-term
diabetes, diabetes mellitus, diabetic, dm, sugar diabetes, ?sugar problems, ?sugar trouble < cardiovascular risk factor > hba1c
 type 1 diabetes, t1dm, type one diabetes, t1d, dm1, type 1 diabetes mellitus, type 1 diabetic, type i diabetes, type 1 dm, iddm, diabetes type 1, diabetes mellitus type 1
 type 2 diabetes, t2dm, type two diabetes, non insulin dependent diabetes, t2d, dm2, dmii, type 2 diabetes mellitus, type 2 diabetic, type ii diabetes, type 2 dm, niddm, diabetes type 2, diabetes mellitus type 2
 latent autoimmune diabetes, lada
 maturity-onset diabetes of the young, mody
 steroid-induced diabetes
 pancreatogenic diabetes, type 3c diabetes
 post-transplant diabetes, nodat
prediabetes, pre diabetes, prediabetic, pre diabetic, impaired glucose tolerance, impaired fasting glucose, non diabetic hyperglycaemia, borderline diabetes > hba1c
diabetic complication < complication > diabetes
 diabetic foot, charcot foot > foot
metabolic syndrome, insulin resistance
obesity, obese, morbid obesity < cardiovascular risk factor > body mass index
overweight > body mass index
hyperlipidaemia, dyslipidaemia, hld < cardiovascular risk factor > lipids = raised blood fats
 hypercholesterolaemia, high cholesterol, raised cholesterol > cholesterol = high cholesterol
  familial hypercholesterolaemia < genetic condition
 hypertriglyceridaemia, high triglycerides, raised triglycerides, elevated triglycerides > triglycerides
thyroid disease, thyroid problem, thyroid disorder, thyroid condition > thyroid gland, thyroid function
 hypothyroidism, hypothyroid, underactive thyroid, myxoedema = an underactive thyroid
  subclinical hypothyroidism
  congenital hypothyroidism
 hyperthyroidism, hyperthyroid, overactive thyroid, thyrotoxicosis, thyrotoxic = an overactive thyroid
  Graves' disease, graves < autoimmune disease
  toxic nodular goitre, toxic adenoma, toxic multinodular goitre
  subclinical hyperthyroidism
 thyroiditis
  Hashimoto's thyroiditis, hashimoto, autoimmune thyroiditis < autoimmune disease
 goitre, multinodular goitre = a swollen thyroid
 thyroid nodule < nodule
hyperparathyroidism, parathyroid adenoma > parathyroid hormone, calcium
 secondary hyperparathyroidism
hypoparathyroidism > parathyroid hormone, calcium
adrenal insufficiency, hypoadrenalism, adrenal suppression > adrenal gland
 Addison's disease, addison's
Cushing's syndrome, cushing's, cushingoid, cushing's disease > cortisol
primary aldosteronism, conn's syndrome, hyperaldosteronism > adrenal gland
phaeochromocytoma, paraganglioma < adrenal tumour > adrenal gland
adrenal adenoma, adrenal nodule, adrenal incidentaloma < adrenal tumour > adrenal gland
congenital adrenal hyperplasia > adrenal gland
pituitary adenoma, pituitary tumour, macroadenoma, microadenoma < benign tumour > pituitary gland
 prolactinoma > prolactin
hyperprolactinaemia > prolactin
acromegaly > pituitary gland
hypopituitarism, panhypopituitarism > pituitary gland
 Sheehan syndrome
growth hormone deficiency
diabetes insipidus, vasopressin deficiency
hypogonadism, low testosterone, testosterone deficiency > testosterone level
 Kallmann syndrome
multiple endocrine neoplasia, men1, men2 < genetic condition
porphyria
hypoglycaemia unawareness, hypo unawareness, impaired hypo awareness > hypoglycaemia
insulinoma < neuroendocrine tumour
carcinoid syndrome > neuroendocrine tumour
craniopharyngioma < brain tumour
empty sella > pituitary gland
lipodystrophy
# condition
hypoglycaemia, hypo, hypoglycaemic episode, hypoglycaemic, low blood sugar, low sugar > glucose = low blood sugar
hyperglycaemia, hyperglycaemic, high blood sugar > glucose = high blood sugar
syndrome of inappropriate antidiuresis, siadh > hyponatraemia
hyperuricaemia, high urate, raised urate, high uric acid, raised uric acid, elevated uric acid > urate
gynaecomastia > breast
hirsutism
vitamin deficiency
 vitamin D deficiency, low vitamin d, vit d deficiency, vitamin d insufficiency, vit d def > vitamin d
 vitamin B12 deficiency, b12 deficiency, low b12, b12 def > vitamin b12
 folate deficiency, low folate > folate
 thiamine deficiency
 scurvy
lipohypertrophy > diabetes
subacute thyroiditis, de quervain's thyroiditis < thyroiditis
postpartum thyroiditis < thyroiditis
sick euthyroid syndrome, non thyroidal illness > thyroid function
zinc deficiency > zinc level
iodine deficiency
# condition, major-event
diabetic ketoacidosis, dka, ketoacidosis < diabetic complication > ketones
hyperosmolar hyperglycaemic state, hhs < diabetic complication
adrenal crisis, addisonian crisis > adrenal insufficiency
thyroid storm, thyrotoxic crisis < hyperthyroidism
Charcot foot, charcot arthropathy, acute charcot, charcot joint < diabetic foot
myxoedema coma, myxoedema crisis
# procedure
thyroidectomy, hemithyroidectomy, thyroid removed, thyroid surgery < surgery, neck surgery > thyroid gland = removal of the thyroid
parathyroidectomy < surgery, neck surgery > parathyroid gland
adrenalectomy < surgery > adrenal gland
transsphenoidal surgery < surgery > pituitary gland
radioiodine, radioactive iodine, rai, radioiodine therapy, radioiodine ablation, i 131, iodine 131 > thyroid gland
# device
insulin pump, csii, hybrid closed loop
glucose monitor, cgm, continuous glucose monitor, continuous glucose monitoring, freestyle libre, libre, dexcom, glucometer > glucose
# finding
euthyroid > thyroid function
xanthelasma, xanthoma, corneal arcus > hyperlipidaemia
ketosis, ketonuria, ketonaemia > ketones
striae, stretch marks
# topic
carbohydrate counting, carb counting, carb ratio > diabetes
`;
