import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { logError } from '../../../utils/logger';
import { markChannelRead } from '../store/channelActions';
import { useHistoryStore } from '../store/useHistoryStore';
import { useOpenChatStore } from '../store/useOpenChatStore';
import { usePlaybackStore } from '../store/usePlaybackStore';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isInForeground() {
  return AppState.currentState !== 'background';
}

/** While she can see the messages: marks them read and silences their notifications. */
export function useOpenChat(channelId) {
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    isInForeground,
  );
  const isVisible = isFocused && isForeground;
  const lastSequence = useHistoryStore(
    state => state.historiesByChannelId[channelId]?.messages.at(-1)?.sequence,
  );

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    useOpenChatStore.setState({ channelId });
    return () => {
      useOpenChatStore.setState({ channelId: null });
      usePlaybackStore.getState().stopPlayback().catch(logError);
    };
  }, [channelId, isVisible]);

  useEffect(() => {
    if (isVisible && lastSequence) {
      markChannelRead(channelId, lastSequence);
    }
  }, [channelId, isVisible, lastSequence]);
}
