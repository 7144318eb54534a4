// User-facing names of enum values, shared by the app, the activity feed and the documents.

export const ROLE_LABELS = {
  staffAdmin: 'Staff admin',
  reservations: 'Reservations',
  finance: 'Finance',
  agencyAdmin: 'Agency admin',
  agencyAgent: 'Agent',
};

export const BOOKING_STATUS_LABELS = {
  pending: 'Pending',
  confirmed: 'Confirmed',
  cancelled: 'Cancelled',
  completed: 'Completed',
};

export const UNIT_BASIS_LABELS = {
  perNight: 'Per room per night',
  perStay: 'Per stay',
  perPersonNight: 'Per person per night',
};

export const GUEST_TYPE_LABELS = { adult: 'Adult', child: 'Child' };

export const WALLET_TRANSACTION_LABELS = {
  topup: 'Top-up',
  adjustment: 'Adjustment',
  bookingDebit: 'Booking debit',
  refund: 'Refund',
};
