export const IMMUNISATIONS = `
# vaccine
vaccine, vaccination, vaccinated, immunisation, immunised, jab, booster, unvaccinated, imms, ?shots, ?shot, immunise, inoculation, inoculated, vax, vacc, vaccs
 childhood vaccines, childhood immunisations, childhood vaccinations, primary immunisations, baby jabs, preschool booster, childhood imms, baby vaccines, baby immunisations, routine immunisations, childhood jabs, childhood shots
 travel vaccines, travel vaccinations, travel jabs > travel
 live vaccine
 influenza vaccine, flu vax, fluad, fluzone, fluenz, qiv, laiv, flu vaccine, flu vaccination, flu jab, flu shot, flu booster, flu immunisation, influenza vaccination, influenza jab, influenza shot, influenza booster, influenza immunisation, flu and covid vaccine, flu and covid vaccination, flu and covid jab, flu and covid 19 vaccine, flu and covid 19 vaccination, flu and covid 19 jab, influenza and covid vaccine, influenza and covid vaccination, influenza and covid jab, influenza and covid 19 vaccine, influenza and covid 19 vaccination, influenza and covid 19 jab, flu and pneumococcal vaccine, flu and pneumococcal vaccination, flu and pneumococcal jab, influenza and pneumococcal vaccine, influenza and pneumococcal vaccination, influenza and pneumococcal jab, flu vacc, flublok, flucelvax, influvac, flumist, tiv, ?flu injection > influenza = the flu jab
 COVID-19 vaccine, comirnaty, spikevax, coronavirus vaccine, covid vaccine, covid vaccination, covid jab, covid shot, covid booster, covid immunisation, covid 19 vaccine, covid 19 vaccination, covid 19 jab, covid 19 shot, covid 19 booster, covid 19 immunisation, flu and covid vaccine, flu and covid vaccination, flu and covid jab, flu and covid 19 vaccine, flu and covid 19 vaccination, flu and covid 19 jab, influenza and covid vaccine, influenza and covid vaccination, influenza and covid jab, influenza and covid 19 vaccine, influenza and covid 19 vaccination, influenza and covid 19 jab, covid vax, covid vacc, sars cov 2 vaccine, sars cov 2 vaccination, vaxzevria, nuvaxovid, novavax, mrna vaccine > covid-19
 pneumococcal vaccine, pneumovax, prevenar, prevnar, ppv23, ppsv23, pcv13, pcv15, pcv20, pneumococcal vaccination, pneumococcal jab, pneumococcal shot, pneumococcal booster, pneumococcal immunisation, pneumonia vaccine, pneumonia vaccination, pneumonia jab, pneumonia shot, pneumonia booster, pneumonia immunisation, flu and pneumococcal vaccine, flu and pneumococcal vaccination, flu and pneumococcal jab, influenza and pneumococcal vaccine, influenza and pneumococcal vaccination, influenza and pneumococcal jab, pcv21, ppsv, vaxneuvance, capvaxive, pneumo vaccine, pneumo jab > pneumococcus
 shingles vaccine, shingrix, zostavax, rzv, shingles vaccination, shingles jab, shingles shot, shingles booster, shingles immunisation, zoster vaccine, zoster vaccination, zoster jab, zoster shot, zoster booster, zoster immunisation > shingles
 tetanus vaccine, tdap, dtap, dtp, Td, revaxis, boostrix, adacel, tetanus toxoid, tetanus vaccination, tetanus jab, tetanus shot, tetanus booster, tetanus immunisation > tetanus
 whooping cough vaccine, tdap, dtap, boostrix, whooping cough vaccination, whooping cough jab, whooping cough shot, whooping cough booster, whooping cough immunisation, pertussis vaccine, pertussis vaccination, pertussis jab, pertussis shot, pertussis booster, pertussis immunisation > whooping cough
 MMR vaccine, mmr, mmrv, priorix, mmr vaccination, mmr jab, mmr shot, mmr booster, mmr immunisation, measles vaccine, measles vaccination, measles jab, measles shot, measles booster, measles immunisation < live vaccine > measles, mumps, rubella
 chickenpox vaccine, varivax, mmrv, chickenpox vaccination, chickenpox jab, chickenpox shot, chickenpox booster, chickenpox immunisation, varicella vaccine, varicella vaccination, varicella jab, varicella shot, varicella booster, varicella immunisation < live vaccine > chickenpox
 HPV vaccine, gardasil, cervarix, hpv vaccination, hpv jab, hpv shot, hpv booster, hpv immunisation > human papillomavirus
 hepatitis B vaccine, engerix, heplisav, twinrix, hepatitis b vaccination, hepatitis b jab, hepatitis b shot, hepatitis b booster, hepatitis b immunisation, hep b vaccine, hep b vaccination, hep b jab, hep b shot, hep b booster, hep b immunisation > hepatitis b
 hepatitis A vaccine, havrix, avaxim, twinrix, hepatitis a vaccination, hepatitis a jab, hepatitis a shot, hepatitis a booster, hepatitis a immunisation, hep a vaccine, hep a vaccination, hep a jab, hep a shot, hep a booster, hep a immunisation > hepatitis a
 meningococcal vaccine, menacwy, men acwy, menb, menc, bexsero, menveo, nimenrix, meningococcal vaccination, meningococcal jab, meningococcal shot, meningococcal booster, meningococcal immunisation, meningitis vaccine, meningitis vaccination, meningitis jab, meningitis shot, meningitis booster, meningitis immunisation > meningococcal disease
 RSV vaccine, abrysvo, arexvy, rsv vaccination, rsv jab, rsv shot, rsv booster, rsv immunisation > respiratory syncytial virus
 six-in-one vaccine, 6 in 1, infanrix, hexavalent vaccine < childhood vaccines
 Hib vaccine, hib > haemophilus
 polio vaccine, polio vaccination, polio booster, ipv > polio
 diphtheria vaccine, tdap, dtap > diphtheria
 rotavirus vaccine, rotarix < live vaccine > rotavirus
 BCG vaccine, bcg, tb vaccine < live vaccine > tuberculosis
 yellow fever vaccine, yellow fever vaccination, yellow fever jab, stamaril < live vaccine, travel vaccines > yellow fever
 typhoid vaccine, typhoid vaccination, typhoid jab, typhim < travel vaccines > typhoid
 rabies vaccine, rabies vaccination, rabies jab < travel vaccines > rabies
 Japanese encephalitis vaccine, ixiaro < travel vaccines > japanese encephalitis
 cholera vaccine, dukoral < travel vaccines > cholera
 mpox vaccine, smallpox vaccine, jynneos, imvanex > mpox
`;
