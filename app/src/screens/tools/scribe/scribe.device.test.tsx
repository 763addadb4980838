import { fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { audioFile } from '@/utils/audio-file';
import {
  doesNotSee,
  launch,
  openPatient,
  sees,
  setAirplaneMode,
  signInThroughBrowser,
  storedOnPhone,
  tap,
  wait,
} from '../../../../test/app';
import { addPatient } from '../../../../test/fake-api/samples';
import { callsTo, server } from '../../../../test/fake-api/server';
import { phone } from '../../../../test/phone';

async function speakFor(seconds) {
  await sees('Recording');
  phone.microphone.millis += seconds * 1000;
  await wait(200);
}

async function dictate() {
  await tap('Start recording');
  await speakFor(60);
  await tap('Stop recording');
}

const uploaded = () =>
  [...server.recordings.values()].map(({ audio }) => audio);

beforeEach(() => openPatient(addPatient(), 'Scribe'));

test('a dictation becomes a draft, and nothing enters the record', async () => {
  await tap('Start recording');
  await speakFor(61);
  await sees('01:01 / 30:00');
  await tap('Stop recording');
  await sees('Drafting…');
  await wait(4_000);
  await sees('Subjective');
  expect(uploaded()).toEqual([phone.speech]);
  expect(server.entries).toEqual([]);
  expect(await storedOnPhone()).not.toContain('dictations/');
});

test('a note that waits for review is listed under the recorder', async () => {
  await dictate();
  await sees('Draft review');
  await tap('Back');
  await sees(/^Scribe · Dr Imogen Vale/);
});

test('in Hold mode, letting go sends it', async () => {
  await tap('Hold', 'radio');
  fireEvent(screen.getByRole('button', { name: 'Hold to record' }), 'pressIn');
  await speakFor(5);
  fireEvent(screen.getByRole('button', { name: 'Hold to record' }), 'pressOut');
  await sees('Draft review');
});

test('recording stops by itself at 30 minutes', async () => {
  await tap('Start recording');
  await speakFor(30 * 60);
  await sees('Draft review');
  expect(phone.microphone.on).toBe(false);
});

test('a phone call pauses it visibly, and it can be resumed', async () => {
  await tap('Start recording');
  await speakFor(5);
  phone.microphone.on = false;
  await tap('Resume');
  expect(phone.microphone.on).toBe(true);
});

test('the end of a phone call does not undo Pause', async () => {
  await tap('Start recording');
  await speakFor(5);
  await tap('Pause');
  phone.microphone.on = true;
  await wait(200);
  expect(phone.microphone.on).toBe(false);
});

test('leaving in mid-dictation asks, and keeps what was said', async () => {
  await tap('Start recording');
  await speakFor(5);
  await tap('Back');
  await tap('Stop and leave');
  await sees(/Dictation sent/);
  expect(uploaded()).toEqual([phone.speech]);
});

test('a denied microphone points to Settings', async () => {
  phone.microphoneAllowed = false;
  await tap('Start recording');
  await sees('Microphone access needed');
  await tap('Open Settings', 'link');
  expect(openSettings).toHaveBeenCalled();
});

test('offline dictation is encrypted, outlives a restart and an expired sign-in, and is sent once', async () => {
  await setAirplaneMode(true);
  await dictate();
  await sees('Queued');
  expect(await storedOnPhone()).not.toContain(phone.speech);

  await launch();
  server.token = 'token-2';
  await setAirplaneMode(false);
  await sees(/Your sign-in has ended/);
  await signInThroughBrowser();
  await sees(/Dictation sent/);
  await wait(60_000);
  expect(uploaded()).toEqual([phone.speech]);
  expect(server.drafts).toHaveLength(1);
});

test('sign-out warns of unsent dictation, then leaves nothing on the phone', async () => {
  await setAirplaneMode(true);
  await dictate();
  await sees('Queued');
  await tap('Back');
  await sees('1 dictation is waiting to be sent.');
  await tap('Settings');
  await tap('Sign out');
  await sees(/1 dictation has not been sent/);
  await tap('Erase and sign out');
  await sees('Sign in');
  await wait(100);
  expect(await storedOnPhone()).not.toContain('vault');
  expect(phone.keychain.size).toBe(0);
});

test('a recording cut off by a crash is recovered', async () => {
  await tap('Start recording');
  await speakFor(20);
  // A crash leaves no time to move the file into the queue.
  jest.spyOn(audioFile, 'read').mockRejectedValueOnce(new Error('Killed'));
  await launch();
  await sees(/Dictation sent/);
  expect(uploaded()).toEqual([phone.speech]);
  expect(await storedOnPhone()).not.toContain(phone.speech);
});

test('a recording that the phone itself stops is sent, not shown as paused', async () => {
  await tap('Start recording');
  await sees('Recording');
  phone.microphone = { prepared: false, on: false, millis: 0 };
  await sees('Draft review');
  expect(uploaded()).toEqual([phone.speech]);
});

test('a sign-in that ends in mid-dictation leaves the audio encrypted and queued', async () => {
  await tap('Start recording');
  await speakFor(5);
  server.token = 'token-2';
  await wait(16_000);
  await sees(/Your sign-in has ended/);
  expect(await storedOnPhone()).not.toContain(phone.speech);
  await signInThroughBrowser();
  await sees(/Dictation sent/);
  expect(uploaded()).toEqual([phone.speech]);
});

test('a refused upload keeps the audio and offers Retry', async () => {
  server.failing.createDraft = 'internal';
  await dictate();
  await sees('Not sent');
  doesNotSee('Draft review');

  server.failing = {};
  await tap('Retry');
  await sees('Draft review');
  expect(callsTo('uploadRecording')).toHaveLength(2);
  expect(server.recordings.size).toBe(1);
});
