import { getServices } from '../../../services/registry';
import { createPersistedStore } from '../../../store/createStore';

/** With no push vendor to issue a token, the app generates one per session. */
export const usePushTokenStore = createPersistedStore(
  (set, get) => ({
    registeredToken: null,

    async registerToken() {
      if (get().registeredToken === null) {
        const { push, system } = getServices();
        const token = system.createUuid();
        await push.register(token);
        set({ registeredToken: token });
      }
    },
  }),
  {
    name: 'pushToken',
    kind: 'cache',
    version: 1,
    partialize: ({ registeredToken }) => ({ registeredToken }),
  },
);
