/** How the units of doses and results are written, the usual way first. A factor converts to the first unit of its line. */
export const UNITS = `
mg milligram milligrams g*1000 gram*1000 grams*1000 mcg*0.001 ug*0.001 μg*0.001 microgram*0.001 micrograms*0.001 kg*1000000 kilo*1000000 kilos*1000000 kilogram*1000000 kilograms*1000000
ml millilitre millilitres milliliter milliliters l*1000 litre*1000 litres*1000 liter*1000 liters*1000
mm millimetres millimeters cm*10 centimetres*10 centimeters*10 m*1000 metres*1000 meters*1000 km*1000000
units unit iu u
lb lbs pounds
ft feet
yards yd yds
miles mile
inches inch
gy gray
% percent
mmol meq
umol μmol micromol
bpm beats
c celsius
f fahrenheit
mmhg
kpa
nmol
pmol
ng
pg
mu miu
puffs puff`;

export const NUMBER_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty`;
export const TENS = `twenty thirty forty fifty sixty seventy eighty ninety`;
export const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth`;
