import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { Button } from './Button';
import { HaloArt } from './HaloArt';
import { Text } from './Text';

const SHORT_WINDOW_HEIGHT = 700;

export function EmptyState({
  art,
  title,
  message,
  action,
  secondaryAction,
  children,
  scrollProps,
  style,
}) {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, style]}
    >
      <HaloArt source={art} size={isShortWindow ? sizes.art : sizes.artLg} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && (
            <Button variant="secondary" {...secondaryAction} />
          )}
        </View>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  texts: { gap: spacing.sm },
  actions: { gap: spacing.ms },
});
