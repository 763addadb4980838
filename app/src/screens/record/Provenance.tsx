import type { EntryDetail } from '@clinical-record/contract';
import { useTranslation } from 'react-i18next';
import { Card, Detail, Divider } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { SectionLabel, Text } from '@/components/Text';
import { formatInstant } from '@/utils/dates';

export function Provenance({
  entry: { provenance, approvedBy, approvedAt },
}: {
  entry: EntryDetail;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionLabel>{t('record.entry.provenance')}</SectionLabel>
      {provenance && (
        <>
          <Detail
            label={t('record.entry.tool')}
            value={t(`drafts.tool.${provenance.tool}`)}
          />
          <Detail label={t('record.entry.writer')} value={provenance.writer} />
          <Detail
            label={t('record.entry.author')}
            value={provenance.author.displayName}
          />
        </>
      )}
      <Detail
        label={t('record.entry.approver')}
        value={approvedBy.displayName}
      />
      <Detail
        label={t('record.entry.filed')}
        value={formatInstant(approvedAt)}
      />
      {provenance && (
        <>
          <Divider />
          {provenance.added.length + provenance.removed.length === 0 && (
            <Text variant="supporting" tone="muted">
              {t('record.entry.unchanged')}
            </Text>
          )}
          <Changes
            title={t('record.entry.added')}
            tone="success"
            sentences={provenance.added}
          />
          <Changes
            title={t('record.entry.removed')}
            tone="danger"
            sentences={provenance.removed}
          />
        </>
      )}
    </Card>
  );
}

function Changes({
  title,
  tone,
  sentences,
}: {
  title: string;
  tone: 'success' | 'danger';
  sentences: string[];
}) {
  if (sentences.length === 0) return null;
  return (
    <Stack gap="xs">
      <Text variant="caption" tone={tone}>
        {title}
      </Text>
      {sentences.map((sentence, index) => (
        <Text
          key={index}
          variant="supporting"
          style={tone === 'danger' && { textDecorationLine: 'line-through' }}
        >
          {sentence}
        </Text>
      ))}
    </Stack>
  );
}
