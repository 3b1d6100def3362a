import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ART } from '../../../assets/art';
import {
  ArtTile,
  Button,
  Card,
  ErrorText,
  Icon,
  IconButton,
  ProgressBar,
  Text,
} from '../../../components/common';
import { radius, sizes, spacing } from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';
import { getErrorMessage } from '../../../utils/errors';
import { ProfilePhoto } from '../../profile/components/ProfilePhoto';
import { usePhotoPicker } from '../../profile/hooks/usePhotoPicker';
import { useVerificationStore } from '../store/useVerificationStore';

const TILE_SIZE = 80;

/** Takes the selfie or the ID photo. Only the ID may come from the library. */
export function DocumentCard({ kind, isSubmitting }) {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const capture = useVerificationStore(state => state.documents[kind]);
  const setDocument = useVerificationStore(state => state.setDocument);
  const isSelfie = kind === 'selfie';

  const takePhoto = usePhotoPicker(async () => {
    const file = await (isSelfie
      ? imagePicker.takeSelfie()
      : imagePicker.takePhoto());
    if (file) {
      setDocument(kind, file);
    }
  });
  const pickPhoto = usePhotoPicker(async () => {
    const [file] = await imagePicker.pickPhotos({ limit: 1 });
    if (file) {
      setDocument(kind, file);
    }
  });

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {capture ? (
          <ProfilePhoto uri={capture.file.uri} style={styles.photo} />
        ) : (
          <ArtTile
            source={isSelfie ? ART.selfie : ART.idCard}
            gradient={isSelfie ? 'peach' : 'sky'}
            size={TILE_SIZE}
            borderRadius={radius.md}
          />
        )}
        <View style={styles.texts}>
          <View style={styles.title}>
            <Text variant="item" style={styles.titleText}>
              {t(`verification.documents.${kind}.title`)}
            </Text>
            {capture && !capture.error && (
              <Icon name="check-circle" color="success" size={sizes.iconSm} />
            )}
          </View>
          <Text variant="small" color="textSecondary">
            {t(`verification.documents.${kind}.guidance`)}
          </Text>
        </View>
      </View>
      <ErrorText>{capture?.error && getErrorMessage(capture.error)}</ErrorText>
      {isSubmitting && capture ? (
        <View style={styles.progress}>
          <ProgressBar
            progress={capture.progress}
            label={t('profile.photos.uploading')}
          />
        </View>
      ) : (
        <View style={styles.actions}>
          <Button
            variant={capture ? 'outline' : 'secondary'}
            size="small"
            icon="camera-outline"
            label={
              capture
                ? t(`verification.documents.${kind}.retake`)
                : t(`verification.documents.${kind}.action`)
            }
            onPress={() => takePhoto()}
            style={styles.texts}
          />
          {!isSelfie && (
            <IconButton
              icon="image-outline"
              label={t('profile.photos.chooseFromLibrary')}
              size={sizes.touchTarget}
              onPress={() => pickPhoto()}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.ms },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  photo: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.md },
  texts: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleText: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progress: { justifyContent: 'center', height: sizes.touchTarget },
});
