import type { Entry, EntryKind } from '@clinical-record/contract';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { memo } from 'react';
import { space } from '@/constants/theme';
import { t } from '@/localization';
import { useStack } from '@/navigation/routes';
import { formatDate } from '@/utils/dates';
import { dotted, preview } from '@/utils/text';
import { Badge } from '../Badge';
import { FlagBadges } from '../evidence/Findings';
import { IconTile, type Glyph } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const kindIcons: Record<EntryKind, Glyph> = {
  note: Stethoscope,
  result: FlaskConical,
  document: Paperclip,
  report: FileText,
  checklist: ClipboardCheck,
  vitals: HeartPulse,
  assistant: MessageCircle,
};

export const describeEntry = ({
  undated,
  occurredAt,
  kind,
  approvedBy,
}: Entry) =>
  dotted(
    undated ? t('evidence.undated') : formatDate(occurredAt),
    t(`record.kind.${kind}`),
    approvedBy.displayName,
  );

export const EntryRow = memo(function EntryRow({ entry }: { entry: Entry }) {
  const stack = useStack();
  const { id, patientId, kind, title, body, status, flags } = entry;
  const current = status === 'current';

  return (
    <Touchable
      style={{ paddingVertical: space.sm }}
      onPress={() => stack.push('Entry', { patientId, entryId: id })}
    >
      <Row top gap="md">
        <IconTile
          icon={kindIcons[kind]}
          size={36}
          tone={current ? 'accent' : 'muted'}
        />
        <Stack grow style={{ gap: 2 }}>
          <Text
            variant="strong"
            tone={current ? 'text' : 'muted'}
            numberOfLines={2}
            style={!current && { textDecorationLine: 'line-through' }}
          >
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {describeEntry(entry)}
          </Text>
          {current && (
            <Text
              numberOfLines={3}
              style={{ fontSize: 14, lineHeight: 20, marginTop: 2 }}
            >
              {preview(body)}
            </Text>
          )}
          {(!current || flags.length > 0) && (
            <Row wrap gap="xs" style={{ marginTop: space.xs }}>
              {current ? (
                <FlagBadges flags={flags} />
              ) : (
                <Badge label={t(`record.status.${status}`)} />
              )}
            </Row>
          )}
        </Stack>
      </Row>
    </Touchable>
  );
});
