import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common';

/** The way to log out or delete the account before the tabs exist. */
export function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="cog-outline"
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
