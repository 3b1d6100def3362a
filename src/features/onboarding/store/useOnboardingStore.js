import { createPersistedStore } from '../../../store/createStore';

/** Answers that are entered but not saved yet, so that going back or restarting loses none. */
export const useOnboardingStore = createPersistedStore(
  set => ({
    draft: {},
    updateDraft: values =>
      set(({ draft }) => ({ draft: { ...draft, ...values } })),
    clearDraft: () => set({ draft: {} }),
  }),
  {
    name: 'onboarding',
    kind: 'userData',
    version: 1,
    partialize: ({ draft }) => ({ draft }),
  },
);
