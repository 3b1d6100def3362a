import { useCallback, useEffect, useMemo } from 'react';

import { useLoader } from '../../../hooks/useLoader';
import { resolveMediaUrl } from '../../../services/api/client';
import { useServices } from '../../../services/ServicesContext';
import { useCurrentUser, useSessionStore } from '../../../store/sessionStore';
import { logError } from '../../../utils/logger';
import { usePromotion } from '../../subscription/hooks/usePromotion';
import { buildDiscoverQuery } from '../filters';
import { swipeQueueFlush } from '../store/swipeActions';
import { PROFILES_PER_AD, useDeckStore } from '../store/useDeckStore';
import { useFiltersStore } from '../store/useFiltersStore';

const REFILL_THRESHOLD = 10;
const PREFETCH_PROFILE_COUNT = 10;

async function loadDeckAfterFlush(query) {
  // The server must know her queued swipes and undos to return the right stack.
  await swipeQueueFlush.run();
  try {
    await useDeckStore.getState().loadDeck(query);
  } catch (error) {
    if (error.code !== 'premium_required') throw error;
    // Premium has ended. The refreshed account changes the query, which loads again.
    await useSessionStore.getState().refreshUser();
  }
}

function usePhotoPrefetch(profiles) {
  const { CachedImage } = useServices();

  useEffect(() => {
    const photos = [
      ...profiles
        .slice(0, PREFETCH_PROFILE_COUNT)
        .flatMap(profile => profile.photos.slice(0, 1)),
      ...(profiles[0]?.photos.slice(1) ?? []),
    ];
    CachedImage.prefetch(photos.map(({ url }) => resolveMediaUrl(url)));
  }, [CachedImage, profiles]);
}

/** Keeps the stack loaded, and returns its cards: `{key, profile}` or `{key, promotion}`. */
export function useDeck() {
  const { isPremium, lat } = useCurrentUser();
  const filters = useFiltersStore(state => state.filters);
  const { profiles, cursor, swipeCountSinceAd, shownAdCount, refillDeck } =
    useDeckStore();
  const promotion = usePromotion(shownAdCount);
  const hasLocation = lat !== null;

  const query = useMemo(
    () => buildDiscoverQuery(filters, isPremium),
    [filters, isPremium],
  );
  const request = useLoader(
    useCallback(async () => {
      if (hasLocation) await loadDeckAfterFlush(query);
    }, [hasLocation, query]),
  );

  const { reload } = request;
  useEffect(() => {
    if (!cursor || profiles.length > REFILL_THRESHOLD) return;
    // An exhausted stack loads through the request, so that a failure is shown.
    if (profiles.length === 0) reload();
    else refillDeck().catch(logError);
  }, [cursor, profiles.length, refillDeck, reload]);

  usePhotoPrefetch(profiles);

  const cards = profiles.map(profile => ({ key: profile.id, profile }));
  const adIndex = PROFILES_PER_AD - swipeCountSinceAd;
  if (promotion && adIndex <= cards.length) {
    cards.splice(adIndex, 0, { key: `ad-${shownAdCount}`, promotion });
  }
  return { cards, query, request, hasLocation, hasMore: cursor !== null };
}
