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
import { MAX_CAPTION_FONT_SCALE } from './PhotoCaption';

const TEXT_PROPS = {
  color: 'onArt',
  align: 'center',
  numberOfLines: 4,
  maxFontSizeMultiplier: MAX_CAPTION_FONT_SCALE,
};

export function AdCard({ promotion, isActive, isCompact }) {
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
      <Text variant={isCompact ? 'item' : 'heading'} {...TEXT_PROPS}>
        {promotion.title}
      </Text>
      {!isCompact && <Text {...TEXT_PROPS}>{promotion.body}</Text>}
      <Button
        label={promotion.actionLabel}
        icon="open-in-new"
        color="onMedia"
        onPress={() => isActive && openPromotion(promotion)}
        size={isCompact ? 'small' : 'large'}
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
    position: 'absolute',
    top: spacing.md,
    start: spacing.md,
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
  // The card's gradient is light in both palettes, so the button ignores the dark one.
  action: { marginTop: spacing.sm, backgroundColor: colors.brand },
}));
