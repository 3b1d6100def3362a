import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Chip, ChipGroup, Text } from '../../../components/common';
import {
  createStyles,
  durations,
  spacing,
  useTheme,
} from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { navigate } from '../../../navigation/navigationRef';
import { useServices } from '../../../services/ServicesContext';
import { useModalLock } from '../../../store/modalStore';
import { useCurrentUser } from '../../../store/sessionStore';
import { getInterestIcon } from '../../profile/interests';
import { useMatchStore } from '../store/useMatchStore';
import { MatchPhotos } from './MatchPhotos';

const MAX_INTEREST_COUNT = 3;
const COMPACT_WINDOW_HEIGHT = 640;
const LONG_NAME_LENGTH = 16;

// One modal shows each waiting match in turn, because iOS drops a modal that opens as another closes.
function MatchDialog() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const { Gradient, haptics } = useServices();
  const { photos } = useCurrentUser();
  const [isVisible, setIsVisible] = useState(true);
  const { matches, removeMatch, clearMatches } = useMatchStore();
  const [{ user, channelId }] = matches;
  const title = t('discover.match.title', { name: user.firstName });
  const closeModal = () => setIsVisible(false);
  const { height } = useWindowDimensions();
  const isCompact =
    height < COMPACT_WINDOW_HEIGHT || user.firstName.length > LONG_NAME_LENGTH;
  useAnnouncement(title);

  function dismissMatch() {
    if (matches.length > 1) removeMatch(user.id);
    else closeModal();
  }

  function openChat() {
    navigate('Chat', { channelId });
    closeModal();
  }

  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durations.normal}
      animationOutTiming={durations.fast}
      hasBackdrop={false}
      statusBarTranslucent
      navigationBarTranslucent
      onBackButtonPress={dismissMatch}
      onModalWillShow={haptics.playSuccess}
      onModalHide={clearMatches}
      style={styles.modal}
    >
      <Gradient
        colors={[colors.primaryTint, colors.background]}
        style={[
          styles.page,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <MatchPhotos
            key={user.id}
            ownPhotoUrl={photos[0]?.url}
            otherPhotoUrl={user.photos[0]?.url}
          />
          <Text
            variant={isCompact ? 'heading' : 'display'}
            color="primary"
            role="heading"
            align="center"
            style={isCompact ? styles.compactTitle : styles.title}
          >
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {user.sharedInterests.length > 0
              ? t('discover.match.sharedInterests')
              : t('discover.match.message')}
          </Text>
          <ChipGroup style={styles.interests}>
            {user.sharedInterests.slice(0, MAX_INTEREST_COUNT).map(interest => (
              <Chip
                key={interest}
                label={t(`interests.${interest}`)}
                icon={getInterestIcon(interest)}
                variant="tint"
                size="small"
              />
            ))}
          </ChipGroup>
        </ScrollView>
        <View style={styles.actions}>
          <Button label={t('discover.match.sayHi')} onPress={openChat} />
          <Button
            label={t('discover.match.dismiss')}
            variant="secondary"
            onPress={dismissMatch}
          />
        </View>
      </Gradient>
    </Modal>
  );
}

export function MatchModal() {
  const hasMatch = useMatchStore(state => state.matches.length > 0);
  return useModalLock(hasMatch) ? <MatchDialog /> : null;
}

const useStyles = createStyles(() => ({
  modal: { margin: 0 },
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { marginTop: spacing.lg },
  compactTitle: { marginTop: spacing.sm },
  interests: { justifyContent: 'center' },
  actions: {
    gap: spacing.ms,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));
