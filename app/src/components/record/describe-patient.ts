import { ageOn, type Patient } from '@clinical-record/contract';
import dayjs from 'dayjs';
import { t } from '@/localization';
import { formatDate, today } from '@/utils/dates';
import { dotted, unbroken } from '@/utils/text';

function ageOf(dob: string) {
  const years = ageOn(dob, today());
  if (years >= 2) return t('patients.age.years', { count: years });
  const months = dayjs(today()).diff(dob, 'month');
  if (months >= 2) return t('patients.age.months', { count: months });
  return t('patients.age.days', {
    count: Math.max(0, dayjs(today()).diff(dob, 'day')),
  });
}

/** What tells a patient from another of the same name. */
export const describePatient = ({ dob, sex, identifier }: Patient) =>
  dotted(
    `${formatDate(dob)} (${ageOf(dob)})`,
    sex !== 'unknown' && t(`patients.sex.${sex}`),
    identifier && unbroken(identifier),
  );
