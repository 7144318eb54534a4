import { emailSchema } from '@wakala/domain/schemas/common';
import { readConfig } from '../config.js';
import { createContext, systemClock } from '../context.js';
import { createDatabase } from '../database/database.js';
import { migrateDatabase } from '../database/migrate.js';
import { createPool, verifyConnection } from '../database/pool.js';
import { findActiveUserByEmail } from '../modules/auth/queries.js';
import { issueInvite } from '../modules/invites/service.js';
import { issuePasswordReset } from '../modules/passwordResets/service.js';
import { runAccountTransaction } from '../modules/users/access.js';

function parseEmailArgument(commandArguments) {
  const { data: email } = emailSchema.safeParse(commandArguments[0]);
  if (!email || commandArguments.length > 1) {
    throw new Error(
      `Expected one email address, got "${commandArguments.join(' ')}". Usage: npm run invite-admin -- EMAIL`,
    );
  }
  return email;
}

async function issueAdminLink(context, email) {
  const user = await findActiveUserByEmail(context.db, email);
  if (user?.role === 'staffAdmin') {
    return { label: 'Password reset link', link: await issuePasswordReset(context, user) };
  }
  const link = await issueInvite(context, { email, role: 'staffAdmin', agencyId: null });
  return { label: 'Staff admin invite', link };
}

async function printAdminLink(email, config) {
  const pool = createPool(config.databaseUrl);
  try {
    await verifyConnection(pool);
    await migrateDatabase(config.databaseUrl);
    const { label, link } = await runAccountTransaction(
      createContext({ db: createDatabase(pool), clock: systemClock, config }),
      (context) => issueAdminLink(context, email),
    );
    console.log(`${label} for ${email}. It works once, until ${link.expiresAt}:\n${link.url}`);
  } finally {
    await pool.end();
  }
}

try {
  await printAdminLink(parseEmailArgument(process.argv.slice(2)), readConfig(process.env));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
