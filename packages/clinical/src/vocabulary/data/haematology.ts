export const HAEMATOLOGY = `
# condition
iron deficiency, low iron, iron deficient, low ferritin, iron def, fe deficiency, depleted iron stores, low iron stores, sideropenia, ?lack of iron < nutritional deficiency > ferritin = low iron
blood disorder, haematological disorder, haematological disease, blood disease, ?blood condition, ?blood problem
 anaemia, anaemic, low haemoglobin, low hb, low blood count, low hgb, ?low red cells < cytopenia > haemoglobin = too few red blood cells
  iron deficiency anaemia, IDA, iron deficient anaemia, fe deficiency anaemia, fe def anaemia, sideropenic anaemia < iron deficiency > haemoglobin, ferritin = anaemia from low iron
  microcytic anaemia
  macrocytic anaemia, megaloblastic anaemia
  normocytic anaemia
  anaemia of chronic disease, renal anaemia, anaemia of inflammation, tumour anaemia
  haemolytic anaemia > haemolysis
   autoimmune haemolytic anaemia, aiha, cold agglutinin disease, evans syndrome < autoimmune disease > direct antiglobulin test
  blood loss anaemia, haemorrhagic anaemia, bleeding anaemia > bleeding
  sideroblastic anaemia
 thrombocytopenia, low platelets, thrombocytopenic, low platelet count, thrombopenia, thrombopenic < cytopenia > platelets = low platelets
 neutropenia, neutropenic, low neutrophils, low neutrophil count, granulocytopenia < cytopenia > neutrophils = too few infection-fighting blood cells
 pancytopenia, tricytopenia, bone marrow failure, marrow failure, bone marrow aplasia, bone marrow insufficiency, haematopoietic insufficiency, pancytopenic < cytopenia > full blood count, bone marrow
 cytopenia, cytopenic, bicytopenia, ?low counts, ?haematological toxicity, ?haematologic toxicity, ?haematological side effects, ?blood toxicity > full blood count
  myelosuppression, bone marrow suppression, marrow suppression, bone marrow depression, myelosuppressed > bone marrow
over-anticoagulation, supratherapeutic inr, overanticoagulation, over anticoagulated > inr
clonal haematopoiesis, ccus
methaemoglobinaemia > methaemoglobin
iron overload, transfusional haemosiderosis > ferritin
# condition, long-term
pernicious anaemia < anaemia, vitamin b12 deficiency, autoimmune disease
aplastic anaemia < anaemia > bone marrow
haemoglobinopathy < genetic condition, blood disorder
 sickle cell disease, sickle cell anaemia, sickle cell, hbss, hbsc, sickle disease, sickler
 sickle cell trait, sickle trait
 thalassaemia, beta thalassaemia, alpha thalassaemia
 thalassaemia trait, thalassaemia minor
G6PD deficiency, g6pd, favism < genetic condition
hereditary spherocytosis, spherocytosis < genetic condition
bleeding disorder, coagulopathy, bleeding tendency, ?clotting disorder, coagulation disorder, haemorrhagic diathesis, bleeding diathesis, clotting problem, clotting abnormality, ?bleeding problem, ?bleeds easily < blood disorder > clotting screen
 haemophilia, factor viii deficiency, factor ix deficiency, haemophiliac, christmas disease < genetic condition > clotting factor level
 von Willebrand disease, von willebrand, vwd > clotting factor level
 immune thrombocytopenia, itp, idiopathic thrombocytopenic purpura, immune thrombocytopenic purpura, werlhof < thrombocytopenia, autoimmune disease
 platelet function disorder, thrombocytopathy
 factor XI deficiency
 factor VII deficiency
thrombophilia, clotting disorder, hypercoagulable, clotting tendency, hypercoagulability, prothrombotic, thrombotic tendency, ?sticky blood, thrombophilic < clot risk factor, blood disorder > blood clot
 factor V Leiden, factor 5 leiden, fvl, apc resistance, activated protein c resistance < genetic condition
 prothrombin gene mutation, prothrombin mutation, g20210a, factor ii mutation
 protein C deficiency
 protein S deficiency
 antithrombin deficiency
 antiphospholipid syndrome, apls, hughes syndrome, antiphospholipid antibody syndrome, APS < autoimmune disease
myeloproliferative neoplasm, mpn, myeloproliferative disorder, myeloproliferative disease, myeloproliferative syndrome < blood cancer
 polycythaemia vera, polycythaemia rubra vera
 essential thrombocythaemia, essential thrombocytosis
 myelofibrosis, osteomyelofibrosis > bone marrow
myelodysplastic syndrome, mds, myelodysplasia, myelodysplastic neoplasm < blood cancer > bone marrow
monoclonal gammopathy, mgus < blood disorder > paraprotein
asplenia, hyposplenism, asplenic, no spleen > spleen
paroxysmal nocturnal haemoglobinuria, pnh
hereditary haemorrhagic telangiectasia, hht < genetic condition
# condition, major-event
sickle cell crisis, vaso occlusive crisis, acute chest syndrome, sickle crisis, vaso occlusive episode, VOC > sickle cell disease
disseminated intravascular coagulation, dic, consumptive coagulopathy, consumption coagulopathy
thrombotic thrombocytopenic purpura, moschcowitz < thrombocytopenia
heparin-induced thrombocytopenia, HIT < thrombocytopenia, adverse drug reaction
haemophagocytic lymphohistiocytosis, hlh, macrophage activation syndrome, haemophagocytosis
transplant rejection, rejection, graft rejection, graft failure, allograft rejection, abmr, tcmr, graft loss, transplant failure < complication > transplant, donor-specific antibodies
graft-versus-host disease, gvhd, graft versus host, graft vs host, agvhd, cgvhd, gvh < complication > stem cell transplant
post-transplant lymphoproliferative disorder, ptld < lymphoproliferative disorder, complication > transplant
agranulocytosis < neutropenia
thrombotic microangiopathy, tma, microangiopathic haemolytic anaemia
hyperviscosity syndrome, hyperviscosity, leukostasis
sinusoidal obstruction syndrome, veno occlusive disease, VOD < complication, liver disease > liver
graft dysfunction, delayed graft function, dgf, allograft dysfunction, primary non function, chronic allograft nephropathy, transplant glomerulopathy, allograft vasculopathy < complication > transplant
BK nephropathy, bk virus nephropathy, polyomavirus nephropathy, bkvan < kidney disease, viral infection, opportunistic infection > bk virus
blast crisis > chronic myeloid leukaemia
Richter transformation, richter syndrome > chronic lymphocytic leukaemia
# finding
polycythaemia, erythrocytosis, polyglobulia, high haemoglobin > haemoglobin
thrombocytosis, high platelets, raised platelets, high platelet count, thrombocythaemia > platelets
leukocytosis, neutrophilia, raised white cell count, raised wcc, high white count, elevated white count, elevated wbc, high white cell count > white cell count
leukopenia, low white count, low white cell count, low wcc, low white cells, leukocytopenia, leukopenic, leucopenia < cytopenia > white cell count
lymphocytosis > lymphocytes
lymphopenia, lymphocytopenia, lymphopenic < cytopenia > lymphocytes
eosinophilia > eosinophils
macrocytosis, macrocytic > mean cell volume
microcytosis, microcytic > mean cell volume
haemolysis, schistocytes, fragmentocytes > lactate dehydrogenase, reticulocytes
blast cells, blasts, blast count, blast percentage, myeloblasts, lymphoblasts, blast infiltration, auer rods > blood film
engraftment, engrafted, haematopoietic reconstitution, count recovery, haematological recovery > stem cell transplant
monocytosis > monocytes
left shift, bandaemia > white cell count
hyperferritinaemia > ferritin
red cell antibodies, irregular antibodies, alloantibodies, antibody screen > blood group
# procedure
blood transfusion, transfusion, transfused, packed red cells, packed red blood cells, prbc, units of blood, units of red cells, ?blood products, received blood products, given blood products, blood products given, rbc transfusion, red cell concentrate, red blood cell concentrate, erythrocyte concentrate, packed cells, unit of blood, red cell units
 platelet transfusion, platelet concentrate, thrombocyte concentrate, pool of platelets, units of platelets > platelets
 plasma transfusion, ffp, fresh frozen plasma, cryoprecipitate
 exchange transfusion
iron infusion, iv iron, intravenous iron > iron deficiency
venesection, therapeutic phlebotomy, venesected, bloodletting, blood letting, ?blood removed > haemochromatosis
plasma exchange, plasmapheresis, apheresis, plex, plasma separation, immunoadsorption
transplant, transplantation, transplanted, allograft, retransplantation
 kidney transplant, renal transplant, renal transplantation, kidney transplantation, renal allograft, kidney allograft, kidney graft, renal graft, transplant kidney, transplanted kidney, ktx, ntx, ddrt, lrrt, ddkt, ldkt, renal tx, kidney tx < surgery, kidney surgery > kidney
 liver transplant, liver transplantation, olt, ldlt, liver graft, liver allograft, oltx, hepatic transplant, transplanted liver < surgery > liver
 heart transplant, cardiac transplant, heart transplantation, htx, oht, cardiac allograft, cardiac transplantation < surgery > heart
 lung transplant, lung transplantation, lutx, lung allograft, dltx < surgery > lung
 pancreas transplant, pancreas transplantation, islet transplant < surgery > pancreas
 corneal transplant, corneal graft, keratoplasty < eye surgery > cornea
 stem cell transplant, bone marrow transplant, hsct, bmt, stem cell transplantation, sct, bone marrow transplantation, pbsct, haematopoietic cell transplant, haematopoietic cell transplantation, marrow transplant > bone marrow
  autologous stem cell transplant, autologous stem cell transplantation, autologous transplant, autologous transplantation, asct, auto sct, auto hsct, autologous sct, autologous hsct, stem cell rescue
  allogeneic stem cell transplant, allogeneic stem cell transplantation, allogeneic transplant, allogeneic transplantation, allo sct, allo hsct, allosct, allogeneic sct, allogeneic hsct
stem cell collection, stem cell harvest, stem cell apheresis, stem cell mobilisation, leukapheresis > stem cell transplant
donor lymphocyte infusion, dli > stem cell transplant
extracorporeal photopheresis, photopheresis > graft-versus-host disease
# topic
transplant donor, donor, living donor, deceased donor, living donation, cadaveric, postmortem donation, dbd, sibling donor, haploidentical > transplant
tissue typing, hla > transplant
# test
Banff grade, banff > transplant rejection
cold ischaemia time, cold ischaemic time, ischaemia time > transplant
`;
