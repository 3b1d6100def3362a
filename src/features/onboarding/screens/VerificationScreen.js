import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ART } from '../../../assets/art';
import { Card, ListRow } from '../../../components/common';
import { useCurrentUser } from '../../../store/sessionStore';
import { RejectedVerification } from '../components/RejectedVerification';
import { VerificationForm } from '../components/VerificationForm';
import { VerificationStatus } from '../components/VerificationStatus';

/** Stays open while the account state changes: form, in review, then the decision. */
export function VerificationScreen({ navigation }) {
  const { t } = useTranslation();
  const { state, verification } = useCurrentUser();

  function openApp() {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('Tabs');
    }
  }

  switch (state) {
    case 'pending_review':
      return (
        <VerificationStatus
          art={ART.hourglass}
          title={t('verification.pending.title')}
          message={t('verification.pending.body')}
          action={{
            label: t('verification.pending.explore'),
            onPress: openApp,
          }}
        >
          <Card style={styles.card}>
            <ListRow
              icon="cards-outline"
              title={t('verification.pending.now')}
              subtitle={t('verification.pending.nowDetail')}
            />
            <ListRow
              icon="lock-outline"
              title={t('verification.pending.later')}
              subtitle={t('verification.pending.laterDetail')}
            />
          </Card>
        </VerificationStatus>
      );
    case 'verified':
      return (
        <VerificationStatus
          art={ART.party}
          title={t('verification.approved.title')}
          message={t('verification.approved.body')}
          action={{
            label: t('verification.approved.continue'),
            onPress: openApp,
          }}
        />
      );
    case 'rejected':
      return <RejectedVerification verification={verification} />;
    default:
      return <VerificationForm />;
  }
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0 },
});
