export const DIGESTIVE = `
# condition, long-term
gastro-oesophageal reflux disease, gord, gerd, reflux, acid reflux, gastroesophageal reflux, gastroesophageal reflux disease, gastro oesophageal reflux > oesophagus = acid reflux
Barrett's oesophagus, barrett's, barrett's metaplasia > oesophagus
achalasia > oesophagus
eosinophilic oesophagitis > oesophagus
oesophageal stricture, schatzki ring, oesophageal stenosis, peptic stricture > oesophagus
oesophageal varices, varices, variceal, ?swollen veins in the gullet > cirrhosis, oesophagus
 gastric varices, fundal varices
gastroparesis, delayed gastric emptying, gastric emptying disorder < stomach problem > stomach
bowel disease, bowel problem, bowel condition, bowel disorder, bowel trouble, intestinal disease, gut problem, gastrointestinal disease, gi disease, enteropathy, ?digestive problem > bowel
 inflammatory bowel disease, ibd, indeterminate colitis
  Crohn's disease, crohn, crohn's colitis, crohn's ileitis, regional enteritis > faecal calprotectin, ileitis
  ulcerative colitis, UC, pancolitis, colitis ulcerosa, ulcerative proctitis < colitis > faecal calprotectin
 irritable bowel syndrome, ibs, irritable bowel, spastic colon, functional bowel disorder
 coeliac disease, coeliac, coeliac sprue, gluten enteropathy, gluten sensitive enteropathy, nontropical sprue, ?sprue < autoimmune disease > gluten
 diverticular disease, diverticulosis, diverticula, ?pouches in the bowel, diverticular > colon = small pouches in the bowel wall
 microscopic colitis, collagenous colitis, lymphocytic colitis < colitis
 bile acid malabsorption, bile acid diarrhoea
 short bowel syndrome
 small intestinal bacterial overgrowth, sibo
 angiodysplasia
malabsorption, malassimilation, maldigestion > bowel
 fructose malabsorption, fructose intolerance
lactose intolerance, lactose intolerant, lactase deficiency, lactose malabsorption
liver disease, liver problem, chronic liver disease, cld, liver damage, hepatopathy, hepatic disease, liver condition, liver disorder, liver trouble, hepatic impairment, hepatic dysfunction, liver dysfunction, liver impairment, liver parenchymal damage > liver, liver function
 fatty liver, nafld, masld, hepatic steatosis, steatosis, fatty liver disease, non alcoholic fatty liver disease, steatotic liver disease, mafld, fatty infiltration of the liver, echogenic liver, ?fat in the liver, steatosis hepatis, steatotic
  steatohepatitis, NASH, MASH
 alcohol-related liver disease, alcoholic liver disease, arld, alcoholic hepatitis, alcohol associated liver disease, alcoholic steatohepatitis, alcoholic fatty liver > alcohol
 cirrhosis, cirrhotic, end stage liver disease, esld, ?liver scarring, ?scarred liver, ?scarring of the liver = scarring of the liver
  decompensated cirrhosis, decompensated liver disease, hepatic decompensation, decompensated liver cirrhosis < liver decompensation
  alcoholic cirrhosis, alcoholic liver cirrhosis, alcohol related cirrhosis, ethyltoxic cirrhosis, ethyl toxic liver cirrhosis < alcohol-related liver disease > alcohol
 liver fibrosis, hepatic fibrosis < fibrosis > liver fibrosis score
 portal hypertension, portal hypertensive, portal hypertensive gastropathy > oesophageal varices
 hepatitis, liver inflammation, ?inflamed liver = inflammation of the liver
  autoimmune hepatitis, aih < autoimmune disease
  ischaemic hepatitis, shock liver
 primary biliary cholangitis, pbc, primary biliary cirrhosis < autoimmune disease > bile duct
 primary sclerosing cholangitis, psc < extraintestinal manifestation > bile duct
 Gilbert's syndrome, gilbert's disease, meulengracht > bilirubin
 Wilson's disease < genetic condition
 Budd-Chiari syndrome, budd chiari, hepatic vein thrombosis < thrombotic event
haemochromatosis, ?too much iron < genetic condition, iron overload > ferritin, transferrin saturation
chronic pancreatitis < pancreatitis
pancreatic insufficiency, exocrine pancreatic insufficiency, PEI, pancreatic exocrine insufficiency > pancreas, faecal elastase
functional dyspepsia, non ulcer dyspepsia < indigestion > stomach
cyclical vomiting syndrome, cyclic vomiting < vomiting
cannabinoid hyperemesis < vomiting > cannabis
dumping syndrome > gastrectomy
atrophic gastritis, intestinal metaplasia < gastritis
gastric antral vascular ectasia > stomach
Zollinger-Ellison syndrome, gastrinoma > gastrin
oesophageal spasm, oesophageal dysmotility > oesophagus
sphincter of Oddi dysfunction > bile duct
Meckel's diverticulum > small bowel
radiation proctitis, radiation enteritis > radiotherapy, rectum
non-coeliac gluten sensitivity, gluten intolerance, gluten sensitivity > gluten
food intolerance
# condition
hernia, herniae > abdomen
 inguinal hernia, groin hernia > groin
 femoral hernia > groin
 umbilical hernia, paraumbilical hernia
 incisional hernia, ventral hernia, parastomal hernia, scar hernia, abdominal wall hernia < surgical complication
 hiatus hernia, hiatal hernia, axial hernia, sliding hernia, paraoesophageal hernia > stomach
 epigastric hernia
 diaphragmatic hernia > diaphragm
bowel polyp, colonic polyp, colon polyp, colorectal polyp, tubular adenoma, tubulovillous adenoma, villous adenoma, sessile serrated lesion, hyperplastic polyp, adenomatous polyp, rectal polyp, sigmoid polyp, caecal polyp, colonic adenoma, colon adenoma, colorectal adenoma, sessile polyp, pedunculated polyp, serrated adenoma, serrated polyp < polyp > colon
haemorrhoids, piles, haemorrhoid > anus = piles
anal fissure, fissure in ano > anus
anal fistula, fistula in ano, perianal fistula < fistula > anus
rectal prolapse > rectum
pilonidal sinus, pilonidal cyst, pilonidal abscess
colitis, enterocolitis, ?inflamed bowel, ?bowel inflammation < bowel disease > colon
 ischaemic colitis
proctitis, proctosigmoiditis, rectitis > rectum
oesophagitis, reflux oesophagitis > oesophagus, gastro-oesophageal reflux disease
duodenitis > duodenum
ascites, ?fluid in the abdomen, ?fluid in the tummy, ?fluid in the belly, ?abdominal fluid, ascitic < liver decompensation > liver, abdomen = fluid in the tummy
cholestasis, cholestatic > liver, bile duct
pancreatic cyst, ipmn, pseudocyst, intraductal papillary mucinous neoplasm, walled off necrosis < cyst > pancreas
liver cyst, hepatic cyst < cyst > liver
malnutrition, malnourished, underweight, undernutrition, undernourished
refeeding syndrome
gastric polyp, fundic gland polyp < polyp > stomach
gallbladder polyp < polyp, gallbladder disease > gallbladder
liver haemangioma, hepatic haemangioma < benign tumour > liver
focal nodular hyperplasia < benign tumour > liver
perianal abscess < abscess > anus
pruritus ani < itch > anus
pouchitis > ulcerative colitis, bowel
diastasis recti, divarication
ileitis, terminal ileitis, ileitis terminalis, ileocolitis > small bowel
stomach problem, stomach trouble, stomach condition, gastric disease, gastric problem > stomach
 gastritis, gastropathy, gastric erosions, pangastritis > stomach = an inflamed stomach lining
gallbladder disease, gallbladder problem, gallbladder trouble, biliary disease > gallbladder
 gallstones, gallstone, cholelithiasis, gall stones, biliary colic, cholecystolithiasis, gallbladder stone, gallbladder calculi, biliary calculi, ?stones in the gallbladder, gallbladder concrement, gallbladder concretion, calculous gallbladder > gallbladder
  bile duct stone, choledocholithiasis, cbd stone, common bile duct stone, cbd calculus, ductal stone > bile duct
bile duct stricture, biliary stricture, bile duct stenosis, biliary stenosis < stenosis > bile duct
bowel stricture, ileal stricture, colonic stricture, small bowel stricture, ileal stenosis, intestinal stenosis < stenosis > bowel
enterocutaneous fistula < fistula > bowel
rectovaginal fistula < fistula > rectum
colovesical fistula < fistula > colon, bladder
high-output stoma, stoma prolapse, stoma retraction, stoma complication < complication > stoma
liver adenoma, hepatic adenoma, hepatocellular adenoma < benign tumour > liver
splenic infarct, splenic infarction < infarction > spleen
hypersplenism > spleen
# condition, major-event
peptic ulcer, pud, peptic ulcer disease, ulcer disease, gastroduodenal ulcer < ulcer > stomach
 gastric ulcer, stomach ulcer, ulcus ventriculi, antral ulcer, prepyloric ulcer, gastric ulceration < stomach problem > stomach = a stomach ulcer
 duodenal ulcer, ?stomach ulcer, bleeding du, perforated du, ulcus duodeni, duodenal ulceration, du bleed, bulbar ulcer > duodenum
 marginal ulcer, anastomotic ulcer
gastrointestinal bleeding, gi bleed, gi bleeding, gastrointestinal bleed, gastrointestinal haemorrhage, gi haemorrhage, gib, intestinal bleeding, gi blood loss, ?gut bleed, ?internal bleeding, ?bleeding from the gut < bleeding > bowel = bleeding in the gut
 upper gastrointestinal bleeding, upper gi bleed, ugib, stomach bleed, bleeding ulcer, upper gi bleeding, upper gi haemorrhage, upper gastrointestinal haemorrhage, upper gastrointestinal bleed, ulcer bleeding, ulcer bleed, gastric bleeding > stomach
 variceal bleeding, variceal bleed, variceal haemorrhage, bleeding varices, bleeding oesophageal varices < liver decompensation, upper gastrointestinal bleeding > oesophageal varices
 Mallory-Weiss tear, mallory weiss > oesophagus
 lower gastrointestinal bleeding, lower gi bleed, diverticular bleed, lower gi bleeding, lgib, diverticular bleeding
pancreatitis, ?inflamed pancreas > pancreas, lipase, amylase
 gallstone pancreatitis, biliary pancreatitis > gallstones
 necrotising pancreatitis
 autoimmune pancreatitis < autoimmune disease
cholecystitis, gallbladder inflammation, gallbladder infection, gallbladder empyema, ?inflamed gallbladder, ?gallbladder attack < gallbladder disease > gallbladder = an inflamed gallbladder
cholangitis, biliary sepsis, bile duct infection, cholangiosepsis < infection > bile duct
appendicitis, inflamed appendix, burst appendix, ruptured appendix > appendix
diverticulitis < diverticular disease
peritonitis < infection > peritoneum
 spontaneous bacterial peritonitis, ?sbp < liver decompensation > ascitic fluid
bowel obstruction, sbo, small bowel obstruction, intestinal obstruction, blocked bowel, large bowel obstruction, lbo, mechanical ileus, subileus, adhesive ileus, obstructed bowel, bowel blockage < bowel disease, obstruction
 volvulus
 intussusception
bowel perforation, perforated viscus, perforated bowel, perforated ulcer, perforated peptic ulcer, perforated duodenal ulcer, perforated diverticulitis, perforated appendix, intestinal perforation, colonic perforation, colon perforation, sigmoid perforation, hollow organ perforation, gastric perforation < perforation > bowel
mesenteric ischaemia, ischaemic bowel, bowel ischaemia, ischaemic gut, mesenteric infarction < bowel disease
liver failure, hepatic failure, hepatic insufficiency, liver insufficiency, aclf, fulminant hepatitis < liver disease
hepatic encephalopathy, portosystemic encephalopathy < liver disease, encephalopathy, liver decompensation > ammonia
hepatorenal syndrome < liver disease, liver decompensation > kidney
drug-induced liver injury, dili, hepatotoxicity, liver toxicity, hepatic toxicity, toxic hepatitis, drug induced hepatitis, toxic liver damage < liver disease, adverse drug reaction > abnormal liver tests
strangulated hernia, incarcerated hernia, strangulated inguinal hernia, strangulated femoral hernia, obstructed hernia < hernia
toxic megacolon < bowel disease > colon
pseudo-obstruction, ogilvie syndrome < bowel disease
gastric outlet obstruction < obstruction > stomach
oesophageal perforation, boerhaave < perforation > oesophagus
food bolus obstruction, food impaction < obstruction > oesophagus
liver abscess, hepatic abscess < abscess > liver
obstructive jaundice, biliary obstruction, bile duct obstruction, posthepatic jaundice, ?blocked bile duct < jaundice > bile duct
# condition, self-limiting
gastroenteritis, stomach bug, tummy bug, food poisoning, stomach flu, traveller's diarrhoea, gi bug, vomiting bug, sickness bug, gastrointestinal infection, gi infection < infection > stool culture, bowel = a tummy bug
ileus, intestinal atony, bowel atony > bowel, bowel obstruction
# finding
abnormal liver tests, deranged lfts, abnormal lfts, transaminitis, elevated liver enzymes, raised liver enzymes, raised lfts, elevated lfts, lft derangement, elevated liver values, transaminase elevation > liver function, liver
pneumoperitoneum, free air > bowel perforation
free fluid
biliary sludge, gallbladder sludge > gallbladder
duct dilatation, dilated cbd, biliary dilatation, dilated bile ducts, bile duct dilatation, dilated common bile duct, double duct sign < dilatation > bile duct
villous atrophy < atrophy > coeliac disease
spider naevi, palmar erythema, caput medusae > liver disease
hypoalbuminaemia, low albumin > albumin
hyperbilirubinaemia > bilirubin
liver lesion, hepatic lesion, liver nodule, lesion in the liver, ?spot on the liver < lesion > liver
pancreatic lesion < lesion > pancreas
mucosal healing, endoscopic remission < remission > inflammatory bowel disease
# test
Child-Pugh score, child pugh, child turcotte pugh, ctp score, Child A, Child B, Child C, child class, child stage > cirrhosis
MELD score, MELD, ukeld, meld na, labmeld, meld # > cirrhosis
FibroScan, elastography, liver stiffness, fibro scan < imaging > liver, liver fibrosis, cirrhosis
controlled attenuation parameter, cap score, CAP # ~ fibroscan/elastography/liver stiffness/lsm/db > liver, fibroscan
oesophageal manometry, manometry > oesophagus, achalasia
swallow assessment, swallowing assessment, swallow evaluation, swallow screen, swallow test, swallowing test, swallowing examination, dysphagia screen, FEES < swallowing > dysphagia, speech therapy
oesophageal pH study, ph study, ph metry, ph monitoring, ph impedance > gastro-oesophageal reflux disease
Bristol stool scale, bristol stool, bristol type
hydrogen breath test > small intestinal bacterial overgrowth
SeHCAT scan, sehcat < nuclear medicine scan > bile acid malabsorption
Blatchford score, blatchford, rockall > upper gastrointestinal bleeding
Harvey-Bradshaw index, harvey bradshaw, hbi, ses cd > crohn's disease
Mayo score, mayo endoscopic, partial mayo, uceis, sccai > ulcerative colitis
Montreal classification > inflammatory bowel disease, crohn's disease, ulcerative colitis
Forrest class, forrest ia, forrest ib, forrest iia, forrest iib, forrest iic, forrest iii > upper gastrointestinal bleeding
Los Angeles grade, la grade > oesophagitis
Hinchey stage, hinchey > diverticulitis
Marsh grade, marsh type, marsh classification, Marsh # > coeliac disease
Milan criteria > liver cancer
West Haven grade, west haven > hepatic encephalopathy
hepatic venous pressure gradient, hvpg > portal hypertension
fibrosis stage, metavir, ishak > liver fibrosis
Maddrey score, maddrey, discriminant function, lille score > alcohol-related liver disease
Alvarado score > appendicitis
# procedure
endoscopy, endoscopic, camera test, ?camera, ?scope, endoscopically, ?scoped < investigation = a camera test
 gastroscopy, ogd, egd, upper endoscopy, upper gi endoscopy, oesophagogastroduodenoscopy, upper gastrointestinal endoscopy, gastroduodenoscopy, oesophagoscopy, ugi endoscopy, ?stomach camera, ?camera down the throat > stomach, oesophagus = a camera test of the stomach
 colonoscopy, bowel camera, lower gi endoscopy, ileocolonoscopy, coloscopy, colonoscopic, ?bowel scope > colon = a camera test of the bowel
 sigmoidoscopy, flexi sig, flexible sigmoidoscopy, rectosigmoidoscopy, flex sig > colon
 proctoscopy, anoscopy, rectoscopy > rectum
 capsule endoscopy > small bowel
 ERCP, sphincterotomy, endoscopic retrograde cholangiopancreatography, endoscopic retrograde cholangiography, erc, papillotomy < biliary intervention > bile duct
 endoscopic ultrasound, eus, endosonography, endosonographic < ultrasound
 endoscopic mucosal resection, endoscopic submucosal dissection, endoscopic resection, mucosectomy < resection
 enteroscopy > small bowel
 pouchoscopy
polypectomy, polyp removal, polyp removed, snare resection, cold snare, hot snare, polyps removed, snared, polyp ablation > polyp, bowel polyp
variceal banding, band ligation, evl, variceal ligation, variceal band ligation, banding of varices, varices banded, ?banding, ?banded > oesophageal varices, oesophagus
paracentesis, ascitic tap, ascitic drain, ascites puncture, ascites drainage, abdominal tap, lvp < drainage > ascites
transjugular intrahepatic portosystemic shunt, tipss, TIPS, portosystemic shunt, tips procedure, tips insertion, tips placement > portal hypertension, liver
abdominal surgery, abdominal operation, ?tummy operation, ?tummy surgery < surgery > abdomen
 laparotomy, relaparotomy, ex lap, open abdominal surgery
 appendicectomy, appendectomy, appendix removed, appendix out, appendix removal, lap appy, ?appendix taken out, ?appendix operation, ?appendix surgery, appendicectomised, appendectomised > appendix, appendicitis = removal of the appendix
 cholecystectomy, lap chole, gallbladder removed, gallbladder removal, gallbladder out, gallbladder surgery, ccy, ?gallbladder taken out, ?gallbladder operation, cholecystectomised, open chole > gallbladder, gallstones = removal of the gallbladder
 hernia repair, herniorrhaphy, hernioplasty, mesh repair, hernia surgery, hernia operation, herniotomy, lichtenstein, tapp, tep repair > hernia
 bowel resection, intestinal resection, ?bowel removed < resection, bowel surgery > bowel
  colectomy, colon resection, colonic resection, colon surgery, ?colon removed > colon = removal of part of the large bowel
   hemicolectomy, hemi colectomy
   sigmoid colectomy, sigmoidectomy, sigmoid resection, sigma resection, rectosigmoid resection
   proctocolectomy, panproctocolectomy
  anterior resection, rectal resection, rectum resection, total mesorectal excision, tme, proctectomy > rectum
  abdominoperineal resection, aper, rectal extirpation, rectal amputation, abdominoperineal excision, abdomino perineal resection, elape > rectum
  Hartmann's procedure, hartmann's operation, hartmann resection, emergency hartmann's, hartmann's resection, discontinuity resection, ?hartmann's > colon
  ileocaecal resection, ileal resection, ileocolic resection, ileocaecectomy, ileocolectomy > small bowel
  ileoanal pouch, j pouch, ipaa, ileal pouch > ulcerative colitis
  small bowel resection, small intestine resection, jejunal resection > small bowel
 bowel surgery, bowel operation, intestinal surgery, colorectal surgery > bowel, colostomy, ileostomy
  stoma reversal, ileostomy reversal, colostomy reversal, stoma closure, ileostomy closure, ileostomy takedown, colostomy takedown, reversal of ileostomy, reversal of colostomy, reversal of stoma, reversal of hartmann's, hartmann's reversal, ileostomy relocation, stoma reversed, ileostomy reversed, colostomy reversed > stoma
 gastrectomy, gastric resection, stomach resection, billroth, ?stomach removed, gastrectomised < resection, stomach surgery > stomach
 ?stomach surgery, ?stomach operation, ?gastric surgery
 oesophagectomy, oesophageal resection, ivor lewis, gastric pull up < resection > oesophagus
 fundoplication, nissen, anti reflux surgery, antireflux surgery, hiatoplasty, toupet < stomach surgery > gastro-oesophageal reflux disease, stomach
 bariatric surgery, weight loss surgery, obesity surgery, metabolic surgery > obesity, stomach, weight = weight-loss surgery
  gastric bypass, roux en y, rygb < stomach surgery
  sleeve gastrectomy, gastric sleeve < stomach surgery
  gastric band, lap band < stomach surgery
  duodenal switch
  gastric balloon
 pancreatectomy, pancreatic resection, pancreatic surgery < resection > pancreas
  pancreaticoduodenectomy, whipple, pancreatic head resection, pancreatoduodenectomy, duodenopancreatectomy, pylorus preserving, traverso longmire, ?pppd
  distal pancreatectomy, pancreatic tail resection, left pancreatic resection, left pancreatectomy
 liver resection, hepatectomy, hemihepatectomy, hepatic resection, liver surgery, liver segment resection, trisectionectomy < resection > liver
 splenectomy, spleen removed, spleen removal, splenectomised > spleen, asplenia = removal of the spleen
 adhesiolysis, division of adhesions, lysis of adhesions > adhesions, bowel obstruction
 hepaticojejunostomy, biliodigestive anastomosis < biliary intervention > bile duct
 gastrojejunostomy, gastroenterostomy < stomach surgery > stomach
 pyloromyotomy > pyloric stenosis
 strictureplasty, stricturoplasty < bowel surgery > bowel
 necrosectomy > necrotising pancreatitis, pancreas
haemorrhoidectomy, haemorrhoidopexy, haemorrhoid surgery, haemorrhoid banding, ?piles surgery, ?piles operation < surgery > haemorrhoids, anus
oesophageal dilatation, oesophageal dilation > oesophagus
Heller myotomy < surgery > achalasia, oesophagus
rectopexy < surgery > rectal prolapse, rectum
fistulotomy, seton < surgery > anal fistula, anus
cholecystostomy < drainage, biliary intervention > gallbladder
faecal microbiota transplant, fmt, faecal transplant, stool transplant > clostridioides difficile
eradication therapy, h pylori eradication, helicobacter eradication, ?eradication > helicobacter pylori
nutritional support, nutrition support, artificial nutrition, ?feeding support, ?feeding, ?fed > diet
 tube feeding, enteral feeding, feeding tube, enteral nutrition, tube feeds, tube fed, ng feeding, ng feeds, peg feeding, peg feeds, ?artificial feeding
  nasogastric tube, ng tube, ngt, nasogastric, gastric tube, nasojejunal tube, nj tube, ryles tube, dobhoff
  gastrostomy, PEG, peg tube, jejunostomy, percutaneous endoscopic gastrostomy, g tube, j tube, RIG, pej, peg insertion, peg placement > stomach
 parenteral nutrition, tpn, intravenous nutrition, parenteral feeding, iv nutrition, ?intravenous feeding
 oral nutritional supplement, sip feed, nutritional drink, supplement drink, high calorie drink
percutaneous biliary drainage, ptcd, ptbd, percutaneous transhepatic cholangiography < drainage, biliary intervention > bile duct
endoscopic haemostasis, haemoclip, haemostatic clip, endoclip, clip application, argon plasma coagulation, haemospray > gastrointestinal bleeding
# device
stoma, ostomy, stoma bag, anus praeter, artificial anus > bowel
 colostomy, descendostomy, transversostomy, sigmoidostomy > colon
 ileostomy, ileostoma > small bowel
 urostomy, ileal conduit
biliary stent, bile duct stent, cbd stent, biliary endoprosthesis < stent, biliary intervention > bile duct
oesophageal stent < stent > oesophagus

# topic
extraintestinal manifestation, extra intestinal manifestation, extraintestinal, extra intestinal, ?extraintestinal feature, ?extraintestinal complication, ?extra intestinal feature, ?extra intestinal complication, EIM > joint pain, inflammatory arthritis, mouth ulcer
?liver decompensation, ?decompensation, ?decompensated, ?decompensating event, ?complications of cirrhosis, ?cirrhosis complication > jaundice, oesophageal varices
nutrition, nutritional, ?nutritionally, ?nourishment > diet, nutritional status, malnutrition, malnutrition score, nutritional support, dietitian, weight loss
?biliary intervention, ?biliary procedure, ?bile duct procedure
`;
