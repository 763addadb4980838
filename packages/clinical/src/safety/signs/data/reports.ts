/** What scans, films and laboratories report. */
export const REPORT_SIGNS = `
bleed or shift in the head: midline-shift/herniation-of-tonsils/uncal-herniation/tonsillar-herniation/effaced-cisterns | subdural/extradural/epidural/subarachnoid/intraventricular/intraparenchymal collection/blood/bleed/haematoma | acute/obstructive hydrocephalus | mass-effect ~ brain/ventricle/sulci/frontal/parietal/temporal/cerebellar | -chronic/old/resolving/resolved/smaller/stable ~ subdural
fresh infarct: acute/subacute/new/evolving .. infarct/infarction ~ mca/aca/pca/territory/cerebellar/pontine/lacunar/cortical/brain | hyperdense .. mca/artery | large-vessel/basilar/m1 occlusion
cord under pressure: compressing/compresses/indenting/indents/impinging/flattening .. cord/cauda/conus | cord/cauda ~ signal-change/oedema | -spermatic/umbilical/vocal cord
unstable spinal fracture: fracture/fractured ~ odontoid/peg/dens/c1/c2/hangman/burst/unstable | facet/atlantoaxial dislocation/subluxation
torn or large aorta: intimal/dissection flap | false lumen | intramural/retroperitoneal haematoma | aorta/aneurysm/aaa ~ 6-15 cm | aorta/aneurysm/aaa ~ 55-150 mm | aorta/aneurysm/aaa ~ leak/leaking/extravasation/tender | active extravasation | -repair/repaired/graft/evar/sac ~~ aorta/aneurysm/aaa
blocked or dying bowel: transition-point/closed-loop/pneumatosis/portal-venous-gas/coffee-bean-sign/whirl-sign | dilated .. loops | free air/gas | -closed-loop insulin/pump/system | -hybrid closed-loop
organ without blood flow: absent/no .. flow/perfusion/vascularity ~ testis/testicle/ovary/graft
pregnancy outside the womb: adnexal/tubal ring/mass ~~ hcg/pregnant/pregnancy | empty-uterus/no-intrauterine ~~ free-fluid
fluid pressing on the heart: large pericardial effusion | diastolic collapse | mediastinal shift
misplaced tube: tube/ng/ngt/line/tip ~ bronchus/misplaced/malpositioned/pleural-space | ng/ngt/nasogastric/feeding-tube ~ in .. lung
leukaemia on a film: blasts!/blast-cells/auer-rods/schistocytes/red-cell-fragments | -0-2 blasts!
infected spinal fluid: csf ~~ turbid/cloudy/purulent/polymorphs/xanthochromia/xanthochromic
infectious tuberculosis: afb/acid-fast/genexpert/xpert ~ positive/seen/detected
paraprotein found: paraprotein/m-protein/m-spike/monoclonal-band/bence-jones | -mgus/stable/unchanged ~~ paraprotein/m-protein/m-spike
chemistry panel: BMP/CMP/chloride/cl/electrolytes/lytes/anion
`;
