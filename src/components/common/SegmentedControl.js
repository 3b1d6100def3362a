import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="smallStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.chip,
    padding: spacing.xs,
    borderRadius: radius.sm,
  },
  selected: { ...shadows.card, backgroundColor: colors.surfaceRaised },
}));
