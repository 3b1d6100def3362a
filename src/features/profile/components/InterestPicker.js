import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, SectionTitle } from '../../../components/common';
import rules from '../../../constants/rules.json';
import { spacing } from '../../../constants/theme';
import { getInterestIcon } from '../interests';

export function InterestPicker({
  value,
  onChange,
  max = rules.limits.maxInterestCount,
}) {
  const { t } = useTranslation();

  function toggleInterest(interest) {
    onChange(
      value.includes(interest)
        ? value.filter(selected => selected !== interest)
        : [...value, interest],
    );
  }

  return (
    <View style={styles.groups}>
      {Object.entries(rules.interestGroups).map(([group, interests]) => (
        <View key={group} style={styles.group}>
          <SectionTitle>{t(`profile.interestGroups.${group}`)}</SectionTitle>
          <ChipGroup>
            {interests.map(interest => (
              <Chip
                key={interest}
                label={t(`interests.${interest}`)}
                icon={getInterestIcon(interest)}
                selected={value.includes(interest)}
                disabled={value.length >= max && !value.includes(interest)}
                onPress={() => toggleInterest(interest)}
              />
            ))}
          </ChipGroup>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.lg },
  group: { gap: spacing.sm },
});
