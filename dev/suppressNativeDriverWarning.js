const WARNING_PREFIX = 'Animated: `useNativeDriver` is not supported';

/** A browser has no native driver. react-native-web warns, and then animates in JavaScript. */
export function suppressNativeDriverWarning() {
  const logWarning = console.warn;
  console.warn = (message, ...details) => {
    if (!String(message).startsWith(WARNING_PREFIX)) {
      logWarning(message, ...details);
    }
  };
}
