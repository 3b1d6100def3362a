import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

function BackButton({ onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('common.back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

export function ScreenHeader({
  title,
  subtitle,
  large = false,
  onBack,
  leading = large ? null : <BackButton onPress={onBack} />,
  trailing,
  children,
  style,
}) {
  return (
    <View style={[styles.header, style]}>
      {leading}
      <View style={styles.content}>
        {children}
        {!children && Boolean(title) && (
          <Text
            role="heading"
            variant={large ? 'title' : 'subheading'}
            maxFontSizeMultiplier={1.4}
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
        {!children && Boolean(subtitle) && (
          <Text variant={large ? 'body' : 'caption'} color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    minHeight: sizes.headerButton + 2 * spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  content: { flex: 1 },
});
