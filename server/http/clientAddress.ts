import { BlockList, isIP, isIPv4, type IPVersion } from 'node:net';
import {
  convertIPv4BinaryToString,
  convertIPv4MappedIPv6ToIPv4,
  convertIPv6ToBinary,
  isIPv4MappedIPv6,
} from 'hono/utils/ipaddr';

function getAddressFamily(address: string): IPVersion {
  return isIPv4(address) ? 'ipv4' : 'ipv6';
}

/** Each entry of `ranges` is an IP address or a CIDR range. */
export function createAddressList(ranges: readonly string[]): BlockList {
  const list = new BlockList();
  for (const range of ranges) {
    const [address = '', prefixLength] = range.split('/');
    const family = getAddressFamily(address);
    if (prefixLength === undefined) list.addAddress(address, family);
    else list.addSubnet(address, Number(prefixLength), family);
  }
  return list;
}

/** One IPv6 subscriber holds at least a /64, so its addresses count as one. */
function getSubscriberKey(address: string): string {
  if (isIP(address) !== 6) return address;
  const bits = convertIPv6ToBinary(address.replace(/%.*/, ''));
  return isIPv4MappedIPv6(bits)
    ? convertIPv4BinaryToString(convertIPv4MappedIPv6ToIPv4(bits))
    : `${(bits >> 64n).toString(16)}/64`;
}

/**
 * Identifies the client for rate limits. Each proxy appends its peer to `X-Forwarded-For`, so
 * the header is read from the right, and only while the hop that wrote the entry is trusted.
 */
export function getClientKey(
  peerAddress: string,
  forwardedFor: string | undefined,
  trustedProxies: BlockList,
): string {
  const hops = forwardedFor?.split(',').map(hop => hop.trim()) ?? [];
  let address = peerAddress;
  for (const hop of hops.reverse()) {
    if (!isIP(hop) || !trustedProxies.check(address, getAddressFamily(address)))
      break;
    address = hop;
  }
  return getSubscriberKey(address);
}
