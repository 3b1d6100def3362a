import { useTranslation } from 'react-i18next';

import { Button, FormScreen } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useSessionStore } from '../../../store/sessionStore';
import { GuidelinesList } from '../../safety/components/GuidelinesList';
import { DocumentLinks } from '../components/DocumentLinks';

export function GuidelinesStep({ header, onDone }) {
  const { t } = useTranslation();
  const updateUser = useSessionStore(state => state.updateUser);
  const acceptance = useAction(async () => {
    await updateUser({ hasAcceptedGuidelines: true });
    onDone();
  });
  return (
    <FormScreen
      header={header}
      title={t('onboarding.guidelines.title')}
      subtitle={t('onboarding.guidelines.body')}
      footer={
        <Button
          label={t('onboarding.guidelines.submit')}
          loading={acceptance.isPending}
          onPress={() => acceptance.run()}
        />
      }
    >
      <GuidelinesList />
      <DocumentLinks />
    </FormScreen>
  );
}
