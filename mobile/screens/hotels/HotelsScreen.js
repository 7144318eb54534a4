import { useState } from 'react';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import NoMatches from '../../components/states/NoMatches';
import TabHeader from '../../components/TabHeader';
import usePermission from '../../hooks/usePermission';
import useSearchText from '../../hooks/useSearchText';
import { useListCitiesQuery, useListHotelsInfiniteQuery } from '../../services/api/hotelsApi';
import HotelCard from './HotelCard';
import NoHotels from './NoHotels';

const ALL_CITIES_OPTION = { value: '', label: 'All cities' };

/** `selectedCity` stays an option after its last hotel is gone, so that the filter stays visible. */
function buildCityOptions(listedCities, selectedCity) {
  const cities = new Set(listedCities);
  if (selectedCity) cities.add(selectedCity);
  return [...cities].map((city) => ({ value: city, label: city }));
}

export default function HotelsScreen({ navigation }) {
  const canEdit = usePermission('editCatalog');
  const { text, setText, search } = useSearchText();
  const [city, setCity] = useState('');
  const hotelsQuery = useListHotelsInfiniteQuery({ search, city });
  const citiesQuery = useListCitiesQuery();
  const cityOptions = buildCityOptions(citiesQuery.data?.items, city);

  function refetchHotelsAndCities(options) {
    citiesQuery.refetch();
    return hotelsQuery.refetch(options);
  }

  function clearFilters() {
    setText('');
    setCity('');
  }

  function openAddHotel() {
    navigation.navigate('AddHotel');
  }

  const addButton = canEdit && (
    <Button variant="header" icon="plus" label="Add hotel" isOnlineOnly onPress={openAddHotel} />
  );
  const cityChips = cityOptions.length > 0 && (
    <ChipGroup
      label="City"
      options={[ALL_CITIES_OPTION, ...cityOptions]}
      value={city}
      onChange={setCity}
    />
  );

  return (
    <Screen>
      <TabHeader title="Hotels" action={addButton}>
        <SearchField placeholder="Hotel name" value={text} onChange={setText} />
      </TabHeader>
      <PagedList
        query={{ ...hotelsQuery, refetch: refetchHotelsAndCities }}
        header={cityChips}
        emptyState={
          search || city ? <NoMatches onClear={clearFilters} /> : <NoHotels onAdd={openAddHotel} />
        }
        renderItem={(hotel) => (
          <HotelCard
            hotel={hotel}
            onPress={() => navigation.navigate('HotelDetail', { hotelId: hotel.id })}
          />
        )}
      />
    </Screen>
  );
}
