export const DIGESTIVE = `
# condition, long-term
gastro-oesophageal reflux disease, gord, gerd, reflux, acid reflux, gastroesophageal reflux, gastroesophageal reflux disease, gastro oesophageal reflux > oesophagus = acid reflux
Barrett's oesophagus, barrett's > oesophagus
achalasia > oesophagus
eosinophilic oesophagitis > oesophagus
oesophageal stricture, schatzki ring > oesophagus
oesophageal varices, varices, variceal > cirrhosis
gastroparesis > stomach
bowel disease, bowel problem, bowel condition > bowel
 inflammatory bowel disease, ibd
  Crohn's disease, crohn
  ulcerative colitis, UC, pancolitis < colitis
 irritable bowel syndrome, ibs, irritable bowel
 coeliac disease, coeliac, coeliac sprue < autoimmune disease > gluten
 diverticular disease, diverticulosis, diverticula > colon = small pouches in the bowel wall
 microscopic colitis, collagenous colitis < colitis
 bile acid malabsorption, bile acid diarrhoea
 short bowel syndrome
 small intestinal bacterial overgrowth, sibo
 angiodysplasia
malabsorption
lactose intolerance, lactose intolerant
liver disease, liver problem, chronic liver disease, cld, liver damage > liver
 fatty liver, nafld, masld, hepatic steatosis, steatosis, fatty liver disease, non alcoholic fatty liver disease
  steatohepatitis, NASH, MASH
 alcohol-related liver disease, alcoholic liver disease, arld, alcoholic hepatitis > alcohol
 cirrhosis, cirrhotic = scarring of the liver
  decompensated cirrhosis, decompensated liver disease
 liver fibrosis, hepatic fibrosis
 portal hypertension
 hepatitis = inflammation of the liver
  autoimmune hepatitis, aih < autoimmune disease
 primary biliary cholangitis, pbc, primary biliary cirrhosis
 primary sclerosing cholangitis, psc
 Gilbert's syndrome > bilirubin
 Wilson's disease < genetic condition
 Budd-Chiari syndrome, budd chiari
haemochromatosis, iron overload, haemosiderosis, siderosis, ?too much iron < genetic condition > ferritin
chronic pancreatitis < pancreatitis
pancreatic insufficiency, exocrine pancreatic insufficiency > pancreas
functional dyspepsia, non ulcer dyspepsia < indigestion
cyclical vomiting syndrome, cyclic vomiting < vomiting
cannabinoid hyperemesis < vomiting > cannabis
dumping syndrome > gastrectomy
atrophic gastritis, intestinal metaplasia < gastritis
gastric antral vascular ectasia > stomach
Zollinger-Ellison syndrome, gastrinoma
oesophageal spasm, oesophageal dysmotility > oesophagus
sphincter of Oddi dysfunction > bile duct
Meckel's diverticulum > small bowel
radiation proctitis, radiation enteritis > radiotherapy
non-coeliac gluten sensitivity, gluten intolerance, gluten sensitivity > gluten
food intolerance
# condition
hernia, herniae
 inguinal hernia, groin hernia
 femoral hernia
 umbilical hernia, paraumbilical hernia
 incisional hernia, ventral hernia, parastomal hernia < surgical complication
 hiatus hernia, hiatal hernia
 epigastric hernia
 diaphragmatic hernia > diaphragm
gallstones, gallstone, cholelithiasis, gall stones, biliary colic > gallbladder
 bile duct stone, choledocholithiasis, cbd stone
bowel polyp, colonic polyp, colon polyp, colorectal polyp, tubular adenoma, tubulovillous adenoma, villous adenoma, sessile serrated lesion, hyperplastic polyp, adenomatous polyp < polyp > colon
haemorrhoids, piles, haemorrhoid > anus = piles
anal fissure > anus
anal fistula, fistula in ano, perianal fistula < fistula > anus
rectal prolapse > rectum
pilonidal sinus, pilonidal cyst, pilonidal abscess
colitis < bowel disease > colon
 ischaemic colitis
proctitis > rectum
oesophagitis > oesophagus
gastritis > stomach = an inflamed stomach lining
duodenitis > duodenum
ascites > liver = fluid in the tummy
cholestasis > liver
pancreatic cyst, ipmn, pseudocyst < cyst > pancreas
liver cyst, hepatic cyst < cyst > liver
malnutrition, malnourished, underweight
refeeding syndrome
gastric polyp, fundic gland polyp < polyp > stomach
gallbladder polyp < polyp > gallbladder
liver haemangioma, hepatic haemangioma < benign tumour > liver
focal nodular hyperplasia < benign tumour > liver
perianal abscess < abscess > anus
pruritus ani < itch > anus
pouchitis > ulcerative colitis
diastasis recti, divarication
ileitis, terminal ileitis > small bowel
# condition, major-event
peptic ulcer, pud, peptic ulcer disease < ulcer
 gastric ulcer, stomach ulcer > stomach = a stomach ulcer
 duodenal ulcer, ?stomach ulcer, bleeding du, perforated du > duodenum
gastrointestinal bleeding, gi bleed, gi bleeding, gastrointestinal bleed, gastrointestinal haemorrhage, gi haemorrhage, gib < bleeding = bleeding in the gut
 upper gastrointestinal bleeding, upper gi bleed, ugib, stomach bleed, bleeding ulcer
 variceal bleeding, variceal bleed
 Mallory-Weiss tear
 lower gastrointestinal bleeding, lower gi bleed, diverticular bleed
pancreatitis > pancreas
 gallstone pancreatitis > gallstones
 necrotising pancreatitis
cholecystitis > gallbladder = an inflamed gallbladder
cholangitis, biliary sepsis < infection > bile duct
appendicitis > appendix
diverticulitis < diverticular disease
peritonitis, spontaneous bacterial peritonitis, ?sbp < infection
bowel obstruction, sbo, small bowel obstruction, intestinal obstruction, blocked bowel < bowel disease
 volvulus
 intussusception
bowel perforation, perforated viscus, perforated bowel, perforated ulcer, perforated peptic ulcer, perforated duodenal ulcer, perforated diverticulitis, perforated appendix < perforation
mesenteric ischaemia, ischaemic bowel, bowel ischaemia, ischaemic gut, mesenteric infarction < bowel disease
liver failure, hepatic failure < liver disease
hepatic encephalopathy < liver disease
hepatorenal syndrome < liver disease
drug-induced liver injury, dili, hepatotoxicity < liver disease, adverse drug reaction
strangulated hernia, incarcerated hernia, strangulated inguinal hernia, strangulated femoral hernia, obstructed hernia < hernia
toxic megacolon < bowel disease
pseudo-obstruction, ogilvie syndrome < bowel disease
gastric outlet obstruction > stomach
oesophageal perforation, boerhaave < perforation > oesophagus
food bolus obstruction, food impaction > oesophagus
liver abscess < abscess > liver
obstructive jaundice, biliary obstruction < jaundice > bile duct
# condition, self-limiting
gastroenteritis, stomach bug, tummy bug, food poisoning, stomach flu, traveller's diarrhoea < infection = a tummy bug
ileus > bowel
# finding
abnormal liver tests, deranged lfts, abnormal lfts, transaminitis, elevated liver enzymes, raised liver enzymes > liver function
pneumoperitoneum, free air > bowel perforation
free fluid
biliary sludge, gallbladder sludge > gallbladder
duct dilatation, dilated cbd, biliary dilatation > bile duct
villous atrophy > coeliac disease
spider naevi, palmar erythema, caput medusae > liver disease
hypoalbuminaemia, low albumin > albumin
hyperbilirubinaemia > bilirubin
# test
Child-Pugh score, child pugh > cirrhosis
MELD score, MELD, ukeld > cirrhosis
FibroScan, elastography, liver stiffness < imaging > liver
oesophageal manometry, manometry, ph study > oesophagus
Bristol stool scale, bristol stool
hydrogen breath test > small intestinal bacterial overgrowth
SeHCAT scan, sehcat < nuclear medicine scan > bile acid malabsorption
Blatchford score, blatchford, rockall > upper gastrointestinal bleeding
Harvey-Bradshaw index, harvey bradshaw > crohn's disease
# procedure
endoscopy, endoscopic, camera test, ?camera, ?scope < investigation = a camera test
 gastroscopy, ogd, egd, upper endoscopy, upper gi endoscopy, oesophagogastroduodenoscopy > stomach, oesophagus = a camera test of the stomach
 colonoscopy, bowel camera, lower gi endoscopy > colon = a camera test of the bowel
 sigmoidoscopy, flexi sig, flexible sigmoidoscopy > colon
 proctoscopy, anoscopy > rectum
 capsule endoscopy > small bowel
 ERCP, sphincterotomy > bile duct
 endoscopic ultrasound, eus
 endoscopic mucosal resection
polypectomy > polyp
variceal banding, band ligation, evl, variceal ligation
paracentesis, ascitic tap, ascitic drain > ascites
transjugular intrahepatic portosystemic shunt, tipss, TIPS, portosystemic shunt
tube feeding, enteral feeding, feeding tube
 nasogastric tube, ng tube, ngt
 gastrostomy, PEG, peg tube, jejunostomy
parenteral nutrition, tpn
abdominal surgery, abdominal operation < surgery > abdomen
 laparotomy, relaparotomy
 appendicectomy, appendectomy, appendix removed, appendix out, appendix removal, lap appy > appendix = removal of the appendix
 cholecystectomy, lap chole, gallbladder removed, gallbladder removal, gallbladder out, gallbladder surgery > gallbladder = removal of the gallbladder
 hernia repair, herniorrhaphy, hernioplasty, mesh repair > hernia
 bowel resection, bowel surgery, bowel operation > bowel
  colectomy, hemicolectomy, sigmoidectomy, proctocolectomy > colon = removal of part of the large bowel
  anterior resection > rectum
  abdominoperineal resection > rectum
  Hartmann's procedure > colon
  ileocaecal resection, ileal resection
  stoma reversal, ileostomy reversal, colostomy reversal > stoma
  ileoanal pouch, j pouch
 gastrectomy > stomach
 oesophagectomy > oesophagus
 fundoplication, nissen > gastro-oesophageal reflux disease
 bariatric surgery, weight loss surgery > obesity = weight-loss surgery
  gastric bypass, roux en y, rygb
  sleeve gastrectomy, gastric sleeve
  gastric band, lap band
 pancreatectomy, whipple, pancreaticoduodenectomy > pancreas
 liver resection, hepatectomy > liver
 splenectomy, spleen removed, spleen removal > spleen, asplenia = removal of the spleen
 adhesiolysis
haemorrhoidectomy < surgery > haemorrhoids
oesophageal dilatation, oesophageal dilation > oesophagus
Heller myotomy < surgery > achalasia
rectopexy < surgery > rectal prolapse
fistulotomy, seton < surgery > anal fistula
cholecystostomy > gallbladder
faecal microbiota transplant, fmt > clostridioides difficile
eradication therapy, h pylori eradication > helicobacter pylori
# device
stoma, ostomy, stoma bag
 colostomy
 ileostomy
 urostomy, ileal conduit
biliary stent < stent > bile duct
oesophageal stent < stent > oesophagus
`;
