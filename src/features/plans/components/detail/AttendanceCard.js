import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../../components/common';
import { createStyles, radius, spacing } from '../../../../constants/theme';
import { useAction } from '../../../../hooks/useAction';
import { usePlansStore } from '../../store/usePlansStore';
import { ButtonRow } from '../ButtonRow';

/** Asks what the first reminder asks, for a member who missed or has turned off notifications. */
export function AttendanceCard({ plan, onLeave }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmAttendance = usePlansStore(state => state.confirmAttendance);
  const confirm = useAction(() => confirmAttendance(plan.id));
  return (
    <View style={styles.card}>
      <View>
        <Text role="heading" variant="item">
          {t('plans.attendance.title')}
        </Text>
        <Text variant="small">{t('plans.attendance.message')}</Text>
      </View>
      <ButtonRow
        buttons={[
          {
            label: t('plans.attendance.yes'),
            loading: confirm.isPending,
            onPress: () => confirm.run(),
          },
          {
            label: t('plans.attendance.no'),
            variant: 'outline',
            style: styles.leaveButton,
            onPress: onLeave,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.ms,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.primaryTint,
  },
  leaveButton: { backgroundColor: colors.background },
}));
