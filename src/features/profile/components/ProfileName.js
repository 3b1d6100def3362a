import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, VerifiedBadge } from '../../../components/common';
import { sizes, spacing } from '../../../constants/theme';

export function ProfileName({ profile, isVerified, variant, align }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text role="heading" variant={variant} align={align} style={styles.name}>
        {t('profile.nameAndAge', { name: profile.firstName, age: profile.age })}
      </Text>
      {isVerified && <VerifiedBadge size={sizes.icon} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
});
