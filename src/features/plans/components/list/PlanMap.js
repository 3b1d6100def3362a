import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Button } from '../../../../components/common';
import { spacing } from '../../../../constants/theme';
import { formatList } from '../../../../i18n/format';
import { useServices } from '../../../../services/ServicesContext';
import { useCurrentUser } from '../../../../store/sessionStore';
import { groupPlansByPin } from '../../model/listRows';
import { CategoryPin } from '../CategoryPin';
import { PlanCard } from '../PlanCard';

const MIN_CAMERA_RADIUS_KM = 3;

/** The median distance frames most pins without letting one far Plan shrink the rest. */
function getCameraRadiusKm(plans) {
  const distances = plans.map(plan => plan.distanceKm).sort((a, b) => a - b);
  return Math.max(
    MIN_CAMERA_RADIUS_KM,
    distances[Math.floor(distances.length / 2)] + 1,
  );
}

export function PlanMap({ list }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { lat, lng } = useCurrentUser();
  const { width } = useWindowDimensions();
  const [selectedPinId, setSelectedPinId] = useState(null);
  const [cameraRadiusKm] = useState(() => getCameraRadiusKm(list.plans));
  const groups = groupPlansByPin(list.plans);
  // Until she chooses a pin, the preview shows the next Plan.
  const selectedGroup =
    groups.find(({ id }) => id === selectedPinId) ?? groups[0];
  // With several Plans at one pin, the next card shows at the edge.
  const cardWidth =
    width - 2 * spacing.md - (selectedGroup.plans.length > 1 ? spacing.lg : 0);

  const pins = groups.map(({ plans, ...pin }) => {
    const isSelected = pin.id === selectedGroup.id;
    return {
      ...pin,
      isSelected,
      label: formatList(plans.map(plan => plan.title)),
      view: (
        <CategoryPin
          category={plans[0].category}
          count={plans.length}
          isSelected={isSelected}
        />
      ),
    };
  });

  return (
    <View style={styles.container}>
      <MapView
        accessibilityLabel={t('plans.map.label')}
        style={styles.container}
        center={{ lat, lng }}
        radiusKm={cameraRadiusKm}
        pins={pins}
        onPinPress={setSelectedPinId}
      />
      {list.hasNextPage && (
        <Button
          size="small"
          label={t('plans.map.showMore')}
          loading={list.isLoadingNextPage}
          onPress={list.loadNextPage}
          style={styles.more}
        />
      )}
      <ScrollView
        key={selectedGroup.id}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + spacing.sm}
        decelerationRate="fast"
        style={styles.preview}
        contentContainerStyle={styles.cards}
      >
        {selectedGroup.plans.map(plan => (
          <PlanCard key={plan.id} plan={plan} style={{ width: cardWidth }} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  more: { position: 'absolute', top: spacing.ms, alignSelf: 'center' },
  // The gap below leaves the map provider's required logo visible.
  preview: { position: 'absolute', start: 0, end: 0, bottom: spacing.lg },
  cards: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
