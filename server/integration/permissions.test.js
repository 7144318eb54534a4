import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildRequest,
  createRouteFixture,
  sendRequest,
  setUpRouteTestServer,
} from '../testing/routeFixtures.js';

// Each row lists the status of one valid request about one agency's records, when it is sent with
// no token, then by a staffAdmin, reservations, finance, that agency's admin and its agent, and
// another agency's admin and agent. The rows are deliberately not derived from domain/permissions.
// prettier-ignore
const EXPECTED_STATUSES = {
  //                                         no   staff          own       other
  //                                         token adm res  fin  adm  agt  adm  agt
  'GET /health':                            [200, 200, 200, 200, 200, 200, 200, 200],
  'GET /openapi.json':                      [200, 200, 200, 200, 200, 200, 200, 200],
  'GET /auth/options':                      [200, 200, 200, 200, 200, 200, 200, 200],
  'POST /auth/login':                       [200, 200, 200, 200, 200, 200, 200, 200],
  'POST /auth/refresh':                     [200, 200, 200, 200, 200, 200, 200, 200],
  'POST /auth/logout':                      [401, 204, 204, 204, 204, 204, 204, 204],
  'GET /auth/sso/start':                    [302, 302, 302, 302, 302, 302, 302, 302],
  'GET /auth/sso/callback':                 [302, 302, 302, 302, 302, 302, 302, 302],
  'POST /auth/sso/exchange':                [200, 200, 200, 200, 200, 200, 200, 200],
  'GET /me':                                [401, 200, 200, 200, 200, 200, 200, 200],
  'PATCH /me':                              [401, 200, 200, 200, 200, 200, 200, 200],
  'POST /me/password':                      [401, 200, 200, 200, 200, 200, 200, 200],

  'POST /invites':                          [401, 201, 403, 403, 201, 403, 403, 403],
  'POST /invites/:id/revoke':               [401, 200, 403, 403, 200, 403, 403, 403],
  'GET /invites/:token':                    [200, 200, 200, 200, 200, 200, 200, 200],
  'POST /invites/:token/accept':            [200, 200, 200, 200, 200, 200, 200, 200],
  'GET /links/invites/:token':              [200, 200, 200, 200, 200, 200, 200, 200],
  'GET /users':                             [401, 200, 200, 200, 200, 403, 403, 403],
  'PATCH /users/:id':                       [401, 200, 403, 403, 200, 403, 403, 403],
  'POST /users/:id/password-resets':        [401, 201, 403, 403, 201, 403, 403, 403],
  'GET /password-resets/:token':            [200, 200, 200, 200, 200, 200, 200, 200],
  'POST /password-resets/:token':           [200, 200, 200, 200, 200, 200, 200, 200],
  'GET /links/password-resets/:token':      [200, 200, 200, 200, 200, 200, 200, 200],

  'GET /hotels':                            [401, 200, 200, 200, 200, 200, 200, 200],
  'GET /hotels/cities':                     [401, 200, 200, 200, 200, 200, 200, 200],
  'GET /hotels/:id':                        [401, 200, 200, 200, 200, 200, 403, 403],
  'POST /hotels':                           [401, 201, 201, 403, 403, 403, 403, 403],
  'PATCH /hotels/:id':                      [401, 200, 200, 403, 403, 403, 403, 403],
  'GET /room-types':                        [401, 200, 200, 200, 200, 200, 200, 200],
  'POST /room-types':                       [401, 201, 201, 403, 403, 403, 403, 403],
  'PATCH /room-types/:id':                  [401, 200, 200, 403, 403, 403, 403, 403],
  'GET /add-ons':                           [401, 200, 200, 200, 200, 200, 200, 200],
  'POST /add-ons':                          [401, 201, 201, 403, 403, 403, 403, 403],
  'PATCH /add-ons/:id':                     [401, 200, 200, 403, 403, 403, 403, 403],
  'POST /stop-sales':                       [401, 201, 201, 403, 403, 403, 403, 403],
  'DELETE /stop-sales/:id':                 [401, 204, 204, 403, 403, 403, 403, 403],

  'GET /agencies':                          [401, 200, 200, 200, 200, 200, 200, 200],
  'GET /agencies/:id':                      [401, 200, 200, 200, 200, 200, 403, 403],
  'POST /agencies':                         [401, 201, 403, 403, 403, 403, 403, 403],
  'PATCH /agencies/:id':                    [401, 200, 403, 403, 403, 403, 403, 403],
  'GET /agencies/:id/wallet':               [401, 200, 200, 200, 200, 403, 403, 403],
  'GET /agencies/:id/wallet-transactions':  [401, 200, 200, 200, 200, 403, 403, 403],
  'POST /agencies/:id/wallet-transactions': [401, 403, 403, 201, 403, 403, 403, 403],
  'GET /pricing-rules':                     [401, 200, 200, 200, 403, 403, 403, 403],
  'POST /pricing-rules':                    [401, 201, 403, 403, 403, 403, 403, 403],
  'PATCH /pricing-rules/:id':               [401, 200, 403, 403, 403, 403, 403, 403],
  'DELETE /pricing-rules/:id':              [401, 204, 403, 403, 403, 403, 403, 403],

  'GET /bookings':                          [401, 200, 200, 200, 200, 200, 403, 403],
  'GET /bookings/:id':                      [401, 200, 200, 200, 200, 200, 403, 403],
  'POST /bookings/quote':                   [401, 200, 200, 403, 200, 200, 403, 403],
  'POST /bookings':                         [401, 201, 201, 403, 201, 201, 403, 403],
  'POST /bookings/confirm':                 [401, 201, 201, 403, 201, 201, 403, 403],
  'POST /bookings/:id/confirm':             [401, 200, 200, 403, 200, 200, 403, 403],
  'POST /bookings/:id/change-quote':        [401, 200, 200, 403, 403, 403, 403, 403],
  'PATCH /bookings/:id':                    [401, 200, 200, 403, 403, 403, 403, 403],
  'GET /bookings/:id/cancel-estimate':      [401, 200, 200, 403, 200, 200, 403, 403],
  'POST /bookings/:id/cancel':              [401, 200, 200, 403, 200, 200, 403, 403],
  'POST /bookings/:id/refund':              [401, 200, 200, 200, 403, 403, 403, 403],
  'GET /refunds':                           [401, 200, 200, 200, 403, 403, 403, 403],

  'GET /dashboard':                         [401, 200, 200, 200, 200, 200, 200, 200],
  'GET /activity':                          [401, 200, 200, 200, 200, 200, 403, 403],
  'GET /bookings/:id/pdf':                  [401, 200, 200, 200, 200, 200, 403, 403],
  'GET /reports/bookings':                  [401, 200, 200, 200, 200, 403, 403, 403],
  'GET /reports/bookings/summary':          [401, 200, 200, 200, 200, 403, 403, 403],
};

