import { FormTextField } from '../../../../components/common';

export function LinkField(props) {
  return (
    <FormTextField
      icon="link-variant"
      keyboardType="url"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
