import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ART } from '../../../assets/art';
import { Banner, ScreenHeader } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useContactSupport } from '../../safety/hooks/useContactSupport';
import { SettingsButton } from '../../settings/components/SettingsButton';
import { VerificationForm } from './VerificationForm';
import { VerificationStatus } from './VerificationStatus';

export function RejectedVerification({ verification }) {
  const { t } = useTranslation();
  const [isRetrying, setIsRetrying] = useState(false);
  const contactSupport = useContactSupport();
  const { attemptsLeft, reason } = verification;

  if (isRetrying) {
    return <VerificationForm onBack={() => setIsRetrying(false)} />;
  }

  const content =
    attemptsLeft > 0
      ? {
          art: ART.idCard,
          title: t('verification.rejected.title'),
          message: t('verification.rejected.attemptsLeft', {
            count: attemptsLeft,
          }),
          action: {
            label: t('common.retry'),
            onPress: () => setIsRetrying(true),
          },
        }
      : {
          art: ART.lock,
          title: t('verification.rejected.finalTitle'),
          message: t('verification.rejected.finalBody'),
          action: {
            label: t('verification.rejected.contact'),
            icon: 'email-outline',
            onPress: contactSupport,
          },
        };

  return (
    <VerificationStatus
      header={
        <ScreenHeader
          leading={null}
          trailing={<SettingsButton />}
          style={styles.header}
        />
      }
      {...content}
    >
      <Banner
        tone="warning"
        icon="information-outline"
        title={t('verification.rejected.reason')}
        message={t(`verification.reasons.${reason}`)}
      />
    </VerificationStatus>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
});
