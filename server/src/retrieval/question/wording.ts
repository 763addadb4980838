import { words, wordSet, type Word } from '@clinical-record/clinical/text';
import type { ConceptKind } from '@clinical-record/clinical/vocabulary';

const stemsOf = (text: string) => words(text).map(({ stem }) => stem);

/** Words that shape a question and name nothing in the record. Matched as written. */
export const FUNCTION_WORDS = wordSet(`
a about above across after again against ago all along already also am among an and another any anybody anyone anything anywhere
are arent around as at be because been before behind being below between both but by can cant could couldnt did didnt do does doesnt doing done dont
down during each either else ever every for from had hadnt has hasnt have havent having he her here hers herself hes him himself his how i id if im in
including into is isnt it its itself ive just may me might mine miss more most mr mrs ms much must mx my neither no nor not of off on once one ones only onto or
other others our ours out over own per please pt pts re regarding same shall she shes should since so some someone something still such than that thats the
their theirs them then there theres these they this those though through throughout till to too under until up upon us versus very via vs was wasnt we were
werent what whats when whens where wheres whether which while whilst who whom whos whose why will with within without wont would yes yet non incl you your cannot onward onwards became become becomes
patient patients many long term often far well now today currently current present presently latest last recent recently newest first earliest oldest
previous previously prior past earlier later afterwards afterward originally initially eventually finally subsequently actually exactly really
tell show shows showed shown showing list give get gets got getting go goes going gone went make makes made come comes came put
know known say says said mention mentions mentioned record records recorded documented note notes noted chart file available
ok okay alright like wrong rather finally altogether overall roughly approximately precisely generally usually normally
trend trends trajectory pre post tonight exact specific specifically particular
history hx kind kinds type types sort name names thing things anymore else time times date dates year years month months day days moment
`);

/**
 * Everyday ways to say the same thing, one family to a line. They steer ranking, but a record that lacks them
 * may still answer the question.
 */
const FAMILIES = `
stop stopped discontinue cease withdraw withdrawn quit off dropped abandoned ended
start begin began begun commence initiate introduce add added new
restart resume reintroduce recommence
switch swap replace change changed instead place substitute convert transition
hold held pause suspend withhold withheld interrupt break
increase raise uptitrate titrate escalate inc higher doubled
reduce decrease lower halve taper cut wean
decline refuse reject unwilling
offer propose discuss suggest
recommend advise suggest plan advice recommendation decision decide agree conclusion
prescribe prescription rx given gave receive administer start issued sent commence treat
take taking took taken use using employ apply
schedule plan book arrange appointment set
end finish final eventually rest
lead led result prompt
protect protection
according
treat treatment therapy manage management regimen rx course protocol
try tried trial
cause indication due secondary reason source trigger provoke attribute related induced aetiology resulted led precipitated
find found finding reveal detect demonstrate identify seen observe evidence
diagnose diagnosis dx assessment impression imp confirm consistent
exclude ruled negative
confirm verify prove proven
recover resolve settle improve better heal normalise cleared gone remission
worsen worse worst deteriorate progress
tolerate safely safe uneventful
problem issue trouble difficulty concern complaint
complication complicated adverse postoperative postoperatively postinterventional postprocedural developed
react reaction effect intolerance
admit admission inpatient hospitalise hospital stay
discharge
present presentation complain attend subjective
refer referral ref
review follow followup recheck repeat next due surveillance
check monitor test measure screen assess assessment evaluate examine examination exam objective study investigate
perform undergo underwent conduct carried
remove removal excise resect explant
locate location site region area side level
size large big measure diameter cm mm
target goal aim
result value level reading score figure number count
dose dosage dosing strength mg
percentage percent proportion rate
high raised elevated above increased
low reduced below decreased
normal unremarkable nad
abnormal abnormality high low raised
peak highest maximum max
nadir lowest minimum trough
initial baseline original register join
severe severity serious dangerous extensive extent significant marked notable pronounced major
prevent prevention prophylaxis prophylactic cover
need require necessary
work effective help success successful respond response
happen occur episode event attack flare bout
develop suffer experience
agent product preparation
method modality technique approach
state status situation class category
outcome happened
old age aged
hospital clinic department unit
consultation visit appointment encounter seen
report letter
period duration
live living lives
specimen sample
turn
look
keep
call
ask
want
think
main
future
final
additional further
regular usual routine
medical clinical
condition disease illness disorder
comorbidity comorbid secondary diagnosis condition
order request
involve affect
compare
control controlled
outstanding pending awaiting overdue
continue remain stay ongoing persist maintain
recur recurrence relapse return again
sign feature evidence suggestion indication
deficit residual lasting sequelae resolved
avoid contraindicated caution never
allow permit able
suitable unsuitable appropriate candidate eligible qualify indicated
consider contemplate discuss option
choose chose chosen prefer opt select
suspect suspicion query possible likely probable
notice spot discover
follow subsequent ensue
insert place
fix repair correct
deal dealt handle address
leave left
feel felt describe
worry worried concern reassure sinister
bad badly
good fine satisfactory adequate
thought believe felt
told advise counsel inform explain warn instruct instruction
culprit responsible
carrier carry positive negative
wake woke
suit agree
bring brought
send sent
stand
mean
seem appear
week
point
part
way
anyway besides apart except
ill unwell sick
`;

const families = FAMILIES.trim().split('\n').map(stemsOf);

/** The stems that can stand for this one; empty when it is not an everyday word. */
export const familyOf = (stem: string) =>
  families.filter((family) => family.includes(stem)).flat();

export const MEDICINE_WORDS = new Set(
  stemsOf('drug medication medicine med meds tablet pill'),
);

/** Words that stand for any concept of a kind. */
export const KIND_WORDS = new Map(
  Object.entries({
    symptom: 'symptom complaint',
    organism: 'bug pathogen germ',
    procedure: 'procedure intervention',
  }).flatMap(([kind, names]) =>
    stemsOf(names).map((stem) => [stem, kind as ConceptKind]),
  ),
);

const IRREGULAR_FORMS = `
lose loses lost loss
bleed bled bleeding
break broke broken
bite bit bitten
rise rose risen
drive drove driven driving
born birth
die died death
grow grew grown growth
fall fell fallen
eat ate eaten
sleep slept
feed fed
see saw sight
weigh weight
`
  .trim()
  .split('\n')
  .map((line) => line.split(' '));

export const irregularFormsOf = (word: string) =>
  IRREGULAR_FORMS.find((forms) => forms.includes(word)) ?? [];

export const isContent = ({ word }: Word) => !FUNCTION_WORDS.has(word);

/** Matches any of these patterns, which are parted by spaced bars or by lines, as whole words. */
export const anyOf = (phrases: string) =>
  new RegExp(
    String.raw`\b(?:${phrases
      .trim()
      .split(/ \| |\s*\n\s*/)
      .join('|')})\b`,
    'i',
  );

export const PAST_TENSE = anyOf('was | were | did');
export const WHAT_FOLLOWED = anyOf(`
  after(?:wards?)?(?! [a-z]) | later | eventually | found to be | outcome | subsequently | then
  (?:recover|resolv|settl|normali[sz])\\w*`);
