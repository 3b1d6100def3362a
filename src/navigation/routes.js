import * as auth from '../features/auth/routes';
import * as chat from '../features/chat/routes';
import * as discover from '../features/discover/routes';
import * as likes from '../features/likes/routes';
import * as onboarding from '../features/onboarding/routes';
import * as plans from '../features/plans/routes';
import * as profile from '../features/profile/routes';
import * as safety from '../features/safety/routes';
import * as settings from '../features/settings/routes';
import * as subscription from '../features/subscription/routes';

const FEATURES = [
  auth,
  chat,
  discover,
  likes,
  onboarding,
  plans,
  profile,
  safety,
  settings,
  subscription,
];

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {string[]} [stages] Where the route exists; `['member']` by default.
 * @property {boolean} [survivesStageChange] Stays open when the stage changes to another of `stages`.
 * @property {string} [path] The route's `posy://` link.
 * @property {object} [options] Native stack options.
 * @property {boolean} [isTab]
 * @property {() => number} [useBadgeCount] For a tab.
 */

/** @type {Route[]} */
const ROUTES = FEATURES.flatMap(feature => feature.routes);

/** Components mounted above the navigator in the member stage. */
export const OVERLAYS = FEATURES.flatMap(feature => feature.overlays ?? []);

export function getRoute(name) {
  return ROUTES.find(route => route.name === name);
}

export function getStackRoutes(stage) {
  return ROUTES.filter(
    ({ isTab, stages = ['member'] }) => !isTab && stages.includes(stage),
  );
}
