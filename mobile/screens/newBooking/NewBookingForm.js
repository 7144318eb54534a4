import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import AgencyField from '../../components/forms/AgencyField';
import DiscardGuard from '../../components/forms/DiscardGuard';
import Notice from '../../components/Notice';
import ScrollContent from '../../components/ScrollContent';
import OfflineBanner from '../../components/states/OfflineBanner';
import RoomTotalFooter from '../../components/stay/RoomTotalFooter';
import StayFields from '../../components/stay/StayFields';
import useRoomTypeRates from '../../components/stay/useRoomTypeRates';
import useStayForm from '../../components/stay/useStayForm';
import usePermission from '../../hooks/usePermission';
import { useGetAgencyQuery } from '../../services/api/agenciesApi';
import { draftRemoved, selectDraft, stayEdited } from '../../store/bookingDraftsSlice';
import { describeFailure } from '../../utils/failures';

/** An unanswered draft cannot be discarded: its idempotency key prevents a second booking. */
function hasDiscardableInput(draft) {
  if (!draft || draft.isOutcomeUnknown) return false;
  return draft.stay.checkIn !== '' || draft.stay.guests.some((guest) => guest.fullName !== '');
}

function isActive(roomType) {
  return roomType.active;
}

export default function NewBookingForm({ draftId, hotel, initialStay, isAgencyFixed }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const canChooseAgency = usePermission('viewAllAgencies') && !isAgencyFixed;
  const isDirty = useSelector((state) => hasDiscardableInput(selectDraft(state, draftId)));
  const isOutcomeUnknown = useSelector((state) => selectDraft(state, draftId)?.isOutcomeUnknown);

  function openConfirm(stay) {
    dispatch(stayEdited({ draftId, stay }));
    navigation.navigate('ConfirmBooking', { draftId });
  }

  const { form, submitStay } = useStayForm({
    roomTypes: hotel.roomTypes.filter(isActive),
    initialStay,
    onSubmit: openConfirm,
  });
  const [agencyId, checkIn] = useWatch({ control: form.control, name: ['agencyId', 'checkIn'] });
  const roomTypes = useRoomTypeRates(hotel, { agencyId, checkIn }).filter(isActive);
  const { currentData: agency } = useGetAgencyQuery(agencyId, { skip: !agencyId });

  const { subscribe } = form;
  useEffect(() => {
    if (!isFocused) return undefined;
    // The store freezes what it is given, and the form mutates its values.
    const saveStay = ({ values }) =>
      dispatch(stayEdited({ draftId, stay: structuredClone(values) }));
    return subscribe({ formState: { values: true }, callback: saveStay });
  }, [subscribe, dispatch, draftId, isFocused]);

  return (
    <>
      <ScrollContent>
        <OfflineBanner />
        {isOutcomeUnknown && isFocused && (
          <Notice
            tone="warning"
            title="This stay may already be booked"
            message="Continue and confirm it again before you change anything. You will not be charged twice."
          />
        )}
        {agency?.status === 'suspended' && (
          <Notice tone="danger" {...describeFailure({ code: 'AGENCY_SUSPENDED' })} />
        )}
        <StayFields form={form} roomTypes={roomTypes}>
          {canChooseAgency && <AgencyField form={form} />}
        </StayFields>
      </ScrollContent>
      <RoomTotalFooter form={form} roomTypes={roomTypes} onContinue={submitStay} />
      <DiscardGuard
        isDirty={isDirty && isFocused}
        onDiscard={() => dispatch(draftRemoved({ draftId }))}
      />
    </>
  );
}
