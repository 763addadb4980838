export const INFECTIONS = `
# condition, self-limiting < infection
viral infection, viral illness, virus, viraemia
 chickenpox, chicken pox, varicella
 shingles, herpes zoster, zoster, ramsay hunt syndrome
 herpes simplex, herpes, hsv
  cold sore, herpes labialis
 glandular fever, infectious mononucleosis, mononucleosis, ?mono > epstein-barr virus
 measles
 mumps
 rubella, german measles
 mpox, monkeypox
 dengue
 chikungunya
 Zika
 yellow fever
 Japanese encephalitis
 tick-borne encephalitis
 rabies
bacterial infection
 tetanus
 diphtheria
 typhoid, enteric fever, paratyphoid
 cholera
 Lyme disease, lyme, borrelia, erythema migrans > tick bite
 leptospirosis, weil's disease
 brucellosis
 Q fever
 rickettsial infection, typhus, rocky mountain spotted fever
 cat scratch disease, bartonella
 botulism
fungal infection, fungal, mycosis
 candidiasis, candida, thrush, yeast infection = thrush
  oral thrush, oral candidiasis > mouth
  vaginal thrush, vaginal candidiasis, vulvovaginal candidiasis > vagina
 aspergillosis, aspergillus, aspergilloma
 cryptococcosis, cryptococcus, cryptococcal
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
 tapeworm, hookworm, roundworm
abscess = a collection of pus
line infection, clabsi, catheter related bloodstream infection < complication > central line
sexually transmitted infection, sti, std, sexually transmitted disease, venereal disease
 chlamydia
 gonorrhoea, gonococcal
 trichomoniasis, trichomonas
 mycoplasma genitalium
# condition, major-event < infection
sepsis, septic, septicaemia, blood poisoning = a severe reaction to infection
 septic shock < circulatory shock
bacteraemia, bloodstream infection > blood culture
toxic shock syndrome
meningococcal disease, meningococcal, meningococcus, neisseria meningitidis, meningococcaemia, meningococcal sepsis, meningococcal septicaemia < bacterial infection > meningitis
tuberculosis, tb < bacterial infection
 latent tuberculosis, latent tb, ltbi
malaria, plasmodium, falciparum, vivax < parasitic infection
polio, poliomyelitis < viral infection
syphilis, neurosyphilis < sexually transmitted infection
Clostridioides difficile, c diff, cdiff, c difficile, clostridium difficile, pseudomembranous colitis, cdi < bacterial infection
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
nocardiosis, nocardia < bacterial infection
mucormycosis < fungal infection
candidaemia, invasive candidiasis < candidiasis
Lemierre syndrome < bacterial infection
psoas abscess < abscess
intra-abdominal abscess, intra abdominal collection, pelvic abscess < abscess > abdomen
opportunistic infection
lymphogranuloma venereum, lgv infection < chlamydia
# condition, long-term
blood-borne virus, bbv < viral infection
 HIV, human immunodeficiency virus, AIDS < sexually transmitted infection > cd4 count, viral load
 hepatitis B, hep b, hbv < viral hepatitis
 hepatitis C, hep c, hcv < viral hepatitis
hepatitis D, hep d, hdv < viral hepatitis
genital herpes < herpes simplex, sexually transmitted infection
# condition
genital warts, condyloma < wart, sexually transmitted infection > human papillomavirus
fever of unknown origin, puo, fuo, pyrexia of unknown origin < fever
# organism
micro-organism, organism, pathogen, ?bug, ?germ
 bacteria, bacterium
  Staphylococcus, staph, staphylococcal
   Staphylococcus aureus, staph aureus, s aureus, mssa
   coagulase-negative staphylococcus, coagulase negative staph, staph epidermidis, staphylococcus epidermidis
  Streptococcus, strep, streptococcal
   group A streptococcus, group a strep, strep a, streptococcus pyogenes
   group B streptococcus, group b strep, gbs
   pneumococcus, pneumococcal, streptococcus pneumoniae, strep pneumoniae
   viridans streptococcus, strep viridans
  Enterococcus, enterococci
  Escherichia coli, e coli, ecoli, coliform
  Klebsiella
  Proteus
  Pseudomonas
  Enterobacter
  Serratia
  Acinetobacter
  Haemophilus, haemophilus influenzae, h influenzae
  Moraxella
  Mycoplasma
  Salmonella
  Campylobacter
  Shigella
  Listeria
  Helicobacter pylori, h pylori, helicobacter, hpylori > stomach
  non-tuberculous mycobacteria, ntm, mycobacterium avium
  resistant organism, superbug, multidrug resistant, multi drug resistant, antibiotic resistance, mdro, resistant bacteria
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
  Gram-negative bacteria, gram negative
  Gram-positive bacteria, gram positive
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
 BK virus
 JC virus
 metapneumovirus, hmpv
 parainfluenza
 HTLV
# topic
colonisation, colonised, decolonisation
post-exposure prophylaxis, PEP, pepse
pre-exposure prophylaxis, PrEP > hiv
contact tracing, partner notification
antibiotic prophylaxis, prophylactic antibiotics
malaria prophylaxis, malaria prevention > travel
outpatient parenteral antibiotic therapy, opat
sick contact, unwell contact
quarantine, self isolation, barrier nursing, contact precautions
# condition, self-limiting
lymphadenitis < infection > lymph node
dysentery < gastroenteritis
post-viral fatigue < fatigue
# finding
sustained virological response, svr12 > hepatitis c
seroconversion > serology
`;
