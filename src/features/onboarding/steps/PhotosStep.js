import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorText, FormScreen } from '../../../components/common';
import rules from '../../../constants/rules.json';
import { useCurrentUser } from '../../../store/sessionStore';
import { PhotoEditor } from '../../profile/components/PhotoEditor';
import { usePhotoStore } from '../../profile/store/usePhotoStore';

const { minPhotoCount: min, maxPhotoCount: max } = rules.limits;

export function PhotosStep({ header, onDone }) {
  const { t } = useTranslation();
  const hasEnoughPhotos = useCurrentUser().photos.length >= min;
  const isUploading = usePhotoStore(state =>
    state.uploads.some(upload => !upload.error),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);

  return (
    <FormScreen
      header={header}
      title={t('onboarding.photos.title')}
      subtitle={t('onboarding.photos.body', { min, max })}
      footer={
        <>
          {isSubmitted && !hasEnoughPhotos && !isUploading && (
            <ErrorText align="center">
              {t('onboarding.photos.required')}
            </ErrorText>
          )}
          <Button
            label={t('common.continue')}
            loading={isUploading}
            onPress={hasEnoughPhotos ? onDone : () => setIsSubmitted(true)}
          />
        </>
      }
    >
      <PhotoEditor />
    </FormScreen>
  );
}
