import { i18n } from '../i18n';
import { getErrorMessage, isCancellation } from '../utils/errors';
import { createMemberStore } from './createStore';

let nextId = 1;

export const useSnackbarStore = createMemberStore(() => ({ snackbar: null }));

export function showSnackbar(message, { action } = {}) {
  useSnackbarStore.setState({ snackbar: { id: nextId++, message, action } });
}

export function hideSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}

/** Returns a function that hides the present snackbar, unless another has replaced it. */
export function createSnackbarHider() {
  const { snackbar } = useSnackbarStore.getState();
  return () => {
    if (useSnackbarStore.getState().snackbar === snackbar) {
      hideSnackbar();
    }
  };
}

/** Offers `onRetry` only when a second attempt may succeed. */
export function showError(error, { onRetry } = {}) {
  if (isCancellation(error)) {
    return;
  }
  const action =
    onRetry && error.isRetryable
      ? { label: i18n.t('common.retry'), onPress: onRetry }
      : undefined;
  showSnackbar(getErrorMessage(error), { action });
}
