export const INFECTIONS = `
# condition, self-limiting < infection
viral infection, viral illness, virus, viraemia, viral syndrome, virus infection, viral disease
 chickenpox, chicken pox, varicella, varicella infection < childhood illness
 shingles, herpes zoster, zoster, ramsay hunt syndrome
 herpes simplex, herpes, hsv, hsv1, hsv2, herpetic
  cold sore, herpes labialis, fever blister, oral herpes
 glandular fever, infectious mononucleosis, mononucleosis, ?mono, pfeiffer's disease > epstein-barr virus
 measles < childhood illness
 mumps < childhood illness
 rubella, german measles < childhood illness
 mpox, monkeypox
 dengue
 chikungunya
 Zika
 yellow fever
 Japanese encephalitis
 tick-borne encephalitis
 rabies
 CMV infection, cmv reactivation, cmv viraemia, cmv disease, cytomegalovirus infection, cytomegalovirus reactivation < cytomegalovirus > cmv viral load
bacterial infection, bacterial superinfection
 tetanus
 diphtheria
 typhoid, enteric fever, paratyphoid
 cholera
 Lyme disease, lyme, borrelia, erythema migrans, borreliosis, neuroborreliosis > tick bite
 leptospirosis, weil's disease
 brucellosis
 Q fever
 rickettsial infection, typhus, rocky mountain spotted fever
 cat scratch disease, bartonella
 botulism
fungal infection, fungal, mycosis, fungus, fungi, mycotic
 candidiasis, candida, thrush, yeast infection, candidosis, candidal, soor = thrush
  oral thrush, oral candidiasis, oral candida, oropharyngeal candidiasis > mouth
  vaginal thrush, vaginal candidiasis, vulvovaginal candidiasis > vagina
  oesophageal candidiasis, candida oesophagitis, oesophageal thrush < opportunistic infection > oesophagus
 aspergillosis, aspergillus, aspergilloma
 cryptococcosis, cryptococcus, cryptococcal < opportunistic infection
 histoplasmosis
 coccidioidomycosis, valley fever
parasitic infection, parasite, worms
 threadworm, pinworm
 giardiasis, giardia
 cryptosporidiosis, cryptosporidium
 amoebiasis, entamoeba
 toxoplasmosis, toxoplasma
 schistosomiasis, bilharzia
 strongyloidiasis, strongyloides
 leishmaniasis
 tapeworm
 roundworm
 hookworm
abscess, abscessed, pus collection, infected collection, phlegmon, abscessing, abscess formation = a collection of pus
line infection, clabsi, catheter related bloodstream infection, catheter infection, central line infection, port infection, picc infection, picc line infection, infected line, infected port, crbsi, catheter related infection, catheter associated infection, catheter associated bloodstream infection, central line associated bloodstream infection, port catheter infection, exit site infection, tunnel infection, cvc infection < complication > central line, catheter
sexually transmitted infection, sti, std, sexually transmitted disease, venereal disease, ?sexual infection
 chlamydia, chlamydial
 gonorrhoea, gonococcal, neisseria gonorrhoeae, gonococcus
 trichomoniasis, trichomonas
 mycoplasma genitalium
# condition, major-event < infection
sepsis, septic, septicaemia, blood poisoning, septicaemic, ?blood infection > blood culture, bacteraemia = a severe reaction to infection
 septic shock < circulatory shock
bacteraemia, bloodstream infection, bacteraemic, blood stream infection, ?infection in the blood > blood culture
toxic shock syndrome
meningococcal disease, meningococcal, meningococcus, neisseria meningitidis, meningococcaemia, meningococcal sepsis, meningococcal septicaemia < bacterial infection > meningitis
tuberculosis, tb, tuberculous < bacterial infection > mycobacterial culture
 latent tuberculosis, latent tb, ltbi > interferon gamma release assay, tuberculin test
malaria, plasmodium, falciparum, vivax < parasitic infection
polio, poliomyelitis < viral infection
syphilis, neurosyphilis, lues, luetic, syphilitic < sexually transmitted infection
Clostridioides difficile, c diff, cdiff, c difficile, clostridium difficile, pseudomembranous colitis, cdi, clostridial colitis, cdad, c diff colitis, cdiff colitis < bacterial infection > stool culture
viral hepatitis < viral infection, hepatitis > liver
 hepatitis A, hep a, hav
 hepatitis E, hep e, hev
viral haemorrhagic fever, ebola, lassa fever < viral infection
West Nile virus, west nile < viral infection
Chagas disease, chagas, trypanosomiasis < parasitic infection
hydatid disease, echinococcus < parasitic infection
cysticercosis, neurocysticercosis < parasitic infection
filariasis < parasitic infection
babesiosis < parasitic infection > tick bite
ehrlichiosis, anaplasmosis < bacterial infection > tick bite
leprosy, hansen's disease < bacterial infection
melioidosis < bacterial infection
psittacosis < bacterial infection > pet bird
actinomycosis, actinomyces < bacterial infection
nocardiosis, nocardia < bacterial infection, opportunistic infection
mucormycosis < fungal infection, opportunistic infection
candidaemia, invasive candidiasis < candidiasis
Lemierre syndrome < bacterial infection
psoas abscess < abscess
intra-abdominal abscess, intra abdominal collection, pelvic abscess, abdominal abscess, subphrenic abscess, abdominal collection, pelvic collection < abscess > abdomen
opportunistic infection > cmv infection, aspergillosis, toxoplasmosis, non-tuberculous mycobacteria, oral thrush
lymphogranuloma venereum, lgv infection < chlamydia
device infection, implant infection, pacemaker infection, pocket infection, lead infection, driveline infection, shunt infection, graft infection, mesh infection, hardware infection, infected implant < complication
hospital-acquired infection, nosocomial infection, healthcare associated infection, hospital infection
mediastinitis > mediastinum
ventriculitis > brain
neutropenic colitis, typhlitis, neutropenic enterocolitis > bowel
line sepsis, catheter sepsis, port sepsis < line infection, sepsis
# condition, long-term
blood-borne virus, bbv < viral infection
 HIV, human immunodeficiency virus, AIDS, hiv infection, plwh, retroviral disease < sexually transmitted infection > cd4 count, viral load
 hepatitis B, hep b, hbv, hbv infection < viral hepatitis
 hepatitis C, hep c, hcv, hcv infection < viral hepatitis
hepatitis D, hep d, hdv < viral hepatitis
genital herpes < herpes simplex, sexually transmitted infection
# condition
genital warts, condyloma < wart, sexually transmitted infection > human papillomavirus
fever of unknown origin, puo, fuo, pyrexia of unknown origin, unexplained fever, fever of unclear origin, fever without source, fever without focus < fever
# organism
micro-organism, organism, pathogen, ?bug, ?germ, microorganism, microbe, infectious agent, causative agent
 bacteria, bacterium, bacilli, cocci
  Staphylococcus, staph, staphylococcal, staphylococci
   Staphylococcus aureus, staph aureus, s aureus, mssa
   coagulase-negative staphylococcus, coagulase negative staph, staph epidermidis, staphylococcus epidermidis, coagulase negative staphylococci, CoNS, s epidermidis, staphylococcus haemolyticus, staphylococcus hominis
   Staphylococcus saprophyticus
   Staphylococcus lugdunensis
  Streptococcus, strep, streptococcal, streptococci
   group A streptococcus, group a strep, strep a, streptococcus pyogenes
   group B streptococcus, group b strep, gbs
   pneumococcus, pneumococcal, streptococcus pneumoniae, strep pneumoniae
   viridans streptococcus, strep viridans, viridans streptococci, streptococcus mitis, streptococcus sanguinis, streptococcus oralis, streptococcus anginosus, strep milleri
   Streptococcus gallolyticus, streptococcus bovis, strep bovis
  Enterococcus, enterococci, e faecalis, e faecium, enterococcal
  Escherichia coli, e coli, ecoli, coliform, escherichia
  Klebsiella, k pneumoniae
  Proteus
  Pseudomonas, p aeruginosa, pseudomonal
  Enterobacter
  Serratia
  Acinetobacter
  Haemophilus, haemophilus influenzae, h influenzae
  Moraxella
  Mycoplasma
  Salmonella, salmonellosis
  Campylobacter
  Shigella
  Listeria, listeriosis
  Helicobacter pylori, h pylori, helicobacter, hpylori, ?stomach bacteria > stomach
  non-tuberculous mycobacteria, ntm, mycobacterium avium, atypical mycobacteria, mycobacterium abscessus, nontuberculous mycobacteria
  resistant organism, superbug, multidrug resistant, multi drug resistant, antibiotic resistance, mdro, resistant bacteria, multiresistant, multi resistant, mrgn, 3mrgn, 4mrgn, mdr, resistant pathogen, resistant germ, antimicrobial resistance, ?resistant bug
   MRSA, methicillin resistant staphylococcus aureus < staphylococcus aureus
   ESBL, extended spectrum beta lactamase
   VRE, vancomycin resistant enterococcus < enterococcus
   carbapenem-resistant organism, cpe, CRE, carbapenemase
  Citrobacter
  Stenotrophomonas
  Burkholderia
  Pasteurella
  Yersinia
  anaerobes, bacteroides
  Gram-negative bacteria, gram negative, gram negative rods, gnr, enterobacteriaceae, enterobacterales
  Gram-positive bacteria, gram positive
  Morganella
  Corynebacterium
  Cutibacterium, propionibacterium, cutibacterium acnes, propionibacterium acnes
  Clostridium perfringens
  Ureaplasma
  Gardnerella
  Fusobacterium
  Bordetella > whooping cough
  Coxiella > q fever
 human papillomavirus, hpv, human papilloma virus
 cytomegalovirus, cmv
 Epstein-Barr virus, ebv, epstein barr
 varicella-zoster virus, vzv > chickenpox, shingles
 respiratory syncytial virus, rsv
 norovirus > gastroenteritis
 rotavirus > gastroenteritis
 adenovirus
 rhinovirus
 enterovirus, coxsackie
 BK virus, bkv, polyomavirus, bk viraemia
 JC virus
 metapneumovirus, hmpv
 parainfluenza
 HTLV
 human herpesvirus 6, hhv 6, hhv6
 human herpesvirus 8, hhv 8, hhv8
# topic
colonisation, colonised, decolonisation
post-exposure prophylaxis, PEP, pepse
pre-exposure prophylaxis, PrEP > hiv
contact tracing, partner notification
antibiotic prophylaxis, prophylactic antibiotics, antimicrobial prophylaxis, infection prophylaxis, anti infective prophylaxis, antibiotic cover, perioperative antibiotics, ?preventive antibiotics, ?preventative antibiotics
 pneumocystis prophylaxis, pjp prophylaxis, pcp prophylaxis > pneumocystis pneumonia
 endocarditis prophylaxis, sbe prophylaxis > endocarditis
malaria prophylaxis, malaria prevention > travel
outpatient parenteral antibiotic therapy, opat
sick contact, unwell contact, ill contact, infectious contact, household contact
quarantine, self isolation, barrier nursing, contact precautions, protective isolation, reverse isolation, contact isolation, isolation precautions, shielding
rescue pack, standby antibiotics, back up antibiotics, delayed prescription, backup prescription
# condition, self-limiting
lymphadenitis < infection > lymph node
dysentery < gastroenteritis
post-viral fatigue < fatigue
# finding
sustained virological response, svr12 > hepatitis c
seroconversion > serology
systemic inflammatory response, SIRS > sepsis
contaminant, mixed growth, skin flora, mixed flora > culture
`;
