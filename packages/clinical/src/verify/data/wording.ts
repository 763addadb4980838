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
  advised recommended told asked instructed discussed possible possibly suspected likely probable probably denies denied negative absent excluded ruled ruling free
  come came go goes went going turned considered deemed thought noting receiving receives administered obtained conducted remains remained specific particular
  due_in due_on due_for spent more_than less_than greater_than to_be to_have is_to was_to are_to were_to need_to between within through throughout across along among against toward towards upon onto whereas whether despite rather instead thereafter afterwards beforehand next further every same own one ones thing anything something ever even apart alongside together plus prior owing secondary like
  roughly nearly almost considerably notably mainly mostly primarily otherwise originally ultimately eventually finally actually simply fairly somewhat newly formally explicitly reportedly apparently accordingly consequently
  initial subsequent total main usual existing underlying relevant additional single period point part area site region sided size sized degree amount number presence feature features sign signs picture pattern context background basis view risk concern concerns aim goal option decision advice recommendation
  lab labs laboratory bloods workup study imaging scan panel sample specimen analysis investigation evaluation evaluated team service clinic specialist provider staff department unit practice care
  affect affected affecting contain containing comprise comprising consistent represent reflect attributed characterised accompanied complicated prompted prompting triggered produced provide reached achieved established determined concluded decided judged interpreted classified graded staged stage grade estimated expected intended tried try looked look
  managed manage maintained keep kept put place placed applied delivered issued supplied offered proposed suggested suggesting explained recalled acknowledged endorsed exhibited displayed detected sustained lasting lasted measuring extending located setting set able ability aged age old disease disorder illness function`;

/** Each line holds ways to say one thing, with the shorthand of notes. `_` joins the words of a phrase. */
export const SAME_MEANING = `
start begin began begun commence initiate introduce add new rx issue onset
stop discontinue cease give_up withdraw withdrawn end finish complete off quit no_longer gave_up given_up d_c broken_off
hold held pause withhold withheld suspend temporarily interrupt omit
restart resume recommence reintroduce back
continue cont remain stay ongoing unchanged maintain keep same persist persistent carry_on still runs
switch swap change replace convert instead adjust substitute substitution exchange transition
taper wean titrate titration gradually
decline refuse reject unwilling
possible possibly suspect query likely probable probably suggest suggestive consider uncertain suspicious
resolve resolution settle clear heal gone recover recovery subside disappear cure
refer ref referral sent send conveyed
review rv follow followup recheck repeat rpt monitor return retest control surveillance aftercare again reassess
advise adv recommend counsel warn tell explain encourage urge remind
examination exam oe examined inspection
history hx pmh pmhx phx background
diagnosis dx imp impression assessment
treatment tx management manage
symptom sx
investigation ix
family fh fhx relative
die died death deceased dead passed_away widowed
child children kid son daughter
week wk wks weekly
hour hr hrs h
year yr yrs annual annually yearly
minute min mins
month mo mth mths
pack pk
appointment appt
near nr close beside adjacent
lifelong life indefinitely permanent permanently long_term for_good
longstanding long_standing chronic for_years
allergy allergic reaction hypersensitivity react
ache aching achy pain painful sore hurt discomfort tender tenderness
swelling swollen puffy oedema
work job occupation employed retired
work function functioning
live living reside home house
remove removal excise excision resect resection extract extraction pull explant taken_out
insert insertion implant implantation fit fitted place placement site create creation
revise revision
operation surgery surgical surgically procedure op operate operative
postoperative postoperatively postop post_op pod after_surgery
preoperative preoperatively preop pre_op before_surgery
admit admission hospitalised hospitalisation inpatient ward stay readmit readmission
discharge home released
ed er a_e emergency casualty
urgent urgently immediately emergency stat same_day expedite
occasional occasionally sometimes intermittent intermittently rare rarely
often frequent frequently recurrent repeated repeatedly
constant continuous persistent persistently
night nocte bedtime overnight evening nocturnal nightly qhs nighttime
morning mane am qam waking
food meal meals eating diet dietary nutrition nutritional feeding fed
adherent adherence compliant compliance reliably
miss skip omit forget forgot forgotten left_out dna
side_effect adverse intolerance intolerant
afraid frightened scared fear fearful anxious worried worry concerned
stand standing rising upright
want wish prefer preference keen like hope desire
choose chose chosen opt elect decide prefer
help helpful benefit beneficial useful effective effect efficacy work relief relieve respond response
ineffective unhelpful lack_of_benefit lack_of_effect lack_of_efficacy no_better no_benefit no_help no_effect not_help not_work
find found discover detect
need require necessary indicated
arrange book order request organise schedule
drink drinks alcohol etoh
walk walking mobilise mobile mobility ambulate gait
break broke broken fracture
big large great enlarged enlargement dilated
dilate dilatation dilation
small little tiny
move transfer transferred relocate
error wrong wrongly mistake mistakenly incorrect incorrectly correction corrected erroneous
retain left_in_place left_in_situ kept
limit confine restrict localise
partial partly partially incomplete
complete completely full fully entire entirely total totally altogether
rapid rapidly fast quick quickly
unwell ill sick poorly
tired tiredness fatigue exhausted lethargy
early beginning incipient
wear wore worn
bleed bled haemorrhage blood_loss
grow grew grown growth yield isolate
provoke provocation trigger precipitate induce
prevent prevention prophylaxis prophylactic chemoprophylaxis cover
vaccine vaccination vaccinated immunisation immunised jab shot booster boosted
inject injection shot jab depot
transfuse transfusion concentrate
biopsy sample
histology pathology histological histopathology
mutation variant frameshift
phone telephone call telehealth
fly flight flying air_travel
pay afford cost
spread radiate extend
teach taught train shown educate
delay postpone defer wait
marked considerable significant substantial pronounced
reassure reassurance
uncomplicated uneventful uneventfully without_complication no_complication
above over more_than greater_than exceed
below under beneath less_than
po oral orally by_mouth
gp pcp primary_care family_doctor
rn nurse nursing
d_w discussed_with spoke_to per
discuss discussion talk chat
poa power_of_attorney proxy
sputum spit phlegm
pregnant pregnancy conceive conception
birth delivery deliver born`;

/** Any word before `>` says those after it, but not the reverse. */
export const IMPLICATIONS = `
no not nil without free clear sterile > negative normal absent non
negative neg intact bland inconspicuous regular > normal
both ou each_side either_side either_eye > bilateral both
resolved healed cured recovered > successful
fell fall down_to normalised cleared settled resolved > improved
nadir lower down > fell
peak up > rose
discarded binned > stopped
ex former > quit
indefinitely lifelong > continue
gained lost kg lb > weight weighed
admitted admission inpatient ward discharge > hospital
ed er a_e > room department
pr dre > rectal
afebrile apyrexial > fever`;

/** Words that say no, or may. A clause that has one does not plainly affirm anything. */
export const NEGATIVE_WORDS = `
  no not never nil none nobody nothing nor neither without cannot dont doesnt didnt isnt wasnt hasnt havent hadnt couldnt wouldnt wont cant non
  deny denies denied neg negative absent absence free exclude rule decline refuse avoid unable fail lack normal rather instead off stop against
  unnecessary unlikely ineffective unremarkable uncomplicated unchanged sterile miss contraindicated inadvisable incorrect undetectable too afebrile apyrexial`;

/** Words that leave open whether a thing will be done. */
export const TENTATIVE_WORDS = `
  consider option possibility candidate offered discussed look_at reserve foreseen if unless in_the_event may might could would asked_about
  keen_for interested think_over decline refuse`;

/** Words that say that a thing is still to be done. */
export const AWAITED_WORDS = `
  request order reorder book rebook arrange await pending plan schedule cancel refer referral listed_for waiting missed due_for due_in due_on next tomorrow
  advise recommend encourage suggest propose please will should must need_to needs asked intend want wish prefer agreed
  to_be to_have to_start to_check to_repeat to_see to_do to_claim is_to was_to are_to were_to`;

/** Words that tell of a thing as a fact. */
export const DONE_WORDS = `has had was were is are underwent received takes uses completed showed revealed confirmed found demonstrated started after following`;
