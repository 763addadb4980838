export const MIND_AND_HARM_RULES = `
Risk of suicide [urgent]
  Suicidal intent, a plan or preparations need a decision on safety today.
  when: (active suicidal thoughts, suicide plan, suicide attempt)
  when: suicidal thoughts + (means or preparations, psychotic symptoms, recent birth)
  when: hopelessness + means or preparations
  when: passing went to a deadly place + (passing putting affairs in order, means not to return, hopelessness, suicidal thoughts)
  when: putting affairs in order + (earlier self-harm, farewell)

Suicidal thoughts [caution]
  Thoughts of suicide are recorded with nothing to show that intent and plans were ruled out.
  when: suicidal thoughts + without no intent or plan
  when: hopelessness + putting affairs in order

Recent self-harm [urgent]
  Fresh or escalating self-harm needs an assessment of risk today.
  when: fresh self-harm

Risk to others [urgent]
  Thoughts or orders to harm someone need a decision on safety today.
  when: (threat to others, commanding voices)

Postpartum psychosis [urgent, overt]
  Psychosis or mania after childbirth endangers mother and baby.
  named: postpartum psychosis
  when: recent birth + (psychotic symptoms, mania, commanding voices)
  when: recent birth + confusion + (reckless or sleepless, agitation)

Acute psychosis or mania [urgent, overt]
  The person may be unable to keep themselves safe.
  when: new psychosis
  when: psychotic symptoms + (not eating or drinking, agitation, reckless or sleepless)
  when: mania + reckless or sleepless
  when: psychotic symptoms + mania

Eating disorder with physical risk [urgent]
  These signs mean a risk of cardiac arrest.
  when: known eating disorder + (slow pulse, collapse, low blood pressure, low temperature, chest pain, very low weight)
  when: starving + (slow pulse, collapse, low blood pressure, low temperature)

Refusing food and drink [urgent]
  Severe depression with no intake is an emergency.
  when: not eating or drinking + depression

Alcohol withdrawal with danger signs [urgent, overt]
  Confusion, hallucinations or seizures in withdrawal can be fatal.
  named: delirium tremens
  when: (alcohol stopped, known heavy drinking) + (tremor, sweating, agitation) + (psychotic symptoms, confusion, seizure)
  when: high withdrawal score

Overdose [urgent]
  An overdose needs assessment now, even if the person feels well.
  when: overdose
  when: took all the tablets + (farewell, suicidal thoughts, hopelessness, unresponsive)
  when: took extra paracetamol + (confusion, drowsiness, jaundice, vomiting, upper abdominal pain)

Poisoning [urgent]
  What was swallowed can do serious harm before any symptom shows.
  when: swallowed poison
  when: swallowed someone's tablets + age under 12 + without all accounted for
  when: swallowed someone's tablets + known dementia

Swallowed battery or magnets [urgent]
  These can burn through the gullet or bowel within hours.
  when: swallowed battery or magnets
  unless: all accounted for

Dangerous dosing error [urgent]
  Too much of this medicine can be fatal.
  when: (methotrexate taken daily, dose error)

Carbon monoxide poisoning [urgent]
  Headache or drowsiness near a faulty burner may be carbon monoxide.
  named: carbon monoxide poisoning
  when: carbon monoxide exposure + (headache, faintness, nausea, confusion, drowsiness)

Opioid toxicity [urgent, overt]
  Drowsiness with small pupils or slow breathing can end in respiratory arrest.
  when: (drowsiness, unresponsive) + (pinpoint pupils, slow breathing)
  when: pinpoint pupils + (slow breathing, collapse)
  when: on an opioid + pinpoint pupils + (confusion, slow breathing)

Serotonin syndrome [urgent, overt]
  Agitation, sweating and clonus on these medicines may be serotonin toxicity.
  named: serotonin syndrome
  when: clonus + (agitation, sweating, fever, confusion, tremor) + on a serotonergic drug

Neuroleptic malignant syndrome [urgent, overt]
  Fever and stiffness on an antipsychotic can be fatal.
  named: neuroleptic malignant syndrome
  when: (muscle rigidity, stiffness) + fever + on an antipsychotic
  when: muscle rigidity + sweating + on an antipsychotic

Lithium toxicity [urgent, overt]
  These symptoms on lithium need a level and kidney tests today.
  named: lithium toxicity
  when: (coarse tremor, unsteadiness, confusion, speech disturbance, repeated vomiting) + on lithium
  when: drowsiness + (started recently, worsening) + on lithium
  when: (tremor, drowsiness) + (vomiting, diarrhoea) + on lithium

Digoxin toxicity [urgent]
  These symptoms on digoxin need a level, potassium and an ECG today.
  named: digoxin toxicity
  when: (yellow vision, haloes) + on digoxin
  when: 2 of (nausea, vomiting, confusion, slow pulse, reduced vision) + on digoxin

Domestic abuse [urgent]
  The patient may not be safe at home.
  when: (domestic abuse, strangulation)

Sexual assault or exploitation [urgent]
  Safety, evidence and preventive treatment all depend on time.
  when: sexual assault
  when: signs of exploitation + age under 18

Adult at risk [urgent]
  Signs of abuse or neglect need a safeguarding decision.
  when: neglect or exploitation
  when: patterned injury + age 18+
  when: bruise in a sheltered place + (known dementia, fear of a carer)
  when: bruise or injury + story does not fit + (known dementia, fear of a carer)
  when: held against their will
`;
