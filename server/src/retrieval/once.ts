/** Remembers a result for as long as its argument lives. Entries and passages outlive a version of the chart. */
export function once<K extends object, V>(work: (key: K) => V) {
  const done = new WeakMap<K, V>();
  return (key: K) =>
    (done.has(key) ? done : done.set(key, work(key))).get(key)!;
}
