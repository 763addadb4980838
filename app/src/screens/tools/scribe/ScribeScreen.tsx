import { useKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { Choices } from '@/components/Choices';
import { Notice } from '@/components/Notice';
import { Body } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Loading } from '@/components/States';
import { usePatientId, useStack } from '@/navigation/routes';
import { useLeaveGuard } from '@/navigation/use-leave-guard';
import { sendDictation, useUploads } from '@/services/dictations';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { toast } from '@/utils/toast';
import { PendingFrom } from '../ToolLists';
import { DictationQueue, DiscardDialog } from './DictationQueue';
import { RecorderCard } from './RecorderCard';
import { TypeInstead } from './TypeInstead';
import { useRecorder, type Recorder } from './use-recorder';

const MODES = ['toggle', 'hold'] as const;

export function ScribeScreen() {
  const { t } = useTranslation();
  const stack = useStack();
  const session = useSession();
  const patientId = usePatientId();
  const mode = usePreferences((state) => state.recordButton);
  const [sendingId, setSendingId] = useState('');
  const leaving = useRef(false);
  const progress = useUploads((uploads) => uploads[sendingId]);

  async function send(id: string) {
    setSendingId(id);
    const draftId = await sendDictation(session, id);
    if (!draftId) return;
    if (stack.isFocused() && !leaving.current)
      stack.navigate('DraftReview', { patientId, draftId });
    else toast.done(t('scribe.sent'));
  }

  const recorder = useRecorder(patientId, send);
  const { question } = useLeaveGuard(recorder.active, {
    title: t('scribe.leave.title'),
    message: t('scribe.leave.message'),
    confirmLabel: t('scribe.leave.confirm'),
    cancelLabel: t('scribe.leave.stay'),
    beforeLeaving() {
      leaving.current = true;
      return recorder.stop();
    },
  });

  if (progress !== undefined) {
    return (
      <Loading
        title={t('drafts.state.generating')}
        message={t('scribe.uploading', { percent: Math.round(progress * 100) })}
      />
    );
  }

  return (
    <Body>
      {recorder.denied && <MicrophoneDenied />}
      {!recorder.active && (
        <DictationQueue patientId={patientId} onRetry={send} />
      )}
      <RecorderCard recorder={recorder} />
      {recorder.active ? (
        <WhileRecording recorder={recorder} held={mode === 'hold'} />
      ) : (
        <>
          <Choices
            label={t('scribe.mode.label')}
            options={MODES.map((value) => ({
              value,
              label: t(`scribe.mode.${value}`),
            }))}
            value={mode}
            onChange={(recordButton) =>
              usePreferences.setState({ recordButton })
            }
          />
          <TypeInstead />
          <PendingFrom tool="scribe" />
        </>
      )}
      {question}
    </Body>
  );
}

function WhileRecording({
  recorder,
  held,
}: {
  recorder: Recorder;
  held: boolean;
}) {
  const { t } = useTranslation();
  const [discarding, setDiscarding] = useState(false);
  const paused = recorder.status === 'paused';
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (held) return null;

  return (
    <Row>
      <Button
        compact
        variant="outlined"
        tone="danger"
        label={t('common.discard')}
        style={{ flex: 1 }}
        onPress={() => setDiscarding(true)}
      />
      <Button
        compact
        variant="outlined"
        icon={paused ? Play : Pause}
        label={t(paused ? 'scribe.resume' : 'scribe.pause')}
        style={{ flex: 1 }}
        onPress={paused ? recorder.resume : recorder.pause}
      />
      {discarding && (
        <DiscardDialog
          onDiscard={recorder.discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Row>
  );
}

function MicrophoneDenied() {
  const { t } = useTranslation();
  const browser = Platform.OS === 'web';
  return (
    <Notice
      role="alert"
      tone="warning"
      icon={MicOff}
      title={t('scribe.denied.title')}
      message={t(browser ? 'scribe.denied.browser' : 'scribe.denied.message')}
    >
      {!browser && (
        <Button
          compact
          tone="warning"
          role="link"
          label={t('scribe.denied.settings')}
          onPress={openSettings}
        />
      )}
    </Notice>
  );
}
