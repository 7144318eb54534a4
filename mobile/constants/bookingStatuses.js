export const BOOKING_STATUS_APPEARANCES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  confirmed: { tone: 'brand', icon: 'check-circle' },
  cancelled: { tone: 'danger', icon: 'close-circle' },
  completed: { tone: 'info', icon: 'flag-checkered' },
};
