import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '../../../../components/common';
import { createStyles, spacing } from '../../../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { sendMessage } from '../../store/outboxActions';
import { useOutboxStore } from '../../store/useOutboxStore';
import { SpotSheet } from '../sheets/SpotSheet';

/** What she can start in this chat besides a message. */
export function ActionChips({ channelId, isGroup }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const spotSheet = useSheet();
  const hasPendingIceBreaker = useOutboxStore(({ entries }) =>
    entries.some(
      entry => entry.channelId === channelId && entry.kind === 'ice_breaker',
    ),
  );

  const groupChips = [
    {
      label: t('chat.preview.poll'),
      icon: 'poll',
      onPress: () => navigation.navigate('PollForm', { channelId }),
    },
    {
      label: t('chat.preview.spot'),
      icon: 'map-marker-plus-outline',
      onPress: () => spotSheet.open(),
    },
    {
      label: t('chat.preview.ice_breaker'),
      icon: 'creation',
      disabled: hasPendingIceBreaker,
      onPress: () => sendMessage({ channelId, kind: 'ice_breaker' }),
    },
  ];
  const directChips = [
    {
      label: t('chat.composer.makePlan'),
      icon: 'calendar-plus',
      onPress: () =>
        navigation.navigate('PlanForm', { directChannelId: channelId }),
    },
  ];

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.chips}
      >
        {(isGroup ? groupChips : directChips).map(chip => (
          <Chip key={chip.icon} variant="tint" size="small" {...chip} />
        ))}
      </ScrollView>
      {isGroup && (
        <SpotSheet
          channelId={channelId}
          visible={spotSheet.isVisible}
          onClose={spotSheet.close}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  scroll: {
    flexGrow: 0,
    marginHorizontal: -spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.xxs,
  },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
}));
