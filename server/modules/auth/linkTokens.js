import { addHours } from 'date-fns/addHours';
import { ApiError } from '../../errors.js';
import { generateToken, hashText } from '../../tokens.js';

// Invites and password resets are both single-use links with a token, a status and an expiry.

/** Returns a new link's `url`, and the `columns` of its row. `kind` is "invites" or "password-resets". */
export function generateLink({ config, now }, kind, lifetimeHours) {
  const token = generateToken();
  return {
    url: `${config.publicUrl}/links/${kind}/${token}`,
    columns: {
      tokenHash: hashText(token),
      expiresAt: addHours(now, lifetimeHours),
      createdAt: now,
    },
  };
}

/** `link` is an invite or password reset row, or undefined if no row has the token. */
function getLinkStatus(link, now) {
  if (!link) return 'unknown';
  return link.status === 'pending' && new Date(link.expiresAt) <= now ? 'expired' : link.status;
}

export function assertLinkPending(link, now) {
  const linkStatus = getLinkStatus(link, now);
  if (linkStatus !== 'pending') {
    throw new ApiError('INVALID_LINK_TOKEN', `The status of token is ${linkStatus}`, {
      linkStatus,
    });
  }
}
