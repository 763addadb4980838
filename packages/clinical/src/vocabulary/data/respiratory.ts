export const RESPIRATORY = `
# condition, long-term
lung disease, respiratory disease, lung problem, lung condition, chest problem, pulmonary disease, respiratory condition, respiratory problem, lung disorder, airway disease, airways disease, chest condition, chest trouble, lung trouble, lung damage > lung
 asthma, asthmatic, reactive airway disease > peak flow, bronchodilator reversibility, spirometry
  occupational asthma
  exercise-induced asthma
  aspirin-sensitive asthma, samter's triad, aspirin exacerbated respiratory disease
  eosinophilic asthma
  cough-variant asthma
  allergic asthma, atopic asthma < atopy
 COPD, chronic obstructive pulmonary disease, coad, chronic obstructive airways disease, chronic obstructive lung disease, chronic obstructive bronchitis, chronic airflow limitation, ?smoker's lung > spirometry, airflow obstruction = a long-term lung condition
  emphysema, emphysematous
  chronic bronchitis
 bronchiectasis, bronchiectatic, bronchiectases
 cystic fibrosis, CF, mucoviscidosis < genetic condition
 interstitial lung disease, ild, interstitial pneumonia, diffuse parenchymal lung disease, lung scarring, scarring of the lungs = scarring of the lungs
  pulmonary fibrosis, ipf, idiopathic pulmonary fibrosis, lung fibrosis, usual interstitial pneumonia, uip, fibrosing alveolitis, fibrotic lung disease < fibrosis
  hypersensitivity pneumonitis, extrinsic allergic alveolitis, farmer's lung, bird fancier's lung
  pneumoconiosis, silicosis
  asbestosis > asbestos
  organising pneumonia, cryptogenic organising pneumonia
  non-specific interstitial pneumonia, nsip
 pleural plaques > asbestos, pleura
 alpha-1 antitrypsin deficiency, a1at deficiency < genetic condition
 allergic bronchopulmonary aspergillosis, abpa
 bronchiolitis obliterans
 lymphangioleiomyomatosis
sleep apnoea, osa, obstructive sleep apnoea, osahs, sleep disordered breathing, sleep related breathing disorder, osas, sleep apnoea syndrome < sleep disorder > cpap, sleep study = pauses in breathing during sleep
 central sleep apnoea, cheyne stokes
obesity hypoventilation syndrome, obesity hypoventilation
tracheomalacia > trachea
tracheal stenosis, subglottic stenosis < stenosis > trachea
vocal cord dysfunction, inducible laryngeal obstruction > larynx
diaphragm paralysis, phrenic nerve palsy > diaphragm
# condition, major-event
pneumothorax, collapsed lung, ptx, punctured lung, seropneumothorax, hydropneumothorax, pneumothoraces < lung disease > chest, chest drain, pleura = a collapsed lung
 tension pneumothorax
haemothorax < lung disease, bleeding
pleural effusion, fluid around the lung, parapneumonic effusion, hydrothorax, ?fluid on the chest, ?fluid in the chest < lung disease, effusion > chest, chest drain, pleura = fluid around the lung
 chylothorax
 malignant pleural effusion, malignant effusion < metastatic cancer
empyema, pyothorax < infection > pleura
respiratory failure, t1rf, t2rf, respiratory insufficiency, pulmonary insufficiency, lung failure, ventilatory failure, respiratory decompensation, respiratory exhaustion, ?breathing failure < lung disease > blood gas
acute respiratory distress syndrome, ards, acute lung injury, acute lung failure < lung disease
respiratory arrest
pneumonitis, alveolitis, ?lung inflammation, ?inflamed lungs < lung disease
lung abscess < abscess > lung
pneumomediastinum > mediastinum
pulmonary contusion < injury > lung
pulmonary haemorrhage < bleeding > lung
fat embolism
airway obstruction, airway compromise, compromised airway, threatened airway < obstruction > airway
respiratory depression, bradypnoea
severe asthma attack, acute severe asthma, life threatening asthma, near fatal asthma, severe asthma exacerbation, status asthmaticus < asthma attack
# condition, self-limiting
respiratory infection, respiratory tract infection, rti, airway infection, respiratory viral infection < infection
 chest infection, lower respiratory tract infection, lrti, lung infection, pulmonary infection, bronchopulmonary infection, lower respiratory infection > lung, chest
  pneumonia, CAP, community acquired pneumonia, bronchopneumonia, pna, pneumonic, pleuropneumonia = a lung infection
   hospital-acquired pneumonia, HAP, ventilator associated pneumonia, nosocomial pneumonia, vap < hospital-acquired infection
   aspiration pneumonia
   pneumocystis pneumonia, pjp, pneumocystis, pcp pneumonia < opportunistic infection, fungal infection
   Legionnaires' disease, legionella
   atypical pneumonia, walking pneumonia
   fungal pneumonia < fungal infection
   viral pneumonia < viral infection
  bronchitis, acute bronchitis, tracheobronchitis
  bronchiolitis < viral infection
 upper respiratory tract infection, urti, uri, upper respiratory infection, common cold, head cold, ?cold, coryzal illness, nasopharyngitis, cold symptoms, a bad cold = a cold
 influenza, flu, h1n1, ?grippe < viral infection
 COVID-19, covid, covid19, coronavirus, sars cov 2, sars cov2, sarscov2, corona infection < viral infection > lateral flow test
 whooping cough, pertussis < bacterial infection, childhood illness
 croup, laryngotracheobronchitis, pseudocroup < childhood illness
asthma attack, asthma exacerbation, acute asthma, exacerbation of asthma, asthma flare, asthma flare up < flare > asthma, lung
COPD exacerbation, aecopd, iecopd, ecopd, exacerbation of copd, copd flare, exacerbated copd, copd flare up, ae copd, ie copd < flare > copd, lung
costochondritis, tietze syndrome > chest
hyperventilation, dysfunctional breathing, breathing pattern disorder, hyperventilating, hyperventilated
# finding
lung nodule, pulmonary nodule, spot on the lung, shadow on the lung, pulmonary round lesion, round focus, coin lesion, lung lesion, pulmonary lesion, nodule in the lung, ?lung spot < nodule, lesion > lung
consolidation, infiltrate, airspace disease, airspace opacity, air space shadowing > pneumonia, lung
atelectasis, atelectatic, dystelectasis, lobar collapse, atelectases, dystelectases, dystelectatic > lung
ground-glass opacity, ground glass, ggo > lung
hyperinflation, hyperinflated, air trapping, overinflation > lung
room air, on air, on RA, ambient air > oxygen saturation
respiratory distress, work of breathing, accessory muscle use, intercostal recession, retractions, increased wob, nasal flaring, grunting, tracheal tug, subcostal recession < breathing
apnoea, apnoeic < breathing
airflow obstruction, obstructive pattern, obstructive ventilatory defect, obstructive ventilation disorder, obstructive ventilatory disorder, obstructive defect, airflow limitation < obstruction > spirometry, lung
restrictive pattern, restrictive ventilatory defect, restrictive ventilation disorder, restrictive ventilatory disorder, restrictive defect > spirometry
bronchodilator reversibility, reversibility > spirometry
hilar lymphadenopathy, mediastinal lymphadenopathy < lymphadenopathy > chest
honeycombing > pulmonary fibrosis, lung
cavitation, cavitating lesion > lung
subcutaneous emphysema, surgical emphysema, skin emphysema, soft tissue emphysema
dullness to percussion
pleural thickening > pleura
mucus plugging, mucus plug, secretion retention > lung
bronchial hyperreactivity, bronchial hyperresponsiveness, airway hyperresponsiveness > asthma
# test
lung function test, lung function, pft, pulmonary function test, pulmonary function, breathing test, respiratory function, respiratory function test, ?lung capacity, lufu, ?blowing test, ?lung test < investigation > lung, airflow obstruction, restrictive pattern
 spirometry, spirometric
  FEV1, forced expiratory volume, fev 1, one second capacity
  FVC, forced vital capacity, vital capacity
  FEV1/FVC, fev1/fvc ratio, tiffeneau, fev1/vc
 gas transfer, dlco, tlco, diffusing capacity, transfer factor, diffusion capacity, kco > interstitial lung disease, pulmonary fibrosis
 exhaled nitric oxide, feno > asthma
 total lung capacity, lung volumes, plethysmography, bodyplethysmography
 bronchial challenge test, methacholine challenge > asthma
sleep study, polysomnography, polysomnogram, overnight oximetry, polygraphy, sleep test, psg, hsat < investigation > sleep apnoea
apnoea-hypopnoea index, ahi, apnoea index > sleep apnoea
Epworth score, epworth, epworth sleepiness scale, ESS #, ?sleepiness score > sleep apnoea
MRC dyspnoea scale, mrc, mmrc, ?breathlessness score, mrc grade, mrc score, mrc dyspnoea > breathlessness
asthma control test, act score, ACT #, acq, asthma control questionnaire, ?asthma score > asthma
COPD assessment test, cat score > copd
CURB-65, curb65, crb 65, crb65 > pneumonia
six-minute walk test, 6mwt, 6 minute walk, six minute walk, 6mwd, walk test, shuttle walk > exercise tolerance
bronchoalveolar lavage, BAL, bronchial lavage, bronchial washings > bronchoscopy
GOLD stage, gold grade, gold group, GOLD #, gold i, gold ii, gold iii, gold iv > copd
STOP-BANG score, stop bang > sleep apnoea
oxygen desaturation index > sleep apnoea
# procedure
bronchoscopy, ebus, bronchoscopic, bronchoscopically, endobronchial ultrasound, ?lung camera < endoscopy > lung
lung surgery, thoracotomy, vats, thoracoscopy, lung resection, thoracic surgery, lung operation, chest surgery, thoracoscopic < surgery > lung
 lobectomy, lobe resection, bilobectomy, ?lobe removed < resection
 wedge resection, atypical lung resection, sublobar resection < resection
 pneumonectomy, ?lung removed < resection
 pleurodesis, pleurectomy > pleural effusion, pneumothorax, pleura
 decortication
 bullectomy
 lung volume reduction, lvrs, endobronchial valve
chest drain, chest tube, thoracostomy, thoracic drain, thoracic drainage, chest drainage, pleural drain, pleural drainage, intercostal drain, bulau, indwelling pleural catheter, pleurx < drainage > pleura
thoracentesis, pleural tap, pleural aspiration, thoracocentesis, pleural puncture, pleurocentesis < drainage > pleural effusion, pleura
pulmonary rehabilitation, pulmonary rehab < rehabilitation > lung
oxygen therapy, oxygen, supplemental oxygen, nasal cannula, supplemental o2, o2 therapy, o2 requirement, nasal prongs, nasal specs, venturi mask, non rebreather, non rebreathe mask, on o2, venturi, oxygen insufflation, oxygen supplementation, o2 supplementation < breathing support > room air
 home oxygen, ltot, long term oxygen therapy, oxygen concentrator, ambulatory oxygen, home o2, domiciliary oxygen, long term oxygen, oxygen at home, portable oxygen, nocturnal oxygen
 high-flow oxygen, hfnc, hfno, optiflow, high flow nasal cannula, high flow therapy, nasal high flow, airvo, high flow o2, high flow nasal oxygen, ?high flow > oxygen therapy
non-invasive ventilation, niv, bipap, noninvasive ventilation, nippv, bilevel, mask ventilation, home ventilation < breathing support
inhaler technique
airway clearance, chest physiotherapy, chest physio, respiratory therapy, breathing exercises, incentive spirometry, flutter valve < physiotherapy
mediastinoscopy < endoscopy > mediastinum
# device
CPAP, continuous positive airway pressure, apap, ncpap, pap therapy, ?sleep machine, ?sleep mask < breathing support > sleep apnoea
spacer, aerochamber, volumatic
nebuliser, neb, nebulised
mandibular advancement device > sleep apnoea

# topic
?respiratory complication, ?pulmonary complication, ?chest complication > pneumonia, respiratory failure, pleural effusion, pneumothorax, atelectasis, pulmonary embolism, acute respiratory distress syndrome, pneumonitis
`;
