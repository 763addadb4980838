import { ReportFormat, reportTitles } from '@clinical-record/contract';
import Ambulance from 'lucide-react-native/icons/ambulance';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bed from 'lucide-react-native/icons/bed';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Hospital from 'lucide-react-native/icons/hospital';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pill from 'lucide-react-native/icons/pill';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Reply from 'lucide-react-native/icons/reply';
import Send from 'lucide-react-native/icons/send';
import Smile from 'lucide-react-native/icons/smile';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconTile, type Glyph } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles, pick, useGridCell } from '@/constants/styles';
import { radius, space } from '@/constants/theme';

const ICONS: Record<ReportFormat, Glyph> = {
  referral_letter: Send,
  discharge_summary: Hospital,
  consultation_summary: Stethoscope,
  sick_note: Bed,
  medical_certificate: BadgeCheck,
  specialist_reply: Reply,
  handover_summary: ArrowRightLeft,
  chronic_care_review: CalendarSync,
  medication_list: Pill,
  problem_list: ListChecks,
  insurance_report: ReceiptText,
  fitness_to_work: BriefcaseMedical,
  transfer_letter: Ambulance,
  patient_summary: Smile,
};

type Props = {
  value?: ReportFormat;
  onChange: (format: ReportFormat | null) => void;
};

/** The fourteen formats, folding to the chosen one so that the rest of the form comes into view. */
export function FormatPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cell = useGridCell();
  return (
    <Row gap="md">
      <Stack
        grow
        role="radiogroup"
        aria-label={t('reports.format')}
        style={styles.grid}
      >
        {(value ? [value] : ReportFormat.options).map((format) => (
          <Touchable
            key={format}
            role="radio"
            aria-checked={format === value}
            style={[cell, pick(styles, 'format', { chosen: format === value })]}
            onPress={() => onChange(format)}
          >
            <Row>
              <IconTile icon={ICONS[format]} size={32} />
              <Text variant="supporting" style={styles.label}>
                {reportTitles[format]}
              </Text>
            </Row>
          </Touchable>
        ))}
      </Stack>
      {value && (
        <Button
          variant="plain"
          label={t('reports.change')}
          aria-label={t('reports.changeFormat')}
          onPress={() => onChange(null)}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  format: {
    minHeight: 54,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.row,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { fontWeight: '600' },
}));
