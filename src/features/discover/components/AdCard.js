import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { ART } from '../../../assets/art';
import { Button, Text } from '../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';
import { useOpenPromotion } from '../../subscription/hooks/useOpenPromotion';

export function AdCard({ promotion, isActive }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gradients } = useTheme();
  const { Gradient } = useServices();
  const openPromotion = useOpenPromotion();

  return (
    <Gradient colors={gradients.sun} style={styles.card}>
      <View style={styles.label}>
        <Text variant="smallStrong" color="onMedia">
          {t('subscription.ad')}
        </Text>
      </View>
      <View style={styles.artFrame}>
        <Image
          source={ART[promotion.art]}
          resizeMode="contain"
          aria-hidden
          style={styles.art}
        />
      </View>
      <Text variant="heading" color="onArt" align="center" numberOfLines={3}>
        {promotion.title}
      </Text>
      <Text color="onArt" align="center" numberOfLines={4}>
        {promotion.body}
      </Text>
      <Button
        label={promotion.actionLabel}
        icon="open-in-new"
        onPress={() => isActive && openPromotion(promotion)}
        style={styles.action}
      />
    </Gradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  label: {
    alignSelf: 'flex-start',
    paddingVertical: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.ms,
    borderRadius: radius.sm,
    backgroundColor: colors.mediaScrim,
  },
  artFrame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  art: { width: sizes.artLg, height: sizes.artLg, maxHeight: '100%' },
  action: { marginTop: spacing.md },
}));
