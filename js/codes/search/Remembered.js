/** `compute`, run once for each key. */
export function remembered(compute) {
  const values = new Map();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) {
      value = compute(key);
      values.set(key, value);
    }
    return value;
  };
}
