import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ART } from '../../../assets/art';
import {
  ConfirmSheet,
  ListGroup,
  ListRow,
  PosyMark,
  ScrollScreen,
  Text,
} from '../../../components/common';
import { sizes, spacing } from '../../../constants/theme';
import { getLanguageName } from '../../../i18n/languages';
import { getStage } from '../../../navigation/stages';
import { useServices } from '../../../services/ServicesContext';
import { useCurrentUser, useSessionStore } from '../../../store/sessionStore';
import { ContactRow } from '../../safety/components/ContactRow';
import { ExportDataRow } from '../components/ExportDataRow';
import { PrivacyGroup } from '../components/PrivacyGroup';

const ICON_BY_DOCUMENT = {
  guidelines: 'book-open-variant-outline',
  terms: 'file-document-outline',
  privacy: 'lock-outline',
};

export function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { config } = useServices();
  const user = useCurrentUser();
  const signOut = useSessionStore(state => state.signOut);
  const [isConfirmingLogout, setIsConfirmingLogout] = useState(false);
  const isMember = getStage(user) === 'member';

  return (
    <ScrollScreen
      grouped
      title={t('common.settings')}
      contentStyle={styles.content}
    >
      <ListGroup>
        <ListRow
          icon="translate"
          title={t('settings.language.title')}
          value={getLanguageName(i18n.language)}
          onPress={() => navigation.navigate('Language')}
        />
        {isMember && (
          <>
            <ListRow
              icon="bell-outline"
              title={t('settings.notifications.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
            <ListRow
              icon="crown-outline"
              title={t('settings.subscription')}
              value={
                user.isPremium ? t('common.premium') : t('settings.freePlan')
              }
              onPress={() => navigation.navigate('Paywall')}
            />
          </>
        )}
      </ListGroup>
      {isMember && <PrivacyGroup />}
      <ListGroup title={t('settings.sections.about')}>
        {Object.entries(ICON_BY_DOCUMENT).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`documents.${name}.title`)}
            onPress={() => navigation.navigate('Document', { name })}
          />
        ))}
        <ContactRow />
      </ListGroup>
      <ListGroup
        title={t('settings.sections.account')}
        footer={user.email && t('settings.signedInAs', { email: user.email })}
      >
        <ExportDataRow />
        <ListRow
          icon="logout"
          title={t('common.logOut')}
          trailing={null}
          onPress={() => setIsConfirmingLogout(true)}
        />
        <ListRow
          destructive
          icon="trash-can-outline"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <View style={styles.version}>
        <PosyMark size={sizes.icon} />
        <Text variant="caption" color="textSecondary">
          {t('settings.version', { version: config.appVersion })}
        </Text>
      </View>
      <ConfirmSheet
        visible={isConfirmingLogout}
        onClose={() => setIsConfirmingLogout(false)}
        art={ART.door}
        title={t('settings.logOutTitle')}
        message={t('settings.logOutMessage')}
        confirmLabel={t('common.logOut')}
        onConfirm={signOut}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  version: { alignItems: 'center', gap: spacing.xs },
});
