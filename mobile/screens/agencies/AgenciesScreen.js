import Button from '../../components/Button';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import NoMatches from '../../components/states/NoMatches';
import StateMessage from '../../components/states/StateMessage';
import TabHeader from '../../components/TabHeader';
import usePermission from '../../hooks/usePermission';
import useSearchText from '../../hooks/useSearchText';
import { useListAgenciesInfiniteQuery } from '../../services/api/agenciesApi';
import AgencyCard from './AgencyCard';

export default function AgenciesScreen({ navigation }) {
  const canAdd = usePermission('editAgencies');
  const { text, setText, search } = useSearchText();
  const query = useListAgenciesInfiniteQuery({ search });
  const addButtonProps = {
    icon: 'plus',
    isOnlineOnly: true,
    onPress: () => navigation.navigate('AddAgency'),
  };

  const emptyState = search ? (
    <NoMatches onClear={() => setText('')} />
  ) : (
    <StateMessage
      icon="briefcase-outline"
      title="No agencies yet"
      message={
        canAdd
          ? 'Add a partner agency, then invite its first admin.'
          : 'Partner agencies appear here once a staff admin adds them.'
      }
    >
      {canAdd && <Button label="Add the first agency" {...addButtonProps} />}
    </StateMessage>
  );

  return (
    <Screen>
      <TabHeader
        title="Agencies"
        action={canAdd && <Button variant="header" label="Add agency" {...addButtonProps} />}
      >
        <SearchField placeholder="Search agencies" value={text} onChange={setText} />
      </TabHeader>
      <PagedList
        query={query}
        emptyState={emptyState}
        renderItem={(agency) => (
          <AgencyCard
            agency={agency}
            onPress={() => navigation.navigate('AgencyDetail', { agencyId: agency.id })}
          />
        )}
      />
    </Screen>
  );
}
