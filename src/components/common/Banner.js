import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useTheme } from '../../constants/theme';
import { useConnectivityStore } from '../../store/connectivityStore';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TONES } from './tones';

// Below this width for the text, the action wraps onto its own line.
const MIN_TEXT_WIDTH = 150;

export function Banner({
  message,
  messageLineCount,
  title,
  icon,
  tone = 'primary',
  action,
  onDismiss,
  style,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <View style={styles.content}>
        <View style={styles.texts}>
          {title && <Text variant="smallStrong">{title}</Text>}
          <Text variant="small" numberOfLines={messageLineCount}>
            {message}
          </Text>
        </View>
        {action && (
          <Button
            variant="text"
            size="small"
            color={foreground}
            style={styles.action}
            {...action}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.close')}
          size={sizes.touchTarget}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

export function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const isOnline = useConnectivityStore(state => state.isOnline);
  if (isOnline) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      message={t('screenState.offlineBanner')}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.ms,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TEXT_WIDTH,
    paddingVertical: spacing.ms,
  },
  action: {
    maxWidth: '100%',
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  dismiss: { marginHorizontal: -spacing.sm },
});
