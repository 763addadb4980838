export const HAEMATOLOGY = `
# condition
anaemia, anaemic, low haemoglobin, low hb, low blood count > haemoglobin = too few red blood cells
 iron deficiency anaemia, IDA < iron deficiency = anaemia from low iron
 microcytic anaemia
 macrocytic anaemia, megaloblastic anaemia
 normocytic anaemia
 anaemia of chronic disease, renal anaemia
 haemolytic anaemia, aiha, autoimmune haemolytic anaemia
iron deficiency, low iron, iron deficient, low ferritin, iron def > ferritin = low iron
thrombocytopenia, low platelets, thrombocytopenic > platelets = low platelets
neutropenia, neutropenic, agranulocytosis > neutrophils = too few infection-fighting blood cells
pancytopenia, cytopenia, myelosuppression, bone marrow suppression > full blood count
# condition, long-term
pernicious anaemia < anaemia, vitamin b12 deficiency, autoimmune disease
aplastic anaemia < anaemia > bone marrow
haemoglobinopathy < genetic condition
 sickle cell disease, sickle cell anaemia, sickle cell, hbss, hbsc
 sickle cell trait, sickle trait
 thalassaemia, beta thalassaemia, alpha thalassaemia
 thalassaemia trait, thalassaemia minor
G6PD deficiency, g6pd, favism < genetic condition
hereditary spherocytosis, spherocytosis < genetic condition
bleeding disorder, coagulopathy, bleeding tendency, ?clotting disorder > clotting screen
 haemophilia, factor viii deficiency, factor ix deficiency < genetic condition
 von Willebrand disease, von willebrand, vwd
 immune thrombocytopenia, itp, idiopathic thrombocytopenic purpura < thrombocytopenia
thrombophilia, clotting disorder, hypercoagulable, clotting tendency < clot risk factor > blood clot
 factor V Leiden, factor 5 leiden, fvl < genetic condition
 prothrombin gene mutation
 protein C deficiency
 protein S deficiency
 antithrombin deficiency
 antiphospholipid syndrome, apls, hughes syndrome < autoimmune disease
myeloproliferative neoplasm, mpn, myeloproliferative disorder < blood cancer
 polycythaemia vera, polycythaemia rubra vera
 essential thrombocythaemia, essential thrombocytosis
 myelofibrosis
myelodysplastic syndrome, mds, myelodysplasia < blood cancer
monoclonal gammopathy, mgus > paraprotein
asplenia, hyposplenism, asplenic, no spleen > spleen
paroxysmal nocturnal haemoglobinuria, pnh
hereditary haemorrhagic telangiectasia, hht < genetic condition
# condition, major-event
sickle cell crisis, vaso occlusive crisis, acute chest syndrome > sickle cell disease
disseminated intravascular coagulation, dic
thrombotic thrombocytopenic purpura < thrombocytopenia
heparin-induced thrombocytopenia, HIT < thrombocytopenia, adverse drug reaction
haemophagocytic lymphohistiocytosis, hlh
transplant rejection, rejection, graft rejection, graft failure < complication > transplant
graft-versus-host disease, gvhd < complication > stem cell transplant
post-transplant lymphoproliferative disorder, ptld
agranulocytosis < neutropenia
# finding
polycythaemia, erythrocytosis > haemoglobin
thrombocytosis > platelets
leukocytosis, neutrophilia > white cell count
leukopenia > white cell count
lymphocytosis > lymphocytes
lymphopenia > lymphocytes
eosinophilia > eosinophils
macrocytosis, macrocytic > mean cell volume
microcytosis, microcytic > mean cell volume
haemolysis
blast cells, blasts > blood film
# procedure
blood transfusion, transfusion, transfused, packed red cells, packed red blood cells, prbc, units of blood, units of red cells, ?blood products, received blood products, given blood products, blood products given, blood products transfused
 platelet transfusion
 plasma transfusion, ffp, fresh frozen plasma, cryoprecipitate
 exchange transfusion
iron infusion, iv iron, intravenous iron > iron deficiency
venesection, therapeutic phlebotomy
plasma exchange, plasmapheresis, apheresis
transplant, transplantation, transplanted, allograft
 kidney transplant, renal transplant, renal transplantation, kidney transplantation < surgery > kidney
 liver transplant, liver transplantation, olt, ldlt < surgery > liver
 heart transplant, cardiac transplant, heart transplantation < surgery > heart
 lung transplant, lung transplantation < surgery > lung
 pancreas transplant < surgery > pancreas
 corneal transplant, corneal graft, keratoplasty < eye surgery > cornea
 stem cell transplant, bone marrow transplant, hsct, bmt, asct, stem cell transplantation, allo sct, auto sct, sct > bone marrow
# topic
transplant donor, donor, living donor, deceased donor > transplant
tissue typing, hla > transplant
`;
