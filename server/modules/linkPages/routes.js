import { INVALID_LINK_DESCRIPTIONS } from '@wakala/domain/accountLinks';
import { tokenParamsSchema } from '@wakala/domain/schemas/auth';
import { sendPage } from './page.js';
import { getInvitePage, getPasswordResetPage } from './service.js';

/** Any other error is rethrown to the server's error handler. */
function sendInvalidLinkPage(error, request, reply) {
  if (error.code !== 'INVALID_LINK_TOKEN') throw error;
  return sendPage(
    reply.code(error.statusCode),
    INVALID_LINK_DESCRIPTIONS[error.details.linkStatus],
  );
}

export default async function registerLinkPageRoutes(server, { config }) {
  function registerPage(path, getPage) {
    server.get(
      path,
      {
        config: { isPublic: true },
        schema: { params: tokenParamsSchema },
        errorHandler: sendInvalidLinkPage,
      },
      async ({ context, params }, reply) => {
        const page = await getPage(context, params.token);
        return sendPage(reply, { ...page, downloadUrl: config.appDownloadUrl });
      },
    );
  }

  registerPage('/links/invites/:token', getInvitePage);
  registerPage('/links/password-resets/:token', getPasswordResetPage);
}
