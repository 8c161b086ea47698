export type Route = {name: string; params?: object};

const TAB_NAMES = ['Home', 'Assets', 'Requests', 'Support'];

/** Returns the storage entry of the draft store, whose state is `drafts`. */
export function getDraftsEntry(userId: string, drafts: object) {
  return {name: `user/${userId}/drafts`, value: JSON.stringify({version: 1, state: drafts})};
}

/** Returns the storage entry with which the app reopens `route`, as it does after a session expiry. */
export function getRouteStackEntry(userId: string, route: Route) {
  const routeStack = TAB_NAMES.includes(route.name)
    ? [{name: 'Tabs', params: {screen: route.name}}]
    : [{name: 'Tabs'}, route];
  return getDraftsEntry(userId, {routeStack});
}
