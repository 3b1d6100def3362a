import { createMemberStore } from '../../../store/createStore';

/** The chat that she is looking at: focused, with the app in the foreground. */
export const useOpenChatStore = createMemberStore(() => ({ channelId: null }));
