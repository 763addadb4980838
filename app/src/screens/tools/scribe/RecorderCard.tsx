import { limits } from '@clinical-record/contract';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles, pick } from '@/constants/styles';
import { space } from '@/constants/theme';
import { useGuard } from '@/services/access';
import { useOnline } from '@/store/connection';
import { usePreferences } from '@/store/preferences';
import { formatClock } from '@/utils/dates';
import { LEVEL_BARS, type Recorder } from './use-recorder';

const BAR_HEIGHT = 36;

export function RecorderCard({ recorder }: { recorder: Recorder }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const mode = usePreferences((state) => state.recordButton);
  const { guard, unavailable } = useGuard({ worksOffline: true });
  const { status, active, seconds, levels } = recorder;
  const start = guard(recorder.start);
  const control =
    mode === 'hold'
      ? {
          'aria-label': t('scribe.hold'),
          onPressIn: start,
          onPressOut: recorder.stop,
          // Stops a phone's browser from opening its own menu in mid-hold.
          onLongPress: () => {},
        }
      : {
          'aria-label': t(active ? 'scribe.stop' : 'scribe.start'),
          onPress: active ? recorder.stop : start,
        };
  const bars = [
    ...Array<number>(LEVEL_BARS - levels.length).fill(0),
    ...levels,
  ];

  function hint() {
    if (status === 'paused') return status;
    if (!online) return 'offline';
    return status === 'recording' && mode === 'toggle' ? status : mode;
  }

  return (
    <Stack gap="lg" style={styles.card}>
      <Heading
        aria-live="polite"
        variant="title"
        tone={status === 'recording' ? 'danger' : 'text'}
        centered
      >
        {t(`scribe.status.${status}`)}
      </Heading>
      <View style={pick(styles, 'halo', { activeHalo: active })}>
        <Touchable
          // A thumb drifts during a long hold, and that must not end the dictation.
          pressRetentionOffset={300}
          cancelable={false}
          style={pick(styles, 'button', { unavailable, active })}
          {...control}
        >
          <Icon
            icon={active && mode === 'toggle' ? Square : Mic}
            size={34}
            tone="onFill"
          />
        </Touchable>
      </View>
      <Row aria-hidden style={styles.meter}>
        {bars.map((level, index) => (
          <View
            key={index}
            style={[
              pick(styles, 'bar', { heard: level > 0 }),
              { height: 4 + level * (BAR_HEIGHT - 4) },
            ]}
          />
        ))}
      </Row>
      <Text
        role="timer"
        variant="heading"
        tone={active ? 'text' : 'muted'}
        style={styles.timer}
      >
        {t('scribe.timer', {
          elapsed: formatClock(seconds),
          cap: formatClock(limits.recordingSeconds),
        })}
      </Text>
      <Text variant="supporting" tone="muted" centered>
        {t(`scribe.hint.${hint()}`)}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    alignItems: 'center',
    padding: space.xl,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  halo: { padding: 14, borderRadius: 62, backgroundColor: colors.accentTint },
  activeHalo: { backgroundColor: colors.dangerTint },
  button: {
    width: 96,
    height: 96,
    borderRadius: 48,
    alignItems: 'center',
    backgroundColor: colors.accentFill,
    boxShadow: shadows.accent,
  },
  active: { backgroundColor: colors.danger, boxShadow: shadows.card },
  unavailable: { backgroundColor: colors.muted, boxShadow: shadows.card },
  meter: { height: BAR_HEIGHT, gap: space.xs },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.hairline },
  heard: { backgroundColor: colors.danger },
  timer: { fontVariant: ['tabular-nums'] },
}));
