import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ART } from '../../../assets/art';
import {
  Banner,
  Button,
  ConfirmSheet,
  FormScreen,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useCurrentUser } from '../../../store/sessionStore';
import { showSnackbar } from '../../../store/snackbarStore';
import { PointList } from '../../safety/components/PointList';
import { useSettingsStore } from '../store/useSettingsStore';

const ICON_BY_EFFECT = {
  profile: 'account-remove-outline',
  messages: 'chat-remove-outline',
  plans: 'calendar-remove-outline',
};

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { isPremium } = useCurrentUser();
  const { deleteAccount, exportData } = useSettingsStore();
  const dataExport = useAction(exportData);
  const [isConfirming, setIsConfirming] = useState(false);
  const effects = Object.entries(ICON_BY_EFFECT).map(([name, icon]) => ({
    icon,
    text: t(`settings.deletion.effects.${name}`),
  }));

  async function confirmDeletion() {
    await deleteAccount();
    showSnackbar(t('settings.deletion.done'));
  }

  return (
    <FormScreen
      title={t('settings.deletion.title')}
      subtitle={t('settings.deletion.intro')}
      footer={
        <Button
          variant="danger"
          label={t('settings.deletion.action')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <PointList tone="danger" points={effects} />
      {isPremium && (
        <Banner
          tone="warning"
          icon="crown-outline"
          message={t('settings.deletion.subscription')}
        />
      )}
      <Button
        variant="outline"
        icon="tray-arrow-down"
        label={t('settings.exportData')}
        loading={dataExport.isPending}
        onPress={dataExport.run}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        art={ART.trash}
        title={t('settings.deletion.confirmTitle')}
        message={t('settings.deletion.confirmMessage')}
        confirmLabel={t('settings.deletion.confirm')}
        cancelLabel={t('settings.deletion.keep')}
        onConfirm={confirmDeletion}
      />
    </FormScreen>
  );
}
