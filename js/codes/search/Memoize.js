/** `compute(key)`, worked out once for each key. Past `most` keys it starts afresh. */
export function memoize(compute, most = Infinity) {
  const results = new Map();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      if (results.size >= most) {
        results.clear();
      }
      results.set(key, result);
    }
    return result;
  };
}

/** `compute()`, worked out at its first use, so that no launch waits for it. */
export function lazy(compute) {
  let result;
  return () => (result ??= compute());
}
