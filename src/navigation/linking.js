import { getStackRoutes } from './routes';
import { INITIAL_ROUTE_BY_STAGE } from './stages';
import { TABS } from './tabs';

function getPathsByName(routes) {
  return Object.fromEntries(
    routes.filter(({ path }) => path).map(({ name, path }) => [name, path]),
  );
}

/** Only the routes of `stage` have links, and each opens above the stage's first screen. */
export function createLinking(stage) {
  return {
    prefixes: ['posy://'],
    config: {
      initialRouteName: INITIAL_ROUTE_BY_STAGE[stage],
      screens: {
        [INITIAL_ROUTE_BY_STAGE[stage]]:
          stage === 'member' ? { screens: getPathsByName(TABS) } : {},
        ...getPathsByName(getStackRoutes(stage)),
      },
    },
  };
}
