import { Consciousness, Vitals } from '@clinical-record/contract';
import { z } from 'zod';
import { t } from '@/localization';

const DECIMAL = /^\d+(\.\d*)?$/;

/** A number as it is typed, with a decimal point or comma. Anything else is not a number. */
const TypedNumber = z.string().transform((typed) => {
  const text = typed.normalize('NFKC').trim().replace(',', '.');
  return DECIMAL.test(text) ? Number(text) : NaN;
});

export const VitalsForm = Vitals.extend({
  hr: TypedNumber.pipe(Vitals.shape.hr),
  rr: TypedNumber.pipe(Vitals.shape.rr),
  sbp: TypedNumber.pipe(Vitals.shape.sbp),
  spo2: TypedNumber.pipe(Vitals.shape.spo2),
  tempC: TypedNumber.pipe(Vitals.shape.tempC),
  consciousness: z.enum(Consciousness.options, t('vitals.chooseLevel')),
});

/** Consciousness has no default, so that "alert" is always something observed. */
export const blankVitals: Partial<z.input<typeof VitalsForm>> = {
  hr: '',
  rr: '',
  sbp: '',
  spo2: '',
  tempC: '',
  consciousness: undefined,
  onOxygen: false,
};
