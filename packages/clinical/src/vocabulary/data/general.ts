export const GENERAL = `
# condition
infection, infected, infectious disease, infective, superinfection, infectious focus, ?infectious complication, ?infective complication, ?infective episode, superinfected
allergy, allergic, hypersensitivity, allergic reaction, sensitised to
 drug allergy, medication allergy, medicine allergy > challenge test
 food allergy > food allergen, challenge test
adverse drug reaction, adr, side effect, adverse effect, adverse reaction, intolerance, intolerant, adverse event, drug reaction, reaction to medication, medication reaction, treatment related toxicity, treatment toxicity, drug toxicity, ?chemotherapy toxicity, ?chemo toxicity, poorly tolerated, ?unwanted effect, ?ill effects, ?bad reaction, ?toxicity, ?toxic effect, ?late effects, undesirable effect, ?treatment complication
injury, injured, trauma
complication, sequela, ?setback
# condition, long-term
autoimmune disease, ?autoimmune, autoimmune condition, autoimmune disorder, autoimmunity, immune mediated disease > psoriasis, inflammatory bowel disease, ankylosing spondylitis, polymyalgia rheumatica
genetic condition, genetic disorder, inherited condition, ?hereditary, ?inherited, genetic disease, hereditary disease, hereditary condition, inherited disorder, inherited disease, genetic syndrome, autosomal dominant, autosomal recessive, x linked
disability, disabled, handicap
chronic pain, persistent pain, long term pain, pain disorder < pain
chronic fatigue syndrome, cfs, me/cfs, myalgic encephalomyelitis > fatigue
long COVID, post covid syndrome, post covid condition > covid-19
frailty, frail > sarcopenia
sarcopenia, muscle loss, sarcopenic > muscle
amyloidosis, amyloid
sarcoidosis, sarcoid, boeck's disease, morbus boeck
 lofgren syndrome
 neurosarcoidosis
immunodeficiency, immunocompromised, immunosuppressed, immunosuppression, weak immune system, immune deficiency, weakened immune system, immunoparesis, antibody deficiency, ?immune problem, ?immune system, immunodeficient, immunocompromise = a weakened immune system
 common variable immunodeficiency, cvid
 IgA deficiency
 hypogammaglobulinaemia > immunoglobulins
hereditary angioedema
mastocytosis, mast cell activation syndrome
multiple chemical sensitivity
autoinflammatory disease, periodic fever syndrome
# condition, major-event
anaphylaxis, anaphylactic, anaphylactic shock, anaphylactoid, severe allergic reaction < allergy = a severe allergic reaction
organ failure, multi organ failure, multiorgan failure, multiorgan dysfunction, multi organ dysfunction, end organ damage
serotonin syndrome, serotonin toxicity < adverse drug reaction
neuroleptic malignant syndrome, NMS < adverse drug reaction
malignant hyperthermia, malignant hyperpyrexia < anaesthetic problem
suxamethonium apnoea, sux apnoea, pseudocholinesterase deficiency < anaesthetic problem
transfusion reaction, trali < complication > blood transfusion
# condition, self-limiting
angioedema, angio oedema, quincke's oedema, angioneurotic oedema = deep swelling of the skin
dehydration, dehydrated, exsiccosis, volume depletion, volume depleted, fluid depleted, exsiccated, desiccosis > fluid balance, fluid intake
hypothermia, hypothermic > temperature
heatstroke, heat stroke, heat exhaustion
motion sickness, travel sickness
altitude sickness
# finding
inflammation, inflamed, inflammatory changes, inflammatory process, inflammatory reaction
cyst, cystic, cystic lesion
polyp
nodule, nodular, micronodule, nodularity
lesion
calcification, calcified, calcific, calcifying
fibrosis, fibrotic = scarring
stenosis, stricture, narrowing, narrowed, stenosed, stenotic, stenoses, stenosing, stricturing, strictured = narrowing
necrosis, necrotic, necroses, necrotising, necrotised = dead tissue
fistula, fistulae, fistulising, fistulating
adhesions, adhesion
perforation, perforated
incidental finding, incidentaloma, ?chance finding, ?unexpected finding
remission, quiescent
 complete remission, cr1, molecular remission, full remission
 partial remission
relapse, recurrence, relapsed, recurred, recurrent disease, recurrent tumour, tumour recurrence, recidive, recurring disease > no evidence of disease
flare, flare up, exacerbation, flared, flaring, exacerbated, acute episode, flareup
occlusion, occluded, blockage, reocclusion = a blockage
obstruction, obstructed, obstructing, obstructive lesion
effusion, fluid collection, ?fluid build up, ?build up of fluid
dilatation, dilation, dilated, ectasia, ectatic = widening
atrophy, atrophic, atrophied, ?shrinkage
hypertrophy, hypertrophic, hypertrophied
wall thickening, thickened wall, mural thickening
rupture, ruptured
infarction, infarct, infarcted
erosion, erosive, eroded
general condition, general state, general health, overall condition, state of health, general appearance, ?overall health > performance status
nutritional status, nutritional state, nutritional condition, well nourished > weight, malnutrition
deconditioning, deconditioned
cushingoid < steroid side effect > cushing's syndrome
# topic
risk factor, risk profile, ?predisposing factor
 cardiovascular risk factor, cardiac risk factor, vascular risk factor, cvrf, coronary risk factor, cardiovascular risk profile, ?heart risk factor, ?stroke risk factor
 clot risk factor, vte risk factor, thrombotic risk factor, thrombosis risk factor, thrombotic risk, provoking factor
childhood illness, childhood disease
ear problem, ear trouble, ear disease, ear condition > ear
dental problem, tooth problem, teeth problem, dental disease > tooth
back condition, spinal problem, spine problem, spinal disease < musculoskeletal condition > spine, back pain
foot problem, foot trouble, feet problem > foot
sleep disorder < sleep > poor sleep
neurodevelopmental disorder, neurodevelopmental condition, neurodivergent, neurodivergence
rheumatic disease, rheumatological disease, rheumatological condition, rheumatic condition
bone disease, bone problem, bone disorder, bone condition < musculoskeletal condition > bone
nutritional deficiency, nutrient deficiency, micronutrient deficiency
?disease activity, ?active disease > flare, remission, das28, basdai, sledai, disease activity index, harvey-bradshaw index, mayo score, joint count, faecal calprotectin, psoriasis area and severity index
?target organ damage, ?organ damage > left ventricular hypertrophy, retinopathy, proteinuria, hypertensive nephropathy, hypertensive heart disease
?steroid side effect, ?steroid complication, ?steroid toxicity > osteoporosis, adrenal insufficiency, adverse drug reaction
?musculoskeletal condition, ?musculoskeletal problem, ?musculoskeletal disorder, ?musculoskeletal history, ?msk problem, ?msk history
`;
