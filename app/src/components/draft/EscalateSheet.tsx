import {
  EscalationInput,
  overdueAfterMinutes,
  Urgency,
  type Finding,
  type Member,
} from '@clinical-record/contract';
import { useMutation } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/services/api';
import { refreshAll } from '@/services/hooks';
import { formatMinutes } from '@/utils/dates';
import { toast } from '@/utils/toast';
import { Choices } from '../Choices';
import { listUrgentFlags } from '../evidence/Findings';
import { Labelled } from '../Field';
import { Notice } from '../Notice';
import { TextSheet } from '../TextSheet';
import { ColleaguePicker } from './ColleaguePicker';

type Props = {
  findings: Finding[];
  /** Gets the draft ready to be seen by a colleague, and returns its id. */
  prepare: () => Promise<string>;
  onClose: () => void;
};

export function EscalateSheet({ findings, prepare, onClose }: Props) {
  const { t } = useTranslation();
  const [colleague, setColleague] = useState<Member>();
  const [tried, setTried] = useState(false);
  const flags = listUrgentFlags(findings);
  const [urgency, setUrgency] = useState<Urgency>(flags ? 'now' : 'today');
  const escalation = useMutation({
    mutationFn: async (body: EscalationInput) =>
      call('escalateDraft', { params: { id: await prepare() }, body }),
    onSuccess() {
      toast.done(t('drafts.escalate.done', { name: colleague!.displayName }));
      onClose();
    },
    onSettled: refreshAll,
  });

  return (
    <TextSheet
      title={t('drafts.escalate.title')}
      label={t('drafts.escalate.note')}
      rule={EscalationInput.shape.note}
      initialText={flags && t('drafts.escalate.suggestedNote', { flags })}
      submitLabel={t('drafts.escalate.send')}
      action={escalation}
      onAttempt={() => setTried(true)}
      onSubmit={(note) =>
        colleague &&
        escalation.mutate({ assignedTo: colleague.id, urgency, note })
      }
      onClose={onClose}
    >
      <Notice tone="info" icon={Phone} message={t('drafts.escalate.warning')} />
      <ColleaguePicker
        chosen={colleague}
        onChoose={setColleague}
        error={tried && !colleague ? t('drafts.escalate.choose') : undefined}
      />
      <Labelled
        label={t('drafts.escalate.urgency')}
        hint={t('drafts.escalate.overdueAfter', {
          time: formatMinutes(overdueAfterMinutes[urgency]),
        })}
      >
        <Choices
          label={t('drafts.escalate.urgency')}
          options={Urgency.options.map((value) => ({
            value,
            label: t(`drafts.escalate.urgencies.${value}`),
          }))}
          value={urgency}
          onChange={setUrgency}
        />
      </Labelled>
    </TextSheet>
  );
}
