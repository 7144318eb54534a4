const EMPTY_POLICY = { freeUntilDaysBefore: '', penaltyPercent: '' };

export const NEW_HOTEL_FORM_VALUES = {
  name: '',
  city: '',
  address: '',
  stars: 0,
  active: true,
  hasPolicy: true,
  cancellationPolicy: EMPTY_POLICY,
};

export function convertHotelToFormValues({
  name,
  city,
  address,
  stars,
  active,
  cancellationPolicy,
}) {
  return {
    name,
    city,
    address,
    stars,
    active,
    hasPolicy: cancellationPolicy !== null,
    cancellationPolicy: cancellationPolicy ?? EMPTY_POLICY,
  };
}
