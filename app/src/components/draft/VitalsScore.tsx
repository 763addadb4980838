import {
  ADULT_SCALE_AGE,
  ageOn,
  Vitals,
  type VitalsScore,
} from '@clinical-record/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { usePatientId } from '@/navigation/routes';
import { usePatient } from '@/services/patients';
import { today } from '@/utils/dates';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Figures } from '../Figures';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { SectionLabel, Text } from '../Text';

const LOOKS = {
  low: { tone: 'success', icon: CircleCheck },
  medium: { tone: 'warning', icon: TriangleAlert },
  high: { tone: 'danger', icon: OctagonAlert },
  none: { tone: 'warning', icon: TriangleAlert },
} as const;

const TONE_BY_POINTS = ['muted', 'warning', 'warning', 'danger'] as const;

/** Undefined until the patient is known. */
export function useIsAdult(on = today()) {
  const patient = usePatient(usePatientId()).data;
  return patient && ageOn(patient.dob, on) >= ADULT_SCALE_AGE;
}

type Props = { score: VitalsScore; takenAt?: string };

/** Only an adult is ever shown the reassuring band. */
function useBand({ score: { band }, takenAt }: Props) {
  const adult = useIsAdult(takenAt);
  const name = band === 'low' && !adult ? 'none' : band;
  return { name, ...LOOKS[name] } as const;
}

export function BandBadge(props: Props) {
  const { t } = useTranslation();
  const { name, tone } = useBand(props);
  return <Badge tone={tone} label={t(`vitals.band.${name}`)} />;
}

export function Verdict(props: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name, tone, icon } = useBand(props);
  return (
    <Row
      role="status"
      gap="md"
      style={{
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Icon icon={icon} tone={tone} size={24} />
      <Stack grow>
        <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.4}>
          {t(`vitals.band.${name}`)}
        </Text>
        <Text variant="supporting" maxFontSizeMultiplier={1.4}>
          {t(`vitals.advice.${name}`)}
        </Text>
      </Stack>
      <Text variant="title" tone={tone} maxFontSizeMultiplier={1.2}>
        {t('vitals.score', { score: props.score.score })}
      </Text>
    </Row>
  );
}

export function Points({ score: { points } }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionLabel>{t('vitals.points')}</SectionLabel>
      <Figures
        figures={Vitals.keyof().options.map((name) => ({
          label: t(`vitals.measure.${name}.short`),
          spoken: t('vitals.pointsFor', {
            measure: t(`vitals.measure.${name}.label`),
            count: points[name],
          }),
          value: points[name],
          tone: TONE_BY_POINTS[points[name]],
        }))}
      />
    </Card>
  );
}
