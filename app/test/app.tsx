import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEventAsync,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { openAuthSessionAsync } from 'expo-web-browser';
import { App } from '@/App';
import { queryClient } from '@/services/query-client';
import { activity, useRecording } from '@/store/activity';
import { startSession, useSessionState } from '@/store/session';
import { server } from './fake-api/server';
import { phone } from './phone';

export const user = userEvent.setup({
  advanceTimers: jest.advanceTimersByTime,
});

/** Starts the app with only what the phone has stored, as after a restart. */
export async function launch() {
  if (!screen.isDetached) screen.unmount();
  await wait(0);
  useSessionState.setState({}, true);
  useRecording.setState({}, true);
  queryClient.clear();
  render(<App />);
  await wait(0);
}

export async function launchSignedIn() {
  activity.setState({ at: Date.now() });
  await startSession(server.token, server.profile);
  await launch();
}

export async function signInThroughBrowser(state?: string) {
  jest
    .mocked(openAuthSessionAsync)
    .mockImplementation(async (url, redirect) => ({
      type: 'success',
      url: `${redirect}?code=one-time&state=${state ?? new URL(url).searchParams.get('state')}`,
    }));
  await tap('Sign in');
}

export const wait = (ms: number) =>
  act(() => jest.advanceTimersByTimeAsync(ms));

type Role = 'button' | 'tab' | 'radio' | 'link' | 'checkbox';

export const tap = async (name: string | RegExp, role: Role = 'button') =>
  user.press((await screen.findAllByRole(role, { name })).at(-1)!);

export const fill = async (label: string, text: string) =>
  fireEventAsync.changeText(
    (await screen.findAllByLabelText(label)).at(-1)!,
    text,
  );

export const sees = async (text: string | RegExp) =>
  expect(await screen.findAllByText(text)).not.toHaveLength(0);

export const doesNotSee = (text: string | RegExp) =>
  expect(screen.queryAllByText(text)).toHaveLength(0);

export async function openPatient(
  { fullName }: { fullName: string },
  tab?: string,
) {
  await launchSignedIn();
  await tap(new RegExp(fullName));
  if (tab) await tap(tab, 'tab');
}

export async function setAirplaneMode(on: boolean) {
  phone.connected = !on;
  await act(async () =>
    phone.networkListeners.forEach((listener) =>
      listener({ isConnected: !on }),
    ),
  );
}

const contentsOf = (folder: Directory): string[] =>
  folder
    .list()
    .flatMap((item) =>
      item instanceof Directory
        ? contentsOf(item)
        : [item.uri, item.textSync()],
    );

/** Every name and value in the phone's files and AsyncStorage, base64 undone. */
export async function storedOnPhone() {
  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const values = items.flatMap(([name, value]) => [
    name,
    value,
    Buffer.from(value ?? '', 'base64').toString(),
  ]);
  return [
    ...values,
    ...contentsOf(Paths.document),
    ...contentsOf(Paths.cache),
  ].join('\n');
}
