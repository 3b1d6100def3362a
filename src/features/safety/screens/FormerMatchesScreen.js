import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ART } from '../../../assets/art';
import {
  Avatar,
  EmptyState,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenState,
  Spinner,
  Text,
} from '../../../components/common';
import { sizes, spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useLoader } from '../../../hooks/useLoader';
import { formatDate } from '../../../i18n/format';
import { SafetySheet } from '../components/SafetySheet';
import { useSafetyStore } from '../store/useSafetyStore';

function FormerMatchRow({ match, onSelect }) {
  const { t } = useTranslation();
  const firstName = match.firstName || t('common.deletedMember');
  return (
    <ListRow
      leading={<Avatar name={match.firstName} size={sizes.headerButton} />}
      title={firstName}
      subtitle={t('safety.formerMatches.endedOn', {
        date: formatDate(match.endedAt),
      })}
      onPress={() => onSelect({ id: match.userId, firstName })}
    />
  );
}

/** Keeps a closed direct chat reportable, so that unmatching hides nothing. */
export function FormerMatchesScreen() {
  const { t } = useTranslation();
  const {
    formerMatches,
    formerMatchesCursor,
    loadFormerMatches,
    loadMoreFormerMatches,
  } = useSafetyStore();
  const request = useLoader(loadFormerMatches);
  const nextPage = useAction(loadMoreFormerMatches);
  const [sheet, setSheet] = useState({ visible: false, user: null });

  return (
    <Screen>
      <ScreenHeader title={t('safety.formerMatches.title')} />
      <ScreenState
        request={request}
        hasContent={formerMatches.length > 0}
        empty={
          <EmptyState
            art={ART.flag}
            title={t('safety.formerMatches.emptyTitle')}
            message={t('safety.formerMatches.intro')}
          />
        }
      >
        <FlashList
          data={formerMatches}
          keyExtractor={match => match.userId}
          renderItem={({ item }) => (
            <FormerMatchRow
              match={item}
              onSelect={user => setSheet({ visible: true, user })}
            />
          )}
          onEndReached={() => formerMatchesCursor && nextPage.run()}
          ListHeaderComponent={
            <Text color="textSecondary" style={styles.intro}>
              {t('safety.formerMatches.intro')}
            </Text>
          }
          ListFooterComponent={nextPage.isPending ? <Spinner /> : null}
        />
      </ScreenState>
      <SafetySheet
        {...sheet}
        onClose={() => setSheet({ ...sheet, visible: false })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { padding: spacing.md, paddingTop: spacing.sm },
});
