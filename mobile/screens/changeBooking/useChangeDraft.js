import { indexQuantities } from '@wakala/domain/pricing';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { convertBookingToStay } from '../../utils/bookingConversions';

/** The dates are one group, so that an edited checkIn never combines with a newer version's checkOut. */
const STAY_FIELD_GROUPS = [['roomTypeId'], ['checkIn', 'checkOut'], ['rooms'], ['guests']];

function pickEditedFields(stay, booking) {
  const isEdited = (name) => JSON.stringify(stay[name]) !== JSON.stringify(booking[name]);
  const editedNames = STAY_FIELD_GROUPS.filter((names) => names.some(isEdited)).flat();
  return Object.fromEntries(editedNames.map((name) => [name, stay[name]]));
}

/**
 * Holds an unsaved change to `booking`, which is the displayed version. Only the edited
 * values are stored, so `setBooking` applies them to a newer version without undoing its changes.
 */
export default function useChangeDraft(initialBooking) {
  const [booking, setBooking] = useState(initialBooking);
  const [editedFields, setEditedFields] = useState({});
  const [editedQuantities, setEditedQuantities] = useState({});
  const [idempotencyKey] = useState(randomUUID);
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);
  const heldQuantities = indexQuantities(booking.addOns);

  function stepQuantity({ addOnId, maxQuantity }, step) {
    const heldQuantity = heldQuantities[addOnId] ?? 0;
    const clampQuantity = (quantity) => Math.min(Math.max(quantity, 0), maxQuantity);
    setEditedQuantities(({ [addOnId]: previousQuantity = heldQuantity, ...otherQuantities }) => {
      const quantity = clampQuantity(clampQuantity(previousQuantity) + step);
      return quantity === heldQuantity
        ? otherQuantities
        : { ...otherQuantities, [addOnId]: quantity };
    });
  }

  return {
    booking,
    stay: { ...convertBookingToStay(booking), ...editedFields },
    quantities: { ...heldQuantities, ...editedQuantities },
    heldQuantities,
    hasEdits: Object.keys({ ...editedFields, ...editedQuantities }).length > 0,
    idempotencyKey,
    isOutcomeUnknown,
    setBooking,
    setStay: (stay) => setEditedFields(pickEditedFields(stay, booking)),
    stepQuantity,
    setIsOutcomeUnknown,
  };
}
