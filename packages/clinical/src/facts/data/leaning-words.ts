const anyOf = (list: string) =>
  new RegExp(`\\b(?:${list.trim().split(/,\s+/).join('|')})\\b`, 'i');

/** Words that speak of an ending, wherever they stand in the clause. DRUG is the medicine's name. */
export const ENDING_WORDS = anyOf(String.raw`
  (?<!(?:tried|(?:on|with|from) DRUG ha(?:s|ve)|pain|bleeding|cough|seizures?|fits|attacks|symptoms) (?:\w+ )?)(?<!DRUG (?=stop\w* (?:the|her|his)\b))stop\w*(?! (?:smok|drink|work|driv|stock|spontan|with press|\w+ \w+ min)\w*), discontinu\w+, ceas\w+, withdr[ae]w\w*, deprescrib\w+, d/c\w*, abandon\w*, cancel\w*, delet\w+, remov\w+, inactivat\w+,
  ditch\w*, binned, the bin, laps\w+, wean\w*, taper\w*, tail(?:ed|ing), finish\w*, (?:an|the|can|to) end, ended, (?:year|time) is up, redundant, unnecessary, surplus, outgrown,
  (?<!(?:time|days?|weeks?|wear|wears|wearing|wore|and|one|cut|dozing|nodding|signed)[ -])off(?![ -](?:work|sick|school|food|legs|label|target|periods?|time|colour|balance)),
  (?:gave|given|give) (?:\w+ ){0,2}up, (?:should|must|can|to) go(?! \w), cut out, done with, (?:run|had|served|done) (?:its|their) (?:course|day|purpose|job), left out, pulled(?= (?:the |her |his )?DRUG), (?:weeks|months|year) without DRUG, not (?:restarted|resumed), never got a?round to, archived, neither DRUG \w+ needed, (?:reached|to) (?:zero|nothing), ran out(?!.*\b(?:script|issued|sent|refill\w*|prescri\w+|last week|days ago|yesterday)\b), banned, needs? neither, further DRUG, never (?:obtained|started), away with, out go(?:es)?,
  no longer, (?:has|have) done (?:its|her|his), any ?more, no more(?! (?!DRUG|of\b|need)\w), no (?:need|reason), not need, (?:his|her|the|took|and) (?:last|final)(?! (?:\d|few|year|month|week|visit|review|level|blood|INR)), last (?:\w+ )?(?:taken|dose|tablet|one|filled|issued|collected|ordered),
  (?:(?:no|without|free of) DRUG|(?:not|\w+n.t) (?:\w+ )?(?:taken|had|bothered|been on|collected|issued|ordered|filled)) (?:\w+ ){0,3}(?:since|for (?:\w+ ){1,3}(?:weeks|months?|years?)),
  DRUG (?:is |was )?(?:away|out(?! of)|done|over(?! \w)), (?:lose|threw) (?:the )?DRUG,
  (?:not|\w+n.t) (?:\w+ )?(?:continue|taking|using), well without`);

/** Words of a medicine that fails or harms. */
export const TROUBLE_WORDS = anyOf(String.raw`
  fail\w*, progress(?:ion|ed) (?:on|under|despite), unavailable, recall\w*, inadequate, ineffective, unsuccessful, useless, no (?:\w+ )?(?:benefit|help|effect), los[st] (?:\w+ ){1,2}(?:response|effect|efficacy),
  intolera\w+, (?:not|\w+n.t) (?:tolerate|agree|suit|get on|afford), culprit, blam\w+, toxicity, unsafe, contraindicated, too expensive,
  caus(?:e|ed|es|ing), gives, (?:made|gave) (?:him|her), (?:due to|since|after each|into) (?:the )?DRUG, poor choice, (?:doing|did|does|done) nothing, not help\w*, attributed to, gives? way`);

