import { wordSet } from '../../text/index.ts';

const NOT = `not|never|didnt|doesnt|dont|hasnt|havent|isnt|wasnt|wont|shouldnt|mustnt|cannot|cant`;
const UNITS = `hours|hrs|h|day|days|d|week|weeks|wk|wks|month|months|year|years`;
const COUNT = `#|a|one|two|three|four|five|six|eight|twelve|a_few`;

/** What is done with a medicine. The notation is that of `cueFinder`. */
export const MEDICINE_VERBS = {
  start: `
    start|starts|started|starting|commence|commences|commenced|commencing|begin|begins|beginning|began|begun|initiate|initiated|initiating|initiation [him|her|you|patient] [on|with],
    add|adds|added|adding|addition|introduce|introduced|introducing [in|on], prescribe|prescribed|prescribing|prescription|script|rx|rxd|issue|issued|supplied|dispensed [for],
    try, trial|trialling, put|place|placed|putting [him|her|you|the_patient] on, treat|treating [him|her|it|this] with, treat the rash|infection|pain with, give|giving, order|ordered, recommend|recommended|advise|advised,
    discharged [home] on|with, home on|with, load|loaded [with], cover with, agreed|agrees to, opted|plumped for, accept|accepts|accepted, settled on, sited, under way, underway, supplemented [the] [medication|therapy] with|by, therapy|medication was extended|expanded by|with, had [her|his|the] first [two|three] dose|doses|injection|injections of, escalate|escalated to, chose|prefers, sent, called in, new, erx|instituted|institute, prescription|prescriptions|script|scripts|rx provided|given|written|sent|issued [for], go|going|went ahead with, proceed with, fitted|inserted|placed|implanted`,
  take: `
    take|takes|taking, use|uses|using, on, continue|continues|continued|continuing|cont|ct|c/w [on|with], carry|carries|carrying on [with],
    remain|remains|stay|stays|staying|keep|kept|maintain|maintained|stable|established [on], refill|refills|refilled|renew|renewed|reissued|reauthorised|reauthorized,
    tolerating|tolerates, compliant|adherent with|to, controlled|managed|managing with|on|by, despite, receiving|receives, is|being treated with, persevere|persevering|persist|happy with, wearing|wears, buys|buying, self funding|funds, swears by, needs|needing, since|after [re] starting|commencing|beginning,
    at goal|target with|on, responding|has_responded [well|nicely] to, intensified with, medication|medications|medicines|meds|regimen [list] include|includes|including|is|are|comprise|comprises|consist_of|consists_of, side effects|effect from|with|on, no problems|issues|trouble with,
    anticoagulated|control with, well tolerated, works, carries, treatment is, pump with|using, still with, in situ, unchanged, as before, no change|changes [to|in], same [dose], ongoing, lifelong, on repeat, repeat, helping|helps|working`,
  confirm: `currently taking|takes|using|uses|on, confirms|confirmed [he|she] [is] taking|takes|on`,
  change: `
    increase|increased|increasing|incr|inc|raise|raised|raising|uptitrate|uptitrated|up_titrate|up_titrated|titrate|titrated|titrating|double|doubled|doubling|↑ [up],
    reduce|reduced|reducing|reduction|decrease|decreased|decreasing|lower|lowered|lowering|halve|halved|halving|trim|trimmed|cut|cutting|↓ [down|back], adjust|adjusted, upped, up|down by, step|stepped|go|goes|went|going up|down`,
  /** A change, unless it follows the starting dose: "5 mg, up to 10 mg". */
  step: `up|down|back to, >, →`,
  taper: `wean|weaning|taper|tapering|tapered|tail, wind|winding down`,
  switch: `simplify|simplified|consolidate|consolidated [from], cross|crossed over [from], cross taper|tapered|tapering|titrate|titrated|titrating [from], moving [from], switch|switches|switched|switching|swap|swaps|swapped|swapping|change|changed|changing|convert|converted|converting|transition|transitioned|transitioning|move|moves|moved|replace|replaced|replacing|rotate|rotated|exchange|exchanged|upgrade|upgraded|revert|reverted|supersede|superseded|substitute|substituted|substituting [him|her|you|it|this|them|the_patient] [over|out|on] [from]`,
  restart: `
    restart|restarts|restarted|restarting|re_start|re_started|resume|resumes|resumed|resuming|resumption|recommence|recommenced|recommencing|reintroduce|reintroduced|reintroducing|reinstate|reinstated|reinitiated [on], back on|onto, go|goes|going|gone|went back to, rechallenged with`,
  give: `given|gave|administer|administered|received|injected|infused|took|taken|used|treated_with|injection_of|bolus`,
  hold: `
    hold|held|holding|withhold|withheld|withholding|pause|paused|pausing|suspend|suspended|suspending|omit|omitted|interrupt|interrupted [off], [remain|remains|stay|stays|keep|kept|put|placed] on hold,
    temporarily stop|stopped|discontinue|discontinued, stop|stopped|discontinued temporarily, break|holiday from, holiday`,
  stop: `
    stop|stops|stopped|stopping|discontinue|discontinues|discontinued|discontinuing|discontinuation|cease|ceases|ceased|ceasing|cessation|withdraw|withdrawing|withdrawn|withdrew|deprescribe|deprescribed|deprescribing|dc|dcd|d/c|d/cd|d/c_d|d/ced|quit|terminate|terminated|abandon|abandoned|abandoning|cancel|cancelled|canceled|cancelling,
    [come|comes|came|coming|taken|take|took|wean|weaned|taper|tapered|tail|tailed|now|been|stay|stays|remains] [him|her|herself|himself] off, no more|further, gave|given up [on], removed|remove|removing, bin|binned|ditch|ditched, pack|packed|jack|jacked [it|them] in, take|taken|took|cross|crossed it|them off [her|his|the] [repeat|repeats|list], washed out, little|no point [in] continuing|persisting [with], decided not to go|carry on [with], leave [it|them] off, completely|fully tapered|weaned, tapered|weaned out|completely, been|is|stays out since|now, expelled, fell|fallen out, broken|broke off, became|become dispensable|unnecessary|superfluous, [taken|take|come|comes] out of the|her|his [webster|blister|dosette] pack|packs|dosette|pillbox|tray, off [the] repeat|repeats,
    taken|came|removed|deleted off|from [her|his|the] repeat|repeats [list|prescription], left off, gave|given it|them up, threw|thrown away|out, can go, reduced|tapered|weaned|down to zero|nil|nothing|stop, taken|came out, out today, listed|included|entered|issued in error, not needed|required now|any_more|anymore, [self] weaned from,
    ${NOT} [to] [be|been] continued|renewed|represcribed|re_prescribed, withdrawal of, phase|phased out, taken|came|removed off|from [her|his|the] list,
    no longer need|needs|has|have to, no longer [being] prescribed|given|issued, no longer part of [her|his|the] regimen|treatment,
    get|got rid of, do|done|did away with, scrap|scrapped, dispense|dispensed with, inactivated, knocked|crossed off, run its course, no need|indication for further, ${NOT} needed|required any_longer, no longer wishes|wants to take|continue, ${NOT} want|wish to continue [with], advised|decided against continuing [with], ${NOT} to reissue|represcribe, eliminate|eliminated, crossed|struck off [the] [chart|list], ${NOT} take any more, trial|try|do|manage without, trial off|of_stopping, remain|remains stopped|discontinued, no longer on repeat|repeats, ${NOT} [be] reissue|reissued,
    no longer [has] [an|any] indication|need for, no longer [needed|required|indicated|appropriate|necessary|suitable|tolerated|needs|requires|on|taking|takes|using|uses], not tolerated, ${NOT} tolerate, couldnt|could_not|unable_to tolerate`,
  /** A stop, unless a new dose follows: "drop it to 5 mg". */
  drop: `drop|dropped|dropping`,
  forgo: `${NOT} touched|requested,${NOT} [yet] fill|filled|collect|collected|pick_up|picked_up, never refilled|renewed, ${NOT} refill|renew`,
  complete: `complete|completed|completing|completion|finish|finishes|finished|ends|ended|ending|concluded, ran|run out as planned|scheduled, end of, final [dose|injection|cycle] [of], course done|over, used up`,
  avoid: `
    avoid|avoids|avoided|avoiding|avoidance, contraindicated|contraindication [to], declined|declines|decline|refused|refuses|refusing, advised|decided against,
    not for|covered|indicated|suitable|appropriate|recommended|needed|required|keen_on|a_candidate_for, unsuitable [for], no need|indication|role for, ${NOT} want, rather than,
    hold|holding off on, resistant to, defer|deferred, unnecessary, off limits, steer|stay|keep clear|away of|from, cannot|cant|mustnt|must_not have,
    ${NOT} to be prescribed|given|used|taken|rechallenged, must|should not|never be prescribed|given|used|taken again, must not|never receive`,
  past: `
    was|were|had_been [previously|initially|originally|briefly] on|taking|using, previously|formerly|initially [on|taking|took|used|tried|treated_with|prescribed],
    previously been on, previous|prior|past|earlier|failed treatments|therapies|trials|drugs|medications|medicines|agents [are|were|include|included], used to take|use|be_on, tried, previous|prior|past, failed, cycle|cycles of, after|following|post, history of, s/p, status post, overdose|od_of`,
  consider: `consider|considered|considering|discuss|discussed|discussing|offer|offered|option|options|suggest|suggested, candidate|eligible for, asked|asks|asking|think|thinking about, interested in, wants|requests|requesting`,
  /** Looks like a verb of these and is none. */
  inert: `
    stop|stopped|stopping|quit|gave_up|given_up smoking|drinking|work|working|driving|breastfeeding|alcohol, smoking cessation,
    bleeding|pain|seizure|seizures|vomiting|diarrhoea|diarrhea|cough|symptoms [has|have|had] stopped|ceased|reduced|increased, stopped by|on itself|its_own, stopped spontaneously, stopped with pressure|packing|cautery, stopped after|within ${COUNT}|ten|twenty minutes|mins|min|seconds,
    eye|ear|one|two|# drop, pressure|bp|foot|wrist drop|dropped, on|during|from holiday, ${NOT} helping|working, on examination|exam|admission|arrival|review|balance|exertion|average, off work|sick|food|legs|feet|label, on and off, blood|bloods taken, take care, follow up,
    leaflet|information|advice|counselled|counseled|counselling|counseling|educated|education|advised|opinion|decision|decide on, in exchange, tried|attempted stopping|to_stop|coming_off|to_come_off, adding to, came out in, hold|held|keep|kept in reserve, hold for sbp|bp|hr|pulse|systolic|heart_rate|anc|platelets|sedation|loose,
    lipid|cholesterol|glucose|pressure|bp|urate lowering`,
};

