import { limits } from '@clinical-record/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { makeStyles, pick } from '@/constants/styles';
import { radius, space, TOUCH_SIZE } from '@/constants/theme';
import { useGuard, useReadOnly } from '@/services/access';
import { GrowingInput } from '../Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = {
  text: string;
  onChange: (text: string) => void;
  onFocus: () => void;
  onSend: () => void;
  waiting: boolean;
};

export function InputBar({ text, onChange, onFocus, onSend, waiting }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const readOnly = useReadOnly();
  const { guard, unavailable } = useGuard();
  const ready = text.trim() !== '' && !waiting;
  const live = ready && !unavailable;
  const send = guard(() => ready && onSend());

  return (
    <View style={pick(styles, 'capsule', { unavailable })}>
      <GrowingInput
        aria-label={t('assistant.question')}
        placeholder={t(
          !unavailable
            ? 'assistant.question'
            : readOnly
              ? 'assistant.readOnly'
              : 'assistant.offline',
        )}
        maxLength={limits.questionChars}
        value={text}
        onChangeText={onChange}
        onFocus={onFocus}
        enterKeyHint="send"
        submitBehavior="submit"
        // The browser submits a multiline field on Enter only with this set.
        blurOnSubmit={Platform.OS === 'web' || undefined}
        onSubmitEditing={send}
        style={styles.input}
      />
      <Touchable
        aria-label={t('assistant.send')}
        disabled={!ready}
        style={styles.send}
        onPress={send}
      >
        <View style={pick(styles, 'circle', { live })}>
          <Icon icon={ArrowUp} tone={live ? 'onFill' : 'muted'} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginHorizontal: space.md,
    marginVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: 2,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.quiet,
  },
  unavailable: { borderStyle: 'dashed', borderColor: colors.outline },
  input: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    maxHeight: 120,
    paddingVertical: space.md,
    lineHeight: 20,
  },
  send: { alignItems: 'center' },
  circle: { padding: 7, borderRadius: 17 },
  live: { backgroundColor: colors.accentFill },
}));
