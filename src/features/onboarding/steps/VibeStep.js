import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorText, FormScreen } from '../../../components/common';
import rules from '../../../constants/rules.json';
import { spacing } from '../../../constants/theme';
import { getFieldErrorMessage } from '../../../utils/errors';
import { VIBE_ICONS } from '../../profile/vibes';
import { ChoiceCard } from '../components/ChoiceCard';
import { useStepForm } from '../hooks/useStepForm';

export function VibeStep({ header, onDone }) {
  const { t } = useTranslation();
  const { control, submit, isSaving } = useStepForm('vibe', onDone);
  const { field, fieldState } = useController({ control, name: 'vibe' });

  return (
    <FormScreen
      header={header}
      title={t('onboarding.vibe.title')}
      subtitle={t('onboarding.vibe.body')}
      footer={
        <>
          <ErrorText align="center">
            {getFieldErrorMessage(fieldState.error)}
          </ErrorText>
          <Button
            label={t('common.continue')}
            loading={isSaving}
            onPress={submit}
          />
        </>
      }
    >
      <View
        role="radiogroup"
        aria-label={t('profile.fields.vibe')}
        style={styles.options}
      >
        {rules.vibes.map(vibe => (
          <ChoiceCard
            key={vibe}
            icon={VIBE_ICONS[vibe]}
            title={t(`vibes.${vibe}`)}
            subtitle={t(`profile.vibeDescriptions.${vibe}`)}
            selected={vibe === field.value}
            onPress={() => field.onChange(vibe)}
          />
        ))}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
