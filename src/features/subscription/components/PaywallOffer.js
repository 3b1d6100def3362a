import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Text } from '../../../components/common';
import { createStyles, spacing } from '../../../constants/theme';
import { formatPrice } from '../../../i18n/format';
import { DocumentLinks } from '../../onboarding/components/DocumentLinks';
import { useIsCompactPaywall } from '../hooks/useIsCompactPaywall';
import { ProductOption } from './ProductOption';

function FreeFeaturesNote({ style }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textSecondary" align="center" style={style}>
      {t('subscription.freeFeatures')}
    </Text>
  );
}

export function PaywallOffer({ products, isTrialEligible, checkout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactPaywall();
  const [selectedId, setSelectedId] = useState(products[0].id);
  const product = products.find(({ id }) => id === selectedId) ?? products[0];
  const getTrialDays = ({ trialDays }) => (isTrialEligible ? trialDays : 0);
  const trialDays = getTrialDays(product);
  const price = t(`subscription.periods.${product.period}.price`, {
    price: formatPrice(product.price, product.currency),
  });

  return (
    <View style={styles.offer}>
      <View style={styles.choices}>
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
        {checkout.notice && <Banner {...checkout.notice} />}
        {!checkout.notice && !isCompact && <FreeFeaturesNote />}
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
        {isCompact && <FreeFeaturesNote style={styles.footnote} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  offer: { flexGrow: 1, gap: spacing.ms },
  choices: { flexGrow: 1, gap: spacing.ms },
  options: { gap: spacing.sm },
  footnote: { marginBottom: spacing.md },
}));
