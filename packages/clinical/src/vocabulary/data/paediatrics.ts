export const PAEDIATRICS = `
# topic
birth history, born at, born by, ?born, perinatal history, neonatal history, neonatal course, neonatal period, term baby, term infant, ?birth > birth weight, prematurity
?neonatal problem, ?neonatal complication, ?newborn problem, ?problems at birth, ?problems after birth, ?complications of prematurity > neonatal intensive care, birth history
child development, milestones, developmental milestones, developmental check, ?development, developmental assessment, developmental history, developmental review, psychomotor development, motor development, speech development, language development, ages and stages, first words, gross motor, fine motor, bayley, griffiths scales, denver developmental, statomotor development, ?developmentally
?growth, thriving > growth centile, height, head circumference, faltering growth, short stature
infant feeding, formula fed, bottle fed, formula feeding, ?feeding, infant formula, formula milk, mixed feeding, mixed fed, bottle feeding, solids introduced, introduction of solids, starting solids, complementary feeding, ?formula, weaning onto solids, weaned onto solids, ?weaning, ?fed > breastfeeding
 hydrolysed formula, ehf, nutramigen, aptamil pepti, alimentum, althera, hypoallergenic formula
 amino acid formula, neocate, elecare, alfamino, puramino
baby check, newborn examination, nipe, well child visit, six week check, well baby visit, well child check, 6 week check, 8 week check, eight week check, newborn check, newborn exam, child health review
toilet training, potty training
puberty, pubertal, tanner stage, Tanner #, thelarche, pubarche, adrenarche, prepubertal > menarche
corrected age, corrected gestational age, adjusted age > prematurity
milk ladder, egg ladder, food reintroduction > food allergy
parental responsibility, parental consent
# test
Apgar score, apgar > birth history, childbirth
bone age > short stature
# condition, long-term
developmental delay, global developmental delay, delayed milestones, developmental disorder, delayed development, developmental retardation, gdd < neurodevelopmental disorder > child development
 speech delay, language delay, speech and language delay, delayed speech, late talker, speech development delay, developmental language disorder < speech
 motor delay, delayed walking, late walker
stammer, stutter, stammering, stuttering < speech
cerebral palsy, spastic diplegia > brain
birth defect, congenital anomaly, congenital abnormality, ?congenital, malformation, congenital defect, dysmorphism
 spina bifida, neural tube defect, myelomeningocele > spine
 cleft lip and palate, cleft lip, cleft palate
 club foot, clubfoot, talipes > foot
 hip dysplasia, ddh, developmental dysplasia of the hip, clicky hip, congenital hip dislocation, dysplastic hip > hip
 hypospadias > penis
 Hirschsprung's disease, hirschsprung > bowel
 biliary atresia > bile duct
 oesophageal atresia, tracheo oesophageal fistula > oesophagus
 gastroschisis
 exomphalos, omphalocele
 craniosynostosis > skull
 microcephaly
 pectus excavatum
 posterior urethral valves > urethra
 imperforate anus, anorectal malformation > anus
 duodenal atresia > duodenum
 malrotation > bowel
 Pierre Robin sequence
 polydactyly
 syndactyly
fetal alcohol spectrum disorder, fasd, fetal alcohol syndrome
bronchopulmonary dysplasia, chronic lung disease of prematurity, neonatal chronic lung disease < lung disease, neonatal problem
retinopathy of prematurity, ROP < retinopathy, neonatal problem
short stature, growth delay, small stature > height
macrocephaly > head circumference
developmental regression > child development
periventricular leukomalacia > brain
severe combined immunodeficiency, scid < immunodeficiency
food protein-induced enterocolitis, fpies < food allergy
# condition, major-event
prematurity, preterm, born prematurely, premature baby, premature birth, born early, ?premature, premature infant, ex preterm, ex prem, preemie, ex premature > birth history
low birth weight, lbw, vlbw, elbw > birth weight
neonatal respiratory distress syndrome, respiratory distress syndrome, hyaline membrane disease, surfactant deficiency, RDS < neonatal problem
necrotising enterocolitis, ?nec < neonatal problem > bowel
meconium aspiration < neonatal problem
neonatal abstinence syndrome < neonatal problem
pyloric stenosis < stenosis > stomach
Kawasaki disease, kawasaki < vasculitis
Henoch-Schonlein purpura, hsp, iga vasculitis < vasculitis
Perthes disease, perthes > hip
slipped upper femoral epiphysis, sufe, scfe > hip
brief resolved unexplained event, brue, alte, apparent life threatening event
sudden infant death, sids, cot death
infantile spasms, west syndrome < epilepsy
neonatal sepsis < sepsis, neonatal problem
neonatal hypoglycaemia < hypoglycaemia, neonatal problem
intraventricular haemorrhage, ivh < intracranial haemorrhage
kernicterus > neonatal jaundice
birth asphyxia, perinatal asphyxia < neonatal problem > birth history
multisystem inflammatory syndrome, pims ts, mis c
Reye syndrome
# condition
faltering growth, failure to thrive, ftt, poor weight gain, growth faltering, weight faltering, growth failure, slow weight gain, dropping centiles, crossing centiles, growth retardation, poor growth > growth centile
cow's milk protein allergy, cmpa, cow's milk allergy, milk allergy, cow's milk protein intolerance, cmpi, milk protein allergy, dairy allergy < food allergy > milk
bedwetting, enuresis, nocturnal enuresis, bed wetting, wets the bed, wetting the bed, night wetting, ?wet the bed, ?dry at night < continence
undescended testis, undescended testes, undescended testicle, cryptorchidism, maldescended testis, retractile testis > testis
tongue tie, ankyloglossia > tongue
laryngomalacia > larynx
plagiocephaly, flat head syndrome
precocious puberty > puberty
delayed puberty > puberty
Osgood-Schlatter disease, osgood schlatter > knee
Sever's disease > heel
school refusal, school avoidance > education
# condition, self-limiting
neonatal jaundice, newborn jaundice, neonatal hyperbilirubinaemia, physiological jaundice, breast milk jaundice, icterus neonatorum < jaundice, neonatal problem > bilirubin
infantile colic, colic
teething
nappy rash, diaper rash, napkin dermatitis, diaper dermatitis < rash
cradle cap
viral wheeze, viral induced wheeze, obstructive bronchitis, wheezy bronchitis, preschool wheeze < wheeze
hand foot and mouth disease, hand foot and mouth, hfmd < viral infection, childhood illness
slapped cheek, fifth disease, parvovirus < viral infection, childhood illness
roseola, exanthema subitum, three day fever < viral infection, childhood illness
scarlet fever, scarlatina < bacterial infection, childhood illness
mesenteric adenitis
transient synovitis, irritable hip > hip
pulled elbow, nursemaid's elbow < injury > elbow
growing pains
breath-holding spell, breath holding
night terrors < sleep disorder
transient tachypnoea of the newborn, ttn < neonatal problem
erythema toxicum < rash
cephalohaematoma, caput succedaneum
umbilical granuloma
toddler's diarrhoea < diarrhoea
labial adhesions
in-toeing, toe walking > gait
# symptom
poor feeding, not feeding, feeding difficulty, reduced feeding, feeding problem, refusing feeds, off feeds, feeding poorly, food refusal > infant feeding
fussy eating, picky eating, picky eater
tantrums < behaviour
inconsolable crying, high pitched cry
# finding
fontanelle, fontanel
wet nappies, wet diapers, wet nappy, wet diaper > urine output
innocent murmur, flow murmur < heart murmur
sacral dimple
hip examination, barlow test, ortolani > hip dysplasia, hip
# procedure
frenotomy, tongue tie division > tongue tie
# device
Pavlik harness > hip dysplasia
`;
