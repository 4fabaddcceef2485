/** Lists of the items that share a value of `field`, in order of first appearance. */
export function groupedBy(items, field) {
  const values = new Set(items.map((item) => item[field]));
  return [...values].map((value) => items.filter((item) => item[field] === value));
}
