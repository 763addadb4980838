const REACTIONS = `rash|rashes|hives|urticaria|urticarial|wheals|weals|welts|anaphylaxis|anaphylactic|anaphylactoid|angioedema|angio_oedema|angiooedema|angio_edema|bronchospasm|sjs|stevens_johnson|toxic_epidermal_necrolysis|dress_syndrome|drug_eruption`;
const PARTS = `lip|lips|tongue|throat|face|facial|eyelid|eyelids|mouth|airway`;

/** The notation is that of `cueFinder`. */
export const ALLERGY_CUES = {
  /** The substances follow. */
  allergicTo: `
    allergic|alergic|allergy|alergy|allergies|hypersensitive|hypersensitivity|anaphylaxis|anaphylactic [reaction|reactions|shock] to,
    reaction|reactions|reacted|reacts [badly] to, allergy|allergies|allergic|adr|adrs :|-|=, allergies include|are,
    only [known] [drug] allergy is, adverse|allergic [drug] reaction :|-, patch|prick test|tests|testing [:|was|were] positive to|for,
    bracelet|wristband|medicalert|medic_alert saying|says|reads no,
    nkda|nka|no_allergies|no_known_allergies|no_drug_allergies|no_known_drug_allergies except|apart_from|aside_from|other_than|besides,
    allergies|allergy_list|allergy_status|sensitivities reviewed|checked|confirmed|updated|verified|reported|noted|per|according_to [with|by|from|today] [the|her|his] [patient|pt|daughter|son|wife|husband|mum|mother|family|carer|gp|pharmacy|chart] :,
    medicalert|medic_alert [bracelet] for, red|allergy|alert wristband|band|bracelet|sticker for|says|reads|lists`,
  intolerantOf: `intolerant|intolerance|intolerances of|to|:, cannot|cant|could_not|couldnt|unable_to|did_not|didnt|does_not|doesnt tolerate`,
  /** Also said of a germ or a tumour that a drug works on. */
  sensitiveTo: `sensitive|sensitivity to`,
  /** The substance comes just before, or just after. */
  allergy: `allergy|allergies|allergic|hypersensitivity|hypersensitive [reaction],
    [is|was|now] recorded|listed|coded|added|entered|flagged as [an] allergy, [added] to her|his allergies|allergy_list,
    challenge|skin_test [was] positive|failed`,
  intolerance: `intolerance|intolerant, not tolerated`,
  inert: `seasonal|environmental|nasal|spring allergy|allergies, for allergy|allergies, allergy medication|medicine|tablet|tablets|shots|clinic, allergic rhinitis|conjunctivitis|asthma`,
  noneKnown: `
    nkda|nka|nkma, no|nil [known] [drug|medication|medicine] allergies, no|nil known [drug] allergy, denies [any] [known] [drug] allergies,
    allergies|allergy :|- none|nil|no`,
  reaction: `${REACTIONS}, ${PARTS} swelling|swell|swells|swelled|swollen|oedema|edema|closes|tightness|closing|closed, swollen|swelling_of [the|her|his] [upper|lower] ${PARTS}`,
  disproved: `
    delabelled|delabeled|de_labelled|de_labeled|delabelling|de_labelling, disproved|disproven|refuted|excluded|outgrown, ruled out,
    allergy|label|alert|record [has_been|was|is|now|can_be|to_be] removed|retired|deleted|withdrawn|closed|inactivated|lifted, remove|removed [the] [allergy] label,
    challenge|testing|tests|test [was|were|is] negative|passed|uneventful|tolerated, challenge to|with # mg|g [was] negative|passed|tolerated, challenge [completed] without|with_no reaction, negative|passed|tolerated|uneventful [a|an|the] [supervised|graded] [oral|skin|drug] challenge|testing,
    not [a] [true|truly|genuine] allergy, not truly|actually|really allergic, no longer allergic`,
};

const SWELLS = `swelling|swell|swells|swelled|swollen|oedema|edema|puffed|puffy|puff|ballooned|balloon|blew_up|blow_up|blown_up|closing|closed|closes|close_up|tight|tightness|tightened`;
const BECOMES = `was|were|became|went|felt|had|got|all|started|started_to|began_to`;
const WHILE = `minute|minutes|min|mins|seconds|hour|hours|hr|hrs|h|day|days|week|weeks`;
const EPINEPHRINE = `adrenaline|epinephrine|epi|epipen|epi_pen`;

