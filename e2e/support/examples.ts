export const PATIENT = {
  name: 'Winifred Placeholder',
  born: '1 January 1958',
  identifier: 'TEST-4471',
};

export const EARLIER_NOTE = {
  title: 'Blood pressure review',
  date: '11 February 2024',
  text: 'Hypertension. BP 158/94. Started ramipril 5 mg once daily.',
};

export const KNEE_PAIN =
  'Left knee pain for two weeks after gardening. On examination there is no swelling. Impression knee sprain. Plan rest and review in two weeks.';

export const TONSILLITIS =
  'Sore throat and fever for three days. On examination the tonsils are red with exudate. Impression bacterial tonsillitis. Plan start amoxicillin 500 mg three times a day for seven days.';

/** Just under a minute, as flite reads it. */
export const DICTATION = `
The patient has had pain in her right shoulder for three weeks.
It began after she painted the ceiling of her kitchen.
The pain is worse when she reaches above her head, and it wakes her at night.
She has no chest pain. She has no fever. She has not had a fall.
She lives with her sister and works in a garden centre.
She is still taking her tablets for blood pressure every morning.
She has tried a hot water bottle, which helps a little.
She is worried that she will not be able to lift things at work.
There is no numbness or tingling in the hand.
On examination she looks well. The shoulder is tender at the front.
There is no swelling and no redness. Power is normal in both arms.
Her blood pressure is one thirty two over eighty.
My impression is a strain of the right shoulder.
The plan is to start paracetamol, one gram four times a day.
I will refer her for physiotherapy. Review in six weeks.`;

export const UNWELL = {
  'Heart rate': '120',
  'Respiratory rate': '26',
  'Systolic BP': '95',
  'SpO₂': '91',
  Temperature: '38.5',
};
