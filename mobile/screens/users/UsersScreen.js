import { useState } from 'react';
import ChipGroup from '../../components/ChipGroup';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import NoMatches from '../../components/states/NoMatches';
import useCurrentUser from '../../hooks/useCurrentUser';
import useIsOnline from '../../hooks/useIsOnline';
import usePermission from '../../hooks/usePermission';
import useSearchText from '../../hooks/useSearchText';
import useSheet from '../../hooks/useSheet';
import { useGetAgencyQuery } from '../../services/api/agenciesApi';
import { useListUsersInfiniteQuery } from '../../services/api/usersApi';
import InviteSheet from './InviteSheet';
import NoUsers from './NoUsers';
import UserRows from './UserRows';

const STATUS_OPTIONS = [
  { value: '', label: 'All' },
  { value: 'active', label: 'Active' },
  { value: 'invited', label: 'Invited' },
  { value: 'disabled', label: 'Disabled' },
];

/** Without `params.agencyId`, staff see the users of every agency. */
export default function UsersScreen({ route }) {
  const currentUser = useCurrentUser();
  const agencyId = currentUser.agencyId ?? route.params?.agencyId;
  const { currentData: agency } = useGetAgencyQuery(agencyId, { skip: !agencyId });
  const canManageUsers = usePermission('manageUsers');
  const scopeLabel = usePermission('viewStaffUsers') ? 'Staff and all agencies' : 'All agencies';
  const isOnline = useIsOnline();
  const { text, setText, search } = useSearchText();
  const [status, setStatus] = useState('');
  const query = useListUsersInfiniteQuery({ agencyId, search, status: status || undefined });
  const { sheet, openSheet } = useSheet();

  function openInviteSheet() {
    openSheet(InviteSheet, { agencyId });
  }

  function clearFilters() {
    setText('');
    setStatus('');
  }

  const inviteButton = (
    <IconButton
      icon="account-plus-outline"
      label="Invite a user"
      variant="header"
      isDisabled={!isOnline}
      onPress={openInviteSheet}
    />
  );
  return (
    <Screen>
      <Header
        title="Users"
        subtitle={agencyId ? agency?.name : scopeLabel}
        action={canManageUsers && inviteButton}
      >
        <SearchField
          placeholder={agencyId ? 'Name or email' : 'Name, email or agency'}
          value={text}
          onChange={setText}
        />
      </Header>
      <UserRows
        query={query}
        shouldShowAgency={!agencyId}
        header={
          <ChipGroup label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        }
        emptyState={
          search || status ? (
            <NoMatches onClear={clearFilters} />
          ) : (
            <NoUsers onInvite={openInviteSheet} />
          )
        }
        openSheet={openSheet}
      />
      {sheet}
    </Screen>
  );
}
