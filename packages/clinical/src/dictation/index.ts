export { correctDrugNames, type Doubt } from './drug-names.ts';
export { cutLoops } from './loops.ts';
