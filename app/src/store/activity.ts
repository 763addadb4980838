import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onChangeElsewhere } from '@/utils/storage/other-tabs';

const GRAIN_MS = 10_000;

/** When the app was last used. It is stored, so closing the app does not reset the idle time. */
export const activity = create<{ at: number }>()(
  persist(() => ({ at: 0 }), {
    name: 'activity',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

// Or a forgotten tab would sign out the one that is in use.
onChangeElsewhere((key) => key === 'activity' && activity.persist.rehydrate());

export function noteActivity() {
  if (Math.abs(Date.now() - activity.getState().at) > GRAIN_MS)
    activity.setState({ at: Date.now() });
}

/** The patient whose dictation the microphone is taking now. */
export const useRecording = create<{ patientId?: string }>(() => ({}));
