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

const FILTER_OPTIONS = [
  { value: 'all', label: 'All', params: {} },
  { value: 'staff', label: 'Staff', params: { isStaff: true } },
  { value: 'active', label: 'Active', params: { status: 'active' } },
  { value: 'invited', label: 'Invited', params: { status: 'invited' } },
  { value: 'disabled', label: 'Disabled', params: { status: 'disabled' } },
];

/** Without `params.agencyId`, staff see the users of every agency. */
export default function UsersScreen({ route }) {
  const currentUser = useCurrentUser();
  const agencyId = currentUser.agencyId ?? route.params?.agencyId;
  const { currentData: agency } = useGetAgencyQuery(agencyId, { skip: !agencyId });
  const canManageUsers = usePermission('manageUsers');
  const isStaffListed = usePermission('viewStaffUsers') && !agencyId;
  const scopeLabel = isStaffListed ? 'Staff and all agencies' : 'All agencies';
  const isOnline = useIsOnline();
  const { text, setText, search } = useSearchText();
  const [filterName, setFilterName] = useState('all');
  const filterOptions = FILTER_OPTIONS.filter(({ value }) => isStaffListed || value !== 'staff');
  const { params } = FILTER_OPTIONS.find(({ value }) => value === filterName);
  const query = useListUsersInfiniteQuery({ agencyId, search, ...params });
  const { sheet, openSheet } = useSheet();

  function openInviteSheet() {
    openSheet(InviteSheet, { agencyId });
  }

  function clearFilters() {
    setText('');
    setFilterName('all');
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
          <ChipGroup
            label="Show"
            options={filterOptions}
            value={filterName}
            onChange={setFilterName}
          />
        }
        emptyState={
          search || filterName !== 'all' ? (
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
