const REACTIONS = `rash|rashes|hives|urticaria|urticarial|wheals|weals|welts|anaphylaxis|anaphylactic|anaphylactoid|angioedema|angio_oedema|angiooedema|angio_edema|bronchospasm|sjs|stevens_johnson|toxic_epidermal_necrolysis|dress_syndrome|drug_eruption`;
const PARTS = `lip|lips|tongue|throat|face|facial|eyelid|eyelids|mouth|airway`;

/** The notation is that of `cueFinder`. */
export const ALLERGY_CUES = {
  /** The substances follow. */
  allergicTo: `
    allergic|allergy|allergies|hypersensitive|hypersensitivity|anaphylaxis|anaphylactic [reaction|reactions|shock] to,
    reaction|reactions|reacted|reacts [badly] to, allergy|allergies|allergic|adr|adrs :|-|=, allergies include|are,
    medicalert|medic_alert [bracelet] for`,
  intolerantOf: `intolerant|intolerance|intolerances of|to|:, cannot|cant|could_not|couldnt|unable_to|did_not|didnt|does_not|doesnt tolerate`,
  /** The substance comes just before, or just after. */
  allergy: `allergy|allergies|allergic|hypersensitivity [reaction]`,
  intolerance: `intolerance|intolerant, not tolerated`,
  inert: `seasonal|environmental|nasal|spring allergy|allergies, for allergy|allergies, allergy medication|medicine|tablet|tablets|shots|clinic, allergic rhinitis|conjunctivitis|asthma`,
  noneKnown: `
    nkda|nka|nkma, no|nil [known] [drug|medication|medicine] allergies, no|nil known [drug] allergy, denies [any] [known] [drug] allergies,
    allergies|allergy :|- none|nil|no`,
  reaction: `${REACTIONS}, ${PARTS} swelling|swell|swelled|swollen|oedema|edema|tightness|closing|closed, swollen|swelling_of [the|her|his] [upper|lower] ${PARTS}`,
  disproved: `
    delabelled|delabeled|de_labelled|de_labeled|delabelling|de_labelling, disproved|disproven|refuted|excluded|outgrown, ruled out,
    allergy|label|alert|record [has_been|was|is|now|can_be|to_be] removed|retired|deleted|withdrawn, remove|removed [the] [allergy] label,
    challenge|testing|tests|test [was|were|is] negative|passed|uneventful|tolerated, negative|passed|tolerated|uneventful [a|an|the] [supervised|graded] [oral|skin|drug] challenge|testing,
    not [a] [true|truly|genuine] allergy, not truly|actually|really allergic, no longer allergic`,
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
  /^(?:induced|related|associated|[(:-]$|$)|\b(?:caus|g[ai]ve|br(?:ing|ought)|develop|c[ao]me|broke|provok|trigger|led|result|made|makes|got|gets)/;
