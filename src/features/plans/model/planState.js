import { isPast, subHours } from 'date-fns';

export const CONFIRMATION_LEAD_HOURS = 24;

export function isHost(plan) {
  return plan.myRole === 'host';
}

export function hasSeat(plan) {
  return plan.myStatus === 'approved';
}

export function isClosed(plan) {
  return plan.state === 'cancelled' || plan.state === 'past';
}

export function hasStarted(plan) {
  return plan.startsAt !== null && isPast(plan.startsAt);
}

export function needsConfirmation(plan) {
  return (
    plan.myRole === 'member' &&
    !plan.vibeMode &&
    !plan.isConfirmed &&
    !isClosed(plan) &&
    !hasStarted(plan) &&
    isPast(subHours(plan.startsAt, CONFIRMATION_LEAD_HOURS))
  );
}

/**
 * Combines the Plan's state and her membership into the one value that cards
 * and Plan Detail switch on.
 *
 * @returns {'cancelled'|'past'|'hosting'|'going'|'declined'|'removed'|'started'
 *   |'requested'|'waitlisted'|'full'|'invited'|'open'}
 */
export function getViewerState(plan) {
  if (isClosed(plan)) {
    return plan.state;
  }
  if (hasSeat(plan)) {
    return isHost(plan) ? 'hosting' : 'going';
  }
  if (plan.myStatus === 'declined' || plan.myStatus === 'removed') {
    return plan.myStatus;
  }
  if (hasStarted(plan)) {
    return 'started';
  }
  if (plan.myStatus === 'requested' || plan.myStatus === 'waitlisted') {
    return plan.myStatus;
  }
  if (plan.state === 'full') {
    return 'full';
  }
  return plan.myStatus === 'invited' ? 'invited' : 'open';
}
