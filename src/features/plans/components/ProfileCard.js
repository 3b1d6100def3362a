import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Card,
  Icon,
  Text,
  Touchable,
} from '../../../components/common';
import { radius, spacing } from '../../../constants/theme';
import { formatList } from '../../../i18n/format';

const SHOWN_INTEREST_COUNT = 3;

/** A member's summary that opens her profile, with the caller's controls beside or below it. */
export function ProfileCard({ profile, trailing, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const interests = profile.sharedInterests
    .slice(0, SHOWN_INTEREST_COUNT)
    .map(key => t(`interests.${key}`));
  const summary =
    interests.length > 0
      ? t('plans.people.sharedInterests', { interests: formatList(interests) })
      : t(`vibes.${profile.vibe}`);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          style={styles.link}
          onPress={() =>
            navigation.navigate('MemberProfile', { userId: profile.id })
          }
        >
          <Avatar
            uri={profile.photos[0]?.thumbnailUrl}
            name={profile.firstName}
          />
          <View style={styles.texts}>
            <Text variant="item" numberOfLines={1}>
              {t('profile.nameAndAge', {
                name: profile.firstName,
                age: profile.age,
              })}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {summary}
            </Text>
          </View>
          {!trailing && <Icon name="chevron-right" color="textSecondary" />}
        </Touchable>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.ms },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    borderRadius: radius.sm,
  },
  texts: { flex: 1 },
});
