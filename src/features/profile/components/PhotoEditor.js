import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionSheet,
  ConfirmSheet,
  ErrorText,
  Text,
} from '../../../components/common';
import rules from '../../../constants/rules.json';
import { spacing } from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';
import { useCurrentUser } from '../../../store/sessionStore';
import { showError } from '../../../store/snackbarStore';
import { getErrorMessage } from '../../../utils/errors';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { canRetryUpload, usePhotoStore } from '../store/usePhotoStore';
import { PhotoGrid } from './PhotoGrid';

/** Adds, reorders and removes the member's photos. Each change is saved at once. */
export function PhotoEditor() {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const { photos, state } = useCurrentUser();
  const store = usePhotoStore();
  // `menu` outlives `openSheet`, so that the sheet keeps its content while it closes.
  const [menu, setMenu] = useState({ actions: [] });
  const [openSheet, setOpenSheet] = useState(null);
  const [selectedPhoto, setSelectedPhoto] = useState(null);
  const isVerified = state === 'verified';
  const uploadError = store.uploads.find(upload => upload.error)?.error;

  const pickPhotos = usePhotoPicker(async () => {
    const limit =
      rules.limits.maxPhotoCount - photos.length - store.uploads.length;
    const files = await imagePicker.pickPhotos({ limit });
    store.addPhotos(files.slice(0, limit));
  });
  const takePhoto = usePhotoPicker(async () => {
    const file = await imagePicker.takePhoto();
    store.addPhotos(file ? [file] : []);
  });

  function movePhoto(fromIndex, toIndex) {
    store.movePhoto(fromIndex, toIndex).catch(showError);
  }

  function openMenu({ title, message, actions }) {
    setMenu({ title, message, actions: actions.filter(Boolean) });
    setOpenSheet('menu');
  }

  function openSourceMenu() {
    openMenu({
      title: t('profile.photos.add'),
      actions: [
        {
          label: t('profile.photos.chooseFromLibrary'),
          icon: 'image-multiple-outline',
          onPress: pickPhotos,
        },
        {
          label: t('profile.photos.takePhoto'),
          icon: 'camera-outline',
          onPress: takePhoto,
        },
      ],
    });
  }

  function openPhotoMenu(photo) {
    const index = photos.indexOf(photo);
    setSelectedPhoto(photo);
    openMenu({
      title: t('profile.photos.photo', { position: index + 1 }),
      actions: [
        index > 0 && {
          label: t('profile.photos.makeMain'),
          icon: 'star-outline',
          onPress: () => movePhoto(index, 0),
        },
        index > 1 && {
          label: t('profile.photos.moveEarlier'),
          icon: 'arrow-left',
          onPress: () => movePhoto(index, index - 1),
        },
        index < photos.length - 1 && {
          label: t('profile.photos.moveLater'),
          icon: 'arrow-right',
          onPress: () => movePhoto(index, index + 1),
        },
        {
          label: t('common.remove'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: () => setOpenSheet('removal'),
        },
      ],
    });
  }

  function openFailedUploadMenu(upload) {
    openMenu({
      title: t('profile.photos.failed'),
      message: getErrorMessage(upload.error),
      actions: [
        canRetryUpload(upload) && {
          label: t('common.retry'),
          icon: 'refresh',
          onPress: () => store.sendUpload(upload.id),
        },
        {
          label: t('common.remove'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: () => store.discardUpload(upload.id),
        },
      ],
    });
  }

  return (
    <View style={styles.editor}>
      <PhotoGrid
        photos={photos}
        uploads={store.uploads}
        // Before verification every photo is unapproved, which is not news.
        showsReviewState={isVerified}
        onAdd={openSourceMenu}
        onMove={movePhoto}
        onPressPhoto={openPhotoMenu}
        onPressFailedUpload={openFailedUploadMenu}
      />
      <ErrorText>{uploadError && getErrorMessage(uploadError)}</ErrorText>
      {photos.length > 1 && (
        <Text variant="caption" color="textSecondary">
          {isVerified && photos.some(photo => !photo.isApproved)
            ? t('profile.photos.reviewHint')
            : t('profile.photos.hint')}
        </Text>
      )}
      <ActionSheet
        visible={openSheet === 'menu'}
        title={menu.title}
        actions={menu.actions}
        onClose={() => setOpenSheet(null)}
      >
        {menu.message && <Text color="textSecondary">{menu.message}</Text>}
      </ActionSheet>
      <ConfirmSheet
        destructive
        visible={openSheet === 'removal'}
        title={t('profile.photos.removeTitle')}
        message={t('profile.photos.removeMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={() => store.removePhoto(selectedPhoto.id)}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
});
