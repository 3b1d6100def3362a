import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';

const DOCUMENT_NAMES = ['terms', 'privacy'];

export function LegalLinks() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      {DOCUMENT_NAMES.map(name => (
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

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
  },
  label: { textDecorationLine: 'underline' },
}));
