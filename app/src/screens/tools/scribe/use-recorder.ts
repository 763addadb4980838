import { limits } from '@clinical-record/contract';
import {
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { t } from '@/localization';
import { discardDictation, queueDictation } from '@/services/dictations';
import type { Dictation } from '@/store/account';
import { useRecording } from '@/store/activity';
import { useSession } from '@/store/session';
import { reportError } from '@/utils/crash-reports';
import { localNow } from '@/utils/dates';
import { toast } from '@/utils/toast';
import { recordingOptions } from './recording-options';

const POLL_MS = 150;
const MIN_SECONDS = 1;
const SILENCE_DB = -60;
const ON_PHONE = Platform.OS !== 'web';
export const LEVEL_BARS = 28;

type Meter = {
  status: 'idle' | 'recording' | 'paused';
  seconds: number;
  levels: number[];
};
const IDLE: Meter = { status: 'idle', seconds: 0, levels: [] };

/** The microphone, from permission to an encrypted dictation in the queue. */
export function useRecorder(patientId: string, onQueued: (id: string) => void) {
  const session = useSession();
  const recorder = useAudioRecorder(recordingOptions);
  const [meter, setMeter] = useState(IDLE);
  const [denied, setDenied] = useState(false);
  // A promise, so that letting go of the button early waits for the start.
  const take = useRef<Promise<Dictation | undefined>>(undefined);
  const pausedByHand = useRef(false);
  const active = meter.status !== 'idle';

  // Android runs no JavaScript timer behind a locked screen, so its recorder keeps the cap.
  function record(recorded = 0) {
    pausedByHand.current = false;
    recorder.record(
      Platform.OS === 'android'
        ? { forDuration: limits.recordingSeconds - recorded }
        : undefined,
    );
  }

  function pause() {
    pausedByHand.current = true;
    recorder.pause();
  }

  async function begin() {
    const { granted } = await requestRecordingPermissionsAsync();
    setDenied(!granted);
    if (!granted) return undefined;
    // Android records behind a locked screen only if it may show a notification.
    const allowsBackgroundRecording =
      Platform.OS !== 'android' ||
      (await requestNotificationPermissionsAsync()).granted;
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      allowsBackgroundRecording,
    });
    // Without options, iOS would write over the last dictation's file.
    await recorder.prepareToRecordAsync(recordingOptions);
    record();
    void impactAsync(ImpactFeedbackStyle.Medium);
    useRecording.setState({ patientId });
    setMeter({ ...IDLE, status: 'recording' });

    const dictation: Dictation = {
      id: randomUUID(),
      patientId,
      recordedAt: localNow(),
      looseFile: ON_PHONE ? recorder.uri! : undefined,
    };
    // A phone writes as it records, so noting the file lets a crash be recovered from.
    if (ON_PHONE) await session.dictations.put(dictation.id, dictation);
    return dictation;
  }

  async function start() {
    if (take.current) return;
    if (useRecording.getState().patientId)
      return toast.problem(t('scribe.busy'));
    take.current = begin().catch(failed);
    if (!(await take.current)) take.current = undefined;
  }

  async function close() {
    const starting = take.current;
    take.current = undefined;
    const dictation = await starting;
    if (!dictation) return undefined;
    useRecording.setState({ patientId: undefined });
    setMeter(IDLE);
    return dictation;
  }

  async function keep(dictation: Dictation & { looseFile: string }) {
    await queueDictation(session, dictation);
    onQueued(dictation.id);
  }

  /** For a phone's recorder that has stopped by itself, and left only its file. */
  async function salvage() {
    const dictation = await close();
    if (dictation)
      await keep({ ...dictation, looseFile: dictation.looseFile! });
  }

  async function finish(wanted: boolean) {
    const dictation = await close();
    if (!dictation) return;
    const seconds = Math.max(
      meter.seconds,
      recorder.getStatus().durationMillis / 1000,
    );
    await recorder.stop();
    const recorded = { ...dictation, seconds, looseFile: recorder.uri! };

    if (wanted && seconds >= MIN_SECONDS) return keep(recorded);
    await discardDictation(session, recorded);
    if (wanted) toast.problem(t('scribe.tooShort'));
  }

  const stop = () => finish(true).catch(failed);

  // Polled, because iOS pauses for a phone call without sending an event.
  const poll = useEffectEvent(() => {
    if (!take.current) return;
    const {
      canRecord,
      mediaServicesDidReset,
      isRecording,
      durationMillis,
      metering = SILENCE_DB,
    } = recorder.getStatus();
    // The cap, the Stop button of Android's notification, or a fault.
    if (ON_PHONE && (!canRecord || mediaServicesDidReset)) {
      toast.problem(t('scribe.halted'));
      return void salvage().catch(failed);
    }
    // After a phone call iOS resumes any recorder, even one that was paused on purpose.
    if (isRecording && pausedByHand.current) return recorder.pause();
    const seconds = Math.max(meter.seconds, durationMillis / 1000);
    const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DB));
    const levels = isRecording
      ? [...meter.levels, level].slice(-LEVEL_BARS)
      : meter.levels;
    setMeter({ status: isRecording ? 'recording' : 'paused', seconds, levels });
    if (seconds >= limits.recordingSeconds) {
      toast.problem(t('scribe.capped'));
      void stop();
    }
  });

  useEffect(() => {
    if (!active) return;
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [active]);

  // If the screen goes in mid-dictation, what was said is still kept. A phone
  // has released its recorder by then.
  const keepOnUnmount = useEffectEvent(
    () => void (ON_PHONE ? salvage() : finish(true)).catch(reportError),
  );
  useEffect(() => () => keepOnUnmount(), []);

  return {
    ...meter,
    active,
    denied,
    start,
    stop,
    discard: () => finish(false).catch(failed),
    pause,
    resume: () => record(meter.seconds),
  };
}

function failed(error: unknown) {
  reportError(error);
  toast.problem(t('scribe.failed'));
  return undefined;
}

export type Recorder = ReturnType<typeof useRecorder>;
