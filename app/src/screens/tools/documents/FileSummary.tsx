import type { Document } from '@clinical-record/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { makeStyles } from '@/constants/styles';
import type { Tone } from '@/constants/theme';
import type { Upload } from '@/services/documents';

type State = Document['state'] | Upload['state'];

const TONES: Record<State, Tone> = {
  waiting: 'muted',
  uploading: 'info',
  processing: 'info',
  held: 'warning',
  duplicate: 'warning',
  indexed: 'success',
  failed: 'danger',
  unsent: 'danger',
};

type Props = { name: string; detail?: string; state: State; progress?: number };

export function FileSummary({ name, detail, state, progress = 0 }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`documents.state.${state}`);
  const percent = Math.round(progress * 100);
  return (
    <Stack gap="xs">
      <Row top spread>
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Badge tone={TONES[state]} label={label} />
      </Row>
      {detail ? (
        <Text variant="supporting" tone="muted">
          {detail}
        </Text>
      ) : null}
      {(state === 'uploading' || state === 'processing') && (
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: 4,
    marginTop: 4,
    borderRadius: 2,
    backgroundColor: colors.hairline,
  },
  done: {
    height: 4,
    minWidth: 8,
    borderRadius: 2,
    backgroundColor: colors.accentFill,
  },
}));
