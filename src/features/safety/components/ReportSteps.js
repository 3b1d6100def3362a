import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  ErrorText,
  IconButton,
  ListRow,
  SheetRows,
  Text,
  TextField,
} from '../../../components/common';
import rules from '../../../constants/rules.json';
import { spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { getErrorMessage } from '../../../utils/errors';
import { countGraphemes } from '../../../utils/graphemes';
import { useSafetyStore } from '../store/useSafetyStore';

const ICON_BY_REASON = {
  harassment: 'message-alert-outline',
  hate: 'emoticon-angry-outline',
  inappropriate_content: 'eye-off-outline',
  fake_profile: 'account-question-outline',
  safety: 'shield-alert-outline',
  other: 'dots-horizontal',
};

export function ReasonStep({ onSelect, onCancel }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {t('safety.report.title')}
        </Text>
        <Text color="textSecondary">{t('safety.report.anonymous')}</Text>
      </View>
      <SheetRows>
        {Object.entries(ICON_BY_REASON).map(([reason, icon]) => (
          <ListRow
            key={reason}
            icon={icon}
            title={t(`safety.reasons.${reason}`)}
            onPress={() => onSelect(reason)}
          />
        ))}
      </SheetRows>
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

export function ReportNoteStep({
  target,
  reason,
  note,
  onChangeNote,
  onBack,
  onSent,
}) {
  const { t } = useTranslation();
  const reportMember = useSafetyStore(state => state.reportMember);
  const isNoteTooLong = countGraphemes(note) > rules.limits.reportNoteLength;
  const { run, isPending, error } = useAction(
    async () => {
      const { user, messageId, planId } = target;
      await reportMember({
        targetUserId: user.id,
        messageId,
        planId,
        reason,
        note: note.trim(),
      });
      onSent();
    },
    { onError: null },
  );

  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          disabled={isPending}
          onPress={onBack}
        />
        <Text role="heading" variant="subheading" style={styles.title}>
          {t(`safety.reasons.${reason}`)}
        </Text>
      </View>
      {reason === 'safety' && (
        <Banner
          tone="danger"
          icon="phone-alert-outline"
          message={t('safety.emergency')}
        />
      )}
      <TextField
        multiline
        label={t('safety.report.noteLabel')}
        placeholder={t('safety.report.notePlaceholder')}
        value={note}
        onChangeText={onChangeNote}
        maxGraphemes={rules.limits.reportNoteLength}
        error={isNoteTooLong ? t('errors.too_long') : undefined}
      />
      <ErrorText>{error && getErrorMessage(error)}</ErrorText>
      <Button
        label={t('safety.report.send')}
        loading={isPending}
        disabled={isNoteTooLong}
        onPress={run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  title: { flex: 1 },
});
