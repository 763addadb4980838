export const MUSCULOSKELETAL = `
# condition, long-term
arthritis, arthritic, arthropathy, joint disease, joint inflammation, arthritides, ?rheumatism < musculoskeletal condition > joint
 osteoarthritis, oa, degenerative joint disease, djd, wear and tear, osteoarthritic, arthrosis, osteoarthrosis, degenerative arthritis, polyarthrosis, arthrotic, arthroses > degenerative changes = wear-and-tear arthritis
  knee osteoarthritis, knee oa, oa knee, knee arthritis, gonarthrosis, gonarthritis, tricompartmental, ?worn knee > knee
  hip osteoarthritis, hip oa, oa hip, hip arthritis, coxarthrosis > hip
  hand osteoarthritis, hand oa, heberden's nodes, bouchard's nodes, thumb base arthritis, rhizarthrosis, cmc arthritis, nodal osteoarthritis > hand
  shoulder osteoarthritis, omarthrosis, glenohumeral arthritis, shoulder oa > shoulder
  ankle osteoarthritis, ankle arthritis > ankle
 inflammatory arthritis, polyarthritis < rheumatic disease
  rheumatoid arthritis, RA, rheumatoid, chronic polyarthritis, seropositive ra, seronegative ra < autoimmune disease > bone erosion, joint count, synovitis
  psoriatic arthritis, PsA, psoriasis arthritis, psoriatic arthropathy < autoimmune disease > psoriasis
  ankylosing spondylitis, axial spondyloarthritis, spondyloarthritis, axspa, bechterew, spondyloarthropathy, axial spa, spondylitis ankylosans, spondylarthritis < extraintestinal manifestation > spine
  sacroiliitis < extraintestinal manifestation > ankylosing spondylitis, sacrum
  juvenile idiopathic arthritis, jia, still's disease < autoimmune disease
  reactive arthritis
  palindromic rheumatism
  enteropathic arthritis, enteropathic arthropathy, ibd arthropathy, ibd associated arthritis, ibd related arthritis < extraintestinal manifestation
 gout, gouty, podagra, tophi, tophus, gouty arthritis, arthritis urica, tophaceous > urate, hyperuricaemia
 pseudogout, cppd, chondrocalcinosis, calcium pyrophosphate
connective tissue disease < autoimmune disease, rheumatic disease
 lupus, sle, systemic lupus erythematosus, lupus erythematosus > complement level
 Sjogren's syndrome, sjogren, sicca syndrome > extractable nuclear antigens, schirmer test
 systemic sclerosis, scleroderma, crest syndrome > extractable nuclear antigens
 myositis, polymyositis, dermatomyositis > muscle, creatine kinase
  inclusion body myositis
  antisynthetase syndrome
 mixed connective tissue disease, mctd
vasculitis, vasculitic, angiitis, arteritis < autoimmune disease, rheumatic disease > blood vessel
 giant cell arteritis, gca, temporal arteritis, cranial arteritis, arteritis temporalis, horton's disease > erythrocyte sedimentation rate
 granulomatosis with polyangiitis, wegener < anca-associated vasculitis
 eosinophilic granulomatosis with polyangiitis, egpa, churg strauss
 microscopic polyangiitis < anca-associated vasculitis
 polyarteritis nodosa
 Takayasu arteritis, takayasu
 Behcet's disease, behcet
 cryoglobulinaemia > cryoglobulins
 ANCA-associated vasculitis, anca vasculitis, aav > anca
 large vessel vasculitis, aortitis
 leukocytoclastic vasculitis, cutaneous vasculitis
polymyalgia rheumatica, pmr, polymyalgia < rheumatic disease, musculoskeletal condition > erythrocyte sedimentation rate
fibromyalgia, fibro, chronic widespread pain < chronic pain, musculoskeletal condition
hypermobility, hypermobile > joint
 Ehlers-Danlos syndrome, ehlers danlos, heds < genetic condition
osteoporosis, osteoporotic, brittle bones, thin bones, bone thinning, thinning of the bones, thinning bones, ?weak bones, ?bone loss < bone disease, bone health > bone density scan, bone = thinning of the bones
osteopenia, low bone density, osteopenic, low bone mass, reduced bone density < bone disease, bone health > bone density scan, bone = mild thinning of the bones
osteomalacia, rickets < bone disease > vitamin d
Paget's disease of bone, paget's disease < bone disease > bone
osteogenesis imperfecta < genetic condition > bone
avascular necrosis, avn, osteonecrosis, femoral head necrosis, aseptic necrosis < bone disease, necrosis > bone
spondylosis, degenerative disc disease, facet joint arthropathy, osteochondrosis, spondylarthrosis, spondyloarthrosis, facet arthropathy, facet syndrome, disc degeneration, degenerative spine, degenerative disc, spondylotic < back condition > spine = wear and tear of the spine
 cervical spondylosis > neck, cervical spine
spinal stenosis, canal stenosis, lumbar stenosis, foraminal stenosis, spinal canal stenosis, neuroforaminal stenosis, foraminal narrowing, neurogenic claudication, spinal claudication < back condition, stenosis > spine
spondylolisthesis, spondylolysis, anterolisthesis, retrolisthesis, pars defect < back condition > spine
scoliosis, scoliotic < back condition > spine = a curved spine
kyphosis, kyphotic > spine
Dupuytren's contracture, dupuytren > hand
bunion, hallux valgus < foot problem > toe
hallux rigidus > toe
hammer toe, claw toe < foot problem > toe
flat feet, pes planus, flat foot < foot problem > foot
contracture
IgG4-related disease, igg4 disease > igg4 level
relapsing polychondritis < autoimmune disease
Felty syndrome < extra-articular manifestation > rheumatoid arthritis
diffuse idiopathic skeletal hyperostosis > spine
Scheuermann's disease > spine
myofascial pain < chronic pain
leg length discrepancy > leg
knock knees, genu valgum > knee
bow legs, genu varum > knee
pes cavus, high arches > foot
fibrous dysplasia > bone
# condition
disc prolapse, slipped disc, herniated disc, disc herniation, prolapsed disc, disc bulge, disc protrusion, herniated disk, bulging disc, ruptured disc, disc extrusion, herniated nucleus pulposus, hnp, prolapsed intervertebral disc, intervertebral disc prolapse, ?disc problem < back condition > spine, intervertebral disc = a slipped disc
frozen shoulder, adhesive capsulitis < musculoskeletal condition > shoulder
shoulder impingement, subacromial impingement, subacromial pain syndrome, impingement syndrome, subacromial bursitis > shoulder
femoroacetabular impingement > hip
tendinopathy, tendinitis, tendonitis, tendinosis, tenosynovitis < musculoskeletal condition > tendon
 rotator cuff tendinopathy, calcific tendinitis, rotator cuff tendinitis, rotator cuff tendonitis, supraspinatus tendinopathy, rotator cuff syndrome, calcific tendinopathy > shoulder, rotator cuff
 tennis elbow, lateral epicondylitis > elbow
 golfer's elbow, medial epicondylitis > elbow
 Achilles tendinopathy, achilles tendinitis, achilles tendonitis > achilles tendon
 de Quervain's tenosynovitis, de quervain > wrist
 trigger finger, trigger thumb > finger
 patellar tendinopathy, jumper's knee > knee
 biceps tendinopathy, biceps tendinitis > shoulder
 gluteal tendinopathy > hip
 tibialis posterior dysfunction, posterior tibial tendon dysfunction > ankle
plantar fasciitis, heel spur, plantar fasciopathy, calcaneal spur < foot problem, musculoskeletal condition > heel
Morton's neuroma < foot problem > foot
ganglion cyst, ganglion < cyst
Baker's cyst, popliteal cyst < cyst > knee
patellofemoral pain, chondromalacia, runner's knee < knee pain
iliotibial band syndrome, it band syndrome > knee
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
non-union, nonunion, malunion, delayed union, pseudarthrosis, pseudoarthrosis < complication > fracture
prosthetic loosening, aseptic loosening, implant loosening, prosthesis loosening < complication > joint replacement
heterotopic ossification
wry neck < neck pain
chondropathy, cartilage damage, cartilage defect, chondral defect, cartilage loss > cartilage
periprosthetic fracture < fracture, complication > joint replacement
# condition, self-limiting
bursitis < musculoskeletal condition > joint
 trochanteric bursitis, greater trochanteric pain syndrome, gtps > hip
 olecranon bursitis > elbow
 prepatellar bursitis, housemaid's knee > knee
shin splints > shin
# condition, major-event
septic arthritis, joint infection, prosthetic joint infection, septic joint, septic knee, septic hip, infected joint, periprosthetic infection, pji, joint empyema < infection > joint, joint aspiration, synovial fluid
osteomyelitis, bone infection, osteitis, infected bone < infection > bone
discitis, spondylodiscitis < infection, spinal infection > spine, intervertebral disc
compartment syndrome
spinal infection, epidural abscess, spinal abscess, spinal epidural abscess, vertebral osteomyelitis < infection > spine
# test
bone density scan, dexa, dxa, bone density, bone mineral density, bmd, bone densitometry, dexa scan, osteodensitometry, densitometry, dual energy x ray absorptiometry, ?bone strength, ?osteoporosis scan < imaging > osteoporosis, bone
 T-score, tscore
fracture risk score, frax, qfracture, fracture risk > osteoporosis
DAS28, das 28, ?disease activity score > rheumatoid arthritis
BASDAI, asdas, basfi > ankylosing spondylitis
HLA-B27 < genetic test > ankylosing spondylitis
Beighton score, beighton > hypermobility
Oxford joint score, oxford hip score, oxford knee score, womac > osteoarthritis
Oswestry disability index, oswestry, start back > back pain
bone turnover markers, p1np, ctx # > osteoporosis
synovial fluid, joint fluid, urate crystals, birefringent crystals, ?crystals > joint aspiration
Cobb angle > scoliosis
Kellgren-Lawrence grade, kellgren > osteoarthritis
health assessment questionnaire, haq > rheumatoid arthritis
joint count, swollen joint count, tender joint count, sjc, tjc > inflammatory arthritis
SLEDAI, bilag > lupus
Z-score
disease activity index, cdai, sdai > rheumatoid arthritis, crohn's disease
# procedure
orthopaedic surgery, orthopaedic operation, bone surgery < surgery
 joint replacement, arthroplasty, artificial joint, prosthetic joint, endoprosthesis, joint prosthesis, ?replaced joint, total endoprosthesis, endoprosthetic, alloarthroplasty < implant > joint
  hip replacement, thr, THA, total hip replacement, total hip arthroplasty, hip arthroplasty, hemiarthroplasty, hip resurfacing, new hip, hip replaced, hip prosthesis, hip endoprosthesis, hip tep, artificial hip, prosthetic hip, hip implant, dual head prosthesis, hip hemi, hip hemiarthroplasty, duo head prosthesis < hip surgery > hip
  knee replacement, tkr, tka, total knee replacement, total knee arthroplasty, knee arthroplasty, new knee, knee replaced, knee prosthesis, knee endoprosthesis, knee tep, artificial knee, prosthetic knee, unicompartmental knee, ukr < knee surgery > knee
  shoulder replacement, shoulder arthroplasty, shoulder prosthesis, reverse shoulder < shoulder surgery > shoulder
  ankle replacement < ankle surgery > ankle
  elbow replacement > elbow
 arthroscopy, arthroscopic, arthroscopically > joint = keyhole surgery on a joint
  knee arthroscopy, knee scope < knee surgery
  shoulder arthroscopy < shoulder surgery
  hip arthroscopy < hip surgery
 meniscectomy, meniscal repair, meniscus resection, meniscus repair, meniscus surgery < knee surgery > meniscus, meniscal tear
 cruciate ligament reconstruction, acl reconstruction, acl repair, aclr, anterior cruciate ligament reconstruction, cruciate ligament plasty < knee surgery > knee, cruciate ligament tear
 rotator cuff repair, subacromial decompression, rotator cuff reconstruction < shoulder surgery > shoulder, rotator cuff tear, rotator cuff
 fracture fixation, orif, open reduction and internal fixation, internal fixation, intramedullary nail, dynamic hip screw, dhs, k wire, external fixator, osteosynthesis, plate fixation, screw fixation, plate and screws, plates and screws, volar plate, locking plate, im nail, gamma nail, pfna, cephalomedullary nail, cannulated screws, percutaneous pinning, external fixation, ?pinned, ?plated, osteosynthetic, osteosynthetically, intramedullary nailing, im nailing, medullary nail, tension band wiring, kirschner wire, ex fix > fracture
 spinal surgery, back surgery, back operation, spine surgery, spinal operation, spine operation, disc surgery, disc operation > spine
  discectomy, microdiscectomy, acdf, nucleotomy, sequestrectomy, disc replacement > disc prolapse, intervertebral disc
  laminectomy, spinal decompression, lumbar decompression, hemilaminectomy, laminotomy, foraminotomy > spinal stenosis
  spinal fusion, lumbar fusion, cervical fusion, spondylodesis, tlif, plif, alif, dorsal stabilisation, spinal stabilisation, pedicle screws
  vertebroplasty, kyphoplasty, cement augmentation > spine, vertebral fracture
 arthrodesis, joint fusion > joint
 osteotomy > bone
 bunionectomy < foot surgery > bunion
 tendon repair > tendon
 fasciotomy, fasciectomy
 amputation, amputated, amputee
  below-knee amputation, bka, transtibial amputation, lower leg amputation > leg
  above-knee amputation, transfemoral amputation, thigh amputation > leg
  toe amputation, ray amputation > foot, toe
  forefoot amputation, transmetatarsal amputation > foot
  finger amputation > finger
 hardware removal, removal of metalwork, metal removal, implant removal, removal of hardware
 trapeziectomy < hand surgery > thumb
 synovectomy > joint
 hip surgery, hip operation > hip, fracture fixation
 knee surgery, knee operation > knee
 shoulder surgery, shoulder operation > shoulder
 hand surgery, hand operation, trigger finger release > hand
 foot surgery, foot operation > foot
 ankle surgery, ankle operation > ankle
 wrist surgery, wrist operation > wrist
 bone graft, bone grafting > bone
joint injection, steroid injection, cortisone injection, corticosteroid injection, intra articular injection, cortisone shot, steroid shot, knee injection, shoulder injection, subacromial injection, hip injection, viscosupplementation, hyaluronic acid injection, ia injection, ia steroid > joint
joint aspiration, arthrocentesis, joint aspirate, knee aspirate, knee aspiration, ?joint tap, ?knee tap, joint puncture, knee puncture > joint, synovial fluid
nerve block, nerve root block, facet joint injection, epidural steroid injection, medial branch block, epidural injection, caudal epidural, periradicular therapy, radiofrequency denervation, rhizotomy, trigger point injection, facet injection > nerve
closed reduction, manipulation under anaesthesia, mua, fracture reduction, closed reposition > fracture, dislocation
shockwave therapy
hydrodilatation > frozen shoulder, shoulder
massage
platelet-rich plasma, prp injection
# device
plaster cast, cast, backslab, plaster of paris, back slab, ?plaster > fracture
splint, brace, sling, walking boot, splinted, splinting, moon boot, cam boot, aircast, corset, immobiliser, buddy taping
orthotics, orthosis, insoles, orthotic, orthoses, afo, arch support, shoe inserts, heel cups > foot
prosthetic limb, artificial leg, prosthetic leg
TENS machine, TENS, transcutaneous electrical nerve stimulation
cervical collar, neck brace
# finding
degenerative changes, degenerative change
osteophyte, bone spur, joint space narrowing, osteophytic, osteophytosis, spondylophyte > osteoarthritis
bone erosion, erosive changes < erosion > inflammatory arthritis
dactylitis > psoriatic arthritis
enthesitis
rheumatoid nodule < nodule, extra-articular manifestation > rheumatoid arthritis
lytic lesion, sclerotic lesion, osteolysis, osteolyses, osteolytic, osteolytic lesion, bone lesion, osseous lesion, bony lesion < lesion > bone
deformity
weight bearing, weightbearing, weight bear, wbat, pwb, bear weight
Lachman test, lachman, anterior drawer > knee
McMurray test, mcmurray > knee
painful arc, hawkins test, neer test, empty can test > shoulder
Finkelstein test, finkelstein > wrist
Schober test, schober > spine
grip strength > hand

# topic
bone health > bone density scan, fracture risk score, fragility fracture, vitamin d
extra-articular manifestation, extraarticular manifestation, ?extra articular, ?extraarticular, ?extra articular feature, ?extra articular disease > interstitial lung disease, vasculitis, sjogren's syndrome
`;
