import axios from 'axios';
import { createMemoryTokenStorage } from '../testing/memoryTokenStorage';
import { createTestNetwork } from '../testing/testNetwork';
import { createHttpClient } from './httpClient';

async function createClientWithExpiredToken() {
  const network = createTestNetwork();
  axios.defaults.adapter = network.sendRequest;
  const tokenStorage = createMemoryTokenStorage();
  const httpClient = createHttpClient({ baseUrl: testServer.baseUrl, tokenStorage });
  const { refreshToken } = await testServer.createSession(await testServer.createUser());
  await httpClient.saveTokens({ accessToken: 'expired', refreshToken });
  return { httpClient, network, tokenStorage };
}

test('five concurrent 401s share one refresh', async () => {
  const { httpClient, network } = await createClientWithExpiredToken();

  const responses = await Promise.all(
    Array.from({ length: 5 }, () => httpClient.sendRequest({ url: '/me' })),
  );

  expect(responses.map(({ data }) => data.role)).toEqual(Array(5).fill('agencyAgent'));
  expect(network.countRequests('POST /auth/refresh')).toBe(1);
});

test('a refresh whose response was lost can be repeated', async () => {
  const { httpClient, network } = await createClientWithExpiredToken();
  network.dropNextResponse('POST /auth/refresh');
  await httpClient.sendRequest({ url: '/me' }).catch(() => {});

  const { data } = await httpClient.sendRequest({ url: '/me' });

  expect(data.role).toBe('agencyAgent');
});

test('a refresh that completes after sign-out stores no token', async () => {
  const { httpClient, tokenStorage } = await createClientWithExpiredToken();
  const request = httpClient.sendRequest({ url: '/me' });

  await httpClient.clearTokens();
  await request;

  expect(await tokenStorage.readTokens()).toBeNull();
});
