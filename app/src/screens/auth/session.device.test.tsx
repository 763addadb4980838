import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import {
  doesNotSee,
  launch,
  launchSignedIn,
  openPatient,
  sees,
  setAirplaneMode,
  signInThroughBrowser,
  tap,
  wait,
} from '../../../test/app';
import { addPatient } from '../../../test/fake-api/samples';
import { callsTo, server } from '../../../test/fake-api/server';
import { phone } from '../../../test/phone';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

async function relaunchAfter(ms) {
  jest.setSystemTime(Date.now() + ms);
  await launch();
}

async function returnAfter(ms) {
  focusManager.setFocused(false);
  jest.setSystemTime(Date.now() + ms);
  focusManager.setFocused(true);
  await wait(10_000);
}

function lapse() {
  Object.assign(server.profile, {
    subscriptionActive: false,
    readOnlyUntil: new Date(Date.now() + 30 * DAY).toISOString(),
    accountUrl: 'https://accounts.example.test',
  });
}

describe('sign-in', () => {
  test('uses PKCE, keeps the token in the keychain, and outlives a restart', async () => {
    await launch();
    await signInThroughBrowser();
    await sees('Fernbank Surgery');
    const [{ body }] = callsTo('exchangeCode');
    expect(
      new URL(openAuthSessionAsync.mock.calls[0][0]).searchParams.get(
        'code_challenge',
      ),
    ).toBe(createHash('sha256').update(body.codeVerifier).digest('base64url'));
    expect(phone.keychain.get('session')).toContain(server.token);

    await launch();
    await sees('Fernbank Surgery');
  });

  test('ignores a reply to another attempt', async () => {
    await launch();
    await signInThroughBrowser('another-attempt');
    await sees('Sign-in did not finish. Try again.');
    expect(callsTo('exchangeCode')).toEqual([]);
  });

  test('a 401 returns to Sign-in, with no patient left on screen', async () => {
    addPatient();
    await launchSignedIn();
    await sees('Marta Quillfeather');
    server.token = 'another';
    await tap(/Marta/);
    await sees(/Your sign-in has ended/);
    expect(
      screen.queryByText(/Marta/, { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe('subscription', () => {
  test('inactive blocks, then allows viewing but not AI for 30 days', async () => {
    addPatient();
    lapse();
    await launchSignedIn();
    await tap('Manage account', 'link');
    expect(openURL).toHaveBeenCalledWith('https://accounts.example.test');
    await tap('View records');
    await tap(/Marta/);
    await sees(/Read-only until 13 Jun 2026/);
    await tap('Scribe', 'tab');
    await tap('Start recording');
    await sees(/the AI tools are off/);
    expect(phone.microphone.on).toBe(false);

    await relaunchAfter(30 * DAY + MINUTE);
    await sees(/the time for viewing records is over/);
    doesNotSee('View records');
  });

  test('is checked again after 12 hours', async () => {
    await launchSignedIn();
    await sees('Fernbank Surgery');
    lapse();
    await returnAfter(11 * HOUR);
    doesNotSee('Subscription inactive');
    await returnAfter(HOUR + MINUTE);
    await sees('Subscription inactive');
  });

  test('the last known status holds offline, for 30 days', async () => {
    await openPatient(addPatient());
    await setAirplaneMode(true);
    await relaunchAfter(29 * DAY);
    await sees('Marta Quillfeather');
    await relaunchAfter(2 * DAY);
    await sees('Connect to continue');
    doesNotSee('Marta Quillfeather');
  });
});

describe('idle time', () => {
  test("hides the record until the phone's own unlock passes", async () => {
    await openPatient(addPatient());
    phone.passesUnlock = false;
    await wait(6 * MINUTE);
    await sees('Locked');
    doesNotSee('Marta Quillfeather');

    phone.passesUnlock = true;
    await tap('Unlock');
    await sees('Timeline');
  });

  test('signs out where the phone has no passcode', async () => {
    await launchSignedIn();
    phone.hasPasscode = false;
    await relaunchAfter(HOUR);
    await sees(/signed out after a while without use/);
  });
});
