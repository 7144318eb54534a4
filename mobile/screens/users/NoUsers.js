import Button from '../../components/Button';
import StateMessage from '../../components/states/StateMessage';
import usePermission from '../../hooks/usePermission';

export default function NoUsers({ onInvite }) {
  const canManageUsers = usePermission('manageUsers');
  const message = canManageUsers
    ? 'Invite the agency’s admin, who can then invite their agents.'
    : 'They appear here once a staff admin invites them.';
  return (
    <StateMessage icon="account-multiple-outline" title="No users yet" message={message}>
      {canManageUsers && (
        <Button icon="account-plus-outline" label="Invite a user" isOnlineOnly onPress={onInvite} />
      )}
    </StateMessage>
  );
}
