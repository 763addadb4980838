const IDIOMS: [RegExp, string][] = [
  [/\b(wh(?:y|at|en|ere|o)|how)'d\b/gi, '$1 did'],
  [/\b(?:d\/?c|dc)(?:'d|ed)\b/gi, 'stopped'],
  [/\b(?:right|just|straight) (?=now|after|before)\b/gi, ''],
  [/\b(?:c[ao]m\w+|t[ao]\w+) (?:(?:her|him|them) )?off\b/gi, 'stopped'],
  [/\bg[ai]v\w+ up\b/gi, 'quit'],
  [/\bturn\w* down\b|\bsa\w+ no to\b/gi, 'declined'],
  [/\bput (?:(?:her|him|them) )?on\b(?! weight)/gi, 'started'],
  [/\bturn\w* out to be\b/gi, 'found to be'],
  [/\bfirst[ -]line(?= (?:\w+ )?(?:treatment|therapy|chemo))/gi, 'first'],
  [/\b(?:first|second|third)[ -](?:line|party)\b/gi, 'usual'],
  [/(?<!\b(?:his|her|the|low|lower) )\bback (?=(?:to|on|in)\b)/gi, 'again '],
  [/\b(?:to|in) (?:theatre|the OR)\b/g, 'to surgery'],
  [/\b(?:taken?|c[ao]me) out\b/gi, 'removed'],
  [
    /\b(?:set(?:s|ting)? off|br(?:ought|ings?) on|trigger(?:ed|s)|provoked|precipitated|led to)\b/gi,
    'caused',
  ],
  [/\b(?:put down|attributed|due) to(?=\W*$)/gi, 'caused by'],
  [/\bpicked up\b/gi, 'first diagnosed'],
  [
    /\b(?:c[ao]me|coming) back(?! (?:as|negative|positive|normal|clear))\b/gi,
    'recur',
  ],
  [/\bstep\w* up\b/gi, 'increased'],
  [/\bstep\w* down\b/gi, 'reduced'],
  [/\b(?:get|got|have|tried) for\b/gi, 'given for'],
  [
    /\b(?:discharged|sent home|go home) on(?=\W*$| (?:in|after|from)\b)/gi,
    'given as discharge medications',
  ],
  [/\b(?<!drug |al |ic )toxicit(?:y|ies) (?=from|with|after)/gi, 'reaction '],
  [
    /\bwhat was done(?: (?:about|for) (?:it|that|this))?(?=\W*$)/gi,
    'how was it treated',
  ],
  [
    /^(?:has|is) (?:he|she|the patient) (?:lost|losing|gained|gaining|put on|putting on) (?:any )?weight(?=\W*$)/gi,
    'how has weight changed',
  ],
  [
    /^(?:what is (?:his |her |the )?)?social (?:history|hx)(?=\W*$)/gi,
    'smoking, alcohol, occupation and living situation',
  ],
  [/\bc[ao]me in(?=\W*$| (?:for|with|today))/gi, 'attend'],
  [/\bon hold\b/gi, 'paused'],
  [/\bget better\b|\bclear(?:ed)? up\b/gi, 'resolve'],
];

/** Puts plain words in place of each phrasal verb or idiom. */
export const withoutIdioms = (text: string) =>
  IDIOMS.reduce(
    (plain, [idiom, meaning]) => plain.replace(idiom, meaning),
    text,
  );
