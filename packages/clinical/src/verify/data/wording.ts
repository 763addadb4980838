/** Words that claim nothing by themselves: grammar, and the phrases of reporting. */
export const EMPTY_WORDS = `
  a an the and or but nor of to in on at for from with without by as is are was were be been being am has have had having do does did done
  it its this that these those there here he she they him her his hers their them herself himself we i you your our my me us who whom whose which what when where how why
  not no yes nil none never any some all both each either neither other another also too very more most less least greater under such so than then thus therefore however though although because due since
  if while during after before until about into over up down out off per via again still now currently current present presently today yet already just only once
  will would should shall can could may might must need needs needed require required noticed doesnt didnt isnt wasnt hasnt dont s
  patient patients pt mr mrs ms dr doctor clinician gp person
  record records recorded note notes noted entry entries document documented documentation letter passage source text evidence information according based provided provide extract available called named namely summary summarise overall additionally furthermore respectively appears seems leading led resulting involved consisted
  report reports reported state states stated say says said mention mentioned describe described indicate indicates indicated show shows showed shown reveal revealed found finding findings seen see observed identified confirmed demonstrate demonstrated
  include includes included including following follows list listed given give gave got get made make take takes taking took taken use uses used using receive received undergo underwent undergone performed carried
  experience experienced experiencing suffer suffers suffered develop developed complain complains complained presented presenting feel feels felt occurred known became become
  history medical clinical condition conditions problem problems issue diagnosis diagnosed symptom symptoms episode case status type form kind
  medication medications medicine medicines drug drugs tablet tablets dose doses dosage treatment treated therapy prescribed prescription course regimen plan planned
  result results level levels value values reading readings test tests tested measured measurement count rate score range examination exam check checked assessment
  date dated time times day days week weeks month months year years ago last latest recent recently first earlier later previous previously past initially subsequently
  visit appointment consultation review reviewed attended reason cause caused causing related associated regarding specifically approximately around well answer question
  advised recommended told asked instructed discussed possible possibly suspected likely probable probably denies denied negative absent excluded ruled
  come came go goes went going turned considered deemed thought noting receiving receives administered obtained conducted remains remained specific particular`;

/** Each line holds ways to say one thing, with the shorthand of notes. */
export const SAME_MEANING = `
start begin began begun commence initiate introduce add new rx issue put onset
stop discontinue cease withdraw withdrawn end finish complete off quit longer
hold held pause withhold withheld suspend temporarily
restart resume recommence reintroduce back
continue cont remain stay ongoing unchanged maintain keep same persist persistent
switch swap change replace convert instead adjust
decline refuse reject unwilling
deny denied denies negative absent exclude ruled rule free
possible possibly suspect query likely probable probably suggest suggestive consider uncertain
resolve settle clear heal gone recover subside
refer ref referral sent
review rv follow followup recheck repeat rpt monitor return
advise adv recommend counsel warn tell explain
examination oe examined
history hx pmh pmhx background
diagnosis dx imp impression assessment
treatment tx management manage
symptom sx
investigation ix
family fh fhx relative
mother mum mom maternal
father dad paternal
husband wife spouse partner married
die died death deceased dead d passed
child children kid son daughter
week wk wks weekly
hour hr hrs h
year yr yrs annual yearly
appointment appt
near nr close
left l lt
right r rt
bilateral both bilat
lifelong life indefinitely permanent permanently long term
allergy allergic reaction hypersensitivity
ache aching pain painful sore hurt discomfort
swelling swollen puffy oedema
work job occupation employed worked retired
live living reside home
remove removal excise excision resect resection
operation surgery surgical procedure op
admit admission hospital hospitalised inpatient
urgent urgently immediately emergency
mild slight slightly minor
severe severely marked significant serious
occasional occasionally sometimes intermittent rarely
night nocte bedtime overnight evening nocturnal
morning mane am
food meal meals eating
adherent adherence compliant compliance reliably
irregular irreg
side effect effects adverse
minute min mins
month mo mth mths
pack pk
afraid frightened scared fear fearful anxious worried worry concerned
stand standing rising upright
want wish prefer keen like
help helpful benefit useful effective
find found discover detect
need require necessary
arrange book order request organise schedule
return back
drink drinks alcohol etoh
walk walking mobilise mobile ambulate
fall fell fallen
break broke broken fracture
big large enlarged
small little tiny
near beside adjacent
home house
move moved transfer transferred
often frequent frequently
error wrong wrongly mistake incorrect correction corrected`;

/** Judgements that a source must make itself. The two sides of a line contradict each other. */
export const OPPOSITES = `
improve improvement better easing eased settling resolving helped help relief relieved | worse worsen deteriorate deterioration progress progression
increase inc raise raised rise rose risen high higher elevate elevation up above double climbed uptitrate exceed | decrease reduce reduction lower low fall fell fallen drop down below halve cut
normal unremarkable nad wnl clear satisfactory fine reassuring | abnormal deranged
good well adequate adequately | poor poorly inadequate inadequately labile suboptimal
benign | malignant
regular reg | irregular irreg irregularly
stable steady unchanged | unstable
gain gained | loss lost lose
mild slight minor | severe marked
upper | lower
acute | chronic
accepted agreed agree consented | declined refused`;

/** Opposites that a statement may leave unsaid or infer, but may not swap. */
export const CONTRARY_STATES = `
stop stopped discontinue discontinued cease withhold withheld hold held | continue continued cont start started commence begin restart resume
resolved settled healed gone subsided | persists persistent persisting ongoing continues
sensitive susceptible | resistant
positive pos grew | negative neg
present | absent
controlled | uncontrolled flaring
normal unremarkable | low high raised reduced elevated enlarged abnormal
avoid avoided | use take
given accepted | declined refused
passed | failed
more | less fewer
first | second third
before prior | after following
removed excised | conserved preserved`;

export const RELATIVES = `mother father mum mom dad sister brother aunt uncle cousin son daughter wife husband grandmother grandfather partner`;

/** How the units of doses and results are written, the usual way first. A factor converts to the first unit of its line. */
export const UNITS = `
mg milligram milligrams g*1000 gram*1000 grams*1000 mcg*0.001 ug*0.001 μg*0.001 microgram*0.001 micrograms*0.001 kg*1000000 kilo*1000000 kilos*1000000 kilogram*1000000 kilograms*1000000
ml millilitre millilitres milliliter milliliters l*1000 litre*1000 litres*1000 liter*1000 liters*1000
mm millimetres millimeters cm*10 centimetres*10 centimeters*10
units unit iu u
lb lbs pounds
% percent
mmol meq
umol μmol micromol
bpm beats
c celsius
f fahrenheit
mmhg
kpa
nmol
pmol
ng
pg
mu miu
puffs puff`;

export const NUMBER_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty`;
export const TENS = `twenty thirty forty fifty sixty seventy eighty ninety`;
