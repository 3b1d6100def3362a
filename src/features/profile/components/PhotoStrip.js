import { StyleSheet, View } from 'react-native';

import rules from '../../../constants/rules.json';
import { spacing } from '../../../constants/theme';
import { EmptyPhotoTile, PhotoTile } from './PhotoTiles';

const TILE_COUNT = 4;

/** The first photos of the member's own profile. Every tile calls `onPress`. */
export function PhotoStrip({ user, onPress }) {
  const canAdd = user.photos.length < rules.limits.maxPhotoCount;
  const photos = user.photos.slice(0, canAdd ? TILE_COUNT - 1 : TILE_COUNT);
  return (
    <View style={styles.strip}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <View key={photos[index]?.id ?? index} style={styles.cell}>
          {photos[index] ? (
            <PhotoTile
              photo={photos[index]}
              position={index + 1}
              isInReview={
                user.state === 'verified' && !photos[index].isApproved
              }
              onPress={onPress}
            />
          ) : (
            <EmptyPhotoTile
              isNext={index === photos.length}
              onPress={onPress}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, aspectRatio: 4 / 5 },
});
