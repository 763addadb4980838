export const EAR_NOSE_THROAT = `
# condition, long-term
hearing loss, deaf, deafness, hard of hearing, hearing impairment, hearing problem, reduced hearing > hearing, hearing test
 sensorineural hearing loss, snhl, presbycusis, noise induced hearing loss
 conductive hearing loss
otosclerosis > ear
cholesteatoma > ear
Meniere's disease, meniere > vertigo
vestibular schwannoma, acoustic neuroma < benign tumour > ear
rhinitis > nose
 allergic rhinitis, hay fever, hayfever, seasonal allergies < allergy > pollen = hay fever
nasal polyps, nasal polyp, nasal polyposis < polyp > nose
deviated septum, deviated nasal septum, septal deviation > nose
vocal cord palsy, vocal cord paralysis > larynx
gum disease, gingivitis, periodontitis, periodontal disease > gums
bruxism, teeth grinding > tooth
# condition
glue ear, otitis media with effusion, middle ear effusion > ear
eustachian tube dysfunction > ear
perforated eardrum, tympanic membrane perforation, burst eardrum > eardrum
benign paroxysmal positional vertigo, bppv, positional vertigo < vertigo
vocal cord nodule > larynx
laryngopharyngeal reflux, silent reflux
pharyngeal pouch, zenker's diverticulum > throat
salivary stone, sialolithiasis > salivary gland
tooth decay, dental caries, caries > tooth
leukoplakia > mouth
glossitis > tongue
angular cheilitis, cheilitis > mouth
sudden hearing loss, sudden sensorineural hearing loss, ssnhl < hearing loss
hyperacusis > hearing
ototoxicity < adverse drug reaction > hearing
persistent postural-perceptual dizziness, pppd < dizziness
chronic sinusitis, chronic rhinosinusitis < sinusitis
septal perforation > nose
enlarged tonsils, tonsillar hypertrophy, adenotonsillar hypertrophy > tonsil
tonsil stones, tonsillolith > tonsil
thyroglossal cyst < cyst > neck
branchial cyst < cyst > neck
pleomorphic adenoma < benign tumour > salivary gland
burning mouth syndrome > mouth
geographic tongue > tongue
dry socket > tooth extraction
pericoronitis > tooth
malocclusion > tooth
osteonecrosis of the jaw, onj, mronj > jaw
Ludwig's angina < infection > mouth
trismus, lockjaw > jaw
# condition, self-limiting
ear infection, otitis < infection > ear
 otitis media, aom, middle ear infection = a middle ear infection
 otitis externa, swimmer's ear = an outer ear infection
 mastoiditis
earwax, ear wax, cerumen, wax > ear
labyrinthitis, vestibular neuritis, vestibular neuronitis > vertigo
sinusitis, sinus infection, rhinosinusitis < infection > paranasal sinus
throat infection < infection > throat
 tonsillitis > tonsil
 pharyngitis, strep throat
 quinsy, peritonsillar abscess < abscess
 epiglottitis, supraglottitis
laryngitis > larynx
parotitis, sialadenitis > salivary gland
dental abscess, tooth abscess, dental infection, tooth infection < abscess > tooth
# test
hearing test, audiogram, audiometry, tympanometry, hearing screen < investigation > hearing
otoscopy > ear
Dix-Hallpike test, dix hallpike, hallpike > vertigo
Centor score, centor, feverpain > sore throat
tuning fork test, rinne, weber test > hearing
# procedure
nasendoscopy, laryngoscopy, nasal endoscopy < endoscopy > larynx
ear syringing, ear irrigation, microsuction > earwax
Epley manoeuvre, epley > benign paroxysmal positional vertigo
dental treatment, dental work, dental procedure, root canal > tooth
 tooth extraction, dental extraction, wisdom teeth, wisdom tooth
nasal cautery, nasal packing > nosebleed
vestibular rehabilitation < rehabilitation > vertigo
turbinate reduction, turbinectomy < surgery > nose
uvulopalatopharyngoplasty, uppp < surgery > sleep apnoea
nasal irrigation, saline rinse, sinus rinse > nose
neck surgery, neck operation < surgery > neck
# procedure < surgery
tonsillectomy, tonsils removed, tonsils out, adenotonsillectomy > tonsil = removal of the tonsils
adenoidectomy, adenotonsillectomy > adenoids
grommets, grommet, ear tubes, myringotomy, tympanostomy > ear
tympanoplasty, myringoplasty > eardrum
mastoidectomy > ear
stapedectomy > ear
septoplasty, rhinoplasty > nose
sinus surgery, FESS > paranasal sinus
laryngectomy > larynx
parotidectomy > salivary gland
neck dissection < lymph node dissection > neck
# device
hearing aid > hearing loss
cochlear implant < implant > hearing loss
dentures, denture, false teeth > tooth
dental implant < implant > tooth
# condition, major-event
deep neck infection, ludwig's angina, ludwig angina, retropharyngeal abscess, parapharyngeal abscess, deep neck space infection < infection = a deep infection of the neck
`;
