import { useNavigation } from '@react-navigation/native';
import { hasPermission } from '@wakala/domain/permissions';
import MenuRow from '../../components/MenuRow';
import useCurrentUser from '../../hooks/useCurrentUser';
import useRefetchOnReturn from '../../hooks/useRefetchOnReturn';
import { useListRefundsInfiniteQuery } from '../../services/api/refundsApi';
import MenuSection from './MenuSection';

export default function WorkspaceMenu() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const canManageRefunds = hasPermission(user, 'manageRefunds');
  const refundsQuery = useListRefundsInfiniteQuery(
    { status: 'awaiting' },
    { skip: !canManageRefunds },
  );
  useRefetchOnReturn(refundsQuery);
  const awaitingCount = refundsQuery.data?.pages[0].awaitingCount;

  return (
    <MenuSection title="Workspace">
      {hasPermission(user, 'exportReports') && (
        <MenuRow
          icon="file-chart-outline"
          title="Reports"
          subtitle="Export bookings as CSV or PDF"
          onPress={() => navigation.navigate('Reports')}
        />
      )}
      <MenuRow
        icon="pulse"
        title="Activity"
        subtitle={user.agencyId ? 'What your agency is doing' : 'What partner agencies are doing'}
        onPress={() => navigation.navigate('Activity')}
      />
      {canManageRefunds && (
        <MenuRow
          icon="cash-refund"
          tone={awaitingCount ? 'warning' : 'brand'}
          title="Refunds"
          subtitle={awaitingCount ? `${awaitingCount} awaiting an amount` : 'Awaiting and settled'}
          onPress={() => navigation.navigate('Refunds')}
        />
      )}
      {hasPermission(user, 'viewUsers') && (
        <MenuRow
          icon="account-multiple-outline"
          title="Users"
          subtitle={
            hasPermission(user, 'manageUsers') ? 'Invites and roles' : 'Who works at each agency'
          }
          onPress={() => navigation.navigate('Users')}
        />
      )}
    </MenuSection>
  );
}
