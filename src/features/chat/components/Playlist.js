import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ART } from '../../../assets/art';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  ScreenState,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../store/sessionStore';
import { useSheet } from '../hooks/useSheet';
import { useGroupsStore } from '../store/useGroupsStore';
import { SongSheet } from './sheets/SongSheet';
import { SongRow } from './SongRow';

// A new song is added at the top and must come into view.
const NO_SCROLL_ANCHOR = { disabled: true };

export function Playlist({ channel, songs, request, isReadOnly }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const addSheet = useSheet();
  const removeSheet = useSheet();
  const isHost = channel.plan.hostId === user.id;
  const addAction = isReadOnly
    ? undefined
    : {
        label: t('chat.playlist.add'),
        icon: 'plus',
        onPress: () => addSheet.open(),
      };

  function renderSong({ item: song, index }) {
    const isOwn = song.addedBy?.id === user.id;
    return (
      <SongRow
        song={song}
        position={songs.length - index}
        isOwn={isOwn}
        onRemove={
          (isOwn || isHost) && !isReadOnly ? removeSheet.open : undefined
        }
      />
    );
  }

  return (
    <>
      <ScreenState
        request={request}
        hasContent={songs.length > 0}
        empty={
          <EmptyState
            art={ART.music}
            title={t('chat.playlist.emptyTitle')}
            message={
              isReadOnly
                ? t('chat.history.readOnly')
                : t('chat.playlist.emptyMessage')
            }
            action={addAction}
          />
        }
      >
        <FlashList
          data={songs}
          renderItem={renderSong}
          keyExtractor={song => song.id}
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          contentContainerStyle={styles.songs}
        />
        {addAction && <Button {...addAction} style={styles.addButton} />}
      </ScreenState>
      <SongSheet
        channelId={channel.id}
        visible={addSheet.isVisible}
        onClose={addSheet.close}
      />
      <ConfirmSheet
        visible={removeSheet.isVisible}
        onClose={removeSheet.close}
        art={ART.music}
        title={t('chat.playlist.removeTitle')}
        message={t('chat.playlist.removeMessage', {
          title: removeSheet.subject?.title,
        })}
        confirmLabel={t('common.remove')}
        destructive
        onConfirm={() =>
          useGroupsStore
            .getState()
            .removeSong(channel.id, removeSheet.subject.id)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  songs: { paddingTop: spacing.sm },
  addButton: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
});
