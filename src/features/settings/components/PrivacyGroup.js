import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SwitchRow } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useCurrentUser, useSessionStore } from '../../../store/sessionStore';

export function PrivacyGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPaused } = useCurrentUser();
  const updateUser = useSessionStore(state => state.updateUser);
  const { run, isPending } = useAction(value =>
    updateUser({ isPaused: value }),
  );

  return (
    <ListGroup title={t('settings.sections.privacy')}>
      <SwitchRow
        icon="pause-circle-outline"
        title={t('settings.pause')}
        subtitle={t('settings.pauseHint')}
        value={isPaused}
        loading={isPending}
        onValueChange={run}
      />
      <ListRow
        icon="cancel"
        title={t('safety.blocked.title')}
        onPress={() => navigation.navigate('BlockedMembers')}
      />
      <ListRow
        icon="shield-check-outline"
        title={t('safety.centre.title')}
        onPress={() => navigation.navigate('SafetyCentre')}
      />
    </ListGroup>
  );
}
