import { ALL_HOTELS_LABEL } from '@wakala/domain/pricingRuleText';
import OptionRow from '../../../components/OptionRow';
import PagedList from '../../../components/PagedList';
import SearchSheet from '../../../components/sheets/SearchSheet';
import NoMatches from '../../../components/states/NoMatches';
import useSearchText from '../../../hooks/useSearchText';
import { useListHotelsInfiniteQuery } from '../../../services/api/hotelsApi';

/** Calls `onSelect({ hotelId, hotelName })`. Both are null for all hotels. */
export default function HotelSearchSheet({ hotelId, onSelect, onClose }) {
  const { text, setText, search } = useSearchText();
  const query = useListHotelsInfiniteQuery({ search });
  const allHotelsOption = (
    <OptionRow
      title={ALL_HOTELS_LABEL}
      subtitle="Except those with a rule of their own"
      isCompact
      isSelected={hotelId === null}
      onPress={() => onSelect({ hotelId: null, hotelName: null })}
    />
  );

  return (
    <SearchSheet
      title="Choose a hotel"
      placeholder="Search hotels"
      text={text}
      onChangeText={setText}
      onClose={onClose}
    >
      <PagedList
        query={query}
        gap="none"
        header={!search && allHotelsOption}
        emptyState={search && <NoMatches onClear={() => setText('')} />}
        renderItem={({ id, name, city, active }) => (
          <OptionRow
            title={name}
            subtitle={active ? city : `${city} · Inactive`}
            isSelected={id === hotelId}
            onPress={() => onSelect({ hotelId: id, hotelName: name })}
          />
        )}
      />
    </SearchSheet>
  );
}
