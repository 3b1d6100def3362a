import FastImage from 'react-native-fast-image';

export function CachedImage({
  uri,
  resizeMode = 'cover',
  'aria-label': ariaLabel,
  accessibilityLabel = ariaLabel,
  ...imageProps
}) {
  // FastImage passes props straight to its native view, which does not know `aria-label`.
  return (
    <FastImage
      source={{ uri }}
      resizeMode={resizeMode}
      accessible={Boolean(accessibilityLabel)}
      accessibilityRole={accessibilityLabel ? 'image' : 'none'}
      accessibilityLabel={accessibilityLabel}
      {...imageProps}
    />
  );
}

CachedImage.prefetch = uris => FastImage.preload(uris.map(uri => ({ uri })));

CachedImage.clearCache = async () => {
  await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
};
