/** A Map of each key that `keysOf(item)` lists to the items that list it. */
export function groupByKeys(items, keysOf) {
  const groups = new Map();
  for (const item of items) {
    for (const key of new Set(keysOf(item))) {
      if (!groups.has(key)) {
        groups.set(key, []);
      }
      groups.get(key).push(item);
    }
  }
  return groups;
}
