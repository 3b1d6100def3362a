import { differenceInCalendarDays, isFuture } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import { i18n } from '../../../i18n';
import {
  formatShortDate,
  formatWeekdayTime,
  joinDetails,
} from '../../../i18n/format';

/** "Sat 11:00 · 4 going", "16 Jan · 4 members" or, for a Vibe group, "4 members". */
export function describeGroup({ plan: { startsAt }, memberCount: count }) {
  if (startsAt === null) {
    return i18n.t('chat.header.memberCount', { count });
  }
  const dayCount = differenceInCalendarDays(startsAt, new Date());
  const isThisWeek = dayCount >= 0 && dayCount < daysInWeek;
  return joinDetails([
    isThisWeek ? formatWeekdayTime(startsAt) : formatShortDate(startsAt),
    isFuture(startsAt)
      ? i18n.t('chat.header.goingCount', { count })
      : i18n.t('chat.header.memberCount', { count }),
  ]);
}
