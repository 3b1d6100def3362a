import { addHours, startOfMinute } from 'date-fns';

export const HOST = { id: 'host-1', firstName: 'Clara', avatarUrl: null };

export function getInstantInHours(hours) {
  return startOfMinute(addHours(new Date(), hours)).toISOString();
}

/** An open meetup in three days, as a non-member receives it. */
export function buildPlan(fields) {
  return {
    id: 'plan-1',
    title: 'Pancakes',
    category: 'brunch',
    description: 'Come hungry.',
    startsAt: getInstantInHours(72),
    endsAt: null,
    areaName: 'Alfama',
    pin: { lat: 38.71, lng: -9.13 },
    distanceKm: 2,
    capacity: 6,
    approvedCount: 1,
    autoApprove: false,
    vibeMode: false,
    state: 'open',
    members: [HOST],
    myStatus: null,
    myRole: null,
    isConfirmed: false,
    requestCount: 0,
    host: { ...HOST, hostedCount: 0 },
    hasSpot: true,
    spotText: null,
    channelId: null,
    confirmedUserIds: [],
    waitlistCount: 0,
    waitlistPosition: null,
    hasBlockedMember: false,
    ...fields,
  };
}

export function buildJoinedPlan(fields) {
  return buildPlan({
    myStatus: 'approved',
    myRole: 'member',
    spotText: 'Rua Secreta 12',
    channelId: 'channel-1',
    ...fields,
  });
}

export function buildHostedPlan(fields) {
  return buildJoinedPlan({ myRole: 'host', ...fields });
}

export function buildProfile(fields) {
  return {
    id: 'user-maya',
    firstName: 'Maya',
    age: 29,
    bio: '',
    vibe: 'chill',
    sharedInterests: [],
    photos: [],
    ...fields,
  };
}

export function buildPage(results, next = null) {
  return { results, next };
}
