const STATUS_BY_CODE = {
  VALIDATION_FAILED: 400,
  INVALID_CREDENTIALS: 401,
  INVALID_TOKEN: 401,
  INSUFFICIENT_BALANCE: 402,
  ACCESS_NOT_APPROVED: 403,
  NOT_PERMITTED: 403,
  NOT_FOUND: 404,
  PRICE_CHANGED: 409,
  REFUND_CHANGED: 409,
  VERSION_CONFLICT: 409,
  INVALID_STATUS_TRANSITION: 409,
  ROOM_TYPE_UNAVAILABLE: 409,
  AGENCY_SUSPENDED: 409,
  EMAIL_IN_USE: 409,
  STAFF_ADMIN_REQUIRED: 409,
  INVALID_LINK_TOKEN: 410,
  PAYLOAD_TOO_LARGE: 413,
  IDEMPOTENCY_KEY_REUSED: 422,
  REPORT_TOO_LARGE: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
};

/** An error that is sent to the client as `{ code, message, ...details }`. */
export class ApiError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
    this.details = details;
  }
}

/** `message` is technical. `fieldErrors` maps field paths to text that a form can show. */
export class ValidationError extends ApiError {
  constructor(message, fieldErrors) {
    super('VALIDATION_FAILED', message, { fieldErrors });
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName, id) {
    super('NOT_FOUND', `${resourceName} (${id}) does not exist`);
  }
}

export class DatabaseUnavailableError extends ApiError {
  constructor(cause) {
    super('SERVICE_UNAVAILABLE', 'The database is unreachable');
    this.cause = cause;
  }
}
