import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import rules from '../../../constants/rules.json';
import { spacing, useTheme } from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';
import { createPhotoLayout, moveItem } from '../photoLayout';
import { DRAG_DELAY_MS, DraggableCell } from './DraggableCell';
import { EmptyPhotoTile, PhotoTile, UploadTile } from './PhotoTiles';

/** Saved photos, then uploads, then empty tiles. */
export function PhotoGrid({
  photos,
  uploads,
  showsReviewState,
  onAdd,
  onMove,
  onPressPhoto,
  onPressFailedUpload,
}) {
  const { haptics } = useServices();
  const { isRtl } = useTheme();
  // A form's content width, until the first layout event measures it.
  const estimatedWidth = useWindowDimensions().width - 2 * spacing.lg;
  const [width, setWidth] = useState(estimatedWidth);
  const [drag, setDrag] = useState(null);
  const layout = createPhotoLayout({ width, isRtl });
  const displayedPhotos = drag
    ? moveItem(photos, drag.fromIndex, drag.toIndex)
    : photos;
  const emptyCount =
    rules.limits.maxPhotoCount - photos.length - uploads.length;

  function handleDrag(fromIndex, position) {
    const toIndex = Math.min(
      layout.getNearestIndex(position),
      photos.length - 1,
    );
    if (toIndex !== drag?.toIndex) {
      haptics.playSelection();
      setDrag({ fromIndex, toIndex });
    }
  }

  function handleDrop() {
    if (drag && drag.fromIndex !== drag.toIndex) {
      onMove(drag.fromIndex, drag.toIndex);
    }
    setDrag(null);
  }

  const fixedTiles = [
    ...uploads.map(upload => (
      <UploadTile
        key={upload.id}
        upload={upload}
        onPressFailed={() => onPressFailedUpload(upload)}
      />
    )),
    ...Array.from({ length: emptyCount }, (_, index) => (
      <EmptyPhotoTile key={index} isNext={index === 0} onPress={onAdd} />
    )),
  ];

  return (
    <View
      style={{ height: layout.height }}
      // A screen that another one covers may report a width of 0.
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
    >
      {photos.map((photo, index) => (
        <DraggableCell
          key={photo.id}
          size={layout.cellSize}
          offset={layout.getOffset(displayedPhotos.indexOf(photo))}
          onDrag={position => handleDrag(index, position)}
          onDrop={handleDrop}
        >
          <PhotoTile
            photo={photo}
            position={index + 1}
            isMain={displayedPhotos[0] === photo}
            isInReview={showsReviewState && !photo.isApproved}
            delayLongPress={DRAG_DELAY_MS}
            onLongPress={() => haptics.playImpact()}
            onPress={() => onPressPhoto(photo)}
          />
        </DraggableCell>
      ))}
      {fixedTiles.map((tile, index) => {
        const { x, y } = layout.getOffset(photos.length + index);
        const transform = [{ translateX: x }, { translateY: y }];
        return (
          <View
            key={tile.key}
            style={[styles.cell, layout.cellSize, { transform }]}
          >
            {tile}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 0, start: 0 },
});
