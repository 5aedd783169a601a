import { getClientKey } from './getClientKey';

it.each([
  ['ignores X-Forwarded-For without a trusted proxy', '192.0.2.1', 0, '127.0.0.1'],
  ['ignores entries that the client added', '192.0.2.9, 192.0.2.1', 1, '192.0.2.1'],
  ['skips the address of an outer proxy', '192.0.2.1, 198.51.100.1', 2, '192.0.2.1'],
  ['uses the socket address when the header is absent', undefined, 1, '127.0.0.1'],
  ['removes a port', '192.0.2.1:50123', 1, '192.0.2.1'],
  ['keeps a whole IPv4-mapped address', '::ffff:192.0.2.1', 1, '::ffff:192.0.2.1'],
  ['reduces an IPv6 address to its /64 prefix', '2001:db8:0:1::5', 1, '20010db800000001'],
  ['removes brackets and a port from IPv6', '[2001:db8:0:1::6]:443', 1, '20010db800000001'],
])('%s', (_, forwardedFor, trustedProxyCount, expectedKey) => {
  expect(getClientKey('127.0.0.1', forwardedFor, trustedProxyCount)).toBe(expectedKey);
});

it('accepts a link-local socket address with a zone', () => {
  expect(getClientKey('fe80::1%eth0', undefined, 0)).toBe('fe80000000000000');
});
