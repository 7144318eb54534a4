import { subscribe } from 'node:diagnostics_channel';
import { stringify } from 'node:querystring';
import { after } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import { enableSingleSignOn } from '@wakala/dev/testing/singleSignOn';
import { ACCOUNT_REQUESTS } from './routeRequests/accountRequests.js';
import { AGENCY_REQUESTS } from './routeRequests/agencyRequests.js';
import { BOOKING_REQUESTS } from './routeRequests/bookingRequests.js';
import { CATALOG_REQUESTS } from './routeRequests/catalogRequests.js';

/**
 * Maps each route, such as "GET /bookings/:id", to a function that takes a route fixture and
 * returns a valid `{ params, query, body }`. It creates any record that the request would use up.
 */
const REQUEST_BUILDERS = {
  ...ACCOUNT_REQUESTS,
  ...CATALOG_REQUESTS,
  ...AGENCY_REQUESTS,
  ...BOOKING_REQUESTS,
};

/** Starts a test server with single sign-on. `schemasByRoute` has each route that it registers. */
export async function setUpRouteTestServer() {
  const schemasByRoute = {};
  subscribe('fastify.initialization', ({ fastify }) => {
    fastify.addHook('onRoute', ({ method, url, schema }) => {
      if (!['HEAD', 'OPTIONS'].includes(method)) schemasByRoute[`${method} ${url}`] = schema ?? {};
    });
  });
  const testServer = await setUpTestServer();
  const stopIdentityProvider = await enableSingleSignOn(testServer);
  after(stopIdentityProvider);
  return { ...testServer, schemasByRoute, routes: Object.keys(schemasByRoute) };
}

/** A booking fixture with one confirmed booking and a `staff` client, beside `testServer`'s fields. */
export async function createRouteFixture(testServer) {
  const bookingFixture = await testServer.createBookingFixture({ walletBalance: '1000000.00' });
  return {
    ...testServer,
    ...bookingFixture,
    booking: await testServer.createConfirmedBooking(bookingFixture),
    staff: await testServer.createClientForRole('staffAdmin'),
  };
}

/**
 * Returns a valid request to `route` for the records of `fixture`, from a new user with `role`.
 * An agency role belongs to the fixture's agency, unless `agencyId` is given.
 */
export async function buildRequest(fixture, route, { role, agencyId = fixture.agency.id }) {
  const buildInput = REQUEST_BUILDERS[route];
  if (!buildInput) throw new Error(`route (${route}) has no entry in testing/routeRequests`);
  const sender = await fixture.createUser({ role, agencyId });
  const client = await fixture.createClient(sender);
  return { route, client, ...(await buildInput({ ...fixture, sender })) };
}

export function formatRequestLine({ route, params, query }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (match, name) => encodeURIComponent(params[name]));
  return { method, url: `${path}?${stringify(query)}` };
}

export function sendRequest(request) {
  const { method, url } = formatRequestLine(request);
  return request.client.sendRequest(method, url, request.body, request.headers);
}

/** Returns a role that may call `route`. */
export function getPermittedRole(route) {
  return route === 'POST /agencies/:id/wallet-transactions' ? 'finance' : 'staffAdmin';
}

/** Returns a copy of `parent` with `value` at the path of keys, such as ['body', 'guests', '0']. */
export function replaceValue(parent, [key, ...remainingKeys], value) {
  if (key === undefined) return value;
  const child = replaceValue(parent?.[key], remainingKeys, value);
  return Array.isArray(parent) ? parent.with(Number(key), child) : { ...parent, [key]: child };
}
