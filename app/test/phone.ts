import type { NetworkState } from 'expo-network';

const defaults = () => ({
  keychain: new Map<string, string>(),
  connected: true,
  networkListeners: new Set<(state: NetworkState) => void>(),
  microphoneAllowed: true,
  /** What the microphone hears. It becomes the bytes of the recorded file. */
  speech: 'Sore throat for three days.',
  microphone: { on: false, millis: 0 },
  recorderGone: false,
  hasPasscode: true,
  passesUnlock: true,
});

/** The pretend phone behind the mocks in device.ts. Tests set and read it. */
export const phone = defaults();

export const resetPhone = () => Object.assign(phone, defaults());
