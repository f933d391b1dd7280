import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

/**
 * The rate limit key of a request: its IPv4 address, or its IPv6 /64 prefix. Only the last
 * `trustedProxyCount` entries of X-Forwarded-For are trusted, since the client controls the rest.
 */
export function getClientAddressKey(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? '';
  const hops = [...(context.req.header('X-Forwarded-For')?.split(',') ?? []), socketAddress];
  const address = hops.at(-1 - trustedProxyCount)?.trim() ?? socketAddress;
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, 8).join('.')
    : address;
}
