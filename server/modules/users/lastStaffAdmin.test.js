import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { queueBehindRowLock } from '@wakala/dev/testing/lockQueue';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import sql from 'sql-template-tag';

const { createClient, createUser, db } = await setUpTestServer();

beforeEach(() => db.queryRows(sql`UPDATE users SET status = 'disabled'`));

async function createStaffAdmin() {
  const user = await createUser({ role: 'staffAdmin' });
  return { id: user.id, client: await createClient(user) };
}

for (const [action, changes] of [
  ['demote', { role: 'finance' }],
  ['disable', { status: 'disabled' }],
]) {
  test(`the last active staff admin cannot ${action} their own account`, async () => {
    const admin = await createStaffAdmin();

    const { body } = await admin.client.patch(`/users/${admin.id}`, changes);

    assert.equal(body.code, 'STAFF_ADMIN_REQUIRED');
  });

  test(`when two staff admins ${action} each other at once, only the first succeeds`, async () => {
    const firstAdmin = await createStaffAdmin();
    const secondAdmin = await createStaffAdmin();

    const responses = await queueBehindRowLock(db, 'users', secondAdmin.id, [
      () => firstAdmin.client.patch(`/users/${secondAdmin.id}`, changes),
      () => secondAdmin.client.patch(`/users/${firstAdmin.id}`, changes),
    ]);

    assert.deepEqual(
      responses.map(({ status }) => status),
      [200, 403],
    );
  });
}
