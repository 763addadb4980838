jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { crashReports: true } } },
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const crashlyticsHandler = jest.fn();
let installed;
globalThis.ErrorUtils = {
  getGlobalHandler: () => crashlyticsHandler,
  setGlobalHandler: (handler) => (installed = handler),
};

// Loaded afresh, since the app has already started without Firebase.
jest.resetModules();
const reports = jest.requireActual('./crash-reports');
const firebase = jest.requireMock('@react-native-firebase/crashlytics');

const leakyError = () =>
  new TypeError('Marta takes warfarin\n    at home 10:30:00');
const textOf = ({ message, stack }) => `${message} ${stack}`;

test('a report says where an error happened, and nothing of its message', () => {
  reports.reportError(leakyError());
  const sent = textOf(firebase.recordError.mock.calls[0][1]);
  expect(sent).toMatch(/TypeError[^]*crash-reports\.test/);
  expect(sent).not.toMatch(/Marta|warfarin|at home/);
});

test.each([leakyError(), 'Marta takes warfarin'])(
  'an uncaught error is stripped too',
  (thrown) => {
    installed(thrown, true);
    expect(textOf(crashlyticsHandler.mock.calls[0][0])).not.toMatch(
      /Marta|warfarin/,
    );
  },
);

test('the user is an opaque hash', async () => {
  await reports.identifyForCrashReports('user-1');
  expect(firebase.setUserId).toHaveBeenCalledWith(
    'crashlytics',
    expect.stringMatching(/^[0-9a-f]{64}$/),
  );
});
