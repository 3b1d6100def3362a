import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button } from '../../../components/common';
import { createStyles, spacing } from '../../../constants/theme';
import { canSwipe, swipeMember } from '../store/swipeActions';

/** Offers what applies to this member: her chat, a like and a pass, or a like after a pass. */
export function MemberActions({ profile, action, channelId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const name = profile.firstName;

  function swipeAndLeave(newAction) {
    // The buttons stay on screen during the exit transition, where a second tap could hit Like.
    if (!navigation.isFocused()) return;
    // Without swipes left she stays, so that the Paywall returns her to this profile.
    if (canSwipe()) navigation.goBack();
    swipeMember(profile.id, newAction);
  }

  if (channelId) {
    return (
      <Button
        label={t('discover.member.message', { name })}
        icon="chat-outline"
        onPress={() =>
          navigation.navigate('Chat', { channelId }, { pop: true })
        }
      />
    );
  }
  if (action === 'like') {
    return (
      <Banner icon="hand-wave" message={t('discover.member.liked', { name })} />
    );
  }
  return (
    <View style={styles.row}>
      {action === null && (
        <Button
          label={t('discover.pass')}
          icon="close"
          variant="outline"
          onPress={() => swipeAndLeave('pass')}
          style={styles.button}
        />
      )}
      <Button
        label={t('discover.like')}
        icon="hand-wave"
        onPress={() => swipeAndLeave('like')}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.ms },
  button: { flexGrow: 1, flexBasis: 'auto' },
}));
