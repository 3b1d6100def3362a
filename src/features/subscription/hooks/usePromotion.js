import { useCurrentUser } from '../../../store/sessionStore';
import { usePromotionsStore } from '../store/usePromotionsStore';

/** Returns the ad for `rotationIndex`, or null for a premium member or without any ad. */
export function usePromotion(rotationIndex = 0) {
  const { isPremium } = useCurrentUser();
  const promotions = usePromotionsStore(state => state.promotions);
  if (isPremium || promotions.length === 0) return null;
  return promotions[rotationIndex % promotions.length];
}
