import { useTranslation } from 'react-i18next';
import { Image, RefreshControl, ScrollView, View } from 'react-native';

import { BLURRED_TILES } from '../../../assets/art';
import { Button, Touchable } from '../../../components/common';
import {
  createStyles,
  opacity,
  radius,
  spacing,
} from '../../../constants/theme';
import { requestPremium } from '../../subscription/requestPremium';
import { TileGrid } from './TileGrid';

const openPaywall = () => requestPremium('likes');

/** The tiles are bundled art: a free member's device never receives who liked her. */
export function LockedLikes({ count, request }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const renderTile = index => (
    <Touchable
      aria-label={t('likes.blurredProfile')}
      onPress={openPaywall}
      style={styles.tile}
    >
      <Image source={BLURRED_TILES[index]} aria-hidden style={styles.image} />
      <View style={[styles.bar, styles.nameBar]} />
      <View style={[styles.bar, styles.detailBar]} />
    </Touchable>
  );

  return (
    <>
      <ScrollView
        refreshControl={
          <RefreshControl
            refreshing={request.isRefreshing}
            onRefresh={request.refresh}
          />
        }
      >
        <TileGrid
          tileCount={Math.min(count, BLURRED_TILES.length)}
          renderTile={renderTile}
        />
      </ScrollView>
      <View style={styles.footer}>
        <Button
          label={t('likes.upgrade')}
          icon="crown"
          variant="premium"
          onPress={openPaywall}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    justifyContent: 'flex-end',
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.fillStrong,
  },
  image: { position: 'absolute', top: 0, width: '100%', height: '100%' },
  bar: {
    start: spacing.md,
    bottom: spacing.md,
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.onMedia,
  },
  nameBar: { width: '52%', height: spacing.ms },
  detailBar: {
    width: '32%',
    height: spacing.sm,
    opacity: 1 - opacity.disabled,
  },
  footer: { padding: spacing.md, paddingTop: spacing.sm },
}));
