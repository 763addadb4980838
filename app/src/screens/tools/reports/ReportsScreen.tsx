import {
  ReportFormat,
  ReportInput,
  type Entry,
} from '@clinical-record/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import FileText from 'lucide-react-native/icons/file-text';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ListCard } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { IconTile } from '@/components/Icon';
import { Body } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { SectionLabel } from '@/components/Text';
import { t } from '@/localization';
import { useStack } from '@/navigation/routes';
import { useLeaveGuard } from '@/navigation/use-leave-guard';
import { useStartDraft } from '@/services/drafts';
import { formatDate } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { StartDraftButton } from '../StartDraftButton';
import { ApprovedFrom, PendingFrom } from '../ToolLists';
import { FormatPicker } from './FormatPicker';
import { WholeRecord } from './WholeRecord';

const ReportForm = ReportInput.extend({
  format: z.enum(ReportFormat.options, t('reports.chooseFormat')),
});

export function ReportsScreen() {
  const { t } = useTranslation();
  const starting = useStartDraft();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(ReportForm),
    defaultValues: { recipient: '', purpose: '' },
  });
  const format = useController({ control, name: 'format' });
  const { question } = useLeaveGuard(
    Boolean(formState.dirtyFields.recipient || formState.dirtyFields.purpose),
  );

  const generate = handleSubmit(({ format, recipient, purpose }) =>
    starting.mutate(
      {
        tool: 'report',
        input: {
          format,
          recipient: recipient || undefined,
          purpose: purpose || undefined,
        },
      },
      { onSuccess: () => reset() },
    ),
  );

  return (
    <Body
      footer={
        <StartDraftButton
          label={t('reports.generate')}
          starting={starting}
          problem={format.fieldState.error}
          onPress={generate}
        />
      }
    >
      <ApprovedFrom
        kind="report"
        title={t('reports.approved')}
        row={(entry) => <ReportCard key={entry.id} entry={entry} />}
      />
      <Stack gap="sm">
        <SectionLabel>{t('reports.new')}</SectionLabel>
        <FormatPicker
          value={format.field.value}
          onChange={format.field.onChange}
        />
      </Stack>
      <FormField
        control={control}
        name="recipient"
        label={t('reports.recipient')}
        hint={t('reports.recipientHint')}
      />
      <FormField
        multiline
        control={control}
        name="purpose"
        label={t('reports.purpose')}
        hint={t('reports.purposeHint')}
      />
      <PendingFrom tool="report" />
      <WholeRecord />
      {question}
    </Body>
  );
}

function ReportCard({
  entry: { id, patientId, title, occurredAt, approvedBy },
}: {
  entry: Entry;
}) {
  const stack = useStack();
  return (
    <ListCard
      title={title}
      detail={dotted(formatDate(occurredAt), approvedBy.displayName)}
      leading={<IconTile icon={FileText} />}
      onPress={() => stack.navigate('Report', { patientId, entryId: id })}
    />
  );
}
