const { existsSync } = require('node:fs');
const { join } = require('node:path');

const files = {
  android: './google-services.json',
  ios: './GoogleService-Info.plist',
};
const present = Object.values(files).every((file) =>
  existsSync(join(__dirname, file)),
);

/** Firebase cannot be built without both files, so with either missing it is left out. */
exports.firebaseFiles = present ? files : undefined;
