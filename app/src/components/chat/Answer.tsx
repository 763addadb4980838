import type { ChatMessage } from '@clinical-record/contract';
import { setStringAsync } from 'expo-clipboard';
import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import { usePatientId } from '@/navigation/routes';
import { useGuard } from '@/services/access';
import { call } from '@/services/api';
import { useStartDraft, whenWritten } from '@/services/drafts';
import { localNow } from '@/utils/dates';
import { toast } from '@/utils/toast';
import { Button, IconButton } from '../Button';
import { Card } from '../Card';
import { EscalateSheet } from '../draft/EscalateSheet';
import { Findings, FlagBadges } from '../evidence/Findings';
import { CitedText } from '../evidence/CitedText';
import { fromRecord } from '../evidence/marks';
import { Refusal } from '../evidence/Refusal';
import { Sources, useOpenSource } from '../evidence/Sources';
import { WhatWasRead } from '../evidence/WhatWasRead';
import { Failure } from '../Notice';
import { Row, Stack } from '../Stack';
import { DrugLabelCard } from './DrugLabelCard';

export function Answer({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const patientId = usePatientId();
  const opener = useOpenSource();
  const { guard, unavailable } = useGuard();
  const saving = useStartDraft();
  const [sheet, setSheet] = useState<'evidence' | 'escalate'>();
  const close = () => setSheet(undefined);
  const request = {
    tool: 'assistant',
    input: { messageId: message.id },
  } as const;

  /** An escalation travels with a draft, so the answer becomes one first. */
  async function toDraft() {
    const { id } = await call('createDraft', {
      body: { ...request, patientId, occurredAt: localNow() },
    });
    await whenWritten(id);
    return id;
  }

  const escalate = (
    <Button
      compact
      variant={message.escalate ? 'filled' : 'plain'}
      tone="warning"
      icon={Siren}
      label={t('drafts.escalate.label')}
      aria-label={t(
        message.escalate ? 'drafts.escalate.advised' : 'drafts.escalate.label',
      )}
      unavailable={unavailable}
      onPress={guard(() => setSheet('escalate'))}
    />
  );
  const whatWasRead = (
    <IconButton
      icon={BookOpen}
      label={t('evidence.read.title')}
      onPress={() => setSheet('evidence')}
    />
  );

  return (
    <Stack role="article" aria-label={t('assistant.answer')} gap="sm">
      {message.refused ? (
        <Refusal reason={message.text}>
          <Row spread style={{ marginVertical: -space.xs }}>
            {escalate}
            {whatWasRead}
          </Row>
        </Refusal>
      ) : (
        <Card
          style={{
            borderRadius: 18,
            borderBottomLeftRadius: 4,
            paddingBottom: space.xs,
          }}
        >
          {message.flags.length > 0 && (
            <Row wrap gap="xs">
              <FlagBadges flags={message.flags} />
            </Row>
          )}
          <CitedText text={message.text} cited={message} />
          <Sources
            numbered
            title={t('evidence.sources')}
            citations={fromRecord(message.citations)}
            opener={opener}
            first={2}
          />
          <Failure error={saving.error} />
          <Row
            wrap
            spread
            style={{ marginTop: -space.sm, marginRight: -space.sm }}
          >
            <Button
              variant="plain"
              icon={FilePlus}
              label={t('assistant.save')}
              busy={saving.isPending}
              unavailable={unavailable}
              onPress={guard(() => saving.mutate(request))}
            />
            <Row style={{ gap: 0 }}>
              {whatWasRead}
              <IconButton
                icon={Copy}
                label={t('assistant.copy')}
                onPress={() =>
                  setStringAsync(message.text).then(() =>
                    toast.done(t('assistant.copied')),
                  )
                }
              />
            </Row>
          </Row>
        </Card>
      )}
      <Findings
        findings={message.findings.filter(
          ({ reason }) => !message.text.includes(reason),
        )}
      />
      {message.escalate && !message.refused && escalate}
      {message.labels.map((label) => (
        <DrugLabelCard key={label.setId} label={label} />
      ))}
      {sheet === 'evidence' && (
        <WhatWasRead
          endpoint="getAnswerEvidence"
          id={message.id}
          onClose={close}
        />
      )}
      {sheet === 'escalate' && (
        <EscalateSheet
          findings={message.findings}
          prepare={toDraft}
          onClose={close}
        />
      )}
    </Stack>
  );
}
