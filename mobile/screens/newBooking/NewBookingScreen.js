import { useState } from 'react';
import { useStore } from 'react-redux';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import QueryView from '../../components/states/QueryView';
import { useGetHotelQuery } from '../../services/api/hotelsApi';
import { selectDraft } from '../../store/bookingDraftsSlice';
import NewBookingForm from './NewBookingForm';

export default function NewBookingScreen({ route }) {
  const { draftId } = route.params;
  const store = useStore();
  // The form owns the stay from here on, and writes it back to the draft.
  const [{ hotelId, stay, pendingBookingId }] = useState(() =>
    selectDraft(store.getState(), draftId),
  );
  const hotelQuery = useGetHotelQuery({ hotelId });
  const subtitle = [hotelQuery.currentData?.name, 'Step 1 of 2'].filter(Boolean).join(' · ');

  return (
    <Screen>
      <Header title={pendingBookingId ? 'Edit stay' : 'New booking'} subtitle={subtitle} />
      <QueryView query={hotelQuery} subject="this hotel">
        {(hotel) => (
          <NewBookingForm
            draftId={draftId}
            hotel={hotel}
            initialStay={stay}
            isAgencyFixed={pendingBookingId !== null}
          />
        )}
      </QueryView>
    </Screen>
  );
}
