import { useController } from 'react-hook-form';

import { SwitchRow } from '../../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
} from '../../../../constants/theme';

export function SwitchField({ control, name, ...props }) {
  const styles = useStyles();
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      value={field.value}
      onValueChange={field.onChange}
      style={styles.row}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    paddingVertical: spacing.ms,
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