/** How a verb is meant. */
export const MEDICINE_MOODS = {
  not: `${NOT}, no need|plan|plans|reason|indication to|for, without, nor, no, rather than, denies|denied`,
  tentative: `
    consider|considered|considering|consideration|may|might|could|would|possibly|maybe|perhaps|whether|option|options|discuss|discussed|offer|offered|suggest|suggested|?,
    plan|intention was|had_been, wants|wishes|keen|like|hoping|hopes|tempted|aim|aiming|asked|asks|asking|scope|room|able to, thinking|think|asked|asks|asking|talked about|of, view to, risk|risks|danger|dangers|benefits|cons of, abrupt|sudden, end|ending up`,
  unwilling: `refrained from, declined|declines|refused|refuses|reluctant|unwilling, not keen, ${NOT} want|wish, rather not, decided|advised against, too early|soon to, no question of, nobody|no_one should|must, held|hold|holding off [on]`,
  condition: `if|unless, in case, in the event, should he|she|it|symptoms|this|there, sick day, when unwell|ill, each|every time, whenever, before prescribing|giving|adding, bloods|screen|screening|workup before|prior_to`,
  /** Makes a stop that follows a matter of if and when. */
  warning: `warned|warning|warnings|counselled|counseled|cautioned re|about|regarding|of, safety net|netted|netting, knows to`,
  later: `
    next week|month|year|visit|time|appointment|step, in ${COUNT} ${UNITS}, in # / #, after ${COUNT} ${UNITS}, after # / #, then, later, eventually, in future|the_future|due_course,
    once|when|pending|awaiting, rescue|standby pack, ${UNITS} before|prior|pre|after|post, before|after [the] surgery|operation|procedure|op, post op, due to start, planned|scheduled`,
  inert: `
    if needed|required|necessary|tolerated|possible, when needed|required, at once, once daily|weekly|monthly|a|per|every|only, as|even if, would like to start|try|go_ahead|proceed, if anything, in|since|last may, may now, may restart|resume|recommence|go_back, i would|suggest|would_suggest stop|stopping|discontinue|discontinuing, and|she|he|patient|pt may stop|discontinue, discussed with, holiday after ${COUNT} ${UNITS}, suggest|suggested [that] we|you, if you could|would|can, would be grateful, agreed|decided|said [that] he|she|we|i would, see if, if he|she|you wishes|wish|likes|like, could|would you, would recommend|advise`,
};

