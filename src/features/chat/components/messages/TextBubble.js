import { Fragment } from 'react';

import { Text } from '../../../../components/common';
import {
  createStyles,
  sizes,
  spacing,
  useTheme,
} from '../../../../constants/theme';
import { hasOppositeDirection } from '../../../../i18n/bidi';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { isEmojiOnly } from '../../model/emoji';
import { splitLinks } from '../../model/links';
import { useMessageActions } from './MessageActionsContext';
import {
  MessagePressable,
  useMenuAccessibilityProps,
} from './MessagePressable';

export function TextBubble({ message, label, isOwn, bubbleStyle }) {
  const styles = useStyles();
  const { isRtl } = useTheme();
  const openUrl = useOpenUrl();
  const { openMenu } = useMessageActions();
  const menuProps = useMenuAccessibilityProps(message);
  const runs = splitLinks(message.text);
  const hasLink = runs.some(run => run.url);
  const color = isOwn ? 'onPrimary' : 'text';

  if (isEmojiOnly(message.text)) {
    return (
      <MessagePressable message={message} label={label} style={styles.emoji}>
        <Text variant="display">{message.text}</Text>
      </MessagePressable>
    );
  }

  return (
    <MessagePressable
      message={message}
      label={hasLink ? null : label}
      style={[bubbleStyle, styles.bubble]}
    >
      <Text
        color={color}
        align={hasOppositeDirection(message.text, isRtl) ? 'end' : 'start'}
        style={styles.text}
        {...(hasLink && menuProps)}
      >
        {runs.map(({ text, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              color={color}
              style={styles.link}
              onPress={() => openUrl(url)}
              onLongPress={() => openMenu(message)}
            >
              {text}
            </Text>
          ) : (
            <Fragment key={index}>{text}</Fragment>
          ),
        )}
      </Text>
    </MessagePressable>
  );
}

const useStyles = createStyles(({ fonts }) => ({
  bubble: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md - spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  emoji: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Each paragraph of a message takes the direction of its own script.
  text: { writingDirection: 'auto' },
  link: { ...fonts.semiBold, textDecorationLine: 'underline' },
}));
