const DAILY = `daily|a_day|per_day|each_day|every_day|/_day|/_d`;

/** Use whenever something comes back. */
export const EACH_EPISODE = `for|during|in [occasional|acute|bad|future] flares|attacks|flare_ups|outbreaks, for [the|an] occasional flare|attack, on heavy|bad days, during [her] periods|menses, with|during each|every period|attack|flare, at [the] onset|first_sign`;

/** Each plain wording, with the ways to write it that hold no count. The notation is that of `cueFinder`. */
export const FREQUENCIES = {
  'once daily': `od|o_d|qd|q_d|qday|daily, once|one_time ${DAILY}, every|each|per|a day, / day`,
  'twice daily': `bd|b_d|bid|b_i_d|bds, twice ${DAILY}, morning and [in_the|at] night|evening, with|before breakfast and [with|before] [the] dinner|supper|tea|evening_meal`,
  'three times daily': `tds|t_d_s|tid|t_i_d, thrice ${DAILY}`,
  'four times daily': `qds|q_d_s|qid|q_i_d`,
  'every 4 to 6 hours': `every 4|four [to] 6|six hours|hrs|h, 4 6 hourly|hrly, q4 6 h`,
  'in the morning': `mane|om|qam|mornings, in_the|every|each morning, before|with breakfast, on waking`,
  'at midday': `at midday|noon|lunchtime|lunch, in the afternoon`,
  'at night': `nocte|nightly|qhs|q_h_s|hs|qpm|evenings, at night|bedtime, in_the|every|each evening, every|each night, before bed, with [the|her|his] dinner|supper|evening_meal`,
  'with meals': `with [each|every] [main] meal|meals, at mealtimes`,
  'before meals': `before [each|every] meal|meals, qac`,
  'after dialysis': `after each|every dialysis`,
  'on alternate days': `alternate|alt days, every other|second day, qod`,
  weekly: `[once] weekly|wkly, qweek|qwk, once a|per|every week, every|each week, per week`,
  'twice weekly': `twice weekly|a_week|per_week`,
  'three times weekly': `thrice weekly|a_week|per_week`,
  'every 2 weeks': `fortnightly, every other week`,
  monthly: `[once] monthly, once a month, every month`,
  'twice monthly': `twice monthly|a_month|per_month`,
  yearly: `yearly, annually, once a year`,
  'as needed': `prn|p_r_n, as|when|if needed|required|necessary, on demand, for breakthrough, ${EACH_EPISODE}`,
};

export const ROUTES = {
  oral: `po|p_o|oral|orally, by mouth`,
  intravenous: `iv|i_v|intravenous|intravenously`,
  intramuscular: `im|i_m|intramuscular|intramuscularly`,
  subcutaneous: `sc|s_c|s/c|sq|subq|subcut|subcutaneous|subcutaneously, under the skin`,
  sublingual: `sl|s/l|sublingual|sublingually, under the tongue`,
  inhaled: `inhaled|inhaler|inhalers|inhalation|inh|mdi|puff|puffs`,
  nebulised: `neb|nebs|nebulised|nebulized|nebuliser|nebulizer`,
  topical: `topical|topically|cream|ointment|gel|lotion|shampoo`,
  transdermal: `transdermal|patch|patches`,
  rectal: `rectal|rectally|suppository|suppositories|enema`,
  vaginal: `vaginal|vaginally|pessary|pessaries`,
  nasal: `intranasal|intranasally, nasal spray`,
  'eye drops': `eye drops|drop|ointment, ophthalmic, eyedrops`,
  'ear drops': `ear drops|spray, otic`,
  'into the joint': `intra articular, intraarticular`,
  intrathecal: `intrathecal|intrathecally`,
};
