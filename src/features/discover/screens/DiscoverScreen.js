import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ART } from '../../../assets/art';
import { EmptyState, Screen, ScreenState } from '../../../components/common';
import { createStyles } from '../../../constants/theme';
import { useCurrentUser } from '../../../store/sessionStore';
import { CardStack } from '../components/CardStack';
import { DeckSkeleton } from '../components/DeckSkeleton';
import { DiscoverHeader } from '../components/DiscoverHeader';
import { EmptyDeck } from '../components/EmptyDeck';
import { FilterSheet } from '../components/FilterSheet';
import { SwipeButtons } from '../components/SwipeButtons';
import { VisibilityBanner } from '../components/VisibilityBanner';
import { hasProfileFilter } from '../filters';
import { useDeck } from '../hooks/useDeck';
import { swipeMember } from '../store/swipeActions';
import { useDeckStore } from '../store/useDeckStore';
import {
  selectRemainingSwipeCount,
  useSwipeQueueStore,
} from '../store/useSwipeQueueStore';

/** An ad has no `userId`, and either direction dismisses it. */
async function swipeCard(userId, action) {
  if (userId) return swipeMember(userId, action);
  useDeckStore.getState().dismissAd();
  return true;
}

export function DiscoverScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPremium } = useCurrentUser();
  const { cards, query, request, hasLocation, hasMore } = useDeck();
  const remainingSwipeCount = useSwipeQueueStore(selectRemainingSwipeCount);
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const topCardRef = useRef(null);
  const topProfile = cards[0]?.profile;
  const openProfile = profile =>
    navigation.navigate('MemberProfile', { userId: profile.id });

  return (
    <Screen edges={['top']} style={styles.screen}>
      <DiscoverHeader
        remainingSwipeCount={remainingSwipeCount}
        isFiltered={hasProfileFilter(query)}
        onOpenFilters={() => setIsFilterSheetVisible(true)}
      />
      <VisibilityBanner />
      {hasLocation ? (
        <ScreenState
          request={request}
          hasContent={cards.length > 0}
          skeleton={<DeckSkeleton />}
          empty={
            hasMore ? (
              <DeckSkeleton />
            ) : (
              <EmptyDeck query={query} onReload={request.reload} />
            )
          }
        >
          <CardStack
            cards={cards}
            isLocked={!isPremium && remainingSwipeCount === 0}
            topCardRef={topCardRef}
            onSwipe={swipeCard}
            onOpen={openProfile}
          />
          <SwipeButtons
            onPass={() => topCardRef.current?.swipe('pass')}
            onLike={topProfile && (() => topCardRef.current?.swipe('like'))}
            onOpen={topProfile && (() => openProfile(topProfile))}
          />
        </ScreenState>
      ) : (
        <EmptyState
          art={ART.map}
          title={t('discover.location.title')}
          message={t('discover.location.message')}
          action={{
            label: t('discover.location.action'),
            onPress: () => navigation.navigate('EditLocation'),
          }}
        />
      )}
      <FilterSheet
        visible={isFilterSheetVisible}
        onVisibleChange={setIsFilterSheetVisible}
      />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ screen: { overflow: 'hidden' } }));
