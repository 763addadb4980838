const CARRIED = String.raw`\W+(?:(?:is|was|came back) )?(?:pos|carrier|detected|present)`;
const SHOWS = String.raw`\W+(?:(?!no|neg|wild)\w+[^\w.]+){0,3}`;

/**
 * Model-written; not reviewed by a clinician. Conditions that a record often shows without naming:
 * patterns for a sentence that shows one.
 */
export const IMPLIED_BY_WORDS: Record<string, string> = {
  'migraine with aura': String.raw`
    (?:zig.?zag|(?<!with |without )aura\b|fortification|scotoma|flashing lights|shimmer|scintillat|blind spot)(?<=(?:migraine|headache)[^.]{0,90}),
    (?:zig.?zag|aura\b|fortification|scotoma|flashing lights|shimmer|scintillat)(?=[^.]{0,80}(?:migraine|headache))`,
  'multiple endocrine neoplasia': String.raw`men ?-?2[ab]?\b, medullary (?:thyroid )?(?:carcinoma|cancer)`,
  phaeochromocytoma: String.raw`
    (?:nor)?metanephrines? (?:\w+ ){0,3}(?:times|raised|elevated|high), (?:raised|elevated) (?:\w+ )?metanephrine, paraganglioma`,
  'hepatitis b': String.raw`(?:hbsag|b surface antigen)\W{1,3}(?:is )?(?:pos|reactive|detected)`,
  'latent tuberculosis': String.raw`(?:quantiferon|igra|t.spot)\W{1,3}(?:\w+ )?pos`,
  'tpmt deficiency': String.raw`tpmt${SHOWS}(?:absent|deficient|undetectable|very low|homozygous|poor metab)`,
  'g6pd deficiency': String.raw`g6pd${SHOWS}(?:absent|deficient|low)\b, favism`,
  'dihydropyrimidine dehydrogenase deficiency': String.raw`dpy?d${SHOWS}(?:absent|deficien|homozygous|poor metab)`,
  'mechanical heart valve': String.raw`(?:mechanical|metal(?:lic)?|st\.? jude|on-x|carbomedics|starr.edwards|bileaflet) (?:\w+ ){0,2}(?:valve|[am]vr\b|prosthesis)`,
  'aspirin-sensitive asthma': String.raw`samter, aerd\b, nsaid.(?:exacerbated|sensitive)`,
  'gastrointestinal bleeding': String.raw`mela?ena, ha?ematemesis, coffee.ground, bleeding (?:du|gu|(?:\w+ )?ulcer)\b`,
  'current smoker': String.raw`smok(?:es|ing) (?:about |around )?\d\d, \d\d (?:cigarettes|cigs)(?: a |/| per )day, (?<!ex.|non.|former |never )smoker\W+\d\d`,
  breastfeeding: String.raw`breast.?feed(?:ing|s)\b, nursing (?:her |a )(?:\S+ )?(?:baby|infant|newborn)`,
  'heavy drinking': String.raw`(?:[5-9]\d|1\d\d) units(?: a |/| per )w, (?:bottle|pint|litre) of (?:vodka|whiske?y|gin|spirits) (?:a day|daily|most)`,
  'narrow angles': String.raw`(?:narrow|occludable|closed) (?:\w+ )?angles?\b, shallow anterior chamber`,
  'bowel obstruction': String.raw`dilated (?:\w+ ){0,2}loops, transition point`,
  'breast cancer': String.raw`(?:er|o?estrogen.receptor)(?:.pos\w*|\+)(?= (?:\S+ ){0,3}(?:carcinoma|cancer|tumou?r)), invasive (?:ductal|lobular)`,
  'ischaemic heart disease': String.raw`(?:pci|stents?|des) to (?:the )?(?:lad|rca|lcx|circumflex), cabg, coronary (?:artery |vaso)?spasm, (?:triple|three).vessel disease`,
  'respiratory failure': String.raw`co2 ret(?:ention|ainer), hypercapni, t2rf, type (?:2|ii) failure, home (?:niv|bipap)`,
  'prolonged qt': 'torsades?, lqts?\\d?\\b',
  pregnancy: String.raw`
    (?=\d)(?<!in |at |after )[1-3]?\d(?:\+\d)? ?(?:weeks|wks)(?! (?:ago|post|after|old))(?<=(?:prenatal|antenatal|midwife|booking|obstetric)[^.]{0,50}),
    (?:dating|nuchal) (?:scan|ultrasound), (?:pregnancy test|upt|urine hcg)\W+(?:is |was )?pos, (?:live|viable) (?:intrauterine|iup)`,
  preconception: String.raw`trying (?:for a baby|to conceive|to get pregnant), ttc\b, start trying(?<=(?:iud|coil|implant|pill|baby)[^.]{0,70})`,
  'heart failure': String.raw`nyha (?:class )?(?:iii|iv|3|4)\b, lvsd`,
  'stopping smoking': String.raw`(?:stopped|quit|given up|gave up) smoking (?:\w+ ){0,3}(?:week|days|yesterday|today), quit date`,
  'hla-b*57:01': String.raw`hla.?b\W?57:?01${CARRIED}`,
  'hla-b*15:02': String.raw`hla.?b\W?15:?02${CARRIED}`,
  'hla-b*58:01': String.raw`hla.?b\W?58:?01${CARRIED}`,
  'malignant hyperthermia': String.raw`mh.suscept, ryr1`,
  'suxamethonium apnoea': String.raw`(?:pseudo|butyryl|plasma )cholinesterase deficien`,
  'hereditary angioedema': String.raw`c1.(?:esterase )?inh\w* deficien`,
  haemochromatosis: 'c282y homozyg, homozygous (?:for )?c282y',
  'mt-rnr1 variant': 'm.1555, mt-rnr1',
  'ultrarapid metabolism': 'ultra.?rapid metaboli',
  'severe colitis': String.raw`(?:acute )?severe (?:ulcerative )?colitis, asuc\b, (?:colitis|uc)\W+severe flare`,
  'right ventricular infarction': String.raw`(?:rv|right ventricular) (?:infarct|mi\b|involvement)`,
  cirrhosis: String.raw`child.pugh (?:class )?[bc]\b`,
  'second-degree heart block': String.raw`mobitz, 2:1 (?:av |heart )?block`,
  'neuraxial block': String.raw`
    (?:for|site|siting|insert|request\w*|wants|proceed with|plan\w*) (?:an? )?(?:labou?r )?(?:spinal(?! (?:sten|cord|surg|fus|mri))|epidural|neuraxial|lumbar puncture|lp\b),
    (?:spinal(?: an\w+)?|epidural|lumbar puncture|lp) (?:\w+ ){0,3}(?:today|now|this (?:morning|afternoon|evening))`,
};

/** The same, by the latest result of a test. */
export const IMPLIED_BY_RESULTS: Record<string, string> = {
  pregnancy: 'human chorionic gonadotropin>25',
  'hepatitis b': 'hbv viral load>0',
};
