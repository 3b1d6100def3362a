import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { formatDate } from '../../../i18n/format';
import { useCurrentUser } from '../../../store/sessionStore';
import { PremiumGradient } from './PremiumGradient';

export function PremiumBanner({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isPremium, premiumUntil } = useCurrentUser();

  return (
    <Touchable
      onPress={() => navigation.navigate('Paywall')}
      style={[styles.banner, style]}
    >
      <PremiumGradient style={styles.row}>
        <Icon name="crown" size={sizes.iconLg} color="gold" />
        <View style={styles.details}>
          <Text variant="item" color="onMedia">
            {t('subscription.title')}
          </Text>
          <Text variant="small" color="onMedia">
            {isPremium
              ? t('subscription.activeUntil', {
                  date: formatDate(premiumUntil),
                })
              : t('subscription.bannerMessage')}
          </Text>
        </View>
        <Icon name="chevron-right" color="onMedia" />
      </PremiumGradient>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  banner: { borderRadius: radius.lg, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.md,
  },
  details: { flex: 1, alignItems: 'flex-start' },
}));