/** The signs of a reaction that is told as a story, by kind. */
export const REACTION_SIGNS = {
  named: `
    anaphylaxis|anaphylactic|anaphylactoid|angioedema|angio_oedema|angiooedema|angio_edema|angioneurotic|tryptase,
    sjs|stevens_johnson|epidermal_necrolysis|dress_syndrome|agep|serum_sickness|hypersensitivity|erythroderma,
    drug eruption|induced|rash|fever, allergic|dystonic reaction, oculogyric|nms|neuroleptic_malignant|agranulocytosis|pseudocholinesterase|pf4|dili, hit confirmed|positive|antibodies|antibody,
    skin [${BECOMES}] sloughed|sloughing|peeled|came_off|come_off|fell_off|coming_off|peeling_off|detachment, sheets of skin, ten secondary|due|from|caused|induced,
    skin|prick|patch|intradermal|ige [test|tests|testing] [was|were] [strongly] positive`,
  telling: `
    hives|urticaria|urticarial|welts|wheals|weals|nettle_rash|bronchospasm|stridor|dystonia|contact_dermatitis|erythema_multiforme|target_lesions,
    ${PARTS}|eyes|laryngeal|periorbital [${BECOMES}] [very|so|badly] ${SWELLS},
    swollen|puffy|fat|swelling_of|oedema_of|edema_of [the|her|his] [upper|lower] ${PARTS}|eyes,
    widespread|generalised|generalized|maculopapular|morbilliform|blistering|florid|whole_body [itchy|red] [raised] rash|eruption,
    rash all_over|head_to_toe|everywhere, came|broke|broken|come out|up in, skin peel|peeling|blister|blistered|blistering, blistering,
    cant|couldnt|could_not|could_hardly|could_barely|unable_to|struggled_to|struggling_to breathe, fighting|gasping for breath|air,
    went blue, eyes rolled, nearly|almost died|killed, burns|burn unit, body|skin broke out, life threatening reaction,
     asthma attack, rhabdo|rhabdomyolysis|cholestatic, achilles|tendon|tendons rupture|ruptured|snapped, ruptured|snapped [her|his|an] achilles`,
  rescue: `adrenaline|epinephrine|epi, needed|required|used [her|his|an] epipen|epi_pen, epipen|epi_pen [was] used|given`,
  skin: `rash|itch|itchy|itching|flushed|flushing|blotches|blotchy|blisters|blistered|bright_red|swelled_up|swell_up|break_out`,
  breathing: `wheeze|wheezes|wheezy|wheezing|wheezed|tight_chest|chest_tightness, trouble|difficulty breathing, her|his asthma`,
  circulation: `collapse|collapsed|collapsing|hypotension|hypotensive|passed_out, bp|pressure unrecordable|crashed|dropped|plummeted`,
  /** Harm that is peculiar to a patient, and so would come again. */
  injury: `
    jaundice|jaundiced|hepatitis|liver_injury|liver_failure|pancreatitis|pneumonitis|nephritis|myocarditis|aseptic_meningitis,
    myositis|thrombocytopenia|haemolysis|hemolysis|aplastic|eosinophilia, platelets fell|dropped|crashed|halved,
    prolonged apnoea|apnea|paralysis, cardiac arrest, went|turned yellow`,
  inert: `
    for|prevent|prevents|against [her|his|the] hives|urticaria|anaphylaxis|angioedema|rash|itch|itching|wheeze|asthma,
    and|plus|without|+|/|nebulised|nebulized|racemic|topical|carries ${EPINEPHRINE}, ${EPINEPHRINE} auto|autoinjector|pen|pens|free|1_:|soaked,
    lidocaine|lignocaine|xylocaine|articaine|bupivacaine|marcaine|# with|w/ ${EPINEPHRINE}, dentine|dentin|sinus|visceral|bronchial hypersensitivity, hepatitis a|b|c, purpuric|petechial|vesicular|fungal|nappy|heat rash, eye|eyes|mouth closed`,
};

