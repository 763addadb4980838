const RELATIVES = `mother|father|mum|mom|mam|dad|parent|parents|sister|sisters|brother|brothers|sibling|siblings|twin|son|sons|daughter|daughters|aunt|aunts|auntie|uncle|uncles|cousin|cousins|niece|nephew|grandmother|grandfather|grandma|grandpa|grandad|granddad|gran|granny|nan|nana|koro|kuia|stepmother|stepfather|stepson|stepdaughter|fiance|fiancee|grandparent|grandparents|grandson|granddaughter|grandchild|grandchildren|mgm|mgf|pgm|pgf|wife|husband|spouse|partner|boyfriend|girlfriend|friend|neighbour|neighbor|colleague|coworker|flatmate|housemate|roommate|classmate|relative|relatives|family_member|family_members|kids|children`;
const OWNERS = `mothers|fathers|mums|moms|dads|wifes|husbands|partners|friends|neighbours|neighbors|grandmothers|grandfathers`;
const NOT = `not|never|didnt|doesnt|dont|hasnt|havent|hadnt|isnt|wasnt|arent|werent`;
const EVIDENCE = `evidence|sign|signs|suggestion|indication|indications|features|symptoms|history|hx|h/o|complaints|complaint|episodes|episode|reports|findings`;
const TOLD = `warned|counselled|counseled|advised|educated|informed|cautioned|advice|warning|warnings|education|leaflet|leaflets|information`;
const SEEKS = `ask|asks|asked|asking|want|wants|wanted|wanting|like|need|needs|needing|seeks|seeking|sought|request|requests|requested|requesting|rang|rings|ringing|called|calls|calling|phoned|phones|phoning|came|attends|attended|here|looking`;
const LONG_UNITS = `years|year|yrs|yr|y|decades|decade`;
const SHORT_UNITS = `minute|minutes|min|hour|hours|hr|hrs|h|day|days|d|week|weeks|wk|wks|month|months|recent|short|brief|sudden|acute`;

