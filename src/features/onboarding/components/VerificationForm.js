import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  ErrorText,
  FormScreen,
  ScreenHeader,
} from '../../../components/common';
import rules from '../../../constants/rules.json';
import { spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../store/sessionStore';
import { BirthDateField } from '../../profile/components/BirthDateField';
import { PhotoEditor } from '../../profile/components/PhotoEditor';
import { FormSection } from '../../profile/components/Section';
import { useProfileForm } from '../../profile/hooks/useProfileForm';
import { SettingsButton } from '../../settings/components/SettingsButton';
import { useAndroidBack } from '../hooks/useAndroidBack';
import {
  DOCUMENT_KINDS,
  useVerificationStore,
} from '../store/useVerificationStore';
import { DocumentCard } from './DocumentCard';

const BIRTH_DATE_REASONS = ['birth_date_mismatch', 'not_eligible'];
const PHOTO_REASONS = ['identity_mismatch', 'photos_unsuitable'];

/** After a rejection, the form also holds the part of the profile that caused it. */
export function VerificationForm({ onBack }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { documents, submitDocuments } = useVerificationStore();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reason = user.verification?.reason;
  const [showsPhotos] = useState(
    PHOTO_REASONS.includes(reason) ||
      user.photos.length < rules.limits.minPhotoCount,
  );
  const { form, submit, isSaving } = useProfileForm({
    fieldNames: ['birthDate'],
    onSaved: submitDocuments,
  });
  const showsBirthDate =
    Boolean(form.formState.errors.birthDate) ||
    BIRTH_DATE_REASONS.includes(reason);
  const hasDocuments = DOCUMENT_KINDS.every(kind => documents[kind]);
  useAndroidBack(onBack);

  return (
    <FormScreen
      header={
        <ScreenHeader
          trailing={<SettingsButton />}
          onBack={onBack}
          style={styles.header}
        />
      }
      title={
        reason
          ? t('verification.form.retryTitle')
          : t('verification.form.title')
      }
      subtitle={
        reason
          ? t(`verification.reasons.${reason}`)
          : t('verification.form.body')
      }
      footer={
        <>
          {isSubmitted && !hasDocuments && (
            <ErrorText align="center">
              {t('verification.form.missing')}
            </ErrorText>
          )}
          <Button
            label={t('verification.form.submit')}
            loading={isSaving}
            onPress={hasDocuments ? submit : () => setIsSubmitted(true)}
          />
        </>
      }
    >
      {showsBirthDate && <BirthDateField control={form.control} />}
      {showsPhotos && (
        <FormSection title={t('profile.photos.title')}>
          <PhotoEditor />
        </FormSection>
      )}
      {DOCUMENT_KINDS.map(kind => (
        <DocumentCard key={kind} kind={kind} isSubmitting={isSaving} />
      ))}
      <Banner
        tone="success"
        icon="shield-lock-outline"
        message={t('verification.form.privacy')}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
});
