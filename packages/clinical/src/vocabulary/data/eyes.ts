export const EYES = `
# condition, long-term
eye disease, eye problem, eye condition, eye disorder, eye trouble, ocular disease, ocular history > eye
 cataract, lens opacity, nuclear sclerosis, ?cloudy lens, cataracta > vision = a cloudy lens in the eye
 glaucoma, open angle glaucoma, poag, glaucomatous > intraocular pressure
 ocular hypertension, raised eye pressure, high eye pressure > intraocular pressure
 macular degeneration, amd, armd, age related macular degeneration, macula degeneration > retina, vision
  wet macular degeneration, wet amd, neovascular amd
  dry macular degeneration, dry amd, geographic atrophy
 retinopathy > retina = damage to the back of the eye
  diabetic retinopathy, npdr, pdr, background retinopathy, diabetic eye disease, proliferative retinopathy, nonproliferative retinopathy, non proliferative retinopathy, pre proliferative retinopathy, background dr < diabetic complication
  hypertensive retinopathy
  central serous retinopathy
 maculopathy, macular oedema > retina
  diabetic macular oedema, dmo, diabetic maculopathy, dme < diabetic complication
 macular hole > retina
 epiretinal membrane, macular pucker > retina
 retinitis pigmentosa < genetic condition
 keratoconus > cornea
 Fuchs' dystrophy > cornea
 dry eye, dry eye syndrome, keratoconjunctivitis sicca, sicca symptoms, ocular surface disease
 blepharitis, meibomian gland dysfunction > eyelid
 thyroid eye disease, exophthalmos, proptosis, endocrine orbitopathy, graves' ophthalmopathy, graves' orbitopathy
 squint, strabismus, esotropia, exotropia
 amblyopia, lazy eye
 pterygium, pinguecula
 ectropion > eyelid
 entropion > eyelid
refractive error > vision, eye
 myopia, short sighted, nearsighted, short sightedness, nearsightedness, myopic
 hypermetropia, hyperopia, long sighted, farsighted
 astigmatism
 presbyopia
visual impairment, sight impaired, partially sighted, blindness, registered blind, legally blind, low vision, ?blind, visually impaired, poor eyesight > vision, eye
colour blindness, colour blind > vision
# condition, major-event < eye disease
retinal detachment, detached retina, retinal tear, retinal break, retinal hole > retina
acute angle-closure glaucoma, angle closure, acute glaucoma, narrow angle glaucoma, closed angle glaucoma < glaucoma
retinal vein occlusion, crvo, brvo, retinal vein thrombosis < occlusion, thrombotic event > retina
retinal artery occlusion, crao < occlusion, thrombotic event > retina
vitreous haemorrhage < bleeding
uveitis, iritis, iridocyclitis, chorioretinitis, uveitic < extraintestinal manifestation, extra-articular manifestation
 retinitis
scleritis < extraintestinal manifestation, extra-articular manifestation
endophthalmitis < infection
orbital cellulitis, periorbital cellulitis, preseptal cellulitis < infection
# condition, self-limiting < eye disease
conjunctivitis, pink eye, sticky eye, eye infection, pinkeye
 allergic conjunctivitis < allergy
keratitis > cornea
corneal abrasion < injury > cornea
episcleritis < extraintestinal manifestation, extra-articular manifestation
stye, hordeolum > eyelid
chalazion, meibomian cyst > eyelid
subconjunctival haemorrhage < bleeding
posterior vitreous detachment
dacryocystitis < infection
eye injury, hyphaema, globe rupture < injury
# finding
papilloedema, disc swelling, optic disc swelling, optic disc oedema, swollen discs > optic nerve, raised intracranial pressure
ptosis, droopy eyelid > eyelid
pupil reaction, perrla, perrl, rapd, pearla, pupillary reflex, light reflex, isocoric > pupil
drusen > macular degeneration, retina
cotton wool spots, microaneurysms, retinal haemorrhage > retinopathy, retina
cup-to-disc ratio, cup disc ratio, disc cupping, cupped disc, optic disc cupping, c/d ratio > glaucoma
red reflex > eye
anisocoria, unequal pupils > pupil
miosis, pinpoint pupils, constricted pupils > pupil
mydriasis, dilated pupils > pupil
eye movements, extraocular movements, eomi, ocular motility, ophthalmoplegia, gaze palsy > eye
# test
eye test, eye exam, eye examination, sight test, eye check, vision test, ophthalmological examination, ophthalmic examination, vision screening, vision check, ?eyes checked, ?eyes tested < investigation > eye
 visual acuity, snellen, logmar, VA #, bcva, visus, ?acuity > vision
 intraocular pressure, iop, eye pressure, tonometry, ?pressure in the eye > glaucoma
 visual field test, visual fields, perimetry, humphrey visual field > glaucoma, vision
 fundoscopy, ophthalmoscopy, fundi, dilated eye exam, funduscopy, fundus examination, fundus exam, ocular fundus, retinal exam, dilated fundus, fundoscopic, funduscopic > retina, retinopathy, papilloedema
 slit lamp
 optical coherence tomography, oct scan, macular oct, oct macula, rnfl > retina, macular degeneration, maculopathy
 fluorescein angiography > retina
 Amsler grid, amsler > macular degeneration
 colour vision test, ishihara
 Schirmer test, schirmer > dry eye
# procedure
eye surgery, eye operation < surgery > eye
 cataract surgery, phacoemulsification, phaco, cataract extraction, cataract operation, lens implant, intraocular lens, iol, pseudophakia, cataract removal, cataracts removed, cataracts done, pseudophakic, ce/iol, lens replacement > cataract
 trabeculectomy > glaucoma
 iridotomy, yag pi > glaucoma, narrow angles
 laser trabeculoplasty, trabeculoplasty, selective laser trabeculoplasty > glaucoma
 vitrectomy, scleral buckle > retina, retinal detachment
 laser eye surgery, lasik, prk
 retinal laser, photocoagulation, panretinal photocoagulation, laser coagulation, prp laser > retina, diabetic retinopathy
 blepharoplasty > eyelid
 YAG capsulotomy, capsulotomy
 squint surgery, strabismus surgery > squint
 enucleation
intravitreal injection, eye injection, intravitreal, ivom > retina, wet macular degeneration, maculopathy
# device
glasses, spectacles, eyeglasses, varifocals, bifocals, corrective lenses, ?specs > vision, eye
contact lenses, contact lens > vision
# condition, long-term < eye disease
optic neuropathy, optic atrophy, naion > optic nerve
posterior capsule opacification > cataract surgery
choroidal naevus > retina
Charles Bonnet syndrome > visual impairment
blocked tear duct, nasolacrimal duct obstruction
narrow angles, narrow anterior chamber angle, occludable angles, shallow anterior chamber > glaucoma
# symptom
metamorphopsia, distorted vision < visual disturbance
night blindness < visual disturbance
# condition, major-event
corneal ulcer, microbial keratitis, bacterial keratitis, dendritic ulcer < keratitis
`;
