import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '../../../components/common';
import { createStyles, spacing } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/format';
import { useCurrentUser } from '../../../store/sessionStore';
import { undoLastPass } from '../store/swipeActions';
import { useDeckStore } from '../store/useDeckStore';
import { useSwipeQueueStore } from '../store/useSwipeQueueStore';

const MAX_TITLE_FONT_SCALE = 1.3;

export function DiscoverHeader({
  remainingSwipeCount,
  isFiltered,
  onOpenFilters,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cityName, isPremium } = useCurrentUser();
  const isQuotaKnown = useSwipeQueueStore(state => state.quota !== null);
  const canUndo = useDeckStore(state => state.lastPassedProfile !== null);

  return (
    <View style={styles.header}>
      <IconButton
        icon="undo"
        label={t('discover.undo')}
        disabled={!canUndo}
        onPress={undoLastPass}
      />
      <View style={styles.titles}>
        <Text
          variant="title"
          role="heading"
          align="center"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {t('tabs.discover')}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {joinDetails([
            cityName,
            isPremium
              ? t('subscription.benefits.swipes')
              : isQuotaKnown &&
                t('discover.swipesLeft', { count: remainingSwipeCount }),
          ])}
        </Text>
      </View>
      <IconButton
        icon="tune-variant"
        label={t('discover.filters.title')}
        onPress={onOpenFilters}
        style={isFiltered && styles.activeFilters}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  activeFilters: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
