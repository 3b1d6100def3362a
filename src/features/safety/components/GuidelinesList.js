import { useTranslation } from 'react-i18next';

import { PointList } from './PointList';

const ICON_BY_GUIDELINE = {
  friendship: 'hand-wave-outline',
  honesty: 'check-decagram-outline',
  kindness: 'emoticon-happy-outline',
  privacy: 'lock-outline',
  reporting: 'flag-outline',
};

export function GuidelinesList({ style }) {
  const { t } = useTranslation();
  const points = Object.entries(ICON_BY_GUIDELINE).map(([name, icon]) => ({
    icon,
    title: t(`safety.guidelines.${name}.title`),
    text: t(`safety.guidelines.${name}.text`),
  }));
  return <PointList points={points} style={style} />;
}
