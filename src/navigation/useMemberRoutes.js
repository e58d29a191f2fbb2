import { useMemo } from 'react';

import { usePermissions } from '../hooks/usePermissions';
import { getMemberRoutes } from './routeRegistry';

export function useMemberRoutes() {
  const permissions = usePermissions();
  return useMemo(() => getMemberRoutes(permissions), [permissions]);
}