const testServer = await setUpRouteTestServer();
const otherAgency = await testServer.createAgency({ name: 'Other Agency' });

const SENDERS = [
  { role: 'staffAdmin' },
  { role: 'reservations' },
  { role: 'finance' },
  { role: 'agencyAdmin' },
  { role: 'agencyAgent' },
  { role: 'agencyAdmin', agencyId: otherAgency.id },
  { role: 'agencyAgent', agencyId: otherAgency.id },
];

async function collectStatuses(fixture, route) {
  const request = await buildRequest(fixture, route, SENDERS[0]);
  const responses = [await sendRequest({ ...request, client: testServer.anonymousClient })];
  for (const sender of SENDERS) {
    responses.push(await sendRequest(await buildRequest(fixture, route, sender)));
  }
  return responses.map((response) => response.status);
}

test('the table lists every route of the server', () => {
  assert.deepEqual(Object.keys(EXPECTED_STATUSES).sort(), testServer.routes.toSorted());
});

for (const [route, expectedStatuses] of Object.entries(EXPECTED_STATUSES)) {
  test(`${route} admits only its roles and agency`, async () => {
    const fixture = await createRouteFixture(testServer);

    const statuses = await collectStatuses(fixture, route);

    assert.deepEqual(statuses, expectedStatuses);
  });
}
