import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton } from '../../../../components/common';
import { sizes } from '../../../../constants/theme';
import { useServices } from '../../../../services/ServicesContext';
import { showError, showSnackbar } from '../../../../store/snackbarStore';
import { useSheet } from '../../hooks/useSheet';

const MAX_PHOTO_COUNT = 6;

/** Asks for the photos' source, and calls `onPick` once per photo. */
export function PhotoButton({ onPick }) {
  const { t } = useTranslation();
  const { imagePicker, system } = useServices();
  const sheet = useSheet();

  async function pickWith(getFiles) {
    try {
      const files = await getFiles();
      files.filter(Boolean).forEach(file => onPick(file));
    } catch (error) {
      if (error.code === 'permission_denied') {
        showSnackbar(t('chat.photo.cameraDenied'), {
          action: {
            label: t('common.openSettings'),
            onPress: system.openSettings,
          },
        });
      } else {
        showError(error);
      }
    }
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon="image-outline"
        size={sizes.headerButton}
        label={t('chat.photo.add')}
        onPress={() => sheet.open()}
      />
      <ActionSheet
        visible={sheet.isVisible}
        onClose={sheet.close}
        title={t('chat.photo.add')}
        actions={[
          {
            label: t('chat.photo.choose'),
            icon: 'image-multiple-outline',
            onPress: () =>
              pickWith(() =>
                imagePicker.pickPhotos({ limit: MAX_PHOTO_COUNT }),
              ),
          },
          {
            label: t('chat.photo.take'),
            icon: 'camera-outline',
            onPress: () =>
              pickWith(async () => [await imagePicker.takePhoto()]),
          },
        ]}
      />
    </>
  );
}
