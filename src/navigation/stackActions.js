/**
 * Overrides the stack router so that an action applies to the screen that dispatched it, and is
 * ignored once that screen has closed. By default it applies to the top screen, so a slow request
 * that ends after the user has gone back would close or replace another screen, even Home.
 */
export function bindActionsToSource(router) {
  return {
    getStateForAction(state, action, options) {
      const isSourceClosed =
        action.source && !state.routes.some(({ key }) => key === action.source);
      return isSourceClosed
        ? state
        : router.getStateForAction(state, { ...action, target: state.key }, options);
    },
  };
}

/** Replaces the routes from `startIndex` on with `route`. A negative index counts from the top. */
export function replaceRoutes(navigation, startIndex, route) {
  const state = navigation.getState();
  const routes = [...state.routes.slice(0, startIndex), route];
  navigation.reset({ ...state, routes, index: routes.length - 1 });
}
