import Notice from '../../components/Notice';
import OverlapViewport from '../../components/OverlapViewport';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import OfflineBanner from '../../components/states/OfflineBanner';
import QueryView from '../../components/states/QueryView';
import TabHeader from '../../components/TabHeader';
import useCurrentUser from '../../hooks/useCurrentUser';
import usePermission from '../../hooks/usePermission';
import { useGetAgencyQuery } from '../../services/api/agenciesApi';
import AgencyProfile from './AgencyProfile';
import AgencySegments from './AgencySegments';
import WalletCard from './wallet/WalletCard';

export default function MyAgencyScreen() {
  const { agencyId, agencyName } = useCurrentUser();
  const canViewTransactions = usePermission('viewWalletTransactions');
  const query = useGetAgencyQuery(agencyId);

  function renderAgency(agency) {
    const overview = (
      <>
        <WalletCard agency={agency} />
        {agency.status === 'suspended' && (
          <Notice
            tone="danger"
            title="Your agency is suspended"
            message="You can view and cancel bookings, but not book or invite. Contact the company to be reactivated."
          />
        )}
      </>
    );
    return canViewTransactions ? (
      <AgencySegments agencyId={agencyId} onRefresh={query.refetch}>
        {overview}
      </AgencySegments>
    ) : (
      <OverlapViewport>
        <ScrollContent onRefresh={query.refetch}>
          <OfflineBanner query={query} />
          {overview}
          <AgencyProfile agency={agency} />
        </ScrollContent>
      </OverlapViewport>
    );
  }

  return (
    <Screen>
      <TabHeader
        title="My Agency"
        overline={agencyName}
        hasOverlap={query.currentData !== undefined}
      />
      <QueryView query={query} subject="this agency">
        {renderAgency}
      </QueryView>
    </Screen>
  );
}
