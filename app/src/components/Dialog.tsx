import { sameName } from '@clinical-record/contract';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { makeStyles, useTheme } from '@/constants/styles';
import { radius, space } from '@/constants/theme';

import { useDialogFocus } from '@/utils/use-dialog-focus';
import { Button } from './Button';
import { Field } from './Field';
import { Failure } from './Notice';
import { Stack } from './Stack';
import { Heading, Text } from './Text';

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  busy?: boolean;
  error?: Error | null;
  /** The action stays disabled until the user has typed `text`. */
  typeToConfirm?: { label: string; text: string };
}>;

/** Asks before an action. Open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  typeToConfirm,
  children,
  ...action
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const focus = useDialogFocus(action.onCancel);
  const [typed, setTyped] = useState('');

  return (
    <Portal>
      <Modal
        visible
        onDismiss={action.onCancel}
        overlayAccessibilityLabel={t('common.close')}
        theme={{ colors: { backdrop: colors.scrim } }}
        style={{ paddingBottom: keyboardHeight }}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <Stack
            {...focus}
            role="dialog"
            aria-modal
            aria-label={title}
            gap="lg"
            style={styles.content}
          >
            <Heading variant="title">{title}</Heading>
            {message && <Text tone="muted">{message}</Text>}
            {children}
            {typeToConfirm && (
              <Field
                label={typeToConfirm.label}
                value={typed}
                onChangeText={setTyped}
                autoCorrect={false}
              />
            )}
            <Failure error={action.error} />
            <Stack gap="sm">
              <Button
                label={action.confirmLabel}
                tone={action.destructive ? 'danger' : 'accent'}
                busy={action.busy}
                disabled={typeToConfirm && !sameName(typed, typeToConfirm.text)}
                onPress={action.onConfirm}
              />
              <Button
                variant="outlined"
                tone="muted"
                label={action.cancelLabel ?? t('common.cancel')}
                onPress={action.onCancel}
              />
            </Stack>
          </Stack>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    maxHeight: '92%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: { padding: space.xl, outlineWidth: 0, outlineStyle: 'solid' },
}));
