/** Returns `previous` if `next` has the same JSON, so that selectors stay memoized. */
export function reuseIfEqual(previous, next) {
  return JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}
