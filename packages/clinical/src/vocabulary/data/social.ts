export const SOCIAL = `
# social
social history, lifestyle, social circumstances, social situation
 smoking, smoker, smoke, smoked, smoking status, smoking history, tobacco, cigarette, cigs, roll ups, cigar, nicotine dependence, tobacco use
  current smoker, smokes, smoker #, heavy smoker, active smoker, still smoking
  ex-smoker, former smoker, exsmoker, quit smoking, stopped smoking, gave up smoking, last cigarette
  never smoked, non smoker, nonsmoker, never smoker
  pack years, pack year, ppd #, packs per day, pack a day
  smoking cessation, stop smoking, quit date, quit attempt
  passive smoking, secondhand smoke, second hand smoke
  smokeless tobacco, chewing tobacco, snus, betel nut, shisha
 vaping, vape, e cigarette, e cig > smoking
 alcohol, etoh, alcohol intake, alcohol use, drinker, alcoholic drink, alcoholic beverage, ?drink, ?drinking, ?booze, beer, wine, lager, cider, vodka, whisky, whiskey, gin, pint, units a week, units per week, units/week, drinks per week, drinks a week, sherry, rum, brandy, prosecco, champagne, bourbon, tequila, liquor, ale
  teetotal, non drinker, teetotaller, sober, sobriety
  heavy drinking, binge drinking, alcohol excess, hazardous drinking, harmful drinking, drinks heavily
 recreational drug use, recreational drugs, illicit drugs, illegal drugs, street drugs, drug use, substance use, illicits, drugs of abuse
  cannabis, marijuana, weed, thc
  cocaine, crack cocaine
  heroin
  ecstasy, mdma
  methamphetamine, crystal meth
  hallucinogen, lsd, magic mushrooms
  injecting drug use, ivdu, ivda, pwid, intravenous drug use, iv drug use
 caffeine, coffee, energy drink
 occupation, job, employment, employed, employer, works as, worked as, working as, works in, works at, works for, self employed, profession, workplace, occupational, ?work, ?career, for a living, ?line of work, ?for a living
  retired, retirement
  unemployed, unemployment, redundancy, made redundant, out of work
  shift work, night shift, shift worker
  student
  military service, veteran, armed forces, army, navy, soldier
  professional driver, hgv, lgv, lorry driver, truck driver, bus driver, taxi driver, delivery driver, train driver, commercial driver < driving
  teacher, lecturer, teaching assistant
  farmer, farm worker
  construction worker, builder, bricklayer, roofer, scaffolder, plasterer, labourer
  tradesperson, plumber, electrician, carpenter, joiner, welder, mechanic, decorator, gardener, hairdresser
  office worker, office job, desk job, accountant, administrator, clerk, engineer, programmer, lawyer, librarian
  industrial worker, factory worker, warehouse worker, miner, shipyard, machinist
  catering worker, chef, baker, waiter, waitress, bartender
  healthcare worker, care worker
  emergency worker, firefighter, police officer
  pilot, cabin crew
  retail worker, shop assistant, cashier, shopkeeper
  cleaner, janitor, caretaker
  postal worker, postman, mail carrier, courier
  security guard
  musician, singer
  fisherman, seafarer
  homemaker, housewife, stay at home
 housing, accommodation, living situation, living arrangements, home situation, lives in, lives at, lives with, living with, ?live, bungalow, apartment, home circumstances
  lives alone, living alone, lives on her own, lives on his own
  care home, nursing home, residential home, residential care, skilled nursing facility, snf, long term care
  sheltered housing, assisted living, supported living, sheltered accommodation
  homelessness, homeless, rough sleeping, no fixed abode, sofa surfing, hostel, unhoused, eviction
  housebound, homebound
 marital status, married, marriage, divorced, divorce, widow, widowed, widower, remarried, separated from > partner
 travel, travelled, traveled, travelling, traveling, abroad, overseas, holiday, vacation, long haul flight, trip to, ?trip, ?flight
 diet, dietary, nutrition, eating habits, ?eat
  vegetarian, pescatarian
  vegan, plant based diet
  gluten-free diet, gluten free
  low-salt diet, low salt, low sodium diet, salt restriction, dash diet
  low-carbohydrate diet, low carb, ketogenic diet, keto
  low-FODMAP diet, fodmap
  fluid restriction
  modified texture diet, thickened fluids, pureed diet, soft diet
  intermittent fasting
  Mediterranean diet
  high-fibre diet, high fibre
  renal diet, low potassium diet
 exercise, physical activity, exercising, gym, sport, jogging, swimming, cycling, yoga, pilates, sedentary, football, tennis, golf, rugby, runner
  scuba diving, diver
gambling, gambler
occupational exposure, dust exposure, chemical exposure
 asbestos, asbestos exposure
 silica
 noise exposure
sick note, fit note, med3, sick leave, off work, signed off, sick certificate, medical certificate, work note, time off work, fmla, phased return, return to work
education, school, college, university, nursery, daycare, ehcp, iep
carer, caregiver, cares for, caring for, ?looks after, ?support at home, ?help at home
 care package, package of care, home care, home help, home health aide, domiciliary care
  meals on wheels
  day centre
 respite care, respite
next of kin, nok, emergency contact > relative
relative, family member, ?family
 partner, spouse, girlfriend, boyfriend, fiance, fiancee
  wife
  husband
 parent
  mother, mum, mom
  father, dad
 offspring, ?children, ?kids
  son
  daughter
 sibling
  brother
  sister
 grandparent, grandmother, grandfather, grandma, grandad, grandpa
 grandchild, grandchildren, grandson, granddaughter
 aunt
 uncle
 cousin
 niece
 nephew
family history, fh, fhx, fam hx, family hx, runs in the family, ?in the family > relative
adoption, adopted, foster care, fostered, looked after child
bereavement, bereaved, grief, grieving
loneliness, lonely, social isolation, socially isolated
financial difficulty, debt, money worries, finances, food bank, food insecurity
welfare benefits, universal credit, personal independence payment, attendance allowance, disability benefits, blue badge
health insurance, insurance, medicare, medicaid, uninsured
prison, imprisonment, incarcerated, probation, jail
asylum seeker, refugee, immigration
safeguarding, child protection, vulnerable adult, social services, adult protective services
 domestic abuse, domestic violence, intimate partner violence, coercive control
 child abuse, non accidental injury, child neglect, NAI, abusive head trauma, shaken baby, inflicted injury
 elder abuse
 sexual assault, sexual abuse, rape
 female genital mutilation, fgm
 self-neglect
 bullying, bullied
driving, drive, driver, dvla, dmv, driving licence, driver's license, fitness to drive, driving license, ?licence
hobby, pastime, allotment, gardening, choir
pet, ?animal
 cat, kitten
 dog, puppy
 pet bird, parrot, pigeon, budgie, budgerigar
 horse
language, first language, preferred language, ?speak, interpreter, translator, sign language, bsl interpreter, limited english
 spoken language, english, spanish, polish speaking, urdu, punjabi, bengali, gujarati, hindi, tamil, arabic, somali, mandarin, cantonese, portuguese, romanian, turkish, vietnamese, farsi, russian, tagalog
literacy, illiterate, easy read
religion, religious, faith, spiritual, chaplain
 Jehovah's Witness > blood refusal
 Muslim, islam, ramadan, halal
 Jewish, kosher
 Christian, catholic, church
 Hindu
 Sikh
 Buddhist
blood refusal, refuses blood, declines blood products, no blood products, refuses transfusion > blood transfusion
ethnicity, ethnic origin, ancestry, ethnic background
sexual orientation, gay, lesbian, bisexual, heterosexual, msm
gender identity, transgender, non binary, trans man, trans woman, pronouns, gender dysphoria
sexual history, sexually active, sexual partner, unprotected sex, upsi
handedness, right handed, left handed, dominant hand, hand dominance
tattoo, piercing
sun exposure, sunbed, tanning bed
firearm, gun, shotgun, rifle, pistol, handgun
activities of daily living, adl, iadl, functional status, self care, daily life, everyday life, daily activities
mobility, mobilises, mobilising, ambulates, ambulation, ?walk, ?get around > walking aid
 bedbound, bedridden, immobile, immobility
volunteering, volunteer, voluntary work
maternity leave, paternity leave, parental leave
occupational health > occupation
fluid intake, oral intake
child custody, custody
stairs > housing
carer strain, caregiver burden, carer stress, carer's assessment > carer
hospital transport, patient transport
screen time
# topic
advance care planning, advance care plan, end of life wishes, goals of care, ?wishes
 resuscitation status, code status, resus status, ?resuscitation, ?resuscitated, ?cpr, respect form, polst, molst, ?resus
  do not resuscitate, dnr, dnar, dnacpr, do not attempt resuscitation, do not attempt cpr, not for resuscitation, not for cpr, not for resus, dni, allow natural death
  full code, for resuscitation, for full resuscitation
 advance directive, advance decision, living will, adrt, advance statement
 ceiling of care, treatment escalation plan, ceiling of treatment
 preferred place of death, preferred place of care
power of attorney, lpa, poa, lasting power of attorney, attorney, healthcare proxy, health care proxy, surrogate decision maker, legal guardian, guardianship
mental capacity, capacity assessment, lacks capacity, has capacity, ?capacity, best interests, dols, deprivation of liberty
consent, consented
organ donation, organ donor
blood donation, blood donor
death, died, deceased, passed away, ?die
`;
