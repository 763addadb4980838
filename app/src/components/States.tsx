import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/constants/styles';
import { space, type Tone } from '@/constants/theme';
import { Button } from './Button';
import { IconTile, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

type Wording = PropsWithChildren<{ title?: string; message?: string }>;

function Centered({
  emblem,
  title,
  message,
  children,
}: Wording & { emblem: ReactNode }) {
  return (
    <Stack gap="md" style={styles.centered}>
      {emblem}
      {title && (
        <Text variant="heading" centered>
          {title}
        </Text>
      )}
      {message && (
        <Text tone="muted" centered>
          {message}
        </Text>
      )}
      {children}
    </Stack>
  );
}

export function EmptyState({
  icon,
  tone,
  ...wording
}: Wording & { icon: Glyph; tone?: Tone }) {
  return (
    <Centered
      emblem={<IconTile icon={icon} tone={tone} size={64} round />}
      {...wording}
    />
  );
}

export function Loading(wording: Wording) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const spinner = (
    <ActivityIndicator
      size="large"
      color={colors.accent}
      aria-label={wording.title ?? t('common.loading')}
    />
  );
  return <Centered emblem={spinner} {...wording} />;
}

export type QueryState = Pick<UseQueryResult, 'error' | 'isFetching'> & {
  refetch: () => unknown;
};

/** Stands in for a query's data: a spinner, or the failure with Retry. */
export function Unloaded({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  if (!query.error) return <Loading />;
  return (
    <EmptyState
      icon={CloudAlert}
      tone="muted"
      title={t('common.notLoaded')}
      message={query.error.message}
    >
      <Button
        compact
        variant="outlined"
        label={t('common.retry')}
        busy={query.isFetching}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
});