/** May stand between a verb and its medicine. */
export const FILLERS = wordSet(`
  the a an her his their your my our its him you all both any some this that these of with also just only now today back again
  dose doses dosage tablet tablets tab tabs capsule capsules caps therapy treatment regimen medication course courses short
  low high higher lower full max maximum small regular usual current daily long term maintenance rescue otc prophylactic empiric empirical adjuvant
  taking using take use spray drops shot shots jab jabs depot infusion infusions pill pills injection injections liquid solution suspension syrup sachet sachets pen kit taper
  mr sr xl xr er ec la cr modified extended slow immediate release x at for to home over counter other drug drugs medicine inhaler patient pt um uh erm`);

/** May stand between a medicine and a verb that looks back to it: "ramipril has now been stopped". */
export const AUXILIARIES = wordSet(`
  ( ) : - is was were are has have had been being be to will should can must shall we i he she they it ive pt patient gp please
  now since then therefore thus hence already also recently subsequently later finally successfully permanently gradually further still
  both which who herself himself self agreed agree advised decided told plan need needs well dose not never do did does
  consider may might could would ?`);

/** After a verb, these show that it has no object of its own. */
export const NO_OBJECT = wordSet(`
  , ; : - ( ) > → it them this these that both and but so due because as for after on in by at to from since until while whilst when if with without
  today now yesterday last again altogether completely permanently immediately himself herself secondary owing following given pending
  dose day discharge admission here during pre prior before further well ago over per tonight tomorrow or afterwards thereafter left right intact too also early
  monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thurs fri christmas xmas easter
  january february march april june july august september october november december jan feb mar apr jun jul aug sep sept oct nov dec
  about around approx several two three four five six months weeks years earlier once under outright`);
