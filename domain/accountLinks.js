export const INVITE_LIFETIME_DAYS = 7;
export const PASSWORD_RESET_LIFETIME_HOURS = 24;

const NEW_LINK_ADVICE = 'Ask the administrator who sent it for a new one.';

/** User-facing text for the `linkStatus` of an INVALID_LINK_TOKEN error. */
export const INVALID_LINK_DESCRIPTIONS = {
  expired: { title: 'This link has expired', message: NEW_LINK_ADVICE },
  revoked: {
    title: 'This link was revoked',
    message: 'Use the newest link you were sent, or ask your administrator for a new one.',
  },
  accepted: {
    title: 'This invite was already used',
    message: 'If that was you, sign in with your email. Otherwise, tell your administrator.',
  },
  used: {
    title: 'This link was already used',
    message: 'If that was you, sign in with your new password. Otherwise, tell your administrator.',
  },
  unknown: {
    title: 'This link is not valid',
    message: `Part of it may be missing. ${NEW_LINK_ADVICE}`,
  },
};
