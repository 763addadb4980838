const MEGABYTE = 1024 * 1024;

export const limits = {
  documentBytes: 20 * MEGABYTE,
  documentPages: 200,
  recordingBytes: 64 * MEGABYTE,
  recordingSeconds: 30 * 60,
  nameChars: 200,
  commentChars: 2_000,
  questionChars: 2_000,
  entryChars: 100_000,
  allergies: 100,
  draftingSeconds: 60,
  draftPollSeconds: 3,
  subscriptionCheckHours: 12,
  readOnlyDays: 30,
  purgeDays: 30,
  practiceDeletionGraceDays: 7,
} as const;
