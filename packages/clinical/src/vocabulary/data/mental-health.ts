export const MENTAL_HEALTH = `
# condition, long-term
mental illness, mental health problem, mental health condition, ?psychiatric history, psychiatric illness, mental disorder, psychiatric disorder, psychiatric condition, psychiatric diagnosis, psychiatric problem, psychological problem, mental health issue, mental health disorder, mental health diagnosis, smi, ?mental health history, ?psych history < mental health
 mood disorder, affective disorder
  depression, depressed, depressive, major depression, major depressive disorder, mdd, depressive disorder, depressive episode > phq-9
   postnatal depression, postpartum depression, perinatal depression, post natal depression, post partum depression
   dysthymia, persistent depressive disorder
   seasonal affective disorder
   treatment-resistant depression
   psychotic depression < psychosis
  bipolar disorder, bipolar, bipolar affective disorder, bpad, manic depression, manic depressive
  cyclothymia
 anxiety, anxiety disorder, ?anxious, anxiousness > gad-7
  generalised anxiety disorder, GAD, generalised anxiety
  panic disorder, panic attack, panic symptoms, panicky, anxiety attack, ?panic
  social anxiety, social phobia
  health anxiety, hypochondriasis
  phobia, phobic
   agoraphobia
   claustrophobia, claustrophobic
   needle phobia
  mixed anxiety and depression < depression
  separation anxiety
  selective mutism
 obsessive-compulsive disorder, ocd
 body dysmorphic disorder, bdd
 post-traumatic stress disorder, ptsd, cptsd, posttraumatic stress disorder, post traumatic stress, combat stress, ?psychological trauma
 psychosis, psychotic
  schizophrenia, schizophrenic, paranoid schizophrenia
  schizoaffective disorder, schizoaffective
  delusional disorder
  postpartum psychosis, puerperal psychosis
  drug-induced psychosis
 personality disorder
  emotionally unstable personality disorder, eupd, borderline personality disorder, borderline personality, emotional dysregulation disorder, borderline pd
  antisocial personality disorder
  narcissistic personality disorder
  avoidant personality disorder
 eating disorder, disordered eating
  anorexia nervosa
  bulimia, bulimia nervosa, bulimic
  binge eating disorder, binge eating
  avoidant restrictive food intake disorder, arfid
 somatic symptom disorder, somatisation, medically unexplained symptoms, somatoform, psychosomatic disorder
 dissociative disorder, depersonalisation
 hoarding disorder, hoarding
 prolonged grief disorder, complicated grief > bereavement
 trichotillomania, hair pulling
 skin picking disorder, dermatillomania
 schizotypal disorder
 factitious disorder, munchausen
 attachment disorder
addiction, substance use disorder, substance misuse, substance abuse, addicted, substance dependence, dependence syndrome, polysubstance, polytoxicomania, SUD
 alcohol dependence, alcohol use disorder, alcoholism, alcoholic, alcohol misuse, alcohol abuse, drinking problem, drink problem, alcohol problem, alcohol addiction, alcohol dependency, alcohol dependent, etoh abuse, etoh dependence, ethanol abuse, c2 abuse, AUD, problem drinking, ?dependent on alcohol, ethylism, ethanol dependence, c2 dependence < alcohol > audit score, detoxification, heavy drinking
 drug dependence, drug addiction, drug misuse, drug abuse, drug dependency, drug problem < recreational drug use
  opioid dependence, opioid use disorder, oud, opiate dependence, opioid addiction, opiate addiction, opioid misuse, opioid abuse
  benzodiazepine dependence
  cannabis dependence, cannabis use disorder < cannabis
  cocaine dependence, cocaine use disorder < cocaine
  stimulant dependence, stimulant use disorder, methamphetamine use disorder
 gambling disorder, problem gambling < gambling
attention deficit hyperactivity disorder, adhd, attention deficit disorder, hyperkinetic disorder, attention deficit < neurodevelopmental disorder
autism, autistic, asd, autism spectrum disorder, asperger < neurodevelopmental disorder
learning disability, intellectual disability, learning difficulty, intellectual impairment, mental retardation, developmental disability < neurodevelopmental disorder
dyslexia, dyslexic < neurodevelopmental disorder
dyspraxia, developmental coordination disorder < neurodevelopmental disorder
conduct disorder, oppositional defiant disorder
sensory processing disorder
dyscalculia
pica
# condition
insomnia, sleeplessness, insomniac < poor sleep, sleep disorder = trouble sleeping
adjustment disorder, acute stress reaction, adjustment reaction, stress reaction < mental illness
mania, manic, hypomania, hypomanic > bipolar disorder
catatonia, catatonic
alcohol withdrawal, etoh withdrawal, alcohol withdrawal syndrome, withdrawing from alcohol > alcohol dependence, alcohol
drug withdrawal, opioid withdrawal, withdrawal symptoms, discontinuation syndrome, opiate withdrawal, benzodiazepine withdrawal, withdrawal syndrome
intoxication, intoxicated, inebriated, ?drunk
# condition, major-event
suicide attempt, attempted suicide, parasuicide, suicidal attempt, tried to kill herself, tried to kill himself, attempt on her life, ?tried to end her life, ?tried to end his life, ?attempt suicide < suicide risk, self-harm > overdose
delirium tremens, DTs, withdrawal seizure, withdrawal delirium, alcohol withdrawal delirium < alcohol withdrawal
# symptom
suicide risk, suicide, suicidality, ?risk to self, ?risk to herself, ?risk to himself < mental health
 suicidal thoughts, suicidal ideation, suicidal, thoughts of suicide, SI, better off dead, thoughts of ending her life, thoughts of ending his life, death wish, life not worth living, weariness of life, ?ending her life, ?ending his life, ?kill herself, ?kill himself, ?take her own life, ?take his own life, passive death wish, wish to be dead, wishes she was dead, wishes he was dead
self-harm, self harming, self harmed, dsh, deliberate self harm, self injury, nssi, ?harm herself, ?harm himself, ?hurt herself, ?hurt himself, self mutilation, self injurious behaviour, self inflicted, ?cut herself, ?cut himself, ?harming herself, ?harming himself > suicide risk, overdose
homicidal thoughts, homicidal ideation, homicidal
intrusive thoughts, obsessions, compulsions < psychological symptoms > obsessive-compulsive disorder
rumination, excessive worry, ruminating, brooding, overthinking, racing thoughts
hypervigilance > post-traumatic stress disorder
thought disorder, flight of ideas, pressured speech < psychological symptoms, psychotic symptoms
grandiosity, grandiose
apathy, low motivation, apathetic, lack of motivation, lack of drive, reduced drive, amotivation, avolition < psychological symptoms
social withdrawal, socially withdrawn, isolating herself, isolating himself
impulsivity, impulsive
inattention, hyperactivity > attention deficit hyperactivity disorder
craving, urge to drink > addiction
purging, self induced vomiting, laxative abuse, laxative misuse > eating disorder
low self-esteem, worthlessness, feelings of guilt, low confidence
early morning waking < poor sleep
flat affect, blunted affect < mood
baby blues > postnatal period
hypersexuality, hypersexual
compulsive shopping, compulsive spending, compulsive buying
# test
PHQ-9, phq9, phq, depression score, depression screen, patient health questionnaire, ?mood score, ?depression questionnaire, ?depression scale, ?mood questionnaire > depression
 PHQ-2, phq2
GAD-7, gad7, anxiety score, ?anxiety questionnaire, ?anxiety scale, ?anxiety screen > anxiety
 GAD-2, gad2
hospital anxiety and depression scale, hads > depression, anxiety
Edinburgh postnatal depression scale, epds > postnatal depression
geriatric depression scale, gds > depression
Beck depression inventory, bdi > depression
AUDIT score, audit c, AUDIT #, cage questionnaire, alcohol screen, alcohol screening, cage score, sadq, ?alcohol score > alcohol
CIWA, ciwa ar > alcohol withdrawal
clinical opiate withdrawal scale, COWS > drug withdrawal
PCL-5 > post-traumatic stress disorder
Columbia suicide severity rating scale, c ssrs > suicide risk
mental state examination, mse, mental status exam, mental state, psychopathological findings, mental status examination > mental health
autism assessment, ados, aq 10, m chat > autism
ADHD rating scale, asrs, conners, vanderbilt > attention deficit hyperactivity disorder
Young mania rating scale, ymrs > mania
Hamilton depression rating scale, ham d, madrs > depression
Yale-Brown obsessive compulsive scale, y bocs > obsessive-compulsive disorder
SCOFF questionnaire, SCOFF #, scoff score > eating disorder
insomnia severity index > insomnia
abnormal involuntary movement scale > dyskinesia
positive and negative syndrome scale, panss, bprs > psychosis
mood disorder questionnaire, mdq > bipolar disorder
Kessler scale, k10, dass 21, core 10 > mental health
distress thermometer > stress
Fagerstrom score, fagerstrom > smoking
drug abuse screening test, dast > recreational drug use
intelligence test, iq, wisc, wais > learning disability
# procedure
talking therapy, psychotherapy, psychological therapy, talk therapy, iapt, therapist, ?therapy, psychotherapeutic, psychotherapist, psychological treatment, psychological intervention, talking treatment, behavioural therapy, guided self help > mental health
 counselling, counseling, counsellor, counselor
 cognitive behavioural therapy, cbt, cognitive behavioral therapy, cognitive behaviour therapy, cbti
  exposure therapy, exposure and response prevention
 dialectical behaviour therapy, dbt
 EMDR
 family therapy
 mindfulness, meditation, relaxation techniques, relaxation therapy, progressive muscle relaxation
 group therapy, support group
 couples therapy, marriage counselling
 interpersonal therapy
 behavioural activation
 psychodynamic therapy, psychoanalysis
 acceptance and commitment therapy
 schema therapy
 mentalisation-based therapy, mbt
 art therapy
 music therapy
 play therapy
 trauma therapy, trauma focused therapy
electroconvulsive therapy, ECT, electroshock, ?shock therapy, ?shock treatment > mental health
transcranial magnetic stimulation, rtms
detoxification, detox, detoxed, withdrawal treatment, qualified withdrawal > addiction
opioid substitution therapy, opioid substitution, opioid agonist therapy, medication assisted treatment, moud, supervised consumption, OST > opioid dependence
motivational interviewing
# topic
compulsory admission, sectioned, mental health act, involuntary admission, involuntary hold, community treatment order, involuntary commitment, section 136, under section, mha assessment, 5150, baker act, psychiatric hold, detained under, involuntary placement, involuntary hospitalisation, involuntarily admitted, ?detained, ?sectioning, MHA < hospital admission
safety plan, crisis plan, crisis line, crisis numbers, crisis contact, samaritans, safety planning > suicide risk
mental health, psychiatric, psychological, wellbeing, emotional health, ?mentally, ?emotionally
sleep hygiene > insomnia
adverse childhood experiences, childhood trauma, ?psychological trauma
challenging behaviour, challenging behavior, behavioural problems, behaviour problems, behavioral issues, behavioural disturbance, meltdowns < behaviour
depot injection, long acting injectable, ?depot
relapse prevention
harm reduction, needle exchange
psychoeducation
residential rehabilitation, residential rehab, residential treatment, sober living > addiction
impulse control, ?impulse control problem, ?compulsive behaviour > gambling, hypersexuality, compulsive shopping, impulsivity
risk to others, danger to others, harm to others, endangerment of others > aggression, homicidal thoughts
# finding
psychomotor retardation, psychomotor slowing > depression
euthymic, euthymia < mood > mood disorder
elevated mood, euphoria, euphoric, elated < mood > mania
insight into illness, lacks insight, poor insight, good insight, limited insight, ?insight
negative symptoms > schizophrenia
protective factors > suicide risk
`;
