import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Icon,
  IconButton,
  Text,
  Touchable,
  VerifiedBadge,
} from '../../../../components/common';
import { radius, sizes, spacing } from '../../../../constants/theme';
import { useCurrentUser } from '../../../../store/sessionStore';

export function MemberRow({
  member,
  caption,
  captionColor = 'textSecondary',
  onRemove,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isViewer = member.id === useCurrentUser().id;
  const Container = isViewer ? View : Touchable;
  const linkProps = !isViewer && {
    onPress: () => navigation.navigate('MemberProfile', { userId: member.id }),
  };

  return (
    <View style={styles.row}>
      <Container style={styles.link} {...linkProps}>
        <Avatar
          uri={member.avatarUrl}
          name={member.firstName}
          size={sizes.touchTarget}
        />
        <View style={styles.texts}>
          <View style={styles.name}>
            <Text
              variant="bodyStrong"
              numberOfLines={1}
              style={styles.nameText}
            >
              {isViewer ? t('common.you') : member.firstName}
            </Text>
            <VerifiedBadge />
          </View>
          {Boolean(caption) && (
            <Text variant="small" color={captionColor}>
              {caption}
            </Text>
          )}
        </View>
        {!isViewer && !onRemove && (
          <Icon name="chevron-right" color="textSecondary" />
        )}
      </Container>
      {onRemove && (
        <IconButton
          variant="plain"
          icon="account-remove-outline"
          size={sizes.touchTarget}
          label={t('plans.members.removeLabel', { name: member.firstName })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    borderRadius: radius.sm,
  },
  texts: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  nameText: { flexShrink: 1 },
});
