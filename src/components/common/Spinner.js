import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { sizes, useTheme } from '../../constants/theme';

export function Spinner({ size = sizes.icon, color = 'primary', ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={size === 'large' || size > sizes.icon ? 'large' : 'small'}
      color={colors[color]}
      {...props}
    />
  );
}
