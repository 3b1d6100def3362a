import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { HaloArt } from './HaloArt';
import { Text } from './Text';

/** The centred art, title and explanation of a sheet that asks or confirms. */
export function SheetMessage({ art, title, message }) {
  return (
    <View style={styles.container}>
      {art && <HaloArt source={art} size={sizes.art} style={styles.art} />}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  art: { marginBottom: spacing.sm },
});
