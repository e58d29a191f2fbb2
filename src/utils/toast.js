import Toast from 'react-native-toast-message';

const SUCCESS_DURATION_MS = 2500;
const DEFAULT_DURATION_MS = 5000;

let visibleToast = null;

/** `tone` is 'success', 'info', 'warning' or 'error'. */
export function showToast({ tone = 'success', message }) {
  visibleToast = { tone, message };
  Toast.show({
    type: 'message',
    props: visibleToast,
    visibilityTime:
      tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS,
    onHide: () => {
      visibleToast = null;
    },
  });
}

/** Shows the visible toast again in the topmost host, after its own host unmounted. */
export function restoreVisibleToast() {
  if (visibleToast) {
    showToast(visibleToast);
  }
}
