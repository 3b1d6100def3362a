import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ART } from '../../../assets/art';
import {
  ArtTile,
  Banner,
  ListGroup,
  ListRow,
  ScrollScreen,
  Text,
} from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { ContactRow } from '../components/ContactRow';
import { PointList } from '../components/PointList';

const ICON_BY_TIP = {
  publicPlace: 'storefront-outline',
  tellSomeone: 'account-voice',
  ownTransport: 'bus',
  money: 'cash-remove',
  instinct: 'door-open',
};

export function SafetyCentreScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tips = Object.entries(ICON_BY_TIP).map(([name, icon]) => ({
    icon,
    title: t(`safety.tips.${name}.title`),
    text: t(`safety.tips.${name}.text`),
  }));

  return (
    <ScrollScreen grouped title={t('safety.centre.title')}>
      <View style={styles.intro}>
        <ArtTile source={ART.shield} gradient="sky" size={sizes.avatarLg} />
        <View style={styles.introTexts}>
          <Text variant="item">{t('safety.centre.introTitle')}</Text>
          <Text variant="small" color="textSecondary">
            {t('safety.centre.introText')}
          </Text>
        </View>
      </View>
      <Banner
        tone="danger"
        icon="phone-alert-outline"
        message={t('safety.emergency')}
      />
      <ListGroup title={t('safety.centre.meeting')}>
        <PointList points={tips} style={styles.tips} />
      </ListGroup>
      <ListGroup title={t('safety.centre.help')}>
        <ListRow
          icon="book-open-variant-outline"
          title={t('documents.guidelines.title')}
          onPress={() =>
            navigation.navigate('Document', { name: 'guidelines' })
          }
        />
        <ListRow
          icon="cancel"
          title={t('safety.blocked.title')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <ListRow
          icon="flag-outline"
          title={t('safety.formerMatches.title')}
          onPress={() => navigation.navigate('FormerMatches')}
        />
        <ContactRow />
      </ListGroup>
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  intro: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  introTexts: { flex: 1, gap: spacing.xxs },
  tips: { paddingVertical: spacing.ms, paddingHorizontal: spacing.md },
}));
