export const MENTAL_HEALTH = `
# condition, long-term
mental illness, mental health problem, mental health condition, ?psychiatric history, psychiatric illness, mental disorder < mental health
 mood disorder, affective disorder
  depression, depressed, depressive, major depression, major depressive disorder, mdd, depressive disorder, depressive episode > phq-9
   postnatal depression, postpartum depression, perinatal depression
   dysthymia, persistent depressive disorder
   seasonal affective disorder
   treatment-resistant depression
   psychotic depression < psychosis
  bipolar disorder, bipolar, bipolar affective disorder, bpad, manic depression
  cyclothymia
 anxiety, anxiety disorder, ?anxious > gad-7
  generalised anxiety disorder, GAD, generalised anxiety
  panic disorder, panic attack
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
 post-traumatic stress disorder, ptsd, cptsd, posttraumatic stress disorder
 psychosis, psychotic
  schizophrenia, schizophrenic
  schizoaffective disorder, schizoaffective
  delusional disorder
  postpartum psychosis, puerperal psychosis
  drug-induced psychosis
 personality disorder
  emotionally unstable personality disorder, eupd, borderline personality disorder, borderline personality
  antisocial personality disorder
  narcissistic personality disorder
  avoidant personality disorder
 eating disorder, disordered eating
  anorexia nervosa
  bulimia, bulimia nervosa
  binge eating disorder, binge eating
  avoidant restrictive food intake disorder, arfid
 somatic symptom disorder, somatisation, medically unexplained symptoms
 dissociative disorder, depersonalisation
 hoarding disorder, hoarding
 prolonged grief disorder, complicated grief > bereavement
 trichotillomania, hair pulling
 skin picking disorder, dermatillomania
 schizotypal disorder
 factitious disorder, munchausen
 attachment disorder
addiction, substance use disorder, substance misuse, substance abuse, addicted
 alcohol dependence, alcohol use disorder, alcoholism, alcoholic, alcohol misuse, alcohol abuse, drinking problem, drink problem, alcohol problem < alcohol
 drug dependence, drug addiction, drug misuse, drug abuse < recreational drug use
  opioid dependence, opioid use disorder, oud, opiate dependence, opioid addiction
  benzodiazepine dependence
  cannabis dependence, cannabis use disorder < cannabis
  cocaine dependence, cocaine use disorder < cocaine
 gambling disorder, problem gambling < gambling
attention deficit hyperactivity disorder, adhd, attention deficit disorder
autism, autistic, asd, autism spectrum disorder, asperger
learning disability, intellectual disability, learning difficulty
dyslexia, dyslexic
dyspraxia, developmental coordination disorder
conduct disorder, oppositional defiant disorder
sensory processing disorder
dyscalculia
pica
# condition
insomnia, sleeplessness < poor sleep = trouble sleeping
adjustment disorder, acute stress reaction < mental illness
mania, manic, hypomania, hypomanic > bipolar disorder
catatonia
alcohol withdrawal, delirium tremens > alcohol dependence
drug withdrawal, opioid withdrawal, withdrawal symptoms, discontinuation syndrome
intoxication, intoxicated
# condition, major-event
suicide attempt, attempted suicide, parasuicide < suicide risk, self-harm > overdose
delirium tremens, DTs, withdrawal seizure < alcohol withdrawal
# symptom
suicide risk, suicide, suicidality < mental health
 suicidal thoughts, suicidal ideation, suicidal, thoughts of suicide, SI, better off dead
self-harm, self harming, self harmed, dsh, deliberate self harm, self injury, nssi, ?harm herself, ?harm himself, ?hurt herself, ?hurt himself > suicide risk, overdose
homicidal thoughts, homicidal ideation
intrusive thoughts, obsessions, compulsions > obsessive-compulsive disorder
rumination, excessive worry
hypervigilance > post-traumatic stress disorder
thought disorder, flight of ideas, pressured speech
grandiosity, grandiose
apathy, low motivation
social withdrawal
impulsivity, impulsive
inattention, hyperactivity > attention deficit hyperactivity disorder
craving > addiction
purging > eating disorder
low self-esteem, worthlessness
early morning waking < poor sleep
flat affect, blunted affect
baby blues > postnatal period
# test
PHQ-9, phq9, phq, phq 2, phq2, depression score, depression screen, patient health questionnaire, ?mood score > depression
GAD-7, gad7, anxiety score > anxiety
hospital anxiety and depression scale, hads > depression, anxiety
Edinburgh postnatal depression scale, epds > postnatal depression
geriatric depression scale, gds > depression
Beck depression inventory, bdi > depression
AUDIT score, audit c, AUDIT #, cage questionnaire > alcohol
CIWA, ciwa ar > alcohol withdrawal
clinical opiate withdrawal scale, COWS > drug withdrawal
PCL-5 > post-traumatic stress disorder
Columbia suicide severity rating scale, c ssrs > suicide risk
mental state examination, mse, mental status exam
autism assessment, ados, aq 10, m chat > autism
ADHD rating scale, asrs, conners, vanderbilt > attention deficit hyperactivity disorder
Young mania rating scale, ymrs > mania
Hamilton depression rating scale, ham d, madrs > depression
Yale-Brown obsessive compulsive scale, y bocs > obsessive-compulsive disorder
SCOFF questionnaire > eating disorder
insomnia severity index > insomnia
abnormal involuntary movement scale > dyskinesia
# procedure
talking therapy, psychotherapy, psychological therapy, talk therapy, iapt, therapist, ?therapy
 counselling, counseling, counsellor, counselor
 cognitive behavioural therapy, cbt, cognitive behavioral therapy, cognitive behaviour therapy
  exposure therapy, exposure and response prevention
 dialectical behaviour therapy, dbt
 EMDR
 family therapy
 mindfulness
 group therapy, support group
 couples therapy, marriage counselling
 interpersonal therapy
 behavioural activation
electroconvulsive therapy, ECT
transcranial magnetic stimulation, rtms
detoxification, detox > addiction
opioid substitution therapy, opioid substitution, opioid agonist therapy > opioid dependence
motivational interviewing
# topic
compulsory admission, sectioned, mental health act, involuntary admission, involuntary hold, community treatment order < hospital admission
safety plan, crisis plan > suicide risk
mental health, psychiatric, psychological, wellbeing
sleep hygiene > insomnia
adverse childhood experiences, childhood trauma
challenging behaviour, challenging behavior
`;
