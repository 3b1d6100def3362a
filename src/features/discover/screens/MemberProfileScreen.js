import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ART } from '../../../assets/art';
import {
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  ScreenState,
  Skeleton,
} from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../store/sessionStore';
import { ProfileDetails } from '../../profile/components/ProfileDetails';
import { SafetySheet } from '../../safety/components/SafetySheet';
import { MemberActions } from '../components/MemberActions';
import { useMemberProfile } from '../hooks/useMemberProfile';

export function MemberProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { userId } = route.params;
  const isOwnProfile = useCurrentUser().id === userId;
  const { request, profile, action, channelId } = useMemberProfile(userId);
  // Kept apart from `profile`, because the sheet has steps to show after a block removes her.
  const [safetySheet, setSafetySheet] = useState({
    visible: false,
    user: null,
  });

  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton height="55%" borderRadius={radius.lg} />
      <Skeleton width="50%" height={spacing.xl} />
      <Skeleton height={sizes.button} />
    </View>
  );
  const unavailableState = (
    <EmptyState
      art={ART.door}
      title={t('discover.member.unavailableTitle')}
      message={t('discover.member.unavailableMessage')}
      action={{
        label: t('discover.match.dismiss'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
      }}
    />
  );

  return (
    <Screen>
      {profile ? (
        <>
          <View style={[styles.toolbar, { top: insets.top + spacing.md }]}>
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              variant="surface"
              onPress={() => navigation.goBack()}
            />
            {!isOwnProfile && (
              <IconButton
                icon="dots-horizontal"
                label={t('common.more')}
                variant="surface"
                onPress={() => setSafetySheet({ visible: true, user: profile })}
              />
            )}
          </View>
          <ScrollView style={styles.details}>
            <ProfileDetails profile={profile} />
          </ScrollView>
          {!isOwnProfile && (
            <View style={styles.footer}>
              <MemberActions
                profile={profile}
                action={action}
                channelId={channelId}
              />
            </View>
          )}
        </>
      ) : (
        <>
          <ScreenHeader />
          <ScreenState
            request={request}
            skeleton={skeleton}
            empty={unavailableState}
          />
        </>
      )}
      {safetySheet.user && (
        <SafetySheet
          {...safetySheet}
          onClose={() =>
            setSafetySheet(current => ({ ...current, visible: false }))
          }
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  details: { borderTopStartRadius: radius.xl, borderTopEndRadius: radius.xl },
  footer: {
    paddingVertical: spacing.ms,
    paddingHorizontal: spacing.lg,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
  },
  skeleton: { flex: 1, gap: spacing.md, padding: spacing.md },
}));
