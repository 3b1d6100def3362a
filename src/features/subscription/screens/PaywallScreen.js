import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsFocused } from '@react-navigation/native';

import { createStyles, radius, spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../services/ServicesContext';
import { useCurrentUser } from '../../../store/sessionStore';
import { showSnackbar } from '../../../store/snackbarStore';
import { PaywallBody } from '../components/PaywallBody';
import { PaywallHero } from '../components/PaywallHero';
import { useCheckout } from '../hooks/useCheckout';
import { settlePremiumRequest } from '../requestPremium';

export function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { haptics } = useServices();
  const { isPremium } = useCurrentUser();
  const reason = route.params?.reason;
  const checkout = useCheckout({
    onRestored: () => showSnackbar(t('subscription.restored')),
  });
  const scrollRef = useRef(null);

  useEffect(() => settlePremiumRequest, []);

  // On a small screen the notice lies below the visible area.
  useEffect(() => {
    if (checkout.notice) scrollRef.current.scrollToEnd();
  }, [checkout.notice]);
  useAnnouncement(checkout.notice?.message);

  // With a reason she was in the middle of something, and returns to it.
  useEffect(() => {
    if (!reason || !isPremium || !isFocused) return;
    haptics.playSuccess();
    showSnackbar(t('subscription.welcome'));
    navigation.goBack();
  }, [reason, isPremium, isFocused, haptics, navigation, t]);

  return (
    <ScrollView
      ref={scrollRef}
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <PaywallHero
        reason={reason}
        isRestoring={checkout.pendingOperation === 'restore'}
        onRestore={checkout.restorePurchases}
        onClose={() => navigation.goBack()}
      />
      <View style={[styles.body, { paddingBottom: insets.bottom }]}>
        <PaywallBody checkout={checkout} onClose={() => navigation.goBack()} />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    marginTop: -radius.xl,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    backgroundColor: colors.background,
  },
}));
