/** Works something out once for each text or record, for as long as that is held. */
export function oncePer<Key extends object, Value>(work: (key: Key) => Value) {
  const known = new WeakMap<Key, Value>();
  return (key: Key) => {
    if (!known.has(key)) known.set(key, work(key));
    return known.get(key)!;
  };
}
