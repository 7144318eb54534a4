import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import sql from 'sql-template-tag';

const { createAgency, db } = await setUpTestServer();

for (const [command, statement] of Object.entries({
  UPDATE: sql`UPDATE wallet_transactions SET amount = 1`,
  DELETE: sql`DELETE FROM wallet_transactions`,
  TRUNCATE: sql`TRUNCATE wallet_transactions`,
})) {
  test(`the database refuses ${command} on wallet transactions`, async () => {
    await createAgency({ walletBalance: '5000.00' });

    await assert.rejects(db.queryRows(statement), /append-only/);
  });
}
