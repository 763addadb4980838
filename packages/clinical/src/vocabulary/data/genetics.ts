export const GENETICS = `
# test
genetic test, genetic testing, gene test, genotype, genotyping, gene panel, exome sequencing, genome sequencing, genetics, ?gene, ?genetic, genetic analysis, genetic diagnostics, genetic workup, germline testing, germline test, genetic screening, genetic panel, genomic testing, genetic result, whole exome, molecular genetic, panel sequencing, ?dna testing, ?genomics, wild type, wildtype < investigation > gene mutation
 karyotype, chromosome analysis, microarray, chromosomal analysis, array cgh, karyotyping, ?chromosomes < cytogenetics > chromosomal disorder
 pharmacogenetic test, pharmacogenomics, cyp2d6, cyp2c19, dpyd, poor metaboliser, dpd testing, dpd status, ugt1a1, nudt15, cyp2c9 > dihydropyrimidine dehydrogenase deficiency
 HLA-B5701, hla b 5701, hla b57, hla b 57 01, b5701
 cytogenetics, cytogenetic, cytogenetically, FISH analysis, FISH panel, iFISH, fluorescence in situ hybridisation, chromosomal aberration, chromosomal abnormality, cytogenetic risk
  chromosomal translocation
   translocation
  chromosomal deletion, monosomy, microdeletion
   17p deletion, del17p
   5q deletion, del5q
   13q deletion, del13q
   11q deletion, del11q
  chromosome 1q gain, gain 1q, 1q gain, 1q21, amp 1q
  1p/19q codeletion, 1p/19q, 1p19q > glioma
  hyperdiploidy, hyperdiploid
  hypodiploidy, hypodiploid
  complex karyotype
molecular testing, molecular pathology, next generation sequencing, ngs, mutation analysis, molecular analysis, molecular diagnostics, molecular markers, molecular profile, molecular findings, molecular pathological, molecular workup, mutation status, mutational analysis, mutation testing, genomic profiling, liquid biopsy, ctdna, foundationone, ?molecular, ?biomarkers, ?driver mutation, ?targetable < investigation, genetic test > gene mutation
 MGMT methylation, mgmt < tumour genetics > glioma
 IDH mutation, idh, idh1, idh2, isocitrate dehydrogenase < tumour genetics > glioma
TP53, p53 < tumour genetics
FLT3 < tumour genetics > acute myeloid leukaemia
NPM1 < tumour genetics > acute myeloid leukaemia
CEBPA < tumour genetics
DNMT3A < tumour genetics
TET2 < tumour genetics
ASXL1 < tumour genetics
RUNX1 < tumour genetics
SF3B1 < tumour genetics
KMT2A < tumour genetics
PML-RARA < tumour genetics
CALR, calreticulin < tumour genetics
IGHV < tumour genetics > chronic lymphocytic leukaemia
MYD88 < tumour genetics
MYC, mycn < tumour genetics
BCL2, bcl 2 < tumour genetics
BCL6, bcl 6 < tumour genetics
PIK3CA < tumour genetics
ESR1 < tumour genetics
PTEN < tumour genetics
ROS1, ros 1 < tumour genetics
NTRK < tumour genetics
FGFR, fgfr2, fgfr3 < tumour genetics
RET alteration, ret fusion, ret mutation, ret rearrangement, ret proto oncogene < tumour genetics
MET alteration, met amplification, met exon 14, c met < tumour genetics
KIT mutation, c kit, cd117, pdgfra < tumour genetics
TERT promoter, TERT < tumour genetics
ATRX < tumour genetics
CDKN2A < tumour genetics
STK11 < tumour genetics
tumour mutational burden, tmb < tumour genetics
homologous recombination deficiency, hrd < tumour genetics
# finding
gene mutation, mutation, pathogenic variant, gene variant, genetic variant, mutated, mutant, mutational, heterozygous, homozygous, heterozygote, homozygote, gene defect, genetic defect, genetic alteration, molecular alteration, genetic change, germline variant, gene fusion, gene rearrangement, ?faulty gene, ?gene fault > genetic test
 BRCA, brca1, brca2, ?breast cancer gene > breast cancer, ovarian cancer
 PALB2
 CHEK2
 HFE mutation, hfe, c282y, h63d > haemochromatosis
 CFTR mutation, cftr, f508del > cystic fibrosis
 APOE4, apoe
variant of uncertain significance, vus > genetic test
carrier status, carrier, mutation carrier > genetic test
consanguinity, consanguineous
# condition, long-term < genetic condition
chromosomal disorder, trisomy
 Down syndrome, down's syndrome, downs syndrome, trisomy 21, t21
 Edwards syndrome, trisomy 18
 Patau syndrome, trisomy 13
 Turner syndrome
 Klinefelter syndrome, klinefelter
 DiGeorge syndrome, 22q11 deletion
 Williams syndrome
fragile X syndrome, fragile x
Prader-Willi syndrome, prader willi
Angelman syndrome
Rett syndrome
Noonan syndrome
Marfan syndrome, marfan
achondroplasia
neurofibromatosis, nf1, nf2, von recklinghausen
tuberous sclerosis
von Hippel-Lindau disease, von hippel lindau, vhl
Lynch syndrome, hnpcc, mlh1 mutation, msh2 mutation, msh6 mutation > colorectal cancer, mismatch repair
familial adenomatous polyposis, fap > colorectal cancer
Li-Fraumeni syndrome, li fraumeni
Peutz-Jeghers syndrome, peutz jeghers
Friedreich's ataxia
familial Mediterranean fever, fmf
primary ciliary dyskinesia
albinism
inborn error of metabolism, metabolic disorder
 phenylketonuria, pku
 galactosaemia
 MCAD deficiency, mcadd
 Fabry disease, fabry
 Gaucher disease, gaucher
 Tay-Sachs disease, tay sachs
 glycogen storage disease, pompe disease
 mitochondrial disease, melas
 dihydropyrimidine dehydrogenase deficiency, dpd deficiency
 mucopolysaccharidosis, hurler syndrome, hunter syndrome
 urea cycle disorder, otc deficiency
 homocystinuria
 adrenoleukodystrophy, leukodystrophy
 Niemann-Pick disease, niemann pick
Cowden syndrome
Beckwith-Wiedemann syndrome, beckwith wiedemann
Loeys-Dietz syndrome, loeys dietz
Fanconi anaemia < anaemia
Alagille syndrome
Birt-Hogg-Dube syndrome
Gorlin syndrome
Sturge-Weber syndrome, sturge weber
hereditary breast and ovarian cancer syndrome, hereditary breast and ovarian cancer, hboc > brca
TPMT deficiency, tpmt deficient, low tpmt, absent tpmt > thiopurine methyltransferase
`;
