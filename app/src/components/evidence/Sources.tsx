import type { Citation } from '@clinical-record/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, pick } from '@/constants/styles';
import { radius } from '@/constants/theme';
import { usePatientId, useStack } from '@/navigation/routes';
import { formatDate } from '@/utils/dates';
import { dotted, preview, unbroken } from '@/utils/text';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { SectionLabel, Text } from '../Text';
import { Touchable } from '../Touchable';

type Opener = (citation: Citation) => (() => void) | undefined;

/** For a citation of an entry, the action that opens it at the cited words. */
export function useOpenSource(beforeOpening?: () => void): Opener {
  const stack = useStack();
  const patientId = usePatientId();
  return ({ entryId, start, end }) =>
    entryId
      ? () => {
          beforeOpening?.();
          stack.push('Entry', {
            patientId,
            entryId,
            highlight: { start, end },
          });
        }
      : undefined;
}

type Props = {
  citations: Citation[];
  /** From `useOpenSource`, called outside any sheet. */
  opener: Opener;
  title?: string;
  numbered?: boolean;
  onTint?: boolean;
  /** How many to show before "Show all". */
  first?: number;
};

export function Sources({
  citations,
  opener,
  title,
  numbered,
  onTint,
  first = 3,
}: Props) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  if (citations.length === 0) return null;
  const folded = !expanded && citations.length > first + 1;

  return (
    <Stack style={{ gap: 6 }}>
      {title && <SectionLabel>{title}</SectionLabel>}
      {citations.slice(0, folded ? first : undefined).map((citation, index) => (
        <Source
          key={index}
          citation={citation}
          number={numbered ? index + 1 : undefined}
          onTint={onTint}
          onPress={opener(citation)}
        />
      ))}
      {folded && (
        <Button
          variant="plain"
          label={t('common.showAll', { count: citations.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Stack>
  );
}

type SourceProps = {
  citation: Citation;
  number?: number;
  onTint?: boolean;
  onPress?: () => void;
};

function Source({ citation, number, onTint, onPress }: SourceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, date, page, excerpt, entryId } = citation;
  const origin = dotted(
    date ? formatDate(date) : entryId && t('evidence.undated'),
    page !== undefined && t('evidence.page', { page }),
  );
  const content = (
    <>
      {number && (
        <Text variant="caption" tone="accent" centered style={styles.number}>
          {number}
        </Text>
      )}
      <Stack grow>
        <Text variant="supporting" numberOfLines={2}>
          <Text variant="supporting" style={styles.title}>
            {title}
          </Text>
          <Text variant="supporting" tone="muted">
            {origin && ` · ${unbroken(origin)}`}
          </Text>
        </Text>
        <Text variant="supporting" tone="muted" numberOfLines={onPress && 2}>
          {preview(excerpt)}
        </Text>
      </Stack>
      {onPress && <Icon icon={ChevronRight} size={16} />}
    </>
  );
  return onPress ? (
    <Touchable
      role="link"
      style={pick(styles, 'source', { onTint })}
      onPress={onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View style={pick(styles, 'source', { onTint })}>{content}</View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius: radius.row,
    backgroundColor: colors.quiet,
  },
  onTint: { backgroundColor: colors.card },
  title: { fontWeight: '600' },
  number: {
    minWidth: 22,
    padding: 3,
    borderRadius: radius.badge,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
}));
