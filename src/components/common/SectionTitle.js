import { useTranslation } from 'react-i18next';

import { Text } from './Text';

export function SectionTitle({ children, ...props }) {
  const { language } = useTranslation().i18n;
  return (
    <Text role="heading" variant="overline" color="textSecondary" {...props}>
      {/* textTransform ignores the app's language, and the Turkish capital of i is İ. */}
      {language === 'tr' ? children.toLocaleUpperCase(language) : children}
    </Text>
  );
}
