import useSearchText from '../../hooks/useSearchText';
import { useListAgenciesInfiniteQuery } from '../../services/api/agenciesApi';
import OptionRow from '../OptionRow';
import PagedList from '../PagedList';
import SearchSheet from '../sheets/SearchSheet';
import NoMatches from '../states/NoMatches';

export default function AgencySearchSheet({ value, emptyLabel, onSelect, onClose }) {
  const { text, setText, search } = useSearchText();
  const query = useListAgenciesInfiniteQuery({ search });

  return (
    <SearchSheet
      title="Choose an agency"
      placeholder="Agency name"
      text={text}
      onChangeText={setText}
      onClose={onClose}
    >
      <PagedList
        query={query}
        gap="none"
        header={
          emptyLabel &&
          !search && (
            <OptionRow title={emptyLabel} isSelected={value === ''} onPress={() => onSelect('')} />
          )
        }
        emptyState={<NoMatches onClear={() => setText('')} />}
        renderItem={(agency) => (
          <OptionRow
            title={agency.name}
            subtitle={agency.status === 'suspended' && 'Suspended'}
            isSelected={agency.id === value}
            onPress={() => onSelect(agency.id)}
          />
        )}
      />
    </SearchSheet>
  );
}
