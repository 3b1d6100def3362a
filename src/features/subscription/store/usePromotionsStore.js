import { fetchPromotions } from '../../../services/api/promotions';
import { createPersistedStore } from '../../../store/createStore';

export const usePromotionsStore = createPersistedStore(
  set => ({
    promotions: [],

    async loadPromotions() {
      set({ promotions: await fetchPromotions() });
    },
  }),
  {
    name: 'promotions',
    kind: 'cache',
    version: 1,
    partialize: ({ promotions }) => ({ promotions }),
  },
);
