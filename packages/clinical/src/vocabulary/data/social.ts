export const SOCIAL = `
# social
social history, lifestyle, social circumstances, social situation, social anamnesis, psychosocial history, social background, ?personal circumstances
 smoking, smoker, smoke, smoked, smoking status, smoking history, tobacco, cigarette, cigs, roll ups, cigar, nicotine dependence, tobacco use, nicotine abuse, nicotine consumption, nicotine use, fags, rollies, cpd #, ?nicotine, nicotine abusus, tobacco consumption, tobacco abuse < cardiovascular risk factor
  current smoker, smokes, smoker #, heavy smoker, active smoker, still smoking, continues to smoke, daily smoker, everyday smoker, social smoker, light smoker
  ex-smoker, former smoker, exsmoker, quit smoking, stopped smoking, gave up smoking, last cigarette, previous smoker, past smoker, former tobacco use, used to smoke, given up smoking, smoke free, quit tobacco, former nicotine abuse, ex nicotine abuse
  never smoked, non smoker, nonsmoker, never smoker, lifelong non smoker
  pack years, pack year, ppd #, packs per day, pack a day, py #, packyears, pack yr, pk yr
  smoking cessation, stop smoking, quit date, quit attempt, quitline, quit line, nicotine abstinence, tobacco cessation, ?give up smoking, ?giving up smoking, ?quitting smoking, ?stopping smoking
  passive smoking, secondhand smoke, second hand smoke
  smokeless tobacco, chewing tobacco, snus, betel nut, shisha
 vaping, vape, e cigarette, e cig, vaped, electronic cigarette, juul > smoking
 alcohol, etoh, alcohol intake, alcohol use, drinker, alcoholic drink, alcoholic beverage, ?drink, ?drinking, ?booze, beer, wine, lager, cider, vodka, whisky, whiskey, gin, pint, units a week, units per week, units/week, drinks per week, drinks a week, sherry, rum, brandy, prosecco, champagne, bourbon, tequila, liquor, ale, drinks socially, units weekly, units/wk, u/wk, u/week, standard drinks, spirits a day, alcohol consumption, c2 consumption
  teetotal, non drinker, teetotaller, sober, sobriety, abstinent, abstinence from alcohol, alcohol abstinence, abstains from alcohol, stopped drinking, quit drinking, gave up drinking, alcohol free
  heavy drinking, binge drinking, alcohol excess, hazardous drinking, harmful drinking, drinks heavily, heavy drinker, excess alcohol, excessive alcohol, etoh excess, excessive drinking, drinking heavily, heavy alcohol use, increasing risk drinking, at risk drinking, ?drink too much, ?drinking too much
 recreational drug use, recreational drugs, illicit drugs, illegal drugs, street drugs, drug use, substance use, illicits, drugs of abuse, illicit substances, drug consumption, party drugs, legal highs, chemsex
  cannabis, marijuana, weed, thc, hashish, skunk, edibles
  cocaine, crack cocaine
  heroin
  ecstasy, mdma
  methamphetamine, crystal meth, meth use, amphetamine use
  hallucinogen, lsd, magic mushrooms
  injecting drug use, ivdu, ivda, pwid, intravenous drug use, iv drug use, injects drugs, injection drug use, needle sharing, shared needles
  anabolic steroid use, anabolic steroids, performance enhancing drugs
  solvent misuse, glue sniffing, inhalant use
  kratom
  khat
  synthetic cannabinoid
 caffeine, coffee, energy drink, caffeinated, espresso, cups of tea
 occupation, job, employment, employed, employer, works as, worked as, working as, works in, works at, works for, self employed, profession, workplace, occupational, ?work, ?career, for a living, ?line of work, ?for a living, work history, works full time, works part time, by trade, professional activity, ?earn a living
  retired, retirement, pensioner, retiree, ?pension
  unemployed, unemployment, redundancy, made redundant, out of work, lost her job, lost his job, job loss, laid off, jobless, not in work, job seeking
  shift work, night shift, shift worker, works nights, night work, rotating shifts, works shifts
  student, undergraduate, apprentice, apprenticeship
  military service, veteran, armed forces, army, navy, soldier, military, air force, marines, ex forces, deployment
  professional driver, hgv, lgv, lorry driver, truck driver, bus driver, taxi driver, delivery driver, train driver, commercial driver, van driver, cab driver, coach driver, trucker, forklift driver, psv, cdl, group 2 licence < driving
  teacher, lecturer, teaching assistant, headteacher, schoolteacher, professor of, tutor
  farmer, farm worker
  construction worker, builder, bricklayer, roofer, scaffolder, plasterer, labourer
  tradesperson, plumber, electrician, carpenter, joiner, welder, mechanic, decorator, gardener, hairdresser, locksmith, pipefitter, boilermaker, lagger, stonemason, landscaper, barber, seamstress, florist
  office worker, office job, desk job, accountant, administrator, clerk, engineer, programmer, lawyer, librarian, secretary, receptionist, civil servant, bookkeeper, solicitor, architect, software developer, banker, journalist, sales representative, salesman, estate agent
  industrial worker, factory worker, warehouse worker, miner, shipyard, machinist, steelworker, foundry, docker, dockyard, quarry, mill worker
  catering worker, chef, baker, waiter, waitress, bartender, butcher, publican, barista, caterer, food handler, dinner lady
  healthcare worker, care worker, works as a nurse, care assistant, nursing assistant
  emergency worker, firefighter, police officer
  pilot, cabin crew
  retail worker, shop assistant, cashier, shopkeeper
  cleaner, janitor, caretaker
  postal worker, postman, mail carrier, courier
  security guard
  musician, singer
  fisherman, seafarer
  homemaker, housewife, stay at home
  manual work, manual labour, manual job, heavy lifting, physical job, physically demanding
 housing, accommodation, living situation, living arrangements, home situation, lives in, lives at, lives with, living with, ?live, bungalow, apartment, home circumstances, living conditions, home environment, domestic situation, home setting, place of residence, resides in, resides with, resides at, council flat, ground floor flat, first floor flat, second floor flat, landlord, tenancy, overcrowding
  lives alone, living alone, lives on her own, lives on his own, lives by herself, lives by himself, living on her own
  care home, nursing home, residential home, residential care, skilled nursing facility, snf, long term care, nursing facility, care facility, residential facility, retirement home, old people's home, memory care, group home, ?into care
  sheltered housing, assisted living, supported living, sheltered accommodation, warden controlled, extra care housing, retirement flat, senior housing, independent living facility
  homelessness, homeless, rough sleeping, no fixed abode, sofa surfing, hostel, unhoused, eviction, sleeping rough, nfa, temporary accommodation, housing insecurity, couch surfing, evicted
  housebound, homebound > mobility
 marital status, married, marriage, divorced, divorce, widow, widowed, widower, remarried, separated from, unmarried, cohabiting, relationship status, relationship breakdown, break up, breakup, marital problems > partner
 travel, travelled, traveled, travelling, traveling, abroad, overseas, holiday, vacation, long haul flight, trip to, ?trip, ?flight, foreign trip, returning traveller, backpacking, pilgrimage, hajj, fit to fly, fitness to fly, ?fly, ?flying, on a cruise
 diet, dietary, eating habits, ?eat, food intake, eating and drinking, food diary, meal plan, salt intake
  vegetarian, pescatarian
  vegan, plant based diet
  gluten-free diet, gluten free > coeliac disease
  low-salt diet, low salt, low sodium diet, salt restriction, dash diet, reduce salt, salt reduction
  low-carbohydrate diet, low carb, ketogenic diet, keto
  low-FODMAP diet, fodmap
  fluid restriction, fluid restrict, fluid restricted, restrict fluids, fluid limit, drinking restriction
  modified texture diet, thickened fluids, pureed diet, soft diet, iddsi, minced and moist, thickener, texture modified, liquid diet, puree diet, pureed food, thickened liquids, thickened drinks, soft and bite sized, modified diet > dysphagia
  intermittent fasting
  Mediterranean diet
  high-fibre diet, high fibre
  renal diet, low potassium diet
  low-fat diet, low fat, fat reduced diet
  low-calorie diet, calorie restriction, calorie deficit, meal replacement, dieting
  high-calorie diet, high calorie, food fortification, high protein diet, fortified diet
  low-protein diet, protein restriction
  low-residue diet, low residue, low fibre
  low-purine diet, low purine
  dairy-free diet, dairy free, lactose free, milk free
  elimination diet, exclusion diet
  sugary drinks, fizzy drinks, soft drinks
 exercise, physical activity, exercising, gym, sport, jogging, swimming, cycling, yoga, pilates, sedentary, football, tennis, golf, rugby, runner, activity level, works out, workout, walks daily, daily walk, brisk walking, weightlifting, weight training, hiking, marathon, parkrun, soccer, basketball, baseball, cricket, skiing, dancing, tai chi, physical inactivity, ?keep fit, ?physically active, ?how active
  scuba diving, diver
gambling, gambler, betting, casino
occupational exposure, dust exposure, chemical exposure, workplace exposure, solvent exposure, fume exposure, welding fumes, coal dust, wood dust, flour dust, pesticide, ?exposed at work, ?exposures > occupation
 asbestos, asbestos exposure
 silica
 noise exposure
 radiation exposure
sick note, fit note, med3, sick leave, off work, signed off, sick certificate, medical certificate, work note, time off work, fmla, phased return, return to work, sicknote, fitnote, med 3, sick line, sickness absence, off sick, unfit for work, not fit for work, unable to work, incapacity for work, incapacitated for work, inability to work, work incapacity, certificate of incapacity, medical leave, short term disability, out of work note, work excuse, doctor's note, ?fit for work, fitness for work, fitness to work, back to work, back at work, returned to work, returning to work, ?time off, ?absence from work > occupation
 work adjustment, amended duties, light duties, light duty, altered hours, reduced hours, modified duty, modified duties, work restrictions, workplace adjustments, reasonable adjustments, gradual reintegration
education, school, college, university, nursery, daycare, schooling, kindergarten, preschool, classroom, schoolwork, sixth form, gcse, class teacher, academic performance, home schooled, homeschooled, ?academically
 special educational needs, learning support, special education, special school, senco, SEN, ?school support, ?support at school, ?help at school
  education plan, ehcp, ehc plan, iep, 504 plan, education health and care plan
carer, caregiver, cares for, caring for, ?looks after, ?support at home, ?help at home, care giver, caretaker for, cared for by, looked after by, caring responsibilities, caring role, family support, social support, support network, ?look after, ?looking after, ?who helps, ?home support
 care package, package of care, home care, home help, home health aide, domiciliary care, care agency, care visits, care calls, poc bd, home carers, paid carers, live in carer, home health, home aide, personal care aide, care level, level of care, care needs assessment, continuing healthcare, outpatient nursing service, ?care arrangements, ?care needs, ?care at home, ?formal care, carers visit, carers attend, carers twice daily, carers bd, carers tds, carers qds, poc tds, poc qds, poc od, bd poc, tds poc, qds poc
  meals on wheels
  day centre
 respite care, respite, short term care
next of kin, nok, emergency contact, contact person, ?nearest relative, ?closest relative, ?who to contact > relative
relative, family member, ?family
 partner, spouse, girlfriend, boyfriend, fiance, fiancee, significant other, other half
  wife
  husband
 parent
  mother, mum, mom
  father, dad
 offspring, ?children, ?kids, adult children, two children, three children, four children, dependants, dependents, childless
  son
  daughter
 sibling
  brother
  sister
 grandparent, grandmother, grandfather, grandma, grandad, grandpa, granny, grandmum, granddad, nana
 grandchild, grandchildren, grandson, granddaughter
 aunt, auntie
 uncle
 cousin
 niece
 nephew
family history, fh, fhx, fam hx, family hx, runs in the family, ?in the family, family anamnesis, family medical history, famhx, fmh, hereditary predisposition, ?run in the family > relative
adoption, adopted, foster care, fostered, looked after child
bereavement, bereaved, grief, grieving, mourning, funeral
loneliness, lonely, social isolation, socially isolated, feels isolated, lives in isolation
financial difficulty, debt, money worries, finances, food bank, food insecurity, financial strain, financial hardship, financial problems, financial worries, financial concerns, cannot afford, can't afford, could not afford, couldn't afford, unable to afford, unaffordable, too expensive, copay, co pay, out of pocket, arrears, ?money, ?afford
welfare benefits, disability benefits, ESA claim, ssdi, social security, disability pension, food stamps, disability claim, sr1, ds1500, ?on benefits, ?any benefits, ?claim benefits, ?claiming benefits, ?state benefits, benefits claim, benefits advice > financial difficulty
 universal credit
 personal independence payment, PIP claim, PIP form, PIP application, PIP assessment
 attendance allowance
 carer's allowance
 disability living allowance, dla
 blue badge, disabled parking
health insurance, insurance, medicare, medicaid, uninsured, insurer, insured
prison, imprisonment, incarcerated, probation, jail, prisoner, parole, remand, criminal record, forensic history, arrested by police
asylum seeker, refugee, immigration, asylum, migrant, immigrant, immigrated, emigrated
safeguarding, child protection, vulnerable adult, social services, adult protective services, child in need, marac, mash referral, cps referral, adult at risk, ?safe at home
 domestic abuse, domestic violence, intimate partner violence, coercive control, abusive relationship, partner violence, spousal abuse, idva, women's refuge < abuse
 child abuse, non accidental injury, child neglect, NAI, abusive head trauma, shaken baby, inflicted injury < abuse
 elder abuse, financial abuse < abuse
 sexual assault, sexual abuse, rape < abuse
 female genital mutilation, fgm
 self-neglect
 bullying, bullied
?abuse, ?abused > safeguarding, adverse childhood experiences
driving, drive, driver, dvla, dmv, driving licence, driver's license, fitness to drive, driving license, ?licence, behind the wheel, licence revoked, surrendered licence, road traffic participation, ?license, driving ban, driving ability
hobby, pastime, allotment, gardening, choir, leisure, spare time, free time, knitting, woodworking, fishing, ?interests
pet, ?animal
 cat, kitten
 dog, puppy
 pet bird, parrot, pigeon, budgie, budgerigar
 horse
language, first language, preferred language, ?speak, interpreter, translator, sign language, bsl interpreter, limited english, mother tongue, interpreting, translated by, ?translate, ?communication needs
 spoken language, english, spanish, polish speaking, urdu, punjabi, bengali, gujarati, hindi, tamil, arabic, somali, mandarin, cantonese, portuguese, romanian, turkish, vietnamese, farsi, russian, tagalog, speaks german, speaks french, speaks italian, speaks polish, sylheti, kurdish, ukrainian, korean, creole, tigrinya, pashto
literacy, illiterate, easy read, unable to read, reading difficulty, large print
?communication, ?communicate > language, speech, hearing loss, literacy
 communication aid, makaton, communication board, picture cards, AAC
 non-verbal, nonverbal
religion, religious, faith, spiritual, chaplain, pastoral care, ?beliefs
 Jehovah's Witness > blood refusal
 Muslim, islam, ramadan, halal
 Jewish, kosher
 Christian, catholic, church
 Hindu
 Sikh
 Buddhist
blood refusal, refuses blood, declines blood products, no blood products, refuses transfusion > blood transfusion
ethnicity, ethnic origin, ancestry, ethnic background, country of origin, originally from, ethnic group, ?heritage
sexual orientation, gay, lesbian, bisexual, heterosexual, msm
gender identity, transgender, non binary, trans man, trans woman, pronouns, gender dysphoria
sexual history, sexually active, sexual partner, unprotected sex, upsi, sexual activity, intercourse, sexual contact, sex life, condomless
handedness, right handed, left handed, dominant hand, hand dominance
tattoo, piercing
sun exposure, sunbed, tanning bed, uv exposure, sunbathing, solarium
firearm, gun, shotgun, rifle, pistol, handgun
activities of daily living, adl, iadl, functional status, self care, daily life, everyday life, daily activities, independent with, independently mobile, fully independent, self caring, personal care, washing and dressing, bathing and dressing, toileting, needs help with, needs assistance, requires assistance, functional baseline, functional decline, functional capacity, level of function, self sufficient, ?independence, ?manage at home, ?managing at home, ?cope at home, ?coping at home, ?look after herself, ?look after himself, ?independent, ?function at home, lives independently, living independently, manages independently, padl, dadl > care package
mobility, mobilises, mobilising, ambulates, ambulation, ?walk, ?get around, mobilise, mobilised, mobilisation, ambulatory status, ambulate, ambulating, walks with, walks unaided, walking ability, transfers with, ?getting around, ?get about, ?getting about, ?walking, ambulant, walks independently, walking independently, walking unaided, walking with, mobile with, transfers independently, independent transfers, assistance of one, assistance of two, sit to stand, able to walk, unable to walk, independently mobile, ?how mobile > walking aid, falls risk
 bedbound, bedridden, immobile, immobility, bed bound, confined to bed, bed rest, bedrest, immobilised, immobilisation, chairbound < clot risk factor
 walking distance, walking range, can walk # > exercise tolerance, claudication, six-minute walk test
volunteering, volunteer, voluntary work, charity work
maternity leave, paternity leave, parental leave, mat leave
occupational health, occ health, company doctor, occupational physician > occupation
fluid intake, oral intake, drinking fluids, hydration, push fluids, oral fluids
child custody, custody
stairs, staircase, upstairs > housing
carer strain, caregiver burden, carer stress, carer's assessment, carer fatigue, carer burnout, caregiver stress, caregiver strain, carer breakdown > carer
hospital transport, patient transport
screen time
work stress, stress at work, job stress, work related stress, workplace stress < stress > occupation
school absence, off school, missed school, missing school, school note > education
childcare, childminder, nanny, babysitter > offspring
friend
neighbour
housemate, flatmate, roommate, lodger > housing
damp housing, damp and mould, mouldy > housing
sex work, sex worker > sexual history
animal contact, livestock, farm animals, animal exposure
# topic
advance care planning, advance care plan, end of life wishes, goals of care, ?wishes, acp discussion, future care planning, anticipatory care plan, end of life plan, serious illness conversation, treatment wishes, treatment goals, therapy goal
 resuscitation status, code status, resus status, ?resuscitation, ?resuscitated, ?cpr, respect form, polst, molst, ?resus, resuscitation decision, cpr status, cpr decision, resuscitation order, ReSPECT, ?resuscitation wishes, ?resuscitation preferences > ceiling of care, advance directive
  do not resuscitate, dnr, dnar, dnacpr, do not attempt resuscitation, do not attempt cpr, not for resuscitation, not for cpr, not for resus, dni, allow natural death, dnr/dni, do not intubate, not to be resuscitated, not wish to be resuscitated, not want to be resuscitated, not wish resuscitation, not want resuscitation, not want cpr, declines resuscitation, declines cpr, not for attempted resuscitation, dnrcpr
  full code, for resuscitation, for full resuscitation, wishes to be resuscitated, wants to be resuscitated, full resuscitation, for full escalation, remains for cpr, for attempted cpr, for attempted resuscitation, for full active treatment, would want cpr, wants cpr
 advance directive, advance decision, living will, adrt, advance statement, patient decree, patient directive, advance healthcare directive, advance refusal
 ceiling of care, treatment escalation plan, ceiling of treatment, ward based care, not for escalation, not for icu, not for itu, limitation of therapy, therapy limitation, treatment limitation, withdrawal of care, ?escalation plan, tep form, escalation status, limitation of treatment, ?treatment limits
 preferred place of death, preferred place of care, die at home, place of death, ?want to die, ?wish to die > death, palliative care
 power of attorney, lpa, poa, lasting power of attorney, attorney, healthcare proxy, health care proxy, surrogate decision maker, legal guardian, guardianship, dpoa, hcpoa, health care agent, healthcare agent, medical proxy, legal representative, court appointed deputy, conservator, conservatorship, ?proxy, ?decision maker, ?decisions for her, ?decisions for him, ?decisions on her behalf
mental capacity, capacity assessment, lacks capacity, has capacity, ?capacity, best interests, dols, deprivation of liberty, decision making capacity, capacity to consent, lacked capacity, lack of capacity, retains capacity, gillick, fraser competent, ?own decisions, capacitous, mental capacity act, legally competent, capable of consent, able to consent, unable to consent > power of attorney
consent, consented
organ donation, organ donor
blood donation, blood donor
death, died, deceased, passed away, ?die, exitus, ?dying, ?pass away
`;
