import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractPdfText } from '@wakala/dev/testing/exportFixtures';
import { AGENCY_ROLES } from '@wakala/domain/permissions';
import {
  buildRequest,
  createRouteFixture,
  sendRequest,
  setUpRouteTestServer,
} from '../testing/routeFixtures.js';

/** The net rate and the markup that the route requests set, and the fields that carry them. */
const MARGIN_PATTERN = /\b461\.23|\b17\.39|"\w*(netRate|markup|pricingRule)\w*"/i;

const testServer = await setUpRouteTestServer();
const { routes } = testServer;

function getResponseText({ headers, body }) {
  if (headers.get('content-type') === 'application/pdf') return extractPdfText(body);
  return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}

/** Returns those of `routeList` whose response to `createRequest(route)` matches `pattern`. */
async function findRoutesMatching(pattern, routeList, createRequest) {
  const matchingRoutes = [];
  for (const route of routeList) {
    const response = await sendRequest(await createRequest(route));
    if (pattern.test(await getResponseText(response))) matchingRoutes.push(route);
  }
  return matchingRoutes;
}

/** The OpenAPI document names every field, and holds no record. */
function findRoutesWithMargin(fixture, role) {
  const dataRoutes = routes.filter((route) => route !== 'GET /openapi.json');
  return findRoutesMatching(MARGIN_PATTERN, dataRoutes, (route) =>
    buildRequest(fixture, route, { role }),
  );
}

/** Sends each read without its agencyId filter, and looks for the fixture's agency, user or booking. */
function findRoutesWithAgencyData(fixture, sender) {
  const { agency, user, booking } = fixture;
  const pattern = new RegExp([agency.name, user.email, booking.reference].join('|'));
  const listRoutes = routes.filter((route) => route.startsWith('GET ') && !route.includes(':'));
  return findRoutesMatching(pattern, listRoutes, async (route) => {
    const request = await buildRequest(fixture, route, sender);
    const { agencyId, ...query } = request.query ?? {};
    return { ...request, query };
  });
}

/** A staff admin calls every route, which sets the margin and writes an event of each kind. */
async function createFixtureWithMargin() {
  const fixture = await createRouteFixture(testServer);
  for (const route of routes) {
    await sendRequest(await buildRequest(fixture, route, { role: 'staffAdmin' }));
  }
  return fixture;
}

test('finance sees net rates and markups', async () => {
  const fixture = await createFixtureWithMargin();

  const matchingRoutes = await findRoutesWithMargin(fixture, 'finance');

  assert.deepEqual(matchingRoutes, [
    'GET /activity',
    'GET /agencies/:id',
    'GET /hotels/:id',
    'GET /pricing-rules',
    'GET /room-types',
  ]);
});

test('finance sees an agency’s data in the unfiltered lists', async () => {
  const fixture = await createRouteFixture(testServer);

  const matchingRoutes = await findRoutesWithAgencyData(fixture, { role: 'finance' });

  assert.deepEqual(matchingRoutes, [
    'GET /activity',
    'GET /agencies',
    'GET /bookings',
    'GET /dashboard',
    'GET /reports/bookings',
    'GET /users',
  ]);
});

for (const role of AGENCY_ROLES) {
  test(`no response to an ${role} holds a net rate or a markup`, async () => {
    const fixture = await createFixtureWithMargin();

    const matchingRoutes = await findRoutesWithMargin(fixture, role);

    assert.deepEqual(matchingRoutes, []);
  });

  test(`no unfiltered list of an ${role} holds another agency's data`, async () => {
    const fixture = await createRouteFixture(testServer);
    const { id: agencyId } = await testServer.createAgency({ name: 'Other Agency' });

    const matchingRoutes = await findRoutesWithAgencyData(fixture, { role, agencyId });

    assert.deepEqual(matchingRoutes, []);
  });
}
