import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ART } from '../../../assets/art';
import {
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  ScreenState,
  Text,
} from '../../../components/common';
import { radius, sizes, spacing } from '../../../constants/theme';
import { useLoader } from '../../../hooks/useLoader';
import { formatLongDate } from '../../../i18n/format';
import { CategoryArt } from '../components/CategoryArt';
import { PersonMetCard } from '../components/PersonMetCard';
import { ScreenFooter } from '../components/ScreenFooter';
import { usePlan } from '../hooks/usePlan';
import { useReloadOnEvents } from '../hooks/useReloadOnEvents';
import { usePlansStore } from '../store/usePlansStore';

const RELOAD_EVENTS = ['match', 'user_unavailable'];

export function PeopleYouMetScreen({ navigation, route }) {
  const { planId } = route.params;
  const { t } = useTranslation();
  const { plan } = usePlan(planId);
  const loadPeopleMet = usePlansStore(state => state.loadPeopleMet);
  const request = useLoader(
    useCallback(() => loadPeopleMet(planId), [loadPeopleMet, planId]),
  );
  useReloadOnEvents(RELOAD_EVENTS, request.reload);
  const people = request.data ?? [];

  return (
    <Screen>
      <ScreenHeader title={t('plans.people.title')} />
      <ScreenState
        request={request}
        hasContent={people.length > 0}
        empty={
          <EmptyState
            art={ART.seedling}
            title={t('plans.people.emptyTitle')}
            message={t('plans.people.emptyMessage')}
          />
        }
      >
        <ScrollView contentContainerStyle={styles.content}>
          {plan && (
            <View style={styles.plan}>
              <CategoryArt
                category={plan.category}
                size={sizes.avatarLg}
                borderRadius={radius.lg}
              />
              <Text
                role="heading"
                variant="heading"
                align="center"
                style={styles.title}
              >
                {plan.title}
              </Text>
              <Text variant="captionStrong" color="primary" align="center">
                {formatLongDate(plan.startsAt)}
              </Text>
            </View>
          )}
          <Text color="textSecondary" align="center" style={styles.intro}>
            {t('plans.people.intro')}
          </Text>
          {people.map(person => (
            <PersonMetCard key={person.profile.id} person={person} />
          ))}
        </ScrollView>
      </ScreenState>
      {request.data && (
        <ScreenFooter style={styles.footer}>
          <Button
            icon="calendar-refresh-outline"
            label={t('plans.actions.planAgain')}
            onPress={() =>
              navigation.navigate('PlanForm', { copyPlanId: planId })
            }
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.ms, padding: spacing.md, paddingTop: spacing.sm },
  plan: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
  intro: { marginHorizontal: spacing.sm, marginBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.md },
});
