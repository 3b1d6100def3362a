import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/common';
import { createStyles } from '../../../constants/theme';
import { resolveMediaUrl } from '../../../services/api/client';
import { useServices } from '../../../services/ServicesContext';

/** A photo over a placeholder, which shows while it loads and if it fails. */
export function ProfilePhoto({ uri, label, style, children }) {
  const { CachedImage } = useServices();
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image-outline" color="fieldBorder" />
      {Boolean(uri) && (
        <CachedImage
          uri={resolveMediaUrl(uri)}
          resizeMode="cover"
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
