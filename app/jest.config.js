const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@flyerhq',
  '@gorhom',
  'standard-navigation',
].join('|');

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/device.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES})`],
  moduleNameMapper: {
    '^@/(.*)': '<rootDir>/src/$1',
    '^lucide-react-native/icons/': '<rootDir>/test/icon.ts',
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('ios', ['<rootDir>/src/**/*.test.{ts,tsx}']),
    // What touches the device itself runs on both platforms.
    project('android', ['<rootDir>/src/**/*.device.test.{ts,tsx}']),
  ],
};
