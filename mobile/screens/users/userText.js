import { getRoleLabel } from '@wakala/domain/roles';
import { isolateText } from '@wakala/domain/text';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

/** An invitee has no name yet. */
export function formatUserTitle({ id, displayName, email }, currentUser) {
  return id === currentUser.id ? `${isolateText(displayName)} (you)` : (displayName ?? email);
}

/** Formats as "Agent", or "Agent · expires in 5 days" for an invitee. */
export function describeRoleAndExpiry({ role, expiresAt, isInviteExpired }) {
  if (!expiresAt || isInviteExpired) return getRoleLabel(role);
  return `${getRoleLabel(role)} · expires in ${formatDistanceToNowStrict(expiresAt)}`;
}
