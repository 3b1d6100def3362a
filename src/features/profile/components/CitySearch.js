import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ART } from '../../../assets/art';
import {
  HaloArt,
  ListRow,
  SearchField,
  Text,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { getCountryName, getFlagEmoji, searchCities } from '../cities';

function getCityKey({ name, lat, lng }) {
  return `${name}:${lat}:${lng}`;
}

export function CitySearch({ onSelect }) {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedKey, setSelectedKey] = useState(null);
  const { run: selectCity, isPending } = useAction(async city => {
    Keyboard.dismiss();
    setSelectedKey(getCityKey(city));
    await onSelect(city);
  });
  const hasQuery = query.trim() !== '';
  const cities = hasQuery ? searchCities(query, i18n.language) : [];

  return (
    <View style={styles.search}>
      <SearchField
        label={t('profile.location.search')}
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.rows}>
        {cities.map(city => (
          <ListRow
            key={getCityKey(city)}
            leading={
              <Text aria-hidden variant="heading" allowFontScaling={false}>
                {getFlagEmoji(city.countryCode)}
              </Text>
            }
            title={city.name}
            subtitle={getCountryName(city.countryCode, i18n.language)}
            loading={isPending && getCityKey(city) === selectedKey}
            onPress={() => selectCity(city)}
          />
        ))}
      </View>
      {!hasQuery && (
        <View style={styles.hint}>
          <HaloArt source={ART.map} />
          <Text variant="small" color="textSecondary" align="center">
            {t('profile.location.searchHint')}
          </Text>
        </View>
      )}
      {/* Without art, so that the open keyboard does not cover the text. */}
      {hasQuery && cities.length === 0 && (
        <View style={styles.hint}>
          <Text role="status" variant="item" align="center">
            {t('profile.location.noCities')}
          </Text>
          <Text variant="small" color="textSecondary" align="center">
            {t('profile.location.noCitiesHint')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm },
  rows: { marginHorizontal: -spacing.md },
  hint: { gap: spacing.sm, paddingTop: spacing.md },
});
