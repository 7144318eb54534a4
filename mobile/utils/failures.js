const CONNECTION_ADVICE = 'Check your connection and try again.';

const DESCRIPTIONS_BY_CODE = {
  NETWORK_ERROR: ['Can’t reach Wakala', CONNECTION_ADVICE],
  TIMEOUT: ['This is taking too long', CONNECTION_ADVICE],
  SERVICE_UNAVAILABLE: ['Wakala is briefly unavailable', 'Try again in a moment.'],
  RATE_LIMITED: ['Too many attempts', 'Wait a few minutes and try again.'],
  VALIDATION_FAILED: ['Some details need correcting', 'Check what you entered and try again.'],
  PAYLOAD_TOO_LARGE: ['That is too much to send', 'Shorten what you entered and try again.'],
  INVALID_CREDENTIALS: ['Email or password is incorrect', 'Check both and try again.'],
  INVALID_TOKEN: ['You were signed out', 'Sign in again to continue.'],
  ACCESS_NOT_APPROVED: ['Access not approved', 'Ask your administrator to approve your account.'],
  NOT_PERMITTED: ['Not permitted', 'Your account cannot do this.'],
  NOT_FOUND: ['Not found', 'It may have been removed.'],
  INSUFFICIENT_BALANCE: ['Insufficient wallet balance', 'Nothing has been charged.'],
  PRICE_CHANGED: ['The price has changed', 'Review the new total. Nothing has been charged.'],
  REFUND_CHANGED: ['The refund has changed', 'Review the new estimate. Nothing is cancelled yet.'],
  VERSION_CONFLICT: [
    'Someone else changed this booking',
    'Review it, then make your change again.',
  ],
  INVALID_STATUS_TRANSITION: [
    'This booking has moved on',
    'Its status changed or its check-in date passed.',
  ],
  ROOM_TYPE_UNAVAILABLE: ['This room is not available', 'Choose other dates or another room type.'],
  AGENCY_SUSPENDED: [
    'This agency is suspended',
    'It cannot book or invite until it is reactivated.',
  ],
  EMAIL_IN_USE: ['This email is already in use', 'An active account has this email address.'],
  STAFF_ADMIN_REQUIRED: ['One staff admin must remain', 'Make someone else a staff admin first.'],
  INVALID_LINK_TOKEN: ['This link no longer works', 'Ask your administrator for a new one.'],
  IDEMPOTENCY_KEY_REUSED: [
    'Already saved',
    'Your earlier attempt went through. Later edits were not applied.',
  ],
  REPORT_TOO_LARGE: ['Too many bookings for a PDF', 'Export a CSV, or choose a shorter period.'],
};
const UNKNOWN_FAILURE_DESCRIPTION = ['Something went wrong', 'Try again in a moment.'];

/** Returns the user-facing `{ title, message }` for any failure. */
export function describeFailure(failure) {
  const [title, message] = DESCRIPTIONS_BY_CODE[failure.code] ?? UNKNOWN_FAILURE_DESCRIPTION;
  const [fieldMessage] = Object.values(failure.fieldErrors ?? {});
  return { title, message: fieldMessage ?? message };
}

/** Whether the server gave a final answer, which repeating the request would not change. */
export function isRefusal(failure) {
  return (
    failure?.status >= 400 &&
    failure.status < 500 &&
    failure.status !== 429 &&
    failure.code !== 'SERVICE_UNAVAILABLE'
  );
}
