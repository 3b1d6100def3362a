import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../../components/common';
import { radius, sizes, spacing } from '../../../constants/theme';

/** Links to the terms and the privacy policy, after any `children`. */
export function DocumentLinks({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {children}
      {['terms', 'privacy'].map(name => (
        <Touchable
          key={name}
          role="link"
          onPress={() => navigation.navigate('Document', { name })}
          style={styles.link}
        >
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {t(`common.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.ms,
    paddingHorizontal: spacing.md,
  },
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radius.sm,
  },
  label: { textDecorationLine: 'underline' },
});
