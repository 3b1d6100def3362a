import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../constants/theme';
import { joinDetails } from '../../../i18n/format';
import { useServices } from '../../../services/ServicesContext';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { getHostName } from '../model/links';

const COVER_GRADIENTS = ['rose', 'sky', 'sun', 'mint', 'lilac', 'peach'];

/** `onRemove` is absent when she may not remove the song. `position` picks the cover's colour. */
export function SongRow({ song, position, isOwn, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gradients } = useTheme();
  const { Gradient } = useServices();
  const openUrl = useOpenUrl();
  const name = song.addedBy?.firstName ?? t('common.deletedMember');

  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        onPress={() => openUrl(song.url)}
        style={styles.link}
      >
        <Gradient
          colors={gradients[COVER_GRADIENTS[position % COVER_GRADIENTS.length]]}
          style={styles.cover}
        >
          <Icon name="play" size={sizes.iconLg} color="onArt" />
        </Gradient>
        <View style={styles.lines}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {song.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails([
              isOwn
                ? t('chat.playlist.addedByYou')
                : t('chat.playlist.addedBy', { name }),
              getHostName(song.url),
            ])}
          </Text>
        </View>
      </Touchable>
      {onRemove && (
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          label={t('chat.playlist.remove', { title: song.title })}
          onPress={() => onRemove(song)}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  cover: {
    width: sizes.artSm,
    height: sizes.artSm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  lines: { flex: 1, gap: spacing.xxs },
  remove: { marginEnd: spacing.xs },
}));
