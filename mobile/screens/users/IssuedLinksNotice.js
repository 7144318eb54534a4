import { hasPermission } from '@wakala/domain/permissions';
import Notice from '../../components/Notice';

/** Warns before a change to an active admin, which revokes the links that they issued. */
export default function IssuedLinksNotice({ user }) {
  if (user.status !== 'active' || !hasPermission(user, 'manageUsers')) return null;
  return (
    <Notice
      tone="warning"
      message="Unused invite and password reset links that they shared will stop working."
    />
  );
}
