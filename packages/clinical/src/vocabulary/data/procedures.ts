export const PROCEDURES = `
# procedure
surgery, operation, operated, surgical, surgical history, psh, ?op, ?procedure, ?theatre, ?operating room
 laparoscopy, laparoscopic, keyhole, keyhole surgery, minimally invasive surgery, robotic surgery = keyhole surgery
 excision, excised, wide local excision
 resection, resected
 revision surgery, reoperation
 minor surgery, minor op
 day surgery, day case
 plastic surgery, cosmetic surgery, reconstructive surgery, abdominoplasty, liposuction
 tracheostomy, trach, tracheotomy > airway
anaesthesia, anaesthetic
 general anaesthetic, general anaesthesia, GA
 local anaesthetic, local anaesthesia
 spinal anaesthetic, spinal anaesthesia, spinal block
 epidural
 regional anaesthesia, regional block
 sedation, sedated
intubation, intubated, endotracheal tube, extubated, extubation, ?ventilated > airway
mechanical ventilation, ventilated, ventilator, life support, breathing machine, invasive ventilation > intensive care
extracorporeal membrane oxygenation, ecmo > intensive care
vasopressor support, inotropes, inotropic support, vasopressors, pressors > intensive care
cardiopulmonary resuscitation, cpr, chest compressions, rosc, defibrillation, resuscitated > cardiac arrest
intravenous fluids, iv fluids, fluid resuscitation, fluid bolus, drip
drainage, drain, drained
desensitisation, allergen immunotherapy, allergy shots, venom immunotherapy > allergy
hyperbaric oxygen
enema
bowel preparation, bowel prep > colonoscopy
# topic
preoperative assessment, pre op, preop, preoperative, pre operative, pre assessment > surgery
postoperative period, post op, postop, postoperative, post operative > surgery
nil by mouth, nbm, npo
thromboprophylaxis, vte prophylaxis, dvt prophylaxis
# test
ASA grade, asa class, asa physical status > anaesthesia
Mallampati score, mallampati > airway
sequential organ failure assessment, sofa score, qsofa, apache ii > intensive care
central venous pressure, cvp
fraction of inspired oxygen, fio2
fluid balance
# condition, major-event
anaesthetic problem, anaesthetic complication, anaesthetic reaction, reaction to anaesthetic, problem with anaesthetic, problem with anaesthesia < complication > anaesthesia
 difficult airway, difficult intubation, failed intubation > intubation
 postoperative nausea and vomiting, ponv
 anaesthetic awareness
 laryngospasm
surgical complication, postoperative complication, post op complication < complication > surgery
 anastomotic leak
 wound dehiscence, dehiscence
 seroma
 bile leak
# device
central line, central venous catheter, cvc, hickman line, tunnelled line
 PICC line, picc
 implanted port, portacath, port a cath, chemo port < implant
cannula, iv line, iv access
arterial line
surgical mesh, mesh < implant
`;
