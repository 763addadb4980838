import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

type Connection = { deviceOnline: boolean; serverAnswers: boolean };

export const useConnection = create<Connection>(() => ({
  deviceOnline: true,
  serverAnswers: true,
}));

const online = ({ deviceOnline, serverAnswers }: Connection) =>
  deviceOnline && serverAnswers;

export const isOnline = () => online(useConnection.getState());
export const useOnline = () => useConnection(online);

onlineManager.setEventListener((setOnline) =>
  useConnection.subscribe((connection) => setOnline(online(connection))),
);
