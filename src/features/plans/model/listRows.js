import { isSameDay } from 'date-fns';

const PLANS_BEFORE_PROMOTION = 3;

/** Flattens Plans, sorted by start, into day headings, cards and one promotion. */
export function buildListRows(plans) {
  const promotionIndex = Math.min(PLANS_BEFORE_PROMOTION, plans.length) - 1;
  return plans.flatMap((plan, index) => {
    const startsNewDay =
      plan.startsAt !== null &&
      (index === 0 || !isSameDay(plan.startsAt, plans[index - 1].startsAt));
    return [
      startsNewDay && {
        type: 'day',
        key: `day:${plan.id}`,
        date: plan.startsAt,
      },
      { type: 'plan', key: plan.id, plan },
      index === promotionIndex && { type: 'promotion', key: 'promotion' },
    ].filter(Boolean);
  });
}

/** Pins are rounded to about 1 km, so several Plans often share one. */
export function groupPlansByPin(plans) {
  const groups = new Map();
  for (const plan of plans) {
    const id = `${plan.pin.lat},${plan.pin.lng}`;
    groups.set(id, {
      id,
      ...plan.pin,
      plans: [...(groups.get(id)?.plans ?? []), plan],
    });
  }
  return [...groups.values()];
}
