import { MEASUREMENTS } from './measurements.ts';
import { WARNING_SIGNS } from './warning-signs.ts';

/** Tables by body system. Where two hold the same concept, the earlier one decides its kind. */
export const TABLES: Record<string, string> = {
  measurements: MEASUREMENTS,
  'warning-signs': WARNING_SIGNS,
};
