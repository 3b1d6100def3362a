import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../services/ServicesContext';

export function useOpenPromotion() {
  const { system } = useServices();
  return useAction(promotion => system.openUrl(promotion.url)).run;
}
