import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/common';
import rules from '../../../constants/rules.json';

export function FirstNameField(props) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="firstName"
      label={t('profile.fields.firstName')}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      {...props}
    />
  );
}

export function BioField(props) {
  const { t } = useTranslation();
  return (
    <FormTextField
      multiline
      name="bio"
      label={t('profile.fields.bio')}
      placeholder={t('profile.fields.bioPlaceholder')}
      maxGraphemes={rules.limits.bioLength}
      {...props}
    />
  );
}
