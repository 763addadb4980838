/** Separate medicines that are given together under one name: names | ingredients. */
export const REGIMENS = `
FOLFOX, mFOLFOX6, FOLFOX4, FOLFOX6, mFOLFOX | fluorouracil, oxaliplatin, folinic acid
FOLFIRI | fluorouracil, irinotecan, folinic acid
FOLFIRINOX, FOLFOXIRI, mFOLFIRINOX, NALIRIFOX | fluorouracil, irinotecan, oxaliplatin, folinic acid
CAPOX, XELOX, CAPEOX | capecitabine, oxaliplatin
CAPIRI, XELIRI | capecitabine, irinotecan
de Gramont, LV5FU2 | fluorouracil, folinic acid
FLOT | fluorouracil, folinic acid, oxaliplatin, docetaxel
GemCis, CisGem | gemcitabine, cisplatin
GemCarbo | gemcitabine, carboplatin
GemOx | gemcitabine, oxaliplatin
GemCap | gemcitabine, capecitabine
CarboTaxol, Carbo-Taxol | carboplatin, paclitaxel
CAPTEM | capecitabine, temozolomide
MVAC, ddMVAC | methotrexate, vinblastine, doxorubicin, cisplatin
BEP?, BEP chemotherapy, PEB chemotherapy | bleomycin, etoposide, cisplatin
FEC?, FEC chemotherapy, FEC100, FEC75 | fluorouracil, epirubicin, cyclophosphamide
FEC-T, FEC-D | fluorouracil, epirubicin, cyclophosphamide, docetaxel
EC chemotherapy, EC90, ddEC | epirubicin, cyclophosphamide
AC chemotherapy, ddAC | doxorubicin, cyclophosphamide
AC-T | doxorubicin, cyclophosphamide, paclitaxel
TC chemotherapy | docetaxel, cyclophosphamide
TCHP, TCbHP | docetaxel, carboplatin, trastuzumab, pertuzumab
PCV chemotherapy | procarbazine, lomustine, vincristine
CHOP?, CHOP chemotherapy | cyclophosphamide, doxorubicin, vincristine, prednisolone
R-CHOP, RCHOP, R-miniCHOP, R-mini-CHOP | rituximab, cyclophosphamide, doxorubicin, vincristine, prednisolone
CHOEP | cyclophosphamide, doxorubicin, vincristine, etoposide, prednisolone
Pola-R-CHP | polatuzumab vedotin, rituximab, cyclophosphamide, doxorubicin, prednisolone
R-CVP | rituximab, cyclophosphamide, vincristine, prednisolone
R-EPOCH, EPOCH-R, DA-EPOCH-R | rituximab, etoposide, prednisolone, vincristine, cyclophosphamide, doxorubicin
DHAP | dexamethasone, cytarabine, cisplatin
R-DHAP | rituximab, dexamethasone, cytarabine, cisplatin
ESHAP | etoposide, methylprednisolone, cytarabine, cisplatin
R-ICE, ICE-R | rituximab, ifosfamide, carboplatin, etoposide
R-GDP | rituximab, gemcitabine, dexamethasone, cisplatin
R-GemOx | rituximab, gemcitabine, oxaliplatin
R-Benda | rituximab, bendamustine
FCR chemotherapy | fludarabine, cyclophosphamide, rituximab
ABVD | doxorubicin, bleomycin, vinblastine, dacarbazine
BEACOPP, eBEACOPP, escBEACOPP | bleomycin, etoposide, doxorubicin, cyclophosphamide, vincristine, procarbazine, prednisolone
BEAM conditioning, BEAM chemotherapy | carmustine, etoposide, cytarabine, melphalan
hyper-CVAD | cyclophosphamide, vincristine, doxorubicin, dexamethasone
FLAG-Ida, Ida-FLAG | fludarabine, cytarabine, filgrastim, idarubicin
7+3 induction, 3+7 induction, 7+3 regimen, 7+3 chemotherapy, CPX-351 | cytarabine, daunorubicin
FluBu, Flu/Bu | fludarabine, busulfan
BuCy, Bu/Cy | busulfan, cyclophosphamide
FluMel, Flu/Mel | fludarabine, melphalan
VRd, RVd? | bortezomib, lenalidomide, dexamethasone
VTd | bortezomib, thalidomide, dexamethasone
VCd?, CyBorD | bortezomib, cyclophosphamide, dexamethasone
KRd | carfilzomib, lenalidomide, dexamethasone
Dara-Rd | daratumumab, lenalidomide, dexamethasone
Dara-Vd | daratumumab, bortezomib, dexamethasone
Dara-VTd, D-VTd, DVTd | daratumumab, bortezomib, thalidomide, dexamethasone
Dara-VRd, D-VRd, DVRd | daratumumab, bortezomib, lenalidomide, dexamethasone
HRZE, RHZE, RIPE therapy | rifampicin, isoniazid, pyrazinamide, ethambutol
amp/gent | ampicillin, gentamicin
`;
