import Toast from 'react-native-toast-message';

const SUCCESS_DURATION_MS = 2500;
const DEFAULT_DURATION_MS = 5000;

let visibleToast = null;

/** `tone` is 'success', 'info', 'warning' or 'error'. */
export function showToast({ tone = 'success', message, isProgress = false }) {
  visibleToast = { tone, message, isProgress };
  Toast.show({
    type: 'message',
    props: visibleToast,
    autoHide: !isProgress,
    visibilityTime:
      tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS,
    onHide: () => {
      visibleToast = null;
    },
  });
}

/** Shows a spinner and `message` until hideProgressToast() or another toast. */
export function showProgressToast(message) {
  showToast({ tone: 'info', message, isProgress: true });
}

export function hideProgressToast() {
  if (visibleToast?.isProgress) {
    visibleToast = null;
    Toast.hide();
  }
}

/** Shows the visible toast again in the topmost host, after its own host unmounted. */
export function restoreVisibleToast() {
  if (visibleToast) {
    showToast(visibleToast);
  }
}
