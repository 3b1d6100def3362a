import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common';

export function SettingsButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="cog-outline"
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
      {...props}
    />
  );
}
