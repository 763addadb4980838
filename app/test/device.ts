/* Stand-ins for the native modules, all driven by `phone`. */
import { phone as mockPhone } from './phone';

// React Native's own FormData, which keeps a file's address as an object.
globalThis.FormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
);
jest.mock('react-native-reanimated', () =>
  jest.requireActual('react-native-reanimated/mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-linking', () => ({
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
}));

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { apiUrl: 'https://api.example.test' } } },
}));

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name: string) => mockPhone.keychain.get(name) ?? null,
  setItemAsync: async (name: string, value: string) =>
    mockPhone.keychain.set(name, value),
  deleteItemAsync: async (name: string) => mockPhone.keychain.delete(name),
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => Number(mockPhone.hasPasscode),
  authenticateAsync: async () => ({ success: mockPhone.passesUnlock }),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockPhone.connected }),
  addNetworkStateListener(listener: () => void) {
    mockPhone.networkListeners.add(listener);
    return { remove: () => mockPhone.networkListeners.delete(listener) };
  },
}));

// Real AES-GCM from Node, so that tests can search the storage for readable text.
jest.mock('expo-crypto', () => {
  const node: typeof import('node:crypto') = jest.requireActual('node:crypto');
  const keyOf = (bytes: Buffer) => ({
    bytes,
    encoded: async () => bytes.toString('hex'),
  });
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: node.randomUUID,
    digestStringAsync: async (
      algorithm: string,
      text: string,
      options?: { encoding: 'base64' },
    ) =>
      node
        .createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? 'hex'),
    AESEncryptionKey: {
      generate: async () => keyOf(node.randomBytes(32)),
      import: async (hex: string) => keyOf(Buffer.from(hex, 'hex')),
    },
    AESSealedData: { fromCombined: Buffer.from },
    async aesEncryptAsync(plain: Uint8Array, key: { bytes: Buffer }) {
      const nonce = node.randomBytes(12);
      const cipher = node.createCipheriv('aes-256-gcm', key.bytes, nonce);
      const parts = [
        nonce,
        cipher.update(plain),
        cipher.final(),
        cipher.getAuthTag(),
      ];
      return { combined: async () => Uint8Array.from(Buffer.concat(parts)) };
    },
    async aesDecryptAsync(sealed: Buffer, key: { bytes: Buffer }) {
      const cipher = node.createDecipheriv(
        'aes-256-gcm',
        key.bytes,
        sealed.subarray(0, 12),
      );
      cipher.setAuthTag(sealed.subarray(-16));
      return Uint8Array.from(
        Buffer.concat([
          cipher.update(sealed.subarray(12, -16)),
          cipher.final(),
        ]),
      );
    },
  };
});

jest.mock('expo-audio', () => {
  const { useEffect } = jest.requireActual('react');
  const recorder = {
    uri: '',
    released: false,
    async prepareToRecordAsync() {
      const { File, Paths } = jest.requireActual('expo-file-system');
      const file = new File(Paths.document, `recording-${Math.random()}.aac`);
      file.create();
      file.write(mockPhone.speech);
      recorder.uri = file.uri;
      mockPhone.microphone = { prepared: true, on: false, millis: 0 };
    },
    record: () => (mockPhone.microphone.on = true),
    pause: () => (mockPhone.microphone.on = false),
    stop: async () => recorder.pause(),
    getStatus() {
      if (recorder.released) throw new Error('The recorder was released.');
      const { prepared, on, millis } = mockPhone.microphone;
      return { canRecord: prepared, isRecording: on, durationMillis: millis };
    },
  };
  return {
    AudioQuality: {},
    IOSOutputFormat: {},
    useAudioRecorder() {
      useEffect(() => {
        recorder.released = false;
        return () => void (recorder.released = true);
      }, []);
      return recorder;
    },
    setAudioModeAsync: async () => {},
    requestNotificationPermissionsAsync: async () => ({ granted: true }),
    requestRecordingPermissionsAsync: async () => ({
      granted: mockPhone.microphoneAllowed,
    }),
  };
});

const mockFiles = {
  write(name: string, contents: string | Uint8Array) {
    const { File, Paths } = jest.requireActual('expo-file-system');
    const file = new File(Paths.cache, `${Math.random()}-${name}`);
    file.create();
    file.write(contents);
    return file.uri as string;
  },
  open: (uri: string) => new (jest.requireActual('expo-file-system').File)(uri),
  /** A picked file's bytes are its description, which the image mock reads back. */
  pick: () =>
    mockPhone.picked.map((one) => ({
      ...one,
      uri: mockFiles.write('picked', JSON.stringify(one)),
    })),
  handOver(by: 'save' | 'share', uri: string) {
    const file = mockFiles.open(uri);
    return [
      mockPhone.handedOver.push({
        by,
        name: decodeURIComponent(file.name),
        bytes: file.bytesSync(),
      }),
    ];
  },
};

jest.mock('@react-native-documents/picker', () => ({
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: async () =>
    mockPhone.picked.length > 0
      ? mockFiles.pick()
      : Promise.reject({ code: 'OPERATION_CANCELED' }),
  saveDocuments: async ({ sourceUris: [uri] }: { sourceUris: [string] }) =>
    mockFiles.handOver('save', uri),
}));

jest.mock('react-native-image-picker', () => ({
  launchCamera: async () =>
    mockPhone.cameraAllowed
      ? { assets: mockFiles.pick() }
      : { errorCode: 'permission' },
  launchImageLibrary: async () => ({ assets: mockFiles.pick() }),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(uri: string) {
      const context = ({
        width,
        height,
      }: {
        width: number;
        height: number;
      }) => ({
        release() {},
        resize: (to: { width: number }) =>
          context({ ...to, height: Math.round((height * to.width) / width) }),
        renderAsync: async () => ({
          width,
          height,
          release() {},
          saveAsync: async ({ format }: { format: string }) => ({
            uri: mockFiles.write(
              'saved',
              JSON.stringify({ format, width, height }),
            ),
          }),
        }),
      });
      return context(
        uri.startsWith('data:')
          ? { width: 600, height: 800 }
          : JSON.parse(mockFiles.open(uri).textSync()),
      );
    },
  },
}));

jest.mock('expo-print', () => ({
  async printToFileAsync({ html }: { html: string }) {
    mockPhone.printedHtml.push(html);
    const pdf = await jest.requireActual('pdf-lib').PDFDocument.create();
    pdf.addPage();
    pdf.addPage();
    return {
      uri: mockFiles.write(
        'printed.pdf',
        await pdf.save({ objectsPerTick: Infinity }),
      ),
    };
  },
}));

jest.mock('expo-sharing', () => ({
  shareAsync: async (uri: string) => mockFiles.handOver('share', uri),
}));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
