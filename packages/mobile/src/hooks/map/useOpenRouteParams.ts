// The parameters of a route while it is in the stack, for the map under a sheet.

import { useNavigationState } from '@react-navigation/native';
import type { RootRoutes } from '../../navigation/types';

export function useOpenRouteParams<Name extends keyof RootRoutes>(
  name: Name
): RootRoutes[Name] | undefined {
  return useNavigationState(
    ({ routes }) =>
      routes.find(route => route.name === name)?.params as RootRoutes[Name]
  );
}
