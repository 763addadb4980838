import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { useTheme } from '@/constants/styles';
import { radius, space, type Tone } from '@/constants/theme';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

type Props = { tone: Tone; icon?: Glyph; message?: string };

/** A full-width strip under the header, for a state of the whole screen. */
export function Banner({ tone, icon = CircleAlert, message }: Props) {
  const { colors } = useTheme();
  return (
    <Row
      role="status"
      style={{
        paddingHorizontal: space.lg,
        paddingVertical: 10,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Icon icon={icon} size={18} tone={tone} />
      <Text variant="supporting" tone={tone}>
        {message}
      </Text>
    </Row>
  );
}

/** A tinted card inside the content, for something that needs reading. */
export function Notice({
  tone,
  icon = CircleAlert,
  title,
  aside,
  message,
  role,
  children,
}: PropsWithChildren<
  Props & { title?: string; aside?: string; role?: 'alert' }
>) {
  const { colors } = useTheme();
  return (
    <Stack
      role={role}
      gap="sm"
      style={{
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Row top>
        <Icon icon={icon} tone={tone} />
        <Stack grow gap="xs">
          {title && (
            <Row spread>
              <Text variant="label" tone={tone}>
                {title}
              </Text>
              {aside && (
                <Text variant="section" tone={tone}>
                  {aside}
                </Text>
              )}
            </Row>
          )}
          {message ? (
            <Text style={{ fontSize: 14, lineHeight: 20 }}>{message}</Text>
          ) : null}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

/** Why an action failed, kept beside the control that tried it. */
export function Failure({ error }: { error?: { message?: string } | null }) {
  return error ? (
    <Notice role="alert" tone="danger" message={error.message} />
  ) : null;
}
