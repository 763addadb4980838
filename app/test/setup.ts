import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { http } from '@/services/api';
import { usePreferences } from '@/store/preferences';
import { fakeAdapter } from './fake-api/adapter';
import { resetServer } from './fake-api/server';
import { resetPhone } from './phone';

http.defaults.adapter = fakeAdapter;
AppState.currentState = 'active';
configure({ asyncUtilTimeout: 5_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

jest.useFakeTimers();

beforeEach(async () => {
  jest.clearAllMocks();
  jest.setSystemTime(new Date('2026-05-14T10:00:00Z'));
  resetServer();
  resetPhone();
  usePreferences.setState(usePreferences.getInitialState());
  await AsyncStorage.clear();
  Paths.document.list().forEach((item) => item.delete());
});
