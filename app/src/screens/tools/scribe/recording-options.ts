import {
  AudioQuality,
  IOSOutputFormat,
  type RecordingOptions,
} from 'expo-audio';

/** Speech-quality AAC in ADTS frames: 7 MB for 30 minutes, and a cut-off file still plays. */
export const recordingOptions: RecordingOptions = {
  directory: 'document',
  isMeteringEnabled: true,
  extension: '.aac',
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: {
    outputFormat: IOSOutputFormat.MPEG4AAC,
    audioQuality: AudioQuality.HIGH,
  },
  // No `bitsPerSecond`: Chromium would set nine tenths of it aside for video.
  web: { mimeType: 'audio/webm' },
};
