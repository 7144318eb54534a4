import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import BottomSheet from '../../components/sheets/BottomSheet';
import OfflineBanner from '../../components/states/OfflineBanner';
import Text from '../../components/Text';
import useCurrentUser from '../../hooks/useCurrentUser';
import usePermission from '../../hooks/usePermission';
import UserActions from './UserActions';
import UserAvatar from './UserAvatar';
import UserStatusBadge from './UserStatusBadge';
import { describeRoleAndExpiry } from './userText';

/** The details of a user or an invitee, with the actions that the viewer may take. */
export default function UserSheet({ user, openSheet, onClose }) {
  const canManageUsers = usePermission('manageUsers');
  const isCurrentUser = user.id === useCurrentUser().id;
  return (
    <BottomSheet title={user.displayName ?? 'Invite'} onClose={onClose}>
      <OfflineBanner />
      <ListRow
        isCompact
        leading={<UserAvatar user={user} />}
        title={user.email}
        subtitle={describeRoleAndExpiry(user)}
        trailing={<UserStatusBadge user={user} />}
      >
        <Text variant="caption" color="textMuted">
          {user.agencyName ?? 'Company staff'}
        </Text>
      </ListRow>
      {isCurrentUser && (
        <Notice title="This is you" message="Only another admin can change your role or status." />
      )}
      {!canManageUsers && (
        <Notice message="A staff admin or the agency’s admin can make changes here." />
      )}
      {canManageUsers && !isCurrentUser && <UserActions user={user} openSheet={openSheet} />}
    </BottomSheet>
  );
}
