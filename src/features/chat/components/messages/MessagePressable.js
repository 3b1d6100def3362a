import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { createStyles } from '../../../../constants/theme';
import { isUnsent } from '../../model/messageRows';
import { retryMessage } from './DeliveryStatus';
import { useMessageActions } from './MessageActionsContext';

const PRESSED_OPACITY = 0.8;

/** Props that offer the message's menu to a screen reader. */
export function useMenuAccessibilityProps(message) {
  const { t } = useTranslation();
  const { openMenu } = useMessageActions();
  return {
    accessibilityActions: [
      { name: 'longpress', label: t('chat.message.actions') },
    ],
    onAccessibilityAction: () => openMenu(message),
  };
}

/**
 * Opens the message's menu on a long press. A tap runs `onPress`, or else
 * retries an unsent message or opens the menu too.
 * Without `label` it only groups other controls, which stay reachable one by one.
 */
export function MessagePressable({ message, label, onPress, style, children }) {
  const styles = useStyles();
  const { openMenu } = useMessageActions();
  const menuProps = useMenuAccessibilityProps(message);
  const handlePress = () =>
    isUnsent(message) ? retryMessage(message) : openMenu(message);
  const roleProps = label
    ? {
        role: 'button',
        'aria-label': label,
        onPress: onPress ?? handlePress,
        ...menuProps,
      }
    : { accessible: false, tabIndex: -1 };

  return (
    <Pressable
      {...roleProps}
      onLongPress={() => openMenu(message)}
      style={({ pressed }) => [style, pressed && label && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createStyles(() => ({
  pressed: { opacity: PRESSED_OPACITY },
}));
