import {
  useNavigationState,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

interface Params {
  profile?: unknown;
  params?: Params;
}

const inParams = (params?: Params): unknown[] =>
  params ? [params.profile, ...inParams(params.params)] : [];

function inState(state?: NavigationState | PartialState<NavigationState>): unknown[] {
  const route = state?.routes[state.index ?? state.routes.length - 1];
  return route ? [...inParams(route.params), ...inState(route.state)] : [];
}

/**
 * The ids in `?profile=` on the way to the focused screen, joined by commas. The router's own
 * parameters leave out screens that are not mounted, and behind a PIN none is.
 */
export const useProfileLinks = (): string =>
  useNavigationState((state) => inState(state).filter(Boolean).join());
