import { Text } from './Text';

export function SectionTitle(props) {
  return (
    <Text role="heading" variant="overline" color="textSecondary" {...props} />
  );
}
