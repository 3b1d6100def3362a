const STAGE_BY_ACCOUNT_STATE = {
  onboarding: 'onboarding',
  pending_review: 'member',
  verified: 'member',
  rejected: 'rejected',
  suspended: 'restricted',
  banned: 'restricted',
};

export const INITIAL_ROUTE_BY_STAGE = {
  signedOut: 'Welcome',
  onboarding: 'Onboarding',
  rejected: 'Verification',
  restricted: 'Restricted',
  member: 'Tabs',
};

export const SIGNED_IN_STAGES = [
  'onboarding',
  'rejected',
  'restricted',
  'member',
];
export const ALL_STAGES = ['signedOut', ...SIGNED_IN_STAGES];

/** A stage is the set of screens that an account state may reach. */
export function getStage(user) {
  return STAGE_BY_ACCOUNT_STATE[user?.state] ?? 'signedOut';
}
