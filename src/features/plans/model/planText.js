import { isSameDay } from 'date-fns';

import { i18n } from '../../../i18n';
import {
  formatDateTime,
  formatDistance,
  formatList,
  formatTime,
  joinDetails,
} from '../../../i18n/format';
import { isClosed } from './planState';

export function formatArea(plan) {
  const hasDistance = plan.distanceKm !== null && !isClosed(plan);
  return joinDetails([
    plan.areaName,
    hasDistance && formatDistance(plan.distanceKm),
  ]);
}

export function formatTimeRange({ startsAt, endsAt }) {
  if (!endsAt) {
    return formatTime(startsAt);
  }
  const end = isSameDay(startsAt, endsAt)
    ? formatTime(endsAt)
    : formatDateTime(endsAt);
  return i18n.t('plans.timeRange', { start: formatTime(startsAt), end });
}

export function formatSeats(plan) {
  const count = plan.approvedCount;
  if (plan.vibeMode) {
    return i18n.t('plans.seats.members', { count });
  }
  if (isClosed(plan)) {
    return i18n.t('plans.seats.joined', { count });
  }
  return plan.state === 'full'
    ? i18n.t('plans.seats.going', { count })
    : i18n.t('plans.seats.left', { count: plan.capacity - count });
}

export function formatLocation({ spotText, areaName }) {
  return spotText
    ? i18n.t('plans.share.location', { spot: spotText, area: areaName })
    : areaName;
}

/** The message of "Tell someone where I'm going". */
export function formatShareMessage(plan, viewerId) {
  const names = plan.members
    .filter(({ id }) => id !== viewerId)
    .map(({ firstName }) => firstName);
  return [
    i18n.t('plans.share.intro', { title: plan.title }),
    i18n.t('plans.share.when', { time: formatDateTime(plan.startsAt) }),
    plan.endsAt &&
      i18n.t('plans.share.until', { time: formatDateTime(plan.endsAt) }),
    i18n.t('plans.share.where', { location: formatLocation(plan) }),
    names.length > 0 &&
      i18n.t('plans.share.with', { names: formatList(names) }),
  ]
    .filter(Boolean)
    .join('\n');
}
