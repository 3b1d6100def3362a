import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../../../components/common';
import { createStyles, radius, sizes } from '../../../../constants/theme';
import { REACTION_EMOJIS } from '../../model/reactions';

/** `onChange` gets null when she picks her current reaction again. */
export function ReactionPicker({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {REACTION_EMOJIS.map(emoji => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={emoji === value}
          aria-label={t('chat.message.react', { emoji })}
          onPress={() => onChange(emoji === value ? null : emoji)}
          style={[styles.option, emoji === value && styles.selected]}
        >
          <Text variant="heading" allowFontScaling={false}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  option: {
    width: sizes.headerButton,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
  selected: {
    borderWidth: sizes.borderThick,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
