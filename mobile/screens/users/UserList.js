import Button from '../../components/Button';
import usePermission from '../../hooks/usePermission';
import useSheet from '../../hooks/useSheet';
import { useListUsersInfiniteQuery } from '../../services/api/usersApi';
import { flattenPages, getUsableData } from '../../utils/queryData';
import InviteSheet from './InviteSheet';
import NoUsers from './NoUsers';
import UserRows from './UserRows';

/** The scrolling body of an agency's screen: `header`, then the agency's users and their actions. */
export default function UserList({ agencyId, header, ...listProps }) {
  const canManageUsers = usePermission('manageUsers');
  const query = useListUsersInfiniteQuery({ agencyId });
  const hasUsers = flattenPages(getUsableData(query)).length > 0;
  const { sheet, openSheet } = useSheet();

  function openInviteSheet() {
    openSheet(InviteSheet, { agencyId });
  }

  const listHeader = (
    <>
      {header}
      {canManageUsers && hasUsers && (
        <Button
          variant="secondary"
          icon="account-plus-outline"
          label="Invite a user"
          isCompact
          isOnlineOnly
          onPress={openInviteSheet}
        />
      )}
    </>
  );
  return (
    <>
      <UserRows
        query={query}
        header={listHeader}
        emptyState={<NoUsers onInvite={openInviteSheet} />}
        openSheet={openSheet}
        {...listProps}
      />
      {sheet}
    </>
  );
}
