import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Preferences = {
  appearance: 'system' | 'light' | 'dark';
  recordButton: 'toggle' | 'hold';
};

/** Choices that belong to the device and say nothing about a patient. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({ appearance: 'system', recordButton: 'toggle' }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
