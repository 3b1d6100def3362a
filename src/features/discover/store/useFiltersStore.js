import { createPersistedStore } from '../../../store/createStore';
import { DEFAULT_FILTERS } from '../filters';

export const useFiltersStore = createPersistedStore(
  (set, get) => ({
    filters: DEFAULT_FILTERS,

    updateFilters(changes) {
      set({ filters: { ...get().filters, ...changes } });
    },
  }),
  {
    name: 'discoverFilters',
    kind: 'userData',
    version: 1,
    partialize: ({ filters }) => ({ filters }),
  },
);
