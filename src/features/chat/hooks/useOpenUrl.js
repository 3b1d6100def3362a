import { useServices } from '../../../services/ServicesContext';
import { showError } from '../../../store/snackbarStore';

/** Returns a function that opens a member's link outside the app. */
export function useOpenUrl() {
  const { system } = useServices();
  return url => system.openUrl(url).catch(error => showError(error));
}
