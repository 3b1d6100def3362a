import { OptionRow } from '../../../components/common';
import { createStyles, radius, sizes } from '../../../constants/theme';

export function ChoiceCard({ selected, ...props }) {
  const styles = useStyles();
  return (
    <OptionRow
      selected={selected}
      style={[styles.card, selected && styles.selected]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
