import { limits } from '@clinical-record/contract';
import { focusManager, useQuery } from '@tanstack/react-query';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnection } from '@/store/connection';
import { currentSession, keepStanding, type Session } from '@/store/session';
import { call, http } from './api';

const PROBE_MS = 5_000;
const CHECK_MS = limits.subscriptionCheckHours * 60 * 60 * 1000;

/** Follows the device's network, and knocks on a silent server until it answers. */
export function useConnectionWatch() {
  const knocking = useConnection(
    (state) => state.deviceOnline && !state.serverAnswers,
  );

  useEffect(() => {
    const follow = ({ isConnected = true }: NetworkState) =>
      useConnection.setState({
        deviceOnline: isConnected,
        serverAnswers: true,
      });
    void getNetworkStateAsync().then(follow);
    const network = addNetworkStateListener(follow);
    const focus = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => [network, focus].forEach((listener) => listener.remove());
  }, []);

  useEffect(() => {
    if (!knocking) return;
    const timer = setInterval(() => {
      http.get('/health', { timeout: PROBE_MS }).then(
        () => useConnection.setState({ serverAnswers: true }),
        () => undefined,
      );
    }, PROBE_MS);
    return () => clearInterval(timer);
  }, [knocking]);
}

/** Checks the subscription at launch and every 12 hours. */
export function useProfileCheck({ token }: Session) {
  return useQuery({
    queryKey: ['getProfile'],
    async queryFn() {
      const profile = await call('getProfile', {});
      const session = currentSession();
      if (session?.token === token) await keepStanding(session, profile);
      return profile;
    },
    staleTime: CHECK_MS,
    refetchInterval: CHECK_MS,
  });
}
