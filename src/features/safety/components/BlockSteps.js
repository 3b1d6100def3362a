import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ART } from '../../../assets/art';
import {
  Avatar,
  Button,
  ErrorText,
  SheetMessage,
} from '../../../components/common';
import { sizes, spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { showSnackbar } from '../../../store/snackbarStore';
import { getErrorMessage } from '../../../utils/errors';
import { useSafetyStore } from '../store/useSafetyStore';
import { PointList } from './PointList';

function BlockButton({ user, label, variant, onBlocked }) {
  const { t } = useTranslation();
  const blockMember = useSafetyStore(state => state.blockMember);
  const { run, isPending, error } = useAction(
    async () => {
      await blockMember(user);
      showSnackbar(t('safety.block.done', { name: user.firstName }));
      onBlocked();
    },
    { onError: null },
  );
  return (
    <>
      <ErrorText align="center">{error && getErrorMessage(error)}</ErrorText>
      <Button
        variant={variant}
        label={label}
        loading={isPending}
        onPress={run}
      />
    </>
  );
}

export function BlockStep({ user, onBlocked, onCancel }) {
  const { t } = useTranslation();
  const effects = [
    { icon: 'eye-off-outline', text: t('safety.block.hidden') },
    { icon: 'calendar-remove-outline', text: t('safety.block.ended') },
    { icon: 'bell-off-outline', text: t('safety.block.silent') },
  ];
  return (
    <>
      <Avatar
        uri={user.avatarUrl ?? user.photos?.[0]?.thumbnailUrl}
        name={user.firstName}
        size={sizes.avatarLg}
        style={styles.avatar}
      />
      <SheetMessage title={t('safety.block.title', { name: user.firstName })} />
      <PointList points={effects} />
      <View style={styles.buttons}>
        <BlockButton
          variant="danger"
          label={t('safety.block.confirm')}
          user={user}
          onBlocked={onBlocked}
        />
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </View>
    </>
  );
}

export function ReportSentStep({ user, onBlocked, onDone }) {
  const { t } = useTranslation();
  useAnnouncement(t('safety.report.sentTitle'));
  return (
    <>
      <SheetMessage
        art={ART.shield}
        title={t('safety.report.sentTitle')}
        message={t('safety.report.sentMessage')}
      />
      <View style={styles.buttons}>
        <BlockButton
          variant="secondary"
          label={t('safety.report.blockToo', { name: user.firstName })}
          user={user}
          onBlocked={onBlocked}
        />
        <Button label={t('common.done')} onPress={onDone} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center' },
  buttons: { gap: spacing.ms, marginTop: spacing.sm },
});
