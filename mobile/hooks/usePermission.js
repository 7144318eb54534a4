import { hasPermission } from '@wakala/domain/permissions';
import useCurrentUser from './useCurrentUser';

export default function usePermission(permission) {
  return hasPermission(useCurrentUser(), permission);
}
