import { createAddressList, getClientKey } from './clientAddress';

const trustedProxies = createAddressList(['10.0.0.0/8', '::1']);

test.each([
  ['203.0.113.9', undefined, '203.0.113.9'],
  ['203.0.113.9', '198.51.100.1', '203.0.113.9'],
  ['::ffff:203.0.113.9', undefined, '203.0.113.9'],
  ['10.0.0.1', '198.51.100.1', '198.51.100.1'],
  ['::ffff:10.0.0.1', '198.51.100.1', '198.51.100.1'],
  ['::1', '192.0.2.7, 198.51.100.1, 10.2.3.4', '198.51.100.1'],
  ['10.0.0.1', '10.9.9.9, 198.51.100.1', '198.51.100.1'],
  ['10.0.0.1', '192.0.2.7, unknown', '10.0.0.1'],
  ['10.0.0.1', '', '10.0.0.1'],
  ['2001:db8:1:2::1', undefined, '20010db800010002/64'],
  ['10.0.0.1', '2001:DB8:1:2:ffff::9', '20010db800010002/64'],
  ['fe80::1%eth0', undefined, 'fe80000000000000/64'],
  ['', '198.51.100.1', ''],
])('peer %s with X-Forwarded-For %s is %s', (peer, header, expected) => {
  expect(getClientKey(peer, header, trustedProxies)).toBe(expected);
});