/** Phrases that colour the mentions near them. The notation is that of `cueFinder`. */
export const CONTEXT_CUES = {
  /** Looks like a cue and is none. */
  inert: `
    no [significant|real|much|further|interval] change|changes|increase|improvement|better|worse|relief|response|benefit|help|effect|doubt|different|difference|idea,
    no [clear|obvious|known|apparent] cause|reason|explanation|trigger, without fail|delay|doubt|improvement|relief|success|benefit|effect|warning,
    ${NOT} [been|yet|really|much|fully|well|being|getting|any] only|just|improving|improved|improve|better|settling|settled|settle|resolving|resolved|responding|responded|respond|relieved|eased|easing|helped|helping|help|controlled|changed|stop|stopping|stopped|necessarily|tolerate|tolerated|tolerating|go_away|gone,
    never had|felt|experienced [a] such|anything_like, never [been] this|so, no let up, previously well|fit|healthy, whether or not, not otherwise specified,
    gram|rhesus|rh|triple|er|pr|her2|sero|coagulase|node|false negative|neg|-ve,
    as|even|worse|better|only|asked|asks|asking|wonders|wondering|hurts|painful if, if anything|needed|required|necessary|possible|tolerated,
    ${SHORT_UNITS} history|hx|h/o [of], # / # history|hx|h/o [of], history of present|presenting|the_present, prior to,
    social|drug|medication|travel history|hx, since childhood, since [the] age [of] #, to|at|from [the] previous|prior, than previous|previously|before,
    ${SEEKS} [for] [some|urgent|medical|further|telephone] advice|information about|re|regarding|on, phone|telephone|video|triage|emergency|duty call for|with,
    advice please|sought|requested|wanted|needed, [was|were] informed of,
    free t4|t3|fluid|air|thyroxine, most likely cause, as soon as possible, in|since|on|of|from|until may`,

  /** Denies what follows, and the rest of its list however long. */
  denies: `
    no|nil [other] red flags|flag [symptoms], denies|denied|deny|denying, negative|neg|-ve for, unremarkable for, free of|from, absence of, normal|negative|clear incl|including, neither, nor,
    no|without|nil [any] [clinical|radiographic|radiological|sonographic|further|other|known|prior|previous|past|personal|obvious|definite|current|recent] ${EVIDENCE} [of|for|to_suggest],
    ${NOT} [currently|ever|been|appear_to] have|had|having|report|reported|reporting|endorse|describe|experience|experienced|experiencing|notice|noticed|show|shown|reveal|demonstrate|suggest|support|complain_of|complaining_of|exhibit|develop|developed|got,
    ${NOT} [been] associated|accompanied|consistent|diagnosed|in_keeping with|by, ${NOT} suggestive|typical|indicative|part of, no changes suggestive|typical of,
    no|${NOT} [have|had] [any] problems|problem|issues|trouble|difficulty|concerns with|about|regarding, no concern|suspicion|need|requirement for|of,
    ${NOT} believe|think|suspect [that] [he|she|the_patient|this|it|there] [is|has] [having], ruled|rules out for, failed|fails to show|reveal|demonstrate, nothing|no_evidence to suggest|support|indicate, low suspicion for|of,
    nothing|not suspicious|concerning|worrying|worrisome|suggestive for|of`,

  /** Denies what follows, and a list when it reads as one. */
  no: `no, nil, without, w/o, none, ruled|rules|ruling out, excluded|excludes|excluding, rather than, far from [being|feeling], nowhere near, no longer, °, ( - ), -ve, negative, no more`,

  /** Denies the next few words. */
  not: `${NOT}, non, unlikely [to_be]`,

  /** Denies what comes just before. */
  absent: `
    which he|she|they denies|denied|deny, did not occur|recur, not involved, spared, not [yet] occurred|recurred, nonreactive|non_reactive, ruled out, excluded, negative|neg|-ve, absent, denied, none, unlikely, free, disproved|disproven|refuted,
    not [been] seen|present|found|detected|identified|noted|elicited|demonstrated|evident|observed|reported|appreciated|confirmed|heard|felt|palpable|visualised|visualized|suspected|likely`,

  /** Denies what comes before when it ends the phrase: "Fever: no". */
  answerNo: `no, nil, never, denies`,

  resolved: `
    resolved, settled, disappeared, cleared [up], healed, cured, eradicated, [has|have] closed spontaneously, spontaneously closed, gone [away], subsided, in [complete|full] remission, outgrown, recovered, went away, has|have lifted`,
  resolvedNext: `resolved, resolution of, in remission from|of, recovered|recovery from, healed, outgrown, grew|grown out of, cured of`,

  /** The rest of the sentence is a condition, or what to do on one. */
  condition: `
    if, unless, in case [of], in the event [of], should he|she|they|you|there|symptoms|any|this|it|the_patient,
    were he|she|they|you to, watch|look|monitor|observe|monitoring|watching [out] for, to report, report any,
    return|call|ring|phone|attend|reattend|come_back|tcb [immediately|urgently|sooner|us] for|with|when [any],
    call|ring|dial|phone 999|911|111|000|112 for|with, go|return [straight] to [the] er|ed|a&e|hospital|emergency_room|emergency_department for, what to do,
    seek [urgent|immediate|emergency|medical] [medical] help|advice|care|attention|review, can|may|might|could cause|lead_to`,

  /** What follows was the subject of advice, which may be one thing or a list. */
  topic: `${TOLD} [him|her|them|patient|pt|given] about|re|regarding|on|of|that, warned, counselled|counseled`,

  /** What follows is a list of things to watch for. */
  warning: `
    safety net|netted|netting|nets, safetynet|safetynetted|safetynetting, sn advice|given|re, return|er|ed precautions, worsening advice, side effects|effect including|such_as,
    discussed|explained|reviewed|covered|knows|understands|aware_of|was_informed_of|were_informed_of [the] [possible|potential|common] risks|risk|signs|symptoms_of|red_flags|red_flag|warning|side_effects|complications,
    red|warning flags|flag|signs|symptoms [symptoms] discussed|explained|given|covered, risks discussed|explained|include|including`,

  /** What follows is a risk or an aim. */
  risk: `
    risk|risks|chance|fear|prevention of, risk|risks|risk_factors|risk_factor|prophylaxis|screening|screen|screened|vaccinated|vaccination|vaccine for|against,
    prevent|prevents|preventing, to avoid, protect|protection against|from, immune|immunity to, afraid|scared|frightened of`,

  /** What comes just before is a topic of advice, a risk or an aim. */
  advice: `
    advice, precautions, warning signs, red flags, leaflet, prophylaxis, cover, prevention, protection, screening, risk, vaccine|vaccination|vacc|vax|shot|booster|jab|vaccines|shots|boosters|jabs|immunisation|immunization, awareness, education,
    signs|symptoms|red_flags|warning_signs|risks|risk [were|was] discussed|explained|covered,
    red|warning flags|flag|signs|symptoms [symptoms] discussed|explained|given|covered, safety net|netted|netting`,

  relative: RELATIVES,
  owner: `${OWNERS}, cat|dog is|was on, cat|dog takes, a pupil|stranger|bystander had`,
  family: `family [medical] history|hx|h/o [of], fh|fhx|f/h|fmhx [of], contact|contacts with [someone|a_case_of], carer|cares|caring for, looks|looking after, every|each|any child, offspring`,
  inFamily: `runs|run in [the|her|his|my] family, in [the|her|his|my] family, on [her|his|my|the] mothers|fathers|maternal|paternal side`,

  /** What follows is long past. */
  former: `
    history|hx|h/o [of], pmh|pmhx|psh|pshx, past [medical|surgical] history|hx [of], previous|prev|prior|previously|formerly|former|remote|childhood|old,
    s/p, status post, used to, ex`,

  /** The phrase that holds it is long past. */
  longAgo: `
    ${LONG_UNITS} ago|earlier|previously|back|before, last year, long ago, in the past, previously, historically,
    as a|an child|baby|teenager|teen|student|infant|kid|toddler|boy|girl, in childhood|infancy|adolescence,
    in her|his|my|their teens|twenties|thirties|forties|youth, when younger|young, at [the] age [of] #`,
  lately: `
    in|over|for|during the past|last [few|several|couple_of|#|two|three|four|five|six] ${SHORT_UNITS}|${LONG_UNITS}|year,
    ${LONG_UNITS}|${SHORT_UNITS}|mo|mos|mth|mths old, # / # old`,
  present: `now, today, tonight, currently, presents|presenting|presented, this morning|afternoon|evening|week|time, yesterday, again, last night, new`,
  justNow: `minutes|mins|hour|hours|hrs|day|days ago, # / 7 ago, since yesterday|this_morning|last_night`,
  /** "Never had a headache like this" affirms one. */
  unequalled: `like this|it, this|so|as bad|severe|badly`,

  /** What follows is in doubt. */
  doubt: `
    ?, possible|possibly|poss, probable|probably|prob, likely, unlikely [to_be], suspect|suspected|suspicious|susp [of|for], suspicion of|for, query, questionable, presumed|presumptive,
    r/o, rule out, exclude, suggestive of, concern|concerning|worrisome for, concerned|worried about, question of, possibility of, differential|differentials|ddx|dd [diagnosis|diagnoses],
    may|might|could be|have|represent, thought it was, convinced [that] he|she has, wonders|wondered|wondering [about], maybe|perhaps, versus|vs, evaluate|assess|test|check|investigate|evaluation|workup|work_up for,
    cannot|cant|can_not|could_not|unable_to|not|doesnt [fully|completely] exclude|rule_out, not sure|certain|clear [if|whether], unsure|unclear|uncertain if|whether`,
  doubted: `
    suspected, possible, probable, likely, unlikely, queried, a concern|possibility, versus|vs,
    not|cannot|cant|can_not [yet] [be|been] [fully|completely|entirely] excluded|ruled_out, to|must|should be excluded|ruled_out`,

  /** No cue reaches past these. */
  turn: `;, but, however, although|though, except, apart|aside from, other than, whereas, yet, nevertheless, instead`,

  /** A denial does not reach past these. */
  aside: `
    because, due|secondary|owing to, since, after, despite, until, which, who, so, therefore, hence, then, just, only, still, with, given, while|whilst, when, before, following,
    cause|causes|source|etiology|aetiology|reason|explanation|treatment|medication|medications|tablets of|for, positive for, as he|she|it|they, >, →`,
};

export type ContextRole = keyof typeof CONTEXT_CUES;
