import type { NetworkState } from 'expo-network';

const defaults = () => ({
  keychain: new Map<string, string>(),
  connected: true,
  networkListeners: new Set<(state: NetworkState) => void>(),
  microphoneAllowed: true,
  /** What the microphone hears. It becomes the bytes of the recorded file. */
  speech: 'Sore throat for three days.',
  microphone: { prepared: false, on: false, millis: 0 },
  cameraAllowed: true,
  /** What the user chooses in the next picker. `width` and `height` make it a picture. */
  picked: [] as {
    name: string;
    type: string;
    size?: number;
    width?: number;
    height?: number;
  }[],
  printedHtml: [] as string[],
  /** Files that have left the app. */
  handedOver: [] as { by: 'save' | 'share'; name: string; bytes: Uint8Array }[],
  hasPasscode: true,
  passesUnlock: true,
});

/** The pretend phone behind the mocks in device.ts. Tests set and read it. */
export const phone = defaults();

export const resetPhone = () => Object.assign(phone, defaults());
