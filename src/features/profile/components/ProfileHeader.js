import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, Text } from '../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../constants/theme';
import { joinDetails } from '../../../i18n/format';
import { useServices } from '../../../services/ServicesContext';
import { SettingsButton } from '../../settings/components/SettingsButton';
import { ProfileName } from './ProfileName';

const COVER_HEIGHT = 116;

function useCoverColors() {
  const { colors, gradients, isDark } = useTheme();
  // The status bar is light in the dark palette, and needs a dark cover behind it.
  return isDark
    ? [colors.premiumTint, colors.primaryTintStrong]
    : gradients.lilac;
}

/** Continues the cover behind the status bar, where nothing scrolls. */
export function StatusBarCover() {
  const [backgroundColor] = useCoverColors();
  return <View style={{ height: useSafeAreaInsets().top, backgroundColor }} />;
}

export function ProfileHeader({ user }) {
  const { t } = useTranslation();
  const { Gradient } = useServices();
  const coverColors = useCoverColors();
  const styles = useStyles();

  return (
    <View>
      <Gradient colors={coverColors} style={styles.cover}>
        <SettingsButton variant="surface" style={styles.settings} />
      </Gradient>
      <View style={styles.identity}>
        <View style={styles.avatarRing}>
          <Avatar
            uri={user.photos[0]?.thumbnailUrl}
            name={user.firstName}
            size={sizes.avatarXl}
          />
        </View>
        <ProfileName
          profile={user}
          isVerified={user.state === 'verified'}
          variant="heading"
          align="center"
        />
        <Text color="textSecondary" align="center">
          {joinDetails([
            t('profile.vibeSummary', { vibe: t(`vibes.${user.vibe}`) }),
            user.cityName,
          ])}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: {
    height: COVER_HEIGHT,
    alignItems: 'flex-end',
    paddingHorizontal: spacing.md,
  },
  settings: { marginTop: spacing.sm },
  identity: {
    alignItems: 'center',
    marginTop: -sizes.avatarXl / 2,
    paddingHorizontal: spacing.md,
  },
  avatarRing: {
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.groupedBackground,
  },
}));
