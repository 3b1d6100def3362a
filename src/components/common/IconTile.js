import { StyleSheet, View } from 'react-native';

import { radius, sizes, useTheme } from '../../constants/theme';
import { Icon } from './Icon';
import { TONES } from './tones';

const ICON_RATIO = 0.55;

export function IconTile({
  name,
  tone = 'primary',
  size = sizes.avatarSm,
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon
        name={name}
        color={foreground}
        size={Math.round(size * ICON_RATIO)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
