export const MUSCULOSKELETAL = `
# condition, long-term
arthritis, arthritic, arthropathy > joint
 osteoarthritis, oa, degenerative joint disease, djd, wear and tear, osteoarthritic = wear-and-tear arthritis
  knee osteoarthritis, knee oa, oa knee, knee arthritis, gonarthrosis > knee
  hip osteoarthritis, hip oa, oa hip, hip arthritis, coxarthrosis > hip
  hand osteoarthritis, hand oa, heberden's nodes, bouchard's nodes, thumb base arthritis > hand
 inflammatory arthritis, polyarthritis
  rheumatoid arthritis, RA, rheumatoid < autoimmune disease
  psoriatic arthritis, PsA > psoriasis
  ankylosing spondylitis, axial spondyloarthritis, spondyloarthritis, axspa, sacroiliitis > spine
  juvenile idiopathic arthritis, jia, still's disease
  reactive arthritis
  palindromic rheumatism
  enteropathic arthritis
 gout, gouty, podagra, tophi, tophus > urate
 pseudogout, cppd, chondrocalcinosis
connective tissue disease < autoimmune disease
 lupus, sle, systemic lupus erythematosus
 Sjogren's syndrome, sjogren, sicca syndrome
 systemic sclerosis, scleroderma, crest syndrome
 myositis, polymyositis, dermatomyositis > muscle
  inclusion body myositis
  antisynthetase syndrome
 mixed connective tissue disease, mctd
vasculitis, vasculitic
 giant cell arteritis, gca, temporal arteritis
 granulomatosis with polyangiitis, wegener
 eosinophilic granulomatosis with polyangiitis, egpa, churg strauss
 microscopic polyangiitis
 polyarteritis nodosa
 Takayasu arteritis, takayasu
 Behcet's disease, behcet
 cryoglobulinaemia
polymyalgia rheumatica, pmr, polymyalgia
fibromyalgia, fibro < chronic pain
hypermobility, hypermobile
 Ehlers-Danlos syndrome, ehlers danlos, heds < genetic condition
osteoporosis, osteoporotic, brittle bones, thin bones, ?bone health > bone density scan = thinning of the bones
osteopenia, low bone density, ?bone health > bone density scan = mild thinning of the bones
osteomalacia, rickets > vitamin d
Paget's disease of bone, paget's disease > bone
osteogenesis imperfecta < genetic condition
avascular necrosis, avn, osteonecrosis > bone
spondylosis, degenerative disc disease, facet joint arthropathy > spine = wear and tear of the spine
 cervical spondylosis > neck
spinal stenosis, canal stenosis, lumbar stenosis, foraminal stenosis > spine
spondylolisthesis, spondylolysis > spine
scoliosis > spine = a curved spine
kyphosis > spine
Dupuytren's contracture, dupuytren > hand
bunion, hallux valgus > toe
hallux rigidus > toe
hammer toe, claw toe > toe
flat feet, pes planus, flat foot > foot
contracture
IgG4-related disease, igg4 disease
relapsing polychondritis
Felty syndrome > rheumatoid arthritis
diffuse idiopathic skeletal hyperostosis > spine
Scheuermann's disease > spine
myofascial pain < chronic pain
leg length discrepancy > leg
knock knees, genu valgum > knee
bow legs, genu varum > knee
pes cavus, high arches > foot
fibrous dysplasia > bone
# condition
disc prolapse, slipped disc, herniated disc, disc herniation, prolapsed disc, disc bulge, disc protrusion, herniated disk > spine = a slipped disc
frozen shoulder, adhesive capsulitis > shoulder
shoulder impingement, subacromial impingement, subacromial pain syndrome > shoulder
femoroacetabular impingement > hip
tendinopathy, tendinitis, tendonitis, tendinosis, tenosynovitis > tendon
 rotator cuff tendinopathy, calcific tendinitis > shoulder
 tennis elbow, lateral epicondylitis > elbow
 golfer's elbow, medial epicondylitis > elbow
 Achilles tendinopathy, achilles tendinitis, achilles tendonitis > achilles tendon
 de Quervain's tenosynovitis, de quervain > wrist
 trigger finger, trigger thumb > finger
 patellar tendinopathy, jumper's knee > knee
 biceps tendinopathy, biceps tendinitis > shoulder
 gluteal tendinopathy > hip
 tibialis posterior dysfunction, posterior tibial tendon dysfunction > ankle
plantar fasciitis, heel spur > heel
Morton's neuroma > foot
ganglion cyst, ganglion < cyst
Baker's cyst, popliteal cyst < cyst > knee
patellofemoral pain, chondromalacia, runner's knee < knee pain
iliotibial band syndrome, it band syndrome
repetitive strain injury, rsi
temporomandibular disorder, tmj, tmd, tmjd > jaw
coccydynia, tailbone pain < pain > sacrum
sacroiliac joint dysfunction, si joint pain < low back pain
shoulder instability > shoulder
osteochondritis dissecans, osteochondral defect > joint
osteochondroma, enchondroma < benign tumour > bone
bone cyst < cyst > bone
mallet finger < injury > finger
haemarthrosis < bleeding > joint
non-union, nonunion, malunion, delayed union < complication > fracture
prosthetic loosening, aseptic loosening < complication > joint replacement
heterotopic ossification
wry neck < neck pain
# condition, self-limiting
bursitis
 trochanteric bursitis, greater trochanteric pain syndrome, gtps > hip
 olecranon bursitis > elbow
 prepatellar bursitis, housemaid's knee > knee
shin splints > shin
# condition, major-event
septic arthritis, joint infection, prosthetic joint infection, septic joint, septic knee, septic hip < infection > joint
osteomyelitis, bone infection < infection > bone
discitis, epidural abscess < infection, spinal infection > spine
compartment syndrome
spinal infection, epidural abscess, spinal abscess, spinal epidural abscess, vertebral osteomyelitis < infection
# test
bone density scan, dexa, dxa, bone density, bone mineral density, bmd, bone densitometry, dexa scan < imaging > osteoporosis
 T-score
fracture risk score, frax, qfracture, fracture risk > osteoporosis
DAS28, das 28, cdai > rheumatoid arthritis
BASDAI > ankylosing spondylitis
HLA-B27 < genetic test > ankylosing spondylitis
Beighton score, beighton > hypermobility
Oxford joint score, oxford hip score, oxford knee score, womac > osteoarthritis
Oswestry disability index, oswestry, start back > back pain
bone turnover markers, p1np, ctx # > osteoporosis
synovial fluid > joint aspiration
Cobb angle > scoliosis
# procedure
orthopaedic surgery < surgery
 joint replacement, arthroplasty, artificial joint, prosthetic joint < implant
  hip replacement, thr, THA, total hip replacement, total hip arthroplasty, hip arthroplasty, hemiarthroplasty, hip resurfacing, new hip, hip replaced, ?hip surgery, ?hip operation > hip
  knee replacement, tkr, tka, total knee replacement, total knee arthroplasty, knee arthroplasty, new knee, knee replaced, ?knee surgery, ?knee operation > knee
  shoulder replacement, shoulder arthroplasty > shoulder
 arthroscopy, arthroscopic > joint = keyhole surgery on a joint
 meniscectomy, meniscal repair > meniscus
 cruciate ligament reconstruction, acl reconstruction, acl repair > knee
 rotator cuff repair, subacromial decompression > shoulder
 fracture fixation, orif, open reduction and internal fixation, internal fixation, intramedullary nail, dynamic hip screw, dhs, k wire, external fixator > fracture
 spinal surgery, back surgery, back operation, spine surgery > spine
  discectomy, microdiscectomy, acdf
  laminectomy, spinal decompression, lumbar decompression
  spinal fusion, lumbar fusion, cervical fusion
  vertebroplasty, kyphoplasty
 arthrodesis, joint fusion
 osteotomy
 bunionectomy > bunion
 tendon repair > tendon
 fasciotomy, fasciectomy
 amputation, amputated, amputee
  below-knee amputation, bka > leg
  above-knee amputation > leg
 hardware removal, removal of metalwork
 trapeziectomy > thumb
 synovectomy > joint
joint injection, steroid injection, cortisone injection, corticosteroid injection, intra articular injection, cortisone shot > joint
joint aspiration, arthrocentesis, joint aspirate, knee aspirate, knee aspiration, ?joint tap, ?knee tap > joint, synovial fluid
nerve block, nerve root block, facet joint injection, epidural steroid injection
closed reduction, manipulation under anaesthesia, mua
shockwave therapy
hydrodilatation > frozen shoulder
massage
# device
plaster cast, cast, backslab
splint, brace, sling, walking boot
orthotics, orthosis, insoles
prosthetic limb, artificial leg, prosthetic leg
TENS machine, TENS
cervical collar, neck brace
# finding
degenerative changes, degenerative change
osteophyte, bone spur, joint space narrowing > osteoarthritis
bone erosion, erosive changes > inflammatory arthritis
dactylitis > psoriatic arthritis
enthesitis
rheumatoid nodule < nodule > rheumatoid arthritis
lytic lesion, sclerotic lesion < lesion > bone
deformity
weight bearing, weightbearing, weight bear
Lachman test, lachman, anterior drawer > knee
McMurray test, mcmurray > knee
painful arc, hawkins test, neer test, empty can test > shoulder
Finkelstein test, finkelstein > wrist
Schober test, schober > spine
grip strength > hand
`;
