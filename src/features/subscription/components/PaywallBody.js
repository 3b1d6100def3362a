import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ART } from '../../../assets/art';
import { Banner, Skeleton } from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useLoader } from '../../../hooks/useLoader';
import { formatFullDate } from '../../../i18n/format';
import { useCurrentUser } from '../../../store/sessionStore';
import { getErrorMessage } from '../../../utils/errors';
import { receiptSync } from '../store/receiptSync';
import { useSubscriptionStore } from '../store/useSubscriptionStore';
import { PaywallOffer } from './PaywallOffer';
import { PaywallStatus } from './PaywallStatus';

const SKELETON_ROW_INDEXES = [0, 1, 2];

export function PaywallBody({ checkout, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPremium, premiumUntil } = useCurrentUser();
  const { products, subscription, pendingReceipts, loadOffer } =
    useSubscriptionStore();
  const request = useLoader(loadOffer);
  const receiptRetry = useAction(receiptSync.run);

  function renderStatus(status) {
    return (
      <>
        {checkout.notice && <Banner {...checkout.notice} />}
        <PaywallStatus {...status} />
      </>
    );
  }

  if (isPremium) {
    const date = formatFullDate(premiumUntil);
    return renderStatus({
      art: ART.crown,
      title: t('subscription.active'),
      message: subscription?.isTrial
        ? t('subscription.trialUntil', { date })
        : t('subscription.activeUntil', { date }),
      note: t('subscription.manageHint'),
      action: { label: t('common.done'), onPress: onClose },
    });
  }
  // The offer is withheld until the receipt is uploaded, so that she cannot pay twice.
  if (pendingReceipts.length > 0 && !checkout.pendingOperation) {
    return renderStatus({
      art: ART.hourglass,
      title: t('subscription.pendingTitle'),
      message: t('subscription.pendingMessage'),
      action: {
        label: t('common.retry'),
        loading: receiptRetry.isPending,
        onPress: () => receiptRetry.run(),
      },
    });
  }
  if (products?.length > 0) {
    return (
      <PaywallOffer
        products={products}
        isTrialEligible={subscription.isTrialEligible}
        checkout={checkout}
      />
    );
  }
  if (products) {
    return renderStatus({
      art: ART.seedling,
      title: t('subscription.unavailableTitle'),
      message: t('subscription.unavailableMessage'),
      action: {
        label: t('subscription.continueFree'),
        variant: 'secondary',
        onPress: onClose,
      },
    });
  }
  if (request.error) {
    return renderStatus({
      art: ART.offline,
      title: t('subscription.loadFailed'),
      message: getErrorMessage(request.error),
      action: {
        label: t('common.retry'),
        loading: request.isLoading,
        onPress: request.reload,
      },
    });
  }
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}
    >
      {SKELETON_ROW_INDEXES.map(index => (
        <Skeleton
          key={index}
          height={sizes.avatarLg}
          borderRadius={radius.md}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({ skeleton: { gap: spacing.sm } }));
