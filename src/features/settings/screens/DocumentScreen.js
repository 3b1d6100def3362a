import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScrollScreen, Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';
import { GuidelinesList } from '../../safety/components/GuidelinesList';

const SECTIONS_BY_DOCUMENT = {
  guidelines: ['enforcement'],
  terms: [
    'eligibility',
    'conduct',
    'content',
    'meetups',
    'moderation',
    'premium',
    'leaving',
  ],
  privacy: [
    'collected',
    'verification',
    'location',
    'members',
    'moderators',
    'ads',
    'rights',
  ],
};

export function DocumentScreen({ route }) {
  const { t } = useTranslation();
  const { config } = useServices();
  const { name } = route.params;

  return (
    <ScrollScreen
      title={t(`documents.${name}.title`)}
      contentStyle={styles.content}
    >
      <Text>{t(`documents.${name}.intro`)}</Text>
      {name === 'guidelines' && <GuidelinesList />}
      {SECTIONS_BY_DOCUMENT[name].map(section => (
        <View key={section} style={styles.section}>
          <Text role="heading" variant="item">
            {t(`documents.${name}.${section}.title`)}
          </Text>
          <Text color="textSecondary">
            {t(`documents.${name}.${section}.text`)}
          </Text>
        </View>
      ))}
      <Text selectable variant="small" color="textSecondary">
        {t('documents.contact', { email: config.supportEmail })}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  section: { gap: spacing.xs },
});
