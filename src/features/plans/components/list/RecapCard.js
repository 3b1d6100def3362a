import { useNavigation } from '@react-navigation/native';
import { addDays, isFuture } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AvatarStack,
  IconButton,
  Text,
  Touchable,
} from '../../../../components/common';
import {
  createStyles,
  radius,
  sizes,
  spacing,
} from '../../../../constants/theme';
import { useCurrentUser } from '../../../../store/sessionStore';
import { usePlanList } from '../../hooks/usePlanList';
import { usePlansStore } from '../../store/usePlansStore';

const PAST_QUERY = { tab: 'past' };
const RECAP_DAY_COUNT = 5;

/** For a few days after a meetup, leads to the people whom she met there. */
export function RecapCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const viewerId = useCurrentUser().id;
  const dismissedRecapId = usePlansStore(state => state.dismissedRecapId);
  const dismissRecap = usePlansStore(state => state.dismissRecap);
  const plan = usePlanList(PAST_QUERY).plans.find(
    ({ state }) => state === 'past',
  );
  const people = plan?.members.filter(({ id }) => id !== viewerId) ?? [];

  if (
    people.length === 0 ||
    plan.id === dismissedRecapId ||
    !isFuture(addDays(plan.endsAt ?? plan.startsAt, RECAP_DAY_COUNT))
  ) {
    return null;
  }
  return (
    <View style={styles.card}>
      <Touchable
        style={styles.link}
        onPress={() => navigation.navigate('PeopleYouMet', { planId: plan.id })}
      >
        <AvatarStack users={people} size={sizes.chip} max={2} />
        <View style={styles.texts}>
          <Text variant="smallStrong" color="premium">
            {t('plans.people.recap')}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {plan.title}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        size={sizes.touchTarget}
        label={t('common.close')}
        onPress={() => dismissRecap(plan.id)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.ms,
    paddingEnd: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.premiumTint,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.ms,
    borderRadius: radius.md,
  },
  texts: { flex: 1 },
}));
