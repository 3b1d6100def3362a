import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import {
  createStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../constants/theme';
import { useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={fieldStyles.input}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clear')}
          size={sizes.touchTarget}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.headerButton,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.fill,
  },
}));
