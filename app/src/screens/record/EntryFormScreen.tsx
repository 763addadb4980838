import {
  EntryInput,
  Reason,
  type EntryDetail,
} from '@clinical-record/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormChoices, FormDate, FormField } from '@/components/FormField';
import { Failure, Notice } from '@/components/Notice';
import { PatientHeader } from '@/components/record/PatientHeader';
import { Body, Screen } from '@/components/Screen';
import { Unloaded } from '@/components/States';
import { usePatientId, useStack, type ScreenProps } from '@/navigation/routes';
import { useLeaveGuard } from '@/navigation/use-leave-guard';
import { useWrite } from '@/services/hooks';
import { useEntry } from '@/services/record';
import { formatDate, localNow, today } from '@/utils/dates';
import { toast } from '@/utils/toast';
import { TypedDate } from '@/utils/typed-date';

const NewEntry = EntryInput.extend({
  occurredAt: TypedDate,
  reason: z.string(),
});
const AmendedEntry = NewEntry.extend(Reason.shape);

export function EntryFormScreen({
  route: { params },
}: ScreenProps<'EntryForm'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <PatientHeader
          title={t(
            params.amends ? 'record.form.amendTitle' : 'record.form.add',
          )}
        />
      }
    >
      {params.amends ? <Amending entryId={params.amends} /> : <Form />}
    </Screen>
  );
}

function Amending({ entryId }: { entryId: string }) {
  const query = useEntry(usePatientId(), entryId);
  return query.data ? (
    <Form earlier={query.data} />
  ) : (
    <Unloaded query={query} />
  );
}

function Form({ earlier }: { earlier?: EntryDetail }) {
  const { t } = useTranslation();
  const stack = useStack();
  const patientId = usePatientId();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(earlier ? AmendedEntry : NewEntry),
    defaultValues: {
      kind: 'note' as const,
      title: earlier?.title ?? '',
      body: earlier?.body ?? '',
      occurredAt: formatDate(earlier?.occurredAt ?? today()),
      reason: '',
    },
  });
  const { allowLeaving, question } = useLeaveGuard(formState.isDirty);

  function onSaved({ id, findings }: Pick<EntryDetail, 'id' | 'findings'>) {
    allowLeaving();
    const concern = findings.find(({ escalate }) => escalate);
    if (concern)
      toast.problem(t('record.form.savedWithFlag', { flag: concern.flag }));
    else toast.done(t('record.form.saved'));
    if (earlier || findings.length > 0)
      stack.replace('Entry', { patientId, entryId: id });
    else stack.goBack();
  }
  const adding = useWrite('addEntry', onSaved);
  const amending = useWrite('amendEntry', onSaved);
  const saving = earlier ? amending : adding;

  const submit = handleSubmit(({ kind, reason, occurredAt: date, ...text }) => {
    const occurredAt = date === today() ? localNow() : date;
    if (!earlier)
      return adding.mutate({
        params: { id: patientId },
        body: { ...text, kind, occurredAt },
      });
    const redated = !earlier.occurredAt.startsWith(date);
    amending.mutate({
      params: { id: earlier.id },
      body: { ...text, reason, ...(redated && { occurredAt }) },
    });
  });

  const footer = (
    <>
      <Failure error={saving.error} />
      <Button
        label={t('record.form.save')}
        busy={saving.isPending}
        onPress={submit}
      />
    </>
  );

  return (
    <Body footer={footer}>
      {earlier ? (
        <Notice tone="info" message={t('record.form.amendHint')} />
      ) : (
        <FormChoices
          control={control}
          name="kind"
          label={t('record.form.kind')}
          options={EntryInput.shape.kind.options.map((value) => ({
            value,
            label: t(`record.kind.${value}`),
          }))}
        />
      )}
      <FormField
        required
        control={control}
        name="title"
        label={t('record.form.title')}
      />
      <FormDate
        required
        control={control}
        name="occurredAt"
        label={t('record.form.date')}
      />
      <FormField
        required
        multiline
        control={control}
        name="body"
        label={t('record.form.body')}
        style={{ minHeight: 200 }}
      />
      {earlier && (
        <FormField
          required
          control={control}
          name="reason"
          label={t('record.form.reason')}
        />
      )}
      {question}
    </Body>
  );
}
