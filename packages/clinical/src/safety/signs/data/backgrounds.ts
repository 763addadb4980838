/**
 * What a patient's history can add to a rule, from the note itself or from the record.
 * Name | days for which it counts, or "always" | conditions, procedures and signs | medicines
 */
export const BACKGROUND_TABLE = `
on chemotherapy | 60 | chemotherapy, neutropenia, chemotherapy cycle, stem cell transplant | chemotherapy, targeted cancer therapy
on immunotherapy | 180 | | checkpoint inhibitor
on a drug that can stop white cells | 14 | | clozapine, antithyroid drug, methotrexate, sulfasalazine, thiopurine, deferiprone, dapsone, metamizole
weak immune system | always | transplant, immunodeficiency, immunosuppressed, leukaemia, myeloma, myelodysplastic syndrome | immunosuppressant
known transplant | always | transplant |
no spleen | always | splenectomy, asplenia, sickle cell disease |
on an anticoagulant | 7 | anticoagulated | anticoagulant
thin blood | always | haemophilia, von willebrand disease, thrombocytopenia, anticoagulated | anticoagulant, p2y12 inhibitor
on a drug that upsets the stomach | 30 | peptic ulcer | nsaid, blood thinner
known cancer | always | cancer |
steroid dependence | always | adrenal insufficiency, hypopituitarism, adrenalectomy, long-term steroids | fludrocortisone
on steroids | 14 | | systemic corticosteroid
known diabetes | always | diabetes, diabetic | insulin, sulfonylurea, sglt2 inhibitor, metformin
type 1 diabetes or insulin | always | type 1 diabetes | insulin
on an SGLT2 inhibitor | 7 | | sglt2 inhibitor
on a drug that lowers glucose | 7 | type 1 diabetes | insulin, sulfonylurea
pregnant | 270 | pregnancy, in pregnancy |
recent birth | 42 | childbirth, caesarean section, after giving birth |
recent operation | 42 | after an operation, surgery |
recent neck operation | 14 | thyroidectomy, parathyroidectomy, carotid endarterectomy |
recent tonsillectomy | 21 | tonsillectomy |
recent eye operation | 30 | cataract surgery, intravitreal injection, vitrectomy, cataract done |
recent spinal procedure | 30 | epidural, spinal surgery, lumbar puncture |
recent fertility treatment | 30 | in vitro fertilisation |
recent head injury | 90 | head injury |
clot risk | 90 | long journey or immobility, venous thromboembolism, fracture or cast | oestrogen, tamoxifen
heart risk | always | ischaemic heart disease, myocardial infarction, diabetes, peripheral arterial disease |
known heart disease | always | heart failure, cardiomyopathy, aortic stenosis, narrow aortic valve, myocardial infarction, prolonged qt |
known atrial fibrillation | always | atrial fibrillation |
known aneurysm | always | aortic aneurysm, marfan syndrome, wide aorta |
heart valve or injecting | always | valve replacement, mechanical heart valve, metal valve, injects drugs |
injects drugs or immunosuppressed | always | injects drugs, immunosuppressed | immunosuppressant
artificial joint | always | joint replacement, prosthesis by name |
known asthma | always | asthma |
known lung disease | always | copd, pulmonary fibrosis, bronchiectasis, cystic fibrosis, low oxygen target |
known epilepsy | always | epilepsy |
known liver disease | always | cirrhosis, oesophageal varices, alcohol-related liver disease |
known heavy drinking | always | alcohol dependence, heavy drinking, drinks heavily |
known sickle cell disease | always | sickle cell disease |
known myasthenia | always | myasthenia gravis, myasthenic |
known overactive thyroid | always | hyperthyroidism | antithyroid drug
known underactive thyroid | always | hypothyroidism | levothyroxine
known colitis | always | inflammatory bowel disease |
known dementia | always | dementia |
known eating disorder | always | eating disorder |
brain shunt | always | ventriculoperitoneal shunt, hydrocephalus |
on dialysis | always | dialysis, dialysis in short |
has a central line | 180 | central line |
spinal cord injury in the past | always | spinal cord injury, paralysed |
past the menopause | always | years since the menopause |
smoker | always | current smoker, ex-smoker, smokes or smoked |
on an opioid | 7 | opioid dependence | opioid
on an antipsychotic | 14 | | antipsychotic, metoclopramide
on clozapine | 7 | | clozapine
on a serotonergic drug | 14 | | antidepressant, tramadol, linezolid
on lithium | 7 | | lithium
on digoxin | 7 | | digoxin
on methotrexate or amiodarone | 30 | | methotrexate, amiodarone
on an ACE inhibitor | 14 | | ace inhibitor, sacubitril
on a drug known for severe rashes | 14 | | lamotrigine, carbamazepine, phenytoin, allopurinol, sulfamethoxazole, sulfasalazine, nevirapine, abacavir
mechanical valve | always | mechanical heart valve, metal valve |
on a drug that can harm the liver | 30 | | methotrexate, isoniazid, rifampicin, pyrazinamide, leflunomide, checkpoint inhibitor, valproate, amiodarone
on a white cell booster | 21 | growth factor given | filgrastim, pegfilgrastim
weak breathing muscles | always | guillain-barre syndrome, myasthenia gravis, myasthenic |
rigid spine | always | ankylosing spondylitis |
known angina | always | angina, ischaemic heart disease |
recent heart procedure | 42 | coronary angiogram, angioplasty, cardiac ablation, artery punctured |
past weight-loss surgery | always | bariatric surgery |
known pituitary tumour | always | pituitary adenoma |
known metabolic disorder | always | mcad deficiency, urea cycle disorder |
earlier self-harm | always | suicide attempt, overdose, self-harm |
one kidney | always | nephrectomy, single kidney |
large spleen | 60 | glandular fever, splenomegaly |
recent endoscopy | 7 | colonoscopy, ercp, polypectomy |
`;
