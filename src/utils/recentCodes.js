const DUPLICATE_WINDOW_MS = 1500;

/** A set of scanned codes, each of which expires 1.5 s after it was last added. */
export function createRecentCodes() {
  const expiryTimes = new Map();
  return {
    hasCode: code => expiryTimes.get(code) > Date.now(),
    addCodes(codes) {
      const expiryTime = Date.now() + DUPLICATE_WINDOW_MS;
      codes.forEach(code => expiryTimes.set(code, expiryTime));
    },
  };
}
