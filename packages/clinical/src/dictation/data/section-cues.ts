/**
 * Wording that places a sentence in a section, in the notation of `cueFinder`.
 * A role is a section's initial and the weight of the evidence.
 */
export const SECTION_CUES = {
  S3: `presents|presenting|presented, complains|complaining, c/o, reports|reporting, denies|denied|denying, endorses|states|says|describes|admits|recalls,
    he|she|patient notes|noticed|feels|felt|reported|rates|mentions, attends|attended, comes|came in|today, here for|with|today, chief complaint,
    family|social|surgical history, pmh|pmhx|fh|fhx|sh|shx|dh|dhx|hpc|nkda, lives with|alone|in, works as|at|in, allergic to, no known [drug] allergies,
    review of systems, history of present, follow up of|for, for [a] [routine] follow up, was [last] seen, status post, asked about, seen today|with|for,
    returns|back for, year|month|week old, brought [in] by, medications|medicines|meds are|include, follow up note|visit, telephone consultation|call, home visit, annual|medication|blood_pressure|diabetes|asthma|copd review, home readings`,
  S1: `she|he is|was, ago, since, last week|month|year|night, yesterday, has|have been, has|have had, has tried, history, hx, for [the] [last|past|about] # days|weeks|months|years,
    for a week|month|year|fortnight, # day|week|month history, takes|taking, smokes|smoker|smoking|smoked|drinks|alcohol, mother|father|sister|brother|wife|husband|mum|mom,
    started|began, noticed, worse|worsening, feeling|feels, tried, enjoys, underwent, previously, experiencing|experienced, allergies, when he|she, constitutional`,
  O3: `on [physical] examination|exam, o/e, oe, examination|exam of|shows|reveals, physical exam|examination, palpation, auscultation|auscultated, percussion, inspection,
    vital signs, vitals|obs|observations, afebrile|apyrexial, nontender, non tender, heart sounds, breath|bowel sounds, chest|lungs [is|are|sound|sounds] clear,
    regular rate, murmur|murmurs|gallops|rubs|rales|rhonchi|crackles|crepitations|creps|bruit|bruits|lymphadenopathy|guarding|rebound,
    no acute|apparent distress, alert and, capillary|cap refill, intact, within normal limits, were|was obtained and reviewed, looks well|unwell, abdomen [is] soft, urine dip|dipstick,
    kempt|unkempt, eye contact, flat|blunted|reactive affect, ligaments, full range, mental state|status, nonfocal, air entry, fundal height, jvp, gcs, peak flow`,
  O1: `tender|tenderness, range of motion|movement, rom, erythema|erythematous|edema|oedema|effusion|ecchymosis|ecchymoses|crepitus, normal, unremarkable, bilaterally,
    reveal|reveals|revealed|demonstrates|demonstrate|demonstrated|shows|show|showed, no evidence|signs|sign of, appreciate|appreciated, noted, palpable, present, positive|negative,
    strength|sensation|reflexes|pulses|gait, blood pressure, bp, pulse, heart|respiratory rate, temperature|temp, sats|saturation|saturations, elevated, exam|examination,
    reviewed, result|results, alignment, clear, sounds, pitting, msk, enlarged, # / #, x ray|rays, radiographs, ecg|ekg, room air`,
  A3: `impression, imp, my assessment, medical reasoning, differential, working diagnosis, diagnosis is, consistent with, in keeping with, suggestive of, most likely,
    i [do] think|believe|suspect|feel [that] he|she|this|it|its|the|they|his|her|patient, i dont|do_not think|believe, this is|looks|sounds [most] likely|probably|like, first|second|third|next|last|final problem|issue`,
  A1: `likely|probable|probably|possible|possibly|suspected|presumed|query, secondary to, due to, stable, controlled|uncontrolled, healing|improving|resolving|resolved, suboptimal, not at goal, exacerbation|flare, diagnosis|diagnosed,
    appears, acute, suggests|suggest, concerned|concern|concerning, caused by, represents`,
  P3: `follow up, followup, f/u, review in|after|if|with, see him|her|them|patient again|back|in, come back, return if|in|to, safety net|netted|netting,
    i|we will|would|recommend|recommended|advised|advise|suggest|prescribed|ordered|encouraged|discussed|explained|want, ill|id, i|we have [also] recommended|advised|prescribed|ordered|referred|placed|asked|explained,
    i_am|im|we_are going to, plan is|to, lets continue|start|order|increase|stop|keep|try|get|do, medical treatment, additional testing, patient education, specialist referrals|referral, patient agreements, agrees with, questions were answered,
    was|were [also] advised|encouraged|instructed|provided|counseled|counselled, he|she|patient|they will|should, prescription|refill|referral [was|has_been|is|will_be] provided|sent|given|issued|placed, seek`,
  P1: `will, should, continue, start, refer|referral, order|ordered, prescribe|prescription|refill, recommend|recommended, advised|advice|advise, encouraged, discussed|discussion,
    consider, as needed, if, in # days|weeks|months, treatment, schedule|scheduled, monitor, avoid, recheck|repeat, options, risks, further, need|needs, try, call, leaflet,
    given, this|next week, no lifting|driving, may drive|return|resume, fluids, bloods, urgent, script, send, stay|stays [on] [the] same, rtc, # times a day, twice|once [a] day|daily|week`,
};

/** Verbs that open an instruction. */
export const INSTRUCTIONS = `start, restart, stop, continue, increase, decrease, reduce, change, switch, hold, withhold, discontinue, add, give, prescribe, initiate, commence, begin,
  order, request, arrange, book, refer, recheck, repeat, check, review(?! of), monitor, obtain, schedule, send, advised?, encouraged?, reassured?, recommend, consider, avoid, take, use, apply,
  try, trial, keep, put, refill, admit, return, call, rest, await, chase, wean, titrate, treat, offer, do not, don't, double, halve, push, elevate, please, see (?:me|him|her|them), to (?:see|return|continue|start|stop|call), follow`;

/** The names by which each section is announced. */
export const SECTION_NAMES = [
  'subjective, history of (?:the )?present(?:ing)? (?:illness|complaint), presenting complaint, chief complaint, hpi, hpc, s(?=:)',
  'objective, (?:physical )?exam(?:ination)?(?: findings)?, findings, o/e, o(?=:)',
  'assessment(?: and plan)?, impression, imp, diagnosis, a(?=:)',
  '(?:management |treatment )?plan, management, p(?=:)',
];
