import { createPersistedStore } from '../../../store/createStore';
import { removeReleasedFiles } from '../../../store/removeReleasedFiles';

/**
 * @typedef {object} OutboxEntry
 * @property {string} clientId
 * @property {string} channelId
 * @property {string} kind
 * @property {object} content the kind's fields of the `message` event
 * @property {object | null} file a local photo or voice note, uploaded before the event is sent
 * @property {object | null} replyTo
 * @property {string} createdAt the device's time; shown until the server confirms, never sorted by
 * @property {'sending' | 'interrupted' | 'refused'} status `interrupted` is retried
 *   automatically, `refused` only by a tap
 * @property {string | null} errorCode why it was refused
 */

/** Messages that the server has not confirmed, in sending order. */
export const useOutboxStore = createPersistedStore(
  (set, get) => ({
    /** @type {OutboxEntry[]} */
    entries: [],

    addEntry(entry) {
      set({ entries: [...get().entries, entry] });
    },

    updateEntries(predicate, changes) {
      if (get().entries.some(predicate)) {
        set({
          entries: get().entries.map(entry =>
            predicate(entry) ? { ...entry, ...changes } : entry,
          ),
        });
      }
    },

    removeEntries(predicate) {
      if (get().entries.some(predicate)) {
        set({ entries: get().entries.filter(entry => !predicate(entry)) });
      }
    },
  }),
  {
    name: 'chatOutbox',
    kind: 'userData',
    version: 1,
    partialize: ({ entries }) => ({ entries }),
  },
);

removeReleasedFiles(useOutboxStore, ({ entries }) =>
  entries.map(entry => entry.file).filter(Boolean),
);
