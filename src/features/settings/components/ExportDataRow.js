import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useSettingsStore } from '../store/useSettingsStore';

export function ExportDataRow() {
  const { t } = useTranslation();
  const exportData = useSettingsStore(state => state.exportData);
  const { run, isPending } = useAction(exportData);
  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('settings.exportData')}
      trailing={null}
      loading={isPending}
      onPress={run}
    />
  );
}
