import { SkeletonList } from '../../../components/common';
import { sizes, spacing } from '../../../constants/theme';

export function PlanListSkeleton() {
  return <SkeletonList rowHeight={sizes.art + 2 * spacing.ms} />;
}
