import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import {
  Avatar,
  SectionTitle,
  Text,
  Touchable,
} from '../../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
} from '../../../../constants/theme';

/** Matches who have not written to each other yet. */
export function NewFriends({ channels, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <SectionTitle style={styles.title}>
        {t('chat.list.newFriends')}
      </SectionTitle>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {channels.map(({ id, peer }) => (
          <Touchable
            key={id}
            aria-label={t('chat.list.sayHiTo', { name: peer.firstName })}
            onPress={() => onOpen(id)}
            style={styles.friend}
          >
            <View style={styles.ring}>
              <Avatar
                uri={peer.avatarUrl}
                name={peer.firstName}
                size={sizes.avatar}
              />
            </View>
            <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
              {peer.firstName}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  title: { marginHorizontal: spacing.md },
  row: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  friend: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  ring: {
    padding: spacing.xxs,
    borderWidth: sizes.borderThick,
    borderColor: colors.primary,
    borderRadius: radius.full,
  },
  name: { maxWidth: sizes.avatarLg },
}));
