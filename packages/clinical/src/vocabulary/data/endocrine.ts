export const ENDOCRINE = `
# condition, long-term
diabetes, diabetes mellitus, diabetic, dm, sugar diabetes, ?sugar problems, ?sugar trouble, ?sugar disease < cardiovascular risk factor, endocrine disorder > hba1c
 type 1 diabetes, t1dm, type one diabetes, t1d, dm1, type 1 diabetes mellitus, type 1 diabetic, type i diabetes, type 1 dm, iddm, diabetes type 1, diabetes mellitus type 1, type i diabetes mellitus, diabetes mellitus type i, dm type 1, dm type i, t1 dm, juvenile diabetes, type one diabetic < autoimmune disease > hba1c, c-peptide
 type 2 diabetes, t2dm, type two diabetes, non insulin dependent diabetes, t2d, dm2, dmii, type 2 diabetes mellitus, type 2 diabetic, type ii diabetes, type 2 dm, niddm, diabetes type 2, diabetes mellitus type 2, type ii diabetes mellitus, diabetes mellitus type ii, dm type 2, dm type ii, t2 dm, dm 2, dm ii, adult onset diabetes, type two diabetic, t2 diabetes, diabetes type ii, type ii diabetic > hba1c
 latent autoimmune diabetes, lada
 maturity-onset diabetes of the young, mody
 steroid-induced diabetes, steroid diabetes < steroid side effect
 pancreatogenic diabetes, type 3c diabetes > pancreas
 post-transplant diabetes, nodat, ptdm
prediabetes, pre diabetes, prediabetic, pre diabetic, impaired glucose tolerance, impaired fasting glucose, non diabetic hyperglycaemia, borderline diabetes, igt, ifg, ndh, impaired fasting glycaemia > hba1c, glucose tolerance test
diabetic complication, complications of diabetes, diabetes complication, microvascular complication, ?diabetic damage, ?diabetes related complication, diabetic sequelae, diabetic late complication < complication > diabetes, retinopathy, peripheral neuropathy, proteinuria, gastroparesis, foot ulcer
 diabetic foot, diabetic foot syndrome < foot problem > foot, foot ulcer
  diabetic foot infection < infection
metabolic syndrome, insulin resistance
obesity, obese, morbid obesity, adiposity, adipositas < cardiovascular risk factor > body mass index, weight
overweight, excess weight > body mass index, weight
hyperlipidaemia, dyslipidaemia, hld, hyperlipoproteinaemia, lipid disorder, lipid metabolism disorder, high lipids, raised lipids < cardiovascular risk factor > lipids = raised blood fats
 hypercholesterolaemia, high cholesterol, raised cholesterol, elevated cholesterol, ?cholesterol problem > cholesterol = high cholesterol
  familial hypercholesterolaemia, hefh, familial hyperlipidaemia < genetic condition
 hypertriglyceridaemia, high triglycerides, raised triglycerides, elevated triglycerides > triglycerides
primary aldosteronism, conn's syndrome, hyperaldosteronism > adrenal gland, aldosterone
phaeochromocytoma, paraganglioma < adrenal tumour > adrenal gland
adrenal adenoma, adrenal nodule, adrenal incidentaloma < adrenal tumour > adrenal gland
congenital adrenal hyperplasia > adrenal gland, 17-hydroxyprogesterone
pituitary adenoma, pituitary tumour, macroadenoma, microadenoma, pituitary mass, pituitary lesion < benign tumour > pituitary gland
 prolactinoma > prolactin
hyperprolactinaemia > prolactin, pituitary gland
growth hormone deficiency > pituitary gland
diabetes insipidus, vasopressin deficiency > pituitary gland, copeptin, urine osmolality
multiple endocrine neoplasia, men1, men2 < genetic condition
porphyria
hypoglycaemia unawareness, hypo unawareness, impaired hypo awareness > hypoglycaemia
insulinoma < neuroendocrine tumour > pancreas
carcinoid syndrome > neuroendocrine tumour
craniopharyngioma < brain tumour > pituitary gland
empty sella > pituitary gland
lipodystrophy
endocrine disorder, endocrine disease, endocrinopathy, hormone problem, hormone disorder, hormonal problem
 thyroid disease, thyroid problem, thyroid disorder, thyroid condition, thyroid dysfunction, thyroid trouble, thyroid issue > thyroid gland, thyroid function
  hypothyroidism, hypothyroid, underactive thyroid, myxoedema, hypothyreosis, under active thyroid, thyroid underactivity, thyroid hypofunction, ?sluggish thyroid, hypothyreotic > thyroid function = an underactive thyroid
   subclinical hypothyroidism, latent hypothyroidism
   congenital hypothyroidism
  hyperthyroidism, hyperthyroid, overactive thyroid, thyrotoxicosis, thyrotoxic, hyperthyreosis, over active thyroid, thyroid overactivity, thyroid hyperfunction, hyperthyreotic > thyroid function = an overactive thyroid
   Graves' disease, graves, basedow < autoimmune disease > tsh receptor antibodies
   toxic nodular goitre, toxic adenoma, toxic multinodular goitre, thyroid autonomy, autonomous adenoma
   subclinical hyperthyroidism
  thyroiditis
   Hashimoto's thyroiditis, hashimoto, autoimmune thyroiditis, lymphocytic thyroiditis < autoimmune disease > thyroid peroxidase antibodies
  goitre, multinodular goitre, struma, enlarged thyroid, thyromegaly, thyroid enlargement, mng = a swollen thyroid
  thyroid nodule, thyroid lump, nodule in the thyroid, cold nodule, hot nodule < nodule
 hyperparathyroidism, parathyroid adenoma, phpt, ?overactive parathyroid > parathyroid hormone, calcium, parathyroid gland
  secondary hyperparathyroidism
 hypoparathyroidism > parathyroid hormone, calcium, parathyroid gland
 adrenal insufficiency, hypoadrenalism, adrenal suppression, adrenal failure, adrenocortical insufficiency, hypocortisolism, cortisol deficiency > adrenal gland, cortisol
  Addison's disease, addison's, morbus addison < autoimmune disease > synacthen test, cortisol
 Cushing's syndrome, cushing's, cushing's disease, hypercortisolism, cortisol excess, morbus cushing > cortisol, adrenal gland
 acromegaly > pituitary gland
 hypopituitarism, panhypopituitarism, pituitary insufficiency, pituitary failure > pituitary gland
  Sheehan syndrome
 hypogonadism, low testosterone, testosterone deficiency, androgen deficiency, hypogonadal > testosterone level
  Kallmann syndrome
autoimmune polyendocrine syndrome, polyglandular syndrome < autoimmune disease
familial hypocalciuric hypercalcaemia < genetic condition > calcium
hyperandrogenism, androgen excess
# condition
hypoglycaemia, hypo, hypoglycaemic episode, hypoglycaemic, low blood sugar, low sugar, ?sugar drop > glucose = low blood sugar
hyperglycaemia, hyperglycaemic, high blood sugar, blood sugar derailment > glucose = high blood sugar
syndrome of inappropriate antidiuresis, siadh > hyponatraemia, urine osmolality, urine sodium
hyperuricaemia, high urate, raised urate, high uric acid, raised uric acid, elevated uric acid > urate
gynaecomastia > breast
hirsutism, hypertrichosis, excess hair, unwanted hair
vitamin deficiency, hypovitaminosis < nutritional deficiency
 vitamin D deficiency, low vitamin d, vit d deficiency, vitamin d insufficiency, vit d def, hypovitaminosis d, vitamin d3 deficiency, low vit d, vitamin d deficient > vitamin d
 vitamin B12 deficiency, b12 deficiency, low b12, b12 def, cobalamin deficiency, low vitamin b12, b12 deficient, vit b12 deficiency > vitamin b12
 folate deficiency, low folate, folic acid deficiency > folate
 thiamine deficiency
 scurvy
lipohypertrophy > diabetes
subacute thyroiditis, de quervain's thyroiditis < thyroiditis
postpartum thyroiditis < thyroiditis
sick euthyroid syndrome, non thyroidal illness > thyroid function
zinc deficiency < nutritional deficiency > zinc level
iodine deficiency < nutritional deficiency
# condition, major-event
diabetic ketoacidosis, dka, ketoacidosis, ketoacidotic < diabetic complication > ketones
hyperosmolar hyperglycaemic state, hhs, hyperosmolar coma, hyperosmolar state < diabetic complication
adrenal crisis, addisonian crisis > adrenal insufficiency, adrenal gland
thyroid storm, thyrotoxic crisis < hyperthyroidism
Charcot foot, charcot arthropathy, acute charcot, charcot joint < diabetic foot
myxoedema coma, myxoedema crisis
# procedure
thyroidectomy, hemithyroidectomy, thyroid removed, thyroid surgery, thyroid resection, strumectomy, thyroid lobectomy, thyroid operation, thyroid removal, ?thyroid taken out, ?thyroid out, thyroidectomised, struma resection < surgery, neck surgery, resection > thyroid gland = removal of the thyroid
parathyroidectomy, parathyroid surgery < surgery, neck surgery > parathyroid gland, hyperparathyroidism
adrenalectomy, ?adrenal removed < surgery > adrenal gland
transsphenoidal surgery, transsphenoidal, trans sphenoidal, pituitary surgery, hypophysectomy < surgery > pituitary gland, pituitary adenoma
radioiodine, radioactive iodine, rai, radioiodine ablation, i 131, iodine 131, radioiodine therapy, radio iodine > thyroid gland, hyperthyroidism
# device
insulin pump, csii, hybrid closed loop, omnipod, t slim, minimed < diabetes technology > diabetes
glucose monitor, cgm, continuous glucose monitor, continuous glucose monitoring, freestyle libre, libre, dexcom, glucometer, glucose sensor, flash glucose monitoring, glucose meter, blood glucose meter, test strips, ?sensor < diabetes technology > glucose
# finding
euthyroid, euthyreosis, euthyroidism, euthyreotic > thyroid function, thyroid gland, thyroid disease
normoglycaemia, normoglycaemic, euglycaemia > glucose
xanthelasma, xanthoma, corneal arcus > hyperlipidaemia
ketosis, ketonuria, ketonaemia > ketones
striae, stretch marks
# topic
carbohydrate counting, carb counting, carb ratio, carbohydrate ratio, bread units > diabetes
sliding scale, variable rate insulin, vriii, correction dose > diabetes
basal-bolus regimen, basal bolus, intensified insulin therapy, multiple daily injections > diabetes
steroid cover, stress dosing, stress dose > adrenal insufficiency
?macrovascular complication, ?macrovascular disease
?diabetes technology, ?diabetes device
`;
