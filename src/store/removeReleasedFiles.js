import { getServices } from '../services/registry';
import { logError } from '../utils/logger';

/** Deletes each local file once `selectFiles(state)` stops returning it, as at logout. */
export function removeReleasedFiles(store, selectFiles) {
  store.subscribe((state, previousState) => {
    const keptFiles = selectFiles(state);
    selectFiles(previousState)
      .filter(file => !keptFiles.includes(file))
      .forEach(file => getServices().files.remove(file).catch(logError));
  });
}
