import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { Icon, Text, Touchable } from '../../../../components/common';
import {
  createStyles,
  durations,
  radius,
  sizes,
  spacing,
} from '../../../../constants/theme';
import {
  formatDateTime,
  formatNumber,
  joinDetails,
} from '../../../../i18n/format';

function getIconName({ isSelected, isApplied }) {
  if (isApplied) {
    return 'star-circle';
  }
  return isSelected ? 'check-circle' : 'circle-outline';
}

/** @param {{ share: number }} props `share` is the option's part of all votes, 0..1 */
export function PollOption({
  option,
  share,
  isSelected,
  isApplied,
  disabled,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = option.startsAt ? formatDateTime(option.startsAt) : option.text;
  const barStyle = useAnimatedStyle(() => ({
    width: withTiming(`${share * 100}%`, { duration: durations.normal }),
  }));

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails([
        text,
        t('chat.poll.voteCount', { count: option.voteCount }),
      ])}
      disabled={disabled}
      onPress={onPress}
      style={styles.option}
    >
      <Animated.View
        style={[styles.bar, isSelected && styles.selectedBar, barStyle]}
      />
      <View style={styles.content}>
        <Icon
          name={getIconName({ isSelected, isApplied })}
          color={isSelected || isApplied ? 'primary' : 'fieldBorder'}
        />
        <Text variant="label" style={styles.text}>
          {text}
        </Text>
        <Text variant={isSelected ? 'smallStrong' : 'small'}>
          {formatNumber(option.voteCount)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    backgroundColor: colors.fillStrong,
  },
  selectedBar: { backgroundColor: colors.primaryTintStrong },
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
