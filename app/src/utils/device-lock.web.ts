// A browser has no unlock of its own, so idle time ends the sign-in instead.
export const deviceLock = {
  idleMinutes: 30,
  isSet: async () => false,
  unlock: async () => false,
  hideFromAppSwitcher: async () => {},
};
