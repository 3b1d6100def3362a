import { RangeSlider, Slider } from '@react-native-assets/slider';
import { View } from 'react-native';

import { Text } from '../../../components/common';
import {
  createStyles,
  sizes,
  spacing,
  useTheme,
} from '../../../constants/theme';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;
const THUMB_BORDER_WIDTH = 3;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const RANGE_SEPARATOR = ' – ';

/** The library's thumbs have fixed English labels, so screen readers adjust this value instead. */
function AdjustableValue({ label, text, value, min, max, onChange }) {
  function handleAction({ nativeEvent: { actionName } }) {
    const step = actionName === 'increment' ? 1 : -1;
    onChange(Math.max(min, Math.min(max, value + step)));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={text}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAction}
    >
      <Text color="textSecondary">{text}</Text>
    </View>
  );
}

function SliderFrame({ title, values, children }) {
  const styles = useStyles();

  return (
    <View>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {values}
      </View>
      <View aria-hidden>{children}</View>
    </View>
  );
}

function useSliderProps(min, max) {
  const styles = useStyles();
  const { colors } = useTheme();
  return {
    minimumValue: min,
    maximumValue: max,
    step: 1,
    thumbSize: THUMB_SIZE,
    thumbTintColor: colors.primary,
    thumbStyle: styles.thumb,
    trackHeight: TRACK_HEIGHT,
    style: styles.slider,
  };
}

export function FilterSlider({
  title,
  value,
  min,
  max,
  formatValue,
  onChange,
}) {
  const { colors } = useTheme();
  const sliderProps = useSliderProps(min, max);
  const adjustableProps = { value, min, max, onChange };

  return (
    <SliderFrame
      title={title}
      values={
        <AdjustableValue
          label={title}
          text={formatValue(value)}
          {...adjustableProps}
        />
      }
    >
      <Slider
        {...sliderProps}
        value={value}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.fillStrong}
        onValueChange={onChange}
      />
    </SliderFrame>
  );
}

export function FilterRangeSlider({
  title,
  labels,
  range,
  min,
  max,
  formatValue,
  onChange,
}) {
  const { colors } = useTheme();
  const sliderProps = useSliderProps(min, max);
  const [low, high] = range;

  const values = (
    <>
      <AdjustableValue
        label={labels[0]}
        text={formatValue(low)}
        value={low}
        min={min}
        max={high - 1}
        onChange={value => onChange([value, high])}
      />
      <Text aria-hidden color="textSecondary">
        {RANGE_SEPARATOR}
      </Text>
      <AdjustableValue
        label={labels[1]}
        text={formatValue(high)}
        value={high}
        min={low + 1}
        max={max}
        onChange={value => onChange([low, value])}
      />
    </>
  );

  return (
    <SliderFrame title={title} values={values}>
      <RangeSlider
        {...sliderProps}
        range={range}
        inboundColor={colors.primary}
        outboundColor={colors.fillStrong}
        onValueChange={onChange}
      />
    </SliderFrame>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginEnd: spacing.sm },
  // The margin keeps a thumb at either end clear of Android's back gesture.
  slider: { height: sizes.touchTarget, marginHorizontal: THUMB_SIZE / 2 },
  thumb: {
    borderWidth: THUMB_BORDER_WIDTH,
    borderColor: colors.surface,
    ...shadows.raised,
  },
}));
