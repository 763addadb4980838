/** Names each AsyncStorage key that another tab writes or removes. */
export const onChangeElsewhere = (listener: (key: string) => void) =>
  window.addEventListener('storage', ({ key }) => key && listener(key));
