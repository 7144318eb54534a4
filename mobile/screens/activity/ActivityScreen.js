import { useState } from 'react';
import Button from '../../components/Button';
import AgencySearchSheet from '../../components/forms/AgencySearchSheet';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import StateMessage from '../../components/states/StateMessage';
import useCurrentUser from '../../hooks/useCurrentUser';
import usePermission from '../../hooks/usePermission';
import { useGetAgencyQuery } from '../../services/api/agenciesApi';
import ActivityList from './ActivityList';

const ALL_AGENCIES_LABEL = 'All agencies';

export default function ActivityScreen() {
  const user = useCurrentUser();
  const canFilter = usePermission('viewAllAgencies');
  const [agencyId, setAgencyId] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { currentData: agency } = useGetAgencyQuery(agencyId, { skip: !agencyId });

  function selectAgency(selectedAgencyId) {
    setAgencyId(selectedAgencyId);
    setIsSheetOpen(false);
  }

  const subtitle = agencyId
    ? (agency?.name ?? 'One agency')
    : (user.agencyName ?? ALL_AGENCIES_LABEL);
  const filterButton = canFilter && (
    <IconButton
      icon="tune-variant"
      label="Filter by agency"
      variant={agencyId ? 'headerActive' : 'header'}
      onPress={() => setIsSheetOpen(true)}
    />
  );
  const emptyState = agencyId ? (
    <StateMessage
      icon="pulse"
      tone="neutral"
      title="No matches"
      message="This agency has no activity yet."
    >
      <Button variant="secondary" label="Clear filters" onPress={() => setAgencyId('')} />
    </StateMessage>
  ) : (
    <StateMessage
      icon="pulse"
      title="No activity yet"
      message="Bookings, cancellations and refunds appear here as they happen."
    />
  );

  return (
    <Screen>
      <Header title="Activity" subtitle={subtitle} action={filterButton} />
      <ActivityList key={agencyId} agencyId={agencyId} emptyState={emptyState} />
      {isSheetOpen && (
        <AgencySearchSheet
          value={agencyId}
          emptyLabel={ALL_AGENCIES_LABEL}
          onSelect={selectAgency}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
