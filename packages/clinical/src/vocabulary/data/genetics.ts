export const GENETICS = `
# test
genetic test, genetic testing, gene test, genotype, genotyping, gene panel, exome sequencing, genome sequencing, genetics, ?gene, ?genetic < investigation > gene mutation
 karyotype, chromosome analysis, microarray
 pharmacogenetic test, pharmacogenomics, cyp2d6, cyp2c19, dpyd, poor metaboliser
 HLA-B5701, hla b 5701, hla b57
molecular testing, molecular pathology, next generation sequencing, ngs, mutation analysis, cytogenetics, cytogenetic < investigation
 MGMT methylation, mgmt
 IDH mutation, idh, idh1, idh2
# finding
gene mutation, mutation, pathogenic variant, gene variant, genetic variant > genetic test
 BRCA, brca1, brca2 > breast cancer, ovarian cancer
 PALB2
 CHEK2
 HFE mutation, hfe, c282y, h63d > haemochromatosis
 CFTR mutation, cftr, f508del > cystic fibrosis
 APOE4, apoe
variant of uncertain significance, vus > genetic test
carrier status, carrier > genetic test
consanguinity, consanguineous
# condition, long-term < genetic condition
chromosomal disorder, trisomy
 Down syndrome, down's syndrome, downs syndrome, trisomy 21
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
neurofibromatosis, nf1, nf2
tuberous sclerosis
von Hippel-Lindau disease, von hippel lindau, vhl
Lynch syndrome, hnpcc > colorectal cancer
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
`;
