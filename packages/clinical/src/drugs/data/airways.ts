export const AIRWAYS = `
# inhaler, puffer, inhaled therapy | | asthma, copd
# bronchodilator | | asthma, copd
theophylline, Uniphyllin, Nuelin, Theo-24
aminophylline, Phyllocontin
# short-acting beta agonist, saba?, reliever inhaler, blue inhaler, rescue inhaler, reliever, relief inhaler, emergency inhaler | inhaler, bronchodilator
salbutamol, albuterol, Ventolin, Salamol, ProAir, Proventil, Airomir, Sultanol, Asmol, Bronchospray, Ventoline, Respigen, SalAir, Zempreon, Salbulin, Gerivent | | wheeze
terbutaline, Bricanyl
levalbuterol, levosalbutamol, Xopenex
fenoterol, Berotec
# long-acting beta agonist, laba | inhaler, bronchodilator
salmeterol, Serevent
formoterol, eformoterol, Oxis, Foradil, Atimos
indacaterol, Onbrez
olodaterol, Striverdi
vilanterol
arformoterol, Brovana
# antimuscarinic inhaler | inhaler, bronchodilator
ipratropium, Atrovent
# long-acting muscarinic antagonist, lama? | antimuscarinic inhaler
tiotropium, Spiriva, Braltus, Tiogiva, Acopair, Srivasso
umeclidinium, Incruse
aclidinium, Eklira, Tudorza
glycopyrronium, glycopyrrolate, Seebri, Robinul, Sialanar, Cuvposa | | drooling
revefenacin, Yupelri
# inhaled corticosteroid, inhaled steroid, steroid inhaler, preventer inhaler, brown inhaler, preventer, ics?, inhaled glucocorticoid | inhaler, corticosteroid
beclometasone, beclomethasone, Clenil, Qvar, Soprobec, Kelhale, Becotide, Junik, Ventolair, Beclazone
budesonide, Pulmicort, Entocort, Budenofalk, Cortiment, Uceris, Jorveza, Tarpeyo, Kinpeygo, Eohilia
fluticasone, fluticasone propionate, fluticasone furoate, Flixotide, Flovent, Arnuity, Floair, ArmonAir
ciclesonide, Alvesco
# nasal steroid, steroid nasal spray, intranasal steroid, nasal corticosteroid | corticosteroid, topical preparation | allergic rhinitis
mometasone, Nasonex, Elocon, Asmanex, Novasone, Zatamil | | eczema
nasal fluticasone, fluticasone nasal spray, Flonase, Flixonase, Avamys, Xhance, Nasofan, Pirinase
nasal beclometasone, beclometasone nasal spray, Beconase, Qnasl, Alanase
nasal budesonide, budesonide nasal spray, Rhinocort, Butacort, SteroClear, Benacort
# leukotriene antagonist, ltra, leukotriene receptor antagonist, leukotriene inhibitor, leukotriene modifier | | asthma, allergic rhinitis
montelukast, Singulair
zafirlukast, Accolate
# respiratory medicine
roflumilast, Daxas, Daliresp | | copd
brensocatib, Brinsupri | | bronchiectasis
ensifentrine, Ohtuvayre | | copd
pirfenidone, Esbriet | | pulmonary fibrosis
nintedanib, Ofev | | pulmonary fibrosis
ivacaftor, Kalydeco | | cystic fibrosis
tezacaftor | | cystic fibrosis
elexacaftor | | cystic fibrosis
lumacaftor | | cystic fibrosis
caffeine citrate | | apnoea | short
poractant alfa, Curosurf, surfactant? | | | once
# mucolytic, expectorant, secretolytic | | cough
carbocisteine, Mucodyne, Exputex, Viscolex | | copd, bronchiectasis
acetylcysteine, n-acetylcysteine, nac?, Parvolex, Mucomyst, Fluimucil, acc akut, NACSYS | | paracetamol overdose
dornase alfa, Pulmozyme | | cystic fibrosis
guaifenesin, Mucinex | | | short
ambroxol, Mucosolvan | | | short
hypertonic saline, MucoClear, Nebusal, HyperSal | | bronchiectasis, cystic fibrosis
bromhexine, Bisolvon | | | short
erdosteine
# cough suppressant, antitussive, cough medicine, cough syrup | | cough | short
dextromethorphan, Delsym, Robitussin
benzonatate, Tessalon
pholcodine
noscapine, Capval
simple linctus
# decongestant | | blocked nose | short
pseudoephedrine, Sudafed
phenylephrine
xylometazoline, Otrivine, Otrivin | topical preparation
oxymetazoline, Afrin | topical preparation
naphazoline | topical preparation
# antihistamine, anti-histamine, hay fever tablet, allergy tablet, h1 blocker, h1 antagonist, allergy pill, allergy medicine, allergy medication | | allergic rhinitis, urticaria, itch
cetirizine, Zirtek, Zyrtec, Piriteze, Reactine, Razene, Zista, Cetrine, Histaclear
levocetirizine, Xyzal
loratadine, Clarityn, Claritin, Claratyne, Lorafix, Alavert
desloratadine, Neoclarityn, Clarinex, Aerius
fexofenadine, Telfast, Allegra?, Allevia, Treathay, Fexotabs, Xergic
bilastine, Ilaxten
rupatadine
acrivastine
chlorphenamine, chlorpheniramine, Piriton
diphenhydramine, Benadryl, Nytol
promethazine, Phenergan | phenothiazine, antiemetic
hydroxyzine, Atarax, Vistaril | | anxiety
clemastine, Tavegil
dimetindene, Fenistil
doxylamine, Unisom
cyproheptadine, Periactin
brompheniramine
alimemazine | phenothiazine
azelastine, Rhinolast, Astelin | topical preparation
olopatadine, Opatanol, Patanol, Pataday | eye drops
ketotifen, Zaditen, Zaditor | eye drops
`;
