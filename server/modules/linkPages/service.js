import { ROLE_LABELS } from '@wakala/domain/labels';
import { isolateText } from '@wakala/domain/text';
import { getPendingInvite } from '../invites/service.js';
import { getPendingPasswordReset } from '../passwordResets/service.js';

// Chat apps fetch these pages for link previews, so they write nothing and name no person.

export async function getInvitePage(context, token) {
  const { role, agencyName } = await getPendingInvite(context, token);
  const teamName = agencyName ? isolateText(agencyName) : 'the company’s staff';
  return {
    title: 'You are invited',
    message: `Join ${teamName} as ${ROLE_LABELS[role]}. Open the app to set up your sign-in.`,
    appUrl: `wakala://invites/${token}`,
  };
}

export async function getPasswordResetPage(context, token) {
  await getPendingPasswordReset(context, token);
  return {
    title: 'Reset your password',
    message: 'Open the app to choose a new password.',
    appUrl: `wakala://password-resets/${token}`,
  };
}
