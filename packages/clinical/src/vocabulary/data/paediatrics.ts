export const PAEDIATRICS = `
# topic
birth history, born at, born by, ?born, perinatal history > birth weight, prematurity
child development, milestones, developmental milestones, developmental check, ?development
infant feeding, formula fed, bottle fed, formula feeding, ?feeding
baby check, newborn examination, nipe, well child visit, six week check
toilet training, potty training
puberty, pubertal, tanner stage
# test
Apgar score, apgar > birth history
bone age
# condition, long-term
developmental delay, global developmental delay, delayed milestones > child development
 speech delay, language delay, speech and language delay
 motor delay
stammer, stutter, stammering, stuttering
cerebral palsy
birth defect, congenital anomaly, congenital abnormality, ?congenital
 spina bifida, neural tube defect, myelomeningocele
 cleft lip and palate, cleft lip, cleft palate
 club foot, clubfoot, talipes > foot
 hip dysplasia, ddh, developmental dysplasia of the hip > hip
 hypospadias > penis
 Hirschsprung's disease, hirschsprung > bowel
 biliary atresia > bile duct
 oesophageal atresia, tracheo oesophageal fistula > oesophagus
 gastroschisis, exomphalos
 craniosynostosis > skull
 microcephaly
 pectus excavatum
 posterior urethral valves > urethra
 imperforate anus, anorectal malformation > anus
 duodenal atresia > duodenum
 malrotation > bowel
 Pierre Robin sequence
 polydactyly, syndactyly
fetal alcohol spectrum disorder, fasd, fetal alcohol syndrome
bronchopulmonary dysplasia, chronic lung disease of prematurity < lung disease
retinopathy of prematurity < retinopathy
short stature > height
macrocephaly > head circumference
developmental regression > child development
periventricular leukomalacia > brain
severe combined immunodeficiency, scid < immunodeficiency
food protein-induced enterocolitis, fpies < food allergy
# condition, major-event
prematurity, preterm, born prematurely, premature baby, premature birth, born early, ?premature
low birth weight > birth weight
neonatal respiratory distress syndrome, respiratory distress syndrome
necrotising enterocolitis
meconium aspiration, meconium
neonatal abstinence syndrome
pyloric stenosis, pyloromyotomy > stomach
Kawasaki disease, kawasaki < vasculitis
Henoch-Schonlein purpura, hsp, iga vasculitis < vasculitis
Perthes disease, perthes > hip
slipped upper femoral epiphysis, sufe, scfe > hip
brief resolved unexplained event, brue
sudden infant death, sids, cot death
infantile spasms, west syndrome < epilepsy
neonatal sepsis < sepsis
neonatal hypoglycaemia < hypoglycaemia
intraventricular haemorrhage, ivh < intracranial haemorrhage
kernicterus > neonatal jaundice
birth asphyxia > birth history
multisystem inflammatory syndrome, pims ts, mis c
Reye syndrome
# condition
faltering growth, failure to thrive, ftt, poor weight gain > growth centile
cow's milk protein allergy, cmpa, cow's milk allergy, milk allergy < food allergy > milk
bedwetting, enuresis, nocturnal enuresis, bed wetting
undescended testis, undescended testes, undescended testicle, cryptorchidism > testis
tongue tie, ankyloglossia > tongue
laryngomalacia > larynx
plagiocephaly
precocious puberty > puberty
delayed puberty > puberty
Osgood-Schlatter disease, osgood schlatter > knee
Sever's disease > heel
school refusal, school avoidance
# condition, self-limiting
neonatal jaundice, newborn jaundice < jaundice
infantile colic, colic
teething
nappy rash, diaper rash < rash
cradle cap
viral wheeze, viral induced wheeze < wheeze
hand foot and mouth disease, hand foot and mouth, hfmd < viral infection
slapped cheek, fifth disease, parvovirus < viral infection
roseola < viral infection
scarlet fever, scarlatina < bacterial infection
mesenteric adenitis
transient synovitis, irritable hip > hip
pulled elbow, nursemaid's elbow < injury > elbow
growing pains
breath-holding spell, breath holding
night terrors
transient tachypnoea of the newborn, ttn
erythema toxicum < rash
cephalohaematoma, caput succedaneum
umbilical granuloma
toddler's diarrhoea < diarrhoea
labial adhesions
in-toeing, toe walking > gait
# symptom
poor feeding, not feeding, feeding difficulty, reduced feeding > infant feeding
fussy eating, picky eating, picky eater
tantrums
inconsolable crying, high pitched cry
# finding
fontanelle
wet nappies, wet diapers > urine output
innocent murmur, flow murmur < heart murmur
sacral dimple
hip examination, barlow test, ortolani > hip dysplasia
# procedure
frenotomy, tongue tie division > tongue tie
# device
Pavlik harness > hip dysplasia
`;
