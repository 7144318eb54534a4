import Header from '../../components/Header';
import Icon from '../../components/Icon';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import QueryView from '../../components/states/QueryView';
import useSheet from '../../hooks/useSheet';
import { useGetAgencyQuery } from '../../services/api/agenciesApi';
import { describeFailure } from '../../utils/failures';
import AgencyActions from './AgencyActions';
import AgencySegments from './AgencySegments';
import WalletCard from './wallet/WalletCard';

export default function AgencyDetailScreen({ navigation, route }) {
  const { agencyId } = route.params;
  const query = useGetAgencyQuery(agencyId);
  const { sheet, openSheet } = useSheet();

  function openBookings() {
    navigation.navigate(
      'Tabs',
      { screen: 'Bookings', params: { filter: { agencyId } } },
      { pop: true },
    );
  }

  function renderAgency(agency) {
    return (
      <AgencySegments agencyId={agencyId} onRefresh={query.refetch}>
        <WalletCard agency={agency}>
          <AgencyActions agency={agency} openSheet={openSheet} />
        </WalletCard>
        {agency.status === 'suspended' && (
          <Notice tone="danger" {...describeFailure({ code: 'AGENCY_SUSPENDED' })} />
        )}
        {!agency.hasDefaultPricingRule && (
          <Notice
            tone="warning"
            title="Some stays will sell at the net rate"
            message="No open-ended rule for all hotels is in force."
          />
        )}
        <ListCard>
          <ListRow
            isCompact
            leading={<Icon name="calendar-check-outline" color="brand" />}
            title="View bookings"
            onPress={openBookings}
          />
        </ListCard>
      </AgencySegments>
    );
  }

  return (
    <Screen>
      <Header
        title={query.currentData?.name ?? 'Agency'}
        subtitle={query.currentData?.contactEmail}
        hasOverlap={query.currentData !== undefined}
      />
      <QueryView query={query} subject="this agency">
        {renderAgency}
      </QueryView>
      {sheet}
    </Screen>
  );
}
