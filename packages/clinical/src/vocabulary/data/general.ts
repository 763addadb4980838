export const GENERAL = `
# condition
infection, infected, infectious disease
allergy, allergic, hypersensitivity, allergic reaction
 drug allergy, medication allergy, medicine allergy
 food allergy
adverse drug reaction, adr, side effect, adverse effect, adverse reaction, intolerance, intolerant
injury, injured, trauma
complication
# condition, long-term
autoimmune disease, ?autoimmune, autoimmune condition
genetic condition, genetic disorder, inherited condition, ?hereditary, ?inherited
disability, disabled
chronic pain, persistent pain < pain
chronic fatigue syndrome, cfs, me/cfs, myalgic encephalomyelitis > fatigue
long COVID, post covid syndrome > covid-19
frailty, frail
sarcopenia
amyloidosis, amyloid
sarcoidosis, sarcoid
immunodeficiency, immunocompromised, immunosuppressed, immunosuppression, weak immune system = a weakened immune system
 common variable immunodeficiency, cvid, hypogammaglobulinaemia
hereditary angioedema
mastocytosis, mast cell activation syndrome
# condition, major-event
anaphylaxis, anaphylactic, anaphylactic shock, anaphylactoid < allergy = a severe allergic reaction
organ failure, multi organ failure, multiorgan failure
serotonin syndrome, serotonin toxicity < adverse drug reaction
neuroleptic malignant syndrome, NMS < adverse drug reaction
malignant hyperthermia, malignant hyperpyrexia < anaesthetic problem
suxamethonium apnoea, sux apnoea, pseudocholinesterase deficiency < anaesthetic problem
transfusion reaction > blood transfusion
# condition, self-limiting
angioedema, angio oedema = deep swelling of the skin
dehydration, dehydrated
hypothermia, hypothermic > temperature
heatstroke, heat stroke, heat exhaustion
motion sickness, travel sickness
altitude sickness
# finding
inflammation, inflamed
cyst, cystic
polyp
nodule, nodular
lesion
calcification
fibrosis = scarring
stenosis, stricture = narrowing
necrosis, necrotic = dead tissue
fistula
adhesions
perforation, perforated
incidental finding, incidentaloma
remission
relapse, recurrence, relapsed, recurred
flare, flare up, exacerbation
`;
