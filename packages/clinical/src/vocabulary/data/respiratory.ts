export const RESPIRATORY = `
# condition, long-term
lung disease, respiratory disease, lung problem, lung condition, chest problem > lung
 asthma, asthmatic, reactive airway disease > peak flow
  occupational asthma
  exercise-induced asthma
  aspirin-sensitive asthma, samter's triad, aspirin exacerbated respiratory disease
  eosinophilic asthma
  cough-variant asthma
 COPD, chronic obstructive pulmonary disease, coad, chronic obstructive airways disease > spirometry = a long-term lung condition
  emphysema
  chronic bronchitis
 bronchiectasis
 cystic fibrosis, CF < genetic condition
 interstitial lung disease, ild = scarring of the lungs
  pulmonary fibrosis, ipf, idiopathic pulmonary fibrosis, lung fibrosis
  hypersensitivity pneumonitis, extrinsic allergic alveolitis, farmer's lung, bird fancier's lung
  pneumoconiosis, silicosis
  asbestosis > asbestos
  organising pneumonia, cryptogenic organising pneumonia
  non-specific interstitial pneumonia, nsip
 pleural plaques > asbestos
 alpha-1 antitrypsin deficiency, a1at deficiency < genetic condition
 allergic bronchopulmonary aspergillosis, abpa
 bronchiolitis obliterans
 lymphangioleiomyomatosis
sleep apnoea, osa, obstructive sleep apnoea, osahs > cpap, sleep study = pauses in breathing during sleep
 central sleep apnoea, cheyne stokes
obesity hypoventilation syndrome, obesity hypoventilation
tracheomalacia > trachea
tracheal stenosis, subglottic stenosis > trachea
vocal cord dysfunction, inducible laryngeal obstruction > larynx
diaphragm paralysis, phrenic nerve palsy > diaphragm
# condition, major-event
pneumothorax, collapsed lung < lung disease = a collapsed lung
 tension pneumothorax
haemothorax < lung disease
pleural effusion, fluid around the lung < lung disease = fluid around the lung
empyema < infection > pleura
respiratory failure, t1rf, t2rf < lung disease
acute respiratory distress syndrome, ards < lung disease
respiratory arrest
pneumonitis < lung disease
lung abscess < abscess > lung
pneumomediastinum > mediastinum
pulmonary contusion < injury > lung
pulmonary haemorrhage < bleeding > lung
fat embolism
airway obstruction, airway compromise, compromised airway, threatened airway > airway
respiratory depression
severe asthma attack, acute severe asthma, life threatening asthma, near fatal asthma, severe asthma exacerbation, status asthmaticus < asthma attack
# condition, self-limiting
respiratory infection, respiratory tract infection, rti < infection
 chest infection, lower respiratory tract infection, lrti, lung infection > lung
  pneumonia, CAP, community acquired pneumonia, bronchopneumonia = a lung infection
   hospital-acquired pneumonia, HAP, ventilator associated pneumonia
   aspiration pneumonia
   pneumocystis pneumonia, pjp, pneumocystis
   Legionnaires' disease, legionella
  bronchitis, acute bronchitis
  bronchiolitis
 upper respiratory tract infection, urti, uri, upper respiratory infection, common cold, head cold, ?cold = a cold
 influenza, flu
 COVID-19, covid, covid19, coronavirus, sars cov 2
 whooping cough, pertussis
 croup, laryngotracheobronchitis
asthma attack, asthma exacerbation, acute asthma, exacerbation of asthma, asthma flare, status asthmaticus < flare > asthma
COPD exacerbation, aecopd, iecopd, ecopd, exacerbation of copd, copd flare < flare > copd
costochondritis, tietze syndrome
hyperventilation, dysfunctional breathing
# finding
lung nodule, pulmonary nodule, spot on the lung, shadow on the lung < nodule > lung
consolidation, infiltrate > pneumonia
atelectasis > lung
ground-glass opacity, ground glass > lung
hyperinflation > lung
room air, on air, on RA > oxygen saturation
respiratory distress, work of breathing, accessory muscle use, intercostal recession, retractions
apnoea, apnoeic
airflow obstruction, obstructive pattern > spirometry
restrictive pattern > spirometry
bronchodilator reversibility, reversibility > spirometry
hilar lymphadenopathy, mediastinal lymphadenopathy < lymphadenopathy > chest
honeycombing > pulmonary fibrosis
cavitation, cavitating lesion > lung
subcutaneous emphysema, surgical emphysema
dullness to percussion
# test
lung function test, lung function, pft, pulmonary function test, pulmonary function, breathing test, respiratory function, respiratory function test, ?lung capacity < investigation > lung
 spirometry
  FEV1, forced expiratory volume
  FVC, forced vital capacity
  FEV1/FVC, fev1/fvc ratio
 gas transfer, dlco, tlco, diffusing capacity
 exhaled nitric oxide, feno > asthma
 total lung capacity, lung volumes, plethysmography
 bronchial challenge test, methacholine challenge > asthma
sleep study, polysomnography, polysomnogram, overnight oximetry < investigation > sleep apnoea
apnoea-hypopnoea index, ahi > sleep apnoea
Epworth score, epworth, stop bang > sleep apnoea
MRC dyspnoea scale, mrc, mmrc > breathlessness
asthma control test, act score > asthma
COPD assessment test, cat score > copd
CURB-65, curb65, crb 65, crb65 > pneumonia
six-minute walk test, 6mwt, 6 minute walk
bronchoalveolar lavage, BAL > bronchoscopy
# procedure
bronchoscopy, ebus, bronchoalveolar lavage < endoscopy > lung
lung surgery, thoracotomy, vats, thoracoscopy < surgery > lung
 lobectomy, wedge resection
 pneumonectomy
 pleurodesis, pleurectomy
chest drain, chest tube, thoracostomy > pleura
thoracentesis, pleural tap, pleural aspiration > pleural effusion
pulmonary rehabilitation, pulmonary rehab < rehabilitation
oxygen therapy, oxygen, supplemental oxygen, nasal cannula, high flow oxygen
 home oxygen, ltot, long term oxygen therapy, oxygen concentrator, ambulatory oxygen
non-invasive ventilation, niv, bipap
inhaler technique
high-flow oxygen, hfnc, hfno, optiflow, high flow nasal cannula > oxygen therapy
# device
CPAP, continuous positive airway pressure, apap > sleep apnoea
spacer, aerochamber, volumatic
nebuliser, neb, nebulised
mandibular advancement device > sleep apnoea
`;
