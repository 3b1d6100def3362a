import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ProgressBar, ScreenHeader, Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../store/sessionStore';
import { SettingsButton } from '../../settings/components/SettingsButton';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { findUnsavedStepIndex, STEPS } from '../steps';

const LAST_STEP_INDEX = STEPS.length - 1;

/**
 * One step. Each further step is pushed as a screen, which gives it the phone's own
 * transition and back gesture. Without `stepIndex`, it resumes at the first unsaved step.
 */
export function OnboardingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [entryIndex] = useState(
    () => route.params?.stepIndex ?? findUnsavedStepIndex(user),
  );
  const isProfileComplete = entryIndex === -1;
  const stepIndex = isProfileComplete ? LAST_STEP_INDEX : entryIndex;
  const { Step } = STEPS[stepIndex];

  useEffect(() => {
    if (isProfileComplete) {
      navigation.navigate('Verification');
    }
  }, [isProfileComplete, navigation]);

  function openNextStep() {
    // She may have gone back while the answer was being saved.
    if (!navigation.isFocused()) {
      return;
    }
    Keyboard.dismiss();
    if (stepIndex === LAST_STEP_INDEX) {
      navigation.navigate('Verification');
    } else {
      navigation.push('Onboarding', { stepIndex: stepIndex + 1 });
    }
  }

  function openPreviousStep() {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('Onboarding', { stepIndex: stepIndex - 1 });
    }
  }

  useAndroidBack(stepIndex > 0 ? openPreviousStep : null);

  const header = (
    <ScreenHeader
      leading={stepIndex === 0 ? <SettingsButton /> : undefined}
      trailing={
        <Text variant="small" color="textSecondary">
          {t('onboarding.progress', {
            position: stepIndex + 1,
            total: STEPS.length,
          })}
        </Text>
      }
      onBack={openPreviousStep}
      style={styles.header}
    >
      <ProgressBar
        progress={(stepIndex + 1) / STEPS.length}
        label={t('onboarding.progressLabel')}
      />
    </ScreenHeader>
  );

  return <Step header={header} onDone={openNextStep} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
