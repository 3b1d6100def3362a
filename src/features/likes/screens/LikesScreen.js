import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ART } from '../../../assets/art';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  ScreenState,
  Skeleton,
} from '../../../components/common';
import { radius } from '../../../constants/theme';
import { useLoader } from '../../../hooks/useLoader';
import { useCurrentUser } from '../../../store/sessionStore';
import {
  selectSwipeAction,
  useSwipeQueueStore,
} from '../../discover/store/useSwipeQueueStore';
import { LikesGrid } from '../components/LikesGrid';
import { LockedLikes } from '../components/LockedLikes';
import { TileGrid } from '../components/TileGrid';
import { useLikesStore } from '../store/useLikesStore';

const SKELETON_TILE_COUNT = 4;

export function LikesScreen({ navigation }) {
  const { t } = useTranslation();
  const { isPremium, state } = useCurrentUser();
  const { count, profiles, loadLikes } = useLikesStore();
  const swipeQueue = useSwipeQueueStore();
  const unansweredProfiles = profiles.filter(
    ({ id }) => !selectSwipeAction(swipeQueue, id),
  );
  const unansweredCount = count - (profiles.length - unansweredProfiles.length);
  // Premium changes the response, and an emptied page may have another behind it.
  const needsProfiles =
    isPremium && unansweredCount > 0 && unansweredProfiles.length === 0;
  const request = useLoader(loadLikes);

  const { reload } = request;
  useEffect(() => {
    if (needsProfiles) reload();
  }, [needsProfiles, reload]);

  const skeleton = (
    <TileGrid
      tileCount={SKELETON_TILE_COUNT}
      renderTile={() => <Skeleton height="100%" borderRadius={radius.lg} />}
    />
  );
  const isInReview = state === 'pending_review';
  const emptyState = (
    <EmptyState
      art={isInReview ? ART.hourglass : ART.wave}
      title={t('likes.emptyTitle')}
      message={
        isInReview ? t('likes.inReviewMessage') : t('likes.emptyMessage')
      }
      action={{
        label: t('likes.emptyAction'),
        onPress: () => navigation.navigate('Discover'),
      }}
    />
  );

  return (
    <Screen edges={['top']}>
      <ScreenHeader
        large
        title={t('likes.title')}
        subtitle={
          unansweredCount > 0
            ? t('likes.count', { count: unansweredCount })
            : undefined
        }
      />
      <ScreenState
        request={request}
        hasContent={unansweredCount > 0 && !needsProfiles}
        skeleton={skeleton}
        empty={needsProfiles ? skeleton : emptyState}
      >
        {isPremium ? (
          <LikesGrid profiles={unansweredProfiles} request={request} />
        ) : (
          <LockedLikes count={unansweredCount} request={request} />
        )}
      </ScreenState>
    </Screen>
  );
}
