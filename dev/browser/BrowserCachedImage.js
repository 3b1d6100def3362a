import { Image } from 'react-native';

export function BrowserCachedImage({
  uri,
  resizeMode = 'cover',
  ...imageProps
}) {
  // The browser's own image drag would interrupt the swipe gesture of a card.
  return (
    <Image
      source={{ uri }}
      resizeMode={resizeMode}
      draggable={false}
      {...imageProps}
    />
  );
}

BrowserCachedImage.prefetch = uris =>
  Promise.allSettled(uris.map(uri => Image.prefetch(uri)));

// A page cannot clear the browser's HTTP cache.
BrowserCachedImage.clearCache = async () => {};
