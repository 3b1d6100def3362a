import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Skeleton, Text } from '../../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../../constants/theme';
import { useServices } from '../../../../services/ServicesContext';
import { MessagePressable } from './MessagePressable';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** The server picks the prompt, so an unconfirmed ice-breaker has none yet. */
export function IceBreakerCard({ message, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gradients } = useTheme();
  const { Gradient } = useServices();
  return (
    <MessagePressable message={message} label={label} style={styles.frame}>
      <Gradient
        colors={gradients.lilac}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={styles.card}
      >
        <View style={styles.heading}>
          <Icon name="creation" size={sizes.iconSm} color="onArtAccent" />
          <Text variant="captionStrong" color="onArtAccent">
            {t('chat.preview.ice_breaker')}
          </Text>
        </View>
        {message.iceBreaker ? (
          <Text variant="bodyStrong" color="onArt">
            {t(message.iceBreaker.key)}
          </Text>
        ) : (
          <Skeleton width="70%" height={sizes.iconSm} />
        )}
      </Gradient>
    </MessagePressable>
  );
}

const useStyles = createStyles(() => ({
  frame: { flex: 1, borderRadius: radius.md, overflow: 'hidden' },
  card: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