/** What ties such a story to a medicine, or to something else. */
export const REACTION_LINKS = {
  /** The medicine comes next. */
  blames: `
    attributed|ascribed|put_down|due|secondary|traced|linked|related|reaction|reacted|hypersensitivity|positive to, blamed|blames [it] [on],
    caused|induced|triggered|provoked|brought_on by, culprit|cause|trigger [was|is|:], testing identified|confirmed, 2/2`,
  follows: `
    after|following|during|post, ${WHILE} of|into|on, day|week # of|on, while|whilst on|taking|receiving, since starting, after [the] start|initiation of,
    when|whenever|time [she|he] took|takes|had|has|given|was_given|tried`,
  /** The medicine came just before. */
  caused: `
    caused|causes|triggered|triggers|provoked|induced|implicated, made|makes|gave|gives|brought|brings|put|landed|left her|him|me|them|his|my,
    brought|brings on, set|sets off, led to, resulted in, complicated by, to blame, [later] confirmed|identified as, [likely|probable|presumed] culprit`,
  later: `
    ${WHILE} later|afterwards|in, within, soon|shortly|immediate|immediately|afterwards, that evening|night|afternoon,
    next day|morning, first|second|third dose|tablet|capsule|infusion, developed|became`,
  withdrawn: `stopped|discontinued|withdrawn|withdrawal|abandoned|aborted|halted|terminated|ceased|stop_it`,
  forbidden: `
    never again, never|not|wont|mustnt [to] [be] [ever] have|take|use|given|prescribed|used|receive|touch [it|this|that|them] again,
    never|not [to|for] [be] rechallenge|rechallenged|re_challenge|re_challenged|reexposed|re_exposed|re_expose,
    never [to] [be] restart|restarted|represcribed, lifelong avoidance, avoid [it] lifelong|for_life|in_future|permanently`,
  otherCause: `
    sting|stung|wasp|bee|nut|nuts|peanut|peanuts|cashew|cashews|sesame|prawn|prawns|shrimp|shellfish|kiwi|strawberries|ate|after_eating|food_allergy,
    hay_fever|hayfever|hereditary|idiopathic|spontaneous|chronic_urticaria|exanthem|scabies|unrelated|coincidental|coincidence,
    likely|probably|presumed|be|was|looks viral, viral rash|urticaria, cause unknown, no link, before the|starting,
    not [thought] [to_be] [an|a] due|drug|allergy|allergic|related|caused`,
};

const ALLERGY_WORDS =
  '(?:allerg(?:y|ies)|intolerances?|sensitivities|adrs?|adverse (?:drug )?reactions)';

/** Heads a list of allergies. "Penicillin allergy" and "Seasonal allergies" do not. */
export const ALLERGY_HEADING = new RegExp(
  `^(?:(?:known|current|drug|medication) )*${ALLERGY_WORDS}(?: ?(?:and|&|/) ?${ALLERGY_WORDS}| status| list| history)?$`,
);

/** These tie a reaction to the substance after it: "hives after amoxicillin". */
export const CAUSE_FOLLOWS =
  /(?:^| )(?:with|after|on|from|following|to|of|since|by)(?: (?:taking|starting|iv|oral|the|a|her|his|first|second|third|one|two|\d+|st|nd|rd|th|day|days|dose|doses|course|of|given|being|receiving|using))*$/;

/** These tie a reaction to the substance before it: "penicillin gave her hives". */
export const CAUSE_PRECEDES =
  /^(?:induced|related|associated|(?:[(:=→-]|- >)$|$)|\b(?:caus|g[ai]ve|br(?:ing|ought)|develop|c[ao]me|broke|provok|trigger|led|result|made|makes|got|gets)/;

/** All that may stand before "sensitive to" when it is said of the patient. */
export const PATIENT_LEADS =
  /(?:^|[,;:] ?)(?:(?:she|he|i|patient|pt|is|am|was|has|a|known|to be|also|very|says|reports|history of|note|nb)(?: |$))*$/;

/** "Sensitive to" one of these mostly means that it works. */
export const TESTED_FOR_EFFECT = [
  'antibiotic',
  'antituberculous drug',
  'antifungal',
  'antiviral',
  'antimalarial',
  'chemotherapy',
  'insulin',
  'anticoagulant',
  'corticosteroid',
];
