import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ART } from '../../../assets/art';
import {
  Button,
  FormScreen,
  ListGroup,
  ListRow,
  PosyMark,
  ScreenHeader,
  SheetMessage,
  Skeleton,
} from '../../../components/common';
import { sizes, spacing } from '../../../constants/theme';
import { useLoader } from '../../../hooks/useLoader';
import { formatDateTime } from '../../../i18n/format';
import { useCurrentUser, useSessionStore } from '../../../store/sessionStore';
import { logError } from '../../../utils/logger';
import { SettingsButton } from '../../settings/components/SettingsButton';
import { AppealSection } from '../components/AppealSection';
import { useSafetyStore } from '../store/useSafetyStore';

// A restricted member has no socket, so polling brings a decision or the end of a suspension.
const POLL_INTERVAL_MS = 10_000;

export function RestrictedScreen({ navigation }) {
  const { t } = useTranslation();
  const { restriction } = useCurrentUser();
  const refreshUser = useSessionStore(state => state.refreshUser);
  const appeal = useSafetyStore(state => state.appeal);
  const loadAppeal = useSafetyStore(state => state.loadAppeal);
  const { isLoading } = useLoader(loadAppeal);
  const isSuspension = restriction.endsAt !== null;

  useEffect(() => {
    const intervalId = setInterval(
      () => Promise.all([refreshUser(), loadAppeal()]).catch(logError),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [loadAppeal, refreshUser]);

  return (
    <FormScreen
      grouped
      contentStyle={styles.content}
      header={
        <ScreenHeader leading={<PosyMark />} trailing={<SettingsButton />} />
      }
    >
      <SheetMessage
        art={isSuspension ? ART.pause : ART.lock}
        title={
          isSuspension
            ? t('safety.restricted.suspendedTitle')
            : t('safety.restricted.bannedTitle')
        }
        message={t('safety.restricted.message')}
      />
      <ListGroup>
        <ListRow
          icon="flag-outline"
          title={t('safety.reason')}
          value={t(`safety.reasons.${restriction.reason}`)}
        />
        {isSuspension && (
          <ListRow
            icon="calendar-clock-outline"
            title={t('safety.restricted.until')}
            value={formatDateTime(restriction.endsAt)}
          />
        )}
      </ListGroup>
      {isLoading && appeal === undefined ? (
        <Skeleton height={sizes.artLg} />
      ) : (
        <AppealSection appeal={appeal} />
      )}
      <Button
        variant="text"
        size="small"
        label={t('safety.restricted.manageData')}
        onPress={() => navigation.navigate('Settings')}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingHorizontal: spacing.md },
});
