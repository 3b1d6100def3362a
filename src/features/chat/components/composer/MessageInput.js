import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Text } from '../../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../../constants/theme';
import { hasOppositeDirection } from '../../../../i18n/bidi';

const MAX_HEIGHT = 136;

/** A field that grows with its text, up to about five lines. `children` sit at its end. */
export function MessageInput({ ref, value, onChangeText, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark, isRtl } = useTheme();
  const isRtlText = hasOppositeDirection(value, isRtl) ? !isRtl : isRtl;
  return (
    <View style={styles.field}>
      <View style={styles.textArea}>
        {/* An invisible copy sets the height, which then also shrinks when a send clears the text. */}
        <Text
          aria-hidden
          style={[styles.text, styles.sizer]}
        >{`${value}\u200b`}</Text>
        <TextInput
          ref={ref}
          multiline
          value={value}
          onChangeText={onChangeText}
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          style={[styles.text, styles.input, isRtlText && styles.rtlInput]}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: radius.lg,
    backgroundColor: colors.fill,
  },
  textArea: {
    flex: 1,
    minHeight: sizes.headerButton,
    maxHeight: MAX_HEIGHT,
    overflow: 'hidden',
  },
  text: {
    ...typography.body,
    paddingTop: spacing.ms,
    paddingBottom: spacing.ms,
    paddingStart: spacing.md,
    paddingEnd: 0,
  },
  sizer: { opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.text,
    textAlign: 'left',
    textAlignVertical: 'top',
    outlineWidth: 0,
  },
  rtlInput: { textAlign: 'right' },
}));
