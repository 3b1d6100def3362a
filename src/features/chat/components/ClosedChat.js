import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ART } from '../../../assets/art';
import { EmptyState } from '../../../components/common';
import { SafetySheet } from '../../safety/components/SafetySheet';
import { useSheet } from '../hooks/useSheet';

/** A chat that has ended. A former friend can still be reported from here. */
export function ClosedChat({ peer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const safetySheet = useSheet();
  return (
    <>
      <EmptyState
        art={ART.door}
        title={t('chat.history.closedTitle')}
        message={peer && t('chat.history.closedMessage')}
        action={{
          label: t('chat.history.backToChats'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Chats' }),
        }}
        secondaryAction={
          peer && {
            label: t('chat.message.reportOrBlock'),
            onPress: () => safetySheet.open(),
          }
        }
      />
      {peer && (
        <SafetySheet
          visible={safetySheet.isVisible}
          onClose={safetySheet.close}
          user={peer}
        />
      )}
    </>
  );
}
