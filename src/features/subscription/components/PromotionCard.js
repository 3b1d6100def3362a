import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ART } from '../../../assets/art';
import { ArtTile, Badge, Card, Text } from '../../../components/common';
import { createStyles, spacing } from '../../../constants/theme';
import { useOpenPromotion } from '../hooks/useOpenPromotion';
import { usePromotion } from '../hooks/usePromotion';

/** An ad for a list. Renders nothing for a premium member. */
export function PromotionCard({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const promotion = usePromotion();
  const openPromotion = useOpenPromotion();
  if (!promotion) return null;

  return (
    <Card onPress={() => openPromotion(promotion)} style={style}>
      <View style={styles.row}>
        <ArtTile source={ART[promotion.art]} gradient="sun" />
        <View style={styles.details}>
          <Text variant="item">{promotion.title}</Text>
          <Text variant="caption" color="textSecondary">
            {promotion.body}
          </Text>
          <View style={styles.footer}>
            <Text variant="smallStrong" color="primary" style={styles.action}>
              {promotion.actionLabel}
            </Text>
            <Badge label={t('subscription.ad')} tone="neutral" />
          </View>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  details: { flex: 1, gap: spacing.xxs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: { flex: 1 },
}));
