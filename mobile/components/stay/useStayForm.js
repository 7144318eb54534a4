import { formatDateRange } from '@wakala/domain/dates';
import { bookingInputSchema } from '@wakala/domain/schemas/bookings';
import { findBlockingStopSale, findStayErrors } from '@wakala/domain/stay';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import useCurrentUser from '../../hooks/useCurrentUser';
import useSchemaForm from '../../hooks/useSchemaForm';
import useToast from '../../hooks/useToast';
import { addFieldRules } from '../../utils/fieldRules';

function findErrors(stay, { roomTypes, businessDate }) {
  const roomType = roomTypes.find(({ id }) => id === stay.roomTypeId);
  if (!roomType) return { roomTypeId: 'Choose a room type' };

  const fieldErrors = findStayErrors(stay, { businessDate, maxOccupancy: roomType.maxOccupancy });
  const stopSale = findBlockingStopSale(roomType.stopSales, stay);
  if (stopSale) {
    fieldErrors.checkOut = `${roomType.name} is closed ${formatDateRange(stopSale.startDate, stopSale.endDate, businessDate)}`;
  }
  return fieldErrors;
}

/**
 * Returns the `form` of StayFields, and `submitStay`, which calls `onSubmit` with a valid stay.
 * Each of `roomTypes` has `id`, `name`, `maxOccupancy` and `stopSales`. The optional
 * `findExtraErrors(stay)` returns further messages by field path.
 */
export default function useStayForm({ roomTypes, initialStay, findExtraErrors, onSubmit }) {
  const { businessDate } = useCurrentUser();
  const toast = useToast();
  const schema = addFieldRules(bookingInputSchema, (stay) => ({
    ...findErrors(stay, { roomTypes, businessDate }),
    ...findExtraErrors?.(stay),
  }));
  const form = useSchemaForm(schema, initialStay);

  // These two fields decide whether the dates and the guests are valid.
  const [roomTypeId, rooms] = useWatch({ control: form.control, name: ['roomTypeId', 'rooms'] });
  const { trigger } = form;
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  const shouldRevalidate = form.formState.isSubmitted && hasErrors;
  useEffect(() => {
    if (shouldRevalidate) trigger();
  }, [roomTypeId, rooms, shouldRevalidate, trigger]);

  /** Return on the last name leaves a blank guest behind. */
  function removeTrailingBlankGuest() {
    const guests = form.getValues('guests');
    if (guests.length > 1 && guests.at(-1).fullName.trim() === '') {
      form.setValue('guests', guests.slice(0, -1), { shouldDirty: true });
    }
  }

  function submitStay() {
    Keyboard.dismiss();
    toast.hideToast();
    removeTrailingBlankGuest();
    return form.handleSubmit(
      ({ addOns, ...stay }) => onSubmit(stay),
      // The invalid field can be scrolled out of view.
      () => toast.showWarning('Some details are missing or wrong', 'They are marked in red.'),
    )();
  }

  return { form, submitStay };
}
