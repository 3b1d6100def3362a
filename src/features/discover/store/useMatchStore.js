import { createMemberStore } from '../../../store/createStore';

/** Matches that await their modal, oldest first. Replayed swipes can make several at once. */
export const useMatchStore = createMemberStore((set, get) => ({
  matches: [],

  addMatch(match) {
    if (get().matches.some(({ user }) => user.id === match.user.id)) return;
    set({ matches: [...get().matches, match] });
  },

  clearMatches() {
    set({ matches: [] });
  },

  removeMatch(userId) {
    set({ matches: get().matches.filter(({ user }) => user.id !== userId) });
  },
}));
