import { limits, optionalText } from '@clinical-record/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { IconTile } from '@/components/Icon';
import { EntryRow } from '@/components/record/EntryRow';
import { Body } from '@/components/Screen';
import { Row, Stack } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';
import { useStartDraft } from '@/services/drafts';
import { StartDraftButton } from '../StartDraftButton';
import { ApprovedFrom, PendingFrom } from '../ToolLists';

const ChecklistForm = z.object({ focus: optionalText(limits.commentChars) });

export function ChecklistScreen() {
  const { t } = useTranslation();
  const starting = useStartDraft();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(ChecklistForm),
    defaultValues: { focus: '' },
  });
  const start = handleSubmit(({ focus }) =>
    starting.mutate(
      { tool: 'checklist', input: { focus: focus || undefined } },
      { onSuccess: () => reset() },
    ),
  );

  return (
    <Body
      footer={
        <StartDraftButton
          label={t('checklist.start')}
          starting={starting}
          onPress={start}
        />
      }
    >
      <PendingFrom tool="checklist" />
      <Card>
        <Row gap="md">
          <IconTile icon={ClipboardCheck} size={48} />
          <Stack grow>
            <Heading>{t('checklist.title')}</Heading>
            <Text variant="supporting" tone="muted">
              {t('checklist.caveat')}
            </Text>
          </Stack>
        </Row>
        <Text>{t('checklist.about')}</Text>
        <FormField
          control={control}
          name="focus"
          label={t('checklist.focus')}
          hint={t('checklist.focusHint')}
        />
      </Card>
      <ApprovedFrom
        kind="checklist"
        title={t('checklist.earlier')}
        row={(entry) => <EntryRow key={entry.id} entry={entry} />}
      />
    </Body>
  );
}
