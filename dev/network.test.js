import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLanAddress, readFreePort } from './network.js';

const LOOPBACK_INTERFACE = [{ address: '127.0.0.1', family: 'IPv4', internal: true }];

function createInterface(address) {
  return [
    { address: 'fe80::1', family: 'IPv6', internal: false },
    { address, family: 'IPv4', internal: false },
  ];
}

test('the LAN address is the IPv4 address of the first physical interface', () => {
  const interfaces = {
    lo: LOOPBACK_INTERFACE,
    docker0: createInterface('172.17.0.1'),
    'vEthernet (WSL)': createInterface('172.20.0.1'),
    wlan0: createInterface('192.168.1.20'),
  };

  assert.equal(findLanAddress(interfaces), '192.168.1.20');
});

test('a computer without a network has no LAN address', () => {
  const interfaces = { lo: LOOPBACK_INTERFACE, en0: createInterface('169.254.7.8') };

  assert.equal(findLanAddress(interfaces), undefined);
});

test('a port that is not a number is refused by name', async () => {
  await assert.rejects(readFreePort({ PORT: 'abc' }, 'PORT', 3000), {
    message: 'PORT (abc) must be from 1 to 65535',
  });
});
