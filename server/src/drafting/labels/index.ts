export { importLabels } from './import-labels.ts';
export { labelsFor } from './labels-for.ts';
