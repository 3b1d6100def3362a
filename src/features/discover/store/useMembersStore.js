import { fetchRelationship } from '../../../services/api/swipes';
import { fetchProfile } from '../../../services/api/users';
import { createMemberStore } from '../../../store/createStore';

/** The full profiles that she has opened. Null marks a member who is unavailable. */
export const useMembersStore = createMemberStore((set, get) => {
  const setMember = (userId, member) =>
    set({ membersById: { ...get().membersById, [userId]: member } });

  return {
    membersById: {},

    async loadMember(userId) {
      try {
        const [profile, relationship] = await Promise.all([
          fetchProfile(userId),
          fetchRelationship(userId),
        ]);
        setMember(userId, { profile, ...relationship });
      } catch (error) {
        if (error.code !== 'not_found') throw error;
        setMember(userId, null);
      }
    },

    markUnavailable: userId => setMember(userId, null),
  };
});
