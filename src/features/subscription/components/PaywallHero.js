import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  IconButton,
  PosyMark,
  Spinner,
  Text,
  Touchable,
} from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { useIsCompactPaywall } from '../hooks/useIsCompactPaywall';
import { PremiumBenefits } from './PremiumBenefits';
import { PremiumGradient } from './PremiumGradient';

/** `reason` names the benefit that she was reaching for, which is highlighted. */
export function PaywallHero({ reason, isRestoring, onRestore, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactPaywall();

  return (
    <PremiumGradient style={[styles.hero, { paddingTop: insets.top }]}>
      <View style={styles.toolbar}>
        <IconButton
          icon="close"
          label={t('common.close')}
          variant="plain"
          color="onMedia"
          onPress={onClose}
        />
        <Touchable
          aria-label={t('subscription.restore')}
          aria-busy={isRestoring}
          onPress={onRestore}
          style={styles.restore}
        >
          {isRestoring ? (
            <Spinner color="onMedia" />
          ) : (
            <Text variant="bodyStrong" color="onMedia">
              {t('subscription.restore')}
            </Text>
          )}
        </Touchable>
      </View>
      <View style={styles.titleRow}>
        <PosyMark
          size={isCompact ? sizes.avatarXs : sizes.avatarSm}
          color="onMedia"
        />
        <Text
          variant={isCompact ? 'heading' : 'display'}
          color="onMedia"
          role="heading"
          style={styles.title}
        >
          {t('subscription.title')}
        </Text>
      </View>
      {reason === 'swipes' && (
        <Text variant={isCompact ? 'small' : 'body'} color="onMedia">
          {t('subscription.swipeLimitReached')}
        </Text>
      )}
      <PremiumBenefits highlightedName={reason} />
    </PremiumGradient>
  );
}

const useStyles = createStyles(() => ({
  // The bottom padding includes the part that the offer's rounded corners cover.
  hero: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + radius.xl,
    gap: spacing.sm,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.ms,
  },
  restore: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.ms,
    borderRadius: radius.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  title: { flexShrink: 1 },
}));
