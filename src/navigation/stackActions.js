/** Replaces the routes from `startIndex` on with `route`. A negative index counts from the top. */
export function replaceRoutes(navigation, startIndex, route) {
  const state = navigation.getState();
  const routes = [...state.routes.slice(0, startIndex), route];
  navigation.reset({ ...state, routes, index: routes.length - 1 });
}
