import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  FormScreen,
  IconButton,
  ScreenHeader,
  UnsavedChangesGuard,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { showSnackbar } from '../../../store/snackbarStore';
import { InterestsField } from '../components/InterestsField';
import { PhotoEditor } from '../components/PhotoEditor';
import { BioField, FirstNameField } from '../components/ProfileTextFields';
import { VibeField } from '../components/VibeField';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const { form, submit, isSaving } = useProfileForm({
    fieldNames: ['firstName', 'bio', 'vibe', 'interests'],
    onSaved: () => {
      showSnackbar(t('profile.edit.saved'));
      setIsSaved(true);
    },
  });

  // An effect, because the guard must render as clean before the screen can close.
  useEffect(() => {
    if (isSaved) {
      // The preview may have opened above this screen during the request.
      navigation.popTo('Tabs');
    }
  }, [isSaved, navigation]);

  return (
    <FormScreen
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title={t('profile.menu.edit')}
          style={styles.header}
          trailing={
            <IconButton
              icon="eye-outline"
              label={t('profile.menu.preview')}
              onPress={() =>
                navigation.navigate('ProfilePreview', {
                  draft: form.getValues(),
                })
              }
            />
          }
        />
      }
      footer={
        <Button label={t('common.save')} loading={isSaving} onPress={submit} />
      }
    >
      <PhotoEditor />
      <FirstNameField control={form.control} />
      <BioField control={form.control} />
      <InterestsField control={form.control} />
      <VibeField control={form.control} />
      <UnsavedChangesGuard isDirty={form.formState.isDirty && !isSaved} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  content: { gap: spacing.lg },
});
