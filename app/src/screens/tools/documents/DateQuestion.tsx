import { PastDate, type Document } from '@clinical-record/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FormDate } from '@/components/FormField';
import { Failure, Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { useGuard } from '@/services/access';
import { useWrite } from '@/services/hooks';
import { formatDate } from '@/utils/dates';
import { toast } from '@/utils/toast';
import { TypedDate } from '@/utils/typed-date';

const DateForm = z.object({ date: TypedDate });

/** Offers the dates read from the text. None counts until someone confirms it. */
export function DateQuestion({
  document: { id, proposedDate, alternativeDate },
}: {
  document: Document;
}) {
  const { t } = useTranslation();
  const { guard, unavailable } = useGuard();
  const [typing, setTyping] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(DateForm),
    defaultValues: { date: '' },
  });
  const dating = useWrite('confirmDocument', () => {
    setTyping(false);
    toast.done(t('documents.date.saved'));
  });
  const confirm = (body: { date: string }) =>
    dating.mutate({ params: { id }, body });
  const proposals = [proposedDate, alternativeDate].flatMap(
    (date) => PastDate.safeParse(date).data ?? [],
  );
  const choice = {
    compact: true,
    variant: 'outlined',
    unavailable,
    style: { flexGrow: 1 },
  } as const;

  return (
    <Notice
      tone="accent"
      icon={CalendarCheck}
      title={t('documents.date.title')}
      message={t('documents.date.why')}
    >
      <Row wrap>
        {proposals.map((date) => (
          <Button
            key={date}
            label={formatDate(date)}
            aria-label={t('documents.date.confirm', { date: formatDate(date) })}
            busy={dating.isPending && dating.variables.body.date === date}
            onPress={guard(() => confirm({ date }))}
            {...choice}
          />
        ))}
        <Button
          label={t(
            proposals.length > 0
              ? 'documents.date.other'
              : 'documents.date.enter',
          )}
          onPress={guard(() => setTyping(true))}
          {...choice}
        />
      </Row>
      {typing ? (
        <Dialog
          title={t('documents.date.title')}
          confirmLabel={t('documents.date.save')}
          busy={dating.isPending}
          error={dating.error}
          onConfirm={handleSubmit(confirm)}
          onCancel={() => setTyping(false)}
        >
          <FormDate
            control={control}
            name="date"
            label={t('documents.date.label')}
          />
        </Dialog>
      ) : (
        <Failure error={dating.error} />
      )}
    </Notice>
  );
}
