import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable } from '../../../components/common';
import {
  createStyles,
  opacity,
  radius,
  sizes,
  spacing,
} from '../../../constants/theme';

const BUTTON_SIZE = 64;
const LIKE_BUTTON_SIZE = 80;
const LIKE_ICON_SIZE = 40;

function RoundButton({ icon, color, label, isPrimary = false, onPress }) {
  const styles = useStyles();

  return (
    <View
      style={[
        isPrimary ? styles.primaryFrame : styles.frame,
        !onPress && styles.disabled,
      ]}
    >
      <Touchable
        aria-label={label}
        disabled={!onPress}
        onPress={onPress}
        style={styles.button}
      >
        <Icon
          name={icon}
          size={isPrimary ? LIKE_ICON_SIZE : sizes.iconLg}
          color={color}
        />
      </Touchable>
    </View>
  );
}

/** A button whose handler is missing is disabled. */
export function SwipeButtons({ onPass, onLike, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <RoundButton
        icon="close"
        color="pass"
        label={t('discover.pass')}
        onPress={onPass}
      />
      <RoundButton
        icon="hand-wave"
        color="onPrimary"
        label={t('discover.like')}
        isPrimary
        onPress={onLike}
      />
      <RoundButton
        icon="account-details"
        color="premium"
        label={t('discover.openProfile')}
        onPress={onOpen}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  frame: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  primaryFrame: {
    width: LIKE_BUTTON_SIZE,
    height: LIKE_BUTTON_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    ...shadows.primary,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  disabled: { opacity: opacity.disabled },
}));
