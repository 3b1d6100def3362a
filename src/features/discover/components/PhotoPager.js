import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createStyles, radius, spacing } from '../../../constants/theme';
import { resolveMediaUrl } from '../../../services/api/client';
import { useServices } from '../../../services/ServicesContext';
import { TapTarget } from './TapTarget';

const DOT_SIZE = 6;

/** Fills its parent with one of `photos`. Tapping an edge shows the previous or the next. */
export function PhotoPager({ photos, name, isActive }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { CachedImage, haptics } = useServices();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const index = Math.min(selectedIndex, photos.length - 1);
  if (photos.length === 0) return null;

  function changePhoto(step) {
    haptics.playSelection();
    setSelectedIndex((index + step + photos.length) % photos.length);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <CachedImage
        uri={resolveMediaUrl(photos[index].url)}
        accessibilityLabel={t('discover.photoLabel', {
          name,
          number: index + 1,
          total: photos.length,
        })}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
      />
      {photos.length > 1 && (
        <>
          <View style={styles.dots}>
            {photos.map(({ id }, dotIndex) => (
              <View
                key={id}
                style={[styles.dot, dotIndex === index && styles.activeDot]}
              />
            ))}
          </View>
          {isActive && (
            <View style={styles.edges}>
              <TapTarget
                aria-label={t('discover.previousPhoto')}
                onPress={() => changePhoto(-1)}
                style={styles.edge}
              />
              <TapTarget
                aria-label={t('discover.nextPhoto')}
                onPress={() => changePhoto(1)}
                style={styles.edge}
              />
            </View>
          )}
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dots: {
    position: 'absolute',
    top: '32%',
    end: spacing.ms,
    gap: DOT_SIZE,
    paddingVertical: spacing.sm,
    paddingHorizontal: DOT_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.mediaScrim,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.mediaChip,
  },
  activeDot: { backgroundColor: colors.onMedia },
  edges: { flex: 1, flexDirection: 'row' },
  edge: { flex: 1 },
}));
