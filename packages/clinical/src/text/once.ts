/** Remembers a result for as long as its argument lives. Entries and their facts outlive a version of the chart. */
export function oncePer<Key extends object, Value>(work: (key: Key) => Value) {
  const known = new WeakMap<Key, Value>();
  return (key: Key) => {
    if (!known.has(key)) known.set(key, work(key));
    return known.get(key)!;
  };
}
