import { View } from 'react-native';

import { createStyles, radius, sizes } from '../../constants/theme';
import { resolveMediaUrl } from '../../services/api/client';
import { useServices } from '../../services/ServicesContext';
import { Icon } from './Icon';
import { Text } from './Text';

const INITIAL_RATIO = 0.42;
const ICON_RATIO = 0.6;
const STACK_OVERLAP_RATIO = 0.28;

/** Decorative. The initial shows while the photo loads, and if it fails. */
export function Avatar({ uri, name, size = sizes.avatar, style }) {
  const { CachedImage } = useServices();
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size }, style]}
    >
      {name ? (
        <Text
          variant="heading"
          color="primary"
          allowFontScaling={false}
          style={{
            fontSize: size * INITIAL_RATIO,
            lineHeight: size * ICON_RATIO,
          }}
        >
          {[...name][0].toUpperCase()}
        </Text>
      ) : (
        <Icon name="account" color="primary" size={size * ICON_RATIO} />
      )}
      {uri ? (
        <CachedImage
          uri={resolveMediaUrl(uri)}
          resizeMode="cover"
          style={styles.photo}
        />
      ) : null}
    </View>
  );
}

export function AvatarStack({ users, size = sizes.avatarXs, max = 3, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.stack, style]}>
      {users.slice(0, max).map((user, index) => (
        <View
          key={user.id}
          style={[
            styles.ring,
            index > 0 && { marginStart: -size * STACK_OVERLAP_RATIO },
          ]}
        >
          <Avatar
            uri={user.avatarUrl}
            name={user.firstName}
            size={size - 2 * sizes.borderThick}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
  // The upper part of a 3:4 crop, where a portrait has its face. A centred square cuts the head.
  photo: {
    position: 'absolute',
    top: '-4%',
    start: 0,
    width: '100%',
    height: '133%',
  },
  stack: { flexDirection: 'row' },
  ring: {
    padding: sizes.borderThick,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
