export const EAR_NOSE_THROAT = `
# condition, long-term
hearing loss, deaf, deafness, hard of hearing, hearing impairment, hearing problem, reduced hearing, hypacusis, hypoacusis, impaired hearing, poor hearing, hearing difficulty, difficulty hearing, decreased hearing, muffled hearing, hoh, hearing impaired, trouble hearing < ear problem > hearing, hearing test
 sensorineural hearing loss, snhl, presbycusis, noise induced hearing loss, presbyacusis, inner ear hearing loss, age related hearing loss
 conductive hearing loss
otosclerosis < ear problem > ear
cholesteatoma < ear problem > ear
Meniere's disease, meniere < ear problem > vertigo
vestibular schwannoma, acoustic neuroma, acoustic neurinoma < benign tumour, schwannoma > ear
rhinitis > nose
 allergic rhinitis, hay fever, hayfever, seasonal allergies, allergic rhinoconjunctivitis, rhinoconjunctivitis, environmental allergies, nasal allergies < allergy, atopy > pollen = hay fever
nasal polyps, nasal polyp, nasal polyposis < polyp > nose
deviated septum, deviated nasal septum, septal deviation > nose
vocal cord palsy, vocal cord paralysis, recurrent laryngeal nerve palsy, recurrent nerve palsy, vocal fold paralysis, vocal cord paresis > larynx, recurrent laryngeal nerve
gum disease, gingivitis, periodontitis, periodontal disease, periodontosis < dental problem > gums
bruxism, teeth grinding > tooth
# condition
glue ear, otitis media with effusion, middle ear effusion, serous otitis media, tympanic effusion, fluid in the ear < ear problem > ear
eustachian tube dysfunction < ear problem > ear
perforated eardrum, tympanic membrane perforation, burst eardrum, ruptured eardrum, perforated tympanic membrane, eardrum perforation, tm perforation < ear problem > eardrum
benign paroxysmal positional vertigo, bppv, positional vertigo < vertigo
vocal cord nodule > larynx
laryngopharyngeal reflux, silent reflux > throat
pharyngeal pouch, zenker's diverticulum > throat
salivary stone, sialolithiasis > salivary gland
tooth decay, dental caries, caries, carious, dental decay, ?cavities, ?bad teeth < dental problem > tooth
leukoplakia > mouth
glossitis > tongue
angular cheilitis, cheilitis > mouth
sudden hearing loss, sudden sensorineural hearing loss, ssnhl < hearing loss
hyperacusis > hearing
ototoxicity < adverse drug reaction > hearing, hearing loss, tinnitus
persistent postural-perceptual dizziness, pppd < dizziness
chronic sinusitis, chronic rhinosinusitis < sinusitis
septal perforation < perforation > nose
enlarged tonsils, tonsillar hypertrophy, adenotonsillar hypertrophy > tonsil
tonsil stones, tonsillolith > tonsil
thyroglossal cyst < cyst > neck
branchial cyst < cyst > neck
pleomorphic adenoma < benign tumour > salivary gland
burning mouth syndrome > mouth
geographic tongue > tongue
dry socket < dental problem > tooth extraction
pericoronitis < dental problem > tooth
malocclusion > tooth
osteonecrosis of the jaw, onj, mronj, jaw necrosis, jaw osteonecrosis > jaw
Ludwig's angina < infection, deep neck infection > mouth
trismus, lockjaw > jaw
# condition, self-limiting
ear infection, otitis, infected ear < infection, ear problem > ear
 otitis media, aom, middle ear infection, csom = a middle ear infection
 otitis externa, swimmer's ear = an outer ear infection
 mastoiditis
earwax, ear wax, cerumen, wax < ear problem > ear
labyrinthitis, vestibular neuritis, vestibular neuronitis, inner ear infection, vestibulopathy > vertigo, ear
sinusitis, sinus infection, rhinosinusitis, pansinusitis < infection > paranasal sinus
throat infection < infection > throat
 tonsillitis, tonsilitis, angina tonsillaris > tonsil
 pharyngitis, strep throat > throat swab
 quinsy, peritonsillar abscess < abscess
 epiglottitis, supraglottitis
laryngitis > larynx, throat
parotitis, sialadenitis > salivary gland
dental abscess, tooth abscess, dental infection, tooth infection < abscess, dental problem > tooth
# test
hearing test, audiogram, audiometry, tympanometry, hearing screen, audiometric, hearing assessment, hearing check, otoacoustic emissions, oae, abr, ?hearing tested, ?hearing checked < investigation > hearing
otoscopy, otoscopic, ear examination, ear exam > ear
Dix-Hallpike test, dix hallpike, hallpike > vertigo, benign paroxysmal positional vertigo
Centor score, centor, feverpain > sore throat
tuning fork test, rinne, weber test > hearing, hearing loss
# procedure
nasendoscopy, laryngoscopy, nasal endoscopy, panendoscopy, microlaryngoscopy < endoscopy > larynx
ear syringing, ear irrigation, microsuction, wax removal, ear lavage, cerumen removal, ears syringed > earwax, ear
Epley manoeuvre, epley > benign paroxysmal positional vertigo
dental treatment, dental work, dental procedure, root canal, dental surgery, oral surgery, dental filling, dental clearance, dental restoration > tooth
 tooth extraction, dental extraction, wisdom teeth, wisdom tooth, teeth extracted, tooth extracted, tooth removed, teeth removed, tooth out, tooth pulled
nasal cautery, nasal packing > nosebleed, nose
vestibular rehabilitation < rehabilitation > vertigo
turbinate reduction, turbinectomy < surgery > nose
uvulopalatopharyngoplasty, uppp < surgery > sleep apnoea
nasal irrigation, saline rinse, sinus rinse > nose
neck surgery, neck operation < surgery > neck
 laryngectomy > larynx
glossectomy, hemiglossectomy < surgery > tongue
mandibulectomy < surgery > jaw
# procedure < surgery
tonsillectomy, tonsils removed, tonsils out, adenotonsillectomy, tonsillotomy, tonsil removal, ?tonsils taken out, tonsillectomised < ent surgery > tonsil, tonsillitis = removal of the tonsils
adenoidectomy, adenotonsillectomy, adenotomy, adenoids removed < ent surgery > adenoids
grommets, grommet, ear tubes, myringotomy, tympanostomy, ventilation tubes, pe tubes, tympanostomy tube, tympanic drainage < ear surgery > ear, glue ear
ENT surgery, ent operation
ear surgery, ear operation < ent surgery > ear, cochlear implant
tympanoplasty, myringoplasty < ear surgery > eardrum
mastoidectomy < ear surgery > ear
stapedectomy, stapedotomy, stapesplasty < ear surgery > ear, otosclerosis
septoplasty, septorhinoplasty, ?nose surgery, ?nose operation < ent surgery > nose, deviated septum
rhinoplasty, septorhinoplasty, ?nose surgery, ?nose operation > nose
sinus surgery, FESS < ent surgery > paranasal sinus, chronic sinusitis, nasal polyps
parotidectomy > salivary gland
neck dissection < lymph node dissection, neck surgery > neck
# device
hearing aid, baha > hearing loss, ear, hearing
cochlear implant < implant > hearing loss, hearing, ear
dentures, denture, false teeth, dental prosthesis, dental plate > tooth
dental implant < implant > tooth
# condition, major-event
deep neck infection, retropharyngeal abscess, parapharyngeal abscess, deep neck space infection < infection = a deep infection of the neck
`;
