import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../constants/theme';
import { ListRow } from './ListRow';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 26;

// The whole row is the control: a native Switch inside it would be a second one.
export function SwitchRow({ title, subtitle, value, onValueChange, ...props }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.onMedia,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
