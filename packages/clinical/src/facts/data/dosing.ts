const DAILY = `daily|a_day|per_day|each_day|every_day|/_day|/_d`;
const every = (hours: number, word: string) =>
  `every ${hours}|${word} hours|hrs|h, ${hours}|${word} hourly|hrly, q${hours}h|q${hours}hr|q${hours}hrs, q ${hours} h|hours`;

/** Each plain wording, with the ways to write it. The notation is that of `cueFinder`. */
export const FREQUENCIES = {
  'once daily': `od|o_d|qd|q_d|qday|daily|q24h, once|1_x|one_time ${DAILY}, every|each|per|a day, / day, every 24 hours`,
  'twice daily': `bd|b_d|bid|b_i_d|bds, twice|two_times|2_times|2_x ${DAILY}, ${every(12, 'twelve')}, morning and [in_the|at] night|evening, 1 0 1 [0]`,
  'three times daily': `tds|t_d_s|tid|t_i_d, thrice|three_times|3_times|3_x ${DAILY}, ${every(8, 'eight')}, 1 1 1 [0]`,
  'four times daily': `qds|q_d_s|qid|q_i_d, four_times|4_times|4_x ${DAILY}, ${every(6, 'six')}, 1 1 1 1`,
  'five times daily': `five_times|5_times|5_x ${DAILY}`,
  'six times daily': `six_times|6_times|6_x ${DAILY}`,
  'every 4 hours': every(4, 'four'),
  'every 4 to 6 hours': `every 4|four [to] 6|six hours|hrs|h, 4 6 hourly|hrly, q4 6 h`,
  'in the morning': `mane|om|qam, in_the|every|each morning, 1 0 0 [0]`,
  'at night': `nocte|nightly|qhs|q_h_s|hs|qpm, at night|bedtime, in_the|every|each evening, every|each night, before bed, 0 0 1 [0], 0 0 0 1`,
  'on alternate days': `alternate|alt days, every other|second day, qod`,
  weekly: `[once] weekly, qweek|qwk, once a|per|every week, every|each week, per week`,
  'every 3 days': `every 3|three days, every 72 hours`,
  'twice weekly': `twice weekly|a_week|per_week`,
  'three times weekly': `thrice|three_times|3_times|3_x weekly|a_week|per_week`,
  'every 2 weeks': `fortnightly|q2w|q2wk|q2wks|q2weeks, every 2|two|other weeks|week, 2|two weekly`,
  monthly: `[once] monthly, q4w|q4wks, once a month, every month, every 4|four weeks, 4|four weekly`,
  'twice monthly': `twice monthly|a_month|per_month`,
  'every 2 months': `q8w|q8wks, every 2|two months, 2|two monthly, every 8|eight weeks, 8|eight weekly`,
  'every 3 months': `every 3|three months, 3|three monthly, every 12|twelve weeks, 12|twelve weekly`,
  'every 6 months': `every 6|six months, 6|six monthly`,
  yearly: `yearly, annually, once a year`,
  'as needed': `prn|p_r_n, as|when|if needed|required|necessary, on demand`,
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
