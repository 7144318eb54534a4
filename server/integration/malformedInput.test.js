import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import undici from 'undici';
import {
  buildRequest,
  createRouteFixture,
  formatRequestLine,
  getPermittedRole,
  replaceValue,
  setUpRouteTestServer,
} from '../testing/routeFixtures.js';

const SAMPLE_OPTIONS = { seed: 20270108, numRuns: 3 };

const MALFORMED_TEXTS = [
  '',
  'a\u0000b',
  "%_\\'",
  '\u0301',
  'x'.repeat(3000),
  // U+FDFA decomposes to 18 characters, so its search text is far longer than the name limit.
  '\ufdfa'.repeat(120),
  '-1',
  '1e400',
  // A well-formed id that no record has, and one that overflows a bigint.
  '999999999999999',
  '99999999999999999999',
  '2027-02-30',
  '0000-01-01',
  '2999-12-31',
  '__proto__',
  ...fc.sample(fc.string({ unit: 'binary', minLength: 1 }), SAMPLE_OPTIONS),
];

const VALUES_BY_REQUEST_PART = {
  params: MALFORMED_TEXTS,
  query: [...MALFORMED_TEXTS, ['1', '2']],
  body: [
    ...MALFORMED_TEXTS,
    ...[undefined, null, true, 0, 1.5, 2 ** 31, 1e308, '\ud800', [null], { toString: 1 }],
    ...fc.sample(fc.jsonValue(), SAMPLE_OPTIONS),
  ],
};

const MALFORMED_BODIES = [
  { contentType: 'application/json', payload: '' },
  { contentType: 'application/json', payload: '{"name":' },
  { contentType: 'application/json', payload: '{"__proto__":{}}' },
  { contentType: 'application/json', payload: '['.repeat(40_000) + ']'.repeat(40_000) },
  { contentType: 'application/json', payload: Buffer.from([0xff, 0x00]) },
  { contentType: 'application/xml', payload: '<name/>' },
  { contentType: 'text/plain', payload: 'name' },
];

const testServer = await setUpRouteTestServer();

/** Lists the path of `value` itself, and of every value inside it. */
function listPaths(value, path) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

function listFieldNames(objectSchema) {
  return Object.keys(objectSchema?.shape ?? {});
}

/** Includes the optional fields that the route declares and the valid request omits. */
function listInputPaths({ route, body }) {
  const schema = testServer.schemasByRoute[route];
  const omittedNames = listFieldNames(schema.body).filter((name) => !(name in body));
  return [
    ...listFieldNames(schema.params).map((name) => ['params', name]),
    ...listFieldNames(schema.querystring).map((name) => ['query', name]),
    ...omittedNames.map((name) => ['body', name]),
    ...(body ? listPaths(body, ['body']) : []),
  ];
}

function serializeBody({ body }) {
  return body === undefined
    ? {}
    : { contentType: 'application/json', payload: JSON.stringify(body) };
}

/** Uses undici directly, because fetch would double the time of these 8,000 requests. */
async function getResponseStatus(request, { contentType, payload } = serializeBody(request)) {
  const headers = {
    authorization: `Bearer ${request.client.accessToken}`,
    'idempotency-key': 'key',
    ...(contentType && { 'content-type': contentType }),
  };
  const { method, url } = formatRequestLine(request);
  const response = await undici.request(`${testServer.baseUrl}${url}`, {
    method,
    headers,
    body: payload,
  });
  await response.body.dump();
  return response.statusCode;
}

/** Replaces one input of a valid request at a time, and returns the replacements that got a 5xx. */
async function findFailingValues(createRequest) {
  const failures = [];
  let request = await createRequest();
  for (const path of listInputPaths(request)) {
    for (const value of VALUES_BY_REQUEST_PART[path[0]]) {
      const status = await getResponseStatus(replaceValue(request, path, value));
      if (status >= 500) failures.push({ path, value });
      // A successful write can use up the request's record or token.
      if (status < 400 && request.body) request = await createRequest();
    }
  }
  return failures;
}

async function findFailingBodies(createRequest) {
  const failures = [];
  for (const malformedBody of MALFORMED_BODIES) {
    const status = await getResponseStatus(await createRequest(), malformedBody);
    if (status >= 500) failures.push(malformedBody);
  }
  return failures;
}

async function createRequestFactory(route) {
  const fixture = await createRouteFixture(testServer);
  return () => buildRequest(fixture, route, { role: getPermittedRole(route) });
}

for (const route of testServer.routes) {
  test(`${route} returns no 5xx for a malformed value`, async () => {
    const createRequest = await createRequestFactory(route);

    const failures = await findFailingValues(createRequest);

    assert.deepEqual(failures, []);
  });
}

for (const route of testServer.routes.filter((name) => !name.startsWith('GET '))) {
  test(`${route} returns no 5xx for a malformed body`, async () => {
    const createRequest = await createRequestFactory(route);

    const failures = await findFailingBodies(createRequest);

    assert.deepEqual(failures, []);
  });
}

test('a path with invalid percent-encoding gets VALIDATION_FAILED', async () => {
  const { body } = await testServer.anonymousClient.get('/invites/%E0%A4%A');

  assert.equal(body.code, 'VALIDATION_FAILED');
});
