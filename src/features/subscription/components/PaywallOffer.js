import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Text } from '../../../components/common';
import { createStyles, spacing } from '../../../constants/theme';
import { formatPrice } from '../../../i18n/format';
import { DocumentLinks } from '../../onboarding/components/DocumentLinks';
import { ProductOption } from './ProductOption';

export function PaywallOffer({ products, isTrialEligible, checkout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState(products[0].id);
  const product = products.find(({ id }) => id === selectedId) ?? products[0];
  const getTrialDays = ({ trialDays }) => (isTrialEligible ? trialDays : 0);
  const trialDays = getTrialDays(product);
  const price = t(`subscription.periods.${product.period}.price`, {
    price: formatPrice(product.price, product.currency),
  });

  return (
    <View style={styles.offer}>
      <View
        role="radiogroup"
        aria-label={t('subscription.choosePeriod')}
        style={styles.options}
      >
        {products.map(option => (
          <ProductOption
            key={option.id}
            product={option}
            trialDays={getTrialDays(option)}
            isSelected={option.id === product.id}
            disabled={checkout.pendingOperation !== null}
            onPress={() => setSelectedId(option.id)}
          />
        ))}
      </View>
      <View style={styles.notice}>
        {checkout.notice ? (
          <Banner {...checkout.notice} />
        ) : (
          <Text variant="caption" color="textSecondary" align="center">
            {t('subscription.freeFeatures')}
          </Text>
        )}
      </View>
      <Button
        variant="premium"
        label={
          trialDays > 0
            ? t('subscription.startTrial')
            : t('subscription.subscribe')
        }
        loading={checkout.pendingOperation === 'purchase'}
        disabled={checkout.pendingOperation === 'restore'}
        onPress={() => checkout.purchaseProduct(product.id)}
      />
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {trialDays > 0
            ? t('subscription.trialTerms', { count: trialDays, price })
            : t('subscription.renewalTerms', { price })}
        </Text>
        <DocumentLinks />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  offer: { flexGrow: 1, gap: spacing.ms },
  options: { gap: spacing.sm },
  notice: { flexGrow: 1 },
}));