/** Words of supply, habit and benefit. */
export const USE_WORDS = anyOf(String.raw`
  repeats?, rpts?, refill\w*, renew\w*, re-?issu\w+, (?:re)?authori[sz]\w+, approved, suppl(?:y|ied|ies), dispens\w+, order(?:s|ing), collect(?:s|ing), fill(?:s|ed)?,
  dosette, blister, pill ?box, webster, reconcil\w+, med rec, adheren\w+, complian\w+, in date, expires?, checked, technique,
  as (?:directed|prescribed|usual|before|is), usual, regular(?:ly)?, (?:most|every|each) (?:days?|nights?|mornings?|meals?), all year, for good, will repeat, for life, long[- ]term, lifelong,
  on (?:schedule|time), next (?:dose|in|due), due, never miss\w*, no missed, always, keeps?, keeping, remains, still, carr(?:y|ies), in (?:her |his )?(?:bag|pocket), has (?:\w+ ){0,2}DRUG (?:\w+ )?(?:at|on|in|for), new kit, appl(?:y|ies|ying), injects, uses?, using, takes, taking,
  controll\w+, help(?:s|ful|ing), useful, effective, works?, working, relie(?:f|ves), aborts, suits, responds, back on, picked up again, from (?:the )?(?:hospital|clinic), (?:good|excellent) (?:response|effect), (?:fine|well|ok|good|happy|stable|settle[ds]|clears?|quiet|free|manageable|manages|copes|comfortable|lighter|remission) (?:with|on), sorts, eases, relieved, life-changing, transformed, better, less, fewer, improv\w+, eas(?:ed|ier), benefit`);

/** These outweigh any word of an ending. */
export const KEEPING_WORDS = anyOf(String.raw`
  (?<!(?:not|n.t) (?:\w+ )?)continu\w+, carr(?:y|ies) on, stays? on, unchanged, keep the (?:morning|evening|night), (?:except|apart from|other than)(?: for)?(?: the| her| his)? DRUG, persevere, for life, lifelong, long[- ]term`);

/** An ending with no subject or object of its own, which looks back to the medicines just named: "No benefit, d/c both." */
export const BARE_ENDING = new RegExp(
  String.raw`(?:^|[,;:.-] |(?<!^ (?=ha)|^ ha(?:s|ve) )\b(?:s?he|they|we|i|pt|so|and|then|now|to|please|have|has|(?:it|this|both|these|all(?: three| four)?)(?: (?:drug|medicine|medication|preparation|agent|tablet)s?)? (?:is|was|are|were|ha(?:s|ve) been|can be|should be)(?: \w+ly| now| therefore)?|both|all) )` +
    String.raw`(?:stop(?:ped)?|d/c\S{0,2}|discontinued?|ceased?|quit|dropp?(?:ed)?|withdrawn?|abandon(?:ed)?|deleted?|deprescribed?|cancel(?:led)?|binned|gave up|(?:(?:taken|came|come|leave) )?(?:(?:it|them) )?off)` +
    String.raw`(?: (?:it|them|both|all three|these|(?:the |her |his )?(?:rpt|repeats?|list)|after|today|altogether|months|weeks)\b|[.;]|$)`,
  'i',
);

/** The same for lasting use: "Added to repeat.", "He will need it for life." */
export const BARE_LONG_TERM = new RegExp(
  String.raw`^(?!.*(?:\bnot?\b|n.t\b))(?:.*\b(?:(?:it|this|both|treatment|these) (?:is|are|will be|should be)|(?:needs?|take|use|stay on|remain on|continue) (?:it|this|them)|continued?|put|added|stays?|keep) )?` +
    String.raw`(?:long[- ]term|life-?long|for life|for good|indefinite(?:ly)?|permanent(?:ly)?|(?:on|to) (?:her |his )?(?:repeats?|rpt))(?:[.,;]|$)`,
  'i',
);

/** Things besides a medicine that a bare "stopped" can speak of. */
export const OTHER_THINGS_STOPPED = anyOf(String.raw`
  smok\w+, cig\w*, vap\w+, drinks, drinking(?! (?:well|poorly|less|little)), alcohol, cannabis, driving, job, physio\w*, counsell?ing, cbt, gym, yoga, pilates, running, swimming, classes, cpap, breast-?feeding, stopped (?:after|within) \w+ min\w*`);
