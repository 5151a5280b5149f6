import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

export type StackState = StackNavigationState<ParamListBase>;

const SOURCE_RELATIVE_ACTIONS = new Set(['NAVIGATE', 'PUSH', 'GO_BACK', 'POP']);

/** A tablet's list dispatches actions while an article is above it in the stack. */
function removeRoutesAboveSource(state: StackState, action: NavigationAction): StackState {
  const index = state.routes.findIndex(({ key }) => key === action.source);
  if (!SOURCE_RELATIVE_ACTIONS.has(action.type) || index < 0 || index === state.index) return state;
  return { ...state, index, routes: state.routes.slice(0, index + 1) };
}

/** Extends the stack `router` to apply actions from their source route and never reorder routes. */
export function createPaneRouter<Action extends NavigationAction>(
  router: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForAction(fullState, action, options) {
      const state = removeRoutesAboveSource(fullState, action);
      const nextState = router.getStateForAction(state, action, options);
      const nextTopKey = nextState?.routes.at(-1)?.key;
      const isReordered =
        nextState?.routes.length === state.routes.length &&
        state.routes.slice(0, -1).some(({ key }) => key === nextTopKey);
      if (!isReordered) return nextState;

      // `getId` moved an existing route to the top, which native stacks do not support.
      const push = { ...action, type: 'PUSH' };
      return router.getStateForAction(state, push, { ...options, routeGetIdList: {} });
    },
  };
}
