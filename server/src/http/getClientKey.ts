import { isIPv6 } from 'node:net';

import { convertIPv6ToBinary, isIPv4MappedIPv6 } from 'hono/utils/ipaddr';

/**
 * Identifies a client for the rate limit. Each trusted proxy appends its peer to X-Forwarded-For,
 * so the client is counted from the right; entries further left are the client's own claims.
 */
export function getClientKey(
  socketAddress: string,
  forwardedFor: string | undefined,
  trustedProxyCount: number,
): string {
  const addresses = [...(forwardedFor?.split(',') ?? []), socketAddress];
  const address = removePort(addresses.at(-1 - trustedProxyCount)?.trim() || socketAddress);
  if (!isIPv6(address)) return address;

  // One IPv6 subscriber has a whole /64 and changes address within it.
  const bits = convertIPv6ToBinary(address);
  return isIPv4MappedIPv6(bits) ? address : (bits >> 64n).toString(16);
}

/** Some proxies write 192.0.2.1:50123 or [2001:db8::1]:50123. */
function removePort(address: string): string {
  return address.replace(/^([\d.]+):\d+$/, '$1').replace(/^\[(.+)\](:\d+)?$/, '$1');
}
