import { useTranslation } from 'react-i18next';

import { ART } from '../../../assets/art';
import {
  Banner,
  BottomSheet,
  Button,
  ErrorText,
  SectionTitle,
  SheetMessage,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useModalLock } from '../../../store/modalStore';
import { useSessionStore } from '../../../store/sessionStore';
import { getErrorMessage } from '../../../utils/errors';
import { useSafetyStore } from '../store/useSafetyStore';
import { GuidelinesList } from './GuidelinesList';

/** Covers the app until the member acknowledges a moderator's warning. */
export function WarningNotice() {
  const { t } = useTranslation();
  const warning = useSessionStore(state => state.user?.warning);
  const acknowledgeWarning = useSafetyStore(state => state.acknowledgeWarning);
  const { run, isPending, error } = useAction(acknowledgeWarning, {
    onError: null,
  });
  const hasModalLock = useModalLock(Boolean(warning));
  if (!hasModalLock) {
    return null;
  }

  return (
    <BottomSheet
      visible
      dismissible={false}
      onClose={run}
      label={t('safety.warning.title')}
      footer={
        <>
          <ErrorText align="center">
            {error && getErrorMessage(error)}
          </ErrorText>
          <Button
            label={t('safety.warning.acknowledge')}
            loading={isPending}
            onPress={run}
          />
        </>
      }
    >
      <SheetMessage
        art={ART.warning}
        title={t('safety.warning.title')}
        message={t('safety.warning.message')}
      />
      <Banner
        tone="warning"
        icon="flag-outline"
        title={t('safety.reason')}
        message={t(`safety.reasons.${warning.reason}`)}
      />
      <SectionTitle>{t('documents.guidelines.title')}</SectionTitle>
      <GuidelinesList />
    </BottomSheet>
  );
}
