export const ALLERGENS = `
# substance
food allergen
 nuts, nut
  peanut, groundnut, arachis
  tree nut
   almond
   Brazil nut
   cashew
   hazelnut
   macadamia
   pecan
   pistachio
   walnut
   pine nut
   chestnut
 sesame, tahini
 egg
 milk, dairy, cow's milk
 lactose
 soya, soy, soybean
 gluten
 wheat
 seafood
  fish, salmon, tuna
  shellfish, prawn, shrimp, crab, lobster, mussel, oyster, crustacean
 kiwi, kiwi fruit
 banana
 avocado
 strawberry
 tomato
 citrus
 grapefruit
 celery
 mustard
 lupin
 broad beans, fava beans
 gelatin, gelatine
 sulphites, sulphite
 alpha-gal
 yeast, baker's yeast
 peas, lentils, chickpea, legumes
 maize, sweetcorn
 peach, stone fruit
 coconut
latex, natural rubber, rubber gloves
adhesive, adhesive tape, sticking plaster, elastoplast, micropore, plasters, ?tape, band aid, bandaid, surgical tape, medical tape, tegaderm
contrast medium, contrast dye, contrast media, contrast agent, iv contrast, radiocontrast, ?contrast, ?dye, ?x ray dye, ?scan dye
 iodinated contrast, iohexol, omnipaque
 gadolinium
nickel
fragrance, perfume
hair dye, paraphenylenediamine
lanolin
polyethylene glycol allergen, polysorbate
insect venom, venom
 bee venom, bee
 wasp venom, wasp, hornet
aeroallergen, aero allergen, inhalant allergen, airborne allergen, inhaled allergen, environmental allergen > allergic rhinitis
pollen < aeroallergen
 grass pollen, timothy grass, rye grass, ryegrass, grass mix, ?grass
 tree pollen, tree mix
  birch pollen, silver birch, ?birch
 weed pollen
  ragweed
  mugwort
house dust mite, dust mite, hdm, ?dust, house dust, dermatophagoides, pteronyssinus < aeroallergen
mould, mold < aeroallergen
 Alternaria
 Cladosporium
animal dander, dander, animal fur, pet dander, animal hair, animal epithelia < aeroallergen > pet
 cat dander, cat hair, cat fur, cat epithelium
 dog dander, dog hair, dog epithelium
cobalt
chromate
colophony, rosin
formaldehyde
methylisothiazolinone
parabens
thiomersal, thimerosal
food colouring, tartrazine
cockroach < aeroallergen
poison ivy, poison oak
# condition, long-term
nut allergy < food allergy > nuts
 peanut allergy > peanut
egg allergy < food allergy > egg
shellfish allergy < food allergy > shellfish
latex allergy < allergy > latex
contrast allergy, contrast reaction < allergy > contrast medium
venom allergy, bee sting allergy, wasp sting allergy < allergy > insect venom
oral allergy syndrome, pollen food syndrome < food allergy
atopy, atopic, ?atopic disease, ?atopic condition, ?atopic history, atopic diathesis
fish allergy < food allergy > fish
soya allergy, soy allergy < food allergy > soya
wheat allergy < food allergy > wheat
sesame allergy < food allergy > sesame
nickel allergy < allergy > nickel
pollen allergy, pollinosis < allergy > pollen
dust mite allergy, house dust mite allergy < allergy > house dust mite
`;
