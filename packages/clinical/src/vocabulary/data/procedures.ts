export const PROCEDURES = `
# procedure
surgery, operation, operated, surgical, surgical history, psh, ?op, ?procedure, ?theatre, ?operating room, surgically, operatively, operative treatment, ?under the knife
 laparoscopy, laparoscopic, keyhole, keyhole surgery, minimally invasive surgery, robotic surgery, laparoscopically, robot assisted, robotic assisted, da vinci, minimally invasive = keyhole surgery
 excision, excised, wide local excision, extirpation, extirpated, exstirpation, surgical removal
 resection, resected, tumour resection, tumour removal
 revision surgery, reoperation, re operation, surgical revision, operative revision, redo surgery, return to theatre, returned to theatre, second look, re exploration
 minor surgery, minor op
 day surgery, day case, outpatient surgery
 plastic surgery, cosmetic surgery, reconstructive surgery, abdominoplasty, liposuction
  flap reconstruction, flap coverage, flap surgery, myocutaneous flap, pedicled flap, radial forearm flap, fibula flap, latissimus dorsi flap
   free flap
 tracheostomy, trach, tracheotomy, tracheostoma, tracheal cannula, decannulation, decannulated, tracheostomised, tracheotomised, trache > airway
 surgical exploration, exploratory surgery, explorative surgery
anaesthesia, anaesthetic, anaesthetised, narcosis, ?put to sleep
 general anaesthetic, general anaesthesia, GA, intubation anaesthesia, tiva
 local anaesthetic, local anaesthesia, under local
 spinal anaesthetic, spinal anaesthesia, spinal block
 epidural, peridural, epidural catheter
 regional anaesthesia, regional block
 sedation, sedated, analgosedation, induced coma
intubation, intubated, endotracheal tube, extubated, extubation, ?ventilated, intubate, reintubation, reintubated, rapid sequence induction, breathing tube, orotracheal, laryngeal mask < breathing support > airway
mechanical ventilation, ventilated, ventilator, life support, breathing machine, invasive ventilation, artificial ventilation, artificial respiration, controlled ventilation, on the vent, respirator, ventilator weaning, weaning from the ventilator < breathing support > intensive care
extracorporeal membrane oxygenation, ecmo, ecls, extracorporeal life support, extracorporeal lung support < breathing support > intensive care
vasopressor support, inotropes, inotropic support, vasopressors, pressors, catecholamine therapy, catecholamine support, catecholamine requirement, catecholamine dependent, circulatory support, vasoactive support, haemodynamic support, ?blood pressure support < organ support > intensive care
cardiopulmonary resuscitation, cpr, chest compressions, rosc, defibrillation, resuscitated, defibrillated, return of spontaneous circulation, cardiac massage > cardiac arrest
intravenous fluids, iv fluids, fluid resuscitation, fluid bolus, drip, iv hydration, intravenous hydration, volume therapy, volume substitution, volume resuscitation, fluid replacement, fluid therapy, fluid substitution, infusion therapy, rehydration, rehydrated, crystalloid
drainage, drain, drained, pigtail, redon, surgical drain
desensitisation, allergen immunotherapy, allergy shots, venom immunotherapy, hyposensitisation, sublingual immunotherapy, specific immunotherapy > allergy
hyperbaric oxygen
enema
bowel preparation, bowel prep > colonoscopy
anastomosis, anastomoses, anastomosed > surgery
washout, lavage, surgical irrigation
explantation, explanted, device removal, lead extraction
prone positioning, proning, proned > intensive care
targeted temperature management, therapeutic hypothermia > cardiac arrest
patient-controlled analgesia, pca pump, pain pump > pain
venepuncture, venipuncture, blood draw, phlebotomy
# topic
preoperative assessment, pre op, preop, preoperative, pre operative, pre assessment, preoperatively, pre operatively, surgical clearance, cardiac clearance, fit for surgery, fitness for surgery, operative risk, surgical risk > surgery
postoperative period, post op, postop, postoperative, post operative, postoperatively, post operatively, postinterventional, post interventional, post procedure, pod # > surgery
perioperative period, perioperative, perioperatively, peri operative, periop, peri op, periprocedural, periinterventional > surgery, preoperative assessment, intraoperative period, postoperative period
intraoperative period, intraoperative, intraoperatively, intra operative, intra operatively, intraop, intra op > surgery
wound healing, ?wound heal, ?wound healed > wound, wound infection
nil by mouth, nbm, npo, nothing by mouth, nil per os, food abstinence
thromboprophylaxis, vte prophylaxis, dvt prophylaxis, thrombosis prophylaxis, thromboembolism prophylaxis, prophylactic anticoagulation, prophylactic dose, ?clot prevention, ?prevent clots, ?prevent blood clots > blood clot
organ support, life sustaining treatment
 breathing support, respiratory support, ventilatory support, ?help with breathing, ?help breathing, ?ventilation
bridging anticoagulation, heparin bridging, heparin bridge, perioperative anticoagulation, ?bridging
emergency surgery, emergency operation, emergent surgery, urgent surgery < surgery
premedication, premedicated, premed
vascular access, venous access
 dialysis access, ?access for dialysis > dialysis
cardiac procedure, cardiac intervention, heart intervention, ?heart procedure
# test
ASA grade, asa class, asa physical status > anaesthesia
Mallampati score, mallampati > airway
sequential organ failure assessment, sofa score, qsofa, apache ii, SOFA #, saps ii, apache score > intensive care, sepsis
central venous pressure, cvp
fraction of inspired oxygen, fio2 > oxygen therapy
fluid balance, fluid status, volume status, input and output, intake and output, fluid chart
EBL, ?estimated blood loss > surgery, bleeding
positive end-expiratory pressure, PEEP > mechanical ventilation
oxygenation index, horowitz index, p/f ratio > respiratory failure
Richmond agitation-sedation scale, rass > sedation
confusion assessment method, cam icu > delirium
intracranial pressure, icp > brain, raised intracranial pressure
Clavien-Dindo grade, clavien > surgical complication
revised cardiac risk index, rcri, euroscore, sts score > preoperative assessment
# condition, major-event
anaesthetic problem, anaesthetic complication, anaesthetic reaction, reaction to anaesthetic, problem with anaesthetic, problem with anaesthesia < complication > anaesthesia
 difficult airway, difficult intubation, failed intubation > intubation, airway
 postoperative nausea and vomiting, ponv
 anaesthetic awareness
 laryngospasm
surgical complication, postoperative complication, post op complication, operative complication, perioperative complication, intraoperative complication, procedural complication, complication of surgery, ?problems after surgery, ?complications after surgery, ?complications from surgery, ?post surgical complication, postinterventional complication < complication > surgery, ileus, haematoma, revision surgery, impaired wound healing
 anastomotic leak, anastomotic insufficiency, anastomotic leakage, anastomosis insufficiency, anastomotic dehiscence, anastomotic breakdown, suture insufficiency, staple line leak, stump insufficiency > anastomosis
 wound dehiscence, dehiscence, wound breakdown, burst abdomen, dehisced < wound healing > wound, impaired wound healing
 seroma
 bile leak, biliary leak, biloma, bilioma, bile leakage, biliary fistula > bile duct
 postoperative bleeding, postoperative haemorrhage, post op bleed, secondary haemorrhage, secondary bleeding, postoperative rebleeding < bleeding > postoperative period
 pancreatic fistula, pancreatic leak, popf < fistula > pancreas
 anastomotic stricture, anastomotic stenosis < stenosis > anastomosis
 lymphocele, lymph fistula, chyle leak, lymphatic fistula > lymph node
 bile duct injury > bile duct
line thrombosis, catheter thrombosis, port thrombosis, catheter associated thrombosis, catheter related thrombosis, picc thrombosis < blood clot, complication > central line
critical illness neuropathy, critical illness polyneuropathy, critical illness myopathy, icu acquired weakness < complication, neuropathy, peripheral neuropathy > intensive care
post-intensive care syndrome, post icu syndrome > intensive care
# device
central line, central venous catheter, cvc, hickman line, tunnelled line, central venous line, central venous access, central access, central catheter, cvl, hickman, broviac, tunnelled catheter, midline catheter < vascular access
 PICC line, picc, peripherally inserted central catheter
 implanted port, portacath, port a cath, chemo port, port catheter, port system, port implantation, port placement, port insertion, venous port, port explantation, port removal, mediport, powerport, ?port < implant
cannula, iv line, iv access, peripheral line, peripheral venous catheter, venflon, intravenous access, cannulated, indwelling venous cannula, pivc < vascular access
arterial line, art line, arterial catheter < vascular access
surgical mesh, mesh < implant
# finding
inoperable, unresectable, irresectable, non resectable > surgery
resectable, resectability, operable, operability > surgery
normal healing, healing well, healed well, well healed, primary intention, per primam, secondary intention, irritation free wound, non irritated wound, primary wound healing < wound healing > wound
impaired wound healing, wound healing disorder, wound healing disturbance, delayed wound healing, poor wound healing, non healing wound, slow to heal, ?wound problem, ?wound complication < wound healing > wound, wound infection, seroma
haemodynamic instability, haemodynamically unstable, circulatory instability, circulatory failure, circulatory insufficiency > blood pressure
haemodynamic stability, haemodynamically stable, cardiopulmonary stable, circulatory stable > blood pressure
`;
