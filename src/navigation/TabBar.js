import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '../components/common';
import { createStyles, radius, sizes, spacing } from '../constants/theme';
import { getRoute } from './routes';
import { TABS } from './tabs';

const ICON_SIZE = 26;
const BADGE_SIZE = 18;
const INDICATOR_WIDTH = 30;
const INDICATOR_HEIGHT = 3;

const useNoBadge = () => 0;

function TabButton({ tab, isFocused, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { useBadgeCount = useNoBadge } = getRoute(tab.name);
  const count = useBadgeCount();
  const label = t(tab.labelKey);
  const color = isFocused ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      aria-label={count ? t('tabs.labelWithBadge', { label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      {isFocused && <View style={styles.indicator} />}
      <View>
        <Icon
          name={isFocused ? tab.activeIcon : tab.icon}
          size={ICON_SIZE}
          color={color}
        />
        <CountBadge count={count} size={BADGE_SIZE} style={styles.badge} />
      </View>
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route) {
    // Lists listen for this event to scroll to the top.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={TABS[index]}
          isFocused={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    minHeight: sizes.button,
    paddingTop: spacing.sm + spacing.xxs,
    paddingBottom: spacing.xs,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: INDICATOR_WIDTH,
    height: INDICATOR_HEIGHT,
    borderBottomStartRadius: radius.xs,
    borderBottomEndRadius: radius.xs,
    backgroundColor: colors.primary,
  },
  badge: { position: 'absolute', top: -spacing.xs, end: -spacing.ms },
}));
