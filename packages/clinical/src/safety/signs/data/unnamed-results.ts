/** Wordings that give a test away without its name. */
export const UNNAMED_RESULTS: [test: string, wording: RegExp][] = [
  [
    'oxygen saturation',
    /\b(?:O2|oxygen):? (?:is |of |at )?(?<value>[7-9]\d) ?%(?! (?:via|by|venturi|mask))/gi,
  ],
  [
    'oxygen saturation',
    /\b(?<value>[5-9]\d) ?% (?:on )?(?:room air|air|RA|\d+ ?(?:L|litres|liters))\b/g,
  ],
  ['oxygen saturation', /\b(?<value>[6-9]\d) ?%? for (?:my |the )?oxygen\b/gi],
  [
    'oxygen saturation',
    /\b(?:my|his|her) oxygen (?:is|was|says|shows|reads|has been|(?:has )?dropped to) (?:only |down to |at )?(?<value>[6-9]\d)\b/gi,
  ],
  [
    'blood pressure',
    /\b(?<value>[6-9]\d|[12]\d\d) over (?<lower>[3-9]\d|1[0-7]\d)\b(?! ?(?:min|sec|days|years))/g,
  ],
  [
    'blood pressure',
    /(?<=\b(?:[Vv]itals|[Oo]bs|[Oo]bservations|VS|[Pp]ressure|[Cc]uff)\b[^.\d]{0,16})(?<value>[5-9]\d|[12]\d\d)\/(?<lower>[2-9]\d|1[0-7]\d)\b(?!\/)/g,
  ],
  [
    'blood pressure',
    /(?<![\d/])(?<value>[5-9]\d|[12]\d\d)\/(?<lower>[2-9]\d|1[0-7]\d)(?= ?mmHg|,? (?:HR|P|pulse) \d)/g,
  ],
  [
    'temperature',
    /(?<=^|[.,;] )(?<value>3[89]\.\d|4[01]\.\d)(?=[,;] [a-z]|\.(?: |$))(?<!\d, ....)/g,
  ],
  [
    'temperature',
    /\bthermometer (?:[a-z]+ ){0,3}(?<value>(?:[2-4]|9|10)\d(?:\.\d)?)\b/gi,
  ],
  [
    'heart rate',
    /\b(?:ECG|EKG|tele\w*|AF|SVT|flutter|brady\w*|tachy\w*|escape|rhythm)\b[^.;\d]{0,25}?\brate (?:of )?(?<value>\d{2,3})\b/gi,
  ],
  [
    'paracetamol level',
    /\b(?:paracetamol|acetaminophen|APAP) (?<value>\d{2,3}) at \d+ ?h(?:ours|rs)?\b/gi,
  ],
  ['serum iron', /\biron level:? (?:of |is )?(?<value>\d+) ?[µμu]mol\/L/gi],
  ['base excess', /\bBE:? (?<value>-\d\d?(?:\.\d)?)/g],
  ['blood alcohol', /\b(?:EtOH|ethanol):? (?<value>\d+) ?mg\/dL/gi],
  [
    'glucose',
    /\b(?:libre|dexcom|CGM|glucometer) (?:is )?(?:says|shows?|showing|reads?|reading) (?<value>\d+(?:\.\d)?)(?![\d%]| ?(?:%|hypos|lows|days))/gi,
  ],
];

/** Each has a sign, such as `inr at home`, for the ways that patients speak of it. */
export const HOME_TESTS = ['inr', 'glucose', 'oxygen saturation', 'peak flow'];
