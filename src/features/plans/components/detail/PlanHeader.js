import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, ScreenHeader } from '../../../../components/common';
import { createStyles, sizes } from '../../../../constants/theme';

/** Floats on the art, and turns into a bar with the title once the content has scrolled. */
export function PlanHeader({ title, isOpaque, onMenuPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const variant = isOpaque ? 'outline' : 'surface';
  return (
    <View
      style={[
        styles.header,
        isOpaque && styles.opaque,
        { paddingTop: insets.top },
      ]}
    >
      {/* The art is light in both palettes. */}
      {isFocused && !isOpaque && <StatusBar barStyle="dark-content" />}
      <ScreenHeader
        title={isOpaque ? title : undefined}
        leading={
          <IconButton
            variant={variant}
            icon="chevron-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        }
        trailing={
          onMenuPress && (
            <IconButton
              variant={variant}
              icon="dots-horizontal"
              label={t('common.more')}
              onPress={onMenuPress}
            />
          )
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
  opaque: {
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
